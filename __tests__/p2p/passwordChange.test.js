// The recorder's password is changed while nobody is at the site.
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {listPhones} from '../../services/link/phones.js';
import {FAMILIES} from '../../src/families/index.js';
import {linkedRecorder} from '../support/linkedRecorder.js';
import {PASSWORD} from '../support/openRecorder.js';
import {until} from '../support/until.js';

const NEW = {password: 'battery staple'};

describe('a changed password', {concurrency: 3}, () => {
  for (const type of Object.keys(FAMILIES).filter(one => FAMILIES[one].p2p)) {
    test(`${type}: a paired phone brings it after two slips, and the link pairs by it`, async t => {
      const {site, recorder, newPhone, restartLink} = await linkedRecorder(t, {
        type,
        tls: FAMILIES[type].defaultTls,
      });
      const [owner, other] = [await newPhone(), await newPhone()];
      const client = owner.openClient();
      await client.connect().then(client.close);
      recorder.password = NEW.password;
      assert.deepEqual(await other.connect(NEW), {
        code: 'authFailed',
        reason: 'unpaired',
      });
      assert.equal(recorder.failedLogins, 0);

      for (const password of [PASSWORD, 'battery', 'staple']) {
        assert.equal((await owner.connect({password})).code, 'authFailed');
      }
      assert.equal(recorder.failedLogins, 3);
      owner.restartApp();
      await owner.savePassword(NEW.password);
      assert.equal((await owner.connect()).route, 'direct');
      assert.equal(listPhones(site.store).length, 1, 'it kept its pairing');

      await restartLink();
      assert.equal((await other.connect()).reason, 'unpaired');
      assert.equal((await other.connect(NEW)).route, 'direct');
      assert.equal(recorder.failedLogins, 3);
    });
  }

  test('a phone left with the old one is cut off, and may bring that back', async t => {
    const {recorder, newPhone} = await linkedRecorder(t);
    const [owner, behind] = [await newPhone(), await newPhone()];
    await owner.connect();
    const client = behind.openClient();
    await client.connect();
    await client.liveStream(1, 'sub');
    await until(() => client.events.some(({state}) => state === 'playing'));
    recorder.password = NEW.password;
    assert.equal((await owner.connect(NEW)).route, 'direct');
    const {failure} = await until(() =>
      client.events.find(({type}) => type === 'failure'),
    );
    assert.deepEqual(failure, {
      code: 'authFailed',
      message: 'The recorder’s password has been changed',
    });
    assert.equal(recorder.failedLogins, 0);

    recorder.password = PASSWORD;
    assert.equal((await behind.connect()).route, 'direct');
  });
});
