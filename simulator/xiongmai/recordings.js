// A Xiongmai recorder's calendar and file list.
import {pad} from '../core/localClock.js';
import {RET, hex} from './packets.js';

const PAGE_SIZE = 64;
const KILOBYTES_A_SECOND = 256;
const FILE_NAME = /^\/idea0\/([\d-]{10})\/(\d{3})\/([\d.]{8})-.*\[@(\w+)]/;

// The `@` number, a place on the disk, tells apart the two hours that repeat.
const diskPlace = file => Math.floor(file.startMs / 1000).toString(16);

const describeFile = ({localClock}, file) => {
  const [begin, end] = [file.startMs, file.endMs].map(localClock.format);
  const clock = text => text.slice(11).replaceAll(':', '.');
  const kind = file.kind === 'event' ? 'M' : 'R';
  const seconds = Math.ceil((file.endMs - file.startMs) / 1000);
  return {
    BeginTime: begin,
    EndTime: end,
    DiskNo: 0,
    SerialNo: 0,
    FileLength: hex(seconds * KILOBYTES_A_SECOND),
    FileName: `/idea0/${begin.slice(0, 10)}/${pad(file.channel, 3)}/${clock(begin)}-${clock(end)}[${kind}][@${diskPlace(file)}][0].h264`,
  };
};

/** The file of that name. One that this recorder did not list is found by its start. */
export const findFile = ({localClock, footage}, name) => {
  const [, date, channel, clock, place] = FILE_NAME.exec(name) ?? [];
  const files = date ? footage.files(Number(channel)) : [];
  const startMs = localClock.parse(`${date} ${clock}`);
  return (
    files.find(file => diskPlace(file) === place) ??
    files.find(file => file.startMs === startMs)
  );
};

export const queryFiles = (recorder, {BeginTime, EndTime, Channel, Type}) => {
  const {localClock, footage, quirks} = recorder;
  const [fromMs, lastMs] = [BeginTime, EndTime].map(localClock.parse);
  if (Number.isNaN(fromMs + lastMs)) {
    return {Ret: RET.illegalRequest};
  }
  const files =
    Type === 'h264' && recorder.channel(Channel + 1)
      ? footage
          .files(Channel + 1, fromMs, lastMs + 1)
          .filter(file => !quirks.listsByStart || file.startMs >= fromMs)
          .slice(0, PAGE_SIZE)
      : [];
  return files.length > 0
    ? {
        Ret: RET.ok,
        OPFileQuery: files.map(file => describeFile(recorder, file)),
      }
    : {Ret: quirks.emptySearchRet ?? RET.nothingFound};
};

/** No source shows that a device heeds `Channel`, so a switch ignores it. */
export const queryCalendar = (recorder, {Year, Month, Channel}) => {
  const {channels, footage, quirks} = recorder;
  if (quirks.noCalendar) {
    return {Ret: RET.unsupportedVersion};
  }
  const ofAll = quirks.calendarOfAllChannels || Channel === undefined;
  const Mask = channels
    .filter(({number}) => ofAll || number === Channel + 1)
    .flatMap(({number}) => footage.days(number, Year, Month))
    .reduce((mask, day) => mask | (1 << (day - 1)), 0);
  return {Ret: RET.ok, OPSCalendar: {Mask}};
};
