// Reads what Hikvision's ISAPI says of recordings into plain data.
import {RecorderError} from '../../core/RecorderError.js';
import {parseLocalTime} from '../../core/zone.js';
import {asList, textOf} from '../../net/xml.js';
import {markedDates} from '../shared/calendar.js';
import {expectTimes} from '../shared/localSpans.js';

export const readDays = ({trackDailyDistribution: reply}, month) => {
  if (reply === undefined) {
    throw new RecorderError('unsupported', 'The recorder has no calendar.');
  }
  const recorded = asList(reply.dayList?.day)
    .filter(day => textOf(day.record) === 'true')
    .map(day => Number(textOf(day.dayOfMonth)));
  return markedDates(month, day => recorded.includes(day));
};

const readKind = descriptor =>
  /(?:timing|manual|CMR|continuous)$/i.test(descriptor || 'timing')
    ? 'normal'
    : 'event';

/** One page of a search, with its times as bare digits. `numOfMatches` differs by device. */
export const readSearchPage = ({CMSearchResult: result}) => {
  const state = textOf(result?.responseStatusStrg);
  if (!/^(OK|MORE|NO.?MATCH)/i.test(state)) {
    throw new RecorderError('badReply', 'The recorder could not search.', {
      asked: 'POST /ISAPI/ContentMgmt/search',
      got: state?.slice(0, 40) ?? 'no search result',
    });
  }
  const items = asList(result.matchList?.searchMatchItem);
  return {
    hasMore: state === 'MORE',
    // With an offset in place of the Z, the digits are local time on any device.
    hasOffsets: /[+-](?!00:?00)\d\d:?\d\d$/.test(
      textOf(items[0]?.timeSpan?.startTime),
    ),
    matches: expectTimes(
      items.map(item => ({
        start: parseLocalTime(textOf(item.timeSpan?.startTime)),
        end: parseLocalTime(textOf(item.timeSpan?.endTime)),
        kind: readKind(textOf(item.metadataMatches?.metadataDescriptor)),
        file: textOf(item.mediaSegmentDescriptor?.playbackURI),
      })),
    ),
  };
};

/** The speeds in a SETUP reply's `Media-Properties`, which holds a stray colon. */
export const readScales = properties =>
  /Scales="([^"]*)"/
    .exec(properties ?? '')?.[1]
    .match(/-?\d+(?:\.\d+)?/g)
    ?.map(Number) ?? [];
