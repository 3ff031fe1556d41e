// The Xiongmai driver against scripted firmware quirks.
import assert from 'node:assert/strict';
import {createServer as createHttpServer} from 'node:http';
import {createServer} from 'node:net';
import {describe, test} from 'node:test';
import {inspect} from 'node:util';
import {toAnnexB, videoClip} from '../../simulator/core/clips.js';
import {hashPassword} from '../../src/families/xiongmai/login.js';
import {
  createPacketReader,
  parsePayload,
} from '../../src/families/xiongmai/packets.js';
import {PASSWORD} from '../support/openDriver.js';
import {collectingSink, driverAgainst} from '../support/scriptedDevice.js';
import {until} from '../support/until.js';

const FIVE = Date.parse('2026-11-03T05:00Z');
const CLIP = videoClip({h265: 'main'}, 1, 'main');
const hex = text => Buffer.from(text, 'hex');
const localTime = ms =>
  new Date(ms).toISOString().slice(0, 19).replace('T', ' ');

const packet = (id, payload, [first, second] = [0, 0]) => {
  const header = Buffer.alloc(20);
  header.set([0xff], 0);
  header.set([first, second], 12);
  header.writeUInt16LE(id, 14);
  header.writeUInt32LE(payload.length, 16);
  return Buffer.concat([header, payload]);
};

const frame = (head, data) => {
  const header = hex(`${head}00000000`);
  header.writeUInt32LE(data.length, header.length - 4);
  return Buffer.concat([header, data]);
};

/** An H.265 key frame stamped 03:04:00 and this many seconds. */
const keyFrame = seconds => {
  const stamp = Buffer.alloc(4);
  stamp.writeUInt32LE(
    0x6ac63100 + (Math.floor(seconds / 60) << 6) + (seconds % 60),
  );
  const units = [...CLIP.parameterSets, ...CLIP.pictures[0].slices];
  return frame(`000001fc0319f087${stamp.toString('hex')}`, toAnnexB(units));
};
const DELTA = frame('000001fd', toAnnexB(CLIP.pictures[1].slices));
const NOT_VIDEO = frame('000001fd', hex('00000001110178'));
const SOUND = Buffer.concat([hex('000001fa0a024001'), Buffer.alloc(320)]);

const USUAL = {
  Login: ({send}) => send({Ret: 100, SessionID: '0x57', AliveInterval: 20}),
  SystemInfo: ({give}) =>
    give({HardWare: 'NBD', DigChannel: 2, AlarmOutChannel: 2}),
  OPTimeQuery: ({give}) => give(localTime(Date.now())),
  ...Object.fromEntries(
    ['', 'KeepAlive', 'Claim', 'Start', 'Stop'].map(name => [
      name,
      ({give}) => give(),
    ]),
  ),
};

/** `script` answers by a stream's action, else by the request's name. The rest is refused as unknown. */
const start = async (t, script, {connect = true} = {}) => {
  const heard = [];
  const server = createServer(socket =>
    socket.on(
      'data',
      createPacketReader(({id, payload}) => {
        const {Name = 'Login', [Name]: value} = parsePayload(payload);
        const key = value?.Action ?? Name;
        const send = body =>
          socket.write(packet(id + 1, Buffer.from(JSON.stringify(body))));
        const give = answer => send({Ret: 100, [Name]: answer});
        heard.push({key, id, value, socket});
        (script[key] ?? USUAL[key] ?? (() => send({Ret: 607})))({
          id,
          value,
          socket,
          send,
          give,
          stream,
        });
      }),
    ),
  );
  const all = key => heard.filter(each => each.key === key);
  const stream = (id, ...frames) =>
    all('Claim')
      .at(-1)
      .socket.write(packet(id, Buffer.concat(frames)));
  const driver = await driverAgainst(t, 'xiongmai', server);
  return {driver, heard, all, facts: connect && (await driver.connect())};
};

const refuses =
  Ret =>
  ({send}) =>
    send({Ret});
const silence = () => {};
const SEGMENT = {
  startMs: FIVE,
  endMs: FIVE + 3600000,
  file: {
    name: 'a.h264',
    begin: localTime(FIVE),
    end: localTime(FIVE + 3600000),
  },
};

