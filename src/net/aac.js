// AAC's two descriptions of itself: AudioSpecificConfig and the ADTS header.

export const AAC_FRAME_SAMPLES = 1024;
const SAMPLE_RATES = [
  96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025,
  8000, 7350,
];

/** The audio track that an AudioSpecificConfig describes, or null. */
export const aacTrack = config => {
  const sampleRate = SAMPLE_RATES[((config[0] & 7) << 1) | (config[1] >> 7)];
  const channels = (config[1] >> 3) & 15;
  return sampleRate && channels >= 1 && channels <= 6
    ? {codec: 'aac', sampleRate, channels, config}
    : null;
};

const adtsConfig = header => {
  const objectType = (header[2] >> 6) + 1;
  const rateIndex = (header[2] >> 2) & 15;
  const channels = ((header[2] & 1) << 2) | (header[3] >> 6);
  const bits = (objectType << 11) | (rateIndex << 7) | (channels << 3);
  return Uint8Array.of(bits >> 8, bits & 0xff);
};

/** `{track, frames}` with the headers removed, or null if the bytes are not ADTS. */
export const splitAdts = bytes => {
  const frames = [];
  let rest = bytes;
  while (rest[0] === 0xff && (rest[1] & 0xf6) === 0xf0) {
    const headerLength = rest[1] & 1 ? 7 : 9;
    const length = ((rest[3] & 3) << 11) | (rest[4] << 3) | (rest[5] >> 5);
    if (length <= headerLength || length > rest.length) {
      break;
    }
    frames.push(rest.subarray(headerLength, length));
    rest = rest.subarray(length);
  }
  return frames.length > 0
    ? {track: aacTrack(adtsConfig(bytes)), frames}
    : null;
};
