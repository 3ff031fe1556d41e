// The Live screen's session. It is kept in memory only.
import {createSlice} from '@reduxjs/toolkit';
import {gridReducers, initialGrid} from './gridState.js';

const initialState = {...initialGrid, alarmStates: []};

const liveSlice = createSlice({
  name: 'live',
  initialState,
  reducers: {
    ...gridReducers,
    opened: (state, {payload}) => ({...initialState, ...payload}),
    closed: () => initialState,
    /** An unchanged reading redraws nothing. */
    alarmsReported: (state, {payload: states}) => {
      if (states.join() !== state.alarmStates.join()) {
        state.alarmStates = states;
      }
    },
  },
});

export const liveActions = liveSlice.actions;
export const liveReducer = liveSlice.reducer;
