// One save's file, and the account of what is in it and what is not.
import {toFailure} from '../../core/RecorderError.js';
import {createMp4File} from '../../media/file/mp4File.js';
import {createRetimer} from '../playback/retimer.js';
import {FIRST_FRAME_MS} from '../session/patience.js';

/**
 * `timeOf(frame)` is a frame's time at the file's pace, and `rate` is how much footage
 * a moment of the file holds, negative in reverse. `onEnd()` says that it takes no more.
 */
export const createClip = (file, {timeOf, rate, lengthMs, onEnd}) => {
  const retimer = createRetimer(timeOf);
  const notices = new Set();
  // Each unbroken run of footage: where it starts in the file, and when it was taken.
  const runs = [];
  let pictureCount = 0;
  let isOpen = true;
  let isFull = false;

  const end = error => {
    isOpen = false;
    clip.failure ??= error ?? null;
    onEnd();
  };
  const mp4 = createMp4File(file, end);

  const writePicture = (frame, reading, takenAt) => {
    const timeMs = retimer.timeFor(frame);
    if (Math.round(timeMs) >= clip.lengthMs) {
      isFull = true;
      end();
      return;
    }
    mp4.writePicture({...frame, timeMs});
    retimer.flow(frame);
    pictureCount += 1;
    const shiftMs = timeMs - timeOf(frame);
    if (runs.length === 0 || Math.abs(shiftMs - runs.at(-1).shiftMs) > 1) {
      runs.push({timeMs, takenAt, shiftMs});
    }
    if (frame.key) {
      reading.notices.forEach(notice => notices.add(notice));
    }
    if (mp4.isBacklogged()) {
      reading.pause();
      mp4.drained().then(reading.resume);
    }
  };

  const writeSound = (frame, {audio}) => {
    const timed = retimer.flow(frame);
    if (audio && timed?.timeMs < clip.lengthMs) {
      const videoEndMs = pictureCount > 1 ? retimer.endMs() : FIRST_FRAME_MS;
      mp4.writeSound(timed, audio, videoEndMs);
    }
  };

  /** The instant of the footage at that time in the file. */
  const takenAt = timeMs => {
    const run = runs.findLast(each => each.timeMs < timeMs) ?? runs[0];
    return Math.round(run.takenAt + (timeMs - run.timeMs) * rate);
  };

  const clip = {
    lengthMs,
    /** Why it ended short. */
    failure: null,
    /** `{start, end, error}` for each stretch that could not be had. */
    missing: [],
    durationMs: () =>
      Math.min(isFull ? Infinity : retimer.endMs(), clip.lengthMs),
    timeFor: retimer.timeFor,
    latestMs: retimer.latestMs,
    byteCount: mp4.byteCount,
    isBacklogged: mp4.isBacklogged,
    hasPicture: () => pictureCount > 0,
    takenAt,
    end,

    write: (frame, reading, frameTakenAt) => {
      try {
        if (isOpen && (pictureCount > 0 || frame.key)) {
          (frame.kind === 'video' ? writePicture : writeSound)(
            frame,
            reading,
            frameTakenAt,
          );
        }
      } catch (error) {
        end(error);
      }
    },

    /** What comes next does not follow on from what came last, but does in the file. */
    skip: retimer.skip,

    noteMissing: (fromMs, untilMs, error) => {
      const [start, finish] = [fromMs, untilMs]
        .map(Math.round)
        .sort((a, b) => a - b);
      const last = clip.missing.at(-1);
      if (last && start <= last.end && finish >= last.start) {
        last.start = Math.min(last.start, start);
        last.end = Math.max(last.end, finish);
      } else {
        clip.missing.push({start, end: finish, error: toFailure(error).code});
      }
    },

    /** Resolves to the length that the file will have, which is 0 if it has no picture. */
    flush: async () => {
      const kept = await (pictureCount > 0 && mp4.end(clip.durationMs()));
      return kept.pictureCount > 0 ? kept.durationMs : 0;
    },

    finish: async (durationMs, isWhole) => {
      const start = takenAt(0);
      return {
        file: await mp4.finish({durationMs, createdAt: start, isWhole}),
        seconds: Math.round(durationMs) / 1000,
        start,
        end: takenAt(durationMs),
        notices: [...notices],
      };
    },
  };
  return clip;
};
