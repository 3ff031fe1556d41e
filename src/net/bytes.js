// Text and bytes, without TextDecoder or a global Buffer, which Hermes lacks.
import {Buffer} from 'buffer';

/** The same memory as a Buffer, for libraries and `readUInt32BE` and its kin. */
export const asBuffer = bytes =>
  Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);

/** The same memory as a plain array, whose `subarray` is cheaper than a Buffer's. */
export const asPlainBytes = bytes =>
  new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length);

/** `bytes.subarray(start, end)` for bounds known to be good, at half its cost in Hermes. */
export const partOf = (bytes, start, end) =>
  new Uint8Array(bytes.buffer, bytes.byteOffset + start, end - start);

export const viewOf = bytes =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** `encoding` is 'utf8', 'latin1', 'hex' or 'base64'. */
export const toBytes = (text, encoding = 'utf8') =>
  asPlainBytes(Buffer.from(text, encoding));

export const toText = (bytes, encoding = 'utf8') =>
  asBuffer(bytes).toString(encoding);

export const concatBytes = parts => {
  const offsets = [0];
  for (let index = 0; index < parts.length; index++) {
    offsets[index + 1] = offsets[index] + parts[index].length;
  }
  const joined = new Uint8Array(offsets[parts.length]);
  for (let index = 0; index < parts.length; index++) {
    joined.set(parts[index], offsets[index]);
  }
  return joined;
};

export const equalBytes = (a, b) =>
  a.length === b.length && a.every((byte, index) => byte === b[index]);
