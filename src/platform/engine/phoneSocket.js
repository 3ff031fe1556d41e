// One connected socket of react-native-tcp-socket, as the engine expects it:
// 'close' comes once and last, and nothing throws after it.
import EventEmitter from 'eventemitter3';

export const adoptSocket = (native, facts = {encrypted: false}) => {
  const socket = new EventEmitter();
  let isWritable = true;
  let isPaused = false;
  let isGone = false;
  let isClosed = false;
  let unsentWrites = 0;

  const announceClose = () => {
    if (!isClosed) {
      isClosed = true;
      Promise.resolve().then(() => socket.emit('close'));
    }
  };

  const release = () => {
    isWritable = false;
    if (!isGone) {
      isGone = true;
      native.destroy();
    }
  };

  // The library holds back what arrived during a pause, and that comes first.
  const onGone = () => {
    release();
    if (!isPaused) {
      announceClose();
    }
  };

  // On Android the library's own `end` closes at once, and loses queued writes.
  const endIfSent = () => !isWritable && unsentWrites === 0 && onGone();
  const onSent = () => {
    unsentWrites--;
    endIfSent();
  };

  native.allowHalfOpen = true;
  native.setNoDelay(true);
  native.on('data', bytes => isClosed || socket.emit('data', bytes));
  native.on('drain', () => socket.emit('drain'));
  ['end', 'error', 'close'].forEach(name => native.on(name, onGone));

  return Object.assign(socket, facts, {
    write(bytes) {
      // iOS never confirms an empty write.
      if (!isWritable || bytes.length === 0) {
        return isWritable;
      }
      unsentWrites++;
      return native.write(bytes, undefined, onSent);
    },
    pause() {
      isPaused = true;
      native.pause();
    },
    resume() {
      isPaused = false;
      native.resume();
      if (isGone) {
        onGone();
      }
    },
    end() {
      isWritable = false;
      endIfSent();
    },
    destroy() {
      release();
      announceClose();
    },
  });
};
