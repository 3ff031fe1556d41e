// Reolink recorders, hubs and cameras. The saved port may be the web port or
// Baichuan's, so each protocol is tried, with no login, until one is answered.
import {RecorderError} from '../../core/RecorderError.js';
import {throwIfAborted} from '../../core/waiting.js';
import {createBaichuanDriver} from './baichuan/index.js';
import {createWebDriver} from './web/index.js';
import {onMediaPort} from './web/mediaPort.js';

export {speaksBaichuan} from './baichuan/login.js';
export const BAICHUAN_PORT = 9000;

const USUAL_WEB_PORTS = [80, 443];
const CLOSED_PORT_REASONS = ['refused', 'behindLink'];
// Either protocol may meet the other with silence.
const HEAD_START_MS = 1500;
const LAST_CHANCE_MS = 4000;
const CALLS = [
  'describe',
  'openLive',
  'openLiveOnWebPort',
  'still',
  'days',
  'segments',
  'eventPeriods',
  'openPlayback',
  'ptz',
  'presets',
  'goToPreset',
  'readAlarms',
  'setAlarm',
];

const isOtherProtocol = error => error.details?.reason === 'otherProtocol';

/** The first trial to succeed, or the failure that says the most. */
const firstOf = (timers, preferred, other) => {
  const inOrder = preferred.catch(error =>
    timers
      .withDeadline(other, LAST_CHANCE_MS, () => error)
      .catch(second => {
        throw isOtherProtocol(error) && !isOtherProtocol(second)
          ? second
          : error;
      }),
  );
  return Promise.race([inOrder, other.catch(() => inOrder)]);
};

export const createReolinkDriver = context => {
  const {device, trust, memory, timers} = context;
  const closing = new AbortController();
  const tried = new Set();
  let chosen = null;

  const attempt = async (createDriver, itsContext = context) => {
    throwIfAborted(closing.signal);
    const driver = createDriver(itsContext);
    tried.add(driver);
    await driver.recognise();
    return {driver, isBaichuan: createDriver === createBaichuanDriver};
  };

  const onSavedPort = async () => {
    if (device.tls) {
      return attempt(createWebDriver);
    }
    const [first, second] =
      (memory.isBaichuan ?? device.port === BAICHUAN_PORT)
        ? [createBaichuanDriver, createWebDriver]
        : [createWebDriver, createBaichuanDriver];
    const preferred = attempt(first);
    const isSettled = await timers
      .withDeadline(preferred, HEAD_START_MS, () => null)
      .catch(error => error && !isOtherProtocol(error));
    return isSettled ? preferred : firstOf(timers, preferred, attempt(second));
  };

  // Some models ship with the web port off. Once that port has been seen, its
  // being closed is an outage, and no reason to send a login elsewhere.
  const mayHaveWebOff = error =>
    CLOSED_PORT_REASONS.includes(error.details?.reason) &&
    (device.connectionMethod === 'p2p' ||
      USUAL_WEB_PORTS.includes(device.port)) &&
    !trust.peerKey &&
    !trust.allowBasic &&
    memory.isBaichuan !== false;

  const recognise = () =>
    onSavedPort().catch(error => {
      if (!mayHaveWebOff(error)) {
        throw error;
      }
      return attempt(
        createBaichuanDriver,
        onMediaPort(context, BAICHUAN_PORT),
      ).catch(() => Promise.reject(error));
    });

  const delegate =
    name =>
    async (...args) => {
      if (!chosen[name]) {
        throw new RecorderError('unsupported', `This device has no ${name}`);
      }
      return chosen[name](...args);
    };

  return {
    ...Object.fromEntries(CALLS.map(name => [name, delegate(name)])),
    searchesOneDay: true,
    get playback() {
      return chosen?.playback;
    },

    async connect(options) {
      const {driver, isBaichuan} = await recognise();
      chosen = driver;
      memory.isBaichuan = isBaichuan;
      tried.forEach(each => each === driver || each.close());
      return driver.connect(options);
    },

    async close() {
      closing.abort();
      await Promise.all([...tried].map(driver => driver.close()));
    },
  };
};
