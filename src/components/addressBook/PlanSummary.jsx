// What a download is about to do: the counts, lost passwords, and each skipped entry.
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

const COUNTS = ['added', 'updated', 'unchanged', 'removed', 'skipped'];

// One paragraph a reason, so that a thousand skipped entries still draw at once.
const namesByReason = (skipped, unnamed) => {
  const names = {};
  for (const {name, reason} of skipped) {
    names[reason] ??= [];
    names[reason].push(name ?? unnamed);
  }
  return Object.entries(names);
};

export const PlanSummary = ({plan}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const counts = {...plan, skipped: plan.skipped.length};

  return (
    <>
      {plan.passwordsLost > 0 && (
        <Text variant="bodyLarge" style={{color: colors.error}}>
          {t('addressBook.plan.passwordsLost', {count: plan.passwordsLost})}
        </Text>
      )}
      <View style={styles.counts}>
        {COUNTS.map(name => {
          const label = t(`addressBook.plan.counts.${name}`);
          const color = counts[name] > 0 ? colors.text : colors.secondaryText;
          return (
            <View
              key={name}
              accessible
              aria-label={`${label}: ${counts[name]}`}
              style={styles.count}>
              <Text variant="titleLarge" style={{color}}>
                {counts[name]}
              </Text>
              <Text variant="bodySmall" style={{color}}>
                {label}
              </Text>
            </View>
          );
        })}
      </View>
      {namesByReason(plan.skipped, t('addressBook.plan.unnamed')).map(
        ([reason, names]) => (
          <View key={reason}>
            <Text variant="labelLarge">
              {t([
                `addressBook.plan.reasons.${reason}`,
                'addressBook.plan.reasons.other',
              ])}
            </Text>
            <Text variant="bodyMedium">{names.join(', ')}</Text>
          </View>
        ),
      )}
    </>
  );
};

const styles = StyleSheet.create({
  counts: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  count: {flexGrow: 1, alignItems: 'center'},
});
