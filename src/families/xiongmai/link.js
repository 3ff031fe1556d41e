// One logged-in control socket. Every stream ends with it, so a request that
// gets no answer does not close it while the recorder answers keep-alives.
import pLimit from 'p-limit';
import {RecorderError} from '../../core/RecorderError.js';
import {REPLY_TIMEOUT_MS} from '../../core/limits.js';
import {throwIfAborted} from '../../core/waiting.js';
import {MESSAGE, parsePayload} from './packets.js';
import {SESSION_LOST, readReply} from './results.js';

const PASSED_OVER = 'no answer';

const passedOver = asked =>
  new RecorderError('badReply', `The recorder does not answer ${asked}.`, {
    reason: 'unanswered',
    fault: PASSED_OVER,
    asked,
    got: PASSED_OVER,
  });

/** The reply may yet come, and would be taken for that of the next request of its name. */
export const wasPassedOver = error => error.details?.fault === PASSED_OVER;

export const openLink = (connection, login, timers) => {
  const inTurn = pLimit(1);
  const hex = login.session.toString(16).toUpperCase().padStart(8, '0');
  const passedOverNames = new Set();

  const message = (id, name, value) => ({
    id,
    session: login.session,
    body: {Name: name, SessionID: `0x${hex}`, [name]: value},
  });

  const read = (payload, asked) => {
    try {
      return readReply(payload, asked);
    } catch (error) {
      if (SESSION_LOST.includes(error.details.fault)) {
        connection.close(error);
      }
      throw error;
    }
  };

  /** Resolves if the recorder is there and knows the session. Otherwise the socket is closed. */
  const keepAlive = async () => {
    const asking = message(MESSAGE.keepAlive, 'KeepAlive');
    read(
      await connection.requestOrClose(asking, REPLY_TIMEOUT_MS),
      'KeepAlive',
    );
  };

  const exchange = async ({id, name, value, isWhole, patienceMs}) => {
    const isStale = payload => {
      const answered = passedOverNames.size > 0 && parsePayload(payload)?.Name;
      return answered !== name && passedOverNames.has(answered);
    };
    const waiter = connection.send(message(id, name, value), {
      isWhole,
      isStale,
    });
    // Replies come in order, so on a link that is merely slow this one comes first.
    const stopTimer = timers.after(patienceMs ?? REPLY_TIMEOUT_MS, () =>
      keepAlive().then(() => waiter.fail(passedOver(name)), waiter.fail),
    );
    try {
      return await waiter.reply;
    } catch (error) {
      passedOverNames.add(name);
      throw error;
    } finally {
      stopTimer();
    }
  };

  return {
    ...login,
    message,
    read,
    keepAlive,
    isOpen: connection.isOpen,
    close: connection.close,
    /** The payload, or null if the socket closed before this request's turn. */
    request: ({signal, closesIfPassedOver, ...call}) =>
      inTurn(async () => {
        throwIfAborted(signal);
        try {
          return connection.isOpen() ? await exchange(call) : null;
        } catch (error) {
          if (closesIfPassedOver) {
            connection.close();
          }
          throw error;
        }
      }),
    /** Goes out at once, so that a stop never waits behind a search. */
    command: async ({id, name, value, patienceMs}) => {
      const payload = await connection.command(
        message(id, name, value),
        patienceMs,
      );
      return payload && read(payload, name);
    },
  };
};
