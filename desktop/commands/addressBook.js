// address-book: the server that keeps each account's device list.
import {existsSync} from 'node:fs';
import {AddressBookError} from '../../src/addressBook/AddressBookError.js';
import {RecorderError} from '../../src/core/RecorderError.js';
import {printJson, serveUntilStopped} from './output.js';
import {readPassword} from './secrets.js';
import {readServerOptions, withServerOptions} from './serverOptions.js';

const DEFAULT_DATABASE = 'address-book.db';
const DATABASE_OPTION = [
  '--database <location>',
  `a SQLite file (${DEFAULT_DATABASE}), or a postgres:// URL with its password in PGPASSWORD`,
];

const serve = async ({database = DEFAULT_DATABASE, ...options}) => {
  const serverOptions = readServerOptions(options);
  const {startAddressBook} =
    await import('../../services/address-book/index.js');
  const {url, close} = await startAddressBook({...serverOptions, database});
  serveUntilStopped(`Address book listening on ${url}`, close);
};

const resetPassword = async (email, options, command) => {
  const {database = DEFAULT_DATABASE} = command.optsWithGlobals();
  const {createAccounts} =
    await import('../../services/address-book/accounts.js');
  const {isPostgres, openDatabase} =
    await import('../../services/address-book/database.js');
  if (!isPostgres(database) && !existsSync(database)) {
    throw new RecorderError('badInput', `There is no database at ${database}`);
  }
  const password = await readPassword('New password:');
  const db = await openDatabase(database);
  try {
    printJson({
      email: await createAccounts(db).resetPassword({email, password}),
    });
  } catch (error) {
    throw error instanceof AddressBookError
      ? new RecorderError('badInput', error.message)
      : error;
  } finally {
    await db.destroy();
  }
};

export const addAddressBookCommands = program =>
  withServerOptions(program.command('address-book'))
    .description('run the address-book server')
    .option(...DATABASE_OPTION)
    .action(serve)
    .command('reset-password <email>')
    .description(
      'set an account’s password to DVR_PASSWORD, unlock it, and sign it out everywhere',
    )
    .option(...DATABASE_OPTION)
    .action(resetPassword);
