// Hanwha Vision (Wisenet) recorders and cameras: SUNAPI, with RTSP for video.
import {createRtspClient} from '../../net/rtsp/rtspClient.js';
import {formatQuery, readKeyValues} from '../shared/keyValues.js';
import {createWebApi, orElse} from '../shared/webApi.js';
import {createRecordings} from './recordings.js';
import * as read from './replies.js';
import {createStreams} from './streams.js';

const PTZ_SPEED = 50;
const SPEEDS = [1, 2, 4, 8];
const ONE_CAMERA = [{number: 1, name: null, ptz: false}];

/** `call` is `file/menu`, as in `system/deviceinfo`. */
const sunapiPath = (call, action, query) => {
  const [file, msubmenu] = call.split('/');
  return `/stw-cgi/${file}.cgi?${formatQuery({msubmenu, action, ...query})}`;
};

export const createHanwhaDriver = context => {
  const web = createWebApi(context, read.readFailure);
  const rtsp = createRtspClient(context);
  // A camera fails at the joins between its files.
  const playback = {speeds: SPEEDS, reverseSpeeds: SPEEDS, crossesFiles: false};
  let facts, recordings, streams;

  const act = action => async (call, query, options) =>
    readKeyValues(
      await web.text(sunapiPath(call, action, query), {
        mayBeForbidden: true,
        ...options,
      }),
    );
  const [view, control, check] = ['view', 'control', 'check'].map(act);
  const ifOffered = (call, signal) =>
    view(call, {}, {signal}).catch(orElse(new Map()));

  const connect = async ({signal}) => {
    const path = sunapiPath('system/deviceinfo', 'view');
    const identity = read.readIdentity(
      readKeyValues(await web.identify([path], /^Model=/m, signal)),
    );
    const [sources, date] = await Promise.all(
      ['media/videosource', 'system/date'].map(call => ifOffered(call, signal)),
    );
    const clock = read.readClock(date, context.timers.now());
    const channels = read.readChannels(
      sources.size > 0
        ? sources
        : await ifOffered('media/cameraregister', signal),
    );
    facts = {
      ...identity,
      clock,
      channels: channels.length > 0 ? channels : ONE_CAMERA,
    };
    playback.crossesFiles = facts.isRecorder;
    recordings = createRecordings(view, facts);
    streams = createStreams({view, rtsp, facts});
    return {
      model: facts.model,
      serialNumber: facts.serialNumber,
      channels: facts.channels,
      clock,
      alarmOutputCount: 0,
      supportsReverse: facts.isRecorder,
    };
  };

  const readAlarms = async () =>
    read.readAlarmStates(await check('eventstatus/eventstatus'));

  const describe = async ({signal}) => {
    const alarms = await readAlarms().catch(orElse([]));
    const ptzChannels = await web
      .text('/stw-cgi/attributes.cgi/attributes', {
        signal,
        mayBeForbidden: true,
      })
      .then(read.readPtzChannels)
      .catch(orElse([]));
    return {
      alarmOutputCount: alarms.length,
      channels: facts.channels.map(channel => ({
        ...channel,
        ptz: ptzChannels.includes(channel.number),
      })),
    };
  };

  const ptz = async ({channel, pan, tilt, zoom}) => {
    const Channel = channel - 1;
    const move = () =>
      control(
        'ptzcontrol/continuous',
        {
          Channel,
          NormalizedSpeed: 'True',
          Pan: pan * PTZ_SPEED,
          Tilt: tilt * PTZ_SPEED,
          Zoom: zoom * PTZ_SPEED,
        },
        {urgent: true},
      );
    // A move at no speed is the other way to stop.
    await (pan || tilt || zoom
      ? move()
      : control(
          'ptzcontrol/stop',
          {Channel, OperationType: 'All'},
          {urgent: true},
        ).catch(move));
  };

  // A camera drops its output again unless told to hold it; a recorder may refuse to be told.
  const setAlarm = async (index, on) => {
    const output = `AlarmOutput.${index + 1}`;
    const state = {[`${output}.State`]: on ? 'On' : 'Off'};
    const held =
      on &&
      (await control('io/alarmoutput', {
        ...state,
        [`${output}.ManualDuration`]: 'Always',
      }).catch(orElse(false)));
    if (!held) {
      await control('io/alarmoutput', state);
    }
  };

  return {
    connect,
    describe,
    openLive: (request, sink) => streams.openLive(request, sink),
    still: ({channel, signal}) =>
      web.jpeg(
        sunapiPath('video/snapshot', 'view', {Channel: channel - 1}),
        signal,
      ),
    days: search => recordings.days(search),
    segments: search => recordings.segments(search),
    playback,
    openPlayback: (request, sink) => streams.openPlayback(request, sink),
    ptz,
    readAlarms,
    setAlarm,
    close: async () => {
      await rtsp.close();
      web.close();
    },
  };
};
