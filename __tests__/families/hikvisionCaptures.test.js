// The Hikvision driver on the replies of real devices.
import assert from 'node:assert/strict';
import {createServer} from 'node:http';
import {describe, test} from 'node:test';
import {parseXml} from '../../src/net/xml.js';
import * as read from '../../src/families/hikvision/replies.js';
import {
  readDays,
  readScales,
  readSearchPage,
} from '../../src/families/hikvision/searchReplies.js';
import {placeLocalSpans} from '../../src/families/shared/localSpans.js';
import {fixedZone, formatLocalTime} from '../../src/core/zone.js';
import {readCapture, skipWithoutCaptures as skip} from '../support/needs.js';
import {driverAgainst} from '../support/scriptedDevice.js';

const UTC = fixedZone(0);
const text = name => String(readCapture(`hikvision/${name}`));
const bodyOf = name => text(name).split(/\r?\n\r?\n/)[1];
const page = name => readSearchPage(parseXml(text(name)));
const spelt = ({matches}) =>
  placeLocalSpans(UTC, matches).map(
    ({startMs, endMs, kind}) =>
      `${formatLocalTime(UTC, startMs)} ${formatLocalTime(UTC, endMs)} ${kind}`,
  );

const DEVICES = {
  'DS-7608NXI-I2': {
    model: 'DS-7608NXI-I2/8P/S',
    serialNumber: 'J00000000',
    count: 4,
    first: 'garden',
    last: 'gate',
    streamPort: 10554,
    alarms: [false],
  },
  'DS-7616NI-K2': {
    count: 6,
    first: 'tagahoov',
    last: 'uksekell',
    streamPort: 554,
    alarms: [false],
  },
  'DS-7732NI-M4': {
    count: 18,
    first: 'Cucina',
    last: 'Letto P1',
    streamPort: 554,
    alarmOutputCount: 9,
  },
  'iDS-7204HUHI-M1': {
    model: 'iDS-7204HUHI-M1/E',
    serialNumber: 'AH0000000',
    count: 4,
    first: 'Entrada',
    alarms: [],
  },
  'DS-2SE4C425MWG-E-26': {
    serialNumber: 'FC0000000',
    count: 2,
    alarmOutputCount: 1,
  },
  'DS-2CD2532F-IWS': {count: 1, first: 'SCD14', alarms: [true]},
  'DS-2CD2386G2-IU': {count: 1, first: 'yard', streamPort: 10554, alarms: []},
  'DS-2CD2146G2-ISU': {
    serialNumber: 'G00000000',
    count: 1,
    first: 'Terrasse',
    alarms: [false],
  },
  'DS-2CD2346G2-ISU': {
    model: 'DS-2CD2346G2-ISU/SL',
    count: 1,
    first: 'Atelier',
  },
  'DS-2CD2T46G2-ISU': {
    count: 1,
    first: 'Cour',
    streamPort: 554,
    alarms: [false],
  },
};

describe('Hikvision captures', {skip}, () => {
  for (const [name, expected] of Object.entries(DEVICES)) {
    test(`connects to a ${name}`, async t => {
      const replies = JSON.parse(text(`device-${name}.json`));
      const server = createServer(({method, url}, response) => {
        const {status, body} = replies[`${method} ${url}`] ?? {status: 403};
        response.writeHead(status).end(body);
      });
      const driver = await driverAgainst(t, 'hikvision', server);
      const facts = {
        ...(await driver.connect({})),
        ...(await driver.describe({})),
      };
      const seen = {
        ...facts,
        count: facts.channels.length,
        first: facts.channels[0].name,
        last: facts.channels.at(-1).name,
        alarms: await driver.readAlarms(),
        streamPort: read.readStreamPort(
          parseXml(replies['GET /ISAPI/Security/adminAccesses'].body),
        ),
      };
      for (const [key, value] of Object.entries(expected)) {
        assert.deepEqual(seen[key], value, key);
      }
    });
  }

  test('analogue inputs with no camera have no signal', () => {
    const replies = JSON.parse(text('device-iDS-7204HUHI-M1.json'));
    const inputs = parseXml(
      replies['GET /ISAPI/System/Video/inputs/channels'].body,
    );
    assert.deepEqual(
      read.readChannels(inputs, {}).map(({hasSignal}) => hasSignal),
      [true, false, true, false],
    );
  });

  test('recorders are told from cameras by what they have, without their labels', () => {
    const recorders = Object.keys(DEVICES).filter(name => {
      const replies = JSON.parse(text(`device-${name}.json`));
      const [inputs, cameras] = [
        'System/Video/inputs',
        'ContentMgmt/InputProxy',
      ]
        .map(path => replies[`GET /ISAPI/${path}/channels`].body)
        .map(body => body && parseXml(body));
      return read.readIsRecorder({...inputs, ...cameras});
    });
    assert.deepEqual(recorders, [
      'DS-7608NXI-I2',
      'DS-7616NI-K2',
      'DS-7732NI-M4',
      'iDS-7204HUHI-M1',
    ]);
  });

  test('search pages', () => {
    const more = page('search-more-camera.xml');
    const found = spelt(more);
    assert.deepEqual(
      [more.hasMore, found.length, found[0], found[5]],
      [
        true,
        6,
        '2026-09-20T21:15:24 2026-09-20T21:15:50 event',
        '2026-09-21T08:03:37 2026-09-21T08:04:45 event',
      ],
    );
    assert.match(more.matches[0].file, /Z&name=ch01_\d+&size=13588248$/);
    assert.deepEqual(page('search-no-matches-camera.xml'), {
      hasMore: false,
      hasOffsets: false,
      matches: [],
    });
    const last = page('search-ok-guide.xml');
    assert.deepEqual(
      [last.hasMore, ...spelt(last)],
      [false, '2021-08-18T15:18:15 2021-08-18T15:19:08 normal'],
    );
  });

  test('the calendar', () => {
    const days = readDays(
      parseXml(text('daily-distribution-guide.xml')),
      '2021-08',
    );
    assert.deepEqual(
      days.map(day => Number(day.slice(8))),
      [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 18],
    );
  });

  test('errors count under HTTP 200, and a plain 401 is no lock-out', () => {
    assert.match(
      read.readFailure(200, text('error-badXmlContent.xml')).message,
      /badXmlContent/,
    );
    assert.equal(
      read.readFailure(200, text('error-deviceError.xml')).code,
      'badReply',
    );
    for (const name of ['http-401-camera.txt', 'http-401-nvr.txt']) {
      assert.equal(read.readFailure(401, bodyOf(name)).code, 'authFailed');
    }
  });

  test('a clock that was never set keeps its digits', () => {
    const nowMs = Date.parse('2026-06-11T12:00Z');
    const {zone, skewMs} = read.readClock(
      parseXml(bodyOf('http-status-camera.txt')),
      nowMs,
    );
    assert.equal(formatLocalTime(zone, nowMs + skewMs), '1970-02-22T08:21:26');
  });

  test('the speeds of a recorder', () => {
    assert.deepEqual(
      readScales(text('playback-setup-guide.txt')),
      [-1, 0.5, 0.25, 0.125, 1, 2, 4],
    );
  });
});
