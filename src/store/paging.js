// Splits a recorder's channel list into pages. A layout is its number of tiles.

export const LIVE_LAYOUTS = [1, 4, 9, 16];
export const PLAYBACK_LAYOUTS = [1, 4, 9];

export const pageCount = (channelCount, layout) =>
  Math.max(1, Math.ceil(channelCount / layout));

export const clampPage = (page, channelCount, layout) =>
  Math.max(0, Math.min(page, pageCount(channelCount, layout) - 1));

export const channelsOnPage = (channels, layout, page) =>
  channels.slice(page * layout, (page + 1) * layout);

/** The page of `nextLayout` that holds the first channel of this page. */
export const pageAfterLayoutChange = (page, layout, nextLayout) =>
  Math.floor((page * layout) / nextLayout);

/** Where tile `slot` lies in a grid. Edges are whole points, so no seam shows. */
export const slotFrame = (slot, layout, {width, height}) => {
  const side = Math.sqrt(layout);
  const edge = (step, length) => Math.round((step * length) / side);
  const column = slot % side;
  const row = Math.floor(slot / side);
  const left = edge(column, width);
  const top = edge(row, height);
  return {
    left,
    top,
    width: edge(column + 1, width) - left,
    height: edge(row + 1, height) - top,
  };
};

export const slotAt = ({x, y}, layout, {width, height}) => {
  const side = Math.sqrt(layout);
  const step = (offset, length) =>
    Math.max(0, Math.min(side - 1, Math.floor((offset * side) / length)));
  return step(y, height) * side + step(x, width);
};

/** The recorder's stream for a device's stream type. */
export const streamKindFor = (streamType, layout) =>
  streamType === 'main' || (streamType === 'auto' && layout === 1)
    ? 'main'
    : 'sub';
