// Remakes the README's screenshots from the running demo. Run `npm run build` first.
import {join} from 'node:path';
import {launchBrowser, openApp} from '../__tests__/support/browser.js';
import {watchFootage} from '../__tests__/support/shownFootage.js';
import {
  button,
  openVideoScreen,
  waitForChannels,
} from '../__tests__/support/videoPages.js';
import {DEMO_RECORDERS} from '../desktop/demo.js';
import {ROOT} from './run.js';

const now = Date.parse('2026-06-10T19:40Z');
const browser = await launchBrowser();
const {page, touch, close} = await openApp(browser, {
  recorders: DEMO_RECORDERS.map(recorder => ({
    ...recorder,
    now,
    timeZone: 'UTC',
  })),
  beforeLoad: watchFootage,
  deviceScaleFactor: 1.5,
  timezoneId: 'UTC',
});
const shoot = async name => {
  await page.waitForTimeout(800);
  await page.screenshot({path: join(ROOT, 'docs/images', `${name}.png`)});
};

await openVideoScreen(page, 'Car park', 'Live');
await button(page, '9-split').tap();
await waitForChannels(page, [1, 2, 3, 4, 5, 6, 7, 8, 9]);
await shoot('live');
await button(page, 'Back').tap();

await openVideoScreen(page, 'Shop', 'Search');
await page.getByText('Tap the timeline').waitFor();
const {x, y, width, height} = await page
  .getByLabel('Timeline', {exact: true})
  .boundingBox();
await touch.tap({x: x + width * 0.75, y: y + height / 2});
await waitForChannels(page, [1, 2, 3, 4]);
await shoot('search');
await button(page, 'Back').tap();
await shoot('devices');

await close();
await browser.close();
