// One RTSP socket: numbers requests, matches replies, and passes packets on.
import {REPLY_TIMEOUT_MS} from '../../core/limits.js';
import {
  connectionLost,
  encodePath,
  formatMessage,
  noAnswer,
  otherProtocol,
  whenAsked,
} from '../messages.js';
import {traceReply, traceRequest} from '../tracing.js';
import {createRtspReader, writePacket} from './rtspReader.js';

export class RtspConnection {
  /** `listener` is `{packet(channel, bytes), hasChannel(number), lost(error)}`. */
  constructor({socket, timers, origin, authenticate, explainHangUp}, listener) {
    Object.assign(this, {socket, timers, origin, authenticate, listener});
    this.waiting = new Map();
    this.sequence = 0;
    this.heard = false;
    this.hasRead = false;
    this.gaveUpWaiting = false;
    this.unreadable = false;
    this.failure = null;
    this.push = createRtspReader({
      onMessage: message => this.receive(message),
      onPacket: listener.packet,
      hasChannel: listener.hasChannel,
    });
    socket.on('data', bytes => this.read(bytes));
    socket.on('close', () =>
      this.destroy(this.heard ? connectionLost() : explainHangUp()),
    );
  }

  /** A whole address is as the camera wrote it, and goes to this socket like any other. */
  uriOf(path) {
    return (/^rtsps?:/i.test(path) ? '' : this.origin) + encodePath(path);
  }

  sendPacket(channel, packet) {
    this.socket.write(writePacket(channel, packet));
  }

  request(method, path, headers) {
    const uri = this.uriOf(path);
    return this.authenticate({method, uri}, authorization =>
      this.send(`${method} ${uri} RTSP/1.0`, {
        ...headers,
        Authorization: authorization,
      }),
    ).catch(error => {
      // Without the path, which can hold a password or a session key.
      throw whenAsked(`RTSP ${method}`, error);
    });
  }

  send(requestLine, headers) {
    return new Promise((resolve, reject) => {
      if (this.failure) {
        throw this.failure;
      }
      const sequence = ++this.sequence;
      const bytes = formatMessage(requestLine, {CSeq: sequence, ...headers});
      const settle = outcome => value => {
        stopTimer();
        this.waiting.delete(sequence);
        outcome(value);
      };
      const stopTimer = this.timers.after(REPLY_TIMEOUT_MS, () => {
        this.gaveUpWaiting = true;
        const isForeign = this.hasRead && !this.heard;
        settle(reject)(isForeign ? otherProtocol('RTSP') : noAnswer());
      });
      this.waiting.set(sequence, {
        resolve: settle(resolve),
        reject: settle(reject),
      });
      traceRequest(this.socket, bytes);
      this.socket.write(bytes);
    });
  }

  read(bytes) {
    if (this.unreadable) {
      return;
    }
    this.hasRead = true;
    try {
      this.push(bytes);
    } catch (error) {
      // The socket stays open, so that TEARDOWN can still be written.
      this.unreadable = true;
      this.fail(error);
    }
  }

  receive(message) {
    const sequence = parseInt(message.headers.cseq, 10);
    this.heard = true;
    traceReply(this.socket, message, message.text);
    if (message.method) {
      const isPing = /^(OPTIONS|[GS]ET_PARAMETER)$/.test(message.method);
      const status = isPing ? '200 OK' : '501 Not Implemented';
      this.socket.write(
        formatMessage(`RTSP/1.0 ${status}`, {
          CSeq: sequence || 0,
          Session: /^[\w$.+-]+/.exec(message.headers.session ?? '')?.[0],
        }),
      );
      return;
    }
    if (message.status < 200) {
      return;
    }
    // A wrong CSeq is forgiven, unless this could be a reply that came too late.
    const [oldest] = this.gaveUpWaiting ? [] : this.waiting.values();
    (this.waiting.get(sequence) ?? oldest)?.resolve(message);
  }

  fail(error) {
    this.waiting.forEach(({reject}) => reject(error));
    this.listener.lost(error);
  }

  destroy(error) {
    if (!this.failure) {
      this.failure = error;
      this.socket.destroy();
      this.fail(error);
    }
  }
}
