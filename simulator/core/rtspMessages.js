// Reads RTSP requests from a socket and writes replies.
const MAX_HEAD_BYTES = 16384;
const INTERLEAVED_MARK = 0x24;

const REASONS = {
  200: 'OK',
  400: 'Bad Request',
  401: 'Unauthorized',
  403: 'Forbidden',
  404: 'Not Found',
  453: 'Not Enough Bandwidth',
  454: 'Session Not Found',
  455: 'Method Not Valid in This State',
  457: 'Invalid Range',
  461: 'Unsupported Transport',
  500: 'Internal Server Error',
  501: 'Not Implemented',
  503: 'Service Unavailable',
  551: 'Option Not Supported',
};

const parseHead = text => {
  const [requestLine, ...lines] = text.split('\r\n');
  const [, method, target] =
    /^([A-Z_]+) (\S+) RTSP\/1\.0$/.exec(requestLine) ?? [];
  const headers = Object.fromEntries(
    lines.map(line => {
      const [name, ...value] = line.split(':');
      return [name.toLowerCase(), value.join(':').trim()];
    }),
  );
  return {method, target, headers};
};

/** A request that is not RTSP has no `method`. The client's RTCP is skipped. */
export const readRequests = (socket, onRequest) => {
  let pending = Buffer.alloc(0);

  const takeMessage = () => {
    if (pending[0] === INTERLEAVED_MARK) {
      return {
        size: pending.length < 4 ? Infinity : 4 + pending.readUInt16BE(2),
      };
    }
    const headEnd = pending.indexOf('\r\n\r\n');
    if (headEnd < 0) {
      if (pending.length > MAX_HEAD_BYTES) {
        socket.destroy();
      }
      return {size: Infinity};
    }
    const request = parseHead(pending.toString('utf8', 0, headEnd));
    const bodyBytes = Math.abs(parseInt(request.headers['content-length'], 10));
    return {size: headEnd + 4 + (bodyBytes || 0), request};
  };

  socket.on('data', chunk => {
    pending = Buffer.concat([pending, chunk]);
    for (
      let next = takeMessage();
      next.size <= pending.length;
      next = takeMessage()
    ) {
      pending = pending.subarray(next.size);
      if (next.request && socket.writable) {
        onRequest(next.request);
      }
    }
  });
};

export const formatReply = (request, {status = 200, headers, body = ''}) => {
  const fields = {
    CSeq: request.headers.cseq,
    ...headers,
    ...(body && {'Content-Length': Buffer.byteLength(body)}),
  };
  const lines = Object.entries(fields).flatMap(([name, values]) =>
    [values ?? []].flat().map(value => `${name}: ${value}\r\n`),
  );
  return `RTSP/1.0 ${status} ${REASONS[status] ?? 'Error'}\r\n${lines.join('')}\r\n${body}`;
};
