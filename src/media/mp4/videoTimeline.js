// Gives each frame its place in the output the moment it arrives.
//
// Players stop at a hole in decode time, and a frame's true duration is known
// only once the next one comes. So decode times run on without a break, on
// estimated durations that steer them towards the presentation times, and the
// composition offset carries the difference. That also covers B-frames.
import {LONGEST_FRAME_MS} from '../../core/limits.js';
import {VIDEO_TICKS_PER_MS} from './initSegment.js';

const FIRST_INTERVAL = 40 * VIDEO_TICKS_PER_MS;
// One frame a second, with jitter. A longer step is a jump, unless the step
// before it was long too: then it is the camera's rate.
const USUAL_STEP = 1200 * VIDEO_TICKS_PER_MS;
const STEP_GROWTH = 2.5;
const STEERING_ROOM = 200 * VIDEO_TICKS_PER_MS;
const MIN_DURATION = VIDEO_TICKS_PER_MS / 10;
const AVERAGED_FRAMES = 8;
const STEERING_FRAMES = 4;

export const createVideoTimeline = (longestStepMs = LONGEST_FRAME_MS) => {
  const longestStep = longestStepMs * VIDEO_TICKS_PER_MS;
  let stepLimit = longestStep;
  let lastSourceTime = Infinity;
  let offset = 0;
  let decodeTime = 0;
  let latestShowTime = -1;
  let showEnd = 0;
  let interval = FIRST_INTERVAL;
  let stepCount = 0;
  let mustJoin = true;

  const learnInterval = step => {
    // A few lost frames are not a new frame rate.
    stepCount = step > USUAL_STEP ? 0 : stepCount;
    const limit = stepCount === 0 ? step : 4 * interval + FIRST_INTERVAL;
    if (stepCount < AVERAGED_FRAMES) {
      stepCount++;
    }
    interval += ((step > limit ? limit : step) - interval) / stepCount;
  };

  const learnStepLimit = sourceTime => {
    const step = sourceTime - lastSourceTime;
    lastSourceTime = sourceTime;
    if (step > 0 && step <= longestStep) {
      stepLimit = Math.min(
        Math.max(step * STEP_GROWTH, USUAL_STEP),
        longestStep,
      );
    }
  };

  const estimateDuration = showTime => {
    const steered = interval + (showTime - decodeTime) / STEERING_FRAMES;
    const longest = Math.min(2 * interval, longestStep + STEERING_ROOM);
    return Math.max(Math.round(Math.min(steered, longest)), MIN_DURATION);
  };

  return {
    /** `{decodeTime, showTime, duration}` in ticks. */
    place(timeMs, isKey, durationMs) {
      const sourceTime = Math.round(timeMs * VIDEO_TICKS_PER_MS);
      const step = sourceTime + offset - latestShowTime;
      // Only a B-frame may come before the frames that were sent ahead of it.
      const earliestStep = isKey ? 1 : -USUAL_STEP;
      if (mustJoin || step > stepLimit || step < earliestStep || step === 0) {
        offset = showEnd - sourceTime;
      } else {
        learnInterval(step > 0 ? step : 0);
      }
      learnStepLimit(sourceTime);
      const showTime = Math.max(sourceTime + offset, 0);
      const isExact = durationMs > 0;
      const duration = isExact
        ? Math.ceil(durationMs * VIDEO_TICKS_PER_MS)
        : estimateDuration(showTime);
      const timing = {decodeTime, showTime, duration};

      decodeTime += duration;
      if (showTime > latestShowTime) {
        latestShowTime = showTime;
        showEnd = showTime + (isExact ? duration : Math.ceil(interval) || 1);
      }
      mustJoin = isExact;
      return timing;
    },

    /** The next frame follows straight on, whatever its time. */
    skip() {
      mustJoin = true;
    },

    toOutputMs: timeMs => timeMs + offset / VIDEO_TICKS_PER_MS,
    endMs: () => decodeTime / VIDEO_TICKS_PER_MS,
  };
};
