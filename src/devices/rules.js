// What makes a device valid, declared once for the form, the QR code, the
// address book (app and server) and the command line.
//
// A reader takes untrusted data and gives `{value, errors}`: the listed fields
// only, in their stored spelling, or else `errors` as `{field: rule}`, where a
// rule is a key of RULES.
import {FAMILIES} from '../families/index.js';
import {
  parseCount,
  parseHost,
  parsePort,
  parseSerial,
  PASSWORD_IN_PATH,
} from './address.js';
import {hasControlCharacter, parseName} from './names.js';

export const MAX_DEVICES = 2000;
export const MAX_CHANNELS = 64;
export const STREAM_TYPES = ['main', 'network', 'auto'];
const MAX_USER_ID_LENGTH = 64;
const MAX_PATH_LENGTH = 256;

/** For the command line and the server. The app has `devices.errors.<rule>`. */
export const RULES = {
  name: 'must be 1 to 40 characters',
  type: `must be one of ${Object.keys(FAMILIES).join(', ')}`,
  connectionMethod: 'must be ipPort, or p2p for a type that supports it',
  host: 'must be an IPv4 address, an IPv6 address or a DNS name',
  port: 'must be from 1 to 65535',
  serialNumber: 'must be 8 to 32 letters and digits',
  userId: 'must be up to 64 characters on one line',
  streamType: `must be one of ${STREAM_TYPES.join(', ')}`,
  channelCount: `must be from 1 to ${MAX_CHANNELS}`,
  tls: 'must be true or false',
  serverKey: 'must be 64 hexadecimal digits',
  path: 'must be a URL path of up to 256 characters, with no spaces or host',
  pathPassword: 'must hold {password} in place of the password',
};

const isBlank = value =>
  value === undefined ||
  value === null ||
  (typeof value === 'string' && value.trim() === '');

// Codes are often typed by hand into a generator, as "Hikvision" or "P2P".
const oneOf = choices => value =>
  choices.includes(value)
    ? value
    : (choices.find(
        choice =>
          typeof value === 'string' &&
          choice.toLowerCase() === value.normalize('NFKC').trim().toLowerCase(),
      ) ?? null);

const parseUserId = text =>
  typeof text === 'string' &&
  text.length <= MAX_USER_ID_LENGTH &&
  !hasControlCharacter(text.trim())
    ? text.trim()
    : null;

const parsePath = text => {
  if (typeof text !== 'string') {
    return null;
  }
  const path = text.trim().replace(/^\/?/, '/');
  const isPath = /^[!-~]+$/.test(path) && !/^\/(\/|\w+:\/\/)|#/.test(path);
  return isPath && path.length <= MAX_PATH_LENGTH ? path : null;
};

const parseFingerprint = text => {
  const digits =
    typeof text === 'string'
      ? text.normalize('NFKC').replace(/[\s:]/g, '')
      : '';
  return /^[0-9a-f]{64}$/i.test(digits) ? digits.toLowerCase() : null;
};

const isRtsp = ({type}) => type === 'rtsp';
const namesServer = ({connectionMethod, host}) =>
  connectionMethod === 'p2p' && Boolean(host);

/**
 * The connection fields that a device has only when they are set. One row here
 * carries a field through the list, the form's values, QR codes, the address
 * book and its merge. `rule` is the field's name unless given. `isLate` marks one
 * that the first release lacks: its server refuses it, and its app drops it.
 */
export const OPTIONAL_FIELDS = {
  streamPort: {parse: parsePort, rule: 'port'},
  tls: {parse: tls => (typeof tls === 'boolean' ? tls : null)},
  mainPath: {parse: parsePath, rule: 'path', appliesTo: isRtsp},
  subPath: {parse: parsePath, rule: 'path', appliesTo: isRtsp},
  serverKey: {parse: parseFingerprint, appliesTo: namesServer, isLate: true},
};
const OPTIONAL_NAMES = Object.keys(OPTIONAL_FIELDS);

export const CONNECTION_FIELDS = [
  'type',
  'connectionMethod',
  'host',
  'port',
  'serialNumber',
  'userId',
  ...OPTIONAL_NAMES,
];
export const ENTRY_FIELDS = [
  'name',
  'groupName',
  ...CONNECTION_FIELDS,
  'streamType',
  'channelCount',
];
export const LATE_FIELDS = [
  'channelCount',
  ...OPTIONAL_NAMES.filter(field => OPTIONAL_FIELDS[field].isLate),
];

/** The count of a device that cannot be asked for it, as RTSP cannot; else null. */
export const typedChannelCount = device =>
  isRtsp(device) ? parseCount(device.channelCount, MAX_CHANNELS) : null;

const createReader = raw => {
  const value = {};
  const errors = {};
  const required = (field, parse, rule = field) => {
    value[field] = parse(raw?.[field]);
    if (value[field] === null) {
      errors[field] = rule;
    }
  };
  const optional = (field, parse, rule = field) => {
    if (!isBlank(raw?.[field])) {
      required(field, parse, rule);
    }
  };
  const result = () =>
    Object.keys(errors).length > 0
      ? {value: null, errors}
      : {value, errors: null};
  return {value, errors, required, optional, result};
};

const readConnectionFields = ({value, errors, required, optional}) => {
  required('type', oneOf(Object.keys(FAMILIES)));
  const allowsP2p = FAMILIES[value.type]?.p2p;
  required(
    'connectionMethod',
    oneOf(allowsP2p ? ['ipPort', 'p2p'] : ['ipPort']),
  );
  Object.assign(value, {
    host: null,
    port: null,
    serialNumber: null,
    userId: '',
  });

  // By serial number, host and port name the rendezvous server, if there is one.
  const isP2p = value.connectionMethod === 'p2p';
  (isP2p ? optional : required)('host', parseHost);
  if (value.host || errors.host) {
    required('port', parsePort);
  }
  (isP2p ? required : optional)('serialNumber', parseSerial);
  optional('userId', parseUserId);

  OPTIONAL_NAMES.forEach(field => {
    const {parse, rule, appliesTo} = OPTIONAL_FIELDS[field];
    if (!appliesTo || appliesTo(value)) {
      optional(field, parse, rule);
    }
    if (value[field] === false) {
      delete value[field];
    }
    if (rule === 'path' && PASSWORD_IN_PATH.test(value[field] ?? '')) {
      errors[field] = 'pathPassword';
    }
  });
};

/** Reads CONNECTION_FIELDS. Unused ones are null; optional ones, left out. */
export const readConnection = raw => {
  const reader = createReader(raw);
  readConnectionFields(reader);
  return reader.result();
};

/** Reads ENTRY_FIELDS, an address-book entry. */
export const readEntry = raw => {
  const reader = createReader(raw);
  reader.required('name', parseName);
  reader.required('groupName', parseName, 'name');
  readConnectionFields(reader);
  reader.value.streamType = 'auto';
  reader.optional('streamType', oneOf(STREAM_TYPES));
  if (isRtsp(reader.value)) {
    reader.optional('channelCount', count => parseCount(count, MAX_CHANNELS));
  }
  return reader.result();
};

/** The connection fields that a saved device has, and nothing else of it. */
export const connectionOf = device => {
  const connection = {};
  CONNECTION_FIELDS.forEach(field => {
    if (device[field] !== undefined) {
      connection[field] = device[field];
    }
  });
  return connection;
};

/** A reader's errors in English, as "port must be from 1 to 65535". */
export const describeErrors = (errors, nameOf = field => field) =>
  Object.entries(errors)
    .map(([field, rule]) => `${nameOf(field)} ${RULES[rule]}`)
    .join('; ');
