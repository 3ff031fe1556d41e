// What a Reolink device says about itself, and its PTZ.
import {pad} from '../core/localClock.js';
import {BAD_CHANNEL, BAD_PARAMETER, NO_ABILITY} from './refusals.js';

const PAN_TILT_ZOOM = 2;
const PTZ_OP = /^(?:(Left|Right)?(Up|Down)?|Zoom(Inc|Dec))$/;
const PTZ_SIGNS = {Left: -1, Right: 1, Down: -1, Up: 1, Dec: -1, Inc: 1};

export const MODELS = {
  nvr: 'RLN16-410',
  hub: 'Reolink Home Hub',
  camera: 'RLC-411WS',
};
export const PRESETS = [
  {id: 0, name: 'Gate'},
  {id: 5, name: 'Yard & shed'},
];
const TYPES = {nvr: 'NVR', hub: 'HOMEHUB', camera: 'IPC'};

export const formOf = ({quirks}) => quirks.form ?? 'nvr';
export const isCamera = recorder => formOf(recorder) === 'camera';

/** The first cameras' sirens are the alarm outputs. */
export const hasSiren = ({channels, alarms}, channel) =>
  channels.slice(0, alarms.length).includes(channel);

export const hasSecondLens = ({quirks}, channel) =>
  Boolean(quirks.secondLenses?.[channel?.number]);

export const slots = recorder =>
  Array.from(
    {length: Math.max(...recorder.channels.map(({number}) => number))},
    (_, index) => recorder.channel(index + 1),
  );

/** A TrackMix tells the HTTP API of one channel, though its second lens answers as the next. */
const listedSlots = recorder =>
  slots(recorder).slice(
    0,
    isCamera(recorder) && recorder.quirks.secondLenses ? 1 : Infinity,
  );

export const apiTime = ({year, month, day, hour, minute, second}) => ({
  year,
  mon: month,
  day,
  hour,
  min: minute,
  sec: second,
});

export const livePath = (recorder, channel, stream) => {
  const {codec} = recorder.video(channel, stream);
  const prefix = recorder.quirks.codecInPaths ? codec : '';
  return `/${prefix}Preview_${pad(channel)}_${stream}`;
};

const ability = ver => ({permit: ver ? 6 : 0, ver: Number(ver)});

const channelAbilities = (recorder, channel) => ({
  alarmAudio: ability(hasSiren(recorder, channel)),
  alarmIoOut: ability(0),
  live: ability(2),
  mainEncType: ability(
    !!channel && recorder.video(channel.number, 'main').codec === 'h265',
  ),
  ptzCtrl: ability(!!channel?.ptz),
  ptzDirection: {permit: 1, ver: Number(!!recorder.quirks.noDiagonals)},
  ptzType: ability(channel?.ptz ? PAN_TILT_ZOOM : 0),
  recDownload: ability(1),
  recReplay: ability(1),
  snap: ability(1),
  supportAutoTrackStream: ability(hasSecondLens(recorder, channel)),
  supportPtzSpeed: ability(!!channel?.ptz),
});

const getTime = ({recorder: {localClock, now}}) => {
  const {standardMinutes, summer} = localClock.rule(now());
  const change = (edge, {month, week, weekday, hour, minute}) => ({
    [`${edge}Mon`]: month,
    [`${edge}Week`]: week,
    [`${edge}Weekday`]: weekday,
    [`${edge}Hour`]: hour,
    [`${edge}Min`]: minute,
    [`${edge}Sec`]: 0,
  });
  const unused = {week: 5, weekday: 0, hour: 2, minute: 0};
  return {
    Dst: {
      enable: summer ? 1 : 0,
      offset: summer ? (summer.minutes - standardMinutes) / 60 : 1,
      ...change('start', summer?.start ?? {...unused, month: 3}),
      ...change('end', summer?.end ?? {...unused, month: 10}),
    },
    Time: {
      ...apiTime(localClock.parts(now())),
      timeZone: -standardMinutes * 60,
    },
  };
};

