// What a device's HTTP API says about it, its cameras and its clock.
import {isDeclined} from '../../../core/failures.js';
import {describeForm, listCameras, nameOf} from '../cameras.js';
import {readClock} from '../clock.js';
import {failureOf, isRefusal, listOf, readLocalTime} from './replies.js';

const PTZ_TYPES_WITH_SPEED = [2, 3];

export const FIRST_QUESTIONS = [
  'GetDevInfo',
  'GetChannelstatus',
  'GetTime',
  'GetNetPort',
  'GetP2p',
];
// A recorder's abilities run to hundreds of kilobytes.
export const ALL_QUESTIONS = [...FIRST_QUESTIONS, 'GetAbility'];

export const readDevice = ({DevInfo: info}) =>
  describeForm({
    model: info?.model,
    name: info?.name,
    types: [info?.type, info?.exactType],
    slotCount: info?.channelNum,
  });

/** A slot that is offline but has a name holds a camera, which may come back. */
export const readSlots = channelStatus =>
  listOf(channelStatus?.status)
    .filter(slot => Number.isInteger(slot?.channel) && slot.channel >= 0)
    .filter(
      ({online, name, uid}) => Number(online) || nameOf(name) || nameOf(uid),
    )
    .map(({channel, name}) => ({id: channel, name: nameOf(name)}));

const readSummer = dst => {
  const change = edge => ({
    month: dst[`${edge}Mon`],
    week: dst[`${edge}Week`],
    weekday: dst[`${edge}Weekday`] % 7,
    minutes: dst[`${edge}Hour`] * 60 + (dst[`${edge}Min`] ?? 0),
  });
  return {
    isOn: Boolean(dst.enable),
    hours: dst.offset ?? 1,
    start: change('start'),
    end: change('end'),
  };
};

export const readDeviceClock = ({Time, Dst}, nowMs) =>
  readClock({
    localTime: readLocalTime(Time),
    secondsWest: Time?.timeZone,
    summer: readSummer(Dst ?? {}),
    nowMs,
  });

/** One entry for each channel, from 0. */
export const readAbilities = ({Ability}) =>
  listOf(Ability?.abilityChn).map(channel => {
    const version = key => channel?.[key]?.ver;
    return {
      ptz: version('ptzType') > 0,
      takesSpeed:
        PTZ_TYPES_WITH_SPEED.includes(version('ptzType')) &&
        version('supportPtzSpeed') !== 0,
      hasDiagonals: version('ptzDirection') !== 1,
      hasPlayback: version('recReplay') !== 0,
      hasSiren: version('alarmAudio') > 0 || version('supportAudioAlarm') > 0,
      hasSecondLens: version('supportAutoTrackStream') > 0,
      mainIsH265: version('mainEncType') === 1,
    };
  });

const portOf = value =>
  Number.isInteger(Number(value)) && value > 0 && value < 65536
    ? Number(value)
    : undefined;

/** Older firmware has no switches, and everything on. */
export const readPorts = ({NetPort: ports}) => ({
  rtsp: portOf(ports?.rtspPort),
  rtmp: portOf(ports?.rtmpPort),
  media: portOf(ports?.mediaPort),
  isRtmpOff: ports?.rtmpEnable === 0,
});

/** @returns {import('../cameras.js').Identity} with `ports`, null while unknown, and `learn`. */
export const createIdentity = (api, {login, timers}) => {
  const params = {GetAbility: {User: {userName: login.userId}}};
  // A question that was declined has an empty answer, and one that failed has none.
  const answers = {};

  const take = (cmd, result) => {
    if (isRefusal(result)) {
      answers[cmd] = isDeclined(failureOf(result)) ? {} : undefined;
    } else if (cmd === 'GetTime') {
      identity.clock = readDeviceClock(result.value ?? {}, timers.now());
      answers[cmd] = identity.clock;
    } else {
      answers[cmd] = result.value;
    }
  };

  const identity = {
    clock: null,
    cameras: [],

    /** Asks, in one batch, those of the questions that have no answer yet. */
    async learn(questions, signal) {
      const open = questions.filter(cmd => !answers[cmd]);
      const commands = open.map(cmd => ({cmd, param: params[cmd]}));
      const results = await api.batch(commands, {signal});
      results.forEach((result, index) => take(open[index], result));
      const {GetDevInfo, GetChannelstatus, GetAbility, GetNetPort} = answers;
      const slots = readSlots(GetChannelstatus);
      if (!GetDevInfo && slots.length === 0) {
        throw failureOf(results[0]);
      }
      identity.device = readDevice(GetDevInfo ?? {});
      // `serial` is another number than the label's, and often all zeros.
      identity.serialNumber =
        nameOf(answers.GetP2p?.P2p?.uid)?.toUpperCase() ?? null;
      identity.isIncomplete = questions.some(cmd => !answers[cmd]);
      identity.ports = GetNetPort ? readPorts(GetNetPort) : null;
      identity.cameras = listCameras(
        identity.device,
        slots,
        GetAbility && readAbilities(GetAbility),
      );
    },
  };
  return identity;
};
