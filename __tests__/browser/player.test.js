// The frame player on the phone's page and the real loopback server, on awkward streams.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {after, before, describe, test} from 'node:test';
import {buildPlayerScript} from '../../scripts/playerScript.js';
import {writeStamp} from '../../simulator/frameStamp.js';
import {describeVideo} from '../../src/media/codecs/videoTrack.js';
import {UNIT_RULES} from '../../src/net/video/units.js';
import {holdFramesAsApple} from '../support/appleDecoder.js';
import {openOutput, startReading, startServer} from '../support/mediaOutput.js';
import {skipWithout} from '../support/needs.js';
import {openPlayerPage} from '../support/playerOnPage.js';
import {followFrames, stampIn} from '../support/shownFootage.js';
import {
  encodeTone,
  encodeVideo,
  interleave,
  looped,
  pitchOf,
  shifted,
} from '../support/testMedia.js';
import {until} from '../support/until.js';
import {launchWebView, PROGRAMS} from '../support/webViews.js';

const TILE = {left: 10, top: 20, width: 80, height: 45};
const DAWN = 9e6;

/** Recorded frames, each with its instant in a stamp. */
const recorded = frames =>
  frames.map(frame => {
    const {codec, key, nals} = frame;
    const timeMs = DAWN + Math.round(frame.timeMs);
    const stamp = writeStamp(codec, {channel: 1, stream: 'main', key, timeMs});
    const {isSlice, typeOf} = UNIT_RULES[codec];
    const at = nals.findIndex(nal => isSlice(typeOf(nal)));
    return {...frame, recordedAt: timeMs, nals: nals.toSpliced(at, 0, stamp)};
  });

/** Runs in the page. */
const keepDrawnAndHeard = () => {
  Object.assign(window, {drawn: [], heard: []});
  const {drawImage} = CanvasRenderingContext2D.prototype;
  CanvasRenderingContext2D.prototype.drawImage = function (...args) {
    drawImage.apply(this, args);
    window.drawn.push(this.canvas.footage.shown);
  };
  const {copyToChannel} = AudioBuffer.prototype;
  AudioBuffer.prototype.copyToChannel = function (samples, channel) {
    copyToChannel.call(this, samples, channel);
    window.heard.push(...samples);
  };
};

const toPixels = (file, filter = 'null') => {
  const args = `-v error -i - -vf ${filter},scale=40:24 -frames:v 1 -pix_fmt rgb24 -f rawvideo -`;
  return execFileSync('ffmpeg', args.split(' '), {input: file});
};
const difference = (a, b) =>
  a.reduce((sum, value, at) => sum + Math.abs(value - b[at]), 0);

let media;
const makeMedia = async () => ({
  playerScript: await buildPlayerScript(),
  plain: encodeVideo().frames,
  reordered: encodeVideo({bFrames: 3, extra: '-b_strategy 0'}).frames,
  // As many cameras' does, its SPS allows a reordering that never comes.
  camera: encodeVideo({
    bFrames: 3,
    extra: '-b-bias -90 -vf noise=alls=99:allf=t',
  }).frames,
  h265: encodeVideo({codec: 'h265'}).frames,
});

