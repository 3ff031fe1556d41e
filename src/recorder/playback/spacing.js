// How far apart a stream's pictures are: from a sixtieth of a second to sixteen seconds.

/** Gives `next(timeMs)`: the spacing as of that picture, or null at the first. */
export const createSpacing = () => {
  let previousMs = null;
  let previousStepMs = Infinity;
  return timeMs => {
    const stepMs =
      previousMs === null ? Infinity : Math.abs(timeMs - previousMs);
    // The lesser of two steps, so that one hole is not taken for a new rate.
    const spacingMs = Math.min(stepMs, previousStepMs);
    previousMs = timeMs;
    previousStepMs = stepMs;
    return spacingMs === Infinity ? null : spacingMs;
  };
};
