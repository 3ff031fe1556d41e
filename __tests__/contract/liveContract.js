// What every family does live: identity, streams, PTZ, alarms and its login.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {PASSWORD} from '../support/openRecorder.js';

const AWKWARD_PASSWORDS = [
  '',
  'x'.repeat(64),
  '비밀번호',
  ' spaced out ',
  'a%0Z@b?c#d/e:f{',
  'x%40y',
  '"<&>\'\\',
];
const REOLINK_LONGEST_PASSWORD = 31;
const WITHOUT_ALARM_OUTPUTS = ['reolink', 'uniview'];
const SIXTEEN = Array.from({length: 16}, (_, index) => index + 1);

export const liveContract = ({type, open}) => {
  test('each channel plays its own main and sub stream, with audio when asked', async t => {
    const {client, watch, outputsOf, until} = await open(t);
    const main = await client.liveStream(2, 'main', {audio: true});
    const sub = await client.liveStream(3, 'sub');
    for (const [id, channel, stream] of [
      [main, 2, 'main'],
      [sub, 3, 'sub'],
    ]) {
      const pictures = await watch(id, 10);
      assert.ok(pictures[0].key);
      for (const picture of pictures) {
        assert.deepEqual(
          [picture.channel, picture.stream, picture.live],
          [channel, stream, true],
        );
      }
    }
    await until(() => outputsOf(main)[0].sounds > 0);
    assert.equal(outputsOf(sub)[0].audio, null);
  });

  test('a dead channel says no signal, and the others play', async t => {
    const {client, watch, tile, until} = await open(t, {
      quirks: {deadChannels: [2]},
    });
    const dead = await client.liveStream(2, 'sub');
    await watch(await client.liveStream(3, 'sub'));
    await until(() => tile(dead).state === 'noSignal');
  });

  test('closing leaves nothing open at the recorder', async t => {
    const {client, recorder, watch, until} = await open(t);
    await watch(await client.liveStream(1, 'sub'));
    await client.liveStream(2, 'sub');
    await client.close();
    await until(() => Object.values(recorder.open).every(count => count === 0));
  });

  if (type === 'rtsp') {
    return;
  }

  test('connect reads what the recorder is', async t => {
    const {info, recorder} = await open(t, {timeZone: 'Asia/Seoul'});
    assert.ok(info.model.length > 0);
    assert.deepEqual(
      info.channels.map(({number}) => number),
      [1, 2, 3, 4],
    );
    assert.ok(info.channels[0].ptz);
    // DVRIP has no flag for it, so every channel offers PTZ.
    assert.equal(info.channels[3].ptz, type === 'xiongmai');
    if (type !== 'onvif') {
      assert.equal(info.channels[1].name, recorder.channel(2).name);
    }
    assert.equal(
      info.alarmOutputCount,
      WITHOUT_ALARM_OUTPUTS.includes(type) ? 0 : 4,
    );
    assert.equal(info.zone.offsetMinutes, 540);
  });

  test('a PTZ stop follows its move, even while the move is in flight', async t => {
    const {client, recorder} = await open(t, {quirks: {ptzDelayMs: 150}});
    const moves = [-1, 0, 1]
      .flatMap(pan => [-1, 0, 1].map(tilt => ({pan, tilt, zoom: 0})))
      .filter(({pan, tilt}) => pan || tilt)
      .concat([1, -1].map(zoom => ({pan: 0, tilt: 0, zoom})));
    for (const move of moves) {
      await Promise.all([client.ptz(2, move), client.ptz(2, 'stop')]);
    }
    const still = {pan: 0, tilt: 0, zoom: 0};
    await client.close();
    // ONVIF says stop in two ways, since some cameras ignore one.
    const isStop = entry => entry && !entry.pan && !entry.tilt && !entry.zoom;
    assert.deepEqual(
      recorder.ptzLog.filter(
        (entry, index, log) => !(isStop(entry) && isStop(log[index - 1])),
      ),
      moves.flatMap(move => [move, still]).map(move => ({channel: 2, ...move})),
    );
  });

  test('alarm outputs are switched and read back, and follow the recorder', async t => {
    const {client, recorder, until} = await open(t, {alarmOutputs: 2});
    if (WITHOUT_ALARM_OUTPUTS.includes(type)) {
      assert.deepEqual(await client.readAlarms(), []);
      return;
    }
    assert.deepEqual(await client.readAlarms(), [false, false]);
    assert.deepEqual(await client.setAlarm(1, true), [false, true]);
    assert.deepEqual(recorder.alarms, [false, true]);
    assert.deepEqual(await client.setAlarm(1, false), [false, false]);
    assert.deepEqual(recorder.alarms, [false, false]);
    for (const on of [true, false]) {
      await recorder.setAlarm(0, on);
      await until(async () => (await client.readAlarms())[0] === on);
    }
  });
};

