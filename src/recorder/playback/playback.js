// Plays several channels by one clock. The clock waits for the slowest tile,
// and jumps the gaps that all of them share.
import {createTrack} from './track.js';

const TICK_MS = 20;
const LONGEST_TICK_MS = 1000;
// The longest that a player runs behind what it was given (HLS).
const PLAYER_DELAY_MS = 4000;
const LAST_FRAME_MS = 200;

const defined = values => values.filter(value => value !== undefined);

export const startPlayback = (services, options) => {
  const {tiles, timeMs, reverse, speed, exact, paused, emit} = options;
  const sign = reverse ? -1 : 1;
  let isCued = false;
  let tickedAt = Date.now();
  let movedAt = 0;
  let previousPosition = sign * timeMs;
  let onScreenMs = null;
  let finishedAt = null;
  let isStopped = false;

  const clock = {
    sign,
    speed,
    position: sign * timeMs,
    isRunning: () => Date.now() - movedAt < LONGEST_TICK_MS,
    lateBefore: lateMs =>
      Math.max(
        previousPosition - lateMs * speed,
        exact ? sign * timeMs : -Infinity,
      ),
  };
  const tracks = tiles.map(tile =>
    createTrack(services, {...options, tile, clock, tileCount: tiles.length}),
  );

  const stop = () => {
    isStopped = true;
    clearInterval(timer);
    tracks.forEach(track => track.stop());
  };

  const moveTo = position => {
    if (position > clock.position) {
      clock.position = position;
      movedAt = Date.now();
    }
  };

  // The clock starts at the earliest of the tiles' first key frames.
  const cue = () => {
    const firsts = tracks.map(track => track.cue(sign * timeMs));
    const isWaiting = tracks.some(
      (track, index) => firsts[index] === undefined && track.isExpected(),
    );
    if (!isWaiting && defined(firsts).length > 0) {
      isCued = true;
      clock.position = exact ? clock.position : Math.min(...defined(firsts));
      previousPosition = clock.position;
    }
  };

  const advance = elapsedMs => {
    const playing = tracks.filter(track => track.hasFootage());
    const awaited = tracks.filter(track => track.isExpected());
    const gapEnds = defined(tracks.map(track => track.gapEnd()));
    if (playing.length > 0) {
      const limits = awaited.map(track => track.horizon());
      if (isCued) {
        moveTo(Math.min(clock.position + elapsedMs * speed, ...limits));
        tracks.forEach(track => track.showIfEmpty());
      }
    } else if (gapEnds.length > 0 && !tracks.some(track => track.isReading())) {
      moveTo(Math.min(...gapEnds));
      previousPosition = clock.position;
      tracks.forEach(track => track.gapEnd() === undefined && track.release());
    }
  };

  const endIfFinished = () => {
    if (!tracks.every(track => track.isFinished())) {
      return;
    }
    finishedAt ??= Date.now();
    const lasts = defined(tracks.map(track => track.shownPosition()));
    const last = lasts.length > 0 ? Math.max(...lasts) : clock.position;
    const isSeen =
      onScreenMs === null ||
      sign * onScreenMs >= last - LAST_FRAME_MS * speed ||
      Date.now() - finishedAt > PLAYER_DELAY_MS;
    if (isSeen) {
      stop();
      tracks.forEach(track => track.isShowing() || track.showIfEmpty());
      emit({type: 'playbackEnded', time: sign * last});
    }
  };

  const tick = () => {
    const elapsedMs = Math.min(Date.now() - tickedAt, LONGEST_TICK_MS);
    tickedAt = Date.now();
    previousPosition = clock.position;
    if (!(paused && isCued)) {
      advance(elapsedMs);
    }
    if (!isCued) {
      cue();
    }
    if (isCued) {
      tracks.forEach(track => track.release());
    }
    const isStill = track =>
      !track.isReading() ||
      (track.isShowing() && track.horizon() >= clock.position);
    if (paused && isCued && tracks.every(isStill)) {
      tracks.forEach(track => track.showIfEmpty());
      stop();
    } else {
      endIfFinished();
    }
  };
  const timer = setInterval(tick, TICK_MS);

  const trackOf = tile => tracks.find(track => track.tile === tile);

  return {
    stop,
    time: () => onScreenMs ?? sign * clock.position,
    restart: () => isStopped || tracks.forEach(track => track.restart()),

    closeTile: tile => {
      const track = trackOf(tile);
      if (track) {
        track.stop();
        tracks.splice(tracks.indexOf(track), 1);
      }
      if (tracks.length === 0) {
        stop();
      }
    },

    onPlayerFailure: (tile, reason) =>
      isStopped || trackOf(tile)?.onPlayerFailure(reason),

    /** The readout follows the picture on the first tile that has one. */
    onPosition: (tile, seconds) => {
      const leading = tracks.find(track => track.isShowing());
      const time = leading?.tile === tile ? tile.recordedAt(seconds) : null;
      if (time !== null && time !== onScreenMs) {
        onScreenMs = time;
        emit({type: 'clock', time});
      }
    },
  };
};
