// Passwords and the list at rest: the real keystore code over the keychain double.
import {Platform} from 'react-native';
import {entriesOf} from '../../../src/addressBook/entries';
import {planMerge, planReplace} from '../../../src/addressBook/merge';
import {
  addGroup,
  deleteDevice,
  deleteGroup,
  reorderDevice,
  updateDevice,
} from '../../../src/devices/listEdits';
import {createSavedList} from '../../../src/devices/savedList';
import {storage} from '../../../src/platform/storage';
import {
  editList,
  recordFacts,
  recordPassword,
  recordStatus,
  saveDevice,
} from '../../../src/store/devicesSlice';
import {keychain} from '../../support/keychain';
import {engine, passwordStore, recorders} from '../../support/listEngine';
import {setAppState} from '../../support/renderScreen';
import {
  AWKWARD_PASSWORDS,
  BY_SERIAL,
  longList,
  SHOP,
} from '../../support/sampleDevices';
import {
  keychainSettled,
  startApp,
  storedValues,
  wipePhone,
} from '../../support/savedPhone';

jest.mock('../../../src/platform/engine', () =>
  require('../../support/listEngine'),
);

const SERVER = 'https://book.example';
const {passwords} = engine;
const passwordOf = device =>
  passwordStore.read(device).catch(error => `(${error.code})`);
const callsOf = name => keychain.calls.filter(([call]) => call === name);
const {getMany, setMany, setItem} = storage;
const mendStorage = () => Object.assign(storage, {getMany, setMany, setItem});
const refuse = async () => {
  throw new Error('disk I/O error');
};

beforeEach(async () => {
  mendStorage();
  await wipePhone();
});