export const loginContract = ({type, open}) => {
  test('awkward passwords log in unchanged, or the message says that they cannot', async t => {
    await Promise.all(
      AWKWARD_PASSWORDS.map(async password => {
        const {client, watch} = await open(t, {password, connect: false});
        if (type === 'reolink' && password.length > REOLINK_LONGEST_PASSWORD) {
          await assert.rejects(client.connect({password}), {
            code: 'badInput',
            details: {reason: 'password'},
          });
          return;
        }
        await client.connect({password});
        await watch(await client.liveStream(1, 'sub'), 1);
      }),
    );
  });

  test('a stale password costs one failed login, whatever the app goes through', async t => {
    const {client, recorder, tile, watch, until} = await open(t, {
      channels: 16,
      connect: false,
    });
    const openSixteen = async () => {
      const ids = await Promise.all(
        SIXTEEN.map(c => client.liveStream(c, 'sub')),
      );
      await until(() => ids.every(id => tile(id).state === 'authFailed'));
    };
    const refused = assert.rejects(client.connect({password: 'stale'}), {
      code: 'authFailed',
    });
    for (let trip = 0; trip < 3; trip++) {
      await client.suspend();
      await openSixteen();
    }
    await client.reconnect();
    await openSixteen();
    await refused;
    assert.equal(recorder.failedLogins, 1);

    await client.suspend();
    await client.connect({password: PASSWORD});
    await watch(await client.liveStream(1, 'sub'), 1);
  });

  test('a password changed under sixteen playing tiles costs one failed login', async t => {
    const {client, simulator, recorder, tile, watch, until} = await open(t, {
      channels: 16,
    });
    const ids = await Promise.all(
      SIXTEEN.map(c => client.liveStream(c, 'sub')),
    );
    await Promise.all(ids.map(id => watch(id, 15)));
    // It queues behind the tiles' own requests, none of which is then on its way.
    await client.readAlarms();
    recorder.password = 'changed';
    simulator.dropConnections();
    await until(() => ids.every(id => tile(id).state === 'authFailed'));
    await client.reconnect();
    assert.equal(recorder.failedLogins, 1);
  });

  for (const count of [1, 4, 9, 16]) {
    test(`a page of ${count} turned after the password changed costs two failed logins at most`, async t => {
      const {client, recorder, tile, watch, until} = await open(t, {
        channels: 2 * count,
        quirks: {keyFrameOnOpen: true},
        link: {roundTripMs: 20},
      });
      const openPage = async firstChannel => {
        const ids = await Promise.all(
          SIXTEEN.slice(0, count).map(c =>
            client.liveStream(firstChannel + c - 1, 'sub'),
          ),
        );
        await until(() => ids.every(id => tile(id).state !== 'connecting'));
        return ids;
      };
      const before = await openPage(1);
      await Promise.all(before.map(id => watch(id, 15)));
      // However lately the old password was accepted.
      await client.readAlarms();
      recorder.password = 'changed';
      before.forEach(client.closeStream);
      const ids = await openPage(count + 1);
      // DVRIP streams belong to a session that has logged in already.
      const state = type === 'xiongmai' ? 'playing' : 'authFailed';
      ids.forEach(id => assert.equal(tile(id).state, state));
      await client.reconnect();
      await client.close();
      assert.ok(recorder.failedLogins <= 2, `${recorder.failedLogins}`);
    });
  }
};
