// The QR codes by which passwords move between two phones: the new phone's
// public key one way, and a sealed box, in parts, the other. None is secret.
import {sha256} from '@noble/hashes/sha2.js';
import {toBytes, toText, viewOf} from '../net/bytes.js';

// About 73 modules a side, which one phone reads off another's small screen.
const MAX_PART_LENGTH = 400;
const BOX_ID_LENGTH = 8;
const KEY_CODE = /^DVRKEY1:([A-Za-z0-9+/]{43}=)$/;
const PART_CODE = /^DVRBOX1:(.{8}):([1-9]\d{0,3})\/([1-9]\d{0,3}):(.+)$/;

export const writeKeyCode = publicKey =>
  `DVRKEY1:${toText(publicKey, 'base64')}`;

/** The public key, or null for any other code. */
export const readKeyCode = text => {
  const [, key] = KEY_CODE.exec(text) ?? [];
  return key ? toBytes(key, 'base64') : null;
};

/** Six digits that both phones show, for the user to see that they mean one key. */
export const checkNumberOf = keyCode =>
  String(viewOf(sha256(toBytes(keyCode))).getUint32(0) % 1e6)
    .padStart(6, '0')
    .replace(/.../, '$&\u00a0');

export const writePartCodes = box => {
  const text = toText(box, 'base64');
  const count = Math.ceil(text.length / MAX_PART_LENGTH);
  const startOf = at => Math.floor((at * text.length) / count);
  return Array.from({length: count}, (_, at) => {
    const part = text.slice(startOf(at), startOf(at + 1));
    return `DVRBOX1:${text.slice(0, BOX_ID_LENGTH)}:${at + 1}/${count}:${part}`;
  });
};

/**
 * Gives `add(text)`, which takes parts in any order and any number of times. It
 * returns `{have, count, box}`, with `box` in base64 once whole; or null for any
 * other code. A part of another box starts afresh.
 */
export const createPartCollector = () => {
  let current = null;
  return text => {
    const [, boxId, number, total, part] = PART_CODE.exec(text) ?? [];
    const count = Number(total);
    if (!part || Number(number) > count) {
      return null;
    }
    if (current?.boxId !== boxId || current.count !== count) {
      current = {boxId, count, parts: []};
    }
    current.parts[number - 1] = part;
    const have = current.parts.filter(Boolean).length;
    return {have, count, box: have === count ? current.parts.join('') : null};
  };
};
