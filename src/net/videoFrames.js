// H.264 and H.265 units to frames, for every kind of source.
import {asEntryPicture, startsIntra} from './video/h264Entry.js';
import {createScrambleCheck} from './video/scrambleCheck.js';
import {readSeiTypes} from './video/sei.js';
import {UNIT_RULES} from './video/units.js';

const MAX_PARAMETER_SET_BYTES = 4096;
const FORBIDDEN_BIT = 0x80;

export const nalType = (codec, nal) => UNIT_RULES[codec].typeOf(nal);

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

/** The newest parameter sets. One stream can use several picture parameter sets. */
const createSetStore = ({headerLength, typeOf, parameterSets}) => {
  const known = new Map(parameterSets.map(type => [type, new Map()]));
  const pictureSets = known.get(parameterSets[parameterSets.length - 1]);
  const isSet = nal => known.has(typeOf(nal));
  return {
    pictureSets,
    isSet,
    remember(nal) {
      const {length} = nal;
      if (
        isSet(nal) &&
        length > headerLength &&
        length <= MAX_PARAMETER_SET_BYTES
      ) {
        const byId = known.get(typeOf(nal));
        const id = byId === pictureSets ? pictureSetId(nal, headerLength) : 0;
        // A copy, so that a few bytes do not keep a whole socket read alive.
        byId.set(id, new Uint8Array(withoutTrailingZeros(nal, 0, length)));
      }
    },
    /** Null while a kind is missing. */
    all() {
      const sets = [...known.values()].map(byId => [...byId.values()]);
      return sets.every(ofType => ofType.length > 0) ? sets.flat() : null;
    },
  };
};

export const createVideoFramer = (codec, initialParameterSets = []) => {
  const rules = UNIT_RULES[codec];
  const {headerLength, typeOf, isSlice, isKey, isClosedKey, isEnding} = rules;
  const sets = createSetStore(rules);
  const check = createScrambleCheck(rules);
  let hasClosedKeys = false;
  let hasEntered = false;
  // In an open GOP, frames shown before its key frame need the GOP before it.
  let enteredAtMs = null;
  initialParameterSets.forEach(sets.remember);

  /** Makers' own units, and SEI that is malformed or misplaced, stop strict decoders. */
  const isWanted = (nal, type, isAfterSlice) =>
    type === (isAfterSlice ? rules.trailingSei : rules.leadingSei)
      ? nal[0] < FORBIDDEN_BIT && readSeiTypes(nal, headerLength) !== null
      : isAfterSlice && isEnding(type);

  const keyFrame = (units, slice, timeMs) => {
    const known = sets.all();
    if (!known || !check.admitsKey(slice, known, sets.pictureSets)) {
      return null;
    }
    const isClosed = isClosedKey(typeOf(slice));
    hasClosedKeys ||= isClosed;
    enteredAtMs = hasEntered || isClosed ? null : timeMs;
    hasEntered = true;
    const nals = [...known, ...units.filter(nal => !sets.isSet(nal))];
    return {kind: 'video', codec, nals, key: true, timeMs};
  };

  const otherFrame = (nals, slice, timeMs) => {
    if (
      !check.admits(slice) ||
      (enteredAtMs !== null && timeMs < enteredAtMs)
    ) {
      return null;
    }
    enteredAtMs = null;
    return {kind: 'video', codec, nals, key: false, timeMs};
  };

  /**
   * Null when the units hold no picture, or one that nothing could decode.
   * Throws `scrambled` once the stream is seen to be encrypted.
   */
  const frame = (units, timeMs) => {
    const nals = [];
    let slice = null;
    let key = false;
    let hasSets = false;
    // One pass, since this runs for every frame of every tile.
    for (let index = 0; index < units.length; index++) {
      const nal = units[index];
      const type = typeOf(nal);
      if (nal.length < headerLength) {
        continue;
      }
      if (isSlice(type)) {
        slice ??= nal;
        key ||= isKey(type);
        nals.push(nal);
      } else if (isWanted(nal, type, slice !== null)) {
        nals.push(nal);
      } else if (sets.isSet(nal)) {
        hasSets = true;
        sets.remember(nal);
        nals.push(nal);
      }
    }
    if (!slice) {
      return null;
    }
    const mayBeEntry =
      !key && codec === 'h264' && (hasSets || startsIntra(slice));
    const entry = mayBeEntry ? asEntryPicture(nals, hasClosedKeys) : null;
    return key || entry
      ? keyFrame(entry ?? nals, slice, timeMs)
      : otherFrame(nals, slice, timeMs);
  };

  /** For a picture that did not come whole. Its parameter sets are still good. */
  const lose = units => {
    units.forEach(sets.remember);
    hasEntered = false;
  };

  return {frame, lose};
};
