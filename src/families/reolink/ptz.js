// Pan, tilt and zoom.

const SPEED = 32;

/** The `param` of PtzCtrl. A camera without diagonals takes the sideways part. */
export const ptzParam = ({channel, pan, tilt, zoom}, ability) => {
  const {takesSpeed = false, hasDiagonals = true} = ability ?? {};
  const sideways = ['Left', '', 'Right'][pan + 1];
  const upright = sideways && !hasDiagonals ? '' : ['Down', '', 'Up'][tilt + 1];
  const op = sideways + upright || ['ZoomDec', 'Stop', 'ZoomInc'][zoom + 1];
  return {
    channel: channel - 1,
    op,
    ...(takesSpeed && op !== 'Stop' && {speed: SPEED}),
  };
};
