// Live video, playback and stills over Baichuan.
import {HOUR_MS} from '../../core/localClock.js';
import {formOf} from '../device.js';
import {packFrame, streamInfo} from './frames.js';
import {STREAMS, fileId, lensChannel} from './searches.js';
import {field, timeField} from './wire.js';

const [LIVE, BY_FILE, BY_TIME] = [3, 5, 143];
const END_OF_FOOTAGE = 300;
// A recorder's playback messages hold no status or class.
const RUNNING_VALUE = {status: 0x01a0, kind: 0x6a41};

const laterTag = ({quirks}, {tag}) =>
  quirks.untaggedData ? Buffer.alloc(4) : tag;

/** Announces the stream, and gives `send(frame)`. */
const startSending = ({recorder, sendBytes}, request, {channel, stream}) => {
  const {id, tag} = request;
  const head = {
    id,
    tag: laterTag(recorder, request),
    status: 200,
    ...(id === BY_FILE &&
      (formOf(recorder) === 'nvr' ? RUNNING_VALUE : {status: 0})),
  };
  sendBytes(
    {id, tag, status: 200},
    streamInfo(recorder.video(channel, stream)),
    true,
  );
  return frame => sendBytes(head, packFrame(recorder, frame));
};

const targetOf = ({recorder, socket}, {channel, xml}) => {
  const streamType = field(xml, 'streamType');
  return {
    channel:
      recorder.channel(channel) && lensChannel(recorder, channel, streamType),
    stream: STREAMS[streamType],
    audio: recorder.audio()?.codec === 'aac',
    outlet: socket,
  };
};

const stop =
  id =>
  ({streams}) => {
    streams.get(id)?.();
    streams.delete(id);
    return 200;
  };

const startLive = (client, request) => {
  const {recorder, streams} = client;
  const target = targetOf(client, request);
  if (
    !recorder.hasSignal(request.channel) ||
    !target.channel ||
    !target.stream
  ) {
    return 400;
  }
  stop(LIVE)(client);
  streams.set(
    LIVE,
    recorder.openLive(target, startSending(client, request, target)).close,
  );
};

/** The E1 starts at the key frame after the time. */
const landing = (recorder, {channel, stream}, fromMs) => {
  const {pictures, frameMs} = recorder.video(channel, stream);
  const file = recorder.footage.fileFrom(channel, fromMs);
  if (!recorder.quirks.seeksForward || !file || file.startMs >= fromMs) {
    return fromMs;
  }
  let index = Math.ceil((fromMs - file.startMs) / frameMs);
  while (!pictures[index % pictures.length].key) {
    index++;
  }
  return file.startMs + index * frameMs;
};

const play = (client, request, target, {fromMs, untilMs}) => {
  const {recorder, socket, streams, answer} = client;
  const isByTime = request.id === BY_TIME;
  if (recorder.quirks.encryptedRecordings) {
    return 431;
  }
  stop(request.id)(client);
  const release =
    recorder.recordedStream(target.stream) === target.stream &&
    recorder.hold('playbacks');
  if (!release) {
    return 400;
  }
  if (isByTime) {
    answer(request, [
      'FileInfoList',
      {FileInfo: {channelId: request.channel - 1}},
    ]);
  }
  // Nothing marks the end of a file that was asked for by name.
  const feed = recorder.openPlayback(
    {
      ...target,
      fromMs: landing(recorder, target, fromMs),
      untilMs,
      speed: Infinity,
    },
    startSending(client, request, target),
    () => isByTime && answer(request, END_OF_FOOTAGE),
  );
  socket.on('close', release);
  streams.set(request.id, () => {
    feed.close();
    socket.off('close', release);
    release();
  });
};

const playByTime = (client, request) => {
  const {localClock} = client.recorder;
  const target = targetOf(client, request);
  const [fromMs, untilMs] = ['startTime', 'endTime'].map(name =>
    localClock.fromParts(timeField(request.xml, name)),
  );
  return target.channel && fromMs < untilMs
    ? play(client, request, target, {fromMs, untilMs})
    : 400;
};

const playByFile = (client, request) => {
  const {recorder} = client;
  const target = targetOf(client, request);
  const file =
    target.channel &&
    recorder.footage
      .files(target.channel)
      .find(
        each =>
          fileId(recorder, each, target.stream) === field(request.xml, 'Id'),
      );
  if (!file) {
    return 400;
  }
  // A local time that occurs twice means the one in this file.
  const fromMs =
    [client.seekMs, client.seekMs + HOUR_MS].find(
      ms => ms >= file.startMs && ms < file.endMs,
    ) ?? file.startMs;
  client.seekMs = undefined;
  return play(client, request, target, {fromMs, untilMs: file.endMs});
};

const seek = (client, {xml}) => {
  client.seekMs = client.recorder.localClock.fromParts(
    timeField(xml, 'seekTime'),
  );
  return 200;
};

const snap = ({recorder, answer, sendBytes}, request) => {
  const {id, channel, xml} = request;
  const picture = recorder.still(channel);
  if (!picture) {
    return 400;
  }
  const tag = laterTag(recorder, request);
  recorder.emit('still', {channel, small: field(xml, 'streamType') === 'sub'});
  answer(request, [
    'Snap',
    {channelId: channel - 1, pictureSize: picture.length},
  ]);
  sendBytes({id, tag, status: 200}, picture);
  answer({id, tag}, 201);
};

export const STREAM_MESSAGES = {
  [LIVE]: startLive,
  4: stop(LIVE),
  [BY_FILE]: playByFile,
  7: stop(BY_FILE),
  109: snap,
  123: seek,
  [BY_TIME]: playByTime,
  144: stop(BY_TIME),
};
