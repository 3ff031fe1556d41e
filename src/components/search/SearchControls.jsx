// Lays out Search's controls so that all are in sight, down to 320 by 568 points.
// The timeline takes the height that is left, and only notices scroll.
import {useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTheme} from 'react-native-paper';

const LANDSCAPE_TIMELINE_HEIGHT = 58;
const SHORTEST_ROOMY_SCREEN = 640;
const NARROWEST_WITH_MARGINS = 600;

/** `timeline(height)` draws it within that height. `status` lies over the tiles, which then have no picture to hide. */
export const SearchControls = ({
  landscape,
  pages,
  when,
  timeline,
  moments,
  zoom,
  transport,
  status,
  notices,
}) => {
  const {colors} = useTheme();
  const screen = useWindowDimensions();
  const gap = screen.height < SHORTEST_ROOMY_SCREEN ? 4 : 8;
  const [height, setHeight] = useState(Infinity);

  if (landscape) {
    return (
      <>
        <ScrollView
          style={styles.floating}
          contentContainerStyle={styles.cards}>
          {status}
          {notices}
        </ScrollView>
        <View
          style={[
            styles.band,
            screen.width < NARROWEST_WITH_MARGINS && styles.edgeToEdge,
            {backgroundColor: colors.barOverVideo},
          ]}>
          <View style={styles.row}>
            <View>{moments}</View>
            <View style={styles.grow}>
              {timeline(LANDSCAPE_TIMELINE_HEIGHT)}
            </View>
            {zoom}
          </View>
          <View style={[styles.row, styles.wrapping]}>
            {pages}
            {transport}
          </View>
        </View>
      </>
    );
  }
  return (
    <View style={[styles.grow, styles.upright, {gap, paddingVertical: gap}]}>
      <View style={styles.overTiles}>{status}</View>
      <View style={styles.row}>{pages}</View>
      {when}
      <ScrollView
        onLayout={({nativeEvent: {layout}}) => setHeight(layout.height)}
        contentContainerStyle={{gap}}>
        {timeline(height)}
        {notices}
      </ScrollView>
      <View style={styles.row}>
        {moments}
        {zoom}
      </View>
      <View style={styles.row}>{transport}</View>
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
  upright: {paddingHorizontal: 8},
  overTiles: {
    position: 'absolute',
    bottom: '100%',
    left: 8,
    right: 8,
    paddingBottom: 4,
    pointerEvents: 'box-none',
  },
  floating: {flexGrow: 0},
  cards: {paddingHorizontal: 12, gap: 4},
  band: {paddingHorizontal: 12, paddingVertical: 4, gap: 4},
  edgeToEdge: {paddingHorizontal: 0},
  wrapping: {flexWrap: 'wrap'},
});
