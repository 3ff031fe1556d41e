// Calls a device's services, with whichever login it asks for: HTTP digest or a
// UsernameToken. It is asked without a password first, so only one is ever tried.
import pLimit from 'p-limit';
import {createHttpClient} from '../../net/http/httpClient.js';
import {httpFailure, wrongType} from '../../net/http/httpFailures.js';
import {isSuccess} from '../../net/http/replies.js';
import {basicNeedsConsent, challengeOf} from '../../net/login/authenticator.js';
import {loginRefused, notPermitted} from '../../net/login/loginGuard.js';
import {RecorderError} from '../../core/RecorderError.js';
import {unlessAborted} from '../../core/waiting.js';
import {readClock} from './deviceFacts.js';
import {
  faultError,
  formatEnvelope,
  ifDeclined,
  readEnvelope,
  toXml,
  usernameToken,
} from './envelope.js';

const MAX_IN_FLIGHT = 4;
const CLOCK_CALL = 'tds:GetSystemDateAndTime';
// Devices allow a token about five seconds either way.
const CLOCK_JUMP_MS = 3000;

const readReply = reply => {
  Object.assign(reply, {soap: readEnvelope(reply.text)});
  if (reply.soap?.fault?.locked) {
    throw new RecorderError('lockedOut', 'The account is locked');
  }
};

const asksForLogin = reply =>
  reply.status === 401 || Boolean(reply.soap?.fault?.notAuthorized);

export const createSoapClient = context => {
  // The cap is kept here, so that a token is made, or withheld, only when it can go.
  const http = createHttpClient(context, {
    maxInFlight: Infinity,
    openAhead: MAX_IN_FLIGHT,
    inspect: readReply,
  });
  const {guard} = http;
  const limit = pLimit(MAX_IN_FLIGHT);
  const paths = {tds: '/onvif/device_service'};
  let usesToken = false;
  let speaksSoap = false;
  let skewMs = null;
  let clockReading = null;

  const nowMs = () => context.timers.now() + (skewMs ?? 0);

  const post = (request, token) => {
    const {operation, content, headerXml = '', action, ...options} = request;
    return http.request({
      ...options,
      method: 'POST',
      headers: {
        'Content-Type': `application/soap+xml; charset=utf-8${action ? `; action="${action}"` : ''}`,
      },
      body: formatEnvelope(
        (token ?? '') + headerXml,
        toXml({[operation]: content ?? ''}),
      ),
      anonymous: usesToken,
      hasOwnLogin: true,
    });
  };

  const refusalOf = (request, reply) => {
    if (request.mayBeForbidden && guard.isProven()) {
      return notPermitted();
    }
    const wantsBasic = challengeOf(reply)?.scheme === 'basic';
    return wantsBasic && !guard.isProven()
      ? basicNeedsConsent(context.trust)
      : loginRefused();
  };

  const followClock = response => {
    const clock = readClock(response, context.timers.now());
    skewMs = clock.skewMs;
    return clock;
  };

  /** A device that has set its clock refuses tokens dated by the old one. */
  const clockHasJumped = async (signal, signedSkewMs) => {
    const reply = await post({operation: CLOCK_CALL, path: paths.tds, signal});
    if (reply.soap?.response) {
      followClock(reply.soap.response);
    }
    return Math.abs(skewMs - signedSkewMs) > CLOCK_JUMP_MS;
  };

  const postWithToken = async request => {
    const sign = () => post(request, usernameToken(context.login, nowMs()));
    const signedSkewMs = skewMs;
    let reply = await sign();
    if (
      asksForLogin(reply) &&
      guard.isProven() &&
      (await clockHasJumped(request.signal, signedSkewMs))
    ) {
      reply = await sign();
    }
    if (asksForLogin(reply)) {
      throw refusalOf(request, reply);
    }
    return reply;
  };

  const postLoggedIn = async request => {
    if (!usesToken) {
      const reply = await post(request);
      // A call may set out beside the clock's, which tells what this port is and dates the token.
      await (request.operation !== CLOCK_CALL && clockReading);
      if (!asksForLogin(reply)) {
        return reply;
      }
      if (reply.signed) {
        // Some devices refuse a digest with a fault and not with 401.
        return guard.run(() => Promise.reject(refusalOf(request, reply)));
      }
      if (!speaksSoap && !reply.soap && challengeOf(reply)) {
        throw basicNeedsConsent(context.trust);
      }
      usesToken = true;
      // For a device that wants a login even for its clock.
      skewMs ??= Date.parse(reply.headers.date) - context.timers.now() || 0;
    }
    const send = () => postWithToken(request);
    return guard.isProven()
      ? guard.run(send)
      : guard.runInTurn(send, request.signal);
  };

  const perform = async request => {
    const reply = await postLoggedIn(request);
    if (!reply.soap && !speaksSoap && reply.status !== 503) {
      throw wrongType(reply);
    }
    speaksSoap = true;
    if (reply.soap?.fault) {
      throw faultError(reply.soap.fault, request.operation.split(':')[1]);
    }
    if (!reply.soap || !isSuccess(reply)) {
      throw httpFailure(reply);
    }
    return request.whole ? reply : reply.soap.response;
  };

  /**
   * `operation` has its service's prefix, as in `tds:GetServices`. Gives the
   * response element, or with `whole` the HTTP reply. `urgent` skips the queue.
   */
  const call = async (operation, content, options = {}) => {
    const {service = operation.split(':')[0], path = paths[service]} = options;
    if (!path) {
      throw new RecorderError(
        'unsupported',
        `The recorder has no ${operation}`,
      );
    }
    const run = () => perform({...options, path, operation, content});
    return unlessAborted(options.urgent ? run() : limit(run), options.signal);
  };

  return {
    call,
    nowMs,
    isLoggedIn: guard.isProven,
    has: service => service in paths,
    addServices: more => Object.assign(paths, more, {tds: paths.tds}),
    syncClock: signal => {
      clockReading = call(CLOCK_CALL, null, {signal})
        .catch(ifDeclined(() => ({})))
        .then(followClock);
      return clockReading;
    },
    close: http.close,
  };
};
