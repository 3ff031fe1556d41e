// RTSP playback from recorders whose packets may not say when they were recorded.
import {RecorderError} from '../../core/RecorderError.js';
import {parseLocalTime} from '../../core/zone.js';
import {isTurnedAway} from './fallback.js';
import {isFileStart, placeNear} from './statedTime.js';

// Zones differ by a quarter of an hour at least. Anything nearer is a key frame, and no misread zone.
const FARTHEST_LANDING_MS = 14 * 60000;

/** For `catch`: a speed that PLAY is refused with is one that the client must make itself. */
export const ifSpeedRefused =
  ({speed, reverse}) =>
  error => {
    const {method, asked, got} = error.details ?? {};
    throw (speed > 1 || reverse) && method === 'PLAY' && isTurnedAway(error)
      ? new RecorderError('unsupported', 'The recorder refused that speed.', {
          asked,
          got,
        })
      : error;
  };

/** Where the reply to PLAY says that playback began, or null. */
const readLanding = ({headers}, {zone, fromMs, segment}) => {
  const [, whole, fraction = 0] =
    /clock=(\d{8}T\d{6})(\.\d+)?/.exec(headers.range) ?? [];
  if (!whole) {
    return null;
  }
  const ms = placeNear(zone, parseLocalTime(whole), fromMs) + fraction * 1000;
  const isNear = Math.abs(ms - fromMs) <= FARTHEST_LANDING_MS;
  return isNear || isFileStart(segment, ms) ? ms : null;
};

/**
 * Gives `openReplay({zone, fromMs, segment, notices, ...rtspOptions}, sink)`. Playback
 * starts at the key frame before `fromMs`. Frame times count from there where the
 * recorder says when that was, and are otherwise marked as estimated.
 */
export const createReplay = rtsp => {
  // Many recorders only repeat the time that they were asked for.
  let tellsLandings = false;

  return async ({zone, fromMs, segment, notices = [], ...options}, sink) => {
    let early = [];
    const inTurn = action => (early ? early.push(action) : action());
    const source = await rtsp.openSource(
      {...options, replay: {fromMs}},
      {
        frame: frame => inTurn(() => sink.frame(placed(frame))),
        end: error => inTurn(() => sink.end(error)),
      },
    );

    const landedMs = readLanding(source.replies.play, {zone, fromMs, segment});
    const shiftMs = (landedMs ?? fromMs) - fromMs;
    tellsLandings ||= shiftMs !== 0;
    const isExact =
      (landedMs !== null && tellsLandings) || isFileStart(segment, fromMs);
    const placed = frame =>
      source.hasOwnTimes()
        ? frame
        : {...frame, recordedAt: frame.recordedAt + shiftMs};

    const waiting = early;
    early = null;
    waiting.forEach(action => action());
    return {
      ...source,
      get notices() {
        const isCounted = source.hasHeardVideo() && !source.hasOwnTimes();
        return isCounted && !isExact ? [...notices, 'timeEstimated'] : notices;
      },
    };
  };
};
