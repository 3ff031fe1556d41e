// The short form of `node bench/soak.js`.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {FAMILIES} from '../../src/families/index.js';
import {runSoak} from '../support/runSoak.js';

const MAX_GROWTH_BYTES = 2 * 1024 * 1024;

describe('sixty page, layout and seek changes', {concurrency: 4}, () => {
  for (const type of Object.keys(FAMILIES)) {
    test(`${type}: memory is flat, and no socket, timer or slot is left`, async () => {
      const {memory, playedBytes, left, openAtRecorder} = await runSoak({
        type,
        changes: 60,
        seconds: 12,
      });
      assert.ok(playedBytes > 0);
      assert.ok(memory[3] - memory[1] < MAX_GROWTH_BYTES, `${memory}`);
      assert.deepEqual(left, []);
      assert.deepEqual(
        Object.entries(openAtRecorder).filter(([, count]) => count > 0),
        [],
      );
    });
  }
});
