// The frame player: one feed on one canvas, through WebCodecs and Web Audio. It
// runs in the browser, and in a phone's web view.
import {systemTimers as timers} from '../core/timers.js';
import {ignore} from '../core/waiting.js';
import {holdLine, joinFeed} from './line.js';
import {playMovingVideo} from './movingVideo.js';
import {playPausedVideo} from './pausedVideo.js';
import {createScreen} from './screen.js';

// A feed exists only once it has a key frame, but a long GOP may come before its picture.
const FIRST_DRAW_WITHIN_MS = 15000;
const REPORT_EVERY_MS = 100;

/**
 * @typedef {object} FramePlayerEvents
 * @property {() => void} onPicture The first picture has been drawn.
 * @property {(position: {recordedAt: number}) => void} onPosition Of recorded
 *   video: ten times a second, and always for the last frame drawn.
 * @property {(reason: 'unsupportedCodec' | 'noDecoder' | 'decoderFailed' | 'decoderSilent' | 'stalled') => void} onFailure
 *   Playing has stopped. The last picture stays.
 * @property {() => void} [onLate] Pictures keep coming over a second late.
 */

export const hasWebCodecs = () => 'VideoDecoder' in window;

/** Does ahead what would hold up the first picture. Gives the way to undo it. */
export const warmUp = playerUrl => {
  // The first question has the browser look for its decoders. The answer does not matter.
  window.VideoDecoder?.isConfigSupported({codec: 'avc1.64001f'}).catch(ignore);
  return holdLine(playerUrl);
};

const feedsOnShow = new Set();

/** A decoder that takes the format and never manages a picture is out of room, or overrates itself. */
const whyUndecodable = ({codecs, width}) =>
  [...feedsOnShow].some(
    other => other.codecs === codecs && other.width === width,
  )
    ? 'noDecoder'
    : 'unsupportedCodec';

/** Reports at once, and then the latest value after each wait. */
const throttled = (report, waitMs) => {
  let latest, reported;
  let isWaiting = false;
  const send = () => {
    isWaiting = latest !== reported;
    if (isWaiting) {
      reported = latest;
      timers.after(waitMs, send);
      report(latest);
    }
  };
  return value => {
    latest = value;
    if (!isWaiting) {
      send();
    }
  };
};

/**
 * @param {import('../media/server/output.js').Feed} feed
 * @param {FramePlayerEvents} events
 */
export const playFeed = (canvas, feed, events) => {
  const screen = createScreen(canvas);
  let hasPicture = false;
  let isStopped = false;

  const stop = () => {
    if (!isStopped) {
      isStopped = true;
      feedsOnShow.delete(feed);
      stopWaiting();
      leave();
      video.stop();
    }
  };

  const fail = reason => {
    if (!isStopped) {
      stop();
      const isUndecodable = reason === 'decoderFailed' && !hasPicture;
      events.onFailure(isUndecodable ? whyUndecodable(feed) : reason);
    }
  };

  const reportTime = throttled(
    recordedAt => isStopped || events.onPosition({recordedAt}),
    feed.isPaused ? 0 : REPORT_EVERY_MS,
  );

  const draw = (picture, frame) => {
    screen.draw(picture, frame);
    reportTime(frame.recordedAt);
    if (!hasPicture) {
      hasPicture = true;
      feedsOnShow.add(feed);
      stopWaiting();
      events.onPicture();
    }
  };

  const play = feed.isPaused ? playPausedVideo : playMovingVideo;
  const video = play({feed, timers, draw, fail, onLate: events.onLate});
  const stall = () => fail('stalled');
  const stopWaiting = timers.after(FIRST_DRAW_WITHIN_MS, stall);
  const leave = joinFeed(feed, {onRecord: video.take, onBreak: stall});
  if (!hasWebCodecs()) {
    fail('unsupportedCodec');
  }

  return {
    resize: screen.resize,
    takePicture: screen.takePicture,
    setMuted: isMuted => video.setMuted?.(isMuted || isStopped),
    close() {
      stop();
      screen.close();
    },
  };
};
