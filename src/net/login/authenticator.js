// Answers HTTP and RTSP challenges. One authenticator is one nonce, reused until
// the recorder replaces it, so that later requests need no extra round trip.
import {RecorderError} from '../../core/RecorderError.js';
import {answerChallenge, chooseChallenge} from './challenges.js';
import {loginRefused, notPermitted} from './loginGuard.js';

const MAX_STALE_NONCES = 2;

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

export const createAuthenticator = ({login, trust}, guard) => {
  let current = null;

  const isAllowed = challenge =>
    challenge?.scheme === 'digest' ||
    (challenge?.scheme === 'basic' && trust.allowBasic);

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
  };

  const sendSigned = async (request, send) => {
    const used = current;
    const reply = await send(answerChallenge(used, login, request));
    if (reply.status !== 401 && used.scheme === 'digest') {
      trust.usedDigest = true;
    }
    return Object.assign(reply, {signed: true});
  };

  const refusalOf = request =>
    request.mayBeForbidden && guard.isProven()
      ? notPermitted()
      : loginRefused();

  /** Answers a challenge that is known to be new, so a 401 is the verdict. */
  const answer = async (request, send) => {
    for (let stale = 0; stale <= MAX_STALE_NONCES; stale++) {
      const reply = await sendSigned(request, send);
      if (reply.status !== 401) {
        return reply;
      }
      const challenge = challengeOf(reply);
      if (!challenge?.stale) {
        throw refusalOf(request);
      }
      adopt(challenge);
    }
    throw new RecorderError('badReply', 'Every new nonce is called stale');
  };

  /** Many recorders expire a nonce without saying `stale`; they offer another. */
  const reuseNonce = async (request, send) => {
    const {nonce} = current;
    const reply = await sendSigned(request, send);
    if (reply.status !== 401) {
      return reply;
    }
    const challenge = challengeOf(reply);
    if (!challenge || (challenge.nonce === nonce && !challenge.stale)) {
      throw refusalOf(request);
    }
    adopt(challenge);
    return null;
  };

  /**
   * `send(authorization)` makes the request once. With `request.hasOwnLogin`, a
   * first 401 that cannot be answered is returned for the caller to deal with.
   */
  return async (request, send) => {
    guard.throwIfRefused();
    if (!current) {
      const reply = await send();
      const challenge = reply.status === 401 && challengeOf(reply);
      if (
        reply.status !== 401 ||
        (request.hasOwnLogin && !isAllowed(challenge))
      ) {
        return reply;
      }
      adopt(challenge);
    } else if (guard.isProven()) {
      const reply = await guard.run(() => reuseNonce(request, send));
      if (reply) {
        return reply;
      }
    }
    return guard.runInTurn(() => answer(request, send), request.signal);
  };
};
