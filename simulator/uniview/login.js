// Digest as LAPI has it: each challenge brings a numeric nonce, which becomes a session.
import {createHash, randomInt} from 'node:crypto';
import {notAuthorized} from './replies.js';

const REALM = 'NVRDVR';
const [CHALLENGE, WRONG_PASSWORD, STALE_NONCE] = [401, 60004, 60031];
const LOCK_SECONDS = 300;
const MOST_OFFERS = 1000;

const md5 = (...parts) =>
  createHash('md5').update(parts.join(':')).digest('hex');

export const createSessions = recorder => {
  const {quirks} = recorder;
  let offered = [];
  recorder.sessions = new Set();
  recorder.on('dropConnections', () => recorder.sessions.clear());

  const challenge = (statusCode, Data = {}) => {
    const nonce = String(randomInt(1e9, 2 ** 31));
    offered = [...offered.slice(-MOST_OFFERS), nonce];
    return notAuthorized(statusCode, {
      Data,
      status: quirks.challengeUnder200 ? 200 : 401,
      headers: {
        'WWW-Authenticate': `Digest qop="auth", realm="${REALM}", nonce="${nonce}"`,
      },
    });
  };

  /** Gives the request's session, or throws its refusal. */
  return ({method, target, headers: {authorization = ''}}, isLoginCall) => {
    const field = name =>
      new RegExp(`\\b${name}=(?:"([^"]*)"|([^\\s,]*))`)
        .exec(authorization)
        ?.slice(1)
        .join('');
    const nonce = field('nonce');
    if (!nonce) {
      throw challenge(CHALLENGE);
    }
    const mayOpen =
      offered.includes(nonce) && (isLoginCall || quirks.loginCall !== 'needed');
    if (!mayOpen && !recorder.sessions.has(nonce)) {
      throw notAuthorized(STALE_NONCE, {status: 599});
    }
    const user = field('username');
    const verdict = recorder.login(
      user,
      password =>
        field('response') ===
        md5(
          md5(user, REALM, password),
          nonce,
          field('nc'),
          field('cnonce'),
          'auth',
          md5(method, target),
        ),
    );
    if (verdict !== 'ok') {
      throw challenge(WRONG_PASSWORD, {
        RemainLockTimes: Math.max(recorder.triesLeft(), 0),
        RemainUnlockTime: verdict === 'locked' ? LOCK_SECONDS : 0,
      });
    }
    offered = offered.filter(other => other !== nonce);
    recorder.sessions.add(nonce);
    return nonce;
  };
};
