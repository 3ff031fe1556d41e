// Limits on sign-in and sign-up. The counts are in the database, so they hold
// across processes and restarts.
import {AddressBookError} from '../../src/addressBook/AddressBookError.js';
import {networkOf} from '../networkOf.js';
import {digestOf} from '../digest.js';

const WINDOW_MS = 15 * 60_000;

/** Tries in one window. A login that succeeds does not count. */
export const LIMITS = {
  signUpsFromNetwork: 30,
  loginsFromNetwork: 100,
  // Well under the next, so that one stranger cannot lock the owner out.
  loginsToAccountFromNetwork: 10,
  loginsToAccount: 100,
};

export const createTries = (db, now) => {
  // One statement, made before the password is checked: parallel guesses all count.
  const spend = async (limit, ...subject) => {
    const key = digestOf([limit, ...subject].join('\n'));
    const time = now();
    const fresh = {count: 1, expires_at: time + WINDOW_MS};
    const unlessOver = (row, column, value) =>
      row
        .case()
        .when('tries.expires_at', '<=', time)
        .then(row.ref(`excluded.${column}`))
        .else(value)
        .end();
    const spent = await db
      .insertInto('tries')
      .values({key, ...fresh})
      .onConflict(conflict =>
        conflict.column('key').doUpdateSet(row => ({
          count: unlessOver(row, 'count', row('tries.count', '+', 1)),
          expires_at: unlessOver(
            row,
            'expires_at',
            row.ref('tries.expires_at'),
          ),
        })),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    if (spent.count > LIMITS[limit]) {
      const secondsLeft = Math.ceil((Number(spent.expires_at) - time) / 1000);
      throw new AddressBookError('tooManyTries', undefined, {secondsLeft});
    }
    return key;
  };

  const giveBack = key =>
    db
      .updateTable('tries')
      .set(row => ({count: row('count', '-', 1)}))
      .where('key', '=', key)
      .where('count', '>', 0)
      .execute();

  return {
    countSignUp: ip => spend('signUpsFromNetwork', networkOf(ip)),

    /** Runs `check`, unless a limit is reached, and gives its verdict. */
    countLogin: async (ip, account, check) => {
      const network = networkOf(ip);
      const keys = [
        await spend('loginsFromNetwork', network),
        await spend('loginsToAccountFromNetwork', account, network),
        await spend('loginsToAccount', account),
      ];
      const isRight = await check();
      if (isRight) {
        await Promise.all(keys.map(giveBack));
      }
      return isRight;
    },
  };
};
