// One card on why nothing plays, and what to do next.
import {format, parseISO} from 'date-fns';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {formatLocalTime} from '../../core/zone';
import {useDateLocale} from '../../locales';
import {failureText} from '../../locales/failureText';
import {PillButton} from '../PillButton';
import {InfoLine} from '../video/FailureLine';

export const SearchFailure = ({search: {failure, failedChannels, retry}}) => {
  const {t} = useTranslation();
  const state = t('video.searchFailed');
  const numbers = [...failedChannels].sort((a, b) => a - b).join(', ');
  return (
    <InfoLine
      title={numbers ? t('video.stateOfChannels', {state, numbers}) : state}
      text={failureText(t, failure)}>
      <PillButton mode="outlined" label={t('common.retry')} onPress={retry} />
    </InfoLine>
  );
};

const JumpOffer = ({title, zone, nextTime, onJump}) => {
  const {t} = useTranslation();
  const locale = useDateLocale();
  const [date, clock] = formatLocalTime(zone, nextTime).split('T');
  const time = `${format(parseISO(date), 'PP', {locale})} ${clock}`;
  return (
    <InfoLine title={title} text={t('search.nextFootage', {time})}>
      <PillButton
        mode="outlined"
        label={t('search.jump')}
        onPress={() => onJump(nextTime)}
      />
    </InfoLine>
  );
};

export const SearchStatus = ({
  zone,
  search,
  hasFootage,
  hasOtherPages,
  onJump,
}) => {
  const {t} = useTranslation();
  const status = useSelector(({playback}) => playback.status);
  const gap = useSelector(({playback}) => playback.gap);
  const isEmptyDay =
    !hasFootage &&
    !search.searching &&
    !search.failure &&
    search.found.size > 0;

  if (gap?.nextTime && zone) {
    const title = isEmptyDay ? t('video.emptyDay') : t('search.gap');
    return (
      <JumpOffer
        title={title}
        zone={zone}
        nextTime={gap.nextTime}
        onJump={onJump}
      />
    );
  }
  if (isEmptyDay && zone) {
    const hint = hasOtherPages
      ? t('video.emptyPageHint')
      : t('video.emptyDayHint');
    return <InfoLine title={t('video.emptyDay')} text={hint} />;
  }
  if (gap) {
    return <InfoLine title={t('search.gap')} text={t('search.gapHint')} />;
  }
  if (status !== 'stopped') {
    return status === 'ended' && <InfoLine title={t('video.ended')} />;
  }
  if (search.failure) {
    return <SearchFailure search={search} />;
  }
  return hasFootage && <InfoLine text={t('video.seekHint')} />;
};
