// Stands in for react-native-keychain 11's native module, under the library's own
// JavaScript. It follows KeychainModule.kt and RNKeychainManager.mm where they differ.

const nativeError = code => Object.assign(new Error(code), {code});
const nextTurn = () => new Promise(resolve => setImmediate(resolve));

export const createNativeKeychain = platform => {
  const isAndroid = platform === 'android';
  let androidLock = Promise.resolve();

  const keychain = {
    reset: () =>
      Object.assign(keychain, {
        /** service -> {username, password, options, failedReads} */
        entries: new Map(),
        /** [call, service], in the order in which they took effect */
        calls: [],
        /** iOS only: Android's entries are not tied to the lock screen. */
        locked: false,
        /** What comes of asking for the unlock: 'given', 'cancelled' or 'noLock'. */
        unlock: 'given',
        /** Awaited before each call takes effect; may wait, or throw. */
        beforeCall: async () => {},
      }),
    /** The iOS keychain outlives the app; Android's DataStore goes with it. */
    uninstall: () => isAndroid && keychain.entries.clear(),
    /** As after a restore, which brings the ciphertext without its key. */
    failReads: (times = Infinity) =>
      keychain.entries.forEach(entry => {
        entry.failedReads = times;
      }),
  };

  const call = (name, options, effect) => {
    // Without a service, every caller shares one default entry.
    const service = options?.service ?? (isAndroid ? '' : 'bundle.id');
    const run = async () => {
      await keychain.beforeCall(name, service);
      keychain.calls.push([name, service]);
      if (keychain.locked && !isAndroid) {
        throw nativeError('E_AUTH_INTERACTION_NOT_ALLOWED');
      }
      return effect(service);
    };
    if (!isAndroid || name === 'remove') {
      return run();
    }
    // Android runs these in a coroutine, behind a lock that a delete ignores.
    const result = androidLock.then(nextTurn).then(run);
    androidLock = result.catch(() => {});
    return result;
  };

  keychain.nativeModule = {
    setGenericPasswordForOptions: (options, username, password) =>
      call('set', options, service => {
        if (isAndroid && !(username && password)) {
          throw nativeError('E_INVALID_PARAMETERS');
        }
        if (
          options.accessControl &&
          keychain.unlock === 'noLock' &&
          !isAndroid
        ) {
          throw nativeError('E_PASSCODE_NOT_SET');
        }
        keychain.entries.set(service, {username, password, options});
        return {service};
      }).catch(error => {
        // iOS has deleted the old entry by the time that adding the new one fails.
        if (!isAndroid && !keychain.locked) {
          keychain.entries.delete(options.service);
        }
        throw error;
      }),
    getGenericPasswordForOptions: options =>
      call('get', options, service => {
        const entry = keychain.entries.get(service);
        if (entry?.failedReads > 0) {
          entry.failedReads--;
          throw nativeError('E_INTERNAL_ERROR');
        }
        if (!entry) {
          return false;
        }
        // With no lock, Android has picked a cipher that asks for none.
        const isGuarded =
          entry.options?.accessControl && keychain.unlock !== 'noLock';
        if (isGuarded && keychain.unlock === 'cancelled') {
          throw nativeError('E_AUTH_CANCELED');
        }
        const cipher = isGuarded ? 'KeystoreAESGCM' : 'KeystoreAESGCM_NoAuth';
        const {username, password} = entry;
        return {
          service,
          username,
          password,
          storage: isAndroid ? cipher : 'keychain',
        };
      }),
    resetGenericPasswordForOptions: options =>
      call('remove', options, service => {
        keychain.entries.delete(service);
        return true;
      }),
    getAllGenericPasswordServices: options =>
      call('list', options, () => [...keychain.entries.keys()]),
  };

  return keychain.reset();
};
