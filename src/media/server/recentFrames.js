// A feed's latest GOPs, so that a new reader starts at once, and so that the
// picture that a native player shows can be decoded again.
import {sizeOfNals} from './frameRecords.js';

// One GOP of a main stream can be 30 MB.
const MAX_KEPT_BYTES = 48 * 1024 * 1024;
const MAX_KEPT_FRAMES = 4000;
// More than any player runs behind.
const KEPT_MS = 5000;

export const isVideo = ({kind}) => kind === 'video';
const instantOf = frame => frame.recordedAt ?? frame.timeMs;

export const createRecentFrames = () => {
  const gops = [];
  let bytes = 0;
  let count = 0;
  let newest = null;
  // A playback's first reader must see the moment that was asked for.
  let isUnread = true;
  const isAwaited = () => isUnread && newest?.recordedAt !== undefined;

  const dropOldest = () => {
    const oldest = gops.shift();
    bytes -= oldest.bytes;
    count -= oldest.frames.length;
  };

  const isOutdated = next =>
    next && Math.abs(newest.timeMs - next.frames[0].timeMs) > KEPT_MS;

  return {
    keep(frame) {
      newest = frame.nals ? frame : newest;
      if (frame.key) {
        while (!isAwaited() && isOutdated(gops[1])) {
          dropOldest();
        }
        gops.push({frames: [], bytes: 0});
      } else if (gops.length === 0) {
        return;
      }
      const gop = gops[gops.length - 1];
      const size = frame.nals ? sizeOfNals(frame.nals) : frame.data.length;
      gop.frames.push(frame);
      gop.bytes += size;
      bytes += size;
      count += 1;
      while (bytes > MAX_KEPT_BYTES || count > MAX_KEPT_FRAMES) {
        dropOldest();
      }
    },

    latestGop: () => gops.at(-1)?.frames.filter(isVideo) ?? [],

    /** What a new reader starts with: frames from a key frame on, or none. */
    takeOpening() {
      const opening = isAwaited() ? gops : gops.slice(-1);
      isUnread = false;
      return opening.flatMap(({frames}) => frames);
    },

    /**
     * The video from a key frame up to the frame of that `recordedAt`, or else
     * the one nearest to `behindMs` before the newest.
     */
    upTo({recordedAt, behindMs}) {
      const wanted = recordedAt ?? newest.timeMs - behindMs;
      const distance = frame => Math.abs(instantOf(frame) - wanted);
      const video = gops.flatMap(({frames}) => frames.filter(isVideo));
      const least = Math.min(...video.map(distance));
      const end = video.findLastIndex(frame => distance(frame) === least);
      const start = video.findLastIndex(({key}, at) => key && at <= end);
      return video.slice(start, end + 1);
    },
  };
};
