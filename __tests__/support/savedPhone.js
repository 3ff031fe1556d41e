// A phone's storage between runs of the app, under Jest.
import {createDevice} from '../../src/devices/listEdits';
import {storage} from '../../src/platform/storage';
import {createAppStore} from '../../src/store';
import {loadList, saveDevice} from '../../src/store/devicesSlice';
import {keychain} from './keychain';
import {SHOP} from './sampleDevices';

/** Lets background clean-up run until the keychain is left alone. */
export const keychainSettled = async () => {
  for (let quietTurns = 0; quietTurns < 3; quietTurns++) {
    const count = keychain.calls.length;
    await new Promise(resolve => setImmediate(resolve));
    quietTurns = count === keychain.calls.length ? quietTurns : -1;
  }
};

export const wipePhone = async () => {
  await keychainSettled();
  keychain.reset();
  await storage.clear();
};

export const storedValues = async () =>
  storage.getMany(await storage.getAllKeys());

/** Starts the app's state afresh from what is stored. */
export const startApp = async options => {
  const store = createAppStore();
  await store.dispatch(loadList(options));
  const state = () => store.getState().devices;
  const device = name => state().list.devices.find(one => one.name === name);
  const add = async (name, password, changes) => {
    const fields = createDevice({...SHOP, name, ...changes});
    await store.dispatch(
      saveDevice(fields, password === null ? {} : {password}),
    );
    return device(name);
  };
  return {store, dispatch: store.dispatch, state, device, add};
};
