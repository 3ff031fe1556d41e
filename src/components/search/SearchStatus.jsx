// One line on how the day's search went, and what to do next.
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Text, useTheme} from 'react-native-paper';
import {useSelector} from 'react-redux';
import {failureText} from '../../locales/failureText';
import {PillButton} from '../PillButton';
import {InfoLine} from '../video/FailureLine';

export const SearchFailure = ({search}) => {
  const {t} = useTranslation();
  return (
    <InfoLine
      title={t('video.searchFailed')}
      text={failureText(t, search.failure)}>
      <PillButton
        mode="outlined"
        label={t('common.retry')}
        onPress={search.retry}
      />
    </InfoLine>
  );
};

export const SearchStatus = ({
  segments,
  hasFootage,
  started,
  hasOtherPages,
}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const ended = useSelector(({playback}) => playback.ended);

  if (segments.failure) {
    return <SearchFailure search={segments} />;
  }
  if (!hasFootage && !segments.searching && segments.found.size > 0) {
    return (
      <InfoLine
        title={t('video.emptyDay')}
        text={
          hasOtherPages ? t('video.emptyPageHint') : t('video.emptyDayHint')
        }
      />
    );
  }
  if (ended) {
    return <InfoLine title={t('video.ended')} />;
  }
  return (
    hasFootage &&
    !started && (
      <Text
        variant="bodyMedium"
        style={[styles.hint, {color: colors.secondaryText}]}>
        {t('video.seekHint')}
      </Text>
    )
  );
};

const styles = StyleSheet.create({
  hint: {textAlign: 'center'},
});
