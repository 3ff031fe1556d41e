// A trace's memory: how the connection began, and what happened last.
import {toBytes} from '../../net/bytes.js';

/**
 * @typedef {object} Entry Nothing in it is masked yet: only `report.js` may read one.
 * @property {number} atMs
 * @property {string} title In our own words, with nothing of the user's or the recorder's.
 * @property {string} [target] A request's path or URL.
 * @property {object} [fields] Headers, or other values by name.
 * @property {Uint8Array} [body] Its start.
 * @property {number} [bodyBytes]
 * @property {(bytes: Uint8Array) => Uint8Array} [decode]
 */

const MAX_BODY_BYTES = 12 * 1024;
const MAX_PART_BYTES = 384 * 1024;
const ENTRY_BYTES = 400;
const JPEG_MARK = 0xff;

const startOf = body => {
  if (typeof body === 'string') {
    return toBytes(body.slice(0, MAX_BODY_BYTES));
  }
  return body && body[0] !== JPEG_MARK
    ? new Uint8Array(body.subarray(0, MAX_BODY_BYTES))
    : undefined;
};

const sizeOf = ({target = '', fields = {}, body = ''}) =>
  Object.entries(fields).reduce(
    (size, [name, value]) => size + name.length + String(value).length,
    ENTRY_BYTES + target.length + body.length,
  );

export const createLog = timers => {
  const startedAt = timers.steadyNow();
  const first = [];
  const last = [];
  let firstBytes = 0;
  let lastBytes = 0;
  let droppedCount = 0;

  const add = ({body, ...told}) => {
    const entry = {
      ...told,
      atMs: timers.steadyNow() - startedAt,
      body: startOf(body),
      bodyBytes: body?.length,
    };
    if (firstBytes < MAX_PART_BYTES) {
      first.push(entry);
      firstBytes += sizeOf(entry);
      return;
    }
    last.push(entry);
    lastBytes += sizeOf(entry);
    while (lastBytes > MAX_PART_BYTES) {
      lastBytes -= sizeOf(last.shift());
      droppedCount++;
    }
  };

  /** @returns {Entry[]} */
  const entries = () => {
    const gap = {
      atMs: first[first.length - 1]?.atMs,
      title: `${droppedCount} entries are left out`,
    };
    return [...first, ...(droppedCount > 0 ? [gap] : []), ...last];
  };

  return {add, entries};
};
