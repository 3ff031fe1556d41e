// Playback through the real media server, as far as a player's URL.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {readStamps} from '../../simulator/frameStamp.js';
import {AN_HOUR, disk, NOON} from '../support/footage.js';
import {openHls} from '../support/hlsPlaylist.js';
import {startReading} from '../support/mediaOutput.js';
import {openRecorder} from '../support/openRecorder.js';

const open = async (t, options) => {
  const opened = await openRecorder(t, {type: 'hikvision', ...options});
  const {tile, history, events, until} = opened;
  return {
    ...opened,
    urlOf: id => until(() => tile(id).feed?.url),
    keptOneFeed: id => {
      const urls = history(id).map(({feed}) => feed?.url);
      return new Set(urls.slice(urls.findIndex(Boolean))).size === 1;
    },
    ending: () => events.find(({type}) => type === 'playbackEnded'),
  };
};

/** Waits for the playlist's end, and gives the last picture's time. */
const lastOfHls = async (url, until) => {
  const {reload} = await openHls(url);
  const playlist = await until(async () => {
    const loaded = await reload();
    return loaded.hasEnded && loaded;
  });
  return readStamps(await playlist.download()).at(-1).timeMs;
};

describe('playback to a player', {concurrency: true}, () => {
  test('an MP4 player is sent the last frame, and the end is told once', async t => {
    const {client, play, urlOf, ending, events, until} = await open(t, {
      ...disk(NOON, [0, 2]),
      format: 'mp4',
    });
    const [id] = await play(NOON);
    const reading = await startReading(await urlOf(id));
    await until(ending);
    await client.reportPosition(id, 1);
    assert.equal(readStamps(reading.bytes()).at(-1).timeMs, NOON + 1960);
    assert.deepEqual(events.at(-1), {type: 'playbackEnded', time: NOON + 1960});
  });

  test('the end waits for an HLS player, even one that has said nothing yet', async t => {
    const {client, play, urlOf, ending, until} = await open(t, {
      ...disk(NOON, [0, 2]),
      format: 'hls',
    });
    const [id] = await play(NOON);
    assert.equal(await lastOfHls(await urlOf(id), until), NOON + 1960);
    assert.equal(ending(), undefined);
    await client.reportPosition(id, 60);
    assert.equal((await until(ending)).time, NOON + 1960);
  });

  test('in a split, a short event reaches an HLS player before its tile says no recording', async t => {
    const {play, urlOf, tile, until} = await open(t, {
      ...disk(NOON, [0, 600, 1], [0, 2, 2], [300, 600, 2]),
      format: 'hls',
    });
    const [, id] = await play(NOON, {channels: [1, 2]});
    assert.equal(await lastOfHls(await urlOf(id), until), NOON + 1900);
    await until(() => tile(id).failure?.code === 'noRecording');
  });

  test('a tile that steps through 4 s seeks keeps one HLS stream', async t => {
    const {recorder, play, urlOf, keptOneFeed, until} = await open(t, {
      ...AN_HOUR,
      format: 'hls',
    });
    const [id] = await play(NOON, {speed: 8});
    const {reload} = await openHls(await urlOf(id));
    recorder.quirks.seekDelayMs = 4000;
    const seekCount = recorder.playbackLog.length;
    await until(() => recorder.playbackLog.length > seekCount + 2);
    assert.equal((await reload()).hasEnded, false);
    assert.ok(keptOneFeed(id));
  });

  test("a tile that stalls does not end its neighbour's HLS stream", async t => {
    const {recorder, play, urlOf, tile, keptOneFeed, until} = await open(t, {
      ...AN_HOUR,
      format: 'hls',
    });
    const [steady, stalled] = await play(NOON, {channels: [1, 2]});
    const {reload} = await openHls(await urlOf(steady));
    await urlOf(stalled);
    recorder.quirks.frozenChannels = [2];
    await until(() => tile(stalled).state === 'noSignal');
    assert.equal((await reload()).hasEnded, false);
    assert.ok(keptOneFeed(steady));
  });
});
