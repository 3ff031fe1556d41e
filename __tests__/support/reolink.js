// The Reolink driver against its simulator, on either of its protocols.
import {nodeSockets} from '../../node/sockets.js';
import {readStamps} from '../../simulator/frameStamp.js';
import {startSimulator} from '../../simulator/index.js';
import {createReolinkDriver} from '../../src/families/reolink/index.js';
import {AN_HOUR, MIDNIGHT} from './footage.js';
import {PASSWORD, loopbackContext} from './openDriver.js';
import {collectingSink} from './scriptedDevice.js';
import {until} from './until.js';

/** Simulator options for a device with nothing switched on but its port 9000. */
export const BAICHUAN_ONLY = {tls: false, quirks: {baichuan: 'only'}};
export const THE_DAY = {
  channel: 1,
  startMs: MIDNIGHT,
  endMs: MIDNIGHT + 86400000,
};

/** What the simulator stamped into each picture, and the time that the driver gave it. */
export const picturesIn = ({frames}) =>
  frames
    .filter(({nals}) => nals)
    .map(({nals, codec, recordedAt}) => ({
      ...nals.filter(nal => nal.length < 100).flatMap(readStamps)[0],
      codec,
      recordedAt,
    }));

export const firstPicture = sink => until(() => picturesIn(sink)[0]);

/** `options` are the simulator's, plus `connect: false` and `context({dial, ports})`, which gives fields to change. */
export const openReolink = async (t, quirks, settings = {}) => {
  const {context, connect = true, ...options} = settings;
  const simulator = await startSimulator({
    type: 'reolink',
    channels: 4,
    password: PASSWORD,
    ...AN_HOUR,
    ...options,
    quirks: {keyFrameOnOpen: true, ...quirks},
  });
  const {port, streamPort, mediaPort, recorder} = simulator;
  const ports = {control: port, stream: streamPort, media: mediaPort};
  const dial = (service, {signal} = {}) =>
    nodeSockets.connect({host: '127.0.0.1', port: ports[service], signal});
  const driver = createReolinkDriver(
    loopbackContext(
      {port, streamPort},
      {
        dial,
        login: {userId: 'admin', password: recorder.password},
        trust: {allowBasic: true},
        ...context?.({dial, ports}),
      },
    ),
  );
  t.after(() => driver.close().then(simulator.close));
  return {
    driver,
    simulator,
    recorder,
    facts: connect && {
      ...(await driver.connect({})),
      ...(await driver.describe({})),
    },

    live: async (channel, stream, call = 'openLive') => {
      const sink = collectingSink();
      const source = await driver[call]({channel, stream}, sink);
      return firstPicture(sink).finally(source.close);
    },

    play: async (fromMs, {channel = 1, stream = 'main'} = {}) => {
      const around = {channel, startMs: fromMs, endMs: fromMs + 1};
      const [segment] = await driver.segments(around);
      const request = {
        channel,
        stream,
        segment,
        fromMs,
        untilMs: segment.endMs,
      };
      const sink = collectingSink();
      return {...sink, source: await driver.openPlayback(request, sink)};
    },
  };
};
