// RTSP playback from recorders whose packets may not say when they were recorded.
import {RecorderError} from '../../core/RecorderError.js';
import {offsetMinutesAt, parseLocalTime} from '../../core/zone.js';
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

/** Not every recorder keeps the sub stream, or keeps it in a codec that plays. */
export const orMainStream = (stream, open) =>
  open(stream).catch(error =>
    stream === 'sub' &&
    (isTurnedAway(error) || error.code === 'unsupportedCodec')
      ? open('main')
      : Promise.reject(error),
  );

const isLanding = ({fromMs, segment}, ms) =>
  Math.abs(ms - fromMs) <= FARTHEST_LANDING_MS || isFileStart(segment, ms);

/** What to add to a recorder's own stamps: one that writes local time for UTC may do so there too. */
const stampShiftMs = (place, stampMs) => {
  const offsetMs = offsetMinutesAt(place.zone, place.fromMs) * 60000;
  return !isLanding(place, stampMs) && isLanding(place, stampMs - offsetMs)
    ? -offsetMs
    : 0;
};

/** Where the reply to PLAY says that playback began, or null. */
const readLanding = ({headers}, {zone, fromMs, segment}) => {
  const [, whole, fraction = 0] =
    /clock=(\d{8}T\d{6})(\.\d+)?/.exec(headers.range) ?? [];
  if (!whole) {
    return null;
  }
  const ms = placeNear(zone, parseLocalTime(whole), fromMs) + fraction * 1000;
  return isLanding({fromMs, segment}, ms) ? ms : null;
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

    const place = {zone, fromMs, segment};
    const landedMs = readLanding(source.replies.play, place);
    const shiftMs = (landedMs ?? fromMs) - fromMs;
    tellsLandings ||= shiftMs !== 0;
    const isExact =
      (landedMs !== null && tellsLandings) || isFileStart(segment, fromMs);
    let ownShiftMs;
    const placed = frame => {
      if (source.hasOwnTimes()) {
        ownShiftMs ??= stampShiftMs(place, frame.recordedAt);
      }
      return {...frame, recordedAt: frame.recordedAt + (ownShiftMs ?? shiftMs)};
    };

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
