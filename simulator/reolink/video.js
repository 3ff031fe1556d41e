// A Reolink device's video over the web port: recordings, and live FLV.
import {isCamera} from './device.js';
import {carriesAudio, startFlv} from './flv.js';
import {startMp4} from './mp4.js';
import {STREAMS, digitsOf, lensOf, nameOf, playbackId} from './recordings.js';

const hangUp = response => {
  response.destroy();
};

const fitsFlv = (recorder, channel, stream) =>
  recorder.video(channel, stream).codec === 'h264';

/** Under `cutAfterFrames`, a body of no stated length whose connection is then closed. */
const cutShort = ({quirks}, response, write) => {
  let framesLeft = quirks.cutAfterFrames;
  quirks.cutAfterFrames = undefined;
  return frame => (framesLeft-- <= 0 ? response.socket?.end() : write(frame));
};

/** One file: as FLV at real time from `seek` seconds in, or whole as an MP4. */
const playFile = (recorder, response, query, isWanted, isMp4) => {
  const {quirks} = recorder;
  const asked = Number(query.get('channel')) + 1;
  const type = isMp4
    ? Number(/RecS/.test(query.get('source')))
    : query.get('type');
  const channel = recorder.channel(asked) && lensOf(recorder, asked, type >= 2);
  const stream = STREAMS[type % 2];
  const file =
    channel &&
    stream &&
    recorder.recordedStream(stream) === stream &&
    recorder.footage.files(channel).find(each => isWanted(each, stream));
  if (!file) {
    return {status: 404};
  }
  const release =
    !response.destroyed &&
    fitsFlv(recorder, channel, stream) &&
    recorder.hold('playbacks');
  if (!release) {
    return hangUp(response);
  }
  response.on('close', release);
  response.useChunkedEncodingByDefault &&= !quirks.cutAfterFrames;
  const originMs = quirks.timesFromFileStart ? file.startMs : undefined;
  recorder.openPlayback(
    {
      channel,
      stream,
      fromMs: file.startMs + (isMp4 ? 0 : Number(query.get('seek')) * 1000),
      untilMs: file.endMs,
      speed: isMp4 ? Infinity : 1,
      audio: carriesAudio(recorder),
      outlet: response,
    },
    cutShort(
      recorder,
      response,
      isMp4 ? startMp4(response) : startFlv(recorder, response, {originMs}),
    ),
    () => response.end(),
  );
};

/** A camera's file, by the command that `mp4Command` names. */
export const downloadFile = (recorder, response, query) =>
  recorder.quirks.mp4Command === query.get('cmd')
    ? playFile(
        recorder,
        response,
        query,
        (file, stream) =>
          query.get('source') === nameOf(recorder, file, stream),
        true,
      )
    : {status: 404};

/** `cmd=Playback`. A recorder needs every parameter. */
export const playByCommand = (recorder, response, query) =>
  recorder.quirks.playbackRoute === 'flv' ||
  isCamera(recorder) ||
  !query.has('seek')
    ? downloadFile(recorder, response, query)
    : playFile(
        recorder,
        response,
        query,
        (file, stream) =>
          query.get('source') === nameOf(recorder, file, stream) &&
          query.get('playbackTime') === playbackId(recorder, file) &&
          query.get('start') ===
            digitsOf(recorder.localClock.format(file.startMs)),
      );

/** `/flv`, the proxy for the RTMP service. It refuses by closing without a byte. */
export const serveFlv = (recorder, response, {target, query}) => {
  const {quirks} = recorder;
  // The password is compared as it stands in the address, not decoded.
  const given = /[?&]password=([^&]*)/.exec(target)?.[1];
  const isRecorded = query.get('stream') === 'playback.bcs';
  const isAdmitted = () =>
    query.has('token')
      ? !isRecorded && recorder.tokens.has(query.get('token'))
      : recorder.login(query.get('user'), password => password === given) ===
        'ok';
  if (quirks.rtmpOff || (quirks.noTunnel && !isRecorded) || !isAdmitted()) {
    return hangUp(response);
  }
  if (isRecorded) {
    return quirks.playbackRoute === 'flv' || isCamera(recorder)
      ? playFile(
          recorder,
          response,
          query,
          (file, stream) =>
            query.get('start') === nameOf(recorder, file, stream),
        )
      : hangUp(response);
  }
  const [, index, lens, stream] =
    /^channel(\d+)_(autotrack_)?(main|sub)\.bcs$/.exec(query.get('stream')) ??
    [];
  const asked = Number(index) + 1;
  const channel = recorder.hasSignal(asked) && lensOf(recorder, asked, lens);
  if (!channel || !fitsFlv(recorder, channel, stream)) {
    return hangUp(response);
  }
  recorder.openLive(
    {channel, stream, audio: carriesAudio(recorder), outlet: response},
    startFlv(recorder, response),
  );
};
