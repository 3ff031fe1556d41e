// A reply or a frame over 8 MB is refused, by a process with little memory to spare.
import assert from 'node:assert/strict';
import {once} from 'node:events';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {createServer} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, describe, test} from 'node:test';
import {PICTURES, toAnnexB, videoClip} from '../../simulator/core/clips.js';
import {SIMULATED_TYPES, startSimulator} from '../../simulator/index.js';
import {dvrViewer} from '../support/commandLine.js';

const MB = 1024 * 1024;
const FILLER = Buffer.alloc(MB, 'x');
const ENV = {DVR_PASSWORD: 'secret', NODE_OPTIONS: '--max-old-space-size=48'};

const device = (type, port) =>
  `--type ${type} --user admin --host 127.0.0.1:${port} --main-path /channel1/main`.split(
    ' ',
  );

const endlessHead = type => {
  if (type === 'xiongmai') {
    const header = Buffer.alloc(20).fill(0xff, 0, 1);
    header.writeUInt32LE(1024 * MB, 16);
    return header;
  }
  return type === 'rtsp'
    ? `RTSP/1.0 200 OK\r\nCSeq: 1\r\nContent-Length: ${1024 * MB}\r\n\r\n`
    : 'HTTP/1.1 200 OK\r\nConnection: close\r\n\r\n';
};

/** Answers any request with a reply that never ends, and counts what each client takes. */
const startFlood = async (t, type) => {
  const sockets = [];
  const server = createServer(socket => {
    const pour = () => {
      while (socket.write(FILLER));
    };
    sockets.push(socket);
    socket.on('error', () => socket.destroy()).on('drain', pour);
    socket.once('data', () => socket.write(endlessHead(type), pour));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close());
  return {port: server.address().port, sockets};
};

describe('the 8 MB limits', {concurrency: 3}, () => {
  const folder = mkdtempSync(join(tmpdir(), 'dvr-limits-'));
  after(() => rmSync(folder, {recursive: true}));
  const file = join(folder, 'huge.h264');
  const {parameterSets, pictures} = videoClip({}, 1, 'main');
  const slice = Buffer.concat([
    pictures[0].slices[0],
    ...Array(9).fill(FILLER),
  ]);
  writeFileSync(file, toAnnexB([...parameterSets, slice]));
  const clip = {main: {...PICTURES.main, file, fps: 1}};

  for (const type of SIMULATED_TYPES) {
    test(`${type} refuses an endless reply`, async t => {
      const {port, sockets} = await startFlood(t, type);
      const {status, json} = await dvrViewer(
        ['probe', ...device(type, port)],
        ENV,
      );
      assert.equal(status, 1);
      assert.match(json.error, /^(badReply|wrongType)$/);
      // Socket buffers hold several megabytes that were never read.
      assert.ok(sockets.every(({bytesWritten}) => bytesWritten < 32 * MB));
    });

    test(`${type} refuses a 9 MB frame`, async t => {
      const options = {type, channels: 1, password: 'secret', quirks: {clip}};
      const simulator = await startSimulator(options);
      t.after(simulator.close);
      const rest = ['--allow-basic', '--out', join(folder, `${type}.mp4`)];
      const {status, json} = await dvrViewer(
        [
          'save',
          ...device(type, simulator.port),
          '--channel',
          1,
          '--seconds',
          1,
          ...rest,
        ],
        ENV,
      );
      assert.equal(status, 1);
      assert.match(`${json.error} ${json.message}`, /^badReply.*8 MB/);
    });
  }
});
