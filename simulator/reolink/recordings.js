// A Reolink device's files, and the HTTP API's search of them.
import {formatUtc, utcParts} from '../core/localClock.js';
import {apiTime, formOf, ofChannel} from './device.js';
import {BAD_PARAMETER} from './refusals.js';

const BYTES_A_MS = 32;
const TRIGGER_FLAGS = {
  camera: {schedule: '6D28810', motion: '6D28808', doorbell: '6D28802'},
  hub: {schedule: '033C808000', motion: '033C804000', doorbell: '033C801000'},
};
export const STREAMS = ['main', 'sub'];

export const digitsOf = text => text.replace(/\D/g, '');
const sizeOf = file => (file.endMs - file.startMs) * BYTES_A_MS;

const playbackParts = ({localClock, quirks}, file) =>
  (quirks.localPlaybackTime ? localClock.parts : utcParts)(file.startMs);

export const playbackId = ({localClock, quirks}, file) =>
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
export const lensOf = ({quirks}, channel, isSecond) =>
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
