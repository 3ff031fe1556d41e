// Brings feeds from the loopback server. All of one server's come over one line,
// since a browser makes only six connections to a port.
import {ignore} from '../core/waiting.js';
import {takeRecords} from '../media/server/frameRecords.js';
import {ByteQueue} from '../net/ByteQueue.js';

const lines = new Map();
let lastSlot = 0;

const get = async (url, options) => {
  const response = await fetch(url, options);
  if (!response.ok) {
    throw new Error(`The server answered ${response.status}`);
  }
  return response;
};

const readRecords = async (response, onRecord) => {
  const reader = response.body.getReader();
  const queue = new ByteQueue();
  for (let read; !(read = await reader.read()).done;) {
    queue.push(read.value);
    takeRecords(queue, onRecord);
  }
};

const openLine = playerUrl => {
  const id = Math.random().toString(36).slice(2);
  const members = new Map();
  const aborter = new AbortController();
  const opened = get(`${playerUrl}line/${id}`, {signal: aborter.signal});

  const close = () => {
    if (!aborter.signal.aborted) {
      aborter.abort();
      lines.delete(playerUrl);
      members.forEach(member => member.onBreak());
    }
  };
  const deliver = (slot, record) => members.get(slot)?.onRecord(record);
  opened.then(response => readRecords(response, deliver)).then(close, close);

  const line = {id, members, opened, close};
  lines.set(playerUrl, line);
  return line;
};

const takeSlot = (playerUrl, member) => {
  const line = lines.get(playerUrl) ?? openLine(playerUrl);
  const slot = ++lastSlot;
  line.members.set(slot, member);
  const vacate = () => {
    line.members.delete(slot);
    if (line.members.size === 0) {
      line.close();
    }
  };
  return {line, place: `${line.id}/${slot}`, vacate};
};

/** Keeps the line open while it has no feed. Gives the way to let go. */
export const holdLine = playerUrl =>
  takeSlot(playerUrl, {onBreak: ignore}).vacate;

/**
 * `member` is `{onRecord, onBreak}`. Gives the way to leave. With `atSeconds`, the
 * feed sends only the picture that a native player shows at that position.
 */
export const joinFeed = ({playerUrl, framesUrl, atSeconds = ''}, member) => {
  const {line, place, vacate} = takeSlot(playerUrl, member);
  const joined = line.opened.then(() =>
    get(`${framesUrl}/${place}/${atSeconds}`),
  );
  // The engine ends a feed just before it hands over the next. If none follows,
  // the player's wait for a picture runs out.
  joined.catch(ignore);

  return () => {
    vacate();
    if (line.members.size > 0) {
      // It fails only where there is nothing left to leave.
      joined.then(() => get(`${playerUrl}leave/${place}`)).catch(ignore);
    }
  };
};
