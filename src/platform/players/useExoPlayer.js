// What is particular to react-native-video on Android.
import {useEffect, useEffectEvent, useState} from 'react';
import {ignore} from '../../core/waiting';
import {createCatchUp} from './catchUp';

const POSITION_INTERVAL_MS = 100;
const CUSHION_SECONDS = 0.3;
const LAG_CHECK_INTERVAL_MS = 400;
const CALM_CHECKS = 5;
// The engine ends a stream just before it hands over the next one.
const ENDED_WAIT_MS = 2000;

// The defaults wait for 1 s of video, and for 2 s after a stall.
const SOURCE_OPTIONS = {
  type: 'mp4',
  bufferConfig: {
    bufferForPlaybackMs: 200,
    bufferForPlaybackAfterRebufferMs: 400,
    minBufferMs: 5000,
    maxBufferMs: 10000,
  },
};

// ExoPlayer takes any endless MP4 for live, and the library then draws a red
// "LIVE" over it: over the channel's name, and over recordings too.
const CONTROLS_STYLES = {hideLiveBadge: true};

// By PlaybackException code, before which the library puts a 2.
const FAILURES = {
  24001: 'noDecoder', // decoder failed to start
  24002: 'noDecoder', // decoder query failed
  24006: 'noDecoder', // decoder taken by another app
  24003: 'unsupportedCodec', // decoding failed
  24004: 'unsupportedCodec', // format exceeds the decoder
  24005: 'unsupportedCodec', // format unsupported
};

// A decoder that fails after this long met a damaged frame, not a format beyond it.
const PROVEN_AFTER_MS = 30000;

const reasonFor = ({errorCode}, playedMs) => {
  const reason = FAILURES[errorCode] ?? 'stalled';
  const isProven = reason === 'unsupportedCodec' && playedMs > PROVEN_AFTER_MS;
  return isProven ? 'stalled' : reason;
};

/** Polls, since `onProgress` clamps the position to an unknown duration. */
const usePosition = (video, isPlaying, onPosition) => {
  const isWanted = isPlaying && Boolean(onPosition);
  const report = useEffectEvent(seconds => onPosition?.(seconds));
  useEffect(() => {
    if (!isWanted) {
      return undefined;
    }
    // It is refused only by a view that has just gone.
    const poll = () =>
      video.current
        ?.getCurrentPosition()
        .then(seconds => report(seconds), ignore);
    const timer = setInterval(poll, POSITION_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isWanted, video]);
};

/** Delay grows only in a stall, so the checks stop once it has been won back. */
const useCatchUpRate = (video, progressUrl, isMoving, catchUp) => {
  const [rate, setRate] = useState(1);
  useEffect(() => {
    if (!isMoving) {
      return undefined;
    }
    let calmChecks = 0;
    const check = async () => {
      const position = await video.current.getCurrentPosition();
      const sent = await (await fetch(progressUrl)).json();
      const nextRate = catchUp.rateFor(
        sent.seconds - position,
        sent.frameSeconds,
      );
      setRate(nextRate);
      calmChecks = nextRate === 1 ? calmChecks + 1 : 0;
      if (calmChecks >= CALM_CHECKS) {
        clearInterval(timer);
      }
    };
    // A check fails only when the feed has ended, which the player reports itself.
    const timer = setInterval(
      () => check().catch(ignore),
      LAG_CHECK_INTERVAL_MS,
    );
    return () => {
      clearInterval(timer);
      setRate(1);
    };
  }, [video, progressUrl, isMoving, catchUp]);
  return rate;
};

export const useExoPlayer = ({
  video,
  feed,
  isPlaying,
  onPicture,
  onPosition,
  onFailure,
}) => {
  const [catchUp] = useState(() => createCatchUp(CUSHION_SECONDS));
  const [startedAt] = useState(Date.now);
  const [isBuffering, setIsBuffering] = useState(false);
  const [hasEnded, setHasEnded] = useState(false);
  const isMoving = isPlaying && !isBuffering && !hasEnded;
  const rate = useCatchUpRate(video, feed.progressUrl, isMoving, catchUp);
  usePosition(video, isPlaying, onPosition);

  const reportEnd = useEffectEvent(() => onFailure('stalled'));
  useEffect(() => {
    const timer = hasEnded
      ? setTimeout(() => reportEnd(), ENDED_WAIT_MS)
      : null;
    return () => clearTimeout(timer);
  }, [hasEnded]);

  return {
    sourceOptions: SOURCE_OPTIONS,
    reasonForBlank: 'stalled',
    props: {
      rate,
      controlsStyles: CONTROLS_STYLES,
      // Even a muted player asks for audio focus, and pauses the one that had it.
      disableFocus: true,
      // ExoPlayer leaves out a track that it cannot decode, and calls itself ready.
      onLoad: ({naturalSize}) =>
        naturalSize.width > 0 ? onPicture() : onFailure('unsupportedCodec'),
      onBuffer: event => {
        setIsBuffering(event.isBuffering);
        if (event.isBuffering && isPlaying) {
          catchUp.stalled();
        }
      },
      onEnd: () => setHasEnded(true),
      onError: ({error}) => onFailure(reasonFor(error, Date.now() - startedAt)),
    },
  };
};
