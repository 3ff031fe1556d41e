// The Live screen's session. It is kept in memory only.
import {createSlice} from '@reduxjs/toolkit';
import {gridReducers, initialGrid} from './gridState.js';

const initialState = {...initialGrid, alarmStates: []};

const liveSlice = createSlice({
  name: 'live',
  initialState,
  reducers: {
    ...gridReducers,
    opened: (state, {payload: deviceId}) => ({...initialState, deviceId}),
    closed: () => initialState,
    /** Where the recorder does not say, an output keeps the state last known. */
    alarmsReported: (state, {payload: states}) => {
      state.alarmStates = states.map(
        (on, index) => on ?? state.alarmStates[index] ?? null,
      );
    },
  },
});

export const liveActions = liveSlice.actions;
export const liveReducer = liveSlice.reducer;
