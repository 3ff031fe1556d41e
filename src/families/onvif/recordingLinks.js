// Which channel each recording is of. The standard links them through recording
// jobs; where nothing tells, the link is assumed, and marked so.

const NUMBERED_CAMERA = /(?:channel|camera|\bch|\bcam)[ _=-]?(\d+)/i;

/** Adds `channel` (a number, where the device says) and `stream` to each recording. */
export const linkByJobs = (recordings, jobs, channels) => {
  const linked = recordings.map(recording => {
    const jobSources = jobs
      .filter(job => job.recording === recording.token)
      .map(job => job.source);
    const names = [...jobSources, ...recording.sources];
    const channel = names
      .map(name => channels.find(({tokens}) => tokens.includes(name)))
      .find(Boolean);
    const isSub =
      channel && !names.includes(channel.main) && names.includes(channel.sub);
    return {
      ...recording,
      channel: (channels.length === 1 ? channels[0] : channel)?.number,
      stream: isSub ? 'sub' : 'main',
      hasJob: jobSources.length > 0,
    };
  });
  // Where jobs name our channels, one that names another is of a camera that is not listed.
  return linked.some(({channel, hasJob}) => channel && hasJob)
    ? linked.filter(({channel, hasJob}) => channel || !hasJob)
    : linked;
};

/** The numbers in the sources' names, if each has one. Some count from 0. */
const byName = recordings => {
  const found = recordings.map(({sources}) =>
    Number(NUMBERED_CAMERA.exec(sources.join(' '))?.[1]),
  );
  const isTelling =
    found.every(Number.isInteger) &&
    (found.length === 1 || new Set(found).size > 1);
  return isTelling && found.map(number => number + Number(found.includes(0)));
};

/** As many recordings, or sources of them, as channels: they are taken to be in one order. */
const byOrder = keyOf => (recordings, numbers) => {
  const inDigitOrder = key => key.replace(/\d+/g, run => run.padStart(12, '0'));
  const listed = [
    ...new Set(recordings.map(each => inDigitOrder(keyOf(each)))),
  ];
  // Keys that differ only in their numbers are in that order, however they are listed.
  const isNumbered =
    new Set(listed.map(key => key.replace(/\d/g, ''))).size === 1;
  const keys = isNumbered ? [...listed].sort() : listed;
  return (
    keys.length === numbers.length &&
    recordings.map(each => numbers[keys.indexOf(inDigitOrder(keyOf(each)))])
  );
};

const GUESSES = [
  byName,
  byOrder(({token}) => token),
  byOrder(({sources}) => sources.join()),
];

/** Gives the recordings that have no channel to the channels that have none, as `isAssumed`. */
export const linkByGuess = (recordings, channels) => {
  const loose = recordings.filter(({channel}) => !channel);
  const numbers = channels
    .map(({number}) => number)
    .filter(number => !recordings.some(({channel}) => channel === number));
  const guessed = GUESSES.map(guess => guess(loose, numbers)).find(Boolean);
  return [
    ...recordings.filter(({channel}) => channel),
    ...loose
      .map((each, at) => ({...each, channel: guessed?.[at], isAssumed: true}))
      .filter(({channel}) => !channel || numbers.includes(channel)),
  ];
};
