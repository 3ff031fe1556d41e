// Dahua recorders and cameras, and their rebadges: CGI, with RTSP for video.
import {createRtspClient} from '../../net/rtsp/rtspClient.js';
import {ignore, unlessAborted} from '../../core/waiting.js';
import {readKeyValues} from '../shared/keyValues.js';
import {onceEach} from '../shared/onceEach.js';
import {markPtzChannels} from '../shared/ptzChannels.js';
import {createWebApi, orElse} from '../shared/webApi.js';
import {createAlarmSwitch} from './alarms.js';
import {cgiPath} from './cgiPath.js';
import {createFinders} from './finders.js';
import {createPlayback, PLAYBACK} from './playback.js';
import {createPtz} from './ptz.js';
import {createRecordings} from './recordings.js';
import * as read from './replies.js';

const ONE_CAMERA = [{number: 1, name: null, ptz: false}];

const listChannels = (titles, encoders) => {
  const channels = read.readChannels(titles, encoders);
  return channels.length > 0 ? channels : ONE_CAMERA;
};

export const createDahuaDriver = context => {
  const {timers} = context;
  const web = createWebApi(context, read.readFailure);
  const rtsp = createRtspClient(context);
  const numbering = {first: 1};
  let facts, segments, openPlayback;
  let alarmOutputCount = 0;

  const cgi = async (name, query, options) =>
    readKeyValues(await web.text(cgiPath(name, query), options));
  const ifOffered = (name, query, signal) =>
    cgi(name, query, {signal, mayBeForbidden: true}).catch(orElse(new Map()));
  const config = (name, signal) =>
    ifOffered('configManager', {action: 'getConfig', name}, signal);
  const ptz = createPtz(cgi, numbering);
  const finders = createFinders(cgi, timers);
  const titles = onceEach(() => config('ChannelTitle'));
  const streamPort = onceEach(
    async () =>
      context.device.streamPort ?? read.readStreamPort(await config('RTSP')),
  );

  const connect = async ({signal, isSearchWaiting}) => {
    const paths = ['getSystemInfo', 'getSerialNo'].map(action =>
      cgiPath('magicBox', {action}),
    );
    const system = readKeyValues(
      await web.identify(paths, /^(serialNumber|sn|deviceType)=/m, signal),
    );
    const asking = Promise.all([
      config('Encode', signal),
      ifOffered('global', {action: 'getCurrentTime'}, signal),
      config('Locales', signal),
    ]);
    // One more request fits under the cap. A search needs its finder sooner than the names.
    const searchesFirst = isSearchWaiting?.();
    if (searchesFirst) {
      finders.prepare();
    } else {
      titles().catch(ignore);
      streamPort().catch(ignore);
    }
    const [encoders, time, locales] = await asking;
    const clock = read.readClock(time, locales, timers.now());
    // Where the encoders are not shown to this user, the titles list the channels.
    const names =
      searchesFirst && encoders.size > 0 ? new Map() : await titles();
    facts = {system, clock, encoders, channels: listChannels(names, encoders)};
    segments = createRecordings({cgi, finders, facts, numbering});
    openPlayback = createPlayback({web, rtsp, facts, streamPort, timers});
    return {
      ...read.readIdentity(system),
      channels: facts.channels,
      clock,
      alarmOutputCount,
      supportsReverse: false,
    };
  };

  const describe = async ({signal}) => {
    const type = await ifOffered('magicBox', {action: 'getDeviceType'}, signal);
    const slots = await ifOffered('alarm', {action: 'getOutSlots'}, signal);
    alarmOutputCount = Number(slots.get('result')) || 0;
    const named = listChannels(await titles(), facts.encoders);
    return {
      model: read.readIdentity(new Map([...facts.system, ...type])).model,
      alarmOutputCount,
      channels: await markPtzChannels(named, channel =>
        ptz.canMove(channel, {
          isAlone: channel === 1 && facts.channels.length === 1,
          signal,
        }),
      ),
    };
  };

  return {
    connect,
    describe,

    openLive: async ({channel, stream, audio, signal}, sink) =>
      rtsp.openSource(
        {
          path: `/cam/realmonitor?channel=${channel}&subtype=${stream === 'sub' ? 1 : 0}`,
          reportedPort: await unlessAborted(streamPort(), signal),
          audio,
          signal,
        },
        sink,
      ),
    still: ({channel, signal}) =>
      web.jpeg(cgiPath('snapshot', {channel}), signal),

    segments: search => segments(search),
    playback: PLAYBACK,
    openPlayback: (request, sink) => openPlayback(request, sink),

    ptz: ptz.move,
    readAlarms: async () =>
      read.readAlarmStates(
        await ifOffered('alarm', {action: 'getOutState'}),
        alarmOutputCount,
      ),
    setAlarm: createAlarmSwitch(cgi, config),

    close: async () => {
      await Promise.all([rtsp.close(), finders.close()]);
      web.close();
    },
  };
};
