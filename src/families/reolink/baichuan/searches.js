// A search that the device holds open under a handle while it is paged through.
import pLimit from 'p-limit';
import {RecorderError} from '../../../core/RecorderError.js';
import {throwIfAborted, unlessAborted} from '../../../core/waiting.js';
import {lacking} from './messages.js';

const MOST_PAGES = 1000;

const endless = id =>
  new RecorderError('badReply', 'The list of recordings does not end.', {
    asked: `Baichuan message ${id}`,
    got: 'the same page again',
  });

/**
 * Gives `run(search, signal)`. Handles are few, so searches take turns. A search has
 * the `open` request, `handleIn(document)`, `next(handle)` and `close(handle)`, which
 * give requests, and `readPage(reply)`, which gives whether more may follow.
 */
export const createSearchRunner = session => {
  const inTurn = pLimit(1);

  const run = async (search, signal) => {
    throwIfAborted(signal);
    const connection = await session.commandConnection();
    const handle = search.handleIn(await connection.call(search.open));
    if (!/^\d+$/.test(handle)) {
      throw lacking(search.open.id, 'search handle');
    }
    try {
      for (let page = 0; page < MOST_PAGES; page++) {
        throwIfAborted(signal);
        if (!search.readPage(await connection.ask(search.next(handle)))) {
          return;
        }
      }
      throw endless(search.open.id);
    } finally {
      connection.post(search.close(handle));
    }
  };

  return (search, signal) => unlessAborted(inTurn(run, search, signal), signal);
};

/** Gives `add(entries)`, which gives those not seen before, and throws if paging is stuck. */
export const createEntryFilter = (id, keyOf) => {
  const seen = new Set();
  return entries => {
    const fresh = entries.filter(
      entry => seen.size < seen.add(keyOf(entry)).size,
    );
    if (entries.length > 0 && fresh.length === 0) {
      throw endless(id);
    }
    return fresh;
  };
};
