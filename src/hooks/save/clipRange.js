// Where a clip starts and ends. A range is `{startMs, endMs}`. `footage` is a
// channel's tidied segments near the playhead, or null if it could not be searched.
import {SHORTEST_GAP_MS, tidySegments} from '../../core/segments.js';
import {spanOf} from '../search/timeline.js';

export const LONGEST_CLIP_MS = 30 * 60000;
const SHORTEST_CLIP_MS = 1000;
const USUAL_CLIP_MS = 60000;
// An event is played from a little before, and is often watched a little past its end.
const EVENT_REACH_MS = 10000;

const clamp = (value, least, most) => Math.max(least, Math.min(value, most));
const distanceTo = ({startMs, endMs}, time) =>
  Math.max(startMs - time, time - endMs, 0);

const recordedWithin = (footage, range) =>
  tidySegments(
    footage.map(segment => ({...segment, kind: 'normal'})),
    range,
  );

/** How much of the range the recorder is known to have nothing for. */
export const unrecordedMs = (footage, range) => {
  const restMs = (footage ? recordedWithin(footage, range) : [range]).reduce(
    (rest, segment) => rest - spanOf(segment),
    spanOf(range),
  );
  return restMs < SHORTEST_GAP_MS ? 0 : restMs;
};

/** How far the ends of a clip about `time` can be moved. */
export const reachFrom = (time, nowMs) => ({
  startMs: Math.floor(time / 1000) * 1000 - LONGEST_CLIP_MS,
  // Footage can be later than the present, if the clock has been set back.
  endMs: Math.min(time + LONGEST_CLIP_MS, nowMs > time ? nowMs : Infinity),
});

/**
 * The event at the playhead, or else the minute round it: `{channel, range}`.
 * `rows` maps the channels on screen to their footage, the likeliest first.
 */
export const proposeClip = (rows, time, reach) => {
  const near = [...rows]
    .flatMap(([channel, footage]) =>
      (footage ?? []).map(segment => ({...segment, channel})),
    )
    .sort((a, b) => distanceTo(a, time) - distanceTo(b, time));
  const event = near.find(
    segment =>
      segment.kind === 'event' &&
      distanceTo(segment, time) <= EVENT_REACH_MS &&
      spanOf(segment) < LONGEST_CLIP_MS - 2 * EVENT_REACH_MS,
  );
  const channel = (event ?? near[0])?.channel ?? [...rows.keys()][0];

  const second = Math.floor(time / 1000) * 1000;
  const [startMs, endMs] = event
    ? [Math.min(event.startMs, second), Math.max(event.endMs, second + 1000)]
    : [second - USUAL_CLIP_MS / 2, second + USUAL_CLIP_MS / 2];
  const wanted = {startMs, endMs: Math.min(endMs, reach.endMs)};
  const recorded = recordedWithin(rows.get(channel) ?? [], wanted);
  const [first, last] = [recorded[0] ?? wanted, recorded.at(-1) ?? wanted];
  return {channel, range: {startMs: first.startMs, endMs: last.endMs}};
};

/** `end` is 'startMs' or 'endMs'. It stops short of the other end, and at 30 minutes from it. */
export const moveEnd = (range, end, byMs, reach) => {
  const [least, most] =
    end === 'startMs'
      ? [
          Math.max(range.endMs - LONGEST_CLIP_MS, reach.startMs),
          Math.max(range.endMs - SHORTEST_CLIP_MS, range.startMs),
        ]
      : [
          Math.min(range.startMs + SHORTEST_CLIP_MS, range.endMs),
          Math.min(range.startMs + LONGEST_CLIP_MS, reach.endMs),
        ];
  return {...range, [end]: clamp(range[end] + byMs, least, most)};
};
