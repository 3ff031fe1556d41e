// Live and Search at their fullest, on small phones with safe areas, in each language.
import {createRequire} from 'node:module';
import {test} from 'node:test';
import {skipWithoutBrowser as skip} from '../support/browser.js';
import {outOfSight, phoneHolder} from '../support/outOfSight.js';
import {until} from '../support/until.js';
import {button, openVideoScreen, shareBrowser} from '../support/videoPages.js';

const require = createRequire(import.meta.url);
const open = shareBrowser();

const PHONES = [
  {width: 568, height: 320, insets: {}},
  {width: 667, height: 375, insets: {left: 44, right: 44, bottom: 21}},
  {width: 375, height: 667, insets: {top: 44, bottom: 34}},
  {width: 360, height: 740, insets: {top: 24, bottom: 48}},
  {width: 320, height: 568, insets: {top: 20}},
];

for (const locale of ['en', 'ko', 'ja']) {
  test(
    `${locale}: no control is cut off, or lies on a picture`,
    {skip},
    async t => {
      const words = require(`../../src/locales/${locale}/video.json`);
      const {page, touch} = await open(t, {channels: 9, footage: []}, {locale});
      const hold = await phoneHolder(page);
      const tap = name => button(page, name).tap();
      // The other languages differ only in width, which the narrowest phones try.
      const phones = PHONES.filter(
        ({width}) => locale === 'en' || [320, 568].includes(width),
      );

      const isSeen = sign =>
        sign.waitFor({timeout: 1000}).then(
          () => true,
          () => false,
        );
      /** `sign` shows that the controls are up, which in landscape takes a tap. */
      const check = async sign => {
        await sign.waitFor();
        for (const phone of phones) {
          await hold(phone);
          let faults;
          await until(
            async () => {
              if (!(await isSeen(sign))) {
                await touch.tap({x: 200, y: 40});
                return false;
              }
              faults = await outOfSight(page, phone);
              return faults.length === 0 && sign.isVisible();
            },
            () => ({sign: `${sign}`, phone, faults}),
          );
        }
      };

      await openVideoScreen(page, 'Shop', words.live);
      await tap(words.singleView);
      await check(button(page, words.ptz));
      await tap(words.ptz);
      await check(button(page, 'Gate'));
      await tap(words.alarm);
      await check(page.getByRole('switch').first());
      await tap(words.lastMinute);
      await check(page.getByText(words.emptyDay));
      await tap(words.split.replace('{{layout}}', 9));
      await check(page.getByText(words.emptyDay));
    },
  );
}
