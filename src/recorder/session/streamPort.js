// Dials the stream port, and tries one that may be closed once for all tiles.
import {isOffline} from '../../core/failures.js';
import {RecorderError} from '../../core/RecorderError.js';
import {ignore, unlessAborted} from '../../core/waiting.js';
import {streamPortOf} from './addressRoute.js';
import {recorderLost} from './outage.js';

// A port that is not forwarded is often silent, and stills should not wait 10 s.
const PORT_TRIAL_MS = 4000;
// Short at first, since a recorder that is starting opens its web port before this one.
const FIRST_CLOSED_MS = 5000;
const LONGEST_CLOSED_MS = 30000;
// Less than any recorder waits for a first request.
const SPARE_LIFE_MS = 2000;

/** `open(options, controller)` gives a socket, unless the controller aborts. */
export const createStreamPort = ({device, timers, sightings}, open) => {
  let trial = null;
  let closed = null;
  let openCount = 0;
  let knownPort = device.streamPort;
  let spare = null;

  const isForwarded = () => openCount > 0 || sightings.workedLately('stream');
  const isTakenAsClosed = () => timers.steadyNow() < closed?.untilMs;

  const count = change => {
    openCount += change;
    sightings.noteWorking('stream');
  };

  const connect = async (options, controller) => {
    const socket = await open(options, controller);
    knownPort = streamPortOf(device, options.reportedPort);
    count(1);
    socket.once('close', () => count(-1));
    return socket;
  };

  const tryPort = async options => {
    const port = streamPortOf(device, options.reportedPort);
    const error = new RecorderError(
      'streamPortClosed',
      `Stream port ${port} is closed`,
      {port},
    );
    const controller = new AbortController();
    try {
      const connecting = connect(options, controller);
      return await timers.withDeadline(connecting, PORT_TRIAL_MS, recorderLost);
    } catch (cause) {
      controller.abort();
      if (!isOffline(cause)) {
        throw cause;
      }
      const forMs = closed
        ? Math.min(closed.forMs * 2, LONGEST_CLOSED_MS)
        : FIRST_CLOSED_MS;
      closed = {error, forMs, untilMs: timers.steadyNow() + forMs};
      throw error;
    }
  };

  const holdOthersFor = trying => {
    // Those that wait learn of a closed port from `closed`.
    trial = trying.catch(ignore).then(() => (trial = null));
  };

  const keepSpare = (socket, port) => {
    const stopTimer = timers.after(SPARE_LIFE_MS, () => take().destroy());
    const take = () => {
      stopTimer();
      socket.off('close', take);
      spare = null;
      return socket;
    };
    spare = {port, take};
    socket.on('close', take);
  };

  /** Opens the socket of a stream that is about to be asked for, if the port is saved or has worked. */
  const dialAhead = () => {
    const reportedPort = knownPort;
    if (reportedPort && !trial && !spare && !isTakenAsClosed()) {
      holdOthersFor(
        tryPort({reportedPort}).then(socket => keepSpare(socket, reportedPort)),
      );
    }
  };

  const dial = async options => {
    while (trial) {
      await unlessAborted(trial, options.signal);
    }
    if (spare?.port === streamPortOf(device, options.reportedPort)) {
      return spare.take();
    }
    if (isForwarded()) {
      return connect(options).catch(error => {
        throw error.details?.reason === 'refused' ? recorderLost() : error;
      });
    }
    if (isTakenAsClosed()) {
      throw closed.error;
    }
    const trying = tryPort(options);
    holdOthersFor(trying);
    return trying;
  };

  return {dial, dialAhead};
};
