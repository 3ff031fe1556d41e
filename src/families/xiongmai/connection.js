// One DVRIP socket. Replies pair with requests by message id alone, because
// devices do not echo sequence numbers.
import {concatBytes} from '../../net/bytes.js';
import {MAX_REPLY_BYTES, REPLY_TIMEOUT_MS} from '../../core/limits.js';
import {connectionLost, noAnswer} from '../../net/messages.js';
import {RecorderError} from '../../core/RecorderError.js';
import {
  END_OF_FILE_ID,
  MEDIA_IDS,
  createPacketReader,
  encodePacket,
} from './packets.js';

export const createConnection = (socket, {timers, onMedia, onClose}) => {
  let waiters = [];
  let sequence = 0;
  let failure = null;
  const unansweredIds = new Set();

  const forget = waiter => {
    waiter.stopTimer();
    waiters = waiters.filter(other => other !== waiter);
  };

  const close = (error = connectionLost()) => {
    if (failure) {
      return;
    }
    failure = error;
    socket.destroy();
    for (const waiter of waiters) {
      forget(waiter);
      waiter.reject(error);
    }
    onClose(error);
  };

  const receiveReply = packet => {
    unansweredIds.delete(packet.id - 1);
    const waiter = waiters.find(({id}) => id === packet.id - 1);
    if (!waiter) {
      return;
    }
    waiter.parts.push(packet.payload);
    waiter.length += packet.length;
    if (waiter.length > MAX_REPLY_BYTES) {
      throw new RecorderError('badReply', 'The reply is too large.');
    }
    if (waiter.isWhole?.(waiter) ?? packet.isLastPart) {
      forget(waiter);
      waiter.resolve(concatBytes(waiter.parts));
    }
  };

  const read = createPacketReader(packet => {
    if (MEDIA_IDS.includes(packet.id) || packet.id === END_OF_FILE_ID) {
      onMedia?.(packet);
    } else {
      receiveReply(packet);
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

  const exchange = (message, {timeoutMs, onTimeout, isWhole}) =>
    new Promise((resolve, reject) => {
      if (failure) {
        throw failure;
      }
      const {id} = message;
      const waiter = {id, resolve, reject, isWhole, parts: [], length: 0};
      waiter.stopTimer = timers.after(timeoutMs, () => onTimeout(waiter));
      waiters.push(waiter);
      socket.write(encodePacket({...message, sequence: sequence++}));
    });

  return {
    close,
    isOpen: () => !failure,

    /**
     * The reply's payload. Silence closes the connection, since a late reply
     * would be taken for the next one. `isWhole({parts, length})` finds the end
     * of a reply that does not count its parts.
     */
    request: (message, {timeoutMs = REPLY_TIMEOUT_MS, isWhole} = {}) =>
      exchange(message, {
        timeoutMs,
        isWhole,
        onTimeout: () => close(noAnswer()),
      }),

    /**
     * For messages that some firmware never answers: the payload, or null after
     * `patienceMs`, and at once if the last of its kind is still unanswered.
     */
    command: (message, patienceMs) =>
      exchange(message, {
        timeoutMs: unansweredIds.has(message.id) ? 0 : patienceMs,
        onTimeout: waiter => {
          unansweredIds.add(message.id);
          forget(waiter);
          waiter.resolve(null);
        },
      }),
  };
};
