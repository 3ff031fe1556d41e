// What a recorder may make the app hold or wait for.
import {RecorderError} from './RecorderError.js';

export const MAX_REPLY_BYTES = 8 * 1024 * 1024;
export const MAX_FRAME_BYTES = 8 * 1024 * 1024;
export const REPLY_TIMEOUT_MS = 10000;
// A "smart" codec, or a low frame rate, puts key frames this far apart.
export const LONGEST_GOP_MS = 60000;
// Cameras go down to one picture in 16 s.
export const LONGEST_FRAME_MS = 20000;

export const frameTooLarge = () =>
  new RecorderError('badReply', 'A frame is larger than 8 MB');
