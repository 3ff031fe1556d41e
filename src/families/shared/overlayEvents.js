// For recorders that list their footage and its events apart.

/** Cuts footage into normal and event segments. `events` are sorted by start. */
export const overlayEvents = (footage, events) =>
  footage.flatMap(({startMs, endMs, file}) => {
    const segments = [];
    let reachedMs = startMs;
    const extendTo = (ms, kind) => {
      const untilMs = Math.min(ms, endMs);
      if (untilMs > reachedMs) {
        segments.push({startMs: reachedMs, endMs: untilMs, kind, file});
        reachedMs = untilMs;
      }
    };
    for (const event of events) {
      extendTo(event.startMs, 'normal');
      extendTo(event.endMs, 'event');
    }
    extendTo(endMs, 'normal');
    return segments;
  });
