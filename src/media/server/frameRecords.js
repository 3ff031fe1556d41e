// How frames travel to the frame player. Each record is a header and a body: for
// video its NAL units, each behind a 32-bit length, and for audio its bytes.
import {partOf, viewOf} from '../../net/bytes.js';

/**
 * @typedef {import('../../core/shapes.js').Frame | {kind: 'show', count: number}} FrameRecord
 *   'show' asks for the last of the first `count` frames since the key frame.
 */

const KINDS = ['video', 'audio', 'show'];
const LENGTH_BYTES = 4;
const AT = {slot: 4, kind: 8, key: 9, hidden: 10, number: 11, recordedAt: 19};
const HEADER_BYTES = 27;

export const sizeOfNals = nals => {
  let size = 0;
  for (let index = 0; index < nals.length; index++) {
    size += LENGTH_BYTES + nals[index].length;
  }
  return size;
};

/** As in an MP4 sample, after `offset` bytes that are left free. */
export const joinNals = (nals, offset = 0) => {
  const bytes = new Uint8Array(offset + sizeOfNals(nals));
  const view = viewOf(bytes);
  for (let index = 0, at = offset; index < nals.length; index++) {
    view.setUint32(at, nals[index].length);
    bytes.set(nals[index], at + LENGTH_BYTES);
    at += LENGTH_BYTES + nals[index].length;
  }
  return bytes;
};

const splitNals = bytes => {
  const view = viewOf(bytes);
  const nals = [];
  for (let at = 0; at < bytes.length;) {
    const start = at + LENGTH_BYTES;
    at = start + view.getUint32(at);
    nals.push(partOf(bytes, start, at));
  }
  return nals;
};

const behindHeader = (data = []) => {
  const bytes = new Uint8Array(HEADER_BYTES + data.length);
  bytes.set(data, HEADER_BYTES);
  return bytes;
};

/** `slot` is the number under which the player asked for the feed. */
export const writeRecord = (slot, record) => {
  const bytes = record.nals
    ? joinNals(record.nals, HEADER_BYTES)
    : behindHeader(record.data);
  const view = viewOf(bytes);
  view.setUint32(0, bytes.length);
  view.setUint32(AT.slot, slot);
  bytes[AT.kind] = KINDS.indexOf(record.kind);
  bytes[AT.key] = record.key ? 1 : 0;
  bytes[AT.hidden] = record.isHidden ? 1 : 0;
  view.setFloat64(AT.number, record.count ?? record.timeMs);
  view.setFloat64(AT.recordedAt, record.recordedAt ?? NaN);
  return bytes;
};

const readRecord = bytes => {
  const view = viewOf(bytes);
  const kind = KINDS[bytes[AT.kind]];
  const number = view.getFloat64(AT.number);
  const body = bytes.subarray(HEADER_BYTES);
  if (kind === 'show') {
    return {kind, count: number};
  }
  if (kind === 'audio') {
    return {kind, timeMs: number, data: body};
  }
  const recordedAt = view.getFloat64(AT.recordedAt);
  return {
    kind,
    timeMs: number,
    recordedAt: Number.isNaN(recordedAt) ? undefined : recordedAt,
    key: bytes[AT.key] === 1,
    isHidden: bytes[AT.hidden] === 1,
    nals: splitNals(body),
  };
};

/** Takes each whole record out of a ByteQueue, for `onRecord(slot, record)`. */
export const takeRecords = (queue, onRecord) => {
  while (queue.length >= HEADER_BYTES) {
    const header = viewOf(queue.peek(HEADER_BYTES));
    const length = header.getUint32(0);
    if (queue.length < length) {
      return;
    }
    onRecord(header.getUint32(AT.slot), readRecord(queue.take(length)));
  }
};