describe('Xiongmai driver', {concurrency: true}, () => {
  for (const [Ret, code] of [
    [106, 'authFailed'],
    [203, 'authFailed'],
    [205, 'lockedOut'],
  ]) {
    test(`login refusal ${Ret} is ${code}, is not repeated, and shows no secret`, async t => {
      const {driver, all} = await start(
        t,
        {Login: refuses(Ret)},
        {connect: false},
      );
      const error = await driver.connect().catch(thrown => thrown);
      await assert.rejects(
        driver.openLive({channel: 1, stream: 'sub'}, collectingSink()),
        {code},
      );
      assert.deepEqual([error.code, all('Login').length], [code, 1]);
      assert.doesNotMatch(
        inspect(error),
        new RegExp(`${PASSWORD}|${hashPassword(PASSWORD)}`),
      );
    });
  }

  test('a web port is the wrong type, and an encrypted login is unsupported firmware', async t => {
    const web = await driverAgainst(t, 'xiongmai', createHttpServer());
    await assert.rejects(web.connect(), {code: 'wrongType', message: /34567/});
    const {driver} = await start(
      t,
      {Login: ({socket}) => socket.write(packet(1001, hex('8f3aa1')))},
      {connect: false},
    );
    const {code, details} = await driver.connect().catch(error => error);
    assert.deepEqual([code, details.reason], ['unsupported', 'firmware']);
  });

  test('connect outlives a setting that is never answered, and joins a reply in parts', async t => {
    const titles = Buffer.from(
      JSON.stringify({Ret: 100, ChannelTitle: ['정문', 'Yard', 'Spare']}),
    );
    const {facts} = await start(t, {
      'General.Location': silence,
      ChannelTitle: ({socket}) => {
        socket.write(packet(1049, titles.subarray(0, 29), [2, 0]));
        socket.write(packet(1049, titles.subarray(29), [2, 1]));
      },
    });
    assert.deepEqual(
      facts.channels.map(({name}) => name),
      ['정문', 'Yard'],
    );
  });

  test('the session is kept alive, renewed when the recorder forgets it, and logged out', async t => {
    const calendars = [refuses(105), ({give}) => give({Mask: 5}), refuses(607)];
    const {driver, all} = await start(t, {
      Login: ({send}) => send({Ret: 100, SessionID: '0x57', AliveInterval: 1}),
      OPSCalendar: call => calendars.shift()(call),
    });
    await until(() => all('KeepAlive').length > 0);
    const days = () => driver.days({channel: 1, month: '2026-11'});
    assert.deepEqual(await days(), ['2026-11-01', '2026-11-03']);
    await assert.rejects(days(), {code: 'unsupported'});
    await driver.close();
    await until(() => all('').length > 0);
    assert.deepEqual([all('Login').length, all('')[0].id], [2, 1002]);
  });

  test('a search pages by 64, and finds the file that began before the range', async t => {
    const entry = (startMs, endMs) => ({
      BeginTime: localTime(startMs),
      EndTime: localTime(endMs),
      FileName: `${startMs}[R].h264`,
    });
    const files = [
      entry(FIVE - 7000000, FIVE - 3600000),
      entry(FIVE - 3600000, FIVE + 60000),
      ...Array.from({length: 150}, (_, at) =>
        entry(FIVE + (at + 1) * 60000, FIVE + (at + 2) * 60000),
      ),
    ];
    const {driver, all} = await start(t, {
      OPFileQuery: ({value, give, send}) =>
        value.Channel === 0
          ? give(
              files
                .filter(({BeginTime}) => BeginTime >= value.BeginTime)
                .slice(0, 64),
            )
          : send({Ret: 119}),
    });
    const range = {startMs: FIVE, endMs: FIVE + 36000000};
    const segments = await driver.segments({channel: 1, ...range});
    assert.deepEqual(
      segments.map(({file}) => file.name),
      files.slice(1).map(({FileName}) => FileName),
    );
    assert.equal(all('OPFileQuery').length, 3);
    assert.deepEqual(await driver.segments({channel: 2, ...range}), []);
  });

  test('live finds the old name of the sub stream, drops the private block, and has audio', async t => {
    const {driver, all} = await start(t, {
      Claim: ({value, send}) =>
        send({Ret: value.Parameter.StreamType === 'Extra' ? 100 : 103}),
      Start: ({stream}) =>
        stream(
          1412,
          DELTA.subarray(3),
          DELTA,
          keyFrame(0),
          NOT_VIDEO,
          DELTA,
          SOUND,
        ),
    });
    const sink = collectingSink();
    const source = await driver.openLive(
      {channel: 2, stream: 'sub', audio: true},
      sink,
    );
    assert.deepEqual(source.audio, {
      codec: 'pcmu',
      sampleRate: 8000,
      channels: 1,
    });
    assert.deepEqual(
      sink.frames.map(({kind, timeMs}) => [kind, timeMs]),
      [
        ['video', 0],
        ['video', 40],
        ['audio', 40],
      ],
    );
    await source.close();
    await until(() => all('Stop').length === 1);
    assert.deepEqual([all('Login').length, sink.ends], [1, []]);
  });

  for (const [what, script, code] of [
    [
      'a connection beyond the limit',
      {Claim: ({socket}) => socket.destroy()},
      'busy',
    ],
    ['a camera that is not connected', {Claim: refuses(121)}, 'noSignal'],
    [
      'MPEG-4',
      {Start: ({stream}) => stream(1412, keyFrame(0).fill(1, 4, 5))},
      'unsupportedCodec',
    ],
  ]) {
    test(`${what} is ${code}, and only a started stream is stopped`, async t => {
      const {driver, all} = await start(t, script);
      await assert.rejects(
        driver.openLive({channel: 1, stream: 'main'}, collectingSink()),
        {code},
      );
      await driver.readAlarms();
      assert.equal(all('Stop').length, all('Start').length);
    });
  }

  test('playback corrects the camera’s clock and drops frames from before the seek, with no control answered', async t => {
    const {driver, heard} = await start(t, {
      Start: ({stream}) => stream(1422, keyFrame(37), DELTA),
      Pause: ({stream}) =>
        stream(1422, keyFrame(39), DELTA, DELTA.subarray(0, 10)),
      Locate: silence,
      Continue: ({stream}) => stream(1422, keyFrame(37 + 1686), DELTA),
      Fast: ({stream}) => stream(1423),
      Stop: silence,
    });
    const sink = collectingSink();
    const request = {
      channel: 2,
      segment: SEGMENT,
      fromMs: FIVE + 1688000,
      speed: 4,
    };
    const source = await driver.openPlayback(request, sink);
    await until(() => sink.ends.length > 0);
    await source.close();
    await until(() => heard.at(-1).key === 'Stop');
    assert.deepEqual(
      [sink.frames.map(({recordedAt}) => recordedAt - FIVE), sink.ends],
      [[1686000, 1686040], [undefined]],
    );
    assert.deepEqual(
      heard
        .filter(({id}) => id === 1420 || id === 1424)
        .map(
          ({key, value}) =>
            `${key} ${value.StartTime.slice(14)} ${value.Parameter.Value}`,
        ),
      [
        'Claim 00:00 0',
        'Start 00:00 0',
        'Pause 00:00 0',
        'Locate 28:08 0',
        'Continue 00:00 0',
        'Fast 00:00 3',
        'Stop 00:00 0',
      ],
    );
  });

  test('cancelling a playback that has sent nothing yet gives its slot back', async t => {
    const controller = new AbortController();
    const {driver, all} = await start(t, {Start: () => controller.abort()});
    const request = {
      channel: 1,
      segment: SEGMENT,
      fromMs: FIVE,
      signal: controller.signal,
    };
    await assert.rejects(driver.openPlayback(request, collectingSink()), {
      code: 'cancelled',
    });
    await until(
      () => all('Stop').length === 1 && all('Claim')[0].socket.destroyed,
    );
  });

  test('PTZ stops each move by its own command, though nothing is answered', async t => {
    const {driver, all} = await start(t, {OPPTZControl: silence});
    for (const [pan, tilt, zoom] of [
      [-1, 1, 0],
      [0, 0, 1],
      [0, 0, 0],
    ]) {
      await driver.ptz({channel: 1, pan, tilt, zoom});
    }
    await until(() => all('OPPTZControl').length === 4);
    assert.deepEqual(
      all('OPPTZControl').map(
        ({value}) => `${value.Command} ${value.Parameter.Preset}`,
      ),
      [
        'DirectionLeftUp 65535',
        'DirectionLeftUp -1',
        'ZoomTile 65535',
        'ZoomTile -1',
      ],
    );
  });

  test('switching off restores the owner’s setting, or AUTO if there was none', async t => {
    const output = (AlarmOutType, AlarmOutStatus) => ({
      AlarmOutType,
      AlarmOutStatus,
    });
    let outputs = [output('AUTO', 'CLOSE'), output('MANUAL', 'OPEN')];
    const {driver} = await start(t, {
      'Alarm.AlarmOut': ({value, give}) => give((outputs = value ?? outputs)),
      WorkState: ({give}) => give({AlarmState: {AlarmOut: '0x00000000'}}),
    });
    await Promise.all([driver.setAlarm(0, true), driver.setAlarm(1, false)]);
    assert.deepEqual(await driver.readAlarms(), [true, false]);
    await driver.setAlarm(0, false);
    assert.deepEqual(outputs, [
      output('AUTO', 'CLOSE'),
      output('AUTO', 'OPEN'),
    ]);
  });

  test('a still comes bare or in a picture frame, over several packets', async t => {
    const jpeg = Buffer.concat([
      hex('ffd8'),
      Buffer.alloc(300, 7),
      hex('ffd9'),
    ]);
    const {driver} = await start(t, {
      OPSNAP: ({value: {Channel}, socket}) => {
        const bytes = Channel ? frame('000001fe0000000000000000', jpeg) : jpeg;
        socket.write(packet(1561, bytes.subarray(0, 100)));
        socket.write(packet(1561, bytes.subarray(100)));
      },
    });
    for (const channel of [1, 2]) {
      assert.deepEqual(Buffer.from(await driver.still({channel})), jpeg);
    }
  });
});
