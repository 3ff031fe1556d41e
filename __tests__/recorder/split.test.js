// Several tiles on one playback clock, when some are slow, busy or failing.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {systemTimers} from '../../src/core/timers.js';
import {createFootageBuffer} from '../../src/recorder/playback/footageBuffer.js';
import {
  AN_HOUR,
  disk,
  furthestApartMs,
  NOON,
  slowClips,
  watched,
} from '../support/footage.js';
import {openRecorder} from '../support/openRecorder.js';

const channelsUpTo = count => Array.from({length: count}, (_, n) => n + 1);
const open = (t, options) =>
  openRecorder(t, {type: 'hikvision', ...AN_HOUR, channels: 9, ...options});
const longestWaitMs = pictures =>
  Math.max(
    ...pictures.slice(1).map((p, n) => p.writtenAt - pictures[n].writtenAt),
  );

describe('playback in a split', {concurrency: true}, () => {
  for (const [count, maxPlaybacks] of [
    [4, 1],
    [9, 4],
    [9, undefined],
  ]) {
    test(`${count} tiles step at 8x through ${maxPlaybacks ?? 'any'} slot(s) with 800 ms seeks`, async t => {
      const {play, pictures, history, until} = await open(t, {
        quirks: {maxPlaybacks, seekDelayMs: 800},
      });
      const ids = await play(NOON, {speed: 8, channels: channelsUpTo(count)});
      await until(() =>
        ids.every(id => pictures(id).at(-1)?.timeMs >= NOON + 40000),
      );
      for (const id of ids) {
        assert.deepEqual(
          history(id).map(({state}) => state),
          ['connecting', 'playing'],
        );
        const times = pictures(id).map(({timeMs}) => timeMs);
        assert.ok(times.every((ms, n) => n === 0 || ms >= times[n - 1]));
      }
    });
  }

  for (const fps of [10, 2]) {
    test(`a busy tile joins in step and holds nobody up, with key frames ${20 / fps} s apart`, async t => {
      const {recorder, play, pictures, tile, until} = await open(t, {
        quirks: {maxPlaybacks: 1, seekDelayMs: 800, clip: slowClips(t, fps)},
      });
      const ids = await play(NOON, {channels: [1, 2]});
      const first = await until(() =>
        ids.find(id => pictures(id).at(-1)?.timeMs >= NOON + 2500),
      );
      const second = ids.find(id => id !== first);
      assert.equal(tile(second).failure.code, 'busy');
      recorder.quirks.maxPlaybacks = 2;
      await until(() => watched(pictures(second)).length > fps);
      assert.ok(furthestApartMs(pictures(second), [pictures(first)]) <= 2500);
      assert.ok(longestWaitMs(pictures(first)) < 3500);
    });
  }

  test('a tile that stalls is left behind, and never shows footage of another time', async t => {
    const {recorder, play, watch, pictures, until} = await open(t);
    const [steady, stalled] = await play(NOON, {channels: [1, 2]});
    await watch(stalled, 5);
    recorder.quirks.frozenChannels = [2];
    const frozenAt = pictures(stalled).at(-1).timeMs;
    await until(() => pictures(steady).at(-1).timeMs > frozenAt + 1500);
    recorder.quirks.frozenChannels = [];
    await until(() => pictures(stalled).at(-1).timeMs > frozenAt + 5000);
    assert.ok(furthestApartMs(pictures(stalled), [pictures(steady)]) <= 2000);
  });

  test('tiles whose key frames differ by 8 s keep to one clock', async t => {
    const {play, pictures, until} = await open(t, {
      ...disk(NOON, [-8, 600, 1], [0, 600, 2]),
      quirks: {clip: slowClips(t, 2)},
    });
    const [early, late] = await play(NOON + 1000, {channels: [1, 2]});
    await until(() => pictures(late).length > 2);
    assert.ok(furthestApartMs(pictures(late), [pictures(early)]) <= 2500);
  });

  test("an outage does not jump one tile's gap over another's footage", async t => {
    const link = {};
    const {proxy, play, watch, pictures, tile, outputsOf, until} = await open(
      t,
      {
        ...disk(NOON, [0, 3600, 1], [1800, 3600, 2]),
        link,
      },
    );
    const [id] = await play(NOON, {channels: [1, 2]});
    await watch(id, 10);
    link.isDown = true;
    proxy.cut();
    await until(() => tile(id).state === 'offline');
    link.isDown = false;
    await until(() => outputsOf(id).length > 1);
    assert.ok(pictures(id).at(-1).timeMs < NOON + 60000);
  });

  test('playback ends although one tile cannot be decoded', async t => {
    const {client, play, watch, events, until} = await open(
      t,
      disk(NOON, [0, 4]),
    );
    const [, blind] = await play(NOON, {channels: [1, 2]});
    await watch(blind, 1);
    await client.reportPlayerFailure(blind, 'noDecoder');
    await until(() => events.some(({type}) => type === 'playbackEnded'));
  });

  test('a seek while paused gives every tile its picture through one slot', async t => {
    const {recorder, play, watch, until} = await open(t, {
      quirks: {maxPlaybacks: 1},
    });
    const ids = await play(NOON + 1000, {channels: [1, 2, 3], paused: true});
    for (const id of ids) {
      assert.equal((await watch(id, 1))[0].timeMs, NOON);
    }
    await until(() => recorder.open.playbacks === 0);
  });

  test('while the clock is held, a tile takes at most 3 s or 8 MB', () => {
    const takenUntilPause = frameAt => {
      const clock = {sign: 1, speed: 1, position: 0};
      const buffer = createFootageBuffer({
        clock,
        timers: systemTimers,
        keeps: () => true,
      });
      let isPaused = false;
      let count = 0;
      for (; !isPaused && count < 1000; count++) {
        buffer.push(frameAt(count), {pause: () => (isPaused = true)});
      }
      return count;
    };
    const small = [new Uint8Array(100)];
    const large = [new Uint8Array(1024 * 1024)];
    const video = (nals, recordedAt) => ({kind: 'video', nals, recordedAt});
    assert.equal(
      takenUntilPause(n => video(small, n * 1000)),
      5,
    );
    assert.equal(
      takenUntilPause(() => video(large, 0)),
      9,
    );
  });
});
