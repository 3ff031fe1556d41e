// The address-book account as the screens see it. The thunks are plain
// functions, so that no password or token is ever copied into an action.
import {createSlice} from '@reduxjs/toolkit';
import app from '../../app.json';
import {openAccount} from '../addressBook/account';
import {addressBookClient} from '../addressBook/client';
import {planMerge, planReplace} from '../addressBook/merge';
import {storage} from '../platform/storage';
import {editList, readCurrentList} from './devicesSlice';
import {engine} from '../platform/engine';

const slice = createSlice({
  name: 'addressBook',
  initialState: {
    isOpen: false,
    server: '',
    email: '',
    accountUid: null,
    lastUploadAt: null,
    entryCount: null,
  },
  reducers: {
    accountChanged: (state, {payload}) => ({...payload, isOpen: true}),
  },
});

export const addressBookReducer = slice.reducer;
export const selectAddressBook = state => state.addressBook;

let account = null;

/** Comes before the others, once the list has loaded: the token belongs to its profile. */
export const openAddressBook = () => async (dispatch, getState) => {
  const demoServer = await engine.demoAddressBook().catch(() => null);
  const show = summary => {
    const server = summary.server || (demoServer ?? app.addressBookServer);
    dispatch(slice.actions.accountChanged({...summary, server}));
  };
  account = await openAccount({
    client: addressBookClient,
    tokens: engine.passwords,
    storage,
    profile: getState().devices.profile,
    onChange: show,
  });
  show(account.summary());
};

export const signUp = (server, login) => () => account.signUp(server, login);
export const signIn = (server, login) => () => account.signIn(server, login);
export const signOut = () => () => account.signOut();
export const deleteAccount = password => () => account.deleteAccount(password);
export const downloadBook = () => () => account.download();

export const uploadList = agreedBook => dispatch =>
  account.upload(() => dispatch(readCurrentList()), agreedBook);

const PLANNERS = {merge: planMerge, replace: planReplace};

/** `mode` is 'merge' or 'replace'. Gives `planWith(choices)`: what `applyBook` would do. */
export const previewBook = (mode, book) => async dispatch => {
  const list = await dispatch(readCurrentList());
  const lastSeen = await account.lastSeen();
  return choices => PLANNERS[mode](list, book, lastSeen, choices);
};

/** If it rejects, the list and its passwords are as they were. */
export const applyBook = (mode, book, choices) => async dispatch => {
  let plan;
  // Planned afresh, since a recorder or another tab may have changed the list.
  await dispatch(
    editList(async list => {
      plan = PLANNERS[mode](list, book, await account.lastSeen(), choices);
      return plan.list;
    }),
  );
  await account.markSeen(plan.lastSeen);
};
