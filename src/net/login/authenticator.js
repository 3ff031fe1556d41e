// Answers HTTP and RTSP challenges. A nonce is used again, which saves each
// request a round trip, for as long as the recorder has not refused one.
import pLimit from 'p-limit';
import {RecorderError} from '../../core/RecorderError.js';
import {ignore} from '../../core/waiting.js';
import {answerChallenge, chooseChallenge} from './challenges.js';
import {loginRefused} from './loginGuard.js';

const MAX_STALE_NONCES = 2;
// A nonce that is refused when older than this may merely have expired.
const SHORT_LIFE_MS = 5000;

export const basicNeedsConsent = trust =>
  new RecorderError(
    'consentNeeded',
    trust.usedDigest
      ? 'The recorder used to protect the password, and now asks for it in clear text'
      : 'The recorder asks for the password in clear text',
    {reason: trust.usedDigest ? 'downgrade' : 'basic'},
  );

export const challengeOf = reply =>
  chooseChallenge(reply.headers['www-authenticate']);

/**
 * What one port has shown of its nonces. Some take each once, and some know only
 * the last that they gave out, so that requests must take `turns`.
 */
export const createNonceRules = () => ({
  lifeMs: Infinity,
  turns: null,
  hasAccepted: false,
});

/**
 * An RTSP nonce belongs to its connection, so each has an authenticator with
 * `isPerConnection`, the `nonceRules` of them all, and the guard's `door` and `recheck`.
 */
export const createAuthenticator = (
  {login, trust, timers},
  guard,
  {door, recheck, isPerConnection, nonceRules = createNonceRules()} = {},
) => {
  let current = null;
  let isLoggedIn = false;

  const isAllowed = challenge =>
    challenge?.scheme === 'digest' ||
    (challenge?.scheme === 'basic' && trust.allowBasic);

  const ageOf = challenge => timers.steadyNow() - challenge.receivedAt;

  const adopt = challenge => {
    if (!isAllowed(challenge)) {
      throw challenge
        ? basicNeedsConsent(trust)
        : new RecorderError('wrongType', 'Another kind of login is asked for', {
            reason: 'otherFamily',
          });
    }
    // The count of a nonce that is offered again goes on.
    if (!current?.nonce || current.nonce !== challenge.nonce) {
      current = challenge;
    }
    current.receivedAt = timers.steadyNow();
    return current;
  };

  const answer = async (challenge, request, send) => {
    for (let stale = 0; stale <= MAX_STALE_NONCES; stale++) {
      const reply = await send(answerChallenge(challenge, login, request));
      if (reply.status !== 401 && !request.isRefusal?.(reply)) {
        if (challenge.scheme === 'digest') {
          trust.usedDigest = true;
        }
        isLoggedIn = true;
        nonceRules.hasAccepted = true;
        return Object.assign(reply, {signed: true});
      }
      if (!challengeOf(reply)?.stale) {
        throw loginRefused();
      }
      challenge = adopt(challengeOf(reply));
    }
    throw new RecorderError('badReply', 'Every new nonce is called stale');
  };

  const answerAfresh = async (request, send) => {
    const reply = await send();
    return reply.status === 401
      ? answer(adopt(challengeOf(reply) ?? current), request, send)
      : reply;
  };

  /** One request's first try, and its second, which shows what was wrong with the first. */
  const triesFor = (request, send, challenge) => {
    // Null where no nonce can be to blame, so that a second try would only be a second refusal.
    let learn = null;
    const afresh = () => answerAfresh(request, send);
    const first = () => {
      if (current.scheme === 'basic') {
        return answer(current, request, send);
      }
      if (challenge && !isLoggedIn) {
        // Even a new nonce may have been used up by another connection.
        learn = nonceRules.hasAccepted ? ignore : null;
        return answer(current, request, send);
      }
      if (ageOf(current) < nonceRules.lifeMs) {
        const lifeMs = ageOf(current) > SHORT_LIFE_MS ? SHORT_LIFE_MS : 0;
        learn = () => (nonceRules.lifeMs = Math.min(nonceRules.lifeMs, lifeMs));
        return answer(current, request, send);
      }
      if (!isPerConnection) {
        learn = () => (nonceRules.turns ??= pLimit(1));
      }
      return afresh();
    };
    const retry = async () => {
      if (!learn) {
        throw loginRefused();
      }
      const reply = await afresh();
      learn();
      return reply;
    };
    return {first, retry};
  };

  /**
   * `send(authorization, request)` makes the request once. With `request.hasOwnLogin`, a
   * first 401 that cannot be answered is returned for the caller to deal with.
   * `request.isRefusal(reply)` knows a refusal that does not come as a 401.
   */
  return async (request, sendRequest) => {
    const send = authorization => sendRequest(authorization, request);
    guard.throwIfRefused();
    let challenge = null;
    if (!current) {
      const reply = await send();
      challenge = reply.status === 401 && challengeOf(reply);
      if (
        reply.status !== 401 ||
        (request.hasOwnLogin && !isAllowed(challenge))
      ) {
        return reply;
      }
      adopt(challenge);
    }
    // The first request to be accepted asks who the recorder is, which is harmless to repeat.
    const repeat = () =>
      answerAfresh(request, authorization =>
        sendRequest(authorization, {...request, signal: undefined}),
      );
    const {first, retry} = triesFor(request, send, challenge);
    const run = () =>
      guard.run(first, {
        door,
        retry,
        recheck: recheck ?? repeat,
        isInSession: isPerConnection && isLoggedIn,
        signal: request.signal,
      });
    return nonceRules.turns ? nonceRules.turns(run) : run();
  };
};
