// Opens a box and seals its value again, as one function that Hermes can run.
import {open, seal} from '../../src/credentials/sealedBox.js';

export const run = ({box, keyPair}) =>
  seal(open(box, keyPair), keyPair.publicKey);
