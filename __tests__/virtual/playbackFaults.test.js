// Silence, slowness or refusal is never "nothing was recorded".
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {RecorderError} from '../../src/core/RecorderError.js';
import {at, framesOf, openScripted} from '../support/scriptedFootage.js';

const TWO_EVENTS = [
  [0, 10],
  [3600, 3604],
];
const BOTH = [...framesOf(0, 10), ...framesOf(3600, 3604)];
const AN_HOUR = [
  [0, 3600],
  [3600, 7200],
];

for (const endsBySilence of [false, true]) {
  test(`a stall near a file's end loses no frame, where ${endsBySilence ? 'silence' : 'a mark'} ends it`, async () => {
    for (const stallMs of [400, 1600, 3000, 6000, 32000]) {
      for (const seconds of [5.4, 8, 9, 9.6]) {
        const {play, recorder, shown, last, failures, until} =
          await openScripted({files: TWO_EVENTS, endsBySilence});
        await play(0);
        await until(() => shown().at(-1) === seconds);
        recorder.stall(stallMs);
        await until(() => last('playbackEnded'));
        assert.deepEqual(shown(), BOTH, `${stallMs} ms at ${seconds} s`);
        assert.ok(!failures().includes('noRecording'));
      }
    }
  });

  test(`a file that is listed 3 s too long ends by ${endsBySilence ? 'silence' : 'its mark'}`, async () => {
    const {play, shown, last, failures, until} = await openScripted({
      files: TWO_EVENTS,
      endsBySilence,
      listedLateMs: 3000,
    });
    await play(0);
    await until(() => last('playbackEnded'));
    assert.deepEqual([shown(), failures()], [BOTH, []]);
  });
}

test('a stalled picture does not pass for Playing', async () => {
  const {play, recorder, status, pass} = await openScripted({files: AN_HOUR});
  await play(600);
  await pass(3000);
  recorder.stall(32000);
  await pass(3900);
  assert.equal(status(), 'connecting');
  await pass(25000);
  assert.equal(status(), 'unreadable');
});

test('four tiles that get nothing for a minute still play the time asked for', async () => {
  const {play, recorder, drawn, pass} = await openScripted({files: AN_HOUR});
  recorder.stall(60000);
  await play(600, {channels: [1, 2, 3, 4]});
  await pass(75000);
  assert.equal(drawn[0].seconds, 600);
  assert.equal(new Set(drawn.map(({channel}) => channel)).size, 4);
  assert.ok(drawn.every(({seconds}) => seconds < 616));
});

test('a channel that froze for 32 s rejoins the others, and never says No recording', async () => {
  const {play, recorder, shown, failures, status, pass} = await openScripted({
    files: AN_HOUR,
  });
  await play(0, {channels: [1, 2]});
  await pass(3000);
  recorder.stall(32000, 2);
  await pass(6000);
  assert.notEqual(status(2), 'playing');
  await pass(50000);
  assert.equal(status(2), 'playing');
  assert.ok(Math.abs(shown(2).at(-1) - shown(1).at(-1)) < 0.5);
  assert.deepEqual(failures(2), ['unreadable']);
  assert.deepEqual(shown(1), framesOf(0, shown(1).at(-1) + 0.1));
  assert.ok(shown(1).at(-1) > 50);
});

for (const [day, nowMs] of [
  ['today', at(7300)],
  ['a past day', undefined],
]) {
  test(`a disk that is empty for 5 s after a restart resumes ${day} in place`, async () => {
    const {play, recorder, shown, failures, pass} = await openScripted({
      files: AN_HOUR,
      nowMs,
    });
    await play(0, {channels: [1, 2]});
    await pass(20000);
    recorder.restart(20000, 9000);
    await pass(60000);
    assert.ok(shown().at(-1) > 30 && shown().at(-1) < 60);
    assert.ok(
      [1, 2].some(
        channel =>
          shown(channel).length ===
          framesOf(0, shown(channel).at(-1) + 0.1).length,
      ),
    );
    assert.ok(![...failures(1), ...failures(2)].includes('noRecording'));
  });
}

test('after an outage every tile goes on from its own last frame', async () => {
  const {play, recorder, shown, pass} = await openScripted({files: AN_HOUR});
  await play(0, {channels: [1, 2, 3, 4]});
  await pass(5100);
  recorder.restart(40000);
  await pass(60000);
  for (const channel of [1, 2, 3, 4]) {
    assert.deepEqual(shown(channel).slice(0, 50), framesOf(0, 10));
  }
});

test("an outage does not jump one tile's gap over another's footage", async () => {
  const {play, recorder, shown, pass} = await openScripted({
    files: [
      [0, 3600, 1],
      [1800, 3600, 2],
    ],
  });
  await play(0, {channels: [1, 2]});
  await pass(2000);
  recorder.restart(30000);
  await pass(50000);
  assert.deepEqual([shown(1).slice(0, 40), shown(2)], [framesOf(0, 8), []]);
});

