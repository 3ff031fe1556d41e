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
 * What one door has shown, kept while the app runs. Some take each nonce once, and
 * some know only the last that they gave out, so that requests must take `turns`.
 */
const newHabits = () => ({
  nonceLifeMs: Infinity,
  turns: null,
  callsAllStale: false,
  hasAccepted: false,
  acceptedRealm: null,
});

/** An RTSP nonce belongs to its connection, so each has an authenticator with `isPerConnection`. */
export const createAuthenticator = (
  {login, loginGuard: guard, memory, trust, timers},
  {door = 'web', recheck, isPerConnection} = {},
) => {
  memory.doors ??= {};
  const habits = (memory.doors[door] ??= newHabits());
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

  /** A nonce cannot be stale where none was sent. Who says so says it of a wrong password too. */
  const adoptUnasked = challenge => {
    habits.callsAllStale = Boolean(challenge?.stale);
    return adopt(challenge ?? current);
  };

  const shortenLife = ms => {
    habits.nonceLifeMs = Math.min(habits.nonceLifeMs, ms);
  };

  const noteAccepted = ({scheme, realm}) => {
    if (scheme === 'digest') {
      trust.usedDigest = true;
    }
    isLoggedIn = true;
    Object.assign(habits, {hasAccepted: true, acceptedRealm: realm || null});
  };

  const answer = async (challenge, request, send) => {
    for (let stale = 0; stale <= MAX_STALE_NONCES; stale++) {
      const isSecondUse = challenge.count === 1;
      const reply = await send(answerChallenge(challenge, login, request));
      if (reply.status !== 401 && !request.isRefusal?.(reply)) {
        noteAccepted(challenge);
        return Object.assign(reply, {signed: true});
      }
      if (!challengeOf(reply)?.stale || habits.callsAllStale) {
        throw loginRefused();
      }
      if (isSecondUse && ageOf(challenge) < SHORT_LIFE_MS) {
        shortenLife(0);
      }
      challenge = adopt(challengeOf(reply));
    }
    // Other requests may be using the nonces up, and the guard has this one go alone.
    throw isLoggedIn
      ? loginRefused()
      : new RecorderError('badReply', 'Every new nonce is called stale');
  };

  const answerAfresh = async (request, send) => {
    const reply = await send();
    return reply.status === 401
      ? answer(adoptUnasked(challengeOf(reply)), request, send)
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
        learn = habits.hasAccepted ? ignore : null;
        return answer(current, request, send);
      }
      if (ageOf(current) < habits.nonceLifeMs) {
        const lifeMs = ageOf(current) > SHORT_LIFE_MS ? SHORT_LIFE_MS : 0;
        learn = () => shortenLife(lifeMs);
        return answer(current, request, send);
      }
      if (!isPerConnection) {
        learn = () => (habits.turns ??= pLimit(1));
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
      adoptUnasked(challenge);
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
        hasKnownUsers: Object.values(memory.doors).some(
          ({acceptedRealm}) => acceptedRealm === current.realm,
        ),
        retry,
        recheck: recheck ?? repeat,
        isInSession: isPerConnection && isLoggedIn,
        signal: request.signal,
      });
    return habits.turns ? habits.turns(run) : run();
  };
};
