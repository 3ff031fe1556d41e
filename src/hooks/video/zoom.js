// Pinch zoom. A view is {scale, x, y}: scaled about its centre, then shifted.
// These run on the UI thread, so each is a worklet.

const MAX_ZOOM = 4;
export const UNZOOMED = {scale: 1, x: 0, y: 0};

const within = (value, low, high) => {
  'worklet';
  return Math.max(low, Math.min(high, value));
};

/**
 * Shifts the view, but never so far that the picture's edge comes into the frame.
 * `aspect` is the picture's width over its height, which the frame may not share.
 */
export const panBy = ({scale, x, y}, dx, dy, {width, height, aspect}) => {
  'worklet';
  const pictureWidth = aspect ? Math.min(width, height * aspect) : width;
  const pictureHeight = aspect ? Math.min(height, width / aspect) : height;
  const slackX =
    Math.max(0, (scale - 1) * pictureWidth - (width - pictureWidth)) / 2;
  const slackY =
    Math.max(0, (scale - 1) * pictureHeight - (height - pictureHeight)) / 2;
  return {
    scale,
    x: within(x + dx, -slackX, slackX),
    y: within(y + dy, -slackY, slackY),
  };
};

/** Scales by `factor`, keeping what lies under `focus` in its place. */
export const pinchBy = (view, factor, focus, size) => {
  'worklet';
  const scale = within(view.scale * factor, 1, MAX_ZOOM);
  const growth = scale / view.scale - 1;
  return panBy(
    {scale, x: view.x, y: view.y},
    (view.x - (focus.x - size.width / 2)) * growth,
    (view.y - (focus.y - size.height / 2)) * growth,
    size,
  );
};
