// Pan, tilt, zoom and presets, in the words that both protocols use.

export const PTZ_SPEED = 32;

/** `{op, speed?}`. A camera without diagonals takes the sideways part. */
export const ptzMove = ({pan, tilt, zoom}, ability) => {
  const {takesSpeed = false, hasDiagonals = true} = ability ?? {};
  const sideways = ['Left', '', 'Right'][pan + 1];
  const upright = sideways && !hasDiagonals ? '' : ['Down', '', 'Up'][tilt + 1];
  const op = sideways + upright || ['ZoomDec', 'Stop', 'ZoomInc'][zoom + 1];
  return {op, ...(takesSpeed && op !== 'Stop' && {speed: PTZ_SPEED})};
};

export const readPresets = presets =>
  presets
    .map(({id, name}) => ({
      id: parseInt(id, 10),
      name: (typeof name === 'string' && name.trim()) || null,
    }))
    .filter(({id}) => id >= 0);
