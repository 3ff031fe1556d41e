// Opens connections to one recorder, and keeps between them the password and what is trusted.
import {ignore, throwIfAborted, unlessAborted} from '../../core/waiting.js';
import {openConnection} from './connection.js';

/** What the user agrees to is the thing they were shown, and no later change. */
const trustAfter = (trust, {accept, refusal}) => {
  if (accept === 'consentNeeded') {
    return {...trust, allowBasic: true, usedDigest: false};
  }
  if (accept === 'identityChanged') {
    const {serialNumber, peerKey = trust.peerKey} = refusal?.details ?? {};
    return {...trust, serialNumber, peerKey: refusal ? peerKey : undefined};
  }
  return trust;
};

export const createLogins = ({readPassword, openRoute, ...shared}) => {
  const {device, signal} = shared;
  let trust = {...device.trust};
  let password;

  const findRoute = async request => {
    throwIfAborted(signal);
    const finding = Promise.resolve(openRoute({...request, signal}));
    return unlessAborted(finding, signal).catch(error => {
      finding.then(route => route.close(), ignore);
      throw error;
    });
  };

  const open = async (userRequest, options) => {
    trust = userRequest ? trustAfter(trust, userRequest) : trust;
    password =
      userRequest?.password ??
      password ??
      (await unlessAborted(readPassword(), signal));
    const userAsked = Boolean(userRequest);
    const route = await findRoute({...userRequest, password, trust, userAsked});
    return openConnection({...shared, route, password, trust, ...options});
  };

  return {open};
};
