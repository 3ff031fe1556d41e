// Serves a stream as live HLS, for AVPlayer.
//
// A player starts three target durations from the end of a playlist. So the
// stream opens with that much lead-in, which holds the first key frame: the
// picture comes at once, and moves when the lead-in has played.
import {createMuxer} from '../mp4/muxer.js';
import {
  listedOf,
  MAIN_PLAYLIST,
  MEDIA_PLAYLIST,
  serveHlsFile,
} from './hlsFiles.js';

const LEAD_IN_TARGETS = 3;
const LEAD_IN_SEGMENTS = 6;
// A segment stays for a while after it leaves the playlist.
const KEPT_SEGMENTS = 18;
// Keeps a segment of one frame within a target duration of 1 s.
const LONGEST_STEP_MS = 1200;
const MAX_SEGMENT_BYTES = 16 * 1024 * 1024;
// AVPlayer fails on a live playlist that stops growing, and keeps its picture on
// one that ends. By this time it has nearly played all it has.
const IDLE_TARGETS = 2.5;
const IDLE_CHECKS = 5;

export const leadInMsFor = ({keyFrameSegmentSeconds = 1}) =>
  LEAD_IN_TARGETS * keyFrameSegmentSeconds * 1000;

/**
 * Segments are half a second long and cut on any frame. With
 * `keyFrameSegmentSeconds`, the longest GOP expected, they start on key frames
 * as Apple's authoring rules ask, and the delay is three times that.
 */
export const createHlsStream = (
  tracks,
  keyFrame,
  {timers, keyFrameSegmentSeconds},
) => {
  const targetSeconds = keyFrameSegmentSeconds ?? 1;
  const targetMs = targetSeconds * 1000;
  const leadInMs = leadInMsFor({keyFrameSegmentSeconds});
  const originMs = timers.now() - leadInMs;
  const segments = [];
  let nextNumber = 0;
  let open = {fragments: [], size: 0, startMs: 0};
  let firstLoadedMs = null;
  let idleChecks = 0;
  let isOver = false;

  let written = [];
  const muxer = createMuxer(tracks, bytes => written.push(bytes), {
    longestStepMs: LONGEST_STEP_MS,
  });

  const takeWritten = () => {
    for (const bytes of written) {
      open.fragments.push(bytes);
      open.size += bytes.length;
    }
    written = [];
  };

  const cutAt = endMs => {
    const {fragments, startMs} = open;
    if (endMs > startMs) {
      const durationMs = endMs - startMs;
      segments.push({number: nextNumber++, fragments, startMs, durationMs});
      segments.splice(0, segments.length - KEPT_SEGMENTS);
      open = {fragments: [], size: 0, startMs: endMs};
    }
  };

  const write = frame => {
    const beforeMs = muxer.endMs();
    muxer.write(frame);
    const afterMs = muxer.endMs();
    if (frame.kind === 'video') {
      idleChecks = 0;
      const startsSegment = keyFrameSegmentSeconds && frame.key;
      if (startsSegment || afterMs - open.startMs > targetMs + 1) {
        cutAt(beforeMs);
      }
    }
    takeWritten();
    const isLongEnough =
      !keyFrameSegmentSeconds && afterMs - open.startMs >= targetMs / 2;
    if (isLongEnough || open.size > MAX_SEGMENT_BYTES) {
      cutAt(afterMs);
    }
  };

  const stopIdleChecks = timers.every(
    (IDLE_TARGETS * targetMs) / IDLE_CHECKS,
    () => {
      if (++idleChecks > IDLE_CHECKS) {
        stopIdleChecks();
        muxer.levelTracks();
        takeWritten();
        cutAt(muxer.endMs());
        isOver = true;
      }
    },
  );

  for (let count = 0; count < LEAD_IN_SEGMENTS; count++) {
    muxer.hold(keyFrame, leadInMs / LEAD_IN_SEGMENTS);
    takeWritten();
    cutAt(muxer.endMs());
  }

  const serve = (name, reply) => {
    if (name === MAIN_PLAYLIST) {
      firstLoadedMs = null;
    } else if (name === MEDIA_PLAYLIST) {
      firstLoadedMs ??= listedOf(segments)[0].startMs;
    }
    const state = {tracks, segments, targetSeconds, originMs, isOver};
    return serveHlsFile(name, reply, state);
  };

  // A player's position counts from the start of the first playlist it loaded.
  const toStreamMs = positionMs => (firstLoadedMs ?? 0) + positionMs;

  return {
    write,
    serve,
    isOver: () => isOver,
    recordedAt: positionMs => muxer.recordedAt(toStreamMs(positionMs)),
    behindMs: positionMs => muxer.endMs() - toStreamMs(positionMs),
    close: stopIdleChecks,
  };
};
