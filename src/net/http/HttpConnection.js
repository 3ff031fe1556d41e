// One HTTP/1.1 socket, carrying one exchange at a time.
import {HTTPParser} from 'http-parser-js';
import {asBuffer, asPlainBytes, toBytes, toText} from '../bytes.js';
import {MAX_REPLY_BYTES} from '../../core/limits.js';
import {collectHeaders, connectionLost, otherProtocol} from '../messages.js';
import {RecorderError} from '../../core/RecorderError.js';

const STATUS_LINE_START = 'HTTP/';
const MAX_FRAMING_BYTES = MAX_REPLY_BYTES / 64;

const toPairs = flat =>
  flat.flatMap((name, index) =>
    index % 2 ? [] : [[name, toText(toBytes(flat[index + 1], 'latin1'))]],
  );

/** What the parser says of a reply's head, as `{status, headers}`. */
export const readHead = info => ({
  status: info.statusCode,
  headers: collectHeaders(toPairs(info.headers)),
});

export class HttpConnection {
  constructor(socket, onClose) {
    this.socket = socket;
    this.onClose = onClose;
    this.exchange = null;
    this.closed = false;
    socket.on('data', bytes => this.read(bytes));
    socket.on('close', () => {
      // A body of no stated length ends here.
      this.exchange?.parser.finish();
      this.destroy(connectionLost());
    });
  }

  /** `listener` is `{head({status, headers}), body(bytes), end(error?)}`. */
  send(request, listener) {
    if (this.closed) {
      listener.end(connectionLost());
      return;
    }
    const parser = new HTTPParser(HTTPParser.RESPONSE);
    const exchange = {parser, listener, opening: '', framingBytes: 0};
    const whileCurrent = handler => value => {
      if (this.exchange === exchange) {
        handler(value);
      }
    };
    parser[HTTPParser.kOnHeadersComplete] = whileCurrent(info => {
      // "100 Continue" and its kin come before the real reply.
      exchange.head = info.statusCode >= 200 ? info : null;
      if (exchange.head) {
        listener.head(readHead(info));
      }
    });
    parser[HTTPParser.kOnBody] = whileCurrent(bytes => {
      exchange.framingBytes = 0;
      listener.body(asPlainBytes(bytes));
    });
    parser[HTTPParser.kOnMessageComplete] = whileCurrent(() => {
      if (exchange.head) {
        this.exchange = null;
        if (!exchange.head.shouldKeepAlive) {
          this.destroy();
        }
        listener.end();
      }
    });
    this.exchange = exchange;
    this.heard = false;
    this.socket.write(request);
  }

  read(bytes) {
    const {exchange} = this;
    try {
      if (exchange) {
        this.heard = true;
        this.parse(exchange, bytes);
      } else {
        this.destroy();
      }
    } catch (error) {
      this.destroy(error);
    }
  }

  parse(exchange, bytes) {
    // A maker's SDK port answers in binary, with no line end to wait for.
    if (exchange.opening.length < STATUS_LINE_START.length) {
      exchange.opening = (
        exchange.opening + toText(bytes.subarray(0, 16), 'latin1')
      ).trimStart();
      const start = exchange.opening.slice(0, STATUS_LINE_START.length);
      if (!STATUS_LINE_START.startsWith(start)) {
        throw otherProtocol('HTTP');
      }
    }
    exchange.framingBytes += bytes.length;
    const result = exchange.parser.execute(asBuffer(bytes));
    if (result instanceof Error || exchange.framingBytes > MAX_FRAMING_BYTES) {
      throw new RecorderError('badReply', 'The HTTP reply is malformed', {
        got: 'malformed HTTP',
      });
    }
  }

  /** An exchange that is under way ends with `error`. */
  destroy(error) {
    if (this.closed) {
      return;
    }
    const {exchange} = this;
    this.closed = true;
    this.exchange = null;
    this.socket.destroy();
    this.onClose(this);
    exchange?.listener.end(error);
  }
}

// The default, 'ascii', drops each byte's top bit and so spoils a UTF-8 realm.
HTTPParser.encoding = 'latin1';
