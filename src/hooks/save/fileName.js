// What a still or a clip is called: by device, camera and the recorder's time.
import {
  formatLocalTime,
  formatOffset,
  offsetMinutesAt,
} from '../../core/zone.js';
import {toBytes} from '../../net/bytes.js';

// Two such names and the time fit the 255 bytes that file systems allow.
const MAX_NAME_BYTES = 90;
const RESERVED = /[/\\:*?"<>|]/g;
// Controls, marks that turn the direction of text, and halves of a surrogate pair.
const UNSEEN =
  /^[^ -~\u00a0-\u200d\u2010-\u2029\u202f-\u2065\u206a-\ud7ff\ue000-\ufffd]$/;

const fitForFile = name => {
  const letters = [...name.replace(RESERVED, '_').replace(/\s+/g, ' ')]
    .filter(letter => !UNSEEN.test(letter))
    .slice(0, MAX_NAME_BYTES);
  while (toBytes(letters.join('')).length > MAX_NAME_BYTES) {
    letters.pop();
  }
  return letters.join('').replace(/^[. ]+| +$/g, '');
};

const comesTwice = (zone, time) => {
  const shiftMs = (zone.summer?.offsetMinutes - zone.offsetMinutes) * 60000;
  const readsAlike = other =>
    formatLocalTime(zone, other) === formatLocalTime(zone, time);
  return Boolean(shiftMs) && [time - shiftMs, time + shiftMs].some(readsAlike);
};

// On a slow link, how late a live picture is can be misjudged by seconds.
const DOUBTS_OF_TIME = [
  'timeEstimated',
  'hourAmbiguous',
  'slowLink',
  'slowLinkSub',
  'slowLinkStills',
];

/** `Shop - CH2 Till - 2026-03-01 23.14.05.mp4`. `time` and `notices` are the first picture's. */
export const fileName = (
  t,
  {deviceName, camera, zone, time, notices, extension},
) => {
  const offset = formatOffset(offsetMinutesAt(zone, time)).replace(':', '');
  const when = [
    formatLocalTime(zone, time).replace('T', ' ').replace(/:/g, '.'),
    comesTwice(zone, time) && `UTC${offset}`,
    notices.some(name => DOUBTS_OF_TIME.includes(name)) &&
      `(${t('save.timeUncertain')})`,
  ];
  const parts = [
    fitForFile(deviceName),
    fitForFile(`CH${camera.number} ${camera.name ?? ''}`),
    when.filter(Boolean).join(' '),
  ];
  return `${parts.filter(Boolean).join(' - ')}.${extension}`;
};
