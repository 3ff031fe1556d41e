// What tiles say in Chromium when they cannot simply play.
import assert from 'node:assert/strict';
import {once} from 'node:events';
import {createServer as createWebServer} from 'node:http';
import {createServer} from 'node:net';
import {describe, test} from 'node:test';
import {skipWithoutBrowser as skip} from '../support/browser.js';
import {waitForFootage} from '../support/shownFootage.js';
import {
  button,
  openVideoScreen,
  shareBrowser,
  waitForChannels,
} from '../support/videoPages.js';

const open = shareBrowser();
const quick = {keyFrameOnOpen: true};

const openLive = async (t, recorder) => {
  const app = await open(t, recorder);
  await openVideoScreen(app.page, 'Shop', 'Live');
  return app;
};

const statesOf = tiles => tiles.map(({label}) => label.split(', ').at(-1));
const waitForStates = (page, state, cause) =>
  waitForFootage(
    page,
    ({tiles, text}) =>
      statesOf(tiles).join() === Array(4).fill(state).join() &&
      cause.test(text),
  );

const listenSilently = async () => {
  const sockets = [];
  const server = createServer(socket =>
    sockets.push(socket.on('error', () => {})),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const close = () => {
    sockets.forEach(socket => socket.destroy());
    return once(server.close(), 'close');
  };
  return {port: server.address().port, close};
};

// Side by side, since one of them spends ten seconds waiting.
describe('tile states', {skip, concurrency: 2}, () => {
  test('a silent host is connecting for 10 s, then offline with Retry', async t => {
    const server = await listenSilently();
    t.after(server.close);
    const startedAt = Date.now();
    const {page} = await openLive(t, {device: {port: server.port}});
    await waitForStates(page, 'Connecting', /Shop/);
    await waitForStates(page, 'Offline', /No answer/);
    assert.ok(Date.now() - startedAt >= 10000);
    await button(page, 'Retry').tap();
    await waitForStates(page, 'Connecting', /Shop/);
  });

  test('a closed port is offline, and says that it is closed', async t => {
    const {port, close} = await listenSilently();
    await close();
    const {page} = await openLive(t, {device: {port}});
    await waitForStates(page, 'Offline', /That port is closed/);
    await button(page, 'Retry').waitFor();
  });

  for (const [name, answer, cause] of [
    [
      'a router’s login page',
      response => response.end('<html><body>Log in</body></html>'),
      /your router’s login/,
    ],
    [
      'a redirect to HTTPS',
      response =>
        response.writeHead(302, {Location: 'https://127.0.0.1/'}).end(),
      /Turn TLS on/,
    ],
  ]) {
    test(`${name} is offline, and is named`, async t => {
      const server = createWebServer((_, response) => answer(response));
      await once(server.listen(0, '127.0.0.1'), 'listening');
      t.after(() => server.close());
      const {page} = await openLive(t, {device: {port: server.address().port}});
      await waitForStates(page, 'Offline', cause);
    });
  }

  test('a wrong password is auth failed after one try, and Edit opens the form', async t => {
    const {page, recorder} = await openLive(t, {savedPassword: 'wrong'});
    await waitForStates(page, 'Auth failed', /Wrong user ID or password/);
    assert.equal(recorder.failedLogins, 1);
    await button(page, 'Edit').tap();
    await page.getByLabel('User ID').waitFor();
  });

  test('an H.265 main stream falls back to the sub stream', async t => {
    const {page} = await openLive(t, {
      channels: 1,
      quirks: {...quick, h265: 'main'},
    });
    const {tiles} = await waitForChannels(page, [1]);
    assert.equal(tiles[0].shown.stream, 'sub');
    await page.getByText('so this is the sub stream').waitFor();
  });

  test('tiles are covered when the page loses the desktop host', async t => {
    const {page} = await open(t, {quirks: quick});
    let toHost;
    await page.routeWebSocket(/\/engine/, socket => {
      toHost = socket;
      socket.connectToServer();
    });
    await page.reload();
    await openVideoScreen(page, 'Shop', 'Live');
    await waitForChannels(page, [1, 2, 3, 4]);
    await toHost.close();
    await waitForStates(page, 'Offline', /viewer program has stopped/);
  });

  test('H.265 on both streams says so, and never passes for playing', async t => {
    const {page} = await openLive(t, {quirks: {...quick, h265: 'both'}});
    await waitForFootage(page, ({tiles, text}) => {
      assert.ok(!statesOf(tiles).includes('Playing'));
      return (
        /Set the camera to H\.264/.test(text) &&
        statesOf(tiles).every(state => state === 'Stills')
      );
    });
  });

  test('frames that stop leave no frozen picture, and the other tiles carry on', async t => {
    const {page, recorder} = await openLive(t, {quirks: quick});
    await waitForChannels(page, [1, 2, 3, 4]);
    recorder.quirks.frozenChannels = [2];
    const {tiles} = await waitForFootage(page, ({text}) =>
      /No signal: CH 2/.test(text),
    );
    assert.deepEqual(statesOf(tiles), [
      'Playing',
      'No signal',
      'Playing',
      'Playing',
    ]);
    assert.equal(tiles[1].shown, undefined);
  });
});
