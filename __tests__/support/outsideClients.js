// A simulator seen through clients that nobody here wrote: curl and ffmpeg.
import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {findProgram} from '../../scripts/findProgram.js';
import {readStamps} from '../../simulator/frameStamp.js';
import {startSimulator} from '../../simulator/index.js';
import {skipWithout} from './needs.js';

export const skipWithoutClients = skipWithout('curl', 'ffmpeg', 'ffprobe');

/** 00:30 on 1 March in Seoul, where these recorders stand. */
export const HALF_PAST = Date.parse('2026-03-01T00:30:00+09:00');

const run = (program, args, input) => {
  const running = promisify(execFile)(findProgram(program), args, {
    encoding: 'buffer',
    maxBuffer: Infinity,
  });
  // A reader may have seen enough before its input ends.
  running.child.stdin.on('error', () => {}).end(input);
  return running;
};

const inputArgs = input =>
  typeof input === 'string'
    ? [
        [
          '-v',
          'error',
          '-rtsp_transport',
          'tcp',
          '-analyzeduration',
          '300000',
          '-i',
          input,
        ],
      ]
    : [['-v', 'error', '-i', '-'], input];

/** The codecs that ffprobe finds at an RTSP address or in bytes. */
export const probeCodecs = async input => {
  const [args, bytes] = inputArgs(input);
  const query = '-fpsprobesize 0 -show_entries stream=codec_name -of csv=p=0';
  const {stdout} = await run('ffprobe', [...args, ...query.split(' ')], bytes);
  return stdout.toString().match(/\w+/g);
};

/** The stamps of the first pictures, and what the decoder had to complain of. */
export const decodePictures = async (input, count) => {
  const [args, bytes] = inputArgs(input);
  const outputs = `-frames:v ${count} -map 0:v -c copy -f rawvideo - -frames:v ${count} -an -f null -`;
  const {stdout, stderr} = await run(
    'ffmpeg',
    [...args, ...outputs.split(' ')],
    bytes,
  );
  return {stamps: readStamps(stdout), complaints: stderr.toString()};
};

export const startForClients = async (t, type, {quirks, ...options} = {}) => {
  const simulator = await startSimulator({
    type,
    channels: [1, 2, 5],
    password: 'pw',
    timeZone: 'Asia/Seoul',
    now: HALF_PAST + 3600000,
    footage: [
      {startMs: HALF_PAST, endMs: HALF_PAST + 8000},
      {startMs: HALF_PAST + 8000, endMs: HALF_PAST + 12000, kind: 'event'},
    ],
    quirks: {keyFrameOnOpen: true, ...quirks},
    ...options,
  });
  t.after(simulator.close);

  /** `more` are curl's own arguments. A later `--user` wins. */
  const curl = async (path, ...more) => {
    const {stdout, stderr} = await run('curl', [
      ...'--silent --globoff --noproxy * --digest --user admin:pw'.split(' '),
      ...['--write-out', '%{stderr}%{http_code}', ...more],
      `http://127.0.0.1:${simulator.port}${path}`,
    ]);
    return {status: Number(stderr), bytes: stdout, text: stdout.toString()};
  };
  const rtspUrl = path =>
    `rtsp://admin:pw@127.0.0.1:${simulator.streamPort}${path}`;
  return {...simulator, curl, rtspUrl};
};
