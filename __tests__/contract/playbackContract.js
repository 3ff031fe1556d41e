// What every family with a disk does in playback. The simulator's stamps say
// which footage each picture really is.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  AN_HOUR,
  disk,
  furthestApartMs,
  MIDNIGHT,
  NOON,
  secondsShown,
  speedOf,
  watched,
} from '../support/footage.js';

const GOP_MS = 2000;

/**
 * In order, each under its own time, and none early. A busy machine makes any
 * of them late, so the pace itself is checked in virtual time.
 */
const assertRunsFromNoon = (shown, rate, askedAt) => {
  assert.equal(shown[0].timeMs, NOON);
  shown.forEach(({key, timeMs, recordedAt, writtenAt}, index) => {
    assert.ok(key || rate === 2, 'key frames only');
    assert.ok(index === 0 || (timeMs - shown[index - 1].timeMs) * rate >= 0);
    assert.ok(Math.abs(recordedAt - timeMs) < GOP_MS);
    assert.ok(
      (timeMs - NOON - Math.sign(rate) * GOP_MS) / rate <= writtenAt - askedAt,
    );
  });
};

export const playbackContract = ({open}) => {
  test('playback starts at the key frame at or before the time, with audio', async t => {
    const {play, watch, outputsOf, until} = await open(t, AN_HOUR);
    const [id] = await play(NOON + 1000, {channels: [3], audio: 3});
    const pictures = await watch(id, 50);
    const {channel, key, live, stream, timeMs} = pictures[0];
    assert.deepEqual(
      {channel, key, live, stream, timeMs},
      {channel: 3, key: true, live: false, stream: 'main', timeMs: NOON},
    );
    assert.ok(Math.abs(speedOf(pictures) - 1) < 0.1);
    assert.ok(pictures.every(p => Math.abs(p.recordedAt - p.timeMs) <= 1000));
    await until(() => outputsOf(id)[0].sounds > 0);
  });

  test('playback crosses a file join, midnight and a gap, and ends at the last footage', async t => {
    const {play, pictures, events, recorder, until} = await open(
      t,
      disk(MIDNIGHT, [-60, -2], [-2, 2], [3600, 3604]),
    );
    const [id] = await play(MIDNIGHT - 4000);
    await until(() => events.some(({type}) => type === 'playbackEnded'));
    const shown = watched(pictures(id));
    assert.deepEqual(
      secondsShown(shown, MIDNIGHT),
      [-4, -3, -2, -1, 0, 1, 3600, 3601, 3602, 3603],
    );
    assert.ok(
      shown.at(-1).outputMs - shown[0].outputMs < 11000,
      'the gap takes no time',
    );
    await until(() => recorder.open.playbacks === 0);
  });

  for (const speed of [2, 4, 8]) {
    test(`playback runs at ${speed}x, even when a seek takes 800 ms`, async t => {
      const {play, pictures, until} = await open(t, {
        ...AN_HOUR,
        quirks: {seekDelayMs: 800},
      });
      const askedAt = Date.now();
      const [id] = await play(NOON, {speed});
      await until(() => pictures(id).at(-1)?.timeMs >= NOON + speed * 4000);
      assertRunsFromNoon(pictures(id), speed, askedAt);
    });
  }

  test('reverse runs backwards', async t => {
    const {play, pictures, until} = await open(t, AN_HOUR);
    const askedAt = Date.now();
    const [id] = await play(NOON + 1000, {direction: 'reverse', speed: 4});
    await until(() => pictures(id).at(-1)?.timeMs <= NOON - 16000);
    assertRunsFromNoon(pictures(id), -4, askedAt);
  });

  test('pause frees the slot, and play goes on from the same place', async t => {
    const {client, recorder, play, watch, pictures, until} = await open(
      t,
      AN_HOUR,
    );
    const [id] = await play(NOON);
    await watch(id, 30);
    await client.reportPosition(id, 1);
    const pausedAt = await client.pause();
    const last = pictures(id).at(-1);
    await until(() => recorder.open.playbacks === 0);
    assert.equal(pictures(id).at(-1).timeMs, last.timeMs);

    const [resumed] = await play(pausedAt, {exact: true});
    const first = await until(() => watched(pictures(resumed))[0]);
    assert.ok(
      Math.abs(first.timeMs - last.timeMs) <= 100,
      `${first.timeMs - last.timeMs} ms away`,
    );
  });

  test('a paused picture steps a frame at a time, either way across a key frame', async t => {
    const {client, play, pictures} = await open(t, AN_HOUR);
    const [id] = await play(NOON, {paused: true});
    const stepped = [];
    for (const direction of [
      'forward',
      'reverse',
      'reverse',
      'reverse',
      'forward',
      'forward',
    ]) {
      await client.stepFrame(direction);
      stepped.push(pictures(id).at(-1).timeMs - NOON);
    }
    assert.deepEqual(stepped, [40, 0, -40, -80, -40, 0]);
  });

  test("a stall just before a file's end loses no frame", async t => {
    const {recorder, play, pictures, events, until} = await open(
      t,
      disk(NOON, [0, 4]),
    );
    const [id] = await play(NOON);
    await until(() => pictures(id).length > 25);
    recorder.quirks.frozenChannels = [1];
    setTimeout(() => (recorder.quirks.frozenChannels = []), 3000);
    await until(() => events.some(({type}) => type === 'playbackEnded'));
    assert.equal(new Set(watched(pictures(id)).map(p => p.timeMs)).size, 100);
  });

  test('four tiles keep to one clock, and one in a gap says so and comes back', async t => {
    const whole = [1, 2, 3].map(channel => [-600, 600, channel]);
    const {play, pictures, history, until} = await open(t, {
      ...disk(NOON, ...whole, [-600, 2, 4], [6, 600, 4]),
      quirks: {seekDelayMs: 800},
    });
    const ids = await play(NOON + 1000, {channels: [1, 2, 3, 4]});
    await until(() =>
      ids.every(id => pictures(id).at(-1)?.timeMs > NOON + 8000),
    );
    const [withGap, ...others] = ids.map(pictures).reverse();
    const apartMs = furthestApartMs(withGap, others);
    assert.ok(apartMs <= GOP_MS, `${apartMs} ms apart`);
    assert.deepEqual(
      ids.map(id => pictures(id)[0].channel),
      [1, 2, 3, 4],
    );
    assert.ok(
      history(ids[3]).some(({failure}) => failure?.code === 'noRecording'),
    );
  });

  test('with one playback slot, one tile plays and the rest are busy', async t => {
    const {play, tile, until} = await open(t, {
      ...AN_HOUR,
      quirks: {maxPlaybacks: 1},
    });
    const ids = await play(NOON, {channels: [1, 2, 3]});
    const states = () =>
      ids.map(id => tile(id).failure?.code ?? tile(id).state);
    await until(() => states().sort().join() === 'busy,busy,playing');
  });

  test('playback goes on from its place after a restart, and after a network change', async t => {
    const link = {};
    const opened = await open(t, {...AN_HOUR, link});
    const {client, proxy, play, tile, outputsOf, until} = opened;
    const [id] = await play(NOON);
    const shownBy = index => watched(outputsOf(id)[index]?.pictures ?? []);
    // Far enough that a seek aimed ahead of the clock would land on the next key frame.
    await until(() => shownBy(0).at(-1)?.timeMs > NOON + 550);
    link.isDown = true;
    proxy.cut();
    await until(() => tile(id).state === 'offline');
    link.isDown = false;
    await until(() => shownBy(1).length > 10);
    await client.reconnect();
    await until(() => shownBy(2).length > 0);
    for (const index of [1, 2]) {
      const stepMs =
        shownBy(index)[0].timeMs - shownBy(index - 1).at(-1).timeMs;
      assert.ok(Math.abs(stepMs) <= 1000, `${stepMs} ms away`);
    }
  });

  test('200 seeks leak no slot', async t => {
    const {client, recorder, play, watch, until} = await open(t, {
      ...AN_HOUR,
      quirks: {maxPlaybacks: 1},
    });
    let id;
    for (let seek = 0; seek < 200; seek++) {
      const previous = id;
      [id] = await play(NOON + seek * GOP_MS);
      await client.closeStream(previous);
      // Most are cut off at some point of their handshake.
      await (seek % 40 === 39
        ? watch(id, 1)
        : new Promise(resolve => setTimeout(resolve, seek % 13)));
    }
    assert.equal((await watch(id, 1))[0].timeMs, NOON + 199 * GOP_MS);
    await client.closeStream(id);
    await until(() => recorder.open.playbacks === 0, 8000);
  });
};
