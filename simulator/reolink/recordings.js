// A Reolink device's search, and its FLV over the web port.
import {formatUtc, utcParts} from '../core/localClock.js';
import {apiTime, isCamera, ofChannel} from './device.js';
import {carriesAudio, startFlv} from './flv.js';
import {BAD_PARAMETER} from './refusals.js';

const BYTES_A_MS = 32;
const TRIGGER_FLAGS = {normal: '6D28810', event: '6D28808'};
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
const nameOf = (recorder, file, stream) => {
  if (!isCamera(recorder)) {
    return playbackId(recorder, file);
  }
  const [start, end] = [file.startMs, file.endMs].map(
    recorder.localClock.format,
  );
  const [date, from, until] = [start.slice(0, 10), start, end].map(
    (text, index) => digitsOf(index ? text.slice(11) : text),
  );
  const size = sizeOf(file).toString(16).toUpperCase();
  return `Mp4Record/${start.slice(0, 10)}/Rec${stream === 'sub' ? 'S' : 'M'}01_${date}_${from}_${until}_${TRIGGER_FLAGS[file.kind]}_${size}.mp4`;
};

const describeFile = (recorder, file, stream) => ({
  StartTime: apiTime(recorder.localClock.parts(file.startMs)),
  EndTime: apiTime(recorder.localClock.parts(file.endMs)),
  frameRate: 0,
  height: 0,
  width: 0,
  type: stream,
  ...(isCamera(recorder)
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

const searchChannel = ({recorder}, channel, query) => {
  const {StartTime, EndTime, streamType, onlyStatus} = query;
  if (!StartTime || !EndTime || !STREAMS.includes(streamType)) {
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
    value: {SearchResult: {channel: channel - 1, ...Object.fromEntries(found)}},
  };
};

export const search = (caller, {Search = {}}) =>
  ofChannel(searchChannel)(caller, Search);

const hangUp = response => {
  response.destroy();
};

const fitsFlv = (recorder, channel, stream) =>
  recorder.video(channel, stream).codec === 'h264';

/** One whole file, from `seek` seconds in, at real time. */
const playFile = (recorder, response, query, isWanted) => {
  const channel = Number(query.get('channel')) + 1;
  const stream = STREAMS[query.get('type')];
  const file =
    recorder.channel(channel) &&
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
  recorder.openPlayback(
    {
      channel,
      stream,
      fromMs: file.startMs + Number(query.get('seek')) * 1000,
      untilMs: file.endMs,
      audio: carriesAudio(recorder),
      outlet: response,
    },
    startFlv(recorder, response, {
      originMs: recorder.quirks.timesFromFileStart ? file.startMs : undefined,
    }),
    () => response.end(),
  );
};

/** `cmd=Playback`. A recorder needs every parameter. */
export const playByCommand = (recorder, response, query) =>
  recorder.quirks.playbackRoute === 'flv' ||
  isCamera(recorder) ||
  !query.has('seek')
    ? {status: 404}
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
  if (
    quirks.rtmpOff ||
    recorder.login(query.get('user'), password => password === given) !== 'ok'
  ) {
    return hangUp(response);
  }
  if (query.get('stream') === 'playback.bcs') {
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
  const [, index, stream] =
    /^channel(\d+)_(main|sub)\.bcs$/.exec(query.get('stream')) ?? [];
  const channel = Number(index) + 1;
  if (!recorder.hasSignal(channel) || !fitsFlv(recorder, channel, stream)) {
    return hangUp(response);
  }
  recorder.openLive(
    {channel, stream, audio: carriesAudio(recorder), outlet: response},
    startFlv(recorder, response),
  );
};
