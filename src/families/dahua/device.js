// What a Dahua device says of itself. Each answer is kept, and a failed one is asked for again.
import {expectClock} from '../../core/recorderClock.js';
import {askTwice} from '../shared/askTwice.js';
import {enteredChannels} from '../shared/enteredChannels.js';
import {ifKnownSoon, orElse, orUnknown} from '../shared/facts.js';
import {readKeyValues} from '../shared/keyValues.js';
import {onceEach} from '../shared/onceEach.js';
import {cgiPath} from './cgiPath.js';
import {hasDrifted, readClock} from './clock.js';
import * as read from './replies.js';

const NONE = new Map();
const IDENTITY_PATHS = ['getSystemInfo', 'getSerialNo'].map(action =>
  cgiPath('magicBox', {action}),
);

export const createDevice = ({device, timers}, {web, cgi, finders}) => {
  let system, channels;

  const soon = answer => ifKnownSoon(timers, answer);
  const config = onceEach(name =>
    cgi('configManager', {action: 'getConfig', name}).catch(orElse(NONE)),
  );
  const deviceType = onceEach(() =>
    cgi('magicBox', {action: 'getDeviceType'}).catch(orElse(NONE)),
  );
  const alarmOutputCount = onceEach(() =>
    askTwice(() =>
      cgi('alarm', {action: 'getOutSlots'}).then(read.readResult),
    ).catch(orElse(0)),
  );

  const clock = onceEach(async () => {
    const [reading, locales] = await Promise.all([
      cgi('global', {action: 'getCurrentTime'}).then(
        time => ({time, nowMs: timers.now()}),
        orElse(null),
      ),
      config('Locales'),
    ]);
    const measured = reading && readClock({...reading, locales});
    return measured && hasDrifted(measured)
      ? readClock({...reading, locales, ntp: await soon(config('NTP'))})
      : measured;
  });

  const listChannels = async ({skipsNames}) => {
    const [encoders, earlyTitles] = await Promise.all([
      soon(config('Encode')),
      skipsNames ? null : soon(config('ChannelTitle')),
    ]);
    // Without the encoders the titles list the channels, and nothing works without those.
    const titles =
      encoders?.size > 0 ? earlyTitles : await config('ChannelTitle');
    const listed = read.readChannels(
      titles ?? NONE,
      encoders ?? (titles.size > 0 ? NONE : await config('Encode')),
    );
    channels = listed.length > 0 ? listed : enteredChannels(device, system);
    return {channels, isIncomplete: !encoders || !titles};
  };

  const connect = async ({signal, isSearchWaiting}) => {
    system = await web
      .identify(
        IDENTITY_PATHS,
        /^(serialNumber|sn|deviceType)=/m,
        signal,
        cgiPath('configManager', {action: 'getConfig', name: 'ChannelTitle'}),
      )
      .then(text => text && readKeyValues(text));
    // Four requests fit under the cap. A search needs its finder sooner than the names.
    const skipsNames = isSearchWaiting?.();
    const asking = Promise.all([listChannels({skipsNames}), soon(clock())]);
    if (skipsNames) {
      finders.prepare();
    } else if (!device.streamPort) {
      // The first stream needs it.
      config('RTSP');
    }
    const [listing, knownClock] = await asking;
    return {
      ...read.readIdentity(system ?? NONE),
      ...listing,
      clock: knownClock,
      alarmOutputCount: null,
      supportsReverse: true,
    };
  };

  const describe = async () => {
    const [type, count, knownClock, listing] = await Promise.all([
      soon(deviceType()),
      soon(alarmOutputCount()),
      soon(clock()),
      listChannels({}),
    ]);
    return {
      ...listing,
      model: read.readIdentity(
        new Map([...(system ?? NONE), ...(type ?? NONE)]),
      ).model,
      clock: knownClock,
      alarmOutputCount: count,
    };
  };

  const hasLostVideo = async number => {
    const indexes = await cgi('eventManager', {
      action: 'getEventIndexes',
      code: 'VideoLoss',
    }).catch(orUnknown);
    return [...(indexes ?? NONE).values()].includes(`${number - 1}`);
  };

  return {
    connect,
    describe,
    clock: () => clock().then(expectClock),
    alarmOutputCount,
    hasLostVideo,
    channels: () => channels,
    streamPort: async () =>
      device.streamPort ??
      read.readStreamPort((await soon(config('RTSP'))) ?? NONE),
  };
};
