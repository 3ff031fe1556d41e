// Most firmware counts channels from 1 in requests and from 0 in search results.
// Some counts both from 0 and some both from 1, and some takes 0 as another name
// for 1. So it proves nothing that channel 0 is answered.
import {unlessAborted} from '../../core/waiting.js';
import {orElse} from '../shared/facts.js';
import {onceEach} from '../shared/onceEach.js';
import {countsFromZero} from './callNumbers.js';
import {bestCopies} from './copies.js';

const MONTH_MS = 30 * 24 * 3600000;

export const createNumbering = (
  {memory, timers},
  {device, recordings, takeStill},
) => {
  // The number by which a search asks for the first camera; null until that is known.
  let first = memory.searchesFromZero ? 0 : null;
  let latestSearch = null;
  let hasEchoed = false;
  const awaitedPages = new Set();

  const probe = onceEach(async () => {
    const {skewMs} = await device.clock();
    const aroundMs = latestSearch?.startMs ?? timers.now() + skewMs;
    const range = {startMs: aroundMs - MONTH_MS, endMs: aroundMs + MONTH_MS};
    const index = device.channels()[0].number - 1;
    const listsFirstCamera = async number =>
      (await recordings.sample({number, ...range}).catch(orElse([])))[0]
        ?.index === index;
    // Without footage of the first camera, only another kind of call can tell.
    memory.searchesFromZero = (await listsFirstCamera(index))
      ? !(await listsFirstCamera(index + 1))
      : hasEchoed && (await countsFromZero(device, takeStill));
    first ??= memory.searchesFromZero ? 0 : 1;
  });

  const settle = async () => first ?? probe();

  const listAs = (number, search, onFiles) =>
    recordings
      .listFiles({
        ...search,
        number,
        onPage: ({files, isFull, isFirst}) => {
          onFiles?.(files);
          const isRightCamera = first === number - search.channel + 1;
          // After a short first page the whole answer is likely one round trip away.
          if (isRightCamera && (isFull || !isFirst)) {
            search.onPage?.(files);
          }
        },
      })
      .then(bestCopies);

  /** Asks the usual way. Files that come back under the number before settle the matter. */
  const tryFromOne = search => {
    let listing;
    const firstPage = new Promise(resolve => {
      listing = listAs(search.channel, search, files => {
        if (files.some(({index}) => index !== search.channel)) {
          first ??= 1;
        }
        hasEchoed ||= files.length > 0 && first === null;
        resolve();
      });
      listing.then(resolve, resolve);
    }).then(() => awaitedPages.delete(firstPage));
    awaitedPages.add(firstPage);
    return listing;
  };

  const segments = async search => {
    if (first !== null) {
      return listAs(search.channel - 1 + first, search);
    }
    latestSearch = search;
    const files = await tryFromOne(search);
    // Another row may settle it at no cost.
    while (first === null && awaitedPages.size > 0) {
      await unlessAborted(Promise.race(awaitedPages), search.signal);
    }
    await unlessAborted(settle(), search.signal);
    return first === 0 ? listAs(search.channel - 1, search) : files;
  };

  return {segments, settle, isFromZero: () => first === 0};
};
