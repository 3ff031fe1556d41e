// The packed package, installed outside the checkout, runs the demo.
import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {mkdtempSync, readdirSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {test} from 'node:test';
import {promisify} from 'node:util';
import {ROOT} from '../../scripts/run.js';
import {launchBrowser, PHONE, skipWithoutBrowser} from '../support/browser.js';
import {startDvrViewer} from '../support/commandLine.js';
import {waitForFootage, watchFootage} from '../support/shownFootage.js';
import {button, openVideoScreen} from '../support/videoPages.js';

const npm = (cwd, ...args) => promisify(execFile)('npm', args, {cwd});

test(
  'the installed package shows live video and playback',
  {skip: skipWithoutBrowser},
  async t => {
    const folder = mkdtempSync(join(tmpdir(), 'dvr-viewer-install-'));
    writeFileSync(join(folder, 'package.json'), '{}');
    // The viewer is built already, and other tests are reading it.
    await npm(ROOT, 'pack', '--ignore-scripts', '--pack-destination', folder);
    const packed = readdirSync(folder).find(name => name.endsWith('.tgz'));
    await npm(
      folder,
      'install',
      '--prefer-offline',
      '--no-audit',
      `./${packed}`,
    );

    const {line, stop} = await startDvrViewer(['--demo', '--no-open'], {
      bin: join(folder, 'node_modules/.bin/dvr-viewer'),
      cwd: folder,
    });
    const browser = await launchBrowser();
    t.after(async () => {
      await browser.close();
      await stop();
      rmSync(folder, {recursive: true});
    });
    const page = await browser.newPage({
      viewport: PHONE,
      hasTouch: true,
      locale: 'en-US',
    });
    await watchFootage(page);
    await page.goto(/http:\S+/.exec(line)[0]);

    await openVideoScreen(page, 'Warehouse', 'Live');
    await waitForFootage(page, ({tiles}) => tiles[0]?.shown?.live);
    await button(page, 'Back').tap();
    await openVideoScreen(page, 'Warehouse', 'Search');
    await button(page, 'Play').tap();
    // Some channels have a gap at the start of the day.
    const {tiles} = await waitForFootage(page, footage =>
      footage.tiles.some(({shown}) => shown),
    );
    const {channel, shown} = tiles.find(tile => tile.shown);
    assert.deepEqual([shown.channel, shown.live], [channel, false]);
  },
);
