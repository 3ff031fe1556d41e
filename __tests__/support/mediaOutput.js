// A media server on Node sockets with one output, closed with the test.
import {get} from 'node:http';
import {setTimeout as sleep} from 'node:timers/promises';
import {nodeSockets} from '../../node/sockets.js';
import {systemTimers} from '../../src/core/timers.js';
import {createMediaServer} from '../../src/media/mediaServer.js';
import {until} from './until.js';

export const startServer = (t, options) => {
  const server = createMediaServer({
    timers: systemTimers,
    sockets: nodeSockets,
    format: 'mp4',
    ...options,
  });
  t.after(() => server.close());
  return server;
};

export const openOutput = (server, audio = null) => {
  const sources = [];
  const failures = [];
  const output = server.openOutput({
    audio,
    onReady: source => sources.push(source),
    onFailure: error => failures.push(error),
  });
  return {
    output,
    sources,
    failures,
    send: frames => frames.forEach(frame => output.write(frame)),
    source: (index = 0) =>
      until(
        () => sources[index],
        () => failures,
      ),
    /** Writes each frame at its time, counted from now, until `signal` aborts. */
    async sendPaced(frames, signal) {
      const origin = Date.now() - frames[0].timeMs;
      for (const frame of frames) {
        const waitMs = origin + frame.timeMs - Date.now();
        if (waitMs > 0) {
          await sleep(waitMs);
        }
        if (signal?.aborted) {
          return;
        }
        output.write(frame);
      }
    },
  };
};

/** Resolves at the response's head. `bytes()` is the body so far. */
export const startReading = url =>
  new Promise((resolve, reject) => {
    get(url, {agent: false}, response => {
      const chunks = [];
      response.on('data', chunk => chunks.push(chunk)).on('error', () => {});
      resolve({response, bytes: () => Buffer.concat(chunks)});
    }).on('error', reject);
  });
