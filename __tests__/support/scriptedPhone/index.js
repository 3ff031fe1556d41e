// Runs ./entry.js in Hermes or in Node, on a stream that ffmpeg has packetised.
import {execFile} from 'node:child_process';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {nodeSockets} from '../../../node/sockets.js';
import {importBundled} from '../bundle.js';
import {runInHermes} from '../hermes.js';
import {until} from '../until.js';

const ENTRY = new URL('entry.js', import.meta.url);
export const alias = {
  'react-native': fileURLToPath(new URL('reactNative.js', import.meta.url)),
};

export const playInHermes = input => runInHermes(ENTRY, input, {alias});

export const playInNode = async input =>
  (await importBundled(ENTRY, {alias})).run(input);

/** Has ffmpeg publish over RTSP, and gives its `sdp` and interleaved `packets`. */
export const recordRtsp = async ffmpegArgs => {
  const chunks = [];
  let sdp = '';
  let isOver = false;
  const listener = await nodeSockets.listen(socket => {
    let isRecording = false;
    socket.on('close', () => (isOver = true));
    socket.on('data', bytes => {
      if (isRecording) {
        chunks.push(bytes);
        return;
      }
      const text = String(bytes);
      const echoed = text.match(/^(CSeq|Transport): .*\r\n/gm);
      sdp ||= /v=0.*/s.exec(text)?.[0] ?? '';
      isRecording = text.startsWith('RECORD');
      if (echoed) {
        socket.write(`RTSP/1.0 200 OK\r\n${echoed.join('')}Session: 1\r\n\r\n`);
      }
    });
  });
  const url = `rtsp://127.0.0.1:${listener.port}/`;
  const output = ['-f', 'rtsp', '-rtsp_transport', 'tcp', url];
  await promisify(execFile)('ffmpeg', [
    '-v',
    'error',
    ...ffmpegArgs,
    ...output,
  ]);
  await until(() => isOver);
  await listener.close();

  const packets = [];
  let rest = Buffer.concat(chunks);
  while (rest[0] === '$'.charCodeAt(0)) {
    const length = 4 + rest.readUInt16BE(2);
    packets.push(Uint8Array.from(rest.subarray(0, length)));
    rest = rest.subarray(length);
  }
  return {sdp, packets};
};
