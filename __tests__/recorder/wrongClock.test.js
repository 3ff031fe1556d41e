// A recorder whose clock is wrong still plays the time that its own clock showed.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {
  dateAt,
  formatLocalTime,
  fromLocalTime,
  parseLocalTime,
} from '../../src/core/zone.js';
import {openRecorder} from '../support/openRecorder.js';

const MINUTE_MS = 60000;
const TYPES = [
  'hikvision',
  'dahua',
  'hanwha',
  'xiongmai',
  'reolink',
  'uniview',
  'onvif',
];

describe('a wrong clock', {concurrency: 6}, () => {
  for (const type of TYPES) {
    for (const minutes of [30, -197, 20 * 60, -400 * 24 * 60]) {
      test(`${type}, ${minutes} minutes off`, async t => {
        const skewMs = minutes * MINUTE_MS;
        const startMs =
          Math.floor((Date.now() + skewMs) / MINUTE_MS - 5) * MINUTE_MS;
        const {client, info, recorder, play, watch} = await openRecorder(t, {
          type,
          skewMs,
          timeZone: 'Asia/Seoul',
          footage: [{startMs, endMs: startMs + MINUTE_MS}],
        });
        const {zone} = info;
        const onScreen = ms =>
          fromLocalTime(zone, parseLocalTime(recorder.localClock.format(ms)));
        const presentMs = Date.now() + info.skewMs;
        assert.ok(Math.abs(presentMs - onScreen(recorder.now())) < 10000);

        const date = recorder.localClock.format(startMs).slice(0, 10);
        assert.equal(dateAt(zone, onScreen(startMs)), date);
        assert.ok(
          (await client.searchDays(date.slice(0, 7), [1])).includes(date),
        );
        const [{start}] = await client.segments(date, [1]);
        assert.equal(
          formatLocalTime(zone, start).replace('T', ' '),
          recorder.localClock.format(startMs),
        );
        const [id] = await play(start + 10000);
        const [first] = await watch(id, 1);
        assert.equal(first.timeMs, startMs + 10000);
        assert.ok(Math.abs(first.recordedAt - (start + 10000)) <= 1000);
      });
    }
  }
});
