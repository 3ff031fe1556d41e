// Waits that can be cancelled, on the little that React Native's AbortSignal has.
import {RecorderError} from './RecorderError.js';

export const cancelled = () => new RecorderError('cancelled', 'Cancelled');

/** Calls `listener` on abort, at once if already aborted. Returns the way to stop listening. */
export const onAbort = (signal, listener) => {
  if (signal?.aborted) {
    listener();
  }
  signal?.addEventListener('abort', listener);
  return () => signal?.removeEventListener('abort', listener);
};

/** Stops waiting for `promise` on abort; the work behind it goes on. */
export const unlessAborted = (promise, signal) =>
  new Promise((resolve, reject) => {
    const stopListening = onAbort(signal, () => reject(cancelled()));
    promise.then(resolve, reject).finally(stopListening);
  });

/** For a promise whose failure changes nothing: `promise.catch(ignore)`. */
export const ignore = () => {};

export const throwIfAborted = signal => {
  if (signal?.aborted) {
    throw cancelled();
  }
};
