// A Reolink device's cameras and lenses as the app's channels, whichever protocol listed them.
import {RecorderError} from '../../core/RecorderError.js';

const RECORDER_TYPES = ['NVR', 'WIFI_NVR', 'HOMEHUB'];
const MOST_SLOTS = 128;
const NOT_NAMES = ['', '0', '1'];

/**
 * @typedef {object} Ability
 * @property {boolean} [ptz]
 * @property {boolean} [takesSpeed]
 * @property {boolean} [hasDiagonals]
 * @property {boolean} [hasPlayback]
 * @property {boolean} [hasSiren]
 * @property {boolean} [hasSecondLens]
 * @property {boolean} [mainIsH265]
 *
 * @typedef {object} Camera One lens.
 * @property {number} number The app's channel.
 * @property {string | null} name
 * @property {number} id The device's channel, from 0.
 * @property {0 | 1} lens 1 for the second lens of a camera that has one channel of a recorder.
 * @property {number} motorId The channel that moves it.
 * @property {string | null} [uid]
 * @property {Ability | null} ability
 *
 * @typedef {object} Identity
 * @property {ReturnType<typeof describeForm>} device
 * @property {string | null} serialNumber The UID on the label.
 * @property {Camera[]} cameras
 * @property {object | null} clock
 * @property {boolean} isIncomplete Whether a question failed that is worth asking again.
 */

export const nameOf = text => {
  const name = typeof text === 'object' ? '' : String(text ?? '').trim();
  return NOT_NAMES.includes(name) ? null : name;
};

export const describeForm = ({model, name, types, slotCount}) => {
  const kinds = types.map(type => nameOf(type)?.toUpperCase());
  return {
    model: nameOf(model) ?? 'Reolink',
    name: nameOf(name),
    slotCount: Math.min(Math.max(parseInt(slotCount, 10) || 1, 1), MOST_SLOTS),
    isRecorder: kinds.some(kind => RECORDER_TYPES.includes(kind)),
    isHub: kinds.includes('HOMEHUB'),
  };
};

const cameraAt = id => ({
  number: id + 1,
  name: null,
  id,
  lens: 0,
  motorId: id,
  ability: null,
});

/**
 * `slots` are the `{id, name, uid}` that hold a camera; with none, every slot counts.
 * `abilities` go by id, and are missing while unknown. A recorder's second lenses
 * are numbered after its slots.
 */
export const listCameras = (device, slots, abilities) => {
  const {isRecorder} = device;
  const everySlot = Array.from({length: device.slotCount}, (_, id) => ({id}));
  const cameras = (slots.length > 0 ? slots : everySlot)
    .map(({id, name, uid}) => ({
      ...cameraAt(id),
      name: name ?? (isRecorder || id > 0 ? null : device.name),
      uid: isRecorder ? uid : device.uid,
      ability: abilities ? (abilities[id] ?? {}) : null,
    }))
    .sort((a, b) => a.id - b.id);
  const lastNumber = Math.max(
    device.slotCount,
    cameras[cameras.length - 1].number,
  );
  const secondLenses = cameras
    .filter(({ability}) => ability?.hasSecondLens)
    .filter(() => isRecorder || cameras.length === 1)
    .map(camera => ({
      ...camera,
      name: camera.name && `${camera.name} (2)`,
      ...(isRecorder
        ? {number: lastNumber + camera.number, lens: 1}
        : {number: 2, id: 1}),
    }));
  return [...cameras, ...secondLenses];
};

export const cameraOffline = details =>
  new RecorderError(
    'noSignal',
    'The camera on this channel is not connected.',
    details,
  );

export const findCamera = ({cameras}, channel) =>
  cameras.find(({number}) => number === channel) ?? cameraAt(channel - 1);

/** The channels whose sirens serve as alarm outputs. Two lenses share one. */
export const sirenIds = ({device, cameras}) =>
  cameras
    .filter(({id, lens}) => (device.isRecorder ? lens : id) === 0)
    .filter(({ability}) => ability?.hasSiren)
    .map(({id}) => id);

export const sirenAt = (identity, index) => {
  const id = sirenIds(identity)[index];
  if (id === undefined) {
    throw new RecorderError('unsupported', 'The device has no such siren.');
  }
  return id;
};

/** `reachesSirens` is null while that is unknown. No known call switches a relay. */
export const factsOf = (identity, reachesSirens) => {
  const {device, serialNumber, cameras, clock} = identity;
  const sirens = reachesSirens === false ? [] : sirenIds(identity);
  const areSirensKnown =
    reachesSirens === false ||
    (cameras.every(({ability}) => ability) &&
      (reachesSirens || sirens.length === 0));
  return {
    model: device.model,
    serialNumber,
    channels: cameras.map(({number, name, ability}) => ({
      number,
      name,
      ptz: ability && Boolean(ability.ptz),
    })),
    clock,
    isIncomplete: identity.isIncomplete,
    alarmOutputCount: areSirensKnown ? sirens.length : null,
    alarmOutputChannels: areSirensKnown ? sirens.map(id => id + 1) : [],
    supportsReverse: true,
    supportsPlayback: cameras.some(({ability}) => ability?.hasPlayback ?? true),
  };
};
