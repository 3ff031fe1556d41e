// Accounts and their tokens.
import {randomUUID} from 'node:crypto';
import {checkNewLogin, parseEmail} from '../../src/addressBook/accountRules.js';
import {AddressBookError} from '../../src/addressBook/AddressBookError.js';
import {digestOf} from '../digest.js';
import {emptyBook} from './books.js';
import {createToken, hashPassword, matchesHash} from './secrets.js';
import {createTries} from './tries.js';

export const TOKEN_LIFETIME_MS = 90 * 24 * 3600_000;

// Guesses count against one password, so a reset starts the account afresh.
const guessedAt = (email, account) => `${email} ${account?.password_hash}`;

export const createAccounts = (db, now = Date.now) => {
  const tries = createTries(db, now);

  const find = (column, value) =>
    db
      .selectFrom('accounts')
      .selectAll()
      .where(column, '=', value)
      .executeTakeFirst();

  const admit = async uid => {
    const token = createToken();
    await db
      .insertInto('tokens')
      .values({
        hash: digestOf(token),
        uid,
        expires_at: now() + TOKEN_LIFETIME_MS,
      })
      .execute();
    return {token, uid};
  };

  const signUp = async (login, ip) => {
    const email = checkNewLogin(login);
    await tries.countSignUp(ip);
    const uid = randomUUID();
    const account = {
      uid,
      email,
      password_hash: await hashPassword(login.password),
    };
    await db.transaction().execute(async both => {
      await both
        .insertInto('accounts')
        .values(account)
        .onConflict(conflict => conflict.column('email').doNothing())
        .returning('uid')
        .executeTakeFirstOrThrow(() => new AddressBookError('emailTaken'));
      await both
        .insertInto('books')
        .values({uid, ...emptyBook()})
        .execute();
    });
    return admit(uid);
  };

  const signIn = async (login, ip) => {
    const email = parseEmail(login.email) ?? '';
    const account = await find('email', email);
    const check = () => matchesHash(login.password, account?.password_hash);
    if (!(await tries.countLogin(ip, guessedAt(email, account), check))) {
      throw new AddressBookError('wrongLogin');
    }
    const admitted = await admit(account.uid);
    // A reset while the old password was being checked must not leave it a token.
    if (
      (await find('uid', account.uid))?.password_hash !== account.password_hash
    ) {
      await signOut(admitted.token);
      throw new AddressBookError('wrongLogin');
    }
    return admitted;
  };

  const signOut = token =>
    db.deleteFrom('tokens').where('hash', '=', digestOf(token)).execute();

  const uidOf = async token => {
    const {uid} = await db
      .selectFrom('tokens')
      .select('uid')
      .where('hash', '=', digestOf(token))
      .where('expires_at', '>', now())
      .executeTakeFirstOrThrow(() => new AddressBookError('signedOut'));
    return uid;
  };

  const remove = async (uid, password, ip) => {
    const account = await find('uid', uid);
    const check = () => matchesHash(password, account?.password_hash);
    if (
      !(await tries.countLogin(ip, guessedAt(account?.email, account), check))
    ) {
      throw new AddressBookError('wrongPassword');
    }
    await db.deleteFrom('accounts').where('uid', '=', uid).execute();
  };

  /** Also lifts the account's lock, and signs it out everywhere. Gives its address as stored. */
  const resetPassword = async login => {
    const email = checkNewLogin(login);
    const passwordHash = await hashPassword(login.password);
    await db.transaction().execute(async both => {
      const {uid} = await both
        .updateTable('accounts')
        .set({password_hash: passwordHash})
        .where('email', '=', email)
        .returning('uid')
        .executeTakeFirstOrThrow(
          () => new AddressBookError('notFound', `${email} has no account`),
        );
      await both.deleteFrom('tokens').where('uid', '=', uid).execute();
    });
    return email;
  };

  const removeExpired = async () => {
    for (const table of ['tokens', 'tries']) {
      await db.deleteFrom(table).where('expires_at', '<=', now()).execute();
    }
  };

  return {signUp, signIn, signOut, uidOf, remove, resetPassword, removeExpired};
};
