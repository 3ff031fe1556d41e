// The ways between Live and Search, which take the cameras on screen along.
import {useNavigation} from '@react-navigation/native';
import {useStore} from 'react-redux';
import {liveActions} from '../../store/liveSlice';
import {pageAfterLayoutChange, PLAYBACK_LAYOUTS} from '../../store/paging';
import {playbackActions} from '../../store/playbackSlice';
import {selectLastView} from '../../store/viewsSlice';

const MINUTE_MS = 60000;

export const useCrossing = ({device}, grid) => {
  const navigation = useNavigation();
  const store = useStore();
  const deviceId = device?.id;

  const takeAlong = (screen, actions, layout) => {
    const {earlierLayout} = selectLastView(store.getState(), screen, deviceId);
    store.dispatch(
      actions.opened({
        deviceId,
        layout,
        earlierLayout: layout === 1 ? earlierLayout : layout,
        page: pageAfterLayoutChange(grid.page, grid.layout, layout),
      }),
    );
  };

  return {
    replayLastMinute: () => {
      const layout = Math.min(grid.layout, Math.max(...PLAYBACK_LAYOUTS));
      takeAlong('playback', playbackActions, layout);
      navigation.navigate('Search', {
        deviceId,
        replayFrom: Date.now() - MINUTE_MS,
      });
    },
    /** From a split, Live is as it was left. */
    goLive: () => {
      if (grid.layout === 1) {
        takeAlong('live', liveActions, 1);
      }
      navigation.popTo('Live', {deviceId});
    },
  };
};
