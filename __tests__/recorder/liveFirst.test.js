// Live video that waits for the login, and so goes ahead of the recorder's slower facts.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {FAMILIES} from '../../src/families/index.js';
import {openRecorder, PASSWORD} from '../support/openRecorder.js';

/** Logs in as Live does. `asked` has each request's name or address. */
const openLive = async (t, {password = PASSWORD, ...options}) => {
  const opened = await openRecorder(t, {connect: false, ...options});
  const {client, recorder, simulator, dialled} = opened;
  const asked = [];
  recorder.on('request', ({target, body}) => asked.push(target ?? body.Name));
  const streamId = new Promise(resolve => {
    const stop = client.subscribe(() => {
      stop();
      resolve(client.liveStream(1, 'sub'));
    });
  });
  const connecting = client.connect({password});
  client.prepareLive();
  const streamDials = () =>
    dialled.filter(address => address.endsWith(`:${simulator.streamPort}`));
  return {...opened, asked, connecting, streamId, streamDials};
};

describe('live video that waits for the login', {concurrency: 3}, () => {
  for (const type of Object.keys(FAMILIES)) {
    test(`${type}: plays on one stream socket, and the recorder’s facts are the same`, async t => {
      const live = await openLive(t, {
        type,
        channels: 1,
        quirks: {keyFrameOnOpen: true},
      });
      const info = await live.connecting;
      await live.watch(await live.streamId, 1);
      assert.ok(type === 'rtsp' || live.streamDials().length <= 1);
      const {channels, zone} = await live.client.connect();
      assert.deepEqual([info.channels, info.zone], [channels, zone]);
    });

    test(`${type}: a stale password costs one refusal`, async t => {
      const live = await openLive(t, {type, password: 'stale'});
      await assert.rejects(live.connecting, {code: 'authFailed'});
      await live.client.close();
      assert.equal(live.recorder.failedLogins, 1);
    });
  }

  test('Xiongmai asks for a still before its clock and names', async t => {
    const {asked, connecting} = await openLive(t, {type: 'xiongmai'});
    await connecting;
    const inOrder = ['OPSNAP', 'OPTimeQuery', 'ChannelTitle'];
    assert.deepEqual(
      [...new Set(asked)].filter(name => inOrder.includes(name)),
      inOrder,
    );
  });

  test('with no tile, the facts still come and the stream socket is given up', async t => {
    const {client, recorder, simulator, dialled, until} = await openRecorder(
      t,
      {type: 'dahua', connect: false},
    );
    const connecting = client.connect({password: PASSWORD});
    client.prepareLive();
    assert.ok((await connecting).isDescribed);
    assert.ok(dialled.includes(`127.0.0.1:${simulator.streamPort}`));
    await until(() => recorder.open.connections === 0);
  });

  test('Reolink is asked what it is unless it shows the saved certificate', async t => {
    const trust = {};
    const {client, recorder} = await openRecorder(t, {
      type: 'reolink',
      device: {trust},
    });
    const asked = [];
    recorder.on('request', ({target}) => asked.push(target));
    const askedUnsigned = () =>
      asked.splice(0).some(target => target.endsWith('cmd=GetDevInfo'));
    const info = await client.connect();
    assert.equal(askedUnsigned(), true);
    Object.assign(trust, info.trust);
    await client.connect();
    assert.equal(askedUnsigned(), false);
  });
});
