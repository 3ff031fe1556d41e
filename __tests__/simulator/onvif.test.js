// The ONVIF simulator, checked with the npm `onvif` client and raw SOAP.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {connect} from 'node:tls';
import {once} from 'node:events';
import {promisify} from 'node:util';
import onvif from 'onvif';
import {startSimulator} from '../../simulator/index.js';

const PASSWORD = 'p@ss#1&x=+';
const at = time => Date.parse(`2026-03-01T${time}Z`);

const start = async (t, options) => {
  const simulator = await startSimulator({
    type: 'onvif',
    password: PASSWORD,
    ...options,
  });
  t.after(simulator.close);
  return simulator;
};

const logIn = async ({port}, options) => {
  const cam = new onvif.Cam({
    hostname: '127.0.0.1',
    port,
    username: 'admin',
    password: PASSWORD,
    autoconnect: false,
    ...options,
  });
  const ask = (method, ...args) => promisify(cam[method]).call(cam, ...args);
  // For the calls that the client has no method for: its envelope, our body.
  const post = (service, body) =>
    new Promise((resolve, reject) =>
      cam._request(
        {service, body: cam._envelopeHeader() + body + cam._envelopeFooter()},
        (error, _, xml) => (error ? reject(error) : resolve(xml)),
      ),
    );
  await ask('connect');
  return {cam, ask, post};
};

for (const [name, quirks, options] of [
  ['Media 2 and a UsernameToken', {soapLogin: 'token'}],
  [
    'Media 1 and digest',
    {soapLogin: 'digest', mediaVersion: 1},
    {useWSSecurity: false},
  ],
  [
    'SHA-256 digest and no GetServices',
    {offersSha256: true, noGetServices: true},
    {useWSSecurity: false},
  ],
]) {
  test(`the client reads sixteen channels with ${name}`, async t => {
    const simulator = await start(t, {
      quirks,
      serial: 'ABC12345',
      skewMs: 12 * 60_000,
    });
    const {cam, ask} = await logIn(simulator, options);
    assert.equal(cam.activeSources.length, 16);
    assert.equal((await ask('getDeviceInformation')).serialNumber, 'ABC12345');
    const {uri} = await ask('getStreamUri', {profileToken: 'Profile_7_1'});
    assert.equal(
      uri,
      `rtsp://127.0.0.1:${simulator.streamPort}/live?channel=7&stream=sub`,
    );
    assert.equal(simulator.recorder.failedLogins, 0);
  });
}

test('wrong passwords are counted and lock the account', async t => {
  const simulator = await start(t, {quirks: {lockAfter: 2}});
  const {cam, ask} = await logIn(simulator);
  cam.password = 'wrong';
  await assert.rejects(ask('getDeviceInformation'), /not authorized/i);
  await assert.rejects(ask('getDeviceInformation'), /not authorized/i);
  cam.password = PASSWORD;
  await assert.rejects(ask('getDeviceInformation'), /not authorized/i);
  assert.equal(simulator.recorder.failedLogins, 2);
});

test('the client moves and stops a PTZ camera, and no other', async t => {
  const simulator = await start(t);
  const {ask} = await logIn(simulator);
  const profileToken = 'Profile_2_0';
  await ask('continuousMove', {profileToken, x: -0.5, y: 0.5, zoom: 0});
  await ask('stop', {profileToken, panTilt: true, zoom: true});
  await assert.rejects(
    ask('continuousMove', {profileToken: 'Profile_3_0', x: 1, y: 0}),
    /Fault/,
  );
  assert.deepEqual(simulator.recorder.ptzLog, [
    {channel: 2, pan: -1, tilt: 1, zoom: 0},
    {channel: 2, pan: 0, tilt: 0, zoom: 0},
  ]);
});

