// The stream port of a recorder: RTSP with media interleaved on TCP. A family
// supplies its URLs and habits as a dialect.
import {createHttpLogin} from './httpLogin.js';
import {replayExtension} from './rtp.js';
import {formatReply, readRequests} from './rtspMessages.js';
import {createRtspSession} from './rtspSession.js';
import {createHttpTunnel, createWebSocketTunnel} from './rtspTunnels.js';
import {writeSdp} from './sdp.js';
import {INSIDE_HOST, startTcpServer} from './tcpServer.js';

const INSIDE_PORT = 554;
const METHODS =
  'OPTIONS, DESCRIBE, SETUP, PLAY, PAUSE, TEARDOWN, GET_PARAMETER';

/**
 * Besides these, a dialect has:
 * - `route({path, query, text})`: null (404), `{status}`, `{channel, stream}`, or
 *   the same with `playback: {fromMs?, untilMs?}`. The track control is cut off.
 * - `checkPlay?(play, source, request)`: may change `play` (`fromMs`, `untilMs`,
 *   `scale`, `paced`, `keyFramesOnly`), or refuse with `{status, hangUp?}`.
 * - `editReply?(reply, request, source)`: may change a 200's `headers` and `body`.
 */
const DEFAULT_DIALECT = {
  login: {qop: false},
  controls: {video: 'trackID=1', audio: 'trackID=2'},
  /** The `Require` values that it takes. With one, frames carry their time. */
  requires: [],
  alwaysExtends: false,
  extensionId: 0xabac,
  /** Writes the RTP header extension in which a frame carries its time. */
  extension: replayExtension,
  /** `Range: clock=` is local time with a Z stuck on. */
  localClock: false,
  /** Paced RTP timestamps follow play time rather than recorded time. */
  scalesTimestamps: false,
  closesAtEnd: false,
  busyStatus: 453,
  lockedStatus: 401,
  emptyStatus: 457,
};

