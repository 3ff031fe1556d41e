// Audio decoders against ffmpeg's, and the rules for what cameras mislabel.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {createHash} from 'node:crypto';
import {describe, test} from 'node:test';
import fc from 'fast-check';
import {describeAudio} from '../../src/media/codecs/audioTrack.js';
import {createPcmDecoder} from '../../src/media/codecs/pcm.js';
import {pixelWidthOf} from '../../src/media/codecs/pixelShape.js';
import {aacTrack} from '../../src/net/aac.js';
import {skipWithout} from '../support/needs.js';
import {decodeAudio} from '../support/testMedia.js';

// Tones that swell, stop and jump, so that every adaptation of G.726 is used.
const SOUND =
  'aevalsrc=0.7*sin(2*PI*(300+900*floor(4*t))*t)*mod(5*t\\,1)+0.01*random(0):s=8000:d=1';
const ffmpeg = (args, input) =>
  execFileSync('ffmpeg', `-v error ${args} -`.split(' '), {input});

const FFMPEG_FORMATS = {
  pcmu: 'mulaw',
  pcma: 'alaw',
  pcm8: 'u8',
  pcm8signed: 's8',
  pcm16le: 's16le',
  pcm16be: 's16be',
  pcm24be: 's24be',
};

const signalToNoiseDb = (samples, reference) => {
  const power = valueAt =>
    reference.reduce((sum, _, at) => sum + valueAt(at) ** 2, 1);
  const noise = power(at => samples[at] - reference[at]);
  return 10 * Math.log10(power(at => reference[at]) / noise);
};

describe('against ffmpeg', {skip: skipWithout('ffmpeg')}, () => {
  for (const [codec, name] of Object.entries(FFMPEG_FORMATS)) {
    test(`${codec} gives the same samples`, () => {
      const raw = Uint8Array.from({length: 768}, (_, at) => at * 7);
      assert.deepEqual(
        createPcmDecoder({codec})(raw),
        decodeAudio(raw, `-f ${name} -ar 8000`),
      );
    });
  }

  for (const [codec, name, bitsPerCode] of [
    ['g726le', 'g726le', 4],
    ['g726be', 'g726', 4],
  ]) {
    test(`${codec} at ${bitsPerCode * 8} kbit/s gives the same sound`, () => {
      const args = `-code_size ${bitsPerCode} -f ${name}`;
      const raw = ffmpeg(`-f lavfi -i ${SOUND} ${args}`);
      const {buffer} = Uint8Array.from(ffmpeg(`${args} -i - -f s16le`, raw));
      const samples = createPcmDecoder({codec, bitsPerCode})(raw);
      const ratio = signalToNoiseDb(samples, new Int16Array(buffer));
      assert.ok(ratio > 30, `${ratio} dB`);
    });
  }
});

// 320 samples that spandsp 0.0.6 encoded, and the MD5 of what it decodes them to.
// ffmpeg's arithmetic differs from it, and at 40 kbit/s by far.
for (const [bitsPerCode, codes, checksum] of [
  [
    2,
    'BVVTc/PswUEEw8/uwwFBAzzr/8cEQAzK/+w0BBMP7++MAR3cz/izzEEBwzi//wEQQxgj4Iw3BMM/uI/AcQHM/uyPA1wd/P7I/ccT0/y/jzE=',
    '2f9be5e17f3004c108e8aefcc5892033',
  ],
  [
    3,
    '/bbabPXO2/1v5KZL5JJP3+2t+/5TKSJXO51uuu3WKRZJJ5xu1u1x3KRSSJP/1utvh35JSKK6++9nvppxJRL5Jx/vuu1xxyRRSPKvN1v13q56XZ6+Xp2h2+y3XL/RxP3vvn+355XKJK3x+m315ix6y56N/xt/ppV6',
    'f09b19285485d86fa769d4cfd2f840f5',
  ],
  [
    4,
    '/3dVdGYxXj3OHty/8iRkRiJDEx/f/syr/R/yNkRUIk898dutr7zvPTNEYjIxEeK7273bwu1CUjRUISH+67263qKy4zJENCQT/t0aka3ew9IiRDQVLyLCrsyt+R7i40FfVC8jzyvLsbzd0xITUm41/k3SoZ/d3OWxPzUvVMTkzt7cvt3CxNNtFREVseHRqxHLHsbSIvXT9dzisr3CwtM7JQ==',
    '95b57b5da67bfe14cc734eac46c65046',
  ],
  [
    5,
    '/9b0pehakBT42s8H7ecf8Qh0pOohUlEYf9f/zWr4/wfvkMk6EIIU/y6+LmLbx+++fNspjmUQ5DCGLZcY3nGe4yXnDGOU5zpEMZO+7jOdV7yxsE6YhEGKch/n/vff4qSvtd0TZhlOY5hJJ8ZNEvzWbf5Unek6ZHVcQYvSGz019433O974UnylQNfCK14osksO/ea5vR+fRsquiMjJ+Ez3vOY1z/bnyX5VYKcv+I0PQtfvr49YL+69EIX6Mk2rOtC0a+tEyXox4Mk=',
    '5bf07e894aa689f1c7e736ede163e413',
  ],
]) {
  test(`G.726 at ${bitsPerCode * 8} kbit/s gives spandsp's samples exactly`, () => {
    const decode = createPcmDecoder({codec: 'g726be', bitsPerCode});
    const samples = decode(Buffer.from(codes, 'base64'));
    assert.equal(createHash('md5').update(samples).digest('hex'), checksum);
  });
}

test('any split of the audio gives the same samples', () => {
  const format = fc.record({
    codec: fc.constantFrom(...Object.keys(FFMPEG_FORMATS), 'g726le', 'g726be'),
    bitsPerCode: fc.integer({min: 2, max: 5}),
  });
  const data = fc.uint8Array({maxLength: 200, size: 'max'});
  fc.assert(
    fc.property(format, data, fc.nat(200), (audio, bytes, cut) => {
      const decode = createPcmDecoder(audio);
      assert.deepEqual(
        [...decode(bytes.subarray(0, cut)), ...decode(bytes.subarray(cut))],
        [...createPcmDecoder(audio)(bytes)],
      );
    }),
    {seed: 726, numRuns: 200},
  );
});

test('AAC that a camera calls Main plays as LC, and what no phone decodes is left out', () => {
  const codecsOf = hex =>
    describeAudio(aacTrack(Buffer.from(hex, 'hex')))?.codecs;
  assert.deepEqual(
    ['0c08', '1408', '2b098800', '1c08', 'bc08', 'f8f02000'].map(codecsOf),
    ['mp4a.40.2', 'mp4a.40.2', 'mp4a.40.5', undefined, undefined, undefined],
  );
  const format = {sampleRate: 8000, channels: 1};
  assert.equal(describeAudio({...format, codec: 'g722'}), null);
  assert.equal(
    describeAudio({...format, codec: 'g726le', bitsPerCode: 8}),
    null,
  );
});

test('half-width pictures are widened, and upright or square ones are not', () => {
  const widthsOf = sizes =>
    sizes.split(' ').map(size => {
      const [width, height] = size.split('x').map(Number);
      return pixelWidthOf({width, height});
    });
  const halves =
    '640x720 944x1080 960x1088 1280x1440 1280x1944 1296x1944 1440x1620 1920x2160';
  const wholes =
    '640x480 704x576 720x720 720x1280 1080x1920 1440x2560 1520x2688 1920x1080 1920x1920';
  assert.deepEqual(new Set(widthsOf(halves)), new Set([2]));
  assert.deepEqual(new Set(widthsOf(wholes)), new Set([1]));
});
