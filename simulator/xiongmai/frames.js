// Xiongmai's own frames, which are the same live and recorded.
import {toAnnexB} from '../core/clips.js';
import {packDate} from '../core/localClock.js';

const [INFO, AUDIO, KEY, DELTA, PICTURE] = [0xf9, 0xfa, 0xfc, 0xfd, 0xfe];
const VIDEO_CODECS = {h264: 2, h265: 3};
const AUDIO_CODECS = {pcma: 0x0e, pcmu: 0x0a};
const RATE_8000 = 2;

const headerOf = (kind, length) => {
  const header = Buffer.alloc(length);
  header.set([0, 0, 1, kind]);
  return header;
};

const withShortLength = (kind, fields, data) => {
  const header = headerOf(kind, 8);
  header.set(fields, 4);
  header.writeUInt16LE(data.length, 6);
  return [header, data];
};

const deltaFrame = data => {
  const header = headerOf(DELTA, 8);
  header.writeUInt32LE(data.length, 4);
  return [header, data];
};

const keyFrame = (mark, {codec, width, height, fps}, localParts, data) => {
  const [across, down] = [width >> 3, height >> 3];
  const type = VIDEO_CODECS[codec] | ((across >> 8) << 4) | ((down >> 8) << 6);
  const header = headerOf(mark, 16);
  header.set([type, fps, across & 0xff, down & 0xff], 4);
  header.writeUInt32LE(packDate(localParts), 8);
  header.writeUInt32LE(data.length, 12);
  return [header, data];
};

// As an H.265 unit this has layer 32, which no picture has.
const privateBlock = () => {
  const data = Buffer.alloc(127);
  data.set([0, 0, 0, 1, 0x11, 0x01, 0x78]);
  return deltaFrame(data);
};

export const carriesAudio = recorder => recorder.audio()?.codec in AUDIO_CODECS;

export const packFrame = ({localClock, quirks}, frame) => {
  if (frame.kind === 'audio') {
    const fields = [AUDIO_CODECS[frame.codec], RATE_8000];
    return Buffer.concat(withShortLength(AUDIO, fields, frame.data));
  }
  const data = toAnnexB(frame.nals);
  if (!frame.key) {
    return Buffer.concat(deltaFrame(data));
  }
  const cameraTime = localClock.parts(
    frame.timeMs + (quirks.cameraClockMs ?? 0),
  );
  return Buffer.concat([
    ...keyFrame(
      quirks.keysAsPictures ? PICTURE : KEY,
      {...frame, fps: quirks.statedFps ?? frame.fps},
      cameraTime,
      data,
    ),
    ...withShortLength(INFO, [1, 0], Buffer.alloc(8)),
    ...(quirks.privateBlocks && frame.codec === 'h265' ? privateBlock() : []),
  ]);
};
