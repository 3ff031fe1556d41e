// Sixteen tiles through many page, layout and seek changes, with players reading
// the real loopback server. Run with --expose-gc, in a process of its own, so
// that what is left in the process is the engine's.
import {get} from 'node:http';
import {setTimeout as sleep} from 'node:timers/promises';
import {simulatorConnection} from '../../desktop/demo.js';
import {createNodeEngine} from '../../desktop/nodeEngine.js';
import {until} from './until.js';

const LAYOUTS = [16, 4, 16, 9, 16, 1];
const SEEK_RANGE_MS = 90 * 60000;
const SETTLE_MS = 1500;

const resources = () =>
  process.getActiveResourcesInfo().filter(name => /TCP|Timeout/.test(name));

const memoryBytes = async () => {
  global.gc();
  await sleep(50);
  global.gc();
  const {heapUsed, arrayBuffers} = process.memoryUsage();
  return heapUsed + arrayBuffers;
};

const soak = async ({type, port, streamPort, password, changes, seconds}) => {
  const client = createNodeEngine().createClient({
    ...simulatorConnection({type, tls: type === 'reolink'}, {port, streamPort}),
    channelCount: 16,
  });
  let playedBytes = 0;
  client.subscribe(({feed}) => {
    if (feed) {
      get(feed.url, {agent: false}, response =>
        response
          .on('data', chunk => (playedBytes += chunk.length))
          .on('error', () => {}),
      ).on('error', () => {});
    }
  });
  const {supportsPlayback} = await client.connect({password});

  const show = async change => {
    const tiles = LAYOUTS[change % LAYOUTS.length];
    const channels = Array.from(
      {length: tiles},
      (_, i) => ((change * tiles + i) % 16) + 1,
    );
    if (supportsPlayback && tiles < 16 && change % 4 === 1) {
      const timeMs = Date.now() - 600000 - ((change * 7919000) % SEEK_RANGE_MS);
      const streams = await client.playback(
        timeMs,
        'forward',
        2 ** (change % 3),
        {channels},
      );
      return streams.map(({streamId}) => streamId);
    }
    return Promise.all(
      channels.map(c => client.liveStream(c, tiles > 1 ? 'sub' : 'main')),
    );
  };

  const memory = [];
  for (let change = 1; change <= changes; change++) {
    const ids = await show(change);
    const endsQuarter = change % (changes / 4) === 0;
    await sleep((seconds * 1000) / changes);
    // On a busy machine no stream may get as far as a picture between two changes.
    await until(() => !endsQuarter || playedBytes > 0);
    await Promise.all(ids.map(id => client.closeStream(id)));
    if (endsQuarter) {
      await sleep(SETTLE_MS);
      memory.push(await memoryBytes());
    }
  }
  await client.close();
  await sleep(SETTLE_MS);
  return {memory, playedBytes, left: resources()};
};

console.log(JSON.stringify(await soak(JSON.parse(process.argv[2]))));
