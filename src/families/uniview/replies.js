// LAPI's envelope: `{"Response": {ResponseCode, StatusCode, Data}}`, with either code missing at times.
import {RecorderError} from '../../core/RecorderError.js';
import {httpFailure} from '../../net/http/httpFailures.js';
import {isSuccess} from '../../net/http/replies.js';

const NOT_AUTHORIZED = 3;
const RESPONSE_CODES = {
  2: 'unsupported',
  [NOT_AUTHORIZED]: 'forbidden',
  4: 'unsupported',
};
const BAD_ARGUMENT = 60006;
// A challenge, a wrong password and a nonce that has run out.
const LOGIN_STATUSES = [401, 60004, 60031];
const STRING_OR_LAST_COMMA = /("[^"\\]*(?:\\[^][^"\\]*)*"?)|,(?=\s*[}\]])/g;

export const parseJson = text => {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};

/**
 * `{responseCode, statusCode, data}`, or null if it is not LAPI. Some cameras
 * put a comma after the last field, and leave the outermost brace open.
 */
export const readEnvelope = text => {
  const mend = () => {
    const mended = text.replace(STRING_OR_LAST_COMMA, '$1');
    return parseJson(mended) ?? parseJson(`${mended}}`);
  };
  const {ResponseCode, StatusCode, Data} =
    (parseJson(text) ?? mend())?.Response ?? {};
  const [responseCode, statusCode] = [ResponseCode, StatusCode].map(code =>
    typeof code === 'object' ? NaN : Number(code ?? 0),
  );
  return (ResponseCode ?? StatusCode) === undefined
    ? null
    : {responseCode, statusCode, data: Data ?? {}};
};

export const isAccepted = ({lapi, status}) =>
  lapi?.responseCode === 0 && lapi.statusCode === 0 && isSuccess({status});

/** Such a reply can come under HTTP 200 or 599. */
export const asksForLogin = ({status, lapi}) =>
  status === 401 || LOGIN_STATUSES.includes(lapi?.statusCode);

/** For the reply to a request that nothing but the password can fail. */
export const refusesLogin = reply =>
  asksForLogin(reply) ||
  reply.lapi?.responseCode === NOT_AUTHORIZED ||
  (!isAccepted(reply) && reply.lapi?.data.RemainLockTimes !== undefined);

export const throwIfLocked = reply => {
  const secondsLeft = Number(reply.lapi?.data.RemainUnlockTime);
  if (secondsLeft > 0 && !isAccepted(reply)) {
    throw new RecorderError('lockedOut', 'The account is locked', {
      secondsLeft,
    });
  }
};

/** The `Data` of an HTTP reply whose envelope is `reply.lapi`. A refusal is thrown. */
export const dataOf = reply => {
  if (isAccepted(reply)) {
    return reply.lapi.data;
  }
  const {responseCode, statusCode} = reply.lapi ?? {};
  if (!responseCode && !statusCode) {
    throw httpFailure(reply);
  }
  const fault = `code ${responseCode}, status ${statusCode}`;
  throw new RecorderError(
    RESPONSE_CODES[responseCode] ??
      (statusCode === BAD_ARGUMENT ? 'unsupported' : 'badReply'),
    `The recorder refused the request (${fault})`,
    {fault, asked: reply.asked, got: fault},
  );
};

/** An empty list can be null or left out, and a list of one can be the item itself. */
export const listOf = value =>
  [value].flat().filter(item => item && typeof item === 'object');

export const unreadable = (asked, got) =>
  new RecorderError('badReply', `The reply to ${asked} has ${got}`, {
    asked,
    got,
  });
