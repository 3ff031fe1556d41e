// FLV as Reolink writes it: no flags in the header, and the audio's header only
// after the first key frame.

const [AUDIO, VIDEO] = [8, 9];
const hex = text => Buffer.from(text, 'hex');

const sized = (lengthBytes, bytes) => {
  const length = Buffer.alloc(lengthBytes);
  length.writeUIntBE(bytes.length, 0, lengthBytes);
  return Buffer.concat([length, bytes]);
};

const tag = (type, timeMs, ...parts) => {
  const data = Buffer.concat(parts);
  const bytes = Buffer.concat([Buffer.alloc(11), data, Buffer.alloc(4)]);
  bytes[0] = type;
  bytes.writeUIntBE(data.length, 1, 3);
  bytes.writeUIntBE(timeMs % 2 ** 24, 4, 3);
  bytes[7] = timeMs / 2 ** 24;
  bytes.writeUInt32BE(bytes.length - 4, bytes.length - 4);
  return bytes;
};

/** Times count from `originMs`, else from the first frame. H.265 does not come through. */
export const createFlv = (clip, tone, originMs) => {
  let zeroMs = originMs;
  let isFirst = true;

  const packVideo = ({key, nals}, timeMs) => {
    const [sps, pps] = clip.parameterSets;
    const units = nals.filter(nal => nal !== sps && nal !== pps);
    const picture = tag(
      VIDEO,
      timeMs,
      hex(key ? '1701000000' : '2701000000'),
      ...units.map(nal => sized(4, nal)),
    );
    if (!isFirst) {
      return picture;
    }
    isFirst = false;
    return Buffer.concat([
      tag(
        VIDEO,
        timeMs,
        hex('170000000001'),
        sps.subarray(1, 4),
        hex('ffe1'),
        sized(2, sps),
        hex('01'),
        sized(2, pps),
      ),
      picture,
      ...(tone?.config ? [tag(AUDIO, timeMs, hex('af00'), tone.config)] : []),
    ]);
  };

  return {
    opening: hex('464c5601000000000900000000'),
    pack(frame) {
      zeroMs ??= frame.timeMs;
      const timeMs = Math.round(frame.timeMs - zeroMs);
      if (frame.codec === 'aac') {
        return tag(AUDIO, timeMs, hex('af01'), frame.data);
      }
      return frame.codec === 'h264' ? packVideo(frame, timeMs) : '';
    },
  };
};
