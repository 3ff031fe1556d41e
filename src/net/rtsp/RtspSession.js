// One stream from DESCRIBE to TEARDOWN.
import {cancelled, ignore} from '../../core/waiting.js';
import {RecorderError} from '../../core/RecorderError.js';
import {createRtpReceiver} from '../rtp/rtpReceiver.js';
import {RtspConnection} from './RtspConnection.js';
import {readDescription, readSetup} from './sdp.js';

const CLOSE_WAIT_MS = 1000;
// The reply to TEARDOWN can be behind unread video, and a reset could lose the request.
const LINGER_MS = 5000;
const URGENT_LINGER_MS = 200;
const FAILURE_CODES = {
  403: 'forbidden',
  405: 'unsupported',
  453: 'busy',
  457: 'noRecording',
  461: 'unsupported',
  490: 'lockedOut',
  501: 'unsupported',
  503: 'busy',
  551: 'unsupported',
  560: 'busy',
  702: 'noRecording',
};

export class RtspSession {
  /** `link` is `{socket, timers, origin, authenticate, explainHangUp}`. */
  constructor(link, options, sink) {
    this.timers = link.timers;
    this.options = options;
    this.sink = sink;
    this.replies = {};
    this.session = null;
    this.lastRequest = Promise.resolve();
    this.keepAliveMethod = 'OPTIONS';
    this.playing = false;
    this.closing = null;
    this.receiver = createRtpReceiver(options.replay, {
      frame: frame => this.closing || sink.frame(frame),
      end: () => this.end(),
    });
    this.connection = new RtspConnection(link, {
      packet: (channel, bytes) =>
        this.closing || this.receiver.push(channel, bytes),
      lost: error => this.end(error),
    });
  }

  request(method, path, headers) {
    return this.connection.request(method, path, {
      Session: this.session?.sessionId,
      ...headers,
    });
  }

  /** A step of the handshake. `close` lets it finish, as SETUP may bring a session to end. */
  async step(method, path, headers) {
    if (this.closing) {
      throw this.failure ?? cancelled();
    }
    this.lastRequest = this.request(method, path, headers).then(reply => {
      if (method === 'SETUP' && reply.status === 200) {
        // Some recorders name a new session for each track, and play the first.
        this.session ??= readSetup(reply);
      }
      return reply;
    });
    const reply = await this.lastRequest;
    const {status} = reply;
    if (status !== 200) {
      const absent = this.options.replay ? 'noRecording' : 'noSignal';
      const otherwise = this.options.replay ? 'badReply' : 'noSignal';
      throw new RecorderError(
        FAILURE_CODES[status] ?? (status === 404 ? absent : otherwise),
        `The recorder answered ${method} with RTSP ${status}`,
        {status, method, asked: `RTSP ${method}`, got: `RTSP ${status}`},
      );
    }
    this.replies[method.toLowerCase()] ??= reply;
    return reply;
  }

  async describe() {
    const {path} = this.options;
    const reply = await this.step('DESCRIBE', path, {
      Accept: 'application/sdp',
    });
    this.description = readDescription(reply, path);
    return this.description;
  }

  async setUp(track, wanted) {
    const reply = await this.step('SETUP', track.path, {
      Transport: `RTP/AVP/TCP;unicast;interleaved=${wanted}-${wanted + 1}`,
      ...this.options.setupHeaders,
    });
    const {channel = wanted} = readSetup(reply);
    if (channel === null) {
      throw new RecorderError('unsupported', 'The stream is UDP only');
    }
    return channel;
  }

  /** The picture is worth having even if the sound is refused. */
  async setUpAudio(audio, videoChannel) {
    try {
      const channel = await this.setUp(audio, videoChannel === 2 ? 0 : 2);
      return channel !== videoChannel && this.receiver.addAudio(channel, audio);
    } catch (error) {
      if (error.details?.method !== 'SETUP' && error.code !== 'unsupported') {
        throw error;
      }
      return null;
    }
  }

  /** Resolves with the audio track, or null. */
  async play() {
    const {path, video, audio, videoEncoding} = await this.describe();
    if (!video) {
      throw videoEncoding
        ? new RecorderError(
            'unsupportedCodec',
            'The video is not H.264 or H.265',
          )
        : new RecorderError('noSignal', 'The stream has no video');
    }
    const channel = await this.setUp(video, 0);
    this.receiver.addVideo(channel, video);
    const track =
      this.options.audio && audio && (await this.setUpAudio(audio, channel));
    const {playHeaders = {Range: 'npt=0.000-'}} = this.options;
    await this.step(
      'PLAY',
      path,
      typeof playHeaders === 'function'
        ? playHeaders(this.replies)
        : playHeaders,
    );
    this.playing = true;
    if (this.ended) {
      this.sink.end(this.failure);
    } else if (!this.closing) {
      // A third, so that the second try, by a better method, is still in time.
      const periodMs = (Math.min(this.session.timeoutSeconds, 90) * 1000) / 3;
      this.stopKeepAlive = this.timers.every(periodMs, () => this.keepAlive());
    }
    return track || null;
  }

  /** A method that the server has not listed can make it hang up. */
  keepAlive() {
    this.request(this.keepAliveMethod, this.description.path).then(
      ({headers}) => {
        this.keepAliveMethod =
          ['GET_PARAMETER', 'SET_PARAMETER'].find(method =>
            headers.public?.includes(method),
          ) ?? this.keepAliveMethod;
      },
      // Replies wait behind video while the socket is paused.
      ignore,
    );
  }

  end(error) {
    if (this.closing) {
      return;
    }
    this.ended = true;
    this.failure = error;
    this.close();
    if (this.playing) {
      this.sink.end(error);
    }
  }

  /** With `isUrgent`, unread video is dropped, since draining it keeps a slow link full. */
  close({isUrgent} = {}) {
    if (!this.closing) {
      this.stopKeepAlive?.();
      if (!isUrgent) {
        this.connection.socket.resume();
      }
      this.closing = this.timers.settledWithin(
        this.release(isUrgent ? URGENT_LINGER_MS : LINGER_MS),
        CLOSE_WAIT_MS,
      );
    }
    return this.closing;
  }

  async release(lingerMs) {
    if (this.description && !this.session) {
      await this.timers.settledWithin(this.lastRequest, LINGER_MS);
    }
    if (this.session) {
      await this.timers.settledWithin(
        this.request('TEARDOWN', this.description.path),
        this.connection.unreadable ? CLOSE_WAIT_MS : lingerMs,
      );
    }
    // Not in this turn: `closing` must be set before the loss is reported.
    await Promise.resolve();
    this.connection.destroy(cancelled());
  }
}
