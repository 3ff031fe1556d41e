// Asks each channel whether it can move.
import {orElse} from './webApi.js';

/** One at a time, so that the first picture and the timeline do not queue behind these. */
export const markPtzChannels = async (channels, hasPtz) => {
  const marked = [];
  for (const channel of channels) {
    const ptz = await hasPtz(channel.number).catch(orElse(false));
    marked.push({...channel, ptz});
  }
  return marked;
};
