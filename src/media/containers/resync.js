// Finds the next mark in a byte stream that opened mid-packet or lost bytes.

const WINDOW_BYTES = 4096;

/** Drops bytes until the queue starts with `mark`. False if it has not come yet. */
export const skipToMark = (queue, mark) => {
  const startsAt = (bytes, at) =>
    mark.every((byte, index) => bytes[at + index] === byte);
  while (queue.length >= mark.length) {
    if (startsAt(queue.peek(mark.length), 0)) {
      return true;
    }
    const bytes = queue.peek(WINDOW_BYTES);
    const last = bytes.length - mark.length;
    let at = 1;
    while (at <= last && !startsAt(bytes, at)) {
      at++;
    }
    queue.skip(at);
  }
  return false;
};
