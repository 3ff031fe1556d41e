// The "N" and "Lite" modes of analogue recorders keep every other column, in
// video and stills alike, and no header says so.

// The full formats of TVI, CVI and AHD, from 720p to 4K, as widths by height.
const FULL_WIDTHS = {
  720: [1280],
  1080: [1920],
  1440: [2560],
  1520: [2688],
  1536: [1920, 2048],
  1620: [2880],
  1665: [2960],
  1944: [2560, 2592],
  2160: [3840],
};
// Encoders round a side to whole macroblocks, either way: 944 or 960, 1080 or 1088.
const ROUNDING = 16;

const isNear = (side, nominal) => Math.abs(side - nominal) <= ROUNDING;

/** How many times wider than high a pixel of such a picture is: 1 or 2. */
export const pixelWidthOf = ({width, height}) =>
  Object.entries(FULL_WIDTHS).some(
    ([fullHeight, fullWidths]) =>
      isNear(height, fullHeight) &&
      fullWidths.some(fullWidth => isNear(width, fullWidth / 2)),
  )
    ? 2
    : 1;
