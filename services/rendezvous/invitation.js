// An invitation names a server, its key if it has no certificate, and a secret:
//
//   dvr-invitation/HOST:PORT/[key-SERVERKEY/]SECRET
//
// The secret, and the token that a link gets for it, begin with the site's ID.
import {createHmac} from 'node:crypto';
import {parseAddress} from '../../src/devices/address.js';
import {formatHostPort} from '../../src/net/hosts.js';

export const SITE_ID_LENGTH = 16;
export const SECRET_BYTES = 16;
const SECRET = /^[0-9a-f]{48}$/;
const INVITATION =
  /^dvr-invitation\/([^/]+)\/(?:key-([0-9a-f]{64})\/)?([^/]+)$/;

/** Of a secret or a token; null for anything else. */
export const siteIdIn = text =>
  typeof text === 'string' && SECRET.test(text)
    ? text.slice(0, SITE_ID_LENGTH)
    : null;

export const writeInvitation = ({address, secret}) =>
  [
    'dvr-invitation',
    formatHostPort(address),
    address.serverKey && `key-${address.serverKey}`,
    secret,
  ]
    .filter(Boolean)
    .join('/');

/** `{address, secret}`, or null. Mail wraps it, and JSON puts it in quotes. */
export const readInvitation = text => {
  const [, where = '', serverKey, secret] =
    INVITATION.exec(text.replace(/[\s"']/g, '')) ?? [];
  const address = parseAddress(where);
  return address?.port && siteIdIn(secret)
    ? {address: {...address, serverKey}, secret}
    : null;
};

/**
 * Whoever saw the invitation cannot work it out, and a link that missed the
 * server's answer gets the same one when it tries again.
 */
export const siteTokenFor = (secret, secretKey) =>
  siteIdIn(secret) +
  createHmac('sha256', secretKey)
    .update(secret)
    .digest('hex')
    .slice(0, SECRET_BYTES * 2);
