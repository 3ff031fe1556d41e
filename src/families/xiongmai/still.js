// A JPEG still, which comes bare or inside a picture frame, in one packet or several.
import {concatBytes} from '../../net/bytes.js';
import {RecorderError} from '../../core/RecorderError.js';
import {readFrameHeader} from './frames.js';
import {MESSAGE} from './packets.js';

const STILL_TIMEOUT_MS = 5000;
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

export const takeStill = async (session, {channel, signal}) => {
  const reply = await session.request({
    id: MESSAGE.still,
    name: 'OPSNAP',
    value: {Channel: channel - 1},
    timeoutMs: STILL_TIMEOUT_MS,
    isOptional: true,
    isWhole,
    read: readJpeg,
    signal,
  });
  if (!ArrayBuffer.isView(reply)) {
    throw new RecorderError('unsupported', 'The recorder takes no stills.');
  }
  return reply;
};
