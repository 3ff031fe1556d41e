// What makes a sign-in valid, declared once for the form and the server.
import {formatHostPort, isLoopback, splitAddress} from '../devices/address.js';
import {hasControlCharacter} from '../devices/names.js';
import {AddressBookError} from './AddressBookError.js';

const MAX_EMAIL_LENGTH = 254;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
const DEFAULT_PORTS = {https: 443, http: 80};

/** The one spelling of an address: half-width, lower case, no outer spaces. Else null. */
export const parseEmail = (text = '') => {
  const email = text.normalize('NFKC').trim().toLowerCase();
  const isValid =
    email.length <= MAX_EMAIL_LENGTH &&
    /^[^\s@]+@[^\s@]+$/.test(email) &&
    !hasControlCharacter(email);
  return isValid ? email : null;
};

export const isGoodPassword = (password = '') => {
  const {length} = Array.from(password);
  return length >= MIN_PASSWORD_LENGTH && length <= MAX_PASSWORD_LENGTH;
};

/** The e-mail address under which this login becomes an account. Else throws. */
export const checkNewLogin = ({email, password}) => {
  const address = parseEmail(email);
  if (!address || !isGoodPassword(password)) {
    throw new AddressBookError(address ? 'badPassword' : 'badEmail');
  }
  return address;
};

/**
 * The one spelling of a server's address, to which its token is bound; else
 * null. It is HTTPS, unless plain HTTP is asked for on this machine itself.
 */
export const parseServer = (text = '') => {
  const address = splitAddress(text);
  if (!address || address.userId !== undefined) {
    return null;
  }
  const {
    host,
    scheme = 'https',
    port = DEFAULT_PORTS[scheme],
    path = '',
  } = address;
  const isValid =
    (scheme === 'https' || (scheme === 'http' && isLoopback(host))) &&
    Number.isInteger(port) &&
    /^[\w/.~-]*$/.test(path);
  if (!isValid) {
    return null;
  }
  const authority = formatHostPort({host, port}).replace(
    new RegExp(`:${DEFAULT_PORTS[scheme]}$`),
    '',
  );
  return `${scheme}://${authority}${path.replace(/\/+$/, '')}`;
};
