// The grid, in all the room that the controls leave, and the notices under it.
import {useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {shareReport} from '../../components/shareReport';
import {GridNotices} from '../../components/video/GridNotices';
import {fitsCause} from '../../components/video/TileCover';
import {VideoGrid} from '../../components/video/VideoGrid';
import {policyOf} from '../../core/failures';

/** A stable function, so that the tiles need not re-render for it. */
const useRemedy = ({device, client, failure, retry}, retryStreams, skip) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const latest = useRef(null);
  useEffect(() => {
    latest.current = {
      edit: () => navigation.navigate('DeviceForm', {deviceId: device.id}),
      retry: () => (failure ? retry() : retryStreams()),
      report: () => shareReport(t, client.report()),
      skip,
    };
  });
  return useCallback((remedy, cause) => latest.current[remedy](cause), []);
};

/** Until it is measured, a guess lets the players start. */
const useRoom = () => {
  const screen = useWindowDimensions();
  const [measured, setMeasured] = useState(null);
  const {width, height} = measured ?? {
    width: screen.width,
    height: Math.min(screen.height, screen.width * 0.75),
  };
  return {
    size: useMemo(() => ({width, height}), [width, height]),
    isMeasured: measured !== null,
    // In a browser, a screen under another has no size.
    onLayout: ({nativeEvent: {layout}}) =>
      layout.height > 0 &&
      setMeasured({
        width: Math.round(layout.width),
        height: Math.round(layout.height),
      }),
  };
};

/** `status` lies over the tiles, which then have no picture to hide. `notices` join the grid's own. */
export const VideoStage = ({
  session,
  grid,
  idle,
  status,
  notices,
  audibleChannel,
  playback,
  retryStreams,
  showsWords,
  onSkip,
  onTap,
}) => {
  const {colors} = useTheme();
  const {streams, channels, failure} = session;
  const {size, isMeasured, onLayout} = useRoom();
  const onRemedy = useRemedy(session, retryStreams, onSkip);

  const streamlessStatus = useMemo(() => {
    if (failure) {
      return {state: policyOf(failure).tileState, failure};
    }
    return {state: idle ? 'idle' : 'connecting'};
  }, [failure, idle]);

  return (
    <View style={[styles.grow, {backgroundColor: colors.video}]}>
      <View onLayout={onLayout} style={styles.room}>
        <View style={[styles.grid, !isMeasured && styles.unseen]}>
          <VideoGrid
            channels={channels}
            grid={grid}
            size={size}
            streams={streams}
            streamlessStatus={streamlessStatus}
            audibleChannel={audibleChannel}
            playback={playback}
            onTap={onTap}
            onRemedy={onRemedy}
          />
        </View>
        {showsWords && <View style={styles.status}>{status}</View>}
      </View>
      {showsWords && (
        <ScrollView
          persistentScrollbar
          style={[styles.notices, !failure && styles.besidePictures]}>
          {notices}
          <GridNotices
            session={session}
            grid={grid}
            tilesSayWhy={grid.layout === 1 && fitsCause(size)}
            audibleChannel={audibleChannel}
            onRemedy={onRemedy}
          />
        </ScrollView>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  grow: {flex: 1},
  room: {flex: 1, justifyContent: 'flex-end', overflow: 'hidden'},
  grid: {position: 'absolute', top: 0, left: 0},
  unseen: {opacity: 0},
  status: {pointerEvents: 'box-none'},
  notices: {flexGrow: 0},
  besidePictures: {maxHeight: '55%'},
});
