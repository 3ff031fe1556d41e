// The app's end of the frame player's page, when the page is slow, dies or is too old.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createPlayerPage} from '../../src/platform/players/playerPage.js';
import {createVirtualTimers} from '../support/virtualTimers.js';

const FEED = {playerUrl: 'page', codec: 'h264', width: 640, height: 360};

const start = () => {
  const timers = createVirtualTimers();
  const seen = {visits: [], scenes: [], failures: []};
  const page = createPlayerPage({
    timers,
    onVisit: visit => seen.visits.push(visit?.url ?? null),
    post: text => seen.scenes.push(JSON.parse(text).tiles?.length),
  });
  const onFailure = reason => seen.failures.push(reason);
  return {
    ...seen,
    timers,
    page,
    play: (feed = FEED) => page.play(feed, {onFailure}),
    hear: (type, fields) => page.receive(JSON.stringify({type, ...fields})),
  };
};

test('a grid waits for the page, and goes to it as one message', async () => {
  const {timers, play, hear, visits, scenes} = start();
  const players = Array.from({length: 16}, () => play());
  await timers.advance(2000);
  hear('ready');
  await timers.advance(0);
  players.forEach(player => player.close());
  await timers.advance(0);
  assert.deepEqual(
    [visits, scenes, timers.pendingCount()],
    [['page'], [16, 0], 0],
  );
});

test('a page that falls silent is given up, tried once more, and then left', async () => {
  const {timers, page, play, hear, visits, failures} = start();
  play();
  hear('ready');
  const stopBeating = timers.every(1000, () => hear('heartbeat'));
  await timers.advance(60000);
  assert.deepEqual(failures, []);
  stopBeating();
  await timers.advance(7000);
  assert.deepEqual([failures, page.faultWith(FEED)], [['pageLost'], null]);
  play();
  await timers.advance(7000);
  assert.equal(page.faultWith(FEED), 'pageLost');
  assert.deepEqual(visits, ['page', null, 'page', null]);
});

test('a page that the system ends while idle is not blamed', () => {
  const {page} = start();
  [1, 2, 3].forEach(page.lose);
  assert.equal(page.faultWith(FEED), null);
});

test('a refused format goes to the native player, and others do not', () => {
  const {page, play, hear} = start();
  const h265 = {...FEED, codec: 'h265'};
  play(h265);
  hear('onFailure', {id: 1, value: 'unsupportedCodec'});
  assert.deepEqual([h265, FEED].map(page.faultWith), [
    'unsupportedCodec',
    null,
  ]);
});

test('a still fails with a name where the page cannot make it', async () => {
  const {page, hear} = start();
  const cutShort = page.takePictureAt(FEED, 1);
  hear('onPicture', {id: 1});
  page.lose();
  await assert.rejects(cutShort, {code: 'noSignal'});
  const tooOld = page.takePictureAt(FEED, 1);
  hear('noWebCodecs');
  for (const taking of [tooOld, page.takePictureAt(FEED, 1)]) {
    await assert.rejects(taking, {code: 'unsupportedCodec'});
  }
});
