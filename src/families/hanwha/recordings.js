// Searches a Hanwha disk.
import {RecorderError} from '../../core/RecorderError.js';
import {orElse} from '../shared/facts.js';
import {spacedLocalTime, localWindow} from '../shared/localSpans.js';
import {readDays, readOverlapIds, readSegments} from './searchReplies.js';

const INVALID_VALUE = 604;

export const createRecordings = ({view}, device) => {
  /** With no disk every search is an "invalid value", even one that has no values. */
  const emptyIfNoDisk = async error => {
    const isInvalid = failure => failure?.details?.deviceCode === INVALID_VALUE;
    if (
      isInvalid(error) &&
      isInvalid(
        await view('recording/searchrecordingperiod').catch(other => other),
      )
    ) {
      return [];
    }
    throw error;
  };

  const search = async ({channel, startMs, endMs, signal}) => {
    const {zone} = await device.clock();
    const [FromDate, ToDate] = localWindow(zone, startMs, endMs).map(
      spacedLocalTime,
    );
    const range = {ChannelIDList: channel - 1, FromDate, ToDate};
    // Each step back of the clock, even NTP's few seconds, starts another timeline.
    const ids = readOverlapIds(
      await view('recording/overlapped', range, {signal}).catch(
        orElse(new Map()),
      ),
    );
    const searched = ids.length === 0 ? [undefined] : ids;
    const timelines = await Promise.all(
      searched.map(async id => {
        const query = {...range, Type: 'All', OverlappedID: id};
        const values = await view('recording/timeline', query, {signal});
        if (values.size === 0 && id !== undefined) {
          throw new RecorderError('badReply', 'The reply is no timeline.');
        }
        return readSegments(values, zone).map(segment => ({
          ...segment,
          timeline: id,
        }));
      }),
    );
    return timelines.flat();
  };

  return {
    segments: request => search(request).catch(emptyIfNoDisk),
    days: ({channel, month, signal}) =>
      view(
        'recording/calendarsearch',
        {Month: month, ChannelIDList: channel - 1},
        {signal},
      ).then(values => readDays(values, channel, month), emptyIfNoDisk),
  };
};
