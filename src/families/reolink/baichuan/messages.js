// The messages that the app sends, none of which changes a setting, and what
// their statuses mean.
import {RecorderError} from '../../../core/RecorderError.js';

export const MESSAGE = {
  login: 1,
  logout: 2,
  startLive: 3,
  stopLive: 4,
  playFile: 5,
  stopFile: 7,
  openFileSearch: 14,
  nextFiles: 15,
  closeFileSearch: 16,
  move: 18,
  goToPreset: 19,
  subscribe: 31,
  version: 80,
  heartbeat: 93,
  clock: 104,
  summerTime: 106,
  still: 109,
  uid: 114,
  seek: 123,
  days: 142,
  playTime: 143,
  stopTime: 144,
  channels: 145,
  presets: 190,
  abilities: 199,
  siren: 263,
  openEventSearch: 272,
  nextEvents: 273,
  closeEventSearch: 274,
  cameraVersion: 318,
  sirenStates: 547,
};

/** Given for a bad request, a missing camera, a sleeping one and the end of a list alike. */
export const REFUSED = 400;

const SUCCESSES = [200, 201, 300];
const FAILURES = {
  401: ['forbidden', 'This user is not allowed to do that.'],
  403: ['forbidden', 'This user is not allowed to do that.'],
  405: ['unsupported', 'The device lacks this call.'],
  409: ['busy', 'The device has no session free.'],
  430: ['busy', 'The camera cannot send this stream beside another.'],
  431: [
    'unsupported',
    'The recording is encrypted. Switch recording encryption off in the Reolink app.',
    {reason: 'encryptedRecording'},
  ],
};

export const isSuccess = ({status}) => SUCCESSES.includes(status);

export const exchangeOf = ({id, status}) => ({
  asked: `Baichuan message ${id}`,
  got: `status ${status}`,
  status,
});

export const failureOf = reply => {
  const [code, message, details] = FAILURES[reply.status] ?? [
    'badReply',
    `The device refused the request (${reply.status}).`,
  ];
  return new RecorderError(code, message, {...exchangeOf(reply), ...details});
};

export const lacking = (id, what) =>
  new RecorderError('badReply', `The reply has no ${what}.`, {
    asked: `Baichuan message ${id}`,
    got: `no ${what}`,
  });
