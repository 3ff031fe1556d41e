// The two ONVIF logins: HTTP digest, and a WS-Security UsernameToken.
import {createHash} from 'node:crypto';
import {createHttpLogin} from '../core/httpLogin.js';
import {faultReply, SoapFault} from './soap.js';

const CREATED_TOLERANCE_MS = 30_000;

const notAuthorized = () =>
  faultReply(new SoapFault('Sender not authorized', 'NotAuthorized'));

/**
 * Each method gives the reply that refuses a request, or null to let it in.
 * What the user may not do is refused as a wrong password is.
 */
export const createGate = recorder => {
  const {quirks} = recorder;
  const algorithms = quirks.offersSha256 ? ['MD5', 'SHA-256'] : ['MD5'];
  const httpLogin = createHttpLogin(recorder, {algorithms});
  const usedNonces = new Set();

  const checkToken = token => {
    const nonce = token.value('Nonce') ?? '';
    const created = token.value('Created') ?? '';
    const isFresh =
      !usedNonces.has(nonce) &&
      Math.abs(Date.parse(created) - recorder.now()) <= CREATED_TOLERANCE_MS;
    usedNonces.add(nonce);
    recorder.after(2 * CREATED_TOLERANCE_MS, () => usedNonces.delete(nonce));
    const digestOf = password =>
      createHash('sha1')
        .update(nonce, 'base64')
        .update(created + password)
        .digest('base64');
    return recorder.login(
      token.value('Username'),
      password => isFresh && token.value('Password') === digestOf(password),
    );
  };

  const refuseHttp = (request, isForbidden) => {
    const verdict = httpLogin.check(request);
    return verdict === 'ok' && !isForbidden
      ? null
      : {
          status: 401,
          type: 'text/html',
          headers: {'WWW-Authenticate': httpLogin.challenges(verdict)},
          body: '<html><body><h2>401 Unauthorized</h2></body></html>',
        };
  };

  const refuseSoap = (request, header, isForbidden) => {
    const token = header?.find('UsernameToken');
    const prefersToken = token && !request.headers.authorization;
    const method =
      quirks.soapLogin ??
      (prefersToken && !quirks.basicOnly ? 'token' : 'digest');
    if (method === 'digest') {
      return refuseHttp(request, isForbidden);
    }
    return token && checkToken(token) === 'ok' && !isForbidden
      ? null
      : notAuthorized();
  };

  return {refuseHttp, refuseSoap};
};
