// The app's end of the frame player's page: says what to play where, passes its
// reports on, and notices when it has died. See src/player/pageMessages.js.
import {PAGE_HEARTBEAT_MS} from '../../player/pageMessages.js';
import {playerFailure} from '../../recorder/playerFailure.js';

const MISSED_HEARTBEATS = 6;
const FORGIVEN_LOSSES = 1;
// These would only happen again with the next feed of the same format.
const LASTING_FAULTS = ['unsupportedCodec', 'late'];
const NOWHERE = {left: 0, top: 0, width: 0, height: 0};

const formatOf = ({codec, width, height}) => `${codec} ${width}x${height}`;

const stillFailure = reason =>
  playerFailure(reason === 'noWebCodecs' ? 'unsupportedCodec' : reason);

/** `onVisit({url, number} | null)` asks for a new web view, or for none. */
export const createPlayerPage = ({timers, onVisit, post}) => {
  const players = new Map();
  const faults = new Map();
  let pageFault = null;
  let view = {scale: 1, x: 0, y: 0};
  let url = null;
  let isReady = false;
  let isSceneDue = false;
  let visitCount = 0;
  let lossCount = 0;
  let lastId = 0;
  let silentBeats = 0;
  let stopListening = null;

  const send = command => isReady && post(JSON.stringify(command));

  // A page turn changes every tile, and goes as one message.
  const sendScene = async () => {
    if (!isSceneDue) {
      isSceneDue = true;
      await Promise.resolve();
      isSceneDue = false;
      const tiles = [...players.values()].map(({tile}) => tile);
      send({type: 'scene', tiles, view});
    }
  };

  const load = nextUrl => {
    if (nextUrl !== url && !pageFault) {
      [url, isReady, silentBeats] = [nextUrl, false, 0];
      onVisit({url, number: ++visitCount});
    }
  };

  const abandon = (reason, isForGood) => {
    [url, isReady, pageFault] = [null, false, isForGood ? reason : null];
    onVisit(null);
    for (const {close, events} of [...players.values()]) {
      close();
      events.onFailure(reason);
    }
  };

  // The system may end a page that has nothing to do, and that is no fault of its.
  const lose = () =>
    abandon('pageLost', players.size > 0 && ++lossCount > FORGIVEN_LOSSES);

  const listenForHeartbeats = () => {
    silentBeats = 0;
    return timers.every(PAGE_HEARTBEAT_MS, () => {
      if (++silentBeats >= MISSED_HEARTBEATS) {
        lose();
      }
    });
  };

  const play = (feed, events) => {
    const tile = {id: ++lastId, feed, frame: NOWHERE, muted: true};
    const takers = [];
    const change = fields => {
      Object.assign(tile, fields);
      sendScene();
    };
    const close = () => {
      if (players.delete(tile.id) && players.size === 0) {
        stopListening();
      }
      takers.splice(0).forEach(({reject}) => reject(playerFailure('stalled')));
      sendScene();
    };
    const onTaken = picture => takers.shift().resolve(picture);

    stopListening = players.size === 0 ? listenForHeartbeats() : stopListening;
    players.set(tile.id, {tile, close, events: {...events, onTaken}});
    load(feed.playerUrl);
    sendScene();
    return {
      close,
      place: frame => change({frame}),
      setMuted: muted => change({muted}),
      takePicture: () =>
        new Promise((resolve, reject) => {
          takers.push({resolve, reject});
          send({type: 'takePicture', id: tile.id});
        }),
    };
  };

  const passOn = ({type, id, value}) => {
    const {tile, events} = players.get(id) ?? {};
    if (tile && type === 'onFailure' && LASTING_FAULTS.includes(value)) {
      faults.set(formatOf(tile.feed), value);
    }
    events?.[type]?.(value);
  };

  return {
    load,
    lose,
    play,

    /** Why the page would not play this feed, or null. */
    faultWith: feed => pageFault ?? faults.get(formatOf(feed)) ?? null,

    setView(nextView) {
      view = nextView;
      sendScene();
    },

    receive(text) {
      const report = JSON.parse(text);
      silentBeats = 0;
      if (report.type === 'ready') {
        isReady = true;
        sendScene();
      } else if (report.type === 'noWebCodecs') {
        abandon(report.type, true);
      } else {
        passOn(report);
      }
    },

    /** Decodes, out of sight, the frame that a native player shows at that position. */
    takePictureAt(feed, atSeconds) {
      let player;
      return new Promise((resolve, reject) => {
        if (pageFault) {
          throw stillFailure(pageFault);
        }
        player = play(
          {...feed, isPaused: true, atSeconds},
          {
            onPicture: () => resolve(player.takePicture()),
            onFailure: reason => reject(stillFailure(reason)),
          },
        );
      }).finally(() => player?.close());
    },
  };
};
