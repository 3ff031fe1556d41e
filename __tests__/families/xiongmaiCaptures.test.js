// Replies of real Xiongmai devices give the values that their sources state.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {splitAnnexB} from '../../src/net/videoFrames.js';
import {readAlarmStates} from '../../src/families/xiongmai/alarms.js';
import {readZone} from '../../src/families/xiongmai/clock.js';
import {
  couldBeVideo,
  createFrameReader,
  readFrameHeader,
} from '../../src/families/xiongmai/frames.js';
import {
  readCameraPtz,
  readSystemInfo,
} from '../../src/families/xiongmai/identity.js';
import {readLogin} from '../../src/families/xiongmai/login.js';
import {createPacketReader} from '../../src/families/xiongmai/packets.js';
import {playbackValue} from '../../src/families/xiongmai/playback.js';
import {
  readDays,
  readSegments,
} from '../../src/families/xiongmai/recordings.js';
import {readReply} from '../../src/families/xiongmai/results.js';
import {
  fixedZone,
  formatLocalTime,
  parseLocalTime,
} from '../../src/core/zone.js';
import {readCapture, skipWithoutCaptures as skip} from '../support/needs.js';

const UTC = fixedZone(0);
const bytes = name => readCapture(`xiongmai/${name}`);
const json = name => JSON.parse(bytes(`${name}.json`));

describe('Xiongmai captures', {skip}, () => {
  test('a hybrid’s login packet', () => {
    const packets = [];
    createPacketReader(packet => packets.push(packet))(
      bytes('login-reply-hvr.bin'),
    );
    const [{version, session, id, length, payload}] = packets;
    assert.deepEqual([version, session, id, length], [1, 0x57, 1001, 150]);
    assert.deepEqual(readLogin(readReply(payload)), {
      session: 0x57,
      channelCount: 4,
      aliveMs: 21000,
    });
  });

  test('the NBD8008R-U has 32 channels, none of them analogue', () => {
    assert.deepEqual(readLogin(readReply(bytes('login-reply-nvr.json'))), {
      session: 0x51,
      channelCount: 32,
      aliveMs: 21000,
    });
    assert.deepEqual(readSystemInfo(json('systeminfo-nvr')), {
      model: 'NBD8008R-U',
      serialNumber: '0123456789ABCDEF',
      analogueCount: 0,
      digitalCount: 32,
      alarmOutputCount: 0,
    });
  });

  test('a camera with one output, no PTZ, and summer dates that are switched off', () => {
    assert.deepEqual(readSystemInfo(json('systeminfo-ipc')), {
      model: 'HI3516EV300_85H50AI',
      serialNumber: 'A1660000000000B4',
      analogueCount: 1,
      digitalCount: 0,
      alarmOutputCount: 1,
    });
    assert.equal(readCameraPtz(json('systemfunction-ipc')), false);
    assert.deepEqual(
      readZone(180, json('general-location-ipc')),
      fixedZone(180),
    );
  });

  test('files and an empty calendar', () => {
    assert.deepEqual(
      readSegments(UTC, json('filequery-entries-nvr')).map(
        ({startMs, endMs, kind}) => [
          formatLocalTime(UTC, startMs),
          formatLocalTime(UTC, endMs),
          kind,
        ],
      ),
      [
        ['2026-08-08T15:46:44', '2026-08-08T16:11:35', 'normal'],
        ['2026-08-08T16:11:35', '2026-08-08T16:11:46', 'event'],
      ],
    );
    assert.deepEqual(
      readDays(
        '2016-08',
        readReply(bytes('calendar-reply-empty.json')).OPSCalendar,
      ),
      [],
    );
  });

  test('playback requests are those of the vendor’s client, less its smart-search fields', () => {
    const requests = String(bytes('playback-requests.jsonl'))
      .trim()
      .split('\n')
      .map(line => JSON.parse(line).OPPlayBack);
    assert.equal(requests.length, 4);
    for (const {Action, StartTime, EndTime, Parameter} of requests) {
      const {IntelligentPlayBackEvent, IntelligentPlayBackSpeed, ...ours} =
        Parameter;
      const file = {name: Parameter.FileName, begin: StartTime, end: EndTime};
      assert.deepEqual(playbackValue(file, Action, {level: Parameter.Value}), {
        Action,
        StartTime,
        EndTime,
        Parameter: ours,
      });
    }
  });

  for (const [name, width, height, fps, time, length] of [
    ['keyframe-start-1080p', 1920, 1080, 12, '2026-11-03 03:04:37', 65383],
    ['keyframe-header-4k', 3840, 2160, 21, '2026-08-08 21:38:57', 34203],
  ]) {
    test(name, () => {
      assert.deepEqual(readFrameHeader(bytes(`${name}.bin`)), {
        kind: 'key',
        headerBytes: 16,
        codec: 'h265',
        width,
        height,
        fps,
        length,
        stamp: parseLocalTime(time),
      });
      createFrameReader(() => assert.fail('the frame is incomplete'))(
        bytes(`${name}.bin`),
      );
    });
  }

  test('the 4K recorder’s private block is not video, and a VPS is', () => {
    const firstUnit = data => splitAnnexB(data)[0];
    assert.equal(
      couldBeVideo('h265', firstUnit(bytes('non-video-block-start.bin'))),
      false,
    );
    assert.equal(
      couldBeVideo(
        'h265',
        firstUnit(bytes('keyframe-start-1080p.bin').subarray(16)),
      ),
      true,
    );
  });

  test('alarm outputs, by state and by setting', () => {
    assert.deepEqual(
      readAlarmStates(3, undefined, json('workstate-reply').WorkState),
      [true, false, false],
    );
    const outputs = json('alarmout-set-request')['Alarm.AlarmOut'];
    assert.deepEqual(
      readAlarmStates(2, outputs, {AlarmState: {AlarmOut: '0x00000000'}}),
      [true, false],
    );
    assert.deepEqual(readAlarmStates(2, outputs, undefined), [true, null]);
  });
});
