// Some firmware has one general error, both for a call that it lacks and for
// a bad moment. Only a second try tells them apart.
import {RecorderError} from '../../core/RecorderError.js';

/**
 * For a call that the driver can do without. An error names the recorder's own
 * word for its refusal as `details.fault`, and the same one twice is `unsupported`.
 */
export const askTwice = ask =>
  ask().catch(first => {
    if (first.code !== 'badReply' || !first.details.fault) {
      throw first;
    }
    return ask().catch(second => {
      throw second.details?.fault === first.details.fault
        ? new RecorderError('unsupported', second.message, second.details)
        : second;
    });
  });
