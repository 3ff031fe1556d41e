// How the Xiongmai driver tells a slow link from a recorder that passes a request over.
import assert from 'node:assert/strict';
import {EventEmitter} from 'node:events';
import {test} from 'node:test';
import fc from 'fast-check';
import {createXiongmaiDriver} from '../../src/families/xiongmai/index.js';
import {
  createPacketReader,
  encodePacket,
  parsePayload,
} from '../../src/families/xiongmai/packets.js';
import {createLoginGuard} from '../../src/net/login/loginGuard.js';
import {failureOf} from '../support/driverSteps.js';
import {loopbackContext} from '../support/openDriver.js';
import {collectingSink} from '../support/scriptedDevice.js';
import {createVirtualTimers} from '../support/virtualTimers.js';

const NOW = Date.parse('2026-01-10T12:00Z');
const FILE = {
  FileName: 'a[R].h264',
  BeginTime: '2026-01-10 10:00:00',
  EndTime: '2026-01-10 11:00:00',
};
const ANSWERS = {
  SystemInfo: {DigChannel: 2, AlarmOutChannel: 1},
  OPTimeQuery: '2026-01-10 13:00:00',
  'System.TimeZone': {timeMin: -60},
  'General.Location': {
    DSTRule: 'On',
    DSTStart: {Month: 3, Week: -1, Day: 0},
    DSTEnd: {Month: 10, Week: -1, Day: 0},
  },
  ChannelTitle: ['Gate', 'Yard'],
  'Alarm.AlarmOut': [{AlarmOutType: 'AUTO', AlarmOutStatus: 'OPEN'}],
  WorkState: {AlarmState: {AlarmOut: 0}},
  OPFileQuery: [FILE],
};
const TODAY = {channel: 1, startMs: NOW - 43200000, endMs: NOW};

/**
 * `delayOf({id, name})` gives `{stallMs}`, which holds later replies back too,
 * `{lateMs}`, which does not, or `{hangsUp}`.
 */
const start = (delayOf, answers) => {
  const timers = createVirtualTimers({nowMs: NOW});
  const sockets = [];
  const dial = async () => {
    const socket = new EventEmitter();
    let freeAt = 0;
    socket.destroy = () => (socket.isClosed = true);
    socket.write = createPacketReader(({id, payload}) => {
      const {Name = 'Login'} = parsePayload(payload);
      const {
        stallMs = 0,
        lateMs = 0,
        hangsUp,
      } = delayOf({id, name: Name}) ?? {};
      const body = {
        Name,
        Ret: 100,
        SessionID: '0x1',
        [Name]: {...ANSWERS, ...answers}[Name],
      };
      freeAt = Math.max(freeAt, timers.steadyNow() + stallMs);
      timers.after(freeAt + lateMs - timers.steadyNow(), () =>
        hangsUp
          ? socket.emit('close')
          : socket.emit('data', encodePacket({id: id + 1, body})),
      );
    });
    sockets.push(socket);
    return socket;
  };
  const driver = createXiongmaiDriver(
    loopbackContext(
      {host: '127.0.0.1'},
      {dial, timers, loginGuard: createLoginGuard(timers)},
    ),
  );
  return {driver, sockets, timers, run: timers.resultOf};
};

test('stalls of any length below the limit change no fact, and cost no login', async () => {
  const stalls = fc.array(fc.nat(9000), {minLength: 1});
  await fc.assert(
    fc.asyncProperty(stalls, async stallsMs => {
      let count = 0;
      const {driver, sockets, run} = start(() => ({
        stallMs: stallsMs[count++ % stallsMs.length] / (count === 1 ? 2 : 1),
      }));
      const {clock, channels} = await run(driver.connect());
      assert.deepEqual(
        [clock.zone.summer.offsetMinutes, channels[1].name],
        [120, 'Yard'],
      );
      assert.equal((await run(driver.segments(TODAY))).length, 1);
      assert.deepEqual(await run(driver.readAlarms()), [false]);
      assert.equal(sockets.length, 1);
    }),
    {seed: 34567, numRuns: 60},
  );
});

test('a switch, a still and an alarm state that get no answer leave the session, and so the video, alone', async () => {
  const {driver, sockets, timers, run} = start(({id, name}) =>
    id === 1040 || ['OPSNAP', 'WorkState'].includes(name) ? {lateMs: 1e9} : {},
  );
  await run(driver.connect());
  for (const asking of [
    () => driver.setAlarm(0, true),
    () => driver.still({channel: 1}),
  ]) {
    assert.equal(await run(failureOf(asking())), 'badReply unanswered');
  }
  assert.deepEqual(await run(driver.readAlarms()), [null]);
  await timers.advance(120000);
  assert.deepEqual(
    sockets.map(({isClosed}) => isClosed),
    [undefined],
  );
});

test('while one camera’s still is overdue, no other is asked for', async () => {
  let askedCount = 0;
  const {driver, run} = start(
    ({name}) => name === 'OPSNAP' && ++askedCount && {lateMs: 6000},
  );
  await run(driver.connect());
  await run(Promise.allSettled([1, 2].map(channel => driver.still({channel}))));
  assert.equal(askedCount, 1);
});

test('a late answer is not taken for another setting’s', async () => {
  const lateMs = {'System.TimeZone': 2200, 'General.Location': 500};
  const {driver, run} = start(({name}) => ({lateMs: lateMs[name]}));
  assert.equal(
    (await run(driver.connect())).clock.zone.summer.offsetMinutes,
    120,
  );
});

test('a search that gets no answer fails, and the next has a socket of its own', async () => {
  let isSilent = true;
  const {driver, sockets, run} = start(
    ({name}) => name === 'OPFileQuery' && isSilent && {lateMs: 1e9},
  );
  await run(driver.connect());
  assert.equal(
    await run(failureOf(driver.segments(TODAY))),
    'badReply unanswered',
  );
  isSilent = false;
  assert.deepEqual(
    [(await run(driver.segments(TODAY))).length, sockets.length],
    [1, 2],
  );
});

test('pages that do not advance are an error, not the end of the list', async () => {
  const OPFileQuery = Array.from({length: 64}, (_, at) => ({
    ...FILE,
    FileName: `${at}[R].h264`,
  }));
  const {driver, run} = start(() => {}, {OPFileQuery});
  await run(driver.connect());
  assert.equal(await run(failureOf(driver.segments(TODAY))), 'badReply');
});

test('a recorder that restarts behind a forwarded port is offline, not busy', async () => {
  let isDown = false;
  const {driver, run} = start(
    ({name}) =>
      isDown && (name === 'KeepAlive' ? {lateMs: 1e9} : {hangsUp: true}),
  );
  await run(driver.connect());
  isDown = true;
  for (const expected of ['unreachable timeout', 'unreachable closed']) {
    const opening = driver.openLive(
      {channel: 1, stream: 'main'},
      collectingSink(),
    );
    assert.equal(await run(failureOf(opening)), expected);
  }
});
