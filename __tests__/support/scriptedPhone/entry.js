// The phone's engine on its real socket code, between a scripted RTSP camera and
// a scripted player. It needs no host, so it runs in Hermes as it does in Node.
import {concatBytes, toBytes, toText} from '../../../src/net/bytes.js';
import {phoneSockets} from '../../../src/platform/engine/sockets.js';
import {createEngine} from '../../../src/recorder/engine.js';
import {emit as emitBatch, NativeModules} from './reactNative.js';

const FIRST_PLAYER_ID = 5000;
const connection = {localAddress: '127.0.0.1', localPort: 1};
const nothing = () => {};
const nextTurn = () => new Promise(resolve => setTimeout(resolve, 0));
const emit = (name, event) =>
  emitBatch('tcpEvents', {events: [{...event, name}]});
const receive = (id, text) =>
  emit('data', {id, data: Uint8Array.from(toBytes(text)).buffer});

const answer = (request, sdp) => {
  const header = name => new RegExp(`${name}: .*\r\n`).exec(request)?.[0] ?? '';
  const body = request.startsWith('DESCRIBE') ? sdp : '';
  const headers = `${header('CSeq')}${header('Transport')}Session: 1\r\n`;
  return `RTSP/1.0 200 OK\r\n${headers}Content-Length: ${body.length}\r\n\r\n${body}`;
};

const installNativeSide = (sdp, keepsOutput) => {
  const side = {cameraIds: [], serverId: null, sent: new Map(), sentBytes: 0};
  side.confirmations = [];
  const write = ({id, data: buffer, msgId}) => {
    side.confirmations.push({name: 'written', id, msgId});
    if (id >= FIRST_PLAYER_ID + side.sent.size) {
      const request = toText(new Uint8Array(buffer));
      setTimeout(() => receive(id, answer(request, sdp)), 0);
      if (request.startsWith('PLAY')) {
        side.cameraIds.push(id);
      }
      return;
    }
    side.sentBytes += buffer.byteLength;
    if (keepsOutput) {
      side.sent.get(id).push(new Uint8Array(buffer));
    }
  };
  Object.assign(NativeModules.TcpSockets, {
    connect: id => setTimeout(() => emit('connect', {id, connection}), 0),
    listen: id => {
      side.serverId = id;
      setTimeout(() => emit('listening', {id, connection}), 0);
    },
    writeAll: writes => writes.forEach(write),
    setNoDelay: nothing,
    destroy: nothing,
    close: nothing,
  });
  return side;
};

/**
 * Plays `reads`, the camera's bytes after PLAY, on `tileCount` tiles. Gives what
 * the first player was sent, if wanted, and the time that the reads took.
 */
export const run = async ({sdp, reads, tileCount = 1, audio, keepsOutput}) => {
  const side = installNativeSide(sdp, keepsOutput);
  const client = createEngine({
    sockets: phoneSockets,
    mediaOptions: {format: 'mp4'},
  }).createClient({
    type: 'rtsp',
    connectionMethod: 'ipPort',
    host: 'camera.example',
    port: 554,
    userId: '',
    trust: {},
  });
  client.subscribe(({feed, failure}) => {
    if (failure) {
      throw new Error(failure.message);
    }
    if (feed) {
      const id = FIRST_PLAYER_ID + side.sent.size;
      side.sent.set(id, []);
      emit('connection', {id: side.serverId, info: {id, connection}});
      receive(id, `GET ${/\/\w{32}.*/.exec(feed.url)[0]} HTTP/1.1\r\n\r\n`);
    }
  });
  await client.connect({password: ''});
  for (let count = 0; count < tileCount; count++) {
    await client.liveStream(1, 'main', {audio});
  }
  while (side.cameraIds.length < tileCount) {
    await nextTurn();
  }
  await nextTurn();

  // A batch for each read is the most that the native side sends.
  const deliver = async ({buffer: data}) => {
    for (const id of side.cameraIds) {
      const events = [
        ...side.confirmations.splice(0),
        {name: 'data', id, data},
      ];
      await emitBatch('tcpEvents', {events});
    }
  };
  let next = 0;
  while (side.sent.size < tileCount) {
    await deliver(reads[next++]);
    await nextTurn();
  }

  const timed = reads.slice(next);
  side.sentBytes = 0;
  const startedAt = Date.now();
  for (const read of timed) {
    await deliver(read);
  }
  const ms = Date.now() - startedAt;
  const {sentBytes} = side;
  await client.close();

  return {
    ms,
    sentBytes,
    readBytes: tileCount * timed.reduce((sum, read) => sum + read.length, 0),
    response: concatBytes(side.sent.get(FIRST_PLAYER_ID)),
  };
};
