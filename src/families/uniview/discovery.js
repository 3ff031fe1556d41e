// How a Uniview device makes itself known without a login: the serial number
// among its WS-Discovery scopes, and its web port.
import {onvifProbe} from '../onvif/discovery.js';
import {realmOf} from '../shared/signs.js';

export const univiewProbe = {
  ...onvifProbe,
  readReply: bytes => {
    const found = onvifProbe.readReply(bytes);
    return found?.serialNumber ? found : null;
  },
};

export const univiewSign = {
  request: {path: '/LAPI/V1.0/System/DeviceInfo'},
  isIn: reply =>
    realmOf(reply) === 'NVRDVR' ||
    /"ResponseURL"\s*:\s*"\\?\/LAPI/.test(reply.text),
};
