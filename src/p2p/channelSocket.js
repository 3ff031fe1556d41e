// One TCP connection as one data channel, with the engine's socket interface.
// Binary messages are payload. Text messages are JSON: {credit}, {end}, and the
// link's {connected} or {failed}. A data channel cannot be paused, so the
// receiver grants credit for what it has consumed.
//
// {end} is each side's last word, and the opener closes the channel only after
// both: @roamhq/wrtc crashes when a channel closes during a send.
import EventEmitter from 'eventemitter3';

export const WINDOW_BYTES = 256 * 1024;
const CREDIT_STEP_BYTES = 64 * 1024;
const MAX_MESSAGE_BYTES = 16 * 1024;

/**
 * Also has `notify(notice)`, which the other end gets as a 'notice' event, and
 * `abandon()`, which closes it without a word when the whole tunnel goes.
 */
export const createChannelSocket = (channel, {isOpener}) => {
  const socket = new EventEmitter();
  const notices = [];
  let outbox = [];
  let inbox = [];
  let credit = WINDOW_BYTES;
  let peerCredit = WINDOW_BYTES;
  let consumed = 0;
  let owesDrain = false;
  let isPaused = false;
  /** @type {'open' | 'ending' | 'ended' | 'gone'} 'ending' empties the outbox first; 'gone' has no channel. */
  let sending = 'open';
  /** @type {'open' | 'ending' | 'closed'} 'ending' empties the inbox first. */
  let receiving = 'open';

  const canSend = () =>
    (sending === 'open' || sending === 'ending') &&
    channel.readyState === 'open';

  const send = data => {
    try {
      channel.send(data);
    } catch {
      // The connection has failed, and its event is still on the way.
    }
  };

  const flush = () => {
    if (!canSend()) {
      return;
    }
    notices.splice(0).forEach(notice => send(JSON.stringify(notice)));
    while (outbox.length > 0 && credit > 0) {
      const [first] = outbox;
      const length = Math.min(first.length, credit, MAX_MESSAGE_BYTES);
      credit -= length;
      if (length === first.length) {
        outbox.shift();
      } else {
        outbox[0] = first.subarray(length);
      }
      send(first.subarray(0, length));
    }
    if (sending === 'ending' && outbox.length === 0) {
      send(JSON.stringify({end: true}));
      sending = 'ended';
    } else if (owesDrain && credit > 0) {
      owesDrain = false;
      socket.emit('drain');
    }
  };

  const notify = notice => {
    notices.push(notice);
    flush();
  };

  const end = () => {
    sending = sending === 'open' ? 'ending' : sending;
    flush();
  };

  const destroy = () => {
    outbox = [];
    inbox = [];
    end();
    if (receiving !== 'closed') {
      receiving = 'closed';
      Promise.resolve().then(() => socket.emit('close'));
    }
  };

  const deliver = () => {
    while (inbox.length > 0 && !isPaused && socket.listenerCount('data') > 0) {
      const bytes = inbox.shift();
      consumed += bytes.length;
      socket.emit('data', bytes);
    }
    if (consumed >= CREDIT_STEP_BYTES) {
      notify({credit: consumed});
      peerCredit += consumed;
      consumed = 0;
    }
    if (receiving === 'ending' && inbox.length === 0) {
      destroy();
    }
  };
  const deliverSoon = () => Promise.resolve().then(deliver);

  const onPeerEnd = () => {
    receiving = receiving === 'open' ? 'ending' : receiving;
    outbox = [];
    end();
    if (isOpener && sending !== 'gone') {
      sending = 'gone';
      channel.close();
    }
    deliver();
  };

  const onNotice = text => {
    let notice;
    try {
      notice = {...JSON.parse(text)};
    } catch {
      destroy();
      return;
    }
    if (Number.isInteger(notice.credit) && notice.credit > 0) {
      credit = Math.min(credit + notice.credit, WINDOW_BYTES);
      flush();
    } else if (notice.end) {
      onPeerEnd();
    } else {
      socket.emit('notice', notice);
    }
  };

  const onPayload = bytes => {
    peerCredit -= bytes.length;
    if (peerCredit < 0 || bytes.length === 0) {
      destroy();
    } else if (receiving !== 'closed') {
      inbox.push(bytes);
      deliver();
    }
  };

  channel.binaryType = 'arraybuffer';
  channel.addEventListener('open', flush);
  channel.addEventListener('close', () => {
    sending = 'gone';
    onPeerEnd();
  });
  channel.addEventListener('message', ({data}) =>
    typeof data === 'string' ? onNotice(data) : onPayload(new Uint8Array(data)),
  );

  const listening = add => (name, listener) => {
    if (name === 'data') {
      deliverSoon();
    }
    return add.call(socket, name, listener);
  };

  return Object.assign(socket, {
    encrypted: true,
    on: listening(socket.on),
    once: listening(socket.once),
    notify,
    end,
    destroy,
    abandon() {
      sending = 'gone';
      destroy();
    },
    write(bytes) {
      if (sending !== 'open') {
        return false;
      }
      if (bytes.length > 0) {
        outbox.push(bytes);
        flush();
      }
      owesDrain = outbox.length > 0 || credit === 0;
      return !owesDrain;
    },
    pause() {
      isPaused = true;
    },
    resume() {
      isPaused = false;
      deliverSoon();
    },
  });
};
