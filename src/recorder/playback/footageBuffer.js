// One channel's frames between the recorder and the playback clock. Positions
// are instants times the direction, so that they rise in reverse too.

const AHEAD_MS = 3000;
const MAX_BYTES = 8 * 1024 * 1024;

const sizeOf = frame =>
  frame.nals?.reduce((sum, nal) => sum + nal.length, 0) ?? frame.data.length;

export const createFootageBuffer = ({clock, timers, keeps}) => {
  const {sign, speed} = clock;
  const items = [];
  let bytes = 0;
  let source = null;

  const reach = position => {
    buffer.horizon = position;
    buffer.heardAt = timers.steadyNow();
  };

  const buffer = {
    /** How far the recorder has delivered, and when it last did. */
    horizon: -Infinity,
    heardAt: timers.steadyNow(),
    audio: null,
    reach,

    isFull: () =>
      bytes > MAX_BYTES ||
      (items.length > 0 && buffer.horizon - clock.position > AHEAD_MS * speed),

    wants: timeMs =>
      !buffer.isFull() && sign * timeMs - clock.position <= AHEAD_MS * speed,

    push: (frame, feed, position = sign * frame.recordedAt) => {
      source = feed;
      buffer.audio = feed.audio;
      if (keeps(frame)) {
        items.push({frame, position});
        bytes += sizeOf(frame);
      }
      if (frame.kind === 'video') {
        // A file may start before the last one ended; a B-frame only seems to.
        reach(frame.key ? position : Math.max(buffer.horizon, position));
      }
      if (buffer.isFull()) {
        feed.pause();
      }
    },

    pushGap: endMs => {
      items.push({isGap: true, position: sign * endMs});
      reach(sign * endMs);
    },

    /** `{frame, position}`, or `{isGap, position}` with the gap's end. */
    peek: () => items[0],

    shift: () => {
      const item = items.shift();
      bytes -= item.frame ? sizeOf(item.frame) : 0;
      return item;
    },

    /** Drops what comes before the last key frame at or before `position`. */
    skipToKeyFrame: position => {
      const index = items.findLastIndex(
        item => item.frame?.key && item.position <= position,
      );
      for (let dropped = 0; dropped < index; dropped++) {
        buffer.shift();
      }
    },

    refill: () => buffer.isFull() || source?.resume(),
  };
  return buffer;
};
