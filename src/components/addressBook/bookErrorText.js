// A failure of the address book, or of saving what it gave, as one line.
import {AddressBookError} from '../../addressBook/AddressBookError';
import {toFailure} from '../../core/RecorderError';
import {failureText} from '../../locales/failureText';

/** A refusal that the app has no words for is shown in the server's own. */
export const bookErrorText = (t, error) => {
  if (!(error instanceof AddressBookError)) {
    return failureText(t, toFailure(error));
  }
  const minutes = Math.ceil(error.details.secondsLeft / 60);
  return t(`addressBook.errors.${error.code}`, {
    defaultValue: error.message,
    context: minutes > 0 ? 'timed' : error.details.reason,
    minutes,
  });
};
