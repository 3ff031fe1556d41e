// The script of the phone's web view: a canvas for each tile, where the app says.
import {hasWebCodecs, playFeed, warmUp} from './framePlayer.js';
import {PAGE_HEARTBEAT_MS} from './pageMessages.js';

const players = new Map();

const tell = message =>
  window.ReactNativeWebView.postMessage(JSON.stringify(message));

const open = (id, feed) => {
  const canvas = document.createElement('canvas');
  Object.assign(canvas.style, {position: 'fixed', objectFit: 'contain'});
  // Beneath the picture that it is to replace.
  document.body.prepend(canvas);
  const report = type => value => tell({type, id, value});
  const player = playFeed(canvas, feed, {
    onPicture: report('onPicture'),
    onPosition: report('onPosition'),
    onFailure: report('onFailure'),
    onLate: () => report('onFailure')('late'),
  });
  players.set(id, {...player, canvas});
};

// The zoom is laid out here: a web view that the app scaled would blur.
const place = ({canvas, resize}, frame, {scale, x, y}) => {
  const [width, height] = [frame.width * scale, frame.height * scale];
  Object.assign(canvas.style, {
    left: `${frame.left + x + (frame.width - width) / 2}px`,
    top: `${frame.top + y + (frame.height - height) / 2}px`,
    width: `${width}px`,
    height: `${height}px`,
  });
  resize(frame.width * Math.ceil(scale), frame.height * Math.ceil(scale));
};

const COMMANDS = {
  scene({tiles, view}) {
    for (const [id, player] of players) {
      if (!tiles.some(tile => tile.id === id)) {
        players.delete(id);
        player.close();
        player.canvas.remove();
      }
    }
    for (const {id, feed, frame, muted} of tiles) {
      if (!players.has(id)) {
        open(id, feed);
      }
      place(players.get(id), frame, view);
      players.get(id).setMuted(muted);
    }
  },

  takePicture: ({id}) =>
    tell({type: 'onTaken', id, value: players.get(id).takePicture()}),
};

const obey = ({data}) => {
  const command = JSON.parse(data);
  COMMANDS[command.type](command);
};

// iOS sends its messages to the window and Android to the document.
window.addEventListener('message', obey, {capture: true});
warmUp(new URL('.', location.href).href);
setInterval(() => tell({type: 'heartbeat'}), PAGE_HEARTBEAT_MS);
tell({type: hasWebCodecs() ? 'ready' : 'noWebCodecs'});
