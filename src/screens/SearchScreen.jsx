// Finds and plays a recorder's footage: calendar, start time, timeline and transport.
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual, useSelector, useStore} from 'react-redux';
import {Notice} from '../components/Notice';
import {useSaveStill} from '../components/save/useSaveStill';
import {MomentButtons} from '../components/search/MomentButtons';
import {SearchControls} from '../components/search/SearchControls';
import {SearchFailure, SearchStatus} from '../components/search/SearchStatus';
import {Timeline} from '../components/search/Timeline';
import {TimelineZoom} from '../components/search/TimelineTools';
import {Transport} from '../components/search/Transport';
import {useMoments} from '../components/search/useMoments';
import {useTimelineRange} from '../components/search/useTimelineRange';
import {WhenButtons} from '../components/search/WhenButtons';
import {ControlButton} from '../components/video/ControlButton';
import {SaveStillButton} from '../components/video/SaveStillButton';
import {ToolButton} from '../components/video/ToolButton';
import {useFullScreen} from '../components/video/useFullScreen';
import {VideoScreenFrame} from './video/VideoScreenFrame';
import {CalendarModal} from '../modals/CalendarModal';
import {ClipModal} from '../modals/ClipModal';
import {StartTimeModal} from '../modals/StartTimeModal';
import {fromLocalTime, parseLocalTime, toLocalTime} from '../core/zone';
import {playbackActions, selectTransport} from '../store/playbackSlice';
import {PLAYBACK_LAYOUTS} from '../store/paging';
import {useClipDraft} from '../hooks/save/useClipDraft';
import {useReplay} from '../hooks/search/useReplay';
import {footageRange, HOUR_MS} from '../hooks/search/timeline';
import {useCrossing} from '../hooks/video/useCrossing';
import {useGrid} from '../hooks/video/useGrid';
import {usePlayback} from '../hooks/search/usePlayback';
import {useRecorderDay} from '../hooks/search/useRecorderDay';
import {useRecorderSession} from '../hooks/video/useRecorderSession';
import {useClockSearch, useSegments} from '../hooks/search/useRecordings';

export const SearchScreen = () => {
  const {t} = useTranslation();
  const store = useStore();
  const session = useRecorderSession();
  const grid = useGrid('playback', playbackActions, session);
  const {goLive} = useCrossing(session, grid);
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

  useReplay(session, time => {
    control.playFrom(time, {direction: 'forward'});
    view.setSpan(HOUR_MS);
  });
  const still = useSaveStill(session, grid, {isLive: false});
  const clip = useClipDraft(session, grid, {
    date,
    segments,
    pause: moments.pause,
  });

  const [picker, setPicker] = useState(null);
  const [initialTime, setInitialTime] = useState({hour: 0, minute: 0});
  const fullScreen = useFullScreen(
    picker !== null || clip.draft !== null || still.busy || isScrubbing,
  );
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
  const zoneLabel =
    foreignOffset &&
    !liveOnly &&
    t('video.recorderTime', {offset: foreignOffset});
  const liveOnlyNotice = liveOnly && (
    <Notice
      icon="harddisk-remove"
      title={t('video.liveOnly')}
      hint={t('video.liveOnlyHint')}
      actionLabel={t('video.openLive')}
      onAction={goLive}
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
  const live = (
    <ControlButton
      icon={!fullScreen.landscape && 'access-point'}
      caption={t('video.live')}
      onPress={goLive}
    />
  );
  const saveStill = grid.layout === 1 && <SaveStillButton {...still} />;
  const saveClip = (
    <ToolButton icon="content-cut" label={t('save.clip')} {...clip.button} />
  );

  return (
    <>
      <VideoScreenFrame
        session={session}
        grid={grid}
        fullScreen={fullScreen}
        details={[zoneLabel || t('video.search')]}
        layouts={PLAYBACK_LAYOUTS}
        status={status}
        notices={started && search.failure && <SearchFailure search={search} />}
        headerButton={live}
        beside={{
          right: (
            <>
              {saveClip}
              {saveStill}
            </>
          ),
        }}
        substitute={liveOnlyNotice}
        playing={!paused}
        idle={Boolean(info) && !started}
        audibleChannel={audibleChannel}
        playback={playback}
        retryStreams={control?.retry}
        onSkip={({skipTo}) => control.seek(skipTo)}>
        <SearchControls
          rowCount={numbers.length}
          when={when}
          timeline={timeline}
          zoom={day && <TimelineZoom view={view} />}
          transport={transport}
          moments={
            <MomentButtons
              moments={moments}
              isSingle={grid.layout === 1}
              isActive={session.active && Boolean(day)}
            />
          }
          live={live}
          saveStill={saveStill}
          saveClip={saveClip}
        />
      </VideoScreenFrame>
      <ClipModal
        session={session}
        draft={clip.draft}
        onSeek={control?.seek}
        onClose={clip.close}
      />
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
