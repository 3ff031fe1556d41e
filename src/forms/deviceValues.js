// Between a device and the text in its form.
import {maskedPaths} from '../credentials/pathPassword.js';
import {sameTarget} from '../credentials/target.js';
import {
  formatAddress,
  parseCount,
  parsePort,
  parseSerial,
  splitAddress,
} from '../devices/address.js';
import {GENERAL_GROUP_ID, namesInGroup} from '../devices/listEdits.js';
import {createNamer, nameKey, parseName} from '../devices/names.js';
import {
  MAX_CHANNELS,
  OPTIONAL_FIELDS,
  readConnection,
} from '../devices/rules.js';
import {FAMILIES} from '../families/index.js';

const FIRST_TYPE = Object.keys(FAMILIES)[0];
const HTTPS_PORT = 443;

const text = value => String(value ?? '');

const defaultsOf = type => ({
  port: text(FAMILIES[type].defaultPort),
  tls: Boolean(FAMILIES[type].defaultTls),
});

// The rendezvous has fields of its own, so that a change of method never turns
// a recorder's address into one.
const connectionValues = device => {
  const address = {host: text(device.host), port: text(device.port)};
  const bySerial = device.connectionMethod === 'p2p';
  return {
    type: device.type,
    connectionMethod: device.connectionMethod,
    ...(bySerial ? {host: '', port: defaultsOf(device.type).port} : address),
    rendezvousHost: bySerial ? address.host : '',
    rendezvousPort: bySerial ? address.port : '',
    serialNumber: text(device.serialNumber),
    userId: device.userId,
    ...Object.fromEntries(
      Object.keys(OPTIONAL_FIELDS).map(field => [field, text(device[field])]),
    ),
    tls: Boolean(device.tls),
  };
};

const NEW_DEVICE = {
  name: '',
  groupId: GENERAL_GROUP_ID,
  type: FIRST_TYPE,
  connectionMethod: 'ipPort',
  ...defaultsOf(FIRST_TYPE),
  userId: 'admin',
  streamType: 'auto',
  channelCount: 1,
};

/** `password` is only ever what was typed; `keepsPassword` stands for a saved one. */
export const valuesOf = (device = NEW_DEVICE) => ({
  name: device.name,
  scannedName: '',
  groupId: device.groupId,
  ...connectionValues(device),
  password: '',
  keepsPassword: Boolean(device.passwordRef),
  streamType: device.streamType,
  channelCount: text(device.channelCount),
});

const isSameRecorder = (one, other) =>
  one.type === other.type && formatAddress(one) === formatAddress(other);

/** A code of a recorder among `known` leaves alone the fields that it does not set. */
const connectionIn = (code, known) => {
  const same = known.find(one => one && isSameRecorder(one, code));
  if (same) {
    const given = Object.entries(code).filter(([, value]) => value);
    // A key belongs to the server that it came with.
    const server = code.host && {serverKey: code.serverKey};
    return {...same, ...Object.fromEntries(given), ...server};
  }
  // A code with only the basic fields cannot say that its port speaks TLS.
  const isHttps =
    code.connectionMethod === 'ipPort' && code.port === HTTPS_PORT;
  return {...code, tls: code.tls || isHttps};
};

// The functions below whose names begin with `after` give the values that change.

/** A password, typed or `saved`, stays only if the code leads where it did. */
export const afterScan = (code, values, saved) => {
  const shown = readConnectionValues(values).value;
  const connection = connectionIn(code, [shown, saved]);
  const leadsTo = device => Boolean(device) && sameTarget(device, connection);
  const name = text(code.name);
  const isNameTyped = !['', values.scannedName].includes(values.name.trim());
  return {
    ...connectionValues(connection),
    ...(!isNameTyped && {name, scannedName: name}),
    ...(code.channelCount && {channelCount: text(code.channelCount)}),
    ...(!leadsTo(shown) && {
      password: '',
      keepsPassword: leadsTo(saved) && Boolean(saved.passwordRef),
    }),
  };
};

/** A sticker has no address, so the device goes by its serial number until it is found. */
export const afterSticker = ({serialNumber, type}, values, saved) => {
  if (parseSerial(values.serialNumber) === serialNumber) {
    return {};
  }
  const code = {
    type: type ?? (FAMILIES[values.type].p2p ? values.type : FIRST_TYPE),
    connectionMethod: 'p2p',
    serialNumber,
    userId: values.userId,
  };
  const {rendezvousHost, rendezvousPort, serverKey, ...changes} = afterScan(
    code,
    values,
    saved,
  );
  return changes;
};

