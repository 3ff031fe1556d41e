// The phone's secure store: Keychain on iOS, Keystore-encrypted on Android.
import {AppState, Platform} from 'react-native';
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

const ownerCheck = async () => {
  const {ACCESS_CONTROL} = Keychain;
  if (Platform.OS === 'ios') {
    return ACCESS_CONTROL.DEVICE_PASSCODE;
  }
  // Before Android 11, the library can ask only for a fingerprint.
  return (await Keychain.isPasscodeAuthAvailable())
    ? ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE
    : ACCESS_CONTROL.BIOMETRY_ANY;
};

const notUnlocked = reason =>
  new RecorderError('unlockFailed', 'The phone was not unlocked.', {reason});

/** The library asks for the phone's unlock only to open an entry that demands it. */
const confirmOwner = async authenticationPrompt => {
  const {ERROR_CODE, STORAGE_TYPE} = Keychain;
  const guarded = {
    ...entry('unlock'),
    accessible: Keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    accessControl: await ownerCheck(),
    authenticationPrompt,
  };
  const opened = await Keychain.setGenericPassword(ACCOUNT, ACCOUNT, guarded)
    .then(() => Keychain.getGenericPassword(guarded))
    .finally(() => Keychain.resetGenericPassword(guarded))
    .catch(({code}) => {
      const hasNoLock = [
        ERROR_CODE.PASSCODE_NOT_SET,
        ERROR_CODE.BIOMETRIC_NOT_ENROLLED,
      ].includes(code);
      throw notUnlocked(hasNoLock ? 'noLock' : undefined);
    });
  // With no lock to use, Android stores the entry unguarded and asks nothing.
  const unguarded = [STORAGE_TYPE.AES_GCM_NO_AUTH, STORAGE_TYPE.AES_CBC];
  if (!opened || unguarded.includes(opened.storage)) {
    throw notUnlocked(opened ? 'noLock' : undefined);
  }
};

export const phoneKeystore = {
  shared: false,
  confirmOwner,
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
