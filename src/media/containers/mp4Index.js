// The index of an MP4 file (ISO/IEC 14496-12): its tracks, and where each sample lies.
import {aacTrack} from '../../net/aac.js';
import {toText, viewOf} from '../../net/bytes.js';
import {unknownCodec} from './unknownCodec.js';
import {createSampleFramer, malformed} from './samples.js';

const VIDEO_ENTRIES = {
  avc1: ['h264', 'avcC'],
  avc3: ['h264', 'avcC'],
  hvc1: ['h265', 'hvcC'],
  hev1: ['h265', 'hvcC'],
};
const VIDEO_ENTRY_BYTES = 78;
const AUDIO_ENTRY_BYTES = 28;
const MOST_SAMPLES = 1000000;
// The descriptors around an AudioSpecificConfig, and the fields that open each.
const DESCRIPTOR_FIELD_BYTES = [3, 13, 0];

export const typeOf = box => toText(box.subarray(4, 8), 'latin1');

const boxesIn = bytes => {
  const boxes = [];
  for (let rest = bytes; rest.length >= 8;) {
    const size = viewOf(rest).getUint32(0);
    if (size < 8 || size > rest.length) {
      throw malformed('MP4 box');
    }
    boxes.push({type: typeOf(rest), body: rest.subarray(8, size)});
    rest = rest.subarray(size);
  }
  return boxes;
};

const all = (bytes, type) =>
  boxesIn(bytes)
    .filter(box => box.type === type)
    .map(({body}) => body);

const find = (bytes, path) =>
  path
    .split('/')
    .reduce((parent, type) => parent && all(parent, type)[0], bytes);

/** Reads a box's 32-bit fields in turn, after its version and flags. */
const fieldsOf = box => {
  const view = viewOf(box);
  let at = 0;
  const next = () => view.getUint32((at += 4));
  const long = () => next() * 2 ** 32 + next();
  return {
    next,
    long,
    has: flag => (view.getUint32(0) & flag) !== 0,
  };
};

const repeat = (count, read) => {
  if (count > MOST_SAMPLES) {
    throw malformed('MP4 table');
  }
  return Array.from({length: count}, read);
};

const table = (box, readRow) => {
  const fields = box && fieldsOf(box);
  return box ? repeat(fields.next(), () => readRow(fields)) : [];
};

/** For a table of `[count, value]` runs, gives a function that yields one value a call. */
const runsOf = box => {
  const runs = table(box, ({next}) => ({left: next(), value: next() | 0}));
  let at = 0;
  return () => {
    while (runs[at] && runs[at].left-- === 0) {
      at++;
    }
    return runs[at]?.value ?? 0;
  };
};

/** The field after the two dates of a track's or a medium's header. */
const afterDates = box => viewOf(box).getUint32(box[0] === 1 ? 20 : 12);

const readAudioConfig = esds => {
  let at = 4;
  for (const fieldBytes of DESCRIPTOR_FIELD_BYTES) {
    do {
      at++;
    } while (esds[at] >= 0x80);
    at += 1 + fieldBytes;
  }
  return esds.subarray(at, at + esds[at - 1]);
};

const readFormat = stbl => {
  const [{type, body} = {}] = boxesIn(find(stbl, 'stsd').subarray(8));
  if (VIDEO_ENTRIES[type]) {
    const [codec, record] = VIDEO_ENTRIES[type];
    return {
      toFrame: createSampleFramer(
        codec,
        find(body.subarray(VIDEO_ENTRY_BYTES), record),
      ),
    };
  }
  const esds =
    type === 'mp4a' && find(body.subarray(AUDIO_ENTRY_BYTES), 'esds');
  return {audio: esds && aacTrack(readAudioConfig(esds))};
};

const placeSample = (track, {offset, size, ticks, delayTicks}) => {
  const timeMs = ((track.ticks + delayTicks) * 1000) / track.timescale;
  track.ticks += ticks;
  return {track, offset, size, timeMs};
};

