// A Hanwha recorder or camera: SUNAPI on the web port, and RTSP.
import {createHttpLogin} from '../core/httpLogin.js';
import {startHttpServer} from '../core/httpServer.js';
import {startRtspServer} from '../core/rtspServer.js';
import {attributesReply, deviceCalls} from './device.js';
import {recordingCalls} from './recordings.js';
import {NO_SUBMENU} from './replies.js';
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
    ...streamingCalls(recorder, rtsp),
    ...recordingCalls(recorder),
  };

  const web = await startHttpServer(recorder, {port, tls}, request => {
    const {path, query, target} = request;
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
    if (quirks.unsupportedCalls?.some(part => target.includes(part))) {
      return NO_SUBMENU;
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
