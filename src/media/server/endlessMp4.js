// Serves a feed as one MP4 that never ends, for ExoPlayer.
import {initSegment} from '../mp4/initSegment.js';
import {createMp4Reader} from './mp4Reader.js';

export const VIDEO_FILE = 'video.mp4';
// What the newest reader has been sent. ExoPlayer cannot tell how far behind it
// is on such a stream, nor how long a frame lasts, so the player component asks.
const PROGRESS_FILE = 'progress';

export const createEndlessMp4 = (tracks, takeOpening, settings) => {
  let readers = [];
  let newestReader = null;

  const addReader = socket => {
    const reader = createMp4Reader(settings, socket, tracks, takeOpening());
    readers = [...readers, reader];
    newestReader = reader;
    socket.once('close', () => {
      readers = readers.filter(other => other !== reader);
    });
  };

  const sentMs = () => newestReader?.endMs() ?? 0;
  const frameMs = () => newestReader?.frameMs() ?? 0;

  return {
    describe: address => ({
      url: `${address}/${VIDEO_FILE}`,
      progressUrl: `${address}/${PROGRESS_FILE}`,
    }),

    write(frame) {
      for (let index = 0; index < readers.length; index++) {
        readers[index].write(frame);
      }
    },

    serve(name, reply) {
      if (name === VIDEO_FILE) {
        addReader(reply.startEndless('video/mp4', initSegment(tracks)));
      } else if (name === PROGRESS_FILE) {
        const sent = {seconds: sentMs() / 1000, frameSeconds: frameMs() / 1000};
        reply.sendText('application/json', JSON.stringify(sent));
      } else {
        return false;
      }
      return true;
    },

    isOver: () => false,
    recordedAt: positionMs => newestReader?.recordedAt(positionMs) ?? null,
    // From the middle of the newest frame, so that the nearest is the one on show.
    behindMs: positionMs => sentMs() - frameMs() / 2 - positionMs,
    close: () => readers.forEach(reader => reader.close()),
  };
};
