// Times for frames that carry none. Only key frames have a stamp, in whole
// seconds, and the frame rate they state can be wrong.
import {LONGEST_GOP_MS} from '../../core/limits.js';

const STAMP_MS = 1000;
const USUAL_FPS = 25;
const KEYS_REMEMBERED = 30;
// Of a frame's length, the most that is added or taken to follow the stamps.
const CATCH_UP_SHARE = 0.1;
const AUDIO_SLIP_MS = 500;

const clamp = (value, low, high) => Math.min(Math.max(value, low), high);

/**
 * Each call gives `{timeMs, recordedAt}`. `timeMs` runs smoothly whatever the
 * stamps do; `recordedAt` is put right at every key frame. `onRateMeasured()`
 * says that the stated frame rate is missing or wrong.
 */
export const createFrameClock = onRateMeasured => {
  let keys = [];
  let frameCount = 0;
  let frameMs = 0;
  let timeMs = 0;
  let recordedAt = 0;
  let owedMs = 0;
  let audioMs = -Infinity;
  let wasOff = false;

  const delta = () => {
    const limitMs = frameMs * CATCH_UP_SHARE;
    const paidMs = clamp(owedMs, -limitMs, limitMs);
    owedMs -= paidMs;
    timeMs += frameMs + paidMs;
    recordedAt += frameMs;
    frameCount += 1;
    return {timeMs, recordedAt};
  };

  const frameLength = (stampMs, statedMs) => {
    const spanMs = stampMs - keys[0].stampMs;
    const frames = frameCount - keys[0].frameCount;
    const fits = Math.abs(frames * statedMs - spanMs) < STAMP_MS;
    return fits || spanMs === 0 ? statedMs : spanMs / frames;
  };

  return {
    delta,

    key(stampMs, fps) {
      delta();
      const last = keys[keys.length - 1];
      const stepMs = stampMs - last?.stampMs;
      const corrected = clamp(recordedAt, stampMs, stampMs + STAMP_MS - 1);
      // One stamp that is off is a seek, lost frames or a clock being set. Two
      // in a row are another frame rate.
      const isOff = Math.abs(corrected - recordedAt) >= STAMP_MS;
      const isInStep =
        stepMs >= 0 &&
        stepMs <= LONGEST_GOP_MS + STAMP_MS &&
        fps === last.fps &&
        (!isOff || wasOff || !fps);
      wasOff = isOff && Boolean(last);
      if (isInStep) {
        owedMs = clamp(owedMs + corrected - recordedAt, -STAMP_MS, STAMP_MS);
        recordedAt = corrected;
      } else {
        keys = [];
        recordedAt = stampMs;
      }
      keys = [...keys.slice(1 - KEYS_REMEMBERED), {stampMs, frameCount, fps}];
      frameMs = frameLength(stampMs, 1000 / (fps || USUAL_FPS));
      if (!fps || (isOff && isInStep)) {
        onRateMeasured?.();
      }
      return {timeMs, recordedAt};
    },

    audio(durationMs) {
      const startMs =
        Math.abs(audioMs - timeMs) > AUDIO_SLIP_MS ? timeMs : audioMs;
      audioMs = startMs + durationMs;
      return {timeMs: startMs, recordedAt: recordedAt + startMs - timeMs};
    },
  };
};
