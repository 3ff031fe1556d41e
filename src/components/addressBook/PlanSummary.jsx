// What a download is about to do: the counts, each device that changes and how,
// the choices that it needs, and each skipped entry.
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';
import {ChoiceField} from '../ChoiceField';
import {changeLine} from './changeText';
import {ConflictList} from './ConflictList';

const COUNTS = ['added', 'updated', 'unchanged', 'removed', 'skipped'];

// The kinds of change that one side made alone, and the sides that the user may
// pick for all of a kind. Any other kind is a conflict.
const SECTIONS = {
  deletedThere: ['book', 'phone'],
  replaced: null,
  updated: null,
  added: null,
  reordered: null,
  deletedHere: ['phone', 'book'],
  editedHere: ['phone', 'book'],
};

const Counts = ({counts}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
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
  );
};

// One paragraph, so that a thousand lines still draw at once.
const Section = ({title, lines, children}) => (
  <View style={styles.section}>
    <Text variant="titleSmall" role="heading">
      {title}
    </Text>
    <Text variant="bodyMedium">{lines.join('\n')}</Text>
    {children}
  </View>
);

const ChangeSection = ({kind, changes, onChoose}) => {
  const {t} = useTranslation();
  const title = t(`addressBook.plan.sections.${kind}`);
  return (
    <Section title={title} lines={changes.map(one => changeLine(t, one))}>
      {SECTIONS[kind] && (
        <ChoiceField
          aria-label={title}
          value={changes[0].side}
          options={SECTIONS[kind].map(value => ({
            value,
            label: t(`addressBook.plan.answers.${kind}.${value}`),
          }))}
          onChange={side => onChoose({[kind]: side})}
        />
      )}
    </Section>
  );
};

/** `onChoose` gets additions to the plan's `choices`. */
export const PlanSummary = ({plan: {counts, changes, skipped}, onChoose}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const conflicts = changes.filter(({kind}) => !(kind in SECTIONS));

  return (
    <>
      {counts.passwordsLost > 0 && (
        <Text variant="bodyLarge" style={{color: colors.error}}>
          {t('addressBook.plan.passwordsLost', {count: counts.passwordsLost})}
        </Text>
      )}
      <Counts counts={{...counts, skipped: skipped.length}} />
      {conflicts.length > 0 && (
        <ConflictList conflicts={conflicts} onChoose={onChoose} />
      )}
      {Object.keys(SECTIONS).map(kind => {
        const ofKind = changes.filter(change => change.kind === kind);
        return (
          ofKind.length > 0 && (
            <ChangeSection
              key={kind}
              kind={kind}
              changes={ofKind}
              onChoose={onChoose}
            />
          )
        );
      })}
      {[...new Set(skipped.map(({reason}) => reason))].map(reason => (
        <Section
          key={reason}
          title={t([
            `addressBook.plan.reasons.${reason}`,
            'addressBook.plan.reasons.other',
          ])}
          lines={skipped
            .filter(entry => entry.reason === reason)
            .map(({name}) => name ?? t('addressBook.plan.unnamed'))}
        />
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  counts: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  count: {flexGrow: 1, alignItems: 'center'},
  section: {gap: 4},
});
