// The viewer's clips: each waits in a temporary folder for the browser to download it.
import {randomUUID} from 'node:crypto';
import {mkdtemp, open, readdir, rm, statfs} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {pipeline} from 'node:stream/promises';
import {ignore} from '../src/core/waiting.js';
import {openSavedFile} from './savedFile.js';

const FOLDER_PREFIX = 'dvr-viewer-clips-';
// Time for a download to start. One that has started outlasts the file's removal.
const KEPT_AFTER_RELEASE_MS = 10000;

// What cannot be removed, such as another user's, is left to a later start.
const remove = path => rm(path, {recursive: true, force: true}).catch(ignore);

const hasEnded = processId => {
  try {
    return !process.kill(processId, 0);
  } catch (error) {
    return error.code === 'ESRCH';
  }
};

const removeLeftByCrashes = async () =>
  Promise.all(
    (await readdir(tmpdir()))
      .filter(name => name.startsWith(FOLDER_PREFIX))
      .filter(name => hasEnded(parseInt(name.slice(FOLDER_PREFIX.length), 10)))
      .map(name => remove(join(tmpdir(), name))),
  );

export const openViewerClips = async () => {
  await removeLeftByCrashes();
  const folder = await mkdtemp(
    join(tmpdir(), `${FOLDER_PREFIX}${process.pid}-`),
  );
  const pathsByUrl = new Map();

  const release = url => {
    const path = pathsByUrl.get(url);
    const forget = () => pathsByUrl.delete(url) && remove(path);
    setTimeout(forget, KEPT_AFTER_RELEASE_MS).unref();
  };

  const send = async (url, response) => {
    const handle = await open(pathsByUrl.get(url));
    // The page's link names the file.
    response.writeHead(200, {
      'Content-Type': 'video/mp4',
      'Content-Length': (await handle.stat()).size,
      'Content-Disposition': 'attachment',
      'Cache-Control': 'no-store',
    });
    await pipeline(handle.createReadStream(), response);
  };

  return {
    /** The engine's. The page names no path, and is told a URL that cannot be guessed. */
    openFile: async () => {
      const id = randomUUID();
      const url = `/clips/${id}`;
      const file = await openSavedFile(join(folder, id));
      const finish = async (...call) => {
        pathsByUrl.set(url, await file.finish(...call));
        return url;
      };
      return {...file, finish};
    },

    forPages: {
      release,
      freeBytes: async () => {
        const {bavail, bsize} = await statfs(folder);
        return bavail * bsize;
      },
    },

    has: url => pathsByUrl.has(url),
    serve: (url, response) =>
      send(url, response).catch(() => response.destroy()),
    releaseAll: () => [...pathsByUrl.keys()].forEach(release),
    close: () => remove(folder),
  };
};
