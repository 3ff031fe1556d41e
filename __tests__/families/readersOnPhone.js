// Runs the Xiongmai and Reolink media readers, in Node or in Hermes.
import {createFlvReader} from '../../src/recorder/families/reolink/flv.js';
import {createMp4Reader} from '../../src/recorder/families/reolink/mp4.js';
import {hashPassword} from '../../src/recorder/families/xiongmai/login.js';
import {createMediaReader} from '../../src/recorder/families/xiongmai/media.js';

const READERS = {
  flv: createFlvReader,
  mp4: createMp4Reader,
  dvrip: output => createMediaReader({placeKey: () => 0}, output),
};

export const run = files => ({
  hash: hashPassword('비밀번호'),
  frames: Object.keys(READERS).map(name => {
    const frames = [];
    READERS[name]({
      video: frame => frames.push(frame),
      audio: (track, frame) => frames.push({track, ...frame}),
    })(files[name]);
    return frames;
  }),
});
