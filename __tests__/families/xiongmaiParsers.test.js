// DVRIP packets, frames and times, on any split of the bytes and on damaged ones.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {RecorderError} from '../../src/core/RecorderError.js';
import {readClock, readZone} from '../../src/families/xiongmai/clock.js';
import {createFrameClock} from '../../src/families/xiongmai/frameClock.js';
import {createFrameReader} from '../../src/families/xiongmai/frames.js';
import {readChannels} from '../../src/families/xiongmai/identity.js';
import {hashPassword} from '../../src/families/xiongmai/login.js';
import {createMediaReader} from '../../src/families/xiongmai/media.js';
import {
  createPacketReader,
  encodePacket,
  parsePayload,
} from '../../src/families/xiongmai/packets.js';
import {readDays} from '../../src/families/xiongmai/recordings.js';
import {createSeek} from '../../src/families/xiongmai/seek.js';
import {fixedZone, offsetMinutesAt, toLocalTime} from '../../src/core/zone.js';
import {feedInPieces, pieceSizes} from '../support/splits.js';

const SEEDED = {seed: 34567, numRuns: 200};
const check = (...args) => fc.assert(fc.property(...args), SEEDED);

const HEADERS = {
  key: '000001fc02190a0a2531c66a00000000',
  delta: '000001fd00000000',
  audio: '000001fa0e020000',
  info: '000001f900000000',
};

const packFrame = ({kind, data}) => {
  const header = Buffer.from(HEADERS[kind], 'hex');
  const size = kind === 'key' || kind === 'delta' ? 4 : 2;
  header.writeUIntLE(data.length, header.length - size, size);
  return Buffer.concat([header, data]);
};

// Video never holds a frame's mark, and nor do these bytes.
const markless = fc.uint8Array({max: 0xf0, maxLength: 900, size: 'max'});
const anyFrames = fc.array(
  fc.record(
    {kind: fc.constantFrom(...Object.keys(HEADERS)), data: markless},
    {noNullPrototype: true},
  ),
  {minLength: 1},
);

const framesIn = feed => {
  const frames = [];
  feed(createFrameReader(({kind, data}) => data && frames.push({kind, data})));
  return frames;
};

test('the password hash matches the published examples', () => {
  assert.deepEqual(['', 'admin'].map(hashPassword), ['tlJwpbo6', '6QNMIQGe']);
});

test('packets survive any split, and line ends left out of their length', () => {
  const message = fc.record(
    {
      id: fc.nat(0xffff),
      session: fc.nat(),
      body: fc.record(
        {Name: fc.string({unit: 'grapheme'})},
        {noNullPrototype: true},
      ),
    },
    {noNullPrototype: true},
  );
  check(
    fc.array(message),
    fc.constantFrom('', '\n', '\n\0'),
    pieceSizes,
    (messages, stray, sizes) => {
      const seen = [];
      feedInPieces(
        Buffer.concat(
          messages.flatMap(each => [
            encodePacket({...each, sequence: 0}),
            Buffer.from(stray),
          ]),
        ),
        sizes,
        createPacketReader(({id, session, payload}) =>
          seen.push({id, session, body: parsePayload(payload)}),
        ),
      );
      assert.deepEqual(seen, messages);
    },
  );
});

test('JSON is read with any of its endings', () => {
  for (const ending of ['\n\0', '\0', '']) {
    assert.deepEqual(parsePayload(Buffer.from(`{"Ret":100}${ending}`)), {
      Ret: 100,
    });
  }
});

test('another protocol, and a packet beyond 8 MB, are refused at once', () => {
  for (const hex of ['48', 'ff000000000000000000000000000000ffffff7f']) {
    assert.throws(
      () => createPacketReader(assert.fail)(Buffer.from(hex, 'hex')),
      {code: 'badReply'},
    );
  }
});

test('frames survive any split, after a stream that opens mid-frame', () => {
  check(markless, anyFrames, pieceSizes, (remnant, frames, sizes) => {
    const bytes = Buffer.concat([remnant, ...frames.map(packFrame)]);
    assert.deepEqual(
      framesIn(push => feedInPieces(bytes, sizes, push)),
      frames,
    );
  });
});

