// Lays out Search's controls so that all are in sight, down to 320 by 568 points.
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {CONTENT_WIDTH} from '../../../assets/styles/themes';
import {useLandscape} from '../video/useFullScreen';

// Of the screen's height.
const TIMELINE_SHARE = 0.19;
const CROWDED_TIMELINE_SHARE = 0.23;
const MOST_UNCROWDED_ROWS = 4;

/**
 * `timeline(height)` draws it within that height. The frame places `live` in
 * portrait, and `saveStill` and `saveClip` in landscape.
 */
export const SearchControls = ({
  rowCount,
  when,
  timeline,
  zoom,
  transport,
  moments,
  live,
  saveStill,
  saveClip,
}) => {
  const {height} = useWindowDimensions();
  const share =
    rowCount > MOST_UNCROWDED_ROWS ? CROWDED_TIMELINE_SHARE : TIMELINE_SHARE;
  const rows = timeline(height * share);

  if (useLandscape()) {
    return (
      <View style={styles.band}>
        <View style={styles.row}>
          {when}
          <View style={styles.grow}>{rows}</View>
          {zoom}
        </View>
        <View style={[styles.row, styles.keys]}>
          {moments}
          {transport}
          {live}
        </View>
      </View>
    );
  }
  return (
    <View style={styles.upright}>
      <View style={[styles.row, styles.heading]}>
        {when}
        {zoom}
      </View>
      <View style={styles.timeline}>{rows}</View>
      <View style={[styles.row, styles.keys]}>{transport}</View>
      <View style={[styles.row, styles.keys]}>
        <View style={styles.tool}>{saveStill}</View>
        {moments}
        <View style={styles.tool}>{saveClip}</View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  grow: {flex: 1},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  keys: {width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center'},
  band: {paddingHorizontal: 2, paddingBottom: 2, gap: 4},
  upright: {padding: 4, gap: 4},
  heading: {paddingLeft: 4},
  timeline: {paddingRight: 8},
  tool: {width: 68, flexShrink: 1, flexDirection: 'row'},
});
