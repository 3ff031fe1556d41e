// A clip's file on the phone. Its index comes first and is known last, so the
// samples wait in pieces. Each is removed as it is joined on: no second copy needs space.
import {FileSystem} from 'react-native-file-access';
import {fromByteArray} from 'react-native-quick-base64';
import {
  failingAsSave,
  freeBytes,
  holdNewFolder,
  releaseFolder,
} from './temporaryFiles';

// Room for the index, and for the piece that is being joined on.
const SPARE_BYTES = 16 * 1024 * 1024;

export const unnamedClipIn = folder => `${folder}/clip`;

const write = (path, bytes) =>
  FileSystem.writeFile(path, fromByteArray(bytes), 'base64');

const shorten = async (path, size) =>
  FileSystem.writeFile(
    path,
    await FileSystem.readFileChunk(path, 0, size, 'base64'),
    'base64',
  );

/** @type {() => Promise<import('../../media/file/mp4File.js').HostFile>} */
export const openClipFile = failingAsSave(async () => {
  const folder = await holdNewFolder();
  const clip = unnamedClipIn(folder);
  const piecesFolder = `${folder}/pieces`;
  const pieces = [];
  await FileSystem.mkdir(piecesFolder);

  const join = async dataBytes => {
    let restBytes = dataBytes;
    for (const {path, size} of pieces) {
      if (restBytes <= 0) {
        return;
      }
      if (size > restBytes) {
        await shorten(path, restBytes);
      }
      await FileSystem.concatFiles(path, clip);
      await FileSystem.unlink(path);
      restBytes -= size;
    }
  };

  return {
    // Not the library's `appendFile`, which ends the app on a full iPhone.
    append: failingAsSave(async bytes => {
      if ((await freeBytes()) < bytes.length + SPARE_BYTES) {
        throw new Error('The storage is full');
      }
      const path = `${piecesFolder}/${pieces.length}`;
      await write(path, bytes);
      pieces.push({path, size: bytes.length});
    }),

    finish: failingAsSave(async (head, {dataBytes}) => {
      await write(clip, head);
      await join(dataBytes);
      await FileSystem.unlink(piecesFolder);
      // On iOS `concatFiles` reports no write that failed.
      if ((await FileSystem.stat(clip)).size !== head.length + dataBytes) {
        throw new Error('The clip was not written whole');
      }
      return folder;
    }),

    discard: () => releaseFolder(folder),
  };
});
