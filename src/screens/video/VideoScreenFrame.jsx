// What Live and Search share. No control lies over a picture: they go below it, or beside
// it in landscape. Both orientations use one tree, so that turning the phone restarts no player.
import {useIsFocused} from '@react-navigation/native';
import {useKeepAwake} from '@sayem314/react-native-keep-awake';
import {useDeferredValue} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SystemBars} from 'react-native-edge-to-edge';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Notice} from '../../components/Notice';
import {LayoutButtons, PageButtons} from '../../components/video/GridControls';
import {NoticeWatch} from '../../components/video/GridNotices';
import {BackButton, VideoHeader} from '../../components/video/VideoHeader';
import {ConnectionPromptModal} from '../../modals/ConnectionPromptModal';
import {VideoStage} from './VideoStage';

const StayAwake = () => {
  useKeepAwake();
  return null;
};

/**
 * `substitute` is a Notice to show in the grid's place. In landscape, `beside` has
 * `{left, right}`, the screen's own buttons for each side, or a `{panel}` in place of
 * both sides. `children` go at the foot, and other props to the VideoStage.
 */
export const VideoScreenFrame = ({
  fullScreen,
  details,
  headerButton,
  layouts,
  substitute,
  playing,
  beside,
  children,
  ...stage
}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const {session, grid, idle} = stage;
  const {streams, failure, offline, active, prompt} = session;
  const {landscape, reveal} = fullScreen;
  // The first render of grid and controls is slow, and must not hold up the request for video.
  const drawsBody = useDeferredValue(true, false);

  const notice = offline ? (
    <Notice
      icon="wifi-off"
      title={t('common.noNetwork')}
      hint={t('video.noNetworkHint')}
    />
  ) : (
    substitute
  );
  const isFullScreen = landscape && !notice;
  // With nothing to watch, the way on must not hide behind a tap.
  const isBare = isFullScreen && !(fullScreen.controlsShown || idle || failure);
  const hasControls = !isBare && !notice && drawsBody;
  const hasRails = hasControls && landscape && !beside.panel;
  // It hears of every touch, and takes none.
  const keepControls = () => {
    if (landscape && hasControls) {
      reveal();
    }
    return false;
  };

  const layoutButtons = grid.canSplit && (
    <LayoutButtons layouts={layouts} grid={grid} upright={landscape} />
  );
  const pageButtons = grid.canSplit && (
    <PageButtons grid={grid} upright={landscape} />
  );

  return (
    <View
      onStartShouldSetResponderCapture={keepControls}
      style={[
        styles.screen,
        {
          paddingLeft: insets.left,
          paddingRight: insets.right,
          backgroundColor: isFullScreen ? colors.video : colors.background,
        },
        !isBare && {paddingTop: insets.top, paddingBottom: insets.bottom},
      ]}>
      {active && playing && <StayAwake />}
      {isFullScreen && isFocused && <SystemBars hidden />}
      {isFullScreen && streams && (
        <NoticeWatch streams={streams} onNews={reveal} />
      )}
      <View style={styles.across}>
        {hasRails && (
          <View style={styles.rail}>
            <BackButton />
            {layoutButtons}
            {beside.left}
          </View>
        )}
        <View style={styles.grow}>
          {!isBare && (
            <VideoHeader
              session={session}
              details={details}
              slim={isFullScreen}>
              {!notice && headerButton}
            </VideoHeader>
          )}
          {notice ||
            (streams && drawsBody && (
              <VideoStage {...stage} showsWords={!isBare} onTap={reveal} />
            ))}
        </View>
        {hasRails && (
          <View style={styles.rail}>
            <View>{beside.right}</View>
            {pageButtons}
          </View>
        )}
        {hasControls && landscape && beside.panel}
      </View>
      {hasControls && !landscape && grid.canSplit && (
        <View style={styles.pages}>
          {layoutButtons}
          {pageButtons}
        </View>
      )}
      {hasControls && children}
      <ConnectionPromptModal prompt={isFocused ? prompt : null} />
    </View>
  );
};

const styles = StyleSheet.create({
  // A phone's browser would zoom out for a timeline that has yet to hear of a narrower window.
  screen: {flex: 1, overflow: 'hidden'},
  grow: {flex: 1},
  across: {flex: 1, flexDirection: 'row'},
  rail: {justifyContent: 'space-between', padding: 2},
  pages: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: 4,
    paddingTop: 4,
  },
});
