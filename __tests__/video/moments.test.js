import assert from 'node:assert/strict';
import {test} from 'node:test';
import {eventNear, jumpOverGaps} from '../../src/hooks/search/moments.js';
import {HOUR_MS, rangeAround, xOf} from '../../src/hooks/search/timeline.js';

const DAY = {startMs: 0, endMs: 24 * HOUR_MS};
const WIDTH = 300;
const event = (start, lengthMs) => ({
  start,
  end: start + lengthMs,
  kind: 'event',
});

test('a tap on or beside a 30 s event means it, at every zoom, and only near its row', () => {
  const short = event(10 * HOUR_MS + 7000, 30000);
  for (const hours of [24, 12, 6, 3, 1]) {
    const range = rangeAround(DAY, hours * HOUR_MS, short.start);
    const timeline = {
      rows: [[], [short], []],
      range,
      width: WIDTH,
      rowHeight: 36,
    };
    const middle = Math.round(xOf(range, WIDTH, short.start + 15000));
    const tap = (across, y = 54) =>
      eventNear(timeline, {x: middle + across, y});
    assert.deepEqual(
      [tap(0), tap(-10), tap(10), tap(30), tap(0, 5)],
      [short, short, short, null, null],
    );
  }
});

test('the nearer of two events wins, and a tap inside a long one keeps its place', () => {
  const [first, second, long] = [
    event(HOUR_MS, 30000),
    event(2 * HOUR_MS, 30000),
    event(12 * HOUR_MS, 2 * HOUR_MS),
  ];
  const timeline = {
    rows: [[first, second, long]],
    range: DAY,
    width: 240,
    rowHeight: 36,
  };
  assert.deepEqual(
    [14, 16, 115, 130].map(x => eventNear(timeline, {x, y: 9})),
    [first, second, long, null],
  );
});

test('ten seconds either way cross a gap, and back stops once at the start of an event', () => {
  const segments = [event(100000, 30000), event(500000, 30000)];
  const jump = (from, by) =>
    jumpOverGaps(segments, DAY, from * 1000, by * 1000) / 1000;
  assert.deepEqual(
    [
      jump(110, 10),
      jump(125, 10),
      jump(507, -10),
      jump(501, -10),
      jump(101, -10),
    ],
    [120, 500, 500, 120, 100],
  );
});
