// An HTTP body that holds video, as a Source.
import {toText} from '../../net/bytes.js';
import {openDownload} from '../shared/download.js';
import {failureOf, parseResults} from './replies.js';

const refusalIn = bytes => {
  const [result] = parseResults(toText(bytes)) ?? [];
  return result && failureOf(result);
};

export const openRecordingSource = async (
  reply,
  {fileStartMs, seekMs, timers},
  request,
  sink,
) => {
  let container;
  const originOf = ({timeMs}, name) => {
    container = name;
    const isFromStart = timeMs > 0 && Math.abs(timeMs - seekMs) <= 10000;
    return fileStartMs + (name === 'mp4' ? 0 : isFromStart ? timeMs : seekMs);
  };
  const reading = {timers, originOf, refusalIn};
  return {...(await openDownload(reply, reading, request, sink)), container};
};
