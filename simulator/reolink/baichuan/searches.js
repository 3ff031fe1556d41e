// Baichuan's calendar, and its paged lists of files and of events.
import {pad} from '../../core/localClock.js';
import {formOf, isCamera} from '../device.js';
import {nameOf} from '../recordings.js';
import {uidOf} from './device.js';
import {field, timeField} from './wire.js';

const [FILES_A_PAGE, EVENTS_A_PAGE] = [40, 30];
const RECORD_TYPES = {normal: 'sched', event: 'md'};

export const STREAMS = {
  mainStream: 'main',
  subStream: 'sub',
  externStream: 'main',
  mobileStream: 'sub',
};

/** The channel whose pictures a request is for: a second lens has another's. */
export const lensChannel = ({quirks}, channel, streamType) =>
  /^(extern|mobile|2|3)/.test(streamType)
    ? quirks.secondLenses?.[channel]
    : channel;

const shortName = ({localClock}, channel, {startMs}) =>
  pad(channel) + localClock.format(startMs).replace(/\D/g, '');

export const fileId = (recorder, file, stream) =>
  formOf(recorder) === 'nvr'
    ? `${Number(stream === 'sub')}-0-${nameOf(recorder, file, stream)}-00000`
    : `/mnt/sda/${nameOf(recorder, file, stream)}`;

/** A hub goes by the UID, and finds nothing without it. */
const isFindable = (recorder, {channel, xml}) =>
  recorder.channel(channel) &&
  (formOf(recorder) !== 'hub' ||
    field(xml, 'uid') === uidOf(recorder, channel));

/** Only the range's first day is searched. */
const filesFor = (recorder, request) => {
  const {localClock, footage} = recorder;
  const {channel, xml} = request;
  const start = timeField(xml, 'startTime');
  const untilMs = Math.min(
    localClock.fromParts(timeField(xml, 'endTime')) + 1,
    localClock.fromParts({
      year: start.year,
      month: start.month,
      day: start.day + 1,
    }),
  );
  const shown = lensChannel(recorder, channel, field(xml, 'streamType'));
  return shown && isFindable(recorder, request)
    ? footage.files(shown, localClock.fromParts(start), untilMs)
    : [];
};

const timesOf = ({localClock}, {startMs, endMs}) => ({
  startTime: localClock.parts(startMs),
  endTime: localClock.parts(endMs),
});

const openSearch = ({recorder, socket, searches}, entries, answerFor) => {
  const release = recorder.hold('searches');
  if (!release) {
    return 400;
  }
  const handle = Math.max(-1, ...searches.keys()) + 1;
  searches.set(handle, {entries, release});
  socket.on('close', release);
  return answerFor(handle);
};

const closeSearch =
  name =>
  ({socket, searches}, {xml}) => {
    const handle = Number(field(xml, name));
    const {release} = searches.get(handle);
    searches.delete(handle);
    socket.off('close', release);
    release();
    return 200;
  };

const openFiles = (client, request) => {
  const {recorder} = client;
  const {channel, xml} = request;
  const streamType = field(xml, 'streamType');
  const stream = STREAMS[streamType];
  const isRecorded = recorder.recordedStream(stream) === stream;
  const entries = (isRecorded ? filesFor(recorder, request) : []).map(file => ({
    channelId: channel - 1,
    name: shortName(recorder, channel, file),
    Id: fileId(recorder, file, stream),
    streamType,
    recordType: isCamera(recorder) ? RECORD_TYPES[file.kind] : 'none',
    ...timesOf(recorder, file),
  }));
  return openSearch(client, entries, handle => [
    'FileInfoList',
    {FileInfo: {channelId: channel - 1, handle, name: ''}},
  ]);
};

const nextFiles = ({recorder: {quirks}, searches}, {xml}) => {
  const {entries} = searches.get(Number(field(xml, 'handle')));
  const FileInfo = entries[quirks.stuckPaging ? 'slice' : 'splice'](
    0,
    FILES_A_PAGE,
  );
  return FileInfo.length === 0 && quirks.listEndsRefused
    ? 400
    : ['FileInfoList', {FileInfo}];
};

const openEvents = (client, request) => {
  const {recorder} = client;
  const entries = filesFor(recorder, request)
    .filter(({kind}) => kind === 'event')
    .map(file => ({
      fileName: shortName(recorder, request.channel, file),
      alarmType: 'md',
      ...timesOf(recorder, file),
    }));
  return openSearch(client, entries, fileHandle => [
    'findAlarmVideo',
    {channelId: request.channel - 1, fileHandle},
  ]);
};

const nextEvents = ({searches}, {channel, xml}) => {
  const fileHandle = Number(field(xml, 'fileHandle'));
  const {entries} = searches.get(fileHandle);
  const alarmVideoList = {alarmVideo: entries.splice(0, EVENTS_A_PAGE)};
  const bFinished = Number(entries.length === 0);
  return [
    'alarmVideoInfo',
    {channelId: channel - 1, fileHandle, bFinished, alarmVideoList},
  ];
};

const days = ({recorder}, request) => {
  const {channel, xml} = request;
  const {year, month} = timeField(xml, 'startTime');
  const dayType = (
    isFindable(recorder, request)
      ? recorder.footage.days(channel, year, month)
      : []
  ).map(day => ({index: day - 1, type: 'normal'}));
  const DayRecord = {index: 0, channelId: channel - 1, dayTypeList: {dayType}};
  return ['DayRecords', {DayRecordList: {DayRecord}}];
};

export const SEARCH_MESSAGES = {
  14: openFiles,
  15: nextFiles,
  16: closeSearch('handle'),
  142: days,
  272: openEvents,
  273: nextEvents,
  274: closeSearch('fileHandle'),
};
