// Commands over HTTP, and the rule for when the password itself may be sent.
import {createHttpClient} from '../../../net/http/httpClient.js';
import {
  httpFailure,
  isStarting,
  stillStarting,
} from '../../../net/http/httpFailures.js';
import {basicNeedsConsent} from '../../../net/login/authenticator.js';
import {RecorderError} from '../../../core/RecorderError.js';
import {parseResults} from './replies.js';

// A recorder under load answers this now and then.
const BAD_GATEWAY = 502;
const RETRY_PAUSES_MS = [100, 500];

export const commandPath = (cmd, fields) =>
  `/cgi-bin/api.cgi?cmd=${cmd}${Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(
      ([name, value]) =>
        `&${name}=${encodeURIComponent(value).replace(/%2F/g, '/')}`,
    )
    .join('')}`;

/** A device closes a route that it lacks without a byte. */
export const isHangUp = error => error.details?.reason === 'closed';

export const resultsOf = reply => {
  if (isStarting(reply)) {
    throw stillStarting(reply);
  }
  const results = reply.status === 200 && parseResults(reply.text);
  if (results) {
    return results;
  }
  throw reply.status === 200
    ? new RecorderError('badReply', 'The reply is not a list of results.')
    : httpFailure(reply);
};

export const createTransport = context => {
  let isEncrypted = false;
  const http = createHttpClient({
    ...context,
    dial: async (...args) => {
      const socket = await context.dial(...args);
      isEncrypted = Boolean(socket.encrypted);
      return socket;
    },
  });

  const retrying = send => async request => {
    let reply = await send({...request, anonymous: true});
    for (const pauseMs of RETRY_PAUSES_MS) {
      if (reply.status === BAD_GATEWAY) {
        await context.timers.sleep(pauseMs, request.signal);
        reply = await send({...request, anonymous: true});
      }
    }
    return reply;
  };
  const request = retrying(http.request);

  return {
    close: http.close,
    request,
    stream: retrying(http.stream),

    /** Opens the connection for the next request, and gives its socket. */
    async connect() {
      const connection = await http.pool.open();
      http.pool.giveBack(connection);
      return connection.socket;
    },

    /** `commands` are `{cmd, param}`. Their callers keep to a cap of their own. */
    post: (commands, {token, ...options} = {}) =>
      request({
        ...options,
        urgent: true,
        method: 'POST',
        path: commandPath(commands[0].cmd, {token}),
        headers: {'Content-Type': 'application/json'},
        body: JSON.stringify(
          commands.map(({cmd, param = {}}) => ({cmd, action: 0, param})),
        ),
      }),

    /** Reolink has no digest, so without TLS it is as open as Basic. */
    checkConsent() {
      if (!isEncrypted && !context.trust.allowBasic) {
        throw basicNeedsConsent({});
      }
    },
  };
};
