// Remakes the manual's pictures from the running demo. Run `npm run build` first.
import {join} from 'node:path';
import {
  centreOf,
  launchBrowser,
  openApp,
} from '../__tests__/support/browser.js';
import {createLoopbackLan} from '../__tests__/support/loopbackLan.js';
import {watchFootage} from '../__tests__/support/shownFootage.js';
import {
  button,
  openVideoScreen,
  waitForChannels,
} from '../__tests__/support/videoPages.js';
import {DEMO_RECORDERS} from '../desktop/demo.js';
import {ROOT} from './run.js';

const NOW = Date.parse('2026-06-10T19:40Z');
const ANIMATIONS_MS = 800;

const shoot = async (page, name) => {
  await page.waitForTimeout(ANIMATIONS_MS);
  await page.screenshot({path: join(ROOT, 'docs/images', `${name}.png`)});
};

const shootWatching = async ({page, touch}) => {
  await openVideoScreen(page, 'Car park', 'Live');
  await button(page, '9-split').tap();
  await waitForChannels(page, [1, 2, 3, 4, 5, 6, 7, 8, 9]);
  await shoot(page, 'live');
  await touch.doubleTap(await centreOf(page.getByTestId('tile-1')));
  await button(page, 'PTZ').tap();
  await waitForChannels(page, [1]);
  await shoot(page, 'single');
  await button(page, 'Back').tap();

  await openVideoScreen(page, 'Shop', 'Search');
  await button(page, 'Previous event').tap();
  await waitForChannels(page, [1, 2, 3, 4]);
  await shoot(page, 'search');
  await button(page, 'Save clip').tap();
  await button(page, 'Cancel').waitFor();
  await shoot(page, 'clip');
  await button(page, 'Cancel').tap();
  await button(page, 'Back').tap();
  await shoot(page, 'devices');
};

const shootAdding = async ({page}) => {
  await button(page, 'Add device').tap();
  await button(page, 'Find on this Wi-Fi').tap();
  await page.getByText('Choose your recorder').waitFor();
  await shoot(page, 'find');

  await page.getByRole('button', {name: /^Dahua \w/}).tap();
  await page.getByLabel('Password', {exact: true}).fill('wrong');
  await button(page, 'Test').tap();
  await page.getByLabel('Login, failed').waitFor();
  await shoot(page, 'test');
};

const browser = await launchBrowser();
const lan = createLoopbackLan();
const inApp = async (options, steps) => {
  const app = await openApp(browser, {
    beforeLoad: watchFootage,
    deviceScaleFactor: 1.5,
    timezoneId: 'UTC',
    ...options,
  });
  await steps(app).finally(app.close);
};

try {
  const recorders = DEMO_RECORDERS.map(recorder => ({
    ...recorder,
    now: NOW,
    timeZone: 'UTC',
  }));
  await inApp({recorders}, shootWatching);

  await lan.add({type: 'dahua', password: 'demo'});
  await lan.add({type: 'hikvision'});
  const {udp, sockets} = lan;
  await inApp({engineOptions: {udp, sockets}}, shootAdding);
} finally {
  await Promise.all([lan.close(), browser.close()]);
}
