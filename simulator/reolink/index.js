// A Reolink recorder or camera: its JSON API and FLV on the web port, and RTSP.
import {randomBytes} from 'node:crypto';
import {startHttpServer} from '../core/httpServer.js';
import {startRtspServer} from '../core/rtspServer.js';
import {DEVICE_COMMANDS, livePath} from './device.js';
import {playByCommand, search, serveFlv} from './recordings.js';
import {
  BAD_PARAMETER,
  LOGIN_FIRST,
  MAX_SESSION,
  NOT_SUPPORTED,
  OFFLINE,
  TIMEOUT,
  jsonReply,
  wrongPassword,
} from './refusals.js';

const API_PATHS = ['/cgi-bin/api.cgi', '/api.cgi'];
const LEASE_SECONDS = 3600;
const LOCK_SECONDS = 300;

const logIn = ({recorder}, {User = {}}) => {
  const {quirks, tokens} = recorder;
  const verdict = recorder.login(
    User.userName,
    password => password === User.password,
  );
  if (verdict !== 'ok') {
    return verdict === 'locked'
      ? wrongPassword(0, LOCK_SECONDS)
      : wrongPassword(recorder.triesLeft(), 0);
  }
  if (tokens.size >= (quirks.maxSessions ?? Infinity)) {
    return MAX_SESSION;
  }
  const name = randomBytes(8).toString('hex');
  const leaseTime = quirks.leaseSeconds ?? LEASE_SECONDS;
  // A token that is never given back holds its place until it expires.
  tokens.add(name);
  recorder.after(leaseTime * 1000, () => tokens.delete(name));
  return {value: {Token: {leaseTime, name}}};
};

const logOut = ({recorder, request}) => {
  recorder.tokens.delete(request.query.get('token'));
  return {value: {rspCode: 200}};
};

const COMMANDS = {...DEVICE_COMMANDS, Logout: logOut, Search: search};

const isLoggedIn = ({recorder, request}) =>
  recorder.tokens.has(request.query.get('token'));

const run = (caller, {cmd, param = {}}) => {
  if (cmd === 'Login') {
    return logIn(caller, param);
  }
  if (!isLoggedIn(caller)) {
    return LOGIN_FIRST;
  }
  const isKnown =
    Object.hasOwn(COMMANDS, cmd) &&
    !caller.recorder.quirks.unsupportedCalls?.includes(cmd);
  return isKnown ? COMMANDS[cmd](caller, param) : NOT_SUPPORTED;
};

const readBatch = ({body}) => {
  try {
    const batch = JSON.parse(body);
    return Array.isArray(batch) && batch.every(Boolean) ? batch : null;
  } catch {
    return null;
  }
};

const runBatch = async caller => {
  const batch = readBatch(caller.request);
  if (!batch) {
    return jsonReply([['Unknown', BAD_PARAMETER]]);
  }
  if (batch.length > 1 && caller.recorder.quirks.batchesFail) {
    return jsonReply([['Unknown', TIMEOUT]]);
  }
  const results = [];
  for (const command of batch) {
    results.push([command.cmd, await run(caller, command)]);
  }
  return jsonReply(results);
};

const snap = (recorder, response, query) => {
  const body = recorder.still(Number(query.get('channel')) + 1);
  return body ? {type: 'image/jpeg', body} : jsonReply([['Snap', OFFLINE]]);
};

const DOWNLOADS = new Map([
  ['Snap', snap],
  ['Playback', playByCommand],
]);

const routeRtsp = (recorder, {path}) => {
  const [, digits, stream] = /Preview_(\d\d)_(main|sub)$/.exec(path) ?? [];
  const channel = Number(digits);
  return stream && path === livePath(recorder, channel, stream)
    ? {channel, stream}
    : null;
};

export const startReolink = async (recorder, {port, streamPort, tls}) => {
  const {quirks} = recorder;
  recorder.serial ??= '9527000SIMULATED';
  recorder.tokens = new Set();
  // The API has no command that switches a relay.
  recorder.alarms = [];
  quirks.streamPortClosed ||= quirks.rtspOff;
  let requestCount = 0;

  const rtsp = await startRtspServer(recorder, {
    port: streamPort,
    route: address => routeRtsp(recorder, address),
  });
  const web = await startHttpServer(
    recorder,
    {port, tls},
    (request, response) => {
      const {path, query} = request;
      const caller = {recorder, rtsp, request};
      const cmd = query.get('cmd');
      if (path === '/flv') {
        return serveFlv(recorder, response, request);
      }
      if (!API_PATHS.includes(path)) {
        return {status: 404, type: 'text/html', body: '<h1>Not Found</h1>'};
      }
      if (++requestCount % quirks.badGatewayEvery === 0) {
        return {status: 502, type: 'text/html', body: '<h1>Bad Gateway</h1>'};
      }
      if (!DOWNLOADS.has(cmd)) {
        return runBatch(caller);
      }
      return isLoggedIn(caller)
        ? DOWNLOADS.get(cmd)(recorder, response, query)
        : jsonReply([[cmd, LOGIN_FIRST]]);
    },
  );
  return {port: web.port, streamPort: rtsp.port};
};
