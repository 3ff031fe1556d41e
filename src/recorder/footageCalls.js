// RecorderClient's calls about recorded footage: search and playback.
import {startPlayback} from './playback/playback.js';
import {createSearch} from './search/search.js';

/** `inUse` wraps a call that needs the recorder; `addStream(channel)` gives `{id, tile}`. */
export const createFootageCalls = ({emit, inUse, addStream, ...shared}) => {
  const search = createSearch({...shared, emit});
  const services = {...shared, search};
  let playback = null;

  const calls = {
    prepareSearch: async channels => search.prepare(channels),
    searchDays: inUse(search.days),
    segments: inUse(search.segments),
    cancelSearches: async () => search.cancel(),

    playback: inUse((timeMs, direction, speed, {channels, ...options}) => {
      const reverse = direction === 'reverse';
      playback?.stop();
      const opened = channels.map(addStream);
      playback = startPlayback(services, {
        ...options,
        tiles: opened.map(({tile}) => tile),
        timeMs,
        reverse,
        speed,
        emit,
      });
      return opened.map(({id, tile}) => ({
        channel: tile.channel,
        streamId: id,
      }));
    }),

    pause: async () => {
      playback?.pause();
      return playback?.time() ?? null;
    },
  };

  return {
    calls,
    /** The connection is about to be dropped. */
    cancel: search.cancel,
    restart: () => playback?.restart(),
    closeTile: tile => playback?.closeTile(tile),
    onPosition: (tile, seconds) => playback?.onPosition(tile, seconds),
    onPlayerFailure: (tile, reason) => playback?.onPlayerFailure(tile, reason),
  };
};
