// The control socket. Every stream and request shares its one login, which is
// made again when the socket drops and never after a refusal.
import pLimit from 'p-limit';
import {RecorderError} from '../../core/RecorderError.js';
import {
  cancelled,
  ignore,
  throwIfAborted,
  unlessAborted,
} from '../../core/waiting.js';
import {createConnection} from './connection.js';
import {logIn} from './login.js';
import {MESSAGE} from './packets.js';
import {SESSION_LOST, readReply} from './results.js';

const REFUSALS = ['authFailed', 'lockedOut'];
const KEEP_ALIVE_SHARE = 0.5;
const LOGOUT_PATIENCE_MS = 300;

const lacking = () =>
  new RecorderError('unsupported', 'The recorder does not answer this call.');

const openLink = (connection, login) => {
  const inTurn = pLimit(1);
  const hex = login.session.toString(16).toUpperCase().padStart(8, '0');

  const message = (id, name, value) => ({
    id,
    session: login.session,
    body: {Name: name, SessionID: `0x${hex}`, [name]: value},
  });

  const read = payload => {
    try {
      return readReply(payload);
    } catch (error) {
      if (SESSION_LOST.includes(error.details.ret)) {
        connection.close(error);
      }
      throw error;
    }
  };

  return {
    ...login,
    message,
    read,
    isOpen: connection.isOpen,
    close: connection.close,
    /** The payload, or null if the socket closed before this request's turn. */
    request: ({id, name, value, signal, ...options}) =>
      inTurn(() => {
        throwIfAborted(signal);
        return connection.isOpen()
          ? connection.request(message(id, name, value), options)
          : null;
      }),
    /** Goes out at once, so that a stop never waits behind a search. */
    command: async ({id, name, value, patienceMs}) => {
      const payload = await connection.command(
        message(id, name, value),
        patienceMs,
      );
      return payload && read(payload);
    },
  };
};

export const createSession = context => {
  const {timers} = context;
  let linking = null;
  let connection = null;
  let link = null;
  let refusal = null;
  const answers = new Map();

  const keepAlive = async own => {
    const payload = await own.request({
      id: MESSAGE.keepAlive,
      name: 'KeepAlive',
    });
    return payload && own.read(payload);
  };

  const connect = async () => {
    const socket = await context.dial('control');
    if (refusal) {
      socket.destroy();
      throw refusal;
    }
    let stopKeepAlive;
    connection = createConnection(socket, {
      timers,
      onClose: () => stopKeepAlive?.(),
    });
    const isKnownDevice = Boolean(link ?? context.trust.serialNumber);
    const login = await logIn(connection, context.login, isKnownDevice);
    const own = openLink(connection, login);
    if (own.isOpen()) {
      // A failure closes the socket, and the next call logs in again.
      stopKeepAlive = timers.every(login.aliveMs * KEEP_ALIVE_SHARE, () =>
        keepAlive(own).catch(ignore),
      );
    }
    link = own;
    return own;
  };

  /** The logged-in control socket. */
  const current = async () => {
    if (refusal) {
      throw refusal;
    }
    if (link?.isOpen()) {
      return link;
    }
    linking ??= connect()
      .catch(error => {
        refusal ??= REFUSALS.includes(error.code) ? error : null;
        throw error;
      })
      .finally(() => {
        linking = null;
      });
    return linking;
  };

  // Silence costs the socket and its streams, so it is risked once for each
  // call that some firmware lacks. One that has ever answered is merely slow.
  const send = async (own, call) => {
    if (answers.get(call.name) === false) {
      throw lacking();
    }
    try {
      const payload = await own.request(call);
      if (payload) {
        answers.set(call.name, true);
      }
      return payload;
    } catch (error) {
      const isLacking =
        call.isOptional &&
        error.details?.reason === 'timeout' &&
        !answers.get(call.name);
      if (!isLacking) {
        throw error;
      }
      answers.set(call.name, false);
      throw lacking();
    }
  };

  /** `call` is `{id, name, value, signal, timeoutMs, isOptional, isWhole, read}`. */
  const request = async (call, isRepeat = false) => {
    const own = await current();
    const payload = await send(own, call);
    if (!payload) {
      return request(call, isRepeat);
    }
    try {
      return call.read?.(payload) ?? own.read(payload);
    } catch (error) {
      if (isRepeat || !SESSION_LOST.includes(error.details?.ret)) {
        throw error;
      }
      return request(call, true);
    }
  };

  const cancellable = call => unlessAborted(request(call), call.signal);

  return {
    current,
    request: cancellable,
    /** The value that the reply holds under the call's name. */
    ask: async call => (await cancellable(call))[call.name],
    async close() {
      refusal = cancelled();
      if (link?.isOpen()) {
        await link
          .command({
            id: MESSAGE.logout,
            name: '',
            patienceMs: LOGOUT_PATIENCE_MS,
          })
          .catch(ignore);
      }
      connection?.close(refusal);
    },
  };
};
