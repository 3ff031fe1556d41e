// Recorders that answer 401 to a right password.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {AN_HOUR} from '../support/footage.js';
import {openRecorder} from '../support/openRecorder.js';

const CHANNELS = [1, 2, 3, 4];

const openGrid = async (t, type, quirks) => {
  const opened = await openRecorder(t, {
    ...AN_HOUR,
    type,
    quirks: {keyFrameOnOpen: true, ...quirks},
  });
  const {client, tile, until} = opened;
  const watchAll = async () => {
    const ids = await Promise.all(
      CHANNELS.map(c => client.liveStream(c, 'sub')),
    );
    await until(() => ids.every(id => tile(id).state !== 'connecting'));
    return ids.map(id => tile(id).failure?.code ?? tile(id).state);
  };
  return {...opened, watchAll};
};

describe('a right password is not called wrong', {concurrency: true}, () => {
  for (const [device, nonces] of [
    ['an Amcrest recorder that takes each nonce once', 'oneUse'],
    [
      'a DHI-NVR5464-16P-EI that challenges again with the same nonce',
      'rechallenged',
    ],
    ['a recorder that knows only its latest nonce', 'latestOnly'],
  ]) {
    test(`by ${device}, and no nonce is used twice once that is known`, async t => {
      const {client, recorder, info, watchAll} = await openGrid(t, 'dahua', {
        nonces,
      });
      const search = async date =>
        (await client.segments(date, CHANNELS)).length;
      assert.equal(info.channels[1].name, 'Car park');
      assert.deepEqual(await watchAll(), Array(4).fill('playing'));
      assert.equal(await search('2026-06-11'), 4);

      const {refusedNonces} = recorder;
      assert.deepEqual(await watchAll(), Array(4).fill('playing'));
      assert.equal(await search('2026-06-01'), 0);
      assert.ok(refusedNonces > 0);
      assert.equal(recorder.refusedNonces, refusedNonces);
    });

    test(`and a wrong one costs ${device} one failed login`, async t => {
      const {client, recorder} = await openRecorder(t, {
        type: 'dahua',
        connect: false,
        quirks: {nonces},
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
