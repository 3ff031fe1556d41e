// Finds where one picture ends among the units of an RTP stream. Cameras set the
// marker bit on parameter sets, on every slice or never, and stamp a picture's
// units with several times, so the slices' own headers have the last word.
import {frameTooLarge, MAX_FRAME_BYTES} from '../../core/limits.js';
import {UNIT_RULES} from '../video/units.js';
import {createVideoFramer} from '../videoFrames.js';

// Tiny pieces cost memory too, so each counts as at least this much.
export const MIN_PIECE_BYTES = 128;
// How long the first picture waits, after its marker, for another slice.
const MARKER_TRIAL_MS = 20;
// Gaps between this many pictures of a GOP, and a quarter of them, are not loss:
// the camera numbers its audio in the same sequence, even when it sends none.
const HABITUAL_GAPS = 3;
const FIRST_SLICE = 0x80;

/** `sink` is `{frame, skipped, fail}`, and a `time` is `{timestamp, timeMs, recordedAt}`. */
export const createPictureAssembler = (
  {codec, parameterSets},
  timers,
  sink,
) => {
  const rules = UNIT_RULES[codec];
  const {headerLength, typeOf, isSlice} = rules;
  const [firstSetType] = rules.parameterSets;
  const framer = createVideoFramer(codec, parameterSets);
  /** @type {'onTrial' | 'endPictures' | 'endSlices'} */
  let markers = 'onTrial';
  let cancelTrial = null;
  let nals = [];
  let size = 0;
  // The first slice's: parameter sets can carry another frame's timestamp.
  let pictureTime = null;
  let lastPictureTime = null;
  let isMarked = false;
  let isAfterLoss = true;
  let needsKey = true;
  let picturesInGop = 0;
  let gapsInGop = 0;
  let hadHabitualGaps = false;

  const hasHabitualGaps = () =>
    gapsInGop >= HABITUAL_GAPS && gapsInGop * 4 >= picturesInGop;

  const stop = () => {
    cancelTrial?.();
    cancelTrial = null;
  };

  const takeUnits = () => {
    const units = nals;
    stop();
    nals = [];
    size = 0;
    pictureTime = null;
    isMarked = false;
    return units;
  };

  const lose = () => {
    framer.lose(takeUnits());
    isAfterLoss = true;
    needsKey = true;
  };

  const startGop = () => {
    needsKey = false;
    hadHabitualGaps = hasHabitualGaps();
    picturesInGop = gapsInGop = 0;
    if (markers === 'onTrial') {
      markers = 'endPictures';
    }
  };

  const flush = () => {
    if (!pictureTime) {
      return;
    }
    lastPictureTime = pictureTime;
    const {timeMs, recordedAt} = pictureTime;
    const frame = framer.frame(takeUnits(), timeMs);
    picturesInGop++;
    if (!frame) {
      return;
    }
    if (frame.key) {
      startGop();
    }
    if (recordedAt !== undefined) {
      frame.recordedAt = recordedAt;
    }
    (needsKey ? sink.skipped : sink.frame)(frame);
  };

  const endTrial = () => {
    try {
      flush();
    } catch (error) {
      sink.fail(error);
    }
  };

  /** False for a slice whose picture's start was lost, or has been passed on. */
  const placeSlice = (slice, time) => {
    const isFirst = slice[headerLength] >= FIRST_SLICE;
    if (isFirst && (isMarked || time.timestamp !== pictureTime?.timestamp)) {
      flush();
    }
    const isLeftOver =
      !isFirst && !pictureTime && time.timestamp === lastPictureTime?.timestamp;
    if (isMarked || isLeftOver) {
      markers = 'endSlices';
      stop();
    }
    if (isLeftOver || (!isFirst && isAfterLoss)) {
      return false;
    }
    pictureTime ??= time;
    return true;
  };

  const add = (nal, time) => {
    const type = typeOf(nal);
    if (!isSlice(type)) {
      if (type === firstSetType || time.timestamp !== pictureTime?.timestamp) {
        flush();
      }
    } else if (!placeSlice(nal, time)) {
      lose();
      return;
    }
    isAfterLoss = false;
    nals.push(nal);
    size += nal.length + MIN_PIECE_BYTES;
    if (size > MAX_FRAME_BYTES) {
      throw frameTooLarge();
    }
  };

  const mark = () => {
    isMarked = pictureTime !== null;
    if (markers === 'endPictures') {
      flush();
    } else if (markers === 'onTrial' && isMarked) {
      cancelTrial ??= timers.after(MARKER_TRIAL_MS, endTrial);
    }
  };

  /** The packets' numbers skipped. */
  const gap = () => {
    if (cancelTrial) {
      flush();
    }
    const isBetweenPictures = nals.length === 0;
    gapsInGop += isBetweenPictures ? 1 : 0;
    if (isBetweenPictures && (hadHabitualGaps || hasHabitualGaps())) {
      isAfterLoss = true;
    } else {
      lose();
    }
  };

  return {add, mark, gap, lose, flush, stop};
};
