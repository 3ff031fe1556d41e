// What the `Ret` number of a DVRIP reply means.
import {RecorderError} from '../../core/RecorderError.js';
import {parsePayload} from './packets.js';

export const ILLEGAL_REQUEST = 103;
export const SEARCH_PARTIAL = 111;
export const SESSION_LOST = [105, 202];

const SUCCESSES = [100, 110, SEARCH_PARTIAL];
const FAILURES = [
  [[106, 203, 204, 207], 'authFailed', 'The user ID or password is wrong.'],
  [[205, 206], 'lockedOut', 'The recorder has locked this user out.'],
  [[107], 'forbidden', 'This user is not allowed to do that.'],
  [[104], 'busy', 'This user is already logged in elsewhere.'],
  [[109, 119], 'noRecording', 'The recorder found no recording.'],
  [[118], 'unsupported', 'No PTZ protocol is set for this channel.'],
  [[121], 'noSignal', 'The camera on this channel is not connected.'],
  [SESSION_LOST, 'unreachable', 'The recorder ended the session.'],
  [[102, ILLEGAL_REQUEST, 607], 'unsupported', 'The recorder lacks this call.'],
];

/** The reply in a payload. A refusal is thrown, with its number as `details.ret`. */
export const readReply = payload => {
  const reply = parsePayload(payload);
  if (!reply) {
    throw new RecorderError('badReply', 'The DVRIP reply is not JSON.', {
      reason: 'encoding',
    });
  }
  const ret = Number(reply.Ret ?? SUCCESSES[0]);
  if (SUCCESSES.includes(ret)) {
    return reply;
  }
  const [, code, message] = FAILURES.find(([rets]) => rets.includes(ret)) ?? [
    [],
    'badReply',
    `The recorder refused the request (${ret}).`,
  ];
  throw new RecorderError(code, message, {ret});
};
