// WS-Discovery. Like many devices, it knows only the 2004 form of addressing.
const DISCOVERY = 'http://schemas.xmlsoap.org/ws/2005/04/discovery';
const ADDRESSING = 'http://schemas.xmlsoap.org/ws/2004/08/addressing';

/** `scopesOf(recorder)` lists what follows `onvif://www.onvif.org/` in each scope. */
export const wsDiscovery = scopesOf => ({
  port: 3702,
  group: '239.255.255.250',
  replyTo: sender => sender,
  answer(recorder, request, {host, port}) {
    const text = request.toString();
    const messageId = /MessageID>([\w:-]+)</.exec(text)?.[1];
    if (
      !messageId ||
      !text.includes(`${DISCOVERY}/Probe<`) ||
      !text.includes(ADDRESSING)
    ) {
      return null;
    }
    const scopes = scopesOf(recorder).map(
      scope => `onvif://www.onvif.org/${scope} `,
    );
    return [
      `<e:Envelope xmlns:e="http://www.w3.org/2003/05/soap-envelope" xmlns:wsa="${ADDRESSING}" xmlns:tns="${DISCOVERY}">`,
      `<e:Header><wsa:RelatesTo>${messageId}</wsa:RelatesTo><wsa:Action>${DISCOVERY}/ProbeMatches</wsa:Action></e:Header>`,
      '<e:Body><tns:ProbeMatches><tns:ProbeMatch>',
      '<wsa:EndpointReference><wsa:Address>urn:uuid:00010010-0001-1020-8000-020000000005</wsa:Address></wsa:EndpointReference>',
      `<tns:Scopes>${scopes.join('')}</tns:Scopes>`,
      `<tns:XAddrs>http://${host}:${port}/onvif/device_service</tns:XAddrs>`,
      '</tns:ProbeMatch></tns:ProbeMatches></e:Body></e:Envelope>',
    ].join('');
  },
});
