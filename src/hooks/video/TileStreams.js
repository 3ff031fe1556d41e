// Ties a RecorderClient's streams to tiles. It lives outside Redux so that an
// event re-renders one tile, and so that stream URLs stay out of the store.
import {RecorderError, toFailure} from '../../core/RecorderError.js';

/**
 * @typedef {object} TileView Every field of the latest `stream` event, and:
 * @property {boolean} hasPicture Whether the player shows `feed`.
 * @property {boolean} inLeadIn The picture is the first key frame, standing until the video begins.
 * @property {string | null} firstStillUrl On show while the tile connects.
 * @property {{width, height} | null} stillSize Known once a still has loaded.
 * @property {{id, feed} | null} held The feed before, on show until this one has a
 *   picture. It has an `id` if it is of another stream, which closes with it.
 */

const blankTile = channel => ({
  channel,
  id: null,
  request: null,
  state: 'connecting',
  feed: null,
  stillUrl: null,
  firstStillUrl: null,
  stillSize: null,
  failure: null,
  hasPicture: false,
  inLeadIn: false,
  attempt: 0,
  held: null,
});

const pictureOf = tile =>
  tile.state === 'playing' && tile.hasPicture
    ? {id: tile.id, feed: tile.feed}
    : tile.held;

export class TileStreams {
  #client;
  #tiles = new Map();
  #listeners = new Set();
  #players = new Map();
  // A stream's first events can overtake the reply that names it.
  #earlyEvents = new Map();
  #openings = 0;

  constructor(client) {
    this.#client = client;
  }

