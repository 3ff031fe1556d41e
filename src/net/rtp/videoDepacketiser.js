// H.264 (RFC 6184) and H.265 (RFC 7798) packets to units, and so to frames.
import {concatBytes, partOf} from '../bytes.js';
import {frameTooLarge, MAX_FRAME_BYTES} from '../../core/limits.js';
import {UNIT_RULES} from '../video/units.js';
import {splitAnnexB} from '../videoFrames.js';
import {MIN_PIECE_BYTES, createPictureAssembler} from './pictureAssembler.js';

const FORMATS = {
  h264: {
    listType: 24,
    fragmentType: 28,
    rebuildHeader: bytes => [(bytes[0] & 0xe0) | (bytes[1] & 0x1f)],
    opensWithSets: bytes =>
      (bytes[(bytes[0] & 0x9f) === 24 ? 3 : 0] & 0x9f) === 7,
  },
  h265: {
    listType: 48,
    fragmentType: 49,
    rebuildHeader: bytes => [
      (bytes[0] & 0x81) | ((bytes[2] & 0x3f) << 1),
      bytes[1],
    ],
    opensWithSets: bytes =>
      bytes[1] === 1 && bytes[bytes[0] === 0x60 ? 4 : 0] === 0x40,
  },
};
const FRAGMENT_START = 0x80;
const FRAGMENT_END = 0x40;
const ORDER_NUMBER_BYTES = 2;
// Slices are searched for start codes in this many frames, and for good if one is found.
const SEARCHED_FRAMES = 4;

const createDepacketiser = (format, timers, sink) => {
  const {headerLength, typeOf, isSlice} = UNIT_RULES[format.codec];
  const {listType, fragmentType, rebuildHeader} = FORMATS[format.codec];
  const orderBytes = format.hasOrderNumbers ? ORDER_NUMBER_BYTES : 0;
  let framesToSearch = SEARCHED_FRAMES;
  let fragments = null;
  let fragmentsTime = null;
  let fragmentsSize = 0;
  const pictures = createPictureAssembler(format, timers, {
    ...sink,
    frame: frame => {
      framesToSearch--;
      sink.frame(frame);
    },
  });

  /** Some cameras send several units as one, start codes and all. */
  const addUnit = (unit, time) => {
    if (framesToSearch <= 0 && unit[0] !== 0 && isSlice(typeOf(unit))) {
      pictures.add(unit, time);
      return;
    }
    const nals = splitAnnexB(unit);
    if (nals.length > 1) {
      framesToSearch = Infinity;
    }
    for (let index = 0; index < nals.length; index++) {
      pictures.add(nals[index], time);
    }
  };

  const addList = (payload, time) => {
    let at = headerLength + orderBytes;
    while (at + 2 < payload.length) {
      const end = at + 2 + ((payload[at] << 8) | payload[at + 1]);
      if (end > payload.length) {
        pictures.lose();
        return;
      }
      if (end > at + 2) {
        addUnit(partOf(payload, at + 2, end), time);
      }
      // Later units have a one-byte difference in place of the number.
      at = end + orderBytes / 2;
    }
  };

  const endFragments = () => {
    const unit = concatBytes(fragments);
    fragments = null;
    addUnit(unit, fragmentsTime);
  };

  const addFragment = (payload, time) => {
    const flags = payload[headerLength];
    let start = headerLength + 1;
    if (flags & FRAGMENT_START) {
      // More of the picture may be on its way, so its marker is not timed.
      pictures.stop();
      fragments = [rebuildHeader(payload)];
      fragmentsTime = time;
      fragmentsSize = 0;
      start = Math.min(start + orderBytes, payload.length);
    }
    if (!fragments) {
      pictures.lose();
      return;
    }
    fragments.push(partOf(payload, start, payload.length));
    fragmentsSize += Math.max(payload.length, MIN_PIECE_BYTES);
    if (fragmentsSize > MAX_FRAME_BYTES) {
      throw frameTooLarge();
    }
    if (flags & FRAGMENT_END) {
      endFragments();
    }
  };

  const withoutOrderNumber = payload =>
    concatBytes([
      payload.subarray(0, headerLength),
      payload.subarray(headerLength + orderBytes),
    ]);

  const push = ({payload, marker}, time) => {
    if (payload.length > headerLength) {
      const type = typeOf(payload);
      const continues =
        type === fragmentType && !(payload[headerLength] & FRAGMENT_START);
      if (fragments && !continues) {
        // No packet was lost, so the camera left the end bit out.
        endFragments();
      }
      if (type === fragmentType) {
        addFragment(payload, time);
      } else if (type === listType) {
        addList(payload, time);
      } else {
        addUnit(orderBytes ? withoutOrderNumber(payload) : payload, time);
      }
    }
    if (marker && !fragments) {
      pictures.mark();
    }
  };

  const gap = () => {
    (fragments ? pictures.lose : pictures.gap)();
    fragments = null;
  };

  return {push, gap, flush: pictures.flush, stop: pictures.stop};
};

/**
 * `sink` is `{frame, skipped, fail}`. Gives `push(packet, time)`; `gap()`, for lost
 * packets; `flush()`, at the stream's end; and `stop()`.
 */
export const createVideoDepacketiser = (format, timers, sink) => {
  const otherCodec = format.codec === 'h264' ? 'h265' : 'h264';
  const depacketiser = {};
  const stated = createDepacketiser(format, timers, {
    ...sink,
    frame: frame => {
      depacketiser.push = stated.push;
      sink.frame(frame);
    },
  });

  /** A recorder can go on describing the codec that a camera was first set to. */
  const pushUnproven = (packet, time) => {
    if (FORMATS[otherCodec].opensWithSets(packet.payload)) {
      stated.stop();
      Object.assign(
        depacketiser,
        createDepacketiser({codec: otherCodec}, timers, sink),
      );
      depacketiser.push(packet, time);
    } else {
      stated.push(packet, time);
    }
  };

  return Object.assign(depacketiser, stated, {push: pushUnproven});
};
