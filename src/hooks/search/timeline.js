// The timeline's geometry. A range, {startMs, endMs}, is the part of a day in view.
import {formatLocalTime, toLocalTime} from '../../core/zone.js';

const MINUTE_MS = 60000;
export const HOUR_MS = 60 * MINUTE_MS;
const ZOOM_STEPS_MS = [1, 3, 6, 12].map(hours => hours * HOUR_MS);
const TICK_STEPS_MINUTES = [5, 10, 15, 30, 60, 120, 180, 240, 360, 720];
const SMALLEST_TICK_GAP = 48;
const SMALLEST_BAR = 1.5;

export const spanOf = ({startMs, endMs}) => endMs - startMs;

export const holds = ({startMs, endMs}, time) =>
  time >= startMs && time < endMs;

export const xOf = (range, width, time) =>
  ((time - range.startMs) / spanOf(range)) * width;

/** The whole second at `x`, always inside the range. */
export const timeAt = (range, width, x) => {
  const time = range.startMs + (x / width) * spanOf(range);
  const first = Math.ceil(range.startMs / 1000);
  const last = Math.ceil(range.endMs / 1000) - 1;
  return Math.max(first, Math.min(last, Math.round(time / 1000))) * 1000;
};

/** A range of one hour up to the whole day, with `time` at `fraction` of its width if the day allows. */
export const rangeAround = (day, spanMs, time, fraction = 0.5) => {
  const span = Math.round(Math.max(HOUR_MS, Math.min(spanOf(day), spanMs)));
  const startMs = Math.max(
    day.startMs,
    Math.min(day.endMs - span, Math.round(time - span * fraction)),
  );
  return {startMs, endMs: startMs + span};
};

export const spanZoomedIn = spanMs =>
  ZOOM_STEPS_MS.findLast(step => step < spanMs) ?? HOUR_MS;

export const spanZoomedOut = spanMs =>
  ZOOM_STEPS_MS.find(step => step > spanMs) ?? Infinity;

/** Labels at round local times, so a 25-hour day shows its hour twice. */
export const ticksFor = (zone, day, range, width) => {
  const stepMinutes =
    TICK_STEPS_MINUTES.find(
      minutes =>
        (minutes * MINUTE_MS * width) / spanOf(range) >= SMALLEST_TICK_GAP,
    ) ?? TICK_STEPS_MINUTES.at(-1);
  const strideMs = (stepMinutes < 30 ? stepMinutes : 30) * MINUTE_MS;
  const strides = Math.ceil((range.startMs - day.startMs) / strideMs);
  const ticks = [];
  for (
    let time = day.startMs + strides * strideMs;
    time < range.endMs;
    time += strideMs
  ) {
    const {hour, minute} = toLocalTime(zone, time);
    if ((hour * 60 + minute) % stepMinutes === 0) {
      const label = formatLocalTime(zone, time).slice(11, 16);
      ticks.push({x: xOf(range, width, time), label});
    }
  }
  return ticks;
};

/**
 * The stretches to paint for one kind of a channel's sorted segments. Those
 * that would touch on screen are joined, so a day of thousands of events
 * costs no more to draw than the row has points.
 */
export const barsFor = (segments, kind, range, width) => {
  const bars = [];
  for (const segment of segments) {
    if (segment.start >= range.endMs) {
      break;
    }
    if (segment.kind === kind && segment.end > range.startMs) {
      const from = Math.max(0, xOf(range, width, segment.start));
      const to = Math.min(
        width,
        Math.max(from + SMALLEST_BAR, xOf(range, width, segment.end)),
      );
      const last = bars.at(-1);
      if (last && from <= last.to) {
        last.to = Math.max(last.to, to);
      } else {
        bars.push({from, to});
      }
    }
  }
  return bars;
};

const lastEnd = segments =>
  segments.reduce((last, {end}) => Math.max(last, end), -Infinity);

/** From the first to the last footage in the channels' sorted segments, or null. */
export const footageRange = segmentLists => {
  const lists = [...segmentLists].filter(segments => segments.length > 0);
  if (lists.length === 0) {
    return null;
  }
  return {
    startMs: Math.min(...lists.map(segments => segments[0].start)),
    // The segment that starts last may be an event inside a longer one.
    endMs: Math.max(...lists.map(lastEnd)),
  };
};
