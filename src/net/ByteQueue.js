// Gathers socket reads, which split anywhere. Bytes are copied only where a
// request spans two reads, and what is handed out is never overwritten.
import {asPlainBytes, concatBytes} from './bytes.js';

const EMPTY = new Uint8Array(0);

export class ByteQueue {
  constructor() {
    this.chunks = [];
    this.length = 0;
  }

  push(bytes) {
    if (bytes.length > 0) {
      this.chunks.push(asPlainBytes(bytes));
      this.length += bytes.length;
    }
  }

  /** The first `count` bytes, or all there are if fewer, left in the queue. */
  peek(count) {
    const wanted = Math.min(count, this.length);
    if (wanted === 0) {
      return EMPTY;
    }
    if (this.chunks[0].length < wanted) {
      const joined = concatBytes(this.detach(wanted));
      this.chunks.unshift(joined);
      this.length += wanted;
    }
    return this.chunks[0].subarray(0, wanted);
  }

  /** Removes the first `count` bytes, or all there are if fewer. */
  take(count) {
    const parts = this.detach(count);
    return parts.length === 1 ? parts[0] : concatBytes(parts);
  }

  skip(count) {
    this.detach(count);
  }

  detach(count) {
    let left = Math.min(count, this.length);
    this.length -= left;
    let whole = 0;
    while (left > 0 && this.chunks[whole].length <= left) {
      left -= this.chunks[whole++].length;
    }
    const parts = this.chunks.splice(0, whole);
    if (left > 0) {
      parts.push(this.chunks[0].subarray(0, left));
      this.chunks[0] = this.chunks[0].subarray(left);
    }
    return parts;
  }
}
