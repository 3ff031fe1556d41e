// The phone's side of a call to a site link. Dialling reveals nothing about the
// secret; `confirm` gives whoever answered one guess at it.
import {RecorderError} from '../core/RecorderError.js';
import {onAbort} from '../core/waiting.js';
import {ID_BYTES, randomHex, startHandshake} from './handshake.js';

const REPLY_TIMEOUT_MS = 8000;

const refused = () =>
  new RecorderError(
    'authFailed',
    'The site link refused the user ID or password',
  );

// Anyone on the way can write this message, so it only picks among our own.
const endedBecause = ({error, secondsLeft}) => {
  if (error === 'authFailed') {
    return refused();
  }
  if (error === 'lockedOut') {
    return new RecorderError(
      'lockedOut',
      'The site link has had too many wrong passwords',
      {secondsLeft: Number(secondsLeft) || 0},
    );
  }
  if (error === 'busy') {
    return new RecorderError('busy', 'Too many calls: wait a minute', {
      reason: 'calls',
    });
  }
  return new RecorderError(
    'linkOffline',
    'No site link with this serial number is online',
  );
};

const expectMessage = async (line, type) => {
  const message = await line.nextWithin(REPLY_TIMEOUT_MS);
  if (message.type !== type) {
    line.close();
    throw endedBecause(message);
  }
  return message;
};

/** A false link looks the same as a wrong password. */
const orRefused = (line, step) => {
  try {
    return step();
  } catch {
    line.close();
    throw refused();
  }
};

/**
 * Resolves once a link has answered for the serial, to `{confirm, close}`.
 * `login` is `{serial, userId, secret, pairId?}`.
 */
export const dialLink = async (line, {secret, ...login}, signal) => {
  const sid = randomHex(ID_BYTES);
  const handshake = startHandshake({isPhone: true, secret, sid, ...login});
  const stopWatching = onAbort(signal, line.close);
  line.send({type: 'dial', ...login, sid, share: handshake.share});
  const answer = await expectMessage(line, 'answer').finally(stopWatching);

  /** Gives what `createPeers` needs, and a `pairing` after a password. */
  const confirm = async ({isLoopback}) => {
    const cipher = orRefused(line, () => handshake.finish(answer.share));
    line.send({type: 'sealed', box: cipher.seal({isLoopback})});
    const {box, iceServers} = await expectMessage(line, 'accept');
    const {pairing, bothOnLoopback} = orRefused(line, () => cipher.open(box));
    const servers = Array.isArray(iceServers) ? iceServers : [];
    return {line, cipher, pairing, bothOnLoopback, iceServers: servers};
  };

  return {confirm, close: line.close};
};
