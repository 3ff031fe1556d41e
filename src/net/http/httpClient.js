// HTTP to one recorder, over `dial`. Redirects are returned, never followed.
import pLimit from 'p-limit';
import {unlessAborted, cancelled} from '../waiting.js';
import {toBytes} from '../bytes.js';
import {REPLY_TIMEOUT_MS} from '../limits.js';
import {createAuthenticator} from '../login/authenticator.js';
import {createLoginGuard} from '../login/loginGuard.js';
import {encodePath, formatMessage, otherProtocol} from '../messages.js';
import {HttpConnection} from './HttpConnection.js';
import {fetchReply} from './replies.js';

// Recorders have few connections to give, and streams need them too.
const IDLE_MS = 5000;

const formatRequest = (authority, request, authorization) => {
  const {method, uri, headers, body} = request;
  const bytes = typeof body === 'string' ? toBytes(body) : body;
  return formatMessage(
    `${method} ${uri} HTTP/1.1`,
    {
      Host: authority,
      ...headers,
      Authorization: authorization,
      'Content-Length': bytes?.length ?? (method === 'GET' ? undefined : 0),
    },
    bytes,
  );
};

/**
 * `inspect(reply)` sees every whole reply before the login logic does, and may
 * throw: that is how a family turns its lock-out body into 'lockedOut'.
 */
export const createHttpClient = (context, {maxInFlight = 3, inspect} = {}) => {
  const guard = createLoginGuard();
  const authenticate = createAuthenticator(context, guard);
  const limit = pLimit(maxInFlight);
  const connections = new Set();
  const idleTimers = new Map();
  let speaksHttp = false;
  let closed = false;

  const leavePool = connection => {
    clearTimeout(idleTimers.get(connection));
    idleTimers.delete(connection);
  };

  const dial = async signal => {
    const socket = await context.dial('control', {signal});
    if (closed || signal?.aborted) {
      socket.destroy();
      throw cancelled();
    }
    const connection = new HttpConnection(socket, () => {
      connections.delete(connection);
      leavePool(connection);
    });
    connections.add(connection);
    return connection;
  };

  const sendBytes = async (bytes, request, idle) => {
    if (closed || request.signal?.aborted) {
      throw cancelled();
    }
    leavePool(idle);
    const connection = idle ?? (await dial(request.signal));
    try {
      const reply = await fetchReply(connection, bytes, request);
      speaksHttp = true;
      if (!reply.read && !connection.closed) {
        const expire = () => connection.destroy();
        idleTimers.set(connection, setTimeout(expire, IDLE_MS));
      }
      return reply;
    } catch (error) {
      connection.destroy();
      const hungUp = error.details?.reason === 'closed' && !connection.heard;
      if (hungUp && idle) {
        // The recorder dropped the idle connection as the request set out.
        return sendBytes(bytes, request);
      }
      throw hungUp && !speaksHttp ? otherProtocol('HTTP') : error;
    }
  };

  const perform = request => {
    const send = async authorization => {
      const reply = await sendBytes(
        formatRequest(context.authority, request, authorization),
        request,
        [...idleTimers.keys()].pop(),
      );
      if (!reply.read) {
        inspect?.(reply);
      }
      return reply;
    };
    return request.anonymous ? send() : authenticate(request, send);
  };

  const start = ({path, urgent, ...options}) => {
    const request = {
      ...options,
      method: options.method ?? 'GET',
      timeoutMs: options.timeoutMs ?? REPLY_TIMEOUT_MS,
      uri: encodePath(path),
    };
    const run = async () => perform(request);
    return unlessAborted(urgent ? run() : limit(run), request.signal);
  };

  return {
    guard,
    request: start,
    /** Holds a place under the cap only until the reply's head has come. */
    stream: options => start({...options, streamed: true}),
    close: () => {
      closed = true;
      connections.forEach(connection => connection.destroy(cancelled()));
    },
  };
};
