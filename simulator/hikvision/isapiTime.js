// Times in searches and playback addresses. They end in Z, but on a recorder
// the digits are local time.
import {formatUtc, parseUtc} from '../core/localClock.js';
import {isCamera} from './device.js';

export const createIsapiTime = recorder => {
  const {localClock, quirks} = recorder;
  const isLocal = !(quirks.utcTimes ?? isCamera(recorder));
  const format = ms =>
    isLocal ? `${localClock.format(ms).replace(' ', 'T')}Z` : formatUtc(ms);
  const parse = isLocal ? localClock.parse : parseUtc;
  return {
    isLocal,
    format,
    parse,
    compact: ms => format(ms).replace(/[-:]/g, ''),
    /** The `starttime` and `endtime` of a playback address. */
    readSpan: query => ({
      fromMs: parse(query.get('starttime')),
      untilMs: query.has('endtime') ? parse(query.get('endtime')) : Infinity,
    }),
  };
};
