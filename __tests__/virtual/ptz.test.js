// PTZ always stops.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {openVirtualLive} from '../support/virtualLive.js';
import {failure} from '../support/virtualRecorder.js';

const RIGHT = {pan: 1, tilt: 0, zoom: 0};

const open = async settings => {
  const live = await openVirtualLive(settings);
  const send = move => live.timers.resultOf(live.client.ptz(1, move));
  return {...live, send, pans: () => live.callsOf('ptz').map(({pan}) => pan)};
};

for (const [name, next] of [
  ['', () => {}],
  [', though the app has gone to the background', client => client.suspend()],
  [', though the screen has closed', client => client.close()],
]) {
  test(`a release during a cut stops the camera as soon as the recorder answers${name}`, async () => {
    const {timers, client, recorder, send, pans, until} = await open();
    await send(RIGHT);
    recorder.isDown = true;
    await assert.rejects(send('stop'), {code: 'unreachable'});
    next(client);
    await timers.advance(9000);
    recorder.isDown = false;
    await until(() => pans().length === 2, 500);
    await timers.advance(10000);
    assert.deepEqual(pans(), [1, 0]);
    assert.equal(recorder.loginCount, name ? 0 : 1);
  });
}

test('eight quick taps at 400 ms round trip end within a round trip and a half of the last', async () => {
  const {timers, client, callsOf, pans} = await open({roundTripMs: 400});
  for (const move of Array(8).fill([RIGHT, 'stop']).flat()) {
    await timers.advance(90);
    client.ptz(1, move);
  }
  const releasedAt = timers.steadyNow();
  await timers.advance(10000);
  assert.deepEqual([pans()[0], pans().at(-1)], [1, 0]);
  assert.ok(callsOf('ptz').at(-1).at - releasedAt <= 600);
});

test('the briefest tap still moves the camera', async () => {
  const {client, send, pans} = await open();
  client.ptz(1, RIGHT);
  await send('stop');
  assert.deepEqual(pans(), [1, 0]);
});

test('a stop does not wait for a move that is slow to answer, and is repeated after it', async () => {
  const {timers, client, recorder, pans, until} = await open();
  client.ptz(1, RIGHT);
  await timers.advance(10);
  recorder.roundTripMs = 16000;
  await until(() => pans().length === 1);
  recorder.roundTripMs = 40;
  client.ptz(1, 'stop');
  await until(() => pans().length === 2, 1200);
  await timers.advance(20000);
  assert.deepEqual(pans(), [1, 0, 0]);
});

test('a press that waited for a login does not turn the camera after its release', async () => {
  const {timers, client, recorder, pans} = await open();
  recorder.isStalled = true;
  client.reconnect();
  client.ptz(1, RIGHT);
  await timers.advance(1000);
  client.ptz(1, 'stop');
  await timers.advance(1000);
  recorder.isStalled = false;
  await timers.advance(10000);
  assert.ok(!pans().includes(1));
});

test('a preset follows the stop of a move, and a camera that declines presets has none', async () => {
  const {timers, client, recorder, send} = await open();
  const [{id}] = await timers.resultOf(client.presets(1));
  await send(RIGHT);
  await timers.resultOf(client.goToPreset(1, id));
  assert.deepEqual(
    recorder.calls.slice(-2).map(call => [call.name, call.pan ?? call.id]),
    [
      ['ptz', 0],
      ['goToPreset', 3],
    ],
  );
  recorder.failing = {presets: failure('unsupported')};
  assert.deepEqual(await timers.resultOf(client.presets(1)), []);
  recorder.failing = {presets: failure('busy')};
  await assert.rejects(timers.resultOf(client.presets(1)), {code: 'busy'});
});
