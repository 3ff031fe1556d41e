// The calendar and the file list.
import {pad} from '../core/wallClock.js';
import {RET} from './wire.js';

const PAGE_SIZE = 64;
const KILOBYTES_PER_SECOND = 32;
const NAME = /^\/idea0\/([\d-]+)\/(\d+)\/([\d.]+)-[\d.]+\[\w\]\[@(\w+)\]/;

const describeFile = (wall, {channel, startMs, endMs, kind}) => {
  const [begin, end] = [startMs, endMs].map(wall.format);
  const span = `${begin.slice(11)}-${end.slice(11)}`.replaceAll(':', '.');
  const place = Math.floor(startMs / 1000).toString(16);
  const kilobytes = Math.round(
    ((endMs - startMs) / 1000) * KILOBYTES_PER_SECOND,
  );
  return {
    BeginTime: begin,
    DiskNo: 0,
    EndTime: end,
    FileLength: `0x${pad(kilobytes.toString(16), 8)}`,
    FileName: `/idea0/${begin.slice(0, 10)}/${pad(channel, 3)}/${span}[${kind === 'event' ? 'M' : 'R'}][@${place}][0].h264`,
    SerialNo: 0,
  };
};

/** The file of this name. Its `@` part tells two apart in the repeated hour. */
export const fileNamed = ({wall, footage}, name) => {
  const [, date, channel, time, place] = NAME.exec(name) ?? [];
  const begin = `${date} ${time?.replaceAll('.', ':')}`;
  const placeMs = parseInt(place, 16) * 1000;
  const startMs =
    placeMs && wall.format(placeMs) === begin ? placeMs : wall.parse(begin);
  return footage
    .files(Number(channel), startMs, startMs + 1000)
    .find(file => file.startMs >= startMs);
};

export const recordingCalls = ({wall, footage, quirks}) => ({
  '1446 OPSCalendar': ({value: {Channel = 0, Year, Month}}) =>
    quirks.noCalendar
      ? {ret: RET.illegal}
      : {
          value: {
            Mask: footage
              .days(Channel + 1, Year, Month)
              .reduce((mask, day) => mask + 2 ** (day - 1), 0),
          },
        },

  '1440 OPFileQuery': ({value: {Channel, BeginTime, EndTime}}) => {
    const fromMs = wall.parse(BeginTime);
    const page = footage
      .files(Channel + 1, fromMs, wall.parse(EndTime) + 1)
      .filter(file => quirks.listsOverlaps || file.startMs >= fromMs)
      .slice(0, PAGE_SIZE);
    return page.length > 0
      ? {value: page.map(file => describeFile(wall, file))}
      : {ret: RET.nothingFound};
  },
});
