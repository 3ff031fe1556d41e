// A save keeps what it has.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {at, framesOf, openScripted} from '../support/scriptedFootage.js';

const AN_HOUR = [[0, 3600]];

/** Starts a save, lets `meanwhile` act after 5.3 s, and gives the result with the file's times. */
const saveWith = async (options, request, meanwhile) => {
  const opened = await openScripted({files: AN_HOUR, ...options});
  const saving = opened.save(request);
  opened.timers.after(5300, () => meanwhile?.(opened));
  const result = await opened.timers.resultOf(saving);
  const pictures = opened.picturesIn();
  return {
    ...result,
    opened,
    pictures,
    times: pictures.map(({seconds}) => seconds),
  };
};

for (const [fault, meanwhile] of Object.entries({
  'a 1.6 s stall': ({recorder}) => recorder.stall(1600),
  'a 6 s stall': ({recorder}) => recorder.stall(6000),
  'a 32 s stall': ({recorder}) => recorder.stall(32000),
  'a dropped connection': ({recorder}) => recorder.drop(),
  'a restart': ({recorder}) => recorder.restart(10000, 5000),
  'a change of network': ({client}) => client.reconnect(),
})) {
  test(`${fault} near a file's end costs a save no frame`, async () => {
    const files = [
      [0, 8],
      [100, 200],
    ];
    const saved = await saveWith(
      {files, endsBySilence: true},
      {from: at(0), seconds: 12},
      meanwhile,
    );
    assert.deepEqual(saved.times, [...framesOf(0, 8), ...framesOf(100, 104)]);
    assert.deepEqual(
      saved.pictures.map(({showMs}) => showMs / 1000),
      framesOf(0, 12),
    );
    assert.deepEqual(
      [saved.start, saved.end, saved.seconds, saved.missing, saved.failure],
      [at(0), at(104), 12, [], null],
    );
  });
}

test('a recorder that stays away leaves a playable file, and the rest is missing', async () => {
  const saved = await saveWith({}, {from: at(0), seconds: 60}, ({recorder}) =>
    recorder.restart(Infinity),
  );
  assert.deepEqual(saved.times, framesOf(0, 5.2));
  assert.deepEqual(saved.missing, [
    {start: at(5.2), end: at(60), error: 'unreachable'},
  ]);
  assert.equal(saved.failure.code, 'unreachable');
});

for (const how of ['ended', 'leapt']) {
  test(`a damaged spot where the stream has ${how} is passed over, and listed`, async () => {
    const saved = await saveWith(
      {damaged: [[7, 14, how]]},
      {from: at(0), until: at(30)},
    );
    assert.deepEqual(saved.times, [...framesOf(0, 7), ...framesOf(14, 30)]);
    assert.deepEqual(saved.missing, [
      {start: at(6.8), end: at(14), error: 'unreadable'},
    ]);
    assert.deepEqual([saved.failure.code, saved.end], ['unreadable', at(30)]);
  });
}

test('a full disk keeps what fits', async () => {
  const saved = await saveWith(
    {freeBytes: 4000, sendsFast: true},
    {from: at(0), seconds: 600},
  );
  assert.ok(saved.seconds > 10);
  assert.deepEqual(saved.times, framesOf(0, saved.seconds));
  assert.deepEqual(saved.missing, [
    {start: at(saved.seconds), end: at(600), error: 'saveFailed'},
  ]);
});

test('closing the client keeps what has come; Cancel keeps nothing', async () => {
  const request = {from: at(0), seconds: 60};
  const saved = await saveWith({}, request, ({client}) => client.close());
  assert.deepEqual(
    [saved.times, saved.failure.code],
    [framesOf(0, 5.2), 'cancelled'],
  );

  const {
    client,
    recorder,
    save,
    saved: folder,
    last,
    pass,
  } = await openScripted({files: AN_HOUR});
  const refusal = assert.rejects(save(request), {code: 'cancelled'});
  await pass(30000);
  assert.ok(Math.abs(last('saveProgress').share - 0.5) < 0.02);
  await client.cancelSave('clip');
  await refusal;
  await pass(0);
  assert.deepEqual([folder.size, recorder.sources.size], [0, 0]);
});

test('where nothing was recorded, and where nothing can be read, there is no file', async () => {
  await assert.rejects(saveWith({}, {from: at(-60), until: at(-30)}), {
    code: 'noRecording',
  });
  await assert.rejects(
    saveWith({damaged: AN_HOUR}, {from: at(0), seconds: 60}),
    {code: 'unreadable'},
  );
  await assert.rejects(saveWith({}, {from: at(9), until: at(8)}), {
    code: 'badInput',
  });
});

test('a live save goes on after a dropped connection, and says where it broke', async () => {
  const saved = await saveWith({}, {seconds: 10}, ({recorder}) =>
    recorder.restart(3000),
  );
  assert.deepEqual(
    [saved.seconds, saved.times.length, saved.failure],
    [10, 50, null],
  );
  assert.deepEqual(
    saved.breaks.map(({start, end, error}) => [end - start > 3000, error]),
    [[true, 'unreachable']],
  );
});

