// One channel's buffer, and the reading that fills it. A reel outlasts a pause,
// a seek and a change of speed, so none of them asks again for what it holds.
import {isUnplayable} from '../../core/failures.js';
import {keepTrying} from '../../core/retry.js';
import {ignore, onAbort, unlessAborted} from '../../core/waiting.js';
import {createFootageBuffer} from './footageBuffer.js';
import {placeAt, readFootage} from './footageReader.js';

export const AHEAD_MS = 3000;
const MAX_BYTES_AHEAD = 8 * 1024 * 1024;
// For all tiles together.
const MAX_BYTES_KEPT = 32 * 1024 * 1024;
// The tiles of a split stop a few frames apart.
const NEARLY_HELD_MS = 1000;
const NEW_FOOTAGE_CHECK_MS = 15000;

/**
 * @typedef {object} ReelUser The tile that a reel serves.
 * @property {() => number} position The instant on screen, times the direction.
 * @property {() => number | null} [aim] Where a new try should start, if not where the last stopped.
 * @property {Function} onChange
 * @property {(read: Function) => Promise} inTurn
 * @property {boolean} isPaused
 * @property {number} tileCount
 */

/** Whether footage that was read for `held` can be shown for `wanted`. A recorder may thin what it sends fast. */
const serves = (held, wanted) =>
  held.stream === wanted.stream &&
  held.reverse === wanted.reverse &&
  held.speed <= wanted.speed &&
  (held.audio || !wanted.audio);

export const createReel = services => {
  const {timers, holdSlot} = services;
  let request = null;
  /** @type {ReelUser} */
  let user = null;
  let sign = 1;
  let running = null;
  let reading = null;
  let interrupt = ignore;
  let waiting = null;

  const isNear = position =>
    position - user.position() <= AHEAD_MS * request.speed;

  // The clock waits at a file's listed end for the pictures that run past it.
  const isFull = () =>
    reel.buffer.bytesAhead() > MAX_BYTES_AHEAD ||
    !isNear(Math.min(reel.buffer.horizon, reel.buffer.coveredTo));

  const restartAt = position => {
    reel.buffer = createFootageBuffer(position);
    reel.place = placeAt(sign * position);
  };

  const become = (state, failure = null) => {
    reel.state = state;
    reel.failure = failure;
    user.onChange();
  };

  const heard = () => {
    reel.heardAt = timers.steadyNow();
    become('reading');
  };

  /** @returns {import('./footageReader.js').FootageTarget} */
  const createTarget = ({buffer, place}, signal, markWorking) => ({
    isFull,
    position: () => user.position(),
    inTurn: read => user.inTurn(read),
    holdSlot: (slotSignal, read) =>
      user.isPaused && user.tileCount > 1
        ? user.inTurn(() => read(slotSignal, ignore))
        : holdSlot(request.channel, slotSignal, read),

    push: (frame, from, untilMs) => {
      buffer.push(frame, {
        position: sign * frame.recordedAt,
        end: sign * untilMs,
        spacingMs: place.isStepping ? 0 : place.spacingMs,
      });
      // The frames of a lead-in come all at once, and the place has counted them.
      if (signal.aborted || frame.kind !== 'video') {
        return;
      }
      reading = from;
      reel.audio = from.audio;
      reel.notices = from.notices;
      if (frame.key || buffer.isOverLimit()) {
        buffer.trim(user.position(), MAX_BYTES_KEPT / user.tileCount);
      }
      if (isFull()) {
        reading.pause();
      }
      markWorking();
      heard();
    },

    reach: timeMs => {
      buffer.reach(sign * timeMs);
      heard();
    },

    cross: (fromMs, untilMs) => {
      buffer.pushGap(sign * fromMs, sign * untilMs);
      if (untilMs !== fromMs) {
        heard();
      }
    },

    // The first seek never waits: it may be aimed ahead of the clock on purpose.
    wanted: timeMs =>
      unlessAborted(
        new Promise(resolve => {
          const position = buffer.isEmpty() ? -Infinity : sign * timeMs;
          waiting = {position, resolve};
          reel.refill();
        }),
        signal,
      ),
  });

  /** Never resolves: after the last footage, more may yet be recorded. */
  const readOn = async (outerSignal, markWorking) => {
    const attempt = new AbortController();
    const {signal} = attempt;
    const stopListening = onAbort(outerSignal, () => attempt.abort());
    const stream = reel.isSteppedDown ? 'sub' : request.stream;
    const target = createTarget(reel, signal, markWorking);
    const options = {request: {...request, stream}, place: reel.place, target};
    let cause = null;
    interrupt = error => {
      cause = error;
      attempt.abort();
    };
    try {
      for (;;) {
        await readFootage(services, {...options, signal});
        await timers.sleep(NEW_FOOTAGE_CHECK_MS, signal);
      }
    } catch (error) {
      throw cause ?? error;
    } finally {
      stopListening();
    }
  };

  const onFailure = error => {
    if (
      isUnplayable(error) &&
      request.stream === 'main' &&
      !reel.isSteppedDown
    ) {
      reel.rest();
      reel.isSteppedDown = true;
      restartAt(user.position());
      reel.read();
      user.onChange();
    } else {
      become('retrying', error);
    }
  };

  const reel = {
    /** @type {'resting' | 'reading' | 'retrying' | 'failed'} */
    state: 'resting',
    /** Why nothing comes. It stands until something does. */
    failure: null,
    buffer: null,
    place: null,
    heardAt: 0,
    audio: null,
    notices: [],
    /** Whether the sub stream stands in for a main stream that cannot be played. */
    isSteppedDown: false,
    isFull,

    /** Serves `nextUser` from its position on, with what is held if that will do. */
    load: (wanted, nextUser, position = nextUser.position()) => {
      const isHeld =
        request !== null &&
        serves(request, wanted) &&
        [position, position - NEARLY_HELD_MS].some(reel.buffer.holds);
      const goesOn = isHeld && request.speed === wanted.speed && !reel.failure;
      user = nextUser;
      reel.heardAt = timers.steadyNow();
      if (!goesOn) {
        reel.rest();
        reel.isSteppedDown &&= wanted.stream === 'main';
        request = wanted;
        sign = wanted.reverse ? -1 : 1;
      }
      if (isHeld) {
        reel.place.spacingMs =
          goesOn || !wanted.keyFramesOnly ? reel.place.spacingMs : null;
        reel.buffer.seek(position);
      } else {
        restartAt(position);
      }
    },

    read: () => {
      if (reel.state !== 'resting') {
        return;
      }
      // Where the footage ended when it was last read, it may not end now.
      reel.buffer.pushGap(sign * reel.place.timeMs, sign * reel.place.timeMs);
      reel.state = 'reading';
      running = new AbortController();
      const {signal} = running;
      keepTrying({timers, signal, onFailure}, ({markWorking}) => {
        const position = reel.failure && user.aim?.();
        if (position) {
          restartAt(position);
        }
        return readOn(signal, markWorking);
      }).catch(error => signal.aborted || become('failed', error));
    },

    /** Gives the recorder's slot back, and keeps what has been read. */
    rest: () => {
      running?.abort();
      reel.state = 'resting';
      reel.failure = null;
    },

    /** Lets more come, if the user has moved on far enough. */
    refill: () => {
      if (!isFull()) {
        reading?.resume();
        if (waiting && isNear(waiting.position)) {
          waiting.resolve();
          waiting = null;
        }
      }
    },

    /** The player could not show what was read. */
    fail: error => {
      reel.read();
      interrupt(error);
      restartAt(user.position());
    },
  };
  return reel;
};
