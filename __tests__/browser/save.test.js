// From the device list to a still and a clip in hand, in Chromium against the simulator.
import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import {DEMO_RECORDERS} from '../../desktop/demo.js';
import {readStamps} from '../../simulator/frameStamp.js';
import {FAMILIES} from '../../src/families/index.js';
import {centreOf, skipWithoutBrowser as skip} from '../support/browser.js';
import {readMp4} from '../support/mp4Samples.js';
import {stampIn, waitForFootage} from '../support/shownFootage.js';
import {
  button,
  openVideoScreen,
  shareBrowser,
  waitForChannels,
} from '../support/videoPages.js';

const open = shareBrowser();
const FRAME_MS = 40;
const KEY_FRAME_EVERY_MS = 2000;
// The app, the person, and Send.
const SHARE_SHEET_TAPS = 3;
const inSeoul = text => Date.parse(`${text}+09:00`);
const EVENT = {
  channel: 2,
  kind: 'event',
  startMs: inSeoul('2026-03-09T23:14:06'),
  endMs: inSeoul('2026-03-09T23:14:12'),
};
const LAST_NIGHT = {
  name: 'Shop: A/B',
  channels: 4,
  timeZone: 'Asia/Seoul',
  now: inSeoul('2026-03-10T09:00'),
  footage: [
    {startMs: inSeoul('2026-03-09T23:00'), endMs: inSeoul('2026-03-09T23:20')},
    EVENT,
  ],
};
const ELSEWHERE = {timezoneId: 'America/Los_Angeles'};

const timeIn = name => {
  const [, date, time] = /(\d{4}-\d\d-\d\d) (\d\d\.\d\d\.\d\d)/.exec(name);
  return inSeoul(`${date}T${time.replaceAll('.', ':')}`);
};
const wholeSecond = time => Math.floor(time / 1000) * 1000;

const downloadedBy = async (page, action) => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    action(),
  ]);
  const bytes = await readFile(await download.path());
  return {name: download.suggestedFilename(), bytes};
};

/** Runs in the page: notes which frame each JPEG is made from. */
const followStills = () => {
  const {toDataURL} = HTMLCanvasElement.prototype;
  window.stills = {};
  HTMLCanvasElement.prototype.toDataURL = function (...options) {
    const url = toDataURL.apply(this, options);
    window.stills[url.split(',')[1]] = this.footage.shown;
    return url;
  };
};

const saveStill = async page => {
  await page.evaluate(followStills);
  const {name, bytes} = await downloadedBy(page, () =>
    button(page, 'Save still').tap(),
  );
  const head = await page.evaluate(
    jpeg => window.stills[jpeg],
    bytes.toString('base64'),
  );
  const width = bytes.readUInt16BE(bytes.indexOf('ffc00011', 'hex') + 7);
  return {name, width, stamp: stampIn(head)};
};

const inSheet = (page, name) =>
  page.getByRole('dialog').getByRole('button', {name, exact: true});

const assertIsOfTheEvent = ({name, bytes}) => {
  const {info, video} = readMp4(bytes);
  const stamps = video.map(({data}) => readStamps(data)[0]);
  const [first, last] = [stamps[0], stamps.at(-1)];
  assert.deepEqual(
    stamps.map(({channel, stream, timeMs}) => [channel, stream, timeMs]),
    stamps.map((_, index) => [2, 'main', first.timeMs + index * FRAME_MS]),
  );
  assert.ok(first.key && first.timeMs <= EVENT.startMs);
  assert.ok(last.timeMs >= EVENT.endMs - FRAME_MS);
  assert.match(name, /^Shop_ A_B - CH2 .*\.mp4$/);
  assert.equal(timeIn(name), wholeSecond(first.timeMs));
  assert.deepEqual([info.isProgressive, info.isFragmented], [true, false]);
  return [first.timeMs, last.timeMs];
};

