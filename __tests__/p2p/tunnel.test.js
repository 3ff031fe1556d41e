// The tunnel as a carrier of TCP, with the link in a process of its own.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {createHash, randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {WINDOW_BYTES} from '../../src/p2p/channelSocket.js';
import {startDvrViewer} from '../support/commandLine.js';
import {startSite, TOKEN} from '../support/site.js';
import {enrolServer, openTunnel} from '../support/tunnel.js';
import {until} from '../support/until.js';

const MEGABYTE = 1024 * 1024;

const setUp = async (t, onSocket) => {
  const accepted = [];
  const server = createServer(socket => {
    accepted.push(socket.on('error', () => {}));
    onSocket(socket);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const site = await startSite(t);
  enrolServer(site.store, {host: '127.0.0.1', port: server.address().port});
  const link = await startDvrViewer(
    [
      ...['link', 'run', '--no-lan', '--data-dir', site.dataDir],
      ...['--rendezvous', `${site.address.host}:${site.address.port}`],
    ],
    {env: {DVR_RENDEZVOUS_TOKEN: TOKEN}},
  );
  t.after(async () => {
    await link.stop('SIGKILL');
    accepted.forEach(socket => socket.destroy());
    server.close();
  });
  const route = await openTunnel(site.address);
  t.after(route.close);
  return {route, link, accepted, port: server.address().port};
};

const readAll = async socket => {
  const chunks = [];
  socket.on('data', bytes => chunks.push(bytes));
  await new Promise(resolve => socket.once('close', resolve));
  return Buffer.concat(chunks);
};

const digestOf = bytes => createHash('sha256').update(bytes).digest('hex');
const residentBytes = pid =>
  1024 * Number(execFileSync('ps', ['-o', 'rss=', pid]));

test('megabytes arrive whole in both directions, the last of them before the close', async t => {
  const [up, down] = [randomBytes(3 * MEGABYTE), randomBytes(3 * MEGABYTE + 1)];
  let uploaded;
  const {route} = await setUp(t, socket =>
    socket.once('data', first => {
      if (first.toString() === 'send') {
        socket.end(down);
      } else {
        uploaded = readAll(socket).then(rest => Buffer.concat([first, rest]));
      }
    }),
  );
  const [sender, receiver] = [
    await route.dial('control'),
    await route.dial('stream'),
  ];
  assert.equal(sender.write(up), false);
  sender.end();
  receiver.write(Buffer.from('send'));
  assert.equal(digestOf(await readAll(receiver)), digestOf(down));
  await until(() => uploaded);
  assert.equal(digestOf(await uploaded), digestOf(up));
});

test('2,000 short connections, some abandoned, never cross or linger', async t => {
  const {route, accepted} = await setUp(t, socket =>
    socket.once('data', bytes => socket.end(bytes)),
  );
  const converse = async worker => {
    for (let turn = 0; turn < 125; turn++) {
      const text = `${worker} ${turn}`;
      const socket = await route.dial('control');
      socket.write(Buffer.from(text));
      if (turn % 5 === 0) {
        socket.destroy();
      } else {
        assert.equal(String(await readAll(socket)), text);
      }
    }
  };
  await Promise.all(Array.from({length: 16}, (_, worker) => converse(worker)));
  await until(() => accepted.every(socket => socket.destroyed));
});

test('a channel that names anything but the two services is closed', async t => {
  const {route, accepted, port} = await setUp(t, () => {});
  for (const label of [`127.0.0.1:${port}`, `${port}`, 'pulse', '__proto__']) {
    await assert.rejects(route.dial(label), {code: 'unreachable'});
  }
  assert.equal(accepted.length, 0);
  await route.dial('stream', {reportedPort: 9});
  await until(() => accepted.length === 1);
});

test('a link that loses power is noticed, and its sockets close', async t => {
  const {route, link} = await setUp(t, () => {});
  const closed = readAll(await route.dial('stream'));
  await link.stop('SIGKILL');
  await Promise.all([closed, route.lost]);
  await assert.rejects(route.dial('control'), {code: 'linkOffline'});
});

test('a reader that stalls for a minute grows neither side’s memory', async t => {
  const chunk = Buffer.alloc(64 * 1024);
  const flood = socket => {
    while (socket.write(chunk));
    socket.once('drain', () => flood(socket));
  };
  const {route, link, accepted} = await setUp(t, flood);
  const socket = await route.dial('stream');
  let received = 0;
  socket.on('data', ({length}) => (received += length));
  await until(() => received > MEGABYTE);
  socket.pause();

  // First the kernel's buffers fill.
  await sleep(5000);
  const pids = [process.pid, link.pid];
  const before = {read: received, resident: pids.map(residentBytes)};
  await sleep(55000);
  assert.equal(received, before.read);
  assert.ok(accepted[0].bytesWritten - received < 40 * MEGABYTE);
  pids.forEach((pid, at) =>
    assert.ok(residentBytes(pid) - before.resident[at] < 10 * MEGABYTE),
  );

  // What the phone held comes at once, and is one window at most.
  socket.resume();
  await Promise.resolve();
  assert.ok(received > before.read && received - before.read <= WINDOW_BYTES);
  await until(() => received > before.read + 4 * MEGABYTE);
});
