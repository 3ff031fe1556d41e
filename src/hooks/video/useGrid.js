// The page on screen, and the ways to change it, for the `live` or `playback` slice.
import {bindActionCreators} from '@reduxjs/toolkit';
import {useLayoutEffect, useMemo, useState} from 'react';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {channelsOnPage, clampPage, pageCount} from '../../store/paging';

export const useGrid = (sliceName, sliceActions, {device, info, channels}) => {
  const dispatch = useDispatch();
  const actions = useMemo(
    () => bindActionCreators(sliceActions, dispatch),
    [sliceActions, dispatch],
  );
  // Chosen one by one, so that the playback clock re-renders nothing from here.
  const view = useSelector(state => {
    const {layout, page, focusedChannel, zoom, audioOn} = state[sliceName];
    return {layout, page, focusedChannel, zoom, audioOn};
  }, shallowEqual);

  const deviceId = device?.id;
  useLayoutEffect(() => {
    actions.opened(deviceId);
    return () => {
      actions.closed();
    };
  }, [actions, deviceId]);

  // A single camera has nothing to split. That holds before the store has heard
  // of it, or the split's sub stream would be opened first.
  const isCamera = info?.channels.length === 1;
  const [wasCamera, setWasCamera] = useState(false);
  useLayoutEffect(() => {
    setWasCamera(isCamera);
    if (isCamera) {
      actions.layoutChosen(1);
    }
  }, [actions, isCamera]);

  const layout = isCamera && !wasCamera ? 1 : view.layout;
  const page = clampPage(view.page, channels.length, layout);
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
  return useMemo(
    () => ({...view, layout, page, pages, visible, numbers, actions}),
    [view, layout, page, pages, visible, numbers, actions],
  );
};
