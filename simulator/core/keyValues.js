// Replies made of `key=value` lines.

/** `indexed(key, index)` spells the key of a list's item. */
export const keyValueLines = (values, indexed, prefix = '', lines = []) => {
  for (const name of Object.keys(values)) {
    const value = values[name];
    const key = Array.isArray(values)
      ? indexed(prefix, name)
      : `${prefix}${prefix && '.'}${name}`;
    if (typeof value === 'object') {
      keyValueLines(value, indexed, key, lines);
    } else if (value !== undefined) {
      lines.push(`${key}=${value}`);
    }
  }
  return lines;
};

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
