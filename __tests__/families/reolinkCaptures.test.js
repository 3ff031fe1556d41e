// Replies of real Reolink devices, and the vendor's examples, give the values that their sources state.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {listCameras} from '../../src/families/reolink/cameras.js';
import {
  readAbilities,
  readDevice,
  readDeviceClock,
  readPorts,
  readSlots,
} from '../../src/families/reolink/web/identity.js';
import {
  readDays,
  readSegments,
} from '../../src/families/reolink/web/recordings.js';
import {
  NOT_LOGGED_IN,
  parseResults,
  valueOf,
} from '../../src/families/reolink/web/replies.js';
import {readToken} from '../../src/families/reolink/web/token.js';
import {
  placeEvents,
  readEventPage,
} from '../../src/families/reolink/baichuan/events.js';
import {readDays as readBaichuanDays} from '../../src/families/reolink/baichuan/recordings.js';
import {parseXml} from '../../src/net/xml.js';
import {fixedZone, formatIso, formatLocalTime} from '../../src/core/zone.js';
import {readCapture, skipWithoutCaptures as skip} from '../support/needs.js';

const zone = fixedZone(120);
const text = name => String(readCapture(`reolink/${name}.json`));
const result = name => parseResults(text(name))[0];
const value = name => valueOf(result(name));
const days = name =>
  readDays('2020-12', value(name)).map(date => Number(date.slice(8)));
const spanOf = ({startMs, endMs, kind}) =>
  `${formatLocalTime(zone, startMs)} ${formatLocalTime(zone, endMs).slice(11)} ${kind}`;

const channelsOf = (device, status) =>
  listCameras(device, readSlots(status)).map(({number, name}) => ({
    number,
    name,
  }));
const document = name =>
  parseXml(String(readCapture(`reolink/${name}.xml`))).body;

describe('Reolink captures', {skip}, () => {
  test('a login, and each way of refusing one', () => {
    assert.deepEqual(readToken(result('login-ok')), {
      name: 'xxxxxxxxxxxx',
      leaseMs: 3600000,
    });
    assert.throws(() => value('login-wrong-password'), {
      code: 'authFailed',
      details: {
        rspCode: -502,
        triesLeft: 10,
        asked: 'Login',
        got: 'rspCode -502',
      },
    });
    assert.throws(() => value('login-max-session'), {code: 'busy'});
    assert.throws(
      () => value('not-logged-in'),
      ({details}) => details.rspCode === NOT_LOGGED_IN,
    );
  });

  test('the RLC-411WS is one channel, named after the camera', () => {
    const device = readDevice(value('devinfo-camera'));
    assert.deepEqual([device.model, device.isRecorder], ['RLC-411WS', false]);
    assert.deepEqual(channelsOf(device), [{number: 1, name: device.name}]);
  });

  test('the RLN16-410 has 16 slots and one camera', () => {
    const device = readDevice(value('devinfo-nvr'));
    assert.deepEqual([device.model, device.isRecorder], ['RLN16-410', true]);
    assert.equal(channelsOf(device).length, 16);
    assert.deepEqual(channelsOf(device, value('channelstatus-nvr')), [
      {number: 1, name: 'E1 X'},
    ]);
  });

  test('abilities and ports', () => {
    assert.deepEqual(readAbilities(value('ability-camera')), [
      {
        ptz: false,
        takesSpeed: false,
        hasDiagonals: true,
        hasPlayback: true,
        hasSiren: true,
        hasSecondLens: false,
        mainIsH265: false,
      },
    ]);
    assert.deepEqual(readPorts(value('netport')), {
      rtsp: 554,
      rtmp: 1935,
      media: 9000,
      isRtmpOff: true,
    });
  });

  test('summer time lasts until 1 November', () => {
    const nowMs = Date.parse('2020-10-27T23:50:46Z');
    const clock = readDeviceClock(value('time-dst'), nowMs);
    assert.equal(clock.skewMs, 0);
    assert.deepEqual(
      [nowMs, Date.parse('2020-11-01T07:00Z')].map(ms =>
        formatIso(clock.zone, ms),
      ),
      ['2020-10-27T18:50:46-05:00', '2020-11-01T01:00:00-06:00'],
    );
  });

  test('days', () => {
    assert.deepEqual(
      days('search-days'),
      [1, 2, 3, 4, 15, 16, 17, 18, 21, 22, 23, 24],
    );
    assert.deepEqual(days('search-files-camera'), [17, 18, 19, 20, 21]);
    assert.deepEqual(readDays('2020-11', value('search-days')), []);
  });

  test('a camera’s files are events, and the first overlaps the others', () => {
    const {File} = value('search-files-camera').SearchResult;
    assert.deepEqual(readSegments(zone, File).map(spanOf), [
      '2020-12-21T12:20:57 20:21:23 event',
      '2020-12-21T12:33:39 12:33:42 event',
      '2020-12-21T12:33:49 12:38:49 event',
    ]);
  });

  test('an E1 Outdoor’s Baichuan calendar counts its days from 0', () => {
    const dates = readBaichuanDays('2026-09', document('baichuan-142-days'));
    assert.deepEqual(
      [dates.length, dates[0], dates.at(-1)],
      [19, '2026-09-02', '2026-09-20'],
    );
  });

  test('an E1 Outdoor’s last page of events', () => {
    const {spans, hasMore} = readEventPage(document('baichuan-273-events'));
    const events = placeEvents(zone, spans).map(spanOf);
    assert.deepEqual(
      [hasMore, events.length, events[0], events.at(-1)],
      [
        false,
        27,
        '2026-09-20T07:58:24 07:58:34 event',
        '2026-09-20T08:18:37 08:18:51 event',
      ],
    );
  });

  test('a recorder’s file without a name goes by its playback time, on the day before', () => {
    const [segment] = readSegments(zone, [
      JSON.parse(text('search-file-entry-nvr')),
    ]);
    assert.equal(spanOf(segment), '2023-04-17T01:59:57 02:43:50 normal');
    assert.deepEqual(segment.file, {
      name: '20230416235957',
      playbackTime: '20230416235957',
      startTime: '20230417015957',
    });
  });
});
