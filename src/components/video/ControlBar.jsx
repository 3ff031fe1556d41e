// The rows of buttons at the foot of a video screen; one row where it fits.
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

export const ControlBar = ({floating, children}) => {
  const {colors} = useTheme();
  return (
    <View
      style={[styles.bar, floating && {backgroundColor: colors.barOverVideo}]}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
});
