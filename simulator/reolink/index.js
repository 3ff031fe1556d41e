// A Reolink recorder or camera: the HTTP API, FLV playback and RTSP.
import {randomBytes} from 'node:crypto';
import {startHttpServer} from '../core/httpServer.js';
import {startRtspServer} from '../core/rtspServer.js';
import {deviceCommands, previewPath} from './device.js';
import {createRecordings} from './recordings.js';
import {ERRORS, refusal, resultsReply, success} from './replies.js';

const API_PATHS = ['/cgi-bin/api.cgi', '/api.cgi'];
const LOCK_SECONDS = 300;

const createSessions = recorder => {
  const {quirks} = recorder;
  const tokens = new Set();
  recorder.tokens = tokens;

  return {
    Login({User: {userName, password: given} = {}}) {
      if (tokens.size >= (quirks.maxSessions ?? Infinity)) {
        return refusal(ERRORS.maxSession);
      }
      if (recorder.login(userName, password => password === given) !== 'ok') {
        return refusal(ERRORS.wrongPassword, {
          auth_warning_info: {
            remain_times: Math.max(recorder.triesLeft(), 0),
            unlock_time: recorder.locked ? LOCK_SECONDS : 0,
          },
        });
      }
      const name = randomBytes(8).toString('hex');
      const leaseTime = quirks.leaseSeconds ?? 3600;
      tokens.add(name);
      recorder.after(leaseTime * 1000, () => tokens.delete(name));
      return success({Token: {leaseTime, name}});
    },
    Logout(param, {query}) {
      tokens.delete(query.get('token'));
      return success({rspCode: 200});
    },
  };
};

export const startReolink = async (recorder, {port, streamPort, tls}) => {
  const {quirks} = recorder;
  recorder.serial ??= '9527000SIMULATED';
  const rtsp = await startRtspServer(recorder, {
    port: streamPort,
    login: {realm: 'BC Streaming Media'},
    route({path}) {
      const [, digits, stream] = /Preview_(\d\d)_(main|sub)$/.exec(path) ?? [];
      const channel = Number(digits);
      return stream && path === previewPath(recorder, channel, stream)
        ? {channel, stream}
        : null;
    },
  });
  const recordings = createRecordings(recorder);
  const commands = {
    ...createSessions(recorder),
    ...deviceCommands(recorder, rtsp),
    Search: recordings.search,
  };
  let requestCount = 0;

  const answerBatch = async request => {
    const batch = JSON.parse(request.body);
    if (batch.length > 1 && quirks.batchesFail) {
      return resultsReply([{cmd: 'Unknown', ...refusal(ERRORS.timeout)}]);
    }
    const results = [];
    for (const {cmd, param = {}} of batch) {
      const isKnown =
        Object.hasOwn(commands, cmd) && !quirks.unsupportedCalls?.includes(cmd);
      results.push({
        cmd,
        ...(isKnown
          ? await commands[cmd](param, request)
          : refusal(ERRORS.unsupported)),
      });
    }
    return resultsReply(results);
  };

  const web = await startHttpServer(
    recorder,
    {port, tls},
    (request, response) => {
      const {method, path, query} = request;
      const cmd = query.get('cmd');
      const refuse = error => resultsReply([{cmd, ...refusal(error)}]);
      if (++requestCount % quirks.badGatewayEvery === 0) {
        return {status: 502};
      }
      if (path === '/flv') {
        return recordings.playByService(request, response);
      }
      if (!API_PATHS.includes(path)) {
        return {
          status: 404,
          type: 'text/html',
          body: '<html><body>404 Not Found</body></html>',
        };
      }
      if (cmd !== 'Login' && !recorder.tokens.has(query.get('token'))) {
        return refuse(ERRORS.notLoggedIn);
      }
      if (cmd === 'Snap') {
        const body = recorder.still(Number(query.get('channel')) + 1);
        return body ? {type: 'image/jpeg', body} : refuse(ERRORS.offline);
      }
      if (cmd === 'Playback') {
        return recordings.playByCommand(request, response);
      }
      return method === 'POST'
        ? answerBatch(request)
        : refuse(ERRORS.unsupported);
    },
  );
  return {port: web.port, streamPort: rtsp.port};
};
