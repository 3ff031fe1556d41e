// One stream from DESCRIBE to TEARDOWN.
import {cancelled} from '../../core/waiting.js';
import {isSuccess} from '../http/replies.js';
import {EMPTY_RECEIVER_REPORT} from '../rtp/rtpPacket.js';
import {createRtpReceiver} from '../rtp/rtpReceiver.js';
import {keepAlive} from './keepAlive.js';
import {redirected} from './redirects.js';
import {RtspConnection} from './RtspConnection.js';
import {rtspFailure} from './rtspFailures.js';
import {readDescription, readSetup} from './sdp.js';
import {setUpTracks} from './setUpTracks.js';

const CLOSE_WAIT_MS = 1000;
// The reply to TEARDOWN can be behind unread video, and a reset could lose the request.
const LINGER_MS = 5000;
const URGENT_LINGER_MS = 200;
// What cameras answer to an address that they do not know.
const WRONG_ADDRESS = [400, 404, 451, 454, 459, 460];
const WRONG_STATE = 455;
const BAD_RANGE = 457;

/** For `catch`. */
const ifStatus = (status, retry) => error => {
  if (error.details?.status !== status) {
    throw error;
  }
  return retry();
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
    this.channels = new Map();
    this.playing = false;
    this.closing = null;
    this.receiver = createRtpReceiver(
      {replay: options.replay, timers: link.timers},
      {
        frame: frame => this.closing || sink.frame(frame),
        skipped: frame => this.closing || sink.skipped?.(frame),
        end: error => this.end(error),
      },
    );
    this.connection = new RtspConnection(link, {
      packet: (channel, bytes) =>
        this.closing || this.receiver.push(channel, bytes),
      hasChannel: this.receiver.hasChannel,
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
      if (method === 'SETUP' && isSuccess(reply)) {
        // Some recorders name a new session for each track, and play the first.
        this.session ??= readSetup(reply);
      }
      return reply;
    });
    const reply = await this.lastRequest;
    if (!isSuccess(reply)) {
      throw reply.status < 400 && reply.headers.location
        ? redirected(method, reply)
        : rtspFailure(method, reply.status, Boolean(this.options.replay));
    }
    this.replies[method.toLowerCase()] ??= reply;
    return reply;
  }

  /** Tries an address's other spellings if the camera does not know the first. */
  async stepAt(method, {path, otherPaths}, headers) {
    const tried = new Set();
    let refusal = null;
    // A refused playback is about the recording, and asking again can cost a slot.
    for (const spelling of this.options.replay
      ? [path]
      : [path, ...otherPaths]) {
      const uri = this.connection.uriOf(spelling);
      if (!tried.has(uri)) {
        tried.add(uri);
        try {
          return {reply: await this.step(method, spelling, headers), spelling};
        } catch (error) {
          refusal ??= error;
          if (!WRONG_ADDRESS.includes(error.details?.status)) {
            break;
          }
        }
      }
    }
    throw refusal;
  }

  async describe() {
    const {path} = this.options;
    const ask = () => this.step('DESCRIBE', path, {Accept: 'application/sdp'});
    // OPTIONS costs a round trip, so it goes first only to a camera that insists.
    const reply = await ask().catch(
      ifStatus(WRONG_STATE, () => this.step('OPTIONS', path).then(ask)),
    );
    this.description = readDescription(reply, path);
    this.sessionPath = this.description.path;
    return this.description;
  }

  async sendPlay() {
    const {playHeaders} = this.options;
    const send = headers => this.stepAt('PLAY', this.description, headers);
    const {spelling} = await (playHeaders
      ? send(
          typeof playHeaders === 'function'
            ? playHeaders(this.replies)
            : playHeaders,
        )
      : send({Range: 'npt=0.000-'}).catch(
          ifStatus(this.options.replay ? null : BAD_RANGE, send),
        ));
    this.sessionPath = spelling;
  }

  /** Resolves with the audio track, or null. */
  async play() {
    const {channels, audio} = await setUpTracks(
      await this.describe(),
      this.options,
      this.receiver,
      async (format, headers) =>
        (await this.stepAt('SETUP', format, headers)).reply,
    );
    await this.options.beforePlay?.();
    await this.sendPlay();
    this.playing = true;
    if (this.ended) {
      this.sink.end(this.failure);
    } else if (!this.closing) {
      this.startKeepAlive(channels);
    }
    return audio;
  }

  startKeepAlive(channels) {
    const report = () =>
      channels.forEach(channel =>
        this.connection.sendPacket(channel + 1, EMPTY_RECEIVER_REPORT),
      );
    this.stopKeepAlive = keepAlive(this.timers, this.session.timeoutSeconds, {
      request: method => this.request(method, this.sessionPath),
      // A tunnel's server may take nothing but requests.
      report: this.options.tunnel ? undefined : report,
    });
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
      this.receiver.stop();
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
        this.request('TEARDOWN', this.sessionPath),
        this.connection.unreadable ? CLOSE_WAIT_MS : lingerMs,
      );
    }
    // Not in this turn: `closing` must be set before the loss is reported.
    await Promise.resolve();
    this.connection.destroy(cancelled());
  }
}
