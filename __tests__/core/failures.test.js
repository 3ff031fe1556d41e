import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import {FAILURES, policyOf} from '../../src/core/failures.js';
import {
  fromFailure,
  RecorderError,
  toFailure,
} from '../../src/core/RecorderError.js';

const LINES = JSON.parse(
  readFileSync(new URL('../../src/locales/en/failures.json', import.meta.url)),
);

test('every row has a line, and every line a row', () => {
  assert.deepEqual(
    Object.keys(FAILURES).filter(name => !LINES[name]),
    [],
  );
  assert.deepEqual(
    Object.keys(LINES).filter(name => !FAILURES[name.split('_')[0]]),
    [],
  );
});

test('a line that names a button has that button', () => {
  const NAMED = {retry: /\bretry\b/i, edit: /\bEdit\b/, skip: /\bskip\b/i};
  for (const [name, line] of Object.entries(LINES)) {
    const [code, reason] = name.split('_');
    const {buttons} = policyOf({code, reason});
    const lacking = Object.keys(NAMED).filter(
      button => NAMED[button].test(line) && !buttons.includes(button),
    );
    assert.deepEqual(lacking, [], name);
  }
});

test('a bug of ours is internal, with its cause', () => {
  const failure = toFailure(new TypeError('x is not a function'));
  assert.equal(failure.code, 'internal');
  assert.match(
    failure.cause,
    /TypeError: x is not a function\n.*failures\.test\.js/,
  );
});

test('a failure means the same as an error and as plain data', () => {
  const error = new RecorderError('authFailed', 'Refused', {reason: 'pairing'});
  assert.equal(policyOf(error), FAILURES.authFailed_pairing);
  assert.equal(policyOf(toFailure(error)), FAILURES.authFailed_pairing);
  assert.deepEqual(fromFailure(toFailure(error)), error);
});
