// A download whose key frames may carry the local time at which they were taken.
import {LONGEST_GOP_MS} from '../../core/limits.js';
import {openDownload} from './download.js';
import {isFileStart, placeNear} from './statedTime.js';

// Dates can be in whole seconds.
const DATE_ERROR_MS = 2000;

/** `fromMs` is the instant that the recorder was asked to start at, within `segment`. */
export const openDatedDownload = async (
  reply,
  {timers, zone, fromMs, segment, notices: given = []},
  request,
  sink,
) => {
  const notices = [...given];
  // Frames can carry the camera's clock, which need not be the recorder's.
  let cameraAheadMs = null;
  let shiftMs = 0;
  let lastPictureMs = -Infinity;

  const originOf = ({localTime}) => {
    const statedMs = localTime ? placeNear(zone, localTime, fromMs) : NaN;
    if (
      Math.abs(statedMs - fromMs) <= LONGEST_GOP_MS ||
      isFileStart(segment, statedMs)
    ) {
      return statedMs;
    }
    if (!isFileStart(segment, fromMs)) {
      notices.push('timeEstimated');
    }
    return fromMs;
  };

  /** Time stamps alone hide a hole in the footage, and can leap where two files join. */
  const followDate = ({localTime, recordedAt}) => {
    const countedMs = recordedAt + shiftMs;
    const statedMs = placeNear(zone, localTime, countedMs + cameraAheadMs);
    cameraAheadMs ??= statedMs - countedMs;
    const datedMs = statedMs - cameraAheadMs;
    if (
      Math.abs(datedMs - countedMs) > DATE_ERROR_MS &&
      datedMs > lastPictureMs - DATE_ERROR_MS
    ) {
      shiftMs = Math.max(datedMs, lastPictureMs + 1) - recordedAt;
    }
  };

  const pass = frame => {
    if (frame.key && frame.localTime) {
      followDate(frame);
    }
    const recordedAt = frame.recordedAt + shiftMs;
    lastPictureMs = frame.kind === 'video' ? recordedAt : lastPictureMs;
    sink.frame({...frame, recordedAt, timeMs: frame.timeMs + shiftMs});
  };

  const source = await openDownload(reply, {timers, originOf}, request, {
    frame: pass,
    end: sink.end,
  });
  return {...source, notices};
};
