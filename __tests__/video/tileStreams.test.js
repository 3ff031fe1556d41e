// What a tile keeps on show between one picture and the next.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {TileStreams} from '../../src/hooks/video/TileStreams.js';
import {createFakeClient} from '../support/fakeClient.js';

const openTile = async () => {
  const client = createFakeClient({states: {1: {state: 'connecting'}}});
  const streams = new TileStreams(client);
  streams.start();
  await streams.replace([1], {}, async () => [
    {channel: 1, streamId: await client.liveStream(1, 'sub')},
  ]);
  const tile = () => streams.getTiles().get(1);
  const change = fields => client.setStreamState(tile().id, fields);
  const play = url => {
    change({feed: {url}});
    streams.pictureShown(1, url);
  };
  return {client, streams, tile, change, play};
};

test('a new feed keeps the old picture, and its stream, until it has its own', async () => {
  const {client, streams, tile, change, play} = await openTile();
  play('a');
  change({feed: {url: 'b'}, notices: ['timeEstimated']});
  assert.deepEqual(
    [tile().held.feed.url, tile().notices],
    ['a', ['timeEstimated']],
  );
  streams.pictureShown(1, 'b');
  assert.deepEqual([tile().held, client.streams.size], [null, 1]);
});

test('a picture is not kept once its stream has broken', async () => {
  for (const state of ['connecting', 'noSignal']) {
    const {streams, tile, change, play} = await openTile();
    play('a');
    change({feed: {url: 'b'}});
    change({state});
    assert.equal(tile().held, null);
    await assert.rejects(streams.takePicture(1), {code: 'noSignal'});
  }
});

test('a still stays until the video that follows has a picture', async () => {
  for (const state of ['connecting', 'playing']) {
    const {streams, tile, change} = await openTile();
    change({state, feed: null, stillUrl: 'still'});
    change({feed: {url: 'a'}});
    assert.deepEqual([tile().firstStillUrl, tile().stillUrl], ['still', null]);
    streams.pictureShown(1, 'a');
    assert.equal(tile().firstStillUrl, null);
  }
});
