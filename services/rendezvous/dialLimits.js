// How often a network may dial, and a serial number be dialled, in a minute.

const WINDOW_MS = 60_000;
export const DIALS_FROM_NETWORK = 120;
export const PASSWORD_DIALS_TO_SERIAL = 60;

/** Gives `mayDial(network, {serial, pairId, isOnline})`, which also counts the dial. */
export const createDialLimits = timers => {
  const counts = new Map();
  const askedFor = new Set();
  let windowStart = timers.steadyNow();

  const spend = (key, limit) => {
    counts.set(key, (counts.get(key) ?? 0) + 1);
    return counts.get(key) <= limit;
  };

  // Waiting for a link is free; trying one serial number after another is not.
  const mayAskFor = (network, serial) => {
    const question = `${network} ${serial}`;
    if (
      !askedFor.has(question) &&
      spend(`absent ${network}`, DIALS_FROM_NETWORK)
    ) {
      askedFor.add(question);
    }
    return askedFor.has(question);
  };

  return (network, {serial, pairId, isOnline}) => {
    if (timers.steadyNow() - windowStart > WINDOW_MS) {
      windowStart = timers.steadyNow();
      counts.clear();
      askedFor.clear();
    }
    if (!isOnline) {
      return mayAskFor(network, serial);
    }
    // Else a refusal would itself tell a scanner that the serial number is not online.
    if (counts.get(`absent ${network}`) >= DIALS_FROM_NETWORK) {
      return false;
    }
    // Paired phones share no count with password dials, or a guesser could shut them out.
    return pairId
      ? spend(`paired ${network}`, DIALS_FROM_NETWORK)
      : spend(`password ${network}`, DIALS_FROM_NETWORK) &&
          spend(`serial ${serial}`, PASSWORD_DIALS_TO_SERIAL);
  };
};
