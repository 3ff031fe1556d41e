// Makes frames with ffmpeg, and reads media back with it.
import {execFileSync} from 'node:child_process';
import {AAC_FRAME_SAMPLES, splitAdts} from '../../src/net/aac.js';
import {splitAnnexB} from '../../src/net/videoFrames.js';

const QUIET = ['-v', 'error'];
const words = text => text.split(' ').filter(Boolean);

const run = (program, args, input) =>
  execFileSync(program, [...QUIET, ...words(args)], {
    input,
    maxBuffer: Infinity,
  });

const ENCODERS = {
  h264: '-c:v libx264 -preset veryfast -sc_threshold 0',
  h265: '-c:v libx265 -preset ultrafast -x265-params log-level=none:scenecut=0:open-gop=0',
};

const readPackets = file =>
  JSON.parse(run('ffprobe', '-select_streams v -show_packets -of json -', file))
    .packets;

const checksumsIn = report =>
  String(report)
    .split('\n')
    .filter(line => /^\d/.test(line))
    .map(line => line.split(', ').at(-1));

const CHECKSUM_ARGS = '-map 0:v -vsync passthrough -f framemd5 -';

/** The checksum of each picture in a file's bytes, in presentation order. */
export const pictureChecksums = file =>
  checksumsIn(run('ffmpeg', `-i - ${CHECKSUM_ARGS}`, file));

/** Each picture's presentation time in ms, sorted, from the first picture. */
export const pictureTimes = file => {
  const times = readPackets(file).map(({pts_time: time}) => time * 1000);
  return times.sort((a, b) => a - b).map(time => time - times[0]);
};

/** The shape in which a player shows the file, such as `16:9`. */
export const shownShape = file =>
  JSON.parse(run('ffprobe', '-show_streams -of json -', file)).streams[0]
    .display_aspect_ratio;

/** A test pattern as `{frames, checksums}`. `extra` goes to the encoder. */
export const encodeVideo = ({
  codec = 'h264',
  size = '160x90',
  fps = 25,
  count = 50,
  gop = 25,
  bFrames = 0,
  extra = '',
} = {}) => {
  const file = run(
    'ffmpeg',
    `-f lavfi -i testsrc2=size=${size}:rate=${fps} -frames:v ${count} ` +
      `${ENCODERS[codec]} -g ${gop} -bf ${bFrames} ${extra} -f mpegts -`,
  );
  const data = run('ffmpeg', '-i - -map 0:v -c copy -f data -', file);
  let at = 0;
  const frames = readPackets(file).map(packet => ({
    kind: 'video',
    codec,
    nals: splitAnnexB(data.subarray(at, (at += Number(packet.size)))),
    key: packet.flags.includes('K'),
    timeMs: packet.pts / 90,
  }));
  const startMs = frames[0].timeMs;
  return {
    frames: frames.map(frame => ({...frame, timeMs: frame.timeMs - startMs})),
    checksums: pictureChecksums(file),
  };
};

const RAW_AUDIO = {pcmu: 'mulaw', pcma: 'alaw', aac: 'adts'};
const G711_PACKET_SAMPLES = 320;

/** A sine wave as `{track, frames}`, with the bytes that ffmpeg wrote as `raw`. */
export const encodeTone = ({
  codec,
  hz,
  seconds,
  sampleRate = 8000,
  channels = 1,
}) => {
  const raw = run(
    'ffmpeg',
    `-f lavfi -i sine=${hz}:r=${sampleRate}:d=${seconds} -ac ${channels} ` +
      `-f ${RAW_AUDIO[codec]} -`,
  );
  const timed = (packets, samplesEach) =>
    packets.map((data, index) => ({
      kind: 'audio',
      data,
      timeMs: (index * samplesEach * 1000) / sampleRate,
    }));
  if (codec === 'aac') {
    const {track, frames} = splitAdts(raw);
    return {track, frames: timed(frames, AAC_FRAME_SAMPLES), raw};
  }
  const size = G711_PACKET_SAMPLES * channels;
  const packets = Array.from({length: raw.length / size}, (_, index) =>
    raw.subarray(index * size, (index + 1) * size),
  );
  const track = {codec, sampleRate, channels};
  return {track, frames: timed(packets, G711_PACKET_SAMPLES), raw};
};

/** A file's audio as 16-bit samples. `inputArgs` describe a raw input. */
export const decodeAudio = (file, inputArgs = '') => {
  const args = `-xerror -err_detect crccheck+explode ${inputArgs} -i - -vn -f s16le -`;
  return new Int16Array(Uint8Array.from(run('ffmpeg', args, file)).buffer);
};

/** The pitch of a mono sine wave, by how often it rises through zero. */
export const pitchOf = (samples, sampleRate) => {
  const rises = samples.filter(
    (value, at) => value >= 0 && samples[at - 1] < 0,
  );
  return (rises.length * sampleRate) / samples.length;
};

/** Video and audio frames in the order that a recorder would send them. */
export const interleave = (video, audio) => {
  const waiting = [...audio];
  return video
    .flatMap(frame => {
      const due = waiting.filter(({timeMs}) => timeMs < frame.timeMs);
      return [...waiting.splice(0, due.length), frame];
    })
    .concat(waiting);
};

export const shifted = (frames, byMs) =>
  frames.map(frame => ({...frame, timeMs: frame.timeMs + byMs}));

/** A clip of whole GOPs, `times` over, on one timeline. */
export const looped = (frames, times, frameMs = 40) =>
  Array.from({length: times}, (_, turn) =>
    shifted(frames, turn * frames.length * frameMs),
  ).flat();
