// The JSON in a recorder's QR code. It never carries a password.
import {parseName} from './names.js';
import {connectionOf, readConnection, typedChannelCount} from './rules.js';

// A code is whole without these, so one that is not valid is only left out.
const extrasOf = (source, type) => {
  const name = parseName(source.name);
  const channelCount = typedChannelCount({...source, type});
  return {...(name && {name}), ...(channelCount > 1 && {channelCount})};
};

/**
 * The code's connection fields, and its `name` and `channelCount` if it has
 * them; null if it is not a recorder code.
 */
export const readQrPayload = text => {
  try {
    // trim() also drops the byte-order mark that some generators put first.
    const raw = JSON.parse(text.trim());
    const {value} = readConnection(raw);
    return value && {...value, ...extrasOf(raw, value.type)};
  } catch {
    return null;
  }
};

const escapeUnit = unit =>
  `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** ASCII only, since scanners guess differently at a code's character set. */
export const writeQrPayload = device =>
  JSON.stringify(
    {...connectionOf(device), ...extrasOf(device, device.type)},
    (field, value) => value ?? undefined,
  ).replace(/[^ -~]/g, escapeUnit);
