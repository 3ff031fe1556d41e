// The phone's own time misbehaves: its clock is set, or its thread stalls.
// These tests disturb the whole process, so they have a file to themselves.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {AN_HOUR, NOON} from '../support/footage.js';
import {openRecorder} from '../support/openRecorder.js';

const HOUR_MS = 3600000;
const STALL_MS = 4500;

const openTile = async (t, start) => {
  const opened = await openRecorder(t, {
    type: 'dahua',
    ...AN_HOUR,
    quirks: {keyFrameOnOpen: true},
  });
  const {watch, pictures, history} = opened;
  const id = await start(opened);
  const goOn = () => watch(id, pictures(id).length + 4);
  await goOn();
  // A notice that times are estimated may come ahead of the first picture.
  const shown = () =>
    history(id).filter(({feed, notices}) => feed || notices.length === 0);
  return {goOn, states: () => shown().map(({state}) => state)};
};

test("setting the phone's clock back does not freeze a playback", async t => {
  const {goOn, states} = await openTile(
    t,
    async ({play}) => (await play(NOON, {speed: 4}))[0],
  );
  const {now} = Date;
  t.after(() => (Date.now = now));
  Date.now = () => now() - HOUR_MS;
  await goOn();
  assert.deepEqual(states(), ['connecting', 'playing']);
});

test('a stalled thread is not taken for a silent recorder', async t => {
  const {goOn, states} = await openTile(t, ({client}) =>
    client.liveStream(1, 'sub'),
  );
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, STALL_MS);
  await goOn();
  assert.deepEqual(states(), ['connecting', 'playing']);
});
