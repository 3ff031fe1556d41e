import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {aacTrack} from '../../src/net/aac.js';
import {RecorderError} from '../../src/core/RecorderError.js';
import {parseRtp} from '../../src/net/rtp/rtpPacket.js';
import {createRtpReceiver} from '../../src/net/rtp/rtpReceiver.js';
import {createRtspReader} from '../../src/net/rtsp/rtspReader.js';
import {readDescription} from '../../src/net/rtsp/sdp.js';
import {parseXml} from '../../src/net/xml.js';
import {
  DELTA,
  KEY,
  PPS,
  SPS,
  interleaved,
  rtpPacket,
} from '../support/rtpPackets.js';

const SEEDED = {seed: 554, numRuns: 300};
const CODE = [0, 0, 0, 1];
const WHOLE_KEY = [SPS, PPS, KEY];

const createReceiver = ({codec = 'h264', sets = [SPS, PPS], replay} = {}) => {
  const frames = [];
  const receiver = createRtpReceiver(replay, {
    frame: frame => frames.push(frame),
    end: () => frames.push('end'),
  });
  const parameterSets = sets.map(nal => Uint8Array.from(nal));
  receiver.addVideo(0, {
    codec,
    parameterSets,
    payloadType: 96,
    clockRate: 90000,
  });
  receiver.addAudio(2, {
    track: aacTrack([0x14, 0x08]),
    payloadType: 96,
    clockRate: 16000,
    sizeBits: 13,
    indexBits: 3,
  });
  return {frames, push: receiver.push};
};

/** Each packet is `[payload, timestamp, marker, other fields]`. */
const receive = (packets, {channel = 0, ...options} = {}) => {
  const {frames, push} = createReceiver(options);
  packets.forEach(([payload, timestamp, marker, more], index) =>
    push(
      channel,
      rtpPacket({sequence: 65534 + index, payload, timestamp, marker, ...more}),
    ),
  );
  return frames;
};
const unitsOf = frames => frames.map(({nals}) => nals.map(nal => [...nal]));

const QUIRKS = {
  'a marker on parameter sets': [
    [SPS, 0, true],
    [PPS, 0, true],
    [KEY, 0, true],
  ],
  'no marker at all': [
    [KEY, 0],
    [DELTA, 3600],
  ],
  'a list of units': [
    [[24, 0, 4, ...SPS, 0, 4, ...PPS, 0, 4, ...KEY], 0, true],
  ],
  'units joined by start codes': [
    [[...SPS, ...CODE, ...PPS, ...CODE, ...KEY], 0, true],
  ],
  'a fragment that both starts and ends': [[[0x7c, 0xc5, 0x88, 7, 8], 0, true]],
  'an empty fragment, and a change of type midway': [
    [[0x7c, 0x85, 0x88], 0],
    [[0x7c, 0x05], 0],
    [[0x7c, 0x41, 7, 8], 0, true],
  ],
  'a stray packet that takes a number': [
    [[0x7c, 0x85, 0x88], 0],
    [[1, 2], 9, true, {type: 50}],
    [[0x7c, 0x45, 7, 8], 0, true],
  ],
  'a stray packet that takes none': [
    [[0x7c, 0x85, 0x88], 0],
    [[1, 2], 9, true, {type: 50}],
    [[0x7c, 0x45, 7, 8], 0, true, {sequence: 65535}],
  ],
  'other frames before the first key frame': [
    [DELTA, 0, true],
    [KEY, 3600, true],
  ],
};
for (const [name, packets] of Object.entries(QUIRKS)) {
  test(`one whole key frame from ${name}`, () => {
    assert.deepEqual(unitsOf(receive(packets)), [WHOLE_KEY]);
  });
}

test("parameter sets in the stream win, even under the last frame's timestamp", () => {
  const other = [0x67, 0x64, 0x00, 0x28];
  const frames = receive([
    [KEY, 0, true],
    [other, 0],
    [PPS, 0],
    [KEY, 9000, true],
  ]);
  assert.deepEqual(unitsOf(frames), [WHOLE_KEY, [other, PPS, KEY]]);
  assert.equal(frames[1].timeMs, 100);
});

