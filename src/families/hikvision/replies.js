// Reads what Hikvision's ISAPI says of the device into plain data.
import {RecorderError} from '../../core/RecorderError.js';
import {asList, textOf} from '../../net/xml.js';
import {measureClock, unreadableClock} from '../../core/recorderClock.js';
import {parsePosixZone, parseLocalTime} from '../../core/zone.js';

const LABEL_SERIAL_LENGTH = 9;
const RECORDER_SERIAL_END = /WC?VU$/;
const STATUS_CODES_OK = ['0', '1'];
const STATUS_CODE_BUSY = '2';

// Error bodies can be HTML or cut short, so they are searched and not parsed.
const tagText = (text, name) =>
  new RegExp(`<${name}>\\s*([^<]*?)\\s*</`).exec(text)?.[1];

/** The failure that a reply stands for, or null. A refusal can come under HTTP 200. */
export const readFailure = (status, text) => {
  if (tagText(text, 'lockStatus') === 'lock' && status !== 200) {
    const secondsLeft = Number(tagText(text, 'unlockTime'));
    return new RecorderError(
      'lockedOut',
      'The account is locked.',
      secondsLeft > 0 ? {secondsLeft} : {},
    );
  }
  const statusCode =
    text.includes('<ResponseStatus') && tagText(text, 'statusCode');
  const reason = statusCode && tagText(text, 'subStatusCode');
  if (status === 200 && (!statusCode || STATUS_CODES_OK.includes(statusCode))) {
    return null;
  }
  if (reason === 'lowPrivilege') {
    return new RecorderError('forbidden', 'This user may not do that.');
  }
  if (status === 401) {
    return new RecorderError('authFailed', 'The login was refused.');
  }
  if (status === 503 || statusCode === STATUS_CODE_BUSY) {
    return new RecorderError('busy', 'The recorder is busy.');
  }
  // 403 is how these devices say "not supported".
  const isRefusal = [400, 403, 404, 405, 501].includes(status);
  return new RecorderError(
    isRefusal || (status === 200 && statusCode !== '3')
      ? 'unsupported'
      : 'badReply',
    `The recorder refused the call: ${reason || `HTTP ${status}`}.`,
  );
};

/** The nine characters on the label. A recorder's long serial adds a suffix to them. */
const labelSerial = longSerial =>
  longSerial.replace(RECORDER_SERIAL_END, '').slice(-LABEL_SERIAL_LENGTH);

export const readIdentity = ({DeviceInfo: info}) => ({
  model: textOf(info?.model) || 'Hikvision',
  serialNumber:
    textOf(info?.subSerialNumber) ||
    labelSerial(textOf(info?.serialNumber) ?? '') ||
    null,
  longSerial: textOf(info?.serialNumber),
});

/** Some recorders call themselves `IPC`. No camera has other cameras attached, or several analogue inputs. */
export const readIsRecorder = ({
  DeviceInfo: info,
  VideoInputChannelList: inputs,
  InputProxyChannelList: cameras,
}) =>
  /[DNHX]VR/i.test(textOf(info?.deviceType)) ||
  RECORDER_SERIAL_END.test(textOf(info?.serialNumber)) ||
  asList(cameras?.InputProxyChannel).length > 0 ||
  asList(inputs?.VideoInputChannel).filter(input => input.resDesc).length > 1;

/** Analogue inputs or lenses, then IP cameras. The lists' own `size` is wrong. */
export const readChannels = (inputs, cameras) => {
  const listed = [
    // A hybrid gives up an analogue input for each extra IP camera.
    ...asList(inputs.VideoInputChannelList?.VideoInputChannel).filter(
      input => textOf(input.videoInputEnabled) !== 'false',
    ),
    ...asList(cameras.InputProxyChannelList?.InputProxyChannel),
  ]
    .map(entry => ({
      number: Number(textOf(entry.id)),
      name: textOf(entry.name) || null,
      hasSignal: textOf(entry.resDesc) !== 'NO VIDEO',
    }))
    .filter(({number}) => Number.isInteger(number) && number > 0);
  const byNumber = new Map(listed.map(channel => [channel.number, channel]));
  return [...byNumber.values()].sort((a, b) => a.number - b.number);
};

/** For a user who may not list the inputs: the channels that have a stream. */
export const readStreamChannels = ({StreamingChannelList: list}) => {
  const numbers = asList(list?.StreamingChannel)
    .map(stream => Math.floor(Number(textOf(stream.id)) / 100))
    .filter(number => number > 0);
  return [...new Set(numbers)]
    .sort((a, b) => a - b)
    .map(number => ({number, name: null, hasSignal: true}));
};

export const readAlarmOutputCount = ({DeviceCap: abilities}) =>
  Number(textOf(abilities?.SysCap?.IOCap?.IOOutputPortNums)) || 0;

export const readStreamPort = ({AdminAccessProtocolList: list}) => {
  const rtsp = asList(list?.AdminAccessProtocol).find(
    entry => textOf(entry.protocol) === 'RTSP',
  );
  return Number(textOf(rtsp?.portNo)) || undefined;
};

/** The digits of `localTime` are right, but its offset stays the winter one. Null for no reply. */
export const readClock = (reply, nowMs) => {
  const {Time: time, DeviceStatus: status} = reply;
  const localTime = parseLocalTime(
    textOf(time?.localTime ?? status?.currentDeviceTime),
  );
  if (!localTime && Object.keys(reply).length > 0) {
    throw unreadableClock();
  }
  const zone = parsePosixZone(textOf(time?.timeZone));
  return localTime && measureClock({localTime, zone, nowMs});
};

/** Recorders answer for fixed cameras too, so the reply must name some movement. */
export const readHasPtz = ({PTZChanelCap, PTZChannelCap}) =>
  Object.keys(PTZChanelCap ?? PTZChannelCap ?? {}).some(name =>
    /^(Continuous|Absolute|Relative|Momentary).*Space$/.test(name),
  );