for (const from of [at(0), undefined]) {
  test(`a picture every 16 s keeps its timing in a ${from ? 'recorded' : 'live'} save`, async () => {
    const {pictures, seconds} = await saveWith(
      {frameMs: 16000, gopFrames: 2},
      {from, seconds: 60},
    );
    assert.deepEqual(
      [pictures.map(({showMs}) => showMs), seconds],
      [[0, 16000, 32000, 48000], 60],
    );
  });
}

test('with a key frame 50 s early, the file says so and still reaches the time asked for', async () => {
  const {start, end, times} = await saveWith(
    {gopFrames: 300},
    {from: at(50), seconds: 5},
  );
  assert.deepEqual([start, end, times], [at(0), at(55), framesOf(0, 55)]);
});

test('a save runs as fast as the recorder sends, beside a playback that loses nothing', async () => {
  const {timers, play, save, shown, picturesIn} = await openScripted({
    files: AN_HOUR,
    sendsFast: true,
  });
  await play(0);
  await timers.resultOf(save({from: at(600), until: at(2400)}));
  assert.equal(picturesIn().length, 9000);
  assert.ok(timers.steadyNow() < 20000);
  assert.deepEqual(shown().slice(0, 80), framesOf(0, 16));
});

test('8x in reverse is key frames, each for its true share of the time', async () => {
  const {pictures} = await saveWith(
    {},
    {from: at(600), seconds: 1, speed: 8, reverse: true},
  );
  assert.deepEqual(
    pictures.map(({seconds, showMs}) => [seconds, showMs]),
    [
      [600, 0],
      [598, 250],
      [596, 500],
      [594, 750],
    ],
  );
});

for (const [name, request, times] of [
  ['2x', {speed: 2, seconds: 10}, framesOf(0, 20)],
  ['8x', {speed: 8, seconds: 20}, framesOf(0, 160, 2000)],
]) {
  test(`a stall does not thin a save at ${name}`, async () => {
    const opened = await openScripted({files: AN_HOUR});
    opened.timers.after(1000, () => opened.recorder.stall(3500));
    await opened.timers.resultOf(opened.save({from: at(0), ...request}));
    assert.deepEqual(
      opened.picturesIn().map(({seconds}) => seconds),
      times,
    );
  });
}

test("a second stall, on the way back to the first, is not a file's end", async () => {
  // A seek in whole seconds to the key frame at 7.2 s lands on the one before.
  const {timers, recorder, save, picturesIn, until} = await openScripted({
    files: [[0, 10]],
    gopFrames: 12,
  });
  const saving = save({from: at(0), seconds: 10});
  for (const seconds of [7.6, 5.2]) {
    await until(() => recorder.lastSent === seconds);
    recorder.stall(6000);
  }
  await timers.resultOf(saving);
  assert.deepEqual(
    picturesIn().map(({seconds}) => seconds),
    framesOf(0, 10),
  );
});

test("times that are estimated late do not cut a file's end off", async () => {
  const {times, notices} = await saveWith(
    {files: [[0, 19]], gopFrames: 50, estimatesTime: true},
    {from: at(17), seconds: 60},
    ({recorder}) => recorder.stall(6000),
  );
  assert.deepEqual([times, notices], [framesOf(10, 19), ['timeEstimated']]);
});

test('where files overlap, `end` is still that of the last picture', async () => {
  const files = [
    [0, 5],
    [2, 20, 1, 'event'],
  ];
  const {times, end} = await saveWith({files}, {from: at(0), until: at(8)});
  assert.deepEqual([times, end], [framesOf(0, 8), at(8)]);

  // The second file's key frames are not the first's, so a second is repeated.
  files[1][0] = 1;
  const other = await saveWith(
    {files, gopFrames: 15},
    {from: at(0), seconds: 8},
  );
  assert.deepEqual([other.times.at(-1), other.end], [6.8, at(7)]);
});

test('a save goes on in the background, and the logout waits for it', async () => {
  let logouts = 0;
  const {times, failure, opened} = await saveWith(
    {driver: {close: async () => logouts++}},
    {from: at(0), seconds: 20},
    ({client}) => client.suspend(),
  );
  await opened.pass(1000);
  assert.deepEqual([times, failure, logouts], [framesOf(0, 20), null, 1]);
});

test('a save that the phone froze for five minutes goes on from the same frame', async () => {
  const {times, failure} = await saveWith(
    {},
    {from: at(0), seconds: 20},
    ({client, timers, recorder}) => {
      client.suspend();
      timers.freeze(300000);
      recorder.drop();
    },
  );
  assert.deepEqual([times, failure], [framesOf(0, 20), null]);
});

for (const from of [at(0), undefined]) {
  test(`an outage before the first picture does not end a ${from ? 'recorded' : 'live'} save`, async () => {
    const {timers, recorder, save} = await openScripted({files: AN_HOUR});
    recorder.restart(6000);
    const {seconds, failure} = await timers.resultOf(save({from, seconds: 4}));
    assert.deepEqual([seconds, failure], [4, null]);
  });
}
