// The saved list as the screens see it. It changes only after a write succeeds.
//
// The thunks are plain functions: createAsyncThunk would copy its argument, and
// with it a password, into every action.
import {createSlice} from '@reduxjs/toolkit';
import {sameTarget} from '../credentials/target';
import {
  createDevice,
  findDevice,
  putDevice,
  updateDevice,
  withoutConnection,
} from '../devices/listEdits';
import {createSavedList} from '../devices/savedList';
import {toFailure} from '../core/RecorderError';
import {ignore} from '../core/waiting';
import {storage} from '../platform/storage';
import {engine} from '../platform/engine';

const savedList = createSavedList({storage, passwords: engine.passwords});

const slice = createSlice({
  name: 'devices',
  initialState: {
    phase: 'loading',
    loadFailure: null,
    profile: null,
    list: {groups: [], devices: []},
    statuses: {},
  },
  reducers: {
    loadStarted: state => ({...state, phase: 'loading', loadFailure: null}),
    loadFailed: (state, {payload}) => ({
      ...state,
      phase: 'failed',
      loadFailure: payload,
    }),
    listSaved: (state, {payload: {profile, list, statuses}}) => ({
      ...state,
      phase: 'ready',
      profile,
      list,
      statuses,
    }),
  },
});

export const devicesReducer = slice.reducer;
const {loadStarted, loadFailed, listSaved} = slice.actions;

export const selectList = state => state.devices.list;
export const selectDevice = (state, id) => findDevice(selectList(state), id);
export const selectStatus = (state, id) =>
  state.devices.statuses[id] ?? 'unknown';

// A demo's ports and passwords are new at each run; where the user put it stays.
const putDemoDevice = (list, demo) => {
  const {name, groupId} = findDevice(list, demo.id) ?? demo;
  return putDevice(list, createDevice({...demo, name, groupId}));
};

/** With `{previousCopy: true}`, gives up a damaged list for the one before. */
export const loadList = options => async dispatch => {
  dispatch(loadStarted());
  try {
    await savedList.load(options);
    const demos = await engine.demoDevices();
    dispatch(
      listSaved(
        await savedList.commit(list => demos.reduce(putDemoDevice, list)),
      ),
    );
  } catch (error) {
    dispatch(loadFailed(toFailure(error)));
  }
};

/** Commits `edit(list) -> list`. If it rejects, nothing has changed. */
export const editList = edit => async dispatch => {
  dispatch(listSaved(await savedList.commit(edit)));
};

/**
 * Adds a device, or with `fields.id` edits one. `login` is `{password}` as
 * typed, `{copyFrom: device}` once the user has agreed to use that device's
 * password here, or `{forget: true}`. Otherwise the saved password stays for as
 * long as the target does.
 */
export const saveDevice = (fields, login) =>
  editList(async (list, passwords) => {
    const before = findDevice(list, fields.id);
    const device = createDevice({
      ...(before && withoutConnection(before)),
      ...fields,
    });
    if (login.password !== undefined) {
      device.passwordRef = await passwords.save(device, login.password);
    } else if (login.copyFrom) {
      device.passwordRef = await passwords.copy(login.copyFrom, device);
    } else if (login.forget) {
      device.passwordRef = null;
    }
    return putDevice(list, device);
  });

/** What a recorder says of itself, as the fields of a device. */
export const factsOf = info => ({
  channelCount: Math.max(info.channels.length, 1),
  supportsPtz: info.channels.some(channel => channel.ptz),
  supportsReverse: info.supportsReverse,
  alarmOutputCount: info.alarmOutputCount,
  trust: info.trust,
});

// An answer belongs to the target that asked, which may since have been edited.
const isStillListed = (list, device) => {
  const current = findDevice(list, device.id);
  return current !== undefined && sameTarget(current, device);
};

export const recordFacts = (device, info) =>
  editList(list =>
    isStillListed(list, device)
      ? updateDevice(list, device.id, factsOf(info))
      : list,
  );

/** `onRef` hears the new reference before the list shows it. */
export const recordPassword = (device, password, onRef) =>
  editList(async (list, passwords) => {
    if (!isStillListed(list, device)) {
      return list;
    }
    const passwordRef = await passwords.save(device, password);
    onRef(passwordRef);
    return updateDevice(list, device.id, {passwordRef});
  });

const NEVER_DIALLED = ['passwordNeeded', 'keystoreLocked', 'cancelled'];
export const NOT_REACHED = [
  'unreachable',
  'wrongType',
  'notFoundLocally',
  'rendezvousUnreachable',
  'linkOffline',
];

/** Sets the status dot after a connect. A refused login is still an answer. */
export const recordStatus = (device, failure) => async (dispatch, getState) => {
  const code = failure?.code;
  if (
    !NEVER_DIALLED.includes(code) &&
    isStillListed(selectList(getState()), device)
  ) {
    const status = NOT_REACHED.includes(code) ? 'unreachable' : 'reachable';
    dispatch(listSaved(await savedList.setStatus(device.id, status)));
  }
};

/** A reference to the password of `from` for a test of `to`, until the next sweep. */
export const borrowPassword = (from, to) => (dispatch, getState) =>
  engine.passwords.copy(getState().devices.profile, from, to).catch(error => {
    // Without one, the test asks for a password as any connect would.
    if (error.code !== 'passwordNeeded') {
      throw error;
    }
    return null;
  });

export const sweepPasswords = () => () => savedList.sweep().catch(ignore);
