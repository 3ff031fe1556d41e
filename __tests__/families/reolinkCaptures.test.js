// Replies of real Reolink devices, and the vendor's examples, give the values that their sources state.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {
  readAbilities,
  readChannels,
  readClock,
  readDevice,
  readRtspPort,
} from '../../src/families/reolink/identity.js';
import {readDays, readSegments} from '../../src/families/reolink/recordings.js';
import {
  NOT_LOGGED_IN,
  parseResults,
  valueOf,
} from '../../src/families/reolink/replies.js';
import {readToken} from '../../src/families/reolink/token.js';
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

describe('Reolink captures', {skip}, () => {
  test('a login, and each way of refusing one', () => {
    assert.deepEqual(readToken(result('login-ok')), {
      name: 'xxxxxxxxxxxx',
      leaseMs: 3600000,
    });
    assert.throws(() => value('login-wrong-password'), {
      code: 'authFailed',
      details: {rspCode: -502, triesLeft: 10},
    });
    assert.throws(() => value('login-max-session'), {code: 'busy'});
    assert.throws(() => value('not-logged-in'), {
      details: {rspCode: NOT_LOGGED_IN},
    });
  });

  test('the RLC-411WS is one channel, named after the camera', () => {
    const device = readDevice(value('devinfo-camera'));
    assert.deepEqual([device.model, device.isRecorder], ['RLC-411WS', false]);
    assert.deepEqual(readChannels(device), [
      {number: 1, name: device.name, ptz: false},
    ]);
  });

  test('the RLN16-410 has 16 slots and one camera', () => {
    const device = readDevice(value('devinfo-nvr'));
    assert.deepEqual([device.model, device.isRecorder], ['RLN16-410', true]);
    assert.equal(readChannels(device).length, 16);
    assert.deepEqual(readChannels(device, value('channelstatus-nvr')), [
      {number: 1, name: 'E1 X', ptz: false},
    ]);
  });

  test('abilities and ports', () => {
    assert.deepEqual(readAbilities(value('ability-camera')), [
      {
        ptz: false,
        takesSpeed: false,
        hasDiagonals: true,
        hasPlayback: true,
        mainIsH265: false,
      },
    ]);
    assert.equal(readRtspPort(value('netport')), 554);
  });

  test('summer time lasts until 1 November', () => {
    const nowMs = Date.parse('2020-10-27T23:50:46Z');
    const clock = readClock(value('time-dst'), nowMs);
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
    assert.deepEqual(readSegments({clock: {zone}}, File).map(spanOf), [
      '2020-12-21T12:20:57 20:21:23 event',
      '2020-12-21T12:33:39 12:33:42 event',
      '2020-12-21T12:33:49 12:38:49 event',
    ]);
  });

  test('a recorder’s file without a name goes by its playback time, on the day before', () => {
    const [segment] = readSegments({clock: {zone}}, [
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
