// The `key=value` lines in which Dahua and Hanwha devices answer.

/** A Map in the order sent. Values may hold `=`; of a repeated key the last stands. */
export const readKeyValues = text => {
  const values = new Map();
  for (const line of text.split('\n')) {
    const at = line.indexOf('=');
    if (at > 0) {
      values.set(line.slice(0, at).trim(), line.slice(at + 1).trim());
    }
  }
  return values;
};

/**
 * Gathers numbered keys into `[number, Map of fields]` pairs, in numeric order.
 * `pattern` captures the number and then the field.
 */
export const readRows = (values, pattern) => {
  const rows = new Map();
  for (const [key, value] of values) {
    const match = pattern.exec(key);
    if (match) {
      const number = Number(match[1]);
      rows.set(number, (rows.get(number) ?? new Map()).set(match[2], value));
    }
  }
  return [...rows].sort(([a], [b]) => a - b);
};

export const isTrue = value => /^(true|1)$/i.test(value);

/** Keys go as they are, since devices do not decode the brackets in them. */
export const formatQuery = query =>
  Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => `${key}=${encodeURIComponent(value)}`)
    .join('&');
