// A busy phone, a busy site link and a lossy network all deliver video in bursts.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {framesOf, openScripted} from '../support/scriptedFootage.js';

const LINKS = [1, 0.5].flatMap(linkPace =>
  [1300, 2500, 3100, 3900].flatMap(burstMs =>
    [100, 800].map(seekMs => ({linkPace, burstMs, seekMs})),
  ),
);

test('the quiet between two bursts does not end a file', async () => {
  const files = [
    [0, 2],
    [2, 6],
    [3600, 3604],
  ];
  for (const link of LINKS) {
    const {play, shown, last, until} = await openScripted({
      ...link,
      files,
      endsBySilence: true,
    });
    await play(0);
    await until(() => last('playbackEnded'), 40000);
    assert.deepEqual(
      shown(),
      files.flatMap(([start, end]) => framesOf(start, end)),
      JSON.stringify(link),
    );
  }
});

test('a tile that fell behind rejoins the others, though its pictures come in bursts', async () => {
  for (const link of LINKS) {
    const {play, recorder, shown, pass} = await openScripted({
      ...link,
      files: [[0, 600]],
    });
    await play(1, {channels: [1, 2]});
    await pass(6000);
    recorder.stall(9000, 2);
    await pass(12000);
    const behind = shown(1).at(-1);
    const isBack = () => shown(2).at(-1) > behind;
    assert.ok(await pass(30000, isBack), JSON.stringify(link));
  }
});
