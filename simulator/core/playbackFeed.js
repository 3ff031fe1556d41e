// Recorded video: walks the footage and sends it at the pace asked for. Each
// file starts on a key frame.
import {
  audioFrames,
  isKeyAt,
  keyIndexFrom,
  videoFrame,
  writeTogether,
} from './frames.js';

// Even unpaced, a disk has a speed: this one reads 800 frames a second.
const BURST_FRAMES = 20;
const BURST_PAUSE_MS = 25;

const indexAt = (clip, file, timeMs) =>
  Math.max(0, Math.floor((timeMs - file.startMs) / clip.frameMs));
const timeAt = (clip, file, index) => file.startMs + index * clip.frameMs;

function* walkForward(footage, clip, {channel, fromMs, untilMs = Infinity}) {
  let file = footage.fileFrom(channel, fromMs);
  let index = file && keyIndexFrom(clip, indexAt(clip, file, fromMs), -1);
  let afterGap = true;
  while (file && fromMs < untilMs) {
    const timeMs = timeAt(clip, file, index);
    if (timeMs >= file.endMs) {
      // The newest file may have grown, and is then found again.
      const next = footage.fileFrom(channel, file.endMs);
      if (next && next.startMs !== file.startMs) {
        index = keyIndexFrom(clip, indexAt(clip, next, file.endMs), 1);
        afterGap ||= next.startMs > file.endMs;
      }
      file = next;
    } else if (timeMs < untilMs) {
      yield {index: index++, timeMs, afterGap};
      afterGap = false;
    } else {
      return;
    }
  }
}

// GOPs come newest first, each one in forward order.
function* walkBackward(footage, clip, {channel, fromMs, untilMs = -Infinity}) {
  let beforeMs = fromMs + 1;
  let isFirst = true;
  let file;
  while (beforeMs > untilMs && (file = footage.fileBefore(channel, beforeMs))) {
    const last = indexAt(clip, file, Math.min(beforeMs, file.endMs) - 1);
    const key = keyIndexFrom(clip, last, -1);
    for (let index = key; index <= last; index++) {
      const afterGap = index === key && (isFirst || file.endMs < beforeMs);
      yield {index, timeMs: timeAt(clip, file, index), afterGap};
    }
    beforeMs = timeAt(clip, file, key);
    isFirst = false;
  }
}

function* onlyKeyFrames(places, clip, leastApartMs) {
  let previousMs = Infinity;
  for (const place of places) {
    const isFarEnough = Math.abs(place.timeMs - previousMs) >= leastApartMs;
    if (isKeyAt(clip, place.index) && (isFarEnough || place.afterGap)) {
      previousMs = place.timeMs;
      yield place;
    }
  }
}

/**
 * Calls `onFrame` from the key frame at or before `fromMs` (in a gap, from the
 * nearest footage ahead), then `onEnd`. `speed: Infinity` is unpaced. Waits
 * while the `outlet` stream is full, and stops when it closes.
 */
export const openPlaybackFeed = (recorder, request, onFrame, onEnd) => {
  const {channel, outlet, reverse, keyFramesOnly, keyFrameGapMs = 0} = request;
  const {quirks, footage} = recorder;
  const stream = recorder.recordedStream(request.stream);
  const clip = recorder.video(channel, stream);
  const tone = request.audio && !reverse && !keyFramesOnly && recorder.audio();
  const walk = (reverse ? walkBackward : walkForward)(footage, clip, request);
  const places = keyFramesOnly
    ? onlyKeyFrames(walk, clip, keyFrameGapMs)
    : walk;

  let speed = request.speed ?? 1;
  let place = places.next().value;
  let dueAt = performance.now() + (quirks.seekDelayMs ?? 0);
  let playedMs = 0;
  let state = 'playing';
  let timer;

  const sendNext = () => {
    const {index, timeMs, afterGap} = place;
    place = places.next().value;
    const beforeGap = !place || place.afterGap;
    const frame = {
      ...videoFrame(clip, index, {channel, stream, live: false, timeMs}),
      playedMs,
      afterGap,
      beforeGap,
      last: !place,
    };
    const sound = tone && !quirks.audioSilent;
    onFrame(frame);
    for (const each of sound ? audioFrames(tone, timeMs, clip.frameMs) : []) {
      onFrame({...each, playedMs: playedMs + each.timeMs - timeMs});
    }
    const stepMs =
      keyFramesOnly && !beforeGap
        ? Math.abs(place.timeMs - timeMs)
        : clip.frameMs;
    feed.positionMs = timeMs;
    playedMs += stepMs;
    dueAt += stepMs / speed;
  };

  const runAfter = delayMs => {
    clearTimeout(timer);
    timer = setTimeout(run, Math.ceil(delayMs));
  };

  const isDue = () =>
    state === 'playing' && place && dueAt <= performance.now();

  const run = () => {
    if (outlet.destroyed) {
      feed.close();
    } else if (
      outlet.writableNeedDrain ||
      quirks.frozenChannels?.includes(channel)
    ) {
      dueAt = Math.max(dueAt, performance.now());
      runAfter(BURST_PAUSE_MS);
    } else {
      writeTogether(outlet, () => {
        for (let sent = 0; sent < BURST_FRAMES && isDue(); sent++) {
          sendNext();
        }
      });
      if (state === 'playing' && place) {
        runAfter(isDue() ? BURST_PAUSE_MS : dueAt - performance.now());
      } else if (state === 'playing') {
        feed.close();
        onEnd?.();
      }
    }
  };

  const feed = {
    /** The first frame's time, or null when there is nothing to play. */
    startMs: place?.timeMs ?? null,
    positionMs: place?.timeMs ?? null,
    pause() {
      clearTimeout(timer);
      state = state === 'closed' ? state : 'paused';
    },
    resume() {
      if (state === 'paused') {
        state = 'playing';
        dueAt = Math.max(dueAt, performance.now());
        runAfter(0);
      }
    },
    setSpeed(wanted) {
      speed = wanted;
    },
    close() {
      state = 'closed';
      clearTimeout(timer);
      outlet.off('close', feed.close);
    },
  };

  const {fromMs} = request;
  recorder.playbackLog.push({
    channel,
    stream,
    fromMs,
    speed,
    reverse: !!reverse,
    keyFramesOnly: !!keyFramesOnly,
  });
  outlet.on('close', feed.close);
  runAfter(dueAt - performance.now());
  return feed;
};
