// The certificates that the command line has met. As with ssh, the first one at
// an address is trusted, and another stops the command before it logs in.
import {appendFileSync, existsSync, mkdirSync, readFileSync} from 'node:fs';
import {homedir} from 'node:os';
import {dirname, join} from 'node:path';
import {nodeSockets} from '../node/sockets.js';
import {RecorderError} from '../src/core/RecorderError.js';
import {formatAddress} from '../src/devices/address.js';
import {printProgress} from './commands/output.js';

const knownFile = () =>
  join(
    process.env.XDG_CONFIG_HOME || join(homedir(), '.config'),
    'dvr-viewer/known_recorders',
  );

// Lines are only added, so commands can run side by side. The last one counts.
const pinnedKey = (file, address) =>
  (existsSync(file) ? readFileSync(file, 'utf8') : '')
    .split('\n')
    .map(line => line.trim().split(/\s+/))
    .findLast(([name]) => name === address)?.[1];

const pin = (file, address, peerKey) => {
  try {
    mkdirSync(dirname(file), {recursive: true, mode: 0o700});
    appendFileSync(file, `${address} ${peerKey}\n`, {mode: 0o600});
    printProgress(`Pinned the certificate of ${address} in ${file}`);
  } catch (error) {
    printProgress(`The certificate was not pinned: ${error.message}`);
  }
};

const checkPin = (address, peerKey, acceptedKey) => {
  const file = knownFile();
  const pinned = pinnedKey(file, address);
  if (pinned && pinned !== peerKey && acceptedKey !== peerKey) {
    throw new RecorderError(
      'identityChanged',
      `${address} shows another certificate than the one in ${file}, so the password was not sent. If the recorder was reset or replaced, pass --accept-certificate ${peerKey}`,
      {reason: 'certificate', peerKey},
    );
  }
  if (pinned !== peerKey) {
    pin(file, address, peerKey);
  }
};

/** Node's sockets, with each TLS connection checked against the device's pin. */
export const pinningSockets = (device, acceptedKey) => ({
  ...nodeSockets,
  connect: async options => {
    const socket = await nodeSockets.connect(options);
    try {
      if (socket.peerKey) {
        checkPin(formatAddress(device), socket.peerKey, acceptedKey);
      }
      return socket;
    } catch (error) {
      socket.destroy();
      throw error;
    }
  },
});
