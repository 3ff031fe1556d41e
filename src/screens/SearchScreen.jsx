// Finds and plays a recorder's footage: calendar, start time, timeline and transport.
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual, useSelector, useStore} from 'react-redux';
import {Notice} from '../components/Notice';
import {MomentButtons} from '../components/search/MomentButtons';
import {SearchControls} from '../components/search/SearchControls';
import {SearchFailure, SearchStatus} from '../components/search/SearchStatus';
import {Timeline} from '../components/search/Timeline';
import {TimelineZoom} from '../components/search/TimelineTools';
import {Transport} from '../components/search/Transport';
import {useMoments} from '../components/search/useMoments';
import {useTimelineRange} from '../components/search/useTimelineRange';
import {WhenButtons} from '../components/search/WhenButtons';
import {GridControls} from '../components/video/GridControls';
import {useFullScreen} from '../components/video/useFullScreen';
import {VideoHeader} from '../components/video/VideoHeader';
import {VideoScreenFrame} from './video/VideoScreenFrame';
import {CalendarModal} from '../modals/CalendarModal';
import {StartTimeModal} from '../modals/StartTimeModal';
import {fromLocalTime, parseLocalTime, toLocalTime} from '../core/zone';
import {playbackActions, selectTransport} from '../store/playbackSlice';
import {PLAYBACK_LAYOUTS} from '../store/paging';
import {footageRange} from '../hooks/search/timeline';
import {useGrid} from '../hooks/video/useGrid';
import {usePlayback} from '../hooks/search/usePlayback';
import {useRecorderDay} from '../hooks/search/useRecorderDay';
import {useRecorderSession} from '../hooks/video/useRecorderSession';
import {useClockSearch, useSegments} from '../hooks/search/useRecordings';

export const SearchScreen = ({route, navigation}) => {
  const {t} = useTranslation();
  const store = useStore();
  const session = useRecorderSession(route.params.deviceId);
  const grid = useGrid('playback', playbackActions, session);
  const {client, info} = session;
  const {numbers} = grid;
  const liveOnly = info?.supportsPlayback === false;

  const {zone, today, date, day, foreignOffset} = useRecorderDay(info);
  const segments = useSegments(
    session,
    {date: liveOnly ? null : date, today},
    numbers,
  );
  const clockSearch = useClockSearch(session);
  const search = zone ? segments : clockSearch;
  const footage = footageRange(segments.found.values());
  const view = useTimelineRange(day, footage);
  const {control, audibleChannel} = usePlayback(session, grid);
  const moments = useMoments({control, info, day, segments});
  const {started, paused, isScrubbing} = useSelector(
    selectTransport,
    shallowEqual,
  );
  const playback = useMemo(
    () => ({
      paused: paused || isScrubbing,
      onPosition: (id, position) => client.reportPosition(id, position),
    }),
    [client, paused, isScrubbing],
  );

  const [picker, setPicker] = useState(null);
  const [initialTime, setInitialTime] = useState({hour: 0, minute: 0});
  const fullScreen = useFullScreen(picker !== null);
  const {landscape} = fullScreen;
  const closePicker = () => setPicker(null);

  const askForTime = () => {
    const {position} = store.getState().playback;
    setInitialTime(toLocalTime(zone, position ?? (footage ?? day).startMs));
    setPicker('time');
  };
  const pickTime = ({hour, minute}) => {
    closePicker();
    const time = fromLocalTime(zone, {...parseLocalTime(date), hour, minute});
    control.playFrom(time, {direction: 'forward'});
  };
  const pickDate = picked => {
    closePicker();
    if (picked === date) {
      segments.retry();
    } else {
      control.chooseDate(picked);
    }
  };

  const when = date && !liveOnly && (
    <WhenButtons
      zone={zone}
      date={date}
      onPickDate={() => setPicker('date')}
      onPickTime={askForTime}
    />
  );
  const header = (
    <VideoHeader
      session={session}
      details={[
        t('video.search'),
        foreignOffset &&
          !liveOnly &&
          t('video.recorderTime', {offset: foreignOffset}),
      ]}>
      {landscape && when}
    </VideoHeader>
  );
  const liveOnlyNotice = liveOnly && (
    <Notice
      icon="harddisk-remove"
      title={t('video.liveOnly')}
      hint={t('video.liveOnlyHint')}
      actionLabel={t('video.openLive')}
      onAction={() => navigation.replace('Live', route.params)}
    />
  );
  const status = (
    <SearchStatus
      zone={zone}
      search={search}
      hasFootage={footage !== null}
      hasOtherPages={grid.pages > 1}
      onJump={control?.seek}
    />
  );
  const timeline = height =>
    day && (
      <Timeline
        view={view}
        zone={zone}
        channels={numbers}
        segments={segments}
        height={height}
        onSeek={control.seek}
        onSeekEvent={control.seekEvent}
        onScrub={moments.scrub}
      />
    );
  const transport = (
    <Transport
      grid={grid}
      canPlay={session.active && (started || footage !== null)}
      canReverse={grid.layout === 1 && Boolean(info?.supportsReverse)}
      onPlay={how =>
        started ? control.play(how) : control.playFrom(footage.startMs, how)
      }
      onPause={moments.pause}
    />
  );

  return (
    <>
      <VideoScreenFrame
        session={session}
        grid={grid}
        fullScreen={fullScreen}
        header={header}
        aspect={16 / 9}
        substitute={liveOnlyNotice}
        playing={!paused}
        idle={Boolean(info) && !started}
        audibleChannel={audibleChannel}
        playback={playback}
        retryStreams={control?.retry}
        onSkip={({skipTo}) => control.seek(skipTo)}>
        {notices => (
          <SearchControls
            landscape={landscape}
            pages={<GridControls layouts={PLAYBACK_LAYOUTS} grid={grid} />}
            when={when}
            timeline={timeline}
            moments={
              day && (
                <MomentButtons
                  moments={moments}
                  isSingle={grid.layout === 1}
                  isActive={session.active}
                />
              )
            }
            zoom={day && <TimelineZoom view={view} />}
            transport={transport}
            status={status}
            notices={
              <>
                {started && search.failure && <SearchFailure search={search} />}
                {notices}
              </>
            }
          />
        )}
      </VideoScreenFrame>
      {date && (
        <>
          <CalendarModal
            visible={picker === 'date'}
            session={session}
            firstChannels={numbers}
            date={date}
            today={today}
            onPick={pickDate}
            onClose={closePicker}
          />
          <StartTimeModal
            visible={picker === 'time'}
            initialTime={initialTime}
            onPick={pickTime}
            onClose={closePicker}
          />
        </>
      )}
    </>
  );
};
