// The desktop host's keystore: the system keyring, or memory where there is none.

const SERVICE = 'dvr-viewer';
// Linux's other store, the kernel keyring, is emptied at logout and cannot be listed.
const ENTRY_OPTIONS = {linux: {store: 'secret-service'}};

// A computer offers no unlock to ask for. The page has shown the launch's token.
const confirmOwner = async () => {};

/** Holds its entries until the process ends. */
export const createMemoryKeystore = () => {
  const entries = new Map();
  return {
    shared: true,
    persistent: false,
    confirmOwner,
    get: async name => entries.get(name) ?? null,
    set: async (name, value) => entries.set(name, value),
    remove: async name => entries.delete(name),
    list: async () => [...entries.keys()],
  };
};

const openSystemKeyring = async () => {
  const {AsyncEntry, findCredentialsAsync} = await import('@napi-rs/keyring');
  const entry = name => new AsyncEntry(SERVICE, name, ENTRY_OPTIONS);
  const keystore = {
    shared: true,
    persistent: true,
    confirmOwner,
    get: async name => (await entry(name).getPassword()) ?? null,
    set: async (name, value) => entry(name).setPassword(value),
    remove: async name => entry(name).deleteCredential(),
    list: async () =>
      (await findCredentialsAsync(SERVICE)).map(({account}) => account),
  };
  // A keyring that is installed but not running fails only when it is used.
  await keystore.get('probe');
  return keystore;
};

/** `persistent` is false when passwords will last for this run only. */
export const openDesktopKeystore = () =>
  openSystemKeyring().catch(createMemoryKeystore);
