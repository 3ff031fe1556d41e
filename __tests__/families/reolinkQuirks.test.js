// Reolink's documented quirks, through RecorderClient against the simulator.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {openRecorder} from '../support/openRecorder.js';

const NOON = Date.parse('2026-06-11T12:00Z');
const open = (t, quirks, options) =>
  openRecorder(t, {
    type: 'reolink',
    timeZone: 'UTC',
    footage: [{startMs: NOON - 600000, endMs: NOON + 600000, kind: 'event'}],
    quirks: {keyFrameOnOpen: true, ...quirks},
    ...options,
  });

describe('Reolink quirks', {concurrency: 6}, () => {
  for (const [what, quirks, stream] of [
    [
      'by the FLV service',
      {playbackRoute: 'flv', timesFromFileStart: true},
      'main',
    ],
    [
      'an H.265 camera’s sub stream',
      {form: 'camera', h265: 'main', codecInPaths: true},
      'sub',
    ],
    [
      'through failed batches and 502s',
      {batchesFail: true, badGatewayEvery: 4},
      'main',
    ],
  ]) {
    test(`plays back ${what}`, async t => {
      const {play, watch} = await open(t, quirks, {password: 'plain@9'});
      const [first] = await watch((await play(NOON + 1000))[0], 1);
      assert.deepEqual(
        [first.stream, first.timeMs, first.recordedAt],
        [stream, NOON, NOON],
      );
    });
  }

  test('a grid falls back to the main stream where only that is recorded', async t => {
    const {play, watch} = await open(t, {mainOnlyRecording: true});
    for (const id of await play(NOON, {channels: [1, 2]})) {
      assert.equal((await watch(id, 1))[0].stream, 'main');
    }
  });

  test('a camera’s events come from its file names', async t => {
    const {client, info} = await open(t, {form: 'camera'}, {channels: 1});
    assert.deepEqual(info.channels, [{number: 1, name: 'Entrance', ptz: true}]);
    assert.equal((await client.segments('2026-06-11', [1]))[0].kind, 'event');
  });

  test('without GetRtspUrl, live finds its path', async t => {
    for (const codecInPaths of [true, false]) {
      const {client, watch} = await open(t, {
        codecInPaths,
        h265: 'main',
        unsupportedCalls: ['GetRtspUrl'],
      });
      for (const stream of ['main', 'sub']) {
        assert.equal(
          (await watch(await client.liveStream(2, stream), 1))[0].stream,
          stream,
        );
      }
    }
  });

  test('one session is enough for trips to the background', async t => {
    const {client, recorder} = await open(t, {maxSessions: 1});
    for (const channel of [1, 2, 3]) {
      await client.suspend();
      assert.equal((await client.segments('2026-06-11', [channel])).length, 1);
    }
    await client.close();
    assert.equal(recorder.tokens.size, 0);
  });
});
