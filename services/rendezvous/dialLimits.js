// How often a network may dial, and a serial number be dialled, in a minute.

const WINDOW_MS = 60_000;
export const DIALS_FROM_NETWORK = 120;
export const PASSWORD_DIALS_TO_SERIAL = 60;

/** Gives `mayDial(network, dial)`, which also counts the dial. */
export const createDialLimits = () => {
  const counts = new Map();
  let windowStart = 0;

  const spend = (key, limit) => {
    counts.set(key, (counts.get(key) ?? 0) + 1);
    return counts.get(key) <= limit;
  };

  return (network, {serial, pairId}) => {
    if (Math.abs(Date.now() - windowStart) > WINDOW_MS) {
      windowStart = Date.now();
      counts.clear();
    }
    // Paired phones share no count with password dials, or a guesser could shut them out.
    return pairId
      ? spend(`paired ${network}`, DIALS_FROM_NETWORK)
      : spend(`password ${network}`, DIALS_FROM_NETWORK) &&
          spend(`serial ${serial}`, PASSWORD_DIALS_TO_SERIAL);
  };
};
