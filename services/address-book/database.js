// Opens SQLite or PostgreSQL, and brings its tables up to date. Everything above
// this file runs the same queries on both.
import {closeSync, openSync} from 'node:fs';
import {Kysely, Migrator, PostgresDialect, sql, SqliteDialect} from 'kysely';
import {RecorderError} from '../../src/core/RecorderError.js';
import {MIGRATIONS} from './migrations.js';

const WAIT_MS = 5000;

// The library has the calls of node:sqlite, and Kysely expects better-sqlite3's.
const forKysely = database => ({
  prepare: text => {
    const statement = database.prepare(text);
    return {
      reader: statement.columns().length > 0,
      all: values => statement.all(...values),
      run: values => statement.run(...values),
    };
  },
  get inTransaction() {
    return database.isTransaction;
  },
  close: () => {
    // SQLite leaves its log beside the file while any statement is uncollected.
    if (!database.isTransaction) {
      database.exec('PRAGMA wal_checkpoint(TRUNCATE)');
    }
    database.close();
  },
});

const sqlite = async file => {
  const {DatabaseSync} = await import('@photostructure/sqlite');
  // A mistyped URL may hold a password, which an error would repeat.
  if (file.includes('://')) {
    throw new Error('it must be a file or a postgres:// URL');
  }
  if (file !== ':memory:') {
    // Made here, so that only its owner can read it.
    closeSync(openSync(file, 'a', 0o600));
  }
  const database = new DatabaseSync(file);
  database.exec(`
    PRAGMA busy_timeout = ${WAIT_MS};
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    PRAGMA foreign_keys = ON;
    PRAGMA secure_delete = ON;
  `);
  return new SqliteDialect({database: forKysely(database)});
};

const postgres = async connectionString => {
  const {default: pg} = await import('pg');
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: WAIT_MS,
  });
  // A restart of PostgreSQL breaks connections, and the pool makes new ones. A
  // query in progress fails by itself; unheard, these events would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return new PostgresDialect({pool});
};

export const isPostgres = location => /^postgres(ql)?:\/\//.test(location);

const migrate = async db => {
  const provider = {getMigrations: async () => MIGRATIONS};
  const {error} = await new Migrator({db, provider}).migrateToLatest();
  if (error) {
    throw error;
  }
};

// Kysely gives PostgreSQL's migrations a lock and a transaction, but not SQLite's.
const migrateSqlite = async db => {
  await sql`BEGIN IMMEDIATE`.execute(db);
  await migrate(db);
  await sql`COMMIT`.execute(db);
};

const openAndMigrate = async location => {
  const [open, prepare] = isPostgres(location)
    ? [postgres, migrate]
    : [sqlite, migrateSqlite];
  const db = new Kysely({dialect: await open(location)});
  try {
    await prepare(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
};

/** `location` is a file, `:memory:` or a `postgres://` URL. */
export const openDatabase = location =>
  openAndMigrate(location).catch(cause => {
    throw new RecorderError(
      'badInput',
      `Cannot open the database: ${cause.message || cause.code}`,
    );
  });
