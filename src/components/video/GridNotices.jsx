// What the tiles have no room to say: each cause of failure with its remedy, and each notice, once.
import {useEffect, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {policyOf} from '../../core/failures';
import {failureText} from '../../locales/failureText';
import {groupTiles, hasFault, noticesOf} from '../../hooks/video/tileStatus';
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
    const title = stateText(t, {state: policyOf(failure).tileState, failure});
    return (
      !tilesSayWhy && (
        <FailureLine title={title} failure={failure} onRemedy={onRemedy} />
      )
    );
  }

  const onPage = grid.numbers.flatMap(number => tiles.get(number) ?? []);
  const untold = onPage.filter(
    tile => hasFault(tile) && (tile.stillUrl || !tilesSayWhy),
  );
  const isWholePage = group => group.length === grid.numbers.length;
  const numbersOf = group => group.map(({channel}) => channel).join(', ');
  const titleFor = group => {
    const state = stateText(t, group[0]);
    return isWholePage(group)
      ? state
      : t('video.stateOfChannels', {state, numbers: numbersOf(group)});
  };
  const heard = tiles.get(audibleChannel);
  const hiddenCount = info?.hiddenChannelCount ?? 0;

  return (
    <>
      {groupTiles(untold, tile => [failureText(t, tile.failure)]).map(
        ([cause, group]) => (
          <FailureLine
            key={cause}
            compact
            title={titleFor(group)}
            failure={group[0].failure}
            onRemedy={onRemedy}
          />
        ),
      )}
      {groupTiles(onPage, noticesOf).map(([name, group]) => (
        <InfoLine
          key={name}
          title={
            !isWholePage(group) &&
            t('video.channelShort', {number: numbersOf(group)})
          }
          text={t(`video.notices.${name}`)}
        />
      ))}
      {heard?.hasPicture && !heard.feed.hasAudio && (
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

/** Calls `onNews` when a tile has something new to tell, for a screen that hides its notices. */
export const NoticeWatch = ({streams, onNews}) => {
  const news = useSyncExternalStore(streams.subscribe, () =>
    groupTiles([...streams.getTiles().values()], tile =>
      hasFault(tile) ? [tile.failure.code] : noticesOf(tile),
    )
      .map(([name]) => name)
      .sort()
      .join(),
  );
  useEffect(() => {
    if (news) {
      onNews();
    }
  }, [news, onNews]);
  return null;
};
