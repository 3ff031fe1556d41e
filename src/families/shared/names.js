// Names in a JSON reply, which can be blank, padded or not text at all.

export const nameOf = value =>
  (typeof value === 'string' && value.trim()) || null;
