// What the `Ret` number of a DVRIP reply means.
import {RecorderError} from '../../core/RecorderError.js';
import {parsePayload} from './packets.js';

export const ILLEGAL_REQUEST = 103;
export const SEARCH_PARTIAL = 111;
export const SESSION_LOST = [105, 202];

// A device that has just been upgraded says 515.
const SUCCESSES = [100, 110, SEARCH_PARTIAL, 515];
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

const failureOf = ret => FAILURES.find(([rets]) => rets.includes(ret));

/** Whether the recorder refused with a number that could mean anything. */
export const namesNoCause = ({details: {fault} = {}}) =>
  fault === ILLEGAL_REQUEST || (fault > 0 && !failureOf(fault));

/** The reply to the request named `asked`. A refusal is thrown, with its number as `details.fault`. */
export const readReply = (payload, asked) => {
  const reply = parsePayload(payload);
  if (!reply) {
    throw new RecorderError('badReply', 'The DVRIP reply is not JSON.', {
      reason: 'encoding',
      asked,
      got: `${payload.length} bytes that are not JSON`,
    });
  }
  const ret = Number(reply.Ret ?? SUCCESSES[0]);
  if (SUCCESSES.includes(ret)) {
    return reply;
  }
  const [, code, message] = failureOf(ret) ?? [
    [],
    'badReply',
    `The recorder refused the request (${ret}).`,
  ];
  throw new RecorderError(code, message, {
    fault: ret,
    asked,
    got: `Ret ${ret}`,
  });
};
