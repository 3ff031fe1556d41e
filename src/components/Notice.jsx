// An empty, offline or failed state: an icon, a line and at most one button.
import {ScrollView, StyleSheet} from 'react-native';
import {Icon, Text, useTheme} from 'react-native-paper';
import {PillButton} from './PillButton';

export const Notice = ({icon, title, hint, actionLabel, onAction, style}) => {
  const {colors} = useTheme();
  return (
    <ScrollView style={style} contentContainerStyle={styles.notice}>
      <Icon source={icon} size={48} color={colors.secondaryText} />
      <Text variant="titleMedium" style={styles.line}>
        {title}
      </Text>
      {Boolean(hint) && (
        <Text
          variant="bodyMedium"
          style={[styles.line, {color: colors.secondaryText}]}>
          {hint}
        </Text>
      )}
      {onAction && (
        <PillButton
          label={actionLabel}
          onPress={onAction}
          style={styles.action}
        />
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 24,
    gap: 8,
  },
  line: {textAlign: 'center', maxWidth: 400},
  action: {marginTop: 12, minWidth: 160},
});
