// What a tunnel hands the RTSP client: one socket, whatever lies beneath.
import EventEmitter from 'eventemitter3';

/** @implements {import('../../core/shapes.js').Socket} */
export class TunnelSocket extends EventEmitter {
  /** The first of `sockets` carries the video. Losing any of them ends the tunnel. */
  constructor(sockets, write) {
    super();
    this.sockets = sockets;
    this.write = write;
    this.encrypted = sockets[0].encrypted;
    this.trace = sockets[0].trace;
    this.destroyed = false;
    sockets.forEach(socket => socket.on('close', () => this.destroy()));
  }

  pause() {
    this.sockets[0].pause();
  }

  resume() {
    this.sockets[0].resume();
  }

  destroy() {
    if (!this.destroyed) {
      this.destroyed = true;
      this.sockets.forEach(socket => socket.destroy());
      this.emit('close');
    }
  }
}
