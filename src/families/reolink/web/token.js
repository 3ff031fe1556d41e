// The one token that a device is asked for. Sessions are few, and a token that
// is not logged out holds its place for an hour.
import {unrecognised} from '../../../net/http/httpFailures.js';
import {RecorderError} from '../../../core/RecorderError.js';
import {cancelled, ignore} from '../../../core/waiting.js';
import {NOT_LOGGED_IN, parseResults, valueOf} from './replies.js';
import {resultsOf} from './transport.js';

const LONGEST_FIELD = 31;
const USUAL_LEASE_SECONDS = 3600;
const RENEW_EARLY_MS = 5 * 60000;
const LOGOUT_REPLY_MS = 1000;

const checkLength = (text, reason, label) => {
  if ([...text].length > LONGEST_FIELD) {
    throw new RecorderError(
      'badInput',
      `Reolink cannot take a ${label} of more than ${LONGEST_FIELD} characters.`,
      {reason},
    );
  }
};

export const readToken = result => {
  const {name, leaseTime} = valueOf(result).Token ?? {};
  if (!name) {
    throw new RecorderError('badReply', 'The login gave no token.');
  }
  return {name, leaseMs: (Number(leaseTime) || USUAL_LEASE_SECONDS) * 1000};
};

export const createTokenKeeper = (transport, context) => {
  const {device, login, loginGuard, timers} = context;
  let token = null;
  let renewing = null;
  let loggingIn = null;
  let isClosed = false;

  // The login holds the password itself, which a router's page must not get.
  const recognise = async () => {
    // A certificate is saved only once a login has been taken behind it.
    const savedKey = device.trust?.peerKey;
    if (savedKey && (await transport.connect()).peerKey === savedKey) {
      return;
    }
    const reply = await transport.post([{cmd: 'GetDevInfo'}]);
    if (!parseResults(reply.text)) {
      throw unrecognised(reply);
    }
  };

  // Without a token, a logout makes some firmware refuse the next one.
  const logOut = async () => {
    const name = token?.name;
    token = null;
    if (name) {
      // A token that cannot be given back expires by itself.
      await transport
        .post([{cmd: 'Logout'}], {token: name, timeoutMs: LOGOUT_REPLY_MS})
        .catch(ignore);
    }
  };

  const logIn = async () => {
    const User = {
      Version: '0',
      userName: login.userId,
      password: login.password,
    };
    const reply = await transport.post([{cmd: 'Login', param: {User}}]);
    const {name, leaseMs} = readToken(resultsOf(reply)[0]);
    const usableMs = Math.max(leaseMs - RENEW_EARLY_MS, leaseMs / 2);
    token = {name, renewAt: timers.now() + usableMs};
    return name;
  };

  const logInAfresh = () => {
    loggingIn = logOut().then(() =>
      isClosed ? Promise.reject(cancelled()) : logIn(),
    );
    return loggingIn;
  };

  const renew = async () => {
    checkLength(login.userId, 'userId', 'user ID');
    checkLength(login.password, 'password', 'password');
    transport.checkConsent();
    return loginGuard.run(logInAfresh, {isLogin: true, recheck: logInAfresh});
  };

  const current = async () => {
    loginGuard.throwIfRefused();
    if (isClosed) {
      throw cancelled();
    }
    if (token && timers.now() < token.renewAt) {
      return token.name;
    }
    renewing ??= renew().finally(() => {
      renewing = null;
    });
    return renewing;
  };

  return {
    recognise,

    /** Runs `act(token)`, and once more if the device has forgotten that token. */
    async withToken(act) {
      const name = await current();
      try {
        return await act(name);
      } catch (error) {
        if (error.details?.rspCode !== NOT_LOGGED_IN) {
          throw error;
        }
        token = token?.name === name ? null : token;
        return act(await current());
      }
    },

    async close() {
      isClosed = true;
      // A login in flight is about to take a session, which must be given back.
      await loggingIn?.catch(ignore);
      await logOut();
    },
  };
};
