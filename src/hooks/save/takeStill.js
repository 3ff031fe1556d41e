// A tile's picture at the main stream's full size, and when it was taken.
import {isUnplayable} from '../../core/failures.js';
import {fromFailure} from '../../core/RecorderError.js';
import {cancelled} from '../../core/waiting.js';

/**
 * @typedef {object} Still
 * @property {string} jpegBase64
 * @property {number} time By the recorder's clock, or the phone's while that is unknown.
 * @property {'main' | 'sub' | 'recorder'} origin A frame of that stream, or the recorder's own JPEG.
 * @property {string[]} notices The tile's.
 */

const isSettled = ({held, hasPicture, stillUrl, failure}) =>
  !held && (hasPicture || stillUrl || failure);

/** Resolves to the tile once it shows video, stills or a failure. */
const settledTile = async (streams, channel) => {
  for (;;) {
    const tile = streams.getTiles().get(channel);
    if (!tile) {
      throw cancelled();
    }
    if (isSettled(tile)) {
      return tile;
    }
    await streams.nextChange();
  }
};

const frameOnScreen = async ({client, streams}, tile) => {
  const {channel, id, feed} = tile;
  const {jpegBase64, recordedAt, timeMs} = await streams.takePicture(channel);
  // A single view of footage always plays the main stream.
  const {stream, time} =
    recordedAt === null
      ? await client.describeLivePicture(id, {feedUrl: feed.url, timeMs})
      : {stream: 'main', time: recordedAt};
  return {jpegBase64, time, origin: stream};
};

/** Has a live tile show the main stream for one picture. Null if it cannot. */
const borrowMainStream = async (services, {channel, request}, audio) => {
  const {client, streams} = services;
  const openMain = async () => [
    {channel, streamId: await client.liveStream(channel, 'main', {audio})},
  ];
  const replaceWith = open =>
    streams.replace([channel], {key: request.key, hold: true}, open);
  const opensBy = open =>
    streams.getTiles().get(channel)?.request.open === open;

  if (!opensBy(request.open)) {
    throw cancelled();
  }
  try {
    await replaceWith(openMain);
    const tile = await settledTile(streams, channel);
    if (!opensBy(openMain)) {
      throw cancelled();
    }
    return tile.hasPicture ? await frameOnScreen(services, tile) : null;
  } finally {
    if (opensBy(openMain)) {
      replaceWith(request.open);
    }
  }
};

const unlessUndecodable = error =>
  isUnplayable(error) ? null : Promise.reject(error);

const liveStill = async (services, tile, audio) => {
  const shown =
    tile.hasPicture &&
    (await frameOnScreen(services, tile).catch(unlessUndecodable));
  if (shown?.origin === 'main') {
    return shown;
  }
  const mayPlayMain =
    shown !== null && !tile.failure && !tile.notices.includes('mainUnplayable');
  const borrowed =
    mayPlayMain &&
    (await borrowMainStream(services, tile, audio).catch(unlessUndecodable));
  if (borrowed?.origin === 'main') {
    return borrowed;
  }
  return services.client.still(tile.channel).then(
    still => ({...still, origin: 'recorder'}),
    error => shown || Promise.reject(error),
  );
};

/**
 * Rejects with `cancelled` if the tile goes meanwhile.
 * @returns {Promise<Still>}
 */
export const takeStill = async (services, {channel, isLive, audio}) => {
  const tile = await settledTile(services.streams, channel);
  if (!tile.hasPicture && !tile.stillUrl) {
    throw fromFailure(tile.failure);
  }
  const take = isLive ? liveStill : frameOnScreen;
  return {...(await take(services, tile, audio)), notices: tile.notices};
};
