// The file finder, whose objects must be destroyed, and downloads over the web port.
import {sendDownload} from '../core/download.js';
import {HOUR_MS, pad} from '../core/localClock.js';
import {createDhav} from './dhav.js';
import {
  BAD_REQUEST,
  OK,
  UNAVAILABLE,
  channelNamed,
  valuesReply,
  videoChannel,
} from './replies.js';

const PAGE_SIZE = 100;
// Above 2^31, so that an id read as a 32-bit number goes wrong.
const FIRST_OBJECT_ID = 3021456789;
const LONGEST_DOWNLOAD_MS = 6 * HOUR_MS;
const OVERRUN_MS = 2000;

const describeItem = ({localClock, quirks}, {file, type, stream}) => {
  const start = localClock.format(file.startMs);
  const end = localClock.format(
    file.endMs + (quirks.filesOverrun ? OVERRUN_MS : 0),
  );
  const isEvent = file.kind === 'event';
  const span = `${start.slice(11)}-${end.slice(11)}`.replaceAll(':', '.');
  return {
    Channel: file.channel - (quirks.resultsFromOne ? 0 : 1),
    EndTime: end,
    Events: isEvent ? ['VideoMotion'] : [],
    FilePath: `/mnt/dvr/${start.slice(0, 10)}/${pad(file.channel, 3)}/${type}/${start.slice(11, 13)}/${span}[${isEvent ? 'M' : 'R'}][0@0][0].${type}`,
    Flags: [isEvent ? 'Event' : 'Timing'],
    StartTime: start,
    Type: type,
    VideoStream: stream,
  };
};

export const recordingCalls = recorder => {
  const {footage, localClock, quirks} = recorder;
  const finders = new Map();
  let nextId = FIRST_OBJECT_ID;

  const itemsOf = file => [
    {
      file,
      type: 'dav',
      stream: quirks.mainOnMotion && file.kind !== 'event' ? 'Extra1' : 'Main',
    },
    ...(quirks.listsSubFiles ? [{file, type: 'dav', stream: 'Extra1'}] : []),
    ...Array(Number(quirks.listsPictures ?? 0)).fill({
      file,
      type: 'jpg',
      stream: 'Main',
    }),
  ];

  const filesBetween = (channel, fromMs, untilMs) =>
    channel && fromMs < untilMs
      ? footage.files(channel.number, fromMs, untilMs)
      : [];

  const withFinder = answer => request => {
    const finder = finders.get(request.query.get('object'));
    return finder ? answer(finder, request.query) : BAD_REQUEST;
  };

  return {
    'mediaFileFind factory.create': () => {
      const release = recorder.hold('searches');
      if (!release) {
        return UNAVAILABLE;
      }
      const id = String(nextId++);
      finders.set(id, {id, release, items: [], pageCount: 0});
      return valuesReply({result: id});
    },

    'mediaFileFind findFile': withFinder((finder, query) => {
      const types = [...query]
        .filter(([key]) => key.startsWith('condition.Types['))
        .map(([, type]) => type);
      const isWanted = ({type}) =>
        types.length === 0 || (types.includes(type) && !quirks.noTypeFilter);
      finder.items = filesBetween(
        channelNamed(recorder, query.get('condition.Channel')),
        localClock.parse(query.get('condition.StartTime')),
        localClock.parse(query.get('condition.EndTime')),
      )
        .flatMap(itemsOf)
        .filter(isWanted);
      return finder.items.length > 0 ? OK : BAD_REQUEST;
    }),

    'mediaFileFind findNextFile': withFinder((finder, query) => {
      const count = Number(query.get('count'));
      if (count > quirks.emptyAbovePage) {
        return valuesReply({found: 0});
      }
      if (
        count > quirks.largestPage ||
        finder.pageCount++ >= quirks.finderLifePages
      ) {
        return BAD_REQUEST;
      }
      const page = finder.items.slice(
        0,
        Math.min(count, quirks.searchPageSize ?? PAGE_SIZE),
      );
      finder.items.splice(0, quirks.ignoresSearchPosition ? 0 : page.length);
      const items = page.map(item => describeItem(recorder, item));
      return items.length === 0 && quirks.errorEndsSearch
        ? {...BAD_REQUEST, status: 200}
        : valuesReply({found: items.length, items});
    }),

    'mediaFileFind close': withFinder(finder => {
      finder.items = [];
      return OK;
    }),

    'mediaFileFind destroy': withFinder(({id, release}) => {
      finders.delete(id);
      release();
      return OK;
    }),

    'loadfile startLoad': ({query, response}) => {
      const channel = recorder.channel(videoChannel(recorder, query));
      const stream = Number(query.get('subtype')) ? 'sub' : 'main';
      const fromMs = localClock.parse(query.get('startTime'));
      const untilMs = localClock.parse(query.get('endTime'));
      if (
        filesBetween(channel, fromMs, untilMs).length === 0 ||
        untilMs - fromMs > LONGEST_DOWNLOAD_MS ||
        recorder.recordedStream(stream) !== stream
      ) {
        return BAD_REQUEST;
      }
      const span = {channel: channel.number, stream, fromMs, untilMs};
      const container = createDhav(recorder, channel.number);
      return sendDownload(recorder, response, span, container)
        ? undefined
        : UNAVAILABLE;
    },
  };
};
