// What every family does on a network as it really is: forwarded ports,
// restarts, stalls and strangers at the address.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {AN_HOUR, NOON} from '../support/footage.js';
import {PASSWORD} from '../support/openRecorder.js';

const WITH_STREAM_PORT = [
  'hikvision',
  'dahua',
  'hanwha',
  'reolink',
  'uniview',
  'onvif',
];
const PORT_RETRY_MS = 5000;
const PLAYS_OVER_WEB_PORT = ['hikvision', 'dahua', 'reolink'];

export const networkContract = ({type, open}) => {
  const openTiles = async ({client, watch}) => {
    const ids = await Promise.all(
      [1, 2, 3].map(c => client.liveStream(c, 'sub')),
    );
    await Promise.all(ids.map(id => watch(id, 1)));
    return ids;
  };

  test('tiles come back unasked after a restart, and after a network change', async t => {
    const link = {};
    const opened = await open(t, {link});
    const {client, proxy, events, tile, outputsOf, until} = opened;
    const ids = await openTiles(opened);
    link.isDown = true;
    proxy.cut();
    await until(() => ids.every(id => tile(id).state === 'offline'));
    await sleep(1000);
    link.isDown = false;
    await until(() =>
      ids.every(id => tile(id).feed && outputsOf(id).length === 2),
    );
    for (const {failure} of events.filter(event => event.failure)) {
      assert.match(
        `${failure.code} ${failure.reason}`,
        /^unreachable (?!tls|refused)/,
      );
    }
    await client.reconnect();
    await until(() =>
      ids.every(id => tile(id).feed && outputsOf(id).length === 3),
    );
  });

  test('frames that stop on an open socket give no signal, and the others carry on', async t => {
    const opened = await open(t);
    const {recorder, tile, history, until} = opened;
    const ids = await openTiles(opened);
    recorder.quirks.frozenChannels = [2];
    await until(() => tile(ids[1]).state === 'noSignal');
    assert.equal(tile(ids[1]).feed, null);
    recorder.quirks.frozenChannels = [];
    await until(() => tile(ids[1]).state === 'playing');
    assert.deepEqual(
      history(ids[0]).map(({state}) => state),
      ['connecting', 'playing'],
    );
  });

  test('the port of another family is named as such', async t => {
    const other = type === 'hikvision' ? 'dahua' : 'hikvision';
    const {client} = await open(t, {
      type: other,
      tls: type === 'reolink',
      device: {type},
      connect: false,
    });
    await assert.rejects(client.connect({password: PASSWORD}), {
      code: 'wrongType',
    });
  });

  if (!WITH_STREAM_PORT.includes(type)) {
    return;
  }

  test('behind port forwarding, only the saved host is dialled', async t => {
    const {client, play, watch, dialled, proxy} = await open(t, {
      ...AN_HOUR,
      link: {},
      quirks: {insideAddress: true},
    });
    await watch(await client.liveStream(1, 'sub'), 1);
    await watch((await play(NOON))[0], 1);
    assert.deepEqual(
      new Set(dialled),
      new Set([proxy.port, proxy.streamPort].map(port => `127.0.0.1:${port}`)),
    );
  });

  test('with only the web port, live shows stills and the stream port is tried once for all tiles', async t => {
    const {client, simulator, play, watch, tile, history, dialled, until} =
      await open(t, {
        ...AN_HOUR,
        quirks: {streamPortClosed: true, noTunnel: true},
      });
    const startedAt = Date.now();
    const ids = await Promise.all(
      [1, 2, 3, 4].map(c => client.liveStream(c, 'sub')),
    );
    await until(() =>
      ids.every(id => history(id).filter(({stillUrl}) => stillUrl).length > 1),
    );
    const {code, port} = tile(ids[0]).failure;
    assert.deepEqual([code, port], ['streamPortClosed', simulator.streamPort]);
    const tries = dialled.filter(address => address.endsWith(`:${port}`));
    assert.ok(tries.length <= 1 + (Date.now() - startedAt) / PORT_RETRY_MS);

    const [id] = await play(NOON + 1000);
    if (PLAYS_OVER_WEB_PORT.includes(type)) {
      assert.equal((await watch(id, 10))[0].timeMs, NOON);
    } else {
      await until(() => tile(id).failure?.code === 'streamPortClosed');
    }
  });

  test('a self-signed certificate is trusted on first use, and a new one stops with a question', async t => {
    const {client, simulator, recorder, info, events, until} = await open(t, {
      tls: true,
    });
    assert.ok(info.encrypted && info.trust.peerKey);
    simulator.replaceCertificate();
    recorder.password = 'any login now would be counted';
    await client.reconnect();
    const {failure} = await until(() =>
      events.find(event => event.type === 'failure'),
    );
    assert.deepEqual(
      [failure.code, failure.reason],
      ['identityChanged', 'certificate'],
    );
    assert.equal(recorder.failedLogins, 0);

    recorder.password = PASSWORD;
    const {trust} = await client.connect({accept: 'identityChanged'});
    assert.equal(trust.peerKey, failure.peerKey);
  });
};
