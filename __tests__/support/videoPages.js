// Steps that the browser tests of Live and Search share.
import assert from 'node:assert/strict';
import {after, before} from 'node:test';
import {launchBrowser, openApp, skipWithoutBrowser} from './browser.js';
import {waitForFootage, watchFootage} from './shownFootage.js';

export const button = (page, name) =>
  page.getByRole('button', {name, exact: true});

/** Selects a device in the list and opens its 'Live' or 'Search' screen. */
export const openVideoScreen = async (page, deviceName, screen) => {
  const row = page.getByRole('button', {name: `${deviceName},`});
  if ((await row.getAttribute('aria-expanded')) !== 'true') {
    await row.tap();
  }
  await button(page, screen).tap();
};

/** Waits until exactly these channels are on screen, each showing its own footage. */
export const waitForChannels = (page, channels) =>
  waitForFootage(
    page,
    ({tiles}) =>
      tiles.map(({shown}) => shown?.channel).join() === channels.join() &&
      tiles.every(
        ({channel, shown, label}) =>
          channel === shown.channel && label.endsWith('Playing'),
      ),
  );

/**
 * Starts one Chromium for a test file. The result, `open(t, recorder, options)`,
 * opens the app with one ONVIF recorder, "Shop", and closes it with the test.
 */
export const shareBrowser = flags => {
  let browser;
  before(async () => {
    browser = skipWithoutBrowser ? null : await launchBrowser(flags);
  });
  after(() => browser?.close());

  return async (t, recorder, options) => {
    const app = await openApp(browser, {
      recorders: recorder
        ? [{name: 'Shop', type: 'onvif', channels: 16, ...recorder}]
        : [],
      beforeLoad: watchFootage,
      ...options,
    });
    app.page.setDefaultTimeout(60000);
    t.after(async () => {
      await app.close();
      assert.deepEqual(app.pageErrors, []);
    });
    return {...app, recorder: app.simulators[0]?.recorder};
  };
};