test('after a lost packet nothing is shown until a whole key frame', () => {
  const at = sequence => ({sequence});
  const secondSlice = [0x65, 0x40, 1];
  const frames = receive([
    [KEY, 0, true, at(1)],
    [secondSlice, 90, true, at(3)],
    [DELTA, 180, true, at(4)],
    [KEY, 270, true, at(5)],
  ]);
  assert.deepEqual(
    frames.map(({timeMs}) => timeMs),
    [0, 3],
  );
});

test('H.265 lists and fragments', () => {
  const [vps, sps, pps] = [0x40, 0x42, 0x44].map(type => [type, 1, 0xc1]);
  const list = [0x60, 1, ...[vps, sps, pps].flatMap(nal => [0, 3, ...nal])];
  const frames = receive(
    [
      [list, 0],
      [[0x62, 1, 0x93, 0xaf], 0],
      [[0x62, 1, 0x53, 5], 0, true],
    ],
    {codec: 'h265', sets: []},
  );
  assert.deepEqual(unitsOf(frames), [[vps, sps, pps, [0x26, 1, 0xaf, 5]]]);
});

test('time runs on through the wrap, and recorded time counts from the request', () => {
  const frames = receive(
    [
      [KEY, -3600, true],
      [DELTA, 3600, true],
      [DELTA, 0, true],
    ],
    {replay: {fromMs: 5000, rtpScale: 2}},
  );
  assert.deepEqual(
    frames.map(({timeMs, recordedAt}) => [timeMs, recordedAt]),
    [
      [0, 5000],
      [80, 5160],
      [40, 5080],
    ],
  );
});

test("the replay extension gives a frame's time, and the end of the recording", () => {
  const packet = (hex, nal) =>
    Buffer.concat([Buffer.from(hex, 'hex'), Buffer.from(nal)]);
  const first = packet(
    '90606aaa085b444ce5ab1ddbabad0003ed00379d00000000a0000000',
    KEY,
  );
  assert.deepEqual(parseRtp(first).replay, {
    recordedAt: Date.parse('2026-01-01T00:00:29Z'),
    last: false,
  });
  const {frames, push} = createReceiver({replay: {fromMs: 0}});
  push(
    0,
    packet('90e06e469963859589bbf7f7abac0003ed003780e666666650000000', KEY),
  );
  assert.deepEqual(
    [frames[0].recordedAt, frames[1]],
    [Date.parse('2026-01-01T00:00:00.9Z'), 'end'],
  );
});

test('AAC comes several to a packet, across packets, or inside ADTS', () => {
  const adts = [0xff, 0xf1, 0x60, 0x40, 0x01, 0x1f, 0xfc, 9];
  const frames = receive(
    [
      [[0, 32, 0, 8, 0, 16, 1, 2, 3], 0, true],
      [[0, 16, 0, 24, 4, 5], 2048],
      [[0, 16, 0, 24, 6], 2048, true],
      [[0, 16, 0, 64, ...adts], 3072, true],
    ],
    {channel: 2},
  );
  assert.deepEqual(
    frames.map(({timeMs, data}) => [timeMs, ...data]),
    [
      [0, 1],
      [64, 2, 3],
      [128, 4, 5, 6],
      [192, 9],
    ],
  );
});

for (const size of [0, 60000]) {
  test(`an endless frame of ${size}-byte fragments is cut off at the limit`, () => {
    const {push} = createReceiver();
    const payload = Buffer.alloc(2 + size, 0x7c);
    assert.throws(
      () => {
        for (let sequence = 0; sequence < 70000; sequence++) {
          payload[1] = sequence === 0 ? 0x85 : 0x05;
          push(0, rtpPacket({sequence, payload}));
        }
      },
      {code: 'badReply'},
    );
  });
}

const REPLY = Buffer.from(
  'RTSP/1.0 200 OK\r\nCseq: 4 \r\nContent-Length: 5\r\n\r\n$body',
);
const STREAM = Buffer.concat([
  REPLY,
  ...[
    [SPS, 0],
    [[0x7c, 0x85, ...Array(10000).fill(0x88)], 0],
    [[0x7c, 0x45, 1], 0, true],
    [DELTA, 3600, true],
  ].flatMap(([payload, timestamp, marker], sequence) => [
    interleaved(0, rtpPacket({sequence, payload, timestamp, marker})),
    [
      Buffer.from('\r\n'),
      REPLY,
      interleaved(9, Buffer.of(1)),
      interleaved(2, rtpPacket({sequence, payload: [0, 16, 0, 8, 1]})),
    ][sequence],
  ]),
]);

