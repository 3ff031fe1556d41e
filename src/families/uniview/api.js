// LAPI over HTTP. It is signed by Digest, but the nonce is a session, which some
// firmware opens only through its own Login call.
import pLimit from 'p-limit';
import {unlessAborted} from '../../core/waiting.js';
import {createHttpClient} from '../../net/http/httpClient.js';
import {expectJpeg} from '../../net/http/httpFailures.js';
import {basicNeedsConsent, challengeOf} from '../../net/login/authenticator.js';
import {answerChallenge} from '../../net/login/challenges.js';
import {loginRefused} from '../../net/login/loginGuard.js';
import {
  asksForLogin,
  dataOf,
  isAccepted,
  readEnvelope,
  refusesLogin,
  throwIfLocked,
} from './replies.js';

const MAX_IN_FLIGHT = 4;
const JPEG_FIRST_BYTE = 0xff;
// The same for every client: the recorder's own web page sends it.
const COOKIE = 'WebLoginHandle=10081124';

const lapiRequest = (method, name) => ({method, path: `/LAPI/V1.0/${name}`});
const LOGIN = lapiRequest('PUT', 'System/Security/Login');
export const DEVICE_INFO = lapiRequest('GET', 'System/DeviceInfo');

export const createApi = context => {
  const {login, loginGuard, trust} = context;
  // The cap is kept here, so that a request is signed, or withheld, only when it can go.
  const limit = pLimit(MAX_IN_FLIGHT);
  const http = createHttpClient(context, {
    maxInFlight: Infinity,
    openAhead: MAX_IN_FLIGHT,
  });
  let challenge = null;

  const send = async (request, answered) => {
    const {method, path: uri, headers} = request;
    const reply = await http.request({
      ...request,
      headers: {
        ...headers,
        Cookie: COOKIE,
        ...(answered && {
          Authorization: answerChallenge(answered, login, {method, uri}),
        }),
      },
      anonymous: true,
    });
    reply.lapi =
      reply.body[0] === JPEG_FIRST_BYTE ? null : readEnvelope(reply.text);
    throwIfLocked(reply);
    return reply;
  };

  const logInBy = async request => {
    const reply = await send(request);
    const offered = challengeOf(reply);
    if (!offered) {
      return reply;
    }
    if (offered.scheme === 'basic' && !trust.allowBasic) {
      throw basicNeedsConsent(trust);
    }
    const verdict = await send(request, offered);
    if (refusesLogin(verdict)) {
      throw loginRefused();
    }
    challenge = offered;
    if (offered.scheme === 'digest') {
      trust.usedDigest = true;
    }
    return verdict;
  };

  const logIn = async () => {
    if (!isAccepted(await logInBy(LOGIN))) {
      await logInBy(DEVICE_INFO);
    }
  };

  /** The HTTP reply. `make(nonce)` gives the request once its turn has come. `urgent` skips the queue. */
  const request = (make, {signal, urgent} = {}) => {
    const sendSigned = async () => {
      const reply = await send({...make(challenge?.nonce), signal}, challenge);
      if (asksForLogin(reply)) {
        throw loginRefused();
      }
      return reply;
    };
    const run = () => loginGuard.run(sendSigned, {retry: sendSigned, signal});
    return unlessAborted(urgent ? run() : limit(run), signal);
  };

  const getReply = (name, signal) =>
    request(() => lapiRequest('GET', name), {signal});

  return {
    logIn: signal =>
      loginGuard.run(logIn, {isLogin: true, recheck: logIn, signal}),
    request,
    get: (name, signal) => getReply(name, signal).then(dataOf),

    /** For controls, which go ahead of other requests. */
    put: (name, body) =>
      request(
        () => ({
          ...lapiRequest('PUT', name),
          headers: {'Content-Type': 'application/json'},
          body: JSON.stringify(body),
        }),
        {urgent: true},
      ).then(dataOf),

    jpeg: async (name, signal) => {
      const reply = await getReply(name, signal);
      if (reply.lapi) {
        dataOf(reply);
      }
      return expectJpeg(reply);
    },

    // There is no logout, which would put the password to the test once more.
    // A session that is not kept alive runs out.
    close: http.close,
  };
};
