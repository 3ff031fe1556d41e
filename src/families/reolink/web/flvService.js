// `/flv`, the web port's proxy for the RTMP service.
import {RecorderError} from '../../../core/RecorderError.js';
import {createHttpClient} from '../../../net/http/httpClient.js';
import {loginRefused} from '../../../net/login/loginGuard.js';
import {isHangUp} from './transport.js';

// This service does not decode its query, so a login has to stand in it as it is.
const CARRIED_RAW = /^(?:(?![#&%])[!-~])*$/;
const USUAL_RTMP_PORT = 1935;

const checkCarried = (text, reason, label) => {
  if (!CARRIED_RAW.test(text)) {
    throw new RecorderError(
      'badInput',
      `This device's playback cannot carry a ${label} with #, &, %, a space or a letter outside ASCII.`,
      {reason},
    );
  }
};

const notSent = (got = 'a refusal') =>
  new RecorderError('unsupported', 'The device would not send this as FLV.', {
    asked: 'GET /flv',
    got,
  });

/** Each call takes the query's own fields, and gives the streamed reply. */
export const createFlvService = (api, identity, context) => {
  const {login, loginGuard} = context;
  const {transport, withToken} = api;
  // On a connection that was used before, a hang-up would have the password sent again.
  const http = createHttpClient(context);

  const checkIsOn = () => {
    if (identity.ports?.isRtmpOff) {
      throw notSent('RTMP is switched off');
    }
  };

  const send = async (query, signal, refused) => {
    const port = identity.ports?.rtmp ?? USUAL_RTMP_PORT;
    const path = `/flv?port=${port}&app=bcs&${query}`;
    const reply = await http
      .stream({
        path,
        signal,
        headers: {Connection: 'close'},
        anonymous: true,
        urgent: true,
      })
      .catch(error => {
        // To a client that has had no reply yet, a hang-up is another protocol.
        throw isHangUp(error) || error.code === 'wrongType' ? refused() : error;
      });
    if (!reply.read) {
      throw reply.status === 401 ? refused() : notSent(`HTTP ${reply.status}`);
    }
    return reply;
  };

  // It hangs up on a wrong password as on a stream that it lacks. The guard finds out which.
  const withPassword = async (query, signal) => {
    checkIsOn();
    checkCarried(login.userId, 'userId', 'user ID');
    checkCarried(login.password, 'password', 'password');
    transport.checkConsent();
    const signed = `${query}&user=${login.userId}&password=${login.password}`;
    return loginGuard
      .run(() => send(signed, signal, loginRefused), {signal})
      .catch(error => {
        throw error.code === 'forbidden' ? notSent() : error;
      });
  };

  return {
    checkIsOn,
    close: http.close,
    fetchRecorded: withPassword,
    /** The token is known to serve for live RTMP, so it is worth a try where the password cannot go. */
    fetchLive: (query, signal) =>
      CARRIED_RAW.test(login.userId + login.password)
        ? withPassword(query, signal)
        : withToken(token => send(`${query}&token=${token}`, signal, notSent)),
  };
};
