// The state and reducers that Live and Search share: which tiles are on screen.
import {pageAfterLayoutChange} from './paging.js';

const DEFAULT_SPLIT = 4;

export const initialGrid = {
  deviceId: null,
  layout: DEFAULT_SPLIT,
  earlierLayout: DEFAULT_SPLIT,
  page: 0,
  focusedChannel: null,
  zoom: 1,
  audioOn: false,
};

const show = (state, layout, page) => {
  if (layout === state.layout && page === state.page) {
    return;
  }
  if (state.layout === 1 && layout !== 1) {
    state.audioOn = false;
  }
  Object.assign(state, {layout, page, zoom: 1, focusedChannel: null});
  if (layout !== 1) {
    state.earlierLayout = layout;
  }
};

const showLayout = (state, layout) =>
  show(state, layout, pageAfterLayoutChange(state.page, state.layout, layout));

export const gridReducers = {
  layoutChosen: (state, {payload: layout}) => showLayout(state, layout),
  pageChosen: (state, {payload: page}) => show(state, state.layout, page),
  /** `index` is the channel's place in the recorder's list. */
  singleViewToggled: (state, {payload: {index, channel}}) => {
    if (state.layout === 1) {
      showLayout(state, state.earlierLayout);
    } else {
      show(state, 1, index);
    }
    state.focusedChannel = channel;
  },
  channelFocused: (state, {payload: channel}) => {
    state.focusedChannel = channel;
  },
  zoomed: (state, {payload: zoom}) => {
    state.zoom = zoom;
  },
  audioToggled: state => {
    state.audioOn = !state.audioOn;
  },
};
