// Two seconds of video and G.711 as a saved file's bytes. It runs in Hermes and in Node.
import {concatBytes} from '../../src/net/bytes.js';
import {createClip} from '../../src/recorder/export/clip.js';

export const run = async ({nals, sound}) => {
  const parts = [];
  const clip = createClip(
    {
      append: async bytes => parts.push(bytes),
      finish: async head => parts.unshift(head),
    },
    {timeOf: frame => frame.timeMs, rate: 1, lengthMs: 2000, onEnd: () => {}},
  );
  const reading = {
    notices: [],
    audio: {codec: 'pcma', sampleRate: 8000, channels: 1},
  };
  for (let timeMs = 0; timeMs <= 2000; timeMs += 40) {
    clip.write(
      {kind: 'video', codec: 'h264', key: true, nals, timeMs},
      reading,
      0,
    );
    clip.write({kind: 'audio', data: sound, timeMs}, reading);
  }
  await clip.finish(await clip.flush(), true);
  return concatBytes(parts);
};
