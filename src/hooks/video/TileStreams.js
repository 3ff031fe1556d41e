// Ties a RecorderClient's streams to tiles. It lives outside Redux so that an
// event re-renders one tile, and so that stream URLs stay out of the store.
//
// tile = {channel, id, request, state, source, stillUrl, failure, hasPicture, inLeadIn, attempt, held}
// `inLeadIn`: the picture is the first key frame, standing still until the video begins.
// `held`, {id, source}, is the stream before, on show until this one has a picture.
import {toFailure} from '../../core/RecorderError.js';

const blankTile = channel => ({
  channel,
  id: null,
  request: null,
  state: 'connecting',
  source: null,
  stillUrl: null,
  failure: null,
  hasPicture: false,
  inLeadIn: false,
  attempt: 0,
  held: null,
});

const pictureOf = tile =>
  tile.state === 'playing' && tile.hasPicture
    ? {id: tile.id, source: tile.source}
    : tile.held;

export class TileStreams {
  #client;
  #tiles = new Map();
  #listeners = new Set();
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
    const request = {key};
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

  pictureShown(channel, url) {
    const source = this.#tiles.get(channel)?.source;
    if (source?.url === url) {
      const inLeadIn = source.leadInSeconds > 0;
      this.#settle(channel, {hasPicture: true, inLeadIn});
    }
  }

  playedTo(channel, url, seconds) {
    const {source, inLeadIn} = this.#tiles.get(channel) ?? {};
    if (inLeadIn && source?.url === url && seconds >= source.leadInSeconds) {
      this.#update(channel, {inLeadIn: false});
    }
  }

  playerFailed(channel, url, reason) {
    const tile = this.#tiles.get(channel);
    if (tile?.held?.source.url === url) {
      this.#settle(channel, {});
    } else if (tile?.source?.url === url) {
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
    const {id, channel, state, source, stillUrl, failure} = event;
    const tile = this.#tiles.get(channel);
    if (tile?.id === id) {
      const hasPicture = tile.hasPicture && source?.url === tile.source.url;
      const inLeadIn = hasPicture && tile.inLeadIn;
      const change = {state, source, stillUrl, failure, hasPicture, inLeadIn};
      if (stillUrl || !['connecting', 'playing'].includes(state)) {
        this.#settle(channel, change);
      } else {
        this.#update(channel, change);
      }
    } else if (tile?.held?.id === id) {
      if (source?.url !== tile.held.source.url || state !== 'playing') {
        this.#settle(channel, {});
      }
    } else if (this.#openings > 0) {
      this.#earlyEvents.set(id, event);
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
