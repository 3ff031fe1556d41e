import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {throwIfAborted} from '../../src/core/waiting.js';
import {findListedDates} from '../../src/recorder/search/listedDates.js';
import {fixedZone, monthBounds} from '../../src/core/zone.js';

const PAGE_SIZE = 3;
const zone = fixedZone(540);
const dateOf = day => `2026-06-${String(day).padStart(2, '0')}`;

/** Lists one file for each of `days`, in that order, a page at a time. */
const search = async (days, options) => {
  let pageCount = 0;
  const list = async ({startMs, endMs, signal, onPage}) => {
    const files = days
      .map(day => Date.parse(`${dateOf(day)}T00:30+09:00`))
      .filter(ms => ms >= startMs && ms < endMs)
      .map(ms => ({startMs: ms, endMs: ms + 5000, kind: 'event'}));
    for (let at = 0; at < files.length; at += PAGE_SIZE) {
      throwIfAborted(signal);
      pageCount += 1;
      onPage(files.slice(at, at + PAGE_SIZE));
    }
    return files;
  };
  const dates = await findListedDates(list, {
    zone,
    ...monthBounds(zone, '2026-06'),
    signal: new AbortController().signal,
    ...options,
  });
  return {dates: dates.sort(), pageCount};
};

test('every date with a file is found, in whatever order the files are listed', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.integer({min: 1, max: 30}), fc.nat(20))),
      fc.boolean(),
      async (runs, searchesOneDay) => {
        const days = runs.flatMap(([day, count]) => Array(count).fill(day));
        const {dates} = await search(days, {searchesOneDay});
        assert.deepEqual(dates, [...new Set(days.map(dateOf))].sort());
      },
    ),
    {seed: 20260301, numRuns: 300},
  ));

test('the first crowded day costs four pages, and each that follows it one', async () => {
  const days = [1, 2, 3].flatMap(day => Array(300).fill(day));
  assert.equal((await search(days)).pageCount, 6);
});

test('a cancelled search is not taken for a dropped list', () =>
  assert.rejects(search([1], {signal: AbortSignal.abort()}), {
    code: 'cancelled',
  }));