describe('the secure store', () => {
  test('every entry is for this phone while unlocked, in a service of its own', async () => {
    const app = await startApp();
    await app.add('Shop', 'one');
    await app.add('Home', 'two');
    await passwords.saveToken(app.state().profile, SERVER, 'token');
    const entries = [...keychain.entries];
    expect(entries.map(([service]) => service.split('.')[1])).toEqual([
      'password',
      'password',
      'token',
    ]);
    for (const [service, {options}] of entries) {
      const {authenticationPrompt, ...asked} = options;
      expect(asked).toEqual({
        service,
        accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
      });
    }
  });

  test('an empty reference reaches no default entry', async () => {
    expect(await passwordOf({...SHOP, passwordRef: ''})).toBe(
      '(passwordNeeded)',
    );
    await expect(passwords.save('', SHOP, 'one')).rejects.toMatchObject({
      code: 'badInput',
    });
    expect(keychain.calls).toEqual([]);
  });

  test('awkward passwords, the empty one too, survive edits and a restart', async () => {
    const app = await startApp();
    await app.dispatch(editList(list => addGroup(list, 'Home')));
    const groupId = app.state().list.groups[1].id;
    for (const [number, password] of AWKWARD_PASSWORDS.entries()) {
      const {id} = await app.add('New', password, {userId: ''});
      await app.dispatch(
        editList(list => updateDevice(list, id, {name: `${number}`, groupId})),
      );
      await app.dispatch(editList(list => reorderDevice(list, id, 0)));
    }
    await app.add('None', null);
    const {devices} = (await startApp()).state().list;
    expect(await Promise.all(devices.map(passwordOf))).toEqual([
      ...[...AWKWARD_PASSWORDS].reverse(),
      '(passwordNeeded)',
    ]);
  });

  test('a read that fails once is tried again; an unreadable entry stays until replaced', async () => {
    const app = await startApp();
    const shop = await app.add('Shop', 'old');
    keychain.failReads(1);
    expect(await passwordOf(shop)).toBe('old');
    keychain.failReads();
    expect(await passwordOf(shop)).toBe('(passwordNeeded)');
    expect(callsOf('get')).toHaveLength(4);
    expect(callsOf('remove')).toEqual([]);

    await app.dispatch(recordPassword(shop, 'new', () => {}));
    await keychainSettled();
    expect(await passwordOf(app.device('Shop'))).toBe('new');
    expect(keychain.entries.size).toBe(1);
  });

  test('a delete cannot overtake an earlier save', async () => {
    await Promise.all([
      passwords.saveToken('phone', SERVER, 'token'),
      passwords.forgetToken('phone', SERVER),
    ]);
    expect(keychain.entries.size).toBe(0);
  });

  test("a connection's read goes ahead of clean-up, which spares a new password", async () => {
    const app = await startApp();
    const shop = await app.add('Shop', 'one');
    for (let orphan = 0; orphan < 10; orphan++) {
      await passwords.save(app.state().profile, SHOP, 'orphan');
    }
    let reading;
    keychain.beforeCall = async call => {
      reading ??= call === 'remove' ? passwordOf(shop) : null;
    };
    keychain.calls.length = 0;
    const home = await (await startApp()).add('Home', 'two');
    await keychainSettled();
    const order = keychain.calls
      .map(([call]) => call)
      .filter(call => call !== 'set');
    expect(order.slice(0, 4)).toEqual(['list', 'remove', 'get', 'remove']);
    expect([
      await reading,
      await passwordOf(home),
      keychain.entries.size,
    ]).toEqual(['one', 'two', 2]);
  });

  test("after a reinstall nothing of ours is left, and another library's entry is", async () => {
    const before = await startApp();
    await before.add('Shop', 'one');
    await passwords.saveToken(before.state().profile, SERVER, 'token');
    await keychainSettled();
    keychain.uninstall();
    await storage.clear();
    keychain.entries.set('another.library', {});
    expect(keychain.entries.size).toBe(Platform.OS === 'ios' ? 3 : 1);

    let leftAtFirstWrite;
    storage.setMany = values => {
      leftAtFirstWrite ??= [...keychain.entries.keys()];
      return setMany(values);
    };
    await startApp();
    expect(leftAtFirstWrite).toEqual(['another.library']);
  });

  test("an old install's token that cannot be removed is never read, and goes at the next start", async () => {
    await passwords.saveToken('old-install', SERVER, 'token');
    keychain.beforeCall = async call => call === 'remove' && refuse();
    const {profile} = (await startApp()).state();
    await keychainSettled();
    expect(keychain.entries.size).toBe(1);
    expect(await passwords.readToken(profile, SERVER)).toBeNull();

    keychain.beforeCall = async () => {};
    await startApp();
    await keychainSettled();
    expect(keychain.entries.size).toBe(0);
  });

  test('a list restored without its passwords loads, and each is asked for', async () => {
    await (await startApp()).add('Shop', 'one');
    keychain.entries.clear();
    expect(await passwordOf((await startApp()).device('Shop'))).toBe(
      '(passwordNeeded)',
    );
  });

  if (Platform.OS === 'ios') {
    test('a locked keychain is read again once the app is active, and never looks empty', async () => {
      const app = await startApp();
      const shop = await app.add('Shop', 'one');
      keychain.locked = true;
      await setAppState('background');
      const reading = passwordOf(shop);
      await keychainSettled();
      expect(callsOf('get')).toHaveLength(1);
      keychain.locked = false;
      await setAppState('active');
      expect(await reading).toBe('one');

      keychain.locked = true;
      expect(await passwordOf(shop)).toBe('(keystoreLocked)');
      await expect(
        passwords.readToken(app.state().profile, SERVER),
      ).rejects.toMatchObject({code: 'keystoreLocked'});
    });
  }
});

