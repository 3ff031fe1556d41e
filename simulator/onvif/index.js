// An ONVIF recorder with Profiles S, T and G.
import {startHttpServer} from '../core/httpServer.js';
import {startRtspServer} from '../core/rtspServer.js';
import {deviceCalls, servicePaths, WEB_SOCKET} from './device.js';
import {createGate} from './login.js';
import {mediaCalls, SNAPSHOT_PATH} from './media.js';
import {ptzCalls} from './ptz.js';
import {recordingCalls} from './recordings.js';
import {pullPointCalls, relayCalls, SUBSCRIPTION_PATH} from './relays.js';
import {searchCalls} from './search.js';
import {
  faultReply,
  NAMESPACES,
  notSupported,
  readEnvelope,
  SoapFault,
  soapReply,
  tag,
} from './soap.js';
import {onvifDialect} from './streaming.js';

const NOT_FOUND = {status: 404, body: 'Not Found'};

const prefixOf = ({namespace}) =>
  Object.keys(NAMESPACES).find(prefix => NAMESPACES[prefix] === namespace);

export const startOnvif = async (recorder, {port, streamPort, tls}) => {
  const {quirks} = recorder;
  recorder.serial ??= 'SIMONVIF00000001';
  const rtsp = await startRtspServer(recorder, {
    port: streamPort,
    ...onvifDialect(recorder),
  });
  const gate = createGate(recorder);
  const calls = {
    ...deviceCalls(recorder),
    ...mediaCalls(recorder, rtsp),
    ...ptzCalls(recorder),
    ...relayCalls(recorder),
    ...pullPointCalls(recorder),
    ...recordingCalls(recorder, rtsp),
    ...searchCalls(recorder),
  };

  // A call works only at its own service's address.
  const pathsFor = (prefix, name) => {
    const paths = servicePaths(quirks);
    if (prefix === 'wsnt' || name === 'PullMessages') {
      return [SUBSCRIPTION_PATH];
    }
    return name.includes('Relay') ? [paths.tds, paths.tmd] : [paths[prefix]];
  };

  const answerCall = async request => {
    const {header, call} = readEnvelope(request.body);
    const prefix = prefixOf(call);
    const name = `${prefix}:${call.name}`;
    const namesAction = request.headers['content-type']?.includes('action=');
    if (namesAction && quirks.soapAction === 'refused') {
      throw new SoapFault(
        'The [action] cannot be processed at the receiver.',
        'ActionNotSupported',
      );
    }
    if (!namesAction && quirks.soapAction === 'needed') {
      return {body: ''};
    }
    const isOpen =
      (name === 'tds:GetSystemDateAndTime' && !quirks.clockNeedsLogin) ||
      quirks.openCalls?.includes(call.name);
    const isForbidden = quirks.forbiddenCalls?.some(part =>
      request.body.includes(part),
    );
    const refusal = isOpen
      ? null
      : gate.refuseSoap(request, header, isForbidden);
    if (refusal) {
      return refusal;
    }
    if (!calls[name] || !pathsFor(prefix, call.name).includes(request.path)) {
      throw notSupported();
    }
    if (quirks.failingCalls?.includes(call.name)) {
      throw new SoapFault('Internal error', 'Action');
    }
    return soapReply(
      tag(`${name}Response`, await calls[name]({call, header, request})),
    );
  };

  const answerSnapshot = ({query}) => {
    const body = recorder.still(Number(query.get('channel')));
    return body ? {type: 'image/jpeg', body} : NOT_FOUND;
  };

  const tunnels = [
    ...(quirks.webSocketOnly ? [] : [rtsp.overHttp()]),
    rtsp.overWebSocket(WEB_SOCKET),
  ];
  const web = await startHttpServer(
    recorder,
    {port, tls, tunnels},
    async request => {
      if (request.path === SNAPSHOT_PATH) {
        return (
          gate.refuseHttp(request, quirks.stillsHaveOwnUsers) ??
          answerSnapshot(request)
        );
      }
      if (request.method !== 'POST' || !request.path.startsWith('/onvif/')) {
        return NOT_FOUND;
      }
      try {
        return await answerCall(request);
      } catch (error) {
        if (error instanceof SoapFault) {
          return faultReply(error);
        }
        throw error;
      }
    },
  );
  return {port: web.port, streamPort: rtsp.port};
};
