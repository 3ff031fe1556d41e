// Proves which footage a page shows. It keeps the start of each video frame
// appended to a SourceBuffer, finds the one at the element's currentTime, and
// reads the simulator's stamp from it. It shares no code with the app.
import {readStamps} from '../../simulator/frameStamp.js';

/** Runs in the page. */
const recordAppends = () => {
  const STAMP_WITHIN_BYTES = 400;
  const streams = new WeakMap();
  window.appendedStreams = new Map();

  const text = bytes => String.fromCharCode(...bytes);
  const u32 = (bytes, at) =>
    new DataView(bytes.buffer, bytes.byteOffset).getUint32(at);
  /** Where the content of the first box of that type starts. */
  const find = (bytes, type) => text(bytes).indexOf(type) + 4;

  const readBox = (stream, box) => {
    const type = text(box.subarray(4, 8));
    if (type === 'moov') {
      stream.trackId = u32(box, find(box, 'tkhd') + 12);
      stream.timescale = u32(box, find(box, 'mdhd') + 12);
    } else if (type === 'moof') {
      const isVideo = u32(box, find(box, 'tfhd') + 4) === stream.trackId;
      const ticks = u32(box, find(box, 'tfdt') + 8);
      stream.seconds = isVideo ? ticks / stream.timescale : null;
    } else if (type === 'mdat' && stream.seconds !== null) {
      const head = text(box.subarray(0, STAMP_WITHIN_BYTES));
      stream.frames.push({seconds: stream.seconds, head});
    }
  };

  const {createObjectURL} = URL;
  URL.createObjectURL = object => {
    const url = createObjectURL(object);
    streams.set(object, {rest: new Uint8Array(), frames: []});
    window.appendedStreams.set(url, streams.get(object));
    return url;
  };

  // `readyState` lags the first painted frame, and drops again during a seek.
  window.paintedVideos = new WeakSet();
  const notePainting = ({target}) =>
    target.requestVideoFrameCallback(() => window.paintedVideos.add(target));
  addEventListener('loadstart', notePainting, true);

  const {addSourceBuffer} = MediaSource.prototype;
  MediaSource.prototype.addSourceBuffer = function (type) {
    const buffer = addSourceBuffer.call(this, type);
    const stream = streams.get(this);
    const append = buffer.appendBuffer.bind(buffer);
    buffer.appendBuffer = chunk => {
      let bytes = new Uint8Array(stream.rest.length + chunk.length);
      bytes.set(stream.rest);
      bytes.set(chunk, stream.rest.length);
      while (bytes.length >= 8 && bytes.length >= u32(bytes, 0)) {
        readBox(stream, bytes.subarray(0, u32(bytes, 0)));
        bytes = bytes.subarray(u32(bytes, 0));
      }
      stream.rest = bytes;
      append(chunk);
    };
    return buffer;
  };
};

/** Runs in the page. Of two videos in a tile, the later lies on top. */
const readPage = () => ({
  text: document.body.innerText,
  tiles: [...document.querySelectorAll('[data-testid^="tile-"]')].map(tile => {
    const video = [...tile.querySelectorAll('video')].at(-1);
    const hasPicture =
      video?.readyState >= 2 || window.paintedVideos.has(video);
    // During a seek, the frame that was played last stays on screen.
    const {played, seeking, currentTime} = video ?? {};
    const playedTo = played?.length > 0 ? played.end(played.length - 1) : 0;
    const position = seeking ? playedTo : currentTime;
    const {frames = []} =
      (hasPicture && window.appendedStreams.get(video.src)) || {};
    return {
      channel: Number(tile.dataset.testid.slice('tile-'.length)),
      label: tile.querySelector('[role="img"]').ariaLabel,
      url: video?.src,
      muted: video?.muted,
      first: frames[0]?.head,
      shown: frames.findLast(({seconds}) => seconds <= position + 0.001)?.head,
    };
  }),
});

const stampIn = head =>
  head ? readStamps(Buffer.from(head, 'latin1'))[0] : undefined;

/** Call before the page loads, as openApp's `beforeLoad`. */
export const watchFootage = page => page.addInitScript(recordAppends);

/**
 * The page's `text` and its `tiles`, all read at one moment. A tile is
 * `{channel, label, url, muted, first, shown}`, where `first` and `shown` are
 * the stamps of its stream's first frame and of the frame on screen.
 */
export const readFootage = async page => {
  const {text, tiles} = await page.evaluate(readPage);
  return {
    text,
    tiles: tiles.map(tile => ({
      ...tile,
      first: stampIn(tile.first),
      shown: stampIn(tile.shown),
    })),
  };
};

/** Reads until `isReady(footage)`, and gives that reading. */
export const waitForFootage = async (page, isReady, timeoutMs = 60000) => {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    const footage = await readFootage(page);
    if (isReady(footage)) {
      return footage;
    }
    if (Date.now() > deadline) {
      throw new Error(
        `Never saw ${isReady}\n${JSON.stringify(footage, null, 1)}`,
      );
    }
    await page.waitForTimeout(50);
  }
};
