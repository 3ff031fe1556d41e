// The `moov` box that describes an MP4's tracks, and with it the head of a
// fragmented MP4.
import {concatBytes} from '../../net/bytes.js';
import {ascii, box, fullBox, u16, u32, zeros} from './boxes.js';

export const VIDEO_TRACK = 1;
export const AUDIO_TRACK = 2;
export const VIDEO_TICKS_PER_MS = 90;

const ONE = 0x10000; // in 16.16 fixed point
const FULL_VOLUME = 0x100;
const IDENTITY_MATRIX = u32(ONE, 0, 0, 0, ONE, 0, 0, 0, 0x40000000);
const UNDETERMINED_LANGUAGE = 0x55c4;
const ENABLED_IN_MOVIE = 3;
const DATA_IN_THIS_FILE = 1;
const SAMPLE_ENTRY_HEAD = [...zeros(6), ...u16(1)];

export const videoParts = ({
  sampleEntry,
  width,
  height,
  pixelWidth,
  configBox,
}) => ({
  id: VIDEO_TRACK,
  handler: 'vide',
  timescale: VIDEO_TICKS_PER_MS * 1000,
  volume: 0,
  size: u32(width * pixelWidth * ONE, height * ONE),
  mediaHeader: fullBox('vmhd', 1, zeros(8)),
  entry: box(
    sampleEntry,
    SAMPLE_ENTRY_HEAD,
    zeros(16),
    u16(width, height),
    u32(72 * ONE, 72 * ONE, 0), // dots an inch
    u16(1), // frames a sample
    zeros(32), // compressor name
    u16(24, 0xffff), // colour depth
    configBox,
    // Left out otherwise, since it would overrule a shape that the stream states.
    pixelWidth > 1 ? box('pasp', u32(pixelWidth, 1)) : [],
  ),
});

export const audioParts = ({sampleEntry, sampleRate, channels, configBox}) => ({
  id: AUDIO_TRACK,
  handler: 'soun',
  timescale: sampleRate,
  volume: FULL_VOLUME,
  size: zeros(8),
  mediaHeader: fullBox('smhd', 0, zeros(4)),
  entry: box(
    sampleEntry,
    SAMPLE_ENTRY_HEAD,
    zeros(8),
    u16(channels, 16, 0, 0, sampleRate, 0),
    configBox,
  ),
});

// The movie's own timescale is milliseconds.
const trak = (track, createdAt) => {
  const {id, handler, timescale, volume, size, mediaHeader, entry} = track;
  const {durationMs = 0, ticks = 0, edits = [], tables} = track;
  return box(
    'trak',
    fullBox(
      'tkhd',
      ENABLED_IN_MOVIE,
      u32(createdAt, createdAt, id, 0, durationMs, 0, 0, 0),
      u16(volume, 0),
      IDENTITY_MATRIX,
      size,
    ),
    edits,
    box(
      'mdia',
      fullBox(
        'mdhd',
        0,
        u32(createdAt, createdAt, timescale, ticks),
        u16(UNDETERMINED_LANGUAGE, 0),
      ),
      fullBox('hdlr', 0, u32(0), ascii(handler), zeros(13)),
      box(
        'minf',
        mediaHeader,
        box(
          'dinf',
          fullBox('dref', 0, u32(1), fullBox('url ', DATA_IN_THIS_FILE)),
        ),
        box('stbl', fullBox('stsd', 0, u32(1), entry), ...tables),
      ),
    ),
  );
};

/**
 * A track is its parts and its sample `tables`; in a file, also its `durationMs`,
 * the same in `ticks`, and `edits`. `createdAt` is in seconds since 1904.
 */
export const moov = (tracks, {createdAt = 0, extension = []}) =>
  box(
    'moov',
    fullBox(
      'mvhd',
      0,
      u32(createdAt, createdAt, 1000, tracks[0].durationMs ?? 0, ONE),
      u16(FULL_VOLUME),
      zeros(10),
      IDENTITY_MATRIX,
      zeros(24),
      u32(tracks.length + 1),
    ),
    ...tracks.map(track => trak(track, createdAt)),
    extension,
  );

const NO_SAMPLES = [
  fullBox('stts', 0, u32(0)),
  fullBox('stsc', 0, u32(0)),
  fullBox('stsz', 0, u32(0, 0)),
  fullBox('stco', 0, u32(0)),
];

/** Every duration is zero and there is no `mehd`, which is how players tell a live stream. */
export const initSegment = ({video, audio}) => {
  const tracks = [videoParts(video), ...(audio ? [audioParts(audio)] : [])];
  const extension = box(
    'mvex',
    ...tracks.map(({id}) => fullBox('trex', 0, u32(id, 1, 0, 0, 0))),
  );
  return concatBytes([
    box('ftyp', ascii('iso6'), u32(0), ascii('iso6iso5mp41')),
    moov(
      tracks.map(track => ({...track, tables: NO_SAMPLES})),
      {extension},
    ),
  ]);
};
