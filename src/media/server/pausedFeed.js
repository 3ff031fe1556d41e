// One exact picture at one address. The frame player is told of each new one. A
// native player gets a short file that ends on it, since it would wait for ever
// for more of an endless one.
import {concatBytes} from '../../net/bytes.js';
import {initSegment} from '../mp4/initSegment.js';
import {createMuxer} from '../mp4/muxer.js';
import {VIDEO_FILE} from './endlessMp4.js';
import {MAIN_PLAYLIST, serveHlsFile} from './hlsFiles.js';
import {forNativePlayer} from './movingFeed.js';

const SHOWN_FRAME_MS = 200;

const writeFragments = (tracks, frames) => {
  const fragments = [];
  const muxer = createMuxer(tracks, bytes => fragments.push(bytes));
  for (const frame of frames.slice(0, -1)) {
    muxer.write(forNativePlayer({...frame, isHidden: true}));
  }
  muxer.write({...frames.at(-1), durationMs: SHOWN_FRAME_MS});
  return {fragments, durationMs: muxer.endMs()};
};

const NATIVE_FILES = {
  mp4: {
    firstName: VIDEO_FILE,
    serve(tracks, {fragments}, name, reply) {
      if (name === VIDEO_FILE) {
        const file = concatBytes([initSegment(tracks), ...fragments]);
        reply.send('video/mp4', file);
      }
      return name === VIDEO_FILE;
    },
  },
  hls: {
    firstName: MAIN_PLAYLIST,
    serve: (tracks, written, name, reply) =>
      serveHlsFile(name, reply, {
        tracks,
        segments: [{number: 0, startMs: 0, ...written}],
        targetSeconds: Math.ceil(written.durationMs / 1000),
        originMs: 0,
        isOver: true,
      }),
  },
};

/** Gives a function that has `reader` draw the last of some frames, sending those it lacks. */
export const createPictureSender = reader => {
  let sent = [];
  return frames => {
    const isSameGop = frames.every(
      (frame, at) => at >= sent.length || frame.nals === sent[at].nals,
    );
    sent = isSameGop ? sent : [];
    for (const frame of frames.slice(sent.length)) {
      sent.push(frame);
      reader.send(frame);
    }
    reader.send({kind: 'show', count: frames.length});
  };
};

export const createPausedFeed = (tracks, {format}) => {
  const {firstName, serve} = NATIVE_FILES[format];
  const senders = [];
  let frames = [];
  let written = null;

  return {
    isPaused: true,
    describe: address => ({url: `${address}/${firstName}`}),
    // A file that has been read cannot be changed.
    isOver: () => written !== null,
    recordedAt: () => frames.at(-1).recordedAt,
    framesUpTo: () => frames,
    latestGop: () => frames,

    serve(name, reply) {
      written ??= writeFragments(tracks, frames);
      return serve(tracks, written, name, reply);
    },

    show(nextFrames) {
      frames = [...nextFrames];
      senders.forEach(({isOpen, send}) => isOpen() && send(frames));
    },

    addFrameReader(reader) {
      const send = createPictureSender(reader);
      senders.push({send, isOpen: reader.isOpen});
      send(frames);
    },
  };
};
