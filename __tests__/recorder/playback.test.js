// One tile's playback, on disks and recorders that are not tidy.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {systemTimers} from '../../src/core/timers.js';
import {createPresenter} from '../../src/recorder/playback/presenter.js';
import {
  AN_HOUR,
  disk,
  MIDNIGHT,
  NOON,
  secondsShown,
  slowClips,
  speedOf,
  watched,
} from '../support/footage.js';
import {openRecorder} from '../support/openRecorder.js';

const open = async (t, options) => {
  const opened = await openRecorder(t, {type: 'hikvision', ...options});
  const {events, history, until} = opened;
  return {
    ...opened,
    ended: () => until(() => events.find(e => e.type === 'playbackEnded')),
    failures: id => history(id).flatMap(({failure}) => failure?.code ?? []),
  };
};

/** The recorder lists the file, and has nothing to play of it. */
const damage = (recorder, startMs, endMs) => {
  const {openPlayback} = recorder;
  recorder.openPlayback = (request, ...rest) => {
    const isDamaged = request.fromMs >= startMs && request.fromMs < endMs;
    const untilMs = isDamaged ? request.fromMs : request.untilMs;
    return openPlayback({...request, untilMs}, ...rest);
  };
};

describe('playback of one tile', {concurrency: true}, () => {
  test('a tap late in a 10 s group of pictures does not wait for the group to pass', async t => {
    const {recorder, play, watch} = await open(t, {
      ...AN_HOUR,
      quirks: {clip: slowClips(t, 2)},
    });
    const {openPlayback} = recorder;
    let feed;
    recorder.openPlayback = (...args) => (feed = openPlayback(...args));
    const [id] = await play(NOON + 9000);
    assert.equal((await watch(id, 1))[0].timeMs, NOON);
    assert.ok(feed.positionMs < NOON + 9000);
  });

  test('a recorder that sends whole files starts at the key frame before the tap', async t => {
    const {play, watch} = await open(t, {
      ...disk(NOON, [-20, 600]),
      quirks: {streamPortClosed: true, downloadsWholeFiles: true},
    });
    const [id] = await play(NOON + 1000);
    assert.equal((await watch(id, 1))[0].timeMs, NOON);
  });

  test('one frame a second plays through without a pause in its output', async t => {
    const {play, watch, failures} = await open(t, {
      ...AN_HOUR,
      quirks: {clip: slowClips(t, 1)},
    });
    const [id] = await play(NOON);
    const shown = (await watch(id, 6)).slice(0, 6);
    assert.deepEqual(
      shown.map(p => Math.round(p.outputMs - shown[0].outputMs)),
      [0, 1000, 2000, 3000, 4000, 5000],
    );
    assert.deepEqual(failures(id), []);
  });

  test('key frames 10 s apart in reverse are not taken for silence', async t => {
    const {play, pictures, failures, until} = await open(t, {
      ...AN_HOUR,
      type: 'onvif',
      quirks: {clip: slowClips(t, 2)},
    });
    const [id] = await play(NOON + 1000, {direction: 'reverse', speed: 2});
    await until(() => pictures(id).at(-1)?.timeMs <= NOON - 10000);
    assert.deepEqual(failures(id), []);
  });

  for (const type of ['hikvision', 'onvif', 'hanwha']) {
    test(`${type} goes back across a gap and midnight to the first footage`, async t => {
      const {play, pictures, failures, ended} = await open(t, {
        ...disk(MIDNIGHT, [-3606, -3600], [-4, 4], [600, 660]),
        type,
      });
      const [id] = await play(MIDNIGHT + 604000, {
        direction: 'reverse',
        speed: 2,
      });
      assert.equal((await ended()).time, MIDNIGHT - 3606000);
      const seconds = secondsShown(pictures(id), MIDNIGHT);
      assert.ok(seconds.every((s, i) => i === 0 || s < seconds[i - 1]));
      assert.ok(
        [600, -4, -3606].every(second => seconds.includes(second)),
        `${seconds}`,
      );
      assert.deepEqual(failures(id), []);
    });
  }

  for (const [type, speed] of [
    ['hikvision', 1],
    ['hikvision', 8],
    ['dahua', 1],
  ]) {
    test(`${type} at ${speed}x passes over an unreadable file, and no more`, async t => {
      const {recorder, play, pictures, ended} = await open(t, {
        ...disk(NOON, [0, 3600], [3600, 3604]),
        type,
      });
      damage(recorder, NOON, NOON + 3600000);
      const [id] = await play(NOON + 1000, {speed});
      await ended();
      assert.equal(pictures(id)[0].timeMs, NOON + 3600000);
      assert.ok(recorder.playbackLog.length < 10);
    });
  }

  test('a disk of unreadable files is not searched to its end in one go', async t => {
    const files = Array.from({length: 500}, (_, n) => [n * 10, n * 10 + 10]);
    const {recorder, play, tile, until} = await open(t, disk(NOON, ...files));
    damage(recorder, NOON, Infinity);
    const [id] = await play(NOON);
    await until(() => tile(id).failure?.code === 'noSignal');
    assert.ok(recorder.playbackLog.length < 30);
  });

  for (const type of ['hikvision', 'dahua', 'xiongmai']) {
    test(`${type} shows overlapping and very short files once each`, async t => {
      const {play, pictures, failures, ended} = await open(t, {
        ...disk(
          NOON,
          [0, 4],
          [2, 6, undefined, 'event'],
          [60, 61, undefined, 'event'],
          [120, 122, undefined, 'event'],
        ),
        type,
      });
      const [id] = await play(NOON);
      await ended();
      assert.deepEqual(
        secondsShown(pictures(id), NOON),
        [0, 1, 2, 3, 4, 5, 60, 120, 121],
      );
      assert.deepEqual(failures(id), []);
    });
  }

  test("playback that catches up with the recorder's present ends there", async t => {
    const {recorder, play, failures, ended} = await open(t, {
      ...AN_HOUR,
      now: NOON,
    });
    const [id] = await play(NOON - 12000, {speed: 4});
    const {time} = await ended();
    assert.ok(time >= NOON - 2000 && time <= recorder.now());
    assert.deepEqual(failures(id), []);
  });

  for (const quirks of [
    {scale: 'ignored'},
    {scale: 'refused'},
    {scalesTimestamps: true},
  ]) {
    test(`4x is made by stepping on a recorder with ${JSON.stringify(quirks)}`, async t => {
      const {play, pictures, failures, until} = await open(t, {
        ...AN_HOUR,
        type: 'dahua',
        quirks,
      });
      const [id] = await play(NOON, {speed: 4});
      await until(() => pictures(id).at(-1)?.recordedAt >= NOON + 24000);
      const late = pictures(id).filter(p => p.recordedAt >= NOON + 12000);
      assert.ok(late.every(p => Math.abs(p.recordedAt - p.timeMs) <= 2000));
      assert.ok(speedOf(late) > 2.5);
      assert.deepEqual(failures(id), []);
    });
  }

  test('stepping keeps the player fed at 2x when a seek takes 1.6 s', async t => {
    const {play, pictures, until} = await open(t, {
      ...AN_HOUR,
      type: 'reolink',
      quirks: {seekDelayMs: 1600},
    });
    const [id] = await play(NOON, {speed: 2});
    await until(() => pictures(id).at(-1)?.timeMs >= NOON + 12000);
    const speed = speedOf(pictures(id));
    assert.ok(Math.abs(speed / 2 - 1) < 0.35, `${speed}x`);
  });

  for (const [direction, speed] of [
    ['forward', 2],
    ['forward', 4],
    ['forward', 8],
    ['reverse', 1],
    ['reverse', 8],
  ]) {
    test(`play goes on from a pause at ${speed}x ${direction}`, async t => {
      const {client, play, watch, pictures, until} = await open(t, AN_HOUR);
      const [id] = await play(NOON, {direction, speed});
      await watch(id, 12);
      await client.reportPosition(id, 1);
      const pausedAt = await client.pause();
      const [next] = await play(pausedAt, {direction, speed, exact: true});
      const first = await until(() => watched(pictures(next))[0]);
      assert.ok(Math.abs(first.timeMs - pausedAt) <= 100);
    });
  }

  test('resuming deep in a 4 s group shows nothing of what came before', async t => {
    const {play, pictures, until} = await open(t, {
      ...AN_HOUR,
      quirks: {clip: slowClips(t, 5)},
    });
    const [id] = await play(NOON + 3600, {exact: true});
    const first = await until(() => watched(pictures(id))[0]);
    assert.equal(first.timeMs, NOON + 3600);
    assert.ok(first.writtenAt - pictures(id)[0].writtenAt < 1000);
  });

  test('B-frames keep their order, at two frames a second too', () => {
    const written = [];
    const clock = {sign: 1, speed: 1, lateBefore: () => newest - 400};
    const tile = {openOutput: () => ({write: frame => written.push(frame)})};
    const presenter = createPresenter({
      tile,
      clock,
      timers: systemTimers,
      tileCount: 1,
    });
    const times = [0, 1000, 500, 2000, 1500, 3000];
    let newest = 0;
    for (const position of times) {
      newest = Math.max(newest, position);
      const frame = {kind: 'video', key: position === 0, recordedAt: position};
      presenter.take({frame, position});
    }
    assert.deepEqual(
      written.map(({timeMs}) => timeMs),
      times,
    );
  });
});
