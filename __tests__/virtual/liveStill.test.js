// A live still is dated by when its picture was taken, not by when it came.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {openVirtualLive} from '../support/virtualLive.js';

test('a picture that a stall and the player have delayed keeps its own time', async () => {
  const live = await openVirtualLive();
  const {client, timers, recorder} = live;
  const [id] = await live.openTiles([1], 'main');
  await timers.advance(5000);
  recorder.isStalled = true;
  await timers.advance(3000);
  const lastShown = live.picture(id);
  const [timeMs, takenAt] = [lastShown.timeMs + 400, lastShown.takenAt + 400];
  recorder.isStalled = false;
  const feedUrl = live.tile(id).feed.url;
  await timers.advance(3000);

  const {stream, time} = await client.describeLivePicture(id, {
    feedUrl,
    timeMs,
  });
  const errorMs = timers.now() - time - (timers.steadyNow() - takenAt);
  assert.equal(stream, 'main');
  assert.ok(Math.abs(errorMs) < 500, `${errorMs} ms off`);
  await assert.rejects(
    client.describeLivePicture(id, {feedUrl: 'of the feed before', timeMs}),
    {code: 'noSignal'},
  );
});
