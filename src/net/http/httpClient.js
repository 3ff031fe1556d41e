// HTTP to one recorder, over `dial`. Redirects are returned, never followed.
import pLimit from 'p-limit';
import {cancelled, throwIfAborted, unlessAborted} from '../../core/waiting.js';
import {toBytes} from '../bytes.js';
import {REPLY_TIMEOUT_MS} from '../../core/limits.js';
import {createAuthenticator} from '../login/authenticator.js';
import {
  encodePath,
  formatMessage,
  nameRequest,
  otherProtocol,
  whenAsked,
} from '../messages.js';
import {traceReply, traceRequest} from '../tracing.js';
import {createConnectionPool} from './connectionPool.js';
import {fetchReply} from './replies.js';

const formatRequest = (authority, request, authorization) => {
  const {method, uri, headers, body} = request;
  const bytes = typeof body === 'string' ? toBytes(body) : body;
  return formatMessage(
    `${method} ${uri} HTTP/1.1`,
    {
      Host: authority,
      Authorization: authorization,
      ...headers,
      'Content-Length': bytes?.length ?? (method === 'GET' ? undefined : 0),
    },
    bytes,
  );
};

/**
 * `inspect(reply)` sees every whole reply before the login logic does, and may
 * throw: that is how a family turns its lock-out body into 'lockedOut'.
 * `openAhead` connections are opened on the first reply, so that their
 * handshakes overlap the login and not the requests that follow it. Clients with
 * different logins may share a `pool`, which closes with either.
 */
export const createHttpClient = (
  context,
  {
    maxInFlight = 3,
    openAhead = 0,
    inspect,
    pool = createConnectionPool(context),
  } = {},
) => {
  const authenticate = context.login && createAuthenticator(context);
  const limit = pLimit(maxInFlight);
  let speaksHttp = false;

  const sendBytes = async (bytes, request, idle) => {
    if (pool.isClosed()) {
      throw cancelled();
    }
    const connection = idle ?? (await pool.open(request.signal));
    try {
      traceRequest(connection.socket, bytes);
      const reply = await fetchReply(
        context.timers,
        connection,
        bytes,
        request,
      );
      traceReply(connection.socket, reply, reply.body);
      if (!reply.read) {
        pool.giveBack(connection);
      }
      if (!speaksHttp) {
        pool.growTo(openAhead);
      }
      speaksHttp = true;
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

  const send = async (authorization, request) => {
    throwIfAborted(request.signal);
    const reply = await sendBytes(
      formatRequest(context.authority, request, authorization),
      request,
      await pool.takeIdle(request.signal),
    );
    if (!reply.read) {
      inspect?.(reply);
    }
    return reply;
  };

  const perform = async request =>
    request.anonymous ? send(undefined, request) : authenticate(request, send);

  const start = ({path, method = 'GET', urgent, ...options}) => {
    const asked = nameRequest(method, path);
    const request = {
      ...options,
      method,
      asked,
      timeoutMs: options.timeoutMs ?? REPLY_TIMEOUT_MS,
      uri: encodePath(path),
    };
    const run = () =>
      perform(request).catch(error => {
        throw whenAsked(asked, error);
      });
    return unlessAborted(urgent ? run() : limit(run), request.signal);
  };

  return {
    request: start,
    /** Holds a place under the cap only until the reply's head has come. */
    stream: options => start({...options, streamed: true}),
    pool,
    close: pool.close,
  };
};
