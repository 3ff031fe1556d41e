// Each family's discovery messages, against real replies and damaged ones.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {systemTimers} from '../../src/core/timers.js';
import {isSerialOf, linkProbe, searchLan} from '../../src/p2p/lanSearch.js';
import {FAMILIES} from '../../src/families/index.js';
import {readCapture, skipWithoutCaptures as skip} from '../support/needs.js';

const probeOf = type => FAMILIES[type].probe;
const hex = bytes => Buffer.from(bytes).toString('hex');

test('every peer-to-peer family has a probe', () =>
  Object.values(FAMILIES).forEach(({p2p, probe}) => assert.ok(probe || !p2p)));

test('a real SADP reply gives the model, and matches its label', {skip}, () => {
  const probe = probeOf('hikvision');
  const found = probe.readReply(readCapture('hikvision/sadp-reply-nvr.xml'));
  assert.deepEqual([found.model, found.port], ['DS-7804N-F1(C)', undefined]);
  assert.ok(isSerialOf(probe, found.serialNumber, 'l00000001'));
  assert.ok(!isSerialOf(probe, found.serialNumber, 'L00000002'));
});

test('a real DHIP reply gives the web port, not the SDK’s', {skip}, () => {
  const json = readCapture('dahua/dhip-notify-camera.json');
  const reply = Buffer.concat([Buffer.alloc(32), json, Buffer.alloc(3)]);
  assert.deepEqual(probeOf('dahua').readReply(reply), {
    serialNumber: 'CC10BD8PAG00001',
    model: 'IPC-B54IR-Z4E-S3',
    port: 80,
    hardwareAddress: '98:f9:cc:00:00:01',
  });
  assert.ok(!isSerialOf(probeOf('dahua'), 'CC10BD8PAG00001', 'C10BD8PAG00001'));
});

test('a real Xiongmai reply matches in upper case', {skip}, () => {
  const probe = probeOf('xiongmai');
  const header = Buffer.from('ff00000000000000000000000000fb0500000000', 'hex');
  const json = readCapture('xiongmai/discovery-reply-ipc.json');
  const found = probe.readReply(Buffer.concat([header, json]));
  assert.equal(found.port, 34567);
  assert.ok(isSerialOf(probe, found.serialNumber, 'A5B200000000712E'));
});

test('a DHIP request has its header, with the length twice', () =>
  assert.equal(
    hex(probeOf('dahua').request().subarray(0, 32)),
    `2000000044484950${'0'.repeat(16)}${'3a00000000000000'.repeat(2)}`,
  ));

test('a link’s answer is shorter than the question, and only that is answered', () => {
  const request = linkProbe.request();
  assert.ok(linkProbe.replyTo(request, 65535).length < request.length);
  assert.equal(linkProbe.replyTo(request.subarray(0, 20), 1), null);
});

test('a search ignores noise and the echo of its own probe', async () => {
  const noise = fc.sample(fc.uint8Array({maxLength: 500}), {
    numRuns: 300,
    seed: 6,
  });
  const probes = Object.values(FAMILIES).flatMap(({probe}) => probe ?? []);
  for (const probe of [...probes, linkProbe]) {
    const searching = new AbortController();
    let isClosed = false;
    const open = async ({onMessage}) => ({
      send: request => {
        [request, ...noise].forEach(bytes => onMessage(bytes, '127.0.0.1'));
        searching.abort();
      },
      close: () => (isClosed = true),
    });
    await searchLan({
      udp: {open},
      timers: systemTimers,
      probe,
      knownHosts: [],
      onFound: assert.fail,
      signal: searching.signal,
    });
    assert.ok(isClosed);
  }
});
