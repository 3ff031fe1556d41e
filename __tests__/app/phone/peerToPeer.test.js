// The phone's WebRTC and UDP, through the libraries' own JavaScript and the
// engine as the app hosts it. Only the native modules are stand-ins.
import {fork} from 'node:child_process';
import {once} from 'node:events';
import {get} from 'node:http';
import {NativeModules} from 'react-native';
import {readStamps} from '../../../simulator/frameStamp';
import {createNativeUdpSockets} from '../../support/nativeUdpSockets';
import {createNativeWebRtc} from '../../support/nativeWebRtc';
import {
  base64Codec,
  emitFromNative,
  tcpSockets,
} from '../../support/phoneModules';
import {until} from '../../support/until';

// Metro bundles the library's source, which is what the patch changes.
jest.mock('react-native-webrtc', () =>
  jest.requireActual('react-native-webrtc/src'),
);
jest.mock('react-native-udp', () => jest.requireActual('react-native-udp'));
// Both libraries log every call.
jest.spyOn(console, 'log').mockImplementation(() => {});

const password = 'correct horse';
const webRtc = createNativeWebRtc(emitFromNative);
const udp = createNativeUdpSockets(emitFromNative);
Object.assign(NativeModules, {
  WebRTCModule: webRtc.nativeModule,
  UdpSockets: udp.nativeModule,
});
const {engine} = require('../../../src/platform/engine');
const {phoneUdp} = require('../../../src/platform/engine/udp');
const {FAMILIES} = require('../../../src/families');
// Else Jest would compile it in the middle of a handshake.
require('react-native-webrtc');

let child;
let outside;
let client;

beforeAll(async () => {
  child = fork(require.resolve('./outsideSite.js'), [password], {execArgv: []});
  [outside] = await once(child, 'message');
});
afterAll(() => child.disconnect());
beforeEach(() =>
  Object.assign(udp.network, {hosts: [], mayMulticast: true, busyPorts: []}),
);
afterEach(async () => {
  await client.close();
  await until(() =>
    [webRtc, udp, tcpSockets].every(one => one.openCount() === 0),
  );
});

// Both phones' players are tested elsewhere; one format is enough to read frames.
jest.mock('../../../src/recorder/engine', () => ({
  createEngine: parts =>
    jest
      .requireActual('../../../src/recorder/engine')
      .createEngine({...parts, mediaOptions: {format: 'mp4'}}),
}));

const openClient = device => {
  client = engine.createClient({...device, trust: {}});
};
const homeOnly = () => ({...outside.linked, host: null, port: null});

test('video comes through a tunnel, and the native codec decodes every frame', async () => {
  openClient(outside.linked);
  const events = [];
  client.subscribe(event => events.push(event));
  expect((await client.connect({password})).route).toBe('direct');

  base64Codec.base64ToArrayBuffer.mockClear();
  await client.liveStream(2, 'main');
  const {feed} = await until(() => events.find(event => event.feed));
  const chunks = [];
  const request = get(feed.url, reply =>
    reply.on('data', bytes => chunks.push(bytes)),
  );
  const stamps = () => readStamps(Buffer.concat(chunks));
  await until(() => stamps().length >= 25);
  request.on('error', () => {}).destroy();

  expect(stamps()[0]).toMatchObject({channel: 2, stream: 'main', key: true});
  const decoded = base64Codec.base64ToArrayBuffer.mock.results.map(({value}) =>
    Buffer.from(value),
  );
  expect(readStamps(Buffer.concat(decoded))).toEqual(
    expect.arrayContaining(stamps()),
  );
});

test('a server with another key is refused', async () => {
  openClient({...outside.linked, serverKey: '0'.repeat(64)});
  await expect(client.connect({password})).rejects.toMatchObject({
    code: 'rendezvousUnreachable',
    details: {reason: 'key'},
  });
});

test('a recorder is found by multicast, even when the reply port is taken', async () => {
  Object.assign(udp.network, {hosts: [outside.answersAt], busyPorts: [37810]});
  openClient(homeOnly());
  await expect(client.connect({password})).rejects.toMatchObject({
    code: 'confirmNeeded',
    details: outside.bare,
  });
  expect(udp.network.joined).toContain('239.255.255.251');
  expect((await client.connect({accept: 'confirmNeeded'})).route).toBe('local');
});

test('without the multicast entitlement, a typed address works', async () => {
  Object.assign(udp.network, {hosts: [outside.answersAt], mayMulticast: false});
  openClient(homeOnly());
  await expect(client.connect({password})).rejects.toMatchObject({
    code: 'notFoundLocally',
  });
  expect((await client.connect({localAddress: outside.bare})).route).toBe(
    'local',
  );
});

test('a broadcast that the phone may not send does not silence a host asked directly', async () => {
  Object.assign(udp.network, {hosts: [outside.answersAt], mayMulticast: false});
  openClient(homeOnly());
  const {probe} = FAMILIES.dahua;
  const replies = [];
  const socket = await phoneUdp.open({
    port: probe.replyPort,
    group: probe.group,
    onMessage: bytes => replies.push(probe.readReply(bytes)),
  });
  socket.send(probe.request(), probe.group, probe.port);
  socket.send(probe.request(), outside.answersAt, probe.port);
  await until(() => replies.length > 0).finally(socket.close);
  expect(replies).toMatchObject([{port: outside.bare.port}]);
});
