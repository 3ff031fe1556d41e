// Files that only their owner can read, and that a power cut leaves whole.
import {mkdirSync, renameSync, writeFileSync} from 'node:fs';
import {dirname} from 'node:path';

export const writePrivateFile = (path, text) => {
  const draft = `${path}.${process.pid}.new`;
  mkdirSync(dirname(path), {recursive: true, mode: 0o700});
  writeFileSync(draft, text, {mode: 0o600, flush: true});
  renameSync(draft, path);
};
