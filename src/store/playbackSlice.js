// The Search screen's session. It is kept in memory only.
// `position` is an instant by the recorder's clock, or null before a time is chosen.
// `gap`, `{nextTime}`, is set while no channel on screen has footage for it.
import {createSlice} from '@reduxjs/toolkit';
import {gridReducers, initialGrid} from './gridState.js';

const TOP_SPEED = 8;
const FORWARD = {direction: 'forward', speed: 1};
const STOPPED = {
  ...FORWARD,
  /** @type {'stopped' | 'playing' | 'paused' | 'ended'} */
  status: 'stopped',
  position: null,
  gap: null,
  isScrubbing: false,
};
const initialState = {...initialGrid, ...STOPPED, date: null};

/** Reverse exists in single view only, so a split carries on forward. */
const leavingReverse = reducer => (state, action) => {
  reducer(state, action);
  if (state.layout !== 1 && state.direction === 'reverse') {
    Object.assign(state, FORWARD);
  }
};

const moveTo = (state, {time, date}) => {
  state.gap = time === state.position ? state.gap : null;
  Object.assign(state, {position: time, date});
};

const playbackSlice = createSlice({
  name: 'playback',
  initialState,
  reducers: {
    ...gridReducers,
    layoutChosen: leavingReverse(gridReducers.layoutChosen),
    singleViewToggled: leavingReverse(gridReducers.singleViewToggled),
    opened: (state, {payload}) => ({...initialState, ...payload}),
    closed: () => initialState,
    dateChosen: (state, {payload: date}) => ({...state, ...STOPPED, date}),
    /** Only the user's own pause outlasts a seek. */
    sought: (state, {payload}) => {
      if (state.status !== 'playing' || payload.atNormalSpeed) {
        Object.assign(state, FORWARD);
      }
      state.status = state.status === 'paused' ? 'paused' : 'playing';
      moveTo(state, payload);
    },
    scrubbed: (state, {payload}) => {
      state.isScrubbing = true;
      moveTo(state, payload);
    },
    /** Each press of a fast button steps through 2x, 4x, 8x and round again. */
    played: (state, {payload: {direction, fast = false}}) => {
      const speedsUp =
        state.status === 'playing' &&
        state.direction === direction &&
        state.speed < TOP_SPEED;
      const fastSpeed = speedsUp ? state.speed * 2 : 2;
      Object.assign(state, {
        direction,
        speed: fast ? fastSpeed : 1,
        status: 'playing',
      });
    },
    paused: state => {
      state.status = 'paused';
    },
    requested: state => {
      Object.assign(state, {gap: null, isScrubbing: false});
    },
    clockMoved: (state, {payload}) => moveTo(state, payload),
    gapMet: (state, {payload: nextTime}) => {
      state.gap = {nextTime};
    },
    ended: state => {
      state.status = 'ended';
    },
  },
});

export const playbackActions = playbackSlice.actions;
export const playbackReducer = playbackSlice.reducer;

/** All but the position, which moves ten times a second. Compare it shallowly. */
export const selectTransport = ({playback}) => ({
  started: playback.status !== 'stopped',
  paused: playback.status !== 'playing',
  isScrubbing: playback.isScrubbing,
  direction: playback.direction,
  speed: playback.speed,
});
