// Hosts, ports and serial numbers as people type them. Each is parsed once,
// strictly, and that one result is shown, bound to the password and dialled.
import ipaddr from 'ipaddr.js';
import {formatHostPort} from '../net/hosts.js';

export {formatHostPort, isLoopback} from '../net/hosts.js';

const MAX_HOST_LENGTH = 253;
const MAX_PORT = 65535;
const DNS_LABEL = /^(?!-)[a-z0-9_-]{1,63}$/;
const PLAIN_IPV4 = /^(0|[1-9]\d{0,2})(\.(0|[1-9]\d{0,2})){3}$/;
// Resolvers read 010.1, 0x7f.1 and 2130706433 as addresses, each in its own way.
const NUMERIC_LABEL = /^(\d+|0x[0-9a-f]*)$/;
const PLAIN_ASCII = /^[!-~]*$/;
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
const MAX_URL_LENGTH = 2048;
const QUOTED = /^["'<“](.*)["'>”]$/;
const SCHEME = /^([a-zａ-ｚＡ-Ｚ]+)[:：][/／]{2}/i;
// password=secret and its kin, as in /user=admin_password=secret_channel=1.
export const PASSWORD_IN_PATH =
  /([^a-z](?:pass|passwd|password|pwd?|loginpas)=)(?!\{password\}|&|_channel=)(.+?)(?=&\w+=|_channel=|$)/i;
const HOST_AND_PORT = /^(\[.*\]|[^:]*):([^:]*)$/;
export const SCHEME_PORTS = {http: 80, https: 443, rtsp: 554, rtsps: 322};

/** Undoes a Japanese or Korean keyboard's full-width forms, and stray spaces. */
const toHalfWidth = text =>
  PLAIN_ASCII.test(text)
    ? text
    : text
        .normalize('NFKC')
        .replace(INVISIBLE, '')
        .replace(/。/g, '.')
        .replace(/[ー‐−]/g, '-')
        .trim()
        .replace(/ +/g, ' ')
        .replace(/ ?([.:]) ?/g, '$1');

// The library also takes a zone, and octal or hexadecimal in an IPv4 tail.
const isPlainIpv6 = text =>
  !text.includes('%') &&
  (!text.includes('.') || PLAIN_IPV4.test(text.split(':').pop()));

const parseIpv6 = text =>
  isPlainIpv6(text) && ipaddr.IPv6.isValid(text)
    ? ipaddr.IPv6.parse(text).toRFC5952String()
    : null;

/** The one spelling of an IPv4 address, IPv6 address or DNS name; else null. */
export const parseHost = text => {
  if (typeof text !== 'string') {
    return null;
  }
  const host = toHalfWidth(text).toLowerCase().replace(/\.$/, '');
  if (host.length > MAX_HOST_LENGTH) {
    return null;
  }
  if (host.includes(':')) {
    return parseIpv6(host.replace(/^\[(.*)\]$/, '$1'));
  }
  const labels = host.split('.');
  const isValid = NUMERIC_LABEL.test(labels[labels.length - 1])
    ? PLAIN_IPV4.test(host) && labels.every(label => Number(label) <= 255)
    : labels.every(label => DNS_LABEL.test(label) && !label.endsWith('-'));
  return isValid ? host : null;
};

/** A whole number from 1 to `max`, given as a number or typed; else null. */
export const parseCount = (value, max) => {
  const number =
    typeof value === 'string' && /^\d+$/.test(toHalfWidth(value))
      ? Number(toHalfWidth(value))
      : value;
  return Number.isInteger(number) && number >= 1 && number <= max
    ? number
    : null;
};

export const parsePort = value => parseCount(value, MAX_PORT);

/** 8 to 32 letters and digits, in upper case; else null. */
export const parseSerial = text => {
  const serial =
    typeof text === 'string' ? toHalfWidth(text).replace(/\s/g, '') : '';
  return /^[a-z0-9]{8,32}$/i.test(serial) ? serial.toUpperCase() : null;
};

const percentDecode = text => {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
};

// A mark that should have been escaped shows that nothing in the login was.
const splitLogin = login => {
  const decode = /[/?#@ ]/.test(login) ? text => text : percentDecode;
  const [userId, ...rest] = login.split(':');
  return {
    userId: decode(userId),
    ...(rest.length > 0 && {password: decode(rest.join(':'))}),
  };
};

/** The text as a login up to `loginEnd`, if that is not -1, and then an address; else null. */
const readFrom = (text, loginEnd) => {
  // The login stays as pasted: a password is never normalised.
  const login = loginEnd < 0 ? undefined : text.slice(0, loginEnd);
  const [, authority, rest] = /^([^/?#\\]*)([^]*)$/.exec(
    toHalfWidth(text.slice(loginEnd + 1)),
  );
  const [, hostText = authority, port] = HOST_AND_PORT.exec(authority) ?? [];
  const host = !authority.includes('@') && parseHost(hostText);
  // With an @ still to come, a lone word is the user ID or part of the password.
  const isInLogin =
    rest.includes('@') && (!/[.:]/.test(host) || /\D/.test(port ?? ''));
  const isInPath = /^[^:]*[/?#\\]/.test(login ?? '');
  return host && !isInLogin && !isInPath ? {login, host, port, rest} : null;
};

/**
 * Cameras' URLs are passed round with their passwords unescaped, so the web's
 * rule, that a login ends before the first / ? or #, does not hold. Each @ is
 * tried as its end. Of two readings that are both likely, neither is taken.
 */
const onlyReadingOf = text => {
  const ends = [-1, ...Array.from(text.matchAll(/[@＠]/g), ({index}) => index)];
  const [first, second] = ends.flatMap(end => readFrom(text, end) ?? []);
  // Browsers would take what follows the @ for the host, or the other way round.
  const isMisleading = /^\\|^[?#].*@/.test(first?.rest);
  return !first || isMisleading || (second && !ipaddr.isValid(first.host))
    ? null
    : first;
};

/** `{path, password?}`. Some cameras take their login in the stream's path. */
const splitStreamPath = (rest, loginPassword) => {
  const [, , inPath] = PASSWORD_IN_PATH.exec(rest) ?? [];
  const password = loginPassword ?? (inPath && percentDecode(inPath));
  return inPath && [inPath, percentDecode(inPath)].includes(password)
    ? {path: rest.replace(PASSWORD_IN_PATH, '$1{password}'), password}
    : {path: rest};
};

/**
 * Splits a pasted URL or `host:port` into `{host, port?, scheme?, path?,
 * userId?, password?}`, or gives null. A port out of range is kept as typed,
 * so that its own field can say so.
 */
export const splitAddress = pasted => {
  const text = pasted
    .replace(/^[\s\u200b-\u200f\u202a-\u202e]+/, '')
    .trim()
    .replace(QUOTED, '$1');
  const [prefix = '', typedScheme] = SCHEME.exec(text) ?? [];
  const scheme = typedScheme && toHalfWidth(typedScheme).toLowerCase();
  const reading =
    text.length <= MAX_URL_LENGTH && onlyReadingOf(text.slice(prefix.length));
  // Without a scheme, "shop.example@other.example" is a trick and not a login.
  const isUnderstood = scheme
    ? Object.keys(SCHEME_PORTS).includes(scheme)
    : reading?.login === undefined;
  if (!reading || !isUnderstood) {
    return null;
  }
  const login = reading.login ? splitLogin(reading.login) : {};
  const {path: withFragment, ...inPath} = scheme?.startsWith('rtsp')
    ? splitStreamPath(reading.rest, login.password)
    : {path: reading.rest};
  const [path] = withFragment.split('#');
  const port = reading.port || SCHEME_PORTS[scheme];
  return {
    host: reading.host,
    ...(port && {port: parsePort(port) ?? port}),
    ...(scheme && {scheme}),
    ...(path.length > 1 && {path}),
    ...login,
    ...inPath,
  };
};

/** `{host, port?}` from a typed HOST or HOST:PORT; else null. */
export const parseAddress = text => {
  const {host, port, userId} = splitAddress(text) ?? {};
  const isValid = host && userId === undefined && typeof port !== 'string';
  return isValid ? {host, ...(port && {port})} : null;
};

/** Where a device is, for people: `host:port`, or its serial number. */
export const formatAddress = device =>
  device.connectionMethod === 'p2p'
    ? device.serialNumber
    : formatHostPort(device);
