// DVRIP packets: a 20-byte little-endian header, then JSON or media.
import {ByteQueue} from '../../net/ByteQueue.js';
import {concatBytes, toBytes, toText, viewOf} from '../../net/bytes.js';
import {MAX_REPLY_BYTES} from '../../core/limits.js';
import {RecorderError} from '../../core/RecorderError.js';

/** Request ids. A reply carries the id of its request plus one. */
export const MESSAGE = {
  login: 1000,
  logout: 1002,
  keepAlive: 1006,
  systemInfo: 1020,
  writeConfig: 1040,
  readConfig: 1042,
  channelTitles: 1048,
  abilities: 1360,
  ptz: 1400,
  live: 1410,
  liveClaim: 1413,
  playback: 1420,
  playbackClaim: 1424,
  files: 1440,
  calendar: 1446,
  time: 1452,
  still: 1560,
};
export const MEDIA_IDS = [1412, 1422, 1426];
export const END_OF_FILE_ID = 1423;

const HEADER_BYTES = 20;
const MAGIC = 0xff;
const LINE_END_BYTES = [0x00, 0x0a, 0x0d];

export const encodePacket = ({id, session, sequence, body}) => {
  const payload = toBytes(`${JSON.stringify(body)}\n\0`);
  const header = new Uint8Array(HEADER_BYTES);
  const view = viewOf(header);
  header[0] = MAGIC;
  view.setUint32(4, session, true);
  view.setUint32(8, sequence, true);
  view.setUint16(14, id, true);
  view.setUint32(16, payload.length, true);
  return concatBytes([header, payload]);
};

const notAPacket = () =>
  new RecorderError('badReply', 'The reply is not a DVRIP packet.', {
    reason: 'framing',
  });

const readHeader = bytes => {
  const view = viewOf(bytes);
  const length = view.getUint32(16, true);
  if (length > MAX_REPLY_BYTES) {
    throw notAPacket();
  }
  return {
    version: bytes[1],
    session: view.getUint32(4, true),
    // Control packets count their parts where media packets flag the last one.
    isLastPart: bytes[13] + 1 >= bytes[12],
    endsMedia: bytes[13] === 1,
    id: view.getUint16(14, true),
    length,
  };
};

/** Gives a function to call with each read. It throws on bytes that are not DVRIP. */
export const createPacketReader = onPacket => {
  const queue = new ByteQueue();
  let header = null;
  return bytes => {
    queue.push(bytes);
    while (queue.length >= (header?.length ?? 1)) {
      if (header) {
        const packet = {...header, payload: queue.take(header.length)};
        header = null;
        onPacket(packet);
      } else if (LINE_END_BYTES.includes(queue.peek(1)[0])) {
        // Some firmware leaves its line end out of the length.
        queue.skip(1);
      } else if (queue.peek(1)[0] !== MAGIC) {
        throw notAPacket();
      } else if (queue.length >= HEADER_BYTES) {
        header = readHeader(queue.take(HEADER_BYTES));
      } else {
        return;
      }
    }
  };
};

/** The object in a payload, whatever its ending, or null. */
export const parsePayload = payload => {
  const text = toText(payload);
  try {
    return JSON.parse(text.slice(0, text.lastIndexOf('}') + 1));
  } catch {
    return null;
  }
};
