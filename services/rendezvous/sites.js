// The sites that may use a server, and the invitations that are still open. Each
// is one file, so that commands work beside a running server, and holds only a
// digest of its secret.
import {timingSafeEqual} from 'node:crypto';
import {nameKey} from '../../src/devices/names.js';
import {randomHex} from '../../src/p2p/handshake.js';
import {digestOf} from '../digest.js';
import {SECRET_BYTES, SITE_ID_LENGTH, siteIdIn} from './invitation.js';

export const INVITATION_DAYS = 7;
const DAY_MS = 24 * 3600_000;

export const matchesDigest = (text, digest) =>
  typeof text === 'string' &&
  timingSafeEqual(Buffer.from(digestOf(text)), Buffer.from(digest));

export const siteIdOf = name =>
  digestOf(nameKey(name)).slice(0, SITE_ID_LENGTH);

export const openSites = (folder, now = Date.now) => {
  const siteFile = id => folder.json(`sites/${id}`);
  const invitationFile = id => folder.json(`invitations/${id}`);
  const idsIn = name =>
    folder.list(name).map(file => file.slice(0, SITE_ID_LENGTH));

  const openInvitation = id => {
    const invitation = invitationFile(id).read();
    return invitation?.expiresAt > now() ? invitation : null;
  };

  /** `{id, name}` of the site whose token this is; else null. */
  const find = token => {
    const id = siteIdIn(token);
    const site = id && siteFile(id).read();
    return site && matchesDigest(token, site.digest)
      ? {id, name: site.name}
      : null;
  };

  return {
    find,
    hasJoined: name => Boolean(siteFile(siteIdOf(name)).read()),
    watch: onChange => folder.watch('sites', onChange),

    /** Gives the secret, which replaces the site's earlier one if that is unused. */
    invite: name => {
      const id = siteIdOf(name);
      const secret = id + randomHex(SECRET_BYTES);
      const expiresAt = now() + INVITATION_DAYS * DAY_MS;
      invitationFile(id).write({name, digest: digestOf(secret), expiresAt});
      return secret;
    },

    /** Makes `token` the site's only one, and gives what `find` does. */
    join: (secret, token) => {
      const id = siteIdIn(secret);
      const invitation = id && id === siteIdIn(token) && openInvitation(id);
      // Spent first: a crash must not leave it good for a second link.
      if (
        invitation &&
        matchesDigest(secret, invitation.digest) &&
        invitationFile(id).remove()
      ) {
        siteFile(id).write({name: invitation.name, digest: digestOf(token)});
      }
      return find(token);
    },

    /** Whether there was such a site, or an invitation for one. */
    revoke: name =>
      [invitationFile, siteFile]
        .map(file => file(siteIdOf(name)).remove())
        .includes(true),

    /** A map from ID to name, of those joined and those invited. */
    names: () =>
      new Map(
        [...idsIn('sites'), ...idsIn('invitations')]
          .map(id => [id, (siteFile(id).read() ?? openInvitation(id))?.name])
          .filter(([, name]) => name),
      ),
  };
};
