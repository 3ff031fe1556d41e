// A tool of a video screen: an icon over its label, or the icon alone in landscape.
import {StyleSheet} from 'react-native';
import {CARD_RADIUS} from '../../../assets/styles/themes';
import {ControlButton} from './ControlButton';
import {useLandscape} from './useFullScreen';

export const ToolButton = ({label, ...props}) =>
  useLandscape() ? (
    <ControlButton label={label} {...props} />
  ) : (
    <ControlButton stacked caption={label} style={styles.tool} {...props} />
  );

const styles = StyleSheet.create({
  tool: {flexGrow: 1, flexShrink: 1, maxWidth: 96, borderRadius: CARD_RADIUS},
});