test('a frame beyond 8 MB is refused by its header', () => {
  const header = Buffer.from(HEADERS.delta, 'hex');
  header.writeUInt32LE(8 * 1024 * 1024 + 1, 4);
  assert.throws(() => createFrameReader(assert.fail)(header), {
    code: 'badReply',
    message: /8 MB/,
  });
});

test('a frame that a seek cuts short does not swallow the next key frame', () => {
  const key = {kind: 'key', data: Uint8Array.of(1, 2, 3)};
  const cut = packFrame({kind: 'delta', data: new Uint8Array(500)}).subarray(
    0,
    100,
  );
  assert.deepEqual(
    framesIn(push => [cut, packFrame(key)].forEach(push)),
    [key],
  );
});

test('damaged media gives frames that start on a key frame, or a named failure', () => {
  const key = packFrame({
    kind: 'key',
    data: Buffer.from('000000016742001eda0000000168ce00000001658884ff', 'hex'),
  });
  const delta = packFrame({
    kind: 'delta',
    data: Buffer.from('00000001419a55', 'hex'),
  });
  const clean = Buffer.concat([delta, key, delta, delta, key, delta]);
  const damage = fc.array(fc.tuple(fc.nat(clean.length - 1), fc.nat(255)), {
    maxLength: 4,
  });
  check(damage, pieceSizes, (changes, sizes) => {
    const bytes = Buffer.from(clean);
    changes.forEach(([at, value]) => bytes.writeUInt8(value, at));
    const frames = [];
    const output = {
      video: frame => frames.push(frame),
      audio: () => {},
      heardVideo: () => {},
    };
    try {
      feedInPieces(
        bytes,
        sizes,
        createMediaReader({placeKey: () => 0}, output),
      );
    } catch (error) {
      assert.ok(error instanceof RecorderError, error.stack);
    }
    assert.ok(
      frames.every(({timeMs}, at) => timeMs > (frames[at - 1]?.timeMs ?? -1)),
    );
    assert.ok(frames.length === 0 || frames[0].key);
    assert.ok(changes.length > 0 || frames.length === 5);
  });
});

test('frame times follow the stamps, whatever frame rate is stated', () => {
  check(
    fc.integer({min: 5, max: 60}),
    fc.nat(31),
    fc.integer({min: 1, max: 4}),
    fc.nat(999),
    (fps, statedFps, gopSeconds, phaseMs) => {
      const clock = createFrameClock();
      const times = Array.from({length: fps * 240}, (_, index) => {
        const trueMs = phaseMs + (index * 1000) / fps;
        const time =
          index % (fps * gopSeconds)
            ? clock.delta()
            : clock.key(Math.floor(trueMs / 1000) * 1000, statedFps);
        return {...time, trueMs};
      });
      assert.ok(
        times.every(
          ({timeMs}, at) => at === 0 || timeMs > times[at - 1].timeMs,
        ),
      );
      const settled = times.slice(fps * 120);
      const driftOf = ({timeMs, trueMs}) => timeMs - trueMs;
      assert.ok(Math.abs(driftOf(settled.at(-1)) - driftOf(settled[0])) < 1200);
      assert.ok(
        settled.every(
          ({recordedAt, trueMs}) => Math.abs(recordedAt - trueMs) < 1200,
        ),
      );
    },
  );
});

test('a camera clock that is set leaves no jump in frame times', () => {
  const clock = createFrameClock();
  const times = [
    clock.key(7200000, 25),
    clock.delta(),
    clock.key(0, 25),
    clock.delta(),
  ];
  assert.deepEqual(
    times.map(({timeMs}) => timeMs),
    [0, 40, 80, 120],
  );
  assert.equal(times[3].recordedAt, 40);
});

test('frame times hold over a GOP of a minute, and after frames are lost', () => {
  check(
    fc.integer({min: 1, max: 30}),
    fc.integer({min: 1, max: 60}),
    fc.nat(50),
    (fps, gopSeconds, lostSeconds) => {
      const clock = createFrameClock(() =>
        assert.fail('the rate is as stated'),
      );
      for (let gop = 0; gop < 4; gop++) {
        const keyMs =
          (gop * gopSeconds + (gop > 0 ? lostSeconds * 2 : 0)) * 1000;
        for (let index = 0; index < fps * gopSeconds; index++) {
          const {recordedAt} = index ? clock.delta() : clock.key(keyMs, fps);
          assert.ok(Math.abs(recordedAt - keyMs - (index * 1000) / fps) < 1);
        }
      }
    },
  );
});

