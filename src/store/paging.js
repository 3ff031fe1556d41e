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

/** The recorder's stream for a device's stream type. */
export const streamKindFor = (streamType, layout) =>
  streamType === 'main' || (streamType === 'auto' && layout === 1)
    ? 'main'
    : 'sub';
