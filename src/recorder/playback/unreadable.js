// What a tile or a save says when it has no picture of a recorded time.
import {RecorderError} from '../../core/RecorderError.js';

/** Only the recorder's own list of files can show this. */
export const noRecording = () =>
  new RecorderError('noRecording', 'Nothing was recorded at this time');

/** Listed footage did not come at the instant `at`. More may be had from `skipTo`. */
export const unreadable = ({at, skipTo}, cause) =>
  new RecorderError(
    'unreadable',
    `The recorder lists this footage but does not send it. ${cause?.message ?? ''}`.trim(),
    {at, skipTo, asked: cause?.details.asked, got: cause?.details.got},
  );
