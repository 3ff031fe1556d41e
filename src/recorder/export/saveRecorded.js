// Fills a clip with recorded footage, as fast as the recorder sends it. After a
// failure it goes on from the same frame; what stays unreadable is passed over and noted.
import {
  footageRequest,
  placeAt,
  readFootage,
} from '../playback/footageReader.js';
import {SAVE} from '../playback/slots.js';
import {FIRST_PATIENCE_MS, PATIENCE_MS, persist} from './persistence.js';

const FIRST_SKIP_MS = 2000;

export const saveRecorded = async (services, {request, clip, signal}) => {
  const {timers, holdSlot} = services;
  const {from, speed, reverse} = request;
  const sign = reverse ? -1 : 1;
  const untilMs = request.until ?? sign * Infinity;
  const footage = footageRequest({...request, audio: true, unpaced: true});
  const place = placeAt(from);
  let pictureAt = timers.steadyNow();
  let skipping = null;

  const isWanted = timeMs =>
    sign * timeMs < sign * untilMs && clip.durationMs() + 1 <= clip.lengthMs;

  /** Footage starts again at a key frame, which may lie within what was passed over. */
  const endSkipping = recordedAt => {
    if (!skipping) {
      return;
    }
    const {fromMs, error} = skipping;
    const lostMs = sign * (recordedAt - fromMs);
    const isLost = lostMs > 1.5 * (skipping.spacingMs ?? 0);
    if (isLost) {
      clip.noteMissing(fromMs, recordedAt, error);
      clip.skip();
    }
    clip.lengthMs += (skipping.skippedMs - (isLost ? lostMs : 0)) / speed;
    skipping = null;
  };

  const takePicture = frame => {
    pictureAt = timers.steadyNow();
    endSkipping(frame.recordedAt);
    // With key frames far apart, the file could end before the moment asked for.
    const leadInMs = (sign * (from - frame.recordedAt)) / speed;
    if (!clip.hasPicture() && leadInMs > clip.lengthMs / 2) {
      clip.lengthMs += leadInMs;
    }
    const overMs = (sign * (frame.recordedAt - untilMs)) / speed;
    if (overMs >= 0) {
      const endMs = Math.max(clip.timeFor(frame) - overMs, clip.latestMs() + 1);
      clip.lengthMs = Math.min(clip.lengthMs, endMs);
    }
  };

  /** @returns {import('../playback/footageReader.js').FootageTarget} */
  const createTarget = onProgress => ({
    isPatient: true,
    isFull: clip.isBacklogged,
    position: () => -Infinity,
    holdSlot: (...call) => holdSlot(SAVE, ...call),
    inTurn: read => read(),
    reach: onProgress,
    cross: (fromMs, nextMs) => {
      if (fromMs !== nextMs) {
        endSkipping(fromMs);
        clip.skip();
      }
    },
    wanted: async timeMs => isWanted(timeMs) || clip.end(),
    push: (frame, reading) => {
      if (frame.kind === 'video') {
        takePicture(frame);
        onProgress();
      }
      if (frame.key || !footage.keyFramesOnly) {
        clip.write(frame, reading, frame.recordedAt);
      }
    },
  });

  const patienceMs = error => {
    if (skipping && error.code === 'unreadable') {
      return 0;
    }
    return clip.hasPicture() ? PATIENCE_MS : FIRST_PATIENCE_MS;
  };

  /** Tries further on, in short strides at first, so that a bad spot costs little more than itself. */
  const passOver = error => {
    const isHopeless = timers.steadyNow() - pictureAt > 2 * PATIENCE_MS;
    if (error.code !== 'unreadable' || isHopeless) {
      throw error;
    }
    const {timeMs, spacingMs} = place;
    skipping ??= {fromMs: timeMs, skippedMs: 0, spacingMs, error};
    const strideMs = Math.min(
      Math.max(skipping.skippedMs, FIRST_SKIP_MS),
      Math.max(sign * (error.details.skipTo - timeMs), 1),
      sign * (untilMs - timeMs),
      (clip.lengthMs - clip.durationMs()) * speed,
    );
    // What is missing counts towards the file's length.
    clip.lengthMs -= strideMs / speed;
    skipping.skippedMs += strideMs;
    place.timeMs += sign * strideMs;
  };

  const readOn = () =>
    persist({timers, signal, patienceMs}, onProgress =>
      readFootage(services, {
        request: footage,
        place,
        target: createTarget(onProgress),
        signal,
      }),
    ).catch(error => {
      passOver(error);
      return isWanted(place.timeMs) && readOn();
    });

  await readOn().finally(() => endSkipping(place.timeMs));
};
