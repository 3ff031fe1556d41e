// Searches a Dahua disk. A finder gives 100 files a round trip, so a list that
// starts with a flood of stills or of events is dropped for a quicker way.
import {ignore, onAbort} from '../../core/waiting.js';
import {offsetMinutesAt} from '../../core/zone.js';
import {orElse} from '../shared/facts.js';
import {distinctFiles} from '../shared/paging.js';
import {MOST_FINDERS} from './finders.js';
import {createListing} from './listing.js';

const LONGEST_DAY_MS = 25 * 3600000;
// Starting and ending a finder costs four requests.
const CROWDED_PAGES = 4 * MOST_FINDERS;

/** As `list(search)`, unless `judge(page)` gives a function: then the list is dropped, and that answers. */
const listUnless = async (list, search, judge) => {
  const listing = new AbortController();
  const stopListening = onAbort(search.signal, () => listing.abort());
  let instead = null;
  const onPage = page => {
    search.onPage(page);
    instead ||= judge(page);
    if (instead) {
      listing.abort();
    }
  };
  return list({...search, signal: listing.signal, onPage})
    .finally(stopListening)
    .catch(error => (instead ? instead(search) : Promise.reject(error)));
};

export const createRecordings = ({timers}, services) => {
  const list = createListing(services);
  let takesTypes = false;

  /** Firmware that refuses the filter answers as it does for an empty day. */
  const listByType = async search => {
    const files = await list({...search, videoOnly: true}).catch(orElse([]));
    takesTypes ||= files.length > 0;
    return files.length > 0 ? files : list(search);
  };

  const listVideo = search =>
    takesTypes
      ? list({...search, videoOnly: true})
      : listUnless(
          list,
          search,
          ({files, stillCount, isFull, isFirst}) =>
            (isFull || !isFirst) && stillCount > files.length && listByType,
        );

  /**
   * Cuts the range evenly between `fromMs` and `untilMs`, where its files are expected.
   * The parts take every finder, so crowded rows become whole one after another.
   */
  const listInParts = async (search, fromMs, untilMs) => {
    const stepMs = Math.ceil((untilMs - fromMs) / MOST_FINDERS / 1000) * 1000;
    const starts = Array.from({length: MOST_FINDERS}, (_, index) =>
      index === 0 ? search.startMs : fromMs + index * stepMs,
    );
    const parts = await Promise.all(
      starts.map((startMs, index) => {
        const endMs = starts[index + 1] ?? search.endMs;
        return listVideo({...search, startMs, endMs, urgent: true});
      }),
    );
    return distinctFiles(parts.flat());
  };

  const listFiles = async search => {
    const {startMs, endMs} = search;
    const {zone, skewMs} = await services.device.clock();
    const untilMs = Math.min(endMs, timers.now() + skewMs);
    // Only the order of one whole list tells the two of a repeated hour apart.
    const canCut =
      endMs - startMs <= LONGEST_DAY_MS &&
      offsetMinutesAt(zone, startMs) <= offsetMinutesAt(zone, endMs);

    return listUnless(listVideo, search, ({files, isFull, isFirst}) => {
      if (!canCut || !isFull || !isFirst || files.length < 2) {
        return null;
      }
      const fromMs = Math.max(startMs, files[0].startMs);
      const pageMs = files[files.length - 1].startMs - fromMs;
      const isCrowded = pageMs > 0 && untilMs - fromMs > CROWDED_PAGES * pageMs;
      return isCrowded && (() => listInParts(search, fromMs, untilMs));
    });
  };

  /** Some of the files in a range, from its first page with video. */
  const sample = search =>
    listUnless(
      listVideo,
      {...search, onPage: ignore},
      ({files}) => files.length > 0 && (() => files),
    );

  return {listFiles, sample};
};
