// Searches a Dahua disk. Each search is an object at the recorder, which runs
// out of them unless every one is destroyed.
import pLimit from 'p-limit';
import {RecorderError} from '../../../net/RecorderError.js';
import {ignore, throwIfAborted, unlessAborted} from '../../../net/waiting.js';
import {placeWallSpans, spacedWall, wallWindow} from '../shared/wallSpans.js';
import {readFiles} from './replies.js';

const PAGE_SIZE = 100;
const MAX_PAGES = 2000;
const SEARCHES_AT_ONCE = 4;

/** An empty window and the end of the results both come as refusals. */
const orNothing = error => {
  if (error.code !== 'unsupported') {
    throw error;
  }
  return null;
};

/** `numbering.first` is 1, or 0 once this firmware has shown that it counts so. */
export const createRecordings = (cgi, {clock, channels}, numbering) => {
  const limit = pLimit(SEARCHES_AT_ONCE);
  const running = new Set();
  const finder = (query, signal) => cgi('mediaFileFind', query, {signal});

  const list = async (object, {channel, startMs, endMs, signal}, first) => {
    const [start, end] = wallWindow(clock.zone, startMs, endMs).map(spacedWall);
    const started = await finder(
      {
        action: 'findFile',
        object,
        'condition.Channel': channel - 1 + first,
        'condition.StartTime': start,
        'condition.EndTime': end,
      },
      signal,
    ).catch(orNothing);
    const found = [];
    for (let page = 0; started; page++) {
      const next = {action: 'findNextFile', object, count: PAGE_SIZE};
      const {count, files} = readFiles(
        (await finder(next, signal).catch(orNothing)) ?? new Map(),
      );
      if (count === 0) {
        break;
      }
      if (page === MAX_PAGES) {
        throw new RecorderError('badReply', 'The search never ends.');
      }
      found.push(...files);
    }
    return found;
  };

  /** Resolves once the object is destroyed, having handed the result to `settle` before. */
  const withObject = async (search, first, settle) => {
    throwIfAborted(search.signal);
    // Not cancelled with the search: only its reply names the object to destroy.
    const object = (await finder({action: 'factory.create'})).get('result');
    if (!object) {
      throw new RecorderError(
        'busy',
        'The recorder can start no more searches.',
      );
    }
    const listing = list(object, search, first);
    settle(listing);
    await listing.catch(ignore);
    await finder({action: 'close', object}).catch(ignore);
    await finder({action: 'destroy', object}).catch(ignore);
  };

  const find = (search, first) =>
    unlessAborted(
      new Promise((resolve, reject) => {
        const whole = limit(withObject, search, first, resolve).catch(reject);
        running.add(whole);
        whole.then(() => running.delete(whole));
      }),
      search.signal,
    );

  const segments = async search => {
    const {first} = numbering;
    let files = await find(search, first);
    const isNextChannel = files.some(
      ({channel}) => channel === search.channel + 1,
    );
    if (
      first === 1 &&
      (isNextChannel || (files.length === 0 && channels.length === 1))
    ) {
      files = await find(search, 0);
      numbering.first = files.length > 0 || isNextChannel ? 0 : 1;
    }
    const hasMain = files.some(({stream}) => stream === 'main');
    return placeWallSpans(
      clock.zone,
      files.filter(({stream}) => stream === 'main' || !hasMain),
    );
  };

  return {segments, settled: () => Promise.all(running)};
};
