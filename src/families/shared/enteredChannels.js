// The channels of a device that will not list them to this user.
import {notPermitted} from '../../net/login/loginGuard.js';

/** As many as were entered by hand, provided that the device has at least said what it is. */
export const enteredChannels = ({channelCount}, isIdentified) => {
  if (!isIdentified) {
    throw notPermitted();
  }
  return Array.from({length: channelCount || 1}, (_, index) => ({
    number: index + 1,
    name: null,
    ptz: null,
  }));
};
