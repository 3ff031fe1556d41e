// A browser downloads what a phone would share. A clip goes from the desktop
// host's disk to the download, and never through the page's memory.
import {ignore} from '../../core/waiting';
import {toBytes} from '../../net/bytes';
import {engine} from '../engine';

const DOWNLOAD_STARTS_WITHIN_MS = 60000;

const download = (name, href) =>
  Object.assign(document.createElement('a'), {href, download: name}).click();

const downloadContent = async (name, type, content) => {
  const url = URL.createObjectURL(new Blob([content], {type}));
  download(name, url);
  setTimeout(() => URL.revokeObjectURL(url), DOWNLOAD_STARTS_WITHIN_MS);
};

export const shareText = ({name, text}) =>
  downloadContent(name, 'text/plain', text);

export const shareStill = ({name, jpegBase64}) =>
  downloadContent(name, 'image/jpeg', toBytes(jpegBase64, 'base64'));

export const shareClip = async ({name, file}) => download(name, file);

// A host that has gone has removed its files.
export const releaseClip = file => engine.clips.release(file).catch(ignore);
export const freeBytes = () => engine.clips.freeBytes();

/** The host does it. */
export const keepSweeping = ignore;
