// A recording's HTTP body as a Source. Its label is often wrong, so the first
// bytes tell what it is.
import {ByteQueue} from '../../net/ByteQueue.js';
import {toText} from '../../net/bytes.js';
import {RecorderError} from '../../core/RecorderError.js';
import {openDownload} from '../shared/download.js';
import {createFlvReader, isFlv} from '../../media/containers/flv.js';
import {createMp4Reader, isMp4} from '../../media/containers/mp4.js';
import {failureOf, parseResults} from './replies.js';

const MARK_BYTES = 8;
const LONGEST_ERROR_BYTES = 4096;
const LONGEST_GOP_MS = 10000;

/**
 * Whether FLV times count from the file's start or from the seek is not
 * documented. A first time at about the seek shows the former.
 */
const intoFlvFile = (firstMs, seekMs) =>
  firstMs > 0 && Math.abs(firstMs - seekMs) <= LONGEST_GOP_MS
    ? firstMs
    : seekMs;

export const FLV = {
  matches: isFlv,
  createReader: createFlvReader,
  intoFile: intoFlvFile,
};
export const MP4 = {
  matches: isMp4,
  createReader: createMp4Reader,
  intoFile: () => 0,
};

const notARecording = bytes => {
  const [result] = parseResults(toText(bytes)) ?? [];
  return result
    ? failureOf(result)
    : new RecorderError('unsupported', 'The reply is not a recording.');
};

const noPicture = () =>
  new RecorderError('noSignal', 'The recording holds no picture.');

/** Holds the first bytes back until they show the container; else they are a refusal. */
const createCheckedReader = (container, frames) => {
  const opening = new ByteQueue();
  let read = null;
  return {
    push(bytes) {
      if (read) {
        read(bytes);
        return;
      }
      opening.push(bytes);
      if (
        opening.length >= MARK_BYTES &&
        container.matches(opening.peek(MARK_BYTES))
      ) {
        read = container.createReader(frames);
        read(opening.take(opening.length));
      } else if (opening.length > LONGEST_ERROR_BYTES) {
        throw notARecording(opening.peek(MARK_BYTES));
      }
    },
    whyEmpty: error =>
      read
        ? (error ?? noPicture())
        : notARecording(opening.take(opening.length)),
  };
};

/** `container` is FLV or MP4, and `seekMs` is how far into the file the request asked to start. */
export const openRecordingSource = (
  reply,
  {container, fileStartMs, seekMs, timers},
  request,
  sink,
) =>
  openDownload(
    reply,
    {
      timers,
      createReader: frames => createCheckedReader(container, frames),
      originOf: ({timeMs}) => fileStartMs + container.intoFile(timeMs, seekMs),
    },
    request,
    sink,
  );
