// Names what an unwanted HTTP reply means.
import {RecorderError} from '../../core/RecorderError.js';
import {isSuccess} from './replies.js';

const CODES = {
  400: 'unsupported',
  401: 'authFailed',
  403: 'forbidden',
  404: 'unsupported',
  405: 'unsupported',
  429: 'busy',
  490: 'lockedOut',
  501: 'unsupported',
  503: 'busy',
};

const WRONG_TYPE_MESSAGES = {
  httpsOnly: 'This port redirects to HTTPS: switch TLS on and use that port',
  webPage:
    "This port serves a web page, such as a router's login, and not this type of recorder",
  otherFamily: 'The device on this port is not this type of recorder',
};

/** The `asked` and `got` of an error about this reply. */
export const exchangeOf = ({asked, status}) => ({asked, got: `HTTP ${status}`});

const wrongTypeReason = ({status, headers, text}) => {
  if (status >= 300 && status < 400) {
    return /^https:/i.test(headers.location) ? 'httpsOnly' : 'webPage';
  }
  const isPage = /<(!doctype html|html|head|body)\b/i.test(text.slice(0, 1024));
  return status === 200 && isPage ? 'webPage' : 'otherFamily';
};

/** For a reply to a family's first request that is not in that family's language. */
export const wrongType = reply => {
  const reason = wrongTypeReason(reply);
  return new RecorderError('wrongType', WRONG_TYPE_MESSAGES[reason], {
    reason,
    ...exchangeOf(reply),
  });
};

/** A recorder's web server starts well before the program behind it. */
export const isStarting = ({status}) => status === 502 || status === 504;

export const stillStarting = reply =>
  new RecorderError(
    'unreachable',
    'The recorder is not ready, and may be restarting',
    {reason: 'lost', ...exchangeOf(reply)},
  );

/** As `wrongType`, for a recorder that may be starting. Nothing has made it busy yet. */
export const unrecognised = reply =>
  isStarting(reply) || reply.status === 503
    ? stillStarting(reply)
    : wrongType(reply);

export const httpFailure = reply =>
  new RecorderError(
    CODES[reply.status] ?? 'badReply',
    `The recorder answered HTTP ${reply.status}`,
    {status: reply.status, ...exchangeOf(reply)},
  );

const expectSuccess = reply => {
  if (!isSuccess(reply)) {
    throw httpFailure(reply);
  }
  return reply;
};

/** Recorders send their errors under 200 and `image/jpeg` too. */
export const expectJpeg = reply => {
  const {body} = expectSuccess(reply);
  if (body[0] !== 0xff || body[1] !== 0xd8) {
    throw new RecorderError(
      'noSignal',
      'The recorder sent no picture',
      exchangeOf(reply),
    );
  }
  return body;
};
