// The Search screen's session. It is kept in memory only.
// `position` is an instant by the recorder's clock, or null before a time is chosen.
import {createSlice} from '@reduxjs/toolkit';
import {gridReducers, initialGrid} from './gridState.js';

const TOP_SPEED = 8;
const FORWARD = {direction: 'forward', speed: 1};
const STOPPED = {...FORWARD, position: null, paused: true, ended: false};
const initialState = {...initialGrid, ...STOPPED, date: null, seekCount: 0};

/** Reverse exists in single view only, so a split carries on forward. */
const leavingReverse = reducer => (state, action) => {
  reducer(state, action);
  if (state.layout !== 1 && state.direction === 'reverse') {
    Object.assign(state, FORWARD);
  }
};

const playbackSlice = createSlice({
  name: 'playback',
  initialState,
  reducers: {
    ...gridReducers,
    layoutChosen: leavingReverse(gridReducers.layoutChosen),
    singleViewToggled: leavingReverse(gridReducers.singleViewToggled),
    opened: (state, {payload: deviceId}) => ({...initialState, deviceId}),
    closed: () => initialState,
    dateChosen: (state, {payload: date}) => ({...state, ...STOPPED, date}),
    sought: (state, {payload: {time, date}}) => {
      if (state.paused) {
        Object.assign(state, FORWARD, {paused: false, ended: false});
      }
      Object.assign(state, {position: time, date});
      state.seekCount += 1;
    },
    /** Each press of a fast button steps through 2x, 4x, 8x and round again. */
    played: (state, {payload: {direction, fast = false}}) => {
      const speedsUp =
        !state.paused &&
        state.direction === direction &&
        state.speed < TOP_SPEED;
      const fastSpeed = speedsUp ? state.speed * 2 : 2;
      Object.assign(state, {
        direction,
        speed: fast ? fastSpeed : 1,
        paused: false,
        ended: false,
      });
    },
    paused: state => {
      state.paused = true;
    },
    clockMoved: (state, {payload: {time, date}}) => {
      if (state.position !== null) {
        Object.assign(state, {position: time, date});
      }
    },
    ended: state => {
      Object.assign(state, {paused: true, ended: state.position !== null});
    },
  },
});

export const playbackActions = playbackSlice.actions;
export const playbackReducer = playbackSlice.reducer;

/** All but the position, which moves ten times a second. Compare it shallowly. */
export const selectTransport = ({playback}) => ({
  started: playback.position !== null,
  paused: playback.paused,
  direction: playback.direction,
  speed: playback.speed,
  seekCount: playback.seekCount,
});
