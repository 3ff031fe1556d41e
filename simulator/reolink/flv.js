// FLV as Reolink sends it: the header claims neither audio nor video, and the
// audio configuration comes after the first key frame.
const [AUDIO_TAG, VIDEO_TAG] = [8, 9];
const [AVC_KEY, AVC_DELTA, AAC] = [0x17, 0x27, 0xaf];
const [CONFIGURATION, DATA] = [0, 1];
const FILE_HEADER = Buffer.from('464c560100' + '00000009' + '00000000', 'hex');

const number = (value, byteCount) => {
  const bytes = Buffer.alloc(byteCount);
  bytes.writeUIntBE(value, 0, byteCount);
  return bytes;
};

const tag = (type, timeMs, parts) => {
  const data = Buffer.concat(parts.map(part => Buffer.from(part)));
  const header = Buffer.alloc(11);
  header[0] = type;
  header.writeUIntBE(data.length, 1, 3);
  header.writeUIntBE(timeMs % 2 ** 24, 4, 3);
  header[7] = timeMs >>> 24;
  return Buffer.concat([header, data, number(header.length + data.length, 4)]);
};

export const avcRecordOf = ([sps, pps]) =>
  Buffer.concat([
    Buffer.from([1, ...sps.subarray(1, 4), 0xff, 0xe1]),
    number(sps.length, 2),
    sps,
    number(1, 1),
    number(pps.length, 2),
    pps,
  ]);

const videoConfiguration = (nals, timeMs) =>
  tag(VIDEO_TAG, timeMs, [
    [AVC_KEY, CONFIGURATION, 0, 0, 0],
    avcRecordOf(nals),
  ]);

/** Starts the reply and gives `write(frame)`. Times count from `originMs`, or the first picture. */
export const startFlv = (recorder, response, {originMs} = {}) => {
  let zeroMs = originMs;
  let hasStarted = false;
  response.writeHead(200, {'Content-Type': 'video/x-flv'});
  response.write(FILE_HEADER);

  return frame => {
    if (!hasStarted && !frame.key) {
      return;
    }
    zeroMs ??= frame.timeMs;
    const timeMs = Math.round(frame.timeMs - zeroMs);
    if (frame.kind === 'audio') {
      response.write(tag(AUDIO_TAG, timeMs, [[AAC, DATA], frame.data]));
      return;
    }
    if (!hasStarted) {
      response.write(videoConfiguration(frame.nals, timeMs));
    }
    response.write(
      tag(VIDEO_TAG, timeMs, [
        [frame.key ? AVC_KEY : AVC_DELTA, DATA, 0, 0, 0],
        ...frame.nals.flatMap(nal => [number(nal.length, 4), nal]),
      ]),
    );
    if (!hasStarted && carriesAudio(recorder)) {
      const {config} = recorder.audio();
      response.write(tag(AUDIO_TAG, timeMs, [[AAC, CONFIGURATION], config]));
    }
    hasStarted = true;
  };
};

export const carriesAudio = recorder => recorder.audio()?.codec === 'aac';
