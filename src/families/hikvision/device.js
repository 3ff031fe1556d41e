// What a Hikvision device says of itself. Each answer is kept, and a failed one is asked for again.
import {expectClock} from '../../core/recorderClock.js';
import {parseXml} from '../../net/xml.js';
import {enteredChannels} from '../shared/enteredChannels.js';
import {ifKnownSoon, orElse} from '../shared/facts.js';
import {onceEach} from '../shared/onceEach.js';
import {createPtzSurvey} from '../shared/ptzChannels.js';
import * as read from './replies.js';

const CHANNEL_LISTS = [
  'System/Video/inputs/channels',
  'ContentMgmt/InputProxy/channels',
];
const PORTS = 'Security/adminAccesses';

export const createDevice = ({device, timers}, {web, isapi}) => {
  let info, channels, isRecorder;

  const soon = answer => ifKnownSoon(timers, answer);
  const ifOffered = path => isapi(path).catch(orElse({}));
  const answer = onceEach(ifOffered);

  const clock = onceEach(async () => {
    const time = await ifOffered('System/time');
    return read.readClock(
      time.Time ? time : await ifOffered('System/status'),
      timers.now(),
    );
  });
  const alarmOutputCount = async () =>
    read.readAlarmOutputCount(await answer('System/capabilities'));
  const markPtz = createPtzSurvey(timers, async channel =>
    read.readHasPtz(await isapi(`PTZCtrl/channels/${channel}/capabilities`)),
  );

  /** Where no input is known. Nothing works without channels, so here a failure fails the call. */
  const findChannels = async () => {
    const streaming = read.readStreamChannels(
      await answer('Streaming/channels'),
    );
    if (streaming.length > 0) {
      return streaming;
    }
    const [inputs, cameras] = await Promise.all(CHANNEL_LISTS.map(answer));
    return 'VideoInputChannelList' in inputs ||
      'InputProxyChannelList' in cameras
      ? read.readChannels(inputs, cameras)
      : enteredChannels(device, info);
  };

  const listChannels = async () => {
    const lists = await Promise.all(CHANNEL_LISTS.map(answer).map(soon));
    const [inputs, cameras] = lists.map(list => list ?? {});
    const listed = read.readChannels(inputs, cameras);
    channels = listed.length > 0 ? listed : await findChannels();
    isRecorder = read.readIsRecorder({...info, ...inputs, ...cameras});
    return {
      channels: channels.map(({number, name}) => ({number, name, ptz: null})),
      isIncomplete: lists.includes(null),
    };
  };

  const connect = async ({signal}) => {
    info = await web
      .identify(
        ['/ISAPI/System/deviceInfo'],
        /<DeviceInfo\b/,
        signal,
        '/ISAPI/Streaming/channels',
      )
      .then(text => text && parseXml(text));
    const asking = Promise.all([listChannels(), soon(clock())]);
    // The first stream needs it.
    answer(PORTS);
    const [listing, knownClock] = await asking;
    return {
      ...read.readIdentity(info ?? {}),
      ...listing,
      clock: knownClock,
      alarmOutputCount: null,
      supportsReverse: true,
    };
  };

  const describe = async () => {
    const [count, knownClock, listing] = await Promise.all([
      soon(alarmOutputCount()),
      soon(clock()),
      listChannels(),
    ]);
    return {
      ...listing,
      channels: await markPtz(listing.channels),
      clock: knownClock,
      alarmOutputCount: count,
    };
  };

  return {
    connect,
    describe,
    clock: () => clock().then(expectClock),
    alarmOutputCount,
    channels: () => channels,
    isRecorder: () => isRecorder,
    streamPort: async () =>
      device.streamPort ??
      read.readStreamPort((await soon(answer(PORTS))) ?? {}),
  };
};
