// One logged-in connection to a recorder: its route, its driver and what it said of itself.
import {RecorderError} from '../../core/RecorderError.js';
import {ignore, onAbort, unlessAborted} from '../../core/waiting.js';
import {createLoginGuard} from '../../net/login/loginGuard.js';
import {createDialer} from './dialer.js';

const LOGIN_TIMEOUT_MS = 10000;
const LOGOUT_TIMEOUT_MS = 1500;
const MAX_CHANNELS = 64;
const SDK_PORTS = [8000, 37777];

const noAnswer = () =>
  new RecorderError('unreachable', 'No answer within 10 seconds', {
    reason: 'timeout',
  });

const addressing = ({connectionMethod, host, port, serialNumber}, family) => {
  if (connectionMethod === 'p2p') {
    // The saved host, if any, is the rendezvous: no business of the recorder's.
    const hostName = serialNumber.toLowerCase();
    return {hostName, authority: `${hostName}:${family.defaultPort}`};
  }
  const hostName = host.includes(':') ? `[${host}]` : host;
  return {hostName, authority: `${hostName}:${port}`};
};

/** A maker's SDK port takes the connection, then hangs up or says nothing. */
const explain = (error, device, dialer) =>
  dialer.reached &&
  device.connectionMethod !== 'p2p' &&
  SDK_PORTS.includes(device.port) &&
  ['wrongType', 'unreachable'].includes(error.code)
    ? new RecorderError(
        'wrongType',
        `Port ${device.port} looks like the maker's SDK port: enter the web port`,
        {reason: 'sdkPort', port: device.port},
      )
    : error;

const checkSerial = (trust, serialNumber) => {
  if (!serialNumber) {
    return;
  }
  trust.serialNumber ??= serialNumber;
  if (trust.serialNumber !== serialNumber) {
    throw new RecorderError(
      'identityChanged',
      'The recorder has another serial number than before',
      {reason: 'serial', serialNumber},
    );
  }
};

/**
 * `signal` ends the login at any point. `needless` ends it only while no
 * socket is open, since after that the answer may be a refusal.
 * `waitingSearch()` gives the promise of a search that waits for this login, if one does.
 */
export const openConnection = async ({
  device,
  family,
  route,
  password,
  trust,
  memory = {},
  timers,
  signal: closing,
  needless,
  waitingSearch = ignore,
}) => {
  const {streamsOnControlPort} = family;
  const dialer = createDialer({
    route,
    device,
    trust,
    timers,
    streamsOnControlPort,
  });
  const lifetime = new AbortController();
  const {signal} = lifetime;
  const isSearchWaiting = () => Boolean(waitingSearch());
  let driver, facts;

  const close = async () => {
    lifetime.abort();
    await timers.settledWithin(
      Promise.resolve(driver?.close()),
      LOGOUT_TIMEOUT_MS,
    );
    dialer.close();
  };

  const listening = [
    onAbort(closing, () => lifetime.abort()),
    onAbort(needless, () => dialer.reached || lifetime.abort()),
  ];
  try {
    driver = family.createDriver({
      device,
      ...addressing(device, family),
      dial: dialer.dial,
      login: {userId: device.userId, password},
      loginGuard: createLoginGuard(timers),
      memory,
      trust,
      timers,
    });
    facts = await timers.withDeadline(
      unlessAborted(driver.connect({signal, isSearchWaiting}), signal),
      LOGIN_TIMEOUT_MS,
      noAnswer,
    );
    route.checkSerial?.(facts.longSerial ?? facts.serialNumber);
    checkSerial(trust, facts.serialNumber);
  } catch (error) {
    close();
    throw explain(error, device, dialer);
  } finally {
    listening.forEach(stop => stop());
  }

  const describe = async () => {
    await waitingSearch();
    const more = await driver.describe?.({signal}).catch(ignore);
    facts = {...facts, ...more};
  };

  const info = () => ({
    model: facts.model,
    serialNumber: facts.serialNumber,
    channels: facts.channels.slice(0, MAX_CHANNELS),
    hiddenChannelCount: Math.max(0, facts.channels.length - MAX_CHANNELS),
    alarmOutputCount: facts.alarmOutputCount,
    supportsReverse: facts.supportsReverse,
    supportsPlayback:
      Boolean(driver.segments) && facts.supportsPlayback !== false,
    zone: facts.clock?.zone ?? null,
    skewMs: facts.clock?.skewMs ?? null,
    route: route.kind,
    encrypted: dialer.encrypted,
    trust: {...trust},
  });

  // Playback speeds, negative in reverse, that the recorder refused or did not keep up.
  const failedSpeeds = new Set();

  return {
    driver,
    info,
    failedSpeeds,
    described: describe(),
    lost: route.lost,
    close,
  };
};
