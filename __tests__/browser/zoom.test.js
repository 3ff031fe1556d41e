// Pinch and pan in single view, by real touches.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {centreOf, skipWithoutBrowser as skip} from '../support/browser.js';
import {until} from '../support/until.js';
import {
  openVideoScreen,
  shareBrowser,
  waitForChannels,
} from '../support/videoPages.js';

const open = shareBrowser();

const isNear = (a, b) => Math.abs(a - b) < 4;

test(
  'a pinch zooms where the fingers are, even if the first has drifted, and a pan stops at the picture',
  {skip},
  async t => {
    const {page, touch} = await open(t, {
      channels: 2,
      device: {streamType: 'network'},
    });
    await openVideoScreen(page, 'Shop', 'Live');
    await waitForChannels(page, [1, 2]);
    await touch.doubleTap(await centreOf(page.getByTestId('tile-1')));
    await waitForChannels(page, [1]);

    let seen;
    /** The grid's box, and that of the picture within its canvas. */
    const boxesOnce = isReady =>
      until(
        async () => {
          const grid = await page.getByTestId('video-grid').boundingBox();
          const {x, y, width, height} = await page
            .locator('canvas')
            .last()
            .boundingBox();
          const top = y + (height - (width * 9) / 16) / 2;
          seen = {grid, picture: {x, y: top, width}};
          return isReady(seen) && seen;
        },
        () => seen,
      );

    const {y} = await centreOf(page.getByTestId('video-grid'));
    const at = x => ({x, y});
    await touch.down(at(290));
    await touch.move([[at(290), at(250)]], 4);
    await boxesOnce(({picture}) => picture.x < 0);
    await touch.down(at(250), at(270));
    await touch.move(
      [
        [at(250), at(170)],
        [at(270), at(350)],
      ],
      40,
    );
    await touch.up();
    await page.getByText(/^Zoom [2-4]/).waitFor();
    await boxesOnce(({grid, picture}) =>
      isNear(((260 - picture.x) * grid.width) / picture.width, 260),
    );
    assert.equal(await page.getByText('1/2').count(), 1);

    for (let drags = 0; drags < 5; drags++) {
      await touch.drag([
        {x: 100, y: y - 80},
        {x: 260, y: y + 80},
      ]);
    }
    // A picture that is still lower than the grid stays in its middle.
    await boxesOnce(({grid, picture}) => {
      const spare = Math.max(0, grid.height - (picture.width * 9) / 16);
      return isNear(picture.x, grid.x) && isNear(picture.y, grid.y + spare / 2);
    });
  },
);
