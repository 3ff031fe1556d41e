import assert from 'node:assert/strict';
import {test} from 'node:test';
import {retryDelayMs} from '../../src/core/retry.js';
import {createVirtualTimers} from '../support/virtualTimers.js';

test('the back-off doubles up to 8 s, and is spread over its upper half', () => {
  const timers = createVirtualTimers();
  [400, 800, 1600, 3200, 6400, 8000, 8000].forEach((longestMs, failures) => {
    const delays = Array.from({length: 16}, () =>
      retryDelayMs(timers, failures),
    );
    assert.ok(delays.every(ms => ms >= longestMs / 2 && ms <= longestMs));
    assert.equal(new Set(delays).size, delays.length);
  });
});
