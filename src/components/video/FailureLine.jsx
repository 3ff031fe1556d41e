// The cause of a failure in one line, and the buttons that may put it right.
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';
import {CARD_RADIUS, TOUCH_SIZE} from '../../../assets/styles/themes';
import {needsUser, policyOf} from '../../core/failures';
import {failureText} from '../../locales/failureText';
import {PillButton} from '../PillButton';
import {ControlButton} from './ControlButton';

const LONG_TEXT = 64;

/** A gap in the footage, or a question before any login, has nothing to report. */
const isFault = failure =>
  failure.code !== 'noRecording' &&
  !(needsUser(failure) && policyOf(failure).tileState === 'offline');

const ReportButton = ({compact, onPress}) => {
  const label = useTranslation().t('devices.report.share');
  return compact ? (
    <ControlButton icon="file-send-outline" label={label} onPress={onPress} />
  ) : (
    <PillButton
      mode="text"
      style={styles.button}
      label={label}
      onPress={onPress}
    />
  );
};

/** `compact` is for a line that takes its room from pictures. */
export const RemedyButtons = ({failure, compact, onRemedy}) => {
  const {t} = useTranslation();
  const labels = {
    retry: t('common.retry'),
    edit: t('common.edit'),
    skip: t('video.skip'),
  };
  return (
    <View style={styles.buttons}>
      {policyOf(failure).buttons.map(remedy => (
        <PillButton
          key={remedy}
          mode="outlined"
          style={styles.button}
          label={labels[remedy]}
          onPress={() => onRemedy(remedy, failure)}
        />
      ))}
      {isFault(failure) && (
        <ReportButton compact={compact} onPress={() => onRemedy('report')} />
      )}
    </View>
  );
};

/** A card under the grid. `children` are its buttons. */
export const InfoLine = ({title, text, children}) => {
  const {colors} = useTheme();
  return (
    <View role="alert" style={[styles.line, {backgroundColor: colors.sheet}]}>
      <View style={[styles.words, text?.length > LONG_TEXT && styles.many]}>
        {Boolean(title) && <Text variant="labelLarge">{title}</Text>}
        {Boolean(text) && (
          <Text variant="bodyMedium" style={{color: colors.secondaryText}}>
            {text}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
};

export const FailureLine = ({title, failure, ...remedies}) => (
  <InfoLine title={title} text={failureText(useTranslation().t, failure)}>
    <RemedyButtons failure={failure} {...remedies} />
  </InfoLine>
);

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
    rowGap: 4,
    marginHorizontal: 8,
    marginVertical: 3,
    paddingVertical: 8,
    paddingHorizontal: 12,
    borderRadius: CARD_RADIUS,
  },
  // The buttons go under words that they would squeeze.
  words: {flexGrow: 1, flexShrink: 1, flexBasis: 148},
  many: {flexBasis: 280},
  button: {minWidth: 72, minHeight: TOUCH_SIZE, paddingHorizontal: 12},
  buttons: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 8,
  },
});
