// What a Reolink device says about itself, its channels and its clock.
import {measureClock} from '../../core/recorderClock.js';
import {fixedZone} from '../../core/zone.js';
import {isRefusal, readLocalTime, valueOf} from './replies.js';

const RECORDER_TYPES = ['NVR', 'WIFI_NVR', 'HOMEHUB'];
const MOST_CHANNELS = 256;
const NOT_NAMES = ['', '0', '1'];
const PTZ_TYPES_WITH_SPEED = [2, 3];

const nameOf = text => {
  const name = String(text ?? '').trim();
  return NOT_NAMES.includes(name) ? null : name;
};

export const readDevice = ({DevInfo: info = {}}) => ({
  model: nameOf(info.model) ?? 'Reolink',
  name: nameOf(info.name),
  slotCount: Math.min(Math.max(Number(info.channelNum) || 1, 1), MOST_CHANNELS),
  isRecorder: [info.type, info.exactType].some(type =>
    RECORDER_TYPES.includes(type),
  ),
  isHub: [info.type, info.exactType].includes('HOMEHUB'),
});

/** A slot that is offline but has a name holds a camera, which may come back. */
export const readChannels = (device, channelStatus) => {
  const slots = Array.isArray(channelStatus?.status)
    ? channelStatus.status
    : [];
  const cameras = slots
    .filter(slot => Number.isInteger(slot?.channel) && slot.channel >= 0)
    .filter(
      ({online, name, uid}) => Number(online) || nameOf(name) || nameOf(uid),
    )
    .map(({channel, name}) => ({number: channel + 1, name: nameOf(name)}));
  const numbered = Array.from({length: device.slotCount}, (_, index) => ({
    number: index + 1,
    name: null,
  }));
  return (cameras.length > 0 ? cameras : numbered).map(({number, name}) => ({
    number,
    name: name ?? (device.isRecorder || number > 1 ? null : device.name),
    ptz: false,
  }));
};

const readChange = (dst, edge) => ({
  month: dst[`${edge}Mon`],
  week: dst[`${edge}Week`],
  weekday: dst[`${edge}Weekday`] % 7,
  minutes: dst[`${edge}Hour`] * 60 + (dst[`${edge}Min`] ?? 0),
});

const readZone = (secondsWest, dst) => {
  const offsetMinutes = 0 - secondsWest / 60;
  const [start, end] = ['start', 'end'].map(edge =>
    readChange(dst ?? {}, edge),
  );
  const shiftMinutes = (dst?.offset ?? 1) * 60;
  const hasSummer =
    dst?.enable &&
    [start, end]
      .flatMap(Object.values)
      .concat(shiftMinutes)
      .every(Number.isFinite);
  return hasSummer
    ? {
        offsetMinutes,
        summer: {offsetMinutes: offsetMinutes + shiftMinutes, start, end},
      }
    : fixedZone(offsetMinutes);
};

export const readClock = (time, nowMs) => {
  const localTime = readLocalTime(time?.Time);
  if (!localTime) {
    return null;
  }
  const {timeZone} = time.Time;
  const zone = Number.isFinite(timeZone) ? readZone(timeZone, time.Dst) : null;
  return measureClock({localTime, zone, nowMs});
};

/** One entry for each channel, from 0. */
export const readAbilities = abilities => {
  const channels = abilities?.Ability?.abilityChn;
  return (Array.isArray(channels) ? channels : []).map(channel => {
    const version = key => channel?.[key]?.ver;
    return {
      ptz: version('ptzType') > 0,
      takesSpeed:
        PTZ_TYPES_WITH_SPEED.includes(version('ptzType')) &&
        version('supportPtzSpeed') !== 0,
      hasDiagonals: version('ptzDirection') !== 1,
      hasPlayback: version('recReplay') !== 0,
      mainIsH265: version('mainEncType') === 1,
    };
  });
};

export const readRtspPort = netPort =>
  Number(netPort?.NetPort?.rtspPort) || undefined;

export const identify = async (api, now, signal) => {
  const [devInfo, ...others] = await api.batch(
    ['GetDevInfo', 'GetChannelstatus', 'GetTime', 'GetNetPort', 'GetP2p'].map(
      cmd => ({cmd}),
    ),
    {signal},
  );
  const [channelStatus, time, netPort, p2p] = others.map(result =>
    isRefusal(result) ? undefined : result.value,
  );
  const device = readDevice(valueOf(devInfo));
  return {
    ...device,
    // The label shows the UID. `serial` is another number, and often all zeros.
    serialNumber: nameOf(p2p?.P2p?.uid)?.toUpperCase() ?? null,
    channels: readChannels(device, channelStatus),
    clock: readClock(time, now()),
    rtspPort: readRtspPort(netPort),
  };
};
