// Xiongmai and Reolink firmware that differs where the sources disagree or are silent.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {offsetMinutesAt} from '../../src/core/zone.js';
import {openRecorder} from '../support/openRecorder.js';

const MIDNIGHT = Date.parse('2026-06-11T00:00-04:00');
const VARIANTS = [
  [
    'xiongmai',
    {
      form: 'dvr',
      subStreamName: 'Extra',
      replyPartBytes: 100,
      fileEnd: 'message',
    },
  ],
  [
    'xiongmai',
    {listsByStart: true, emptySearchRet: 109, calendarOfAllChannels: true},
  ],
  [
    'xiongmai',
    {
      summerByDate: true,
      zoneIncludesSummer: true,
      unsupportedCalls: ['NetWork.ChnStatus'],
    },
  ],
  ['reolink', {localPlaybackTime: true, rtmpOff: true, noDiagonals: true}],
];

describe('firmware variants', {concurrency: 4}, () => {
  for (const [type, quirks] of VARIANTS) {
    test(`${type} with ${Object.keys(quirks).join(', ')}`, async t => {
      const {client, info, play, watch} = await openRecorder(t, {
        type,
        timeZone: 'America/New_York',
        footage: [
          {startMs: MIDNIGHT - 600000, endMs: MIDNIGHT + 2000},
          {startMs: MIDNIGHT + 2000, endMs: MIDNIGHT + 60000},
        ],
        quirks: {keyFrameOnOpen: true, ...quirks},
      });
      assert.equal(offsetMinutesAt(info.zone, MIDNIGHT), -240);
      assert.deepEqual(await client.searchDays('2026-06', [1]), [
        '2026-06-10',
        '2026-06-11',
      ]);
      assert.deepEqual(await client.segments('2026-06-11', [1]), [
        {channel: 1, start: MIDNIGHT, end: MIDNIGHT + 60000, kind: 'normal'},
      ]);
      assert.deepEqual(await client.segments('2026-06-13', [1]), []);
      const [live] = await watch(await client.liveStream(2, 'sub'), 1);
      assert.equal(live.stream, 'sub');
      const pictures = await watch((await play(MIDNIGHT))[0], 60);
      assert.deepEqual(
        [pictures[0].timeMs, pictures[59].timeMs],
        [MIDNIGHT, MIDNIGHT + 59 * 40],
      );
    });
  }
});
