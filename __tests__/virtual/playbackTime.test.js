// The time shown is the picture's time, and only the user moves it.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createFootageBuffer} from '../../src/recorder/playback/footageBuffer.js';
import {createRetimer} from '../../src/recorder/playback/retimer.js';
import {at, framesOf, openScripted} from '../support/scriptedFootage.js';

const AN_HOUR = [[0, 3600]];
const SECOND_IS_LATE = [
  [0, 3600, 1],
  [90000, 90060, 2],
];

for (const paused of [true, false]) {
  test(`a ${paused ? 'paused' : 'playing'} page with a gap keeps the moment, and offers its next footage`, async () => {
    const {play, shown, status, last, pass} = await openScripted({
      files: SECOND_IS_LATE,
    });
    for (const [channel, nextTime] of [
      [2, at(90000)],
      [3, null],
    ]) {
      await play(10, {channels: [channel], exact: true, paused});
      await pass(10000);
      assert.deepEqual([shown(channel), status(channel)], [[], 'noRecording']);
      assert.deepEqual(last('playbackGap'), {
        type: 'playbackGap',
        time: at(10),
        nextTime,
      });
    }
    assert.deepEqual(
      [last('clock'), last('playbackEnded')],
      [undefined, undefined],
    );
  });
}

test('a seek into a gap plays the next footage, unless that is later than the screen allows', async () => {
  const {play, shown, last, pass} = await openScripted({files: SECOND_IS_LATE});
  await play(0, {channels: [2], latest: at(43200)});
  await pass(5000);
  assert.deepEqual([shown(2), last('playbackGap').nextTime], [[], at(90000)]);
  await play(-600, {latest: at(43200)});
  await pass(1000);
  assert.equal(shown()[0], 0);
});

test('a 9 s gap is a gap: on the timeline, and on a tile beside one that plays', async () => {
  const {client, timers, play, shown, status, until} = await openScripted({
    files: [
      [0, 60, 1],
      [0, 4, 2],
      [13, 60, 2],
    ],
  });
  assert.equal(
    (await timers.resultOf(client.segments('2026-06-11', [2]))).length,
    2,
  );
  await play(0, {channels: [1, 2]});
  await until(() => shown(1).at(-1) >= 7);
  assert.equal(status(2), 'noRecording');
  await until(() => shown(2).at(-1) >= 14.8);
  assert.deepEqual(shown(2), [...framesOf(0, 4), ...framesOf(13, 15)]);
});

test('tiles whose key frames differ by 8 s keep to one clock', async () => {
  const {play, drawn, pass} = await openScripted({
    files: [
      [-8, 600, 1],
      [0, 600, 2],
    ],
    gopFrames: 50,
  });
  await play(1, {channels: [1, 2]});
  await pass(20000);
  assert.ok(drawn.some(({channel}) => channel === 2));
  assert.ok(
    drawn
      .slice(1)
      .every(({seconds}, n) => Math.abs(seconds - drawn[n].seconds) <= 2.2),
  );
});

test('pause gives the slot back, and play goes on from the same frame at once', async () => {
  const {client, recorder, play, shown, drawn, pass} = await openScripted({
    files: AN_HOUR,
    gopFrames: 300,
  });
  await play(0);
  await pass(40000);
  const seconds = shown().at(-1);
  assert.equal(await client.pause(), at(seconds));
  await pass(10000);
  assert.deepEqual([shown().at(-1), recorder.sources.size], [seconds, 0]);
  drawn.length = 0;
  await play(seconds, {exact: true});
  await pass(990);
  assert.deepEqual(shown(), framesOf(seconds, seconds + 1));
});

for (const [direction, speed] of [
  ['forward', 2],
  ['forward', 4],
  ['forward', 8],
  ['reverse', 1],
  ['reverse', 8],
]) {
  test(`a pause at ${speed}x ${direction} holds its picture, and steps from it`, async () => {
    const {client, timers, play, shown, readout, pass} = await openScripted({
      files: AN_HOUR,
    });
    await play(600, {direction, speed});
    await pass(5000);
    const seconds = shown().at(-1);
    await client.pause();
    await pass(5000);
    assert.deepEqual([shown().at(-1), readout()], [seconds, seconds]);
    assert.equal(
      await timers.resultOf(client.stepFrame('forward')),
      at(seconds) + 200,
    );
  });
}

test('an exact start deep in a GOP shows nothing of what came before', async () => {
  const {play, shown, pass} = await openScripted({
    files: AN_HOUR,
    gopFrames: 50,
  });
  await play(7.6, {exact: true});
  await pass(9000);
  assert.equal(shown()[0], 7.6);
});

test('ten seconds back over footage just seen starts at once, at the nearest key frame', async () => {
  const {recorder, play, shown, drawn, pass} = await openScripted({
    files: AN_HOUR,
  });
  await play(0);
  await pass(120000);
  const sought = shown().at(-1) - 10;
  const seconds = 2 * Math.round(sought / 2);
  drawn.length = 0;
  await play(sought, {near: true});
  assert.deepEqual(shown(), [seconds]);
  await pass(19990);
  assert.deepEqual(
    [shown(), recorder.seeks.length],
    [framesOf(seconds, seconds + 20), 1],
  );
  await play(30, {near: true});
  await pass(500);
  assert.equal(recorder.seeks.length, 2, 'older footage is not kept');
});

