// What a live tile shows, for cameras as they are in the field.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {channelsUpTo, openVirtualLive} from '../support/virtualLive.js';
import {failure} from '../support/virtualRecorder.js';

const SUB = {bitsPerSecond: 1e5, fps: 10, gopMs: 2000};

const watchOne = async (settings, stream) => {
  const live = await openVirtualLive(settings);
  const [id] = await live.openTiles([1], stream);
  const plays = wanted =>
    live.until(() => live.picture(id)?.stream === wanted, 70000);
  return {...live, id, plays};
};

for (const [name, sub] of [
  ['a picture every 16 s', {fps: 1 / 16, gopMs: 32000}],
  ['a minute between key frames', {gopMs: 60000}],
]) {
  test(`a camera with ${name} plays on one stream, and never fails`, async () => {
    const live = await watchOne({sub: {...SUB, ...sub}});
    await live.plays('sub');
    await live.timers.advance(120000);
    assert.equal(live.callsOf('openLive').length, 1);
    assert.ok(live.events.every(event => !event.failure));
  });
}

test('video that brings no key frame is named as such', async () => {
  const {id, tile, until} = await watchOne({sub: {...SUB, gopMs: 300000}});
  await until(() => tile(id).failure, 70000);
  assert.equal(tile(id).failure.reason, 'keyFrame');
});

test('a camera that sends nothing is Connecting for 10 s at most, and is blamed only after 18', async () => {
  const {id, tile, timers} = await watchOne({
    frozenChannels: [1],
    failing: {still: failure('unsupported')},
  });
  await timers.advance(10000);
  assert.deepEqual(
    [tile(id).state, tile(id).failure.reason],
    ['noSignal', 'late'],
  );
  await timers.advance(8000);
  assert.deepEqual(
    [tile(id).state, tile(id).failure.reason],
    ['noSignal', undefined],
  );
});

test('a link that stalls is never blamed on the camera', async () => {
  const {recorder, id, tile, events, plays, until} = await watchOne();
  await plays('sub');
  await until(() => events.at(-1).state === 'playing');
  Object.assign(recorder, {isStalled: true, frozenChannels: [1]});
  await until(() => tile(id).state === 'offline', 40000);
  assert.deepEqual(
    events.flatMap(event => (event.failure ? [event.failure.reason] : [])),
    ['stalled', 'timeout'],
  );
});

test('a frozen camera loses its picture within 5 s, and gets it back', async () => {
  const {timers, recorder, id, tile, plays, until} = await watchOne();
  await plays('sub');
  await timers.advance(1000);
  recorder.frozenChannels = [1];
  await until(() => tile(id).state === 'noSignal', 5000);
  assert.deepEqual([tile(id).feed, tile(id).stillUrl], [null, null]);
  recorder.frozenChannels = [];
  await plays('sub');
});

test('a camera that sends nothing says so, though the recorder has stills of it', async () => {
  const {timers, id, tile, until} = await watchOne({frozenChannels: [1]});
  await until(() => tile(id).state === 'noSignal', 20000);
  assert.ok(!(await timers.advance(120000, () => !tile(id).failure)));
});

test('a small still shows as connecting within two round trips, and stops with the first key frame', async () => {
  const {timers, id, tile, plays, callsOf, until} = await watchOne();
  await until(() => tile(id).stillUrl, 80);
  assert.equal(tile(id).state, 'connecting');
  await plays('sub');
  await timers.advance(10000);
  assert.deepEqual(
    callsOf('still').map(({small}) => small),
    [true],
  );
});

test('a slow or refused still costs the video nothing, on a later page too', async () => {
  const videoTimes = async settings => {
    const live = await openVirtualLive(settings);
    const first = await live.openTiles(channelsUpTo(4));
    await live.timers.advance(5000);
    first.forEach(live.client.closeStream);
    await live.openTiles(channelsUpTo(8, 5));
    await live.timers.advance(5000);
    assert.ok(live.events.every(event => !event.failure));
    return live.callsOf('openLive').map(({at}) => at);
  };
  const usual = await videoTimes();
  assert.equal(usual.length, 8);
  assert.deepEqual(await videoTimes({stillBytes: 1e10}), usual);
  assert.deepEqual(
    await videoTimes({failing: {still: failure('busy')}}),
    usual,
  );
});

test('stills that have a login of their own are asked for once, not by every tile', async () => {
  const live = await openVirtualLive({failing: {still: failure('authFailed')}});
  const ids = await live.openTiles(channelsUpTo(16));
  await live.until(() => ids.every(id => live.tile(id).feed));
  assert.equal(live.callsOf('still').length, 1);
});

for (const [name, error] of [
  ['MJPEG', failure('unsupportedCodec')],
  ['switched off', failure('noSignal', {status: 404})],
  ['not offered', failure('unsupported')],
]) {
  test(`a sub stream that is ${name} gives way to the main one, and says so`, async () => {
    const live = await watchOne({sub: {failure: error}});
    await live.plays('main');
    assert.deepEqual(live.tile(live.id).notices, ['subUnusable']);
    assert.ok(live.events.every(event => !event.failure));
  });
}

test('a dead camera returns on its sub stream', async () => {
  const failing = {openLive: failure('noSignal', {status: 404})};
  const {id, tile, plays, until} = await watchOne({failing});
  await until(() => tile(id).state === 'noSignal');
  delete failing.openLive;
  await plays('sub');
  assert.deepEqual(tile(id).notices, []);
});

test('video that the player cannot decode steps down, and each step is announced', async () => {
  const {client, id, tile, plays, until} = await watchOne({}, 'main');
  await plays('main');
  await client.reportPlayerFailure(id, 'unsupportedCodec');
  await plays('sub');
  assert.deepEqual(tile(id).notices, ['mainUnplayable']);
  await client.reportPlayerFailure(id, 'noDecoder');
  await until(() => tile(id).stillUrl && tile(id).state === 'playing');
  assert.equal(tile(id).failure.code, 'noDecoder');
});

test('with the stream port closed, video comes through the web port', async () => {
  const live = await watchOne({isStreamPortClosed: true, hasTunnel: true});
  await live.plays('sub');
  assert.ok(live.events.every(event => !event.failure));
});

test('without a tunnel there are stills that name the port, until it opens', async () => {
  const live = await watchOne({isStreamPortClosed: true});
  const {id, tile, until} = live;
  await until(() => tile(id).state === 'playing');
  assert.equal(tile(id).failure.code, 'streamPortClosed');
  assert.ok(!(await live.timers.advance(60000, () => live.ageOf(id) > 2000)));
  live.recorder.isStreamPortClosed = false;
  await live.plays('sub');
  assert.equal(tile(id).failure, null);
});

test('a tile that keeps failing is tried less and less often, and soon again after it has played', async () => {
  const failing = {openLive: failure('busy')};
  const {timers, recorder, plays, callsOf, until} = await watchOne({failing});
  await timers.advance(60000);
  const times = callsOf('openLive').map(({at}) => at);
  assert.ok(times[1] - times[0] < 1000);
  assert.ok(times.at(-1) - times.at(-2) > 4000);

  delete failing.openLive;
  await plays('sub');
  await timers.advance(6000);
  recorder.cut();
  await until(() => recorder.sources.size === 1, 1000);
});
