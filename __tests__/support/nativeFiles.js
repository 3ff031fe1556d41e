// The native side of react-native-file-access and react-native-share, on a disk in
// memory. Each call fails, or fails to, as the libraries' Kotlin, Java and Swift do.
import {dirname} from 'node:path/posix';

const CACHES = {
  ios: '/var/mobile/Containers/Data/Application/0A1B/Library/Caches',
  android: '/data/user/0/com.dvrremoteviewer/cache',
};

export const createNativeFiles = platform => {
  const isIos = platform === 'ios';
  const cache = CACHES[platform];
  const files = new Map();
  const folders = new Set([cache]);
  const usedBytes = () =>
    [...files.values()].reduce((sum, {bytes}) => sum + bytes.length, 0);

  const disk = {
    capacity: 2 ** 32,
    mostUsedBytes: 0,
    largestCallBytes: 0,
    /** `{name, type, read()}` for each sheet. `read` is the receiving app's, at any later time. */
    shared: [],
    /** What the user does with the sheet. */
    answerSheet: async () => ({success: true, message: 'OK'}),
    usedBytes,
    paths: () => [...files.keys()],
    age: ms => files.forEach(file => (file.lastModified -= ms)),
  };

  const fileAt = path => {
    if (!files.has(path)) {
      throw new Error(`'${path}' does not exist.`);
    }
    return files.get(path);
  };

  /** Writes what fits, and tells whether that was all. */
  const store = (path, bytes) => {
    const name = path.slice(dirname(path).length + 1);
    if (!folders.has(dirname(path)) || Buffer.byteLength(name) > 255) {
      throw new Error(`Failed to write to '${path}'.`);
    }
    files.delete(path);
    const room = Math.max(disk.capacity - usedBytes(), 0);
    files.set(path, {bytes: bytes.subarray(0, room), lastModified: Date.now()});
    disk.mostUsedBytes = Math.max(disk.mostUsedBytes, usedBytes());
    return bytes.length <= room;
  };

  const entries = () => [...files.keys(), ...folders];
  const exists = path => files.has(path) || folders.has(path);
  const noSpace = () => new Error('ENOSPC (No space left on device)');

  const FileAccess = {
    getConstants: () => ({CacheDir: cache}),
    df: async () => ({internal_free: disk.capacity - usedBytes()}),
    exists: async path => exists(path),

    async mkdir(path) {
      if (!isIos && exists(path)) {
        throw new Error(`'${path}' already exists.`);
      }
      for (let at = path; !folders.has(at); at = dirname(at)) {
        folders.add(at);
      }
    },

    async ls(path) {
      if (isIos && !exists(path)) {
        throw new Error(`Failed to list '${path}'.`);
      }
      return entries()
        .filter(entry => dirname(entry) === path)
        .map(entry => entry.slice(path.length + 1));
    },

    async stat(path) {
      const {bytes, lastModified} = fileAt(path);
      return {size: bytes.length, lastModified};
    },

    async writeFile(path, data, encoding) {
      disk.largestCallBytes = Math.max(disk.largestCallBytes, data.length);
      if (!store(path, Buffer.from(data, encoding))) {
        throw noSpace();
      }
    },

    readFileChunk: async (path, offset, length, encoding) =>
      fileAt(path).bytes.toString(encoding, offset, offset + length),

    async concatFiles(source, target) {
      const {bytes} = fileAt(source);
      const isWhole = store(
        target,
        Buffer.concat([fileAt(target).bytes, bytes]),
      );
      // Swift does not look at what `OutputStream.write` returns.
      if (!isWhole && !isIos) {
        throw noSpace();
      }
      return bytes.length;
    },

    async mv(source, target) {
      const {bytes} = fileAt(source);
      files.delete(source);
      store(target, bytes);
    },

    async unlink(path) {
      if (!exists(path)) {
        throw new Error(`Failed to unlink '${path}'.`);
      }
      entries()
        .filter(entry => `${entry}/`.startsWith(`${path}/`))
        .forEach(entry => files.delete(entry) || folders.delete(entry));
    },
  };

  const RNShare = {
    getConstants: () => ({}),
    isBase64File: async url => url.startsWith('data:'),

    // Neither phone looks whether the file is there.
    async open({url, urls, type}) {
      const [, encoded] = /^file:\/\/([^?#]*)/.exec(isIos ? urls[0] : url);
      const path = decodeURIComponent(encoded);
      if (!isIos && !path.startsWith(`${cache}/`)) {
        throw new Error('The FileProvider has no root for this file');
      }
      const name = path.slice(dirname(path).length + 1);
      disk.shared.push({name, type, read: () => fileAt(path).bytes});
      return disk.answerSheet();
    },
  };

  return {disk, nativeModules: {FileAccess, RNShare}};
};
