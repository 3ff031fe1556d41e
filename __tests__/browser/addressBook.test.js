// Two browser profiles, each with its own list and keystore, and the real server
// over HTTPS. Only servers that the test starts are ever dialled.
import assert from 'node:assert/strict';
import {createHash, X509Certificate} from 'node:crypto';
import {mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, afterEach, before, describe, test} from 'node:test';
import {startSimulator} from '../../simulator/index.js';
import {planReplace} from '../../src/addressBook/merge.js';
import {createEmptyList} from '../../src/devices/listEdits.js';
import {ipEntry, p2pEntry} from '../support/bookEntries.js';
import {
  PASSWORD,
  spawnBookServer,
  writeCertificate,
} from '../support/bookServer.js';
import {launchBrowser, openApp} from '../support/browser.js';
import {startDvrViewer} from '../support/commandLine.js';
import {skipWithout} from '../support/needs.js';
import {showList} from '../support/showList.js';
import {throughLink} from '../support/site.js';
import {until} from '../support/until.js';
import {openVideoScreen} from '../support/videoPages.js';

const RECORDER_PASSWORD = 'recorder-secret';

const button = (page, name) =>
  page.getByRole('button', {name, exact: true}).last();
const tap = (page, name) => button(page, name).tap();
const openTab = (page, name) => page.getByRole('tab', {name}).tap();
const rows = page => page.getByRole('button', {name: / · /});

const rowLabels = async (page, count) => {
  await openTab(page, 'Devices');
  await until(async () => (await rows(page).count()) === count);
  return rows(page).evaluateAll(all => all.map(row => row.ariaLabel));
};

