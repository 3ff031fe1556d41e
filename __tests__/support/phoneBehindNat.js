// Runs inside the phone's namespace. One browser profile uploads an entry; a
// second downloads it, is asked for the password, and watches. Prints what it saw.
import {startAddressBook} from '../../services/address-book/index.js';
import {planReplace} from '../../src/addressBook/merge.js';
import {createEmptyList} from '../../src/devices/listEdits.js';
import {nodeUdp} from '../../node/udp.js';
import {launchBrowser, openApp} from './browser.js';
import {RECORDER_HOUR} from './natBed.js';
import {showList} from './showList.js';
import {waitForFootage, watchFootage} from './shownFootage.js';
import {openVideoScreen} from './videoPages.js';

const PATIENCE_MS = 60000;
const entry = {
  name: 'Shop',
  groupName: 'General',
  streamType: 'auto',
  ...JSON.parse(process.argv[2]),
};

const addressBook = await startAddressBook({database: ':memory:'});
const bookUrl = process.argv[3] ?? addressBook.url;
// The only certificate in this namespace is the test bed's own.
const browser = await launchBrowser(['--ignore-certificate-errors']);

const tap = (scope, name) =>
  scope.getByRole('button', {name, exact: true}).last().tap();

const openProfile = async (how, prepare) => {
  const app = await openApp(browser, {
    beforeLoad: watchFootage,
    engineOptions: {udp: nodeUdp},
  });
  const {page} = app;
  page.setDefaultTimeout(PATIENCE_MS);
  await prepare?.(page);
  await page.getByRole('tab', {name: 'Address Book'}).tap();
  await page.getByLabel('Server').fill(bookUrl);
  await page.getByLabel('E-mail').fill('owner@example.com');
  await page.getByLabel('Account password').fill('an account password');
  if (how === 'Sign up') {
    await tap(page, 'Create an account');
  }
  await tap(page, how);
  return app;
};

const watchFour = (page, live) =>
  waitForFootage(
    page,
    ({tiles}) =>
      tiles.length === 4 &&
      tiles.every(
        ({first, shown}) => shown?.live === live && shown.timeMs > first.timeMs,
      ),
    PATIENCE_MS,
  );
const summary = ({text, tiles}) => ({
  text,
  channels: tiles.map(({shown}) => shown.channel),
});

const first = await openProfile('Sign up', page =>
  showList(page, planReplace(createEmptyList(), {entries: [entry]}).list),
);
await tap(first.page, 'Upload');
await first.page.getByText('List uploaded').waitFor();
await first.close();

const second = await openProfile('Sign in');
const {page, touch} = second;
await tap(page, 'Download');
await tap(page, 'Replace');
await tap(
  page.getByRole('dialog').filter({hasText: 'this phone’s list?'}),
  'Replace',
);
await page.getByText('List downloaded').waitFor();
await page.getByRole('tab', {name: 'Devices'}).tap();
await openVideoScreen(page, 'Shop', 'Live');
await page.getByText('Enter the password').waitFor();
await page.getByLabel('Password', {exact: true}).fill(process.env.DVR_PASSWORD);
await tap(page, 'Connect');
const live = summary(await watchFour(page, true));

await tap(page, 'Back');
await openVideoScreen(page, 'Shop', 'Search');
await page.getByText('Tap the timeline').waitFor();
const {x, y, width, height} = await page
  .getByLabel('Timeline', {exact: true})
  .boundingBox();
await touch.tap({x: x + (width * (RECORDER_HOUR - 1)) / 24, y: y + height / 2});
const playback = summary(await watchFour(page, false));

console.log(
  JSON.stringify({live, playback, errors: second.pageErrors.map(String)}),
);
await second.close();
await browser.close();
await addressBook.close();
