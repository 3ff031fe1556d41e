// What RecorderClient does above any one family.
import assert from 'node:assert/strict';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {describe, test} from 'node:test';
import {nodeSockets} from '../../node/sockets.js';
import {AN_HOUR, NOON} from '../support/footage.js';
import {openRecorder, PASSWORD} from '../support/openRecorder.js';

const open = (t, options) => openRecorder(t, {type: 'hikvision', ...options});

const listen = async (t, onSocket) => {
  const server = createServer(socket =>
    onSocket(socket.on('error', () => {})),
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close());
  return server.address().port;
};

describe('RecorderClient', {concurrency: true}, () => {
  test('without a saved password, connect asks for one and dials nothing', async t => {
    const {client, dialled} = await open(t, {connect: false});
    await assert.rejects(client.connect(), {code: 'passwordNeeded'});
    assert.deepEqual(dialled, []);
  });

  test('a silent host is unreachable', async t => {
    const port = await listen(t, socket => socket.resume());
    const {client} = await open(t, {connect: false, device: {port}});
    await assert.rejects(client.connect({password: PASSWORD}), {
      code: 'unreachable',
    });
  });

  for (const [type, port, behaviour, onSocket] of [
    [
      'hikvision',
      8000,
      'resets',
      socket => socket.once('data', () => socket.resetAndDestroy()),
    ],
    ['dahua', 37777, 'hangs', socket => socket.resume()],
  ]) {
    test(`SDK port ${port} is named when it ${behaviour}`, async t => {
      const realPort = await listen(t, onSocket);
      const connect = target =>
        nodeSockets.connect({...target, port: realPort});
      const reach = () => ({
        device: {
          type,
          connectionMethod: 'ipPort',
          host: '127.0.0.1',
          port,
          userId: 'admin',
        },
        engineOptions: {sockets: {...nodeSockets, connect}},
      });
      const {client} = await open(t, {connect: false, reach});
      await assert.rejects(client.connect({password: PASSWORD}), {
        code: 'wrongType',
        details: {reason: 'sdkPort', port},
      });
    });
  }

  test("a router's login page is named, for every family", async t => {
    const page = '<html><body><form>Router login</form></body></html>';
    const port = await listen(t, socket =>
      socket.once('data', () =>
        socket.end(
          `HTTP/1.1 200 OK\r\nContent-Type: text/html\r\nContent-Length: ${page.length}\r\n\r\n${page}`,
        ),
      ),
    );
    for (const type of [
      'hikvision',
      'dahua',
      'hanwha',
      'xiongmai',
      'reolink',
      'onvif',
      'rtsp',
    ]) {
      const {client} = await open(t, {
        type,
        connect: false,
        device: {port, tls: false, trust: {allowBasic: true}},
      });
      await assert.rejects(
        client.connect({password: PASSWORD}),
        {code: 'wrongType'},
        type,
      );
    }
  });

  test('Basic needs consent, and more so from a recorder that used Digest', async t => {
    for (const [trust, reason] of [
      [{}, 'basic'],
      [{usedDigest: true}, 'downgrade'],
    ]) {
      const {client, recorder} = await open(t, {
        connect: false,
        quirks: {basicOnly: true},
        device: {trust},
      });
      const {code, details} = await client
        .connect({password: 'would be counted'})
        .catch(error => error);
      assert.deepEqual([code, details.reason], ['consentNeeded', reason]);
      assert.equal(recorder.failedLogins, 0);
      const info = await client.connect({
        password: PASSWORD,
        accept: 'consentNeeded',
      });
      assert.equal(info.trust.allowBasic, true);
    }
  });

  test('another serial number at the address stops with a question', async t => {
    const {client} = await open(t, {
      connect: false,
      device: {trust: {serialNumber: 'THEFIRSTSEEN'}},
    });
    const refusal = await client
      .connect({password: PASSWORD})
      .catch(error => error);
    assert.deepEqual(
      [refusal.code, refusal.details.reason],
      ['identityChanged', 'serial'],
    );
    await assert.rejects(client.segments('2026-06-11', [1]), {
      code: 'identityChanged',
    });
    const info = await client.connect({accept: 'identityChanged'});
    assert.equal(info.trust.serialNumber, info.serialNumber);
  });

  test('a lock-out gives the time left', async t => {
    const {client, recorder} = await open(t, {type: 'dahua', connect: false});
    recorder.locked = true;
    const refusal = await client
      .connect({password: PASSWORD})
      .catch(error => error);
    assert.equal(refusal.code, 'lockedOut');
    assert.ok(refusal.details.secondsLeft > 0);
  });

  test('channels keep their numbers, and only the first 64 show', async t => {
    const channels = Array.from({length: 70}, (_, index) => index + 3);
    const {info} = await open(t, {channels});
    assert.deepEqual(
      info.channels.map(({number}) => number),
      channels.slice(0, 64),
    );
    assert.equal(info.hiddenChannelCount, 6);
  });

  test('leaving the app stops a moving camera', async t => {
    const {client, recorder} = await open(t);
    await client.ptz(1, {pan: 1, tilt: 0, zoom: 0});
    await client.suspend();
    assert.deepEqual(
      recorder.ptzLog.map(({pan}) => pan),
      [1, 0],
    );
  });

  test('a split plays the sub recording, and key frames only of large main streams', async t => {
    const channels = [1, 2, 3, 4, 5, 6, 7, 8, 9];
    const small = await open(t, {...AN_HOUR, type: 'dahua', channels: 9});
    const [subId] = await small.play(NOON, {channels});
    const subPictures = await small.watch(subId, 20);
    assert.ok(subPictures.every(({stream}) => stream === 'sub'));
    assert.ok(subPictures.some(({key}) => !key));

    const large = await open(t, {
      ...AN_HOUR,
      channels: 9,
      quirks: {mainOnlyRecording: true},
      reportedSize: {width: 1920, height: 1080},
    });
    const [mainId] = await large.play(NOON, {channels});
    await large.until(
      () => large.pictures(mainId).at(-1)?.timeMs >= NOON + 4000,
    );
    assert.ok(
      large
        .pictures(mainId)
        .slice(3)
        .every(({key}) => key),
    );
  });

  test('a seek while paused shows one picture and holds no slot', async t => {
    const {recorder, play, watch, pictures, until} = await open(t, AN_HOUR);
    const [id] = await play(NOON + 1000, {paused: true});
    await watch(id, 1);
    await until(() => recorder.open.playbacks === 0);
    assert.deepEqual(
      pictures(id).map(({timeMs}) => timeMs),
      [NOON],
    );
  });

  test('a tap in a gap plays the next footage, and one past the end says so', async t => {
    const {play, watch, tile, events, until} = await open(t, AN_HOUR);
    const [early] = await play(NOON - 3 * 86400000);
    assert.equal((await watch(early, 1))[0].timeMs, NOON - 1800000);
    const [late] = await play(NOON + 3600000);
    await until(() => events.some(({type}) => type === 'playbackEnded'));
    assert.equal(tile(late).failure.code, 'noRecording');
  });

  test('a failed search is an error, never an empty day', async t => {
    const link = {};
    const {client, proxy} = await open(t, {...AN_HOUR, link});
    link.isDown = true;
    proxy.cut();
    await assert.rejects(client.segments('2026-06-11', [1]), {
      code: 'unreachable',
    });
    link.isDown = false;
    assert.equal((await client.segments('2026-06-11', [1])).length, 1);
  });
});
