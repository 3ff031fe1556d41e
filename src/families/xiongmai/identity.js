// What a Xiongmai device says about itself and its channels.
import {RecorderError} from '../../core/RecorderError.js';
import {askTwice} from '../shared/askTwice.js';
import {orElse, orUnknown} from '../shared/facts.js';
import {nameOf} from '../shared/names.js';
import {onceEach} from '../shared/onceEach.js';
import {readClock} from './clock.js';
import {newerFirmware} from './login.js';
import {MESSAGE} from './packets.js';

const MOST_CHANNELS = 256;
const SYSTEM_INFO = {id: MESSAGE.systemInfo, name: 'SystemInfo'};
const TIME = {id: MESSAGE.time, name: 'OPTimeQuery'};
const TIME_ZONE = {id: MESSAGE.readConfig, name: 'System.TimeZone'};
const LOCATION = {id: MESSAGE.readConfig, name: 'General.Location'};
const TITLES = {id: MESSAGE.channelTitles, name: 'ChannelTitle'};
const STATUSES = {id: MESSAGE.readConfig, name: 'NetWork.ChnStatus'};
const ABILITIES = {id: MESSAGE.abilities, name: 'SystemFunction'};

const count = value => Math.min(Math.max(Number(value) || 0, 0), MOST_CHANNELS);

export const readSystemInfo = info => ({
  model: nameOf(info.HardWare) ?? nameOf(info.DeviceModel) ?? 'Xiongmai',
  serialNumber: nameOf(info.SerialNo)?.toUpperCase() ?? null,
  analogueCount: count(info.VideoInChannel),
  digitalCount: count(info.DigChannel),
  alarmOutputCount: count(info.AlarmOutChannel),
});

/** `titles` and `statuses` can be missing, or longer than the device has channels. */
export const readChannels = (slotCount, titles, statuses) => {
  const slots = Array.from({length: slotCount}, (_, index) => ({
    number: index + 1,
    name: nameOf(titles?.[index]),
    // A recorder does not say which of its cameras can move.
    ptz: slotCount > 1 || null,
  }));
  const used = slots.filter(
    (_, index) => statuses?.[index]?.Status !== 'NoConfig',
  );
  return used.length > 0 ? used : slots;
};

export const readCameraPtz = abilities =>
  abilities?.OtherFunction?.SupportPTZDirectionControl !== false;

/** A driver's `connect` and `describe`. The socket takes one request at a time, so each costs a round trip. */
export const createIdentity = (session, {device, timers}) => {
  let facts, slotCount, wantedLists;

  const askOnce = onceEach(setting =>
    askTwice(() => session.askSetting(setting)).catch(orElse(undefined)),
  );
  /** Undefined if the device declines, and null if it has not said. */
  const valueOf = setting =>
    askOnce(setting).then(value => value ?? undefined, orUnknown);

  const askSystemInfo = signal =>
    session
      .ask({...SYSTEM_INFO, signal})
      .catch(orElse({}))
      .catch(error => {
        throw error.details?.reason === 'encoding'
          ? newerFirmware(error)
          : error;
      });

  const askClock = async signal => {
    const time = await session.askSetting(TIME, signal);
    const nowMs = timers.now();
    const timeZone = await askOnce(TIME_ZONE);
    const location = await askOnce(LOCATION);
    return readClock({time, timeZone, location, nowMs});
  };

  const askChannels = async wanted => {
    const ifWanted = list =>
      wanted.includes(list) ? valueOf(list) : undefined;
    const titles = await ifWanted(TITLES);
    const statuses = await ifWanted(STATUSES);
    return {
      channels: readChannels(slotCount, titles, statuses),
      isIncomplete: titles === null || statuses === null,
    };
  };

  // A waiting screen goes ahead of the names, and of the list of empty slots
  // if there were none last time.
  const canWait = list => list === TITLES || device.channelCount === slotCount;

  const connect = async ({signal, isSearchWaiting, isLiveWaiting} = {}) => {
    const {channelCount} = await session.current();
    const {analogueCount, digitalCount, ...stated} = readSystemInfo(
      (await askSystemInfo(signal)) ?? {},
    );
    slotCount = analogueCount + digitalCount || count(channelCount);
    if (slotCount === 0) {
      throw new RecorderError('badReply', 'The device lists no channels.');
    }
    // How a hybrid numbers its statuses is not known, so all its slots are shown.
    wantedLists = digitalCount === slotCount ? [TITLES, STATUSES] : [TITLES];
    const clock = isLiveWaiting?.()
      ? null
      : await askClock(signal).catch(orUnknown);
    const isAwaited = isSearchWaiting?.() || isLiveWaiting?.();
    const listed = await askChannels(
      wantedLists.filter(list => !(isAwaited && canWait(list))),
    );
    facts = {...stated, ...listed, clock, supportsReverse: true};
    return facts;
  };

  const describe = async ({signal} = {}) => {
    const clock = facts.clock ?? (await askClock(signal).catch(orUnknown));
    const {channels, isIncomplete} = await askChannels(wantedLists);
    if (slotCount === 1) {
      channels[0].ptz = await askOnce(ABILITIES).then(readCameraPtz, orUnknown);
    }
    facts = {...facts, clock, channels};
    return {clock, channels, isIncomplete};
  };

  return {connect, describe, facts: () => facts};
};
