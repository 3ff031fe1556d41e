// Hikvision's RTSP addresses and habits, which differ between recorders and cameras.
import {replayExtension} from '../core/rtp.js';
import {isCamera, readStreamId} from './device.js';

const ADDRESS = /^(?:\/ISAPI)?\/Streaming\/(channels|tracks)\/(\d+)\/?$/i;
const FASTEST_SCALE = 4;
const FATAL = {status: 500, hangUp: true};

const recorderHabits = ({quirks}) => ({
  controls: {video: 'trackID=video', audio: 'trackID=audio'},
  checkPlay(play) {
    play.scale = Math.min(Math.max(play.scale, -1), FASTEST_SCALE);
  },
  editReply(reply, {method, target}, source) {
    if (method === 'PLAY' && source.playback && quirks.echoesPlayPosition) {
      reply.headers.Range = `clock=${/starttime=(\w+)/.exec(target)[1]}-`;
    }
    if (method === 'SETUP' && source.playback) {
      const reverse = quirks.noReverse ? '' : '-1, ';
      reply.headers['Accept-Ranges'] = 'UTC';
      reply.headers['Media-Properties'] =
        `Random-Access=1.0s, Unlimited, Immutable,Scales="${reverse}0.5, 0.25, 0.125,:1, 2, 4"`;
    }
    if (method === 'DESCRIBE') {
      reply.body = reply.body.replace(
        'packetization-mode=1',
        'packetization-mode=0',
      );
    }
  },
});

const cameraHabits = ({footage}) => ({
  busyStatus: 500,
  checkPlay({fromMs, scale}, {channel}) {
    const isInGap = footage.files(channel, fromMs, fromMs + 1).length === 0;
    return scale < 0 || isInGap ? FATAL : undefined;
  },
  editReply(reply, {method}) {
    if (method === 'DESCRIBE') {
      const [path, query] = reply.headers['Content-Base']
        .slice(0, -1)
        .split('?');
      const absolute = control =>
        `${path.replace(/\/$/, '')}/${control}${query ? `?${query}` : ''}`;
      reply.body = reply.body.replace(/trackID=\d/g, absolute);
    }
    // A camera does not say where a seek landed.
    delete reply.headers.Range;
  },
});

export const hikvisionDialect = (recorder, time) => ({
  ...(isCamera(recorder) ? cameraHabits : recorderHabits)(recorder),
  login: {realm: 'Embedded Net DVR'},
  localClock: time.isLocal,
  alwaysExtends: !!recorder.quirks.localStamps,
  extension: (frame, marks) => {
    const aheadMs = recorder.localClock.offsetMinutes(frame.timeMs) * 60000;
    return replayExtension({...frame, timeMs: frame.timeMs + aheadMs}, marks);
  },
  scalesTimestamps: !!recorder.quirks.scalesTimestamps,
  route({path, query}) {
    const [, kind, id] = ADDRESS.exec(path) ?? [];
    const source = readStreamId(recorder, id);
    if (!source || kind.toLowerCase() === 'channels') {
      return source;
    }
    const playback = time.readSpan(query);
    if (!(playback.fromMs < playback.untilMs)) {
      return {status: 400};
    }
    // Asked for a sub-stream recording that it lacks, a camera sends the main one.
    const isRecorded =
      isCamera(recorder) ||
      recorder.recordedStream(source.stream) === source.stream;
    return isRecorded ? {...source, playback} : null;
  },
});
