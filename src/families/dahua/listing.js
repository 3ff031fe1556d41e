// Lists the files in a range through one of the recorder's finders.
import {RecorderError} from '../../core/RecorderError.js';
import {isTurnedAway} from '../shared/fallback.js';
import {
  localWindow,
  placeLocalSpans,
  spacedLocalTime,
} from '../shared/localSpans.js';
import {createRepeatCheck, listWhole} from '../shared/paging.js';
import {readItems} from './replies.js';

// An IPC-HFW2441S takes no more than 64.
const PAGE_SIZES = [100, 64, 32, 8, 1];
const VIDEO_TYPES = {'condition.Types[0]': 'dav', 'condition.Types[1]': 'mp4'};

/** For `catch`: "Bad Request" is how a finder says that it has nothing. "Not Implemented" is not. */
const orNothing = error => {
  if (!error.details?.isBadRequest) {
    throw error;
  }
  return null;
};

const withheld = details =>
  new RecorderError(
    'badReply',
    'The recorder found files, and does not list them.',
    details,
  );

const toSegments = (zone, items) =>
  placeLocalSpans(
    zone,
    items.filter(({isStill}) => !isStill),
  );

/**
 * Gives `list({number, startMs, endMs, videoOnly, urgent, signal, onPage})`, where `number`
 * is the channel as the recorder counts. `onPage` gets `{files, stillCount, isFull, isFirst}`.
 */
export const createListing = ({cgi, finders, device}) => {
  // Those that the recorder may take, until one has worked.
  let sizes = PAGE_SIZES;

  /** Too large a page is refused, or comes empty, just as the end of the list does. One file tells which. */
  const readPage = async askPage => {
    const [count, ...smaller] = sizes;
    const items = await askPage(count).catch(error =>
      smaller.length > 0 && isTurnedAway(error) ? [] : Promise.reject(error),
    );
    if (items.length > 0 || smaller.length === 0) {
      sizes = [count];
      return {items, isFull: items.length >= count};
    }
    const single = await askPage(1);
    sizes =
      single.length > 0
        ? sizes.filter(size => size !== count || sizes.length === 1)
        : sizes;
    return {items: single, isFull: false};
  };

  const readFinder = async (object, search) => {
    const {number, startMs, endMs, videoOnly, urgent, signal, onPage} = search;
    const {zone} = await device.clock();
    const ask = (action, query) =>
      cgi('mediaFileFind', {action, object, ...query}, {urgent, signal});
    const nextPage = () =>
      readPage(async count => readItems(await ask('findNextFile', {count})));

    const [start, end] = localWindow(zone, startMs, endMs).map(spacedLocalTime);
    const hasFiles = await ask('findFile', {
      'condition.Channel': number,
      'condition.StartTime': start,
      'condition.EndTime': end,
      ...(videoOnly && VIDEO_TYPES),
    }).catch(orNothing);
    if (!hasFiles) {
      return {files: [], rest: 'none'};
    }

    let page = await nextPage().catch(error => {
      throw error.code === 'unsupported' ? withheld(error.details) : error;
    });

    const isRepeat = createRepeatCheck();
    const found = [];
    // A short page need not be the last.
    while (page?.items.length > 0 && !isRepeat(page.items)) {
      const {items, isFull} = page;
      onPage({
        files: toSegments(zone, items),
        stillCount: items.filter(({isStill}) => isStill).length,
        isFull,
        isFirst: found.length === 0,
      });
      found.push(...items);
      page = await nextPage().catch(orNothing);
    }
    // Some firmware ends a list with a refusal, and so does a finder that has lapsed.
    const rest = page?.items.length === 0 ? 'none' : 'unknown';
    return {files: toSegments(zone, found), rest};
  };

  return search =>
    listWhole(search, range =>
      finders.run(
        object => readFinder(object, {...search, ...range}),
        search.signal,
      ),
    );
};
