import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {createMemoryKeystore} from '../../desktop/keyring.js';
import {createPasswordStore} from '../../src/credentials/passwordStore.js';
import {maskedPaths} from '../../src/credentials/pathPassword.js';
import {SHOP} from '../support/sampleDevices.js';

const camera = mainPath => ({...SHOP, type: 'rtsp', mainPath});
const masked = (path, password) => maskedPaths(camera(path), password).mainPath;

test('a password is found in a path, and what only looks like one is not', () => {
  for (const [password, path, expected] of [
    ['hunter2', '/live?key=hunter2', '/live?key={password}'],
    ['p@ss w/1', '/a/p%40ss+w%2f1/b', '/a/{password}/b'],
    ['비밀번호', `/${encodeURI('비밀번호')}`, '/{password}'],
    ['1234', '/admin/1234/ch1', '/admin/{password}/ch1'],
    ['admin', '/admin/admin/1', '/admin/{password}/1'],
    ['admin', '/{user}/admin/1', '/{user}/{password}/1'],
    ['admin', '/user=admin&password={password}'],
    ['password', '/user=admin&password={password}'],
    ['channel', '/{channel}'],
    ['1', '/stream/1'],
    ['264', '/h264'],
    ['', '/live'],
  ]) {
    assert.equal(masked(path, password), expected, path);
  }
});

test('any password is found under any encoder', () => {
  const anyPassword = fc
    .string({unit: 'grapheme', minLength: 5})
    .filter(password => password !== 'admin');
  const asForm = text => String(new URLSearchParams({a: text})).slice(2);
  fc.assert(
    fc.property(
      fc.oneof(anyPassword, fc.string({minLength: 6})),
      fc.constantFrom(encodeURI, encodeURIComponent, asForm, String),
      (password, encode) =>
        masked(`/v?k=${encode(password)}`, password) !== undefined,
    ),
    {seed: 13},
  );
});

test('the store refuses a saved password in a path, and does not say it', async () => {
  const passwords = createPasswordStore(createMemoryKeystore()).forScreens;
  const saved = camera('/live');
  saved.passwordRef = await passwords.save('phone', saved, 's3cret!');
  const edited = {...saved, subPath: '/sub/s3cret%21'};
  for (const attempt of [
    () => passwords.checkPaths(saved, edited),
    () => passwords.copy('phone', saved, {...edited, port: 8554}),
    () => passwords.save('phone', edited, 's3cret!'),
  ]) {
    await assert.rejects(attempt, {
      message: /^(?!.*s3cret)/,
      details: {reason: 'pathPassword', field: 'subPath'},
    });
  }
  await passwords.checkPaths(saved, camera('/live?key={password}'));
});