test('frame steps go either way, across key frames, files and gaps, and stop at the ends', async () => {
  const {client, timers, recorder, play, shown, drawn, readout, pass} =
    await openScripted({
      files: [
        [0, 5],
        [5, 9],
        [600, 603],
      ],
    });
  const all = [...framesOf(0, 9), ...framesOf(600, 603)];
  const step = async (direction, count) => {
    drawn.length = 0;
    await timers.resultOf(
      Promise.all(
        Array.from({length: count}, () => client.stepFrame(direction)),
      ),
    );
    return shown();
  };
  await play(602.9, {paused: true, exact: true});
  await pass(3000);
  assert.deepEqual(await step('reverse', 70), all.slice(0, -1).reverse());
  assert.deepEqual(await step('forward', 70), all.slice(1));
  await pass(5000);
  assert.deepEqual([readout(), recorder.sources.size], [602.8, 0]);
});

test('a frame step after a pause is answered from the buffer', async () => {
  const {client, play, shown, pass} = await openScripted({files: AN_HOUR});
  await play(0);
  await pass(5000);
  const pausedAt = await client.pause();
  await pass(500);
  assert.equal(await client.stepFrame('forward'), pausedAt + 200);
  assert.equal(await client.stepFrame('reverse'), pausedAt);
  assert.equal(at(shown().at(-1)), pausedAt);
});

test('a paused seek shows one picture, and the time becomes that of the picture', async () => {
  const {play, shown, readout, pass} = await openScripted({files: AN_HOUR});
  await play(601, {paused: true});
  await pass(10000);
  assert.deepEqual([shown(), readout()], [[600], 600]);
});

test('scrubbing shows key frames on the way, and queues no seek', async () => {
  const {client, recorder, play, shown, pass} = await openScripted({
    files: AN_HOUR,
    seekMs: 400,
  });
  await play(0);
  await pass(1000);
  for (let move = 1; move <= 100; move++) {
    await client.scrub(at(move * 31));
    await pass(20);
  }
  await pass(900);
  const scrubbed = shown().filter(seconds => seconds > 10);
  assert.equal(scrubbed.at(-1), 3100);
  assert.ok(
    scrubbed.length >= 5 && scrubbed.every(seconds => seconds % 2 === 0),
  );
  assert.ok(recorder.seeks.length <= 8 && recorder.sources.size === 0);
});

test('every tile of a split plays on at once after a pause', async () => {
  const {client, play, drawn, pass} = await openScripted({
    files: [
      [0, 3600, 1],
      [0.1, 3600, 2],
    ],
    gopFrames: 300,
  });
  await play(1, {channels: [1, 2]});
  await pass(30000);
  const pausedAt = await client.pause();
  await pass(5000);
  drawn.length = 0;
  await client.playback(pausedAt, 'forward', 1, {
    channels: [1, 2],
    exact: true,
  });
  assert.equal(drawn.length, 2);
});

for (const channels of [[1], [1, 2]]) {
  test(`a player that fails while ${channels.length} tile(s) are paused gets its picture again`, async () => {
    const {client, recorder, play, tile, shown, pass} = await openScripted({
      files: AN_HOUR,
    });
    await play(0, {channels});
    await pass(5000);
    const pausedAt = await client.pause();
    await pass(5000);
    await client.reportPlayerFailure(tile().id, 'stalled');
    await pass(10000);
    assert.deepEqual(
      [tile().state, at(shown().at(-1)), recorder.sources.size],
      ['playing', pausedAt, 0],
    );
  });
}

test('a key frame from well before a change of speed shows under its own time', async () => {
  const {play, shown, readout, pass} = await openScripted({
    files: AN_HOUR,
    gopFrames: 300,
  });
  await play(110, {speed: 4, exact: true});
  await pass(1000);
  assert.deepEqual([shown(), readout()], [[60], 60]);
});

for (const [direction, speed] of [
  ['forward', 2],
  ['forward', 4],
  ['forward', 8],
  ['reverse', 1],
  ['reverse', 4],
]) {
  test(`${speed}x ${direction} keeps its pace when a seek takes 800 ms`, async () => {
    const {play, drawn, pass} = await openScripted({
      files: AN_HOUR,
      seekMs: 800,
    });
    await play(1800, {direction, speed});
    await pass(40000);
    const [first, last] = [drawn[0], drawn.at(-1)];
    const footageMs = Math.abs(last.seconds - first.seconds) * 1000;
    for (const tookMs of [last.drawnAt - first.drawnAt, last.feedMs]) {
      assert.ok(
        Math.abs(footageMs / tookMs / speed - 1) < 0.05,
        `${footageMs / tookMs}x`,
      );
    }
  });
}

test('B-frames keep their order, at two frames a second too', () => {
  const {flow} = createRetimer(frame => frame.recordedAt);
  const times = [0, 1000, 500, 2000, 1500, 3000];
  assert.deepEqual(
    times.map(
      ms => flow({kind: 'video', key: ms === 0, recordedAt: ms}).timeMs,
    ),
    times,
  );
});

test('a buffer keeps whole GOPs within its limit, and always the one on screen', () => {
  const buffer = createFootageBuffer(0);
  const nals = [new Uint8Array(1000)];
  for (let position = 0; position < 10000; position += 500) {
    buffer.push(
      {kind: 'video', key: position % 2000 === 0, nals},
      {position, end: Infinity},
    );
  }
  buffer.pass(9000);
  const oldest = () => buffer.pictureBeside(-Infinity, 1);
  buffer.trim(9000, 9000);
  assert.equal(oldest(), 6000);
  buffer.trim(9000, 1);
  assert.equal(oldest(), 8000);
});
