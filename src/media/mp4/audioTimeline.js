// Keeps an audio track unbroken and level with the video. A player buffers only
// as far as its shortest track, so audio that goes quiet would freeze the picture.

const SYNC_TOLERANCE_MS = 150;
const QUIET_AFTER_MS = 500;
const MAX_LEAD_MS = 1500;

/** `emit(decodeTime, data)` takes each frame, timed in samples. */
export const createAudioTimeline = (track, emit) => {
  const framer = track.createFramer();
  const frameMs = (track.samplesPerFrame * 1000) / track.sampleRate;
  let frameCount = 0;
  let isQuiet = false;

  const endMs = () => frameCount * frameMs;
  const append = data => emit(frameCount++ * track.samplesPerFrame, data);

  const fillTo = timeMs => {
    while (endMs() + frameMs / 2 < timeMs) {
      append(framer.silence());
    }
  };

  return {
    fillTo,

    write(data, startMs, videoEndMs) {
      const leadMs = endMs() - videoEndMs;
      const gapMs = startMs - endMs();
      // Audio that is merely stamped wrongly is still played: it is dropped
      // only when there is no room for it.
      const overlaps = gapMs < -SYNC_TOLERANCE_MS && leadMs > SYNC_TOLERANCE_MS;
      if (overlaps || leadMs > MAX_LEAD_MS) {
        return;
      }
      if (gapMs > SYNC_TOLERANCE_MS && startMs < videoEndMs + MAX_LEAD_MS) {
        fillTo(startMs);
      }
      isQuiet = false;
      framer.frames(data).forEach(append);
    },

    keepUpWith(videoTimeMs) {
      isQuiet ||= videoTimeMs - endMs() > QUIET_AFTER_MS;
      if (isQuiet) {
        fillTo(videoTimeMs);
      }
    },
  };
};
