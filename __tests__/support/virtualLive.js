// The real RecorderClient on a recorder in virtual time, with what each tile shows.
import {createRecorderClient} from '../../src/recorder/recorderClient.js';
import {createVirtualRecorder, PASSWORD} from './virtualRecorder.js';
import {createVirtualTimers} from './virtualTimers.js';

export const channelsUpTo = (last, first = 1) =>
  Array.from({length: last - first + 1}, (_, index) => first + index);

/** `settings` are the recorder's, plus `seed` and `connect: false`. */
export const openVirtualLive = async ({
  seed,
  connect = true,
  ...settings
} = {}) => {
  const timers = createVirtualTimers({seed});
  const {recorder, route, family, stop} = createVirtualRecorder(
    timers,
    settings,
  );
  const events = [];
  const tiles = new Map();
  const newestAt = new Map();

  const publish = picture => {
    const url = `url-${newestAt.size}`;
    newestAt.set(url, picture);
    return url;
  };
  const close = () => {};
  const media = {
    openOutput: ({onReady}) => {
      const url = publish(null);
      queueMicrotask(() => onReady({url}));
      return {write: frame => newestAt.set(url, frame), close};
    },
    openStill: () => ({write: async jpeg => publish(jpeg), close}),
    close,
  };

  const client = createRecorderClient({
    device: {connectionMethod: 'ipPort', host: 'recorder.invalid', port: 80},
    family,
    timers,
    media,
    readPassword: async () => PASSWORD,
    openRoute: () => route,
  });
  client.subscribe(event => {
    events.push({...event, at: timers.steadyNow()});
    tiles.set(event.id, event);
  });

  const tile = id => tiles.get(id);
  /** `{stream, takenAt}` of the picture on show, if there is one. */
  const picture = id => newestAt.get(tile(id).feed?.url ?? tile(id).stillUrl);

  return {
    timers,
    client,
    recorder,
    events,
    info: connect && (await timers.resultOf(client.connect())),
    tile,
    picture,
    stopRecorder: stop,
    ageOf: id =>
      timers.steadyNow() +
      recorder.roundTripMs / 2 -
      (picture(id)?.takenAt ?? -Infinity),
    history: id => events.filter(event => event.id === id),
    callsOf: name => recorder.calls.filter(call => call.name === name),
    openTiles: (channels, stream = 'sub', options = {}) =>
      Promise.all(
        channels.map(each => client.liveStream(each, stream, options)),
      ),

    /** Moves time on until `isDone()`, and fails if that takes over `withinMs`. */
    until: async (isDone, withinMs = 30000) => {
      if (!(await timers.advance(withinMs, isDone))) {
        const last = JSON.stringify(events.at(-1));
        throw new Error(`Not within ${withinMs} ms: ${isDone}\nLast: ${last}`);
      }
    },
  };
};
