// LAPI replies and WS-Discovery answers, well formed, loose and damaged.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {univiewDiscovery} from '../../simulator/uniview/discovery.js';
import {RecorderError} from '../../src/core/RecorderError.js';
import {offsetMinutesAt} from '../../src/core/zone.js';
import {readClock} from '../../src/families/uniview/clock.js';
import {univiewProbe} from '../../src/families/uniview/discovery.js';
import {
  readCameraCodes,
  readEventPeriods,
} from '../../src/families/uniview/events.js';
import {readChannels} from '../../src/families/uniview/identity.js';
import {readPresets} from '../../src/families/uniview/ptz.js';
import {readDays, readSegments} from '../../src/families/uniview/recordings.js';
import {dataOf, readEnvelope} from '../../src/families/uniview/replies.js';
import {readAddress} from '../../src/families/uniview/streams.js';

const check = (...args) =>
  fc.assert(fc.property(...args), {seed: 210235, numRuns: 300});
const plain = value => JSON.parse(JSON.stringify(value));
const dataIn = text => dataOf({status: 200, lapi: readEnvelope(text)});
const envelopeOf = Data => JSON.stringify({Response: {ResponseCode: 0, Data}});
const anyData = fc
  .dictionary(
    fc.string(),
    fc.oneof(fc.jsonValue({maxDepth: 2}), fc.constant('a,}"\\,]')),
  )
  .map(plain);

test('data is read the same with a trailing comma and no last brace', () =>
  check(anyData, data => {
    const text = envelopeOf(data);
    assert.deepEqual(
      [dataIn(text), dataIn(`${text.slice(0, -2)},\n}`)],
      [data, data],
    );
  }));

test('a reply that is cut short is an error, never a shorter list', () =>
  check(anyData, fc.nat(), (data, seed) => {
    const text = envelopeOf(data);
    assert.throws(() => dataIn(text.slice(0, seed % (text.length - 1))), {
      code: 'badReply',
    });
  }));

test('either code may be missing, and any that is there must be 0', () => {
  const code = fc.option(fc.oneof(fc.constant(0), fc.nat(65535)), {
    nil: undefined,
  });
  check(code, code, (ResponseCode, StatusCode) => {
    const read = () =>
      dataIn(
        JSON.stringify({Response: {ResponseCode, StatusCode, Data: null}}),
      );
    if ((ResponseCode ?? StatusCode) === 0 && !StatusCode) {
      assert.deepEqual(read(), {});
    } else {
      assert.throws(read, RecorderError);
    }
  });
});

test('fields of any type give sound values, or a named failure', () => {
  const value = fc.oneof(
    fc.nat(12),
    fc.jsonValue({maxDepth: 1}),
    fc.constantFrom('GMT+05:45', 'rtsp://h:1/s0'),
  );
  const withKeys = (keys, each) =>
    fc.record(Object.fromEntries(keys.split(' ').map(key => [key, each])), {
      requiredKeys: [],
    });
  const item = withKeys(
    'ID Name Status Begin End RecordType stResourceCode u32RecordType u32Begin u32End Month WeekNum WeekDay Hour',
    value,
  );
  const data = withKeys(
    'DetailInfos RecordInfos SimpleChList recordList DailyStatus URL DeviceTime TimeZone Enable BeginTime EndTime OffsetMinute',
    fc.oneof(value, item, fc.array(fc.oneof(item, value), {maxLength: 3})),
  );
  const hasTimes = ({startMs, endMs}) => Number.isFinite(startMs + endMs);
  check(data, given => {
    assert.ok(readChannels(given).every(({number}) => number >= 1));
    assert.ok(readPresets(given).every(({id}) => Number.isInteger(id)));
    assert.ok(readEventPeriods(given).every(hasTimes));
    assert.ok(
      [...readCameraCodes(given).values()].every(
        code => typeof code === 'string',
      ),
    );
    assert.ok((readDays('2026-02', given) ?? []).length <= 28);
    assert.match(readAddress(given, 'sub')?.path ?? '/', /^\//);
    const clock = readClock(given, given, 0);
    assert.ok(
      !clock || Number.isFinite(offsetMinutesAt(clock.zone, clock.skewMs)),
    );
    try {
      assert.ok(readSegments(given).every(hasTimes));
    } catch (error) {
      assert.equal(error.code, 'badReply', error.stack);
    }
  });
});

test('a zone counts east of Greenwich, and one that cannot be read is unknown', () =>
  assert.deepEqual(
    ['GMT-06:00', 'GMT+05:45', 'GMT-03:30', 'GMT', 15, 'Mars'].map(
      TimeZone =>
        readClock({DeviceTime: 1, TimeZone}, {}, 0)?.zone.offsetMinutes,
    ),
    [-360, 345, -210, 0, undefined, undefined],
  ));

test('motion is the same bit in both known numberings', () => {
  const RecordInfos = [128, 132, 1, 4].map(RecordType => ({
    Begin: 1,
    End: 2,
    RecordType,
  }));
  assert.deepEqual(
    readSegments({RecordInfos}).map(({kind}) => kind),
    ['normal', 'event', 'normal', 'event'],
  );
});

test('the probe finds the serial number, the model and the web port', () =>
  check(
    fc.stringMatching(/^210235[A-Z\d]{14}$/),
    fc.integer({min: 1, max: 65535}),
    (serial, port) => {
      const reply = univiewDiscovery.answer(
        {serial, quirks: {}},
        Buffer.from(univiewProbe.request()),
        {host: '127.0.0.1', port},
      );
      assert.deepEqual(univiewProbe.readReply(Buffer.from(reply)), {
        serialNumber: serial,
        model: 'NVR302-16S',
        hardwareAddress: '020000000005',
        port,
      });
    },
  ));
