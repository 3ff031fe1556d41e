// Which player has run since the app started, and how it fared, for a report.

/**
 * @typedef {object} PlayerRun It holds no address or token.
 * @property {'framePlayer' | 'AVPlayer' | 'ExoPlayer'} player
 * @property {string} codecs
 * @property {string} size Such as "1920x1080".
 * @property {string} outcome 'played', or why it stopped.
 * @property {string | null} fellBackFor Why the frame player did not have it.
 * @property {number} count
 */

const runs = new Map();

export const notePlayer = (player, feed, {outcome, fellBackFor = null}) => {
  const size = `${feed.width}x${feed.height}`;
  const run = {player, codecs: feed.codecs, size, outcome, fellBackFor};
  const key = JSON.stringify(run);
  runs.set(key, {...run, count: (runs.get(key)?.count ?? 0) + 1});
};

/** @returns {PlayerRun[]} */
export const playerRuns = () => [...runs.values()];
