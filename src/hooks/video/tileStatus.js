// What a tile says for each cause of failure.
import {needsUser} from '../../core/failures.js';

/** The state of every tile while the recorder itself cannot be used. */
export const stateForRecorderFailure = failure =>
  needsUser(failure) ? 'authFailed' : 'offline';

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
