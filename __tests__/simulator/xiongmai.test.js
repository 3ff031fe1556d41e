// The simulated Xiongmai, given the requests of the vendor's own client.
import assert from 'node:assert/strict';
import {connect} from 'node:net';
import {test} from 'node:test';
import {readStamps} from '../../simulator/frameStamp.js';
import {startSimulator} from '../../simulator/index.js';
import {readCapture, skipWithoutCaptures as skip} from '../support/needs.js';
import {until} from '../support/until.js';

const FIVE = Date.parse('2026-11-03T05:00Z');
const FIRST_SESSION = 0x51;

const packet = (id, text) => {
  const payload = Buffer.from(`${text}\n\0`);
  const header = Buffer.alloc(20);
  header[0] = 0xff;
  header.writeUInt32LE(FIRST_SESSION, 4);
  header.writeUInt16LE(id, 14);
  header.writeUInt32LE(payload.length, 16);
  return Buffer.concat([header, payload]);
};

test('one socket logs in, claims, starts and seeks', {skip}, async t => {
  const {port, close} = await startSimulator({
    type: 'xiongmai',
    password: 'admin',
    timeZone: 'UTC',
    now: FIVE + 86400000,
    footage: [{channel: 2, startMs: FIVE, endMs: FIVE + 3600000}],
  });
  t.after(close);
  const chunks = [];
  const socket = connect(port, '127.0.0.1').on('data', chunk =>
    chunks.push(chunk),
  );
  t.after(() => socket.destroy());
  const send = (id, text) => socket.write(packet(id, text));
  const shown = timeMs =>
    until(() =>
      readStamps(Buffer.concat(chunks)).find(stamp => stamp.timeMs === timeMs),
    );
  const [claim, start, locate] = String(
    readCapture('xiongmai/playback-requests.jsonl'),
  ).split('\n');

  send(1000, '{"UserName":"admin","PassWord":"6QNMIQGe"}');
  send(1424, claim);
  send(1420, start);
  assert.equal((await shown(FIVE)).channel, 2);
  send(1420, locate);
  assert.equal((await shown(Date.parse('2026-11-03T05:28:08Z'))).key, true);
  assert.deepEqual(
    Buffer.concat(chunks)
      .toString('latin1')
      .match(/(?<="Ret":)\d+/g),
    ['100', '100', '100', '100'],
  );
});