  /** Follows the client until the function returned is called. */
  start() {
    const unsubscribe = this.#client.subscribe(event => {
      if (event.type === 'stream') {
        this.#receive(event);
      }
    });
    return () => {
      unsubscribe();
      this.keepOnly([]);
    };
  }

  subscribe = listener => {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  };

  nextChange = () =>
    new Promise(resolve => {
      const stop = this.subscribe(() => resolve(stop()));
    });

  /** Replaced, never changed in place, and so fit for useSyncExternalStore. */
  getTiles = () => this.#tiles;

  keepOnly(channels) {
    for (const tile of this.#tiles.values()) {
      if (!channels.includes(tile.channel)) {
        this.#close(tile.held?.id);
        this.#close(tile.id);
        this.#publish(tiles => tiles.delete(tile.channel));
      }
    }
  }

  /**
   * Gives `channels` new streams. `open()` resolves to [{channel, streamId}].
   * With `hold`, each keeps its present picture until the new one shows.
   */
  async replace(channels, {key, hold}, open) {
    const request = {key, open};
    for (const channel of channels) {
      const old = this.#tiles.get(channel) ?? blankTile(channel);
      const held = hold ? pictureOf(old) : null;
      [old.held?.id, old.id]
        .filter(id => id !== held?.id)
        .forEach(id => this.#close(id));
      this.#update(channel, {
        ...blankTile(channel),
        attempt: old.attempt,
        request,
        held,
      });
    }
    const isWanted = channel => this.#tiles.get(channel)?.request === request;
    this.#openings += 1;
    try {
      for (const {channel, streamId} of await open()) {
        if (isWanted(channel)) {
          this.#adopt(channel, streamId);
        } else {
          this.#close(streamId);
        }
      }
    } catch (error) {
      for (const channel of channels.filter(isWanted)) {
        this.#settle(channel, {state: 'offline', failure: toFailure(error)});
      }
    } finally {
      this.#openings -= 1;
      if (this.#openings === 0) {
        this.#earlyEvents.clear();
      }
    }
  }

  playerUrl = async () => this.#client.playerUrl();

  /** `player` is the handle of the Player that is on show, or null. */
  attachPlayer(channel, player) {
    this.#players.set(channel, player);
  }

  /**
   * The frame on screen, at its full size. A feed on its way is waited for.
   * @returns {Promise<import('../../player/screen.js').Picture>}
   */
  async takePicture(channel) {
    while (this.#tiles.get(channel)?.held) {
      await this.nextChange();
    }
    const player = this.#players.get(channel);
    if (!player || !this.#tiles.get(channel)?.hasPicture) {
      throw new RecorderError('noSignal', 'No video is on screen');
    }
    return player.takePicture();
  }

  pictureShown(channel, url, {inLeadIn = false} = {}) {
    if (this.#tiles.get(channel)?.feed?.url === url) {
      this.#settle(channel, {hasPicture: true, inLeadIn, firstStillUrl: null});
    }
  }

  /** Another player takes the feed over, and has yet to show it. */
  pictureLost(channel, url) {
    const tile = this.#tiles.get(channel);
    if (tile?.held?.feed.url === url) {
      this.#settle(channel, {});
    } else if (tile?.feed?.url === url) {
      this.#update(channel, {hasPicture: false});
    }
  }

  stillMeasured(channel, stillSize) {
    if (this.#tiles.has(channel)) {
      this.#update(channel, {stillSize});
    }
  }

  playedTo(channel, url, seconds) {
    const {feed, inLeadIn} = this.#tiles.get(channel) ?? {};
    if (inLeadIn && feed?.url === url && seconds >= feed.leadInSeconds) {
      this.#update(channel, {inLeadIn: false});
    }
  }

  playerFailed(channel, url, reason) {
    const tile = this.#tiles.get(channel);
    if (tile?.held?.feed.url === url) {
      this.#settle(channel, {});
    } else if (tile?.feed?.url === url) {
      if (reason === 'noDecoder' && tile.held) {
        // The held picture may have the last decoder: free it and try again.
        this.#settle(channel, {attempt: tile.attempt + 1});
      } else {
        this.#client.reportPlayerFailure(tile.id, reason);
      }
    }
  }

  #adopt(channel, id) {
    this.#update(channel, {id});
    if (this.#earlyEvents.has(id)) {
      this.#receive(this.#earlyEvents.get(id));
    }
  }

  #receive(event) {
    const {type, ...fields} = event;
    const {id, channel, state, feed} = fields;
    const tile = this.#tiles.get(channel);
    if (tile?.id === id) {
      this.#follow(tile, fields);
    } else if (tile?.held?.id === id) {
      if (feed?.url !== tile.held.feed.url || state !== 'playing') {
        this.#settle(channel, {});
      }
    } else if (this.#openings > 0) {
      this.#earlyEvents.set(id, event);
    }
  }

  #follow(tile, fields) {
    const {channel, state, feed} = fields;
    const isConnecting = state === 'connecting';
    const stillUrl = isConnecting ? null : fields.stillUrl;
    const hasPicture = tile.hasPicture && feed?.url === tile.feed.url;
    const inLeadIn = hasPicture && tile.inLeadIn;
    const change = {...fields, stillUrl, hasPicture, inLeadIn};
    if (isConnecting) {
      // A picture that froze while it played must not pass for video.
      const isFrozen = tile.state === 'playing' && tile.held?.id === null;
      this.#update(channel, {
        ...change,
        firstStillUrl: fields.stillUrl,
        held: isFrozen ? null : tile.held,
      });
    } else if (state !== 'playing' || stillUrl) {
      this.#settle(channel, {...change, firstStillUrl: null});
    } else if (tile.hasPicture && !hasPicture) {
      this.#update(channel, {...change, held: {id: null, feed: tile.feed}});
    } else {
      const firstStillUrl = tile.stillUrl ?? tile.firstStillUrl;
      this.#update(channel, {...change, firstStillUrl});
    }
  }

  /** Applies `change`, and lets go of the held picture. */
  #settle(channel, change) {
    this.#close(this.#tiles.get(channel).held?.id);
    this.#update(channel, {...change, held: null});
  }

  #update(channel, change) {
    this.#publish(tiles =>
      tiles.set(channel, {...tiles.get(channel), ...change}),
    );
  }

  #publish(edit) {
    this.#tiles = new Map(this.#tiles);
    edit(this.#tiles);
    this.#listeners.forEach(listener => listener());
  }

  #close(id) {
    if (id !== null && id !== undefined) {
      this.#client.closeStream(id);
    }
  }
}
