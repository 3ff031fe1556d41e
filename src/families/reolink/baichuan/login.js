// The greeting, which carries nothing of the user's, and the login that follows it.
import {RecorderError} from '../../../core/RecorderError.js';
import {onAbort} from '../../../core/waiting.js';
import {otherProtocol} from '../../../net/messages.js';
import {loginCipher, loginHash, sessionCipher} from './cipher.js';
import {createConnection} from './connection.js';
import {MESSAGE, exchangeOf, failureOf, isSuccess} from './messages.js';

const WRONG_PASSWORD = 401;
const WRONG_LOGINS = [400, WRONG_PASSWORD, 414, 419];
const LOCAL_LOGIN_BARRED = 406;
const LOCKED = 407;

const boundToAccount = reply =>
  new RecorderError(
    'authFailed',
    'The device is bound to a Reolink account and takes no local login. Reset it, and set it up as a local device.',
    {...exchangeOf(reply), reason: 'accountDevice'},
  );

const tooOld = reply =>
  new RecorderError(
    'unsupported',
    'This firmware has an older login on this port. Use its web port.',
    {...exchangeOf(reply), reason: 'firmware'},
  );

const refusalOf = (reply, mayBeBound) => {
  const {status} = reply;
  const named = (code, message) =>
    new RecorderError(code, message, exchangeOf(reply));
  const failure = failureOf(reply);
  if (status === LOCKED) {
    return named('lockedOut', 'The device has locked this user out.');
  }
  if (
    status === LOCAL_LOGIN_BARRED ||
    (mayBeBound && status !== WRONG_PASSWORD && failure.code !== 'busy')
  ) {
    return boundToAccount(reply);
  }
  return WRONG_LOGINS.includes(status)
    ? named('authFailed', 'The user ID or password is wrong.')
    : failure;
};

/** Gives the device's greeting. On failure the connection is closed. */
export const greet = async (connection, signal) => {
  const stopWatching = onAbort(signal, () => connection.destroy());
  try {
    return await connection.ask({id: MESSAGE.login});
  } catch (error) {
    connection.destroy();
    throw error;
  } finally {
    stopWatching();
  }
};

/** For `catch` on a first greeting: what hangs up on it has another protocol. */
export const ifHungUp = error => {
  throw error.details?.reason === 'closed' ? otherProtocol('Baichuan') : error;
};

/**
 * Whether Baichuan answers on a newly opened socket, which is then closed. No
 * login is sent. Rejects only if `signal` ends the wait.
 */
export const speaksBaichuan = (socket, {timers, signal}) => {
  const connection = createConnection(socket, timers, {});
  return greet(connection, signal)
    .then(
      // A port that echoes would give the empty greeting back.
      ({isEmpty}) => !isEmpty,
      error => error.code === 'cancelled' && Promise.reject(error),
    )
    .finally(() => connection.destroy());
};

/** Gives a way to read the `DeviceInfo` that comes with acceptance, which is long and seldom needed. */
export const logIn = async (connection, greeting, {login, loginGuard}) => {
  const cipher = loginCipher(greeting.status);
  if (isSuccess(greeting)) {
    throw tooOld(greeting);
  }
  const {nonce, sigVer} = greeting.document(cipher).Encryption ?? {};
  const mayBeBound = sigVer === 'v3';
  if (!nonce) {
    throw mayBeBound ? boundToAccount(greeting) : failureOf(greeting);
  }
  connection.useCiphers({
    login: cipher,
    session: sessionCipher(greeting.status, nonce, login.password),
  });
  const body = {
    LoginUser: {
      userName: loginHash(login.userId + nonce),
      password: loginHash(login.password + nonce),
      userVer: 1,
    },
    LoginNet: {type: 'LAN', udpPort: 0},
  };
  const send = async () => {
    const reply = await connection.ask({id: MESSAGE.login, body});
    if (!isSuccess(reply)) {
      throw refusalOf(reply, mayBeBound);
    }
    return reply;
  };
  const accepted = await loginGuard.run(send, {isLogin: true});
  return () => accepted.document().DeviceInfo ?? {};
};
