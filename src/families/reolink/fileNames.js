// What triggered a recording, from the flags in a camera's or a hub's file name.

const NAME =
  /Rec[A-Z]([\dA-F]{2})((?:_[^_/]+){3,6})_([\dA-F]{7,})_[\dA-F]+\.\w+$/i;
const HUB_FIELD_COUNT = 6;
// Places from the left. 17 to 20 are person, face, vehicle and animal, and 35 to 37
// packages. Between them come motion, the heat sensor, the doorbell and other detections.
const COMMON_BITS = [17, 18, 19, 20, 25, 26, 27];
const CAMERA_BITS = [...COMMON_BITS, 24];
const FIRST_HUB_BITS = [...CAMERA_BITS, 35, 36, 37];
// From a hub's second version on, 24 means scheduled.
const HUB_BITS = [...COMMON_BITS, 21, 22, 35, 36, 37];

/** A recorder's names tell nothing, and count as normal. */
export const kindOfFile = name => {
  const [, version, fields, flags] = NAME.exec(name) ?? [];
  if (!flags) {
    return 'normal';
  }
  const isHub = fields.split('_').length > HUB_FIELD_COUNT;
  const hubBits = parseInt(version, 16) < 2 ? FIRST_HUB_BITS : HUB_BITS;
  const isSet = bit => (parseInt(flags[bit >> 2], 16) >> (3 - (bit & 3))) & 1;
  return (isHub ? hubBits : CAMERA_BITS).some(isSet) ? 'event' : 'normal';
};
