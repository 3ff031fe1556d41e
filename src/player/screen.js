// Draws pictures on a canvas with no more pixels than can be seen. The latest is
// kept whole, for a zoom or a still.
import {pixelWidthOf} from '../media/codecs/pixelShape.js';
import {createShrinker, needsShrinking} from './shrink.js';

/**
 * @typedef {object} Picture One frame at its full size.
 * @property {string} jpegBase64
 * @property {number} width
 * @property {number} height
 * @property {number | null} recordedAt Null for live video.
 * @property {number} timeMs On the feed's timeline.
 */

const JPEG_QUALITY = 0.95;

const fullSizeOf = ({displayWidth: width, displayHeight: height}) => ({
  width: width * pixelWidthOf({width, height}),
  height,
});

const paint = (context, picture, {width, height}) => {
  const {canvas} = context;
  if (canvas.width !== width || canvas.height !== height) {
    Object.assign(canvas, {width, height});
  }
  context.drawImage(picture, 0, 0, width, height);
};

export const createScreen = canvas => {
  const context = canvas.getContext('2d', {alpha: false});
  const shrink = createShrinker();
  let room = {width: Infinity, height: Infinity};
  let shown = null;
  // Without pixels it hides nothing until there is a picture.
  Object.assign(canvas, {width: 0, height: 0});

  const redraw = async () => {
    const {width, height} = fullSizeOf(shown.picture);
    const scale = Math.min(1, room.width / width, room.height / height);
    const scaled = length => Math.max(1, Math.round(length * scale));
    const size = {width: scaled(width), height: scaled(height)};
    if (needsShrinking(shown.picture, size.height)) {
      const small = await shrink(shown.picture, size);
      paint(context, small, size);
      small.close();
    } else {
      paint(context, shown.picture, size);
    }
  };

  return {
    draw(picture, {recordedAt = null, timeMs}) {
      shown?.picture.close();
      shown = {picture, recordedAt, timeMs};
      redraw();
    },

    /** Takes the size at which the canvas is seen, in CSS pixels. */
    resize(width, height) {
      room = {
        width: width * devicePixelRatio,
        height: height * devicePixelRatio,
      };
      if (shown) {
        redraw();
      }
    },

    /** @returns {Picture} */
    takePicture() {
      const {picture, ...times} = shown;
      const {width, height} = fullSizeOf(picture);
      const sheet = document.createElement('canvas');
      paint(sheet.getContext('2d'), picture, {width, height});
      const url = sheet.toDataURL('image/jpeg', JPEG_QUALITY);
      return {jpegBase64: url.split(',')[1], width, height, ...times};
    },

    close() {
      shown?.picture.close();
      shown = null;
    },
  };
};
