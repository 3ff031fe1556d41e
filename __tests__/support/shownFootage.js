// Proves which footage a page shows. It follows each frame from the decoder's input
// to the canvas it is drawn on, and reads the simulator's stamp from its first
// bytes. It shares no code with the app.
import {readStamps} from '../../simulator/frameStamp.js';

/**
 * Runs in the page. Each canvas gets `footage`, `{url, first, shown, count}`, and
 * `window.sound` counts the packets that were played and were not silent.
 */
export const followFrames = () => {
  const STAMP_WITHIN_BYTES = 4000;
  const heads = new WeakMap();
  let canvasCount = 0;
  window.sound = {packets: 0};

  window.VideoDecoder = class extends window.VideoDecoder {
    constructor({output, error}) {
      const decoding = new Map();
      super({
        error,
        output(picture) {
          heads.set(picture, decoding.get(picture.timestamp));
          decoding.delete(picture.timestamp);
          output(picture);
        },
      });
      this.decoding = decoding;
    }

    decode(chunk) {
      const bytes = new Uint8Array(chunk.byteLength);
      chunk.copyTo(bytes);
      const head = bytes.subarray(0, STAMP_WITHIN_BYTES);
      this.decoding.set(chunk.timestamp, String.fromCharCode(...head));
      super.decode(chunk);
    }
  };

  // A large picture is copied out, and a smaller one made of it.
  let copiedHead;
  const {copyTo} = window.VideoFrame.prototype;
  window.VideoFrame.prototype.copyTo = function (...args) {
    return copyTo
      .apply(this, args)
      .finally(() => (copiedHead = heads.get(this)));
  };
  window.VideoFrame = class extends window.VideoFrame {
    constructor(...args) {
      super(...args);
      heads.set(this, copiedHead);
    }
  };

  const {drawImage} = CanvasRenderingContext2D.prototype;
  CanvasRenderingContext2D.prototype.drawImage = function (picture, ...rest) {
    drawImage.call(this, picture, ...rest);
    if (heads.has(picture)) {
      const shown = heads.get(picture);
      const {canvas} = this;
      canvas.footage ??= {url: `feed-${++canvasCount}`, first: shown, count: 0};
      Object.assign(canvas.footage, {shown, count: canvas.footage.count + 1});
    }
  };

  const {start} = AudioBufferSourceNode.prototype;
  AudioBufferSourceNode.prototype.start = function (...times) {
    start.apply(this, times);
    const samples = this.buffer.getChannelData(0);
    window.sound.packets += samples.some(sample => sample > 0.01) ? 1 : 0;
    window.sound.context = this.context;
  };
};

/** Runs in the page. Of two canvases in a tile, the later lies on top. */
const readPage = () => ({
  text: document.body.innerText,
  soundPackets: window.sound.packets,
  isSoundOn: window.sound.context?.state === 'running',
  tiles: [...document.querySelectorAll('[data-testid^="tile-"]')].map(tile => ({
    channel: Number(tile.dataset.testid.slice('tile-'.length)),
    label: tile.querySelector('[role="img"]').ariaLabel,
    ...[...tile.querySelectorAll('canvas')].at(-1)?.footage,
  })),
});

export const stampIn = head =>
  head ? readStamps(Buffer.from(head, 'latin1'))[0] : undefined;

/** Call before the page loads, as openApp's `beforeLoad`. */
export const watchFootage = page => page.addInitScript(followFrames);

/**
 * The page's `text`, `soundPackets`, `isSoundOn` and `tiles`, all read at one moment.
 * A tile is `{channel, label, url, first, shown, count}`: `url` differs for each
 * feed, and `first` and `shown` are the stamps of the first and the latest of the
 * `count` frames drawn.
 */
export const readFootage = async page => {
  const {tiles, ...rest} = await page.evaluate(readPage);
  return {
    ...rest,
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
