// The phone's engine on its real socket code, for a VM whose host plays the
// native module and calls the client.
import {createBirpc} from 'birpc';
import {toBytes, toText} from '../../../src/net/bytes.js';
import {phoneSockets} from '../../../src/platform/engine/sockets.js';
import {createEngine} from '../../../src/recorder/engine.js';
import {emit, NativeModules} from './reactNative.js';

const COMMANDS =
  'startTLS connect listen close end destroy pause resume setNoDelay';

export const connect = post => {
  let receive, client;
  const host = createBirpc(
    {
      open(device, format) {
        client = createEngine({
          sockets: phoneSockets,
          mediaOptions: {format},
        }).createClient(device);
        client.subscribe(host.onEvent.asEvent);
      },
      // An Error's own fields do not survive JSON.
      call: (method, ...args) =>
        client[method](...args).catch(error => Promise.reject(error.stack)),
      emit: (name, {events}) =>
        emit(name, {
          events: events.map(({data, ...event}) => ({
            ...event,
            data: data && toBytes(data, 'base64').buffer,
          })),
        }),
    },
    {post, on: listener => (receive = listener), timeout: -1},
  );
  for (const name of COMMANDS.split(' ')) {
    NativeModules.TcpSockets[name] = host[name].asEvent;
  }
  NativeModules.TcpSockets.getPeerCertificate = host.getPeerCertificate;
  NativeModules.TcpSockets.writeAll = writes =>
    host.writeAll.asEvent(
      writes.map(({data, ...write}) => ({
        ...write,
        data: toText(new Uint8Array(data), 'base64'),
      })),
    );
  return data => receive(data);
};
