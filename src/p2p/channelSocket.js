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
  let isEnding = false;
  let isSilent = false;
  let isGone = false;
  let hasPeerEnded = false;
  let isPaused = false;
  let isClosed = false;

  const canSend = () => !isSilent && channel.readyState === 'open';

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
    if (isEnding && outbox.length === 0) {
      send(JSON.stringify({end: true}));
      isSilent = true;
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
    isEnding = true;
    flush();
  };

  const destroy = () => {
    outbox = [];
    inbox = [];
    end();
    if (!isClosed) {
      isClosed = true;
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
    if (hasPeerEnded && inbox.length === 0) {
      destroy();
    }
  };
  const deliverSoon = () => Promise.resolve().then(deliver);

  const onPeerEnd = () => {
    hasPeerEnded = true;
    outbox = [];
    end();
    if (isOpener && !isGone) {
      isGone = true;
      channel.close();
    }
    deliver();
  };

  const forgetChannel = () => {
    isSilent = true;
    isGone = true;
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
    } else if (!isClosed) {
      inbox.push(bytes);
      deliver();
    }
  };

  channel.binaryType = 'arraybuffer';
  channel.addEventListener('open', flush);
  channel.addEventListener('close', () => {
    forgetChannel();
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
      forgetChannel();
      destroy();
    },
    write(bytes) {
      if (isEnding) {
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
