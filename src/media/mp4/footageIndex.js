// Remembers which recorded instant each recent output frame shows.

// Half a minute at 60 frames a second: more than any player buffers.
const KEPT_FRAMES = 1800;
const SAME_TIME_MS = 0.01;

export const createFootageIndex = () => {
  const entries = [];
  return {
    add(showMs, recordedAt) {
      // A B-frame belongs a few places from the end.
      let index = entries.length;
      while (index > 0 && entries[index - 1].showMs > showMs) {
        index--;
      }
      entries.splice(index, 0, {showMs, recordedAt});
      if (entries.length > 2 * KEPT_FRAMES) {
        entries.splice(0, KEPT_FRAMES);
      }
    },

    recordedAt(positionMs) {
      let index = entries.length - 1;
      while (index > 0 && entries[index].showMs > positionMs + SAME_TIME_MS) {
        index--;
      }
      return entries[index]?.recordedAt ?? null;
    },
  };
};