const serveConnection = (recorder, dialect, login, socket, overLimit) => {
  const {quirks} = recorder;
  const timeoutSeconds = quirks.sessionTimeoutSeconds ?? 60;
  let session;
  let releaseSlot;
  let cancelTimeout;

  const locate = target => {
    // Some cameras put the track control before the query.
    const address = target
      .replace(/^rtsp:\/\/[^/]*/i, '')
      .replace(/(\/trackID=\w+)(\?.*)/, '$2$1');
    const [kind, control] =
      Object.entries(dialect.controls).find(([, name]) =>
        address.endsWith(`/${name}`),
      ) ?? [];
    const text = kind
      ? address.slice(0, -control.length - 1)
      : address.replace(/\/$/, '');
    const [path, search] = text.split('?');
    const source = dialect.route({
      path,
      query: new URLSearchParams(search),
      text,
    });
    if (source?.status) {
      return {refusal: source};
    }
    const exists = source?.playback ? recorder.channel : recorder.hasSignal;
    if (!source || !exists(source.channel)) {
      return {refusal: {status: 404}};
    }
    if (quirks.subOffStatus && source.stream === 'sub') {
      return {refusal: {status: quirks.subOffStatus}};
    }
    const stream = source.playback
      ? recorder.recordedStream(source.stream)
      : source.stream;
    const clips = {
      video: recorder.video(source.channel, stream),
      audio: recorder.audio(),
    };
    return {kind, source, clips, text};
  };

  const describe = ({target}) => {
    const {refusal, source, clips, text} = locate(target);
    const base = quirks.insideAddress
      ? `rtsp://${INSIDE_HOST}:${INSIDE_PORT}${text}`
      : target.replace(/\/$/, '');
    return (
      refusal ?? {
        source,
        headers: {
          'Content-Type': 'application/sdp',
          'Content-Base': `${base}/`,
        },
        body: writeSdp(
          quirks.mjpegSub && source.stream === 'sub'
            ? {video: {codec: 'jpeg'}}
            : clips,
          dialect.controls,
          quirks,
        ),
      }
    );
  };

  const setUp = ({target, headers}) => {
    const {refusal, kind, source, clips} = locate(target);
    if (refusal || !clips[kind]) {
      return refusal ?? {status: 404};
    }
    if (!headers.transport?.includes('RTP/AVP/TCP')) {
      return {status: 461};
    }
    if (!session) {
      releaseSlot = source.playback && recorder.hold('playbacks');
      if (source.playback && !releaseSlot) {
        return {status: dialect.busyStatus};
      }
      session = createRtspSession(recorder, socket, source, dialect);
    }
    const asked = /interleaved=(\d+)/.exec(headers.transport)?.[1];
    const channel = Number(asked ?? (kind === 'video' ? 0 : 2));
    const ssrc = session.addTrack(kind, clips[kind], target, channel);
    return {
      headers: {
        Session: `${session.id};timeout=${timeoutSeconds}`,
        Transport: `RTP/AVP/TCP;unicast;interleaved=${channel}-${channel + 1};ssrc=${ssrc.toString(16).padStart(8, '0')}`,
      },
    };
  };

  const endSession = ({keepsSlot}) => {
    session?.close();
    session = undefined;
    if (releaseSlot && !keepsSlot) {
      releaseSlot();
    }
  };

  const inSession = action => request =>
    session && request.headers.session ? action(request) : {status: 454};

  const handlers = {
    DESCRIBE: describe,
    SETUP: setUp,
    PLAY: inSession(request => session.play(request)),
    PAUSE: inSession(() => session.pause()),
    TEARDOWN: inSession(() => endSession({keepsSlot: false})),
    GET_PARAMETER: () => {},
  };

  const answer = request => {
    const {method, headers} = request;
    if (!method || overLimit) {
      return {status: method ? dialect.busyStatus : 400, hangUp: true};
    }
    if (method === 'OPTIONS') {
      return {headers: {Public: METHODS}};
    }
    const verdict = login.check(request);
    if (verdict !== 'ok') {
      return {
        status: verdict === 'locked' ? dialect.lockedStatus : 401,
        headers: {'WWW-Authenticate': login.challenges(verdict)},
      };
    }
    if (headers.require && !dialect.requires.includes(headers.require)) {
      return {status: 551, headers: {Unsupported: headers.require}};
    }
    if (headers.session && headers.session.split(';')[0] !== session?.id) {
      return {status: 454};
    }
    return handlers[method] ? (handlers[method](request) ?? {}) : {status: 501};
  };

  readRequests(socket, request => {
    recorder.emit('rtspRequest', request);
    const reply = {status: 200, ...answer(request)};
    reply.headers = {Session: session?.id, ...reply.headers};
    if (reply.status === 200) {
      dialect.editReply?.(reply, request, reply.source ?? session?.source);
    }
    socket.write(formatReply(request, reply));
    if (reply.hangUp) {
      socket.end();
    }
  });
  socket.on('data', () => {
    cancelTimeout?.();
    cancelTimeout = recorder.after(timeoutSeconds * 1000, () =>
      socket.destroy(),
    );
  });
  socket.on('close', () => {
    cancelTimeout?.();
    endSession({keepsSlot: quirks.slotsNeedTeardown});
  });
};

/**
 * Gives `port`; `reportedPort` and `url(request, path)`, for replies; and
 * `overHttp()` and `overWebSocket({path, protocol})`, the web server's `tunnels`.
 */
export const startRtspServer = async (recorder, {port, ...habits}) => {
  const dialect = {...DEFAULT_DIALECT, ...habits};
  const login = createHttpLogin(recorder, {
    ...DEFAULT_DIALECT.login,
    ...dialect.login,
  });
  const server = await startTcpServer(recorder, {port}, (socket, {overLimit}) =>
    serveConnection(recorder, dialect, login, socket, overLimit),
  );
  if (recorder.quirks.streamPortClosed) {
    await server.close();
  }
  const reportedPort = recorder.quirks.insideAddress
    ? INSIDE_PORT
    : server.port;
  const serveTunnelled = connection =>
    serveConnection(recorder, dialect, login, connection, false);
  return {
    port: server.port,
    reportedPort,
    overHttp: () => createHttpTunnel(recorder, serveTunnelled),
    overWebSocket: address =>
      createWebSocketTunnel(recorder, serveTunnelled, address),
    url: (request, path) => `rtsp://${request.hostName}:${reportedPort}${path}`,
  };
};
