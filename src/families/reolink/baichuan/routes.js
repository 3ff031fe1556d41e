// The two ways to ask for a recording, each as a transfer's plan. Cameras and hubs
// usually take the first, and recorders the second.
import {parseLocalTime, toLocalTime} from '../../../core/zone.js';
import {isRepeatedTime, localWindow} from '../../shared/localSpans.js';
import {MESSAGE} from './messages.js';

export const byFile = ({channelId, uid, streamType, supportSub}, place) => {
  const {zone, segment, seekMs, nowMs} = place;
  const seq = Math.floor(nowMs / 1000);
  const seekTime = toLocalTime(zone, seekMs);
  const {id: Id, name} = segment.file;
  const request = (id, FileInfo) => ({id, body: {FileInfoList: {FileInfo}}});
  return {
    seek: {id: MESSAGE.seek, body: {ReplaySeek: {channelId, seq, seekTime}}},
    start: request(MESSAGE.playFile, {
      channelId,
      Id,
      uid,
      supportSub,
      playSpeed: 1,
      streamType,
    }),
    stop: request(MESSAGE.stopFile, {channelId, name, streamType}),
  };
};

export const byTime = (
  {channelId, uid, ...stream},
  {zone, segment, seekMs},
) => {
  const [startTime, endTime] = localWindow(zone, seekMs, segment.endMs).map(
    parseLocalTime,
  );
  const FileInfo = {
    uid,
    logicChnBitmap: 255,
    channelId,
    ...stream,
    startTime,
    endTime,
  };
  return {
    start: {id: MESSAGE.playTime, channelId, body: {FileInfoList: {FileInfo}}},
    stop: {id: MESSAGE.stopTime, channelId},
    isHourAmbiguous: isRepeatedTime(zone, seekMs),
  };
};
