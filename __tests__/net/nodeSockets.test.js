import assert from 'node:assert/strict';
import {test} from 'node:test';
import {nodeSockets} from '../../desktop/nodeSockets.js';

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
