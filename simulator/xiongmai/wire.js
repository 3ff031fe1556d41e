// DVRIP packets, and the maker's own frames inside the media ones.
import {toAnnexB} from '../core/clips.js';
import {packDate} from '../core/wallClock.js';

export const RET = {
  ok: 100,
  illegal: 103,
  notLoggedIn: 105,
  noPtzProtocol: 118,
  nothingFound: 119,
  notConnected: 121,
  wrongPassword: 203,
  locked: 205,
  noSuchConfig: 607,
};

const HEADER_BYTES = 20;
const MEDIA_PACKET_BYTES = 8192;
const CODECS = {h264: 2, h265: 3, pcma: 0x0e, pcmu: 0x0a};
// A 4K recorder sends this as a delta frame after each key frame. It is not video.
const PRIVATE_BLOCK = Buffer.concat(
  [Buffer.from('00000001110178', 'hex')],
  127,
);

export const packet = (
  {id, session = 0, isLast = false},
  payload = Buffer.alloc(0),
) => {
  const header = Buffer.alloc(HEADER_BYTES);
  header.set([0xff, 1]);
  header.writeUInt32LE(session, 4);
  header[13] = Number(isLast);
  header.writeUInt16LE(id, 14);
  header.writeUInt32LE(payload.length, 16);
  return Buffer.concat([header, payload]);
};

/** Calls `onRequest({id, session, body})`, and hangs up on anything that is not DVRIP. */
export const readPackets = (socket, onRequest) => {
  let pending = Buffer.alloc(0);
  const sizeOfNext = () =>
    pending.length < HEADER_BYTES
      ? Infinity
      : HEADER_BYTES + pending.readUInt32LE(16);
  socket.on('data', chunk => {
    pending = Buffer.concat([pending, chunk]);
    while (pending[0] === 0xff && sizeOfNext() <= pending.length) {
      const bytes = pending.subarray(0, sizeOfNext());
      pending = pending.subarray(bytes.length);
      let body;
      try {
        body = JSON.parse(
          bytes.subarray(HEADER_BYTES).toString().replaceAll('\0', ''),
        );
      } catch {
        socket.destroy();
        return;
      }
      onRequest({
        id: bytes.readUInt16LE(14),
        session: bytes.readUInt32LE(4),
        body,
      });
    }
    if (pending.length > 0 && pending[0] !== 0xff) {
      socket.destroy();
    }
  });
};

const withLength = (fields, lengthBytes, data) => {
  const length = Buffer.alloc(lengthBytes);
  length.writeUIntLE(data.length, 0, lengthBytes);
  return Buffer.concat([Buffer.from([0, 0, 1, ...fields]), length, data]);
};

const packFrame = ({wall, quirks}, frame) => {
  if (frame.kind === 'audio') {
    return withLength([0xfa, CODECS[frame.codec], 2], 2, frame.data);
  }
  const picture = toAnnexB(frame.nals);
  if (!frame.key) {
    return withLength([0xfd], 4, picture);
  }
  const [width, height] = [frame.width >> 3, frame.height >> 3];
  const type = CODECS[frame.codec] | ((width >> 8) << 4) | ((height >> 8) << 6);
  const stamp = Buffer.alloc(4);
  stamp.writeUInt32LE(
    packDate(wall.parts(frame.timeMs + (quirks.cameraClockMs ?? 0))),
  );
  return Buffer.concat([
    withLength(
      [0xfc, type, quirks.statedFps ?? frame.fps, width, height, ...stamp],
      4,
      picture,
    ),
    ...(quirks.privateBlocks
      ? [
          withLength([0xf9, 1, 0], 2, Buffer.alloc(4)),
          withLength([0xfd], 4, PRIVATE_BLOCK),
        ]
      : []),
  ]);
};

/** Gives a function that sends one frame, over as many packets as it takes. */
export const createFrameWriter = (recorder, socket, header) => {
  let cutBytes = recorder.quirks.opensMidFrame ? 11 : 0;
  return frame => {
    const bytes = packFrame(recorder, frame);
    if (cutBytes > 0) {
      socket.write(packet(header, bytes.subarray(cutBytes)));
      cutBytes = 0;
    }
    for (let at = 0; at < bytes.length; at += MEDIA_PACKET_BYTES) {
      socket.write(packet(header, bytes.subarray(at, at + MEDIA_PACKET_BYTES)));
    }
  };
};
