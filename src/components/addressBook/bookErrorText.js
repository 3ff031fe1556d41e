// A failure of the address book, or of saving what it gave, as one line.
import {AddressBookError} from '../../addressBook/AddressBookError';
import {failureText} from '../../locales/failureText';

/** A refusal that the app has no words for is shown in the server's own. */
export const bookErrorText = (t, error) =>
  error instanceof AddressBookError
    ? t(`addressBook.errors.${error.code}`, {defaultValue: error.message})
    : failureText(t, {...error.details, code: error.code ?? 'saveFailed'});
