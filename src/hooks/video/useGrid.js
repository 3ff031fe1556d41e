// The page on screen, and the ways to change it, for the `live` or `playback` slice.
// It opens as the device was last left.
import {bindActionCreators} from '@reduxjs/toolkit';
import {useEffect, useLayoutEffect, useMemo} from 'react';
import {shallowEqual, useSelector, useStore} from 'react-redux';
import {fitView, initialGrid, viewOf} from '../../store/gridState';
import {channelsOnPage, pageCount} from '../../store/paging';
import {rememberView, selectLastView} from '../../store/viewsSlice';

// Each step holds before the store has heard of it, or another page's streams would be opened first.
const selectGrid = (state, screen, deviceId) =>
  state[screen].deviceId === deviceId
    ? state[screen]
    : {...initialGrid, ...selectLastView(state, screen, deviceId)};

const useView = (screen, actions, {device, info, channels}) => {
  const store = useStore();
  const deviceId = device?.id;
  const asked = useSelector(
    state => viewOf(selectGrid(state, screen, deviceId)),
    shallowEqual,
  );
  const view = useMemo(() => fitView(asked, channels), [asked, channels]);

  useLayoutEffect(() => {
    const grid = selectGrid(store.getState(), screen, deviceId);
    actions.opened({deviceId, ...viewOf(grid)});
    return () => {
      actions.closed();
    };
  }, [store, screen, actions, deviceId]);

  // Channels that are only presumed must not change what is remembered.
  const areKnown = Boolean(info?.isDescribed);
  useLayoutEffect(() => {
    if (areKnown && !shallowEqual(view, asked)) {
      actions.viewFitted(view);
    }
  }, [actions, areKnown, view, asked]);

  useEffect(() => {
    store.dispatch(rememberView(screen, deviceId, asked));
  }, [store, screen, deviceId, asked]);

  return view;
};

export const useGrid = (screen, sliceActions, session) => {
  const {device, channels} = session;
  const {dispatch} = useStore();
  const actions = useMemo(
    () => bindActionCreators(sliceActions, dispatch),
    [sliceActions, dispatch],
  );
  const {layout, page} = useView(screen, actions, session);
  // Chosen one by one, so that the playback clock re-renders nothing from here.
  const rest = useSelector(state => {
    const {focusedChannel, zoom, audioOn} = selectGrid(
      state,
      screen,
      device?.id,
    );
    return {focusedChannel, zoom, audioOn};
  }, shallowEqual);

  const visible = useMemo(
    () => channelsOnPage(channels, layout, page),
    [channels, layout, page],
  );
  // A stable list of numbers: names that arrive later must not restart streams.
  const numbersText = visible.map(({number}) => number).join();
  const numbers = useMemo(
    () => numbersText.split(',').filter(Boolean).map(Number),
    [numbersText],
  );

  const pages = pageCount(channels.length, layout);
  const canSplit = channels.length > 1;
  return useMemo(
    () => ({...rest, layout, page, pages, canSplit, visible, numbers, actions}),
    [rest, layout, page, pages, canSplit, visible, numbers, actions],
  );
};
