// What a Xiongmai device says about itself, and its stills, PTZ and alarm outputs.
// A call gives `{value}`, `{ret}`, `{bytes}`, or nothing to stay silent.
import {pad} from '../core/wallClock.js';
import {RET} from './wire.js';

// A recorder pads its lists beyond its channels.
const LISTED_SLOTS = 32;
const STOP_PRESET = -1;
const UNUSED_CHANGE = {
  Day: 1,
  Hour: 1,
  Minute: 1,
  Month: 5,
  Week: 0,
  Year: 2021,
};

export const isCamera = ({quirks}) => quirks.form === 'camera';
export const slotCountOf = ({channels}) =>
  Math.max(...channels.map(({number}) => number));

const describeChange = ({year, month, week, weekday, hour, minute}) => ({
  Year: year,
  Month: month,
  Week: week === 5 ? -1 : week,
  Day: weekday,
  Hour: hour,
  Minute: minute,
});

const readMove = command => {
  const [, sideways, upright, zoom] =
    /^(?:Direction(Left|Right)?(Up|Down)?|Zoom(Tile|Wide))$/.exec(command) ??
    [];
  const signs = {Left: -1, Right: 1, Down: -1, Up: 1, Wide: -1, Tile: 1};
  return {pan: signs[sideways], tilt: signs[upright], zoom: signs[zoom]};
};

export const deviceCalls = recorder => {
  const {quirks, wall, now, alarms} = recorder;
  const slotCount = slotCountOf(recorder);
  const slots = describe =>
    Array.from({length: Math.max(slotCount, LISTED_SLOTS)}, (_, index) =>
      describe(recorder.channel(index + 1), index + 1),
    );
  const statusOf = number =>
    recorder.hasSignal(number) ? 'Connected' : 'Offline';
  const running = new Map();
  recorder.alarmSettings = alarms.map(() => ({
    AlarmOutStatus: 'OPEN',
    AlarmOutType: 'AUTO',
  }));

  return {
    '1020 SystemInfo': () => ({
      value: {
        AlarmOutChannel: alarms.length,
        DigChannel: isCamera(recorder) ? 0 : slotCount,
        HardWare: isCamera(recorder) ? 'HI3516EV300_85H50AI' : 'NBD8016R-U',
        SerialNo: recorder.serial.toLowerCase(),
        SoftWareVersion: 'V4.03.R11.061B0197.12001.130000.0000000',
        VideoInChannel: isCamera(recorder) ? slotCount : 0,
      },
    }),
    '1048 ChannelTitle': () => ({
      value: slots((channel, number) => channel?.name ?? `CAM${pad(number)}`),
    }),
    '1042 NetWork.ChnStatus': () =>
      isCamera(recorder)
        ? {ret: RET.noSuchConfig}
        : {
            value: slots((channel, number) => ({
              ChnName: `D${pad(number)}`,
              Status: channel ? statusOf(number) : 'NoConfig',
            })),
          },
    '1360 SystemFunction': () => ({
      value: {
        OtherFunction: {
          SupportPTZDirectionControl:
            isCamera(recorder) && recorder.channels[0].ptz,
        },
      },
    }),

    '1452 OPTimeQuery': () => ({value: wall.format(now())}),
    '1042 System.TimeZone': () => ({
      value: {
        timeMin: -(quirks.zoneIncludesSummer
          ? wall.offsetMinutes(now())
          : wall.rule(now()).standardMinutes),
      },
    }),
    '1042 General.Location': () => {
      const {summer} = wall.rule(now());
      return {
        value: {
          DSTRule: summer ? 'On' : 'Off',
          DSTStart: summer ? describeChange(summer.start) : UNUSED_CHANGE,
          DSTEnd: summer
            ? describeChange(summer.end)
            : {...UNUSED_CHANGE, Month: 10},
        },
      };
    },

    '1560 OPSNAP': ({value}) => {
      const bytes = recorder.still(value.Channel + 1);
      return bytes ? {bytes} : {ret: RET.notConnected};
    },

    '1400 OPPTZControl': async ({value: {Command, Parameter}}) => {
      const channel = Parameter.Channel + 1;
      if (!recorder.channel(channel)?.ptz) {
        return {ret: RET.noPtzProtocol};
      }
      if (Parameter.Preset !== STOP_PRESET) {
        running.set(channel, Command);
        await recorder.movePtz(channel, readMove(Command));
      } else if (running.get(channel) === Command) {
        await recorder.movePtz(channel);
      }
      return quirks.silentControls ? undefined : {};
    },

    '1042 Alarm.AlarmOut': () => ({value: recorder.alarmSettings}),
    '1040 Alarm.AlarmOut': async ({value}) => {
      if (value?.length !== alarms.length) {
        return {ret: RET.illegal};
      }
      for (const [index, {AlarmOutType, AlarmOutStatus}] of value.entries()) {
        const isOn = AlarmOutType === 'MANUAL' && AlarmOutStatus === 'OPEN';
        if (isOn !== alarms[index]) {
          await recorder.setAlarm(index, isOn);
        }
      }
      recorder.alarmSettings = value;
      return {};
    },
    '1020 WorkState': () => {
      const mask = alarms.reduce((sum, isOn, bit) => sum + isOn * 2 ** bit, 0);
      return {
        value: {AlarmState: {AlarmOut: `0x${pad(mask.toString(16), 8)}`}},
      };
    },
  };
};
