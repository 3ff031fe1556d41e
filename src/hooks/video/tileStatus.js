// What a tile says and offers for each cause of failure.

const LOGIN_CODES = ['authFailed', 'lockedOut', 'passwordNeeded'];

// Trying a refused password again would bring a lock-out nearer.
const REMEDIES = {
  authFailed: ['edit'],
  lockedOut: ['retry', 'edit'],
  wrongType: ['edit'],
  badInput: ['edit'],
  streamPortClosed: ['edit'],
  unsupportedCodec: [],
  noDecoder: [],
  noRecording: [],
};

export const remediesFor = ({code}) => REMEDIES[code] ?? ['retry'];

/** The state of every tile while the recorder itself cannot be used. */
export const stateForRecorderFailure = ({code}) =>
  LOGIN_CODES.includes(code) ? 'authFailed' : 'offline';

/** Frames may flow well before the player has anything to show. */
export const isAwaitingPicture = ({state, hasPicture, stillUrl}) =>
  state === 'connecting' || (state === 'playing' && !hasPicture && !stillUrl);

/** One entry a cause, with the channels that share it. A gap in the footage is no fault. */
export const groupFailures = (tiles, textOf) => {
  const groups = new Map();
  for (const {channel, failure} of tiles) {
    if (failure && failure.code !== 'noRecording') {
      const cause = textOf(failure);
      const group = groups.get(cause) ?? {cause, failure, channels: []};
      group.channels.push(channel);
      groups.set(cause, group);
    }
  }
  return [...groups.values()];
};
