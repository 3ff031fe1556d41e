// Reads one reply off a connection, whole or as a stream.
import {cancelled, onAbort, throwIfAborted} from '../../core/waiting.js';
import {ByteQueue} from '../ByteQueue.js';
import {toText} from '../bytes.js';
import {MAX_REPLY_BYTES} from '../../core/limits.js';
import {noAnswer, whenAsked} from '../messages.js';
import {RecorderError} from '../../core/RecorderError.js';

// A reply that keeps coming over a slow line gets this many timeouts in all.
const SLOW_REPLY_TIMEOUTS = 6;

export const isSuccess = ({status}) => status >= 200 && status < 300;

const wholeReply = (head, body) => {
  let text;
  return {
    ...head,
    body,
    get text() {
      text ??= toText(body);
      return text;
    },
  };
};

/** Holds the body back until the caller, who has seen the head, says `read`. */
const createStreamedReply = (head, connection) => {
  let early = [];
  let reader = null;
  let closed = false;
  const close = () => {
    closed = true;
    connection.destroy();
  };
  const deliver = event => {
    if (!reader) {
      early.push(event);
    } else if (!closed) {
      event();
    }
  };
  const end = error =>
    deliver(() => {
      close();
      reader.end(error);
    });
  const body = bytes =>
    deliver(() => {
      try {
        reader.data(bytes);
      } catch (error) {
        end(error);
      }
    });
  const read = listener => {
    reader = listener;
    connection.socket.resume();
    early.forEach(deliver);
    early = [];
  };
  const pause = () => connection.socket.pause();
  const resume = () => connection.socket.resume();
  pause();
  return {body, end, reply: {...head, read, pause, resume, close}};
};

export const fetchReply = (
  timers,
  connection,
  bytes,
  {asked, signal, timeoutMs, streamed},
) =>
  new Promise((resolve, reject) => {
    throwIfAborted(signal);
    const body = new ByteQueue();
    let head;
    let stream = null;
    let timeouts = 0;
    let lengthAtLastTimeout = 0;

    const stopWatching = onAbort(signal, () => connection.destroy(cancelled()));
    const stopTimer = timers.every(timeoutMs, () => {
      const stalled = body.length === lengthAtLastTimeout;
      lengthAtLastTimeout = body.length;
      if (stalled || ++timeouts === SLOW_REPLY_TIMEOUTS) {
        connection.destroy(noAnswer());
      }
    });

    connection.send(bytes, {
      head: received => {
        head = {...received, asked};
        if (streamed && isSuccess(head)) {
          stopTimer();
          stream = createStreamedReply(head, connection);
          resolve(stream.reply);
        }
      },
      body: chunk => {
        if (stream) {
          stream.body(chunk);
          return;
        }
        body.push(chunk);
        if (body.length > MAX_REPLY_BYTES) {
          throw new RecorderError('badReply', 'The reply is larger than 8 MB');
        }
      },
      end: error => {
        stopTimer();
        stopWatching();
        if (stream) {
          stream.end(whenAsked(asked, error));
        } else if (error) {
          reject(error);
        } else {
          resolve(wholeReply(head, body.take(body.length)));
        }
      },
    });
  });
