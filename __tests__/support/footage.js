// Disks and clips for the simulator, as playback tests need them.
import {copyFileSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {CLIPS_DIR, PICTURES} from '../../simulator/core/clips.js';

export const MIDNIGHT = Date.parse('2026-06-11T00:00Z');
export const NOON = MIDNIGHT + 12 * 3600000;

/** Simulator options for files `[start, end, channel?, kind?]`, in seconds from `originMs`. */
export const disk = (originMs, ...spans) => ({
  timeZone: 'UTC',
  footage: spans.map(([start, end, channel, kind = 'normal']) => ({
    startMs: originMs + start * 1000,
    endMs: originMs + end * 1000,
    channel,
    kind,
  })),
});

export const AN_HOUR = disk(NOON, [-1800, 1800]);

/** The `clip` quirk for a key frame every 20 frames at `fps`: 10 s apart at 2. */
export const slowClips = (t, fps) => {
  const folder = mkdtempSync(join(tmpdir(), 'dvr-clip-'));
  t.after(() => rmSync(folder, {recursive: true}));
  // The simulator knows a clip by its file name.
  const file = join(folder, 'clip.h264');
  copyFileSync(join(CLIPS_DIR, '01-sub.h264'), file);
  const clip = {...PICTURES.sub, file, fps};
  return {main: clip, sub: clip};
};

/** The pictures that are drawn, and not only decoded. */
export const watched = pictures => pictures.filter(({isHidden}) => !isHidden);

/** Each whole second from `originMs` that the pictures show, in order and without repeats. */
export const secondsShown = (pictures, originMs) =>
  watched(pictures)
    .map(({timeMs}) => Math.floor((timeMs - originMs) / 1000))
    .filter((second, index, all) => second !== all[index - 1]);

/** The most that any of `others` was away from a picture of `tile` when that was written. */
export const furthestApartMs = (tile, others) =>
  Math.max(
    ...watched(tile).flatMap(({writtenAt, timeMs}) =>
      others.map(other => {
        const beside = other.findLast(p => p.writtenAt <= writtenAt);
        return Math.abs((beside ?? other[0]).timeMs - timeMs);
      }),
    ),
  );

/** Footage passed for each unit of the player's time. */
export const speedOf = pictures => {
  const [first, last] = [pictures[0], pictures.at(-1)];
  return (last.timeMs - first.timeMs) / (last.outputMs - first.outputMs);
};
