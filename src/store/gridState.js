// The state and reducers that Live and Search share: which tiles are on screen.
import {clampPage, pageAfterLayoutChange} from './paging.js';

/**
 * @typedef {object} View What a screen reopens on.
 * @property {number} layout
 * @property {number} earlierLayout The split that a double tap returns to.
 * @property {number} page
 * @property {number | null} camera The channel in single view. It is followed
 *   when cameras come and go, and its page changes.
 */

/** @type {View} */
export const DEFAULT_VIEW = {
  layout: 4,
  earlierLayout: 4,
  page: 0,
  camera: null,
};

export const initialGrid = {
  ...DEFAULT_VIEW,
  deviceId: null,
  focusedChannel: null,
  zoom: 1,
  audioOn: false,
};

export const viewOf = ({layout, earlierLayout, page, camera}) => ({
  layout,
  earlierLayout,
  page,
  camera,
});

export const isView = (view, layouts) =>
  layouts.includes(view?.layout) &&
  layouts.includes(view.earlierLayout) &&
  Number.isInteger(view.page);

/** The nearest view that these channels allow. A single camera has nothing to split. */
export const fitView = (view, channels) => {
  const layout = channels.length === 1 ? 1 : view.layout;
  const place = channels.findIndex(({number}) => number === view.camera);
  const page = clampPage(
    place < 0 ? view.page : place,
    channels.length,
    layout,
  );
  const camera = layout === 1 ? (channels[page]?.number ?? null) : null;
  return {...view, layout, page, camera};
};

const show = (state, layout, page) => {
  if (layout === state.layout && page === state.page) {
    return;
  }
  if (state.layout === 1 && layout !== 1) {
    state.audioOn = false;
  }
  Object.assign(state, {
    layout,
    page,
    camera: null,
    zoom: 1,
    focusedChannel: null,
  });
  if (layout !== 1) {
    state.earlierLayout = layout;
  }
};

const showLayout = (state, layout) =>
  show(state, layout, pageAfterLayoutChange(state.page, state.layout, layout));

export const gridReducers = {
  viewFitted: (state, {payload: view}) => {
    Object.assign(state, view);
  },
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
