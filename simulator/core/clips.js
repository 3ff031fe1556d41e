// Loads the looping video, tones and stills that every simulated recorder plays.
import {createCipheriv} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';

export const CLIPS_DIR = fileURLToPath(new URL('../clips', import.meta.url));
export const PICTURES = {
  main: {width: 640, height: 360, fps: 25},
  sub: {width: 320, height: 180, fps: 10},
};
export const TONE_HZ = 440;

const SCENE_COUNT = 16;
const START_CODE = Buffer.from([0, 0, 0, 1]);

const NAL_RULES = {
  h264: {
    headerBytes: 1,
    typeOf: nal => nal[0] & 0x1f,
    isSlice: type => type >= 1 && type <= 5,
    isKey: type => type === 5,
    parameterSetTypes: [7, 8],
  },
  h265: {
    headerBytes: 2,
    typeOf: nal => (nal[0] >> 1) & 0x3f,
    isSlice: type => type < 32,
    isKey: type => type >= 16 && type <= 21,
    parameterSetTypes: [32, 33, 34],
  },
};

const loaded = new Map();
const loadOnce = (file, parse) => {
  if (!loaded.has(file)) {
    loaded.set(file, parse(readFileSync(file)));
  }
  return loaded.get(file);
};

function* nalUnitsIn(bytes) {
  const marker = START_CODE.subarray(1);
  for (let at = bytes.indexOf(marker); at >= 0;) {
    const next = bytes.indexOf(marker, at + marker.length);
    let end = next < 0 ? bytes.length : next;
    while (bytes[end - 1] === 0) {
      end--;
    }
    yield bytes.subarray(at + marker.length, end);
    at = next;
  }
}

const parseVideo = (bytes, codec) => {
  const rules = NAL_RULES[codec];
  const parameterSets = [];
  const pictures = [];
  for (const nal of nalUnitsIn(bytes)) {
    const type = rules.typeOf(nal);
    if (rules.parameterSetTypes.includes(type)) {
      parameterSets[rules.parameterSetTypes.indexOf(type)] = nal;
    } else if (rules.isSlice(type)) {
      const opensPicture = nal[rules.headerBytes] & 0x80;
      if (opensPicture) {
        pictures.push({key: rules.isKey(type), slices: []});
      }
      pictures.at(-1).slices.push(nal);
    }
  }
  return {parameterSets, pictures};
};

/** An Annex B file that starts on a key frame and has no B-frames. */
const loadVideo = ({file, codec = 'h264', width, height, fps}) =>
  loadOnce(file, bytes => ({
    codec,
    width,
    height,
    fps,
    frameMs: 1000 / fps,
    ...parseVideo(bytes, codec),
  }));

const sceneFile = (channel, ending) => {
  const scene = ((channel + SCENE_COUNT - 1) % SCENE_COUNT) + 1;
  return join(CLIPS_DIR, String(scene).padStart(2, '0') + ending);
};

const plainClip = ({clip, h265}, channel, stream) => {
  if (clip?.[stream]) {
    return loadVideo(clip[stream]);
  }
  if (h265 === 'both' || h265 === stream) {
    const file = join(CLIPS_DIR, 'main.h265');
    return loadVideo({file, codec: 'h265', ...PICTURES.main});
  }
  const file = sceneFile(channel, `-${stream}.h264`);
  return loadVideo({file, ...PICTURES[stream]});
};

const ENCRYPTED_BYTES = 4096;
const AES_BLOCK_BYTES = 16;

/** As Hik-Connect is reported to: whole blocks at a unit's start, past its header. */
const encrypt = (codec, nal) => {
  const start = NAL_RULES[codec].headerBytes;
  const length = Math.min(nal.length - start, ENCRYPTED_BYTES);
  const end = start + length - (length % AES_BLOCK_BYTES);
  const cipher = createCipheriv(
    'aes-128-ecb',
    'ABCDEF'.padEnd(AES_BLOCK_BYTES, '\0'),
    null,
  );
  const body = cipher.update(nal.subarray(start, end));
  return Buffer.concat([nal.subarray(0, start), body, nal.subarray(end)]);
};

const scrambledClips = new Map();
const scramble = clip => {
  if (!scrambledClips.has(clip)) {
    const pictures = clip.pictures.map(({key, slices}) => ({
      key,
      slices: slices.map(slice => encrypt(clip.codec, slice)),
    }));
    scrambledClips.set(clip, {...clip, pictures});
  }
  return scrambledClips.get(clip);
};

export const videoClip = (quirks, channel, stream) => {
  const clip = plainClip(quirks, channel, stream);
  return quirks.scrambled ? scramble(clip) : clip;
};

export const stillPicture = channel =>
  loadOnce(sceneFile(channel, '.jpg'), bytes => bytes);

const parseAac = bytes => {
  const ADTS_HEADER_BYTES = 7;
  const packets = [];
  for (let at = 0; at < bytes.length;) {
    const length = (bytes.readUInt32BE(at + 2) >> 5) & 0x1fff;
    packets.push(bytes.subarray(at + ADTS_HEADER_BYTES, at + length));
    at += length;
  }
  return {
    sampleRate: 16000,
    config: Buffer.from('1408', 'hex'),
    frameMs: 64,
    // Past the encoder's lead-in, and a whole number of the tone's cycles.
    packets: packets.slice(10, 35),
  };
};

const parseG711 = bytes => {
  const PACKET_BYTES = 320;
  return {
    sampleRate: 8000,
    frameMs: 40,
    packets: Array.from({length: bytes.length / PACKET_BYTES}, (_, index) =>
      bytes.subarray(index * PACKET_BYTES, (index + 1) * PACKET_BYTES),
    ),
  };
};

export const audioClip = ({audioCodec: codec = 'aac'}) =>
  codec === 'none'
    ? null
    : loadOnce(join(CLIPS_DIR, `tone.${codec}`), bytes => ({
        codec,
        channels: 1,
        ...(codec === 'aac' ? parseAac(bytes) : parseG711(bytes)),
      }));

export const toAnnexB = nals =>
  Buffer.concat(nals.flatMap(nal => [START_CODE, nal]));