test('a seek starts at the GOP of its target, whatever the GOPs and however much of the start was sent', () => {
  const gops = fc.array(fc.integer({min: 1, max: 60}), {minLength: 1});
  check(gops, fc.nat(), fc.nat(), (lengths, targetSeed, staleSeed) => {
    const seconds = lengths.flatMap(length =>
      Array.from({length}, (_, at) => at === 0),
    );
    const target = targetSeed % seconds.length;
    const landing = seconds.lastIndexOf(true, target);
    const passed = [];
    let isSeeking;
    const seek = createSeek(
      fixedZone(0),
      {segment: {startMs: 0}, fromMs: target * 1000},
      {
        onFirstKey: ({seeks}) => (isSeeking = seeks),
        onFrame: frame => passed.push(frame),
      },
    );
    let isDecodable;
    const send = (from, to) =>
      seconds.slice(from, to).forEach((key, at) => {
        const recordedAt = (from + at) * 1000;
        isDecodable = key
          ? seek.placeKey(toLocalTime(fixedZone(0), recordedAt)) !== null
          : isDecodable;
        if (isDecodable) {
          seek.pass({key, recordedAt});
        }
      });
    const staleCount = 1 + (staleSeed % Math.max(landing, 1));
    send(0, staleCount);
    send(isSeeking ? landing : staleCount);
    const shown = passed.map(({recordedAt}) => recordedAt / 1000);
    assert.ok(passed[0].key && target - shown[0] <= 60);
    assert.deepEqual(
      shown.filter(second => second >= landing),
      seconds.map((_, at) => at).slice(landing),
    );
  });
});

test('summer time comes out the same whether or not the stated offset includes it', () => {
  const location = {
    DSTRule: 'On',
    DSTStart: {Month: 3, Week: -1, Day: 0, Hour: 2, Minute: 0},
    DSTEnd: {Month: 10, Week: 0, Day: 25, Hour: 3, Minute: 0},
  };
  const nowMs = Date.parse('2026-07-01T10:00Z');
  for (const timeZone of [{timeMin: -60}, {timeMin: -120}, undefined]) {
    const {zone, skewMs} = readClock({
      time: '2026-07-01 12:12:00',
      timeZone,
      location,
      nowMs,
    });
    assert.equal(skewMs, 12 * 60000);
    assert.deepEqual(
      ['03-29T00:59', '03-29T01:00', '10-25T00:59', '10-25T01:00'].map(time =>
        offsetMinutesAt(zone, Date.parse(`2026-${time}Z`)),
      ),
      [60, 120, 120, 60],
    );
  }
});

test('this year’s Sundays become a rule by week, and older dates stay dates', () => {
  const location = {
    DSTRule: 'On',
    DSTStart: {Year: 2027, Month: 3, Week: 0, Day: 14, Hour: 2},
    DSTEnd: {Year: 2027, Month: 10, Week: 0, Day: 31, Hour: 3},
  };
  const {start, end} = readZone(0, location, 2027).summer;
  assert.deepEqual([start.week, end.week, end.weekday], [2, 5, 0]);
  assert.deepEqual(readZone(0, location, 2028).summer.start, {
    month: 3,
    day: 14,
    minutes: 120,
  });
});

test('empty slots are not channels, and lists are cut to the channel count', () => {
  const statuses = ['Connected', 'NoConfig', 'Offline', 'Connected'].map(
    Status => ({Status}),
  );
  assert.deepEqual(
    readChannels(3, ['Gate', 'CAM02', 7, 'CAM04'], statuses).map(
      ({number, name}) => [number, name],
    ),
    [
      [1, 'Gate'],
      [3, null],
    ],
  );
});

test('a calendar mask has day 1 in bit 0, and no day past the month', () => {
  assert.deepEqual(readDays('2026-02', {Mask: '0xF8000001'}), [
    '2026-02-01',
    '2026-02-28',
  ]);
});
