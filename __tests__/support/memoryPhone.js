// A phone's list, passwords and address-book account in Node, with no screens.
import {createMemoryKeystore} from '../../desktop/keyring.js';
import {openAccount} from '../../src/addressBook/account.js';
import {planMerge} from '../../src/addressBook/merge.js';
import {createPasswordStore} from '../../src/credentials/passwordStore.js';
import {createSavedList} from '../../src/devices/savedList.js';

export const createMemoryStorage = (values = {}) => ({
  getItem: async key => values[key] ?? null,
  setItem: async (key, value) => Object.assign(values, {[key]: value}),
  getMany: async () => values,
  setMany: async more => Object.assign(values, more),
});

/** Opened twice on one `storage` and `keystore`, it is two tabs of a browser. */
export const openPhone = async ({
  client,
  storage = createMemoryStorage(),
  keystore = createMemoryKeystore(),
}) => {
  const passwordStore = createPasswordStore(keystore);
  const passwords = passwordStore.forScreens;
  const savedList = createSavedList({storage, passwords});
  const {profile, statuses} = await savedList.load();
  const onChange = () => {};
  const account = await openAccount({
    client,
    tokens: passwords,
    storage,
    profile,
    onChange,
  });
  const edit = async change => (await savedList.commit(change)).list;
  const readList = () => edit(list => list);

  return {
    ...{storage, keystore, passwordStore, statuses, account, edit, readList},
    upload: () => account.upload(readList),
    /** `choose(plan)` gives the user's choices. */
    merge: async (choose = () => {}) => {
      const given = [
        await readList(),
        await account.download(),
        await account.lastSeen(),
      ];
      const plan = planMerge(...given, choose(planMerge(...given)));
      await edit(() => plan.list);
      await account.markSeen(plan.lastSeen);
      return plan;
    },
  };
};
