// Some H.264 encoders send an IDR picture once, or never. A viewer that joins
// later has to start at another kind of picture.
import {unlessDamaged} from './bitReader.js';
import {h264Units, readSliceStart} from './h264Units.js';
import {RECOVERY_POINT, RECOVERY_POINT_UNIT, readSeiTypes} from './sei.js';

const {headerLength, typeOf, isSlice, leadingSei, parameterSets} = h264Units;
const [SPS] = parameterSets;

/** By the first slice's first byte: macroblock 0, then slice type 2 or 7. */
export const startsIntra = slice => slice[1] >> 4 === 0xb || slice[1] === 0x88;

const isIntra = slice =>
  unlessDamaged(() => readSliceStart(slice).type === 'I');

/**
 * The units of a picture that is not IDR, as a key frame's, or null if it is no
 * place to start. Between IDRs, a bare I picture is only a change of scene, which
 * later pictures may reach back past.
 */
export const asEntryPicture = (nals, streamHasIdr) => {
  const hasRecoveryPoint = nals.some(
    nal =>
      typeOf(nal) === leadingSei &&
      readSeiTypes(nal, headerLength).includes(RECOVERY_POINT),
  );
  const hasSps = nals.some(nal => typeOf(nal) === SPS);
  if (!nals.filter(nal => isSlice(typeOf(nal))).every(isIntra)) {
    // Intra refresh: the picture fills in over the frames that follow.
    return hasRecoveryPoint && hasSps ? nals : null;
  }
  if (hasRecoveryPoint) {
    return nals;
  }
  // Decoders show nothing until an IDR or a recovery point.
  return hasSps || !streamHasIdr ? [RECOVERY_POINT_UNIT, ...nals] : null;
};
