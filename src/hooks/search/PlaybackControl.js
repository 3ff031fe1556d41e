// What Search's controls do. Each changes the playback slice and tells the recorder,
// whose clock comes back to the slice. Nothing here moves the time unasked.
import {dateAt, dayBounds} from '../../core/zone.js';
import {playbackActions} from '../../store/playbackSlice.js';

// Holding each old picture across a seek doubles the decoders in use.
const MOST_PICTURES_HELD = 4;
const EVENT_LEAD_MS = 3000;

export class PlaybackControl {
  #client;
  #streams;
  #store;
  /**
   * The clock is heeded only when 'open': until a request is answered, it tells of the one before.
   * @type {'closed' | 'opening' | 'open' | 'scrubbing'}
   */
  #state = 'closed';
  #view = {isActive: false, zone: null, channels: [], audio: null};
  #opening = null;
  // The event that was last sought, and the search for the next.
  #event = null;
  #finding = null;

  constructor({client, streams, store}) {
    this.#client = client;
    this.#streams = streams;
    this.#store = store;
  }

  /** Follows the client until the function returned is called. */
  start = () =>
    this.#client.subscribe(({type, time, nextTime}) => {
      if (this.#state !== 'open') {
        return;
      }
      if (type === 'clock' || type === 'playbackEnded') {
        this.#dispatch('clockMoved', this.#momentAt(time));
      }
      if (type === 'playbackEnded') {
        this.#dispatch('ended');
      } else if (type === 'playbackGap') {
        this.#dispatch('gapMet', nextTime);
      }
    });

  /** Other tiles, other sound, or the screen has come or gone. The moment stays. */
  setView(view) {
    const before = this.#view;
    this.#view = view;
    const {status, direction, speed} = this.#playback();
    const isHeard =
      status === 'playing' && direction === 'forward' && speed === 1;
    if (
      view.isActive !== before.isActive ||
      view.channels !== before.channels ||
      (view.audio !== before.audio && isHeard)
    ) {
      this.#finding = null;
      this.#open({exact: true}, before.channels);
    }
  }

  retry = () => this.#open({exact: true});

  chooseDate(date) {
    this.#forgetEvent();
    this.#dispatch('dateChosen', date);
    this.#open();
  }

  /** `start` is `{exact}` or `{near}`. By default it is the key frame before, or after a gap on that date. */
  seek = (time, start) => {
    this.#moveTo(time);
    this.#open({latest: this.#edgeOfDay(time), ...start});
  };

  /** `how` is `{direction, fast}`. */
  playFrom(time, how) {
    this.#moveTo(time, {atNormalSpeed: true});
    this.#dispatch('played', how);
    this.#open({latest: this.#edgeOfDay(time)});
  }

  play(how) {
    const before = this.#playback();
    this.#dispatch('played', how);
    if (this.#playback() !== before) {
      this.#open({exact: true});
    }
  }

  pause = async () => {
    this.#dispatch('paused');
    await (this.#state !== 'closed' && this.#client.pause());
  };

  async stepFrame(direction) {
    this.#finding = null;
    this.#dispatch('paused');
    await this.#client.stepFrame(direction);
  }

  /** Shows the key frames under a finger. A `seek` ends it. */
  async scrub(time) {
    if (this.#state !== 'closed') {
      this.#state = 'scrubbing';
      this.#forgetEvent();
      this.#dispatch('scrubbed', this.#momentAt(time));
      await this.#client.scrub(time);
    }
  }

  seekEvent = event => {
    // A paused picture from just before would not show the event, and there may be none.
    const leadMs = this.#playback().status === 'paused' ? 0 : EVENT_LEAD_MS;
    this.#moveTo(event.start - leadMs, {atNormalSpeed: true});
    this.#event = event;
    this.#open({latest: event.end});
  };

  /** Counts from `idleTime` while nothing plays. Resolves to false if there is no event that way. */
  async jumpToEvent(direction, idleTime) {
    const time = this.#eventOrigin(direction) ?? idleTime;
    const finding = this.#client.findEvent(
      time,
      direction,
      this.#view.channels,
    );
    this.#finding = finding;
    const event = await finding;
    // The user may have gone elsewhere meanwhile.
    if (event && this.#finding === finding) {
      this.seekEvent(event);
    }
    return event !== null;
  }

  /** An event that has just been sought is not found again, nor one that starts with it. */
  #eventOrigin(direction) {
    const {position} = this.#playback();
    if (!this.#event || position >= this.#event.end) {
      return position;
    }
    return direction === 'forward'
      ? Math.max(position, this.#event.start + EVENT_LEAD_MS)
      : Math.min(position, this.#event.start - EVENT_LEAD_MS);
  }

  #forgetEvent() {
    this.#event = null;
    this.#finding = null;
  }

  #moveTo(time, how) {
    this.#forgetEvent();
    this.#dispatch('sought', {...this.#momentAt(time), ...how});
  }

  async #open(start, channelsBefore = this.#view.channels) {
    const {isActive, channels, audio} = this.#view;
    const {status, position, direction, speed} = this.#playback();
    this.#state = isActive && status !== 'stopped' ? 'opening' : 'closed';
    this.#dispatch('requested');
    this.#streams.keepOnly(this.#state === 'opening' ? channels : []);
    if (this.#state === 'closed') {
      return;
    }
    const hold =
      channels.length <= MOST_PICTURES_HELD || channelsBefore.length === 1;
    const paused = status !== 'playing';
    const request = {channels, audio, paused, exact: false, ...start};
    const opening = this.#streams.replace(channels, {hold}, () =>
      this.#client.playback(position, direction, speed, request),
    );
    this.#opening = opening;
    await opening;
    if (this.#state === 'opening' && this.#opening === opening) {
      this.#state = 'open';
    }
  }

  #edgeOfDay(time) {
    const {startMs, endMs} = dayBounds(
      this.#view.zone,
      this.#momentAt(time).date,
    );
    return this.#playback().direction === 'reverse' ? startMs : endMs - 1;
  }

  #momentAt(time) {
    return {time, date: dateAt(this.#view.zone, time)};
  }

  #playback() {
    return this.#store.getState().playback;
  }

  #dispatch(name, payload) {
    this.#store.dispatch(playbackActions[name](payload));
  }
}
