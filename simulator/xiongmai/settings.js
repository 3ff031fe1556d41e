// What a Xiongmai device says about itself, and its alarm outputs.
import {PRESETS} from '../core/presets.js';
import {RET, hex} from './packets.js';

const STATUS_SLOTS = 32;

const isCamera = ({quirks}) => quirks.form === 'camera';

export const slotCount = ({channels}) =>
  Math.max(...channels.map(({number}) => number));

const slots = (recorder, least = 0) =>
  Array.from({length: Math.max(slotCount(recorder), least)}, (_, index) =>
    recorder.channel(index + 1),
  );

const maskOf = flags =>
  flags.reduce((mask, on, index) => mask + (on ? 2 ** index : 0), 0);

const systemInfo = recorder => {
  const isDigital = (recorder.quirks.form ?? 'nvr') === 'nvr';
  return {
    HardWare:
      {camera: 'HI3516EV300_85H50AI', dvr: 'AHB7008T-LM'}[
        recorder.quirks.form
      ] ?? 'NBD8008R-U',
    SerialNo: recorder.serial.toLowerCase(),
    SoftWareVersion: 'V4.03.R11.061B0197.12001.130000.0000000',
    AlarmInChannel: 0,
    AlarmOutChannel: recorder.alarms.length,
    DigChannel: isDigital ? slotCount(recorder) : 0,
    VideoInChannel: isDigital ? 0 : slotCount(recorder),
    ExtraChannel: 0,
  };
};

const workState = recorder => ({
  AlarmState: {
    AlarmIn: hex(0),
    AlarmOut: hex(maskOf(recorder.alarms)),
    VideoLoss: hex(
      maskOf(slots(recorder).map((_, at) => !recorder.hasSignal(at + 1))),
    ),
  },
});

const channelStatus = recorder =>
  (recorder.quirks.form ?? 'nvr') === 'nvr'
    ? slots(recorder, STATUS_SLOTS).map((channel, index) => ({
        ChnName: channel?.name ?? `D${index + 1}`,
        Status: !channel
          ? 'NoConfig'
          : recorder.hasSignal(channel.number)
            ? 'Connected'
            : 'Offline',
        CurRes: channel ? '1080P/D1' : 'Unknown',
        MaxRes: '4K',
      }))
    : undefined;

// With `Week` 0 a change is a date, as in the one real sample, where the rule is
// off. The weekly form is modelled on Dahua's, whose fields have the same names.
const location = ({localClock, now, quirks}) => {
  const {summer} = localClock.rule(now());
  const change = ({year, month, week, weekday, day, hour, minute}) => ({
    Year: year,
    Month: month,
    ...(week && !quirks.summerByDate
      ? {Week: week === 5 ? -1 : week, Day: weekday}
      : {Week: 0, Day: day}),
    Hour: hour,
    Minute: minute,
  });
  const unused = {year: 2021, day: 1, hour: 1, minute: 1};
  return {
    DSTRule: summer ? 'On' : 'Off',
    DSTStart: change(summer?.start ?? {...unused, month: 5}),
    DSTEnd: change(summer?.end ?? {...unused, month: 10}),
    DateFormat: 'YYMMDD',
    Week: null,
  };
};

// Devices may or may not count summer time in this; no source says.
const timeZone = ({localClock, now, quirks}) => ({
  timeMin: -(quirks.zoneIncludesSummer
    ? localClock.offsetMinutes(now())
    : localClock.rule(now()).standardMinutes),
});

/** By message id, then by name. */
export const READERS = {
  1020: {SystemInfo: systemInfo, WorkState: workState},
  1042: {
    'NetWork.ChnStatus': channelStatus,
    'NetWork.NetCommon': ({quirks, serial}) => ({
      SN: serial.toLowerCase(),
      TCPMaxConn: quirks.maxConnections ?? 10,
    }),
    'System.TimeZone': timeZone,
    'General.Location': location,
    'Simplify.Encode': recorder =>
      slots(recorder).map(() => ({
        MainFormat: {VideoEnable: true},
        ExtraFormat: {VideoEnable: !recorder.quirks.subStreamOff},
      })),
    'Uart.PTZPreset': recorder =>
      slots(recorder).map(channel =>
        channel?.ptz
          ? PRESETS.map(({id, name}) => ({Id: id, PresetName: name}))
          : null,
      ),
    'Alarm.AlarmOut': ({alarmSettings}) => alarmSettings,
  },
  1048: {
    ChannelTitle: recorder =>
      slots(recorder, STATUS_SLOTS).map(
        (channel, index) => channel?.name ?? `D${index + 1}`,
      ),
  },
  1360: {
    SystemFunction: recorder => ({
      EncodeFunction: {DoubleStream: true, SnapStream: true},
      OtherFunction: {
        SupportTimeZone: true,
        ...(isCamera(recorder) && {
          SupportPTZDirectionControl: recorder.channels[0].ptz,
        }),
      },
    }),
  },
  1452: {OPTimeQuery: ({localClock, now}) => localClock.format(now())},
};

export const automaticOutput = () => ({
  AlarmOutType: 'AUTO',
  AlarmOutStatus: 'OPEN',
});

/** Takes only the whole array. `AUTO` with `OPEN` is off at rest. */
export const writeAlarmSettings = async (recorder, settings) => {
  if (!Array.isArray(settings) || settings.length !== recorder.alarms.length) {
    return {Ret: RET.illegalRequest};
  }
  for (const [index, {AlarmOutType, AlarmOutStatus}] of settings.entries()) {
    const on = AlarmOutType === 'MANUAL' && AlarmOutStatus === 'OPEN';
    if (on !== recorder.alarms[index]) {
      await recorder.setAlarm(index, on);
    }
  }
  recorder.alarmSettings = settings;
  return {Ret: RET.ok};
};
