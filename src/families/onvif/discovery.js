// How an ONVIF device makes itself known without a login: WS-Discovery, and its clock call.
import {v4 as uuid} from 'uuid';
import {toBytes, toText} from '../../net/bytes.js';
import {splitUrl} from '../../net/messages.js';
import {asList, parseXml, textOf} from '../../net/xml.js';
import {readEnvelope, SERVICE_NAMESPACES, toXml} from './envelope.js';
import {OPEN_CLOCK_REQUEST} from './openClock.js';

const DISCOVERY = 'http://schemas.xmlsoap.org/ws/2005/04/discovery';

// Some devices answer to only one of them.
const TYPES = ['dn:NetworkVideoTransmitter', 'tds:Device'];
const HTTPS_PORT = 443;

const formatProbe = type =>
  toXml({
    's:Envelope': {
      '@xmlns:s': 'http://www.w3.org/2003/05/soap-envelope',
      // Many devices ignore the later version of this namespace.
      '@xmlns:a': 'http://schemas.xmlsoap.org/ws/2004/08/addressing',
      '@xmlns:d': DISCOVERY,
      '@xmlns:dn': 'http://www.onvif.org/ver10/network/wsdl',
      '@xmlns:tds': SERVICE_NAMESPACES.tds,
      's:Header': {
        'a:MessageID': `urn:uuid:${uuid()}`,
        'a:To': 'urn:schemas-xmlsoap-org:ws:2005:04:discovery',
        'a:Action': `${DISCOVERY}/Probe`,
      },
      's:Body': {'d:Probe': {'d:Types': type}},
    },
  });

/** Few makes state a serial number. */
export const onvifProbe = {
  port: 3702,
  group: '239.255.255.250',
  request: (round = 0) =>
    toBytes(
      `<?xml version="1.0" encoding="UTF-8"?>${formatProbe(TYPES[round % TYPES.length])}`,
    ),
  readReply: bytes => {
    const [match] = asList(
      parseXml(toText(bytes)).Envelope?.Body?.ProbeMatches?.ProbeMatch,
    );
    // Printers and Windows answer WS-Discovery too.
    if (!/onvif/i.test(`${textOf(match?.Scopes)} ${textOf(match?.XAddrs)}`)) {
      return null;
    }
    const scope = name =>
      new RegExp(`onvif\\.org/${name}/(\\S+)`, 'i').exec(
        textOf(match.Scopes),
      )?.[1];
    const addresses = textOf(match.XAddrs);
    const [plain] = /http:\/\/\S+/.exec(addresses) ?? [];
    const [secure] = /https:\/\/\S+/.exec(addresses) ?? [];
    return {
      serialNumber: scope('serial(?:Number)?'),
      model: scope('hardware')?.replace(/%20/g, ' '),
      hardwareAddress: scope('mac(?:addr(?:ess)?)?'),
      ...(secure && !plain
        ? {port: splitUrl(secure).port ?? HTTPS_PORT, tls: true}
        : {port: plain && splitUrl(plain).port}),
    };
  },
};

export const onvifSign = {
  request: OPEN_CLOCK_REQUEST,
  // Some want a login even for the clock, and say so in ONVIF's own terms.
  isIn: ({text}) => {
    const {response, fault} = readEnvelope(text) ?? {};
    return Boolean(
      response?.SystemDateAndTime || (fault && text.includes('onvif.org')),
    );
  },
};
