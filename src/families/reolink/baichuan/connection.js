// One Baichuan socket, on which any number of exchanges run side by side.
import {REPLY_TIMEOUT_MS} from '../../../core/limits.js';
import {cancelled} from '../../../core/waiting.js';
import {toBytes} from '../../../net/bytes.js';
import {connectionLost, noAnswer} from '../../../net/messages.js';
import {MASK} from './cipher.js';
import {readReply, writeBody, writeExtension} from './documents.js';
import {MESSAGE, failureOf, isSuccess} from './messages.js';
import {createPacketReader, writePacket} from './packets.js';

const DEVICE_ADDRESS = 250;
const SEQUENCE_COUNT = 0xffff;
// More than pushes and heartbeats account for: a reply is on its way over a slow link.
const BUSY_LINK_BYTES = 16 * 1024;
const SLOW_REPLY_TIMEOUTS = 6;
const LOGIN_IDS = [MESSAGE.login, MESSAGE.logout];

/**
 * @typedef {object} Request
 * @property {number} id A value of `MESSAGE`.
 * @property {object} [body] The document's parts by name.
 * @property {number} [channelId] From 0, for the messages that name it in an extension.
 * @property {number} [address] The tag's low half, for those that want their own.
 */

/** It is decrypted only if a report is asked for. */
const traceReply = ({trace}, {id, status, tag, payload}, cipher) =>
  trace?.(`< Baichuan ${id}, status ${status}`, {
    body: payload,
    decode: bytes => cipher.decrypt(bytes, tag),
  });

/** `onPush(reply)` gets whatever no exchange was waiting for. */
export const createConnection = (socket, timers, {onPush, onClose}) => {
  const exchanges = new Set();
  const lastEndedTags = new Map();
  let ciphers = {login: MASK, session: MASK};
  let sequence = 0;
  let receivedBytes = 0;
  let closedBy = null;

  const cipherFor = id =>
    id === MESSAGE.login ? ciphers.login : ciphers.session;

  const destroy = (error = cancelled()) => {
    if (!closedBy) {
      closedBy = error;
      socket.destroy();
      onClose?.();
      exchanges.forEach(({listener}) => listener.end(error));
      exchanges.clear();
    }
  };

  /** Some cameras answer under the request's tag, and send the rest under another. */
  const exchangeFor = ({id, tag}) => {
    const ofKind = [...exchanges].filter(each => each.id === id);
    return (
      ofKind.find(each => each.tag === tag) ??
      ofKind.find(each => each.isAnswered && lastEndedTags.get(id) !== tag)
    );
  };

  const read = createPacketReader(packet => {
    const reply = readReply(packet, cipherFor(packet.id));
    const waiting = exchangeFor(packet);
    if (waiting) {
      if (!waiting.isAnswered) {
        traceReply(socket, packet, cipherFor(packet.id));
      }
      waiting.isAnswered = true;
      waiting.listener.reply(reply);
    } else if (!closedBy) {
      onPush?.(reply);
    }
  });

  socket.on('close', () => destroy(connectionLost()));
  socket.on('data', bytes => {
    receivedBytes += bytes.length;
    try {
      read(bytes);
    } catch (error) {
      destroy(error);
    }
  });

  /** Sends a request and waits for nothing. Gives its tag. */
  const post = ({id, body, channelId, address}) => {
    const hasChannel = channelId !== undefined;
    sequence = (sequence % SEQUENCE_COUNT) + 1;
    const tag =
      sequence * 2 ** 16 +
      (address ?? (hasChannel ? channelId + 1 : DEVICE_ADDRESS));
    const seal = text => cipherFor(id).encrypt(toBytes(text), tag);
    const extension = seal(hasChannel ? writeExtension({channelId}) : '');
    const document = body ? writeBody(body) : '';
    const payload = seal(document);
    if (!closedBy) {
      socket.trace?.(`> Baichuan ${id}`, {
        fields: {channelId},
        body: LOGIN_IDS.includes(id) ? undefined : document,
      });
      socket.write(writePacket({id, tag, extension, payload}));
    }
    return tag;
  };

  /** `listener` has `reply(reply)`, and `end(error)` for a lost connection. Gives the way to stop. */
  const exchange = (request, listener) => {
    if (closedBy) {
      throw closedBy;
    }
    const begun = {id: request.id, tag: post(request), listener};
    exchanges.add(begun);
    return () => {
      exchanges.delete(begun);
      lastEndedTags.set(begun.id, begun.tag);
    };
  };

  /** Resolves to the first thing that `onReply(reply)` returns. */
  const collect = (request, onReply) =>
    new Promise((resolve, reject) => {
      let bytesBefore = receivedBytes;
      let timeouts = 0;
      const settle = (how, value) => {
        stopTimer();
        stopListening();
        how(value);
      };
      const stopListening = exchange(request, {
        reply: reply => {
          try {
            const result = onReply(reply);
            if (result) {
              settle(resolve, result);
            }
          } catch (error) {
            settle(reject, error);
          }
        },
        end: error => settle(reject, error),
      });
      const stopTimer = timers.every(REPLY_TIMEOUT_MS, () => {
        const arrived = receivedBytes - bytesBefore;
        bytesBefore = receivedBytes;
        if (arrived === 0) {
          destroy(noAnswer());
        } else if (
          arrived < BUSY_LINK_BYTES ||
          ++timeouts === SLOW_REPLY_TIMEOUTS
        ) {
          settle(reject, noAnswer());
        }
      });
    });

  const ask = request => collect(request, reply => reply);

  return {
    post,
    exchange,
    collect,
    ask,
    /** The reply's document, unless it is a refusal. */
    call: async request => {
      const reply = await ask(request);
      if (!isSuccess(reply)) {
        throw failureOf(reply);
      }
      return reply.document();
    },
    useCiphers: chosen => {
      ciphers = chosen;
    },
    isOpen: () => !closedBy,
    pause: () => socket.pause(),
    resume: () => socket.resume(),
    destroy,
  };
};
