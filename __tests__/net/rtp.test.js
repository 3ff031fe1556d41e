import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {RecorderError} from '../../src/core/RecorderError.js';
import {createRtspReader} from '../../src/net/rtsp/rtspReader.js';
import {readDescription} from '../../src/net/rtsp/sdp.js';
import {parseXml} from '../../src/net/xml.js';
import {
  DELTA,
  H265_KEY_FRAME,
  KEY,
  PPS,
  SPS,
  interleaved,
  rtpPacket,
} from '../support/rtpPackets.js';
import {createReceiver, receive} from '../support/rtpReceiving.js';
import {createVirtualTimers} from '../support/virtualTimers.js';

const SEEDED = {seed: 554, numRuns: 300};
const CODE = [0, 0, 0, 1];
const WHOLE_KEY = [SPS, PPS, KEY];

const SECOND_SLICE = [0x65, 0x40, 1];

const unitsOf = frames => frames.map(({nals}) => nals.map(nal => [...nal]));
const timesOf = frames => frames.map(({timeMs}) => timeMs);

const QUIRKS = {
  'a payload type that the SDP does not have': [[KEY, 0, true, {type: 105}]],
  'a sequence number that stands still': [
    [[0x7c, 0x85, 0x88], 0, false, {sequence: 0}],
    [[0x7c, 0x45, 0x84, 8], 0, true, {sequence: 0}],
  ],
  'a last fragment without its end bit': [
    [[0x7c, 0x85, 0x88], 0],
    [[0x7c, 0x05, 0x84, 8], 0, true],
    [DELTA, 3600],
  ],
  'a stream that opens in the middle of a unit': [
    [[0x7c, 0x45, 1, 2], 0, true],
    [KEY, 3600, true],
  ],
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
    [[24, 0, 5, ...SPS, 0, 4, ...PPS, 0, 4, ...KEY], 0, true],
  ],
  'units joined by start codes': [
    [[...SPS, ...CODE, ...PPS, ...CODE, ...KEY], 0, true],
  ],
  'a fragment that both starts and ends': [
    [[0x7c, 0xc5, 0x88, 0x84, 8], 0, true],
  ],
  'an empty fragment, and a change of type midway': [
    [[0x7c, 0x85, 0x88], 0],
    [[0x7c, 0x05], 0],
    [[0x7c, 0x41, 0x84, 8], 0, true],
  ],
  'a stray packet that takes a number': [
    [[0x7c, 0x85, 0x88], 0],
    [[1, 2], 9, true, {type: 50}],
    [[0x7c, 0x45, 0x84, 8], 0, true],
  ],
  'a stray packet that takes none': [
    [[0x7c, 0x85, 0x88], 0],
    [[1, 2], 9, true, {type: 50}],
    [[0x7c, 0x45, 0x84, 8], 0, true, {sequence: 65535}],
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
  const other = [0x67, 0x4d, 0x00, 0x28, 0xda];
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
  const frames = receive([
    [KEY, 0, true, at(1)],
    [SECOND_SLICE, 90, true, at(3)],
    [DELTA, 180, true, at(4)],
    [KEY, 270, true, at(5)],
  ]);
  assert.deepEqual(timesOf(frames), [0, 3]);
});

const [VPS, SPS_265, PPS_265, KEY_265] = H265_KEY_FRAME;
const sized = nal => [0, nal.length, ...nal];
const H265_PACKETS = [
  [[0x60, 1, ...[VPS, SPS_265, PPS_265].flatMap(sized)], 0],
  [[0x62, 1, 0x93, 0xaf], 0],
  [[0x62, 1, 0x53, 5], 0, true],
];

test('H.265 lists and fragments, with and without decoding order numbers', () => {
  const h265 = {codec: 'h265', sets: []};
  assert.deepEqual(unitsOf(receive(H265_PACKETS, h265)), [H265_KEY_FRAME]);
  const numbered = [
    [[0x60, 1, 9, 9, ...sized(VPS), 0, ...sized(SPS_265)], 0],
    [[0x44, 1, 9, 11, 0xc1], 0],
    [[0x62, 1, 0x93, 9, 12, 0xaf], 0],
    [[0x62, 1, 0x53, 5], 0, true],
  ];
  assert.deepEqual(
    unitsOf(receive(numbered, {...h265, hasOrderNumbers: true})),
    [H265_KEY_FRAME],
  );
});

test('a recorder whose SDP names the other codec', () => {
  assert.deepEqual(unitsOf(receive(H265_PACKETS)), [H265_KEY_FRAME]);
  const h264 = WHOLE_KEY.map(nal => [nal, 0, true]);
  assert.equal(receive(h264, {codec: 'h265', sets: []})[0].codec, 'h264');
});

