// The phone's sockets, through the library's own JavaScript, against Node servers.
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import net from 'node:net';
import tls from 'node:tls';
import {DeviceEventEmitter, Platform} from 'react-native';
import {nativeEventEmitter} from 'react-native-tcp-socket/src/Globals';
import {makeCertificate} from '../../../node/certificate';
import {phoneSockets} from '../../../src/platform/engine/sockets';
import {base64Codec, tcpSockets} from '../../support/phoneModules';
import {until} from '../../support/until';

const host = '127.0.0.1';
let cleanUps = [];

afterEach(async () => {
  await Promise.all(cleanUps.map(cleanUp => cleanUp()));
  cleanUps = [];
  await until(() => tcpSockets.openCount() === 0);
  expect(tcpSockets.lostCalls).toEqual([]);
});

const serve = async (onSocket = () => {}, certificate) => {
  const accept = socket => {
    cleanUps.push(() => socket.destroy());
    onSocket(socket.on('error', () => {}));
  };
  const server = certificate
    ? tls.createServer(certificate, accept)
    : net.createServer(accept);
  cleanUps.push(() => server.close());
  await once(server.listen(0, host), 'listening');
  return server.address().port;
};
const echo = socket => socket.pipe(socket);

const collect = socket => {
  const chunks = [];
  const seen = {closes: 0, bytes: () => Buffer.concat(chunks)};
  socket.on('data', bytes => chunks.push(bytes));
  socket.on('close', () => seen.closes++);
  return seen;
};

const failureOf = options =>
  phoneSockets
    .connect({host, ...options})
    .catch(({code, details}) => [code, details.reason]);

test.each([false, true])(
  'bytes go both ways through the native codec, TLS %s',
  async useTls => {
    const port = await serve(echo, useTls && makeCertificate('recorder'));
    const socket = await phoneSockets.connect({host, port, tls: useTls});
    expect(socket.encrypted).toBe(useTls);
    const seen = collect(socket);
    const sent = new Uint8Array(randomBytes(300001)).subarray(1);
    jest.clearAllMocks();

    expect(socket.write(sent)).toBe(false);
    await new Promise(resolve => socket.once('drain', resolve));
    await until(() => seen.bytes().length === sent.length);
    expect(seen.bytes().equals(sent)).toBe(true);
    // Each byte is coded exactly once in each direction.
    const decoded = base64Codec.base64ToArrayBuffer.mock.results;
    expect(decoded.reduce((sum, {value}) => sum + value.byteLength, 0)).toBe(
      sent.length,
    );
    expect(base64Codec.base64FromArrayBuffer).toHaveBeenCalledTimes(1);

    socket.destroy();
    expect(socket.write(sent)).toBe(false);
    await until(() => tcpSockets.openCount() === 0);
    expect(seen.closes).toBe(1);
  },
);

test('peerKey names the key of the certificate', async () => {
  const [first, second] = [
    await serve(echo, makeCertificate('recorder')),
    await serve(echo, makeCertificate('recorder')),
  ];
  const keys = [];
  for (const port of [first, first, second]) {
    const socket = await phoneSockets.connect({host, port, tls: true});
    keys.push(socket.peerKey);
    socket.destroy();
  }
  expect(keys[0]).toMatch(/^[0-9a-f]{64}$/);
  expect(keys[1]).toBe(keys[0]);
  expect(keys[2]).not.toBe(keys[0]);
});

test('a known modulus with an exponent of 1 does not pass for that key', async () => {
  const port = await serve(echo, makeCertificate('recorder'));
  jest
    .spyOn(tcpSockets.nativeModule, 'getPeerCertificate')
    .mockResolvedValueOnce({modulus: 'C0FFEE', exponent: '0x1'});
  expect(await failureOf({port, tls: true})).toEqual(['unreachable', 'tls']);
});

