// What a search says of a recorder that grows, refuses or restarts.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {at, openScripted} from '../support/scriptedFootage.js';

const DATE = '2026-06-11';
const DAY = 86400;

test("today's list grows, and a past day's is not asked for again", async () => {
  const {client, timers, recorder, pass} = await openScripted({
    files: [[-DAY, 3600]],
    nowMs: at(60),
  });
  const endOf = async (date, options) =>
    (await timers.resultOf(client.segments(date, [1], options)))[0].end;
  await endOf('2026-06-10');
  assert.equal(await endOf(DATE), at(60));
  await pass(20000);
  await endOf('2026-06-10');
  assert.deepEqual([await endOf(DATE), recorder.searches.length], [at(80), 3]);
  await pass(2000);
  assert.equal(await endOf(DATE, {fresh: true}), at(82));
});

test('a channel whose search is refused is not an empty row', async () => {
  const {client, timers, play, status, pass} = await openScripted({
    files: [[0, 60]],
    forbiddenChannel: 2,
  });
  await assert.rejects(timers.resultOf(client.segments(DATE, [1, 2])), {
    code: 'forbidden',
  });
  await play(0, {channels: [1, 2]});
  await pass(2000);
  assert.deepEqual([status(1), status(2)], ['playing', 'forbidden']);
});

test('a disk that is starting is not an empty day, and a wiped one is believed in the end', async () => {
  const {client, timers, recorder, pass} = await openScripted({
    files: [[-DAY, 60]],
  });
  const search = date =>
    timers.resultOf(client.segments(date, [1], {fresh: true}));
  await search(DATE);
  recorder.restart(1000, 5000);
  await assert.rejects(search(DATE), {code: 'unreachable'});
  await pass(1500);
  await assert.rejects(search('2026-06-10'), {
    code: 'busy',
    details: {reason: 'disk'},
  });
  await pass(5000);
  assert.deepEqual(
    [(await search('2026-06-10')).length, await search('2026-06-09')],
    [1, []],
  );
  recorder.restart(0, Infinity);
  await assert.rejects(search(DATE), {code: 'busy'});
  await pass(130000);
  assert.deepEqual(await search(DATE), []);
});

test("without the recorder's clock, search and playback name that", async () => {
  const {client, timers, play, tile, pass} = await openScripted({
    files: [[0, 60]],
    hasNoClock: true,
  });
  const error = await timers
    .resultOf(client.segments(DATE, [1]))
    .catch(caught => caught);
  await play(0);
  await pass(1000);
  assert.deepEqual(
    [error.details.reason, tile().failure.reason],
    ['clock', 'clock'],
  );
});

test('the next and previous event are found over several channels and days', async () => {
  const {client, timers} = await openScripted({
    files: [
      [-20 * DAY, 5 * DAY],
      [-15 * DAY, -15 * DAY + 30, 1, 'event'],
      [100, 130, 2, 'event'],
      [130, 160, 2, 'event'],
      [50, 60, 3, 'event'],
      [3 * DAY, 3 * DAY + 30, 1, 'event'],
    ],
  });
  const find = (seconds, direction) =>
    timers.resultOf(client.findEvent(at(seconds), direction, [1, 2]));
  assert.deepEqual(await find(0, 'forward'), {
    channel: 2,
    start: at(100),
    end: at(160),
  });
  assert.equal((await find(100, 'forward')).start, at(3 * DAY));
  assert.equal((await find(100, 'reverse')).start, at(-15 * DAY));
  assert.equal(await find(3 * DAY, 'forward'), null);
});

test('events that a recorder lists apart join the row, and playback does not wait for them', async () => {
  let answer;
  const eventPeriods = () => new Promise(resolve => (answer = resolve));
  const {client, play, last, status, pass} = await openScripted({
    files: [[0, 3600]],
    driver: {eventPeriods},
  });
  const searching = client.segments(DATE, [1]);
  await play(0);
  await pass(1000);
  assert.deepEqual(
    [status(), last('searchProgress').segments.length],
    ['playing', 1],
  );
  answer([{startMs: at(5), endMs: at(9), kind: 'event'}]);
  assert.deepEqual(
    (await searching).map(({kind}) => kind),
    ['normal', 'event'],
  );
});
