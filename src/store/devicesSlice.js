// The saved list as the screens see it. It changes only after a write succeeds.
//
// The thunks are plain functions: createAsyncThunk would copy its argument, and
// with it a password, into every action.
import {createSlice} from '@reduxjs/toolkit';
import {isDeclined, isOffline, isRefusal} from '../core/failures';
import {maskedPaths} from '../credentials/pathPassword';
import {sameTarget} from '../credentials/target';
import {
  createDevice,
  findDevice,
  putDevice,
  updateDevice,
  withoutConnection,
} from '../devices/listEdits';
import {refusalBy} from '../devices/refusal';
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
  const {name, groupId, refusal} = findDevice(list, demo.id) ?? demo;
  return putDevice(list, createDevice({...demo, name, groupId, refusal}));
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

/** The list with whatever another browser tab has saved. */
export const readCurrentList = () => async (dispatch, getState) => {
  await dispatch(editList(list => list));
  return selectList(getState());
};

/**
 * Adds a device, or with `fields.id` edits one, and gives it. `login` is
 * `{password}` as typed, `{copyFrom: device}` once the user has agreed to use
 * that device's password here, or `{forget: true}`. Otherwise the saved password
 * stays for as long as the target does. `refusedWith` is a test's failure.
 */
export const saveDevice = (fields, login, refusedWith) => async dispatch => {
  let device;
  const put = async (list, passwords) => {
    const before = findDevice(list, fields.id);
    device = createDevice({
      ...(before && withoutConnection(before)),
      ...fields,
    });
    if (before) {
      await engine.passwords.checkPaths(before, device);
    }
    if (login.password !== undefined) {
      device.passwordRef = await passwords.save(device, login.password);
    } else if (login.copyFrom) {
      device.passwordRef = await passwords.copy(login.copyFrom, device);
    } else if (login.forget) {
      device.passwordRef = null;
    }
    if (refusedWith) {
      device.refusal = refusalBy(refusedWith, device);
    }
    return putDevice(list, device);
  };
  await dispatch(editList(put));
  return device;
};

/** What a recorder has said of itself, as the fields of a device. */
export const factsOf = ({channels, alarmOutputCount, ...info}) => {
  const supportsPtz = channels.some(({ptz}) => ptz);
  const isPtzKnown = supportsPtz || channels.every(({ptz}) => ptz !== null);
  return {
    channelCount: Math.max(channels.length, 1),
    ...(isPtzKnown && {supportsPtz}),
    supportsReverse: info.supportsReverse,
    ...(alarmOutputCount !== null && {alarmOutputCount}),
    trust: info.trust,
  };
};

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
    // A path saved before its password was known may turn out to hold it.
    const paths = maskedPaths(device, password);
    const passwordRef = await passwords.save({...device, ...paths}, password);
    onRef(passwordRef);
    return updateDevice(list, device.id, {
      ...paths,
      passwordRef,
      refusal: undefined,
    });
  });

/** Notes whether the recorder took the password that `device` refers to. */
const recordVerdict = (device, failure) =>
  editList(list =>
    isStillListed(list, device) &&
    findDevice(list, device.id).passwordRef === device.passwordRef
      ? updateDevice(list, device.id, {
          refusal: failure ? refusalBy(failure, device) : undefined,
        })
      : list,
  );

// Null where the recorder may never have been dialled.
const statusAfter = failure => {
  if (!failure || isRefusal(failure) || isDeclined(failure)) {
    return 'reachable';
  }
  return isOffline(failure) ? 'unreachable' : null;
};

/** Sets the status dot after a connect. */
export const recordStatus = (device, failure) => async (dispatch, getState) => {
  const status = statusAfter(failure);
  if (status && isStillListed(selectList(getState()), device)) {
    dispatch(listSaved(await savedList.setStatus(device.id, status)));
  }
};

/** Keeps how a login went. One with a typed password says nothing of a saved one. */
export const recordLogin =
  (device, {failure, password}) =>
  async dispatch => {
    await dispatch(recordStatus(device, failure));
    const isOwnPassword = password === undefined || !device.passwordRef;
    if (isOwnPassword && (!failure || isRefusal(failure))) {
      await dispatch(recordVerdict(device, failure));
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

// What a failed sweep leaves is found by the next.
export const sweepPasswords = () => () => savedList.sweep().catch(ignore);
