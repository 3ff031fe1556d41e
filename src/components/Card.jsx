// A rounded surface that groups rows or text.
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {CARD_RADIUS, GUTTER} from '../../assets/styles/themes';

/** A `flush` card has no padding, for rows that bring their own. */
export const Card = ({flush = false, style, ...viewProps}) => {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.card,
        !flush && styles.padded,
        {backgroundColor: colors.card},
        style,
      ]}
      {...viewProps}
    />
  );
};

const styles = StyleSheet.create({
  card: {borderRadius: CARD_RADIUS, overflow: 'hidden'},
  padded: {padding: GUTTER, gap: 12},
});
