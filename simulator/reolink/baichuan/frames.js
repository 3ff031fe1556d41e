// The frames inside Baichuan's video messages.
import {toAnnexB} from '../../core/clips.js';
import {framedAudio} from '../../core/download.js';

const withPadding = (header, data) =>
  Buffer.concat([header, data, Buffer.alloc(-data.length & 7)]);

export const streamInfo = ({width, height, fps}) => {
  const info = Buffer.alloc(32);
  info.write('1002');
  [32, width, height].forEach((value, at) =>
    info.writeUInt32LE(value, 4 + 4 * at),
  );
  info[17] = fps;
  return info;
};

const packVideo = ({quirks, localClock}, {key, codec, nals, timeMs}) => {
  const data = toAnnexB(nals);
  const header = Buffer.alloc(key && quirks.frameTimes !== 'none' ? 32 : 24);
  const label = quirks.form === 'hub' ? 'H264' : codec.toUpperCase();
  header.write(`0${key ? 0 : 1}dc${label}`);
  header.writeUInt32LE(data.length, 8);
  header.writeUInt32LE(header.length - 24, 12);
  const stampMs = timeMs + (quirks.timestampJumpMs ?? 0);
  header.writeUInt32LE(Math.round(stampMs * 1000) % 2 ** 32, 16);
  if (header.length > 24) {
    const aheadMinutes =
      quirks.frameTimes === 'utc' ? 0 : localClock.offsetMinutes(timeMs);
    header.writeUInt32LE(Math.floor(timeMs / 1000) + aheadMinutes * 60, 24);
  }
  return withPadding(header, data);
};

const packAudio = (recorder, frame) => {
  const data = framedAudio(frame, recorder.audio());
  const header = Buffer.alloc(8);
  header.write('05wb');
  header.writeUInt16LE(data.length, 4);
  header.writeUInt16LE(data.length, 6);
  return withPadding(header, data);
};

export const packFrame = (recorder, frame) =>
  (frame.kind === 'audio' ? packAudio : packVideo)(recorder, frame);
