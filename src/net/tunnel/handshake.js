// The GET that opens either tunnel, after which the socket no longer speaks HTTP.
import {HTTPParser} from 'http-parser-js';
import {REPLY_TIMEOUT_MS} from '../../core/limits.js';
import {RecorderError} from '../../core/RecorderError.js';
import {unlessAborted} from '../../core/waiting.js';
import {asBuffer} from '../bytes.js';
import {readHead} from '../http/HttpConnection.js';
import {httpFailure} from '../http/httpFailures.js';
import {formatMessage, nameRequest, noAnswer} from '../messages.js';
import {traceReply, traceRequest} from '../tracing.js';

const SKIP_BODY_AND_STOP = 2;
const BUSY_OR_LOCKED = [429, 490, 503];

export const noTunnel = details =>
  new RecorderError('unsupported', 'The web port carries no video', {
    ...details,
    reason: 'tunnel',
  });

/** Gives `{status, headers, socket, read(listener)}`. */
const readReply = (socket, asked) =>
  new Promise((resolve, reject) => {
    const parser = new HTTPParser(HTTPParser.RESPONSE);
    // A server that speaks first does so before anyone reads.
    const early = [];
    let listener = bytes => early.push(bytes);
    const read = given => {
      listener = given;
      early.splice(0).forEach(bytes => listener(bytes));
    };
    let isRaw = false;
    parser[HTTPParser.kOnHeadersComplete] = info => {
      const head = readHead(info);
      resolve({...head, asked, socket, read});
      // A stated length means nothing here, but a reverse proxy's chunks do.
      isRaw = !/chunked/i.test(head.headers['transfer-encoding']);
      return isRaw ? SKIP_BODY_AND_STOP : 0;
    };
    parser[HTTPParser.kOnBody] = bytes => listener(bytes);
    socket.on('data', bytes => {
      if (isRaw) {
        listener(bytes);
        return;
      }
      const used = parser.execute(asBuffer(bytes));
      if (used instanceof Error) {
        socket.destroy();
      } else if (isRaw && used < bytes.length) {
        listener(bytes.subarray(used));
      }
    });
    socket.on('close', () => reject(noTunnel({asked, got: 'no HTTP reply'})));
  });

/**
 * `link` is `{dial, authority, timers, authenticate, uri, signal}`. Resolves with
 * a reply that `isOpen` accepts.
 */
export const shakeHands = async (link, headers, isOpen) => {
  const {dial, authority, timers, authenticate, uri, signal} = link;
  const asked = nameRequest('GET', uri);

  const send = async authorization => {
    const request = formatMessage(`GET ${uri} HTTP/1.1`, {
      Host: authority,
      ...headers,
      Authorization: authorization,
    });
    const socket = await dial('control', {signal});
    const reading = readReply(socket, asked);
    traceRequest(socket, request);
    socket.write(request);
    try {
      const reply = await unlessAborted(
        timers.withDeadline(reading, REPLY_TIMEOUT_MS, () => noAnswer(asked)),
        signal,
      );
      traceReply(socket, reply);
      if (!isOpen(reply)) {
        socket.destroy();
      }
      return reply;
    } catch (error) {
      socket.destroy();
      throw error;
    }
  };

  const reply = await authenticate(
    {method: 'GET', uri, signal, hasOwnLogin: true},
    send,
  );
  if (!isOpen(reply)) {
    throw BUSY_OR_LOCKED.includes(reply.status)
      ? httpFailure(reply)
      : noTunnel({asked, got: `HTTP ${reply.status}`});
  }
  return reply;
};
