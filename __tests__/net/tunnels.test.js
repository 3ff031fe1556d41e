// RTSP through the web port: our client against the simulator and MediaMTX, and
// ffmpeg against the simulator.
import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {test} from 'node:test';
import {promisify} from 'node:util';
import fc from 'fast-check';
import {Receiver, Sender} from 'ws';
import {nodeSockets} from '../../node/sockets.js';
import {startHttpServer} from '../../simulator/core/httpServer.js';
import {createRecorder} from '../../simulator/core/recorder.js';
import {startRtspServer} from '../../simulator/core/rtspServer.js';
import {createRtspClient} from '../../src/net/rtsp/rtspClient.js';
import {
  BINARY,
  createFrameReader,
  writeFrame,
} from '../../src/net/tunnel/webSocketFrames.js';
import {startMediaMtx} from '../support/mediamtx.js';
import {skipWithout} from '../support/needs.js';
import {PASSWORD, loopbackContext} from '../support/openDriver.js';
import {until} from '../support/until.js';

const HTTP = {kind: 'http'};
const WEB_SOCKET = {kind: 'webSocket', path: '/ws', protocol: 'rtsp.onvif.org'};

const startRecorder = async (t, {tls, ...quirks} = {}) => {
  const recorder = createRecorder({
    channels: 1,
    password: PASSWORD,
    quirks: {streamPortClosed: true, keyFrameOnOpen: true, ...quirks},
  });
  t.after(recorder.close);
  const route = () => ({channel: 1, stream: 'main'});
  const rtsp = await startRtspServer(recorder, {port: 0, route});
  const tunnels = [rtsp.overHttp(), rtsp.overWebSocket(WEB_SOCKET)];
  const page = () => ({type: 'text/html', body: '<html></html>'});
  const {port} = await startHttpServer(recorder, {port: 0, tls, tunnels}, page);
  const dial = service => {
    assert.equal(service, 'control');
    return nodeSockets.connect({host: '127.0.0.1', port, tls});
  };
  return {recorder, port, context: loopbackContext({port}, {dial})};
};

const watch = async (context, tunnel) => {
  const rtsp = createRtspClient(context, {tunnel});
  const frames = [];
  try {
    await rtsp.openSource(
      {path: '/camera'},
      {frame: frame => frames.push(frame), end: assert.ifError},
    );
    await until(() => frames.length >= 5);
    assert.ok(frames[0].key);
  } finally {
    await rtsp.close();
  }
};

for (const tunnel of [HTTP, WEB_SOCKET]) {
  for (const [name, settings] of [
    ['in the clear', {}],
    ['over TLS', {tls: true}],
    ['behind a login of its own', {tunnelLogin: true}],
    [
      'behind an Amcrest’s one-use nonces',
      {tunnelLogin: true, nonces: 'oneUse'},
    ],
  ]) {
    test(`${tunnel.kind} ${name} plays, and leaves nothing open`, async t => {
      const {context, recorder} = await startRecorder(t, settings);
      await watch(context, tunnel);
      const {open} = recorder;
      await until(
        () => open.connections + open.liveStreams === 0,
        () => open,
      );
      assert.equal(recorder.failedLogins, 0);
    });
  }

  test(`a web port without ${tunnel.kind} declines, even with 200 and a page`, async t => {
    const {context, recorder} = await startRecorder(t, {noTunnel: true});
    const {code, details} = await watch(context, tunnel).catch(error => error);
    assert.deepEqual([code, details.reason], ['unsupported', 'tunnel']);
    await until(() => recorder.open.connections === 0);
  });
}

test(
  'both tunnels play from MediaMTX',
  {skip: skipWithout('mediamtx', 'ffmpeg')},
  async t => {
    const login = {userId: 'admin', password: 'tunnel'};
    const server = await startMediaMtx(login);
    t.after(server.close);
    const scene = '-re -f lavfi -i testsrc2=s=160x90:r=10 -g 5 -c:v libx264';
    await server.publish('camera', `${scene} -tune zerolatency`.split(' '));
    for (const tunnel of [HTTP, WEB_SOCKET]) {
      await watch(loopbackContext({port: server.port}, {login}), tunnel);
    }
  },
);

test(
  "ffmpeg plays the simulator's HTTP tunnel",
  {skip: skipWithout('ffmpeg')},
  async t => {
    const {port} = await startRecorder(t);
    const url = `rtsp://admin:${encodeURIComponent(PASSWORD)}@127.0.0.1:${port}/camera`;
    const {stdout} = await promisify(execFile)(
      'ffmpeg',
      `-v error -rtsp_transport http -i ${url} -an -frames:v 5 -f framecrc -`.split(
        ' ',
      ),
    );
    assert.equal(stdout.match(/^0,/gm).length, 5);
  },
);

test('WebSocket frames agree with the ws library, however they are split', () => {
  const payloads = fc.array(
    fc
      .tuple(fc.constantFrom(0, 1, 125, 126, 65535, 65536), fc.nat(255))
      .map(([length, byte]) => Buffer.alloc(length, byte)),
    {maxLength: 4},
  );
  const frame = (data, opcode) => Sender.frame(data, {fin: true, opcode});
  fc.assert(
    fc.property(payloads, fc.array(fc.nat(140)), (messages, lengths) => {
      const read = [];
      const pings = [];
      const push = createFrameReader({
        onData: bytes => read.push(bytes),
        onPing: bytes => pings.push(...bytes),
        onEnd: assert.fail,
      });
      let rest = Buffer.concat(
        messages.flatMap(data => [
          ...frame(data, 2),
          ...frame(Buffer.of(7), 9),
        ]),
      );
      for (const length of [...lengths, Infinity]) {
        push(rest.subarray(0, length));
        rest = rest.subarray(length);
      }
      assert.ok(Buffer.concat(read).equals(Buffer.concat(messages)));
      assert.deepEqual(
        pings,
        messages.map(() => 7),
      );

      const received = [];
      const server = new Receiver({isServer: true});
      server.on('message', data => received.push(data));
      messages.forEach(data =>
        server.write(Buffer.from(writeFrame(BINARY, data))),
      );
      assert.deepEqual(received, messages);
    }),
    {seed: 6455, numRuns: 60},
  );
});
