// A login that a listener can replay leaves the local network only by agreement.
import ipaddr from 'ipaddr.js';
import {RecorderError} from '../core/RecorderError.js';

const LOCAL_RANGES = ['loopback', 'private', 'linkLocal', 'uniqueLocal'];
// A name with no dot, or under a domain that public DNS does not serve.
const LOCAL_NAME = /^[^.]+$|\.(local|localhost|lan|internal|home\.arpa)$/;

const isOnLocalNetwork = host =>
  ipaddr.isValid(host)
    ? LOCAL_RANGES.includes(ipaddr.process(host).range())
    : LOCAL_NAME.test(host);

/** By serial number, the way is encrypted or leads to an address that the user confirmed. */
export const checkReplayConsent = ({device, trust}) => {
  if (
    device.connectionMethod === 'ipPort' &&
    !device.tls &&
    !trust.allowBasic &&
    !isOnLocalNetwork(device.host)
  ) {
    throw new RecorderError(
      'consentNeeded',
      `${device.host} is outside the local network, and anyone on the way could replay this login`,
      {reason: 'replay'},
    );
  }
};
