// The model behind every simulated family: its clock, disk and live encoders.
import assert from 'node:assert/strict';
import {EventEmitter, once} from 'node:events';
import {PassThrough} from 'node:stream';
import {test} from 'node:test';
import {createRecorder} from '../../simulator/core/recorder.js';
import {createLocalClock, HOUR_MS} from '../../simulator/core/localClock.js';

const NOW = Date.parse('2026-03-20T15:30:00Z');

test('a zone gives its POSIX rule', () => {
  const rules = {
    'Asia/Seoul': 'STD-9',
    'Asia/Kolkata': 'STD-5:30',
    'America/New_York': 'STD5DST4,M3.2.0/02:00:00,M11.1.0/02:00:00',
    'Europe/Berlin': 'STD-1DST-2,M3.5.0/02:00:00,M10.5.0/03:00:00',
    'Australia/Sydney': 'STD-10DST-11,M10.1.0/02:00:00,M4.1.0/03:00:00',
  };
  for (const [zone, rule] of Object.entries(rules)) {
    assert.equal(createLocalClock(zone).posix(NOW), rule);
  }
});

test('local time follows daylight saving both ways', () => {
  const localClock = createLocalClock('America/New_York');
  const hoursIn = (month, day) =>
    (localClock.fromParts({year: 2026, month, day: day + 1}) -
      localClock.fromParts({year: 2026, month, day})) /
    HOUR_MS;
  assert.deepEqual([hoursIn(3, 8), hoursIn(11, 1)], [23, 25]);
  assert.equal(localClock.format(NOW), '2026-03-20 11:30:00');
  assert.equal(localClock.parse('20260320T113000Z'), NOW);
});

test('default footage has events, gaps and empty days, and is always the same', () => {
  const record = () => createRecorder({now: NOW, timeZone: 'Asia/Seoul'});
  const {footage, now} = record();
  const files = footage.files(1, -Infinity, NOW - HOUR_MS);
  assert.deepEqual(files, record().footage.files(1, -Infinity, NOW - HOUR_MS));
  assert.ok(files.some(({kind}) => kind === 'event'));
  assert.ok(footage.stretches(1).length > 50);
  assert.ok(footage.files(1).at(-1).endMs <= now());
  assert.equal(footage.stretches(1, NOW - 2 * HOUR_MS).length, 1);
  // It is already the 21st in Seoul.
  assert.deepEqual(
    footage.days(1, 2026, 3),
    [1, 2, 3, 5, 6, 7, 8, 9, 10, 13, 14, 15, 16, 17, 19, 20, 21],
  );
});

const watch = (t, recorder, channel) => {
  const frames = new EventEmitter();
  const seen = [];
  const request = {channel, stream: 'main', outlet: new PassThrough()};
  const feed = recorder.openLive(request, frame => {
    seen.push(frame);
    frames.emit('frame', frame);
  });
  t.after(feed.close);
  return {seen, next: async () => (await once(frames, 'frame'))[0]};
};

test('live key frames fall on the clock until one is asked for', async t => {
  const recorder = createRecorder({now: NOW + 100});
  const live = watch(t, recorder, 1);
  const first = await live.next();
  assert.equal(first.key, first.timeMs % 2000 === 0);
  recorder.requestKeyFrame(1, 'main');
  assert.equal((await live.next()).key, true);
});

test('a frozen channel stops alone, and comes back on a key frame', async t => {
  const recorder = createRecorder({quirks: {frozenChannels: [1]}});
  const frozen = watch(t, recorder, 1);
  const other = watch(t, recorder, 2);
  while (other.seen.length < 5) {
    await other.next();
  }
  assert.equal(frozen.seen.length, 0);
  recorder.quirks.frozenChannels = [];
  assert.equal((await frozen.next()).key, true);
});

test('a change of encoding starts at once with new parameter sets', async t => {
  const recorder = createRecorder({});
  const live = watch(t, recorder, 1);
  await live.next();
  recorder.quirks.h265 = 'main';
  const {codec, key, nals} = await live.next();
  assert.deepEqual([codec, key], ['h265', true]);
  assert.deepEqual(
    nals.slice(0, 4).map(nal => nal[0] >> 1),
    [32, 33, 34, 39],
  );
});
