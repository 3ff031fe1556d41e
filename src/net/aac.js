// AAC's two descriptions of itself: AudioSpecificConfig and the ADTS header.

export const AAC_FRAME_SAMPLES = 1024;
const SAMPLE_RATES = [
  96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025,
  8000, 7350,
];

const LOW_COMPLEXITY = 2;
// With spectral band replication, and parametric stereo: all that phones decode.
const PLAYABLE_TYPES = [LOW_COMPLEXITY, 5, 29];

const writeConfig = (objectType, rateIndex, channels) => {
  const bits = (objectType << 11) | (rateIndex << 7) | (channels << 3);
  return Uint8Array.of(bits >> 8, bits & 0xff);
};

/** For a camera that states its rate and channels, and no usable config. */
export const plainAacConfig = (sampleRate, channels) =>
  writeConfig(
    LOW_COMPLEXITY,
    SAMPLE_RATES.indexOf(sampleRate) & 15,
    channels & 15,
  );

/**
 * Cameras that count profiles as ADTS does, from 0, call their AAC-LC "Main",
 * which none encodes and phones refuse.
 */
const withTrueType = config =>
  config[0] >> 3 < LOW_COMPLEXITY
    ? Uint8Array.from(config).fill(
        (LOW_COMPLEXITY << 3) | (config[0] & 7),
        0,
        1,
      )
    : config;

/** The audio track that an AudioSpecificConfig describes, or null if no phone plays it. */
export const aacTrack = stated => {
  const config = withTrueType(stated);
  const sampleRate = SAMPLE_RATES[((config[0] & 7) << 1) | (config[1] >> 7)];
  const channels = (config[1] >> 3) & 15;
  const isPlayable = PLAYABLE_TYPES.includes(config[0] >> 3);
  return isPlayable && sampleRate && channels >= 1 && channels <= 6
    ? {codec: 'aac', sampleRate, channels, config}
    : null;
};

const adtsConfig = header => {
  const objectType = (header[2] >> 6) + 1;
  const rateIndex = (header[2] >> 2) & 15;
  const channels = ((header[2] & 1) << 2) | (header[3] >> 6);
  return writeConfig(objectType, rateIndex, channels);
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
