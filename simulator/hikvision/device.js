// What a Hikvision device says about itself and its streams, and its stills.
import {pad} from '../core/localClock.js';
import {BAD_CONTENT, DEVICE_ERROR, NOT_SUPPORTED, OK, xmlReply} from './xml.js';

const FORMS = {
  nvr: {model: 'DS-7616NI-K2', deviceType: 'NVR', serialEnd: 'WCVU'},
  dvr: {model: 'iDS-7216HUHI-M2/S', deviceType: 'DVR', serialEnd: 'WCVU'},
  mislabelledDvr: {
    model: 'DS-7108HQHI-K1',
    deviceType: 'IPC',
    serialEnd: 'WCVU',
  },
  camera: {model: 'DS-2CD2146G2-ISU', deviceType: 'IPCamera', serialEnd: ''},
};
const VIDEO_NAMES = {h264: 'H.264', h265: 'H.265'};
const AUDIO_NAMES = {pcmu: 'G.711ulaw', pcma: 'G.711alaw', aac: 'AAC'};
const STREAMS = {1: 'main', 2: 'sub'};
const SPARE_SLOTS = 4;

export const isCamera = ({quirks}) => quirks.form === 'camera';

/** The model, and the long serial number that holds the label's short one. */
export const identityOf = ({quirks, serial}) => {
  const {model, deviceType, serialEnd} = FORMS[quirks.form ?? 'nvr'];
  const serialNumber = `${model}1620240108CCRR${serial}${serialEnd}`;
  return {model, deviceType, serialNumber};
};

/** `{channel, stream}` for an id such as 102, or null. */
export const readStreamId = (recorder, id) => {
  const channel = Math.floor(id / 100);
  const stream = STREAMS[id % 100];
  const exists =
    recorder.channel(channel) &&
    !recorder.quirks.forbiddenChannels?.includes(channel);
  return exists && stream ? {channel, stream} : null;
};

const clockText = minutes =>
  `${pad(Math.floor(Math.abs(minutes) / 60))}:${pad(Math.abs(minutes) % 60)}`;

const describeTime = ({localClock, now}) => {
  const {standardMinutes, summer} = localClock.rule(now());
  const [east, west] = standardMinutes < 0 ? '-+' : '+-';
  const offset = clockText(standardMinutes);
  const changes = localClock.posix(now()).replace(/^[^,]*/, '');
  const shift = summer && clockText(summer.minutes - standardMinutes);
  return {
    timeMode: 'NTP',
    // In summer the digits are right, but the offset stays the winter one.
    localTime: localClock.format(now()).replace(' ', 'T') + east + offset,
    timeZone: `CST${west}${offset.replace(/^0/, '')}:00${summer ? `DST${shift}:00${changes}` : ''}`,
  };
};

export const deviceRoutes = (recorder, rtsp) => {
  const {quirks, channels, alarms} = recorder;
  const isNvr = (quirks.form ?? 'nvr') === 'nvr';
  const lastAnalogue = isNvr ? 0 : (quirks.analogueInputs ?? Infinity);
  const analogue = channels.filter(({number}) => number <= lastAnalogue);
  const networked = channels.filter(({number}) => number > lastAnalogue);

  const forStream = answer => (request, id) => {
    const source = readStreamId(recorder, id);
    return source ? answer(source, id) : NOT_SUPPORTED;
  };

  const describeStream = ({channel, stream}, id) => {
    const {codec, width, height, fps} = recorder.video(channel, stream);
    const tone = recorder.audio();
    return {
      id,
      channelName: id,
      enabled: true,
      Video: {
        enabled: true,
        videoInputChannelID: channel,
        videoCodecType: VIDEO_NAMES[codec],
        videoResolutionWidth: width,
        videoResolutionHeight: height,
        maxFrameRate: fps * 100,
      },
      Audio: tone && {
        enabled: true,
        audioCompressionType: AUDIO_NAMES[tone.codec],
      },
    };
  };

  const still = forStream(({channel}) => {
    const body = recorder.still(channel);
    return body ? {type: 'image/jpeg', body} : DEVICE_ERROR;
  });

  return {
    'GET System/deviceInfo': () =>
      xmlReply('DeviceInfo', {
        deviceName: 'Simulated Hikvision',
        ...identityOf(recorder),
        subSerialNumber: isCamera(recorder) ? recorder.serial : undefined,
        firmwareVersion: isCamera(recorder) ? 'V5.7.17' : 'V4.74.210',
      }),

    'GET System/capabilities': () =>
      xmlReply('DeviceCap', {
        SysCap: {
          IOCap: {IOOutputPortNums: alarms.length || undefined},
          VideoCap: {
            videoInputPortNums: isCamera(recorder) ? 0 : analogue.length,
          },
        },
        RacmCap: isCamera(recorder)
          ? undefined
          : {
              inputProxyNums: networked.length + SPARE_SLOTS,
              isSupportPlaybackByUTC: true,
            },
        PTZCtrlCap: {isSupportPatrols: true},
      }),

    'GET System/time': () => xmlReply('Time', describeTime(recorder)),

    'GET Security/adminAccesses': () =>
      xmlReply('AdminAccessProtocolList', {
        AdminAccessProtocol: Object.entries({
          HTTP: 80,
          HTTPS: 443,
          DEV_MANAGE: 8000,
          RTSP: rtsp.reportedPort,
        }).map(([protocol, portNo], index) => ({
          id: index + 1,
          enabled: true,
          protocol,
          portNo,
        })),
      }),

    'GET System/Video/inputs/channels': () =>
      isNvr
        ? NOT_SUPPORTED
        : xmlReply('VideoInputChannelList', {
            VideoInputChannel: analogue.map(({number, name}) => ({
              id: number,
              inputPort: number,
              name,
              videoFormat: 'PAL',
              ...(!isCamera(recorder) && {
                resDesc: recorder.hasSignal(number) ? '1080P25' : 'NO VIDEO',
              }),
            })),
          }),

    'GET ContentMgmt/InputProxy/channels': () =>
      isCamera(recorder)
        ? NOT_SUPPORTED
        : xmlReply(
            'InputProxyChannelList',
            {
              InputProxyChannel: networked.map(({number, name}) => ({
                id: number,
                name,
                sourceInputPortDescriptor: {
                  proxyProtocol: 'HIKVISION',
                  managePortNo: 8000,
                  model: FORMS.camera.model,
                },
              })),
            },
            // Real recorders miscount.
            {attributes: {size: networked.length + 2}},
          ),

    'GET Streaming/channels': () =>
      xmlReply('StreamingChannelList', {
        StreamingChannel: channels.map(({number}) =>
          describeStream({channel: number, stream: 'main'}, number * 100 + 1),
        ),
      }),
    'GET Streaming/channels/#': forStream((source, id) =>
      xmlReply('StreamingChannel', describeStream(source, id)),
    ),
    'GET Streaming/channels/#/picture': (...args) =>
      quirks.stillsByProxy ? BAD_CONTENT : still(...args),
    'GET ContentMgmt/StreamingProxy/channels/#/picture': (...args) =>
      isCamera(recorder) ? NOT_SUPPORTED : still(...args),
    'PUT Streaming/channels/#/requestKeyFrame': forStream(source => {
      recorder.requestKeyFrame(source.channel, source.stream);
      return OK;
    }),

    'GET Security/videoEncryption': () =>
      xmlReply('VideoEncryption', {enabled: !!quirks.streamEncryption}),
  };
};
