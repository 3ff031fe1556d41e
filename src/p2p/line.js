// A line carries one call's signalling between a phone and a site link:
//
//   phone  {type: 'dial', serial, userId, pairId?, sid, share}
//   link   {type: 'answer', share}
//   phone  {type: 'sealed', box}      its proof: {isLoopback, passwordTag?, password?}
//   link   {type: 'accept', box}      the rendezvous adds `iceServers`, and tells
//                                     the link the same as {type: 'ice'}
//   both   {type: 'sealed', box}      offers, answers and candidates
//   any    {type: 'ended', error, secondsLeft?, reason?, since?, box?}
import {toBytes, toText} from '../net/bytes.js';
import {cancelled} from '../core/waiting.js';

export const MAX_MESSAGE_BYTES = 16 * 1024;
const MAX_UNREAD_MESSAGES = 512;
const ENDED = {type: 'ended'};

/** Its transport calls `receive(message)`, and `close()` when it is gone. */
export const createLine = transport => {
  const unread = [];
  let wake = null;
  let isClosed = false;

  const close = () => {
    if (!isClosed) {
      isClosed = true;
      transport.close();
      wake?.();
    }
  };

  const next = async () => {
    if (unread.length === 0 && !isClosed) {
      await new Promise(resolve => {
        wake = resolve;
      });
    }
    return unread.shift() ?? ENDED;
  };

  return {
    close,
    send: message => isClosed || transport.send(message),
    /** The next message; an `ended` one once the line has closed. */
    next,
    nextWithin: (timers, ms) =>
      timers.withDeadline(next(), ms, cancelled).catch(() => ENDED),
    receive: message => {
      if (
        typeof message?.type !== 'string' ||
        unread.length >= MAX_UNREAD_MESSAGES
      ) {
        close();
      } else if (!isClosed) {
        unread.push(message);
        wake?.();
      }
    },
  };
};

/**
 * A line on the local network: one JSON text a line, over TCP. Android forbids
 * a WebSocket without TLS, and a link has no certificate.
 */
export const lineOverSocket = socket => {
  const line = createLine({
    send: message => socket.write(toBytes(`${JSON.stringify(message)}\n`)),
    close: () => socket.end(),
  });
  let unfinished = '';
  socket.on('close', line.close);
  socket.on('data', bytes => {
    const texts = (unfinished + toText(bytes, 'latin1')).split('\n');
    unfinished = texts.pop();
    try {
      texts.forEach(text =>
        line.receive(JSON.parse(toText(toBytes(text, 'latin1')))),
      );
    } catch {
      socket.destroy();
    }
    if (unfinished.length > MAX_MESSAGE_BYTES) {
      socket.destroy();
    }
  });
  return line;
};
