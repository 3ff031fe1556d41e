// The rendezvous: passes signalling between phones and site links (see
// src/p2p/line.js). It has no accounts, and neither side trusts it.
import {createHash, randomUUID, timingSafeEqual} from 'node:crypto';
import {once} from 'node:events';
import http from 'node:http';
import https from 'node:https';
import {Server} from 'socket.io';
import {parseSerial} from '../../src/devices/address.js';
import {MAX_MESSAGE_BYTES} from '../../src/p2p/line.js';
import {LINKS_NAMESPACE} from '../../src/p2p/rendezvousClient.js';
import {networkOf} from '../networkOf.js';
import {openClaims} from './claims.js';
import {createDialLimits} from './dialLimits.js';
import {isSigned} from './linkIdentity.js';
import {iceServersFor} from './turn.js';

const CALL_LIFETIME_MS = 30_000;
const MESSAGES_BEFORE_ACCEPT = 2;
const MESSAGES_A_CALL = 512;
const MAX_SERIALS_A_LINK = 256;

const digest = text => createHash('sha256').update(text).digest();
const isToken = (given, token) =>
  typeof given === 'string' && timingSafeEqual(digest(given), digest(token));

// Passing on a deeply nested message would overflow the stack.
const isFlat = message =>
  typeof message?.type === 'string' &&
  Object.values(message).every(value => typeof value !== 'object');

const serveLinks = (namespace, {token, claim, linksBySerial, turn, log}) => {
  namespace.use(({handshake}, next) =>
    isToken(handshake.auth.token, token)
      ? next()
      : next(
          Object.assign(new Error('it refused DVR_RENDEZVOUS_TOKEN'), {
            data: {reason: 'token'},
          }),
        ),
  );

  namespace.on('connection', socket => {
    const challenge = randomUUID();
    const link = {socket, calls: new Map()};
    const unlist = () =>
      linksBySerial.forEach(
        (holder, serial) => holder === link && linksBySerial.delete(serial),
      );

    const register = ({serials, ...proof}) => {
      if (!isSigned(challenge, proof) || serials.length > MAX_SERIALS_A_LINK) {
        throw new Error('a bad signature, or too many serial numbers');
      }
      const held = serials.filter(
        serial =>
          serial &&
          parseSerial(serial) === serial &&
          claim(serial, proof.publicKey),
      );
      unlist();
      held.forEach(serial => linksBySerial.set(serial, link));
      return held;
    };

    socket.on(
      'challenge',
      reply => typeof reply === 'function' && reply(challenge),
    );
    socket.on('register', (request, reply) => {
      try {
        reply(register(request));
      } catch (error) {
        log(`A link could not register: ${error.message}`);
        socket.disconnect(true);
      }
    });
    socket.on('message', (callId, message) => {
      const call = link.calls.get(callId);
      if (!call || !isFlat(message)) {
        return;
      }
      if (message.type === 'accept' && !call.isAccepted) {
        // Only a phone that the link has accepted may use the relay.
        const iceServers = turn ? iceServersFor(turn) : [];
        call.isAccepted = true;
        socket.send(callId, {type: 'ice', iceServers});
        call.phone.send({...message, iceServers});
      } else {
        call.phone.send(message);
      }
    });
    socket.on('hangUp', callId =>
      link.calls.get(callId)?.phone.disconnect(true),
    );
    socket.on('disconnect', () => {
      unlist();
      link.calls.forEach(({phone}) => phone.disconnect(true));
    });
  });
};

const servePhones = (namespace, {linksBySerial, behindProxy}) => {
  const mayDial = createDialLimits();

  const addressOf = ({address, headers}) =>
    (behindProxy && headers['x-forwarded-for']?.split(',').pop().trim()) ||
    address;

  namespace.on('connection', phone => {
    const hangUp = () => phone.disconnect(true);
    const refuse = error => phone.send({type: 'ended', error}) && hangUp();
    const timer = setTimeout(hangUp, CALL_LIFETIME_MS);
    phone.on('disconnect', () => clearTimeout(timer));

    phone.once('message', dial => {
      const serial = parseSerial(dial?.serial);
      const network = networkOf(addressOf(phone.handshake));
      const link = linksBySerial.get(serial);
      if (!mayDial(network, {serial, pairId: dial?.pairId})) {
        refuse('busy');
        return;
      }
      if (!link) {
        refuse('linkOffline');
        return;
      }
      const call = {phone, isAccepted: false};
      let count = 0;
      const pass = message => {
        const most = call.isAccepted ? MESSAGES_A_CALL : MESSAGES_BEFORE_ACCEPT;
        return ++count > most || !isFlat(message)
          ? hangUp()
          : link.socket.send(phone.id, message);
      };
      link.calls.set(phone.id, call);
      link.socket.emit('call', phone.id);
      phone.on('message', pass);
      phone.on('disconnect', () => {
        link.calls.delete(phone.id);
        link.socket.emit('hangUp', phone.id);
      });
      pass(dial);
    });
  });
};

/** `turn` is `{url, secret}`. Without `dataDir`, claims last for this run. */
export const startRendezvous = async ({
  port = 0,
  listen = '127.0.0.1',
  tls,
  dataDir,
  log = () => {},
  ...settings
}) => {
  const claim = openClaims(dataDir);
  const notFound = (request, response) => response.writeHead(404).end();
  const server = tls
    ? https.createServer(tls, notFound)
    : http.createServer(notFound);
  await once(server.listen(port, listen), 'listening');
  const io = new Server(server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    connectTimeout: 10_000,
    // Often enough to keep a router's mapping, and to notice a lost link soon.
    pingInterval: 15_000,
    pingTimeout: 15_000,
  });
  const shared = {...settings, claim, log, linksBySerial: new Map()};
  serveLinks(io.of(LINKS_NAMESPACE), shared);
  servePhones(io.of('/'), shared);
  return {
    port: server.address().port,
    close: () => {
      const closed = io.close();
      server.closeAllConnections();
      return closed;
    },
  };
};
