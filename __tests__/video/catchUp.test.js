import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createCatchUp} from '../../src/platform/players/catchUp.js';

const cushionAfter = steps => {
  const catchUp = createCatchUp(0.12, () => 0);
  steps.forEach(catchUp.arrived);
  return Number(catchUp.cushion().toFixed(2));
};

test('the cushion holds three frames of a slow stream, up to half a second', () => {
  assert.deepEqual(
    [[], [0.02], [0.1], [1]].map(cushionAfter),
    [0.12, 0.12, 0.3, 0.5],
  );
});

test('a burst of frames is not taken for a slow frame rate', () => {
  assert.equal(cushionAfter([0.04, 3, 0.2]), 0.12);
});

test('after a stall it hurries until the buffer is as low as at the start', () => {
  const catchUp = createCatchUp(0.12, () => 0);
  catchUp.arrived(0.04);
  assert.deepEqual(
    [1, 0.3, 0.1, 0.07].map(catchUp.rateFor),
    [1.5, 1.1, 1.1, 1],
  );
});