const testsIn = name => () => {
  let webView;
  before(async () => {
    media ??= await makeMedia();
    webView = await launchWebView(name);
  });
  after(() => webView?.close());

  const open = async (t, start, {audio, scripts = []} = {}) => {
    const server = startServer(t, {playerScript: media.playerScript});
    const page = await openPlayerPage(webView, await server.playerUrl(), [
      followFrames,
      keepDrawnAndHeard,
      ...scripts,
    ]);
    t.after(page.leave);
    const stream = openOutput(server, audio);
    const seen = {pictures: 0, recordedAt: null, failures: []};
    const play = async index => {
      const player = page.play(await stream.source(index), {
        onPicture: () => seen.pictures++,
        onPosition: position => Object.assign(seen, position),
        onFailure: reason => seen.failures.push(reason),
      });
      player.place(TILE);
      player.setMuted(!audio);
      return player;
    };
    start(stream.output);
    const player = await play(0);
    const waitFor = check =>
      until(
        () => seen.failures.length > 0 || check(),
        () => seen,
      );
    await waitFor(() => seen.pictures > 0);
    return {
      ...stream,
      page,
      player,
      play,
      seen,
      waitFor,
      async shows({recordedAt}) {
        await waitFor(() => seen.recordedAt === recordedAt);
        assert.deepEqual(seen.failures, []);
        const drawn = await webView.evaluate(() => window.drawn);
        const times = drawn.map(head => stampIn(head).timeMs);
        assert.equal(times.at(-1), recordedAt);
        return times;
      },
    };
  };

  /** Sends the rest in real time once the player has drawn the first frame. */
  const playAll = async (t, [first, ...rest], options) => {
    const opened = await open(t, output => output.write(first), options);
    await opened.sendPaced(rest, t.signal);
    return opened;
  };

  const isRising = times => times.every((ms, at) => !(ms < times[at - 1]));

  // Each ends on a key frame, which comes out of any decoder.
  const STREAMS = {
    'plain H.264': () => media.plain.slice(0, 26),
    'uneven timestamps': () =>
      media.plain.slice(0, 26).map((frame, at) => ({
        ...frame,
        timeMs: frame.timeMs + ((at * 17) % 39),
      })),
    'lost frames': () => media.plain.filter((_, at) => at < 8 || at === 25),
    ...(name === 'WebKit' && {'H.265': () => media.h265.slice(0, 26)}),
  };
  for (const [title, make] of Object.entries(STREAMS)) {
    test(`plays ${title}, and reports the time of the frame drawn`, async t => {
      const frames = recorded(make());
      const {shows, seen} = await playAll(t, frames);
      const times = await shows(frames.at(-1));
      assert.ok(isRising(times) && times.length > 1, `${times}`);
      assert.equal(seen.pictures, 1);
    });
  }

  const DECODERS = {
    'its own decoder': [],
    "a decoder like Apple's": [holdFramesAsApple],
  };
  for (const [decoder, scripts] of Object.entries(DECODERS)) {
    test(`draws B-frames in order, and no hidden frame, on ${decoder}`, async t => {
      const frames = recorded(media.reordered.slice(0, 26));
      const start = output =>
        frames
          .slice(0, 13)
          .forEach((frame, at) => output.write({...frame, isHidden: at < 5}));
      const {sendPaced, shows} = await open(t, start, {scripts});
      await sendPaced(frames.slice(13));
      const times = await shows(frames[25]);
      assert.ok(isRising(times) && times[0] >= DAWN + 200, `${times}`);
    });

    test(`plays key frames alone in reverse, on ${decoder}`, async t => {
      const keys = recorded(looped(media.reordered, 2)).filter(f => f.key);
      const [first, ...rest] = keys
        .reverse()
        .map((key, at) => ({...key, timeMs: at * 250, durationMs: 250}));
      const {send, shows} = await playAll(t, [first, first], {scripts});
      for (const key of rest) {
        send([key]);
        await shows(key);
      }
    });

    test(`steps either way through B-frames, on ${decoder}`, async t => {
      const frames = recorded(media.reordered);
      const upTo = number => {
        const at = frames.findIndex(f => f.recordedAt === DAWN + number * 40);
        return frames.slice(number < 25 ? 0 : 25, at + 1);
      };
      const opened = await open(t, output => output.show(upTo(22)), {scripts});
      for (const number of [22, 23, 24, 25, 26, 25, 24, 23, 2]) {
        opened.output.show(upTo(number));
        await opened.shows(upTo(number).at(-1));
      }
      [30, 7, 41, 12].forEach(number => opened.output.show(upTo(number)));
      await opened.shows(upTo(12).at(-1));
      assert.equal(opened.sources.length, 1);
    });
  }

  test("a decoder like Apple's holds back nothing of a stream without B-frames", async t => {
    const frames = recorded(media.camera.slice(0, 5));
    const scripts = [holdFramesAsApple];
    const {shows} = await playAll(t, frames, {scripts});
    await shows(frames[4]);
    const avcC = [...describeVideo(frames[0]).configBox.subarray(8)];
    const held = list => window.reorderSizeOf(Uint8Array.from(list));
    assert.ok((await webView.evaluate(held, avcC)) > 0);
  });

  test('a decoder that stays late is given up, also for the next feed', async t => {
    const scripts = [holdFramesAsApple, () => (window.alwaysHeld = 12)];
    const slow = looped(media.plain, 10).map(f => ({
      ...f,
      timeMs: f.timeMs * 3,
    }));
    const opened = await open(t, output => output.write(slow[0]), {scripts});
    opened.sendPaced(slow.slice(1), t.signal);
    await opened.waitFor(() => false);
    assert.deepEqual(opened.seen.failures, ['late']);
    assert.equal(opened.page.faultWith(opened.sources[0]), 'late');
  });

  for (const codec of ['aac', 'pcmu']) {
    test(`plays ${codec} unbroken without AudioDecoder, and goes on when it turns to noise`, async t => {
      const {track, frames: tone} = encodeTone({codec, hz: 440, seconds: 1});
      const video = recorded(looped(media.plain, 2).slice(0, 51));
      const scripts = [() => delete window.AudioDecoder];
      const all = interleave(video.slice(0, 30), tone);
      const opened = await playAll(t, all, {audio: track, scripts});
      await until(() => webView.evaluate(() => window.heard.length >= 7000));
      const heard = await webView.evaluate(() =>
        window.heard.slice(2000, 7000),
      );
      assert.ok(Math.abs(pitchOf(heard, 8000) - 440) < 5);
      assert.ok(
        heard.every((level, at) => !(Math.abs(level - heard[at - 1]) > 0.07)),
      );

      const noise = shifted(tone, 1200).map(packet => ({
        ...packet,
        data: new Uint8Array(99).fill(0xa5),
      }));
      await opened.sendPaced(interleave(video.slice(30), noise));
      await opened.shows(video[50]);
    });
  }

  test('gives a half-width picture at its full size, however small its tile', async t => {
    const frames = recorded(encodeVideo({size: '960x1080', count: 1}).frames);
    const {player} = await open(t, output => output.show(frames));
    const {jpegBase64, ...facts} = await player.takePicture();
    assert.deepEqual(facts, {
      width: 1920,
      height: 1080,
      recordedAt: DAWN,
      timeMs: 0,
    });
    assert.ok(toPixels(Buffer.from(jpegBase64, 'base64')).some(y => y > 99));
  });

  test('a large picture in a small tile looks as it does whole', async t => {
    const frames = recorded(encodeVideo({size: '1920x1080', count: 1}).frames);
    const {player, shows} = await open(t, output => output.show(frames));
    await until(() => webView.evaluate(() => window.drawn.length));
    await shows(frames[0]);
    const tile = await webView.evaluate(() =>
      document.querySelector('canvas').toDataURL(),
    );
    const {jpegBase64} = await player.takePicture();
    const small = toPixels(Buffer.from(tile.split(',')[1], 'base64'));
    const whole = toPixels(
      Buffer.from(jpegBase64, 'base64'),
      'format=rgb24,scale=80:45:flags=neighbor,format=rgb24',
    );
    // The small one has a colour for each four pixels, so the two differ at edges.
    const alike = small.filter((value, at) => Math.abs(value - whole[at]) < 4);
    assert.ok(alike.length > 0.6 * small.length);
  });

  test('gives the live picture that a native player shows, a GOP behind the newest', async t => {
    const frames = media.plain.slice(0, 30);
    const opened = await open(t, output => output.write(frames[0]));
    const {bytes} = await startReading(opened.sources[0].url);
    opened.send(frames.slice(1));
    const picture = await opened.page.takePictureAt(opened.sources[0], 0.81);
    const taken = toPixels(Buffer.from(picture.jpegBase64, 'base64'));
    const [earlier, right, later] = [19, 20, 21].map(number =>
      difference(taken, toPixels(bytes(), `select=eq(n\\,${number})`)),
    );
    assert.ok(right < earlier && right < later);
  });

  test('lays a zoomed picture out with the pixels that it then needs', async t => {
    const {page} = await open(t, output => output.show([media.plain[0]]));
    const layout = () =>
      webView.evaluate(() => {
        const canvas = document.querySelector('canvas');
        const {x, y, width} = canvas.getBoundingClientRect();
        return [x, y, width, canvas.width].join();
      });
    assert.equal(await layout(), '10,20,80,80');
    page.setView({scale: 3, x: 5, y: 0});
    await until(async () => (await layout()) === '-65,-25,240,160');
  });

  test('the page can load and reach nothing else', async t => {
    await open(t, output => output.show([media.plain[0]]));
    const other = await startServer(t, {allowOrigin: '*'}).playerUrl();
    const blocked = await webView.evaluate(
      url =>
        new Promise(resolve => {
          const directives = [];
          document.addEventListener('securitypolicyviolation', event => {
            if (directives.push(event.effectiveDirective) === 2) {
              resolve(directives.sort());
            }
          });
          fetch(url).catch(() => {});
          new Image().src = url;
        }),
      other,
    );
    assert.deepEqual(blocked, ['connect-src', 'img-src']);
  });

  test('reports that no decoder is left, and the other tile plays on', async t => {
    const allowOneDecoder = () => {
      let count = 0;
      window.VideoDecoder = class extends window.VideoDecoder {
        constructor(handlers) {
          super(handlers);
          if (++count > 1) {
            this.decode = () => handlers.error(new Error('No room'));
          }
        }
      };
    };
    const frames = recorded(media.plain.slice(0, 26));
    const opened = await playAll(t, frames.slice(0, 2), {
      scripts: [allowOneDecoder],
    });
    const failures = [];
    opened.page.play(opened.sources[0], {onFailure: why => failures.push(why)});
    await until(() => {
      opened.send([{...frames[25], nals: [...frames[25].nals]}]);
      return failures.length > 0;
    });
    assert.deepEqual(failures, ['noDecoder']);
    await opened.shows(frames[25]);
  });

  test('reports a codec that the browser refuses, and no picture', async t => {
    const refuse = () => {
      const {prototype} = window.VideoDecoder;
      const {configure} = prototype;
      prototype.configure = function (config) {
        configure.call(this, Object.assign(config, {codec: 'vvc1.1.L51'}));
      };
    };
    const start = output => output.write(media.h265[0]);
    const {seen} = await open(t, start, {scripts: [refuse]});
    assert.deepEqual([seen.failures, seen.pictures], [['unsupportedCodec'], 0]);
  });
};

for (const [name, programs] of Object.entries(PROGRAMS)) {
  const skip = skipWithout('ffmpeg', 'ffprobe', ...programs);
  describe(`the frame player in ${name}`, {skip}, testsIn(name));
}
