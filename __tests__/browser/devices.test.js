// The device list, its form and the scanner, by touch. Nothing here connects to
// the addresses that it saves.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, before, describe, test} from 'node:test';
import QRCode from 'qrcode';
import {findProgram} from '../../scripts/findProgram.js';
import {centreOf, launchBrowser, openApp} from '../support/browser.js';
import {skipWithout} from '../support/needs.js';
import {longList, SHOP} from '../support/sampleDevices.js';
import {showList} from '../support/showList.js';
import {createDevice, createEmptyList} from '../../src/devices/listEdits.js';
import {until} from '../support/until.js';

const TAB_BAR_TOP = 684;

describe('devices', {skip: skipWithout('chromium', 'ffmpeg')}, () => {
  let folder;
  let browser;

  before(async () => {
    folder = mkdtempSync(join(tmpdir(), 'dvr-camera-'));
    browser = await launchBrowser([
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${join(folder, 'camera.y4m')}`,
    ]);
  });
  after(async () => {
    await browser.close();
    rmSync(folder, {recursive: true});
  });

  /** The camera shows each code for a second: tilted, grey, soft and noisy. */
  const holdUp = async (...texts) => {
    const pictures = await Promise.all(
      texts.map(text => QRCode.toBuffer(text, {width: 360})),
    );
    execFileSync(
      findProgram('ffmpeg'),
      [
        ...[
          '-v',
          'error',
          '-y',
          '-f',
          'image2pipe',
          '-framerate',
          '1',
          '-i',
          '-',
          '-vf',
        ],
        'scale=360:360,pad=640:480:140:60:gray,rotate=0.2:c=gray,eq=contrast=0.6,gblur=sigma=0.8,fps=5,noise=alls=6:allf=t',
        ...['-pix_fmt', 'yuv420p', join(folder, 'camera.y4m')],
      ],
      {input: Buffer.concat(pictures)},
    );
  };

  const open = async (t, {list, ...options} = {}) => {
    const app = await openApp(browser, options);
    t.after(async () => {
      await app.close();
      assert.deepEqual(app.pageErrors, []);
    });
    const {page} = app;
    if (list) {
      await showList(page, list);
    }
    const names = async () =>
      (
        await page
          .getByRole('button', {name: /Hikvision ·/})
          .evaluateAll(rows => rows.map(row => row.ariaLabel))
      ).map(label => label.split(',')[0]);
    return {
      ...app,
      names,
      tap: name => page.getByRole('button', {name, exact: true}).last().tap(),
      field: name => page.getByLabel(name, {exact: true}),
      see: text => page.getByText(text, {exact: true}).first().waitFor(),
      shows: expected => {
        let seen;
        return until(
          async () => `${(seen = await names())}` === `${expected}`,
          () => seen,
        );
      },
    };
  };

  const listOf = (...names) => ({
    ...createEmptyList(),
    devices: names.map(name => createDevice({...SHOP, name})),
  });

  /** Where an element is once the list has stopped scrolling. */
  const restingCentre = async locator => {
    await (await locator.elementHandle()).waitForElementState('stable');
    return centreOf(locator);
  };

  const dragOver = async ({page, touch}, name, other) => {
    const handle = device =>
      page.getByLabel(`Reorder ${device}`, {exact: true});
    const [from, to] = [
      await restingCentre(handle(name)),
      await centreOf(handle(other)),
    ];
    const isLifted = () =>
      handle(name).evaluate(node =>
        Boolean(node.closest('[style*="z-index: 999"]')),
      );
    await touch.down(from);
    await until(isLifted);
    await touch.move(
      [[from, {x: to.x, y: to.y + Math.sign(to.y - from.y) * 20}]],
      20,
    );
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await touch.up();
  };

  const storedNames = page =>
    page.evaluate(async () => {
      const done = request =>
        new Promise(
          resolve => (request.onsuccess = () => resolve(request.result)),
        );
      const database = await done(indexedDB.open('dvr-viewer'));
      const read = async key =>
        JSON.parse(
          await done(
            database.transaction('entries').objectStore('entries').get(key),
          ),
        );
      const slot = (await read('list')).revision % 2 ? 'b' : 'a';
      return (await read(`list.${slot}.devices.0`))
        .map(device => device.name)
        .join();
    });

  test('acceptance 1: a fresh install shows the empty state and General', async t => {
    const {page, see} = await open(t);
    await see('No recorders yet');
    assert.ok(
      await page.getByRole('button', {name: 'General, devices: 0'}).isVisible(),
    );
    assert.ok(await page.getByRole('button', {name: 'Add device'}).isVisible());
  });

  test('acceptance 2: add by IP refuses port 70000 and saves port 9000 in General', async t => {
    const {page, tap, field, see, shows} = await open(t);
    await tap('Add');
    await tap('Add device');
    await field('Host').fill('10.0.0.5');
    await field('Port').fill('70000');
    await tap('Save');
    await see('Port 1–65535');
    await field('Port').fill('9000');
    await tap('Save');
    await shows(['10.0.0.5']);
    await see('Hikvision · IP 10.0.0.5:9000');
    assert.ok(
      await page.getByRole('button', {name: 'General, devices: 1'}).isVisible(),
    );
  });

  test('acceptance 3: a type without peer-to-peer disables that option', async t => {
    const {page, tap, field, see} = await open(t);
    await tap('Add device');
    const p2p = page.getByRole('radio', {name: 'Peer-to-peer'});
    await p2p.tap();
    await see('Serial number');
    await field('Type').selectOption('onvif');
    await see('Host');
    assert.ok(await p2p.isDisabled());
    assert.ok(await page.getByRole('radio', {name: 'IP and port'}).isChecked());
  });

  test('acceptance 4: a recorder code fills the form and closes the scanner', async t => {
    const {page, tap, field, see} = await open(t, {permissions: ['camera']});
    await holdUp('https://shop.example');
    await tap('Add device');
    await tap('Scan QR');
    await see('Not a recorder code');
    await page.getByLabel(/back/i).last().tap();
    await page.locator('video').waitFor({state: 'detached'});

    await holdUp(
      '{"type":"dahua"}',
      JSON.stringify({
        ...SHOP,
        type: 'dahua',
        port: 8080,
        userId: '관리자',
        site: 7,
      }),
    );
    await tap('Scan QR');
    await until(async () => (await field('Host').inputValue()) !== '');
    await page.locator('video').waitFor({state: 'detached'});
    assert.deepEqual(
      await Promise.all(
        ['Type', 'Host', 'Port', 'User ID'].map(name =>
          field(name).inputValue(),
        ),
      ),
      ['dahua', 'shop.example', '8080', '관리자'],
    );
    await until(async () => (await centreOf(field('Password'))).y < 500);
  });

  test('acceptance 5: typing "gar" leaves only Garage', async t => {
    const {page, field, shows} = await open(t, {
      list: listOf('Shop', 'Garage', 'Office'),
    });
    await shows(['Shop', 'Garage', 'Office']);
    await field('Filter by name').tap();
    await page.keyboard.type('gar');
    await shows(['Garage']);
  });

  test('acceptance 6: a dragged order is kept after a restart', async t => {
    const app = await open(t, {list: listOf('First', 'Second')});
    await dragOver(app, 'Second', 'First');
    await until(async () => (await storedNames(app.page)) === 'Second,First');
    await app.page.reload();
    await app.see('First');
    assert.deepEqual(await app.names(), ['Second', 'First']);
  });

  test('a long list scrolls by touch, brings the buttons into view, and drags below them', async t => {
    const names = Array.from({length: 60}, (_, number) => `Site ${number}`);
    const app = await open(t, {list: listOf(...names)});
    const {page, touch} = app;
    const row = name => page.getByText(name, {exact: true});
    await row('Site 0').waitFor();
    await until(async () => {
      await touch.drag([
        {x: 150, y: 600},
        {x: 150, y: 250},
      ]);
      return (
        (await row('Site 59').count()) > 0 &&
        (await row('Site 59').boundingBox()).y < TAB_BAR_TOP - 24
      );
    });
    await touch.tap(await restingCentre(row('Site 59')));
    const live = page.getByRole('button', {name: 'Live'});
    await until(async () => (await centreOf(live)).y < TAB_BAR_TOP - 24);
    await touch.tap(await restingCentre(row('Site 56')));
    await until(
      async () => (await centreOf(live)).y < (await centreOf(row('Site 57'))).y,
    );
    await dragOver(app, 'Site 58', 'Site 57');
    await until(async () =>
      (await storedNames(page)).endsWith('Site 56,Site 58,Site 57,Site 59'),
    );
  });

  test('after a scroll, a held handle changes nothing, and a drag lands where it is dropped', async t => {
    const names = Array.from({length: 16}, (_, number) => `Site ${number}`);
    const app = await open(t, {list: listOf(...names)});
    const {page, touch} = app;
    const handle = number =>
      page.getByLabel(`Reorder Site ${number}`, {exact: true});
    await handle(7).waitFor();
    const swipe = [
      {x: 150, y: 500},
      {x: 150, y: 300},
    ];
    await touch.down(swipe[0]);
    await touch.move([swipe]);
    // A finger that rests before it lifts flings nothing.
    await touch.move([[swipe[1], {x: 150, y: 298}]], 20);
    await touch.up();
    const place = await restingCentre(handle(7));
    for (const number of [7, 2]) {
      await touch.down(await centreOf(handle(number)));
      await page.waitForTimeout(400);
      await touch.up();
      assert.deepEqual(await restingCentre(handle(7)), place);
    }
    await dragOver(app, 'Site 7', 'Site 5');
    const expected = names.toSpliced(5, 3, 'Site 7', 'Site 5', 'Site 6').join();
    let stored;
    await until(
      async () => (stored = await storedNames(page)) === expected,
      () => stored,
    );
  });

  test('a row dragged into another group moves there', async t => {
    const app = await open(t, {list: longList(2, at => ({name: 'AB'[at]}))});
    await dragOver(app, 'A', 'B');
    await app.page.getByLabel('Site 0, devices: 2').waitFor();
    await app.shows(['B', 'A']);
  });

  test('the second tap of a double tap reaches neither the next sheet nor the screen', async t => {
    const list = longList(4, at => ({name: `Shop ${at}`}));
    list.devices.forEach(device => (device.groupId = list.groups[1].id));
    const {page, touch, tap, field, see, shows} = await open(t, {list});
    // By the page's own clock, so that a busy machine cannot stretch the 200 ms.
    const doubleTap = async name => {
      const button = page.getByRole('button', {name, exact: true}).last();
      await button.tap({trial: true});
      return button.evaluate(node => {
        const {x, y, height} = node.getBoundingClientRect();
        const under = () => document.elementFromPoint(x + 60, y + height / 2);
        const second = new Promise(resolve =>
          setTimeout(
            () => resolve(under().closest('button, a')?.outerHTML),
            200,
          ),
        );
        under().click();
        return second;
      });
    };
    await field('Filter by name').fill('2');
    await shows(['Shop 2']);
    await touch.down(await centreOf(page.getByText('Site 0')));
    await see('Rename');
    await touch.up();
    assert.equal(await doubleTap('Delete'), undefined);
    await see('It holds 4 devices: Shop 0, Shop 1, Shop 2, Shop 3');
    assert.equal(await doubleTap('Cancel'), undefined);
    await tap('Clear the filter');
    await shows(list.devices.map(({name}) => name));
  });

  test('a group added under a filter, and a device added under a fold, come into view', async t => {
    const names = Array.from({length: 60}, (_, number) => `Site ${number}`);
    const {page, tap, field} = await open(t, {list: listOf(...names)});
    const isInView = async text => {
      const {y} = await centreOf(page.getByText(text, {exact: true}));
      return y > 0 && y < TAB_BAR_TOP;
    };
    await field('Filter by name').fill('59');
    await tap('Add');
    await tap('Add group');
    await field('Group name').fill('Homes');
    await tap('Save');
    await until(() => isInView('Homes'));

    await tap('Homes, devices: 0');
    await tap('Add');
    await tap('Add device');
    await field('Group').selectOption({label: 'Homes'});
    await field('Host').fill('home.example');
    await tap('Save');
    await until(() => isInView('home.example'));
  });

  test('a long press moves a device, and a name clash loses nothing', async t => {
    const list = longList(2, () => ({name: 'Shop'}));
    const {page, touch, tap, see, shows} = await open(t, {list});
    await touch.down(
      await centreOf(page.getByText('Shop', {exact: true}).first()),
    );
    await see('Move to group');
    await touch.up();
    await tap('Move to group');
    await tap('Site 0');
    await shows(['Shop', 'Shop (2)']);

    await page.getByRole('button', {name: 'Shop (2),'}).tap();
    await see('Live');
  });

  test('without the camera permission the scanner says so', async t => {
    const {tap, see} = await open(t, {permissions: []});
    await tap('Add device');
    await tap('Scan QR');
    await see('The camera is not allowed');
  });
});
