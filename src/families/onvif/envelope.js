// Writes SOAP 1.2 requests, and reads replies.
import {sha1} from '@noble/hashes/legacy.js';
import {randomBytes} from '@noble/hashes/utils.js';
import {XMLBuilder} from 'fast-xml-parser';
import {concatBytes, toBytes, toText} from '../../net/bytes.js';
import {parseXml} from '../../net/xml.js';
import {readFault} from './faults.js';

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
const EVENT_ACTIONS = {
  'tev:CreatePullPointSubscription': `${SERVICE_NAMESPACES.tev}/EventPortType/CreatePullPointSubscriptionRequest`,
  'tev:PullMessages': `${SERVICE_NAMESPACES.tev}/PullPointSubscription/PullMessagesRequest`,
  'wsnt:Unsubscribe':
    'http://docs.oasis-open.org/wsn/bw-2/SubscriptionManager/UnsubscribeRequest',
};

export const actionOf = operation => {
  const [prefix, name] = operation.split(':');
  return EVENT_ACTIONS[operation] ?? `${NAMESPACES[prefix]}/${name}`;
};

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

/** `{response}` or `{fault}`; null if it is not SOAP. */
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
