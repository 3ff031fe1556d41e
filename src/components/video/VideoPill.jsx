// A few words on a translucent pill over the picture.
import {StyleSheet, View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

/** `children` go before the text. */
export const VideoPill = ({text, style, children}) => {
  const {colors} = useTheme();
  return (
    <View style={[styles.pill, {backgroundColor: colors.overVideo}, style]}>
      {children}
      <Text
        variant="bodySmall"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={[styles.text, {color: colors.onVideo}]}>
        {text}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    maxWidth: '94%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: 9,
    pointerEvents: 'none',
  },
  text: {flexShrink: 1},
});
