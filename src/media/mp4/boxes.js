// Builds ISO BMFF boxes from parts, each a byte array or a list of bytes.
import {concatBytes} from '../../net/bytes.js';

export const u16 = (...values) =>
  values.flatMap(value => [(value >> 8) & 0xff, value & 0xff]);

export const u32 = (...values) =>
  values.flatMap(value => u16(value >>> 16, value));

export const zeros = count => new Array(count).fill(0);

export const ascii = text => Array.from(text, letter => letter.charCodeAt(0));

export const box = (type, ...parts) => {
  const bytes = concatBytes([zeros(4), ascii(type), ...parts]);
  bytes.set(u32(bytes.length));
  return bytes;
};

/** `versionAndFlags` has the version in its top byte. */
export const fullBox = (type, versionAndFlags, ...parts) =>
  box(type, u32(versionAndFlags), ...parts);
