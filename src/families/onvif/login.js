// Posts a call with whichever login the device asks for: HTTP digest or a
// UsernameToken. It is asked without a password first, so only one is ever tried.
import {basicNeedsConsent, challengeOf} from '../../net/login/authenticator.js';
import {loginRefused} from '../../net/login/loginGuard.js';
import {usernameToken} from './envelope.js';

// Devices allow a token about five seconds either way.
const CLOCK_JUMP_MS = 3000;
const HARMLESS_CALL = /^(tds|trt|tr2):Get/;

export const asksForLogin = reply =>
  reply.status === 401 || Boolean(reply.soap?.fault?.notAuthorized);

/**
 * `post(request, {token, anonymous})` sends a call once, with a digest unless it is
 * anonymous. `askClock()` reads the clock with no login, and `clockRead()` waits for
 * the first reading, which also shows whether the port `speaksSoap()`.
 */
export const createLogin = (
  {login, loginGuard, trust},
  {post, clock, askClock, clockRead, speaksSoap},
) => {
  let usesToken = false;

  const postSigned = request =>
    post(request, {
      token: usernameToken(login, clock.nowMs()),
      anonymous: true,
    });

  const accepted = reply => {
    if (!asksForLogin(reply)) {
      return reply;
    }
    const wantsBasic = challengeOf(reply)?.scheme === 'basic';
    throw wantsBasic && !loginGuard.isProven()
      ? basicNeedsConsent(trust)
      : loginRefused();
  };

  const hasJumpedFrom = skewMs =>
    Math.abs(clock.skewMs() - skewMs) > CLOCK_JUMP_MS;

  /** The first token gets a second try only where its date is shown to be in doubt. */
  const logIn = async request => {
    const signedSkewMs = clock.skewMs();
    const reply = await postSigned(request);
    if (!asksForLogin(reply)) {
      return reply;
    }
    if (!clock.isInDoubt()) {
      await (clock.current() ?? askClock());
      return hasJumpedFrom(signedSkewMs) ? postSigned(request) : reply;
    }
    clock.takeOtherReading();
    const second = await postSigned(request);
    if (asksForLogin(second)) {
      clock.takeOtherReading();
    }
    return second;
  };

  const postWithToken = request => {
    let signedSkewMs;
    const send = () => {
      signedSkewMs = clock.skewMs();
      return (loginGuard.isProven() ? postSigned : logIn)(request).then(
        accepted,
      );
    };
    // A device that has set its clock refuses tokens dated by the old one.
    const recheck = async () => {
      await askClock();
      accepted(await postSigned({...request, signal: undefined}));
    };
    return loginGuard.run(send, {
      signal: request.signal,
      recheck: HARMLESS_CALL.test(request.operation) ? recheck : undefined,
      retry: () =>
        hasJumpedFrom(signedSkewMs) ? send() : Promise.reject(loginRefused()),
    });
  };

  return async request => {
    if (!usesToken) {
      const reply = await post(request, {});
      await clockRead(request);
      if (!asksForLogin(reply)) {
        return reply;
      }
      if (!speaksSoap() && challengeOf(reply)) {
        throw basicNeedsConsent(trust);
      }
      usesToken = true;
    }
    return postWithToken(request);
  };
};
