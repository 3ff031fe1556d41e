// H.264 (RFC 6184) and H.265 (RFC 7798) packets to frames.
import {concatBytes, partOf} from '../bytes.js';
import {frameTooLarge, MAX_FRAME_BYTES} from '../../core/limits.js';
import {
  createVideoFramer,
  isSlice,
  nalType,
  splitAnnexB,
  startsPicture,
} from '../videoFrames.js';

const FORMATS = {
  h264: {
    headerLength: 1,
    listType: 24,
    fragmentType: 28,
    rebuildHeader: bytes =>
      Uint8Array.of((bytes[0] & 0xe0) | (bytes[1] & 0x1f)),
  },
  h265: {
    headerLength: 2,
    listType: 48,
    fragmentType: 49,
    rebuildHeader: bytes =>
      Uint8Array.of((bytes[0] & 0x81) | ((bytes[2] & 0x3f) << 1), bytes[1]),
  },
};
const FRAGMENT_START = 0x80;
const FRAGMENT_END = 0x40;
// Tiny pieces cost memory too, so each counts as at least this much.
const MIN_PIECE_BYTES = 128;

/** `push(packet, time)` takes `time` as `{timeMs, recordedAt?}`; `lose()` reports a gap. */
export const createVideoDepacketiser = ({codec, parameterSets}, onFrame) => {
  const {headerLength, listType, fragmentType, rebuildHeader} = FORMATS[codec];
  const framer = createVideoFramer(codec, parameterSets);
  let nals = [];
  let fragments = null;
  let size = 0;
  // Taken from the first slice: parameter sets can carry another frame's timestamp.
  let picture = null;
  let needsKey = true;

  const reset = () => {
    nals = [];
    fragments = null;
    size = 0;
    picture = null;
  };

  const lose = () => {
    // Parameter sets that did arrive are still good.
    framer.frame(nals, 0);
    reset();
    needsKey = true;
  };

  const flush = () => {
    if (!picture) {
      return;
    }
    const {time, whole} = picture;
    const frame = framer.frame(nals, time.timeMs);
    reset();
    if (frame && (!needsKey || (frame.key && whole))) {
      needsKey = false;
      if (time.recordedAt !== undefined) {
        frame.recordedAt = time.recordedAt;
      }
      onFrame(frame);
    }
  };

  const addUnit = (unit, timestamp, time) => {
    // Some cameras send parameter sets and a key frame as one unit, start codes and all.
    const isJoined = !isSlice(codec, unit) || (unit[0] === 0 && unit[1] === 0);
    for (const nal of isJoined ? splitAnnexB(unit) : [unit]) {
      nals.push(nal);
      if (!picture && isSlice(codec, nal)) {
        picture = {timestamp, time, whole: startsPicture(codec, nal)};
      }
      size += MIN_PIECE_BYTES;
    }
  };

  const addList = ({payload, timestamp}, time) => {
    let at = headerLength;
    while (at + 2 < payload.length) {
      const end = at + 2 + ((payload[at] << 8) | payload[at + 1]);
      if (end > payload.length) {
        lose();
        return;
      }
      if (end > at + 2) {
        addUnit(payload.subarray(at + 2, end), timestamp, time);
      }
      at = end;
    }
  };

  const addFragment = ({payload, timestamp}, time) => {
    const flags = payload[headerLength];
    if (flags & FRAGMENT_START) {
      fragments = [rebuildHeader(payload)];
    }
    if (!fragments) {
      lose();
      return;
    }
    fragments.push(partOf(payload, headerLength + 1, payload.length));
    if (flags & FRAGMENT_END) {
      addUnit(concatBytes(fragments), timestamp, time);
      fragments = null;
    }
  };

  const push = (packet, time) => {
    const {payload, timestamp, marker} = packet;
    const {length} = payload;
    if (length > headerLength) {
      const type = nalType(codec, payload);
      const continues =
        type === fragmentType && !(payload[headerLength] & FRAGMENT_START);
      if (fragments && !continues) {
        lose();
      }
      if (!continues && timestamp !== picture?.timestamp) {
        flush();
      }
      size += length > MIN_PIECE_BYTES ? length : MIN_PIECE_BYTES;
      if (size > MAX_FRAME_BYTES) {
        reset();
        throw frameTooLarge();
      }
      if (type === fragmentType) {
        addFragment(packet, time);
      } else if (type === listType) {
        addList(packet, time);
      } else {
        addUnit(payload, timestamp, time);
      }
    }
    if (marker && !fragments) {
      flush();
    }
  };

  return {push, lose, flush};
};
