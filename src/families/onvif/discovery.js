// WS-Discovery, by which ONVIF devices make themselves known on the local network.
import {v4 as uuid} from 'uuid';
import {toBytes, toText} from '../../net/bytes.js';
import {splitUrl} from '../../net/messages.js';
import {asList, parseXml, textOf} from '../../net/xml.js';
import {toXml} from './envelope.js';

const DISCOVERY = 'http://schemas.xmlsoap.org/ws/2005/04/discovery';

const formatProbe = () =>
  toXml({
    's:Envelope': {
      '@xmlns:s': 'http://www.w3.org/2003/05/soap-envelope',
      // Many devices ignore the later version of this namespace.
      '@xmlns:a': 'http://schemas.xmlsoap.org/ws/2004/08/addressing',
      '@xmlns:d': DISCOVERY,
      '@xmlns:dn': 'http://www.onvif.org/ver10/network/wsdl',
      's:Header': {
        'a:MessageID': `urn:uuid:${uuid()}`,
        'a:To': 'urn:schemas-xmlsoap-org:ws:2005:04:discovery',
        'a:Action': `${DISCOVERY}/Probe`,
      },
      's:Body': {'d:Probe': {'d:Types': 'dn:NetworkVideoTransmitter'}},
    },
  });

/** Few makes state a serial number. */
export const onvifProbe = {
  port: 3702,
  group: '239.255.255.250',
  request: () =>
    toBytes(`<?xml version="1.0" encoding="UTF-8"?>${formatProbe()}`),
  readReply: bytes => {
    const [match] = asList(
      parseXml(toText(bytes)).Envelope?.Body?.ProbeMatches?.ProbeMatch,
    );
    if (!match) {
      return null;
    }
    const scope = name =>
      new RegExp(`onvif\\.org/${name}/(\\S+)`, 'i').exec(
        textOf(match.Scopes),
      )?.[1];
    const [address] = /http:\/\/\S+/.exec(textOf(match.XAddrs)) ?? [];
    return {
      serialNumber: scope('serial(?:Number)?'),
      model: scope('hardware')?.replace(/%20/g, ' '),
      port: address && splitUrl(address).port,
    };
  },
};