const recordingTypes = Object.keys(FAMILIES).filter(
  type => !FAMILIES[type].liveOnly,
);
for (const type of recordingTypes) {
  test(
    `${type}: last night's event in ten taps, and a still of it`,
    {skip},
    async t => {
      const recorder = {
        ...DEMO_RECORDERS.find(demo => demo.type === type),
        ...LAST_NIGHT,
        type,
      };
      const {page, touch} = await open(t, recorder, ELSEWHERE);
      await page.evaluate(() => {
        window.tapCount = 0;
        addEventListener('touchstart', () => window.tapCount++, true);
      });

      await openVideoScreen(page, LAST_NIGHT.name, 'Search');
      await button(page, 'Previous event').tap();
      await waitForFootage(page, ({tiles}) => tiles.some(({shown}) => shown));
      await button(page, 'Save clip').tap();
      await inSheet(page, 'Save clip').waitFor();
      const [start, end] = (await page.getByRole('dialog').innerText())
        .match(/\d\d:\d\d:\d\d/g)
        .map(time => inSeoul(`2026-03-09T${time}`));
      const [first, last] = assertIsOfTheEvent(
        await downloadedBy(page, () => inSheet(page, 'Save clip').tap()),
      );
      assert.ok(first <= start && first > start - KEY_FRAME_EVERY_MS);
      assert.equal(last, end - FRAME_MS);
      const tapCount = await page.evaluate(() => window.tapCount);
      t.diagnostic(`${tapCount} taps to the share sheet`);
      assert.ok(tapCount > 0 && tapCount + SHARE_SHEET_TAPS <= 10);

      await inSheet(page, 'Done').tap();
      await page.getByRole('dialog').waitFor({state: 'detached'});
      await button(page, 'Save clip').tap({trial: true});
      await touch.doubleTap(await centreOf(page.getByTestId('tile-2')));
      const isAlone = ({tiles}) =>
        tiles.length === 1 && tiles[0].shown?.stream === 'main';
      const {timeMs} = (await waitForFootage(page, isAlone)).tiles[0].shown;
      await button(page, 'Next frame').tap();
      const {tiles} = await waitForFootage(
        page,
        footage => footage.tiles[0].shown?.timeMs === timeMs + FRAME_MS,
      );
      const still = await saveStill(page);
      assert.deepEqual([still.stamp, still.width], [tiles[0].shown, 640]);
      assert.match(still.name, /^Shop_ A_B - CH2 .*\.jpg$/);
      assert.equal(timeIn(still.name), wholeSecond(still.stamp.timeMs));
    },
  );
}

test(
  'a live tile on the sub stream gives a still of the main stream, and goes back',
  {skip},
  async t => {
    const {page, recorder} = await open(
      t,
      {
        ...LAST_NIGHT,
        channels: 1,
        footage: [],
        device: {streamType: 'network'},
      },
      ELSEWHERE,
    );
    await openVideoScreen(page, LAST_NIGHT.name, 'Live');
    const {tiles} = await waitForChannels(page, [1]);
    assert.equal(tiles[0].shown.stream, 'sub');

    const {name, width, stamp} = await saveStill(page);
    assert.deepEqual([stamp.stream, stamp.live, width], ['main', true, 640]);
    // A recorder tells its clock in whole seconds.
    assert.ok(Math.abs(timeIn(name) - wholeSecond(stamp.timeMs)) <= 2000, name);
    await waitForFootage(
      page,
      footage =>
        footage.tiles[0].shown?.stream === 'sub' &&
        recorder.open.liveStreams === 1,
    );
  },
);

test(
  "a main stream that cannot be decoded gives the recorder's still, and says so",
  {skip},
  async t => {
    const {page} = await open(t, {channels: 1, quirks: {h265: 'main'}});
    await openVideoScreen(page, 'Shop', 'Live');
    await page.getByText(/H\.26[45]/).waitFor();
    const [{width, stamp}] = await Promise.all([
      saveStill(page),
      page.getByText('the recorder’s own still').waitFor(),
    ]);
    assert.deepEqual([width, stamp], [640, undefined]);
  },
);
