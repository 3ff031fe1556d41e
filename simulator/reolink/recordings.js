// A Reolink device's search, and its FLV over the web port.
import {formatUtc, utcParts} from '../core/localClock.js';
import {apiTime, formOf, isCamera, ofChannel} from './device.js';
import {carriesAudio, startFlv} from './flv.js';
import {startMp4} from './mp4.js';
import {BAD_PARAMETER} from './refusals.js';

const BYTES_A_MS = 32;
const TRIGGER_FLAGS = {
  camera: {schedule: '6D28810', motion: '6D28808', doorbell: '6D28802'},
  hub: {schedule: '033C808000', motion: '033C804000', doorbell: '033C801000'},
};
const STREAMS = ['main', 'sub'];

const digitsOf = text => text.replace(/\D/g, '');
const sizeOf = file => (file.endMs - file.startMs) * BYTES_A_MS;

const playbackParts = ({localClock, quirks}, file) =>
  (quirks.localPlaybackTime ? localClock.parts : utcParts)(file.startMs);

const playbackId = ({localClock, quirks}, file) =>
  digitsOf(
    (quirks.localPlaybackTime ? localClock.format : formatUtc)(file.startMs),
  );

/** A recorder's files have no name, and go by their playback time. */
export const nameOf = (recorder, file, stream) => {
  const form = formOf(recorder);
  if (form === 'nvr') {
    return playbackId(recorder, file);
  }
  const [start, end] = [file.startMs, file.endMs].map(
    recorder.localClock.format,
  );
  const [date, from, until] = [start.slice(0, 10), start, end].map(
    (text, index) => digitsOf(index ? text.slice(11) : text),
  );
  const size = sizeOf(file).toString(16).toUpperCase();
  const trigger =
    file.kind === 'event' ? (recorder.quirks.trigger ?? 'motion') : 'schedule';
  const flags =
    (form === 'hub' ? '0_800_800_' : '') + TRIGGER_FLAGS[form][trigger];
  return `Mp4Record/${start.slice(0, 10)}/Rec${stream === 'sub' ? 'S' : 'M'}02_${date}_${from}_${until}_${flags}_${size}.mp4`;
};

const describeFile = (recorder, file, stream) => ({
  StartTime: apiTime(recorder.localClock.parts(file.startMs)),
  EndTime: apiTime(recorder.localClock.parts(file.endMs)),
  frameRate: 0,
  height: 0,
  width: 0,
  type: stream,
  ...(formOf(recorder) !== 'nvr'
    ? {name: nameOf(recorder, file, stream), size: sizeOf(file)}
    : {
        PlaybackTime: apiTime(playbackParts(recorder, file)),
        size: String(sizeOf(file)),
      }),
});

const monthTables = ({footage}, channel, first, last) => {
  const count = (last.year - first.year) * 12 + last.mon - first.mon + 1;
  return Array.from({length: count}, (_, index) => {
    const lastDay = utcParts(Date.UTC(first.year, first.mon + index, 0));
    const days = footage.days(channel, lastDay.year, lastDay.month);
    const marks = Array.from({length: lastDay.day}, (__, at) =>
      Number(days.includes(at + 1)),
    );
    return {year: lastDay.year, mon: lastDay.month, table: marks.join('')};
  }).filter(({table}) => table.includes('1'));
};

/** The channel whose pictures are meant: a recorder's second lens has another's. */
const lensOf = ({quirks}, channel, isSecond) =>
  isSecond ? quirks.secondLenses?.[channel] : channel;

const searchChannel = ({recorder}, asked, query) => {
  const channel = lensOf(recorder, asked, query.iLogicChannel);
  const {StartTime, EndTime, streamType, onlyStatus} = query;
  if (!channel || !StartTime || !EndTime || !STREAMS.includes(streamType)) {
    return BAD_PARAMETER;
  }
  const [fromMs, lastMs] = [StartTime, EndTime].map(
    ({mon, min, sec, ...rest}) =>
      recorder.localClock.fromParts({
        ...rest,
        month: mon,
        minute: min,
        second: sec,
      }),
  );
  const isRecorded = recorder.recordedStream(streamType) === streamType;
  const lists = isRecorded && {
    Status: monthTables(recorder, channel, StartTime, EndTime),
    File: (onlyStatus
      ? []
      : recorder.footage.files(channel, fromMs, lastMs + 1)
    ).map(file => describeFile(recorder, file, streamType)),
  };
  // An empty list is left out.
  const found = Object.entries(lists).filter(([, list]) => list.length > 0);
  return {
    value: {SearchResult: {channel: asked - 1, ...Object.fromEntries(found)}},
  };
};

export const search = (caller, {Search = {}}) =>
  ofChannel(searchChannel)(caller, Search);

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
