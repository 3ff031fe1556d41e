// The desktop host: serves the app's screens to a browser on this machine, and
// runs the engine for them. Only its own page, with this launch's token, gets in.
import {randomBytes, timingSafeEqual} from 'node:crypto';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {createServer} from 'node:http';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import sirv from 'sirv';
import {WebSocketServer} from 'ws';
import {RecorderError} from '../src/core/RecorderError.js';
import {ENGINE_PATH} from '../src/platform/engine/rpc.js';
import {createNodeEngine} from './nodeEngine.js';
import {serveEngine} from './serveEngine.js';
import {openViewerClips} from './viewerClips.js';

const BUILT_PAGE = fileURLToPath(new URL('../dist/web', import.meta.url));
const MAX_MESSAGE_BYTES = 1024 * 1024;

const isSameText = (a, b) =>
  Buffer.byteLength(a) === Buffer.byteLength(b) &&
  timingSafeEqual(Buffer.from(a), Buffer.from(b));

export const startViewer = async ({
  port = 0,
  webRoot = BUILT_PAGE,
  ...engineOptions
}) => {
  if (!existsSync(join(webRoot, 'index.html'))) {
    throw new RecorderError(
      'badInput',
      'The viewer is not built: npm run build',
    );
  }
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const host = `127.0.0.1:${server.address().port}`;
  const origin = `http://${host}`;
  const token = randomBytes(24).toString('base64url');
  const clips = await openViewerClips();
  const engine = createNodeEngine({
    ...engineOptions,
    openFile: clips.openFile,
    mediaOptions: {format: 'mp4', allowOrigin: origin},
  });

  const servePage = sirv(webRoot, {etag: true});
  server.on('request', (request, response) => {
    // Another name for this address is DNS rebinding.
    if (request.headers.host !== host) {
      response.writeHead(403).end();
      return;
    }
    response.setHeader('Content-Security-Policy', "frame-ancestors 'none'");
    if (clips.has(request.url)) {
      clips.serve(request.url, response);
    } else {
      servePage(request, response);
    }
  });

  const pages = new WebSocketServer({
    server,
    maxPayload: MAX_MESSAGE_BYTES,
    verifyClient: ({req: {headers, url}}) =>
      headers.host === host &&
      headers.origin === origin &&
      isSameText(url, `${ENGINE_PATH}?${token}`),
  });
  const visits = new Set();
  pages.on('connection', socket => {
    const visit = serveEngine({...engine, clips: clips.forPages}, socket).then(
      () => {
        visits.delete(visit);
        if (visits.size === 0) {
          clips.releaseAll();
        }
      },
    );
    visits.add(visit);
  });

  return {
    url: `${origin}/#${token}`,
    close: async () => {
      pages.clients.forEach(socket => socket.terminate());
      server.close();
      server.closeAllConnections();
      await Promise.all(visits);
      await clips.close();
    },
  };
};
