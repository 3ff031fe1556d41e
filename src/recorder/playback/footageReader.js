// Reads one channel's footage in play order, across files, gaps and midnight:
// at the recorder's own speed where it has one, else key frame by key frame.
import {RecorderError} from '../../net/RecorderError.js';
import {sleep} from '../../net/waiting.js';

// A key frame this near the target is the one before it; recorders that send
// a whole file give many earlier ones.
const NEAR_TARGET_MS = 5000;
// Frame times may be counted from the request, and then run late by a group of pictures.
const OVERRUN_MS = 3000;
const GAP_MS = 3000;
const SILENT_END_MS = 1200;
const SHORTEST_STRIDE_MS = 2000;
const SPEED_TRIAL_MS = 4000;
const SLOWEST_SHARE = 0.6;
const POLL_MS = 40;

/**
 * Fills `buffer` (a footage buffer) from `fromMs` on, and resolves at the last
 * footage. `request` is `{channel, stream, speed, reverse, keyFramesOnly, audio}`.
 */
export const readFootage = async (
  {session, sources, search},
  {request, fromMs, buffer, signal},
) => {
  const {channel, speed, reverse} = request;
  const sign = reverse ? -1 : 1;
  const connection = await session.connection();
  const {supportsPlayback, supportsReverse} = connection.info();
  if (!supportsPlayback || (reverse && !supportsReverse)) {
    const lacking = supportsPlayback ? 'reverse playback' : 'playback';
    throw new RecorderError('unsupported', `This recorder has no ${lacking}`);
  }
  const {playback} = connection.driver;
  const ownSpeeds = reverse ? playback.reverseSpeeds : playback.speeds;
  const {failedSpeeds} = connection;
  let isStepping = !ownSpeeds.includes(speed) || failedSpeeds.has(sign * speed);
  const giveUpSpeed = () => {
    isStepping = true;
    failedSpeeds.add(sign * speed);
  };
  const canStep = reverse || speed > 1;

  const waitUntil = async isTrue => {
    while (!isTrue()) {
      await sleep(POLL_MS, signal);
    }
  };

  /** Calls `onFrame` from the key frame at or before the stretch's start. */
  const read = (stretch, changes, {onFrame, silenceMs}) => {
    const opened = {...request, ...stretch, ...changes};
    let leadIn = [];
    return sources.read({
      signal,
      silenceMs,
      open: (driver, sink, openSignal) =>
        driver.openPlayback({...opened, signal: openSignal}, sink),
      onFrame: (frame, feed) => {
        if (!leadIn) {
          onFrame(frame, feed);
          return;
        }
        if (frame.key) {
          leadIn = [frame];
        } else if (leadIn.length > 0) {
          leadIn.push(frame);
        }
        const earlyMs = opened.fromMs - frame.recordedAt;
        const isNear = earlyMs <= (frame.key ? NEAR_TARGET_MS : 0);
        if (leadIn.length > 0 && (opened.reverse || isNear)) {
          const frames = leadIn;
          leadIn = null;
          frames.forEach(held => onFrame(held, feed));
        }
      },
    });
  };

  const playStretch = async stretch => {
    let reachedMs = stretch.fromMs;
    let trial = null;
    const isNearEnd = () =>
      sign * (stretch.untilMs - reachedMs) < NEAR_TARGET_MS;
    const isTooSlow = recordedAt => {
      const now = Date.now();
      trial ??= {now, recordedAt};
      const elapsedMs = now - trial.now;
      const gainedMs = sign * (recordedAt - trial.recordedAt);
      return (
        elapsedMs > SPEED_TRIAL_MS &&
        gainedMs < elapsedMs * speed * SLOWEST_SHARE
      );
    };

    try {
      await read(
        stretch,
        {},
        {
          silenceMs: () => (isNearEnd() ? SILENT_END_MS : undefined),
          onFrame: (frame, feed) => {
            if (sign * (frame.recordedAt - stretch.untilMs) > OVERRUN_MS) {
              reachedMs = stretch.untilMs;
              feed.finish();
              return;
            }
            buffer.push(frame, feed);
            if (frame.kind !== 'video') {
              return;
            }
            reachedMs =
              sign * Math.max(sign * reachedMs, sign * frame.recordedAt);
            if (buffer.isFull()) {
              trial = null;
            } else if (canStep && isTooSlow(frame.recordedAt)) {
              giveUpSpeed();
              feed.finish();
            }
          },
        },
      );
    } catch (error) {
      if (canStep && error.code === 'unsupported') {
        giveUpSpeed();
      } else if (!(error.code === 'noSignal' && isNearEnd())) {
        // Many recorders mark the end of footage by silence alone.
        throw error;
      }
    }
    const isUnreadable = reachedMs === stretch.fromMs;
    const isDone = !isStepping && (isNearEnd() || isUnreadable);
    return isDone ? stretch.untilMs : reachedMs;
  };

  let lastKeyMs = -sign * Infinity;

  const step = async ({segment, fromMs: targetMs, untilMs}) => {
    const askedAt = Date.now();
    const atMs = reverse
      ? Math.max(segment.startMs, Math.min(targetMs, segment.endMs - 1000))
      : targetMs;
    await read(
      {segment, fromMs: atMs, untilMs: segment.endMs},
      {speed: 1, reverse: false, audio: false},
      {
        onFrame: (frame, feed) => {
          feed.finish();
          if (frame.key && sign * (frame.recordedAt - lastKeyMs) > 0) {
            lastKeyMs = frame.recordedAt;
            buffer.push(frame, feed);
          }
        },
      },
    );
    // Slow seeks take longer strides, so that the speed is still the one asked for.
    const strideMs = Math.max(
      SHORTEST_STRIDE_MS,
      (Date.now() - askedAt) * speed * 1.1,
    );
    const nextMs = sign * Math.min(sign * targetMs + strideMs, sign * untilMs);
    buffer.reach(nextMs);
    return nextMs;
  };

  let cursorMs = fromMs;
  for (;;) {
    const stretch = await search.findStretch(channel, cursorMs, {
      reverse,
      crossesFiles: isStepping || playback.crossesFiles,
    });
    if (!stretch || signal.aborted) {
      return;
    }
    if (sign * (stretch.fromMs - cursorMs) > GAP_MS) {
      buffer.pushGap(stretch.fromMs);
    }
    // No slot is held through a gap, or while the buffer has enough.
    await waitUntil(() => buffer.wants(stretch.fromMs));
    await sources.released();
    cursorMs = await (isStepping ? step(stretch) : playStretch(stretch));
  }
};