test('Tapo C560WS and Haima: a marker on SEI ends a picture only after its slices', () => {
  const [prefix, suffix] = [0x4e, 0x50].map(type => [
    type,
    1,
    0xe5,
    1,
    7,
    0x80,
  ]);
  const frames = receive(
    [
      [prefix, 0, true],
      [KEY_265, 0],
      [suffix, 0, true],
    ],
    {codec: 'h265', sets: [VPS, SPS_265, PPS_265]},
  );
  assert.deepEqual(unitsOf(frames), [
    [VPS, SPS_265, PPS_265, prefix, KEY_265, suffix],
  ]);
});

test('markers that turn out to end slices cost one GOP, and no more', () => {
  const frames = receive([
    [KEY, 0, true],
    ...[DELTA, [0x41, 0x40, 1]].map(nal => [nal, 90, true]),
    [DELTA, 180, true],
    ...[KEY, SECOND_SLICE].map(nal => [nal, 270, true]),
    [DELTA, 360, true],
  ]);
  assert.deepEqual(timesOf(frames), [0, 1, 3]);
  assert.deepEqual(unitsOf(frames)[2], [...WHOLE_KEY, SECOND_SLICE]);
});

test('after the first, a frame is passed on with its last packet', () => {
  const {frames, push} = createReceiver();
  [KEY, DELTA, DELTA].forEach((payload, sequence) =>
    push(0, rtpPacket({sequence, payload, timestamp: sequence, marker: true})),
  );
  assert.equal(frames.length, 3);
});

test('a camera whose numbers skip between all pictures plays from its second GOP', () => {
  const frames = receive(
    Array.from({length: 15}, (_, index) => [
      index % 5 ? DELTA : KEY,
      index * 90,
      true,
      {sequence: index * 3},
    ]),
  );
  assert.deepEqual(timesOf(frames), [0, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14]);
});

test("Rubetek: audio on the video's channel, and in its sequence, is still audio", () => {
  const frames = receive([
    [[0x7c, 0x85, 0x88], 0],
    [[0, 16, 0, 8, 1], 0, true, {type: 97}],
    [[0x7c, 0x45, 0x84, 8], 0, true],
  ]);
  assert.deepEqual(
    frames.map(({kind}) => kind),
    ['audio', 'video'],
  );
});

test("a maker's own packets ahead of the video move neither its time nor its codec", () => {
  const frames = receive(
    [
      [VPS, 0, true, {type: 112}],
      [[1, 2], 90000, true, {type: 112}],
      [KEY, 9000000, true],
    ],
    {replay: {fromMs: 5000}},
  );
  assert.deepEqual(
    [unitsOf(frames), frames[0].recordedAt],
    [[WHOLE_KEY], 5000],
  );
});

test('live time is true at 1/16 fps and through a stall, and a jump of the clock takes none', async () => {
  const timers = createVirtualTimers();
  const {frames, push} = createReceiver({timers});
  let cameraMs = 0;
  // What passes here, and what passes by the camera's clock.
  const steps = [
    [0, 0],
    [16000, 16000],
    [40000, 16000],
    [0, 16000],
    [8000, 3600000],
    [40, -7200000],
    [40, 40],
  ];
  for (const [sequence, [waitMs, stepMs]] of steps.entries()) {
    await timers.advance(waitMs);
    cameraMs += stepMs;
    push(
      0,
      rtpPacket({
        sequence,
        payload: KEY,
        timestamp: cameraMs * 90,
        marker: true,
      }),
    );
  }
  assert.deepEqual(
    timesOf(frames),
    [0, 16000, 32000, 48000, 56000, 56040, 56080],
  );
});

test('Uniview: whole Unix seconds in the replay extension keep the counted time within them', () => {
  const second = Date.parse('2026-03-01T00:00:10Z') / 1000;
  const {frames, push, hasOwnTimes} = createReceiver({
    replay: {fromMs: (second - 3) * 1000},
  });
  assert.equal(hasOwnTimes(), false);
  [0, 0, 1, 1, 60].forEach((later, sequence) => {
    const extension = Buffer.from('abac000300000000ffffffffffffffff', 'hex');
    extension.writeUInt32BE(second + later, 4);
    const payload = [...extension, ...KEY];
    push(
      0,
      rtpPacket({
        sequence,
        payload,
        timestamp: sequence * 9000,
        marker: true,
      }).fill(0x90, 0, 1),
    );
  });
  assert.deepEqual(
    frames.map(({recordedAt}) => recordedAt - second * 1000),
    [0, 100, 1000, 1100, 60000],
  );
  assert.equal(hasOwnTimes(), true);
});

test('AAC in LATM, and as bare ADTS', () => {
  const sizesOf = frames => frames.map(({data}) => data.length);
  const latm = [
    [[0xff, 5, ...Array(200).fill(1)], 0],
    [[...Array(60).fill(1), 2, 1, 1], 0, true],
  ];
  assert.deepEqual(
    sizesOf(receive(latm, {channel: 2, encoding: 'MP4A-LATM'})),
    [260, 2],
  );
  const adts = [0xff, 0xf1, 0x60, 0x40, 0x01, 0x1f, 0xfc, 9];
  assert.deepEqual(sizesOf(receive([[adts, 0, true]], {channel: 2})), [1]);
});

