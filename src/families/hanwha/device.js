// What a Hanwha device says of itself. Each answer is kept, and a failed one is asked for again.
import {expectClock} from '../../core/recorderClock.js';
import {enteredChannels} from '../shared/enteredChannels.js';
import {ifKnownSoon, orElse} from '../shared/facts.js';
import {readKeyValues} from '../shared/keyValues.js';
import {onceEach} from '../shared/onceEach.js';
import * as read from './replies.js';
import {sunapiPath} from './sunapi.js';

const NONE = new Map();

export const createDevice = ({device, timers}, {web, sunapi}) => {
  let info, channels, isRecorder, relayCount;

  const soon = answer => ifKnownSoon(timers, answer);
  const channelsIn = onceEach(call =>
    sunapi.view(call).then(read.readChannels, orElse([])),
  );
  const clock = onceEach(() =>
    sunapi
      .view('system/date')
      .then(date => read.readClock(date, timers.now()), orElse(null)),
  );
  const abilities = onceEach(() =>
    web
      .text('/stw-cgi/attributes.cgi/attributes')
      .then(read.readAbilities, orElse({ptzChannels: []})),
  );
  const askStates = () => sunapi.check('eventstatus/eventstatus');
  const firstStates = onceEach(() => askStates().catch(orElse(NONE)));

  /** Nothing works without channels, so where the register has none a failure fails the call. */
  const listChannels = async () => {
    const sources = await soon(channelsIn('media/videosource'));
    channels =
      sources?.length > 0 ? sources : await channelsIn('media/cameraregister');
    if (channels.length === 0) {
      channels = await channelsIn('media/videosource');
    }
    if (channels.length === 0) {
      channels = enteredChannels(device, info);
    }
    return {channels, isIncomplete: !sources};
  };

  const connect = async ({signal}) => {
    info = await web
      .identify(
        [sunapiPath('system/deviceinfo', 'view')],
        /^Model=/m,
        signal,
        sunapiPath('media/videosource', 'view'),
      )
      .then(text => text && readKeyValues(text));
    const [listing, knownClock] = await Promise.all([
      listChannels(),
      soon(clock()),
    ]);
    // Where it may not say, a device with several channels or a registered camera is taken for a recorder.
    isRecorder = info
      ? read.readIsRecorder(info)
      : channels.length > 1 ||
        (await channelsIn('media/cameraregister')).length > 0;
    return {
      ...read.readIdentity(info ?? NONE),
      ...listing,
      clock: knownClock,
      alarmOutputCount: null,
      supportsReverse: true,
    };
  };

  const describe = async () => {
    const [states, able, knownClock, listing] = await Promise.all([
      soon(firstStates()),
      soon(abilities()),
      soon(clock()),
      listChannels(),
    ]);
    relayCount = able?.relayCount;
    return {
      ...listing,
      channels: channels.map(channel => ({
        ...channel,
        ptz: able && able.ptzChannels.includes(channel.number),
      })),
      clock: knownClock,
      alarmOutputCount:
        states && read.readAlarmStates(states, relayCount).length,
    };
  };

  return {
    connect,
    describe,
    clock: () => clock().then(expectClock),
    channels: () => channels,
    isRecorder: () => isRecorder,
    readAlarms: async () => read.readAlarmStates(await askStates(), relayCount),
  };
};
