// Tells which family a host is, and on which port, without sending a login:
// wrong guesses would count towards a lock-out.
import {RecorderError} from '../../core/RecorderError.js';
import {ignore, onAbort, throwIfAborted} from '../../core/waiting.js';
import {FAMILIES, SDK_PORTS} from '../../families/index.js';
import {formatHostPort} from '../../net/hosts.js';
import {GREETINGS} from './greetings.js';

/** @typedef {{type: string, port: number, tls: boolean}} Detected */

// With the likeliest greeting for each. Of two that a family answers on, the earlier is taken.
export const USUAL_PORTS = new Map([
  [80, 'http'],
  [443, 'https'],
  [34567, 'dvrip'],
  [9000, 'baichuan'],
  [8080, 'http'],
  [8000, 'http'],
  [8899, 'http'],
  [2020, 'http'],
  [554, 'rtsp'],
]);
// One protocol may meet another with silence.
const HEAD_START_MS = 700;
const ANSWER_MS = 3000;
const NAMED_PORT_MS = 10000;
// A router drops what comes for a port that it does not forward.
const USUAL_PORT_MS = 3000;

/** The first of these promises to give something, or undefined once all have settled. */
const firstGiven = promises =>
  new Promise(resolve =>
    Promise.all(
      promises.map(promise =>
        promise.then(value => value && resolve(value), ignore),
      ),
    ).then(() => resolve()),
  );

const noRecorder = where =>
  new RecorderError('wrongType', `No supported recorder answers at ${where}`);

/** Rejects if nothing listens there, or nothing that is a recorder. */
const greet = async (services, address) => {
  const {sockets, timers, signal: outer, timeoutMs, answerMs} = services;
  const asking = new AbortController();
  const {signal} = asking;
  const stop = () => asking.abort();
  const stops = [stop, onAbort(outer, stop)];
  let failure = null;
  let isOpen = false;
  let onOpen;
  const opened = new Promise(resolve => (onOpen = resolve));

  const dial = async tls => {
    // Requests that queued behind a failed connection must not each wait for their own.
    if (failure && !isOpen) {
      throw failure;
    }
    try {
      const socket = await sockets.connect({
        ...address,
        tls,
        timeoutMs,
        signal,
      });
      isOpen = true;
      onOpen();
      return socket;
    } catch (error) {
      isOpen ||= error.details?.reason === 'tls';
      failure ??= error;
      throw error;
    }
  };
  const context = {dial, authority: formatHostPort(address), timers, signal};
  const {[USUAL_PORTS.get(address.port) ?? 'http']: likeliest, ...others} =
    GREETINGS;

  opened.then(() => timers.sleep(answerMs, signal)).then(stop, ignore);
  const first = firstGiven([likeliest(context)]);
  const headStart = opened
    .then(() => timers.sleep(HEAD_START_MS, signal))
    .catch(ignore);
  const found =
    (await Promise.race([first, headStart])) ??
    (isOpen &&
      (await firstGiven([
        first,
        ...Object.values(others).map(greeting => greeting(context)),
      ])));
  stops.forEach(each => each());
  throwIfAborted(outer);
  if (!found) {
    throw isOpen ? noRecorder(formatHostPort(address)) : failure;
  }
  return found;
};

const detectAt = async (services, {host, port}) => {
  const {type, tls, isWebPort} = await greet(services, {host, port});
  const {defaultPort, hasNoWebApi} = FAMILIES[type];
  if (!(isWebPort && hasNoWebApi)) {
    return {type, port, tls};
  }
  const {sockets, signal, timeoutMs} = services;
  const own = {host, port: defaultPort, timeoutMs, signal};
  (await sockets.connect(own)).destroy();
  return {type, port: defaultPort, tls: false};
};

// A maker's own protocol does more than ONVIF, and ONVIF more than RTSP.
const rankOf = ({type}) => ['onvif', 'rtsp'].indexOf(type);
const isBest = found =>
  rankOf(found) < 0 && found.port === FAMILIES[found.type].defaultPort;

const detectAmong = async (services, host, ports) => {
  const asking = new AbortController();
  const stopListening = onAbort(services.signal, () => asking.abort());
  const failures = [];
  const asks = ports.map(port =>
    detectAt({...services, signal: asking.signal}, {host, port}).catch(
      error => {
        failures.push(error);
      },
    ),
  );
  const found =
    (await firstGiven(
      asks.map(ask => ask.then(at => at && isBest(at) && at)),
    )) ??
    (await Promise.all(asks))
      .filter(Boolean)
      .reduce(
        (best, at) => (best && rankOf(best) <= rankOf(at) ? best : at),
        null,
      );
  asking.abort();
  stopListening();
  throwIfAborted(services.signal);
  if (found) {
    return found;
  }
  throw failures.some(({code}) => code === 'wrongType')
    ? noRecorder(host)
    : new RecorderError(
        'unreachable',
        `Nothing answers at ${host} on a recorder's usual ports (${failures[0].details?.reason})`,
        failures[0].details,
      );
};

/**
 * Asks `port`. With none, or if it is that of a maker's own app, it asks the
 * host's usual ports. No other host is ever dialled. `waitMs` replaces the
 * usual waits for a connection and for its answer.
 * @returns {Promise<Detected>}
 */
export const detect = ({sockets, timers, signal, waitMs}, {host, port}) => {
  const waiting = timeoutMs => ({
    sockets,
    timers,
    signal,
    timeoutMs: waitMs ?? timeoutMs,
    answerMs: waitMs ?? ANSWER_MS,
  });
  const atUsualPorts = () =>
    detectAmong(
      waiting(USUAL_PORT_MS),
      host,
      [...USUAL_PORTS.keys()].filter(usual => usual !== port),
    );
  if (!port) {
    return atUsualPorts();
  }
  const atPort = detectAt(waiting(NAMED_PORT_MS), {host, port});
  // If the usual ports fail too, the named one's failure is the one to tell.
  return SDK_PORTS.includes(port)
    ? atPort.catch(atUsualPorts).catch(() => atPort)
    : atPort;
};
