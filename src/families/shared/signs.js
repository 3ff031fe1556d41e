// For reading what a device says of itself before any login.
import {toText} from '../../net/bytes.js';

/**
 * @typedef {object} Sign How a family's web port is told from all others. A
 *   status proves nothing: routers ask for a login at every path.
 * @property {{path: string, method?: string, headers?: object, body?: string}} request
 * @property {(reply: object) => boolean} isIn
 */

/** The realm of an HTTP reply's challenge, or ''. */
export const realmOf = ({headers}) =>
  /\brealm="([^"]*)"/i.exec(headers['www-authenticate'] ?? '')?.[1] ?? '';

/** The text in a field that is padded with zeros. */
export const paddedText = (bytes, offset, length) =>
  toText(bytes.subarray(offset, offset + length)).split('\0')[0];
