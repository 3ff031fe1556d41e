// What is on a recorder's disk: files `{channel, startMs, endMs, kind}`, oldest
// first, that never reach past the recorder's clock.
import {createHash} from 'node:crypto';
import {DAY_MS, HOUR_MS} from './localClock.js';

const DAYS_KEPT = 35;
const EMPTY_DAYS_AGO = [3, 9, 10, 17, 26];
const UNBROKEN_HOURS = 2;
// Cuts fall on the clips' key frames.
const CUT_MS = 2000;

// An hour is one file, is missing, or has an event or a gap inside it.
const filesOfHour = (channel, hourMs, allowsGaps) => {
  const [luck, where, length] = createHash('sha1')
    .update(`${channel}/${hourMs}`)
    .digest();
  const cutMs = hourMs + (60 + where * 4) * CUT_MS;
  const resumeMs = cutMs + (90 + length) * CUT_MS;
  const file = (startMs, endMs, kind = 'normal') => ({
    channel,
    startMs,
    endMs,
    kind,
  });
  const around = [file(hourMs, cutMs), file(resumeMs, hourMs + HOUR_MS)];
  if (luck < 90) {
    return [around[0], file(cutMs, resumeMs, 'event'), around[1]];
  }
  if (allowsGaps && luck < 130) {
    return luck < 110 ? around : [];
  }
  return [file(hourMs, hourMs + HOUR_MS)];
};

export const createFootage = ({given, localClock, now}) => {
  const bootMs = now();
  const today = localClock.dayNumber(bootMs);
  const firstHourMs = Math.floor(bootMs / DAY_MS - DAYS_KEPT) * DAY_MS;
  const disks = new Map();

  const isEmptyDay = ms =>
    EMPTY_DAYS_AGO.includes(today - localClock.dayNumber(ms));

  const recordUpToNow = (channel, disk) => {
    for (; disk.nextHourMs <= now(); disk.nextHourMs += HOUR_MS) {
      const hourMs = disk.nextHourMs;
      if (!isEmptyDay(hourMs) && !isEmptyDay(hourMs + HOUR_MS - 1)) {
        const allowsGaps = hourMs + (UNBROKEN_HOURS + 1) * HOUR_MS <= bootMs;
        disk.files.push(...filesOfHour(channel, hourMs, allowsGaps));
      }
    }
  };

  const givenFiles = channel =>
    given
      .filter(file => (file.channel ?? channel) === channel)
      .map(file => ({kind: 'normal', ...file, channel}))
      .sort((a, b) => a.startMs - b.startMs);

  const filesOf = channel => {
    if (!disks.has(channel)) {
      disks.set(
        channel,
        given
          ? {files: givenFiles(channel), nextHourMs: Infinity}
          : {files: [], nextHourMs: firstHourMs},
      );
    }
    const disk = disks.get(channel);
    recordUpToNow(channel, disk);
    return disk.files;
  };

  /** The whole files that overlap the range. */
  const files = (channel, fromMs = -Infinity, untilMs = Infinity) => {
    const edgeMs = Math.floor(now() / 1000) * 1000;
    return filesOf(channel)
      .filter(file => file.startMs < Math.min(untilMs, edgeMs))
      .filter(file => Math.min(file.endMs, edgeMs) > fromMs)
      .map(file => (file.endMs > edgeMs ? {...file, endMs: edgeMs} : file));
  };

  return {
    files,
    /** The file that holds this time, else the next one. */
    fileFrom: (channel, timeMs) => files(channel, timeMs)[0],
    fileBefore: (channel, timeMs) => files(channel, -Infinity, timeMs).at(-1),

    /** Those files joined into unbroken `{startMs, endMs}`. */
    stretches(channel, fromMs, untilMs) {
      const joined = [];
      for (const {startMs, endMs} of files(channel, fromMs, untilMs)) {
        const last = joined.at(-1);
        if (last?.endMs >= startMs) {
          last.endMs = Math.max(last.endMs, endMs);
        } else {
          joined.push({startMs, endMs});
        }
      }
      return joined;
    },

    /** The local days of a month (from 1) that have footage. */
    days(channel, year, month) {
      const midnight = day => localClock.fromParts({year, month, day});
      const length = new Date(Date.UTC(year, month, 0)).getUTCDate();
      return Array.from({length}, (_, index) => index + 1).filter(
        day => files(channel, midnight(day), midnight(day + 1)).length > 0,
      );
    },
  };
};