for (const speed of [1, 8]) {
  test(`at ${speed}x an unreadable file stops playback, and Skip leads past it`, async () => {
    const {play, recorder, shown, tile, last, pass} = await openScripted({
      files: AN_HOUR,
      damaged: [[0, 3600]],
    });
    await play(1, {speed});
    await pass(60000);
    const {code, at: stoppedAt, skipTo} = tile().failure;
    assert.deepEqual(
      [code, stoppedAt, skipTo],
      ['unreadable', at(1), at(3600)],
    );
    assert.deepEqual([shown(), last('playbackEnded')], [[], undefined]);
    assert.ok(recorder.seeks.length < 20);
  });
}

test('a stream that leaps over listed footage is not followed unasked', async () => {
  const {play, shown, tile, pass} = await openScripted({
    files: AN_HOUR,
    damaged: [[3, 1800, 'leapt']],
  });
  await play(0);
  await pass(30000);
  assert.deepEqual(
    [shown(), tile().failure.skipTo],
    [framesOf(0, 3), at(1800)],
  );
});

test('overlapping and very short files show once each', async () => {
  const {play, shown, last, until} = await openScripted({
    files: [
      [0, 4],
      [2, 6, 1, 'event'],
      [60, 61, 1, 'event'],
      [120, 122, 1, 'event'],
    ],
  });
  await play(0);
  await until(() => last('playbackEnded'));
  assert.deepEqual(shown(), [
    ...framesOf(0, 6),
    ...framesOf(60, 61),
    ...framesOf(120, 122),
  ]);
  assert.equal(last('playbackEnded').time, at(121.8));
});

test('playback follows a recording that grows, and ends only at the present', async () => {
  const {play, shown, last, timers, pass, until} = await openScripted({
    files: AN_HOUR,
    nowMs: at(20),
  });
  await play(0);
  await pass(90000);
  assert.deepEqual(shown().slice(0, 300), framesOf(0, 60));
  await play(60, {speed: 4});
  await until(() => last('playbackEnded'));
  assert.ok(timers.now() - last('playbackEnded').time < 10000);
});

test('a picture every 16 s plays at its own pace, with no failure', async () => {
  const {play, drawn, events, last, until} = await openScripted({
    files: [[0, 160]],
    frameMs: 16000,
    gopFrames: 3,
    endsBySilence: true,
  });
  await play(0);
  await until(() => last('playbackEnded'));
  assert.deepEqual(
    drawn.map(({feedMs}) => feedMs / 1000),
    framesOf(0, 160, 16000),
  );
  assert.ok(
    drawn.every(({drawnAt, feedMs}) => Math.abs(drawnAt - feedMs) < 1000),
  );
  assert.deepEqual(
    events.flatMap(({state}) => state ?? []),
    ['connecting', 'playing'],
  );
});

for (const [direction, speed] of [
  ['forward', 1],
  ['forward', 4],
  ['forward', 8],
  ['reverse', 1],
  ['reverse', 8],
]) {
  test(`key frames a minute apart play ${direction} at ${speed}x`, async () => {
    const {play, drawn, failures, status, pass} = await openScripted({
      files: AN_HOUR,
      gopFrames: 300,
    });
    await play(1850, {direction, speed});
    await pass(250000 / speed);
    assert.ok(drawn[0].seconds === 1800 && drawn[0].drawnAt < 500);
    const moved =
      (drawn.at(-1).seconds - 1800) * (direction === 'forward' ? 1 : -1);
    assert.ok(moved >= 180 && moved <= 300, `${moved} s`);
    assert.deepEqual([failures(), status()], [[], 'playing']);
  });
}

test("a tap late in a file's first long GOP does not wait for it to pass", async () => {
  const {play, shown, pass} = await openScripted({
    files: AN_HOUR,
    gopFrames: 300,
  });
  await play(50);
  await pass(2000);
  assert.equal(shown()[0], 0);
});

test('reverse by stepping crosses a gap and midnight to the first footage', async () => {
  const midnight = -12 * 3600;
  const {play, shown, last, failures, until} = await openScripted({
    files: [
      [-3606, -3600],
      [-4, 4],
      [600, 660],
    ].map(file => file.map(s => s + midnight)),
  });
  await play(midnight + 604, {direction: 'reverse', speed: 2});
  await until(() => last('playbackEnded'));
  assert.deepEqual(
    shown().map(s => s - midnight),
    [604, 602, 600, 2, 0, -2, -4, -3602, -3604, -3606],
  );
  assert.deepEqual(failures(), []);
});

test('stepping keeps up 2x when a seek takes 1.6 s', async () => {
  const {play, shown, pass} = await openScripted({
    files: AN_HOUR,
    speeds: [1],
    seekMs: 1600,
  });
  await play(0, {speed: 2});
  await pass(32000);
  assert.ok(Math.abs(shown().at(-1) - 60) <= 6, `${shown()}`);
});

test("a source's notices reach its tile", async () => {
  const {play, tile, pass} = await openScripted({
    files: AN_HOUR,
    notices: ['hourAmbiguous'],
  });
  await play(0);
  await pass(1000);
  assert.deepEqual(tile().notices, ['hourAmbiguous']);
});

