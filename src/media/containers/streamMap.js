// A program stream's map: what each stream holds and, from a Hikvision, the time.
// The two private descriptors are read as they appear in captures of real devices.

const VIDEO_CODECS = {0x1b: 'h264', 0x24: 'h265'};
const AUDIO_CODECS = {0x0f: 'aac', 0x90: 'pcma', 0x91: 'pcmu', 0x96: 'g726le'};
const TIME_DESCRIPTOR = 0x40;
const AUDIO_DESCRIPTOR = 0x43;
const HIKVISION_MARK = 0x484b;
const SAMPLE_RATES = [8000, 16000, 32000, 44100, 48000];
const G726_CODE_BITS = [2, 3, 4, 5];

export const isVideo = id => id >> 4 === 0xe;
export const isAudio = id => id >> 5 === 0x6;

/** Gives `field(firstBit, bitCount)`. Bits past the end are 0. */
const fieldsOf = bytes => (firstBit, bitCount) => {
  let value = 0;
  for (let bit = firstBit; bit < firstBit + bitCount; bit++) {
    value = value * 2 + ((bytes[bit >> 3] >> (7 - (bit & 7))) & 1);
  }
  return value;
};

const descriptorIn = (list, tag) => {
  let at = 0;
  while (at + 2 <= list.length && list[at] !== tag) {
    at += 2 + list[at + 1];
  }
  return fieldsOf(list.subarray(at + 2, at + 2 + list[at + 1]));
};

const readLocalTime = descriptors => {
  const field = descriptorIn(descriptors, TIME_DESCRIPTOR);
  return field(0, 16) === HIKVISION_MARK
    ? {
        year: 2000 + field(32, 8),
        month: field(40, 4),
        day: field(44, 5),
        hour: field(49, 5),
        minute: field(54, 6),
        second: field(60, 6),
        millisecond: field(67, 10),
      }
    : undefined;
};

const readAudioFormat = (type, descriptors) => {
  const field = descriptorIn(descriptors, AUDIO_DESCRIPTOR);
  const sampleRate = SAMPLE_RATES.find(rate => rate === field(24, 22));
  const bits = field(48, 22) / sampleRate;
  // No source gives PCM's stream type, but nothing else has 16 bits a sample.
  const codec = AUDIO_CODECS[type] ?? (bits === 16 ? 'pcm16le' : undefined);
  return codec === 'g726le'
    ? {codec, sampleRate, bitsPerCode: G726_CODE_BITS.includes(bits) ? bits : 2}
    : {codec, sampleRate};
};

/** `{formats, localTime}`, with the formats by stream id. */
export const readStreamMap = packet => {
  const uint16 = at => (packet[at] << 8) | packet[at + 1];
  const sized = at => packet.subarray(at + 2, at + 2 + uint16(at));
  const formats = new Map();
  const listAt = 10 + uint16(8);
  const end = Math.min(packet.length, listAt + 2 + uint16(listAt));
  for (let at = listAt + 2; at + 4 <= end; at += 4 + uint16(at + 2)) {
    const [type, id] = packet.subarray(at);
    formats.set(
      id,
      isVideo(id)
        ? {codec: VIDEO_CODECS[type]}
        : readAudioFormat(type, sized(at + 2)),
    );
  }
  return {formats, localTime: readLocalTime(sized(8))};
};
