// Days, the paged search, and downloads over the web port.
import {sendDownload} from '../core/download.js';
import {DAY_MS, pad} from '../core/localClock.js';
import {isCamera, readStreamId} from './device.js';
import {createProgramStream} from './programStream.js';
import {
  BAD_CONTENT,
  BUSY,
  DEVICE_ERROR,
  NOT_SUPPORTED,
  readField,
  xmlReply,
} from './xml.js';

const UUID = /^\{?[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}\}?$/i;
const PAGE_SIZE = 64;
const MOST_COUNTED = 4000;
const WIDEST_SEARCH_MS = 365 * DAY_MS;
const BYTES_PER_MS = 32;

const nameOf = file => pad(Math.floor(file.startMs / 1000), 17);

export const recordingRoutes = (recorder, time) => {
  const {footage, quirks} = recorder;

  const isRecorded = ({stream}) => recorder.recordedStream(stream) === stream;

  const describeFile = (request, trackID, file) => {
    const query = [
      `starttime=${time.compact(file.startMs)}`,
      `endtime=${time.compact(file.endMs)}`,
      `name=${nameOf(file)}`,
      `size=${(file.endMs - file.startMs) * BYTES_PER_MS}`,
    ].join('&');
    const kind = file.kind === 'event' ? 'motion' : 'timing';
    return {
      sourceID: '{00000000-0000-0000-0000-000000000000}',
      trackID,
      timeSpan: {
        startTime: time.format(file.startMs),
        endTime: time.format(file.endMs),
      },
      mediaSegmentDescriptor: {
        contentType: 'video',
        // Devices say this of H.265 too, and leave the port out of the address.
        codecType: 'H.264-BP',
        playbackURI: `rtsp://${request.hostName}/Streaming/tracks/${trackID}/?${query}`,
      },
      metadataMatches: {
        metadataDescriptor: `recordType.meta.std-cgi.com/${kind}`,
      },
    };
  };

  const search = request => {
    const field = name => readField(request.body, name);
    const trackID = Number(field('trackID'));
    const source = readStreamId(recorder, trackID);
    const fromMs = time.parse(field('startTime'));
    const untilMs = time.parse(field('endTime'));
    if (!UUID.test(field('searchID')) || !source || !(fromMs <= untilMs)) {
      return BAD_CONTENT;
    }
    if (field('maxResults') > quirks.largestPage) {
      return BAD_CONTENT;
    }
    if (
      untilMs - fromMs >= WIDEST_SEARCH_MS ||
      quirks.unsearchableChannels?.includes(source.channel)
    ) {
      return DEVICE_ERROR;
    }
    const files = isRecorded(source)
      ? footage.files(source.channel, fromMs, untilMs).slice(0, MOST_COUNTED)
      : [];
    const first = quirks.ignoresSearchPosition
      ? 0
      : Number(field('searchResultPostion') ?? 0);
    const size = Math.min(
      Number(field('maxResults') ?? Infinity),
      quirks.searchPageSize ?? PAGE_SIZE,
    );
    const page = files.slice(first, first + size);
    const progress = first + page.length < files.length ? 'MORE' : 'OK';
    return xmlReply('CMSearchResult', {
      searchID: `{${field('searchID').toLowerCase()}}`,
      responseStatus: true,
      responseStatusStrg: page.length > 0 ? progress : 'NO MATCHES',
      numOfMatches: isCamera(recorder) ? page.length : files.length,
      matchList: {
        searchMatchItem: page.map(file => describeFile(request, trackID, file)),
      },
    });
  };

  const dailyDistribution = ({body}, trackId) => {
    const source = readStreamId(recorder, trackId);
    const year = Number(readField(body, 'year'));
    const month = Number(readField(body, 'monthOfYear'));
    if (!source || quirks.noCalendar) {
      return NOT_SUPPORTED;
    }
    if (!(year > 0 && month >= 1 && month <= 12)) {
      return BAD_CONTENT;
    }
    const days = isRecorded(source)
      ? footage.days(source.channel, year, month)
      : [];
    const length = new Date(Date.UTC(year, month, 0)).getUTCDate();
    const day = Array.from({length}, (_, index) => ({
      id: index + 1,
      dayOfMonth: index + 1,
      record: days.includes(index + 1),
      recordType: days.includes(index + 1) ? 'time' : undefined,
    }));
    return xmlReply('trackDailyDistribution', {dayList: {day}});
  };

  const spanToDownload = (channel, query) => {
    if (!quirks.downloadsWholeFiles) {
      return time.readSpan(query);
    }
    const file =
      query.has('size') &&
      footage.files(channel).find(each => nameOf(each) === query.get('name'));
    return file ? {fromMs: file.startMs, untilMs: file.endMs} : {};
  };

  const download = ({body, response}) => {
    const [, trackId, query] =
      /\/Streaming\/tracks\/(\d+)\/?\?(.*)/i.exec(
        readField(body, 'playbackURI'),
      ) ?? [];
    const source = readStreamId(recorder, trackId);
    const span =
      source && spanToDownload(source.channel, new URLSearchParams(query));
    const hasFootage =
      span?.fromMs < span?.untilMs &&
      isRecorded(source) &&
      footage.files(source.channel, span.fromMs, span.untilMs).length > 0;
    if (!hasFootage) {
      return BAD_CONTENT;
    }
    const container = createProgramStream(recorder);
    return sendDownload(recorder, response, {...source, ...span}, container)
      ? undefined
      : BUSY;
  };

  return {
    'POST ContentMgmt/search': search,
    'POST ContentMgmt/record/tracks/#/dailyDistribution': dailyDistribution,
    'POST ContentMgmt/download': download,
    'GET ContentMgmt/download': request =>
      quirks.downloadNeedsPost ? NOT_SUPPORTED : download(request),
  };
};
