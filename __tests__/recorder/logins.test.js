// Recorders that answer 401 to a right password.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {startSimulator} from '../../simulator/index.js';
import {AN_HOUR} from '../support/footage.js';
import {openRecorder} from '../support/openRecorder.js';

const CHANNELS = [1, 2, 3, 4];

const SIXTEEN = Array.from({length: 16}, (_, index) => index + 1);

const openGrid = async (
  t,
  type,
  quirks,
  {channels = CHANNELS, device} = {},
) => {
  const opened = await openRecorder(t, {
    ...AN_HOUR,
    type,
    channels,
    device,
    quirks: {keyFrameOnOpen: true, ...quirks},
  });
  const {client, tile, until} = opened;
  const watchAll = async () => {
    const ids = await Promise.all(
      channels.map(c => client.liveStream(c, 'sub')),
    );
    await until(() => ids.every(id => tile(id).state !== 'connecting'));
    return ids.map(id => tile(id).failure?.code ?? tile(id).state);
  };
  return {...opened, watchAll};
};

describe('a right password is not called wrong', {concurrency: true}, () => {
  for (const [device, nonces, more] of [
    ['an Amcrest recorder that takes each nonce once', 'oneUse'],
    [
      'a DHI-NVR5464-16P-EI that challenges again with the same nonce',
      'rechallenged',
    ],
    ['a recorder that knows only its latest nonce', 'latestOnly'],
    [
      'a recorder that calls each used nonce stale',
      'oneUse',
      {usedNoncesAreStale: true},
    ],
    [
      'a recorder whose every challenge says stale',
      'oneUse',
      {alwaysStale: true},
    ],
  ]) {
    test(`by ${device}, and no nonce is used twice once that is known`, async t => {
      const {client, recorder, info, watchAll} = await openGrid(t, 'dahua', {
        nonces,
        ...more,
      });
      const search = async date =>
        (await client.segments(date, CHANNELS)).length;
      assert.equal(info.channels[1].name, 'Car park');
      assert.deepEqual(await watchAll(), Array(4).fill('playing'));
      assert.equal(await search('2026-06-11'), 4);

      const {refusedNonces} = recorder;
      await client.connect();
      assert.deepEqual(await watchAll(), Array(4).fill('playing'));
      assert.equal(await search('2026-06-01'), 0);
      assert.ok(refusedNonces > 0);
      assert.equal(recorder.refusedNonces, refusedNonces);
    });

    test(`and a wrong one costs ${device} one failed login`, async t => {
      const {client, recorder} = await openRecorder(t, {
        type: 'dahua',
        connect: false,
        quirks: {nonces, ...more},
      });
      await assert.rejects(client.connect({password: 'wrong'}), {
        code: 'authFailed',
      });
      assert.equal(recorder.failedLogins + recorder.refusedNonces, 1);
    });
  }

  test('by an encoder whose first channel is dead and whose third is forbidden', async t => {
    const {watchAll} = await openGrid(t, 'rtsp', {
      deadChannels: [1],
      unauthorised: /\D3\/sub/,
    });
    assert.deepEqual(await watchAll(), [
      'noSignal',
      'playing',
      'forbidden',
      'playing',
    ]);
  });

  test('by a Dahua whose user may see two cameras of sixteen', async t => {
    const {watchAll} = await openGrid(
      t,
      'dahua',
      {unauthorised: /realmonitor\?channel=(?![67]&)/},
      {channels: SIXTEEN},
    );
    assert.deepEqual(
      await watchAll(),
      SIXTEEN.map(number =>
        number === 6 || number === 7 ? 'playing' : 'forbidden',
      ),
    );
  });

  test('by an older Hikvision, whose video has a realm of its own, with the first three cameras forbidden', async t => {
    const {watchAll} = await openGrid(
      t,
      'hikvision',
      {
        unauthorised: /channels\/[123]0[12]\b/i,
      },
      {channels: SIXTEEN},
    );
    assert.deepEqual(
      await watchAll(),
      SIXTEEN.map(number => (number > 3 ? 'playing' : 'forbidden')),
    );
  });

  test('where the stream port leads to another recorder, which gets two failed logins', async t => {
    const other = await startSimulator({
      type: 'dahua',
      serial: 'OTHER0001',
      password: 'another',
    });
    t.after(other.close);
    const {client, watchAll} = await openGrid(
      t,
      'dahua',
      {},
      {channels: SIXTEEN, device: {streamPort: other.streamPort}},
    );
    assert.deepEqual(await watchAll(), Array(16).fill('forbidden'));
    assert.equal(other.recorder.failedLogins, 2);
    assert.equal((await client.segments('2026-06-11', [1])).length, 1);
  });

  test('by a Hikvision whose operator may not see the first camera', async t => {
    const {watchAll} = await openGrid(t, 'hikvision', {
      unauthorised: /channels\/10[12]\b/i,
    });
    assert.deepEqual(await watchAll(), [
      'forbidden',
      ...Array(3).fill('playing'),
    ]);
  });
});
