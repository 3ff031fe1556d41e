// One channel's frames around the moment on screen: a little ahead of it, and
// what has just been seen. Positions are instants times the direction, so that
// they rise in reverse too.
import {SHORTEST_GAP_MS} from '../../core/segments.js';
import {FIRST_FRAME_MS} from '../session/patience.js';

const BEHIND_MS = 30000;
// The GOP on screen is kept even where it alone is over the limit, up to this.
const MAX_GOP_BYTES = 40 * 1024 * 1024;
const SAME_TIME_MS = 1;

/**
 * @typedef {object} Item A frame, or a gap.
 * @property {object} [frame]
 * @property {number} position Where it starts.
 * @property {number} due Where the clock has done with it. For a gap, its end.
 * @property {number} bytesBefore
 */

const sizeOf = frame =>
  frame.nals?.reduce((sum, nal) => sum + nal.length, 0) ?? frame.data.length;

const isPicture = item => item.frame?.kind === 'video';
const endsGop = item => !item.frame || item.frame.key;

export const createFootageBuffer = start => {
  /** @type {Item[]} */
  const items = [];
  // The first item that the clock has not passed.
  let cursor = 0;
  let pushedBytes = 0;

  const bytesFrom = index =>
    pushedBytes - (items[index]?.bytesBefore ?? pushedBytes);

  const isDue = (item, position) => item?.due <= position + SAME_TIME_MS;

  /** Where the GOP or the gap starts that holds `position`; else -1. */
  const startOf = position =>
    items.findLastIndex(
      item => endsGop(item) && item.position <= position + SAME_TIME_MS,
    );

  const buffer = {
    /** All pictures up to here have come. */
    horizon: -Infinity,
    /** The next picture is not expected before this. */
    coveredTo: start,

    /** Frames past their file's listed `end` are due there, where the next file begins. */
    push: (frame, {position, end, spacingMs}) => {
      const due = Math.min(position, end);
      items.push({frame, position, due, bytesBefore: pushedBytes});
      pushedBytes += sizeOf(frame);
      if (frame.kind === 'video') {
        // A file may start before the last one ended; a B-frame only seems to.
        buffer.horizon = Math.max(
          position,
          frame.key ? position : buffer.horizon,
        );
        const nextPosition = buffer.horizon + (spacingMs ?? FIRST_FRAME_MS);
        buffer.coveredTo = Math.min(nextPosition, end);
      }
    },

    reach: position => {
      buffer.horizon = Math.max(buffer.horizon, position - 2 * SAME_TIME_MS);
      buffer.coveredTo = position;
    },

    /** A gap at the end is replaced: the recorder may have recorded more since. */
    pushGap: (from, end) => {
      if (items.at(-1)?.due === Infinity) {
        items.pop();
      }
      if (end - from > SHORTEST_GAP_MS) {
        // Pictures past their file's end need time, unless the clock has waited for them.
        const isPassed = cursor === items.length;
        const last = isPassed ? Math.min(buffer.horizon, from) : buffer.horizon;
        const position = Math.max(from, last + 2 * SAME_TIME_MS);
        items.push({position, due: end, bytesBefore: pushedBytes});
      }
      if (end > from || buffer.coveredTo === Infinity) {
        buffer.coveredTo = end;
      }
    },

    /** Drops the oldest GOPs: those long passed, and more while over `maxBytes`. */
    trim: (position, maxBytes) => {
      const current = Math.min(startOf(position), cursor);
      let count = Math.min(startOf(position - BEHIND_MS), current);
      while (
        count < current &&
        (count < 0 || !endsGop(items[count]) || bytesFrom(count) > maxBytes)
      ) {
        count += 1;
      }
      count = bytesFrom(count) > MAX_GOP_BYTES ? cursor : count;
      cursor -= items.splice(0, count).length;
    },

    isEmpty: () => items.length === 0,
    isOverLimit: () => bytesFrom(0) > MAX_GOP_BYTES,
    bytesAhead: () => bytesFrom(cursor),

    holds: position =>
      startOf(position) >= 0 && position <= buffer.horizon + SAME_TIME_MS,

    /** @returns {Item | undefined} */
    next: () => items[cursor],

    /** Gives the items that have come due. */
    pass: position => {
      const from = cursor;
      while (isDue(items[cursor], position)) {
        cursor += 1;
      }
      return items.slice(from, cursor);
    },

    seek: position => {
      cursor = 0;
      buffer.pass(position);
    },

    /** The gap that the clock is in, once it has passed up to `position`. */
    gapAt: position => {
      const item = items[cursor];
      const hasBegun = item?.position <= position + SAME_TIME_MS;
      return hasBegun && !item.frame ? item : null;
    },

    /** The key frame of the picture at `position`; without one, the next unless a gap comes first. */
    keyAt: position => {
      const index = startOf(position);
      const item = items[index]?.frame
        ? items[index]
        : items.find((each, at) => at > index && endsGop(each));
      return item?.frame ? item : null;
    },

    /** The pictures from `key` on that the clock has passed, or it alone, in decode order. */
    passedFrom: key => {
      const index = items.indexOf(key);
      cursor = Math.max(cursor, index + 1);
      return items.slice(index, cursor).filter(isPicture);
    },

    /** What a decoder needs to draw the picture at `position`, which is the last. */
    picturesFor: (key, position) => {
      const rest = items.slice(items.indexOf(key));
      const length = rest.findIndex(item => item !== key && endsGop(item));
      const gop = rest
        .slice(0, length < 0 ? undefined : length)
        .filter(isPicture);
      const shown = gop
        .filter(item => item.position <= position + SAME_TIME_MS)
        .reduce(
          (last, item) => (item.position > last.position ? item : last),
          key,
        );
      return gop.slice(0, gop.indexOf(shown) + 1);
    },

    /** The position of the picture after (1) or before (-1) that one; infinite if none is held. */
    pictureBeside: (position, way) =>
      way *
      items
        .filter(isPicture)
        .map(item => way * item.position)
        .filter(other => other > way * position + SAME_TIME_MS)
        .reduce((nearest, other) => Math.min(nearest, other), Infinity),
  };
  return buffer;
};
