// The engine on Node's sockets, for the viewer, the command line and the link.
import {createEngine} from '../src/recorder/engine.js';
import {createMemoryKeystore} from './keyring.js';
import {nodeSockets} from './nodeSockets.js';

export const createNodeEngine = options =>
  createEngine({
    sockets: nodeSockets,
    keystore: createMemoryKeystore(),
    mediaOptions: {format: 'mp4'},
    ...options,
  });
