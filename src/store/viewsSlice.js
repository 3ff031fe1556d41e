// The layout, page and camera that each device's Live and Search last showed. They cost
// nothing to lose, so they lie apart from the list, and a failure to read or write is no error.
import {createSlice} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {ignore} from '../core/waiting';
import {storage} from '../platform/storage';
import {selectList} from './devicesSlice';
import {DEFAULT_VIEW, isView} from './gridState';
import {LIVE_LAYOUTS, PLAYBACK_LAYOUTS} from './paging';

const STORAGE_KEY = 'views';
const FORMAT_VERSION = 1;
const LAYOUTS = {live: LIVE_LAYOUTS, playback: PLAYBACK_LAYOUTS};

const slice = createSlice({
  name: 'views',
  initialState: {},
  reducers: {
    loaded: (state, {payload: saved}) => ({...saved, ...state}),
    shown: (state, {payload: {deviceId, screen, view}}) => {
      state[deviceId] = {...state[deviceId], [screen]: view};
    },
  },
});

export const viewsReducer = slice.reducer;

/** `screen` is 'live' or 'playback'. */
export const selectLastView = (state, screen, deviceId) => {
  const view = state.views[deviceId]?.[screen];
  return isView(view, LAYOUTS[screen]) ? view : DEFAULT_VIEW;
};

export const loadViews = () => async dispatch => {
  const saved = await storage
    .getItem(STORAGE_KEY)
    .then(JSON.parse)
    .catch(ignore);
  if (saved?.version === FORMAT_VERSION) {
    dispatch(slice.actions.loaded(saved.views));
  }
};

export const rememberView =
  (screen, deviceId, view) => (dispatch, getState) => {
    if (shallowEqual(view, selectLastView(getState(), screen, deviceId))) {
      return;
    }
    dispatch(slice.actions.shown({deviceId, screen, view}));
    const state = getState();
    // Deleted devices are left behind.
    const views = Object.fromEntries(
      selectList(state).devices.map(({id}) => [id, state.views[id]]),
    );
    storage
      .setItem(STORAGE_KEY, JSON.stringify({version: FORMAT_VERSION, views}))
      .catch(ignore);
  };
