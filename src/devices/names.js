// Names of devices and groups: trimmed, NFC, counted in characters, and
// compared without case.

const MAX_NAME_LENGTH = 40;

// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTER = /[\u0000-\u001f\u007f-\u009f\u2028\u2029]/;

export const hasControlCharacter = text => CONTROL_CHARACTER.test(text);

// Splitting into characters is slow in Hermes, and only a long text needs it.
const cut = (text, length) =>
  text.length <= length ? text : Array.from(text).slice(0, length).join('');

/** The name as it is stored, or null if it is not 1 to 40 characters on a line. */
export const parseName = text => {
  const name = typeof text === 'string' ? text.trim().normalize('NFC') : '';
  return name !== '' &&
    cut(name, MAX_NAME_LENGTH) === name &&
    !hasControlCharacter(name)
    ? name
    : null;
};

/** Equal for two stored names that count as the same. */
export const nameKey = name => name.toLowerCase();

/** The default group's stored name, and its label in each of the app's languages. */
export const GENERAL_NAMES = ['General', '일반', '一般'];

export const groupKey = name =>
  nameKey(GENERAL_NAMES.includes(name) ? GENERAL_NAMES[0] : name);

export const withSuffix = (name, suffix) =>
  cut(name, MAX_NAME_LENGTH - suffix.length).trimEnd() + suffix;

/**
 * Gives a function that takes a wanted name and returns it, or "name (2)",
 * "name (3)" and so on if it is among `names` or was returned before.
 */
export const createNamer = names => {
  const taken = new Set(names.map(nameKey));
  // Where counting stopped, so that a thousand equal names take linear time.
  const nextNumber = new Map();
  return wanted => {
    let name = withSuffix(wanted, '');
    let number = nextNumber.get(nameKey(wanted)) ?? 2;
    while (taken.has(nameKey(name))) {
      name = withSuffix(wanted, ` (${number++})`);
    }
    nextNumber.set(nameKey(wanted), number);
    taken.add(nameKey(name));
    return name;
  };
};
