// RecorderClient when one thing happens in the middle of another.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {nodeSockets} from '../../node/sockets.js';
import {simulatorConnection} from '../../desktop/demo.js';
import {cancelled, onAbort} from '../../src/core/waiting.js';
import {AN_HOUR, NOON} from '../support/footage.js';
import {openRecorder, PASSWORD} from '../support/openRecorder.js';

// Long enough for a retry, a login or a tick that should not happen.
const QUIET_MS = 1000;
const RIGHT = {pan: 1, tilt: 0, zoom: 0};
const open = (t, options) =>
  openRecorder(t, {type: 'hikvision', ...AN_HOUR, ...options});

describe('races', {concurrency: true}, () => {
  test('the corrected password brings back the tiles that were refused', async t => {
    const {client, tile, watch, until} = await open(t, {connect: false});
    await assert.rejects(client.connect({password: 'stale'}));
    const id = await client.liveStream(1, 'sub');
    await until(() => tile(id).state === 'authFailed');
    await client.connect({password: PASSWORD});
    await watch(id, 1);
  });

  test('close ends a login that the recorder does not answer', async t => {
    const {client, dialled, until} = await open(t, {
      connect: false,
      link: {isStalled: true},
    });
    const ended = assert.rejects(client.connect({password: PASSWORD}), {
      code: 'cancelled',
    });
    await until(() => dialled.length > 0);
    await client.close();
    await ended;
  });

  test('after close, nothing reaches the recorder', async t => {
    const {client, dialled, play} = await open(t);
    await client.close();
    const dialCount = dialled.length;
    for (const call of [
      () => client.connect({password: PASSWORD}),
      () => client.liveStream(1, 'sub'),
      () => play(NOON),
      () => client.segments('2026-06-11', [1]),
      () => client.ptz(1, RIGHT),
      () => client.setAlarm(0, true),
    ]) {
      await assert.rejects(call, {code: 'cancelled'});
    }
    await Promise.all([client.reconnect(), client.suspend(), client.pause()]);
    assert.equal(dialled.length, dialCount);
  });

  test('playback before any connect fails its tile, and plays after one', async t => {
    const {client, play, watch, tile, until} = await open(t, {connect: false});
    const [id] = await play(NOON);
    await until(() => tile(id).failure);
    await client.connect({password: PASSWORD});
    assert.equal((await watch(id, 1))[0].timeMs, NOON);
  });

  test('going to the background during a login leaves nobody logged in', async t => {
    const link = {};
    const {client, recorder, dialled, until} = await open(t, {link});
    await client.suspend();
    link.roundTripMs = 200;
    const dialCount = dialled.length;
    await client.liveStream(1, 'sub');
    const searching = client.segments('2026-06-11', [1]).catch(e => e.code);
    await until(() => dialled.length > dialCount);
    await client.suspend();
    await client.reconnect();
    assert.equal(await searching, 'cancelled');
    await sleep(QUIET_MS);
    await until(() => recorder.open.connections === 0, 3000);
  });

  test('a search made on coming straight back from the background is answered', async t => {
    const {client} = await open(t, {quirks: {replyDelayMs: 100}});
    client.suspend();
    assert.equal((await client.segments('2026-06-11', [1])).length, 1);
  });

  test('a network change does not wait for a dial made on the network before', async t => {
    let hanging = null;
    const connect = target =>
      hanging
        ? new Promise((resolve, reject) => {
            hanging.push(target);
            onAbort(target.signal, () => reject(cancelled()));
          })
        : nodeSockets.connect(target);
    const {client, watch, tile, history, until} = await open(t, {
      reach: (_, options, simulator) => ({
        device: simulatorConnection(options, simulator),
        engineOptions: {sockets: {...nodeSockets, connect}},
      }),
    });
    await client.suspend();
    hanging = [];
    const id = await client.liveStream(1, 'sub');
    const dial = await until(() => hanging[0]);
    hanging = null;
    client.reconnect();
    assert.ok(dial.signal.aborted);
    await watch(id, 1);
    assert.deepEqual(history(id).slice(1), [tile(id)]);
  });

  test('a search that the screen cancels does not restart a playback', async t => {
    const {client, recorder, play, watch, history} = await open(t, {
      quirks: {replyDelayMs: 100},
    });
    const searching = client.segments('2026-06-11', [1]).catch(e => e.code);
    const [id] = await play(NOON);
    await sleep(30);
    await client.cancelSearches();
    assert.equal(await searching, 'cancelled');
    await watch(id, 1);
    assert.ok(history(id).every(({failure}) => !failure));
    assert.equal(recorder.playbackLog.length, 1);
  });
});
