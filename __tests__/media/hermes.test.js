// The video path in the phone's JavaScript engine.
import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {mkdtemp, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {test} from 'node:test';
import {promisify} from 'node:util';
import {PROJECT} from '../support/bundle.js';
import {HERMES_COMPILER, skipWithoutHermes} from '../support/hermes.js';
import {skipWithout} from '../support/needs.js';
import {
  playInHermes,
  playInNode,
  recordRtsp,
} from '../support/scriptedPhone/index.js';
import {decodeAudio, pictureChecksums, pitchOf} from '../support/testMedia.js';

const skip = skipWithoutHermes || skipWithout('ffmpeg');
const run = (program, ...args) =>
  promisify(execFile)(program, args, {cwd: PROJECT});

const STREAMS = {
  'H.264 with B-frames and G.711': '-c:v libx264 -bf 2 -c:a pcm_alaw',
  'H.265 and AAC': '-c:v libx265 -x265-params log-level=none -c:a aac',
};

for (const [name, codecs] of Object.entries(STREAMS)) {
  test(
    `${name} go from RTSP to the same MP4 in Hermes as in Node`,
    {skip},
    async () => {
      const inputs =
        '-f lavfi -i testsrc2=size=320x180 -f lavfi -i sine=500:r=8000';
      const {sdp, packets} = await recordRtsp(
        `${inputs} -t 3 -g 100 ${codecs}`.split(' '),
      );
      // Reads that end anywhere in a packet.
      const all = Buffer.concat(packets);
      const reads = Array.from(
        {length: Math.ceil(all.length / 997)},
        (_, index) =>
          Uint8Array.from(all.subarray(index * 997, (index + 1) * 997)),
      );
      const input = {sdp, reads, audio: true, keepsOutput: true};
      const inHermes = Buffer.from((await playInHermes(input)).response);
      assert.ok(inHermes.equals((await playInNode(input)).response));

      const file = inHermes.subarray(inHermes.indexOf('\r\n\r\n') + 4);
      assert.equal(new Set(pictureChecksums(file)).size, 75);
      const pitch = pitchOf(decodeAudio(file).subarray(8000, 16000), 8000);
      assert.ok(Math.abs(pitch - 500) < 5, `${pitch} Hz`);
    },
  );
}

for (const platform of ['android', 'ios']) {
  test(
    `the ${platform} bundle compiles to Hermes bytecode`,
    {skip: skipWithoutHermes},
    async t => {
      const folder = await mkdtemp(join(tmpdir(), 'bundle-'));
      t.after(() => rm(folder, {recursive: true}));
      const script = join(folder, 'index.js');
      const bytecode = join(folder, 'index.hbc');
      await run(
        process.execPath,
        ...'node_modules/react-native/cli.js bundle --entry-file index.js'.split(
          ' ',
        ),
        ...['--platform', platform, '--dev', 'false', '--minify', 'false'],
        ...['--bundle-output', script],
      );
      await run(
        HERMES_COMPILER,
        '-O0',
        '-w',
        '-emit-binary',
        '-out',
        bytecode,
        script,
      );

      const compiled = await readFile(bytecode);
      for (const text of [
        'TcpSockets',
        'QuickBase64',
        'RCTVideo',
        '#EXT-X-TARGETDURATION',
        'optimizeForLatency:',
      ]) {
        assert.ok(compiled.includes(text), `${text} is missing`);
      }
      assert.ok(!compiled.includes('CanvasPlayer'), 'holds the browser player');
    },
  );
}
