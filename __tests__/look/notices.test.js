import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {test} from 'node:test';
import {filesUnder, pathOf, project, read} from '../support/projectFiles.js';

test('the notices are current', () => {
  const {status, stderr} = spawnSync(process.execPath, [
    pathOf('scripts/makeNotices.js'),
    '--check',
  ]);
  assert.equal(status, 0, String(stderr));
});

const importedByApp = () =>
  filesUnder('src')
    .filter(file => /\.jsx?$/.test(file))
    .flatMap(file => [...read(file).matchAll(/from '((@[\w-]+\/)?\w[\w.-]*)/g)])
    .map(([, name]) => name);

test('they name the font and every library of the app and the command, with its copyright and terms', () => {
  const notices = JSON.parse(read('assets/notices.json'));
  const noticeOf = name =>
    notices.find(({packages}) => packages.includes(name));
  assert.deepEqual(
    ['Lato', ...importedByApp(), ...Object.keys(project.dependencies)].filter(
      name => !noticeOf(name),
    ),
    [],
  );
  assert.deepEqual(
    notices.filter(({terms}) => terms.length < 200),
    [],
  );
  const words = text =>
    text.slice(text.indexOf('PREAMBLE')).trim().split(/\s+/);
  assert.deepEqual(
    words(noticeOf('Lato').terms),
    words(read('assets/fonts/OFL.txt')),
  );
  assert.match(noticeOf('react').terms, /Permission is hereby granted/);
  assert.match(noticeOf('react').copyrights.join(), /Meta Platforms/);
});
