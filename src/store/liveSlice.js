// The Live screen's session. It is kept in memory only.
import {createSlice} from '@reduxjs/toolkit';
import {gridFor, gridReducers, initialGrid} from './video/gridState.js';

const liveSlice = createSlice({
  name: 'live',
  initialState: {...initialGrid, alarmStates: []},
  reducers: {
    ...gridReducers,
    opened: (state, {payload}) => ({...gridFor(payload), alarmStates: []}),
    closed: () => liveSlice.getInitialState(),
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
