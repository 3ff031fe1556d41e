// A pairing key says which phone calls; the phone must also hold the recorder's
// present password. It may bring a new one, which the recorder then judges.
import pLimit from 'p-limit';
import {isOffline} from '../../src/core/failures.js';
import {RecorderError} from '../../src/core/RecorderError.js';
import {tooManyGuesses} from '../../src/p2p/callFailures.js';
import {loginSecret, passwordTagOf} from '../../src/p2p/handshake.js';
import {loginOf} from './store.js';

// With the one login by the old password, fewer than the five that lock a recorder.
const FREE_CHECKS = 3;

const outdated = () =>
  new RecorderError('authFailed', 'The recorder’s password has been changed');

export const emptyPassword = () =>
  new RecorderError(
    'badInput',
    'Anyone with the serial number could get in: give the recorder a password first',
    {reason: 'noPassword'},
  );

/**
 * Gives `checkPassword({serial, userId, pairId}, hello)` for a caller that has proved
 * its pairing key. It resolves to the password's tag, or rejects with what to tell the phone.
 */
export const createPasswordCheck = ({
  enrolled,
  phones,
  guesses,
  logIn,
  log,
}) => {
  // One at a time, so that each guess is counted, and each password checked, before the next.
  const inTurn = pLimit(1);

  const readCall = ({serial, userId, pairId}, hello) => {
    const recorder = enrolled.find(serial);
    const login = loginOf(recorder, userId);
    if (!login) {
      throw outdated();
    }
    const {password} = hello;
    const secret =
      typeof password === 'string' && loginSecret({serial, userId, password});
    const present = passwordTagOf(login.secret);
    const last =
      phones.lastPasswordTag(pairId) ?? login.firstPasswordTag ?? present;
    // The first release's app names no password.
    const shown = secret ? passwordTagOf(secret) : (hello.passwordTag ?? last);
    return {recorder, userId, password, secret, present, last, shown};
  };

  const adopt = ({recorder: {serial}, userId, secret, present}) => {
    const changed = login => ({firstPasswordTag: present, ...login, secret});
    enrolled.amend(serial, ({logins}) => ({
      logins: logins.map(one => (one.userId === userId ? changed(one) : one)),
    }));
    log(`A paired phone brought a new password for ${serial}`);
  };

  const judge = async call => {
    const {recorder, userId, password, secret, present, last, shown} = call;
    // Apart from strangers' guesses, so that neither uses up the other's.
    const countId = `${recorder.enrolmentId} paired ${userId}`;
    // A password may be changed back, but phones left behind must not use up the checks.
    if (shown === last && (!secret || guesses.secondsLeft(countId, 1) > 0)) {
      throw outdated();
    }
    const secondsLeft = guesses.secondsLeft(countId, FREE_CHECKS);
    if (secondsLeft > 0) {
      throw tooManyGuesses(secondsLeft);
    }
    if (shown === present) {
      return;
    }
    try {
      if (!secret || password === '') {
        throw secret ? emptyPassword() : outdated();
      }
      await logIn(recorder, {userId, password});
    } catch (error) {
      // A phone that is behind learns from any failure that its guess was wrong.
      if (!isOffline(error) || last !== present) {
        guesses.countFailure(countId);
      }
      throw error;
    }
    adopt(call);
  };

  return async (caller, hello) => {
    const isSettled = ({present, last, shown}) =>
      shown === present && last === present;
    const call = readCall(caller, hello);
    if (!isSettled(call)) {
      await inTurn(() => {
        const byNow = readCall(caller, hello);
        return isSettled(byNow) || judge(byNow);
      });
    }
    return call.shown;
  };
};
