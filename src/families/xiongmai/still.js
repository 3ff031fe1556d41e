// A JPEG still, which comes bare or inside a picture frame, in one packet or several.
import pLimit from 'p-limit';
import {concatBytes} from '../../net/bytes.js';
import {RecorderError} from '../../core/RecorderError.js';
import {throwIfAborted, unlessAborted} from '../../core/waiting.js';
import {readFrameHeader} from './frames.js';
import {wasPassedOver} from './link.js';
import {MESSAGE} from './packets.js';

const STILL_PATIENCE_MS = 4000;
// A still names no channel, so a late one would be shown as the next camera's.
const LATEST_STILL_MS = 30000;
const PADDING_BYTES = 64;

const isJpeg = bytes => bytes[0] === 0xff && bytes[1] === 0xd8;

const endsJpeg = bytes =>
  bytes
    .subarray(-PADDING_BYTES)
    .some((byte, at, tail) => byte === 0xd9 && tail[at - 1] === 0xff);

const isWhole = ({parts, length}) => {
  const header = readFrameHeader(parts[0]);
  if (header) {
    return length >= header.headerBytes + header.length;
  }
  return !isJpeg(parts[0]) || endsJpeg(concatBytes(parts.slice(-2)));
};

const readJpeg = payload => {
  const picture = payload.subarray(readFrameHeader(payload)?.headerBytes ?? 0);
  return isJpeg(picture) ? picture : null;
};

const takeStill = async (session, channel) => {
  const reply = await session.request({
    id: MESSAGE.still,
    name: 'OPSNAP',
    value: {Channel: channel - 1},
    patienceMs: STILL_PATIENCE_MS,
    isWhole,
    read: readJpeg,
  });
  if (!ArrayBuffer.isView(reply)) {
    throw new RecorderError('unsupported', 'The recorder takes no stills.');
  }
  return reply;
};

/** Gives a driver's `still`. No way is known to ask for a small one. */
export const createStills = ({session, timers}) => {
  // One at a time, so that other requests wait behind one still at most.
  const inTurn = pLimit(1);
  let overdue = null;

  const take = async ({channel, signal}) => {
    throwIfAborted(signal);
    if (timers.steadyNow() < overdue?.untilMs) {
      throw overdue.error;
    }
    return takeStill(session, channel).catch(error => {
      if (wasPassedOver(error)) {
        overdue = {error, untilMs: timers.steadyNow() + LATEST_STILL_MS};
      }
      throw error;
    });
  };

  return request => unlessAborted(inTurn(take, request), request.signal);
};
