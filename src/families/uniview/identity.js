// What a Uniview device says about itself: a driver's `connect` and `describe`.
import {unrecognised} from '../../net/http/httpFailures.js';
import {askOnvifZone} from '../onvif/openClock.js';
import {askTwice} from '../shared/askTwice.js';
import {ifKnownSoon, orElse, orUnknown} from '../shared/facts.js';
import {nameOf} from '../shared/names.js';
import {createPtzSurvey} from '../shared/ptzChannels.js';
import {DEVICE_INFO} from './api.js';
import {readClock, tellsSummer} from './clock.js';
import {dataOf, listOf} from './replies.js';

const CHANNEL_LIST = 'Channels/System/ChannelDetailInfos';
const EMPTY_SLOT = 2;
const [CAMERA, RECORDER] = [0, 1];

/** A recorder's cameras, or all its slots while it has none. A camera lists nothing, or itself as 0. */
export const readChannels = ({DetailInfos}) => {
  const slots = listOf(DetailInfos).filter(
    ({ID}) => Number.isInteger(ID) && ID > 0,
  );
  const used = slots.filter(({Status}) => Status !== EMPTY_SLOT);
  return (used.length > 0 ? used : slots)
    .map(({ID, Name}) => ({number: ID, name: nameOf(Name), ptz: null}))
    .sort((a, b) => a.number - b.number);
};

export const createIdentity = (context, api) => {
  const {timers} = context;
  let facts;
  let isCamera = false;

  const pathOf = channel => `Channels/${isCamera ? 0 : channel}`;

  const askDevice = async signal => {
    const reply = await api.request(() => DEVICE_INFO, {signal});
    if (!reply.lapi) {
      throw unrecognised(reply);
    }
    return dataOf(reply);
  };

  const askClock = async signal => {
    const [time, rule] = await Promise.all([
      api.get('System/Time', signal),
      askTwice(() => api.get('System/Time/DST', signal)).catch(orElse({})),
    ]);
    const clock = readClock(time, rule, timers.now());
    // No recorder's form of the rule is known, but ONVIF's is a standard.
    const zone =
      clock && !tellsSummer(rule) && (await askOnvifZone(context, signal));
    return zone ? {...clock, zone} : clock;
  };

  /** Empty for a camera. Its label is heeded only where the list is declined. */
  const listChannels = (listing, {DeviceType, DeviceModel}) =>
    listing.then(readChannels, error => {
      if (error.code === 'forbidden' && DeviceType !== CAMERA) {
        const length = context.device.channelCount ?? 1;
        return readChannels({
          DetailInfos: Array.from({length}, (_, at) => ({ID: at + 1})),
        });
      }
      const saysRecorder =
        DeviceType === RECORDER || /[NX]VR/.test(DeviceModel);
      return saysRecorder ? Promise.reject(error) : orElse([])(error);
    });

  const connect = async ({signal}) => {
    await api.logIn(signal);
    const listing = askTwice(() => api.get(CHANNEL_LIST, signal));
    const [device, clock] = await Promise.all([
      askDevice(signal).catch(orElse({})),
      ifKnownSoon(timers, askClock(signal)),
      listing.catch(orUnknown),
    ]);
    const listed = await listChannels(listing, device);
    isCamera = listed.length === 0;
    facts = {
      model: nameOf(device.DeviceModel) ?? 'Uniview',
      serialNumber: nameOf(device.SerialNumber)?.toUpperCase() ?? null,
      channels: isCamera
        ? [{number: 1, name: nameOf(device.DeviceName), ptz: null}]
        : listed,
      clock,
      // No call is known that reads or switches one.
      alarmOutputCount: 0,
      supportsPlayback: !isCamera,
      supportsReverse: !isCamera,
    };
    return facts;
  };

  const markPtz = createPtzSurvey(timers, async channel => {
    const {IsSupportPTZ} = await api.get(`${pathOf(channel)}/PTZ/Capabilities`);
    return Number(IsSupportPTZ) === 1;
  });

  const describe = async ({signal}) => {
    facts.clock ??= await askClock(signal).catch(orUnknown);
    return {clock: facts.clock, channels: await markPtz(facts.channels)};
  };

  return {
    connect,
    describe,
    pathOf,
    isCamera: () => isCamera,
    zone: () => facts.clock.zone,
  };
};
