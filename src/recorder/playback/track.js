// One tile of a playback: hands its footage to the player as the clock reaches it.
import {RecorderError} from '../../net/RecorderError.js';
import {ignore, sleep} from '../../net/waiting.js';
import {isUnplayable, playerFailure} from '../playerFailure.js';
import {needsUser, retryDelayMs} from '../session/retry.js';
import {createFootageBuffer} from './footageBuffer.js';
import {readFootage} from './footageReader.js';
import {createRetimer} from './retimer.js';

// Players take at most 60 frames a second; beyond that, key frames only.
const FASTEST_FULL_SPEED = 2;
const SHORTEST_FRAME_MS = 16;
// What a phone can decode at once, as pixels on screen: four 1080p streams.
const PIXEL_BUDGET = 4 * 1920 * 1088;
const KEY_FRAME_SLICE_MS = 250;
// Key frames are far apart, and the clock need not wait for the next.
const KEY_FRAME_SLACK_MS = 2000;
const LATE_MS = 500;
const PATIENCE_MS = 3000;
const REJOIN_LEAD_MS = 1500;

const noRecording = () =>
  new RecorderError('noRecording', 'Nothing was recorded at this time');

export const createTrack = (
  services,
  {tile, clock, tileCount, audio, stream: wanted},
) => {
  const {sign, speed} = clock;
  const reverse = sign < 0;
  let stream = wanted ?? (tileCount > 1 ? 'sub' : 'main');
  let keyFramesOnly = reverse || speed > FASTEST_FULL_SPEED;
  let status = 'reading';
  let running = null;
  let failures = 0;
  let buffer, output, retimer, shown, sliceEnd, groupStart;

  const keeps = frame => frame.key || !keyFramesOnly;

  const reset = () => {
    buffer = createFootageBuffer({clock, keeps});
    retimer = createRetimer(speed);
    output = null;
    shown = null;
    groupStart = null;
    sliceEnd = -Infinity;
  };

  const stop = () => running?.abort();

  const fail = error => {
    stop();
    reset();
    status = 'failed';
    if (isUnplayable(error) && stream === 'main') {
      stream = 'sub';
      restart();
    } else if (error.code === 'cancelled') {
      // The screen cancelled a search that this track was waiting on too.
      restart();
    } else {
      tile.showFailure(error);
      if (!needsUser(error) && !isUnplayable(error)) {
        running = new AbortController();
        sleep(retryDelayMs(failures++), running.signal).then(rejoin, ignore);
      }
    }
  };

  const start = position => {
    stop();
    reset();
    status = 'reading';
    running = new AbortController();
    const {signal} = running;
    const request = {
      channel: tile.channel,
      stream,
      speed,
      reverse,
      keyFramesOnly,
      audio: audio === tile.channel && speed === 1 && !reverse,
    };
    const fromMs = Math.round(sign * position);
    readFootage(services, {request, fromMs, buffer, signal}).then(
      () => {
        status = signal.aborted ? status : 'done';
      },
      error => signal.aborted || fail(error),
    );
  };

  const restart = () => {
    tile.showConnecting();
    start(clock.position);
    buffer.heardAt = Date.now();
  };

  // The others do not wait for a tile that keeps failing: it aims ahead of them.
  const rejoin = () =>
    start(clock.position + (clock.isRunning() ? REJOIN_LEAD_MS * speed : 0));

  const write = frame => {
    output ??= tile.openOutput({
      audio: buffer.audio,
      onFailure: fail,
      onReady: ({width, height}) => {
        keyFramesOnly ||=
          tileCount > 1 && tileCount * width * height * speed > PIXEL_BUDGET;
      },
    });
    output.write(frame);
  };

  const watchFrameRate = ({frame, position}) => {
    if (frame.key) {
      const frameMs = (position - groupStart?.position) / groupStart?.frames;
      keyFramesOnly ||=
        speed > 1 && frameMs > 0 && frameMs / speed < SHORTEST_FRAME_MS;
      groupStart = {position, frames: 0};
    }
    groupStart.frames += 1;
  };

  const flow = item => {
    const {frame, position} = item;
    const isLate = position < clock.lateBefore(LATE_MS);
    if (frame.kind === 'audio') {
      const timed = shown && !isLate && retimer.flow(frame);
      return timed && write(timed);
    }
    watchFrameRate(item);
    shown = item;
    // Late frames cannot be left out, since the next ones build on them.
    return write(isLate ? retimer.hold(frame, 1) : retimer.flow(frame));
  };

  const isDue = item =>
    item && (item.position <= clock.position || (!shown && item.frame?.key));

  const isInGap = () => buffer.peek()?.isGap && !isDue(buffer.peek());
  const isFinished = () => status === 'done' && !buffer.peek();
  const horizon = () =>
    buffer.horizon + (keyFramesOnly ? KEY_FRAME_SLACK_MS : 0);

  const release = () => {
    const source = buffer;
    let hasNewPicture = false;
    while (source === buffer && isDue(buffer.peek())) {
      const item = buffer.shift();
      if (item.isGap) {
        shown = null;
        buffer.heardAt = Date.now();
      } else if (!keyFramesOnly && (shown || item.frame.key)) {
        flow(item);
      } else if (item.frame.key) {
        shown = item;
        hasNewPicture = true;
      }
    }
    const isLast = hasNewPicture && (isInGap() || isFinished());
    const isSliceDue = clock.position >= sliceEnd || isLast;
    if (keyFramesOnly && shown?.frame.key && isSliceDue) {
      const sliceMs = KEY_FRAME_SLICE_MS * speed;
      const isOnTime = clock.position - sliceEnd < sliceMs;
      sliceEnd = (isOnTime ? sliceEnd : clock.position) + sliceMs;
      write(retimer.hold(shown.frame, KEY_FRAME_SLICE_MS));
    }
    failures = shown ? 0 : failures;
    buffer.refill();
  };

  restart();

  return {
    tile,
    stop,
    restart,
    release,
    horizon,
    isFinished,
    onPlayerFailure: reason =>
      reason === 'stalled' ? restart() : fail(playerFailure(reason)),

    isShowing: () => Boolean(output),
    shownPosition: () => shown?.position,
    gapEnd: () => (isInGap() ? buffer.peek().position : undefined),
    hasFootage: () =>
      !isInGap() &&
      (Boolean(buffer.peek()) ||
        (status === 'reading' && horizon() > clock.position)),
    isReading: () => status === 'reading' && !isInGap(),

    /** Whether the clock should wait for this tile's next frames. */
    isExpected: () =>
      status === 'reading' &&
      !isInGap() &&
      Date.now() - buffer.heardAt < PATIENCE_MS,

    /** The first picture's position: the key frame at or before `position`, if there is one. */
    cue: position => {
      buffer.skipToKeyFrame(position);
      return buffer.peek()?.frame && buffer.peek().position;
    },

    /** While other tiles play on, one without footage says so. */
    showIfEmpty: () => {
      if (isInGap() || isFinished()) {
        tile.showFailure(noRecording());
        output = null;
        shown = null;
      }
    },
  };
};
