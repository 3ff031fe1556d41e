// RecorderClient: everything the screens ask of one recorder. Arguments,
// results and events are plain data, so that the browser can reach it over RPC.
import {cancelled, ignore} from '../core/waiting.js';
import {createFootageCalls} from './footageCalls.js';
import {startLiveStream} from './live/liveStream.js';
import {createPtzQueue} from './ptzQueue.js';
import {createSession} from './session/session.js';
import {createSources} from './session/sources.js';
import {createTile} from './tile.js';

export const createRecorderClient = ({media, ...sessionOptions}) => {
  const {timers} = sessionOptions;
  const listeners = new Set();
  const emit = event => listeners.forEach(listener => listener(event));
  const session = createSession({...sessionOptions, emit});
  const sources = createSources(session, timers);
  const ptz = createPtzQueue(session);
  const services = {session, sources, media, timers};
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

  const footage = createFootageCalls({...services, emit, inUse, addStream});

  const closeStream = async id => {
    const stream = streams.get(id);
    if (stream) {
      streams.delete(id);
      stream.live?.stop();
      footage.closeTile(stream.tile);
      stream.tile.closeOutput();
    }
  };

  const restartStreams = () => {
    streams.forEach(stream => stream.live?.restart());
    footage.restart();
  };

  /** Ends all that is open, and gives cameras and slots back before the logout. */
  const windDown = async () => {
    [...streams.keys()].forEach(closeStream);
    footage.cancel();
    media.close();
    await Promise.all([ptz.stopAll(), sources.released()]);
  };

  const readAlarms = async () => {
    const {alarmOutputCount} = (await session.connection()).info();
    return alarmOutputCount > 0 ? session.call('readAlarms') : [];
  };

  return {
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    connect: inUse((userRequest = {}) => {
      const connecting = session.connect(userRequest);
      restartStreams();
      return connecting;
    }),

    liveStream: inUse((channel, streamKind, {audio = false} = {}) => {
      const stream = addStream(channel);
      const {tile} = stream;
      stream.live = startLiveStream({
        ...services,
        tile,
        stream: streamKind,
        audio,
      });
      return stream.id;
    }),
    closeStream,

    ...footage.calls,

    reportPosition: async (id, seconds) =>
      footage.onPosition(streams.get(id)?.tile, seconds),

    reportPlayerFailure: async (id, reason) => {
      const stream = streams.get(id);
      stream?.live?.onPlayerFailure(reason);
      footage.onPlayerFailure(stream?.tile, reason);
    },

    ptz: ptz.send,
    readAlarms: inUse(readAlarms),
    setAlarm: inUse(async (index, on) => {
      await session.call('setAlarm', index, on);
      return readAlarms();
    }),

    suspend: async () => {
      isSuspended = true;
      await windDown();
      // The app may be back already, with new work on this connection.
      if (isSuspended) {
        await session.rest();
      }
    },

    reconnect: async () => {
      footage.cancel();
      session.drop(sources.released());
      ptz.stopAll();
      restartStreams();
      // In the background, the next call logs in.
      if (!isSuspended) {
        await session.connection().catch(ignore);
      }
    },

    close: () => {
      listeners.clear();
      closing ??= windDown().then(session.close);
      return closing;
    },
  };
};
