// Finding recorders and telling their family, against each simulator and against strangers.
import assert from 'node:assert/strict';
import {once, setMaxListeners} from 'node:events';
import {createServer} from 'node:net';
import {describe, test} from 'node:test';
import {systemTimers as timers} from '../../src/core/timers.js';
import {FAMILIES} from '../../src/families/index.js';
import {detect} from '../../src/recorder/nearby/detect.js';
import {discover} from '../../src/recorder/nearby/discover.js';
import {createLoopbackLan} from '../support/loopbackLan.js';
import {readCapture, skipWithoutCaptures as skip} from '../support/needs.js';

// As the desktop host does.
setMaxListeners(256);

const openLan = (t, options) => {
  const lan = createLoopbackLan(options);
  t.after(lan.close);
  return {...lan, timers, waitMs: 20000};
};

/** A host whose port 80 answers each request with `answer(bytes)`. */
const addStranger = async (t, lan, answer) => {
  const host = lan.hostAt(1);
  const server = createServer(socket =>
    socket
      .on('error', () => {})
      .once('data', bytes => socket.end(answer(bytes))),
  );
  await once(server.listen(0, host), 'listening');
  t.after(() => server.close());
  lan.forward(host, 80, server.address().port);
  return host;
};

const watchLogins = ({recorder}) => {
  recorder.login = () => {
    recorder.failedLogins++;
    return 'refused';
  };
};

describe('detect', {concurrency: 4}, () => {
  for (const options of [
    ...Object.keys(FAMILIES).map(type => ({type})),
    {type: 'hikvision', tls: true},
    {type: 'reolink', tls: true},
    {type: 'reolink', quirks: {baichuan: 'only', ignoresHttp: true}},
    {type: 'uniview', quirks: {challengeUnder200: true}},
  ]) {
    test(`${JSON.stringify(options)} is told on any port, with no login`, async t => {
      const lan = openLan(t);
      const simulator = await lan.add({...options, discovery: false});
      watchLogins(simulator);
      const {host, port, recorder} = simulator;
      assert.deepEqual(await detect(lan, {host, port}), {
        type: options.type,
        port,
        tls: Boolean(options.tls),
      });
      assert.equal(recorder.failedLogins, 0);
    });
  }

  test('a maker’s app port leads to the web port', async t => {
    const lan = openLan(t);
    const {host} = await lan.add({type: 'dahua', usualPort: 80});
    assert.deepEqual(await detect(lan, {host, port: 37777}), {
      type: 'dahua',
      port: 80,
      tls: false,
    });
  });

  test('a maker’s own port wins over ONVIF and RTSP', async t => {
    const lan = openLan(t);
    const at = {octet: 9, discovery: false};
    await lan.add({...at, type: 'onvif', usualPort: 80});
    await lan.add({...at, type: 'rtsp', usualPort: 554});
    const host = lan.hostAt(9);
    assert.equal((await detect(lan, {host})).type, 'onvif');
    const quirks = {baichuan: 'only'};
    await lan.add({...at, type: 'reolink', quirks, usualPort: 9000});
    assert.equal((await detect(lan, {host})).port, 9000);
  });

  test('Xiongmai’s web page leads to its own port', async t => {
    const lan = openLan(t);
    await lan.add({type: 'xiongmai', octet: 1, usualPort: 34567});
    const page = 'HTTP/1.0 200 OK\r\nServer: uc-httpd 1.0.0\r\n\r\n<html>';
    const host = await addStranger(t, lan, () => page);
    assert.equal((await detect(lan, {host, port: 80})).port, 34567);
  });

  const challenge = text =>
    `HTTP/1.0 401 Unauthorized\r\nWWW-Authenticate: ${text}\r\n\r\n`;
  for (const [name, answer] of Object.entries({
    'a page at every path': () => 'HTTP/1.0 200 OK\r\n\r\n<html>Login</html>',
    'a Basic login': () => challenge('Basic realm="NETGEAR R7000"'),
    'a Digest login': () =>
      challenge('Digest realm="Login to Router", nonce="1"'),
    'a redirect': () => 'HTTP/1.0 302 Found\r\nLocation: /login\r\n\r\n',
    'a JSON list': () => 'HTTP/1.0 200 OK\r\n\r\n[{"error":{"type":1}}]',
    'a UPnP fault': () =>
      'HTTP/1.0 500 Error\r\n\r\n<s:Envelope><s:Body><s:Fault>UPnPError</s:Fault></s:Body></s:Envelope>',
    'a page that quotes the request': bytes =>
      `HTTP/1.0 200 OK\r\n\r\n${bytes}`,
    'an echo': bytes => bytes,
  })) {
    test(`${name} is no recorder`, async t => {
      const lan = openLan(t);
      const host = await addStranger(t, lan, answer);
      await assert.rejects(detect(lan, {host}), {code: 'wrongType'});
    });
  }

  test('a closed port and an empty address are unreachable', async t => {
    const lan = openLan(t);
    const {host} = await lan.add({type: 'dahua', usualPort: 80});
    for (const address of [{host, port: 81}, {host: lan.hostAt(2)}]) {
      await assert.rejects(detect(lan, address), {code: 'unreachable'});
    }
  });

  for (const name of ['camera', 'nvr']) {
    test(`a real Hikvision ${name} is told by its 401`, {skip}, async t => {
      const lan = openLan(t);
      const reply = String(readCapture(`hikvision/http-401-${name}.txt`));
      const host = await addStranger(t, lan, () =>
        reply.replace(/Content-Length.*\r?\n/, ''),
      );
      assert.equal((await detect(lan, {host, port: 80})).type, 'hikvision');
    });
  }
});

