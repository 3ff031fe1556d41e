// Opens the built viewer in Chromium at phone size, with a touch screen.
import {fileURLToPath} from 'node:url';
import {chromium} from 'playwright-core';
import {startDemo} from '../../desktop/demo.js';
import {startViewer} from '../../desktop/viewer.js';
import {nodeSockets} from '../../node/sockets.js';
import {RecorderError} from '../../src/core/RecorderError.js';
import {USUAL_PORTS} from '../../src/recorder/nearby/detect.js';
import {findProgram} from '../../scripts/findProgram.js';
import {skipWithout} from './needs.js';

export const skipWithoutBrowser = skipWithout('chromium');

const WEB_ROOT =
  process.env.DVR_WEB_ROOT ??
  fileURLToPath(new URL('../../dist/web', import.meta.url));
export const PHONE = {width: 360, height: 740};
const STEP_SECONDS = 0.016;
const QUIET_FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--autoplay-policy=no-user-gesture-required',
];

// After a failure, Test asks a host's usual ports, where this machine may have servers of its own.
const connect = target =>
  USUAL_PORTS.has(target.port)
    ? Promise.reject(
        new RecorderError('unreachable', 'Closed', {reason: 'refused'}),
      )
    : nodeSockets.connect(target);

export const launchBrowser = (args = []) =>
  chromium.launch({
    executablePath: findProgram('chromium'),
    args: [...QUIET_FLAGS, ...args],
  });

export const centreOf = async locator => {
  await locator.waitFor();
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
};

/** Real touches. Each carries its own time, so that a busy machine does not slow the finger. */
export const createTouch = async page => {
  const session = await page.context().newCDPSession(page);
  let timestamp = 0;
  const send = (type, points = []) => {
    const isNew = type === 'touchStart';
    timestamp = Math.max(
      timestamp + STEP_SECONDS,
      isNew ? Date.now() / 1000 : 0,
    );
    const touchPoints = points.map(({x, y}, id) => ({x, y, id}));
    return session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
      timestamp,
    });
  };
  const down = (...points) => send('touchStart', points);
  const up = () => send('touchEnd');
  /** Moves fingers that are down; each path is `[from, to]`. */
  const move = async (paths, steps = 12) => {
    for (let step = 1; step <= steps; step++) {
      const between = (a, b) => a + ((b - a) * step) / steps;
      await send(
        'touchMove',
        paths.map(([a, b]) => ({x: between(a.x, b.x), y: between(a.y, b.y)})),
      );
    }
  };
  const drag = async (...paths) => {
    await down(...paths.map(([from]) => from));
    await move(paths);
    await up();
  };
  const tap = point => Promise.all([down(point), up()]);
  const doubleTap = point => Promise.all([tap(point), tap(point)]);
  return {down, move, up, drag, tap, doubleTap};
};

/**
 * Opens the app in a fresh browser profile, with `recorders` (see `startDemo`)
 * in its list. `beforeLoad(page)` runs first; other options are Playwright's.
 */
export const openApp = async (
  browser,
  {recorders = [], beforeLoad, engineOptions, ...contextOptions} = {},
) => {
  const demo = await startDemo(recorders);
  const {keystore, demoDevices, simulators} = demo;
  const viewer = await startViewer({
    webRoot: WEB_ROOT,
    keystore,
    demoDevices,
    sockets: {...nodeSockets, connect},
    ...engineOptions,
  });
  const context = await browser.newContext({
    viewport: PHONE,
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    ...contextOptions,
  });
  const page = await context.newPage();
  const pageErrors = [];
  page.on('pageerror', error => pageErrors.push(error));
  await beforeLoad?.(page);
  await page.goto(viewer.url);
  return {
    page,
    touch: await createTouch(page),
    pageErrors,
    simulators,
    keystore,
    url: viewer.url,
    close: async () => {
      await context.close();
      await viewer.close();
      await demo.close();
    },
  };
};
