// Serves a stream as one MP4 that never ends, for ExoPlayer and browsers.
import {initSegment} from '../mp4/initSegment.js';
import {createMp4Reader} from './mp4Reader.js';

const VIDEO_FILE = 'video.mp4';
// How many seconds the newest reader has been sent. ExoPlayer cannot tell how
// far behind it is on such a stream, so the player component asks.
const PROGRESS_FILE = 'progress';
const MAX_GOP_BYTES = 16 * 1024 * 1024;
const MAX_GOP_FRAMES = 4000;

const sizeOf = frame => {
  const parts = frame.nals ?? [frame.data];
  let size = 0;
  for (let index = 0; index < parts.length; index++) {
    size += parts[index].length;
  }
  return size;
};

export const createEndlessMp4 = (tracks, keyFrame, {timers}) => {
  const init = initSegment(tracks);
  let readers = [];
  let newestReader = null;
  let gop = [];
  let gopBytes = 0;

  // The frames since the last key frame let a new reader start at once. Playback
  // keeps all until its first reader comes, which must see the moment asked for.
  const keep = frame => {
    const isAwaited = !newestReader && frame.recordedAt !== undefined;
    if (frame.key && !(isAwaited && gop.length > 0)) {
      gop = [];
      gopBytes = 0;
    } else if (gop.length === 0) {
      return;
    }
    gop.push(frame);
    gopBytes += sizeOf(frame);
    if (gopBytes > MAX_GOP_BYTES || gop.length > MAX_GOP_FRAMES) {
      gop = [];
    }
  };

  const addReader = socket => {
    const reader = createMp4Reader(timers, socket, tracks, gop);
    readers = [...readers, reader];
    newestReader = reader;
    socket.once('close', () => {
      readers = readers.filter(other => other !== reader);
    });
  };

  return {
    describe: address => ({
      url: `${address}/${VIDEO_FILE}`,
      progressUrl: `${address}/${PROGRESS_FILE}`,
    }),

    write(frame) {
      keep(frame);
      for (let index = 0; index < readers.length; index++) {
        readers[index].write(frame);
      }
    },

    serve(name, reply) {
      if (name === VIDEO_FILE) {
        addReader(reply.startEndless('video/mp4', init));
      } else if (name === PROGRESS_FILE) {
        const seconds = (newestReader?.endMs() ?? 0) / 1000;
        reply.sendText('application/json', JSON.stringify({seconds}));
      } else {
        return false;
      }
      return true;
    },

    isOver: () => false,
    recordedAt: positionMs => newestReader?.recordedAt(positionMs) ?? null,
    close: () => readers.forEach(reader => reader.close()),
  };
};
