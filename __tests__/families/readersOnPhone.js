// Runs the Xiongmai and Reolink media readers, in Node or in Hermes.
import {createFlvReader} from '../../src/media/containers/flv.js';
import {createMp4Reader} from '../../src/media/containers/mp4.js';
import {hashPassword} from '../../src/families/xiongmai/login.js';
import {createMediaReader} from '../../src/families/xiongmai/media.js';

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
