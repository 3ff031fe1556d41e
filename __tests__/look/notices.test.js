import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {test} from 'node:test';
import {pathOf, project, read} from '../support/projectFiles.js';

test('the notices are current', () => {
  const {status, stderr} = spawnSync(process.execPath, [
    pathOf('scripts/makeNotices.js'),
    '--check',
  ]);
  assert.equal(status, 0, String(stderr));
});

test('they name the font and every dependency, with its copyright and terms', () => {
  const notices = JSON.parse(read('assets/notices.json'));
  const noticeOf = name =>
    notices.find(({packages}) => packages.includes(name));
  assert.deepEqual(
    ['Lato', ...Object.keys(project.dependencies)].filter(
      name => !noticeOf(name),
    ),
    [],
  );
  assert.match(noticeOf('Lato').terms, /SIL OPEN FONT LICENSE/);
  assert.match(noticeOf('react').terms, /Permission is hereby granted/);
  assert.match(noticeOf('react').copyrights.join(), /Meta Platforms/);
});
