// What a still or a clip is called, and where a clip starts and ends.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {fixedZone, parsePosixZone} from '../../src/core/zone.js';
import {
  LONGEST_CLIP_MS,
  moveEnd,
  proposeClip,
  reachFrom,
  unrecordedMs,
} from '../../src/hooks/save/clipRange.js';
import {fileName} from '../../src/hooks/save/fileName.js';

const SEED = {seed: 17, numRuns: 200};

const nameOf = facts =>
  fileName(() => 'time uncertain', {
    deviceName: 'Shop',
    camera: {number: 2, name: 'Till'},
    zone: fixedZone(540),
    time: Date.parse('2026-03-01T23:14:05.960+09:00'),
    notices: [],
    extension: 'mp4',
    ...facts,
  });

test("a file is named by device, camera and the recorder's time", () => {
  assert.equal(nameOf(), 'Shop - CH2 Till - 2026-03-01 23.14.05.mp4');
  assert.equal(
    nameOf({
      deviceName: '../가게 #1\n🏪\u202e',
      camera: {number: 3, name: null},
    }),
    '_가게 #1 🏪 - CH3 - 2026-03-01 23.14.05.mp4',
  );
});

test('a name tells apart an hour that came twice, and owns up to an estimate', () => {
  const zone = parsePosixZone('EST5EDT,M3.2.0,M11.1.0');
  const at = time => nameOf({zone, time: Date.parse(`2026-11-01T${time}`)});
  assert.match(at('01:30-04:00'), / 01\.30\.00 UTC-0400\.mp4$/);
  assert.match(at('01:30-05:00'), / 01\.30\.00 UTC-0500\.mp4$/);
  assert.match(at('02:00-05:00'), / 02\.00\.00\.mp4$/);
  for (const notice of ['timeEstimated', 'slowLink']) {
    assert.match(nameOf({notices: [notice]}), /5 \(time uncertain\)\./);
  }
});

test('any names give one that every file system takes, with its time whole', () => {
  const unit = fc.oneof(
    fc.constantFrom(...'/\\:*?"<>|. \0\n', '\ud83d', '😀'),
    fc.nat(0xffff).map(code => String.fromCharCode(code)),
  );
  const text = fc.string({unit, maxLength: 150, size: 'max'});
  fc.assert(
    fc.property(text, text, (deviceName, cameraName) => {
      const camera = {number: 64, name: cameraName};
      const name = nameOf({deviceName, camera, notices: ['hourAmbiguous']});
      assert.doesNotMatch(name, /[/\\:*?"<>|\p{Cc}\p{Cs}]|^[. ]/u);
      assert.match(name, /CH64.* - 2026-03-01 23\.14\.05 \(.*\)\.mp4$/);
      assert.ok(Buffer.byteLength(name) <= 255);
    }),
    SEED,
  );
});

const NOON = Date.parse('2026-03-01T12:00Z');
const at = seconds => NOON + seconds * 1000;
const span = (start, end) => ({startMs: at(start), endMs: at(end)});
const normal = (...ends) => ({...span(...ends), kind: 'normal'});
const event = (...ends) => ({...span(...ends), kind: 'event'});
const ALL = normal(-1800, 1800);

for (const [what, rows, channel, range, nowSeconds = 9999] of [
  ['the minute round the playhead', [[ALL]], 1, span(-30, 30)],
  ['the event, on any channel', [[ALL], [ALL, event(-5, 20)]], 2, span(-5, 20)],
  ['an event about to start', [[ALL, event(3, 20)]], 1, span(0, 20)],
  ['an event just over', [[ALL, event(-20, -4)]], 1, span(-20, 1)],
  ['no more than was recorded', [[event(-20, -4)]], 1, span(-20, -4)],
  ['the nearer event', [[ALL, event(-9, -8), event(2, 9)]], 1, span(0, 9)],
  ['a minute of an endless event', [[event(-1800, 1800)]], 1, span(-30, 30)],
  ['a channel that has footage', [[], [normal(-8, 99)]], 2, span(-8, 30)],
  ['up to the present, if the search failed', [null], 1, span(-30, 9), 9],
]) {
  test(`a new clip is ${what}`, () => {
    const numbered = new Map(rows.map((row, index) => [index + 1, row]));
    const reach = reachFrom(at(0.4), at(nowSeconds));
    assert.deepEqual(proposeClip(numbered, at(0.4), reach), {channel, range});
  });
}

test('gaps are counted, and footage that is unknown is not called one', () => {
  const footage = [normal(0, 10), event(5, 20), normal(50, 99)];
  assert.equal(unrecordedMs(footage, span(0, 60)), 30000);
  assert.equal(unrecordedMs(null, span(0, 60)), 0);
});

test('however its ends are moved, a clip lasts from a second to 30 minutes', () => {
  const reach = reachFrom(at(0), at(900));
  const move = fc.tuple(
    fc.constantFrom('startMs', 'endMs'),
    fc.integer({min: -1e6, max: 1e6}),
  );
  fc.assert(
    fc.property(fc.array(move), moves => {
      let range = span(-30, 30);
      for (const [end, byMs] of moves) {
        const before = range;
        range = moveEnd(before, end, byMs, reach);
        const lengthMs = range.endMs - range.startMs;
        assert.ok(lengthMs >= 1000 && lengthMs <= LONGEST_CLIP_MS);
        assert.ok(range.startMs >= reach.startMs && range.endMs <= at(900));
        assert.ok((range[end] - before[end]) * byMs >= 0);
      }
    }),
    SEED,
  );
});
