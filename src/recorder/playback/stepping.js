// Makes a speed that the recorder lacks: opens the footage at 1x, takes one key
// frame, closes it, and seeks again.
import pLimit from 'p-limit';
import {throwIfAborted} from '../../core/waiting.js';
import {SHORTEST_REST_MS} from '../../core/segments.js';

const SHORTEST_STRIDE_MS = 2000;
const STRIDE_MARGIN = 1.1;

/** The tiles of one playback step in turn, as many at once as the recorder has slots. */
export const createStepTurns = () => {
  const limit = pLimit(Infinity);

  const attempt = async step => {
    const isAlone = limit.concurrency === 1;
    try {
      return {result: await step()};
    } catch (error) {
      if (error.code !== 'busy' || isAlone) {
        throw error;
      }
      const slots = Math.min(limit.concurrency, limit.activeCount) - 1;
      limit.concurrency = Math.max(1, slots);
      return null;
    }
  };

  const inTurn = async step => {
    const done = await limit(attempt, step);
    return done ? done.result : inTurn(step);
  };
  return inTurn;
};

/** Gives `step(stretch)`, which resolves to the instant to go on from. */
export const createStepper = reader => {
  const {read, find, inTurn, buffer, clock, timers, signal} = reader;
  const {sign, speed} = clock;
  let lastKey = -Infinity;
  let seekMs = 0;

  /** After a long wait for its turn, a step goes where the clock will be. */
  const aim = async stretch => {
    const position = Math.round(clock.position + seekMs * speed);
    const isOvertaken =
      clock.position > sign * stretch.fromMs &&
      position <= sign * stretch.untilMs - SHORTEST_REST_MS;
    return (isOvertaken && (await find(sign * position))) || stretch;
  };

  const onFrame = (frame, feed) => {
    feed.finish();
    if (frame.key && sign * frame.recordedAt > lastKey) {
      lastKey = sign * frame.recordedAt;
      buffer.push(frame, feed);
    }
  };

  const takeKeyFrame = async stretch => {
    throwIfAborted(signal);
    const {segment, fromMs: targetMs} = await aim(stretch);
    const lastMs = Math.max(segment.startMs, segment.endMs - SHORTEST_REST_MS);
    const place = {
      segment,
      fromMs: Math.min(targetMs, lastMs),
      untilMs: segment.endMs,
    };
    const openedAt = timers.steadyNow();
    await read({...place, speed: 1, reverse: false, audio: false}, {onFrame});
    seekMs = timers.steadyNow() - openedAt;
    return sign * targetMs;
  };

  return async stretch => {
    const askedAt = timers.steadyNow();
    const target = await inTurn(() => takeKeyFrame(stretch));
    // Slow seeks take longer strides, so that the speed is still the one asked for.
    const strideMs = Math.max(
      SHORTEST_STRIDE_MS,
      Math.round((timers.steadyNow() - askedAt) * speed * STRIDE_MARGIN),
    );
    // No stride leaps over the stretch's last picture.
    const end = sign * stretch.untilMs;
    const limit =
      target < end - SHORTEST_REST_MS ? end - SHORTEST_REST_MS : end;
    const next = Math.min(Math.max(target + strideMs, lastKey + 1), limit);
    buffer.reach(Math.max(next, lastKey));
    return sign * next;
  };
};
