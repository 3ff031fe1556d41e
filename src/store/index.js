// The Redux store. It never holds a password or a token.
import {configureStore} from '@reduxjs/toolkit';
import {addressBookReducer} from './addressBookSlice';
import {devicesReducer} from './devicesSlice';
import {liveReducer} from './liveSlice';
import {playbackReducer} from './playbackSlice';
import {viewsReducer} from './viewsSlice';

export const createAppStore = preloadedState =>
  configureStore({
    reducer: {
      addressBook: addressBookReducer,
      devices: devicesReducer,
      live: liveReducer,
      playback: playbackReducer,
      views: viewsReducer,
    },
    preloadedState,
    // These development checks walk the whole state, up to 2,000 devices, at
    // every action.
    middleware: defaults =>
      defaults({immutableCheck: false, serializableCheck: false}),
  });
