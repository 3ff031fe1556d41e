// Splits an RTSP connection's bytes into interleaved packets and messages. Cameras
// write stray bytes between packets, and packets into the middle of a reply.
import {ByteQueue} from '../ByteQueue.js';
import {partOf} from '../bytes.js';
import {createMessageReader, malformed} from './messageReader.js';

const DOLLAR = 0x24;
const HEADER_BYTES = 4;
// The header, and the byte that holds the packet's version.
const TELLING_BYTES = 5;
// Text has none of these after a `$`, but for a line end.
const LOW_CHANNELS = 32;
const SHORTEST_PACKET = 8;
// A stray `$` that passed for a long packet would swallow seconds of video.
const LONGEST_UNEXPECTED_PACKET = 1500;
const MAX_STRAY_BYTES = 1024 * 1024;

export const writePacket = (channel, packet) =>
  Uint8Array.of(DOLLAR, channel, packet.length >> 8, packet.length, ...packet);

/**
 * Gives `push(bytes)`, which throws if they cannot be RTSP. `hasChannel(number)`
 * knows the channels that were set up.
 */
export const createRtspReader = ({onMessage, onPacket, hasChannel}) => {
  // The start of a packet that a read cut short, and how many bytes it awaits in all.
  const held = new ByteQueue();
  let awaited = 0;
  let looseBytes = 0;
  const messages = createMessageReader(message => {
    looseBytes = 0;
    onMessage(message);
  });

  /** It takes two signs of three: following on a packet or a message, being RTP, and being expected. */
  const isPacketAt = (bytes, at, size) => {
    const channel = bytes[at + 1];
    if (channel >= LOW_CHANNELS && !hasChannel(channel)) {
      return false;
    }
    const followsOn = looseBytes === 0;
    const isRtp =
      size >= SHORTEST_PACKET && bytes[at + HEADER_BYTES] >> 6 === 2;
    return followsOn === isRtp
      ? isRtp
      : size <= LONGEST_UNEXPECTED_PACKET || hasChannel(channel);
  };

  const hold = (bytes, at, count) => {
    held.push(partOf(bytes, at, bytes.length));
    awaited = count;
  };

  /** Gives where the text ends. */
  const readText = (bytes, at) => {
    const next = bytes.indexOf(DOLLAR, at + 1);
    const end = next === -1 ? bytes.length : next;
    if (messages.bodyBytesLeft() === 0) {
      looseBytes += end - at;
    }
    messages.push(partOf(bytes, at, end));
    if (looseBytes > MAX_STRAY_BYTES && messages.bodyBytesLeft() === 0) {
      throw malformed();
    }
    return end;
  };

  const scan = bytes => {
    const {buffer, byteOffset, length} = bytes;
    let at = 0;
    while (at < length) {
      const left = length - at;
      if (bytes[at] === DOLLAR && left < TELLING_BYTES) {
        if (messages.bodyBytesLeft() !== left) {
          hold(bytes, at, left + 1);
          return;
        }
      } else if (bytes[at] === DOLLAR) {
        const size = (bytes[at + 2] << 8) | bytes[at + 3];
        if (isPacketAt(bytes, at, size)) {
          if (HEADER_BYTES + size > left) {
            hold(bytes, at, HEADER_BYTES + size);
            return;
          }
          looseBytes = 0;
          onPacket(
            bytes[at + 1],
            new Uint8Array(buffer, byteOffset + at + HEADER_BYTES, size),
          );
          at += HEADER_BYTES + size;
          continue;
        }
      }
      at = readText(bytes, at);
    }
  };

  return bytes => {
    let rest = bytes;
    // Only the packet that spans two reads is copied.
    while (held.length > 0 && rest.length > 0) {
      const missing = awaited - held.length;
      held.push(rest.subarray(0, missing));
      rest = rest.subarray(missing);
      if (held.length === awaited) {
        scan(held.take(awaited));
      }
    }
    scan(rest);
  };
};
