// What a Reolink device says about itself, and its PTZ.
import {pad} from '../core/localClock.js';
import {BAD_CHANNEL, BAD_PARAMETER, NO_ABILITY} from './refusals.js';

const PAN_TILT_ZOOM = 2;
const PTZ_OP = /^(?:(Left|Right)?(Up|Down)?|Zoom(Inc|Dec))$/;
const PTZ_SIGNS = {Left: -1, Right: 1, Down: -1, Up: 1, Dec: -1, Inc: 1};

export const isCamera = ({quirks}) => quirks.form === 'camera';

const slots = recorder =>
  Array.from(
    {length: Math.max(...recorder.channels.map(({number}) => number))},
    (_, index) => recorder.channel(index + 1),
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
  alarmAudio: ability(1),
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
      channelNum: slots(recorder).length,
      firmVer: 'v3.0.0.59_20080734',
      name: 'Simulator',
      serial: '00000000000000',
      ...(isCamera(recorder)
        ? {model: 'RLC-411WS', type: 'IPC'}
        : {model: 'RLN16-410', type: 'NVR', exactType: 'NVR'}),
    },
  }),
  GetP2p: ({recorder}) => ({P2p: {enable: 1, uid: recorder.serial}}),
  GetChannelstatus: ({recorder}) => ({
    count: slots(recorder).length,
    status: slots(recorder).map((channel, index) => ({
      channel: index,
      name: channel?.name ?? '',
      online: Number(recorder.hasSignal(index + 1)),
      typeInfo: channel ? 'RLC-810A' : '',
    })),
  }),
  GetAbility: ({recorder}) => ({
    Ability: {
      abilityChn: slots(recorder).map(each => channelAbilities(recorder, each)),
    },
  }),
  GetNetPort: ({recorder: {quirks}, rtsp}) => ({
    NetPort: {
      httpEnable: 1,
      httpPort: 80,
      httpsEnable: 1,
      httpsPort: 443,
      mediaPort: 9000,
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

const ptzCtrl = async ({recorder}, channel, {op}) => {
  const words = op === 'Stop' ? [] : op && PTZ_OP.exec(op)?.slice(1);
  if (!words) {
    return BAD_PARAMETER;
  }
  const [pan, tilt, zoom] = words.map(word => PTZ_SIGNS[word] ?? 0);
  if (
    !recorder.channel(channel).ptz ||
    (pan && tilt && recorder.quirks.noDiagonals)
  ) {
    return NO_ABILITY;
  }
  await recorder.movePtz(channel, {pan, tilt, zoom});
  return {value: {rspCode: 200}};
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
  GetRtspUrl: ofChannel(getRtspUrl),
  PtzCtrl: ofChannel(ptzCtrl),
};
