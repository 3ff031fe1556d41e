// Which link's key holds each serial number. The first keeps it until the
// operator frees it. On disk that is one file a serial, so that `free` works
// beside a running server.
import {existsSync, mkdirSync, readFileSync, rmSync} from 'node:fs';
import {join} from 'node:path';
import {writePrivateFile} from '../privateFile.js';

const claimFile = (dataDir, serial) => join(dataDir, 'claims', serial);

const filesIn = dataDir => {
  mkdirSync(join(dataDir, 'claims'), {recursive: true, mode: 0o700});
  return {
    has: serial => existsSync(claimFile(dataDir, serial)),
    get: serial => readFileSync(claimFile(dataDir, serial), 'utf8'),
    set: (serial, key) => writePrivateFile(claimFile(dataDir, serial), key),
  };
};

/** Gives `claim(serial, publicKey)`: whether that key holds it now. */
export const openClaims = dataDir => {
  const holders = dataDir ? filesIn(dataDir) : new Map();
  return (serial, publicKey) => {
    if (!holders.has(serial)) {
      holders.set(serial, publicKey);
    }
    return holders.get(serial) === publicKey;
  };
};

/** Whether there was a claim to free. */
export const freeClaim = (dataDir, serial) => {
  const wasClaimed = existsSync(claimFile(dataDir, serial));
  rmSync(claimFile(dataDir, serial), {force: true});
  return wasClaimed;
};
