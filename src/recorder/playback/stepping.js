// Makes a speed that the recorder lacks, or reverse: opens the footage at 1x,
// takes one key frame, closes it, and seeks again.
import {SHORTEST_REST_MS} from '../../core/segments.js';
import {throwIfAborted} from '../../core/waiting.js';
import {likelyLastKey, skippingLeadIn} from './leadIn.js';

const SHORTEST_STRIDE_MS = 2000;
const STRIDE_MARGIN = 1.1;

/** Gives the lesser of each time and the one before, so that one stall is not taken for a slow recorder. */
const createUsualTime = () => {
  let beforeMs = 0;
  return ms => {
    const usualMs = Math.min(ms, beforeMs);
    beforeMs = ms;
    return usualMs;
  };
};

/** Gives `step(stretch)`, which moves the reader's place on. It resolves as `readFlowing` does. */
export const createStepper = reader => {
  const {read, find, request, place, target, timers, signal} = reader;
  const {speed} = request;
  const sign = request.reverse ? -1 : 1;
  const lastKey = () =>
    place.gop ? sign * place.gop.key.recordedAt : -Infinity;
  const usualSeekMs = createUsualTime();
  const usualStepMs = createUsualTime();
  let seekMs = 0;

  /** After a long wait for its turn, a step goes where the clock will be. */
  const aim = async stretch => {
    const position = Math.round(target.position() + seekMs * speed);
    const isOvertaken =
      target.position() > sign * stretch.fromMs &&
      position <= sign * stretch.untilMs - SHORTEST_REST_MS;
    return (isOvertaken && (await find(sign * position))) || stretch;
  };

  /** The position that was sought, or null if no key frame came. */
  const takeKeyFrame = async stretch => {
    throwIfAborted(signal);
    const {segment, fromMs: soughtMs} = await aim(stretch);
    const lastMs = Math.max(segment.startMs, segment.endMs - SHORTEST_REST_MS);
    const fromMs = Math.min(soughtMs, lastMs);
    const seek = {segment, fromMs, untilMs: segment.endMs};
    let sought = null;
    const takeFirst = (key, reading) => {
      reading.finish();
      if (sought === null && sign * key.recordedAt > lastKey()) {
        place.gop = {key, count: 1};
        target.push(key, reading, stretch.untilMs);
      }
      sought = sign * soughtMs;
    };
    const openedAt = timers.steadyNow();
    await read(
      {...seek, speed: 1, reverse: false, audio: false},
      {onFrame: skippingLeadIn(fromMs, likelyLastKey(seek, timers), takeFirst)},
    );
    seekMs = usualSeekMs(timers.steadyNow() - openedAt);
    return sought;
  };

  return async stretch => {
    const askedAt = timers.steadyNow();
    place.spacingMs = null;
    const sought = await target.inTurn(() => takeKeyFrame(stretch));
    throwIfAborted(signal);
    if (sought === null) {
      return 'empty';
    }
    // No stride leaps over the stretch's last picture.
    const last = sign * stretch.untilMs - SHORTEST_REST_MS;
    if (sought >= last) {
      return 'finished';
    }
    // Slow seeks take longer strides, so that the speed is still the one asked for.
    const stepMs = usualStepMs(timers.steadyNow() - askedAt);
    const strideMs = Math.max(
      SHORTEST_STRIDE_MS,
      target.isPatient ? 0 : Math.round(stepMs * speed * STRIDE_MARGIN),
    );
    const next = Math.min(Math.max(sought + strideMs, lastKey() + 1), last);
    place.timeMs = sign * next;
    target.reach(place.timeMs);
    return 'brokenOff';
  };
};
