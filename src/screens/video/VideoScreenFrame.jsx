// What Live and Search share: header, grid, notices and controls. Both
// orientations use one tree, so that turning the phone restarts no player.
import {useNavigation} from '@react-navigation/native';
import {useKeepAwake} from '@sayem314/react-native-keep-awake';
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SystemBars} from 'react-native-edge-to-edge';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ConnectionPromptModal} from '../../modals/ConnectionPromptModal';
import {slotFrame} from '../../store/paging';
import {policyOf} from '../../core/failures';
import {Notice} from '../../components/Notice';
import {GridNotices, NoticeWatch} from '../../components/video/GridNotices';
import {fitsCause} from '../../components/video/TileCover';
import {VideoGrid} from '../../components/video/VideoGrid';

const StayAwake = () => {
  useKeepAwake();
  return null;
};

/** A stable function, so that the tiles need not re-render for it. */
const useRemedy = ({device, failure, retry}, retryStreams, skip) => {
  const navigation = useNavigation();
  const latest = useRef(null);
  useEffect(() => {
    latest.current = {
      edit: () => navigation.navigate('DeviceForm', {deviceId: device.id}),
      retry: () => (failure ? retry() : retryStreams()),
      skip,
    };
  });
  return useCallback((remedy, cause) => latest.current[remedy](cause), []);
};

/**
 * In portrait the grid is `aspect` times as wide as high, and `centred` in the
 * spare room or else at the top. `substitute` is a Notice to show in its
 * place. `children` gets the grid's notices and returns the controls.
 */
export const VideoScreenFrame = ({
  session,
  grid,
  fullScreen,
  header,
  aspect,
  centred = false,
  substitute,
  playing,
  idle = false,
  audibleChannel,
  playback,
  retryStreams,
  onSkip,
  children,
}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const screen = useWindowDimensions();
  const [stageHeight, setStageHeight] = useState(Infinity);
  const {streams, channels, failure, offline, active, prompt} = session;
  const {landscape, reveal} = fullScreen;
  const onRemedy = useRemedy(session, retryStreams, onSkip);
  // The first render of grid and controls is slow, and must not hold up the request for video.
  const drawsBody = useDeferredValue(true, false);

  const width = screen.width - insets.left - insets.right;
  const height = Math.round(
    landscape
      ? Math.min(screen.height, stageHeight)
      : Math.min(width / aspect, centred ? stageHeight : screen.height / 2),
  );
  const size = useMemo(() => ({width, height}), [width, height]);

  const streamlessStatus = useMemo(() => {
    if (failure) {
      return {state: policyOf(failure).tileState, failure};
    }
    return {state: idle ? 'idle' : 'connecting'};
  }, [failure, idle]);

  const notice = offline ? (
    <Notice
      icon="wifi-off"
      title={t('common.noNetwork')}
      hint={t('video.noNetworkHint')}
    />
  ) : (
    substitute
  );
  // With nothing to watch, the way on must not hide behind a tap.
  const controlsShown =
    fullScreen.controlsShown || idle || Boolean(notice || failure);
  const floats = landscape && !notice;
  const sides = {paddingLeft: insets.left, paddingRight: insets.right};
  const keepShown = () => {
    if (landscape) {
      reveal();
    }
    return false;
  };

  // In landscape a timeline lies over the tiles, and over their buttons.
  const hidesTiles = landscape && !centred;
  const notices = streams && (
    <GridNotices
      session={session}
      grid={grid}
      tilesSayWhy={!hidesTiles && fitsCause(slotFrame(0, grid.layout, size))}
      audibleChannel={audibleChannel}
      onRemedy={onRemedy}
    />
  );

  return (
    <View
      style={[
        styles.screen,
        {backgroundColor: landscape ? colors.video : colors.background},
      ]}>
      {active && playing && <StayAwake />}
      {floats && <SystemBars hidden />}
      {floats && streams && <NoticeWatch streams={streams} onNews={reveal} />}
      {controlsShown && (
        <View
          onStartShouldSetResponderCapture={keepShown}
          style={[
            styles.bar,
            sides,
            {
              paddingTop: insets.top,
              backgroundColor: floats ? colors.barOverVideo : colors.background,
            },
          ]}>
          {header}
        </View>
      )}
      {notice || (
        <View
          onLayout={({nativeEvent: {layout}}) =>
            setStageHeight(layout.height || Infinity)
          }
          style={[
            styles.stage,
            centred && styles.spare,
            landscape && StyleSheet.absoluteFill,
          ]}>
          {streams && drawsBody && (
            <VideoGrid
              channels={channels}
              grid={grid}
              size={size}
              streams={streams}
              streamlessStatus={streamlessStatus}
              audibleChannel={audibleChannel}
              playback={playback}
              onTap={reveal}
              onRemedy={onRemedy}
            />
          )}
        </View>
      )}
      {controlsShown && !notice && drawsBody && (
        <View
          onStartShouldSetResponderCapture={keepShown}
          style={[
            styles.controls,
            sides,
            {paddingBottom: insets.bottom},
            (landscape || !centred) && styles.spare,
          ]}>
          {children(notices)}
        </View>
      )}
      <ConnectionPromptModal prompt={prompt} />
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1},
  bar: {zIndex: 1},
  stage: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  spare: {flex: 1},
  controls: {
    flexShrink: 1,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
});
