// Finding and confirming a bare recorder. The "network" is a few loopback
// addresses, to which a probe is sent one by one.
import assert from 'node:assert/strict';
import {createSocket} from 'node:dgram';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {describe, test} from 'node:test';
import {startSimulator} from '../../simulator/index.js';
import {randomHex, startHandshake} from '../../src/p2p/handshake.js';
import {linkProbe} from '../../src/p2p/lanSearch.js';
import {lineOverSocket} from '../../src/p2p/line.js';
import {loopbackUdp, randomLoopbackHost} from '../support/loopbackUdp.js';
import {PASSWORD} from '../support/openRecorder.js';
import {createPhone, outcomeOf} from '../support/phone.js';
import {startSite} from '../support/site.js';
import {until} from '../support/until.js';

const SERIAL = 'SIM04CE2PAJ0001';
const ACCEPT = {accept: 'confirmNeeded'};
const DAHUA = {type: 'dahua', channels: 2, password: PASSWORD};
const DEVICE = {
  type: 'dahua',
  connectionMethod: 'p2p',
  serialNumber: SERIAL,
  userId: 'admin',
};

const setUp = async (t, fields) => {
  const hosts = [];
  const plugIn = async options => {
    const host = randomLoopbackHost();
    const simulator = await startSimulator({
      ...DAHUA,
      listen: host,
      discovery: true,
      ...options,
    });
    t.after(simulator.close);
    hosts.push(host);
    return {...simulator, host, address: {host, port: simulator.port}};
  };
  const udp = loopbackUdp(hosts);
  const phone = await createPhone(
    t,
    {...DEVICE, ...fields},
    {password: PASSWORD, udp},
  );
  const confirm = async () => {
    const client = phone.openClient();
    await outcomeOf(client);
    await client.connect(ACCEPT);
    return client;
  };
  return {phone, plugIn, hosts, confirm};
};

describe('a recorder with no link', {concurrency: 4}, () => {
  test('it is shown before any connection, and asked about once', async t => {
    const {phone, plugIn} = await setUp(t);
    const other = await plugIn({serial: 'SIM04CE2PAJ0002'});
    const mine = await plugIn({
      serial: SERIAL.toLowerCase(),
      quirks: {missedProbes: 2, insideAddress: true},
    });
    const client = phone.openClient();
    const question = {
      code: 'confirmNeeded',
      model: 'DHI-NVR5216-EI',
      ...mine.address,
    };
    assert.deepEqual(
      await outcomeOf(client, ACCEPT),
      question,
      'nothing was shown yet',
    );
    assert.equal(mine.recorder.peak.connections, 0);

    assert.equal((await outcomeOf(client, ACCEPT)).route, 'local');
    phone.restartApp();
    assert.equal((await phone.connect()).route, 'local');
    assert.equal(other.recorder.peak.connections, 0);
  });

  test('when its address changes it is found again, and the user is asked again', async t => {
    const {plugIn, confirm} = await setUp(t);
    const before = await plugIn();
    const client = await confirm();
    const isPlaying = () =>
      client.events.findLast(({type}) => type === 'stream')?.state ===
      'playing';
    await client.liveStream(1, 'sub');
    await until(isPlaying);
    await before.close();
    const moved = await plugIn();
    const {failure} = await until(() =>
      client.events.find(e => e.type === 'failure'),
    );
    assert.deepEqual(
      [failure.code, failure.host],
      ['confirmNeeded', moved.host],
    );
    assert.equal(moved.recorder.peak.connections, 0);
    await client.connect(ACCEPT);
    await until(isPlaying);
  });

  test('agreeing to one address is not agreeing to the next that answers', async t => {
    const {phone, plugIn} = await setUp(t);
    const shown = await plugIn();
    const client = phone.openClient();
    await outcomeOf(client);
    await shown.close();
    const next = await plugIn();
    assert.equal((await outcomeOf(client, ACCEPT)).host, next.host);
    assert.equal(next.recorder.peak.connections, 0);
  });

  test('another recorder that takes over the address gets no login', async t => {
    const {phone, plugIn, confirm} = await setUp(t);
    const {recorder} = await plugIn();
    await (await confirm()).close();
    await until(() => recorder.open.connections === 0);
    Object.assign(recorder, {serial: 'SIM04CE2PAJ0002'}).peak.connections = 0;
    assert.equal((await phone.connect()).code, 'notFoundLocally');
    assert.equal(recorder.peak.connections, 0);
  });

  test('without broadcast, a typed address works, and is kept only for the right serial', async t => {
    const {phone, plugIn} = await setUp(t);
    const other = await plugIn({discovery: false, serial: 'SIM04CE2PAJ0002'});
    const mine = await plugIn({discovery: false});
    const client = phone.openClient();
    assert.deepEqual(await outcomeOf(client, {localAddress: other.address}), {
      code: 'notFoundLocally',
      reason: 'otherSerial',
    });
    assert.deepEqual(await outcomeOf(client), {code: 'notFoundLocally'});
    assert.equal(
      (await outcomeOf(client, {localAddress: mine.address})).route,
      'local',
    );
    assert.equal((await phone.connect()).route, 'local');
  });

  test('a phone that has paired with a link never falls back unasked', async t => {
    const site = await startSite(t);
    const {phone, plugIn, hosts, confirm} = await setUp(t, site.address);
    const bare = await plugIn();
    await (await confirm()).close();

    const behindLink = await startSimulator(DAHUA);
    t.after(behindLink.close);
    await site.enrol(DAHUA, behindLink);
    await site.startLink();
    const confirmed = phone.device.trust;
    phone.device.trust = {};
    assert.equal((await phone.connect()).route, 'direct');
    phone.device.trust = {...confirmed, ...phone.device.trust};

    await site.stopLinks();
    bare.recorder.peak.connections = 0;
    const client = phone.openClient();
    assert.equal((await outcomeOf(client)).host, hosts[0]);
    assert.equal(bare.recorder.peak.connections, 0);
    assert.equal((await outcomeOf(client, ACCEPT)).route, 'local');
  });
});

test('a false link on the Wi-Fi gets no guess from a paired phone, and cannot stop it', async t => {
  const site = await startSite(t);
  const {phone, hosts} = await setUp(t, site.address);
  const recorder = await startSimulator(DAHUA);
  t.after(recorder.close);
  await site.enrol(DAHUA, recorder);
  await site.startLink();
  await phone.connect();

  const host = randomLoopbackHost();
  const provedWith = [];
  const impostor = createServer(async socket => {
    const line = lineOverSocket(socket.on('error', () => {}));
    const dial = await line.next();
    if (dial.type === 'dial') {
      const {share} = startHandshake({...dial, secret: randomHex()});
      line.send({type: 'answer', share});
      if ((await line.next()).type === 'sealed') {
        provedWith.push(dial.pairId ? 'pairing key' : 'password');
      }
    }
    line.send({type: 'ended', error: 'authFailed'});
    line.close();
  }).listen(0, host);
  await once(impostor, 'listening');
  const beacon = createSocket('udp4').bind(linkProbe.port, host);
  beacon.on('message', (bytes, from) =>
    beacon.send(
      linkProbe.replyTo(bytes, impostor.address().port),
      from.port,
      from.address,
    ),
  );
  t.after(() => [impostor, beacon].forEach(server => server.close()));
  hosts.push(host);

  // On a busy machine the rendezvous may win a race or two.
  await until(async () => {
    assert.equal((await phone.connect()).route, 'direct');
    return provedWith.length > 0;
  });
  assert.deepEqual([...new Set(provedWith)], ['pairing key']);
});
