// The framer that every transport shares: SEI, key frames without IDR, and encryption.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import fc from 'fast-check';
import {toAnnexB, videoClip} from '../../simulator/core/clips.js';
import {createVideoFramer} from '../../src/net/videoFrames.js';
import {skipWithout} from '../support/needs.js';
import {openDriver} from '../support/openDriver.js';
import {DELTA, KEY, PPS, SPS} from '../support/rtpPackets.js';
import {encodeVideo, pictureChecksums} from '../support/testMedia.js';

const SEEDED = {seed: 264, numRuns: 200};
const hex = text => [...Buffer.from(text, 'hex')];
const INTRA = [0x41, 0x88, 0x84, 8];

const framesOf = (pictures, codec = 'h264', sets = [SPS, PPS]) => {
  const asUnits = nals => nals.map(nal => Uint8Array.from(nal));
  const framer = createVideoFramer(codec, asUnits(sets));
  return pictures.map((nals, index) => framer.frame(asUnits(nals), index));
};

test("Tapo: SEI whose size is wrong is dropped, as are late SEI and makers' own units", () => {
  const sound = hex('06e504000003000180');
  const tooLarge = hex('06fffffe0549504380');
  const shortUserData = hex('060502010280');
  const [{nals}] = framesOf([
    [tooLarge, shortUserData, sound, [0x0d, 1], [0x1e, 1], DELTA, sound],
  ]);
  assert.deepEqual(
    nals.map(nal => [...nal]),
    [sound, DELTA],
  );
});

test('no SEI, however wrong, costs its picture', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(0, 1, 3, 5, 6, 0x80, 0xff)), body => {
      const frames = framesOf(
        [KEY, INTRA, DELTA].map(nal => [[6, ...body], nal]),
      );
      assert.ok(frames.every(Boolean));
    }),
    SEEDED,
  );
});

test('a bare I picture is a key frame only in a stream without IDR, and gains a recovery point', () => {
  const [entry] = framesOf([[INTRA]]);
  assert.deepEqual(
    [entry.key, ...entry.nals.map(nal => nal[0] & 31)],
    [true, 7, 8, 6, 1],
  );
  assert.deepEqual(
    framesOf([[KEY], [INTRA], [SPS, PPS, INTRA], [SPS, PPS, DELTA]]).map(
      ({key}) => key,
    ),
    [true, false, true, false],
  );
});

describe('x264 without IDR', {skip: skipWithout('ffmpeg', 'ffprobe')}, () => {
  const joinLate = options => {
    const {frames, checksums} = encodeVideo({count: 40, gop: 10, ...options});
    const framer = createVideoFramer('h264');
    const framed = frames
      .slice(3)
      .map(({nals, timeMs}) => framer.frame(nals, timeMs))
      .filter(Boolean);
    return {shown: framed.slice(framed.findIndex(({key}) => key)), checksums};
  };
  const decode = frames =>
    pictureChecksums(toAnnexB(frames.flatMap(({nals}) => nals)));

  test('open GOPs play from the next one, without the frames that need the last', () => {
    const {shown, checksums} = joinLate({
      bFrames: 1,
      extra: '-x264-params open-gop=1:b-adapt=0',
    });
    assert.equal(shown.length, 30);
    assert.deepEqual(decode(shown), checksums.slice(10));
  });

  test('intra refresh plays once the picture has filled in', () => {
    const {shown, checksums} = joinLate({
      extra: '-x264-params intra-refresh=1',
    });
    assert.deepEqual(decode(shown).slice(-10), checksums.slice(-10));
  });
});

const CLIPS = [
  ...Array.from({length: 16}, (_, at) => [
    [{}, at + 1, 'main'],
    [{}, at + 1, 'sub'],
  ]).flat(),
  [{h265: 'main'}, 1, 'main'],
];
const frameClip = (
  {codec, parameterSets, pictures},
  change = slices => slices,
) =>
  framesOf(
    [...pictures, ...pictures].map(({slices}, index) => change(slices, index)),
    codec,
    parameterSets,
  );

test('every clip plays in the clear, and is named when encrypted', () => {
  for (const [quirks, channel, stream] of CLIPS) {
    assert.ok(frameClip(videoClip(quirks, channel, stream)).every(Boolean));
    const clip = videoClip({...quirks, scrambled: true}, channel, stream);
    assert.throws(() => frameClip(clip), {
      code: 'scrambled',
      message: /Platform Access/,
    });
  }
});

test('slices of noise are named as encrypted, but one damaged key frame is not', () => {
  const noise = fc.infiniteStream(fc.noBias(fc.nat(255)));
  fc.assert(
    fc.property(
      fc.constantFrom(CLIPS[1], CLIPS.at(-1)),
      noise,
      (choice, bytes) => {
        const clip = videoClip(...choice);
        const headerLength = clip.codec === 'h264' ? 1 : 2;
        const garble = slices =>
          slices.map(slice =>
            slice
              .subarray(0, 16)
              .map((byte, at) =>
                at < headerLength ? byte : bytes.next().value,
              ),
          );
        assert.throws(() => frameClip(clip, garble), {code: 'scrambled'});
        const damageFirst = (slices, index) =>
          index ? slices.map(slice => slice.subarray(0, 16)) : garble(slices);
        assert.ok(frameClip(clip, damageFirst).at(-1));
      },
    ),
    SEEDED,
  );
});

for (const type of ['hikvision', 'xiongmai']) {
  test(`${type}: encrypted live video ends its source by name, with no frame`, async t => {
    const {driver} = await openDriver(t, {
      type,
      quirks: {scrambled: true, keyFrameOnOpen: true},
    });
    const outcome = await new Promise(resolve =>
      driver
        .openLive({channel: 1, stream: 'main'}, {frame: resolve, end: resolve})
        .catch(resolve),
    );
    assert.equal(outcome.code, 'scrambled');
  });
}

test('reolink: an encrypted recording is named, whichever routes were tried', async t => {
  const startMs = Date.parse('2026-06-01T00:00Z');
  const bounds = {startMs, endMs: startMs + 60000};
  const {driver} = await openDriver(t, {
    type: 'reolink',
    footage: [bounds],
    quirks: {scrambled: true},
    context: {trust: {allowBasic: true}},
  });
  const [segment] = await driver.segments({channel: 1, ...bounds});
  const request = {
    channel: 1,
    stream: 'main',
    segment,
    fromMs: startMs,
    untilMs: bounds.endMs,
    speed: 1,
  };
  await assert.rejects(
    driver.openPlayback(request, {frame: assert.fail, end: assert.fail}),
    {code: 'scrambled'},
  );
});
