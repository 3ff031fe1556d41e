// Tells a camera that its viewer is still there. Some count only requests, some
// only one method, and some only RTCP, which they want every 5 s.
import {ignore} from '../../core/waiting.js';

const REPORT_EVERY_MS = 5000;
const LONGEST_TIMEOUT_SECONDS = 90;
const BETTER_METHODS = ['GET_PARAMETER', 'SET_PARAMETER'];

/** `request(method)` gives the reply. `report` is optional. Gives the way to stop. */
export const keepAlive = (timers, timeoutSeconds, {request, report}) => {
  const refused = new Set();
  // A method that the server has not listed can make it hang up.
  let method = 'OPTIONS';

  const chooseMethod = ({status, headers}) => {
    if (status >= 400) {
      refused.add(method);
      method = refused.has('OPTIONS') ? BETTER_METHODS[0] : 'OPTIONS';
    } else if (method === 'OPTIONS') {
      const isOffered = name =>
        headers.public?.includes(name) && !refused.has(name);
      method = BETTER_METHODS.find(isOffered) ?? method;
    }
  };

  // A third, so that the second try, by a better method, is still in time.
  const periodMs =
    (Math.min(timeoutSeconds, LONGEST_TIMEOUT_SECONDS) * 1000) / 3;
  // Some cameras never reply, and replies wait behind video while the socket is paused.
  const stopRequests = timers.every(periodMs, () =>
    request(method).then(chooseMethod, ignore),
  );
  const stopReports = report && timers.every(REPORT_EVERY_MS, report);
  return () => {
    stopRequests();
    stopReports?.();
  };
};