const tableSamples = (track, stbl) => {
  const sizes = fieldsOf(find(stbl, 'stsz'));
  const commonSize = sizes.next();
  const nextTicks = runsOf(find(stbl, 'stts'));
  const nextDelay = runsOf(find(stbl, 'ctts'));
  const chunkRuns = table(find(stbl, 'stsc'), ({next}) => [
    next(),
    next(),
    next(),
  ]);
  const chunks = [
    ...table(find(stbl, 'stco'), ({next}) => next()),
    ...table(find(stbl, 'co64'), ({long}) => long()),
  ];
  let chunk = 0;
  let run = 0;
  let leftInChunk = 0;
  let offset = 0;
  return repeat(sizes.next(), () => {
    if (leftInChunk === 0) {
      offset = chunks[chunk++];
      run += chunkRuns[run + 1]?.[0] === chunk ? 1 : 0;
      leftInChunk = chunkRuns[run][1];
    }
    const size = commonSize || sizes.next();
    leftInChunk--;
    offset += size;
    return placeSample(track, {
      offset: offset - size,
      size,
      ticks: nextTicks(),
      delayTicks: nextDelay(),
    });
  });
};

/** `{tracks, samples}`. A fragmented file has no samples here. */
export const readMovie = moov => {
  const defaults = all(find(moov, 'mvex') ?? new Uint8Array(0), 'trex').map(
    box => repeat(4, fieldsOf(box).next),
  );
  const parts = all(moov, 'trak').map(trak => {
    const id = afterDates(find(trak, 'tkhd'));
    const stbl = find(trak, 'mdia/minf/stbl');
    const [, , usualTicks, usualSize] =
      defaults.find(([each]) => each === id) ?? [];
    const timescale = afterDates(find(trak, 'mdia/mdhd'));
    const track = {
      id,
      timescale,
      usualTicks,
      usualSize,
      ticks: 0,
      ...readFormat(stbl),
    };
    // A track of plain samples can list millions, none of which would be played.
    const isPlayed = track.toFrame || track.audio;
    return {track, samples: isPlayed ? tableSamples(track, stbl) : []};
  });
  if (!parts.some(({track}) => track.toFrame)) {
    throw unknownCodec();
  }
  return {
    tracks: parts.map(({track}) => track),
    samples: parts.flatMap(({samples}) => samples),
  };
};

/** A fragment may say when it starts, which shows a gap before it. */
const moveToStatedTime = (track, tfdt) => {
  if (tfdt) {
    const ticks = fieldsOf(tfdt)[tfdt[0] === 1 ? 'long' : 'next']();
    track.firstTicks ??= ticks - track.ticks;
    track.ticks = ticks - track.firstTicks;
  }
};

/** The samples of a fragment whose box starts at `moofOffset` in the file. */
export const readFragment = (moof, moofOffset, tracks) => {
  let offset = moofOffset;
  return all(moof, 'traf').flatMap(traf => {
    const header = fieldsOf(find(traf, 'tfhd'));
    const id = header.next();
    const track = tracks.find(each => each.id === id);
    const impliedBase = header.has(0x20000) ? moofOffset : offset;
    const base = header.has(0x1) ? header.long() : impliedBase;
    const [, usualTicks = track.usualTicks, usualSize = track.usualSize] = [
      0x2, 0x8, 0x10,
    ].map(flag => (header.has(flag) ? header.next() : undefined));
    offset = base;
    moveToStatedTime(track, find(traf, 'tfdt'));
    return all(traf, 'trun').flatMap(trun => {
      const {next, has} = fieldsOf(trun);
      const optional = flag => (has(flag) ? next() : undefined);
      const count = next();
      const [dataOffset] = [0x1, 0x4].map(optional);
      offset = dataOffset === undefined ? offset : base + (dataOffset | 0);
      return repeat(count, () => {
        const [ticks = usualTicks, size = usualSize, , delay] = [
          0x100, 0x200, 0x400, 0x800,
        ].map(optional);
        offset += size;
        return placeSample(track, {
          offset: offset - size,
          size,
          ticks,
          delayTicks: delay | 0,
        });
      });
    });
  });
};
