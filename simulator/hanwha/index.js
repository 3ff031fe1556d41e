// A Hanwha recorder or camera: SUNAPI on the web port, and RTSP.
import {faultOf} from '../core/callFaults.js';
import {createHttpLogin} from '../core/httpLogin.js';
import {startHttpServer} from '../core/httpServer.js';
import {startRtspServer} from '../core/rtspServer.js';
import {controlCalls} from './controls.js';
import {attributesReply, deviceCalls} from './device.js';
import {recordingCalls} from './recordings.js';
import {NO_SUBMENU, NOT_AUTHORISED} from './replies.js';
import {ACCOUNT_BLOCKED, hanwhaDialect, streamingCalls} from './streaming.js';

const REALM = 'iPolis';
const NOT_FOUND = {
  status: 404,
  type: 'text/html',
  body: '<html><head><title>404 - Not Found</title></head></html>',
};

export const startHanwha = async (recorder, {port, streamPort, tls}) => {
  const {quirks} = recorder;
  recorder.serial ??= 'E43022000001';
  quirks.audioCodec ??= 'pcmu';
  const rtsp = await startRtspServer(recorder, {
    port: streamPort,
    ...hanwhaDialect(recorder, REALM),
  });
  const login = createHttpLogin(recorder, {realm: REALM});
  const calls = {
    ...deviceCalls(recorder),
    ...controlCalls(recorder),
    ...streamingCalls(recorder, rtsp),
    ...recordingCalls(recorder),
  };

  const tunnels = [rtsp.overWebSocket({path: '/StreamingServer'})];
  const web = await startHttpServer(recorder, {port, tls, tunnels}, request => {
    const {path, query} = request;
    const [, file, rest] = /^\/stw-cgi\/(\w+)\.cgi(.*)/.exec(path) ?? [];
    if (!file) {
      return NOT_FOUND;
    }
    const verdict = login.check(request);
    if (verdict === 'locked') {
      return {status: ACCOUNT_BLOCKED, body: 'Account Blocked'};
    }
    if (verdict !== 'ok') {
      return {
        status: 401,
        headers: {'WWW-Authenticate': login.challenges(verdict)},
      };
    }
    const fault = faultOf(recorder, request, {
      unsupported: NO_SUBMENU,
      forbidden: NOT_AUTHORISED,
    });
    if (fault) {
      return fault;
    }
    if (file === 'attributes') {
      return rest === '/attributes' ? attributesReply(recorder) : NOT_FOUND;
    }
    const call =
      calls[`${file}/${query.get('msubmenu')}/${query.get('action')}`];
    return call ? call(request) : NO_SUBMENU;
  });
  return {port: web.port, streamPort: rtsp.port};
};
