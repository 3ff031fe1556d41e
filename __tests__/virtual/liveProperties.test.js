// Any mix of faults and user actions leaves the session and its tiles sound.
// DVR_RUNS and DVR_SEED widen the search.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {ignore} from '../../src/core/waiting.js';
import {channelsUpTo, openVirtualLive} from '../support/virtualLive.js';
import {failure} from '../support/virtualRecorder.js';

const HEALTHY = {
  isDown: false,
  isStalled: false,
  isStreamPortClosed: false,
  bitsPerSecond: 1e8,
  frozenChannels: [],
  failing: {},
};

const createUser = ({client, openTiles}) => {
  const user = {ids: [], stream: 'sub', connectCount: 0};
  user.show = async (count, first = 1) => {
    user.ids.forEach(client.closeStream);
    user.stream = count === 1 ? 'main' : 'sub';
    const channels = channelsUpTo(first + count - 1, first);
    user.ids = await openTiles(channels, user.stream, {adapts: true});
  };
  return user;
};

const set = change => live => Object.assign(live.recorder, change);
// What these calls answer is checked elsewhere; here it is what they leave behind.
const unawaited = call => (live, user) => {
  call(live.client, user).catch(ignore);
};

const STEPS = {
  single: (live, user) => user.show(1),
  split: (live, user) => user.show(4),
  nextPage: (live, user) => user.show(6, 5),
  background: unawaited((client, user) => {
    user.ids = [];
    return client.suspend();
  }),
  newNetwork: unawaited(client => client.reconnect()),
  retry: unawaited((client, user) => {
    user.connectCount += 1;
    return client.connect();
  }),
  press: unawaited(client => client.ptz(1, {pan: 1})),
  release: unawaited(client => client.ptz(1, 'stop')),
  alarms: unawaited(client => client.readAlarms()),
  playerStops: unawaited((client, user) =>
    client.reportPlayerFailure(user.ids[0], 'stalled'),
  ),
  cut: live => live.recorder.cut(),
  down: live => set({isDown: true})(live).cut(),
  stall: set({isStalled: true}),
  slow: set({bitsPerSecond: 1e6}),
  freeze: set({frozenChannels: [1, 5]}),
  closePort: set({isStreamPortClosed: true}),
  busy: set({failing: {openLive: failure('busy'), ptz: failure('busy')}}),
  newPassword: set({password: 'changed'}),
  heal: set(HEALTHY),
};

const scripts = fc.array(
  fc.tuple(
    fc.constantFrom(...Object.keys(STEPS)),
    fc.constantFrom(0, 30, 150, 1200, 6000, 14000),
  ),
  {minLength: 3, maxLength: 12},
);

const play = async (script, seed) => {
  const live = await openVirtualLive({seed, roundTripMs: 100});
  const {timers, client, recorder, events} = live;
  const user = createUser(live);
  let changedAt = Infinity;
  await user.show(4);
  for (const [name, waitMs] of script) {
    await STEPS[name](live, user);
    if (name === 'newPassword') {
      changedAt = Math.min(changedAt, timers.steadyNow());
    }
    await timers.advance(waitMs);
    for (const id of user.ids.filter(each => live.tile(each).feed)) {
      assert.ok(live.ageOf(id) < 30000, 'a frozen picture passes for video');
    }
  }

  // Nothing can call back what set out within a second of the last accepted request.
  const refused = recorder.calls.filter(({at}) => at > changedAt + 1200);
  assert.ok(refused.length <= 2 + user.connectCount, 'failed logins');

  client.ptz(1, 'stop').catch(ignore);
  set(HEALTHY)(live);
  if (changedAt < Infinity) {
    await timers.resultOf(client.connect({password: recorder.password}));
  }
  await (user.ids.length === 0 && user.show(4));
  const isWell = id =>
    live.picture(id)?.stream === user.stream &&
    live.ageOf(id) < 500 &&
    live.tile(id).notices.length === 0;
  await live.until(
    () =>
      user.ids.every(isWell) &&
      recorder.sources.size === user.ids.length &&
      !live.callsOf('ptz').at(-1)?.pan,
    120000,
  );

  const codes = new Set(events.map(event => event.failure?.code));
  assert.ok(
    !codes.has('internal'),
    events.find(e => e.failure?.cause)?.failure.cause,
  );
  assert.ok(!events.some(e => e.id && e.failure?.code === 'cancelled'));
  assert.ok(changedAt < Infinity || !codes.has('authFailed'));

  await timers.resultOf(client.close());
  live.stopRecorder();
  await timers.advance(15000);
  assert.deepEqual(
    [recorder.sources.size, recorder.loginCount, timers.pendingCount()],
    [0, 0, 0],
  );
};

test('tiles recover, cameras stop, the account stays open, and closing leaves nothing', () =>
  fc.assert(fc.asyncProperty(scripts, fc.nat(), play), {
    seed: Number(process.env.DVR_SEED ?? 1),
    numRuns: Number(process.env.DVR_RUNS ?? 60),
  }));
