// Both ends of a handover, on the camera's and the keychain's own JavaScript. The
// other phone is a second password store.
import {act, render, screen} from '@testing-library/react-native';
import {App} from '../../../App.jsx';
import {createMemoryKeystore} from '../../../desktop/keyring';
import {QrCode} from '../../../src/components/QrCode';
import {
  checkNumberOf,
  createPartCollector,
} from '../../../src/credentials/handoverCodes';
import {createPasswordStore} from '../../../src/credentials/passwordStore';
import * as sealedBox from '../../../src/credentials/sealedBox';
import {ipEntry} from '../../support/bookEntries';
import {keychain} from '../../support/keychain';
import {passwordStore} from '../../support/listEngine';
import {showCode} from '../../support/nativeCamera';
import '../../support/renderScreen';
import {SHOP} from '../../support/sampleDevices';
import {
  keychainSettled,
  startApp,
  storedValues,
  wipePhone,
} from '../../support/savedPhone';
import {labelled, press, see} from '../../support/userSteps';

jest.mock('../../../src/platform/engine', () =>
  require('../../support/listEngine'),
);
jest.mock('../../../src/platform/players/Player', () => ({Player: 'Player'}));
jest.mock('react-native-vision-camera', () =>
  require('../../support/nativeCamera').loadCameraLibrary(),
);

const other = createPasswordStore(
  createMemoryKeystore(),
  () => sealedBox,
).forScreens;
const shownCode = () => screen.UNSAFE_getByType(QrCode).props.text;

beforeEach(wipePhone);

test('the old phone reads no password until it has been unlocked', async () => {
  await (await startApp()).add('Shop', 'secret', {trust: {allowBasic: true}});
  const keyCode = await other.startReceiving('new');
  render(<App />);
  await press('Address Book', 'Send passwords');
  await showCode(JSON.stringify(SHOP));
  await see('Not the new phone’s code');
  const unlock = async answer => {
    keychain.unlock = answer;
    await showCode(keyCode);
    await see(`Does your new phone show ${checkNumberOf(keyCode)}?`);
    await press('Unlock and send');
  };
  for (const [answer, text] of [
    ['cancelled', /was not unlocked/],
    ['noLock', /^Set a screen lock/],
  ]) {
    await unlock(answer);
    await see(text);
    await press('Retry');
  }
  expect(keychain.calls.join(' ')).not.toMatch(/get,dvr-viewer.password/);

  await unlock('given');
  await see(/^1 password, sealed/);
  const {box} = createPartCollector()(shownCode());
  expect(await other.openReceived('new', box)).toEqual([
    ipEntry('Shop', {...SHOP, trust: {allowBasic: true}}),
  ]);
  expect(keychain.entries.size).toBe(1);
});

test('the new phone gives each site at one address its own password, and adds devices only when told', async () => {
  const app = await startApp();
  await app.add('South', null);
  await app.add('North', null);
  await app.add('Moved', null, {host: 'elsewhere.example'});
  render(<App />);
  await press('Address Book', 'Receive passwords');
  await labelled('Next: scan the old phone');

  await other.startSending('old', shownCode());
  for (const entry of [
    ipEntry('North', SHOP),
    ipEntry('South', SHOP),
    ipEntry('Moved', SHOP),
  ]) {
    await other.addToSend(
      'old',
      entry,
      await other.save('old', entry, `secret ${entry.name}`),
    );
  }
  await press('Next: scan the old phone');
  for (const code of await other.finishSending('old')) {
    await showCode(code);
  }
  await see('1 device is not on this phone yet');
  expect(keychain.entries.size).toBe(2);
  await press('Add, with passwords');
  await see('3 passwords saved');
  await press('Done');
  await act(keychainSettled);

  const {devices} = (await startApp()).state().list;
  const read = device => passwordStore.read(device).catch(() => null);
  expect(await Promise.all(devices.map(read))).toEqual([
    'secret South',
    'secret North',
    null,
    'secret Moved',
  ]);
  expect(JSON.stringify(await storedValues())).not.toContain('secret');
});
