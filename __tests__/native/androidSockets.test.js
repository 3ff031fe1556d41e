// react-native-tcp-socket's Java, as patched, under the phone's own socket code.
import assert from 'node:assert/strict';
import {randomBytes, X509Certificate} from 'node:crypto';
import {once} from 'node:events';
import net from 'node:net';
import {after, afterEach, before, describe, test} from 'node:test';
import tls from 'node:tls';
import {makeCertificate} from '../../node/certificate.js';
import {startSimulator} from '../../simulator/index.js';
import {fingerprintOf} from '../../src/p2p/pinnedTransport.js';
import {startAndroidSockets} from '../support/androidSockets/index.js';
import {skipWithout} from '../support/needs.js';
import {until} from '../support/until.js';

const host = '127.0.0.1';
const ROUNDS = 300;

describe(
  'the socket library on a JVM',
  {skip: skipWithout('javac', 'java')},
  () => {
    let android;
    before(async () => {
      android = await startAndroidSockets();
    });
    after(() => android.stop());
    afterEach(async () => {
      await until(async () => {
        const {socketMap, pendingTLS} = await android.held();
        return socketMap + pendingTLS === 0;
      });
      assert.deepEqual(android.crashes, []);
    });

    const serve = async (t, onSocket) => {
      const server = net.createServer(socket =>
        onSocket(socket.on('error', () => {})),
      );
      await once(server.listen(0, host), 'listening');
      t.after(() => server.close());
      return server.address().port;
    };
    const allOf = socket =>
      new Promise(resolve => {
        const chunks = [];
        socket.on('data', bytes => chunks.push(bytes));
        socket.on('close', () => resolve(Buffer.concat(chunks)));
      });

    test('listening and closing at once neither throws nor leaves a thread', async () => {
      for (let round = 0; round < ROUNDS / 10; round++) {
        const listen = async () =>
          (await android.sockets.listen(() => {})).close();
        await Promise.all(Array.from({length: 10}, listen));
      }
      await until(async () => (await android.held()).threads < ROUNDS / 5);
    });

    test('sixteen sockets each get their own bytes, in order, in few calls', async t => {
      const pieces = Array.from({length: 16}, () =>
        Array.from({length: 50}, () => randomBytes(1400)),
      );
      const port = await serve(t, socket => {
        let length = 0;
        socket.on('data', bytes => {
          length += bytes.length;
          socket[length === 50 * 1400 ? 'end' : 'write'](bytes);
        });
      });
      const sockets = await Promise.all(
        pieces.map(() => android.sockets.connect({host, port})),
      );
      Object.assign(android.traffic, {calls: 0, items: 0});
      const echoes = sockets.map(allOf);
      sockets.forEach((socket, index) =>
        pieces[index].forEach(bytes => socket.write(bytes)),
      );
      assert.deepEqual(
        await Promise.all(echoes),
        pieces.map(own => Buffer.concat(own)),
      );
      assert.ok(android.traffic.calls < android.traffic.items / 3);
    });

    test('what came during a pause is delivered before the close', async t => {
      const bytes = randomBytes(300000);
      let isSent = false;
      const port = await serve(t, socket =>
        socket.once('data', () => {
          socket.end(bytes);
          isSent = true;
        }),
      );
      const socket = await android.sockets.connect({host, port});
      const received = allOf(socket);
      socket.pause();
      socket.write(Uint8Array.of(1));
      await until(() => isSent);
      socket.resume();
      assert.deepEqual(await received, bytes);
    });

    test('accepted sockets are served whole, also beside peers that have gone', async () => {
      const bytes = randomBytes(200000);
      const listener = await android.sockets.listen(socket => {
        socket.write(bytes);
        socket.end();
      });
      for (let round = 0; round < 20; round++) {
        const gone = net.connect(listener.port, host, () =>
          gone.resetAndDestroy(),
        );
        assert.deepEqual(await allOf(net.connect(listener.port, host)), bytes);
      }
      await listener.close();
    });

    test('TLS gives the same key each time, and a refusal is named', async () => {
      const simulator = await startSimulator({
        type: 'reolink',
        tls: true,
        password: 'x',
      });
      const connect = () =>
        android.sockets.connect({host, port: simulator.port, tls: true});
      const sockets = [await connect(), await connect()];
      sockets.forEach(socket => socket.destroy());
      await simulator.close();
      assert.match(sockets[0].peerKey, /^[0-9a-f]{64}$/);
      assert.equal(sockets[0].peerKey, sockets[1].peerKey);
      await assert.rejects(connect(), {details: {reason: 'refused'}});
    });

    test('a server’s own key has the fingerprint that Node gives it', async t => {
      const certificate = makeCertificate('server', 'rsa');
      const server = tls.createServer(certificate, socket =>
        socket.on('error', () => {}),
      );
      await once(server.listen(0, host), 'listening');
      t.after(() => server.close());
      const socket = await android.sockets.connect({
        host,
        port: server.address().port,
        tls: true,
      });
      socket.destroy();
      assert.equal(
        fingerprintOf(socket.rsaKey),
        fingerprintOf(new X509Certificate(certificate.cert).toLegacyObject()),
      );
    });

    test('two silent hosts do not block a third', async t => {
      const silent = [];
      const port = await serve(t, socket => silent.push(socket));
      const waiting = [1, 2].map(() =>
        assert.rejects(
          android.sockets.connect({host, port, tls: true, timeoutMs: 60000}),
        ),
      );
      await until(() => silent.length === 2);
      (await android.sockets.connect({host, port})).destroy();
      silent.forEach(socket => socket.destroy());
      await Promise.all(waiting);
    });

    test('a call on a socket that has closed does nothing', async () => {
      const {nativeModule} = android;
      ['pause', 'resume', 'destroy'].forEach(name => nativeModule[name](7));
      nativeModule.setNoDelay(7, true);
      nativeModule.writeAll([{id: 7, data: 'AA==', msgId: 0}]);
      await android.held();
      assert.deepEqual(android.crashes, []);
    });
  },
);
