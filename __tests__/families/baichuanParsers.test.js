// Baichuan's readers, on bytes that the simulator wrote: split anywhere, damaged, and in Hermes.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {audioFrames, videoFrame} from '../../simulator/core/frames.js';
import {createRecorder} from '../../simulator/core/recorder.js';
import {
  packFrame,
  streamInfo,
} from '../../simulator/reolink/baichuan/frames.js';
import {
  aesWith,
  bodyXml,
  extensionXml,
  frameMessage,
  hashOf,
} from '../../simulator/reolink/baichuan/wire.js';
import {RecorderError} from '../../src/core/RecorderError.js';
import {fixedZone} from '../../src/core/zone.js';
import {decodeAdpcm} from '../../src/families/reolink/baichuan/adpcm.js';
import {writeBody} from '../../src/families/reolink/baichuan/documents.js';
import {readEventPage} from '../../src/families/reolink/baichuan/events.js';
import {createFrameClock} from '../../src/families/reolink/baichuan/frameClock.js';
import {
  readAbilities,
  readDeviceClock,
  readSlots,
} from '../../src/families/reolink/baichuan/descriptions.js';
import {
  entriesIn,
  readDays,
  readFiles,
} from '../../src/families/reolink/baichuan/recordings.js';
import {readSirenStates} from '../../src/families/reolink/baichuan/sirens.js';
import {parseXml} from '../../src/net/xml.js';
import {NOON} from '../support/footage.js';
import {runInHermes, skipWithoutHermes} from '../support/hermes.js';
import {feedInPieces, pieceSizes} from '../support/splits.js';
import {NONCE, PASSWORD, createReading, run} from './baichuanOnPhone.js';

const SEEDED = {seed: 9000, numRuns: 40};
const NOTHING = Buffer.alloc(0);
// The 32 bits of microseconds wrap between the third picture and the fourth.
const START_MS = Math.round((400000 * 2 ** 32) / 1000) - 250;
const ADPCM = Buffer.from(
  '303177620a000a0000017a00000000007f80000000000000',
  'hex',
);

const recorder = createRecorder({timeZone: 'UTC'});
const clip = recorder.video(1, 'sub');
const pictures = Array.from({length: 8}, (_, index) =>
  videoFrame(clip, index, {
    channel: 1,
    stream: 'sub',
    timeMs: START_MS + index * 100,
  }),
);
const media = Buffer.concat([
  streamInfo(clip),
  ...pictures
    .flatMap(each => [each, ...audioFrames(recorder.audio(), each.timeMs, 100)])
    .map(frame => packFrame(recorder, frame)),
  ADPCM,
]);

const {seal} = aesWith(NONCE, PASSWORD);
const HEAD = {id: 3, tag: Buffer.alloc(4), status: 200};
const toWire = (bytes, sizes = [1500]) => {
  const parts = [
    frameMessage(HEAD, seal(bodyXml('Uid', {uid: '문 & 창'})), NOTHING),
  ];
  feedInPieces(bytes, sizes, piece => {
    const encryptLen = Math.min(piece.length, 100);
    const body = Buffer.concat([
      seal(piece.subarray(0, encryptLen)),
      piece.subarray(encryptLen),
    ]);
    parts.push(
      frameMessage(HEAD, body, seal(extensionXml({binaryData: 1, encryptLen}))),
    );
  });
  return Buffer.concat(parts);
};

const read = (wire, sizes = [wire.length]) => {
  const found = [];
  feedInPieces(wire, sizes, createReading(found));
  return found;
};

const failsOnlyByName = action => {
  try {
    action();
  } catch (error) {
    assert.ok(error instanceof RecorderError, error.stack);
  }
};

test('frames are the same however messages and reads divide them', () => {
  const whole = read(toWire(media));
  const video = whole.filter(({kind}) => kind === 'video');
  assert.equal(whole[0].Uid.uid, '문 & 창');
  assert.deepEqual(
    video.map(({nals, timeMs}) => [Buffer.concat(nals), Math.round(timeMs)]),
    pictures.map(({nals, timeMs}) => [Buffer.concat(nals), timeMs - START_MS]),
  );
  const messageSizes = pieceSizes.map(sizes => [...sizes, 3000]);
  fc.assert(
    fc.property(messageSizes, pieceSizes, (messages, reads) =>
      assert.deepEqual(read(toWire(media, messages), reads), whole),
    ),
    SEEDED,
  );
});

test('stray bytes before the frames are passed over', () => {
  const whole = read(toWire(media));
  fc.assert(
    fc.property(fc.uint8Array({maxLength: 6000, size: 'max'}), stray =>
      assert.deepEqual(read(toWire(Buffer.concat([stray, media]))), whole),
    ),
    {...SEEDED, numRuns: 15},
  );
});

test('a picture that is sent twice is read once', () => {
  const twice = pictures.flatMap(each =>
    Array(2).fill(packFrame(recorder, each)),
  );
  assert.equal(
    read(toWire(Buffer.concat(twice))).filter(({nals}) => nals).length,
    pictures.length,
  );
});

