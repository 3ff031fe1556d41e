import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createCatchUp} from '../../src/platform/players/catchUp.js';

const ratesFor = (levels, frameSeconds) => {
  const catchUp = createCatchUp(0.3, () => 0);
  return levels.map(level => catchUp.rateFor(level, frameSeconds));
};

test('after a stall it hurries until the buffer is as low as at the start', () => {
  assert.deepEqual(ratesFor([1, 0.5, 0.32, 0.29], 0.04), [1.5, 1.1, 1.1, 1]);
});

test('it keeps three frames of a slow stream in hand', () => {
  assert.deepEqual(ratesFor([1.5, 0.9, 0.74], 0.25), [1.5, 1.1, 1]);
});
