// The phone's side of a call to a site link. Dialling reveals nothing about the
// secret; `confirm` gives whoever answered one guess at it.
import {onAbort} from '../core/waiting.js';
import {endedBecause, notLetIn, sealedRefusal} from './callFailures.js';
import {ID_BYTES, randomHex, startHandshake} from './handshake.js';

const REPLY_TIMEOUT_MS = 8000;
// The link may have to log in at the recorder before it answers.
const NEW_PASSWORD_TIMEOUT_MS = 20000;

/**
 * Resolves once a link has answered for the serial, to `{confirm, close}`.
 * `login` is `{serial, userId, secret, pairId?, hello?}`; only a link that
 * shares the secret can read `hello`.
 */
export const dialLink = async (
  line,
  {secret, hello, ...login},
  {timers, signal},
) => {
  const hangUp = error => {
    line.close();
    throw error;
  };
  /** A false link looks the same as a wrong password. */
  const orRefused = step => {
    try {
      return step();
    } catch {
      return hangUp(notLetIn());
    }
  };

  const sid = randomHex(ID_BYTES);
  const handshake = startHandshake({isPhone: true, secret, sid, ...login});
  const stopWatching = onAbort(signal, line.close);
  line.send({type: 'dial', ...login, sid, share: handshake.share});
  const answer = await line.nextWithin(timers, REPLY_TIMEOUT_MS);
  stopWatching();
  if (answer.type !== 'answer') {
    hangUp(endedBecause(answer));
  }

  /** Gives what `createPeers` needs, and a `pairing` after a password. */
  const confirm = async ({isLoopback}) => {
    const cipher = orRefused(() => handshake.finish(answer.share));
    line.send({type: 'sealed', box: cipher.seal({...hello, isLoopback})});
    const reply = await line.nextWithin(
      timers,
      hello?.password ? NEW_PASSWORD_TIMEOUT_MS : REPLY_TIMEOUT_MS,
    );
    if (reply.type !== 'accept' && !reply.box) {
      hangUp(endedBecause(reply));
    }
    const {refusal, pairing, bothOnLoopback} = orRefused(() =>
      cipher.open(reply.box),
    );
    if (refusal) {
      hangUp(sealedRefusal(refusal));
    }
    const iceServers = Array.isArray(reply.iceServers) ? reply.iceServers : [];
    return {line, cipher, pairing, bothOnLoopback, iceServers};
  };

  return {confirm, close: line.close};
};
