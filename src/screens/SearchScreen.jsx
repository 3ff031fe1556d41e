// Finds and plays a recorder's footage: calendar, start time, timeline and transport.
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {shallowEqual, useSelector, useStore} from 'react-redux';
import {Notice} from '../components/Notice';
import {SearchStatus} from '../components/search/SearchStatus';
import {Timeline} from '../components/search/Timeline';
import {Transport} from '../components/search/Transport';
import {useTimelineRange} from '../components/search/useTimelineRange';
import {WhenButtons} from '../components/search/WhenButtons';
import {ControlBar} from '../components/video/ControlBar';
import {GridControls} from '../components/video/GridControls';
import {useFullScreen} from '../components/video/useFullScreen';
import {VideoHeader} from '../components/video/VideoHeader';
import {VideoScreenFrame} from './video/VideoScreenFrame';
import {CalendarModal} from '../modals/CalendarModal';
import {StartTimeModal} from '../modals/StartTimeModal';
import {dateAt, fromLocalTime, parseLocalTime, toLocalTime} from '../core/zone';
import {playbackActions, selectTransport} from '../store/playbackSlice';
import {PLAYBACK_LAYOUTS} from '../store/paging';
import {footageRange} from '../hooks/search/timeline';
import {useGrid} from '../hooks/video/useGrid';
import {usePlayback} from '../hooks/search/usePlayback';
import {useRecorderDay} from '../hooks/search/useRecorderDay';
import {useRecorderSession} from '../hooks/video/useRecorderSession';
import {useSegments} from '../hooks/search/useRecordings';

export const SearchScreen = ({route, navigation}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const store = useStore();
  const session = useRecorderSession(route.params.deviceId);
  const grid = useGrid('playback', playbackActions, session);
  const {client, info} = session;
  const {actions, numbers} = grid;
  const liveOnly = info?.supportsPlayback === false;

  const {zone, today, date, day, foreignOffset} = useRecorderDay(info);
  const segments = useSegments(session, liveOnly ? null : date, numbers);
  const footage = footageRange(segments.found.values());
  const view = useTimelineRange(day, footage);
  const {audibleChannel, retryStreams} = usePlayback(session, grid);
  const {started, paused} = useSelector(selectTransport, shallowEqual);
  const playback = useMemo(
    () => ({
      paused,
      onPosition: (id, seconds) => client.reportPosition(id, seconds),
    }),
    [client, paused],
  );

  const [picker, setPicker] = useState(null);
  const [initialTime, setInitialTime] = useState({hour: 0, minute: 0});
  const fullScreen = useFullScreen(picker !== null);
  const {landscape} = fullScreen;
  const closePicker = () => setPicker(null);
  const seek = time => actions.sought({time, date: dateAt(zone, time)});

  const play = how => {
    if (!started) {
      seek(footage.startMs);
    }
    actions.played(how);
  };
  const askForTime = () => {
    const {position} = store.getState().playback;
    setInitialTime(toLocalTime(zone, position ?? (footage ?? day).startMs));
    setPicker('time');
  };
  const pickTime = ({hour, minute}) => {
    closePicker();
    seek(fromLocalTime(zone, {...parseLocalTime(date), hour, minute}));
  };
  const pickDate = picked => {
    closePicker();
    if (picked !== date) {
      actions.dateChosen(picked);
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
      segments={segments}
      hasFootage={footage !== null}
      started={started}
      hasOtherPages={grid.pages > 1}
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
        retryStreams={retryStreams}>
        {notices => (
          <>
            <ScrollView
              style={
                landscape && [
                  styles.floating,
                  {backgroundColor: colors.barOverVideo},
                ]
              }
              contentContainerStyle={styles.content}>
              {!landscape && (
                <GridControls layouts={PLAYBACK_LAYOUTS} grid={grid} />
              )}
              {!landscape && when}
              {!day && notices}
              {day && (
                <Timeline
                  view={view}
                  zone={zone}
                  channels={numbers}
                  segments={segments}
                  compact={landscape}
                  onSeek={seek}
                />
              )}
              {day && status}
              {day && notices}
            </ScrollView>
            <ControlBar floating={landscape}>
              {landscape && (
                <GridControls layouts={PLAYBACK_LAYOUTS} grid={grid} />
              )}
              <Transport
                grid={grid}
                canPlay={session.active && (started || footage !== null)}
                canReverse={grid.layout === 1 && Boolean(info?.supportsReverse)}
                onPlay={play}
              />
            </ControlBar>
          </>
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

const styles = StyleSheet.create({
  floating: {flexGrow: 0},
  content: {paddingHorizontal: 12, paddingTop: 8, gap: 8},
});
