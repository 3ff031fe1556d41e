// RTSP to one recorder: a connection for each stream, and one login guard for all.
import {unlessAborted, cancelled, onAbort} from '../../core/waiting.js';
import {createAuthenticator} from '../login/authenticator.js';
import {connectionLost, encodePath, otherProtocol} from '../messages.js';
import {RecorderError} from '../../core/RecorderError.js';
import {noTunnel} from '../tunnel/handshake.js';
import {openHttpTunnel} from '../tunnel/httpTunnel.js';
import {openWebSocketTunnel} from '../tunnel/webSocketTunnel.js';
import {followRedirects} from './redirects.js';
import {RtspSession} from './RtspSession.js';

const DEFAULT_PORT = 554;
const TUNNELS = {http: openHttpTunnel, webSocket: openWebSocketTunnel};

/**
 * @typedef {object} Tunnel How the web port carries RTSP.
 * @property {keyof TUNNELS} kind
 * @property {string} [path] Without it, the stream's own.
 * @property {string} [protocol] The WebSocket subprotocol.
 */

export const isNoTunnel = error => error.details?.reason === 'tunnel';

/** `20260301T003000Z`, as `Range: clock=` and replay addresses write UTC. */
export const formatClock = ms =>
  new Date(ms).toISOString().replace(/[-:]|\.000/g, '');

/**
 * `service` is 'control' where the saved port is itself the RTSP port. A
 * `tunnel` may be given here, or for one stream.
 */
export const createRtspClient = (context, clientOptions = {}) => {
  const {device, authority, hostName, timers, loginGuard: guard} = context;
  const sessions = new Set();
  let speaksRtsp = false;
  let closed = false;

  /** A recorder with no connection left to give may hang up without a word. */
  const explainHangUp = tunnel => {
    if ([...sessions].some(({connection}) => connection.heard)) {
      return new RecorderError('busy', 'The recorder takes no more streams');
    }
    if (speaksRtsp) {
      return connectionLost();
    }
    return tunnel ? noTunnel() : otherProtocol('RTSP');
  };

  const originOf = ({service, tunnel, reportedPort}) => {
    if (tunnel) {
      return `rtsp://${authority}`;
    }
    return service === 'control'
      ? `${device.tls ? 'rtsps' : 'rtsp'}://${authority}`
      : `rtsp://${hostName}:${device.streamPort ?? reportedPort ?? DEFAULT_PORT}`;
  };

  const authenticatorFor = ({service, path, reportedPort, tunnel}, settings) =>
    createAuthenticator(context, {
      ...settings,
      recheck: loginGuard =>
        createRtspClient({...context, loginGuard}, clientOptions).describe({
          service,
          path,
          reportedPort,
          tunnel,
        }),
    });

  const openTunnel = (tunnel, options) =>
    TUNNELS[tunnel.kind](
      {
        dial: context.dial,
        authority,
        timers,
        // Each request of a tunnel answers a challenge of its own.
        authenticate: (request, send) =>
          authenticatorFor(options, {door: 'tunnel'})(request, send),
        uri: encodePath(tunnel.path ?? options.path),
        signal: options.signal,
      },
      tunnel,
    );

  const connect = async (options, sink) => {
    const {service, reportedPort, signal, tunnel} = options;
    guard.throwIfRefused();
    const socket = await (tunnel
      ? openTunnel(tunnel, options)
      : context.dial(service, {reportedPort, signal}));
    if (closed || signal?.aborted) {
      socket.destroy();
      throw cancelled();
    }
    const link = {
      socket,
      timers,
      authenticate: authenticatorFor(options, {
        door: 'stream',
        isPerConnection: true,
      }),
      explainHangUp: () => explainHangUp(tunnel),
      origin: originOf(options),
    };
    const session = new RtspSession(link, options, sink);
    const stopWatching = onAbort(signal, () => session.close());
    sessions.add(session);
    socket.on('close', () => {
      stopWatching();
      sessions.delete(session);
      speaksRtsp ||= session.connection.heard;
    });
    return session;
  };

  /** Asks what a path holds, without starting it: `{video, audio, headers}`. */
  const describe = async options => {
    const session = await connect(options);
    try {
      const description = await unlessAborted(
        session.describe(),
        options.signal,
      );
      return {...description, headers: session.replies.describe.headers};
    } finally {
      await session.close();
    }
  };

  /**
   * options: `{path, reportedPort, audio, signal, setupHeaders, playHeaders, replay,
   * tunnel, beforePlay}`. PLAY waits for `beforePlay()`, which may reject.
   * `playHeaders` may be a function of the replies so far. With `replay`, which is
   * `{fromMs, rtpScale}`, frames carry `recordedAt`.
   */
  const openSource = async (options, sink) => {
    const session = await connect(options, sink);
    const {socket} = session.connection;
    try {
      return {
        audio: await unlessAborted(session.play(), options.signal),
        replies: session.replies,
        hasHeardVideo: session.receiver.hasHeardVideo,
        hasOwnTimes: session.receiver.hasOwnTimes,
        pause: () => session.closing || socket.pause(),
        resume: () => socket.resume(),
        close: manner => session.close(manner),
      };
    } catch (error) {
      await session.close();
      throw error;
    }
  };

  const close = async () => {
    closed = true;
    await Promise.all(
      [...sessions].map(async session => {
        await session.close();
        session.connection.destroy(cancelled());
      }),
    );
  };

  const redirectable = attempt => (options, sink) =>
    followRedirects(
      {
        ...options,
        service: options.service ?? clientOptions.service ?? 'stream',
        tunnel: options.tunnel ?? clientOptions.tunnel,
      },
      originOf,
      address => attempt(address, sink),
    );

  return {
    describe: redirectable(describe),
    openSource: redirectable(openSource),
    dialAhead: () => context.dialAhead?.(),
    close,
  };
};