describe('address book', {skip: skipWithout('chromium', 'openssl')}, () => {
  let folder;
  let server;
  let browser;

  before(async () => {
    folder = mkdtempSync(join(tmpdir(), 'address-book-'));
    const {cert, key} = await writeCertificate(folder);
    server = await spawnBookServer(
      ...['--database', join(folder, 'book.db'), '--cert', cert, '--key', key],
    );
    // Chromium trusts this one key, and checks every other certificate as usual.
    const {publicKey} = new X509Certificate(readFileSync(cert));
    const pin = createHash('sha256')
      .update(publicKey.export({type: 'spki', format: 'der'}))
      .digest('base64');
    browser = await launchBrowser([
      `--ignore-certificate-errors-spki-list=${pin}`,
    ]);
  });
  after(async () => {
    await browser?.close();
    await server.stop();
    rmSync(folder, {recursive: true});
  });

  const phones = [];
  afterEach(async () => {
    const used = phones.splice(0);
    await Promise.all(used.map(phone => phone.close()));
    assert.deepEqual(
      used.flatMap(phone => phone.pageErrors),
      [],
    );
  });

  const openPhone = async ({entries, ...options}) => {
    const phone = await openApp(browser, options);
    phones.push(phone);
    if (entries) {
      await showList(
        phone.page,
        planReplace(createEmptyList(), {entries}).list,
      );
    }
    return phone;
  };

  const submit = async (page, how, email, address = server.url) => {
    await openTab(page, 'Address Book');
    if (address) {
      await page.getByLabel('Server').fill(address);
    }
    await page.getByLabel('E-mail').fill(email);
    await page.getByLabel('Account password').fill(PASSWORD);
    if (how === 'Sign up') {
      await tap(page, 'Create an account');
    }
    await tap(page, how);
  };

  const enter = async (page, ...login) => {
    await submit(page, ...login);
    await page.getByText(/^Devices: /).waitFor();
  };

  const upload = async page => {
    await tap(page, 'Upload');
    await page.getByText('List uploaded').waitFor();
  };

  const confirm = async (page, mode) => {
    const dialog = page
      .getByRole('dialog')
      .filter({hasText: 'this phone’s list?'});
    await button(dialog, mode).tap();
  };

  const download = async (page, mode) => {
    await tap(page, 'Download');
    await tap(page, mode);
    await confirm(page, mode);
    await page.getByText('List downloaded').waitFor();
  };

  const watchWithPassword = async (page, name) => {
    await openVideoScreen(page, name, 'Live');
    await page.getByText('Enter the password').waitFor();
    await page.getByLabel('Password', {exact: true}).fill(RECORDER_PASSWORD);
    await tap(page, 'Connect');
    await page.waitForFunction(
      () => document.querySelector('canvas')?.width > 0,
    );
  };

  test('acceptance 12: address book round trip', async () => {
    const recorder = {type: 'onvif', channels: 1, password: RECORDER_PASSWORD};
    const bySerial = {
      type: 'dahua',
      connectionMethod: 'p2p',
      serialNumber: 'ABCD12345678',
    };
    const a = await openPhone({
      recorders: [
        {...recorder, name: 'Shop'},
        {...recorder, name: '창고', device: bySerial},
      ],
    });
    const sent = [];
    a.page.on(
      'request',
      request => request.method() === 'PUT' && sent.push(request),
    );
    const onA = await rowLabels(a.page, 2);
    assert.doesNotMatch(onA.join(), /Needs its password/);
    await enter(a.page, 'Sign up', 'trip@example.com');
    await upload(a.page);
    assert.match(sent[0].url(), /^https:/);
    assert.doesNotMatch(
      sent[0].postData(),
      new RegExp(`password|${RECORDER_PASSWORD}`, 'i'),
    );

    const {page} = await openPhone({entries: [ipEntry('Only on B')]});
    await enter(page, 'Sign in', 'TRIP@example.com');
    await download(page, 'Replace');
    const expected = onA.map(label => `${label}, Needs its password`);
    assert.deepEqual(await rowLabels(page, 2), expected);
    assert.match(expected[1], /Serial ABCD12345678/);

    await watchWithPassword(page, 'Shop');
    assert.equal(a.simulators[0].recorder.failedLogins, 0);

    for (const file of readdirSync(folder)) {
      assert.ok(!readFileSync(join(folder, file)).includes(RECORDER_PASSWORD));
    }
  });

  test('a downloaded peer-to-peer entry plays with nothing but its password', async t => {
    const options = {type: 'dahua', channels: 1, password: RECORDER_PASSWORD};
    const simulator = await startSimulator(options);
    t.after(() => simulator.close());
    const {device} = await throughLink()(t, options, simulator);
    const a = await openPhone({entries: [ipEntry('Far away', device)]});
    await enter(a.page, 'Sign up', 'far@example.com');
    await upload(a.page);

    const {page} = await openPhone({});
    await enter(page, 'Sign in', 'far@example.com');
    await download(page, 'Merge');
    assert.match(
      (await rowLabels(page, 1))[0],
      new RegExp(`Serial ${device.serialNumber}.*Needs its password`),
    );
    await watchWithPassword(page, 'Far away');
  });

  test('two phones each add a device and upload, and both devices survive', async () => {
    const a = await openPhone({entries: [ipEntry('X', {groupName: 'Shops'})]});
    const b = await openPhone({entries: [p2pEntry('Y', 'ABCD12345678')]});
    await enter(a.page, 'Sign up', 'two@example.com');
    await enter(b.page, 'Sign in', 'two@example.com');
    await upload(a.page);

    await tap(b.page, 'Upload');
    await b.page.getByText('The address book has changed').waitFor();
    await tap(b.page, 'Merge, then upload');
    await b.page.getByLabel('Add: 1').waitFor();
    await confirm(b.page, 'Merge');
    await b.page.getByText('Devices: 2 in the book, 2 on this phone').waitFor();

    await a.page.reload();
    await openTab(a.page, 'Address Book');
    await download(a.page, 'Merge');
    const onA = await rowLabels(a.page, 2);
    assert.deepEqual(
      onA.map(label => label[0]),
      ['Y', 'X'],
    );
    assert.deepEqual(await rowLabels(b.page, 2), onA);
  });

  test('a certificate that the browser does not trust is mentioned', async t => {
    const own = mkdtempSync(join(tmpdir(), 'address-book-'));
    const {cert, key} = await writeCertificate(own);
    const {url, stop} = await spawnBookServer(
      '--database',
      ':memory:',
      '--cert',
      cert,
      '--key',
      key,
    );
    t.after(() => stop().then(() => rmSync(own, {recursive: true})));
    const {page} = await openPhone({});
    await submit(page, 'Sign in', 'owner@example.com', url);
    await page.getByText('does not trust its certificate').waitFor();
  });

  test('the demo comes with an address book, and Info shows its pages', async t => {
    const demo = await startDvrViewer(['--demo', '--no-open']);
    const page = await browser.newPage({hasTouch: true, locale: 'en-US'});
    t.after(() => page.close().then(() => demo.stop()));
    await page.goto(demo.line.split(' ').pop());
    await enter(page, 'Sign up', 'demo@example.com', null);
    await upload(page);

    await openTab(page, 'Info');
    await page.getByText(/^Version \d+\.\d+\.\d+$/).waitFor();
    await tap(page, 'Privacy policy');
    const headings = page.frameLocator('iframe').getByRole('heading');
    assert.equal(await headings.first().textContent(), 'We collect nothing');
  });
});
