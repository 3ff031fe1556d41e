// What an operator does in a server's folder, whether or not the server runs.
import {RecorderError} from '../../src/core/RecorderError.js';
import {openDataFolder} from '../dataFolder.js';
import {openClaims} from '../rendezvous/claims.js';
import {writeInvitation} from '../rendezvous/invitation.js';
import {readStatus} from '../rendezvous/presence.js';
import {openSites, siteIdOf} from '../rendezvous/sites.js';

/** Where sites and phones find the server, written each time that it starts. */
export const addressFile = folder => folder.json('address');

export const openServerFolder = dataDir => {
  const folder = openDataFolder(dataDir);
  const sites = openSites(folder);
  const address = addressFile(folder).read();
  if (!address) {
    throw new RecorderError(
      'badInput',
      `No server has run in ${dataDir}: start "dvr-viewer server" with that --data-dir first`,
    );
  }
  return {
    address,
    hasJoined: sites.hasJoined,
    invite: name => writeInvitation({address, secret: sites.invite(name)}),
    status: () => readStatus(folder),
    revoke: name => {
      if (!sites.revoke(name)) {
        throw new RecorderError(
          'badInput',
          `There is no site "${name}": see "server status"`,
        );
      }
      openClaims(folder).freeAllOf(siteIdOf(name));
    },
  };
};
