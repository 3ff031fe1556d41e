// Baichuan beside the web port, for what the HTTP API lacks: events, sirens, and
// video while RTSP and RTMP are off. The port may be closed, or lead to another device.
import {RecorderError} from '../../../core/RecorderError.js';
import {unlessAborted} from '../../../core/waiting.js';
import {orElse} from '../../shared/facts.js';
import {onceEach} from '../../shared/onceEach.js';
import {createBaichuanDriver} from '../baichuan/index.js';

// The knock began a round trip ago, so a port that is open is about to answer.
const KNOCK_GRACE_MS = 250;

/** A driver's context whose every connection goes to that port of the saved host. */
export const onMediaPort = (context, reportedPort) => ({
  ...context,
  dial: (service, options) => context.dial('media', {...options, reportedPort}),
});

const outOfReach = () =>
  new RecorderError(
    'unsupported',
    'The device’s Baichuan port is not in reach.',
  );

export const createMediaPort = (context, identity) => {
  const {timers, memory, loginGuard} = context;
  const closing = new AbortController();
  const {signal} = closing;
  let knocking = null;
  let isOpen = null;
  let driver = null;

  const itsContext = () => ({
    ...onMediaPort(context, identity.ports.media),
    // Its refusal does not show that the password, which the web port took, is wrong.
    loginGuard: {
      ...loginGuard,
      run: send => loginGuard.run(send, {door: 'media'}),
    },
  });

  const answersKnock = async () => {
    if (!identity.ports.media) {
      return false;
    }
    const socket = await itsContext().dial('control', {signal});
    socket.destroy();
    return true;
  };

  /** Finds out, in the background, whether the port is open. */
  const knock = () => {
    if (identity.ports) {
      knocking ??= answersKnock()
        .catch(() => false)
        .then(answer => (isOpen = answer));
    }
    return knocking;
  };

  const graceOver = onceEach(() =>
    timers.settledWithin(knocking, KNOCK_GRACE_MS),
  );

  /** Null while unknown. */
  const isInReach = async () => {
    await (knock() && graceOver());
    return memory.isMediaPortForeign ? false : isOpen;
  };

  // Another service may be forwarded at that port.
  const greet = onceEach(async () => {
    driver = createBaichuanDriver(itsContext());
    isOpen = await driver.recognise().then(
      () => true,
      () => false,
    );
  });

  const isAnotherDevice = ({serialNumber}) =>
    new Set([serialNumber, identity.serialNumber].filter(Boolean)).size > 1;

  const logIn = onceEach(async () => {
    await greet();
    memory.isMediaPortForeign =
      isOpen &&
      (await driver.connect({signal}).then(isAnotherDevice, orElse(true)));
    if (memory.isMediaPortForeign) {
      await driver.close();
    }
  });

  return {
    knock,
    isInReach,

    /** Gives `act(baichuanDriver)`, or fails with `unsupported`. */
    async use(act, callSignal) {
      await ((await isInReach()) && unlessAborted(logIn(), callSignal));
      if (!(await isInReach())) {
        throw outOfReach();
      }
      driver.shareClock(identity.clock);
      return act(driver);
    },

    async close() {
      closing.abort();
      await driver?.close();
    },
  };
};
