// The phone's temporary files: a folder in the cache for each. The app that is
// handed one may read it long after the share sheet has closed, and never says when.
import {AppState} from 'react-native';
import {Dirs, FileSystem} from 'react-native-file-access';
import {v4 as uuid} from 'uuid';
import {RecorderError} from '../../core/RecorderError';
import {ignore} from '../../core/waiting';

// react-native-share's FileProvider serves the cache, which no backup takes.
const ROOT = `${Dirs.CacheDir}/sharing`;
const SHARED_MARK = '.shared';
const KEPT_AFTER_SHARING_MS = 3600000;
const SWEEP_EVERY_MS = 600000;

const held = new Set();

/** For a step that writes. The libraries' errors have no code in common. */
export const failingAsSave =
  action =>
  (...args) =>
    action(...args).catch(error => {
      throw new RecorderError('saveFailed', error.message);
    });

export const freeBytes = async () => (await FileSystem.df()).internal_free;

const mayBeRead = async folder => {
  const mark = `${folder}/${SHARED_MARK}`;
  if (!(await FileSystem.exists(mark))) {
    return false;
  }
  const {lastModified} = await FileSystem.stat(mark);
  return Math.abs(Date.now() - lastModified) < KEPT_AFTER_SHARING_MS;
};

const removeIfUnused = async folder => {
  if (!held.has(folder) && !(await mayBeRead(folder))) {
    await FileSystem.unlink(folder);
  }
};

// What cannot be removed now is left to the next sweep.
const tryRemoving = folder => removeIfUnused(folder).catch(ignore);

const sweep = async () => {
  // On iOS it fails until the first file has been made.
  const names = await FileSystem.ls(ROOT).catch(() => []);
  await Promise.all(names.map(name => tryRemoving(`${ROOT}/${name}`)));
};

/** No sweep touches it until `releaseFolder`. */
export const holdNewFolder = async () => {
  const folder = `${ROOT}/${uuid()}`;
  held.add(folder);
  await FileSystem.mkdir(folder);
  return folder;
};

export const markShared = folder =>
  FileSystem.writeFile(`${folder}/${SHARED_MARK}`, '');

export const releaseFolder = folder => {
  held.delete(folder);
  return tryRemoving(folder);
};

/** Removes what has had its hour, or was left by a crash, until the function returned is called. */
export const keepSweeping = () => {
  sweep();
  const timer = setInterval(sweep, SWEEP_EVERY_MS);
  const subscription = AppState.addEventListener('change', sweep);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
};
