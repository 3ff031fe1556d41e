// What the tiles of a page have to tell, each thing once.

/** Frames may flow well before the player has anything to show. */
export const isAwaitingPicture = ({state, hasPicture, stillUrl}) =>
  state === 'connecting' || (state === 'playing' && !hasPicture && !stillUrl);

/** `[[name, tiles]]`, for each name that `namesOf(tile)` lists. */
export const groupTiles = (tiles, namesOf) =>
  [...new Set(tiles.flatMap(namesOf))].map(name => [
    name,
    tiles.filter(tile => namesOf(tile).includes(name)),
  ]);

/** A gap in the footage is no fault. */
export const hasFault = ({failure}) =>
  Boolean(failure) && failure.code !== 'noRecording';

/** Notices are about the picture, so a tile that has failed has none. */
export const noticesOf = ({failure, notices}) => (!failure && notices) || [];
