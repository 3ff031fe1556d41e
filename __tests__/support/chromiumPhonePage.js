// Opens a tunnel with the page's own WebRTC, and checks what an echo server returns.
import {systemTimers} from '../../src/core/timers.js';
import {concatBytes, equalBytes} from '../../src/net/bytes.js';
import {createSerialRouter} from '../../src/p2p/serialRouter.js';

const echoes = async (route, length) => {
  const sent = Uint8Array.from({length}, () => Math.random() * 256);
  const socket = await route.dial('stream');
  const chunks = [];
  let missing = length;
  socket.write(sent);
  socket.on('data', bytes => {
    chunks.push(bytes);
    missing -= bytes.length;
    return missing > 0 || socket.end();
  });
  await new Promise(resolve => socket.once('close', resolve));
  return equalBytes(concatBytes(chunks), sent);
};

export const run = async ({device, password, rounds}) => {
  const route = await createSerialRouter({
    device,
    family: {},
    timers: systemTimers,
    loadPeerConnection: async () => RTCPeerConnection,
    pairings: {read: async () => null, save: async () => {}},
  })({password, trust: {}, userAsked: true});
  let intact = 0;
  for (const lengths of rounds) {
    const results = await Promise.all(lengths.map(n => echoes(route, n)));
    intact += results.filter(Boolean).length;
  }
  await route.close();
  return {route: route.kind, intact};
};
