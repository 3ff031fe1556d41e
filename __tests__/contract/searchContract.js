// What every family with a disk does in Search, in the recorder's own time.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  dayBounds,
  formatIso,
  fromLocalTime,
  parseLocalTime,
} from '../../src/core/zone.js';

const HOUR_MS = 3600000;
const span = (start, end, more) => ({
  startMs: Date.parse(start),
  endMs: Date.parse(end),
  ...more,
});
const hourlyFiles = ({startMs, endMs}) =>
  Array.from({length: (endMs - startMs) / HOUR_MS}, (_, hour) => ({
    startMs: startMs + hour * HOUR_MS,
    endMs: startMs + (hour + 1) * HOUR_MS,
  }));

export const searchContract = ({type, open}) => {
  // Reolink recorders do not say which footage is of an event.
  const eventKind = type === 'reolink' ? 'normal' : 'event';
  const spelt = async ({client, info}, date, channels = [1]) =>
    (await client.segments(date, channels)).map(
      ({channel, start, end, kind}) =>
        `${channel} ${formatIso(info.zone, start)} ${formatIso(info.zone, end)} ${kind}`,
    );

  for (const skewMinutes of [0, 12]) {
    test(`00:30 on 1 March in Seoul is found and played, the clock ${skewMinutes} minutes off`, async t => {
      const opened = await open(t, {
        timeZone: 'Asia/Seoul',
        skewMs: skewMinutes * 60000,
        footage: [
          span('2026-03-01T00:20+09:00', '2026-03-01T00:40+09:00'),
          span('2026-03-01T01:00+09:00', '2026-03-01T01:05+09:00', {
            kind: 'event',
            channel: 2,
          }),
          span('2026-03-20T23:50+09:00', '2026-03-21T00:10+09:00'),
        ],
      });
      const {client, info, play, watch} = opened;
      assert.deepEqual(await client.searchDays('2026-02', [1, 2]), []);
      assert.deepEqual(await client.searchDays('2026-03', [1, 2]), [
        '2026-03-01',
        '2026-03-20',
        '2026-03-21',
      ]);
      assert.deepEqual(await spelt(opened, '2026-03-01', [2, 1]), [
        '1 2026-03-01T00:20:00+09:00 2026-03-01T00:40:00+09:00 normal',
        '2 2026-03-01T00:20:00+09:00 2026-03-01T00:40:00+09:00 normal',
        `2 2026-03-01T01:00:00+09:00 2026-03-01T01:05:00+09:00 ${eventKind}`,
      ]);
      assert.deepEqual(await spelt(opened, '2026-03-21'), [
        '1 2026-03-21T00:00:00+09:00 2026-03-21T00:10:00+09:00 normal',
      ]);
      assert.deepEqual(await spelt(opened, '2026-03-02'), []);
      const [id] = await play(
        fromLocalTime(info.zone, parseLocalTime('2026-03-01T00:30:00')),
      );
      const [first] = await watch(id, 1);
      assert.equal(first.timeMs, Date.parse('2026-03-01T00:30+09:00'));
    });
  }

  test('New York has a 23-hour day, a 25-hour day, and July at its own offset', async t => {
    const opened = await open(t, {
      timeZone: 'America/New_York',
      footage: [
        ...hourlyFiles(
          span('2026-03-07T23:00-05:00', '2026-03-09T01:00-04:00'),
        ),
        span('2026-07-15T12:00-04:00', '2026-07-15T12:30-04:00'),
        ...hourlyFiles(
          span('2026-10-31T23:00-04:00', '2026-11-02T01:00-05:00'),
        ),
      ],
    });
    const hours = date => {
      const {startMs, endMs} = dayBounds(opened.info.zone, date);
      return (endMs - startMs) / HOUR_MS;
    };
    assert.deepEqual([hours('2026-03-08'), hours('2026-11-01')], [23, 25]);
    assert.deepEqual(await spelt(opened, '2026-03-08'), [
      '1 2026-03-08T00:00:00-05:00 2026-03-09T00:00:00-04:00 normal',
    ]);
    assert.deepEqual(await spelt(opened, '2026-11-01'), [
      '1 2026-11-01T00:00:00-04:00 2026-11-02T00:00:00-05:00 normal',
    ]);
    assert.deepEqual(await spelt(opened, '2026-07-15'), [
      '1 2026-07-15T12:00:00-04:00 2026-07-15T12:30:00-04:00 normal',
    ]);
    const noonMs = Date.parse('2026-07-15T12:10-04:00');
    const [id] = await opened.play(noonMs);
    assert.equal((await opened.watch(id, 1))[0].timeMs, noonMs);
  });

  test('a day of 700 files comes whole, and a cancelled search leaves no handle', async t => {
    const dayMs = Date.parse('2026-06-10T00:00Z');
    const footage = Array.from({length: 700}, (_, index) => ({
      startMs: dayMs + index * 120000,
      endMs: dayMs + index * 120000 + 30000,
    }));
    const {client, recorder, until} = await open(t, {timeZone: 'UTC', footage});
    assert.deepEqual(
      (await client.segments('2026-06-10', [1])).map(({start, end}) => [
        start,
        end,
      ]),
      footage.map(({startMs, endMs}) => [startMs, endMs]),
    );
    assert.deepEqual(await client.searchDays('2026-06', [1]), ['2026-06-10']);
    for (const [channel, delayMs] of [
      [2, 1],
      [3, 5],
      [4, 15],
    ]) {
      const searching = client.segments('2026-06-10', [channel]).catch(e => e);
      await new Promise(resolve => setTimeout(resolve, delayMs));
      await client.cancelSearches();
      const result = await searching;
      assert.ok(result.code === 'cancelled' || result.length === 700);
    }
    // Well inside the 10 s after which a recorder would drop a handle by itself.
    await until(() => recorder.open.searches === 0, 8000);
  });
};