const FACTS = {
  GetDevInfo: ({recorder}) => ({
    DevInfo: {
      IOInputNum: 0,
      IOOutputNum: 0,
      channelNum: listedSlots(recorder).length,
      firmVer: 'v3.0.0.59_20080734',
      name: 'Simulator',
      serial: '00000000000000',
      model: MODELS[formOf(recorder)],
      type: TYPES[formOf(recorder)],
      ...(!isCamera(recorder) && {exactType: TYPES[formOf(recorder)]}),
    },
  }),
  GetP2p: ({recorder}) => ({P2p: {enable: 1, uid: recorder.serial}}),
  GetChannelstatus: ({recorder}) => ({
    count: listedSlots(recorder).length,
    status: listedSlots(recorder).map((channel, index) => ({
      channel: index,
      name: channel?.name ?? '',
      online: Number(recorder.hasSignal(index + 1)),
      typeInfo: channel ? 'RLC-810A' : '',
    })),
  }),
  GetAbility: ({recorder}) => ({
    Ability: {
      abilityChn: listedSlots(recorder).map(each =>
        channelAbilities(recorder, each),
      ),
    },
  }),
  GetNetPort: ({recorder: {quirks}, rtsp, mediaPort}) => ({
    NetPort: {
      httpEnable: 1,
      httpPort: 80,
      httpsEnable: 1,
      httpsPort: 443,
      mediaPort,
      onvifPort: 8000,
      rtmpEnable: quirks.rtmpOff ? 0 : 1,
      rtmpPort: 1935,
      rtspEnable: quirks.rtspOff ? 0 : 1,
      rtspPort: rtsp.reportedPort,
    },
  }),
  GetTime: getTime,
};

const getEnc = ({recorder}, channel) => {
  const describe = stream => {
    const {codec, width, height, fps} = recorder.video(channel, stream);
    return {vType: codec, width, height, frameRate: fps};
  };
  return {
    value: {
      Enc: {
        audio: recorder.audio() ? 1 : 0,
        channel: channel - 1,
        mainStream: describe('main'),
        subStream: describe('sub'),
      },
    },
  };
};

const getRtspUrl = ({recorder, rtsp, request}, channel) => {
  const url = stream => rtsp.url(request, livePath(recorder, channel, stream));
  const streams = {mainStream: url('main'), subStream: url('sub')};
  return {value: {rtspUrl: {channel: channel - 1, ...streams}}};
};

/** False if the camera has no such move. */
export const movePtz = async (recorder, channel, op) => {
  const words = op === 'Stop' ? [] : op && PTZ_OP.exec(op)?.slice(1);
  const [pan, tilt, zoom] = (words || []).map(word => PTZ_SIGNS[word] ?? 0);
  if (!words || (pan && tilt && recorder.quirks.noDiagonals)) {
    return false;
  }
  await recorder.movePtz(channel, {pan, tilt, zoom});
  return true;
};

const ptzCtrl = async ({recorder}, channel, {op, id}) => {
  if (!recorder.channel(channel).ptz) {
    return NO_ABILITY;
  }
  if (op === 'ToPos') {
    recorder.ptzLog.push({channel, preset: id});
  } else if (!(await movePtz(recorder, channel, op))) {
    return BAD_PARAMETER;
  }
  return {value: {rspCode: 200}};
};

/** Every place is listed, set or not. */
const getPresets = ({recorder}, channel) => {
  const PtzPreset = Array.from({length: 64}, (_, id) => {
    const name = PRESETS.find(preset => preset.id === id)?.name;
    return {
      channel: channel - 1,
      enable: name ? 1 : 0,
      id,
      name: name ?? `pos${id + 1}`,
    };
  });
  return recorder.channel(channel).ptz ? {value: {PtzPreset}} : NO_ABILITY;
};

/** A command of one channel gets our number for it, from 1. */
export const ofChannel = command => (caller, param) =>
  caller.recorder.channel(param.channel + 1)
    ? command(caller, param.channel + 1, param)
    : BAD_CHANNEL;

export const DEVICE_COMMANDS = {
  ...Object.fromEntries(
    Object.entries(FACTS).map(([name, read]) => [
      name,
      caller => ({value: read(caller)}),
    ]),
  ),
  GetEnc: ofChannel(getEnc),
  GetPtzPreset: ofChannel(getPresets),
  GetRtspUrl: ofChannel(getRtspUrl),
  PtzCtrl: ofChannel(ptzCtrl),
};