const readAll = pieces => {
  const {frames, push} = createReceiver();
  pieces.forEach(
    createRtspReader({
      onPacket: push,
      onMessage: ({text}) => frames.push(text),
    }),
  );
  return frames;
};
// Positions favour the two ends, where the framing is; between them is one long packet.
const position = fc
  .integer({min: -200, max: 200})
  .map(at => (at + STREAM.length) % STREAM.length);

const failsByNameOrNotAtAll = action => {
  try {
    action();
  } catch (error) {
    assert.ok(error instanceof RecorderError, error);
  }
};

test('any split of the stream gives the same frames', () => {
  const whole = readAll([STREAM]);
  assert.deepEqual(
    whole.map(each => each.kind ?? each),
    ['$body', '$body', 'video', 'video', 'audio'],
  );
  assert.deepEqual(readAll([...STREAM].map(byte => Buffer.of(byte))), whole);
  fc.assert(
    fc.property(fc.array(position, {maxLength: 40}), cuts => {
      const edges = [0, ...cuts.sort((a, b) => a - b)];
      assert.deepEqual(
        readAll(
          edges.map((at, index) => STREAM.subarray(at, edges[index + 1])),
        ),
        whole,
      );
    }),
    SEEDED,
  );
});

test('a cut or garbled stream fails by name or not at all', () => {
  fc.assert(
    fc.property(
      fc.array(fc.tuple(position, fc.nat(255))),
      position,
      (changes, end) => {
        const bytes = Buffer.from(STREAM);
        changes.forEach(([at, byte]) => (bytes[at] = byte));
        failsByNameOrNotAtAll(() => readAll([bytes.subarray(0, end), bytes]));
      },
    ),
    SEEDED,
  );
  const endless = Buffer.from(`RTSP/1.0 200 OK\r\n${'A: b\r\n'.repeat(5000)}`);
  assert.throws(() => readAll([endless]), {code: 'badReply'});
});

test('no packet, however wrong, stops the next key frame', () => {
  const junk = fc.array(
    fc.tuple(
      fc.constantFrom(0, 1, 2),
      fc.constantFrom(0x80, 0x90, 0xa3),
      fc.uint8Array({maxLength: 40}),
    ),
  );
  fc.assert(
    fc.property(fc.constantFrom('h264', 'h265'), junk, (codec, packets) => {
      const {frames, push} = createReceiver({codec, replay: {fromMs: 0}});
      packets.forEach(([channel, flags, payload], sequence) =>
        push(channel, rtpPacket({sequence, payload}).fill(flags, 0, 1)),
      );
      const units =
        codec === 'h264'
          ? WHOLE_KEY
          : [0x40, 0x42, 0x44, 0x26].map(type => [type, 1, 0xc1]);
      frames.length = 0;
      units.forEach((payload, index) =>
        push(0, rtpPacket({sequence: 1000 + index, payload, marker: true})),
      );
      assert.ok(frames.at(-1).key);
    }),
    SEEDED,
  );
});

test('garbled SDP and XML fail by name or not at all', () => {
  const mixOf = (...parts) =>
    fc.array(fc.oneof(fc.constantFrom(...parts), fc.string()), {
      size: 'medium',
    });
  const lines = mixOf(
    'm=video 0 RTP/AVP 96',
    'm=audio 0 RTP/AVP 96',
    'm=',
    'a=rtpmap:96 H265',
    'a=rtpmap:96 mpeg4-generic/0',
    'a=fmtp:96 7',
    'a=fmtp:96 sprop-sps=;config=f',
    'a=control:1',
  );
  const tags = mixOf(
    '<a>',
    '</a>',
    '<b c="',
    '&#9999999;',
    '<![CDATA[',
    '<!DOCTYPE a [',
    '<__proto__>',
  );
  fc.assert(
    fc.property(lines, tags, (sdp, xml) => {
      assert.equal(
        readDescription({headers: {}, text: sdp.join('\n')}, '/a').path[0],
        '/',
      );
      failsByNameOrNotAtAll(() => parseXml(xml.join('')));
    }),
    SEEDED,
  );
  assert.throws(() => parseXml('<a><b>1</b>'), {code: 'badReply'});
});
