// The list, `{groups, devices}`, and its edits as pure functions. Both arrays
// are in display order. A name that clashes gets a number, so nothing is lost.
import {v4 as uuid} from 'uuid';
import {createNamer, GENERAL_NAMES} from './names.js';
import {CONNECTION_FIELDS} from './rules.js';

export const GENERAL_GROUP_ID = '00000000-0000-4000-8000-000000000000';

const timestamp = () => new Date().toISOString();

export const createGroup = name => ({id: uuid(), name, createdAt: timestamp()});

export const createEmptyList = () => ({
  groups: [
    {...createGroup(GENERAL_NAMES[0]), id: GENERAL_GROUP_ID, sortOrder: 0},
  ],
  devices: [],
});

/** A device that has never connected, from fields that the rules have read. */
export const createDevice = fields => ({
  id: uuid(),
  groupId: GENERAL_GROUP_ID,
  passwordRef: null,
  streamType: 'auto',
  channelCount: 1,
  supportsPtz: false,
  supportsReverse: false,
  alarmOutputCount: 0,
  trust: {},
  updatedAt: timestamp(),
  ...fields,
});

export const withoutConnection = device => {
  const rest = {};
  Object.keys(device).forEach(field => {
    if (!CONNECTION_FIELDS.includes(field)) {
      rest[field] = device[field];
    }
  });
  return rest;
};

export const findDevice = (list, id) =>
  list.devices.find(device => device.id === id);

/** The names that a device of that group, other than `exceptId`, has. */
export const namesInGroup = (list, groupId, exceptId) =>
  list.devices
    .filter(device => device.groupId === groupId && device.id !== exceptId)
    .map(device => device.name);

/** The names that a group other than `exceptId` has, in any language. */
export const groupNames = (list, exceptId) => [
  ...GENERAL_NAMES,
  ...list.groups.filter(({id}) => id !== exceptId).map(({name}) => name),
];

export const addGroup = (list, name) => ({
  ...list,
  groups: [...list.groups, createGroup(createNamer(groupNames(list))(name))],
});

export const renameGroup = (list, id, name) => ({
  ...list,
  groups: list.groups.map(group =>
    group.id === id && id !== GENERAL_GROUP_ID
      ? {...group, name: createNamer(groupNames(list, id))(name)}
      : group,
  ),
});

/** The first release let a group take General's name in another language. */
export const withOneGeneral = list =>
  list.groups
    .filter(
      ({id, name}) => id !== GENERAL_GROUP_ID && GENERAL_NAMES.includes(name),
    )
    .reduce((now, {id, name}) => renameGroup(now, id, name), list);

export const deleteGroup = (list, id, {keepDevices}) => {
  if (id === GENERAL_GROUP_ID) {
    return list;
  }
  const freeName = createNamer(namesInGroup(list, GENERAL_GROUP_ID));
  const moved = list.devices
    .filter(device => keepDevices && device.groupId === id)
    .map(device => ({
      ...device,
      groupId: GENERAL_GROUP_ID,
      name: freeName(device.name),
      updatedAt: timestamp(),
    }));
  return {
    groups: list.groups.filter(group => group.id !== id),
    devices: [...list.devices.filter(({groupId}) => groupId !== id), ...moved],
  };
};

export const deleteDevice = (list, id) => ({
  ...list,
  devices: list.devices.filter(device => device.id !== id),
});

/** Replaces the device with that id. One new to its group goes last there. */
export const putDevice = (list, device) => {
  const groupId = list.groups.some(group => group.id === device.groupId)
    ? device.groupId
    : GENERAL_GROUP_ID;
  const name = createNamer(namesInGroup(list, groupId, device.id))(device.name);
  const placed = {...device, groupId, name, updatedAt: timestamp()};
  const devices =
    findDevice(list, device.id)?.groupId === groupId
      ? list.devices.map(other => (other.id === device.id ? placed : other))
      : [...deleteDevice(list, device.id).devices, placed];
  return {...list, devices};
};

/** Gives the same list if the device has gone or already has these values. */
export const updateDevice = (list, id, changes) => {
  const device = findDevice(list, id);
  const isNews = ([field, value]) =>
    JSON.stringify(device[field]) !== JSON.stringify(value);
  return device && Object.entries(changes).some(isNews)
    ? putDevice(list, {...device, ...changes})
    : list;
};

/** Moves a device to `position`, from 0, among the devices of its group. */
export const reorderDevice = (list, id, position) => {
  const device = findDevice(list, id);
  if (!device) {
    return list;
  }
  const {devices} = deleteDevice(list, id);
  const next = devices.filter(({groupId}) => groupId === device.groupId)[
    Math.max(position, 0)
  ];
  devices.splice(next ? devices.indexOf(next) : devices.length, 0, device);
  return {...list, devices};
};
