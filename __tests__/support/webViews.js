// Chromium and WebKitGTK in the part of a phone's web view.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {findProgram} from '../../scripts/findProgram.js';
import {launchBrowser, PHONE} from './browser.js';
import {freePort} from './mediamtx.js';
import {until} from './until.js';

/**
 * @typedef {object} WebView
 * @property {(url: string, options: {scripts, onMessage}) => Promise} load `scripts`
 *   are functions that run in the page ahead of its own.
 * @property {(inPage: Function, argument?: *) => Promise} evaluate
 * @property {() => Promise} close
 */

export const PROGRAMS = {
  Chromium: ['chromium'],
  WebKit: ['WebKitWebDriver', 'Xvfb'],
};
const POLL_MS = 20;

const asSource = scripts => scripts.map(script => `(${script})();`).join('');

const launchChromium = async () => {
  const browser = await launchBrowser();
  let page;
  return {
    async load(url, {scripts = [], onMessage = () => {}}) {
      await page?.close();
      page = await browser.newPage({viewport: PHONE});
      await page.exposeFunction('tellApp', onMessage);
      const addBridge = () => {
        window.ReactNativeWebView = {postMessage: text => window.tellApp(text)};
      };
      await page.addInitScript(asSource([addBridge, ...scripts]));
      await page.goto(url);
    },
    evaluate: (inPage, argument) => page.evaluate(inPage, argument),
    close: () => browser.close(),
  };
};

const startWebDriver = async () => {
  const screen = spawn(
    findProgram('Xvfb'),
    ['-displayfd', '1', '-nolisten', 'tcp', '-screen', '0', '640x480x24'],
    {stdio: ['ignore', 'pipe', 'ignore']},
  );
  const [display] = await once(screen.stdout, 'data');
  const port = await freePort();
  const driver = spawn(findProgram('WebKitWebDriver'), [`--port=${port}`], {
    stdio: 'ignore',
    // Compositing without a GPU would take more CPU than the video.
    env: {
      ...process.env,
      DISPLAY: `:${parseInt(display, 10)}`,
      WEBKIT_DISABLE_COMPOSITING_MODE: '1',
    },
  });
  const stop = () => [driver, screen].forEach(child => child.kill());
  process.once('exit', stop);

  const ask = async (method, path, body) => {
    const response = await fetch(`http://127.0.0.1:${port}/${path}`, {
      method,
      body: JSON.stringify(body),
    });
    const {value} = await response.json();
    if (!response.ok) {
      throw new Error(`${value.error}: ${value.message}`);
    }
    return value;
  };
  await until(() => ask('GET', 'status').catch(() => null));
  return {ask, stop};
};

// WebDriver cannot run a script ahead of a page's own. So a document of the same
// origin gets the scripts, and then has the page written into it.
const writePage = async url => {
  const html = await (await fetch(url)).text();
  document.open();
  window.outbox = [];
  window.ReactNativeWebView = {postMessage: text => window.outbox.push(text)};
  window.runScripts();
  document.write(html);
  document.close();
};

const launchWebKit = async () => {
  const {ask, stop} = await startWebDriver();
  const args = ['--automation', '--autoplay-policy=allow'];
  const {sessionId} = await ask('POST', 'session', {
    capabilities: {alwaysMatch: {'webkitgtk:browserOptions': {args}}},
  });
  let lastCommand = Promise.resolve();
  const command = (name, body) => {
    const send = () => ask('POST', `session/${sessionId}/${name}`, body);
    lastCommand = lastCommand.then(send, send);
    return lastCommand;
  };
  const evaluate = (inPage, argument) =>
    command('execute/sync', {
      script: `return (${inPage})(arguments[0])`,
      args: [argument ?? null],
    });

  let listener = null;
  let polling;
  const poll = async () => {
    while (listener) {
      const texts = await evaluate(() => window.outbox.splice(0));
      texts.forEach(text => listener?.(text));
      await sleep(POLL_MS);
    }
  };
  const stopPolling = () => {
    listener = null;
    return polling;
  };

  return {
    evaluate,
    async load(url, {scripts = [], onMessage}) {
      await stopPolling();
      await command('url', {url: new URL('player.js', url).href});
      await evaluate(
        `() => {window.runScripts = () => {${asSource(scripts)}}}`,
      );
      await evaluate(writePage, url);
      listener = onMessage;
      polling = poll();
    },
    async close() {
      await stopPolling();
      await ask('DELETE', `session/${sessionId}`).finally(stop);
    },
  };
};

/** @returns {Promise<WebView>} */
export const launchWebView = name =>
  name === 'WebKit' ? launchWebKit() : launchChromium();

/** As react-native-webview's native code delivers `postMessage`. */
export const postToPage = (webView, data, platform = 'ios') =>
  webView.evaluate(
    given => {
      const target = given.platform === 'ios' ? window : document;
      target.dispatchEvent(new MessageEvent('message', {data: given.data}));
    },
    {data, platform},
  );
