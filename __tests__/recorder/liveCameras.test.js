// Cameras from the field, live, over real RTSP.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {openRecorder} from '../support/openRecorder.js';

const open = (t, quirks) =>
  openRecorder(t, {
    type: 'hikvision',
    quirks: {keyFrameOnOpen: true, ...quirks},
  });

describe('live cameras', {concurrency: true}, () => {
  for (const [camera, quirks] of [
    ['a DS-2CD2532F-IWS with an MJPEG sub stream', {mjpegSub: true}],
    ['a Hikvision that refuses a missing stream with 500', {subOffStatus: 500}],
    ['a Hikvision that refuses a missing stream with 403', {subOffStatus: 403}],
  ]) {
    test(`${camera} plays its main one`, async t => {
      const {client, watch, tile} = await open(t, quirks);
      const id = await client.liveStream(1, 'sub');
      assert.equal((await watch(id))[0].stream, 'main');
      assert.deepEqual(tile(id).notices, ['subUnusable']);
    });
  }

  test('a camera whose stamps run at 0.7 of real time is no slow link', async t => {
    const {client, watch, history} = await open(t, {stampRate: 0.7});
    const id = await client.liveStream(1, 'sub', {adapts: true});
    await watch(id, 70);
    assert.deepEqual(
      history(id).map(({notices}) => notices),
      [[], []],
    );
  });
});
