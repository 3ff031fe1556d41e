// Replies made of `key=value` lines.

/** `indexed(key, index)` spells the key of a list's item. */
export const keyValueLines = (values, indexed, prefix = '') =>
  Object.entries(values).flatMap(([name, value]) => {
    const key = Array.isArray(values)
      ? indexed(prefix, name)
      : [prefix, name].filter(Boolean).join('.');
    if (value === undefined) {
      return [];
    }
    return typeof value === 'object'
      ? keyValueLines(value, indexed, key)
      : `${key}=${value}`;
  });

export const textReply = (lines, status = 200) => ({
  status,
  body: lines.map(line => `${line}\r\n`).join(''),
});

/** A list with each channel's `describe(channel)` at its number less one, and holes between. */
export const byChannelIndex = (channels, describe) => {
  const list = [];
  for (const channel of channels) {
    list[channel.number - 1] = describe(channel);
  }
  return list;
};
