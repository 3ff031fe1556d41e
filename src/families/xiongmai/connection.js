// One DVRIP socket. Replies pair with requests by message id alone, because
// devices do not echo sequence numbers.
import {concatBytes} from '../../net/bytes.js';
import {MAX_REPLY_BYTES} from '../../core/limits.js';
import {connectionLost, noAnswer} from '../../net/messages.js';
import {RecorderError} from '../../core/RecorderError.js';
import {createPacketReader, encodePacket} from './packets.js';

/** `onUnasked(packet)` gets the media, and any reply for which nothing waits. */
export const createConnection = (socket, {timers, onUnasked, onClose}) => {
  let waiters = [];
  let sequence = 0;
  let failure = null;
  const unansweredIds = new Set();

  const close = (error = connectionLost()) => {
    if (failure) {
      return;
    }
    failure = error;
    socket.destroy();
    waiters.forEach(waiter => waiter.fail(error));
    onClose(error);
  };

  const read = createPacketReader(packet => {
    unansweredIds.delete(packet.id - 1);
    const waiter = waiters.find(({id}) => id === packet.id - 1);
    if (waiter) {
      socket.trace?.(`< DVRIP ${packet.id}`, {body: packet.payload});
      waiter.take(packet);
    } else {
      onUnasked?.(packet);
    }
  });
  socket.on('data', bytes => {
    try {
      read(bytes);
    } catch (error) {
      close(error);
    }
  });
  socket.on('close', () => close());

  /**
   * Gives `{reply, fail(error), answer(payload)}`. `isWhole({parts, length})` finds the end
   * of a reply that does not count its parts; `isStale(payload)` knows one to an earlier request.
   */
  const send = (message, {isWhole, isStale} = {}) => {
    const waiter = {id: message.id};
    waiter.reply = new Promise((resolve, reject) => {
      const settling = settle => value => {
        waiters = waiters.filter(other => other !== waiter);
        settle(value);
      };
      waiter.answer = settling(resolve);
      waiter.fail = settling(reject);
    });
    let received = {parts: [], length: 0};
    waiter.take = packet => {
      received.parts.push(packet.payload);
      received.length += packet.length;
      if (received.length > MAX_REPLY_BYTES) {
        throw new RecorderError('badReply', 'The reply is too large.');
      }
      if (isWhole?.(received) ?? packet.isLastPart) {
        const payload = concatBytes(received.parts);
        received = {parts: [], length: 0};
        if (!isStale?.(payload)) {
          waiter.answer(payload);
        }
      }
    };
    if (failure) {
      waiter.fail(failure);
    } else {
      waiters.push(waiter);
      socket.trace?.(`> DVRIP ${message.id} ${message.body.Name ?? ''}`, {
        body: JSON.stringify(message.body),
      });
      socket.write(encodePacket({...message, sequence: sequence++}));
    }
    return waiter;
  };

  return {
    close,
    send,
    isOpen: () => !failure,

    /** The reply's payload, for a request without which the socket is of no use. */
    requestOrClose: (message, timeoutMs) =>
      send(message).reply.finally(
        timers.after(timeoutMs, () =>
          close(noAnswer(message.body.Name ?? 'Login')),
        ),
      ),

    /**
     * For messages that some firmware never answers: the payload, or null after
     * `patienceMs`, and at once if the last of its kind is still unanswered.
     */
    command: (message, patienceMs) => {
      const waiter = send(message);
      return waiter.reply.finally(
        timers.after(unansweredIds.has(message.id) ? 0 : patienceMs, () => {
          unansweredIds.add(message.id);
          waiter.answer(null);
        }),
      );
    },
  };
};
