// A Uniview device gives its serial number among its WS-Discovery scopes.
import {onvifProbe} from '../onvif/discovery.js';

export const univiewProbe = {
  ...onvifProbe,
  readReply: bytes => {
    const found = onvifProbe.readReply(bytes);
    return found?.serialNumber ? found : null;
  },
};
