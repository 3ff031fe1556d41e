// The ways to a moment that ask the recorder something, with a toast if it cannot answer.
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {toFailure} from '../../core/RecorderError';
import {jumpOverGaps} from '../../hooks/search/moments';
import {failureText} from '../../locales/failureText';
import {showError} from '../ToastHost';

export const useMoments = ({control, info, day, segments}) => {
  const {t} = useTranslation();
  const store = useStore();

  const report = error => {
    // What the user did next has taken its place.
    if (error.code !== 'cancelled') {
      showError(failureText(t, toFailure(error)));
    }
  };

  const jumpToEvent = async direction => {
    const isForward = direction === 'forward';
    const now = Date.now() + info.skewMs;
    // From the present, unless the user has picked an earlier date.
    const edge = isForward ? day.startMs - 1 : day.endMs;
    if (!(await control.jumpToEvent(direction, now < day.endMs ? now : edge))) {
      showError(
        isForward ? t('search.noLaterEvent') : t('search.noEarlierEvent'),
      );
    }
  };

  return {
    pause: () => control.pause().catch(report),
    scrub: time => control.scrub(time).catch(report),
    stepFrame: direction => control.stepFrame(direction).catch(report),
    jumpToEvent: direction => jumpToEvent(direction).catch(report),

    jumpBy: byMs => {
      const {position} = store.getState().playback;
      // A row that has not answered may have footage in the others' gap.
      const isKnown = !segments.searching && !segments.failure;
      const known = isKnown ? [...segments.found.values()].flat() : [];
      control.seek(jumpOverGaps(known, day, position, byMs), {near: true});
    },
  };
};
