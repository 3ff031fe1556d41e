// What a Xiongmai device says about itself and its channels.
import {RecorderError} from '../../core/RecorderError.js';
import {readClock} from './clock.js';
import {MESSAGE} from './packets.js';

// A name that the firmware does not know can get no answer at all.
const OPTIONAL_TIMEOUT_MS = 2500;
const MOST_CHANNELS = 256;
const TITLES = {id: MESSAGE.channelTitles, name: 'ChannelTitle'};
const STATUSES = {id: MESSAGE.readConfig, name: 'NetWork.ChnStatus'};
const NOT_GIVEN = ['unsupported', 'forbidden', 'noRecording', 'badReply'];

const count = value => Math.min(Math.max(Number(value) || 0, 0), MOST_CHANNELS);
const textOf = value => (typeof value === 'string' && value.trim()) || null;

export const readSystemInfo = info => ({
  model: textOf(info.HardWare) ?? textOf(info.DeviceModel) ?? 'Xiongmai',
  serialNumber: textOf(info.SerialNo)?.toUpperCase() ?? null,
  analogueCount: count(info.VideoInChannel),
  digitalCount: count(info.DigChannel),
  alarmOutputCount: count(info.AlarmOutChannel),
});

/** `titles` and `statuses` can be missing, or longer than the device has channels. */
export const readChannels = (slotCount, titles, statuses) => {
  const slots = Array.from({length: slotCount}, (_, index) => ({
    number: index + 1,
    name: textOf(titles?.[index]),
    // A recorder does not say which of its cameras can move.
    ptz: slotCount > 1,
  }));
  const used = slots.filter(
    (_, index) => statuses?.[index]?.Status !== 'NoConfig',
  );
  return used.length > 0 ? used : slots;
};

export const readCameraPtz = abilities =>
  abilities?.OtherFunction?.SupportPTZDirectionControl !== false;

/** The value under `name`, or undefined if the device will not give it. */
const askerOf = (session, signal) => (id, name) =>
  session
    .ask({id, name, signal, timeoutMs: OPTIONAL_TIMEOUT_MS, isOptional: true})
    .catch(error => {
      if (!NOT_GIVEN.includes(error.code)) {
        throw error;
      }
    });

const askClock = async (optional, now) => {
  const time = await optional(MESSAGE.time, 'OPTimeQuery');
  const nowMs = now();
  const timeZone = await optional(MESSAGE.readConfig, 'System.TimeZone');
  const location = await optional(MESSAGE.readConfig, 'General.Location');
  return readClock({time, timeZone, location, nowMs});
};

/** A driver's `connect` and `describe`. The socket takes one request at a time, so each costs a round trip. */
export const createIdentity = (session, {device, timers}) => {
  const lists = new Map();
  let slotCount, wantedLists;

  const askLists = async (optional, wanted) => {
    for (const list of wanted.filter(each => !lists.has(each))) {
      lists.set(list, await optional(list.id, list.name));
    }
    return readChannels(slotCount, lists.get(TITLES), lists.get(STATUSES));
  };

  // A waiting search goes ahead of the names, and of the list of empty slots
  // if there were none last time. Live does not: a list that gets no answer
  // costs the socket, and with it every stream.
  const canWait = list => list === TITLES || device.channelCount === slotCount;

  const connect = async ({signal, isSearchWaiting} = {}) => {
    const optional = askerOf(session, signal);
    const {channelCount} = await session.current();
    const info = await session.ask({
      id: MESSAGE.systemInfo,
      name: 'SystemInfo',
      signal,
    });
    const {analogueCount, digitalCount, ...facts} = readSystemInfo(info ?? {});
    slotCount = analogueCount + digitalCount || count(channelCount);
    if (slotCount === 0) {
      throw new RecorderError('badReply', 'The device lists no channels.');
    }
    // How a hybrid numbers its statuses is not known, so all its slots are shown.
    wantedLists = digitalCount === slotCount ? [TITLES, STATUSES] : [TITLES];
    const clock = await askClock(optional, timers.now);
    const channels = await askLists(
      optional,
      wantedLists.filter(list => !(isSearchWaiting?.() && canWait(list))),
    );
    return {...facts, channels, clock, supportsReverse: false};
  };

  const describe = async ({signal} = {}) => {
    const optional = askerOf(session, signal);
    const channels = await askLists(optional, wantedLists);
    if (slotCount > 1) {
      return {channels};
    }
    const abilities = await optional(MESSAGE.abilities, 'SystemFunction');
    return {channels: [{...channels[0], ptz: readCameraPtz(abilities)}]};
  };

  return {connect, describe};
};
