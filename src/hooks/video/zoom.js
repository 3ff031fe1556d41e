// Pinch zoom. A view is {scale, x, y}: scaled about its centre, then shifted.
// These run on the UI thread, so each is a worklet.

const MAX_ZOOM = 4;
export const UNZOOMED = {scale: 1, x: 0, y: 0};

const within = (value, low, high) => {
  'worklet';
  return Math.max(low, Math.min(high, value));
};

/** Shifts the view, but never so far that its edge comes into the frame. */
export const panBy = ({scale, x, y}, dx, dy, {width, height}) => {
  'worklet';
  const slackX = ((scale - 1) * width) / 2;
  const slackY = ((scale - 1) * height) / 2;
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
