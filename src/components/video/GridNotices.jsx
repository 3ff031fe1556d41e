// What the tiles have no room to say: each cause of failure, once, with its remedy.
import {useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {failureText} from '../../locales/failureText';
import {
  groupFailures,
  stateForRecorderFailure,
} from '../../hooks/video/tileStatus';
import {FailureLine, InfoLine} from './FailureLine';
import {stateText} from './tileText';

/** With `tilesSayWhy`, only the cause of stills is left to tell. */
export const GridNotices = ({
  session,
  grid,
  tilesSayWhy,
  audibleChannel,
  onRemedy,
}) => {
  const {t} = useTranslation();
  const {streams, failure, info, channels} = session;
  const tiles = useSyncExternalStore(streams.subscribe, streams.getTiles);

  if (failure) {
    const title = stateText(t, {state: stateForRecorderFailure(failure)});
    return (
      !tilesSayWhy && (
        <FailureLine title={title} failure={failure} onRemedy={onRemedy} />
      )
    );
  }

  const untold = grid.numbers
    .map(number => tiles.get(number))
    .filter(tile => tile && (tile.stillUrl || !tilesSayWhy));
  const titleFor = numbers => {
    const state = stateText(t, tiles.get(numbers[0]));
    return numbers.length === grid.numbers.length
      ? state
      : t('video.stateOfChannels', {state, numbers: numbers.join(', ')});
  };
  const heard = tiles.get(audibleChannel);
  const hiddenCount = info?.hiddenChannelCount ?? 0;

  return (
    <>
      {groupFailures(untold, each => failureText(t, each)).map(group => (
        <FailureLine
          key={group.cause}
          title={titleFor(group.channels)}
          failure={group.failure}
          onRemedy={onRemedy}
        />
      ))}
      {heard?.hasPicture && !heard.source.hasAudio && (
        <InfoLine text={t('video.noSound', {number: audibleChannel})} />
      )}
      {hiddenCount > 0 && (
        <InfoLine
          text={t('video.hiddenChannels', {
            shown: channels.length,
            total: channels.length + hiddenCount,
          })}
        />
      )}
    </>
  );
};
