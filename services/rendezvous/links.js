// The rendezvous's side of a link's connection: who may connect, and what it registers.
import {randomUUID} from 'node:crypto';
import {digestOf} from '../digest.js';
import {passLinkMessages} from './calls.js';
import {siteIdIn} from './invitation.js';
import {isSigned} from './linkIdentity.js';
import {matchesDigest, openSites} from './sites.js';

const MAX_SERIALS_A_LINK = 256;
// After a restart, links return at a rate that one core keeps up with.
const RETURNS_A_SECOND = 100;

const whyRefused = ({token, invitation}) => {
  if (invitation) {
    return 'the invitation has been used, has expired or was revoked: make another with "server invite"';
  }
  return siteIdIn(token)
    ? 'this site was revoked, or set up on another machine: run "link setup" with a new invitation'
    : 'it refused DVR_RENDEZVOUS_TOKEN';
};

/** `token`, if given, lets in any link that has it. Gives the way to stop. */
export const serveLinks = (
  namespace,
  {folder, directory, token, turn, log},
) => {
  const sites = openSites(folder);
  let spreadMs = 0;

  /** `{id, name}`, which are null for the shared token; null if it may not connect. */
  const siteOf = auth => {
    if (token && matchesDigest(auth.token, digestOf(token))) {
      return {id: null, name: null};
    }
    try {
      return sites.find(auth.token) ?? sites.join(auth.invitation, auth.token);
    } catch (error) {
      log(error.message);
      return null;
    }
  };

  const announceSpread = socket => {
    const before = spreadMs;
    spreadMs = Math.floor(directory.linkCount() / RETURNS_A_SECOND) * 1000;
    (spreadMs === before ? socket : namespace).emit('spread', spreadMs);
  };

  namespace.use(({handshake: {auth}, data}, next) => {
    data.site = siteOf(auth);
    data.isAllowed = () => Boolean(siteOf({token: auth.token}));
    return data.site
      ? next()
      : next(
          Object.assign(new Error(whyRefused(auth)), {data: {reason: 'token'}}),
        );
  });

  namespace.on('connection', socket => {
    const {site, isAllowed} = socket.data;
    const challenge = randomUUID();
    /** @type {import('./directory.js').Link} */
    const link = {socket, isAllowed, calls: new Map(), serials: []};

    const identify = ({serials, publicKey, signature}) => {
      const isSameKey = publicKey === (link.publicKey ?? publicKey);
      if (
        !isSameKey ||
        !isSigned(challenge, {publicKey, signature}) ||
        !isAllowed()
      ) {
        throw new Error('a bad signature, or a revoked site');
      }
      if (!Array.isArray(serials) || serials.length > MAX_SERIALS_A_LINK) {
        throw new Error(`it may have ${MAX_SERIALS_A_LINK} recorders at most`);
      }
      link.publicKey = publicKey;
      link.holder = site.id ?? publicKey;
      link.name = site.id
        ? `Site "${site.name}"`
        : `Link ${publicKey.slice(0, 8)}`;
    };

    const answerWith = value => reply =>
      typeof reply === 'function' && reply(value);
    socket.on('challenge', answerWith(challenge));
    socket.on('site', answerWith(site.name));
    for (const event of ['reserve', 'register']) {
      socket.on(event, (request, reply) => {
        try {
          identify(request);
          reply(directory[event](link, request.serials));
          announceSpread(socket);
        } catch (error) {
          log(`A link could not register: ${error.message}`);
          socket.disconnect(true);
        }
      });
    }
    socket.on('disconnect', () => directory.leave(link));
    passLinkMessages(link, turn);
  });

  return sites.watch(() =>
    namespace.sockets.forEach(
      socket => socket.data.isAllowed() || socket.disconnect(true),
    ),
  );
};
