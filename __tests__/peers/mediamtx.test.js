// `dvr-viewer save` against an RTSP server that nobody here wrote.
import assert from 'node:assert/strict';
import {execFile, execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, before, describe, test} from 'node:test';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {startMediaMtx} from '../support/mediamtx.js';
import {skipWithout} from '../support/needs.js';
import {decodeAudio, pictureChecksums, pitchOf} from '../support/testMedia.js';

const PROGRAM = fileURLToPath(
  new URL('../../bin/dvr-viewer.js', import.meta.url),
);
const PASSWORD = 'p@ss#1&x=+';
const X264 = '-c:v libx264 -preset veryfast -sc_threshold 0';
const X265 =
  '-c:v libx265 -preset ultrafast -x265-params log-level=none:open-gop=0';
const CAMERAS = [
  {
    path: 'h264-aac',
    video: `${X264} -bf 0 -slices 3`,
    audio: 'aac',
    rate: 16000,
    hz: 440,
  },
  {
    path: 'h265-pcma',
    video: `${X265} -bf 0`,
    audio: 'pcm_alaw',
    rate: 8000,
    hz: 600,
  },
  {
    path: 'h264-b-frames-pcmu',
    video: `${X264} -bf 2`,
    audio: 'pcm_mulaw',
    rate: 8000,
    hz: 800,
  },
];

describe(
  'MediaMTX',
  {skip: skipWithout('mediamtx', 'ffmpeg'), concurrency: true},
  () => {
    let server, folder;
    before(async () => {
      folder = mkdtempSync(join(tmpdir(), 'dvr-save-'));
      server = await startMediaMtx({password: PASSWORD});
    });
    after(async () => {
      await server?.close();
      rmSync(folder, {recursive: true});
    });

    const save = (path, password) => {
      const device = `--type rtsp --user admin --host 127.0.0.1 --port ${server.port} --main-path /${path}`;
      const args = `save ${device} --channel 1 --seconds 3 --out ${path}.mp4`;
      return promisify(execFile)(
        process.execPath,
        [PROGRAM, ...args.split(' ')],
        {
          cwd: folder,
          env: {...process.env, DVR_PASSWORD: password},
        },
      );
    };

    for (const {path, video, audio, rate, hz} of CAMERAS) {
      test(`${path}: the saved pictures are the source's, and the tone is ${hz} Hz`, async () => {
        const clip = join(folder, `${path}.mkv`);
        const encode = `-v error -f lavfi -i testsrc2=size=320x180:rate=25 -frames:v 50 ${video} -g 25`;
        execFileSync('ffmpeg', [...encode.split(' '), clip]);
        const tone = `-re -f lavfi -i sine=${hz}:r=${rate}:samples_per_frame=320 -c:v copy -c:a ${audio}`;
        await server.publish(path, [
          '-re',
          '-stream_loop',
          '-1',
          '-i',
          clip,
          ...tone.split(' '),
        ]);

        await save(path, PASSWORD);
        const file = readFileSync(join(folder, `${path}.mp4`));
        const source = pictureChecksums(readFileSync(clip));
        const saved = pictureChecksums(file);
        assert.ok(saved.length >= 70, `${saved.length} pictures`);
        // The cut at the end can fall between a picture and the B-frames before it.
        const compared = saved.slice(0, 70);
        const first = source.indexOf(saved[0]);
        assert.deepEqual(
          compared,
          compared.map((_, index) => source[(first + index) % source.length]),
        );
        const middle = decodeAudio(file).subarray(rate, rate * 2);
        assert.ok(
          Math.abs(pitchOf(middle, rate) - hz) < 10,
          `${pitchOf(middle, rate)} Hz`,
        );
      });
    }

    test('a wrong password is named, and tried once', async () => {
      const {code, stdout} = await save('refused', 'wrong').catch(
        error => error,
      );
      assert.equal(code, 1);
      assert.equal(JSON.parse(stdout).error, 'authFailed');
      assert.equal(
        server.log().match(/closed: authentication failed/g).length,
        1,
      );
    });
  },
);
