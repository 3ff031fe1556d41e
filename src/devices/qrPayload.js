// The JSON in a recorder's QR code. It never carries a password.
import {connectionOf, readConnection} from './rules.js';

/** The code's connection fields, or null if it is not a recorder code. */
export const readQrPayload = text => {
  try {
    // trim() also drops the byte-order mark that some generators put first.
    return readConnection(JSON.parse(text.trim())).value;
  } catch {
    return null;
  }
};

const escapeUnit = unit =>
  `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** ASCII only, since scanners guess differently at a code's character set. */
export const writeQrPayload = device =>
  JSON.stringify(
    connectionOf(device),
    (field, value) => value ?? undefined,
  ).replace(/[^ -~]/g, escapeUnit);
