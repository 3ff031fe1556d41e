// HLS that costs nothing until AVPlayer asks for it: an iPhone seldom needs it.
import {MAIN_PLAYLIST} from './hlsFiles.js';
import {createHlsStream, leadInMsFor} from './hlsStream.js';

export const createHlsOnDemand = (tracks, takeOpening, settings) => {
  let stream = null;

  const start = () => {
    const frames = takeOpening();
    if (frames.length > 0) {
      stream = createHlsStream(tracks, frames[0], settings);
      frames.forEach(stream.write);
    }
  };

  return {
    describe: address => ({
      url: `${address}/${MAIN_PLAYLIST}`,
      leadInSeconds: leadInMsFor(settings) / 1000,
    }),
    serve(name, reply) {
      if (!stream) {
        start();
      }
      return stream?.serve(name, reply) ?? false;
    },
    write: frame => stream?.write(frame),
    isOver: () => stream?.isOver() ?? false,
    recordedAt: positionMs => stream?.recordedAt(positionMs) ?? null,
    behindMs: positionMs => stream?.behindMs(positionMs) ?? 0,
    close: () => stream?.close(),
  };
};
