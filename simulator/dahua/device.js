// What a Dahua device says about itself: identity, clock and configuration tables.
import {byChannelIndex} from '../core/keyValues.js';
import {NO_AUTHORITY, isCamera, valuesReply} from './replies.js';

export const LOCK_SECONDS = 1800;

const SPARE_SLOTS = 2;
const VIDEO_NAMES = {h264: 'H.264', h265: 'H.265'};
const AUDIO_NAMES = {pcmu: 'G.711Mu', pcma: 'G.711A', aac: 'AAC'};
// Hours east of UTC, by `NTP.TimeZone`. Only 25 has been seen on a device.
const ZONE_HOURS = [
  0, 1, 2, 3, 3.5, 4, 4.5, 5, 5.5, 5.75, 6, 6.5, 7, 8, 9, 9.5, 10, 11, 12, 13,
  -1, -2, -3, -3.5, -4, -5, -6, -7, -8, -9, -10, -11, -12,
];

export const modelOf = recorder =>
  isCamera(recorder) ? 'IPC-HDW5831R-ZE' : 'DHI-NVR5216-EI';

// Devices keep dates here even with summer time switched off.
const UNUSED_CHANGES = {
  start: {month: 3, week: 2, weekday: 0, hour: 2, minute: 0},
  end: {month: 11, week: 1, weekday: 0, hour: 2, minute: 0},
};

const describeChange = (Year, {month, week, weekday, hour, minute}) => ({
  Year,
  Month: month,
  Week: week === 5 ? -1 : week,
  Day: weekday,
  Hour: hour,
  Minute: minute,
});

const configTables = (recorder, rtsp) => {
  const {channels, localClock, now} = recorder;

  const describeFormat = (channel, stream) => {
    const {codec, width, height, fps} = recorder.video(channel, stream);
    const tone = recorder.audio();
    return {
      Audio: {Compression: AUDIO_NAMES[tone?.codec ?? 'pcma']},
      AudioEnable: !!tone,
      Video: {
        Compression: VIDEO_NAMES[codec],
        FPS: fps,
        Height: height,
        Width: width,
      },
      VideoEnable: true,
    };
  };

  return {
    ChannelTitle: () => {
      const last = Math.max(...channels.map(({number}) => number));
      const length = last + (isCamera(recorder) ? 0 : SPARE_SLOTS);
      return Array.from({length}, (_, index) => ({
        Name: recorder.channel(index + 1)?.name ?? `Channel${index + 1}`,
      }));
    },
    Encode: () =>
      byChannelIndex(channels, ({number}) => ({
        ExtraFormat: [describeFormat(number, 'sub')],
        MainFormat: [describeFormat(number, 'main')],
      })),
    RTSP: () => ({Enable: true, Port: rtsp.reportedPort}),
    General: () => ({
      MachineName: 'Simulated Dahua',
      LockLoginEnable: true,
      LockLoginTimes: recorder.triesLeft(),
      LoginFailLockTime: LOCK_SECONDS,
    }),
    NTP: () => ({
      Enable: true,
      TimeZone: Math.max(
        ZONE_HOURS.indexOf(localClock.rule(now()).standardMinutes / 60),
        0,
      ),
    }),
    Locales: () => {
      const {summer} = localClock.rule(now());
      const {start, end} = summer ?? UNUSED_CHANGES;
      const {year} = localClock.parts(now());
      return {
        DSTEnable: !!summer,
        DSTStart: describeChange(year, start),
        DSTEnd: describeChange(year, end),
      };
    },
    AlarmOut: () => recorder.alarmModes.map(Mode => ({Mode})),
  };
};

export const deviceCalls = (recorder, rtsp) => {
  const tables = configTables(recorder, rtsp);
  return {
    'magicBox getSystemInfo': () =>
      valuesReply({
        deviceType: isCamera(recorder) ? modelOf(recorder) : 31,
        processor: 'ST7108',
        serialNumber: recorder.serial,
        // A sibling model, as on real devices.
        updateSerial: isCamera(recorder) ? 'IPC-HX5X3X' : 'DH-NVR5216-4KS3/I',
      }),
    'magicBox getDeviceType': () => valuesReply({type: modelOf(recorder)}),
    'magicBox getSerialNo': () => valuesReply({sn: recorder.serial}),
    'magicBox getSoftwareVersion': () =>
      valuesReply({version: '4.004.0000000.0.R,build:2024-03-14'}),

    'global getCurrentTime': () => {
      const text = recorder.localClock.format(recorder.now());
      return valuesReply({
        result: isCamera(recorder) ? text.replace(/-0/g, '-') : text,
      });
    },

    'configManager getConfig': ({query}) => {
      const name = query.get('name');
      return Object.hasOwn(tables, name)
        ? valuesReply({table: {[name]: tables[name]()}})
        : NO_AUTHORITY;
    },
  };
};
