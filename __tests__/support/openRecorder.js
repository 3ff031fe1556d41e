// A RecorderClient on real sockets against a simulator, with every frame that
// would reach a player kept for the test to read.
import assert from 'node:assert/strict';
import {simulatorConnection} from '../../desktop/demo.js';
import {createNodeEngine} from '../../desktop/nodeEngine.js';
import {nodeSockets} from '../../node/sockets.js';
import {readStamps} from '../../simulator/frameStamp.js';
import {startSimulator} from '../../simulator/index.js';
import {describeVideo} from '../../src/media/codecs/videoTrack.js';
import {proxySimulator} from './faultProxy.js';
import {until} from './until.js';

export const PASSWORD = 'correct horse';

const stampOf = frame =>
  frame.nals.filter(nal => nal.length < 100).flatMap(readStamps)[0];

const createWatchedMedia = (outputs, reportedSize) => ({
  openOutput: ({audio, onReady}) => {
    const output = {
      url: `output-${outputs.length}`,
      audio,
      pictures: [],
      sounds: 0,
    };
    outputs.push(output);
    const player = {
      write: frame => {
        if (frame.kind === 'audio') {
          output.sounds += 1;
          return;
        }
        const {timeMs: outputMs, durationMs, recordedAt, isHidden} = frame;
        const writtenAt = Date.now();
        output.pictures.push({
          ...stampOf(frame),
          outputMs,
          durationMs,
          recordedAt,
          isHidden,
          writtenAt,
        });
        if (output.pictures.length === 1) {
          const {width, height} = reportedSize ?? describeVideo(frame);
          queueMicrotask(() => onReady({url: output.url, width, height}));
        }
      },
      show: frames =>
        frames.forEach(frame =>
          player.write({...frame, isHidden: frame !== frames.at(-1)}),
        ),
      // The position of a player that is as far as it can be.
      recordedAt: () => output.pictures.at(-1).recordedAt,
      close: () => {},
    };
    return player;
  },
  openStill: () => {
    let count = 0;
    return {
      write: async jpeg => `still-${++count}-${jpeg.length}`,
      close: () => {},
    };
  },
  close: () => {},
});

/** The way to a simulator by host and port. A peer-to-peer one can take its place. */
const byAddress = async (t, options, simulator) => ({
  device: simulatorConnection(options, simulator),
});

/**
 * `options` are the simulator's, plus `device` (fields to change), `link`
 * (faults; see the proxy), `reach` (see `byAddress`), `connect: false`,
 * `reportedSize` (the picture size that the engine is told) and `format`
 * ('mp4' or 'hls': the real media server, in place of keeping the frames).
 */
export const openRecorder = async (t, settings) => {
  const {
    device: changes,
    link,
    reach = byAddress,
    connect = true,
    reportedSize,
    format,
    ...given
  } = settings;
  const options = {
    channels: 4,
    password: PASSWORD,
    tls: given.type === 'reolink',
    ...given,
  };
  const simulator = await startSimulator(options);
  const proxy = link && (await proxySimulator(simulator, link));
  const closeRecorder = () => {
    proxy?.close();
    return simulator.close();
  };
  const reaching = reach(t, options, proxy ?? simulator);
  // A simulator left listening would keep the failed test's process from ending.
  Promise.resolve(reaching).catch(closeRecorder);
  const {device, engineOptions} = await reaching;
  const outputs = [];
  const events = [];
  const dialled = [];
  const connectOnLoopback = target => {
    dialled.push(`${target.host}:${target.port}`);
    assert.equal(target.host, '127.0.0.1');
    return nodeSockets.connect(target);
  };
  const client = createNodeEngine({
    sockets: {...nodeSockets, connect: connectOnLoopback},
    ...(format
      ? {mediaOptions: {format}}
      : {createMedia: () => createWatchedMedia(outputs, reportedSize)}),
    ...engineOptions,
  }).createClient({channelCount: 4, trust: {}, ...device, ...changes});
  client.subscribe(event => events.push(event));
  t.after(async () => {
    await client.close();
    await closeRecorder();
  });

  // Whether a still comes before the first key frame is a matter of timing.
  const isFirstStill = ({state, stillUrl}) =>
    state === 'connecting' && stillUrl;
  const eventsOf = id =>
    events.filter(e => e.type === 'stream' && e.id === id && !isFirstStill(e));
  const tile = id => eventsOf(id).at(-1);
  // A busy machine is a slow link, whose notice comes and goes beside the same picture.
  const butForLag = ({notices, ...event}) =>
    JSON.stringify([event, notices.filter(name => name !== 'slowLink')]);
  const history = id =>
    eventsOf(id).filter(
      (event, index, all) =>
        index === 0 || butForLag(event) !== butForLag(all[index - 1]),
    );
  const outputsOf = id => {
    const urls = history(id).map(event => event.feed?.url);
    return outputs.filter(({url}) => urls.includes(url));
  };
  const pictures = id => outputsOf(id).flatMap(output => output.pictures);
  const seen = () => events.slice(-6).map(({info, ...event}) => event);

  return {
    client,
    simulator,
    proxy,
    recorder: simulator.recorder,
    info: connect && (await client.connect({password: options.password})),
    events,
    dialled,
    history,
    tile,
    outputsOf,
    pictures,
    until: (check, limitMs) => until(check, seen, limitMs),
    /** Waits until a stream has had `count` pictures, and gives them. */
    watch: (id, count = 5) =>
      until(() => pictures(id).length >= count && pictures(id), seen),
    play: async (
      timeMs,
      {direction = 'forward', speed = 1, channels = [1], ...rest} = {},
    ) =>
      (
        await client.playback(timeMs, direction, speed, {channels, ...rest})
      ).map(({streamId}) => streamId),
  };
};
