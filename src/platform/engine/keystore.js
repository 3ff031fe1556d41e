// The phone's secure store: Keychain on iOS, Keystore-encrypted on Android.
import {AppState} from 'react-native';
import * as Keychain from 'react-native-keychain';
import {RecorderError} from '../../core/RecorderError';

const SERVICE_PREFIX = 'dvr-viewer.';
// Android refuses an empty account name; the real user ID is in the list.
const ACCOUNT = 'dvr-viewer';
const UNLOCK_SETTLE_MS = 500;

const isLocked = error =>
  error.code === Keychain.ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED;

const appIsActive = () =>
  new Promise(resolve => {
    if (AppState.currentState === 'active') {
      setTimeout(resolve, UNLOCK_SETTLE_MS);
      return;
    }
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });

// iOS can start the app before the phone is unlocked.
const whenUnlocked = async (call, isRetry = false) => {
  try {
    return await call();
  } catch (error) {
    if (!isLocked(error)) {
      throw error;
    }
    if (isRetry) {
      throw new RecorderError('keystoreLocked', 'The secure store is locked.');
    }
    await appIsActive();
    return whenUnlocked(call, true);
  }
};

const entry = name => ({service: SERVICE_PREFIX + name});

export const phoneKeystore = {
  shared: false,
  get: async name => {
    const found = await whenUnlocked(() =>
      Keychain.getGenericPassword(entry(name)),
    );
    return found ? found.password : null;
  },
  set: (name, value) =>
    whenUnlocked(() =>
      Keychain.setGenericPassword(ACCOUNT, value, {
        ...entry(name),
        accessible: Keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      }),
    ),
  remove: name =>
    whenUnlocked(() => Keychain.resetGenericPassword(entry(name))),
  list: async () =>
    (await whenUnlocked(() => Keychain.getAllGenericPasswordServices()))
      .filter(service => service.startsWith(SERVICE_PREFIX))
      .map(service => service.slice(SERVICE_PREFIX.length)),
};
