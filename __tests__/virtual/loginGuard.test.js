import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  createLoginGuard,
  loginRefused,
} from '../../src/net/login/loginGuard.js';
import {createVirtualTimers} from '../support/virtualTimers.js';

const openProvenGuard = async () => {
  const timers = createVirtualTimers();
  const guard = createLoginGuard(timers);
  const recorder = {answerMs: 50, isChanged: false, failedLogins: 0};
  const send = async () => {
    recorder.failedLogins += recorder.isChanged ? 1 : 0;
    await timers.sleep(recorder.answerMs);
    if (recorder.isChanged) {
      throw loginRefused();
    }
  };
  await timers.resultOf(guard.run(send, {recheck: own => own.run(send)}));
  guard.expectBurst();
  const sendSixteen = () =>
    timers.resultOf(
      Promise.allSettled(Array.from({length: 16}, () => guard.run(send))),
    );
  return {timers, guard, recorder, sendSixteen};
};

for (const answerMs of [50, 1500, 9000]) {
  test(`a changed password costs two failed logins when answers take ${answerMs} ms`, async () => {
    const {recorder, sendSixteen} = await openProvenGuard();
    Object.assign(recorder, {answerMs, isChanged: true});
    const outcomes = await sendSixteen();
    assert.ok(outcomes.every(({reason}) => reason.code === 'authFailed'));
    assert.equal(recorder.failedLogins, 2);
  });
}

test('a request that is never answered holds the others up for about a second', async () => {
  const {timers, guard, sendSixteen} = await openProvenGuard();
  const startedAt = timers.steadyNow();
  guard.run(() => new Promise(() => {}));
  const outcomes = await sendSixteen();
  assert.ok(outcomes.every(({status}) => status === 'fulfilled'));
  assert.ok(timers.steadyNow() - startedAt < 1200);
});
