// Hands a file to another app, through the phone's share sheet. Each call also
// resolves when the sheet is dismissed. `name` must be fit for a file.
import {FileSystem} from 'react-native-file-access';
import Share from 'react-native-share';
import {unnamedClipIn} from './clipFile';
import {
  failingAsSave,
  holdNewFolder,
  markShared,
  releaseFolder,
} from './temporaryFiles';

export {
  freeBytes,
  keepSweeping,
  releaseFolder as releaseClip,
} from './temporaryFiles';

// Both phones read it as a URL, in which # and % would change the path.
const fileUrlOf = path =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

const openSheet = async (folder, name, type) => {
  // Before, as Android may end this app while the other is in front.
  await markShared(folder);
  const url = fileUrlOf(`${folder}/${name}`);
  await Share.open({url, type, failOnCancel: false});
  await markShared(folder);
};

const shareContent = failingAsSave(async (name, type, content, encoding) => {
  const folder = await holdNewFolder();
  try {
    await FileSystem.writeFile(`${folder}/${name}`, content, encoding);
    await openSheet(folder, name, type);
  } finally {
    await releaseFolder(folder);
  }
});

export const shareText = ({name, text}) =>
  shareContent(name, 'text/plain', text, 'utf8');

export const shareStill = ({name, jpegBase64}) =>
  shareContent(name, 'image/jpeg', jpegBase64, 'base64');

/** `file` is a save's. It can be shared again until `releaseClip(file)`. */
export const shareClip = failingAsSave(async ({name, file: folder}) => {
  if (await FileSystem.exists(unnamedClipIn(folder))) {
    await FileSystem.mv(unnamedClipIn(folder), `${folder}/${name}`);
  }
  await openSheet(folder, name, 'video/mp4');
});
