// Reads RTSP messages out of whatever lies between the interleaved packets.
import {ByteQueue} from '../ByteQueue.js';
import {toText} from '../bytes.js';
import {MAX_REPLY_BYTES} from '../../core/limits.js';
import {collectHeaders, otherProtocol} from '../messages.js';
import {RecorderError} from '../../core/RecorderError.js';

const LF = 0x0a;
const MAX_HEAD_BYTES = 16 * 1024;
// Neither is tied to the start of a line, since stray bytes can come before it.
const STATUS_LINE = /RTSP\/\d\.\d\s+(\d{3})/;
const REQUEST_LINE =
  /(OPTIONS|[GS]ET_PARAMETER|ANNOUNCE|REDIRECT|TEARDOWN|PLAY_NOTIFY|PING) \S{1,2048} RTSP\/\d\.\d/;

export const malformed = () =>
  new RecorderError('badReply', 'The RTSP stream is malformed', {
    got: 'malformed RTSP',
  });

/** A message is `{status, headers, text}`, or has `method` if it is the server's own request. */
export const createMessageReader = onMessage => {
  // The line or the body that is being read.
  const unread = new ByteQueue();
  let head = null;
  let speaksRtsp = false;

  const takeText = () => toText(unread.take(unread.length));

  const startHead = line => {
    const status = STATUS_LINE.exec(line)?.[1];
    const method = REQUEST_LINE.exec(line)?.[1];
    if (status || method) {
      speaksRtsp = true;
      head = {status: status && Number(status), method, pairs: [], size: 0};
    } else if (!speaksRtsp && /^(HTTP\/|SSH-)/.test(line)) {
      throw otherProtocol('RTSP');
    }
  };

  const addHeader = line => {
    const colon = line.indexOf(':');
    const isFolded = /^\s+(?![\s\w-]*:)/.test(line) && head.pairs.length > 0;
    head.size += line.length;
    if (isFolded) {
      const last = head.pairs[head.pairs.length - 1];
      last[1] = `${last[1].trim()} ${line.trim()}`;
    } else if (colon > 0) {
      head.pairs.push([line.slice(0, colon), line.slice(colon + 1)]);
    }
  };

  const endHead = () => {
    head.headers = collectHeaders(head.pairs);
    head.bodyLength = parseInt(head.headers['content-length'], 10) || 0;
    if (head.bodyLength < 0 || head.bodyLength > MAX_REPLY_BYTES) {
      throw malformed();
    }
  };

  const readLine = line => {
    if (!head) {
      startHead(line);
    } else if (line.trim() === '') {
      endHead();
    } else {
      addHeader(line);
    }
  };

  const bodyBytesLeft = () =>
    head?.headers ? head.bodyLength - unread.length : 0;

  const push = bytes => {
    for (let at = 0; at < bytes.length;) {
      const isBody = bodyBytesLeft() > 0;
      const end = isBody
        ? at + bodyBytesLeft()
        : bytes.indexOf(LF, at) + 1 || bytes.length;
      unread.push(bytes.subarray(at, end));
      at = end;
      if (!isBody && head && head.size + unread.length > MAX_HEAD_BYTES) {
        throw malformed();
      }
      if (!isBody && bytes[end - 1] === LF) {
        readLine(takeText());
      }
      if (head?.headers && bodyBytesLeft() === 0) {
        const {status, method, headers} = head;
        head = null;
        onMessage({status, method, headers, text: takeText()});
      }
    }
  };

  return {push, bodyBytesLeft};
};
