// What the app and the frame player's page tell each other, as JSON.

/**
 * @typedef {object} PageTile
 * @property {number} id
 * @property {import('../media/server/output.js').Feed} feed
 * @property {{left: number, top: number, width: number, height: number}} frame
 * @property {boolean} muted
 *
 * @typedef {{type: 'scene', tiles: PageTile[], view: {scale, x, y}}
 *   | {type: 'takePicture', id: number}} PageCommand A scene lists all that plays.
 *
 * @typedef {{type: 'ready' | 'noWebCodecs' | 'heartbeat'}
 *   | {type: 'onPicture' | 'onPosition' | 'onFailure' | 'onTaken', id: number, value: *}} PageReport
 */

export const PAGE_HEARTBEAT_MS = 1000;
