// Where RTSP playback began, and lists that a recorder cuts short.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {fixedZone} from '../../src/core/zone.js';
import {listWhole} from '../../src/families/shared/paging.js';
import {createReplay} from '../../src/families/shared/replay.js';

const at = time => Date.parse(`2026-03-01T${time}+09:00`);

/** The time given to the first frame of a playback from 12:30:50, and its notices. */
const replay = async range => {
  const frames = [];
  const rtsp = {
    openSource: async (options, sink) => {
      sink.frame({recordedAt: options.replay.fromMs});
      return {
        replies: {play: {headers: {range}}},
        hasHeardVideo: () => true,
        hasOwnTimes: () => false,
      };
    },
  };
  const {notices} = await createReplay(rtsp)(
    {
      zone: fixedZone(540),
      fromMs: at('12:30:50'),
      segment: {startMs: at('12:00:00')},
    },
    {frame: frame => frames.push(frame)},
  );
  return [frames[0].recordedAt, notices];
};

for (const [name, range, time, notices] of [
  ['a key frame 50 s early', 'clock=20260301T123000Z-', '12:30:00', []],
  ['the same in UTC', 'clock=20260301T033000.250Z-', '12:30:00.250', []],
  ['a key frame five minutes early', 'clock=20260301T122550Z-', '12:25:50', []],
  ['the start of the file', 'clock=20260301T120000Z-', '12:00:00', []],
  [
    'the time asked for',
    'clock=20260301T123050Z-',
    '12:30:50',
    ['timeEstimated'],
  ],
  [
    'a time in a third zone',
    'clock=20260301T113050Z-',
    '12:30:50',
    ['timeEstimated'],
  ],
  ['no time', 'npt=0.000-', '12:30:50', ['timeEstimated']],
]) {
  test(`PLAY answers with ${name}`, async () => {
    assert.deepEqual(await replay(range), [at(time), notices]);
  });
}

test('a list that is cut anywhere, in either order, is found whole', async () => {
  const lengths = fc.array(fc.integer({min: 1, max: 9}), {
    maxLength: 60,
    size: 'max',
  });
  const check = async (seconds, pageSize, isNewestFirst) => {
    let endMs = 0;
    const files = seconds.map(each => ({
      startMs: endMs,
      endMs: (endMs += each * 1000),
    }));
    const found = await listWhole({startMs: 0, endMs}, async range => {
      const within = files.filter(
        file => file.endMs >= range.startMs && file.startMs <= range.endMs,
      );
      return {
        files: (isNewestFirst ? within.reverse() : within).slice(0, pageSize),
        rest: within.length > pageSize ? 'some' : 'none',
      };
    });
    assert.deepEqual(
      found.sort((a, b) => a.startMs - b.startMs),
      files,
    );
  };
  await fc.assert(
    fc.asyncProperty(
      lengths,
      fc.integer({min: 3, max: 20}),
      fc.boolean(),
      check,
    ),
    {seed: 20260301, numRuns: 200},
  );
});

test('a list that promises more and never gives it is a failure', async () => {
  const list = async () => ({files: [{startMs: 0, endMs: 1000}], rest: 'some'});
  await assert.rejects(listWhole({startMs: 0, endMs: 9000}, list), {
    code: 'badReply',
  });
});
