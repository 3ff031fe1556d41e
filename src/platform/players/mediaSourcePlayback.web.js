// Runs one stream in a video element: starts it, keeps it close behind the
// newest frame, and says when it has a picture or has failed.
import {createCatchUp} from './catchUp';
import {feedMediaSource} from './mediaSourceFeed.web';

const TICK_MS = 100;
const CUSHION_SECONDS = 0.12;
// Beyond this a jump is kinder than fast motion.
const JUMP_SECONDS = 1.5;
const SAME_PLACE_SECONDS = 0.1;
const STUCK_TICKS = 50;
// The engine ends a stream just before it hands over the next one.
const ENDED_TICKS = 20;

const reasonFor = ({message}) => {
  // Chromium's words for a page that has used up its media players.
  if (/error creating media player/i.test(message)) {
    return 'noDecoder';
  }
  return /NOT_SUPPORTED/.test(message) ? 'unsupportedCodec' : 'stalled';
};

export const playMediaSource = (video, {url, codecs, ...report}) => {
  const type = `video/mp4; codecs="${codecs.replace('fLaC', 'flac')}"`;
  const aborter = new AbortController();
  const {signal} = aborter;
  const catchUp = createCatchUp(CUSHION_SECONDS);
  let isPaused = true;
  let hasPicture = false;
  let hasEnded = false;
  let lastPosition = 0;
  let lastEnd = 0;
  let stalledAt = -Infinity;
  let stuckTicks = 0;

  const stop = () => {
    clearInterval(ticker);
    aborter.abort();
  };

  const fail = reason => {
    stop();
    report.onFailure(reason);
  };

  const bufferedEnd = () => {
    const {buffered} = video;
    return buffered.length > 0 ? buffered.end(buffered.length - 1) : 0;
  };

  const startIfCushioned = () => {
    if (!isPaused && video.paused && bufferedEnd() >= catchUp.cushion()) {
      // Refused only for sound before any tap, or when the source is replaced.
      video.play().catch(error => {
        video.muted ||= error.name === 'NotAllowedError';
      });
    }
  };

  const onAppend = () => {
    const end = bufferedEnd();
    if (lastEnd > 0 && end > lastEnd) {
      catchUp.arrived(end - lastEnd);
    }
    lastEnd = end;
    startIfCushioned();
  };

  const stayClose = aheadSeconds => {
    if (aheadSeconds > JUMP_SECONDS + catchUp.cushion()) {
      video.currentTime += aheadSeconds - catchUp.cushion();
    } else {
      video.playbackRate = catchUp.rateFor(aheadSeconds);
    }
  };

  // Once it has run dry, Chromium's clock can stand still while frames keep
  // coming, and only a seek starts it again. A decoder that is slow to start
  // also waits twice in one place, but with no frames piling up.
  const onStall = () => {
    if (!hasPicture || video.seeking) {
      return;
    }
    const spareSeconds = bufferedEnd() - video.currentTime - catchUp.cushion();
    const isStandingStill = video.currentTime - stalledAt < SAME_PLACE_SECONDS;
    stalledAt = video.currentTime;
    if (!isStandingStill) {
      catchUp.stalled();
    } else if (spareSeconds > SAME_PLACE_SECONDS) {
      video.currentTime += spareSeconds;
    }
  };

  const tick = () => {
    const position = video.currentTime;
    const aheadSeconds = bufferedEnd() - position;
    // In a seek, the position is ahead of the picture.
    if (hasPicture && !video.seeking) {
      report.onPosition(position);
    }
    // With nothing to play the recorder is at fault, and the engine says so.
    const shouldMove = hasEnded || aheadSeconds > 1 || video.seeking;
    const isHeld = hasPicture && isPaused;
    const isStuck = shouldMove && !isHeld && position === lastPosition;
    stuckTicks = isStuck ? stuckTicks + 1 : 0;
    lastPosition = position;
    if (stuckTicks > (hasEnded ? ENDED_TICKS : STUCK_TICKS)) {
      fail('stalled');
    } else if (hasPicture && !isPaused && !video.seeking) {
      stayClose(aheadSeconds);
    }
  };
  const ticker = setInterval(tick, TICK_MS);

  const showPicture = () => {
    if (!hasPicture && !signal.aborted) {
      hasPicture = true;
      report.onPicture();
    }
  };

  const listen = (name, listener) =>
    video.addEventListener(name, listener, {signal});

  if (window.MediaSource?.isTypeSupported(type)) {
    feedMediaSource(video, {url, type, signal, onAppend})
      .catch(() => {})
      .then(() => {
        hasEnded = true;
      });
    // The frame callback comes sooner, but not for a video that is out of sight.
    video.requestVideoFrameCallback?.(showPicture);
    listen('loadeddata', showPicture);
    listen('waiting', onStall);
    listen('error', () => fail(reasonFor(video.error)));
  } else {
    fail('unsupportedCodec');
  }

  return {
    setPaused(paused) {
      isPaused = paused;
      if (paused) {
        video.pause();
      }
      startIfCushioned();
    },
    close() {
      stop();
      video.removeAttribute('src');
      video.load();
    },
  };
};
