// Hanwha's reply readers on the replies of real recorders, whose line ends are not known.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import * as read from '../../src/families/hanwha/replies.js';
import {readKeyValues} from '../../src/families/shared/keyValues.js';
import {fixedZone} from '../../src/core/zone.js';
import {readCapture, skipWithoutCaptures as skip} from '../support/needs.js';

for (const lineEnd of ['\r\n', '\n']) {
  const text = name =>
    String(readCapture(`hanwha/${name}.txt`)).replace(/\r?\n/g, lineEnd);
  const values = name => readKeyValues(text(name));

  describe(
    `Hanwha captures ending in ${JSON.stringify(lineEnd)}`,
    {skip},
    () => {
      test('hybrids are recorders with no serial number', () => {
        for (const model of ['HRX-1620', 'HRX-1634']) {
          const info = values(`${model.toLowerCase()}.deviceinfo`);
          assert.deepEqual(read.readIdentity(info), {
            model,
            serialNumber: null,
          });
          assert.ok(read.readIsRecorder(info));
        }
      });

      test('channels are in numeric order, and names can repeat', () => {
        const channels = read.readChannels(values('hrx-1620.videosource'));
        assert.deepEqual(
          channels.map(({number}) => number),
          Array.from({length: 18}, (_, index) => index + 1),
        );
        assert.deepEqual(
          [channels[8].name, channels[11].name],
          ['резерв', 'резерв'],
        );
      });

      test('a camera listed as ConnectFail is still a channel', () => {
        assert.deepEqual(
          read
            .readChannels(values('hrx-1634.cameraregister.excerpt'))
            .map(({number, name}) => [number, name]),
          [
            [1, '101 Вход 1'],
            [5, '105 склад'],
          ],
        );
      });

      test('a summer rule that is switched off is ignored', () => {
        assert.deepEqual(
          read.readClock(
            values('hrx-1620.date'),
            Date.parse('2026-05-22T08:34:54Z'),
          ),
          {zone: fixedZone(180), skewMs: 0},
        );
      });

      test('only alarm outputs are outputs', () => {
        assert.deepEqual(
          read.readAlarmStates(values('hrx-1620.eventstatus.excerpt')),
          Array(5).fill(false),
        );
      });

      test('error 604 is no failed login, and a recording period is no error', () => {
        const {code, details, message} = read.readFailure(
          200,
          text('hrx-1634.error-604'),
        );
        assert.deepEqual([code, details], ['unsupported', {deviceCode: 604}]);
        assert.match(message, /Invalid Input Value\(s\)/);
        assert.equal(
          read.readFailure(200, text('xrn-2010.searchrecordingperiod')),
          null,
        );
      });
    },
  );
}
