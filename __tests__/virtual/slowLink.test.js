// A slow link gives the best picture that it can carry, and is named.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {channelsUpTo, openVirtualLive} from '../support/virtualLive.js';
import {failure} from '../support/virtualRecorder.js';

const AUTO = {adapts: true};
const slow = (bitsPerSecond, more) =>
  openVirtualLive({bitsPerSecond, roundTripMs: 300, ...more});

/** The oldest picture's age, ten times a second for a minute from 10 s on. */
const sampleAges = async ({timers, ageOf}, ids, startMs = 0) => {
  await timers.advance(startMs + 10000 - timers.steadyNow());
  const ages = [];
  while (ages.length < 600) {
    ages.push(Math.max(...ids.map(ageOf)));
    await timers.advance(100);
  }
  return ages;
};

const failuresIn = events => events.filter(event => event.failure);

test('a 4.3 Mbit/s camera on 1 Mbit/s shows its sub stream, says so, and steps back up', async () => {
  // Wherever in the GOP it joins.
  for (const startMs of [0, 500, 1000, 1500]) {
    const live = await slow(1e6);
    const {recorder, timers, tile, picture, history, until} = live;
    await timers.advance(startMs);
    const [id] = await live.openTiles([1], 'main', AUTO);
    const ages = await sampleAges(live, [id], startMs);
    assert.ok(ages.filter(ms => ms < 3000).length >= 0.95 * ages.length);
    assert.equal(picture(id).stream, 'sub');
    assert.deepEqual(tile(id).notices, ['slowLinkSub']);

    const eventCount = history(id).length;
    recorder.bitsPerSecond = 1e7;
    await until(() => picture(id).stream === 'main', 60000);
    assert.deepEqual(tile(id).notices, []);
    assert.ok(
      history(id)
        .slice(eventCount)
        .every(({feed}) => feed),
    );
    assert.equal(recorder.sources.size, 1);
    assert.deepEqual(failuresIn(history(id)), []);
  }
});

test('sixteen sub streams on 2 Mbit/s become stills under 10 s old, and come back', async () => {
  const live = await slow(2e6);
  const {recorder, tile, picture, events, until} = live;
  const ids = await live.openTiles(channelsUpTo(16), 'sub', AUTO);
  const oldestMs = Math.max(...(await sampleAges(live, ids)));
  assert.ok(oldestMs < 10000, `${oldestMs} ms`);
  ids.forEach(id => assert.deepEqual(tile(id).notices, ['slowLinkStills']));
  recorder.bitsPerSecond = 2e7;
  await until(() => ids.every(id => picture(id).stream === 'sub'), 60000);
  assert.deepEqual(failuresIn(events), []);
});

test('a key frame that takes longer than any silence is a slow link, not a dead camera', async () => {
  for (const [options, notice] of [
    [AUTO, 'slowLinkSub'],
    [{}, 'slowLink'],
  ]) {
    const main = {bitsPerSecond: 2e6, fps: 25, gopMs: 4000, keyWeight: 400};
    const live = await slow(1e8, {main});
    const [id] = await live.openTiles([1], 'main', options);
    await live.timers.advance(5000);
    live.recorder.bitsPerSecond = 1e6;
    await live.until(() => live.tile(id).notices[0] === notice, 6000);
    await live.timers.advance(60000);
    assert.deepEqual(failuresIn(live.events), []);
  }
});

test('a link too slow for the sub stream too gives stills', async () => {
  const live = await slow(2e5);
  const [id] = await live.openTiles([1], 'main', AUTO);
  await live.until(() => live.tile(id).notices[0] === 'slowLinkStills');
  await live.until(() => live.ageOf(id) < 2000, 5000);
  assert.deepEqual(failuresIn(live.events), []);
});

test('of four tiles, as many as the link carries keep their video', async () => {
  const live = await slow(1.3e6);
  const ids = await live.openTiles(channelsUpTo(4), 'sub', AUTO);
  await live.timers.advance(120000);
  const streams = ids.map(id => live.picture(id).stream);
  assert.ok(streams.filter(stream => stream === 'sub').length >= 2, streams);
  assert.ok(ids.every(id => live.ageOf(id) < 5000));
});

for (const [name, stream, options, settings] of [
  ['a fixed main stream', 'main', {}, {}],
  [
    'a camera without stills',
    'sub',
    AUTO,
    {bitsPerSecond: 2e5, failing: {still: failure('unsupported')}},
  ],
]) {
  test(`${name} stays, names the link, and does not fall ever further behind`, async () => {
    const live = await slow(1e6, settings);
    const [id] = await live.openTiles([1], stream, options);
    await live.timers.advance(20000);
    for (let second = 0; second < 60; second++) {
      await live.timers.advance(1000);
      assert.deepEqual(live.tile(id).notices, ['slowLink']);
      assert.ok(!live.picture(id) || live.ageOf(id) < 15000);
    }
    assert.ok(live.callsOf('openLive').every(call => call.stream === stream));
    assert.ok(live.history(id).filter(({feed}) => feed).length > 2);
    assert.deepEqual(failuresIn(live.events), []);

    live.recorder.bitsPerSecond = 1e8;
    await live.until(() => live.tile(id).notices.length === 0);
  });
}

test('the next camera starts on the sub stream that the link was found to need', async () => {
  const live = await slow(1e6);
  const [first] = await live.openTiles([1], 'main', AUTO);
  await live.until(() => live.picture(first)?.stream === 'sub');
  await live.client.closeStream(first);
  const [next] = await live.openTiles([2], 'main', AUTO);
  await live.until(() => live.picture(next)?.stream === 'sub', 5000);
});

for (const [name, main] of [
  ['8.45 pictures a second and stamps 12', {fps: 8.45, stampedFps: 12}],
  ['12.5 at night and stamps 25', {fps: 12.5, stampedFps: 25}],
]) {
  test(`a camera that makes ${name} is no slow link`, async () => {
    const live = await slow(2e7, {
      main: {bitsPerSecond: 2e6, gopMs: 4000, ...main},
    });
    const [id] = await live.openTiles([1], 'main', AUTO);
    await live.timers.advance(120000);
    assert.equal(live.callsOf('openLive').length, 1);
    assert.ok(live.history(id).every(({notices}) => notices.length === 0));
  });
}

test('stalls of 3 s, and a link with little to spare, are no slow link', async () => {
  for (const [bitsPerSecond, stalls] of [
    [2e7, true],
    [4.8e6, false],
  ]) {
    const live = await slow(bitsPerSecond);
    const [id] = await live.openTiles([1], 'main', AUTO);
    for (let round = 0; round < 4; round++) {
      await live.timers.advance(8000);
      assert.ok(live.ageOf(id) < 1000);
      live.recorder.isStalled = stalls;
      await live.timers.advance(3000);
      live.recorder.isStalled = false;
    }
    assert.equal(live.callsOf('openLive').length, 1);
  }
});
