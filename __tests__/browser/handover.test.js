// Two browser profiles face each other, with no server between them. Of the forty
// sites only the simulator is ever dialled.
import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {startDemo} from '../../desktop/demo.js';
import {createPasswordStore} from '../../src/credentials/passwordStore.js';
import {createDevice} from '../../src/devices/listEdits.js';
import {
  centreOf,
  launchBrowser,
  openApp,
  skipWithoutBrowser,
} from '../support/browser.js';
import {film, giveCamera} from '../support/facingPhones.js';
import {SHOP} from '../support/sampleDevices.js';
import {until} from '../support/until.js';

test(
  'forty sites move to a new phone in nine taps, and one by its own code',
  {skip: skipWithoutBrowser},
  async t => {
    const site = await startDemo([{type: 'dahua', name: '창고', channels: 1}]);
    const {keystore, demoDevices, simulators} = site;
    const {save} = createPasswordStore(keystore).forScreens;
    for (let at = 1; at < 40; at++) {
      const device = createDevice({
        ...SHOP,
        name: `Site ${at}`,
        host: `site${at}.example`,
      });
      demoDevices.push({
        ...device,
        passwordRef: await save('demo', device, randomUUID()),
      });
    }
    const browser = await launchBrowser();
    const [old, fresh] = await Promise.all(
      [{keystore, demoDevices}, {}].map(engineOptions =>
        openApp(browser, {
          engineOptions,
          beforeLoad: giveCamera,
          viewport: {width: 320, height: 568},
        }),
      ),
    );
    t.after(async () => {
      await Promise.all([old.close(), fresh.close()]);
      await Promise.all([browser.close(), site.close()]);
      assert.deepEqual([...old.pageErrors, ...fresh.pageErrors], []);
    });
    const tap = ({page}, name, role = 'button') =>
      page.getByRole(role, {name}).last().tap();
    const scanUntil = (shown, {page}, text) =>
      until(
        async () => {
          await film(shown.page, page);
          return page.getByText(text).isVisible();
        },
        undefined,
        120000,
      );

    await tap(fresh, 'Address Book', 'tab');
    await tap(fresh, 'Receive passwords');
    await tap(old, 'Address Book', 'tab');
    await tap(old, 'Send passwords');
    await scanUntil(fresh, old, 'Does your new phone show');
    await tap(old, 'Unlock and send');
    await tap(fresh, 'Next: scan the old phone');
    await scanUntil(old, fresh, '40 devices are not on this phone yet');
    await tap(fresh, 'Add, with passwords');
    await tap(fresh, 'Done');
    await tap(old, 'Done');

    const stored = async ({list, get}) =>
      (await Promise.all((await list()).map(get))).sort();
    assert.deepEqual(await stored(fresh.keystore), await stored(keystore));
    await tap(fresh, /^창고,/);
    await tap(fresh, 'Live');
    await fresh.page
      .getByLabel(/^창고,.*Reachable$/)
      .waitFor({state: 'attached'});
    assert.equal(simulators[0].recorder.failedLogins, 0);

    await fresh.page.reload();
    await tap(fresh, /^Add$/);
    await tap(fresh, 'Add device');
    await tap(fresh, 'Scan QR');
    await tap(old, 'Devices', 'tab');
    await old.touch.down(await centreOf(old.page.getByText('창고')));
    await old.page.getByText('Show QR').waitFor();
    await old.touch.up();
    await tap(old, 'Show QR');
    await old.page.getByLabel('Done').tap({trial: true});
    await scanUntil(old, fresh, 'Stream type');
    assert.equal(
      await fresh.page.getByLabel('Name', {exact: true}).inputValue(),
      '창고',
    );
  },
);