describe('a failure at any step, then a restart', () => {
  const download = list => {
    const [shop, , garage] = entriesOf(list);
    return {
      entries: [
        shop,
        {...garage, userId: 'other'},
        {...shop, name: 'New', port: 81},
      ],
    };
  };
  const CHANGES = {
    add: app => app.add('New', 'new'),
    'edit the password': app =>
      app.dispatch(saveDevice(app.device('Shop'), {password: 'new'})),
    'edit the address': app =>
      app.dispatch(
        saveDevice(
          {...app.device('Shop'), port: 81},
          {copyFrom: app.device('Shop')},
        ),
      ),
    delete: app =>
      app.dispatch(editList(list => deleteDevice(list, app.device('Shop').id))),
    'delete a group': app =>
      app.dispatch(
        editList(list =>
          deleteGroup(list, list.groups[1].id, {keepDevices: false}),
        ),
      ),
    Merge: app =>
      app.dispatch(editList(list => planMerge(list, download(list)).list)),
    Replace: app =>
      app.dispatch(editList(list => planReplace(list, download(list)).list)),
  };

  const prepare = async () => {
    await wipePhone();
    const app = await startApp();
    await app.dispatch(editList(list => addGroup(list, 'Home')));
    const groupId = app.state().list.groups[1].id;
    await app.dispatch(recordStatus(await app.add('Shop', 'one'), null));
    await app.add('Door', 'two', {groupId, host: 'door.example'});
    await app.add('Garage', 'three', {groupId, ...BY_SERIAL});
    await keychainSettled();
    return app;
  };

  const afterRestart = async () => {
    await keychainSettled();
    mendStorage();
    keychain.beforeCall = async () => {};
    const {list} = (await startApp()).state();
    await keychainSettled();
    expect(keychain.entries.size).toBe(
      list.devices.filter(one => one.passwordRef).length,
    );
    return {
      groups: list.groups.map(group => group.name),
      entries: entriesOf(list),
      passwords: await Promise.all(list.devices.map(passwordOf)),
    };
  };

  /** Runs `change` while `fails(step)` decides on each call; gives the steps taken. */
  const attempt = async (change, fails, {landsAnyway} = {}) => {
    const app = await prepare();
    let steps = 0;
    const step = () => (fails(steps++) ? refuse() : undefined);
    keychain.beforeCall = async () => step();
    for (const [name, call] of Object.entries({getMany, setMany, setItem})) {
      storage[name] = async (...args) => {
        if (landsAnyway) {
          await call(...args);
        }
        await step();
        return call(...args);
      };
    }
    const isSaved = await change(app).then(
      () => true,
      () => false,
    );
    await keychainSettled();
    return {steps, isSaved, outcome: await afterRestart()};
  };

  test.each(Object.keys(CHANGES))(
    '%s leaves the old list or the new one, with its passwords',
    async name => {
      const {outcome: before} = await attempt(
        async () => {},
        () => false,
      );
      const {outcome: after, steps} = await attempt(CHANGES[name], () => false);
      expect(after).not.toEqual(before);
      expect(steps).toBeGreaterThanOrEqual(3);
      for (let failing = 0; failing < steps; failing++) {
        // That one call fails; or the app dies there, and no later call happens.
        for (const fails of [
          step => step === failing,
          step => step >= failing,
        ]) {
          const {isSaved, outcome} = await attempt(CHANGES[name], fails);
          expect(outcome).toEqual(isSaved ? after : before);
        }
        const late = await attempt(CHANGES[name], step => step >= failing, {
          landsAnyway: true,
        });
        expect([before, after]).toContainEqual(late.outcome);
      }
    },
  );

  test('Merge keeps only the password of an unchanged target, and Replace none', async () => {
    const passwordsAfter = async name =>
      (await attempt(CHANGES[name], () => false)).outcome.passwords;
    const NEEDED = '(passwordNeeded)';
    expect(await passwordsAfter('Merge')).toEqual([
      'one',
      NEEDED,
      'two',
      NEEDED,
    ]);
    expect(await passwordsAfter('Replace')).toEqual([NEEDED, NEEDED, NEEDED]);
  });
});

