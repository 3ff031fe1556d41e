// A maker's stream encryption leaves each unit's type readable and scrambles the
// rest, so it passes for video until the headers inside are read.
import {RecorderError} from '../../core/RecorderError.js';
import {unlessDamaged} from './bitReader.js';

// Scrambled bytes pass for a key frame's header once in thirty times at most, and
// for another picture's every other time.
const PICTURES_OF_PROOF = 10;
// One damaged key frame is not enough to tell by: two are, or one and two pictures.
const KEY_FRAME_FAULTS = 2;
const FAULTS_OF_PROOF = 4;

const scrambled = () =>
  new RecorderError(
    'scrambled',
    "The video is encrypted. Switch off Stream Encryption on the recorder (Hikvision: Network > Platform Access), or video encryption in its maker's app",
    {got: 'pictures whose headers cannot be read'},
  );

/**
 * Reads the first slice of each picture from the first key frame on, until the
 * stream is proven one way or the other. Both calls say whether the picture may
 * be shown, and throw `scrambled`.
 */
export const createScrambleCheck = ({isReadable, isReadableKey}) => {
  let soundInARow = 0;
  let faults = 0;
  let isKeySound = null;

  const count = (isSound, weight) => {
    soundInARow = isSound && isKeySound ? soundInARow + 1 : 0;
    faults += isSound ? 0 : weight;
    if (faults >= FAULTS_OF_PROOF) {
      throw scrambled();
    }
    return isKeySound;
  };

  return {
    admitsKey(slice, sets, pictureSets) {
      if (soundInARow >= PICTURES_OF_PROOF) {
        return true;
      }
      isKeySound = unlessDamaged(() => isReadableKey(slice, sets, pictureSets));
      return count(isKeySound, KEY_FRAME_FAULTS);
    },
    admits: slice =>
      soundInARow >= PICTURES_OF_PROOF ||
      isKeySound === null ||
      count(
        unlessDamaged(() => isReadable(slice)),
        1,
      ),
  };
};
