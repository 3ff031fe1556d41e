// A search that waits for the login, and one that comes in pages.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {FAMILIES} from '../../src/families/index.js';
import {openDriver} from '../support/openDriver.js';
import {openRecorder, PASSWORD} from '../support/openRecorder.js';
import {until} from '../support/until.js';

const TYPES = Object.keys(FAMILIES).filter(type => !FAMILIES[type].liveOnly);
const TODAY = '2026-06-10';
const MIDNIGHT = Date.parse(TODAY);
const EVENING = {timeZone: 'UTC', now: MIDNIGHT + 20 * 3600000};
const files = count =>
  Array.from({length: count}, (_, index) => ({
    startMs: MIDNIGHT + index * 60000,
    endMs: MIDNIGHT + index * 60000 + 30000,
  }));
const spans = segments =>
  segments.map(({start, end}) => ({startMs: start, endMs: end}));

/** Logs in as Search does. `asked` has each request's name or address. */
const openSearch = async (t, {password = PASSWORD, ...options}) => {
  const opened = await openRecorder(t, {
    ...EVENING,
    footage: files(3),
    connect: false,
    ...options,
  });
  const asked = [];
  opened.recorder.on('request', ({target, body}) =>
    asked.push(target ?? body.Name),
  );
  const connecting = opened.client.connect({password});
  opened.client.prepareSearch([1, 2, 9]);
  return {...opened, asked, connecting};
};

describe('a search that waits for the login', {concurrency: 3}, () => {
  for (const type of TYPES) {
    test(`${type}: finds today, and the recorder’s facts are the same`, async t => {
      const {client, recorder, connecting} = await openSearch(t, {type});
      const info = await connecting;
      assert.deepEqual(spans(await client.segments(TODAY, [2])), files(3));
      const {channels, alarmOutputCount} = await client.connect();
      assert.deepEqual(
        [info.channels, info.alarmOutputCount],
        [channels, alarmOutputCount],
      );
      await until(() => recorder.open.searches === 0);
    });

    test(`${type}: a stale password costs one refusal`, async t => {
      const {client, recorder, connecting} = await openSearch(t, {
        type,
        password: 'stale',
      });
      await assert.rejects(connecting, {code: 'authFailed'});
      await client.prepareSearch([1]);
      await client.close();
      assert.equal(recorder.failedLogins, 1);
    });
  }

  test('Xiongmai asks for files before names, and once for each channel that exists', async t => {
    const {client, asked, connecting} = await openSearch(t, {type: 'xiongmai'});
    await connecting;
    await client.segments(TODAY, [1, 2]);
    assert.deepEqual(asked.slice(-4), [
      'OPFileQuery',
      'OPFileQuery',
      'ChannelTitle',
      'NetWork.ChnStatus',
    ]);
  });

  test('Xiongmai never lists the slots that were empty last time', async t => {
    const {events, connecting} = await openSearch(t, {
      type: 'xiongmai',
      channels: [1, 2, 4],
      device: {channelCount: 3},
    });
    await connecting;
    const {info} = events.find(({type}) => type === 'info');
    assert.deepEqual(
      info.channels.map(({number}) => number),
      [1, 2, 4],
    );
  });

  test('in the background it causes no second login', async t => {
    const {client, dialled, connecting} = await openSearch(t, {
      type: 'xiongmai',
    });
    await Promise.all([client.suspend(), connecting]);
    await nextTurn();
    assert.equal(dialled.length, 1);
  });

  test('Dahua destroys the finder of a search that never comes', async t => {
    const {driver, recorder} = await openDriver(t, {
      type: 'dahua',
      connect: false,
    });
    await driver.connect({isSearchWaiting: () => true});
    await until(() => recorder.peak.searches === 1);
    await driver.close();
    assert.equal(recorder.open.searches, 0);
  });
});

for (const type of ['hikvision', 'dahua', 'xiongmai']) {
  test(`${type}: a long search reports its first page before it ends`, async t => {
    const footage = files(150);
    const {client, events} = await openRecorder(t, {type, ...EVENING, footage});
    assert.deepEqual(spans(await client.segments(TODAY, [2])), footage);
    const {channel, date, segments} = events.find(
      event => event.type === 'searchProgress',
    );
    assert.deepEqual(
      [channel, date, spans(segments)],
      [2, TODAY, footage.slice(0, type === 'dahua' ? 100 : 64)],
    );
  });
}
