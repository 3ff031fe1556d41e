// The one login that every stream and request shares, made again when its socket drops.
import {cancelled, ignore, unlessAborted} from '../../core/waiting.js';
import {checkReplayConsent} from '../../credentials/replayConsent.js';
import {createConnection} from './connection.js';
import {openLink} from './link.js';
import {logIn} from './login.js';
import {MESSAGE} from './packets.js';
import {SESSION_LOST} from './results.js';

const KEEP_ALIVE_SHARE = 0.5;
const LOGOUT_PATIENCE_MS = 300;
// A name that the firmware does not know can get no answer at all.
const SETTING_PATIENCE_MS = 1000;

export const createSession = context => {
  const {timers, loginGuard} = context;
  let linking = null;
  let connection = null;
  let link = null;
  let isClosed = false;

  const connect = async () => {
    loginGuard.throwIfRefused();
    checkReplayConsent(context);
    const socket = await context.dial('control');
    if (isClosed) {
      socket.destroy();
      throw cancelled();
    }
    let stopKeepAlive;
    connection = createConnection(socket, {
      timers,
      onClose: () => stopKeepAlive?.(),
    });
    const isKnownDevice = Boolean(link ?? context.trust.serialNumber);
    const login = await loginGuard.run(
      () => logIn(connection, context.login, isKnownDevice),
      {isLogin: true},
    );
    const own = openLink(connection, login, timers);
    if (own.isOpen()) {
      // A failure closes the socket, and the next call logs in again.
      stopKeepAlive = timers.every(login.aliveMs * KEEP_ALIVE_SHARE, () =>
        own.keepAlive().catch(ignore),
      );
    }
    link = own;
    return own;
  };

  /** The logged-in control socket. */
  const current = async () => {
    if (isClosed) {
      throw cancelled();
    }
    if (link?.isOpen()) {
      return link;
    }
    linking ??= connect().finally(() => {
      linking = null;
    });
    return linking;
  };

  /** `call` is `{id, name, value, signal, patienceMs, closesIfPassedOver, isWhole, read}`. */
  const request = async (call, isRepeat = false) => {
    const own = await current();
    try {
      const payload = await own.request(call);
      return payload
        ? (call.read?.(payload) ?? own.read(payload, call.name))
        : request(call, isRepeat);
    } catch (error) {
      if (isRepeat || !SESSION_LOST.includes(error.details?.fault)) {
        throw error;
      }
      return request(call, true);
    }
  };

  const cancellable = call => unlessAborted(request(call), call.signal);

  /** The value that the reply holds under the call's name. */
  const ask = async call => (await cancellable(call))[call.name];

  return {
    current,
    request: cancellable,
    ask,
    /** For what the recorder has in memory, and so answers at once. */
    askSetting: (setting, signal) =>
      ask({...setting, signal, patienceMs: SETTING_PATIENCE_MS}),
    async close() {
      isClosed = true;
      if (link?.isOpen()) {
        // The session ends with the socket anyway.
        await link
          .command({
            id: MESSAGE.logout,
            name: '',
            patienceMs: LOGOUT_PATIENCE_MS,
          })
          .catch(ignore);
      }
      connection?.close(cancelled());
    },
  };
};
