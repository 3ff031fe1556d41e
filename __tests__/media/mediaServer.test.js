import assert from 'node:assert/strict';
import {once} from 'node:events';
import {connect} from 'node:net';
import {before, describe, test} from 'node:test';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {nodeSockets} from '../../node/sockets.js';
import {RecorderError} from '../../src/core/RecorderError.js';
import {openOutput, startReading, startServer} from '../support/mediaOutput.js';
import {readMp4} from '../support/mp4Samples.js';
import {skipWithout} from '../support/needs.js';
import {
  encodeVideo,
  looped,
  pictureChecksums,
  shifted,
} from '../support/testMedia.js';
import {until} from '../support/until.js';

const skip = skipWithout('ffmpeg', 'ffprobe');

const untilRead = (reader, count) =>
  until(() => reader.bytes().toString('latin1').split('mdat').length > count);

describe('the endless MP4', {skip}, () => {
  let clip;
  let key;
  before(() => {
    clip = encodeVideo();
    [key] = clip.frames;
  });

  test('a reader gets the current GOP, then each frame as it comes', async t => {
    const {send, source} = openOutput(startServer(t));
    send(clip.frames.slice(3, 30));
    const {url, progressUrl, framesUrl, playerUrl, ...facts} = await source();
    assert.deepEqual(facts, {
      format: 'mp4',
      isPaused: false,
      codec: 'h264',
      codecs: 'avc1.64000b',
      audio: null,
      hasAudio: false,
      width: 160,
      height: 90,
    });
    const reader = await startReading(url);
    assert.equal(reader.response.headers['content-length'], undefined);
    await untilRead(reader, 5);
    send([clip.frames[30]]);
    await untilRead(reader, 6);
    assert.deepEqual(
      pictureChecksums(reader.bytes()),
      clip.checksums.slice(25, 31),
    );
    assert.deepEqual(await (await fetch(progressUrl)).json(), {
      seconds: 0.24,
      frameSeconds: 0.04,
    });
  });

  test('playback waits for its first reader; each counts from zero, and the newest gives the recorded time', async t => {
    const {output, send, source} = openOutput(startServer(t));
    const frames = clip.frames.map(frame => ({
      ...frame,
      recordedAt: 9e6 + frame.timeMs * 2,
    }));
    send(frames.slice(0, 30));
    assert.equal(output.recordedAt(0), null);
    const {url} = await source();
    await startReading(url);
    send(frames.slice(30));
    send([{...frames[25], timeMs: 2000, recordedAt: 9e6 + 4000}]);
    assert.equal(output.recordedAt(0.1), 9e6 + 160);
    assert.equal(output.recordedAt(60), 9e6 + 4000);

    const late = await startReading(url);
    await untilRead(late, 1);
    assert.equal(readMp4(late.bytes()).video[0].showMs, 0);
    assert.equal(output.recordedAt(0), 9e6 + 4000);
  });

  test('a key frame that stays alone is repeated', async t => {
    const {output, send, source} = openOutput(startServer(t));
    send([{...key, recordedAt: 5}]);
    const reader = await startReading((await source()).url);
    await untilRead(reader, 9);
    assert.deepEqual(
      new Set(pictureChecksums(reader.bytes())),
      new Set([clip.checksums[0]]),
    );
    assert.equal(output.recordedAt(0.3), 5);
  });

  test('a reader that stops is not queued for, and goes on from a key frame', async t => {
    const accepted = [];
    const listen = onSocket =>
      nodeSockets.listen(socket => onSocket((accepted[0] = socket)));
    const {send, source} = openOutput(startServer(t, {sockets: {listen}}));
    const filler = new Uint8Array(100000)
      .fill(0xff)
      .fill(12, 0, 1)
      .fill(0x80, -1);
    const heavy = looped(clip.frames, 20).map(frame => ({
      ...frame,
      nals: [...frame.nals, filler],
    }));
    send(heavy.slice(0, 2));
    const reader = await startReading((await source()).url);
    reader.response.pause();
    for (const frame of heavy.slice(2, 960)) {
      send([frame]);
      assert.ok(accepted[0].writableLength < 3e6);
      await nextTurn();
    }
    reader.response.resume();
    await until(() => accepted[0].writableLength === 0);
    send(heavy.slice(960, 980));
    accepted[0].end();
    await once(reader.response, 'end');

    const {video, isUnbroken} = readMp4(reader.bytes());
    assert.ok(isUnbroken && video.length < 500);
    video.forEach((sample, index) => assert.equal(sample.showMs, index * 40));
    assert.deepEqual(
      pictureChecksums(reader.bytes()).slice(-5),
      clip.checksums.slice(25, 30),
    );
  });

  test('a new picture size makes a new URL, and ends the old one', async t => {
    const {send, source} = openOutput(startServer(t));
    send(clip.frames);
    const first = await source();
    const {response} = await startReading(first.url);
    send(shifted(encodeVideo({size: '320x180', count: 2}).frames, 2000));
    assert.equal((await source(1)).width, 320);
    await until(() => response.destroyed);
    assert.equal((await fetch(first.url)).status, 404);
  });

  test('a damaged header or a port that will not open is reported', async t => {
    const damaged = openOutput(startServer(t));
    damaged.send([
      {...key, nals: key.nals.map(nal => nal.subarray(0, 4))},
      clip.frames[1],
    ]);
    assert.deepEqual(
      damaged.failures.map(({code}) => code),
      ['badReply'],
    );

    const error = new RecorderError('unreachable', 'No port');
    const listen = t.mock.fn(nodeSockets.listen);
    listen.mock.mockImplementationOnce(() => Promise.reject(error));
    const server = startServer(t, {sockets: {listen}});
    const refused = openOutput(server);
    refused.send([key]);
    assert.equal(await until(() => refused.failures[0]), error);
    const next = openOutput(server);
    next.send([key]);
    assert.ok(await next.source());
  });

  test('only the exact address is served, and only to the allowed page', async t => {
    const allowOrigin = 'http://127.0.0.1:1';
    const urls = [];
    for (const options of [{}, {allowOrigin}]) {
      const {send, source} = openOutput(startServer(t, options));
      send([key]);
      const {url} = await source();
      urls.push(url);
      assert.match(
        url,
        /^http:\/\/127\.0\.0\.1:\d+\/[0-9a-f]{32}\/video\.mp4$/,
      );
      const {headers} = (await startReading(url)).response;
      assert.equal(headers['access-control-allow-origin'], options.allowOrigin);
    }
    const [{origin}, {pathname}] = urls.map(url => new URL(url));
    for (const path of ['/', '/video.mp4', pathname, '/__proto__/video.mp4']) {
      assert.equal((await fetch(origin + path)).status, 404);
    }
    await assert.rejects(fetch(urls[0], {method: 'POST'}));

    const endless = connect(new URL(origin).port, '127.0.0.1');
    endless
      .on('error', () => {})
      .resume()
      .write(`GET /${'a'.repeat(20000)}`);
    await until(() => endless.destroyed);
  });

  test('feeds share a port, and all close together', async t => {
    const server = startServer(t);
    const open = async () => {
      const opened = openOutput(server);
      opened.send([key]);
      return {...opened, url: new URL((await opened.source()).url)};
    };
    const streams = await Promise.all(Array.from({length: 16}, open));
    assert.equal(new Set(streams.map(({url}) => url.port)).size, 1);
    streams[5].output.close();
    assert.equal((await fetch(streams[5].url)).status, 404);

    const {response} = await startReading(streams[0].url);
    await server.close();
    await until(() => response.destroyed);
    streams[0].send(clip.frames);
    assert.equal(streams[0].sources.length, 1);
    const {url} = await open();
    assert.equal((await startReading(url)).response.statusCode, 200);
  });
});

test('each still has a new URL, and is never cached', async t => {
  const still = startServer(t).openStill();
  const first = await still.write(Uint8Array.of(1, 2));
  const second = await still.write(Uint8Array.of(3));
  assert.notEqual(first, second);
  const response = await fetch(second);
  assert.equal(response.headers.get('cache-control'), 'no-store');
  assert.equal(response.headers.get('content-type'), 'image/jpeg');
  assert.deepEqual(Buffer.from(await response.arrayBuffer()), Buffer.of(3));
  still.close();
  assert.equal((await fetch(second)).status, 404);
});