test('damage to messages or to frames fails only by name', () => {
  const damage = fc.array(fc.tuple(fc.nat(400), fc.nat(255)), {minLength: 1});
  const damaged = (bytes, changes) => {
    const copy = Buffer.from(bytes);
    changes.forEach(([at, value]) => copy.writeUInt8(value, at));
    return copy;
  };
  fc.assert(
    fc.property(damage, changes => {
      failsOnlyByName(() => read(damaged(toWire(media), changes)));
      failsOnlyByName(() => read(toWire(damaged(media, changes))));
    }),
    {...SEEDED, numRuns: 200},
  );
});

test('a message or a frame past 8 MB is refused at its header', () => {
  const tooLong = bytes => {
    const header = Buffer.from(bytes.subarray(0, 24));
    header.writeUInt32LE(8 * 2 ** 20 + 1, 8);
    return header;
  };
  assert.throws(() => read(tooLong(toWire(media))), {code: 'badReply'});
  assert.throws(() => read(toWire(tooLong(media.subarray(32)))), /8 MB/);
});

test('documents of any shape fail only by name', () => {
  const leaf = fc.constantFrom(
    '',
    '0',
    '1',
    '-1',
    '999999999',
    'none',
    'md,sched',
  );
  const node = fields =>
    fc.oneof(
      leaf,
      {weight: 6, arbitrary: fc.record(fields, {requiredKeys: []})},
      fc.array(fc.record(fields), {maxLength: 2}),
    );
  const leaves = (names, more) =>
    node({
      ...Object.fromEntries(
        names
          .split(' ')
          .map(name => [name, fc.oneof(leaf, fc.constant({a: '1'}))]),
      ),
      ...more,
    });
  const time = leaves('year month day hour minute second timeZone');
  const times = {startTime: time, endTime: time};
  const document = fc.record({
    ChannelInfoList: node({ChannelInfo: leaves('channelId state devName uid')}),
    Support: node({item: leaves('chnID ptzType subItem audioVersion')}),
    SystemGeneral: time,
    Dst: leaves('enable offset startMonth startWeekday'),
    SirenStatusList: node({SirenStatus: leaves('channel status')}),
    DayRecords: node({
      DayRecordList: node({
        DayRecord: node({dayTypeList: node({dayType: leaves('index')})}),
      }),
    }),
    FileInfoList: node({FileInfo: leaves('Id name recordType', times)}),
    alarmVideoInfo: leaves('bFinished', {
      alarmVideoList: node({alarmVideo: node(times)}),
    }),
  });
  const identity = {device: {}, clock: {zone: fixedZone(0)}};
  const readers = [
    readSlots,
    readAbilities,
    readSirenStates,
    readEventPage,
    body => readDeviceClock(body, body, NOON),
    body => readDays('2026-06', body),
    body => readFiles(identity, entriesIn(body)),
  ];
  fc.assert(
    fc.property(document, body => {
      const parsed = parseXml(writeBody(body)).body || {};
      readers.forEach(each => failsOnlyByName(() => each(parsed)));
    }),
    {...SEEDED, numRuns: 200},
  );
});

test('a file’s name stays text in a request', () => {
  const Id = '/mnt/sda/A&B</Id><uid>x</uid>\n"문"';
  assert.deepEqual(parseXml(writeBody({File: {Id}})).body.File, {
    Id,
    '@version': '1.1',
  });
});

test('ADPCM takes each byte’s high half first', () => {
  const {buffer} = decodeAdpcm(Uint8Array.of(0, 0, 0, 0, 0x7f, 0x80));
  assert.deepEqual([...new Int16Array(buffer)], [11, -19, -23, -20]);
});

test('pictures get their true time across gaps, or the clock says that it is estimated', () => {
  const steps = fc.array(
    fc.oneof(fc.integer({min: 1, max: 60}), fc.constant(900)),
  );
  const quarters = fc.integer({min: -48, max: 56}).map(count => count * 15);
  fc.assert(
    fc.property(
      quarters,
      quarters,
      fc.nat(59),
      steps,
      (zoneMinutes, other, early, seconds) => {
        for (const stampMinutes of [zoneMinutes, 0, other]) {
          const clock = createFrameClock({
            zone: fixedZone(zoneMinutes),
            seekMs: NOON + early * 1000,
            fileStartMs: NOON - 400000,
          });
          let trueMs = NOON;
          [0, ...seconds].forEach((step, index) => {
            trueMs += step * 1000;
            const statedMs = trueMs + stampMinutes * 60000;
            assert.ok(
              Math.abs(
                clock.timeOf({statedMs, timeMs: index * 2000}) - trueMs,
              ) <= 1000,
            );
          });
          assert.equal(
            clock.isEstimated(),
            ![zoneMinutes, 0].includes(stampMinutes),
          );
        }
      },
    ),
    {...SEEDED, numRuns: 300},
  );
});

test('Baichuan in Hermes', {skip: skipWithoutHermes}, async () => {
  const input = {wire: toWire(media)};
  const inNode = run(input);
  assert.equal(inNode[0], hashOf(PASSWORD + NONCE));
  assert.deepEqual(
    await runInHermes(new URL('./baichuanOnPhone.js', import.meta.url), input),
    inNode,
  );
});
