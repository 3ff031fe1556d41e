// H.264 and H.265 units to frames, for every kind of source.

const CODECS = {
  h264: {
    headerLength: 1,
    parameterSets: [7, 8],
    // Delimiters and filler mean nothing in MP4; 24 and up are makers' own data.
    isNoise: type => type === 0 || type === 9 || type === 12 || type >= 24,
    isSlice: type => type >= 1 && type <= 5,
    isKey: type => type === 5,
  },
  h265: {
    headerLength: 2,
    parameterSets: [32, 33, 34],
    isNoise: type => type === 35 || type === 38 || type >= 48,
    isSlice: type => type <= 21,
    isKey: type => type >= 16 && type <= 21,
  },
};
const MAX_PARAMETER_SET_BYTES = 4096;

export const nalType = (codec, nal) =>
  codec === 'h264' ? nal[0] & 0x1f : (nal[0] >> 1) & 0x3f;

export const isSlice = (codec, nal) =>
  CODECS[codec].isSlice(nalType(codec, nal));

/** True for the slice that holds a picture's top left corner. */
export const startsPicture = (codec, nal) =>
  isSlice(codec, nal) && nal[CODECS[codec].headerLength] >= 0x80;

const withoutTrailingZeros = (bytes, start, end) => {
  let last = end;
  while (last > start && bytes[last - 1] === 0) {
    last--;
  }
  return bytes.subarray(start, last);
};

/** The units between start codes. Bytes before the first code count as a unit. */
export const splitAnnexB = bytes => {
  const nals = [];
  let start = 0;
  let one = bytes.indexOf(1, 2);
  while (one !== -1) {
    if (bytes[one - 1] === 0 && bytes[one - 2] === 0) {
      nals.push(withoutTrailingZeros(bytes, start, one - 2));
      start = one + 1;
    }
    one = bytes.indexOf(1, one + 1);
  }
  nals.push(withoutTrailingZeros(bytes, start, bytes.length));
  return nals.filter(nal => nal.length > 0);
};

/** A picture parameter set opens with its id, as an Exp-Golomb number below 256. */
const pictureSetId = (nal, at) => {
  const bits = (nal[at] << 24) | (nal[at + 1] << 16) | (nal[at + 2] << 8);
  return ((bits >>> (31 - 2 * Math.clz32(bits))) - 1) & 0xff;
};

export const createVideoFramer = (codec, initialParameterSets = []) => {
  const {headerLength, parameterSets, isNoise, isKey} = CODECS[codec];
  const isSliceType = CODECS[codec].isSlice;
  const pictureSetType = parameterSets[parameterSets.length - 1];
  // Type to id to unit. One stream can use several picture parameter sets.
  const known = new Map(parameterSets.map(type => [type, new Map()]));
  const isParameterSet = nal => known.has(nalType(codec, nal));

  const remember = nal => {
    if (nal.length > headerLength && nal.length <= MAX_PARAMETER_SET_BYTES) {
      const type = nalType(codec, nal);
      const id = type === pictureSetType ? pictureSetId(nal, headerLength) : 0;
      // A copy, so that a few bytes do not keep a whole socket read alive.
      const copy = new Uint8Array(withoutTrailingZeros(nal, 0, nal.length));
      known.get(type).set(id, copy);
    }
  };
  initialParameterSets.filter(isParameterSet).forEach(remember);

  /** Null when the units hold no picture, or a key frame that nothing could decode. */
  const frame = (units, timeMs) => {
    let nals = [];
    let hasSlice = false;
    let key = false;
    // One pass, since this runs for every frame of every tile.
    for (let index = 0; index < units.length; index++) {
      const nal = units[index];
      const type = nalType(codec, nal);
      if (nal.length >= headerLength && !isNoise(type)) {
        nals.push(nal);
        if (isSliceType(type)) {
          hasSlice = true;
          key ||= isKey(type);
        } else if (known.has(type)) {
          remember(nal);
        }
      }
    }
    if (!hasSlice) {
      return null;
    }
    if (key) {
      const sets = [...known.values()].map(byId => [...byId.values()]);
      if (sets.some(ofType => ofType.length === 0)) {
        return null;
      }
      nals = [...sets.flat(), ...nals.filter(nal => !isParameterSet(nal))];
    }
    return {kind: 'video', codec, nals, key, timeMs};
  };

  return {frame};
};
