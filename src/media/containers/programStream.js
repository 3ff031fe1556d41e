// MPEG program stream, in which Hikvision devices send downloads.
import {ByteQueue} from '../../net/ByteQueue.js';
import {concatBytes, viewOf} from '../../net/bytes.js';
import {frameTooLarge, MAX_FRAME_BYTES} from '../../core/limits.js';
import {createVideoFramer, splitAnnexB} from '../../net/videoFrames.js';
import {passAudio} from './audioPackets.js';
import {skipToMark} from './resync.js';
import {createStampClock} from './stampClock.js';
import {unknownCodec} from './unknownCodec.js';

const START_CODE = [0, 0, 1];
const PACK_HEADER = 0xba;
const STREAM_MAP = 0xbc;
const PACK_HEADER_BYTES = 14;
const PACKET_HEADER_BYTES = 6;
const TICKS_PER_MS = 90;
const VIDEO_CODECS = {0x1b: 'h264', 0x24: 'h265'};
const AUDIO_CODECS = {0x0f: 'aac', 0x90: 'pcma', 0x91: 'pcmu'};

const isVideo = id => id >> 4 === 0xe;
const isAudio = id => id >> 5 === 0x6;

/** Stream id to stream type. */
const readStreamMap = packet => {
  const uint16 = at => (packet[at] << 8) | packet[at + 1];
  const types = new Map();
  const listAt = 10 + uint16(8);
  const end = Math.min(packet.length, listAt + 2 + uint16(listAt));
  for (let at = listAt + 2; at + 4 <= end; at += 4 + uint16(at + 2)) {
    types.set(packet[at + 1], packet[at]);
  }
  return types;
};

const readStampMs = packet =>
  packet.length >= 14 && packet[7] & 0x80
    ? (((packet[9] >> 1) & 7) * 2 ** 30 +
        (viewOf(packet).getUint16(10) >> 1) * 2 ** 15 +
        (viewOf(packet).getUint16(12) >> 1)) /
      TICKS_PER_MS
    : null;

export const createProgramStreamReader = frames => {
  const queue = new ByteQueue();
  const clock = createStampClock(2 ** 33 / TICKS_PER_MS);
  let types = new Map();
  let framer = null;
  let picture = null;

  const flush = () => {
    const whole = picture;
    picture = null;
    const frame =
      whole &&
      framer.frame(splitAnnexB(concatBytes(whole.parts)), whole.timeMs);
    if (frame) {
      frames.video(frame);
    }
  };

  // A picture spans packets, and only the next one's time shows where it ends.
  const addVideo = (type, stampMs, payload) => {
    if (!VIDEO_CODECS[type]) {
      throw unknownCodec();
    }
    framer ??= createVideoFramer(VIDEO_CODECS[type]);
    if (stampMs !== null && stampMs !== picture?.stampMs) {
      flush();
      picture = {stampMs, timeMs: clock.video(stampMs), parts: [], bytes: 0};
    }
    if (picture) {
      picture.parts.push(payload);
      picture.bytes += payload.length;
      if (picture.bytes > MAX_FRAME_BYTES) {
        throw frameTooLarge();
      }
    }
  };

  const readPacket = packet => {
    const id = packet[3];
    if (id === STREAM_MAP) {
      types = readStreamMap(packet);
    } else if (types.has(id)) {
      const stampMs = readStampMs(packet);
      const payload = packet.subarray(9 + packet[8]);
      if (isVideo(id)) {
        addVideo(types.get(id), stampMs, payload);
      } else if (isAudio(id) && stampMs !== null) {
        const codec = AUDIO_CODECS[types.get(id)];
        passAudio(frames, {codec}, payload, clock.audio(stampMs));
      }
    }
  };

  /** The length of the packet that the queue starts with; 1 to step past a false start code. */
  const nextLength = () => {
    const head = queue.peek(PACK_HEADER_BYTES);
    if (head[3] === PACK_HEADER) {
      return PACK_HEADER_BYTES + (head[13] & 7);
    }
    return head[3] > PACK_HEADER
      ? PACKET_HEADER_BYTES + ((head[4] << 8) | head[5])
      : 1;
  };

  const push = bytes => {
    queue.push(bytes);
    while (
      skipToMark(queue, START_CODE) &&
      queue.length >= PACKET_HEADER_BYTES
    ) {
      const length = nextLength();
      if (queue.length < length) {
        return;
      }
      readPacket(queue.take(length));
    }
  };

  return {push, flush};
};
