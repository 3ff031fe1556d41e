// One live source on its way to a tile, with its pace measured. On trial it is
// only measured, and takes the tile over at a key frame once it has kept up.
import {RecorderError} from '../../core/RecorderError.js';
import {cancelled, ignore} from '../../core/waiting.js';
import {createLagMeter} from './lagMeter.js';
import {linkTooSlow} from './slowLink.js';

const TOLERATED_LAG_MS = 800;
const SLOWEST_PICTURE_MS = 2500;
const TRIAL_LAG_MS = 300;
const TRIAL_MS = 3500;
// The queue is at the recorder, where only opening the stream afresh can drop it.
const LARGEST_LAG_MS = 6000;

const isTimeout = ({details}) =>
  details?.isSilence || details?.reason === 'timeout';

/**
 * Gives `{stream, opened, shown, ended, end(error?), onPlayerFailure(error)}`.
 * `ended` resolves to the error that ended it. `onLag()` is called while it falls behind.
 */
export const startLiveVideo = (
  {sources, timers, link, openLive},
  {tile, stream, audio, isTrial, beforeShowing, onLag, onOverdue},
) => {
  const {channel} = tile;
  const ending = new AbortController();
  const meter = createLagMeter(isTrial ? TRIAL_LAG_MS : TOLERATED_LAG_MS);
  let output = null;
  let feedUrl = null;
  let notices = [];
  let firstPictureAt = null;
  // The host's time at zero on the frames' timeline.
  let originAt = null;
  let cause, onOpened, onShown;
  const opened = new Promise(resolve => (onOpened = resolve));
  const shown = new Promise(resolve => (onShown = resolve));

  const end = (error = cancelled()) => {
    cause ??= error;
    ending.abort();
  };

  const fallBehind = () => {
    if (isTrial && !output) {
      end(linkTooSlow());
    } else if (link.confirmLag()) {
      onLag();
    }
  };

  const measure = (picture, timeline) => {
    firstPictureAt ??= timers.steadyNow();
    if (meter.isFallingBehind(picture, timers.steadyNow(), timeline)) {
      fallBehind();
      if (output && meter.lagMs() > LARGEST_LAG_MS) {
        end(linkTooSlow());
      }
    }
  };

  const hasKeptUp = () =>
    firstPictureAt !== null &&
    timers.steadyNow() - firstPictureAt > TRIAL_MS &&
    meter.lagMs() <= TRIAL_LAG_MS;

  const onFrame = (frame, reading) => {
    if (!output && frame.key && (!isTrial || hasKeptUp())) {
      beforeShowing();
      ({notices} = reading);
      output = tile.openOutput({
        audio: reading.audio,
        onReady: feed => (feedUrl = feed.url),
        onFailure: end,
      });
      onShown();
    }
    output?.write(frame);
    if (frame.kind === 'video') {
      measure(frame, 'frames');
      originAt = timers.now() - meter.lagMs() - frame.timeMs;
    }
  };

  const ended = sources
    .read({
      signal: ending.signal,
      open: (driver, sink, signal) =>
        openLive(driver, {channel, stream, audio, signal}, sink),
      onOpen: (driver, hasVideo) => {
        onOpened();
        if (!hasVideo && !isTrial) {
          // A refusal costs only the wait for the camera's own next key frame.
          driver.requestKeyFrame?.({channel, stream}).catch(ignore);
        }
      },
      onFrame,
      onSkipped: picture => measure(picture, 'skipped'),
      onTrickle: ms => ms >= SLOWEST_PICTURE_MS && fallBehind(),
      onOverdue: isTrial ? end : error => link.isStrained() || onOverdue(error),
      closesUrgently: link.isStrained,
    })
    .then(
      () => new RecorderError('noSignal', 'The recorder ended the stream'),
      error =>
        cause ??
        (link.isStrained() && isTimeout(error) ? linkTooSlow() : error),
    );

  // A player that fails before this has a picture was playing the video before it.
  const onPlayerFailure = error => output && end(error);

  const describePicture = frame =>
    frame.feedUrl === feedUrl
      ? {stream, takenAt: originAt + frame.timeMs}
      : null;

  return {
    stream,
    opened,
    shown,
    ended,
    end,
    onPlayerFailure,
    describePicture,
    notices: () => notices,
  };
};