test('a main stream that cannot be decoded gives way to the sub stream, and says so', async () => {
  const {client, play, tile, recorder, pass} = await openScripted({
    files: AN_HOUR,
  });
  await play(0);
  await pass(1000);
  await client.reportPlayerFailure(tile().id, 'unsupportedCodec');
  await pass(3000);
  assert.deepEqual(
    [recorder.seeks.at(-1).stream, tile().state, tile().notices],
    ['sub', 'playing', ['mainUnplayable']],
  );
});

test('playback ends although one tile cannot be decoded', async () => {
  const {client, play, tile, status, last, pass, until} = await openScripted({
    files: [[0, 4]],
  });
  await play(0, {channels: [1, 2]});
  await pass(1000);
  await client.reportPlayerFailure(tile(2).id, 'noDecoder');
  await until(() => last('playbackEnded'));
  assert.equal(status(2), 'noDecoder');
});

test('each Skip gets further, also within one long GOP', async () => {
  const {client, play, tile, status, pass, until} = await openScripted({
    files: AN_HOUR,
    gopFrames: 150,
    damaged: [[3, 5]],
  });
  await play(0);
  for (let skips = 0; skips < 3; skips++) {
    await until(() => status() === 'unreadable');
    await client.playback(tile().failure.skipTo, 'forward', 1, {channels: [1]});
  }
  await pass(20000);
  assert.equal(status(), 'playing');
});

for (const endsBySilence of [false, true]) {
  test(`with estimated times, a file that ends by ${endsBySilence ? 'silence' : 'its mark'} plays to its last frame`, async () => {
    const {play, recorder, shown, last, until} = await openScripted({
      files: [
        [0, 24],
        [3600, 3604],
      ],
      gopFrames: 50,
      estimatesTime: true,
      endsBySilence,
    });
    await play(18);
    await until(() => shown().at(-1) === 22);
    recorder.drop();
    await until(() => last('playbackEnded'));
    assert.deepEqual(shown(), [...framesOf(10, 24), ...framesOf(3600, 3604)]);
  });
}

test('a 4 s gap in a split says No recording, though the times before it ran 4 s late', async () => {
  const {play, shown, status, until} = await openScripted({
    files: [
      [0, 30, 1],
      [0, 10, 2],
      [14, 30, 2],
    ],
    gopFrames: 25,
    estimatesTime: true,
  });
  await play(4, {channels: [1, 2]});
  await until(() => status(2) === 'noRecording', 25000);
  assert.equal(shown(2).at(-1), 9.8);
  await until(() => shown(2).at(-1) === 15.8);
  assert.deepEqual(shown(2), [...framesOf(0, 10), ...framesOf(14, 16)]);
});

test('an end that is listed in whole seconds and marked by silence holds playback under 6 s', async () => {
  const {play, drawn, until} = await openScripted({
    files: TWO_EVENTS,
    endsBySilence: true,
    listedLateMs: 800,
  });
  const drawnAt = time => drawn.find(({seconds}) => seconds === time)?.drawnAt;
  await play(0);
  await until(() => drawnAt(3600));
  assert.ok(drawnAt(3600) - drawnAt(9.8) - 200 < 6000);
});

for (const [direction, speed] of [
  ['reverse', 1],
  ['reverse', 8],
  ['forward', 8],
]) {
  test(`a stall does not lengthen the steps of ${speed}x ${direction}`, async () => {
    const {play, recorder, shown, pass} = await openScripted({files: AN_HOUR});
    await play(1800, {direction, speed});
    await pass(3000);
    recorder.stall(9000);
    await pass(30000);
    const steps = shown().map((seconds, n, all) =>
      Math.abs(seconds - (all[n - 1] ?? seconds)),
    );
    assert.ok(Math.max(...steps) <= 6, `${shown()}`);
  });
}

test('a channel that froze is back within seconds, however long that lasted', async () => {
  for (const frozenMs of [8000, 20000, 40000]) {
    const {play, recorder, status, pass} = await openScripted({files: AN_HOUR});
    await play(0, {channels: [1, 2]});
    await pass(3000);
    recorder.stall(frozenMs, 2);
    await pass(frozenMs + 7000);
    assert.equal(status(2), 'playing', `${frozenMs} ms`);
  }
});

test('a request that has worked is tried again, though a starting recorder declines it', async () => {
  const {play, recorder, shown, failures, pass} = await openScripted({
    files: AN_HOUR,
  });
  const {openPlayback} = recorder.driver;
  await play(0);
  await pass(3000);
  recorder.driver.openPlayback = async () => {
    throw new RecorderError('unsupported', 'HTTP 400');
  };
  recorder.drop();
  await pass(5000);
  recorder.driver.openPlayback = openPlayback;
  await pass(20000);
  assert.deepEqual(shown().slice(0, 50), framesOf(0, 10));
  assert.deepEqual(failures(), ['unreachable', 'unreadable']);
});
