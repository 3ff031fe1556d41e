// Every family's whole driver as a phone runs it: compiled by React Native's Babel
// preset, in the Hermes VM, on the socket library's JavaScript, against its simulator.
import assert from 'node:assert/strict';
import {before, describe, test} from 'node:test';
import {simulatorConnection} from '../../desktop/demo.js';
import {readStamps} from '../../simulator/frameStamp.js';
import {startSimulator} from '../../simulator/index.js';
import {FAMILIES} from '../../src/families/index.js';
import {proxySimulator} from '../support/faultProxy.js';
import {AN_HOUR, NOON} from '../support/footage.js';
import {prepareHermes, skipWithoutHermes} from '../support/hermes.js';
import {openHls} from '../support/hlsPlaylist.js';
import {startReading} from '../support/mediaOutput.js';
import {createNativeTcpSockets} from '../support/nativeTcpSockets.js';
import {alias} from '../support/scriptedPhone/index.js';
import {until} from '../support/until.js';

const ENTRY = new URL('../support/scriptedPhone/liveEntry.js', import.meta.url);
const PASSWORD = 'p@ss#1&x=+';
const STILL = {pan: 0, tilt: 0, zoom: 0};

let startVm;

/** Each gives a function that returns all that a player has been sent. */
const PLAYERS = {
  mp4: async url => (await startReading(url)).bytes,
  hls: async url => {
    const {reload} = await openHls(url);
    return async () => (await reload()).download();
  },
};

const openPhone = async (t, type, platform) => {
  const options = {
    ...AN_HOUR,
    type,
    channels: 2,
    password: PASSWORD,
    tls: type === 'reolink',
    quirks: {keyFrameOnOpen: true, slotsNeedTeardown: true},
  };
  const simulator = await startSimulator(options);
  // At loopback's speed, a download would bury the VM's one narrow input.
  const link = await proxySimulator(simulator, {bytesPerSecond: 500000});
  const events = [];
  const native = createNativeTcpSockets(platform, (name, event) =>
    vm.remote.emit.asEvent(name, event),
  );
  const vm = startVm({
    ...native.nativeModule,
    onEvent: event => events.push(event),
  });
  const {call} = vm.remote;
  t.after(async () => {
    vm.stop();
    native.closeAll();
    link.close();
    await simulator.close();
    assert.deepEqual([...vm.uncaught, ...native.lostCalls], []);
  });

  const format = platform === 'ios' ? 'hls' : 'mp4';
  const device = simulatorConnection(options, link);
  await vm.remote.open({channelCount: 2, trust: {}, ...device}, format);
  const seen = () => [events.slice(-3), vm.uncaught, simulator.recorder.open];

  return {
    vm,
    call,
    native,
    recorder: simulator.recorder,
    info: await call('connect', {password: PASSWORD}),
    until: check => until(check, seen),
    /** The stamp of the first picture that a player of this stream is sent. */
    firstPicture: async id => {
      const {feed} = await until(
        () => events.find(event => event.id === id && event.feed),
        seen,
      );
      const sent = await PLAYERS[format](feed.url);
      return until(async () => readStamps(await sent())[0], seen);
    },
  };
};

const liveAndControls = async ({call, info, recorder, firstPicture}, type) => {
  assert.equal(info.channels.length, 2);
  const id = await call('liveStream', 2, 'sub', {audio: true});
  const {channel, stream, live} = await firstPicture(id);
  assert.deepEqual([channel, stream, live], [2, 'sub', true]);
  if (!FAMILIES[type].liveOnly && info.alarmOutputCount > 0) {
    await call('setAlarm', 0, true);
    assert.equal(recorder.alarms[0], true);
  }
};

const searchAndPlayback = async ({call, firstPicture}) => {
  const [date] = await call('searchDays', '2026-06', [1]);
  const segments = await call('segments', date, [1]);
  assert.ok(segments.some(({start, end}) => start <= NOON && NOON < end));
  const [{streamId}] = await call('playback', NOON, 'forward', 1, {
    channels: [1],
    audio: 1,
  });
  const {channel, live, timeMs} = await firstPicture(streamId);
  assert.deepEqual([channel, live, timeMs], [1, false, NOON]);
};

const backgroundAndReturn = async phone => {
  const {vm, call, info, native, recorder} = phone;
  const hasPtz = info.channels[0].ptz;
  if (hasPtz) {
    await call('ptz', 1, {...STILL, pan: 1});
  }
  vm.timersRun = false;
  let isSuspended = false;
  call('suspend').then(() => (isSuspended = true));
  await phone.until(() => isSuspended);
  const {open} = recorder;
  await phone.until(
    () =>
      native.openCount() +
        open.connections +
        open.liveStreams +
        open.playbacks ===
      0,
  );
  assert.deepEqual(
    recorder.ptzLog.at(-1),
    hasPtz ? {channel: 1, ...STILL} : undefined,
  );

  vm.timersRun = true;
  const id = await call('liveStream', 1, 'sub');
  assert.equal((await phone.firstPicture(id)).channel, 1);
};

describe('in Hermes', {skip: skipWithoutHermes, concurrency: 2}, () => {
  before(async () => {
    startVm = await prepareHermes(ENTRY, {alias});
  });

  const runs = Object.keys(FAMILIES).map(type => [type, 'android']);
  for (const [type, platform] of [...runs, ['hikvision', 'ios']]) {
    test(`${type} plays on ${platform}, and lets go with its timers stopped`, async t => {
      const phone = await openPhone(t, type, platform);
      await liveAndControls(phone, type);
      if (!FAMILIES[type].liveOnly) {
        await searchAndPlayback(phone);
      }
      await backgroundAndReturn(phone);
    });
  }
});
