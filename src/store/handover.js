// Moving passwords between two phones, as the screens ask for it. Each travels
// with its device's entry, which tells apart sites that share an address.
import {entryOf, inDisplayOrder} from '../addressBook/entries';
import {NEVER_SEEN} from '../addressBook/lastSeen';
import {planMerge} from '../addressBook/merge';
import {AT_ONE_TARGET, pairUp} from '../addressBook/pairing';
import {entriesWithDevices} from '../addressBook/versions';
import {ignore, throwIfAborted} from '../core/waiting';
import {refusalOf} from '../devices/refusal';
import {MAX_DEVICES, readEntry} from '../devices/rules';
import {engine} from '../platform/engine';
import {editList, readCurrentList} from './devicesSlice';

// A slow keystore takes minutes over a long list; what is done by then is kept.
const PASSWORDS_A_COMMIT = 100;

const goodRefOf = device =>
  refusalOf(device) === 'authFailed' ? null : device.passwordRef;

const withProfile = work => (dispatch, getState) =>
  work(getState().devices.profile, dispatch);

/** Gives `{codes, passwordCount}`. `onProgress` gets `{done, count}`. */
export const sealPasswords = ({keyCode, unlockWords, onProgress, signal}) =>
  withProfile(async (profile, dispatch) => {
    const {passwords} = engine;
    await passwords.startSending(profile, keyCode, unlockWords);
    const items = inDisplayOrder(
      await dispatch(readCurrentList()),
      (device, groupName) => [
        {...entryOf(device, groupName), trust: device.trust},
        goodRefOf(device),
      ],
    );
    let passwordCount = 0;
    for (const [done, item] of items.entries()) {
      throwIfAborted(signal);
      onProgress({done, count: items.length});
      passwordCount += Number(await passwords.addToSend(profile, ...item));
    }
    return {codes: await passwords.finishSending(profile), passwordCount};
  });

export const startReceiving = () =>
  withProfile(profile => engine.passwords.startReceiving(profile));

/** Gives the box's valid entries, each with its `index` there and its `trust`. */
export const openReceived = box =>
  withProfile(async profile =>
    (await engine.passwords.openReceived(profile, box))
      .slice(0, MAX_DEVICES)
      .flatMap((record, index) => {
        const {value} = readEntry(record);
        return value ? {...value, index, trust: {...record.trust}} : [];
      }),
  );

/** Gives how many passwords were `saved`, and the `strays`: entries with no device here. */
export const saveReceived = ({entries, onProgress, signal}) =>
  withProfile(async (profile, dispatch) => {
    const onPhone = entriesWithDevices(await dispatch(readCurrentList()));
    const pairs = pairUp(AT_ONE_TARGET, entries, onPhone);
    const waiting = [...pairs];
    let done = 0;
    let saved = 0;

    const saveSome = some => async list => {
      const devices = new Map(list.devices.map(one => [one.id, one]));
      for (const [
        {index, trust},
        {
          device: {id},
        },
      ] of some) {
        const device = !signal.aborted && devices.get(id);
        const passwordRef =
          device &&
          (await engine.passwords.saveReceived(profile, index, {
            ...device,
            passwordRef: goodRefOf(device),
          }));
        if (passwordRef) {
          const hasOwnTrust = Object.keys(device.trust).length > 0;
          devices.set(id, {
            ...device,
            passwordRef,
            ...(!hasOwnTrust && {trust}),
          });
          saved++;
        }
        onProgress({done: ++done, count: pairs.size});
      }
      return {...list, devices: [...devices.values()]};
    };

    while (waiting.length > 0) {
      throwIfAborted(signal);
      await dispatch(editList(saveSome(waiting.splice(0, PASSWORDS_A_COMMIT))));
    }
    return {saved, strays: entries.filter(entry => !pairs.has(entry))};
  });

/** Adds a device for each entry, changing none. Gives the entries as named here. */
export const addReceivedDevices = entries => async dispatch => {
  let plan;
  await dispatch(
    editList(list => {
      plan = planMerge(list, {entries}, NEVER_SEEN, {addedOnBoth: 'both'});
      return plan.list;
    }),
  );
  const names = new Map(plan.list.devices.map(({id, name}) => [id, name]));
  return entries.map((entry, at) => ({
    ...entry,
    name: names.get(plan.lastSeen.ids[at]) ?? entry.name,
  }));
};

// It fails only if the viewer's host has gone, and the passwords with it.
export const endHandover = () =>
  withProfile(profile => engine.passwords.endHandover(profile).catch(ignore));
