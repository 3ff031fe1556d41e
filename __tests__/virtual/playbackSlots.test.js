// A recorder with fewer playback slots than there are tiles.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {at, framesOf, openScripted} from '../support/scriptedFootage.js';

const SHORT_FILES = Array.from({length: 200}, (_, n) => [n * 6, n * 6 + 6]);
const channelsUpTo = count => Array.from({length: count}, (_, n) => n + 1);

test('slots stay with the same channels across files, seeks, speeds and a pause', async () => {
  for (let seed = 1; seed <= 5; seed++) {
    const {client, play, drawn, readout, shown, pass} = await openScripted({
      files: SHORT_FILES,
      slots: 4,
      seekMs: 600,
      frameMs: 500,
      gopFrames: 4,
      seed,
    });
    const channels = channelsUpTo(9);
    await play(0, {channels: [7]});
    await pass(2000);
    for (const speed of [1, 2, 1]) {
      await play(readout() + 100, {channels, speed});
      await pass(30000);
    }
    assert.deepEqual(
      [...new Set(drawn.map(({channel}) => channel))].sort(),
      [1, 2, 3, 7],
    );
    await client.pause();
    await pass(20000);
    await play(readout(), {channels, exact: true});
    await pass(20000);
    assert.deepEqual(
      channels.filter(channel => readout() - shown(channel).at(-1) < 1),
      [1, 2, 3, 7],
    );
  }
});

test('a channel takes its slot back after a gap', async () => {
  const {play, status, shown, until} = await openScripted({
    files: [
      [0, 4, 1],
      [30, 600, 1],
      [0, 600, 2],
    ],
    slots: 1,
  });
  await play(0, {channels: [1, 2]});
  await until(() => shown(2).at(-1) > 20);
  await until(() => shown(1).at(-1) > 35);
  assert.deepEqual(
    [status(1), status(2), shown(1).includes(30)],
    ['playing', 'busy', true],
  );
});

for (const gopFrames of [10, 50]) {
  test(`a busy tile joins in step and holds nobody up, with key frames ${gopFrames / 5} s apart`, async () => {
    const {recorder, play, status, shown, pass} = await openScripted({
      files: [[0, 3600]],
      slots: 1,
      seekMs: 800,
      gopFrames,
    });
    await play(0, {channels: [1, 2]});
    await pass(5000);
    assert.equal(status(2), 'busy');
    recorder.slots = 2;
    await pass(55000);
    assert.ok(
      shown(1).at(-1) > 54 && Math.abs(shown(1).at(-1) - shown(2).at(-1)) < 0.5,
    );
  });
}

for (const [count, slots] of [
  [4, 1],
  [9, 4],
  [9, Infinity],
]) {
  test(`${count} tiles step at 8x through ${slots} slots`, async () => {
    const {play, shown, events, pass} = await openScripted({
      files: [[0, 3600]],
      slots,
      seekMs: 800,
    });
    await play(0, {speed: 8, channels: channelsUpTo(count)});
    await pass(30000);
    for (const channel of channelsUpTo(count)) {
      assert.ok(shown(channel).at(-1) >= 120, `${shown(channel)}`);
      assert.deepEqual(
        events
          .filter(event => event.channel === channel)
          .flatMap(({state}) => state ?? []),
        ['connecting', 'playing'],
      );
    }
  });
}

test('a paused seek gives every tile its picture through one slot', async () => {
  const {recorder, play, shown, failures, pass} = await openScripted({
    files: [[0, 3600]],
    slots: 1,
  });
  await play(1, {channels: channelsUpTo(9), paused: true});
  await pass(2000);
  channelsUpTo(9).forEach(channel =>
    assert.deepEqual([shown(channel), failures(channel)], [[0], []]),
  );
  assert.equal(recorder.sources.size, 0);
});

test('a save takes the only slot, and playback then goes on where it stood', async () => {
  const {timers, play, save, shown, picturesIn, pass} = await openScripted({
    files: [[0, 3600]],
    slots: 1,
  });
  await play(0);
  await pass(3000);
  await timers.resultOf(save({from: at(600), seconds: 10}));
  await pass(20000);
  assert.deepEqual(
    picturesIn().map(({seconds}) => seconds),
    framesOf(600, 610),
  );
  assert.deepEqual(shown().slice(0, 50), framesOf(0, 10));
});
