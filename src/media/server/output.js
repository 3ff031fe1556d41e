// One tile's video: takes frames, and keeps a feed that plays them. A player is
// set up for one picture format, so a change of format makes a new feed.
import {describeAudio} from '../codecs/audioTrack.js';
import {describeVideo} from '../codecs/videoTrack.js';
import {createMovingFeed} from './movingFeed.js';
import {createPausedFeed, createPictureSender} from './pausedFeed.js';

/**
 * @typedef {object} Feed What a player loads, as plain data.
 * @property {string} url For a native player. It also tells one feed from another.
 * @property {'mp4' | 'hls'} format What is at `url`.
 * @property {string} [progressUrl] How much of an endless MP4 has been sent.
 * @property {number} [leadInSeconds] How long HLS holds the first picture.
 * @property {string} playerUrl The frame player's page, and its lines.
 * @property {string} framesUrl Where the frame player joins this feed.
 * @property {boolean} isPaused One exact picture at a time, in place of moving video.
 * @property {'h264' | 'h265'} codec
 * @property {string} codecs As a MIME type names them.
 * @property {number} width
 * @property {number} height
 * @property {boolean} hasAudio
 * @property {import('../../core/shapes.js').AudioFormat | null} audio
 */

const FRAMES_FOLDER = 'frames';

const asPlainData = ({config, ...format}) =>
  config ? {...format, config: [...config]} : format;

export const createOutput = (slot, settings, {audio, onReady, onFailure}) => {
  const {format, lines, playerUrl} = settings;
  let video = null;
  let feed = null;

  const stop = () => {
    feed?.close?.();
    feed = null;
  };

  /** With `seconds`, the reader gets only what a native player shows there. */
  const joinLine = ([lineId, slotNumber, seconds], reply) => {
    const picture = seconds ? feed.framesUpTo(seconds * 1000) : null;
    const reader =
      picture?.length !== 0 && lines.join(lineId, Number(slotNumber));
    if (!reader) {
      return false;
    }
    if (picture) {
      createPictureSender(reader)(picture);
    } else {
      feed.addFrameReader(reader);
    }
    reply.sendNothing();
    return true;
  };

  const serve = ([name, ...rest], reply) =>
    feed !== null &&
    (name === FRAMES_FOLDER ? joinLine(rest, reply) : feed.serve(name, reply));

  const announce = (started, facts) =>
    Promise.all([slot.publish(serve), playerUrl()]).then(
      ([address, pageUrl]) =>
        feed === started &&
        onReady({
          ...started.describe(address),
          ...facts,
          framesUrl: `${address}/${FRAMES_FOLDER}`,
          playerUrl: pageUrl,
        }),
      error => feed === started && onFailure(error),
    );

  const start = (keyFrame, isPaused) => {
    stop();
    try {
      video = describeVideo(keyFrame);
    } catch (error) {
      onFailure(error);
      return;
    }
    const sound = isPaused ? null : describeAudio(audio);
    const codecs = [video.codecs, sound?.codecs].filter(Boolean).join(',');
    const createFeed = isPaused ? createPausedFeed : createMovingFeed;
    feed = createFeed({video, audio: sound, codecs}, settings);
    announce(feed, {
      format,
      isPaused,
      codec: keyFrame.codec,
      codecs,
      width: video.width,
      height: video.height,
      hasAudio: sound !== null,
      audio: sound && asPlainData(audio),
    });
  };

  const isRunning = isPaused => feed?.isPaused === isPaused && !feed.isOver();

  const write = frame => {
    if (frame.key && !(isRunning(false) && video.fits(frame))) {
      start(frame, false);
    } else if (feed && !isRunning(false) && frame.kind === 'video') {
      // After a pause, or HLS that ended idle, the frame builds on those before.
      feed.latestGop().forEach(shown => write({...shown, isHidden: true}));
    }
    if (isRunning(false)) {
      feed.write(frame);
    }
  };

  return {
    write,
    show(frames) {
      if (!(isRunning(true) && video.fits(frames[0]))) {
        start(frames[0], true);
      }
      feed?.show(frames);
    },
    recordedAt: position =>
      position.recordedAt ?? feed?.recordedAt(position * 1000) ?? null,
    stop,
  };
};
