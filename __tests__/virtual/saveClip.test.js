// A clip's space and its Cancel, over the real engine.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {saveClip} from '../../src/hooks/save/saveClip.js';
import {at, framesOf, openScripted} from '../support/scriptedFootage.js';

const MB = 1e6;
const HALF_AN_HOUR = 1800;

/** The recorder's pictures are made to weigh 4 Mbit/s. */
const start = async ({seconds, free = 9999 * MB}) => {
  const opened = await openScripted({
    files: [[0, 3600]],
    onEvent: event => event.bytes && (event.bytes = event.seconds * 0.5 * MB),
  });
  const {client, timers, saved} = opened;
  const stopping = new AbortController();
  const shares = [];
  const saving = saveClip(
    {
      client,
      freeBytes: async () => free,
      releaseClip: file => saved.delete(file),
    },
    {
      channel: 1,
      range: {startMs: at(0), endMs: at(seconds)},
      recordedMs: seconds * 1000,
      signal: stopping.signal,
      onProgress: ({share}) => shares.push(share),
    },
  );
  return {...opened, shares, stopping, result: () => timers.resultOf(saving)};
};

test('a clip rides out a stall, and its progress only rises', async () => {
  const {timers, recorder, shares, result, picturesIn} = await start({
    seconds: 20,
  });
  timers.after(5000, () => recorder.stall(8000));
  const {file} = await result();
  assert.deepEqual(
    picturesIn(file).map(({seconds}) => seconds),
    framesOf(0, 20),
  );
  assert.deepEqual(
    shares,
    [...shares].sort((a, b) => a - b),
  );
  assert.ok(shares.at(-1) > 0.9);
});

test('a clip that cannot fit at any bit rate is refused before it starts', async () => {
  const {result, last} = await start({seconds: HALF_AN_HOUR, free: 60 * MB});
  await assert.rejects(result(), {code: 'saveFailed'});
  assert.equal(last('saveProgress'), undefined);
});

test('a clip that will not fit is refused in its first seconds, with what it lacks', async () => {
  const {result, last, saved} = await start({
    seconds: HALF_AN_HOUR,
    free: 532 * MB,
  });
  await assert.rejects(
    result(),
    ({details}) => Math.round(details.lackingBytes / MB) === 400,
  );
  assert.ok(last('saveProgress').seconds < 5);
  assert.equal(saved.size, 0);
});

test('Cancel leaves no file, even when it comes too late for the engine', async () => {
  for (const isTooLate of [false, true]) {
    const {client, timers, stopping, result, saved} = await start({
      seconds: 10,
    });
    if (isTooLate) {
      client.cancelSave = async () => {};
    }
    timers.after(3000, () => stopping.abort());
    await assert.rejects(result(), {code: 'cancelled'});
    assert.equal(saved.size, 0);
  }
});
