// Audio as containers carry it.
import {AAC_FRAME_SAMPLES, splitAdts} from '../../net/aac.js';

/** Hands on one packet of AAC in ADTS, or of G.711. Other codecs are left out. */
export const passAudio = (frames, {codec, sampleRate = 8000}, data, timeMs) => {
  if (codec === 'aac') {
    const {track, frames: units = []} = splitAdts(data) ?? {};
    units.forEach((unit, index) => {
      const laterMs = (index * AAC_FRAME_SAMPLES * 1000) / track?.sampleRate;
      if (track) {
        frames.audio(track, {
          kind: 'audio',
          data: unit,
          timeMs: timeMs + laterMs,
        });
      }
    });
  } else if (codec) {
    frames.audio(
      {codec, sampleRate, channels: 1},
      {kind: 'audio', data, timeMs},
    );
  }
};
