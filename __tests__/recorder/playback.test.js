// One tile's playback, on disks and recorders that are not tidy.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {
  AN_HOUR,
  disk,
  MIDNIGHT,
  NOON,
  secondsShown,
  slowClips,
  speedOf,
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
  test('a recorder that sends whole files starts at the key frame before the tap', async t => {
    const {play, watch} = await open(t, {
      ...disk(NOON, [-20, 600]),
      quirks: {streamPortClosed: true, downloadsWholeFiles: true},
    });
    const [id] = await play(NOON + 1000);
    assert.equal((await watch(id, 1))[0].timeMs, NOON);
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
    test(`${type} at ${speed}x offers to skip an unreadable file`, async t => {
      const {recorder, play, pictures, tile, until} = await open(t, {
        ...disk(NOON, [0, 3600], [3600, 3604]),
        type,
      });
      damage(recorder, NOON, NOON + 3600000);
      const [id] = await play(NOON + 1000, {speed});
      const {code, skipTo} = await until(() => tile(id).failure);
      assert.deepEqual(
        [code, skipTo, pictures(id)],
        ['unreadable', NOON + 3600000, []],
      );
    });
  }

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
});