test('a switched relay shows at the pull point', async t => {
  const simulator = await start(t, {alarmOutputs: 2});
  const {ask, post} = await logIn(simulator);
  const pullRelays = async () =>
    [(await ask('pullMessages', {messageLimit: 10})).notificationMessage]
      .flat()
      .filter(({topic}) => topic._.endsWith('Relay'))
      .map(({message}) => message.message.data.simpleItem.$.Value);
  await ask('createPullPointSubscription');
  assert.deepEqual(await pullRelays(), ['inactive', 'inactive']);
  await post(
    'device',
    '<SetRelayOutputState xmlns="http://www.onvif.org/ver10/device/wsdl"><RelayOutputToken>{relay-2}</RelayOutputToken><LogicalState>active</LogicalState></SetRelayOutputState>',
  );
  assert.deepEqual(await pullRelays(), ['active']);
  assert.deepEqual(simulator.recorder.alarms, [false, true]);
  await ask('unsubscribe');
});

test('the client lists recordings, whose addresses can be the inside one', async t => {
  const simulator = await start(t, {channels: [3, 5]});
  const {ask} = await logIn(simulator);
  const recordings = await ask('getRecordings');
  assert.equal(recordings.length, 4);
  await assert.rejects(ask('getReplayUri', {recordingToken: 'none'}), /Fault/);
  simulator.recorder.quirks.insideAddress = true;
  assert.match(
    await ask('getReplayUri', {recordingToken: recordings[2].recordingToken}),
    /^rtsp:\/\/192\.168\.1\.64:\d+\/replay\?channel=5&stream=main$/,
  );
});

test('an event search pages through footage and motion, then frees its handle', async t => {
  const simulator = await start(t, {
    now: at('12:00:00'),
    quirks: {searchPageSize: 3, audioCodec: 'none'},
    footage: [
      {startMs: at('07:00:00'), endMs: at('09:00:00')},
      {startMs: at('09:00:00'), endMs: at('09:05:00'), kind: 'event'},
      {startMs: at('11:00:00'), endMs: at('13:00:00')},
    ],
  });
  const {post} = await logIn(simulator);
  const search = (name, body) =>
    post(
      'search',
      `<${name} xmlns="http://www.onvif.org/ver10/search/wsdl">${body}</${name}>`,
    );
  const [token] = /SearchToken\[\d+\]/.exec(
    await search(
      'FindEvents',
      '<StartPoint>2026-03-01T08:00:00Z</StartPoint><EndPoint>2026-03-02T00:00:00Z</EndPoint><Scope><IncludedRecordings xmlns="http://www.onvif.org/ver10/schema">Recording_1_0</IncludedRecordings></Scope><IncludeStartState>true</IncludeStartState><KeepAliveTime>PT10S</KeepAliveTime>',
    ),
  );
  const nextPage = () =>
    search('GetEventSearchResults', `<SearchToken>${token}</SearchToken>`);
  const pages = [await nextPage(), await nextPage()];
  const events = Array.from(
    pages
      .join()
      .matchAll(
        /<tt:Time>.{11}(.{5}).*?<tt:Data>.*?Name="(\w+)" Value="(\w+)"/g,
      ),
    match => match.slice(1).join(' '),
  );
  assert.deepEqual(events, [
    '08:00 IsDataPresent true',
    '08:00 State false',
    '09:00 State true',
    '09:05 IsDataPresent false',
    '09:05 State false',
    '11:00 IsDataPresent true',
  ]);
  assert.match(pages[0], />Searching</);
  assert.match(pages[1], />Completed</);
  assert.equal(simulator.recorder.open.searches, 0);
  await assert.rejects(nextPage(), /Fault/);
});

test('HTTPS keeps its key until the certificate is replaced', async t => {
  const simulator = await start(t, {tls: true});
  const readKey = async () => {
    const socket = connect({
      host: '127.0.0.1',
      port: simulator.port,
      rejectUnauthorized: false,
    });
    await once(socket, 'secureConnect');
    const certificate = socket.getPeerX509Certificate();
    socket.destroy();
    assert.ok(certificate.verify(certificate.publicKey));
    return certificate.publicKey;
  };
  const first = await readKey();
  assert.ok(first.equals(await readKey()));
  simulator.replaceCertificate();
  assert.ok(!first.equals(await readKey()));
});
