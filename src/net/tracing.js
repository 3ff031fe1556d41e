// Tells a socket's trace of the HTTP and RTSP messages on it. Video never comes this way.
import {toText} from './bytes.js';

const MAX_HEAD_BYTES = 4096;

/** `bytes` are a request as `formatMessage` wrote it. */
export const traceRequest = ({trace}, bytes) => {
  if (trace) {
    const [head] = toText(bytes.subarray(0, MAX_HEAD_BYTES), 'latin1').split(
      '\r\n\r\n',
    );
    const [requestLine, ...headers] = head.split('\r\n');
    const [method, target] = requestLine.split(' ');
    trace(`> ${method}`, {
      target,
      fields: Object.fromEntries(headers.map(line => line.split(/: (.*)/))),
      body:
        head.length < MAX_HEAD_BYTES
          ? bytes.subarray(head.length + 4)
          : undefined,
    });
  }
};

export const traceReply = ({trace}, {status, headers}, body) =>
  trace?.(`< ${status ?? 'request'}`, {fields: headers, body});
