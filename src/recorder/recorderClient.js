// RecorderClient: everything the screens ask of one recorder. Arguments,
// results and events are plain data, so that the browser can reach it over RPC.
import {cancelled, ignore} from '../core/waiting.js';
import {createControlCalls} from './controlCalls.js';
import {createFootageCalls} from './footageCalls.js';
import {untilFirstPicture} from './live/firstPicture.js';
import {createLive} from './live/index.js';
import {createStillCalls} from './live/stillCalls.js';
import {createPtzQueue} from './ptzQueue.js';
import {forgetStreamPort} from './session/outage.js';
import {createSession} from './session/session.js';
import {createSources} from './session/sources.js';
import {createTile} from './tile.js';

// How long a closed screen's client goes on trying to stop a camera.
const LAST_STOP_MS = 15000;

export const createRecorderClient = ({
  media,
  openFile,
  memory = {},
  ...sessionOptions
}) => {
  const {timers} = sessionOptions;
  const listeners = new Set();
  const emit = event => listeners.forEach(listener => listener(event));
  const session = createSession({...sessionOptions, memory, emit});
  const sources = createSources(session, timers);
  const ptz = createPtzQueue({session, timers});
  const services = {session, sources, media, timers};
  const startLive = createLive(services);
  const streams = new Map();
  let lastStreamId = 0;
  let isSuspended = false;
  let closing = null;

  /** For a call that needs the recorder. */
  const inUse =
    call =>
    async (...args) => {
      if (closing) {
        throw cancelled();
      }
      isSuspended = false;
      return call(...args);
    };

  const addStream = channel => {
    const id = ++lastStreamId;
    const stream = {id, tile: createTile({id, channel, media, emit})};
    streams.set(id, stream);
    return stream;
  };

  const footage = createFootageCalls({
    ...services,
    emit,
    inUse,
    addStream,
    openFile,
  });

  const closeStream = async id => {
    const stream = streams.get(id);
    if (stream) {
      streams.delete(id);
      session.expectBurst();
      stream.live?.stop();
      footage.closeTile(stream.tile);
      stream.tile.closeOutput();
    }
  };

  const restartStreams = () => {
    streams.forEach(stream => stream.live?.restart());
    footage.restart();
  };

  /** Ends all tiles and searches, and gives cameras and slots back before the logout. */
  const windDown = async (stopping, saving) => {
    [...streams.keys()].forEach(closeStream);
    footage.cancel();
    media.close();
    await saving;
    await Promise.all([stopping, sources.released()]);
  };

  const subscribe = listener => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };

  return {
    subscribe,

    connect: inUse((userRequest = {}) => {
      const connecting = session.connect(userRequest);
      ptz.stopAll();
      restartStreams();
      return connecting;
    }),

    prepareLive: async () =>
      session.liveOnLogin(() => untilFirstPicture(subscribe, timers)),
    liveStream: inUse((channel, kind, {audio = false, adapts = false} = {}) => {
      if ([...streams.values()].some(({tile}) => tile.status().feed)) {
        session.expectBurst();
      }
      const stream = addStream(channel);
      stream.live = startLive({tile: stream.tile, stream: kind, audio, adapts});
      return stream.id;
    }),
    closeStream,
    playerUrl: inUse(() => media.playerUrl()),
    ...createStillCalls({
      ...services,
      inUse,
      liveOf: id => streams.get(id)?.live,
    }),

    ...footage.calls,

    reportPosition: async (id, position) =>
      footage.onPosition(streams.get(id)?.tile, position),

    reportPlayerFailure: async (id, reason) => {
      const stream = streams.get(id);
      stream?.live?.onPlayerFailure(reason);
      footage.onPlayerFailure(stream?.tile, reason);
    },

    ...createControlCalls({session, ptz, inUse}),

    suspend: async () => {
      isSuspended = true;
      // A save goes on for as long as the phone lets it, and again on return.
      await windDown(ptz.stopAll(), footage.savesEnded());
      // The app may be back already, with new work on this connection.
      if (isSuspended) {
        await session.rest();
      }
    },

    reconnect: async () => {
      footage.cancel();
      forgetStreamPort(memory);
      session.drop(sources.released());
      ptz.stopAll();
      restartStreams();
      // In the background, the next call logs in.
      if (!isSuspended) {
        // The tiles tell of a failure.
        await session.connection().catch(ignore);
      }
    },

    close: () => {
      listeners.clear();
      closing ??= windDown(
        timers.settledWithin(ptz.stopAll(), LAST_STOP_MS),
        footage.endSaves(),
      )
        .then(ptz.close)
        .then(session.close);
      return closing;
    },
  };
};