test('each failure to connect has its reason, and leaves no listener', async () => {
  const notTls = await serve(socket =>
    socket.write('HTTP/1.1 400 Bad\r\n\r\n'),
  );
  const silent = await serve();
  const closed = await serve();
  await once(cleanUps.pop()(), 'close');
  const listenerCount = nativeEventEmitter.listenerCount('close');

  expect(await failureOf({port: closed})).toEqual(['unreachable', 'refused']);
  expect(await failureOf({host: 'nowhere.invalid', port: 1})).toEqual([
    'unreachable',
    'dns',
  ]);
  expect(await failureOf({port: notTls, tls: true})).toEqual([
    'unreachable',
    'tls',
  ]);
  expect(await failureOf({port: silent, tls: true, timeoutMs: 200})).toEqual([
    'unreachable',
    'timeout',
  ]);
  await until(() => nativeEventEmitter.listenerCount('close') <= listenerCount);
});

test('on an iPhone, no route points to the local network permission', async () => {
  const error = 'No route to host';
  jest.spyOn(tcpSockets.nativeModule, 'connect').mockImplementationOnce(id =>
    setImmediate(() =>
      DeviceEventEmitter.emit('tcpEvents', {
        events: [{name: 'error', id, error}],
      }),
    ),
  );
  const destroy = jest.spyOn(tcpSockets.nativeModule, 'destroy');
  destroy.mockImplementation(() => {});
  expect(await failureOf({port: 1})).toEqual([
    'unreachable',
    Platform.OS === 'ios' ? 'localNetwork' : 'other',
  ]);
  destroy.mockRestore();
});

test('a cancelled attempt rejects at once, and its socket is closed', async () => {
  let isClosed = false;
  const port = await serve(socket =>
    socket.resume().on('close', () => (isClosed = true)),
  );
  const controller = new AbortController();
  const failure = failureOf({port, signal: controller.signal});
  controller.abort();
  expect(await failure).toEqual(['cancelled', undefined]);
  await until(() => isClosed);
});

test('what arrives during a pause comes after it, and before the close', async () => {
  const sent = randomBytes(200000);
  const socket = await phoneSockets.connect({
    host,
    port: await serve(peer => peer.end(sent)),
  });
  const seen = collect(socket);
  let lengthAtClose = null;
  let isPaused = false;
  let readsWhilePaused = 0;
  socket.on('data', () => {
    readsWhilePaused += isPaused ? 1 : 0;
    isPaused = true;
    socket.pause();
    setTimeout(() => {
      isPaused = false;
      socket.resume();
    }, 5);
  });
  socket.on('close', () => (lengthAtClose = seen.bytes().length));
  await until(() => seen.closes === 1);
  expect([lengthAtClose, readsWhilePaused]).toEqual([sent.length, 0]);
  expect(seen.bytes().equals(sent)).toBe(true);
});

test('end() sends what was written first, and a reset shows as a close', async () => {
  let received;
  const port = await serve(peer => (received = collect(peer)));
  const socket = await phoneSockets.connect({host, port});
  socket.write(new Uint8Array(8e6));
  socket.end();
  await until(() => received?.closes === 1);
  expect(received.bytes().length).toBe(8e6);

  const resets = await serve(peer =>
    peer.once('data', () => peer.resetAndDestroy()),
  );
  const broken = await phoneSockets.connect({host, port: resets});
  const seen = collect(broken);
  broken.write(Uint8Array.of(1));
  await until(() => seen.closes === 1);
});

test('the listener serves, on ids that no dialled socket will reach', async () => {
  const listener = await phoneSockets.listen(socket =>
    socket.on('data', socket.write),
  );
  cleanUps.push(listener.close, listener.close);
  const connect = jest.spyOn(tcpSockets.nativeModule, 'connect');
  const socket = await phoneSockets.connect({host, port: listener.port});
  const seen = collect(socket);
  socket.write(Uint8Array.of(7));
  await until(() => seen.bytes()[0] === 7);
  expect(connect.mock.calls[0][0]).toBeGreaterThan(1e9);
});
