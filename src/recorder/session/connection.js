// One logged-in connection to a recorder: its route, its driver and what it said of itself.
import {RecorderError} from '../../core/RecorderError.js';
import {ignore, onAbort, unlessAborted} from '../../core/waiting.js';
import {SDK_PORTS} from '../../families/index.js';
import {createLoginGuard} from '../../net/login/loginGuard.js';
import {createDialer} from './dialer.js';
import {followFacts} from './facts.js';
import {createSightings} from './outage.js';

const LOGIN_TIMEOUT_MS = 10000;
const LOGOUT_TIMEOUT_MS = 1500;
const MAX_CHANNELS = 64;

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
const explainSdkPort = (error, device, dialer) =>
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
 * `waitingTask()` gives the `{kind, done}` that waits for this login, if one does.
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
  waitingTask = ignore,
}) => {
  const {streamsOnControlPort} = family;
  const sightings = createSightings(memory, timers);
  const dialer = createDialer({
    route,
    device,
    trust,
    timers,
    sightings,
    streamsOnControlPort,
  });
  const lifetime = new AbortController();
  const {signal} = lifetime;
  const isSearchWaiting = () => waitingTask()?.kind === 'search';
  const isLiveWaiting = () => waitingTask()?.kind === 'live';
  let driver, first, onRefused;
  const refused = new Promise(resolve => (onRefused = resolve));
  const loginGuard = createLoginGuard(timers, onRefused);

  const close = async () => {
    lifetime.abort();
    await timers.settledWithin(
      Promise.resolve(driver?.close()),
      LOGOUT_TIMEOUT_MS,
    );
    dialer.close();
  };

  // The first stream's handshake overlaps the rest of the login, which reports any failure.
  loginGuard
    .whenProven(signal)
    .then(
      () => loginGuard.isProven() && isLiveWaiting() && dialer.dialAhead(),
      ignore,
    );

  const listening = [
    onAbort(closing, () => lifetime.abort()),
    onAbort(needless, () => dialer.reached || lifetime.abort()),
  ];
  try {
    driver = family.createDriver({
      device,
      ...addressing(device, family),
      dial: dialer.dial,
      dialAhead: dialer.dialAhead,
      login: {userId: device.userId, password},
      loginGuard,
      memory,
      trust,
      timers,
    });
    first = await timers.withDeadline(
      unlessAborted(
        driver.connect({signal, isSearchWaiting, isLiveWaiting}),
        signal,
      ),
      LOGIN_TIMEOUT_MS,
      noAnswer,
    );
    route.checkSerial?.(first.longSerial ?? first.serialNumber);
    checkSerial(trust, first.serialNumber);
  } catch (error) {
    close();
    throw sightings.explainLogin(explainSdkPort(error, device, dialer));
  } finally {
    listening.forEach(stop => stop());
  }

  sightings.noteLogin();
  const facts = followFacts(
    {driver, timers, signal},
    first,
    waitingTask()?.done,
  );

  const info = () => {
    const known = facts.known();
    return {
      model: known.model,
      serialNumber: known.serialNumber,
      channels: known.channels.slice(0, MAX_CHANNELS),
      hiddenChannelCount: Math.max(0, known.channels.length - MAX_CHANNELS),
      alarmOutputCount: known.alarmOutputCount,
      alarmOutputChannels: known.alarmOutputChannels,
      supportsReverse: known.supportsReverse,
      supportsPlayback:
        Boolean(driver.segments) && known.supportsPlayback !== false,
      zone: known.clock?.zone ?? null,
      skewMs: known.clock?.skewMs ?? null,
      isDescribed: facts.isDescribed(),
      route: route.kind,
      encrypted: dialer.encrypted,
      trust: {...trust},
    };
  };

  // Playback speeds, negative in reverse, that the recorder refused or did not keep up.
  const failedSpeeds = new Set();

  return {
    driver,
    info,
    failedSpeeds,
    facts,
    described: facts.described,
    loginGuard,
    refused,
    isClosed: dialer.isClosed,
    countBytes: dialer.countBytes,
    explain: sightings.explain,
    noteWorking: () => sightings.noteWorking('control'),
    lost: route.lost,
    close,
  };
};
