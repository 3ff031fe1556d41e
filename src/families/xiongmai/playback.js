// Playback of one file, by name: by time, some recorders play the wrong channel.
import {RecorderError} from '../../core/RecorderError.js';
import {ignore} from '../../core/waiting.js';
import {formatLocalTime, fromLocalTime} from '../../core/zone.js';
import {createSourceCounter} from '../shared/openSources.js';
import {spacedLocalTime} from '../shared/localSpans.js';
import {MESSAGE} from './packets.js';
import {openStream} from './stream.js';

// The levels of Fast run at about 1, 2, 3, 5 and 10 times.
const FAST_LEVELS = {2: 1, 4: 3, 8: 4};
export const SPEEDS = [1, ...Object.keys(FAST_LEVELS).map(Number)];

const PLAYBACKS_PER_CLIENT = 4;
// A file begins within about a GOP of its listed time.
const SAME_CLOCK_MS = 2000;
const NOT_WORTH_SEEKING_MS = 1000;
const NEAR_TARGET_MS = 4000;
const USUAL_GOP_MS = 4000;
const MINUTE_MS = 60000;

/**
 * Frames carry the camera's clock, which can be hours from the recorder's. The
 * file's first key frame gives the difference, so a seek has to wait for it.
 */
const createKeyPlacer = (zone, {segment, fromMs, speed}) => {
  let shiftMs = null;
  let beforeSeekMs = null;

  return (stamp, control) => {
    // A control that is refused shows as frames that never come.
    const send = (...args) => control(...args).catch(ignore);
    const stampMs = fromLocalTime(zone, stamp, segment.startMs - MINUTE_MS);
    if (shiftMs === null) {
      const behindMs = segment.startMs - stampMs;
      shiftMs = Math.abs(behindMs) > SAME_CLOCK_MS ? behindMs : 0;
      if (fromMs - segment.startMs > NOT_WORTH_SEEKING_MS) {
        send('Pause');
        send('Locate', {at: spacedLocalTime(formatLocalTime(zone, fromMs))});
        send('Continue');
        beforeSeekMs = stampMs + shiftMs;
      }
      if (FAST_LEVELS[speed]) {
        send('Fast', {level: FAST_LEVELS[speed]});
      }
      return beforeSeekMs === null ? stampMs + shiftMs : null;
    }
    const keyMs = stampMs + shiftMs;
    // Frames sent before the pause still arrive.
    const isFromBeforeSeek =
      beforeSeekMs !== null &&
      keyMs < fromMs - NEAR_TARGET_MS &&
      keyMs - beforeSeekMs <= USUAL_GOP_MS;
    beforeSeekMs = isFromBeforeSeek ? keyMs : null;
    return isFromBeforeSeek ? null : keyMs;
  };
};

export const playbackPlan = (zone, request) => {
  const {name, begin, end} = request.segment.file;
  return {
    name: 'OPPlayBack',
    claimId: MESSAGE.playbackClaim,
    controlId: MESSAGE.playback,
    isPlayback: true,
    placeKey: createKeyPlacer(zone, request),
    value: (action, {at = begin, level = 0} = {}) => ({
      Action: action,
      StartTime: at,
      EndTime: end,
      Parameter: {
        PlayMode: 'ByName',
        FileName: name,
        StreamType: 0,
        TransMode: 'TCP',
        Value: level,
      },
    }),
  };
};

export const createPlaybackOpener = recorder => {
  const playing = createSourceCounter();

  return async (zone, request, sink) => {
    try {
      const plan = playbackPlan(zone, request);
      return playing.track(await openStream(recorder, plan, request, sink));
    } catch (error) {
      // Past the documented limit a recorder may agree, and then send nothing.
      throw error.code === 'noSignal' && playing.count() >= PLAYBACKS_PER_CLIENT
        ? new RecorderError('busy', 'The recorder plays four files at most.')
        : error;
    }
  };
};