/** For a recorder that was found nearby. It is called `label`, unless a name was typed. */
export const afterFinding = ({label, ...found}, values, {saved, list}) => {
  const {type, host, port, tls} = found;
  const code = {
    type,
    host,
    port,
    tls,
    connectionMethod: 'ipPort',
    serialNumber: parseSerial(found.serialNumber),
    userId: values.userId || NEW_DEVICE.userId,
    name: createNamer(namesInGroup(list, values.groupId, saved?.id))(label),
  };
  return afterScan(code, values, saved);
};

/** For another type or port that Test found on the same host. */
export const afterOffer = ({type, port, tls}) => ({
  type,
  port: text(port),
  tls,
});

export const afterTypeChange = (values, type) => ({
  type,
  // TLS that came with the old type was never the user's choice.
  ...(defaultsOf(values.type).tls && type !== values.type && {tls: false}),
  ...(['', defaultsOf(values.type).port].includes(values.port) &&
    defaultsOf(type)),
  ...(!FAMILIES[type].p2p && {connectionMethod: 'ipPort'}),
});

/** Spreads a URL or `host:port` in `field` over the fields that it names. */
export const afterAddress = (field, typed) => {
  const address = splitAddress(typed);
  if (!address) {
    return {[field]: typed};
  }
  const {host, port, scheme, userId, password} = address;
  const {mainPath: path = text(address.path)} = maskedPaths(
    {mainPath: address.path, userId: text(userId)},
    password,
  );
  if (field === 'subPath') {
    return {subPath: path};
  }
  if (field === 'rendezvousHost') {
    return {rendezvousHost: host, ...(port && {rendezvousPort: text(port)})};
  }
  return {
    host,
    ...(port && {port: text(port)}),
    ...(scheme && {tls: scheme.endsWith('s')}),
    ...(scheme?.startsWith('rtsp') && {type: 'rtsp', mainPath: path}),
    ...(userId && {userId}),
    ...(password && {password}),
  };
};

// A field that the form hides must not be able to stop a save.
const readConnectionValues = values => {
  const shown = {
    ...values,
    ...(values.type === 'rtsp' && {streamPort: parsePort(values.streamPort)}),
  };
  if (values.connectionMethod === 'ipPort') {
    // A serial number that was saved or scanned stays, for Merge to match on.
    return readConnection({
      ...shown,
      serialNumber: parseSerial(values.serialNumber),
    });
  }
  const {value, errors} = readConnection({
    ...shown,
    host: values.rendezvousHost,
    port: values.rendezvousPort,
  });
  const {host: rendezvousHost, port: rendezvousPort, ...others} = errors ?? {};
  return {value, errors: {...others, rendezvousHost, rendezvousPort}};
};

/** `{fields, errors}` as a reader of src/devices/rules.js gives, for device `id`. */
export const readValues = (values, list, id) => {
  const connection = readConnectionValues(values);
  const errors = {...connection.errors};
  if (errors.host && values.host.includes('@')) {
    errors.host = 'hostLogin';
  }

  const otherNames = namesInGroup(list, values.groupId, id);
  const isUnnamed = values.name.trim() === '';
  const name = parseName(values.name);
  if (!isUnnamed && !name) {
    errors.name = 'name';
  } else if (name && otherNames.map(nameKey).includes(nameKey(name))) {
    errors.name = 'nameTaken';
  }

  const channelCount = parseCount(values.channelCount, MAX_CHANNELS);
  if (!channelCount) {
    errors.channelCount = 'channelCount';
  }
  for (const field in maskedPaths(connection.value ?? {}, values.password)) {
    errors[field] = 'pathPassword';
  }

  if (Object.values(errors).some(Boolean)) {
    return {fields: null, errors};
  }
  const {connectionMethod, host, serialNumber} = connection.value;
  const address = connectionMethod === 'p2p' ? serialNumber : host;
  const fields = {
    ...(id && {id}),
    name: name ?? createNamer(otherNames)(address),
    groupId: values.groupId,
    ...connection.value,
    streamType: values.streamType,
    channelCount,
  };
  return {fields, errors: {}};
};
