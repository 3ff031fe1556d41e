// What a device says of itself over Baichuan, and its PTZ and sirens.
import {
  MODELS,
  PRESETS,
  formOf,
  hasSecondLens,
  hasSiren,
  isCamera,
  movePtz,
  slots,
} from '../device.js';
import {field} from './wire.js';

const TYPES = {nvr: 'nvr', hub: 'homehub', camera: 'ipc'};
const WEEKDAYS =
  'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
const [CHANNEL_LIST, SIREN_STATES] = [145, 547];
const [PLAYS_SIREN, FOUR_DIRECTIONS, SEARCHES_EVENTS] = [4, 2, 2];

export const uidOf = (recorder, channel) =>
  isCamera(recorder)
    ? recorder.serial
    : `9527000CAMERA${String(channel).padStart(3, '0')}`;

export const deviceInfo = recorder => {
  const type = TYPES[formOf(recorder)];
  const channelNum = slots(recorder).length;
  const analogChnNum = isCamera(recorder) ? 1 : channelNum;
  return [
    'DeviceInfo',
    {type, channelNum, analogChnNum, typeInfo: type.toUpperCase()},
  ];
};

export const pushChannels = ({recorder, push}) => {
  const ChannelInfo = slots(recorder).map((channel, channelId) => ({
    channelId,
    state: 'none',
    ...(channel && {
      state: recorder.hasSignal(channel.number) ? 'connect' : 'disconnect',
      devName: channel.name,
      uid: uidOf(recorder, channel.number),
    }),
  }));
  push(CHANNEL_LIST, ['ChannelInfoList', {ChannelInfo}]);
};

const subscribe = client => {
  const {recorder, socket, push} = client;
  const pushSirens = () => {
    const SirenStatus = recorder.channels
      .slice(0, recorder.alarms.length)
      .map(({number}, index) => ({
        channel: number - 1,
        status: Number(recorder.alarms[index]),
      }));
    if (!recorder.quirks.noSirenReports) {
      push(SIREN_STATES, ['SirenStatusList', {SirenStatus}]);
    }
  };
  if (!client.isSubscribed) {
    client.isSubscribed = true;
    recorder.on('alarm', pushSirens);
    socket.on('close', () => recorder.off('alarm', pushSirens));
    setImmediate(pushSirens);
    if (formOf(recorder) === 'hub') {
      recorder.after(recorder.quirks.channelListDelayMs ?? 0, () =>
        pushChannels(client),
      );
    }
  }
  return 200;
};

const support = ({recorder}) => {
  const item = slots(recorder).map((channel, chnID) => ({
    chnID,
    ptzType: channel?.ptz ? 2 : 0,
    ptzPreset: channel?.ptz ? 1 : 0,
    ptzControl: recorder.quirks.noDiagonals ? FOUR_DIRECTIONS : 0,
    osdCfg: 1,
    audioVersion: hasSiren(recorder, channel) ? PLAYS_SIREN : 0,
    subItem:
      hasSecondLens(recorder, channel) && !isCamera(recorder)
        ? [{chnID: 0}, {chnID: 1}]
        : [],
  }));
  return [
    'Support',
    {
      channelNum: item.length,
      replayVersion: 1 | SEARCHES_EVENTS,
      netPort: 1,
      item,
    },
  ];
};

const clock = ({recorder: {localClock, now}}) => [
  'SystemGeneral',
  {
    timeZone: -localClock.rule(now()).standardMinutes * 60,
    ...localClock.parts(now()),
  },
];

const summerTime = ({recorder: {localClock, now}}) => {
  const {standardMinutes, summer} = localClock.rule(now());
  const change = edge => {
    const {
      month = 3,
      week = 5,
      weekday = 0,
      hour = 2,
      minute = 0,
    } = summer?.[edge] ?? {};
    return {
      [`${edge}Month`]: month,
      [`${edge}WeekIndex`]: week,
      [`${edge}Weekday`]: WEEKDAYS[weekday],
      [`${edge}Hour`]: hour,
      [`${edge}Minute`]: minute,
      [`${edge}Second`]: 0,
    };
  };
  const offset = summer ? (summer.minutes - standardMinutes) / 60 : 1;
  return [
    'Dst',
    {enable: summer ? 1 : 0, offset, ...change('start'), ...change('end')},
  ];
};

const ofPtzCamera = answer => (client, request) =>
  client.recorder.channel(request.channel)?.ptz ? answer(client, request) : 405;

const goToPreset = ({recorder}, {channel, xml}) => {
  if (field(xml, 'command') !== 'toPos') {
    return 400;
  }
  recorder.ptzLog.push({channel, preset: Number(field(xml, 'id'))});
  return 200;
};

const soundSiren = async ({recorder}, {channel, xml}) => {
  const camera = recorder.channel(channel);
  if (!hasSiren(recorder, camera) || field(xml, 'playMode') !== '2') {
    return 405;
  }
  await recorder.setAlarm(
    recorder.channels.indexOf(camera),
    field(xml, 'onOff') === '1',
  );
  return 200;
};

export const DEVICE_MESSAGES = {
  18: ofPtzCamera(async ({recorder}, {channel, xml}) =>
    (await movePtz(recorder, channel, field(xml, 'command'))) ? 200 : 400,
  ),
  19: ofPtzCamera(goToPreset),
  31: subscribe,
  80: ({recorder}) => [
    'VersionInfo',
    {
      name: isCamera(recorder) ? recorder.channels[0].name : 'Simulator',
      type: MODELS[formOf(recorder)],
      serialNumber: '00000000000000',
      firmwareVersion: 'v3.0.0.59_20080734',
    },
  ],
  93: () => ['LinkType', {type: 'LAN'}],
  104: clock,
  106: summerTime,
  114: ({recorder}) => ['Uid', {uid: recorder.serial}],
  190: ofPtzCamera((client, {channel}) => [
    'PtzPreset',
    {channelId: channel - 1, presetList: {preset: PRESETS}},
  ]),
  199: support,
  263: soundSiren,
  318: ({recorder}, {channel}) =>
    recorder.channel(channel)
      ? [
          'VersionInfo',
          {name: recorder.channel(channel).name, type: 'RLC-810A'},
        ]
      : 400,
};
