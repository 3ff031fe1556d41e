// The two video codecs, as the framer sees them.
import {h264Units} from './h264Units.js';
import {h265Units} from './h265Units.js';

/**
 * @typedef {object} UnitRules
 * @property {number} headerLength
 * @property {(nal: Uint8Array) => number} typeOf
 * @property {number[]} parameterSets Their types, the picture parameter set's last.
 * @property {number} leadingSei The type of SEI that goes before the slices.
 * @property {number} [trailingSei]
 * @property {(type: number) => boolean} isSlice
 * @property {(type: number) => boolean} isKey
 * @property {(type: number) => boolean} isClosedKey No later frame refers to one before it.
 * @property {(type: number) => boolean} isEnding Of a sequence, or of the stream.
 * @property {(slice: Uint8Array) => boolean} isReadable Whether a picture's first slice
 *   starts as one must. It throws `badHeader` too.
 * @property {(slice: Uint8Array, sets: Uint8Array[], pictureSets: Map) => boolean} isReadableKey
 */

/** @type {Record<string, UnitRules>} */
export const UNIT_RULES = {h264: h264Units, h265: h265Units};
