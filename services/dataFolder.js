// A service's folder: files that only its owner can read, and that a power cut leaves whole.
import fs from 'node:fs';
import {dirname, join} from 'node:path';
import {RecorderError} from '../src/core/RecorderError.js';

const WATCH_INTERVAL_MS = 250;
const DRAFT_ENDING = '.new';

// Root acts as the service's user, which can then read what root wrote, and
// cannot lead root elsewhere with a symbolic link.
const asOwnerOf = (folder, action) => {
  const owner =
    process.geteuid?.() === 0 && fs.statSync(folder, {throwIfNoEntry: false});
  if (!owner?.uid) {
    return action();
  }
  const ownGroup = process.getegid();
  process.setegid(owner.gid);
  process.seteuid(owner.uid);
  try {
    return action();
  } finally {
    process.seteuid(0);
    process.setegid(ownGroup);
  }
};

export const openDataFolder = dataDir => {
  const at = (name, action) =>
    asOwnerOf(dataDir, () => action(join(dataDir, name)));

  const ifThere = (name, action) => {
    try {
      return at(name, action);
    } catch (error) {
      if (error.code === 'ENOENT') {
        return null;
      }
      throw error;
    }
  };

  const read = name => ifThere(name, path => fs.readFileSync(path, 'utf8'));

  const write = (name, text) =>
    at(name, path => {
      const draft = `${path}.${process.pid}${DRAFT_ENDING}`;
      fs.mkdirSync(dirname(path), {recursive: true, mode: 0o700});
      fs.writeFileSync(draft, text, {mode: 0o600, flush: true});
      fs.renameSync(draft, path);
    });

  /** Whether it was there. */
  const remove = name => ifThere(name, fs.unlinkSync) !== null;

  /** Follows a file, or the entries of a folder. Gives the way to stop. */
  const watch = (name, onChange) => {
    const path = join(dataDir, name);
    fs.watchFile(path, {interval: WATCH_INTERVAL_MS}, onChange);
    return () => fs.unwatchFile(path, onChange);
  };

  const json = (stem, whenMissing = null) => {
    const name = `${stem}.json`;
    return {
      read: () => {
        const text = read(name);
        try {
          return text === null ? whenMissing : JSON.parse(text);
        } catch {
          // A parser's message quotes the file.
          throw new RecorderError(
            'badInput',
            `Cannot read ${join(dataDir, name)}: it is damaged`,
          );
        }
      },
      write: value => write(name, JSON.stringify(value, null, 2)),
      remove: () => remove(name),
      watch: onChange => watch(name, onChange),
    };
  };

  const list = name =>
    (ifThere(name, fs.readdirSync) ?? []).filter(
      entry => !entry.endsWith(DRAFT_ENDING),
    );

  /** Fails at once where a write would fail later. */
  const create = () => {
    fs.mkdirSync(dataDir, {recursive: true, mode: 0o700});
    fs.accessSync(dataDir, fs.constants.W_OK);
  };

  return {create, read, write, remove, watch, list, json};
};

/**
 * A map in a JSON file that is not worth stopping the service for: a damaged
 * file starts it afresh, and a full disk leaves it in memory. Gives `{entries, save()}`.
 */
export const openNotes = (file, log) => {
  const orLog = (action, outcome) => {
    try {
      return action();
    } catch (error) {
      log(`${error.message}. ${outcome}`);
      return null;
    }
  };
  const entries = new Map(
    Object.entries(orLog(file.read, 'Starting it afresh.') ?? {}),
  );
  return {
    entries,
    save: () =>
      orLog(
        () => file.write(Object.fromEntries(entries)),
        'Keeping it in memory.',
      ),
  };
};
