// The tables. Add a migration for every change; never edit one that has shipped.
// Times are epoch milliseconds.

const required = column => column.notNull();
const key = column => column.notNull().primaryKey();
const ofAccount = column =>
  column.notNull().references('accounts.uid').onDelete('cascade');

const createTables = async ({schema}) => {
  await schema
    .createTable('accounts')
    .addColumn('uid', 'text', key)
    .addColumn('email', 'text', column => column.notNull().unique())
    .addColumn('password_hash', 'text', required)
    .execute();
  await schema
    .createTable('tokens')
    .addColumn('hash', 'text', key)
    .addColumn('uid', 'text', ofAccount)
    .addColumn('expires_at', 'bigint', required)
    .execute();
  await schema.createIndex('tokens_uid').on('tokens').column('uid').execute();
  // A book is one value, the reply to GET, so one statement replaces all of it.
  await schema
    .createTable('books')
    .addColumn('uid', 'text', column => ofAccount(column).primaryKey())
    .addColumn('version', 'text', required)
    .addColumn('json', 'text', required)
    .execute();
  await schema
    .createTable('tries')
    .addColumn('key', 'text', key)
    .addColumn('count', 'integer', required)
    .addColumn('expires_at', 'bigint', required)
    .execute();
};

export const MIGRATIONS = {'001-tables': {up: createTables}};
