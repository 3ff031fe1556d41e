// Hikvision recorders and cameras, and their rebadges: ISAPI, with RTSP for video.
import {createRtspClient} from '../../net/rtsp/rtspClient.js';
import {parseXml} from '../../net/xml.js';
import {markPtzChannels} from '../shared/ptzChannels.js';
import {createWebApi, isDeclined, orElse} from '../shared/webApi.js';
import {createPlayback} from './playback.js';
import {createRecordings, streamId} from './recordings.js';
import * as read from './replies.js';

const PTZ_SPEED = 40;
const STILL_FOLDERS = ['Streaming', 'ContentMgmt/StreamingProxy'];

export const createHikvisionDriver = context => {
  const web = createWebApi(context, read.readFailure);
  const rtsp = createRtspClient(context);
  let facts, recordings, playback;
  let alarmOutputCount = 0;
  let stillFolders = STILL_FOLDERS;

  const isapi = async (path, options) =>
    parseXml(await web.text(`/ISAPI/${path}`, options));
  // An operator's account is refused some of these, with a 401.
  const ifOffered = (path, signal) =>
    isapi(path, {signal, mayBeForbidden: true}).catch(orElse({}));
  const put = (path, body, options) =>
    web.text(`/ISAPI/${path}`, {
      method: 'PUT',
      body,
      mayBeForbidden: true,
      ...options,
    });

  const listed = () =>
    facts.channels.map(({number, name}) => ({number, name, ptz: false}));

  const connect = async ({signal}) => {
    const identity = read.readIdentity(
      parseXml(
        await web.identify(
          ['/ISAPI/System/deviceInfo'],
          /<DeviceInfo\b/,
          signal,
        ),
      ),
    );
    const [inputs, cameras, time, ports] = await Promise.all(
      [
        'System/Video/inputs/channels',
        'ContentMgmt/InputProxy/channels',
        'System/time',
        'Security/adminAccesses',
      ].map(path => ifOffered(path, signal)),
    );
    const named = read.readChannels(inputs, cameras);
    const clock = read.readClock(
      time.Time ? time : await ifOffered('System/status', signal),
      context.timers.now(),
    );
    facts = {
      ...identity,
      clock,
      streamPort: read.readStreamPort(ports),
      channels:
        named.length > 0
          ? named
          : read.readStreamChannels(
              await ifOffered('Streaming/channels', signal),
            ),
    };
    recordings = createRecordings(isapi, facts, context.timers.now);
    playback = createPlayback({
      web,
      rtsp,
      recordings,
      facts,
      hostName: context.hostName,
      timers: context.timers,
    });
    return {
      model: facts.model,
      serialNumber: facts.serialNumber,
      longSerial: identity.longSerial,
      channels: listed(),
      clock,
      alarmOutputCount,
      // Recorders list reverse among their speeds; cameras fail on it.
      supportsReverse: facts.isRecorder,
    };
  };

  const describe = async ({signal}) => {
    alarmOutputCount = read.readAlarmOutputCount(
      await ifOffered('System/capabilities', signal),
    );
    const channels = await markPtzChannels(listed(), async channel =>
      read.readHasPtz(
        await ifOffered(`PTZCtrl/channels/${channel}/capabilities`, signal),
      ),
    );
    return {alarmOutputCount, channels};
  };

  const still = async ({channel, signal}) => {
    const fetchFrom = folder =>
      web.jpeg(
        `/ISAPI/${folder}/channels/${streamId(channel)}/picture`,
        signal,
      );
    const [usual, other] = stillFolders;
    return fetchFrom(usual).catch(async error => {
      if (!isDeclined(error)) {
        throw error;
      }
      const jpeg = await fetchFrom(other);
      stillFolders = [other, usual];
      return jpeg;
    });
  };

  return {
    // A wide window can fail with HTTP 500.
    searchesOneDay: true,
    connect,
    describe,
    still,

    openLive: ({channel, stream, audio, signal}, sink) =>
      rtsp.openSource(
        {
          path: `/Streaming/channels/${streamId(channel, stream)}`,
          reportedPort: facts.streamPort,
          audio,
          signal,
        },
        sink,
      ),
    requestKeyFrame: ({channel, stream}) =>
      put(`Streaming/channels/${streamId(channel, stream)}/requestKeyFrame`),

    days: search => recordings.days(search),
    segments: search => recordings.segments(search),
    get playback() {
      return playback.abilities;
    },
    openPlayback: (request, sink) => playback.open(request, sink),

    ptz: ({channel, pan, tilt, zoom}) =>
      put(
        `PTZCtrl/channels/${channel}/continuous`,
        `<PTZData><pan>${pan * PTZ_SPEED}</pan><tilt>${tilt * PTZ_SPEED}</tilt><zoom>${zoom * PTZ_SPEED}</zoom></PTZData>`,
        {urgent: true},
      ),

    readAlarms: () =>
      Promise.all(
        Array.from({length: alarmOutputCount}, async (_, index) =>
          read.readAlarmState(
            await ifOffered(`System/IO/outputs/${index + 1}/status`),
          ),
        ),
      ),
    setAlarm: (index, on) =>
      put(
        `System/IO/outputs/${index + 1}/trigger`,
        `<IOPortData><outputState>${on ? 'high' : 'low'}</outputState></IOPortData>`,
      ),

    close: async () => {
      await rtsp.close();
      web.close();
    },
  };
};
