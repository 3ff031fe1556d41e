// The calendar and the timeline. No real reply is known for either: they follow client code.
import {byChannelIndex} from '../core/keyValues.js';
import {formatUtc, parseUtc} from '../core/localClock.js';
import {INVALID_VALUE, channelAt, isCamera, valuesReply} from './replies.js';
import {filesOnTimeline, timelineIds} from './streaming.js';

const CALENDAR_DIGITS = 31;

export const recordingCalls = recorder => {
  const {footage, localClock, quirks} = recorder;

  const isUtc = text => text?.endsWith('Z');
  const parseTime = text => (isUtc(text) ? parseUtc : localClock.parse)(text);
  const {standardMinutes} = localClock.rule(recorder.now());
  const formatLocal = ms =>
    localClock.offsetMinutes(ms) === standardMinutes
      ? localClock.format(ms)
      : `${localClock.format(ms)} DST`;

  const forChannels =
    answer =>
    ({query}) => {
      const channels = (query.get('ChannelIDList') ?? '0')
        .split(',')
        .map(index => channelAt(recorder, index));
      return channels.every(Boolean) && !quirks.noDisk
        ? answer(channels, query)
        : INVALID_VALUE;
    };

  const calendar = (channels, query) => {
    const [, year, month] =
      /^(\d{4})-(\d\d)/.exec(query.get('Month'))?.map(Number) ?? [];
    if (!year) {
      return INVALID_VALUE;
    }
    const Channel = byChannelIndex(channels, ({number}) => {
      const days = footage.days(number, year, month);
      const digits = Array.from({length: CALENDAR_DIGITS}, (_, index) =>
        Number(days.includes(index + 1)),
      );
      return {Result: digits.join('')};
    });
    return valuesReply({Channel});
  };

  const timeline = (channels, query) => {
    const fromMs = parseTime(query.get('FromDate'));
    const untilMs = parseTime(query.get('ToDate'));
    if (!(fromMs <= untilMs)) {
      return INVALID_VALUE;
    }
    const format =
      quirks.utcTimes || isUtc(query.get('FromDate')) ? formatUtc : formatLocal;
    const Channel = byChannelIndex(channels, ({number}) => {
      const files = filesOnTimeline(
        recorder,
        query.get('OverlappedID'),
        number,
        fromMs,
        untilMs,
      );
      const Result = files.map(({startMs, endMs, kind}) => ({
        StartTime: format(startMs),
        EndTime: format(endMs),
        Type: kind === 'event' ? 'MotionDetection' : 'Normal',
      }));
      // Cameras keep no order.
      return {Result: isCamera(recorder) ? Result.reverse() : Result};
    });
    const TotalCount = Channel.flatMap(({Result}) => Result).length;
    return valuesReply({TotalCount, Channel});
  };

  return {
    'recording/calendarsearch/view': forChannels(calendar),
    'recording/timeline/view': forChannels(timeline),
    'recording/overlapped/view': forChannels(() =>
      valuesReply({OverlappedIDList: timelineIds(recorder).join()}),
    ),
    // A real recorder gave this start, which is no usable bound.
    'recording/searchrecordingperiod/view': () =>
      quirks.noDisk
        ? INVALID_VALUE
        : valuesReply({
            StartTime: localClock.format(3000),
            EndTime: localClock.format(recorder.now()),
          }),
  };
};
