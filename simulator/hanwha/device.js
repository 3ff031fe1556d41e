// What a Hanwha device says about itself, and its stills. No real reply is
// known for the attributes: they follow client code.
import {byChannelIndex} from '../core/keyValues.js';
import {formatUtc} from '../core/localClock.js';
import {tag} from '../onvif/soap.js';
import {INVALID_VALUE, flag, isCamera, valuesReply} from './replies.js';

const MAC_DIGITS = /^[\da-f]{12}$/i;
const FALLBACK_MAC = 'e43022000001';
const UNUSED_RULES = 'STWST,M3.5.0/1:00:00,M10.5.0/1:00:00';
const SPEEDS = [1, 2, 4, 8];
const SPARE_SLOTS = 2;

export const modelOf = recorder =>
  isCamera(recorder) ? 'XNP-6400' : 'XRN-1620SB1';

/** Recorders have no serial number to tell, so `serial` is their MAC address. */
const macOf = ({serial}) =>
  (MAC_DIGITS.test(serial) ? serial : FALLBACK_MAC)
    .toLowerCase()
    .match(/../g)
    .join(':');

const describeDate = ({localClock, now}) => {
  const {summer} = localClock.rule(now());
  const zone = localClock
    .posix(now())
    .replace('STD', 'STWT')
    .replace(/DST[^,]*/, 'STWST');
  return {
    LocalTime: localClock.format(now()),
    UTCTime: formatUtc(now()).replace('T', ' ').slice(0, -1),
    SyncType: 'NTP',
    DSTEnable: flag(summer),
    // Rules are listed even with summer time switched off.
    POSIXTimeZone: summer ? zone : zone + UNUSED_RULES,
  };
};

const attribute = (name, type, value) =>
  tag('attribute', '', {name, type, value, accesslevel: 'guest'});

const group = (name, category, content) =>
  tag('group', tag('category', content, {name: category}), {name});

export const attributesReply = ({channels, alarms, quirks}) => {
  const speeds = quirks.noReverse
    ? SPEEDS
    : [...SPEEDS.map(speed => -speed).reverse(), ...SPEEDS];
  const ptzChannels = channels.map(({number, ptz}) =>
    tag(
      'channel',
      ['Pan', 'Tilt', 'Zoom'].map(axis =>
        attribute(`Continuous.${axis}`, 'bool', flag(ptz)),
      ),
      {number: number - 1},
    ),
  );
  const groups = [
    group('System', 'Limit', [
      attribute(
        'MaxChannel',
        'int',
        Math.max(...channels.map(({number}) => number)),
      ),
      attribute('MaxSearchSession', 'int', 3),
    ]),
    group('IO', 'Limit', attribute('MaxAlarmOutput', 'int', alarms.length)),
    group('PTZSupport', 'Support', ptzChannels),
    group('Recording', 'Support', attribute('PlaybackSpeed', 'csv', speeds)),
  ];
  return {
    type: 'application/xml',
    body: `<?xml version="1.0" encoding="UTF-8"?>\n${tag('attributes', groups)}`,
  };
};

const numberedFromOne = states =>
  Object.fromEntries(states.map((on, index) => [index + 1, flag(on)]));

export const deviceCalls = recorder => {
  const {channels, alarms, quirks, serial} = recorder;

  return {
    'system/deviceinfo/view': () =>
      valuesReply({
        Model: modelOf(recorder),
        SerialNumber: MAC_DIGITS.test(serial) ? undefined : serial,
        FirmwareVersion: '5.31.82_241114114945',
        DeviceType: isCamera(recorder) ? 'NWC' : 'NVR',
        ConnectedMACAddress: macOf(recorder),
        CGIVersion: '2.6.0',
        DeviceName: 'Simulated Hanwha',
      }),

    'system/date/view': () => valuesReply(describeDate(recorder)),

    'media/videosource/view': () => {
      const last = Math.max(...channels.map(({number}) => number));
      const length = last + (isCamera(recorder) ? 0 : SPARE_SLOTS);
      return valuesReply({
        Channel: Array.from({length}, (_, index) => ({
          Type: 'NTSC',
          Name: recorder.channel(index + 1)?.name ?? `CAM ${index + 1}`,
          State: recorder.channel(index + 1) ? 'On' : 'Deactive',
        })),
      });
    },

    ...(!isCamera(recorder) && {
      'media/cameraregister/view': () =>
        valuesReply({
          Channel: byChannelIndex(channels, ({number, name}) => ({
            Model: 'XND-6080',
            Title: ` ${name} `,
            VideoState: 'On',
            AudioState: recorder.audio() ? 'On' : 'Off',
            Status:
              recorder.hasSignal(number) && !quirks.staleConnectFail
                ? 'Success'
                : 'ConnectFail',
          })),
        }),
    }),

    'eventstatus/eventstatus/check': () =>
      valuesReply({
        Channel: byChannelIndex(channels, ({number}) => ({
          NetworkCameraConnect: flag(recorder.hasSignal(number)),
          Videoloss: flag(!recorder.hasSignal(number)),
          MotionDetection: flag(false),
        })),
        AlarmInput: numberedFromOne([true, false]),
        // A recorder's buzzer follows its relays.
        AlarmOutput: numberedFromOne(
          isCamera(recorder) ? alarms : [...alarms, false],
        ),
        AudioOutput: numberedFromOne([false]),
      }),

    'video/snapshot/view': ({query}) => {
      const body = recorder.still(Number(query.get('Channel')) + 1);
      return body ? {type: 'image/jpeg', body} : INVALID_VALUE;
    },
  };
};