describe('discover', {concurrency: 2}, () => {
  test('each family is listed once, as itself, with no login', async t => {
    const lan = openLan(t);
    const expected = [];
    const recorders = [];
    for (const [type, serialNumber, lastOctet] of [
      ['hikvision', 'K98765432', '01'],
      ['dahua', '7H0A1B2PAZ00001', '02'],
      ['xiongmai', 'C142DD39F8222E1D', '03'],
      ['reolink', '95270000ABCD1234', '04'],
      ['uniview', '210235C3EYA123000456', '05'],
      ['hanwha', null, '06'],
      ['onvif', null, null],
    ]) {
      const tls = type === 'reolink';
      const simulator = await lan.add({
        type,
        tls,
        serial: serialNumber ?? undefined,
        usualPort: tls && 443,
        quirks: {answersWsDiscovery: !['uniview', 'onvif'].includes(type)},
      });
      watchLogins(simulator);
      recorders.push(simulator.recorder);
      expected.push({
        type,
        host: simulator.host,
        port: tls ? 443 : simulator.port,
        tls,
        serialNumber,
        hardwareAddress: lastOctet && `02:00:00:00:00:${lastOctet}`,
      });
    }
    const found = await discover(lan);
    assert.deepEqual(
      found
        .sort((a, b) => a.host.localeCompare(b.host))
        .map(({model, ...rest}) => rest),
      expected,
    );
    assert.ok(found.every(({model}) => model));
    assert.ok(recorders.every(({failedLogins}) => failedLogins === 0));
  });

  test('an iPhone finds those that answer one address, and those that answer no probe', async t => {
    const lan = openLan(t, {mayBroadcast: false});
    await lan.add({type: 'dahua', octet: 108});
    await lan.add({type: 'xiongmai', usualPort: 34567, discovery: false});
    const quirks = {baichuan: 'only'};
    await lan.add({type: 'reolink', octet: 254, quirks, usualPort: 9000});
    await addStranger(t, lan, () => 'HTTP/1.0 200 OK\r\n\r\n<html></html>');
    const [dahua, ...others] = (await discover(lan)).sort(
      (a, b) => (b.type === 'dahua') - (a.type === 'dahua') || b.port - a.port,
    );
    assert.equal(dahua.host, lan.hostAt(108));
    assert.deepEqual(
      others.map(({type, port, serialNumber}) => [type, port, !!serialNumber]),
      [
        ['xiongmai', 34567, false],
        ['reolink', 9000, true],
      ],
    );
  });
});
