// Searches a Dahua disk.
import {RecorderError} from '../../core/RecorderError.js';
import {
  placeLocalSpans,
  spacedLocalTime,
  localWindow,
} from '../shared/localSpans.js';
import {readFiles} from './replies.js';

const PAGE_SIZE = 100;
const MAX_PAGES = 2000;

/** An empty window and the end of the results both come as refusals. */
const orNothing = error => {
  if (error.code !== 'unsupported') {
    throw error;
  }
  return null;
};

/** `numbering.first` is 1, or 0 once this firmware has shown that it counts so. */
export const createRecordings = ({cgi, finders, facts, numbering}) => {
  const {zone} = facts.clock;

  const toSegments = files => {
    const hasMain = files.some(({stream}) => stream === 'main');
    return placeLocalSpans(
      zone,
      files.filter(({stream}) => stream === 'main' || !hasMain),
    );
  };

  const list = async (object, search, first) => {
    const {channel, startMs, endMs, signal, onPage} = search;
    const ask = (action, query) =>
      cgi('mediaFileFind', {action, object, ...query}, {signal}).catch(
        orNothing,
      );
    const [start, end] = localWindow(zone, startMs, endMs).map(spacedLocalTime);
    const started = await ask('findFile', {
      'condition.Channel': channel - 1 + first,
      'condition.StartTime': start,
      'condition.EndTime': end,
    });
    const found = [];
    for (let page = 0; started; page++) {
      const {count, files} = readFiles(
        (await ask('findNextFile', {count: PAGE_SIZE})) ?? new Map(),
      );
      if (count === 0) {
        break;
      }
      if (page === MAX_PAGES) {
        throw new RecorderError('badReply', 'The search never ends.');
      }
      found.push(...files);
      // After a short page the whole answer is likely one round trip away.
      if (count >= PAGE_SIZE || page > 0) {
        onPage?.(toSegments(files.filter(file => file.channel === channel)));
      }
    }
    return found;
  };

  const find = (search, first) =>
    finders.run(object => list(object, search, first), search.signal);

  return async search => {
    const {first} = numbering;
    let files = await find(search, first);
    const isNextChannel = files.some(
      ({channel}) => channel === search.channel + 1,
    );
    const isEmptyCamera = files.length === 0 && facts.channels.length === 1;
    if (first === 1 && (isNextChannel || isEmptyCamera)) {
      files = await find(search, 0);
      numbering.first = files.length > 0 || isNextChannel ? 0 : 1;
    }
    return toSegments(files);
  };
};
