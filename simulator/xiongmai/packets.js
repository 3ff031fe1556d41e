// DVRIP's packets: a 20-byte little-endian header, then JSON or media.
const HEADER_BYTES = 20;
const MAGIC = 0xff;
const VERSION = 1;
const MAX_REQUEST_BYTES = 1 << 20;
const MEDIA_PACKET_BYTES = 8192;

export const RET = {
  ok: 100,
  unknownError: 101,
  unsupportedVersion: 102,
  illegalRequest: 103,
  notLoggedIn: 105,
  nothingFound: 119,
  noPtzProtocol: 118,
  notConnected: 121,
  badCredentials: 203,
  locked: 205,
  noSuchSetting: 607,
};

export const hex = number =>
  `0x${number.toString(16).toUpperCase().padStart(8, '0')}`;

const parseBody = payload => {
  try {
    return JSON.parse(payload.toString().replace(/[\0\s]+$/, '')) ?? {};
  } catch {
    return {};
  }
};

/** Calls `onRequest({id, sessionId, body})`. Hangs up on any other protocol. */
export const readRequests = (socket, onRequest) => {
  let unread = Buffer.alloc(0);
  socket.on('data', bytes => {
    unread = Buffer.concat([unread, bytes]);
    while (unread.length >= HEADER_BYTES) {
      const end = HEADER_BYTES + unread.readUInt32LE(16);
      if (unread[0] !== MAGIC || end > MAX_REQUEST_BYTES) {
        socket.destroy();
        return;
      }
      if (unread.length < end) {
        return;
      }
      const packet = unread.subarray(0, end);
      unread = unread.subarray(end);
      onRequest({
        id: packet.readUInt16LE(14),
        sessionId: packet.readUInt32LE(4),
        body: parseBody(packet.subarray(HEADER_BYTES)),
      });
    }
  });
};

/** `marks` is the count and index of a reply's parts, or a channel and an end flag. */
const writePacket = (socket, {id, sessionId, marks}, payload) => {
  const header = Buffer.alloc(HEADER_BYTES);
  header.set([MAGIC, VERSION]);
  header.writeUInt32LE(sessionId, 4);
  header.set(marks, 12);
  header.writeUInt16LE(id, 14);
  header.writeUInt32LE(payload.length, 16);
  socket.write(Buffer.concat([header, payload]));
};

const cut = (bytes, size) =>
  Array.from({length: Math.ceil(bytes.length / size)}, (_, index) =>
    bytes.subarray(index * size, (index + 1) * size),
  );

export const writeReply = (socket, address, reply, partBytes) => {
  const text = JSON.stringify({...reply, SessionID: hex(address.sessionId)});
  const payload = Buffer.from(`${text}\n\0`);
  const parts = cut(payload, partBytes ?? payload.length);
  parts.forEach((part, index) => {
    const marks = parts.length > 1 ? [parts.length, index] : [0, 0];
    writePacket(socket, {...address, marks}, part);
  });
};

/** A frame crosses as many packets as it needs. */
export const writeMedia = (socket, {channel, ...address}, bytes) =>
  cut(bytes, MEDIA_PACKET_BYTES).forEach(part =>
    writePacket(socket, {...address, marks: [channel - 1, 0]}, part),
  );

export const writeEmpty = (socket, {channel, ...address}, isLast) =>
  writePacket(
    socket,
    {...address, marks: [channel - 1, Number(isLast)]},
    Buffer.alloc(0),
  );
