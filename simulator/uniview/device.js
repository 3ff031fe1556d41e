// What a Uniview device says about itself and its clock.
import {pad} from '../core/localClock.js';
import {notSupported} from './replies.js';

const [OFFLINE, ONLINE, EMPTY] = [0, 1, 2];
const FEWEST_SLOTS = 8;

export const isCamera = ({quirks}) => quirks.form === 'camera';
export const modelOf = recorder =>
  isCamera(recorder) ? 'IPC2124LE' : 'NVR302-16S';

const zoneName = minutes =>
  `GMT${minutes < 0 ? '-' : '+'}${pad(Math.floor(Math.abs(minutes) / 60))}:${pad(Math.abs(minutes) % 60)}`;

const summerChange = ({month = 4, week = 1, weekday = 0, hour = 2} = {}) => ({
  Month: month,
  WeekNum: week,
  WeekDay: weekday,
  Hour: hour,
});

export const deviceCalls = recorder => {
  const rule = () => recorder.localClock.rule(recorder.now());

  const slot = ID => {
    const cameraStatus = recorder.hasSignal(ID) ? ONLINE : OFFLINE;
    const channel = recorder.channel(ID);
    return {
      ID,
      Name: channel?.name ?? '',
      Status: channel ? cameraStatus : EMPTY,
    };
  };

  return {
    'GET System/DeviceInfo': () => ({
      ID: 0,
      DeviceName: isCamera(recorder) ? recorder.channels[0].name : 'NVR',
      DeviceType: isCamera(recorder) ? 0 : 1,
      DeviceModel: modelOf(recorder),
      SerialNumber: recorder.serial,
      FirmwareVersion: 'NVR-B3601.16.10.250101',
    }),

    'GET System/Time': () => ({
      TimeZone: zoneName(rule().standardMinutes),
      DeviceTime: Math.floor(recorder.now() / 1000),
    }),

    'GET System/Time/DST': () => {
      const {standardMinutes, summer} = rule();
      return {
        Enable: Number(Boolean(summer)),
        BeginTime: summerChange(summer?.start),
        EndTime: summerChange(summer?.end),
        OffsetMinute: summer ? summer.minutes - standardMinutes : 60,
      };
    },

    'GET Channels/System/ChannelDetailInfos': () => {
      if (isCamera(recorder)) {
        throw notSupported();
      }
      const Nums = Math.max(
        FEWEST_SLOTS,
        ...recorder.channels.map(({number}) => number),
      );
      return {
        Nums,
        DetailInfos: Array.from({length: Nums}, (_, index) => slot(index + 1)),
      };
    },
  };
};
