// The device service: clock, identity and the list of the other services.
import {utcParts} from '../core/localClock.js';
import {INSIDE_HOST} from '../core/tcpServer.js';
import {fields, NAMESPACES, notSupported, tag} from './soap.js';

const SERVICE_PATHS = {
  tds: '/onvif/device_service',
  trt: '/onvif/Media',
  tr2: '/onvif/Media2',
  tptz: '/onvif/PTZ',
  tev: '/onvif/Events',
  tmd: '/onvif/DeviceIO',
  trc: '/onvif/Recording',
  tse: '/onvif/SearchRecording',
  trp: '/onvif/Replay',
};
export const WEB_SOCKET = {
  path: '/rtsp-over-websocket',
  protocol: 'rtsp.onvif.org',
};
const RECORDING_SERVICES = ['trc', 'tse', 'trp'];

/** The path of each service that this recorder has, by namespace prefix. */
export const servicePaths = ({mediaVersion, noRecording}) => {
  const absent = [
    ...({1: ['tr2'], 2: ['trt']}[mediaVersion] ?? []),
    ...(noRecording ? RECORDING_SERVICES : []),
  ];
  return Object.fromEntries(
    Object.entries(SERVICE_PATHS).filter(([name]) => !absent.includes(name)),
  );
};

const dateTime = ({year, month, day, hour, minute, second}) => ({
  Time: {Hour: hour, Minute: minute, Second: second},
  Date: {Year: year, Month: month, Day: day},
});

export const deviceCalls = recorder => {
  const {quirks, localClock} = recorder;

  const capabilities = prefix =>
    tag(
      `${prefix}:Capabilities`,
      prefix === 'tr2'
        ? tag('tr2:StreamingCapabilities', '', {
            RTSPWebSocketUri: `ws://${INSIDE_HOST}${WEB_SOCKET.path}`,
          })
        : '',
      {
        trt: {SnapshotUri: true},
        tr2: {SnapshotUri: true},
        tev: {WSPullPointSupport: true},
        tmd: {
          VideoSources: recorder.channels.length,
          RelayOutputs: recorder.alarms.length,
        },
        tse: {MetadataSearch: false, GeneralStartEvents: true},
        trp: {ReversePlayback: !quirks.noReverse, RTP_RTSP_TCP: true},
      }[prefix],
    );

  return {
    'tds:GetSystemDateAndTime': () => {
      const now = recorder.now();
      const offset = localClock.offsetMinutes(now);
      const {standardMinutes} = localClock.rule(now);
      const mistakeMinutes =
        {zone: offset, summer: offset - standardMinutes}[quirks.utcIncludes] ??
        0;
      return tag(
        'tds:SystemDateAndTime',
        fields('tt', {
          DateTimeType: 'NTP',
          DaylightSavings: !!localClock.rule(now).summer,
          TimeZone: {TZ: localClock.posix(now)},
          ...(!quirks.noUtcTime && {
            UTCDateTime: dateTime(utcParts(now + mistakeMinutes * 60000)),
          }),
          ...(!quirks.noLocalTime && {
            LocalDateTime: dateTime(localClock.parts(now)),
          }),
        }),
      );
    },

    'tds:GetDeviceInformation': () =>
      fields('tds', {
        Manufacturer: 'Simulator',
        Model: `SIM-NVR${recorder.channels.length}`,
        FirmwareVersion: '1.0.0',
        SerialNumber: recorder.serial,
        HardwareId: '1',
      }),

    'tds:GetServices': ({call, request}) => {
      if (quirks.noGetServices) {
        throw notSupported();
      }
      return Object.entries(servicePaths(quirks)).map(([prefix, path]) =>
        tag('tds:Service', [
          fields('tds', {
            Namespace: NAMESPACES[prefix],
            XAddr: request.origin + path,
          }),
          call.value('IncludeCapability') === 'true' &&
            tag('tds:Capabilities', capabilities(prefix)),
          tag('tds:Version', fields('tt', {Major: 19, Minor: 6})),
        ]),
      );
    },

    'tds:GetCapabilities': ({request}) => {
      const paths = servicePaths(quirks);
      const entry = (name, prefix, more) =>
        paths[prefix] && {
          [name]: {XAddr: request.origin + paths[prefix], ...more},
        };
      return tag(
        'tds:Capabilities',
        fields('tt', {
          ...entry('Device', 'tds', {
            IO: {InputConnectors: 0, RelayOutputs: recorder.alarms.length},
          }),
          ...entry('Events', 'tev', {WSPullPointSupport: true}),
          ...entry('Media', 'trt', {
            StreamingCapabilities: {RTP_RTSP_TCP: true},
          }),
          ...entry('PTZ', 'tptz'),
          Extension: {
            ...entry('DeviceIO', 'tmd', {RelayOutputs: recorder.alarms.length}),
            ...entry('Recording', 'trc'),
            ...entry('Search', 'tse'),
            ...entry('Replay', 'trp'),
          },
        }),
      );
    },

    ...Object.fromEntries(
      Object.keys(SERVICE_PATHS).map(prefix => [
        `${prefix}:GetServiceCapabilities`,
        () => capabilities(prefix),
      ]),
    ),
  };
};
