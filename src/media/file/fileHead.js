// What goes before a file's samples: its type, and the index of every sample.
import {concatBytes, viewOf} from '../../net/bytes.js';
import {ascii, box, fullBox, u32} from '../mp4/boxes.js';
import {audioParts, moov, videoParts} from '../mp4/initSegment.js';

// The usual frame rates are whole numbers of these, and a day fits in 32 bits.
const VIDEO_TICKS_PER_MS = 30;
const SECONDS_FROM_1904_TO_1970 = 2082844800;
const NORMAL_RATE = 0x10000;
const WORD = 2 ** 32;
// Under this, the samples and any index fit within 32-bit offsets.
const LARGEST_SMALL_FILE_BYTES = WORD - 2 ** 28;

/**
 * @typedef {object} SampleList One track's samples, in decode order.
 * @property {number[]} sizes
 * @property {{offset: number, count: number}[]} chunks Offsets count from the file's first sample.
 * @property {number[]} [timesMs] When each picture shows.
 * @property {number[]} [keyNumbers] From 1.
 */

const words = values => {
  const bytes = new Uint8Array(values.length * 4);
  const view = viewOf(bytes);
  values.forEach((value, index) => view.setUint32(index * 4, value));
  return bytes;
};

const table = (type, wordsPerRow, values) =>
  fullBox(type, 0, u32(values.length / wordsPerRow), words(values));

const wide = value => [Math.floor(value / WORD), value % WORD];

/** A count and a value for each run of equal values. */
const runsOf = values => {
  const runs = [];
  for (const value of values) {
    if (runs[runs.length - 1] === value) {
      runs[runs.length - 2] += 1;
    } else {
      runs.push(1, value);
    }
  }
  return runs;
};

const placeTables = ({sizes, chunks}, {headBytes, isLarge}) => {
  const offsets = chunks.map(({offset}) => headBytes + offset);
  const layouts = chunks.flatMap(({count}, index) =>
    count === chunks[index - 1]?.count ? [] : [index + 1, count, 1],
  );
  return [
    table('stsc', 3, layouts),
    fullBox('stsz', 0, u32(0, sizes.length), words(sizes)),
    isLarge
      ? table('co64', 2, offsets.flatMap(wide))
      : table('stco', 1, offsets),
  ];
};

/** Starts the track that many ticks in. */
const editsFor = (durationMs, delayTicks) =>
  box('edts', table('elst', 3, [durationMs, delayTicks, NORMAL_RATE]));

const videoTrack = ({track, samples}, durationMs) => {
  const shows = Float64Array.from(samples.timesMs, ms =>
    Math.round(ms * VIDEO_TICKS_PER_MS),
  );
  // B-frames are decoded in the order sent, at the times at which pictures show.
  const decodes = shows.slice().sort();
  const delay = decodes.reduce(
    (most, time, index) => Math.max(most, time - shows[index]),
    0,
  );
  const ticks = Math.max(
    durationMs * VIDEO_TICKS_PER_MS,
    decodes[decodes.length - 1] + 1,
  );
  const durations = decodes.map(
    (time, index) => (decodes[index + 1] ?? ticks) - time,
  );
  const lateness = shows.map((time, index) => time + delay - decodes[index]);
  return {
    ...videoParts(track),
    timescale: VIDEO_TICKS_PER_MS * 1000,
    ticks,
    edits: editsFor(durationMs, delay),
    timeTables: [
      table('stts', 2, runsOf(durations)),
      delay > 0 ? table('ctts', 2, runsOf(lateness)) : [],
      table('stss', 1, samples.keyNumbers),
    ],
    samples,
  };
};

const audioTrack = ({track, delaySamples, samples}, durationMs) => ({
  ...audioParts(track),
  ticks: samples.sizes.length * track.samplesPerFrame,
  edits: editsFor(durationMs, delaySamples),
  timeTables: [table('stts', 2, [samples.sizes.length, track.samplesPerFrame])],
  samples,
});

/** `video` and `audio` are `{track, samples}`. `createdAt` is in epoch milliseconds. */
export const fileHead = ({video, audio, dataBytes, durationMs, createdAt}) => {
  const isLarge = dataBytes > LARGEST_SMALL_FILE_BYTES;
  const tracks = [
    videoTrack(video, durationMs),
    ...(audio ? [audioTrack(audio, durationMs)] : []),
  ];
  const build = headBytes =>
    concatBytes([
      box('ftyp', ascii('isom'), u32(512), ascii('isomiso2mp41mp42')),
      moov(
        tracks.map(({timeTables, samples, ...track}) => ({
          ...track,
          durationMs,
          tables: [
            ...timeTables,
            ...placeTables(samples, {headBytes, isLarge}),
          ],
        })),
        {createdAt: Math.floor(createdAt / 1000) + SECONDS_FROM_1904_TO_1970},
      ),
      u32(isLarge ? 1 : dataBytes + 8),
      ascii('mdat'),
      isLarge ? u32(...wide(dataBytes + 16)) : [],
    ]);
  // The offsets depend on the head's size, which does not depend on them.
  return build(build(0).length);
};
