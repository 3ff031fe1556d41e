// The failure of a container whose video the app cannot pass on.
import {RecorderError} from '../../core/RecorderError.js';

export const unknownCodec = () =>
  new RecorderError('unsupportedCodec', 'The video is not H.264 or H.265.');
