// The frame player's side of the server: its page, and its lines. A line is one
// endless reply that carries every feed that a page plays.
import {writeRecord} from './frameRecords.js';
import {createSocketWriter} from './socketWriter.js';

const MAX_LINE_BACKLOG_BYTES = 64 * 1024 * 1024;
// Apple's HTTP client may hold a reply back until it has 512 bytes. No feed has slot 0.
const PADDING = writeRecord(0, {kind: 'audio', data: new Uint8Array(512)});

const SCRIPT_FILE = 'player.js';
const PAGE = `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; script-src 'self'; connect-src 'self'; base-uri 'none'; form-action 'none'">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=1, viewport-fit=cover">
<body><script src="${SCRIPT_FILE}"></script>`;

/**
 * @typedef {object} FrameReader One player's place on a line.
 * @property {(record: import('./frameRecords.js').FrameRecord) => void} send
 * @property {() => boolean} isOpen False once the player has left.
 * @property {() => boolean} isBehind Whether the page has stopped reading.
 */

export const createFrameLines = playerScript => {
  const lines = new Map();

  const openLine = (id, reply) => {
    const socket = reply.startEndless('application/x-frames', PADDING);
    const writer = createSocketWriter(socket);
    const slots = new Set();
    lines.set(id, {writer, slots});
    socket.once('close', () => {
      lines.delete(id);
      slots.clear();
    });
  };

  return {
    serve([name, lineId, slot], reply) {
      if (name === 'line') {
        openLine(lineId, reply);
      } else if (name === 'leave') {
        lines.get(lineId)?.slots.delete(Number(slot));
        reply.sendNothing();
      } else if (name === '' && playerScript) {
        reply.sendText('text/html', PAGE);
      } else if (name === SCRIPT_FILE && playerScript) {
        reply.sendText('text/javascript', playerScript);
      } else {
        return false;
      }
      return true;
    },

    /** @returns {FrameReader | null} */
    join(lineId, slot) {
      if (!lines.has(lineId)) {
        return null;
      }
      const {writer, slots} = lines.get(lineId);
      slots.add(slot);
      return {
        send: record => writer.write(writeRecord(slot, record)),
        isOpen: () => slots.has(slot),
        isBehind: () => writer.backlogBytes() > MAX_LINE_BACKLOG_BYTES,
      };
    },
  };
};
