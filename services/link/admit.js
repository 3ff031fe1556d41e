// The link's side of the handshake. Until it has passed, a caller has reached
// no port and no WebRTC code, and has learnt no address.
import {createHmac} from 'node:crypto';
import {toFailure} from '../../src/core/RecorderError.js';
import {
  ID_BYTES,
  passwordTagOf,
  randomHex,
  startHandshake,
} from '../../src/p2p/handshake.js';
import {loginOf} from './store.js';

const STEP_TIMEOUT_MS = 10_000;
const MAX_OPEN_HANDSHAKES = 64;

const isId = text =>
  typeof text === 'string' &&
  /^[0-9a-f]*$/.test(text) &&
  text.length === ID_BYTES * 2;

const isDial = ({type, userId, pairId, sid}) =>
  type === 'dial' &&
  typeof userId === 'string' &&
  isId(sid) &&
  (pairId === undefined || isId(pairId));

// Derived, so that the link stores no phone's key, and a new seed revokes all.
const pairingKey = (login, pairId) =>
  createHmac('sha256', login.pairingSeed).update(pairId).digest('hex');

const newPairing = login => {
  const pairId = randomHex(ID_BYTES);
  return {pairId, key: pairingKey(login, pairId)};
};

// An unknown user ID, or a forgotten phone, must look like a wrong password.
const secretFor = (login, pairId) => {
  if (!login) {
    return randomHex();
  }
  return pairId ? pairingKey(login, pairId) : login.secret;
};

const attempt = step => {
  try {
    return step();
  } catch {
    return null;
  }
};

/**
 * Gives `admit(line, {isLoopback})`, which resolves to `{serial, login, pairId,
 * passwordTag, cipher, bothOnLoopback}`, or to null once it has closed the line.
 */
export const createAdmission = ({
  enrolled,
  phones,
  guesses,
  checkPassword,
  timers,
  log,
}) => {
  // The oldest makes room, so idle callers cannot keep anyone out.
  const waiting = {dial: new Set(), password: new Set(), pairing: new Set()};
  const nextMessage = async (line, queue) => {
    if (queue.add(line).size > MAX_OPEN_HANDSHAKES) {
      const [oldest] = queue;
      queue.delete(oldest);
      oldest.close();
    }
    const message = await line.nextWithin(timers, STEP_TIMEOUT_MS);
    queue.delete(line);
    return message;
  };

  return async (line, {isLoopback}) => {
    const refuse = (error, details) => {
      line.send({type: 'ended', error, ...details});
      line.close();
      return null;
    };

    const dial = await nextMessage(line, waiting.dial);
    const recorder = isDial(dial) && enrolled.find(dial.serial);
    if (!recorder) {
      return refuse('linkOffline');
    }
    const {serial, userId, pairId, sid} = dial;
    const login =
      !(pairId && phones.isForgotten(pairId)) && loginOf(recorder, userId);
    const secret = secretFor(login, pairId);
    const handshake = startHandshake({secret, serial, userId, sid});
    const cipher = attempt(() => handshake.finish(dial.share));
    if (!cipher) {
      return refuse('authFailed');
    }
    line.send({type: 'answer', share: handshake.share});

    const queue = pairId ? waiting.pairing : waiting.password;
    const proof = await nextMessage(line, queue);
    if (proof.type !== 'sealed') {
      return refuse('linkOffline');
    }
    // Nothing is awaited between check and count, so parallel guesses all count.
    const secondsLeft = pairId ? 0 : guesses.secondsLeft(recorder.enrolmentId);
    if (secondsLeft > 0) {
      return refuse('lockedOut', {secondsLeft});
    }
    const hello = attempt(() => cipher.open(proof.box));
    if (!hello) {
      if (!pairId) {
        guesses.countFailure(recorder.enrolmentId);
        log(`A wrong user ID or password for ${serial}`);
      }
      return refuse('authFailed');
    }

    let passwordTag;
    try {
      passwordTag = pairId
        ? await checkPassword(dial, hello)
        : passwordTagOf(secret);
    } catch (error) {
      const {cause, ...refusal} = toFailure(error);
      log(
        `A paired phone was refused for ${serial}: ${cause ?? error.message}`,
      );
      return refuse('authFailed', {box: cipher.seal({refusal})});
    }

    const bothOnLoopback = isLoopback && hello.isLoopback === true;
    const pairing = pairId ? undefined : newPairing(login);
    line.send({type: 'accept', box: cipher.seal({pairing, bothOnLoopback})});
    const caller = {
      serial,
      login,
      pairId: pairId ?? pairing.pairId,
      passwordTag,
    };
    phones.noteUse(caller);
    return {...caller, cipher, bothOnLoopback};
  };
};
