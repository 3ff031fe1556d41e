import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {nextStretch, tidySegments} from '../../src/core/segments.js';

const SEED = {seed: 20260301, numRuns: 300};
const UNIT_MS = 10000;
const DAY = {startMs: 10 * UNIT_MS, endMs: 50 * UNIT_MS};
const segmentLists = fc.array(
  fc
    .tuple(fc.nat(60), fc.nat(8), fc.constantFrom('normal', 'event'))
    .map(([start, length, kind]) => ({
      startMs: start * UNIT_MS,
      endMs: (start + length) * UNIT_MS,
      kind,
    })),
  {maxLength: 15},
);

const unitsOf = segments =>
  segments.flatMap(({startMs, endMs}) =>
    Array.from(
      {length: (endMs - startMs) / UNIT_MS},
      (_, i) => startMs + i * UNIT_MS,
    ),
  );
const sortedSet = units => [...new Set(units)].sort((a, b) => a - b);

test('tidy segments cover what was recorded that day, once, with no two of a kind touching', () =>
  fc.assert(
    fc.property(segmentLists, segments => {
      const tidy = tidySegments(segments, DAY);
      assert.ok(
        tidy.every((s, i) => i === 0 || s.startMs >= tidy[i - 1].startMs),
      );
      for (const kind of ['normal', 'event']) {
        const [given, made] = [segments, tidy].map(list =>
          list.filter(s => s.kind === kind),
        );
        assert.deepEqual(
          unitsOf(made),
          sortedSet(unitsOf(given)).filter(
            ms => ms >= DAY.startMs && ms < DAY.endMs,
          ),
        );
        assert.ok(
          made.every((s, i) => i === 0 || s.startMs > made[i - 1].endMs),
        );
      }
    }),
    SEED,
  ));

test('stretch after stretch plays all footage once, in either direction', () =>
  fc.assert(
    fc.property(
      segmentLists,
      fc.nat(70),
      fc.boolean(),
      fc.boolean(),
      (segments, start, reverse, crossesFiles) => {
        const startMs = start * UNIT_MS;
        const played = [];
        const next = ms => nextStretch(segments, ms, {reverse, crossesFiles});
        for (let part = next(startMs); part; part = next(part.untilMs)) {
          const {segment, fromMs, untilMs} = part;
          assert.ok(segment.startMs <= fromMs && fromMs <= segment.endMs);
          played.push({
            startMs: Math.min(fromMs, untilMs),
            endMs: Math.max(fromMs, untilMs),
          });
        }
        assert.deepEqual(
          unitsOf(reverse ? played.reverse() : played).map(ms => ms + 0),
          sortedSet(unitsOf(segments)).filter(ms => ms < startMs === reverse),
        );
      },
    ),
    SEED,
  ));
