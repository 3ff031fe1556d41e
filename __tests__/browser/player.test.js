// The browser's Player against the real loopback server, on awkward streams.
import assert from 'node:assert/strict';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {after, before, describe, test} from 'node:test';
import {launchBrowser} from '../support/browser.js';
import {bundle} from '../support/bundle.js';
import {openOutput, startServer} from '../support/mediaOutput.js';
import {skipWithout} from '../support/needs.js';
import {
  encodeTone,
  encodeVideo,
  interleave,
  looped,
} from '../support/testMedia.js';
import {until} from '../support/until.js';

const skip = skipWithout('chromium', 'ffmpeg', 'ffprobe');

describe('Player in a browser', {skip, concurrency: 3}, () => {
  let browser;
  let site;
  let script;
  let clip;
  let reordered;
  let h265;
  let tones;

  before(async () => {
    clip = encodeVideo().frames;
    reordered = encodeVideo({bFrames: 3}).frames;
    h265 = encodeVideo({codec: 'h265', count: 2}).frames;
    tones = ['aac', 'pcmu'].map(codec =>
      encodeTone({codec, hz: 440, seconds: 1}),
    );
    script = await bundle(new URL('playerPage.jsx', import.meta.url), {
      alias: {'react-native': 'react-native-web'},
      extensions: ['.web.js', '.web.jsx', '.js', '.jsx'],
    });
    site = createServer((request, response) => response.end());
    await once(site.listen(0, '127.0.0.1'), 'listening');
    browser = await launchBrowser();
  });
  after(async () => {
    await browser?.close();
    site?.close();
  });

  const open = async (t, {audio, firstFrames, ...props}) => {
    const allowOrigin = `http://127.0.0.1:${site.address().port}`;
    const stream = openOutput(startServer(t, {allowOrigin}), audio);
    const page = await browser.newPage();
    t.after(() => page.close());
    await page.goto(allowOrigin);
    await page.addScriptTag({content: script});
    stream.send(firstFrames);
    const source = await stream.source();
    const show = more =>
      page.evaluate(all => window.entry.show(all), {source, ...props, ...more});
    await show();
    let state;
    const waitFor = check =>
      until(
        async () => {
          state = await page.evaluate(() => window.entry.look());
          return check(state) && state;
        },
        () => state,
      );
    return {...stream, show, waitFor};
  };

  /** Sends the rest in real time once the player has the first frame. */
  const play = async (t, [first, ...rest], options) => {
    const player = await open(t, {firstFrames: [first], ...options});
    await player.waitFor(({ranges, pictures}) => ranges.length > 0 || pictures);
    player.sendPaced(rest, t.signal);
    return player;
  };

  const assertPlaysTo = async (player, seconds) => {
    const state = await player.waitFor(({position}) => position > seconds);
    assert.deepEqual(
      [state.pictures, state.failures, state.isLit, state.ranges.length],
      [1, [], true, 1],
    );
    return state;
  };

  const STREAMS = {
    'B-frames': () => looped(reordered, 2),
    'uneven timestamps': () =>
      looped(clip, 2).map((frame, at) => ({
        ...frame,
        timeMs: frame.timeMs + ((at * 17) % 39),
      })),
    'a second of lost frames': () =>
      looped(clip, 3).filter((_, at) => at < 28 || at >= 50),
    'one frame a second': () =>
      clip.slice(0, 6).map((frame, at) => ({...frame, timeMs: at * 1000})),
    'key frames only': () =>
      Array.from({length: 9}, (_, at) => ({
        ...clip[(at % 2) * 25],
        timeMs: at * 500,
        durationMs: 500,
      })),
    'a run of 1 ms frames': () =>
      looped(clip, 3).map((frame, at) =>
        at < 20
          ? {...frame, timeMs: at, durationMs: 1}
          : {...frame, timeMs: frame.timeMs - 780},
      ),
  };
  for (const [name, frames] of Object.entries(STREAMS)) {
    test(`plays ${name}`, async t => {
      await assertPlaysTo(await play(t, frames()), 3);
    });
  }

  ['AAC', 'G.711'].forEach((name, index) => {
    test(`plays ${name}, and goes on when it falls quiet`, async t => {
      const {track, frames} = tones[index];
      const all = interleave(looped(clip, 2), frames);
      const player = await play(t, all, {audio: track, muted: false});
      assert.ok((await assertPlaysTo(player, 3)).audioBytes > 0);
    });
  });

  test('shows a half-width 1080N picture at full width', async t => {
    const {frames} = encodeVideo({size: '960x1080', count: 1});
    const player = await open(t, {firstFrames: frames});
    const {size} = await player.waitFor(({pictures}) => pictures === 1);
    assert.equal(size, '1920x1080');
  });

  test('shows a lone frame while paused, and moves when told', async t => {
    const {track} = tones[1];
    const player = await open(t, {
      firstFrames: [reordered[0]],
      audio: track,
      paused: true,
    });
    await player.waitFor(({pictures, isLit}) => pictures === 1 && isLit);
    player.send(reordered.slice(1, 25));
    const held = await player.waitFor(({ranges}) => ranges[0][1] > 0.7);
    assert.ok(!held.position);
    await player.show({paused: false});
    player.sendPaced(looped(reordered, 2).slice(25), t.signal);
    await assertPlaysTo(player, 1);
  });

  test('jumps to the newest frames after a stall, and lets old ones go', async t => {
    const player = await play(t, clip.slice(0, 25));
    await assertPlaysTo(player, 0.7);
    const burst = looped(clip, 50).slice(25);
    player.send(burst.slice(0, -25));
    await assertPlaysTo(player, 97);
    player.send(burst.slice(-25));
    await player.waitFor(({ranges}) => ranges[0][0] > 70);
  });

  test('goes on between key frames once a slow stream has run dry', async t => {
    const {frames} = encodeVideo({size: '640x360', fps: 10, count: 22});
    const player = await play(t, frames.slice(0, 10));
    await player.waitFor(
      ({position, isWaiting}) => position > 0.5 && isWaiting,
    );
    await player.sendPaced(frames.slice(10));
    await assertPlaysTo(player, 1.4);
  });

  test('reports a codec that the browser lacks, and no picture', async t => {
    const player = await open(t, {firstFrames: h265});
    const state = await player.waitFor(({failures}) => failures.length > 0);
    assert.deepEqual(
      [state.failures, state.pictures],
      [['unsupportedCodec'], 0],
    );
  });

  test('reports a stream that breaks off', async t => {
    const player = await play(t, clip.slice(0, 25));
    await assertPlaysTo(player, 0.5);
    player.output.close();
    const state = await player.waitFor(({failures}) => failures.length > 0);
    assert.deepEqual(state.failures, ['stalled']);
  });
});
