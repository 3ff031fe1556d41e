// A Hikvision recorder or camera: ISAPI on the web port, and RTSP.
import {faultOf} from '../core/callFaults.js';
import {createHttpLogin} from '../core/httpLogin.js';
import {startHttpServer} from '../core/httpServer.js';
import {startRtspServer} from '../core/rtspServer.js';
import {startSdkPort} from '../core/sdkPort.js';
import {controlRoutes} from './controls.js';
import {deviceRoutes, isCamera} from './device.js';
import {createIsapiTime} from './isapiTime.js';
import {recordingRoutes} from './recordings.js';
import {hikvisionDialect} from './streaming.js';
import {LOW_PRIVILEGE, NOT_SUPPORTED, xmlReply} from './xml.js';

const LOCK_SECONDS = 1800;
const NUMBERS_IN_PATH = /(?<=\/)\d+(?=\/|$)/g;

const errorPage = (status, title) => ({
  status,
  type: 'text/html',
  body: `<!DOCTYPE html>\n<html><head><title>Document Error: ${title}</title></head>\n<body><h2>Access Error: ${status} -- ${title}</h2></body></html>\n`,
});

const refusal = (recorder, verdict) => {
  if (isCamera(recorder) && !recorder.locked) {
    return errorPage(401, 'Unauthorized');
  }
  const lock = ['refused', 'locked'].includes(verdict) && {
    lockStatus: recorder.locked ? 'lock' : 'unlock',
    unlockTime: recorder.locked ? LOCK_SECONDS : 0,
    retryLoginTime: Math.max(recorder.triesLeft(), 0),
  };
  return xmlReply(
    'userCheck',
    {statusValue: 401, statusString: 'Unauthorized', ...lock},
    {status: 401},
  );
};

export const startHikvision = async (recorder, {port, streamPort, tls}) => {
  const {quirks} = recorder;
  recorder.serial ??= 'J12345678';
  quirks.audioCodec ??= 'pcmu';
  if (isCamera(recorder)) {
    quirks.maxPlaybacks ??= 1;
  }
  const time = createIsapiTime(recorder);
  const rtsp = await startRtspServer(recorder, {
    port: streamPort,
    ...hikvisionDialect(recorder, time),
  });
  const login = createHttpLogin(recorder, {realm: 'DS-SIMULATED'});
  const routes = {
    ...deviceRoutes(recorder, rtsp),
    ...controlRoutes(recorder),
    ...recordingRoutes(recorder, time),
  };

  const refusals = {
    unsupported: NOT_SUPPORTED,
    forbidden: {...LOW_PRIVILEGE, status: quirks.forbiddenStatus ?? 403},
  };

  const answer = async (request, response) => {
    const [, path] = /^\/ISAPI\/(.*)/.exec(request.path) ?? [];
    if (!path) {
      return errorPage(404, 'Not Found');
    }
    const verdict = login.check(request);
    if (verdict !== 'ok') {
      return {
        ...refusal(recorder, verdict),
        headers: {'WWW-Authenticate': login.challenges(verdict)},
      };
    }
    const route =
      routes[`${request.method} ${path.replace(NUMBERS_IN_PATH, '#')}`];
    const numbers = path.match(NUMBERS_IN_PATH)?.map(Number) ?? [];
    const reply = await (faultOf(recorder, request, refusals) ??
      (route ? route({...request, response}, ...numbers) : NOT_SUPPORTED));
    return reply && quirks.errorsUnder200 ? {...reply, status: 200} : reply;
  };

  const startPort = quirks.sdkPort ? startSdkPort : startHttpServer;
  const web = await startPort(
    recorder,
    {port, tls, tunnels: [rtsp.overHttp()]},
    answer,
  );
  return {port: web.port, streamPort: rtsp.port};
};
