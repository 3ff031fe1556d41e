// Writes SOAP 1.2 requests, and reads replies and faults.
import {sha1} from '@noble/hashes/legacy.js';
import {randomBytes} from '@noble/hashes/utils.js';
import {XMLBuilder} from 'fast-xml-parser';
import {concatBytes, toBytes, toText} from '../../net/bytes.js';
import {RecorderError} from '../../core/RecorderError.js';
import {parseXml, textOf} from '../../net/xml.js';

const ONVIF = 'http://www.onvif.org/';
const WSS = 'http://docs.oasis-open.org/wss/2004/01/oasis-200401-wss-';

/** Each service, by the prefix that its calls have in the standard. */
export const SERVICE_NAMESPACES = {
  tds: `${ONVIF}ver10/device/wsdl`,
  tmd: `${ONVIF}ver10/deviceIO/wsdl`,
  trt: `${ONVIF}ver10/media/wsdl`,
  tr2: `${ONVIF}ver20/media/wsdl`,
  tptz: `${ONVIF}ver20/ptz/wsdl`,
  tev: `${ONVIF}ver10/events/wsdl`,
  trc: `${ONVIF}ver10/recording/wsdl`,
  tse: `${ONVIF}ver10/search/wsdl`,
  trp: `${ONVIF}ver10/replay/wsdl`,
};
const NAMESPACES = {
  ...SERVICE_NAMESPACES,
  s: 'http://www.w3.org/2003/05/soap-envelope',
  tt: `${ONVIF}ver10/schema`,
  tns1: `${ONVIF}ver10/topics`,
  wsa: 'http://www.w3.org/2005/08/addressing',
  wsnt: 'http://docs.oasis-open.org/wsn/b-2',
  wsse: `${WSS}wssecurity-secext-1.0.xsd`,
  wsu: `${WSS}wssecurity-utility-1.0.xsd`,
};
const FAULT_CODES = [
  [/NotSupported|NotImplemented|NoSuchService|Filter|Topic/, 'unsupported'],
  [/NoRecording/, 'noRecording'],
  [/ResourceProblem|TooMany|OutofMemory/, 'busy'],
  [/NoProfile|NoSource|NoVideoSource|IncompleteConfiguration/, 'noSignal'],
];
const NOT_AUTHORIZED =
  /Not ?Authori[sz]ed|Unauthori[sz]ed|FailedAuthentication|InvalidSecurity/i;

const builder = new XMLBuilder({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  suppressEmptyNode: true,
});

/** Elements as an object: attributes are `@name`, and a list repeats its element. */
export const toXml = elements => builder.build(elements);

export const formatEnvelope = (headerXml, bodyXml) => {
  const content = `<s:Header>${headerXml}</s:Header><s:Body>${bodyXml}</s:Body>`;
  const declarations = Object.entries(NAMESPACES)
    .filter(([prefix]) => content.includes(`${prefix}:`))
    .map(([prefix, uri]) => ` xmlns:${prefix}="${uri}"`)
    .join('');
  return `<?xml version="1.0" encoding="UTF-8"?><s:Envelope${declarations}>${content}</s:Envelope>`;
};

/** `createdMs` follows the device's clock, or a right password is refused. */
export const usernameToken = (login, createdMs, nonce = randomBytes(16)) => {
  const created = new Date(createdMs).toISOString();
  const digest = sha1(concatBytes([nonce, toBytes(created + login.password)]));
  return toXml({
    'wsse:Security': {
      'wsse:UsernameToken': {
        'wsse:Username': login.userId,
        'wsse:Password': {
          '@Type': `${WSS}username-token-profile-1.0#PasswordDigest`,
          '#text': toText(digest, 'base64'),
        },
        'wsse:Nonce': {
          '@EncodingType': `${WSS}soap-message-security-1.0#Base64Binary`,
          '#text': toText(nonce, 'base64'),
        },
        'wsu:Created': created,
      },
    },
  });
};

export const topicFilter = topics => ({
  'wsnt:TopicExpression': {
    '@Dialect': `${ONVIF}ver10/tev/topicExpression/ConcreteSet`,
    '#text': topics.map(topic => `tns1:${topic}`).join('|'),
  },
});

const innermostCode = code =>
  code?.Subcode ? innermostCode(code.Subcode) : textOf(code?.Value);

const readFault = fault => {
  const code = innermostCode(fault.Code) ?? textOf(fault.faultcode) ?? 'Fault';
  const reason = textOf(fault.Reason?.Text ?? fault.faultstring) ?? '';
  const name = /\w{0,64}$/.exec(code.slice(-64))[0];
  const notAuthorized = NOT_AUTHORIZED.test(`${name} ${reason}`);
  return {
    name,
    notAuthorized,
    locked: notAuthorized && /\blocked\b/i.test(reason),
  };
};

/** `{response}` or `{fault: {name, notAuthorized, locked}}`; null if it is not SOAP. */
export const readEnvelope = text => {
  if (!/<([\w.-]{1,32}:)?Envelope[\s>]/.test(text)) {
    return null;
  }
  const body = parseXml(text).Envelope?.Body;
  if (body?.Fault !== undefined) {
    return {fault: readFault(body.Fault)};
  }
  const name = Object.keys(body ?? {}).find(key => key.endsWith('Response'));
  return {response: (name && body[name]) || {}};
};

export const faultError = ({name}, operation) =>
  new RecorderError(
    FAULT_CODES.find(([pattern]) => pattern.test(name))?.[1] ?? 'badReply',
    `The recorder refused ${operation} (${name})`,
    {fault: name},
  );

/** For `.catch`: where the device declines this one call, `fallback` answers instead. */
export const ifDeclined = fallback => error => {
  if (
    !['unsupported', 'badReply', 'forbidden', 'noSignal'].includes(error.code)
  ) {
    throw error;
  }
  return fallback(error);
};
