// Without a GPU, a canvas turns a whole picture into RGB before it scales it down,
// which for 4K costs three times the decoding. So a large one is shrunk first.
/* global VideoFrame */

const LARGE_FROM_PIXELS = 1920 * 1080;
const WORTHWHILE_FACTOR = 3;

/** I420 is what a software decoder gives. */
export const needsShrinking = (picture, height) =>
  picture.format === 'I420' &&
  picture.codedWidth * picture.codedHeight >= LARGE_FROM_PIXELS &&
  picture.codedHeight >= height * WORTHWHILE_FACTOR;

/** Each sample is the mean of four, as in the canvas's own scaling. */
const shrinkPlane = (source, {offset, stride}, step, target, width) => {
  for (let at = 0, row = 0; at < target.length; row++) {
    const rowStart = offset + Math.floor((row + 0.5) * step.y - 1) * stride;
    for (let column = 0; column < width; column++) {
      const above = rowStart + Math.floor((column + 0.5) * step.x - 0.5);
      const below = above + stride;
      target[at++] =
        (source[above] +
          source[above + 1] +
          source[below] +
          source[below + 1] +
          2) >>
        2;
    }
  }
};

export const createShrinker = () => {
  let source = new Uint8Array(0);

  return async (picture, size) => {
    const {visibleRect, colorSpace, timestamp} = picture;
    const [width, height] = [size.width, size.height].map(
      side => side + (side % 2),
    );
    const step = {x: visibleRect.width / width, y: visibleRect.height / height};
    const facts = {format: 'I420', timestamp, colorSpace: colorSpace.toJSON()};
    if (source.length < picture.allocationSize()) {
      source = new Uint8Array(picture.allocationSize());
    }
    const planes = await picture.copyTo(source);

    const samples = new Uint8Array(width * height * 1.5);
    let start = 0;
    planes.forEach((plane, index) => {
      const share = index === 0 ? 1 : 0.5;
      const end = start + width * height * share ** 2;
      shrinkPlane(
        source,
        plane,
        step,
        samples.subarray(start, end),
        width * share,
      );
      start = end;
    });
    return new VideoFrame(samples, {
      ...facts,
      codedWidth: width,
      codedHeight: height,
    });
  };
};
