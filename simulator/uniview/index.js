// A Uniview recorder or camera: LAPI on the web port, and RTSP.
import {startHttpServer} from '../core/httpServer.js';
import {startRtspServer} from '../core/rtspServer.js';
import {deviceCalls as onvifDeviceCalls} from '../onvif/device.js';
import {soapReply, tag} from '../onvif/soap.js';
import {deviceCalls, isCamera} from './device.js';
import {createSessions} from './login.js';
import {ptzCalls} from './ptz.js';
import {answerMainCgi, recordingCalls} from './recordings.js';
import {
  badArgument,
  generalError,
  lapiReply,
  notAuthorized,
  notSupported,
  Refusal,
} from './replies.js';
import {streamCalls, univiewDialect} from './streaming.js';

const ROOT = '/LAPI/V1.0/';
const LOGIN = 'PUT System/Security/Login';
const ONVIF_CLOCK = 'tds:GetSystemDateAndTime';
const NUMBER = /(?<=\/)\d+(?=\/)/g;
const NOT_FOUND = {status: 404, body: 'Not Found'};

export const startUniview = async (recorder, {port, streamPort, tls}) => {
  const {quirks} = recorder;
  recorder.serial ??= '210235C3EYA123000123';
  const rtsp = await startRtspServer(recorder, {
    port: streamPort,
    ...univiewDialect(recorder),
  });
  const sessionOf = createSessions(recorder);
  // By method and path, with `#` for a number: the channel's, then a stream's or a preset's.
  const calls = {
    [LOGIN]: () => null,
    'PUT System/Security/Logout': ({session}) => {
      recorder.sessions.delete(session);
    },
    ...deviceCalls(recorder),
    ...streamCalls(recorder, rtsp),
    ...recordingCalls(recorder),
    ...ptzCalls(recorder),
  };

  const answerCall = (request, name) => {
    const session = sessionOf(request, name === LOGIN);
    const isListed = list => list?.some(part => request.target.includes(part));
    const [id, number] = (request.path.match(NUMBER) ?? []).map(Number);
    const channel = isCamera(recorder) ? id + 1 : id;
    const [, refusal] =
      [
        [!calls[name] || isListed(quirks.unsupportedCalls), notSupported],
        [isListed(quirks.failingCalls), generalError],
        [isListed(quirks.forbiddenCalls), () => notAuthorized(0)],
        [id !== undefined && !recorder.channel(channel), badArgument],
      ].find(([applies]) => applies) ?? [];
    return refusal?.() ?? calls[name]({request, session, channel, number});
  };

  const answerLapi = async request => {
    const name = `${request.method} ${request.path.slice(ROOT.length).replace(NUMBER, '#')}`;
    if (name === LOGIN && quirks.loginCall === 'absent') {
      return NOT_FOUND;
    }
    try {
      const outcome = await answerCall(request, name);
      return Buffer.isBuffer(outcome)
        ? {type: 'image/jpeg', body: outcome}
        : lapiReply(recorder, request, outcome);
    } catch (error) {
      if (error instanceof Refusal) {
        return lapiReply(recorder, request, error);
      }
      throw error;
    }
  };

  const web = await startHttpServer(recorder, {port, tls}, request => {
    if (request.path === '/cgi-bin/main-cgi') {
      return {body: JSON.stringify(answerMainCgi(recorder, request))};
    }
    if (request.body.includes('GetSystemDateAndTime')) {
      return soapReply(
        tag(
          `${ONVIF_CLOCK}Response`,
          onvifDeviceCalls(recorder)[ONVIF_CLOCK](),
        ),
      );
    }
    return request.path.startsWith(ROOT) ? answerLapi(request) : NOT_FOUND;
  });
  return {port: web.port, streamPort: rtsp.port};
};
