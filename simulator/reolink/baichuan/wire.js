// Baichuan's framing, ciphers and XML, from the device's side.
import {createCipheriv, createDecipheriv, createHash} from 'node:crypto';

const MAGIC = Buffer.from('f0debc0a', 'hex');
const XOR_KEY = Buffer.from('1f2d3c4b5a6978ff', 'hex');
const LEGACY_CLASS = 0x6514;
const NONCE_CLASS = 0x6614;
const PROLOG = '<?xml version="1.0" encoding="UTF-8" ?>\n';

export const hashOf = text =>
  createHash('md5').update(text).digest('hex').toUpperCase().slice(0, 31);

const xor = (bytes, [offset]) =>
  bytes.map((byte, at) => byte ^ XOR_KEY[(at + offset) % 8] ^ offset);

export const XOR = {seal: xor, open: xor};
export const PLAIN = {seal: bytes => bytes, open: bytes => bytes};

export const aesWith = (nonce, password) => {
  const key = hashOf(`${nonce}-${password}`).slice(0, 16);
  const by = create => bytes =>
    create('aes-128-cfb', key, '0123456789abcdef').update(bytes);
  return {seal: by(createCipheriv), open: by(createDecipheriv)};
};

/** Calls `onMessage({id, tag, isLegacy, extension, body})`, or `onStranger()` for other bytes. */
export const readMessages = (socket, onMessage, onStranger) => {
  let unread = Buffer.alloc(0);
  socket.on('data', bytes => {
    unread = Buffer.concat([unread, bytes]);
    while (unread.length >= 20) {
      if (!unread.subarray(0, 4).equals(MAGIC)) {
        unread = unread.subarray(0, 20);
        onStranger();
        return;
      }
      const isLegacy = unread.readUInt16LE(18) === LEGACY_CLASS;
      const start = isLegacy ? 20 : 24;
      const end = start + unread.readUInt32LE(8);
      if (unread.length < end) {
        return;
      }
      const whole = unread.subarray(0, end);
      const split = isLegacy ? start : start + whole.readUInt32LE(20);
      unread = unread.subarray(end);
      onMessage({
        id: whole.readUInt32LE(4),
        tag: whole.subarray(12, 16),
        isLegacy,
        extension: whole.subarray(start, split),
        body: whole.subarray(split),
      });
    }
  });
};

/** Without an `extension` the header is the short one, as the nonce comes. */
export const frameMessage = ({id, tag, status, kind = 0}, body, extension) => {
  const header = Buffer.alloc(extension ? 24 : 20);
  MAGIC.copy(header);
  header.writeUInt32LE(id, 4);
  header.writeUInt32LE(body.length + (extension?.length ?? 0), 8);
  tag.copy(header, 12);
  header.writeUInt16LE(status, 16);
  header.writeUInt16LE(extension ? kind : NONCE_CLASS, 18);
  if (!extension) {
    return Buffer.concat([header, body]);
  }
  header.writeUInt32LE(extension.length, 20);
  return Buffer.concat([header, extension, body]);
};

const lines = (name, value, opening = name) => {
  if (Array.isArray(value)) {
    return value.map(each => lines(name, each)).join('');
  }
  const inner =
    typeof value === 'object'
      ? `\n${Object.entries(value)
          .map(entry => lines(...entry))
          .join('')}`
      : String(value).replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<${opening}>${inner}</${name}>\n`;
};

const versioned = (name, value) => lines(name, value, `${name} version="1.1"`);

export const bodyXml = (name, value) =>
  Buffer.from(`${PROLOG}<body>\n${versioned(name, value)}</body>\n`);

export const extensionXml = value =>
  Buffer.from(PROLOG + versioned('Extension', value));

export const field = (xml, name) =>
  new RegExp(`<${name}>([^]*?)</${name}>`).exec(xml)?.[1];

export const timeField = (xml, name) =>
  Object.fromEntries(
    ['year', 'month', 'day', 'hour', 'minute', 'second'].map(part => [
      part,
      Number(field(field(xml, name), part)),
    ]),
  );
