// What the frame player is sent, and what a native player gets of a paused picture.
import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {before, describe, test} from 'node:test';
import fc from 'fast-check';
import {takeRecords, writeRecord} from '../../src/media/server/frameRecords.js';
import {ByteQueue} from '../../src/net/ByteQueue.js';
import {concatBytes} from '../../src/net/bytes.js';
import {withTrueReordering} from '../../src/player/reordering.js';
import {openOutput, startReading, startServer} from '../support/mediaOutput.js';
import {skipWithout} from '../support/needs.js';
import {encodeVideo, pictureChecksums} from '../support/testMedia.js';
import {until} from '../support/until.js';

const download = async url =>
  Buffer.from(await (await fetch(url)).arrayBuffer());

test('records come out whole, wherever the line splits them', () => {
  const frames = fc.array(
    fc.record({
      kind: fc.constant('video'),
      timeMs: fc.double({noNaN: true}),
      recordedAt: fc.option(fc.double({noNaN: true}), {nil: undefined}),
      key: fc.boolean(),
      isHidden: fc.boolean(),
      nals: fc.array(fc.uint8Array()),
    }),
  );
  const property = fc.property(
    frames,
    fc.integer({min: 1, max: 99}),
    (sent, size) => {
      const bytes = concatBytes(
        sent.map((frame, at) => writeRecord(at, frame)),
      );
      const [queue, read] = [new ByteQueue(), []];
      for (let at = 0; at < bytes.length; at += size) {
        queue.push(bytes.subarray(at, at + size));
        takeRecords(queue, (slot, record) => (read[slot] = record));
      }
      assert.deepEqual(
        read,
        sent.map(frame => ({...frame})),
      );
    },
  );
  fc.assert(property, {seed: 14});
});

describe('feeds', {skip: skipWithout('ffmpeg', 'ffprobe')}, () => {
  let frames, checksums;
  before(() => {
    ({frames, checksums} = encodeVideo());
    frames = frames.map((frame, at) => ({...frame, recordedAt: at}));
  });

  /** Joins as the frame player does. `take(count)` gives the next records, in short. */
  const join = async ({playerUrl, framesUrl}, lineId = 'a') => {
    const {response} = await startReading(`${playerUrl}line/${lineId}`);
    const [queue, records] = [new ByteQueue(), []];
    response.on('data', bytes => {
      queue.push(bytes);
      takeRecords(queue, (slot, {count, isHidden, recordedAt}) => {
        const frame = isHidden ? `(${recordedAt})` : recordedAt;
        records.push(...(slot === 7 ? [count ? `show ${count}` : frame] : []));
      });
    });
    await fetch(`${framesUrl}/${lineId}/7/`);
    return async count => {
      await until(
        () => records.length >= count,
        () => records,
      );
      return records.splice(0).join();
    };
  };

  test('a step sends only the frames that the player lacks, and play goes on from it', async t => {
    const {output, source} = openOutput(startServer(t));
    output.show(frames.slice(0, 2));
    const take = await join(await source());
    assert.equal(await take(3), '0,1,show 2');
    [3, 1].forEach(count => output.show(frames.slice(0, count)));
    output.show(frames.slice(25, 27));
    assert.equal(await take(6), '2,show 3,show 1,25,26,show 2');

    output.write(frames[27]);
    const moving = await source(1);
    assert.equal(moving.isPaused, false);
    assert.equal(await (await join(moving, 'b'))(3), '(25),(26),27');
    assert.equal(output.recordedAt({recordedAt: 27}), 27);
  });

  test('a repeated key frame is sent once, and nothing after the player has left', async t => {
    const {send, source} = openOutput(startServer(t));
    send([frames[0]]);
    const feed = await source();
    const take = await join(feed);
    send([{...frames[0], timeMs: 250}, frames[25]]);
    assert.equal(await take(2), '0,25');
    await fetch(`${feed.playerUrl}leave/a/7`);
    send([frames[26], frames[0]]);
    await fetch(`${feed.framesUrl}/a/7/`);
    assert.equal(await take(1), '0');
  });

  // ExoPlayer becomes ready on 200 ms of video, or once the reply has ended.
  const READ_TO_THE_END = {
    mp4: download,
    hls: async url => {
      const [playlist, ...parts] = await Promise.all(
        ['media.m3u8', 'init.mp4', '0.m4s'].map(name =>
          download(new URL(name, url)),
        ),
      );
      assert.match(`${playlist}`, /,\n0\.m4s\n#EXT-X-ENDLIST\n$/);
      return Buffer.concat(parts);
    },
  };
  for (const [format, read] of Object.entries(READ_TO_THE_END)) {
    test(`a paused picture is a short ${format} that ends on that frame`, async t => {
      const {output, source} = openOutput(startServer(t, {format}));
      for (const [index, count] of [17, 1].entries()) {
        output.show(frames.slice(0, count));
        const file = await read((await source(index)).url);
        assert.deepEqual(pictureChecksums(file), checksums.slice(0, count));
        assert.equal(output.recordedAt(0), count - 1);
      }
    });
  }

  test('the page is behind a token, which a closed server forgets', async t => {
    const server = startServer(t, {playerScript: 'play()'});
    const url = new URL(await server.playerUrl());
    assert.match(url.href, /^http:\/\/127\.0\.0\.1:\d+\/\w{32}\/$/);
    assert.equal(await (await fetch(`${url}player.js`)).text(), 'play()');
    await server.close();
    const {origin} = new URL(await server.playerUrl());
    for (const path of ['/', '/player.js', '//line/a', url.pathname]) {
      assert.equal((await fetch(origin + path)).status, 404);
    }
  });

  const ENCODINGS = {
    'a camera’s': {extra: '-vf setsar=7/5 -color_range pc -colorspace bt709'},
    'an interlaced, constant-rate': {
      bFrames: 2,
      extra: '-flags +ildct -nal-hrd cbr -b:v 99k -maxrate 99k -bufsize 99k',
    },
  };
  for (const [name, options] of Object.entries(ENCODINGS)) {
    test(`${name} SPS, restated, reads and decodes the same in ffmpeg`, () => {
      const clip = encodeVideo({...options, count: 6, size: '160x96'});
      const [key, ...rest] = clip.frames;
      const annexB = first =>
        concatBytes(
          [first, ...rest].flatMap(({nals}) =>
            nals.flatMap(nal => [[0, 0, 0, 1], nal]),
          ),
        );
      const fieldsOf = input => {
        const args = '-f h264 -i - -c copy -bsf trace_headers -f null -';
        const {stderr} = spawnSync('ffmpeg', args.split(' '), {input});
        return field => new RegExp(`${field} .* = (\\d+)`).exec(stderr)?.[1];
      };
      const restated = annexB(withTrueReordering(key, 'bFrames' in options));
      assert.deepEqual(pictureChecksums(restated), clip.checksums);
      const [was, is] = [annexB(key), restated].map(fieldsOf);
      for (const kept of ['sar_width', 'full_range_flag', 'reorder_frames']) {
        assert.equal(is(kept), was(kept));
      }
      assert.equal(is('timing_info_present_flag'), '0');
      const inOrder = fieldsOf(annexB(withTrueReordering(key, false)));
      assert.equal(inOrder('max_num_reorder_frames'), '0');
    });
  }
});
