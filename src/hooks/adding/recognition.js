// What Test learns of a host without a login: whether to send one, and what to offer instead.
import {toFailure} from '../../core/RecorderError.js';
import {FAMILIES, SDK_PORTS} from '../../families/index.js';

const NOBODY_THERE = ['timeout', 'dns', 'localNetwork'];
const WRONG_PORT = ['refused', 'tls', 'closed'];

const isMakers = ({type}) => !FAMILIES[type].isStandard;

const isAsEntered = (found, device) =>
  found.type === device.type &&
  found.port === device.port &&
  found.tls === Boolean(device.tls);

/**
 * Gives `{found?, isStranger?, failure?}`. With a `failure`, no login is to be
 * sent. A port that is not recognised still gets one, since a rebadged
 * recorder may show none of its maker's signs.
 */
export const recognise = async (finder, device) => {
  if (device.connectionMethod === 'p2p') {
    return {};
  }
  try {
    const found = await finder.detect({host: device.host, port: device.port});
    const isAnother =
      [device, found].every(isMakers) &&
      (found.type !== device.type || found.port !== device.port);
    const isSdkPort =
      SDK_PORTS.includes(device.port) && found.port !== device.port;
    const failure = {
      code: 'wrongType',
      reason: isSdkPort ? 'sdkPort' : 'otherFamily',
    };
    return isAnother ? {found, failure} : {found};
  } catch (error) {
    const failure = toFailure(error);
    return NOBODY_THERE.includes(failure.reason)
      ? {failure}
      : {isStranger: failure.code === 'wrongType'};
  }
};

/** Any router asks for a web login, and turns a recorder's down. */
export const doubtStranger = (failure, device, {isStranger}) => {
  const {hasNoWebApi} = FAMILIES[device.type];
  return isStranger &&
    !hasNoWebApi &&
    ['authFailed', 'consentNeeded'].includes(failure.code)
    ? {code: 'wrongType', reason: 'login'}
    : failure;
};

export const mayBeElsewhere = ({code, reason, connected}, device) =>
  device.connectionMethod !== 'p2p' &&
  (code === 'wrongType' ||
    (code === 'unreachable' &&
      (Boolean(connected) || WRONG_PORT.includes(reason))));

/** `{type, port, tls}` of a recorder on the same host, unless it is what has just failed; else null. */
export const findOffer = async (finder, device, {found}) => {
  const offer =
    found && isMakers(found)
      ? found
      : // Finding nothing more leaves the failure as it is.
        await finder.detect({host: device.host}).catch(() => found);
  return offer && !isAsEntered(offer, device) ? offer : null;
};
