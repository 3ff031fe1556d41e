import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {test} from 'node:test';
import {nodeSockets} from '../../node/sockets.js';
import {until} from '../support/until.js';

const connect = (port, more) =>
  nodeSockets.connect({host: '127.0.0.1', port, ...more});
const unreachable = reason => ({code: 'unreachable', details: {reason}});

test('a closed port, a port without TLS and a silent one each have their reason', async t => {
  const plain = await nodeSockets.listen(socket =>
    socket.end('HTTP/1.1 400 Bad Request\r\n\r\n'),
  );
  const silent = await nodeSockets.listen(() => {});
  t.after(silent.close);
  await assert.rejects(connect(plain.port, {tls: true}), unreachable('tls'));
  await plain.close();
  await assert.rejects(connect(plain.port), unreachable('refused'));
  await assert.rejects(
    connect(silent.port, {tls: true, timeoutMs: 50}),
    unreachable('timeout'),
  );

  const controller = new AbortController();
  const connecting = connect(silent.port, {
    tls: true,
    signal: controller.signal,
  });
  controller.abort();
  await assert.rejects(connecting, {code: 'cancelled'});
});

test('late and pausing readers each keep their own bytes, in order, before the close', async t => {
  const readAll = async () => {
    const sent = randomBytes(2 * 1024 * 1024);
    const server = await nodeSockets.listen(socket => socket.end(sent));
    t.after(server.close);
    const socket = await connect(server.port);
    await until(() => socket.readableLength > 0);
    assert.ok(socket.readableLength < sent.length / 4);
    const reads = [];
    socket.on('data', bytes => {
      assert.equal(socket.isPaused(), false);
      if (reads.push(bytes) % 3 === 0) {
        socket.pause();
        setImmediate(() => socket.resume());
      }
    });
    await once(socket, 'close');
    assert.ok(Buffer.concat(reads).equals(sent));
  };
  await Promise.all([readAll(), readAll()]);
});
