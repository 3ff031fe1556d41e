// What a device says about itself, its cameras and its clock.
import {RecorderError} from '../../../core/RecorderError.js';
import {unlessAborted} from '../../../core/waiting.js';
import {connectionLost} from '../../../net/messages.js';
import {ifKnownSoon, orElse} from '../../shared/facts.js';
import {describeForm, listCameras, nameOf} from '../cameras.js';
import {
  claimsEventSearch,
  readAbilities,
  readDeviceClock,
  readSlots,
} from './descriptions.js';
import {MESSAGE, REFUSED} from './messages.js';

export const SUBSCRIBE = {id: MESSAGE.subscribe, address: 251};

// A question that a device ignores must not hold up the login.
const ANSWER_MS = 3000;
// A hub has been seen to send its list of cameras after 12 s.
const HUB_LIST_MS = 20000;
const QUESTIONS = [MESSAGE.version, MESSAGE.uid, MESSAGE.abilities];

/** @returns {import('../cameras.js').Identity} with `learn` and `whenSearchable`. */
export const createIdentity = (session, timers) => {
  const answers = new Map();
  const slots = new Map();
  let deviceInfo = null;
  let isConnecting = true;
  let hasList = false;
  let onListed;
  const listed = new Promise(resolve => {
    onListed = resolve;
  });

  const update = () => {
    const {VersionInfo: version} = answers.get(MESSAGE.version) ?? {};
    const support = answers.get(MESSAGE.abilities);
    const {type, typeInfo, channelNum, analogChnNum} = deviceInfo;
    const uid = nameOf(answers.get(MESSAGE.uid)?.Uid?.uid);
    identity.serialNumber = uid?.toUpperCase() ?? null;
    identity.isIncomplete = QUESTIONS.some(id => !answers.has(id));
    identity.device = {
      ...describeForm({
        model: version?.type,
        name: version?.name,
        types: [type, typeInfo],
        slotCount: Number(channelNum) || analogChnNum,
      }),
      uid,
      listsEvents: support && claimsEventSearch(support),
    };
    identity.cameras = listCameras(
      identity.device,
      [...slots.values()].filter(({isEmpty}) => !isEmpty),
      support && readAbilities(support),
    );
  };

  // A later list may name only the cameras that changed.
  session.on(MESSAGE.channels, list => {
    for (const slot of readSlots(list)) {
      const {name = null, uid = null} = slots.get(slot.id) ?? {};
      slots.set(slot.id, {
        ...slot,
        name: slot.name ?? name,
        uid: slot.uid ?? uid,
      });
      hasList = true;
      onListed();
    }
    if (deviceInfo) {
      update();
    }
  });

  /** Empty where the device declines. Firmware without summer time refuses that question. */
  const answerTo = (id, signal) =>
    session
      .call({id}, signal)
      .catch(error =>
        id === MESSAGE.summerTime && error.details?.status === REFUSED
          ? {}
          : orElse({})(error),
      );

  const ask = async (id, signal) => {
    answers.set(id, answers.get(id) ?? (await answerTo(id, signal)));
    return answers.get(id);
  };

  const learnClock = async signal => {
    const [[general, nowMs], summer] = await Promise.all([
      answerTo(MESSAGE.clock, signal).then(each => [each, timers.now()]),
      ask(MESSAGE.summerTime, signal),
    ]);
    identity.clock = readDeviceClock(general, summer, nowMs);
  };

  /** Until the list comes, a slot holds a camera unless the recorder says otherwise. */
  const askSlot = async (id, signal) => {
    const slot = {id, name: null, uid: null, isEmpty: false};
    slots.set(id, slot);
    try {
      const request = {id: MESSAGE.cameraVersion, channelId: id};
      slot.name = nameOf(
        (await session.call(request, signal)).VersionInfo?.name,
      );
    } catch (error) {
      slot.isEmpty = error.details?.status === REFUSED;
    }
  };

  const identity = {
    clock: null,

    /** Asks, in one round trip, for whatever is still unknown. */
    async learn(signal) {
      const connection = await unlessAborted(
        session.commandConnection(),
        signal,
      );
      deviceInfo ??= connection.readDeviceInfo();
      if (isConnecting) {
        connection.post(SUBSCRIBE);
      }
      const questions = [
        ...(identity.clock ? [] : [learnClock(signal)]),
        ...QUESTIONS.map(id => ask(id, signal)),
      ];
      await Promise.all(
        questions.map(each => ifKnownSoon(timers, each, ANSWER_MS)),
      );
      if (!connection.isOpen()) {
        throw connectionLost();
      }
      update();
      const {isRecorder, slotCount: length} = identity.device;
      if (isConnecting && isRecorder && !hasList) {
        const asked = Array.from({length}, (_, id) => askSlot(id, signal));
        await timers.settledWithin(
          Promise.race([listed, Promise.all(asked)]),
          ANSWER_MS,
        );
        update();
      }
      isConnecting = false;
    },

    /** A hub finds a camera's footage by its UID, which only the list gives. */
    async whenSearchable(signal) {
      if (identity.device.isHub && !hasList) {
        const notYet = () =>
          new RecorderError('busy', 'The hub has not listed its cameras yet.');
        await session.call(SUBSCRIBE, signal);
        await timers.withDeadline(
          unlessAborted(listed, signal),
          HUB_LIST_MS,
          notYet,
        );
      }
    },
  };
  return identity;
};
