// RecorderClient's calls about recorded footage: search, playback and saving.
import {createSaves} from './export/saves.js';
import {createSlots} from './playback/slots.js';
import {createTransport} from './playback/transport.js';
import {createSearch} from './search/search.js';

/** `inUse` wraps a call that needs the recorder; `addStream(channel)` gives `{id, tile}`. */
export const createFootageCalls = ({
  emit,
  inUse,
  addStream,
  openFile,
  ...shared
}) => {
  const search = createSearch({...shared, emit});
  const services = {...shared, search, holdSlot: createSlots(shared.sources)};
  const transport = createTransport(services, {emit, addStream});
  const saves = createSaves(services, {emit, openFile});

  return {
    calls: {
      readClock: inUse(() => shared.session.clock()),
      prepareSearch: async channels => search.prepare(channels),
      searchDays: inUse(search.days),
      segments: inUse(search.segments),
      findEvent: inUse(search.findEvent),
      cancelSearches: async () => search.cancel(),

      playback: inUse(transport.play),
      pause: async () => transport.pause(),
      stepFrame: inUse(transport.stepFrame),
      scrub: inUse(transport.scrub),

      save: inUse(saves.save),
      cancelSave: saves.cancel,
    },

    /** The connection is about to be dropped. */
    cancel: search.cancel,
    /** Resolves once each save has kept what it has. */
    endSaves: saves.endAll,
    savesEnded: saves.allEnded,
    restart: transport.restart,
    closeTile: transport.closeTile,
    onPosition: transport.onPosition,
    onPlayerFailure: transport.onPlayerFailure,
  };
};
