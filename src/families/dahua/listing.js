// Lists the files in a range through one of the recorder's finders.
import {isDeclined} from '../../core/failures.js';
import {RecorderError} from '../../core/RecorderError.js';
import {createFallback} from '../shared/fallback.js';
import {
  localWindow,
  placeLocalSpans,
  spacedLocalTime,
} from '../shared/localSpans.js';
import {createRepeatCheck, listWhole} from '../shared/paging.js';
import {readItems} from './replies.js';

// An IPC-HFW2441S takes no more than 64.
const PAGE_SIZES = [100, 64, 32, 10];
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

/** A sub stream's files count only where the main stream has none. */
const toSegments = (zone, items) => {
  const videos = items.filter(({isStill}) => !isStill);
  const main = videos.filter(({stream}) => stream === 'main');
  return placeLocalSpans(zone, main.length > 0 ? main : videos);
};

/**
 * Gives `list({number, startMs, endMs, videoOnly, urgent, signal, onPage})`, where `number`
 * is the channel as the recorder counts. `onPage` gets `{files, stillCount, isFull, isFirst}`.
 */
export const createListing = ({cgi, finders, device}) => {
  const withPageSize = createFallback(PAGE_SIZES);

  const readFinder = async (object, search) => {
    const {number, startMs, endMs, videoOnly, urgent, signal, onPage} = search;
    const {zone} = await device.clock();
    const ask = (action, query) =>
      cgi('mediaFileFind', {action, object, ...query}, {urgent, signal});
    const nextPage = async count =>
      readItems(await ask('findNextFile', {count}));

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

    let pageSize;
    let page = await withPageSize(async count => {
      pageSize = count;
      const items = await nextPage(count);
      // Too large a page can look just like the end of the list.
      if (items.length === 0 && count === PAGE_SIZES[0]) {
        throw withheld();
      }
      return items;
    }).catch(error => {
      throw isDeclined(error) ? withheld(error.details) : error;
    });

    const isRepeat = createRepeatCheck();
    const found = [];
    // A short page need not be the last.
    while (page?.length > 0 && !isRepeat(page)) {
      onPage({
        files: toSegments(zone, page),
        stillCount: page.filter(({isStill}) => isStill).length,
        isFull: page.length >= pageSize,
        isFirst: found.length === 0,
      });
      found.push(...page);
      page = await nextPage(pageSize).catch(orNothing);
    }
    // Some firmware ends a list with a refusal, and so does a finder that has lapsed.
    const rest = page?.length === 0 ? 'none' : 'unknown';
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
