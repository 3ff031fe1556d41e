// MPEG program stream, in which Hikvision devices send downloads.
import {ByteQueue} from '../../net/ByteQueue.js';
import {concatBytes, viewOf} from '../../net/bytes.js';
import {frameTooLarge, MAX_FRAME_BYTES} from '../../core/limits.js';
import {createVideoFramer, splitAnnexB} from '../../net/videoFrames.js';
import {passAudio} from './audioPackets.js';
import {skipToMark} from './resync.js';
import {createStampClock} from './stampClock.js';
import {isAudio, isVideo, readStreamMap} from './streamMap.js';
import {unknownCodec} from './unknownCodec.js';

const START_CODE = [0, 0, 1];
const PACK_HEADER = 0xba;
const STREAM_MAP = 0xbc;
const PACK_HEADER_BYTES = 14;
const PACKET_HEADER_BYTES = 6;
const TICKS_PER_MS = 90;

const readStampMs = packet =>
  packet.length >= 14 && packet[7] & 0x80
    ? (((packet[9] >> 1) & 7) * 2 ** 30 +
        (viewOf(packet).getUint16(10) >> 1) * 2 ** 15 +
        (viewOf(packet).getUint16(12) >> 1)) /
      TICKS_PER_MS
    : null;

/** Key frames may also have `localTime`, the device's clock. */
export const createProgramStreamReader = frames => {
  const queue = new ByteQueue();
  const clock = createStampClock(2 ** 33 / TICKS_PER_MS);
  const framers = {};
  let formats = new Map();
  // The time of the picture that follows a stream map.
  let localTime;
  let picture = null;

  const flush = () => {
    const whole = picture;
    picture = null;
    const frame =
      whole &&
      whole.framer.frame(splitAnnexB(concatBytes(whole.parts)), whole.timeMs);
    if (frame) {
      frames.video({...frame, localTime: whole.localTime});
    }
  };

  // A picture spans packets, and only the next one's time shows where it ends.
  const addVideo = ({codec}, stampMs, payload) => {
    if (!codec) {
      throw unknownCodec();
    }
    if (stampMs !== null && stampMs !== picture?.stampMs) {
      flush();
      picture = {
        framer: (framers[codec] ??= createVideoFramer(codec)),
        stampMs,
        timeMs: clock.video(stampMs),
        localTime,
        parts: [],
        bytes: 0,
      };
      localTime = undefined;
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
      ({formats, localTime} = readStreamMap(packet));
    } else if (formats.has(id)) {
      const stampMs = readStampMs(packet);
      const payload = packet.subarray(9 + packet[8]);
      if (isVideo(id)) {
        addVideo(formats.get(id), stampMs, payload);
      } else if (isAudio(id) && stampMs !== null) {
        passAudio(frames, formats.get(id), payload, clock.audio(stampMs));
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
