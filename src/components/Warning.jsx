// One line about something that is wrong, within a page.
import {StyleSheet} from 'react-native';
import {Icon, Text, useTheme} from 'react-native-paper';
import {Card} from './Card';

/** `children`, such as a Retry button, follow the text. */
export const Warning = ({icon = 'alert-circle-outline', text, children}) => {
  const {colors} = useTheme();
  return (
    <Card flush style={[styles.row, {borderColor: colors.error}]}>
      <Icon source={icon} size={22} color={colors.error} />
      <Text variant="bodyLarge" role="alert" style={styles.text}>
        {text}
      </Text>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    borderWidth: 1,
  },
  text: {flex: 1, paddingVertical: 12},
});
