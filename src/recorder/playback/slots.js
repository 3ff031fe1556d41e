// Shares out a recorder's playback slots, of which it may have fewer than there
// are tiles. It tells how many only by answering "busy".
import pLimit from 'p-limit';
import {onAbort, throwIfAborted, unlessAborted} from '../../core/waiting.js';

/** The holder that goes before every channel. */
export const SAVE = 'save';

/**
 * Gives `hold(holder, signal, read)`, which runs `read(signal, onServed)`. A slot
 * belongs to the channel that was served first, which takes it back from any
 * other that got in between two of its files, or ahead of it after a seek.
 */
export const createSlots = sources => {
  const seniority = new Set([SAVE]);
  // Those whose last answer was "busy", each with that answer.
  const refused = new Map();
  const claims = new Set();

  const rankOf = ({holder}) =>
    seniority.has(holder) ? [...seniority].indexOf(holder) : seniority.size;

  const goesFirst = ({holder, state}) =>
    state !== 'served' && !refused.has(holder);

  const evict = (claim, cause) => {
    claims.delete(claim);
    claim.evictedBy = cause;
    claim.running.abort();
  };

  const attempt = async (claim, signal, read) => {
    claim.state = 'waiting';
    claim.running = new AbortController();
    const stopListening = onAbort(signal, () => claim.running.abort());
    try {
      await sources.released();
      while (refused.has(claim.holder) && [...claims].some(goesFirst)) {
        await unlessAborted([...claims].find(goesFirst).settled, signal);
      }
      throwIfAborted(claim.running.signal);
      claim.state = 'asking';
      await read(claim.running.signal, () => {
        claim.state = 'served';
        claim.settle();
        seniority.add(claim.holder);
        refused.delete(claim.holder);
      });
    } finally {
      stopListening();
    }
  };

  /** Ends the newest claim that ranks below this one, and gives it. */
  const evictFor = (claim, cause) => {
    const [junior] = [...claims]
      .filter(other => rankOf(other) > rankOf(claim))
      .sort((a, b) => rankOf(b) - rankOf(a));
    if (junior) {
      evict(junior, cause);
    }
    return junior;
  };

  const contend = async (claim, signal, read) => {
    for (let hasFreedSlot = false; ;) {
      try {
        return await attempt(claim, signal, read);
      } catch (error) {
        if (
          claim.evictedBy ||
          claim.state === 'served' ||
          error.code !== 'busy'
        ) {
          throw claim.evictedBy ?? error;
        }
        // If a free slot did not help, this channel is not to cost others theirs.
        if (hasFreedSlot && claim.holder !== SAVE) {
          seniority.delete(claim.holder);
        }
        const evicted = !hasFreedSlot && evictFor(claim, error);
        if (!evicted) {
          throw error;
        }
        hasFreedSlot = evicted.state === 'served';
      }
    }
  };

  return async (holder, signal, read) => {
    const claim = {holder, state: 'waiting', evictedBy: null};
    claim.settled = new Promise(resolve => (claim.settle = resolve));
    [...claims]
      .filter(other => other.state === 'asking' && refused.has(other.holder))
      .filter(other => goesFirst(claim) && rankOf(claim) < rankOf(other))
      .forEach(other => evict(other, refused.get(other.holder)));
    claims.add(claim);
    try {
      await contend(claim, signal, read);
    } catch (error) {
      if (error.code === 'busy') {
        refused.set(holder, error);
      }
      throw error;
    } finally {
      claims.delete(claim);
      claim.settle();
    }
  };
};

/** Gives `inTurn(read)`, for reads of one picture each: as many at once as the recorder has slots. */
export const createTurns = () => {
  const limit = pLimit(Infinity);

  const attempt = async read => {
    const isAlone = limit.concurrency === 1;
    try {
      return {result: await read()};
    } catch (error) {
      if (error.code !== 'busy' || isAlone) {
        throw error;
      }
      const slots = Math.min(limit.concurrency, limit.activeCount) - 1;
      limit.concurrency = Math.max(1, slots);
      return null;
    }
  };

  const inTurn = async read => {
    const done = await limit(attempt, read);
    return done ? done.result : inTurn(read);
  };
  return inTurn;
};
