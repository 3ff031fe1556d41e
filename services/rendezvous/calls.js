// Passes one call's messages between a phone and a link; see src/p2p/line.js.
import {parseSerial} from '../../src/devices/address.js';
import {networkOf} from '../networkOf.js';
import {createDialLimits} from './dialLimits.js';
import {iceServersFor} from './turn.js';

const CALL_LIFETIME_MS = 30_000;
const MESSAGES_BEFORE_ACCEPT = 2;
const MESSAGES_A_CALL = 512;

// Passing on a deeply nested message would overflow the stack.
const isFlat = message =>
  typeof message?.type === 'string' &&
  Object.values(message).every(value => typeof value !== 'object');

export const passLinkMessages = ({socket, calls}, turn) => {
  socket.on('message', (callId, message) => {
    const call = calls.get(callId);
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
  socket.on('hangUp', callId => calls.get(callId)?.phone.disconnect(true));
  socket.on('disconnect', () =>
    calls.forEach(({phone}) => phone.disconnect(true)),
  );
};

const putThrough = (phone, link, dial) => {
  const call = {phone, isAccepted: false};
  let count = 0;
  const pass = message => {
    const most = call.isAccepted ? MESSAGES_A_CALL : MESSAGES_BEFORE_ACCEPT;
    return ++count > most || !isFlat(message)
      ? phone.disconnect(true)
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
};

export const servePhones = (
  namespace,
  {directory, behindProxy, timers, log},
) => {
  const mayDial = createDialLimits(timers);

  const addressOf = ({address, headers}) =>
    (behindProxy && headers['x-forwarded-for']?.split(',').pop().trim()) ||
    address;

  namespace.on('connection', phone => {
    const hangUp = () => phone.disconnect(true);
    const refuse = (error, details) =>
      phone.send({type: 'ended', error, ...details}) && hangUp();
    phone.on('disconnect', timers.after(CALL_LIFETIME_MS, hangUp));

    const onDial = dial => {
      const serial = parseSerial(dial?.serial);
      const network = networkOf(addressOf(phone.handshake));
      const link = directory.find(serial);
      if (
        !mayDial(network, {
          serial,
          pairId: dial?.pairId,
          isOnline: Boolean(link),
        })
      ) {
        refuse('busy');
      } else if (link) {
        putThrough(phone, link, dial);
      } else {
        refuse('linkOffline', directory.whyAbsent(serial));
      }
    };

    phone.once('message', dial => {
      try {
        onDial(dial);
      } catch (error) {
        log(`A call failed: ${error.message}`);
        hangUp();
      }
    });
  });
};
