// The cause of a failure in one line, and the buttons that may put it right.
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';
import {CARD_RADIUS} from '../../../assets/styles/themes';
import {policyOf} from '../../core/failures';
import {failureText} from '../../locales/failureText';
import {PillButton} from '../PillButton';

export const RemedyButtons = ({failure, onRemedy}) => {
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
    </View>
  );
};

/** A card under the grid. `children` are its buttons. */
export const InfoLine = ({title, text, children}) => {
  const {colors} = useTheme();
  return (
    <View role="alert" style={[styles.line, {backgroundColor: colors.sheet}]}>
      <View style={styles.words}>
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

export const FailureLine = ({title, failure, onRemedy}) => (
  <InfoLine title={title} text={failureText(useTranslation().t, failure)}>
    <RemedyButtons failure={failure} onRemedy={onRemedy} />
  </InfoLine>
);

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 8,
    paddingHorizontal: 12,
    borderRadius: CARD_RADIUS,
  },
  words: {flex: 1},
  button: {minWidth: 80},
  buttons: {flexDirection: 'row', gap: 8},
});
