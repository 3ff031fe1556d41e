// Lays a page's tiles out in the room there is, so that their pictures are as large as can be.

const WIDE = 16 / 9;
const TALL = 4 / 3;
// For less than this, the familiar square of tiles stays.
const WORTHWHILE_GAIN = 1.15;
const SHORTEST_UNDER_NAME = 96;
// Small pictures give up this share of their height to have their names below.
const SHARE_FOR_NAME = 0.1;
export const NAME_HEIGHT = 18;

/**
 * @typedef {object} Tiling
 * @property {{left, top, width, height}[]} frames In whole points, so that no seam shows.
 * @property {'below' | 'over' | 'number'} naming Names go below the pictures where there
 *   is height to spare. On a picture that a name would hide, only the number goes.
 */

const widePictureWidth = (layout, columns, {width, height}) =>
  Math.min(width / columns, (height / Math.ceil(layout / columns)) * WIDE);

const chooseColumns = (layout, size) => {
  let best = Math.sqrt(layout);
  for (let columns = best - 1; columns > 0; columns -= 1) {
    const needed = widePictureWidth(layout, best, size) * WORTHWHILE_GAIN;
    best = widePictureWidth(layout, columns, size) > needed ? columns : best;
  }
  return best;
};

const chooseNaming = (pictureHeight, rowRoom) => {
  const isSmall = pictureHeight < SHORTEST_UNDER_NAME;
  const kept = pictureHeight * (isSmall ? 1 - SHARE_FOR_NAME : 1);
  if (kept + NAME_HEIGHT <= rowRoom) {
    return 'below';
  }
  return isSmall ? 'number' : 'over';
};

const nameRoomFor = naming => (naming === 'below' ? NAME_HEIGHT : 0);

/**
 * A single tile takes all the room, which its picture fills when zoomed.
 * `aspect` is the width over the height of the page's tallest picture, where known.
 * @returns {Tiling}
 */
export const layOutTiles = (layout, size, aspect) => {
  if (layout === 1) {
    return {frames: [{left: 0, top: 0, ...size}], naming: 'over'};
  }
  const columns = chooseColumns(layout, size);
  const rows = Math.ceil(layout / columns);
  const rowRoom = size.height / rows;
  const widest = widePictureWidth(layout, columns, size);
  const naming = chooseNaming(widest / WIDE, rowRoom);
  const nameRoom = nameRoomFor(naming);
  const width = Math.min(widest, (rowRoom - nameRoom) * WIDE);
  const shape = Math.max(TALL, Math.min(aspect ?? WIDE, WIDE));
  const height = Math.min(rowRoom - nameRoom, width / shape);
  // Spare height goes under a name, so that it is read with the picture above.
  const pitch = Math.min(rowRoom, height + nameRoom * 1.6);

  const frames = Array.from({length: layout}, (_, slot) => {
    const x = size.width / 2 + ((slot % columns) - columns / 2) * width;
    const y = size.height / 2 + (Math.floor(slot / columns) - rows / 2) * pitch;
    const [left, top] = [Math.round(x), Math.round(y)];
    return {
      left,
      top,
      width: Math.round(x + width) - left,
      height: Math.round(y + height) - top,
    };
  });
  return {frames, naming};
};

/** -1 beside the tiles. */
export const slotAt = ({x, y}, {frames, naming}) => {
  const nameRoom = nameRoomFor(naming);
  return frames.findIndex(
    ({left, top, width, height}) =>
      x >= left && x < left + width && y >= top && y < top + height + nameRoom,
  );
};
