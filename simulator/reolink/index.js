// A Reolink recorder or camera: its JSON API and FLV on the web port, RTSP, and Baichuan.
import {randomBytes} from 'node:crypto';
import {startHttpServer} from '../core/httpServer.js';
import {startRtspServer} from '../core/rtspServer.js';
import {startBaichuan} from './baichuan/index.js';
import {DEVICE_COMMANDS, livePath} from './device.js';
import {search} from './recordings.js';
import {
  BAD_PARAMETER,
  LOGIN_FIRST,
  MAX_SESSION,
  NOT_SUPPORTED,
  NO_ABILITY,
  OFFLINE,
  TIMEOUT,
  jsonReply,
  wrongPassword,
} from './refusals.js';
import {downloadFile, playByCommand, serveFlv} from './video.js';

const API_PATHS = ['/cgi-bin/api.cgi', '/api.cgi'];
const BAICHUAN_PORT = 9000;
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
  const {unsupportedCalls, deniedCalls, failingCalls, forbiddenChannels} =
    caller.recorder.quirks;
  if (!Object.hasOwn(COMMANDS, cmd) || unsupportedCalls?.includes(cmd)) {
    return NOT_SUPPORTED;
  }
  if (
    deniedCalls?.includes(cmd) ||
    forbiddenChannels?.includes((param.Search ?? param).channel + 1)
  ) {
    return NO_ABILITY;
  }
  return failingCalls?.includes(cmd) ? TIMEOUT : COMMANDS[cmd](caller, param);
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
  const channel = Number(query.get('channel')) + 1;
  const body = recorder.still(channel);
  recorder.emit('still', {
    channel,
    small: query.get('snapType') === 'sub' && query.has('width'),
  });
  return body ? {type: 'image/jpeg', body} : jsonReply([['Snap', OFFLINE]]);
};

const DOWNLOADS = new Map([
  ['Snap', snap],
  ['Playback', playByCommand],
  ['Download', downloadFile],
]);

const routeRtsp = (recorder, {path}) => {
  const [, digits, stream] =
    /Preview_(\d\d)_(main|sub|autotrack)$/.exec(path) ?? [];
  const channel = Number(digits);
  if (stream === 'autotrack') {
    const lens = recorder.quirks.secondLenses?.[channel];
    return lens ? {channel: lens, stream: 'main'} : null;
  }
  return stream && path === livePath(recorder, channel, stream)
    ? {channel, stream}
    : null;
};

export const startReolink = async (recorder, {port, streamPort, tls}) => {
  const {quirks} = recorder;
  recorder.serial ??= '9527000SIMULATED';
  recorder.tokens = new Set();
  const {baichuan = port === BAICHUAN_PORT && !tls ? 'only' : 'off'} = quirks;
  // No call switches a relay, and only Baichuan reports a siren.
  recorder.alarms.splice(baichuan === 'off' ? 0 : recorder.channels.length);
  if (baichuan === 'only') {
    return {port: (await startBaichuan(recorder, {port})).port};
  }
  const mediaPort =
    baichuan === 'beside'
      ? (await startBaichuan(recorder, {port: 0})).port
      : undefined;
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
      const caller = {recorder, rtsp, request, mediaPort};
      const cmd = query.get('cmd');
      if (path === '/flv') {
        return serveFlv(recorder, response, request);
      }
      if (!API_PATHS.includes(path)) {
        return {status: 404, type: 'text/html', body: '<h1>Not Found</h1>'};
      }
      if (quirks.apiStarting || ++requestCount % quirks.badGatewayEvery === 0) {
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
  return {port: web.port, streamPort: rtsp.port, mediaPort};
};