describe('the saved list', () => {
  const cutOff = async key =>
    setItem(key, (await storage.getItem(key)).slice(0, -9));
  const DAMAGE = {
    listUnreadable: async () => {
      storage.getMany = refuse;
    },
    'listDamaged by a cut': () => cutOff('list.b.devices.0'),
    'listDamaged by a cut header': () => cutOff('list'),
    'listDamaged by a lost part': () => storage.removeItem('list.b.devices.0'),
    'listDamaged by a lost header': () => storage.removeItem('list'),
    listTooNew: () => setItem('list', '{"version":2}'),
  };

  test.each(Object.keys(DAMAGE))(
    '%s is an error, and nothing is written or swept',
    async name => {
      await (await startApp()).add('Shop', 'one');
      await keychainSettled();
      await DAMAGE[name]();
      const stored = () => storage.getAllKeys().then(getMany);
      const before = await stored();
      keychain.calls.length = 0;

      const app = await startApp();
      const code = name.split(' ')[0];
      expect(app.state()).toMatchObject({phase: 'failed', loadFailure: {code}});
      await expect(app.add('New', 'two')).rejects.toMatchObject({code});
      await keychainSettled();
      expect(await stored()).toEqual(before);
      expect(keychain.calls).toEqual([]);
    },
  );

  test('the copy before the last change is kept', async () => {
    const first = await startApp();
    await first.add('Shop', 'one');
    await first.add('Home', 'two');
    await cutOff('list.a.devices.0');
    await startApp({previousCopy: true});
    const {devices} = (await startApp()).state().list;
    expect(await Promise.all(devices.map(passwordOf))).toEqual(['one']);
  });

  test('edits made at once, or in another browser tab, all survive', async () => {
    const app = await startApp();
    const otherTab = createSavedList({storage, passwords});
    await otherTab.load();
    await Promise.all([app.add('Shop', 'one'), app.add('Home', 'two')]);
    await otherTab.commit(list => addGroup(list, 'Other'));
    await app.add('Door', 'three');
    const {groups, devices} = (await startApp()).state().list;
    expect([...groups, ...devices].map(({name}) => name)).toEqual([
      'General',
      'Other',
      'Shop',
      'Home',
      'Door',
    ]);
  });

  test('a new target drops the password, the trust and the status, and late answers for the old one', async () => {
    const app = await startApp();
    const shop = await app.add('Shop', 'one', {trust: {allowBasic: true}});
    await app.dispatch(recordStatus(shop, null));
    await app.dispatch(
      editList(list => updateDevice(list, shop.id, {host: 'other.example'})),
    );
    await app.dispatch(recordPassword(shop, 'late', () => {}));
    await app.dispatch(
      recordFacts(shop, {...recorders.info, trust: {peerKey: 'late'}}),
    );
    await app.dispatch(recordStatus(shop, null));
    const restarted = await startApp();
    const {passwordRef, trust} = restarted.device('Shop');
    expect([passwordRef, trust, restarted.state().statuses]).toEqual([
      null,
      {},
      {},
    ]);
  });

  test('2,000 devices at full length fit Android, and start without the keystore', async () => {
    const path = `/${'"'.repeat(255)}`;
    const full = longList(2000, number => ({
      type: 'rtsp',
      host: `${'h'.repeat(62)}.`.repeat(4).slice(0, -1),
      userId: '관'.repeat(64),
      mainPath: path,
      subPath: path,
      passwordRef: `0123456789ab.${String(number).padStart(24, '0')}`,
      trust: {
        peerKey: 'f'.repeat(64),
        serialNumber: 'S'.repeat(64),
        usedDigest: true,
      },
    }));
    const first = await startApp();
    await first.dispatch(editList(() => full));
    const sizes = Object.values(await storedValues()).map(value =>
      Buffer.byteLength(value),
    );
    expect(Math.max(...sizes)).toBeLessThan(1_000_000);
    await expect(first.add('One more', null)).rejects.toMatchObject({
      code: 'listFull',
    });

    let answer;
    const silence = new Promise(resolve => (answer = resolve));
    keychain.beforeCall = () => silence;
    const app = await startApp();
    answer();
    await keychainSettled();
    expect(callsOf('get')).toEqual([]);
    expect(JSON.stringify(app.state().list)).toBe(
      JSON.stringify(first.state().list),
    );

    const [device] = app.state().list.devices;
    await app.dispatch(recordFacts(device, recorders.info));
    storage.setMany = jest.fn(setMany);
    await app.dispatch(recordFacts(device, recorders.info));
    await app.dispatch(recordStatus(device, {code: 'unreachable'}));
    expect(storage.setMany).not.toHaveBeenCalled();
    expect((await startApp()).state().statuses).toEqual({
      [device.id]: 'unreachable',
    });
  });
});
