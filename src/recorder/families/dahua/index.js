// Dahua recorders and cameras, and their rebadges: CGI, with RTSP for video.
import {createRtspClient} from '../../../net/rtsp/rtspClient.js';
import {readKeyValues} from '../shared/keyValues.js';
import {markPtzChannels} from '../shared/ptzChannels.js';
import {createWebApi, orElse} from '../shared/webApi.js';
import {cgiPath} from './cgiPath.js';
import {createPlayback, PLAYBACK} from './playback.js';
import {createPtz} from './ptz.js';
import {createRecordings} from './recordings.js';
import * as read from './replies.js';

const ALARM_MODES = {automatic: '0', on: '1', off: '2'};
const ONE_CAMERA = [{number: 1, name: null, ptz: false}];

export const createDahuaDriver = context => {
  const web = createWebApi(context, read.readFailure);
  const rtsp = createRtspClient(context);
  const numbering = {first: 1};
  const restingModes = new Map();
  let facts, recordings, openPlayback;
  let alarmOutputCount = 0;

  const cgi = async (name, query, options) =>
    readKeyValues(await web.text(cgiPath(name, query), options));
  const ifOffered = (name, query, signal) =>
    cgi(name, query, {signal, mayBeForbidden: true}).catch(orElse(new Map()));
  const config = (name, signal) =>
    ifOffered('configManager', {action: 'getConfig', name}, signal);
  const ptz = createPtz(cgi, numbering);

  const connect = async ({signal}) => {
    const paths = ['getSystemInfo', 'getSerialNo'].map(action =>
      cgiPath('magicBox', {action}),
    );
    const system = readKeyValues(
      await web.identify(paths, /^(serialNumber|sn|deviceType)=/m, signal),
    );
    const [titles, encoders, time, locales, ports] = await Promise.all([
      config('ChannelTitle', signal),
      config('Encode', signal),
      ifOffered('global', {action: 'getCurrentTime'}, signal),
      config('Locales', signal),
      context.device.streamPort ? new Map() : config('RTSP', signal),
    ]);
    const channels = read.readChannels(titles, encoders);
    facts = {
      system,
      channels: channels.length > 0 ? channels : ONE_CAMERA,
      clock: read.readClock(time, locales, context.now()),
      streamPort: read.readStreamPort(ports),
    };
    recordings = createRecordings(cgi, facts, numbering);
    openPlayback = createPlayback({web, rtsp, facts});
    return {
      ...read.readIdentity(system),
      channels: facts.channels,
      clock: facts.clock,
      alarmOutputCount,
      supportsReverse: false,
    };
  };

  const describe = async ({signal}) => {
    const type = await ifOffered('magicBox', {action: 'getDeviceType'}, signal);
    const slots = await ifOffered('alarm', {action: 'getOutSlots'}, signal);
    alarmOutputCount = Number(slots.get('result')) || 0;
    return {
      model: read.readIdentity(new Map([...facts.system, ...type])).model,
      alarmOutputCount,
      channels: await markPtzChannels(facts.channels, channel =>
        ptz.canMove(channel, {
          isAlone: channel === 1 && facts.channels.length === 1,
          signal,
        }),
      ),
    };
  };

  // `Mode` is a stored setting, and "off" there would disable the owner's own
  // alarm rules. So switching off goes back to the mode that the owner had.
  const setAlarm = async (index, on) => {
    const key = `AlarmOut[${index}].Mode`;
    const mode = (await config('AlarmOut')).get(`table.${key}`);
    if (mode !== ALARM_MODES.on) {
      restingModes.set(index, mode);
    }
    const wanted = on
      ? ALARM_MODES.on
      : (restingModes.get(index) ?? ALARM_MODES.automatic);
    await cgi(
      'configManager',
      {action: 'setConfig', [key]: wanted},
      {mayBeForbidden: true},
    );
  };

  return {
    connect,
    describe,

    openLive: ({channel, stream, audio, signal}, sink) =>
      rtsp.openSource(
        {
          path: `/cam/realmonitor?channel=${channel}&subtype=${stream === 'sub' ? 1 : 0}`,
          reportedPort: facts.streamPort,
          audio,
          signal,
        },
        sink,
      ),
    still: ({channel, signal}) =>
      web.jpeg(cgiPath('snapshot', {channel}), signal),

    segments: search => recordings.segments(search),
    playback: PLAYBACK,
    openPlayback: (wish, sink) => openPlayback(wish, sink),

    ptz: ptz.move,
    readAlarms: async () =>
      read.readAlarmStates(
        await ifOffered('alarm', {action: 'getOutState'}),
        alarmOutputCount,
      ),
    setAlarm,

    close: async () => {
      await Promise.all([rtsp.close(), recordings?.settled()]);
      web.close();
    },
  };
};