test('however units are packed, marked and stamped, the pictures come out as they went in', () => {
  const habits = fc.record({
    sliceCounts: fc.array(fc.integer({min: 1, max: 3}), {minLength: 1}),
    packing: fc.constantFrom('single', 'fragments', 'list', 'joined'),
    marks: fc.constantFrom('last', 'none', 'all'),
    firstTimestamp: fc.integer(),
    ticksAPacket: fc.nat(1),
  });
  const PACKERS = {
    single: nals => nals,
    fragments: nals =>
      nals.flatMap(([header, ...body]) =>
        body.map((byte, at) => [
          (header & 0xe0) | 28,
          (at === 0 ? 0x80 : 0) |
            (at === body.length - 1 ? 0x40 : 0) |
            (header & 31),
          byte,
        ]),
      ),
    list: nals => [[24, ...nals.flatMap(sized)]],
    joined: nals => [nals.flatMap(nal => [...CODE, ...nal]).slice(4)],
  };
  fc.assert(
    fc.property(
      habits,
      ({sliceCounts, packing, marks, firstTimestamp, ticksAPacket}) => {
        const pictures = [
          [...WHOLE_KEY, SECOND_SLICE],
          ...sliceCounts.map(count => [
            DELTA,
            ...Array(count - 1).fill([0x41, 0x40, 1]),
          ]),
        ];
        // A picture without a marker of its own ends when the next one starts.
        const packets = [...pictures, [SPS]].flatMap((nals, number) =>
          PACKERS[packing](nals).map((payload, at, all) => [
            payload,
            firstTimestamp + number * 3600 + at * ticksAPacket,
            marks === 'all' || (marks === 'last' && at === all.length - 1),
          ]),
        );
        assert.deepEqual(unitsOf(receive(packets)), pictures);
      },
    ),
    SEEDED,
  );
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
  const unmarked = createReceiver({replay: {fromMs: Date.UTC(2026, 0)}});
  unmarked.push(0, first);
  unmarked.push(0, rtpPacket({sequence: 0x6aab, payload: DELTA}));
  assert.deepEqual(
    unmarked.frames.map(({recordedAt}) => recordedAt),
    [Date.parse('2026-01-01T00:00:29Z')],
  );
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
    [[0x7c, 0x85, 0x88, ...Array(10000).fill(0x84)], 0],
    [[0x7c, 0x45, 1], 0, true],
    [DELTA, 3600, true],
  ].flatMap(([payload, timestamp, marker], sequence) => [
    interleaved(0, rtpPacket({sequence, payload, timestamp, marker})),
    [
      Buffer.from('\r\n\xf3$\x1c\xe1$RT', 'latin1'),
      REPLY,
      interleaved(9, Buffer.of(1)),
      interleaved(
        2,
        rtpPacket({sequence, type: 97, payload: [0, 16, 0, 8, 1]}),
      ),
    ][sequence],
  ]),
]);

const readAll = pieces => {
  const {frames, push} = createReceiver();
  pieces.forEach(
    createRtspReader({
      onPacket: push,
      hasChannel: channel => channel < 4,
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

test('OMNY: packets written anywhere into a reply spoil neither', () => {
  const packet = interleaved(0, rtpPacket({sequence: 0x0d0a, payload: KEY}));
  const reply = Buffer.from(
    'RTSP/1.0 200 OK\r\nPublic: A, B\r\nContent-Length: 2\r\n\r\nok',
  );
  for (let at = 0; at <= reply.length; at++) {
    const read = [];
    createRtspReader({
      onPacket: (channel, bytes) => read.unshift(bytes.length),
      onMessage: ({headers, text}) => read.push(headers.public, text),
      hasChannel: () => false,
    })(
      Buffer.concat([
        reply.subarray(0, at),
        packet,
        packet,
        reply.subarray(at),
      ]),
    );
    assert.deepEqual(read, [16, 16, 'A, B', 'ok']);
  }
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
      const units = codec === 'h264' ? WHOLE_KEY : H265_KEY_FRAME;
      let sequence = 0;
      const pushKeyFrames = count => {
        for (let timestamp = 1; timestamp <= count; timestamp++) {
          for (const payload of units) {
            push(
              0,
              rtpPacket({
                sequence: sequence++,
                payload,
                timestamp,
                marker: true,
              }),
            );
          }
        }
      };
      pushKeyFrames(10);
      packets.forEach(([channel, flags, payload]) =>
        push(
          channel,
          rtpPacket({sequence: sequence++, payload}).fill(flags, 0, 1),
        ),
      );
      pushKeyFrames(2);
      assert.deepEqual([...frames.at(-1).nals.at(-1)], units.at(-1));
      assert.ok(frames.filter(({key}) => key).length > 10);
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
