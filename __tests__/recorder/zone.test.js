import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {measureClock} from '../../src/core/recorderClock.js';
import {
  dayBounds,
  formatIso,
  formatLocalTime,
  fromLocalTime,
  parsePosixZone,
  parseLocalTime,
  toLocalTime,
} from '../../src/core/zone.js';
import {
  isRepeatedTime,
  localWindow,
} from '../../src/families/shared/localSpans.js';

const SEED = {seed: 20260301, numRuns: 500};
const ZONES = {
  'America/New_York': 'EST5EDT,M3.2.0,M11.1.0',
  'America/Chicago': 'CST+6:00:00DST01:00:00,M3.2.0/02:00:00,M11.1.0/02:00:00',
  'Europe/London': 'GMT0BST,M3.5.0/1,M10.5.0',
  'Europe/Berlin': 'CET-1CEST-2,M3.5.0,M10.5.0/3',
  'Australia/Sydney': 'AEST-10AEDT,M10.1.0,M4.1.0/3',
  'Australia/Lord_Howe': '<+1030>-10:30<+11>-11,M10.1.0,M4.1.0',
  'Asia/Kathmandu': '<+0545>-5:45',
  'Asia/Seoul': 'KST-9',
};
const instants = fc
  .integer({min: Date.UTC(2020, 0) / 900000, max: Date.UTC(2030, 0) / 900000})
  .map(quarterHours => quarterHours * 900000);

for (const [timeZone, posix] of Object.entries(ZONES)) {
  test(`${posix} keeps the time of ${timeZone}`, () => {
    const zone = parsePosixZone(posix);
    const reference = new Intl.DateTimeFormat('sv', {
      timeZone,
      dateStyle: 'short',
      timeStyle: 'medium',
    });
    const check = ms => {
      assert.equal(
        formatLocalTime(zone, ms).replace('T', ' '),
        reference.format(ms),
      );
      assert.equal(fromLocalTime(zone, toLocalTime(zone, ms), ms), ms);
      assert.equal(Date.parse(formatIso(zone, ms)), ms);
    };
    fc.assert(fc.property(instants, check), SEED);
    // Random instants seldom fall on the changes.
    for (let ms = Date.UTC(2026, 0); ms < Date.UTC(2027, 0); ms += 1800000) {
      if (new Date(ms + 12 * 3600000).getUTCDay() === 0) {
        check(ms);
      }
    }
  });
}

test('days have 23, 24 or 25 hours, and a skipped time moves forward', () => {
  const zone = parsePosixZone(ZONES['America/New_York']);
  const hours = ['2026-03-08', '2026-03-09', '2026-11-01']
    .map(date => dayBounds(zone, date))
    .map(({startMs, endMs}) => (endMs - startMs) / 3600000);
  assert.deepEqual(hours, [23, 24, 25]);
  const at = text => formatIso(zone, fromLocalTime(zone, parseLocalTime(text)));
  assert.equal(at('2026-3-8 2:30:00'), '2026-03-08T03:30:00-04:00');
  assert.equal(at('20261101T013000Z'), '2026-11-01T01:30:00-04:00');
});

test('a drifting clock is not taken for another zone', () => {
  const nowMs = Date.parse('2026-03-01T00:00Z');
  assert.deepEqual(
    measureClock({localTime: parseLocalTime('2026-03-01 09:12:00'), nowMs}),
    {
      zone: {offsetMinutes: 540, summer: null},
      skewMs: 12 * 60000,
    },
  );
});

test('a clock 17 minutes fast is no half-hour zone, and a right one is', t => {
  const nowMs = Date.parse('2026-03-01T12:00Z');
  const offsetOf = (time, phoneMinutes) => {
    t.mock.method(Date.prototype, 'getTimezoneOffset', () => -phoneMinutes);
    const localTime = parseLocalTime(`2026-03-01 ${time}`);
    return measureClock({localTime, nowMs}).zone.offsetMinutes;
  };
  for (const [place, time, phoneMinutes, minutes] of [
    ['Los Angeles, 17 fast', '04:17', 0, -480],
    ['Seoul, 17 fast', '21:17', 0, 540],
    ['Seoul, 24 fast, seen from Seoul', '21:24', 540, 540],
    ['Delhi, 17 fast, seen from Delhi', '17:47', 330, 330],
    ['Delhi, 3 slow, seen from Karachi', '17:27', 300, 330],
    ['Darwin, seen from Seoul', '21:30', 540, 570],
    ['Kathmandu, seen from Delhi', '17:45', 330, 345],
  ]) {
    assert.equal(offsetOf(time, phoneMinutes), minutes, place);
  }
});

test('only the hour that occurs twice is repeated, and a window ends after both', () => {
  const zone = parsePosixZone(ZONES['America/New_York']);
  const at = time => Date.parse(`2026-11-01T${time}`);
  assert.deepEqual(
    ['00:59-04:00', '01:00-04:00', '01:59-05:00', '02:00-05:00'].map(time =>
      isRepeatedTime(zone, at(time)),
    ),
    [false, true, true, false],
  );
  assert.deepEqual(localWindow(zone, at('00:50-04:00'), at('01:10-05:00')), [
    '2026-11-01T00:50:00',
    '2026-11-01T02:10:00',
  ]);
});

test("a summer rule that the recorder's own UTC disproves is dropped", () => {
  const utcMs = Date.parse('2026-07-01T17:00Z');
  const {zone, skewMs} = measureClock({
    localTime: parseLocalTime('2026-07-01 12:00:00'),
    zone: parsePosixZone(ZONES['America/New_York']),
    utcMs,
    nowMs: utcMs,
  });
  assert.deepEqual([zone, skewMs], [{offsetMinutes: -300, summer: null}, 0]);
});
