// RTSP playback from recorders whose packets may not say when they were recorded.
import {RecorderError} from '../../core/RecorderError.js';

const LONGEST_GOP_MS = 10000;

/** For `catch`: a speed that PLAY is refused with is one that the client must make itself. */
export const ifSpeedRefused =
  ({speed, reverse}) =>
  error => {
    const isRefused =
      (speed > 1 || reverse) &&
      error.details?.method === 'PLAY' &&
      error.code !== 'busy';
    throw isRefused
      ? new RecorderError('unsupported', 'The recorder refused that speed.')
      : error;
  };

/**
 * Frame times count from `fromMs`, but playback starts at the key frame before
 * it. Where the reply to PLAY says when that was, times count from there.
 * `readTime(text)` reads the family's spelling of a time.
 */
export const openReplay = async (
  rtsp,
  {readTime, fromMs, ...options},
  sink,
) => {
  let early = [];
  let shiftMs = null;
  let landedMs = fromMs;
  const pass = frame => {
    shiftMs ??= frame.recordedAt === fromMs ? landedMs - fromMs : 0;
    sink.frame({...frame, recordedAt: frame.recordedAt + shiftMs});
  };
  const inTurn = action => (early ? early.push(action) : action());

  const source = await rtsp.openSource(
    {...options, replay: {fromMs}},
    {
      frame: frame => inTurn(() => pass(frame)),
      end: error => inTurn(() => sink.end(error)),
    },
  );
  const [, whole, fraction = 0] =
    /clock=(\d{8}T\d{6})(\.\d+)?/.exec(source.replies.play.headers.range) ?? [];
  const statedMs = whole ? readTime(whole) + fraction * 1000 : NaN;
  if (Math.abs(statedMs - fromMs) <= LONGEST_GOP_MS) {
    landedMs = statedMs;
  }
  const waiting = early;
  early = null;
  waiting.forEach(action => action());
  return source;
};
