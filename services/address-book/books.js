// Each account's one book. Its version is the ETag.
import {randomUUID} from 'node:crypto';
import {AddressBookError} from '../../src/addressBook/AddressBookError.js';
import {checkUpload} from '../../src/addressBook/entries.js';

const rowOf = (contents, uploadedAt) => ({
  version: randomUUID(),
  json: JSON.stringify({...contents, uploadedAt}),
});

export const emptyBook = () => rowOf({entries: []}, null);

export const createBooks = (db, now) => ({
  read: uid =>
    db
      .selectFrom('books')
      .select(['version', 'json'])
      .where('uid', '=', uid)
      // The account was deleted after its token was checked.
      .executeTakeFirstOrThrow(() => new AddressBookError('signedOut')),

  /** With `versions`, writes only over one of them. Comparing and writing are one statement. */
  write: async (uid, contents, versions) => {
    const uploadedAt = new Date(now()).toISOString();
    const row = rowOf(checkUpload(contents), uploadedAt);
    const {numUpdatedRows} = await db
      .updateTable('books')
      .set(row)
      .where('uid', '=', uid)
      .$if(Boolean(versions), query => query.where('version', 'in', versions))
      .executeTakeFirst();
    if (numUpdatedRows === 0n) {
      throw new AddressBookError(versions ? 'bookChanged' : 'signedOut');
    }
    return {version: row.version, uploadedAt};
  },
});
