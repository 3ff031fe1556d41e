// Searches a Hanwha disk.
import {spacedLocalTime, localWindow} from '../shared/localSpans.js';
import {orElse} from '../shared/webApi.js';
import {readDays, readOverlapIds, readSegments} from './replies.js';

const INVALID_VALUE = 604;

export const createRecordings = (view, {isRecorder, clock: {zone}}) => {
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
    const [FromDate, ToDate] = localWindow(zone, startMs, endMs).map(
      spacedLocalTime,
    );
    const range = {ChannelIDList: channel - 1, FromDate, ToDate};
    // Setting the clock back starts another timeline. A recorder's newest is the one that it plays.
    const ids = readOverlapIds(
      await view('recording/overlapped', range, {signal}).catch(
        orElse(new Map()),
      ),
    );
    const searched =
      ids.length === 0 ? [undefined] : ids.slice(isRecorder ? -1 : 0);
    const timelines = await Promise.all(
      searched.map(async id => {
        const query = {...range, Type: 'All', OverlappedID: id};
        const values = await view('recording/timeline', query, {signal});
        return readSegments(values, zone).map(segment => ({
          ...segment,
          file: id,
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
