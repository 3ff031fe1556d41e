// Live view of one recorder: the grid, audio, PTZ and alarm outputs.
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AlarmPanel} from '../components/live/AlarmPanel';
import {PtzPanel} from '../components/live/PtzPanel';
import {useSaveStill} from '../components/save/useSaveStill';
import {showError} from '../components/ToastHost';
import {InfoLine} from '../components/video/FailureLine';
import {SaveStillButton} from '../components/video/SaveStillButton';
import {ToolButton} from '../components/video/ToolButton';
import {useFullScreen} from '../components/video/useFullScreen';
import {VideoScreenFrame} from './video/VideoScreenFrame';
import {failureText} from '../locales/failureText';
import {toFailure} from '../core/RecorderError';
import {liveActions} from '../store/liveSlice';
import {LIVE_LAYOUTS} from '../store/paging';
import {useAlarms} from '../hooks/live/useAlarms';
import {useCrossing} from '../hooks/video/useCrossing';
import {useGrid} from '../hooks/video/useGrid';
import {useLiveStreams} from '../hooks/live/useLiveStreams';
import {useRecorderSession} from '../hooks/video/useRecorderSession';

export const LiveScreen = () => {
  const {t} = useTranslation();
  const session = useRecorderSession();
  const grid = useGrid('live', liveActions, session);
  const retryStreams = useLiveStreams(session, grid);
  const {replayLastMinute} = useCrossing(session, grid);

  const [panel, setPanel] = useState(null);
  const single = grid.layout === 1 ? grid.visible[0] : undefined;
  if (panel === 'ptz' && !single) {
    setPanel(null);
  }
  const showsPtz = panel === 'ptz' && Boolean(single?.ptz) && session.active;
  const showsAlarms = panel === 'alarm' && session.active;
  const alarms = useAlarms(session, {
    isWatched: showsAlarms,
    onFailure: error =>
      showError(
        error ? failureText(t, toFailure(error)) : t('video.alarmNoAnswer'),
      ),
  });
  const isAlarmOn = Boolean(alarms.outputs?.some(({on}) => on));
  const isPtzUnknown = single?.ptz === null && session.info.isDescribed;
  const still = useSaveStill(session, grid, {isLive: true});
  const fullScreen = useFullScreen(showsPtz || showsAlarms || still.busy);

  const panelTool = (name, selected) => ({
    disabled: !session.active,
    selected,
    onPress: () => setPanel(selected ? null : name),
  });
  const replay = session.info?.supportsPlayback !== false && (
    <ToolButton
      icon="history"
      label={t('video.lastMinute')}
      disabled={!session.active}
      onPress={replayLastMinute}
    />
  );
  const tools = (
    <>
      {single && <SaveStillButton {...still} />}
      {single && (
        <ToolButton
          icon={grid.audioOn ? 'volume-high' : 'volume-off'}
          label={t('video.audio')}
          selected={grid.audioOn}
          disabled={!session.active}
          onPress={() => grid.actions.audioToggled()}
        />
      )}
      {single?.ptz && (
        <ToolButton
          icon="arrow-all"
          label={t('video.ptz')}
          {...panelTool('ptz', showsPtz)}
        />
      )}
      <ToolButton
        icon={isAlarmOn ? 'alarm-light' : 'alarm-light-outline'}
        label={t('video.alarm')}
        alerting={isAlarmOn}
        {...panelTool('alarm', showsAlarms)}
      />
    </>
  );
  const closePanel = () => setPanel(null);
  const openPanel = showsPtz ? (
    // Turning the phone or the page replaces the panel, which stops the camera.
    <PtzPanel
      key={single.number}
      client={session.client}
      channel={single.number}
      onClose={closePanel}
    />
  ) : (
    showsAlarms && <AlarmPanel alarms={alarms} onClose={closePanel} />
  );

  return (
    <VideoScreenFrame
      session={session}
      grid={grid}
      fullScreen={fullScreen}
      details={[t('video.live')]}
      layouts={LIVE_LAYOUTS}
      playing
      notices={isPtzUnknown && <InfoLine text={t('video.ptzUnknown')} />}
      audibleChannel={grid.audioOn ? single?.number : undefined}
      retryStreams={retryStreams}
      beside={{left: replay, right: tools, panel: openPanel}}>
      {!fullScreen.landscape && (
        <>
          {openPanel}
          <View style={styles.toolbar}>
            {replay}
            {tools}
          </View>
        </>
      )}
    </VideoScreenFrame>
  );
};

const styles = StyleSheet.create({
  toolbar: {flexDirection: 'row', justifyContent: 'space-evenly', padding: 4},
});
