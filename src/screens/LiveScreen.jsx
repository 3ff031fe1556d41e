// Live view of one recorder: the grid, audio, PTZ and alarm outputs.
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Card} from '../components/Card';
import {AlarmPanel} from '../components/live/AlarmPanel';
import {PtzPanel} from '../components/live/PtzPanel';
import {showError} from '../components/ToastHost';
import {ControlBar} from '../components/video/ControlBar';
import {ControlButton} from '../components/video/ControlButton';
import {InfoLine} from '../components/video/FailureLine';
import {GridControls} from '../components/video/GridControls';
import {useFullScreen} from '../components/video/useFullScreen';
import {VideoHeader} from '../components/video/VideoHeader';
import {VideoScreenFrame} from './video/VideoScreenFrame';
import {failureText} from '../locales/failureText';
import {toFailure} from '../core/RecorderError';
import {liveActions} from '../store/liveSlice';
import {LIVE_LAYOUTS} from '../store/paging';
import {useAlarms} from '../hooks/live/useAlarms';
import {useGrid} from '../hooks/video/useGrid';
import {useLiveStreams} from '../hooks/live/useLiveStreams';
import {useRecorderSession} from '../hooks/video/useRecorderSession';

export const LiveScreen = ({route}) => {
  const {t} = useTranslation();
  const session = useRecorderSession(route.params.deviceId);
  const grid = useGrid('live', liveActions, session);
  const retryStreams = useLiveStreams(session, grid);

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
  const fullScreen = useFullScreen(showsPtz || showsAlarms);
  const {landscape} = fullScreen;

  const tool = {disabled: !session.active, style: !landscape && styles.tool};
  const panelTool = (name, selected) => ({
    ...tool,
    selected,
    onPress: () => setPanel(selected ? null : name),
  });

  return (
    <VideoScreenFrame
      session={session}
      grid={grid}
      fullScreen={fullScreen}
      header={<VideoHeader session={session} details={[t('video.live')]} />}
      aspect={4 / 3}
      centred
      playing
      audibleChannel={grid.audioOn ? single?.number : undefined}
      retryStreams={retryStreams}>
      {notices => (
        <>
          <View style={[styles.extras, landscape && styles.extrasBeside]}>
            <ScrollView
              style={[styles.notices, landscape && styles.noticesBeside]}
              contentContainerStyle={styles.stack}>
              {notices}
              {isPtzUnknown && <InfoLine text={t('video.ptzUnknown')} />}
            </ScrollView>
            {showsPtz && (
              // Turning the phone or the page replaces the panel, which stops the camera.
              <Card
                key={`${single.number} ${landscape}`}
                style={[styles.panel, landscape && styles.ptzBeside]}>
                <PtzPanel client={session.client} channel={single.number} />
              </Card>
            )}
            {showsAlarms && (
              <Card style={[styles.panel, landscape && styles.alarmsBeside]}>
                <AlarmPanel alarms={alarms} />
              </Card>
            )}
          </View>
          <ControlBar floating={landscape}>
            <GridControls layouts={LIVE_LAYOUTS} grid={grid} />
            <View style={[styles.tools, !landscape && styles.toolRow]}>
              {single && (
                <ControlButton
                  {...tool}
                  icon={grid.audioOn ? 'volume-high' : 'volume-off'}
                  caption={t('video.audio')}
                  selected={grid.audioOn}
                  onPress={() => grid.actions.audioToggled()}
                />
              )}
              {single?.ptz && (
                <ControlButton
                  {...panelTool('ptz', showsPtz)}
                  icon="arrow-all"
                  caption={t('video.ptz')}
                />
              )}
              <ControlButton
                {...panelTool('alarm', showsAlarms)}
                icon={isAlarmOn ? 'alarm-light' : 'alarm-light-off-outline'}
                alerting={isAlarmOn}
                caption={t('video.alarm')}
              />
            </View>
          </ControlBar>
        </>
      )}
    </VideoScreenFrame>
  );
};

const styles = StyleSheet.create({
  extras: {
    flexShrink: 1,
    paddingHorizontal: 12,
    gap: 8,
    pointerEvents: 'box-none',
  },
  extrasBeside: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingBottom: 8,
  },
  notices: {flexGrow: 0, maxHeight: 168},
  noticesBeside: {flexGrow: 1, flexBasis: 0, maxWidth: 480},
  stack: {gap: 8},
  panel: {padding: 12},
  // Only the keys cover the picture that they steer.
  ptzBeside: {width: 204, padding: 0, backgroundColor: 'transparent'},
  alarmsBeside: {width: 340},
  tools: {flexDirection: 'row', gap: 8},
  toolRow: {width: '100%'},
  tool: {flex: 1, paddingHorizontal: 8},
});
