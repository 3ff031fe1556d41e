// Frames as RTP and RTCP packets, interleaved on an RTSP connection.
import {randomInt} from 'node:crypto';

const MAX_PAYLOAD_BYTES = 1400;
const NTP_EPOCH_SECONDS = 2208988800;
const STATIC_PAYLOAD_TYPES = {pcmu: 0, pcma: 8};

export const payloadTypeOf = codec =>
  STATIC_PAYLOAD_TYPES[codec] ?? (codec === 'aac' ? 97 : 96);
export const clockRateOf = clip => clip.sampleRate ?? 90000;

const FRAGMENT_HEADERS = {
  h264: (nal, flags) => [(nal[0] & 0xe0) | 28, flags | (nal[0] & 0x1f)],
  h265: (nal, flags) => [
    (nal[0] & 0x81) | (49 << 1),
    nal[1],
    flags | ((nal[0] >> 1) & 0x3f),
  ],
};

const nalPayloads = (codec, nal) => {
  if (nal.length <= MAX_PAYLOAD_BYTES) {
    return [[nal]];
  }
  const first = codec === 'h264' ? 1 : 2;
  const payloads = [];
  for (let at = first; at < nal.length; at += MAX_PAYLOAD_BYTES) {
    const end = at + MAX_PAYLOAD_BYTES;
    const flags = (at === first ? 0x80 : 0) | (end >= nal.length ? 0x40 : 0);
    const header = Buffer.from(FRAGMENT_HEADERS[codec](nal, flags));
    payloads.push([header, nal.subarray(at, end)]);
  }
  return payloads;
};

// Each payload is a list of parts, so that the video is copied only once.
const payloadsOf = ({kind, codec, nals, data}) => {
  if (kind === 'video') {
    return nals.flatMap(nal => nalPayloads(codec, nal));
  }
  return codec === 'aac'
    ? [[Buffer.from([0, 16, data.length >> 5, data.length << 3]), data]]
    : [[data]];
};

const writeNtp = (bytes, at, timeMs) => {
  const seconds = Math.floor(timeMs / 1000) + NTP_EPOCH_SECONDS;
  bytes.writeUInt32BE(seconds % 2 ** 32, at);
  bytes.writeUInt32BE(Math.ceil(((timeMs % 1000) / 1000) * 2 ** 32), at + 4);
};

/** The ONVIF replay header extension. */
export const replayExtension = (frame, {id, cseq, reverse}) => {
  const bytes = Buffer.alloc(16);
  bytes.writeUInt16BE(id, 0);
  bytes.writeUInt16BE(3, 2);
  writeNtp(bytes, 4, frame.timeMs);
  bytes[12] =
    (frame.key || frame.kind === 'audio' ? 0x80 : 0) |
    (frame.beforeGap ? 0x40 : 0) |
    (frame.afterGap || (reverse && frame.key) ? 0x20 : 0) |
    (frame.last ? 0x10 : 0);
  bytes[13] = cseq;
  return bytes;
};

const interleavedHeader = (channel, packetBytes, headerBytes) => {
  const bytes = Buffer.alloc(4 + headerBytes);
  bytes.write('$');
  bytes[1] = channel;
  bytes.writeUInt16BE(packetBytes, 2);
  return bytes;
};

/** `mediaMs` is the time on the track's own clock, which starts at 0. */
export const createRtpTrack = (
  clip,
  channel,
  firstTimestamp = randomInt(2 ** 32),
) => {
  const ssrc = randomInt(2 ** 32);
  const sent = {packets: 0, bytes: 0};

  const track = {
    ssrc,
    sequence: randomInt(2 ** 16),
    timestampAt: mediaMs =>
      (firstTimestamp + Math.round((mediaMs * clockRateOf(clip)) / 1000)) >>> 0,

    packets(frame, mediaMs, extension) {
      const payloads = payloadsOf(frame);
      const pieces = payloads.flatMap((payload, index) => {
        const isExtended = extension && index === 0;
        const parts = isExtended ? [extension, ...payload] : payload;
        const size = parts.reduce((sum, part) => sum + part.length, 0);
        const header = interleavedHeader(channel, 12 + size, 12);
        const marker = index === payloads.length - 1 ? 0x80 : 0;
        header[4] = isExtended ? 0x90 : 0x80;
        header[5] = marker | payloadTypeOf(clip.codec);
        header.writeUInt16BE(track.sequence, 6);
        header.writeUInt32BE(track.timestampAt(mediaMs), 8);
        header.writeUInt32BE(ssrc, 12);
        track.sequence = (track.sequence + 1) & 0xffff;
        sent.packets++;
        sent.bytes += size;
        return [header, ...parts];
      });
      return Buffer.concat(pieces);
    },

    senderReport(timeMs, mediaMs) {
      const bytes = interleavedHeader(channel + 1, 28, 28);
      bytes.set([0x80, 200, 0, 6], 4);
      bytes.writeUInt32BE(ssrc, 8);
      writeNtp(bytes, 12, timeMs);
      bytes.writeUInt32BE(track.timestampAt(mediaMs), 20);
      bytes.writeUInt32BE(sent.packets >>> 0, 24);
      bytes.writeUInt32BE(sent.bytes >>> 0, 28);
      return bytes;
    },
  };
  return track;
};
