// A recording's HTTP body as a Source, and the time of its first picture.
import {LONGEST_GOP_MS} from '../../../core/limits.js';
import {toText} from '../../../net/bytes.js';
import {openDownload} from '../../shared/download.js';
import {failureOf, parseResults} from './replies.js';

// A first time below this is the encoder's delay, and no place in the file.
const LONGEST_DELAY_MS = 1000;

const refusalIn = bytes => {
  const [result] = parseResults(toText(bytes)) ?? [];
  return result && failureOf(result);
};

/**
 * How far into the file the first picture is, or null if nothing says. An MP4 is the
 * whole file. FLV starts at a key frame near the seek, and its times count from the
 * file's start on some devices and from that frame on others.
 */
const placeInFile = (container, firstMs, seekMs) => {
  if (container === 'mp4' || seekMs === 0) {
    return 0;
  }
  const countsFromStart =
    firstMs >= LONGEST_DELAY_MS && Math.abs(firstMs - seekMs) <= LONGEST_GOP_MS;
  return countsFromStart ? firstMs : null;
};

/** `seekMs` is how far into the file the request asked to start. The source also has `isWholeFile`. */
export const openRecordingSource = async (
  reply,
  {fileStartMs, seekMs, timers},
  request,
  sink,
) => {
  const notices = [];
  let isWholeFile = false;
  const originOf = ({timeMs}, container, skippedMs) => {
    const placeMs = placeInFile(container, timeMs - skippedMs, seekMs);
    isWholeFile = container === 'mp4';
    if (placeMs === null) {
      notices.push('timeEstimated');
    }
    return fileStartMs + (placeMs ?? seekMs) + skippedMs;
  };
  const reading = {timers, originOf, refusalIn};
  const source = await openDownload(reply, reading, request, sink);
  return {...source, notices, isWholeFile};
};
