// Test's lines, each with its outcome and, where it failed, its remedy.
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActivityIndicator, Icon, Text, useTheme} from 'react-native-paper';
import {failureText} from '../../locales/failureText';

const MARK_SIZE = 22;
const MARKS = {
  passed: ['check-circle-outline', 'success'],
  failed: ['close-circle-outline', 'error'],
  warned: ['alert-outline', 'warning'],
  untried: ['minus-circle-outline', 'secondaryText'],
};

/** Without an `icon`, it shows that something is under way. */
export const Remark = ({icon, color, children, ...viewProps}) => (
  <View style={styles.remark} {...viewProps}>
    {icon ? (
      <Icon source={icon} size={MARK_SIZE} color={color} />
    ) : (
      <ActivityIndicator size={MARK_SIZE} aria-hidden />
    )}
    <View style={styles.words}>{children}</View>
  </View>
);

const Line = ({name, state, failure, note}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [icon, role] = MARKS[state] ?? [];
  const label = t(`devices.test.lines.${name}`);
  const remedy = failure
    ? failureText(t, failure)
    : note && t(`devices.test.notes.${note}`);
  const tone = state === 'untried' && {color: colors.secondaryText};
  return (
    <Remark
      icon={icon}
      color={colors[role]}
      accessible
      role="listitem"
      aria-label={[label, t(`devices.test.states.${state}`), remedy]
        .filter(Boolean)
        .join(', ')}>
      <Text
        variant={state === 'failed' ? 'titleSmall' : 'bodyLarge'}
        style={tone}>
        {label}
      </Text>
      {Boolean(remedy) && (
        <Text variant="bodyMedium" style={tone}>
          {remedy}
        </Text>
      )}
    </Remark>
  );
};

export const Checklist = ({lines}) => (
  <View role="list" style={styles.list}>
    {lines.map(line => (
      <Line key={line.name} {...line} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  list: {gap: 4},
  remark: {flexDirection: 'row', alignItems: 'flex-start', gap: 10},
  words: {flex: 1},
});
