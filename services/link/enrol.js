// Checks a login against its recorder, and gives what the link keeps of both.
import {systemTimers as timers} from '../../src/core/timers.js';
import {nodeSockets} from '../../node/sockets.js';
import {parseSerial} from '../../src/devices/address.js';
import {RecorderError} from '../../src/core/RecorderError.js';
import {cancelled, ignore} from '../../src/core/waiting.js';
import {recorderUnreachable} from '../../src/p2p/callFailures.js';
import {loginSecret} from '../../src/p2p/handshake.js';
import {isSerialOf} from '../../src/p2p/lanSearch.js';
import {FAMILIES} from '../../src/families/index.js';
import {
  openAddressRoute,
  streamPortOf,
} from '../../src/recorder/session/addressRoute.js';
import {openConnection} from '../../src/recorder/session/connection.js';
import {hardwareAddressOf} from './hardwareAddress.js';

const STREAM_TRIAL_MS = 10_000;

const serialFor = (family, {label, reported, shortForm}) => {
  if (label && !(reported && isSerialOf(family.probe, reported, label))) {
    throw new RecorderError(
      'badInput',
      `The recorder’s serial number is ${reported ?? 'not readable by this user'}, which does not match ${label}`,
    );
  }
  const serial = label ?? parseSerial(shortForm);
  if (!serial) {
    throw new RecorderError(
      'badInput',
      'The recorder reports no serial number of 8 to 32 letters and digits',
    );
  }
  return serial;
};

/** Starts a stream only to see which port the driver asks for, if any. */
const tryStream = async ({driver, info}) => {
  const trial = new AbortController();
  const channel = info().channels[0]?.number ?? 1;
  const request = {channel, stream: 'main', audio: false, signal: trial.signal};
  await timers.settledWithin(
    driver
      .openLive(request, {frame: ignore, end: ignore})
      .then(source => source.close()),
    STREAM_TRIAL_MS,
  );
  trial.abort();
};

/** `device` has a host and port. Gives `{recorder, login}` for the store. */
export const checkEnrolment = async ({
  device,
  password,
  label,
  sockets = nodeSockets,
  trace,
}) => {
  const {type, host, port, userId} = device;
  const family = FAMILIES[type];
  const trust = {...device.trust};
  const direct = openAddressRoute({sockets, device});
  let streamPort = device.streamPort ?? null;
  let mediaPort, hardwareAddress;
  let reported = null;
  const route = {
    ...direct,
    checkSerial: serial => {
      reported = serial;
    },
    dial: async (service, options) => {
      if (service === 'stream') {
        streamPort = streamPortOf(device, options.reportedPort);
        throw cancelled();
      }
      if (service === 'media') {
        mediaPort = options.reportedPort;
      }
      const socket = await direct.dial(service, options);
      hardwareAddress ??= hardwareAddressOf(socket.remoteAddress);
      return socket;
    },
  };

  const connection = await openConnection({
    device,
    family: trace?.watchFamily(family) ?? family,
    route: trace?.watchRoute(route) ?? route,
    password,
    trust,
    timers,
  });
  try {
    await connection.described;
    const {model, serialNumber: shortForm} = connection.info();
    const serial = serialFor(family, {label, reported, shortForm});
    await tryStream(connection);
    const tls = Boolean(device.tls);
    const {peerKey, allowBasic = false} = trust;
    return {
      recorder: {
        serial,
        type,
        model,
        host,
        port,
        tls,
        peerKey,
        hardwareAddress,
        allowBasic,
        streamPort,
        mediaPort,
      },
      login: {userId, secret: loginSecret({serial, userId, password})},
    };
  } finally {
    await connection.close();
  }
};

/** One login at an enrolled recorder. Rejects as any login does. */
export const checkLogin = async (recorder, {userId, password}, reach) => {
  // The first release did not note it, and a phone's own login takes the same wire.
  const {serial, type, host, port, tls, allowBasic = true} = recorder;
  const family = FAMILIES[type];
  const connection = await openConnection({
    device: {type, connectionMethod: 'ipPort', host, port, tls, userId},
    family,
    route: {
      kind: 'ip',
      dial: (service, {signal}) => reach.connect(serial, service, signal),
      checkSerial: reported => {
        if (reported && !isSerialOf(family.probe, reported, serial)) {
          throw recorderUnreachable();
        }
      },
      close: ignore,
    },
    password,
    trust: {allowBasic},
    timers,
  });
  await connection.close();
};
