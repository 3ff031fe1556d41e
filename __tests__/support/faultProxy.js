// A loopback proxy in front of one port, with the faults of a real link.
import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';

const MAX_QUEUED_BYTES = 256 * 1024;
const PACKETS_BYTES = 3 * 1460;
// A timer that fires late must not cost the link its rate.
const TIMER_SLACK_MS = 20;
const freeAt = new WeakMap();

/** Waits for this many bytes' turn on a link that all its connections share. */
const shareLink = async (link, bytes) => {
  const startAt = Math.max(freeAt.get(link) ?? 0, Date.now() - TIMER_SLACK_MS);
  freeAt.set(link, startAt + (bytes * 1000) / link.sharedBytesPerSecond);
  if (freeAt.get(link) - Date.now() >= 1) {
    await sleep(freeAt.get(link) - Date.now());
  }
};

const inPackets = chunk =>
  Array.from({length: Math.ceil(chunk.length / PACKETS_BYTES)}, (_, index) =>
    chunk.subarray(index * PACKETS_BYTES, (index + 1) * PACKETS_BYTES),
  );

/**
 * Change `link` while it runs: `{roundTripMs, bytesPerSecond, isStalled, isDown}`, and
 * `sharedBytesPerSecond`, the recorder's uplink for all connections together.
 */
export const startFaultProxy = async (targetPort, link = {}) => {
  const sockets = new Set();

  const carry = (from, to, {readyAt = 0, isUplink}) => {
    const isShared = () => isUplink && link.sharedBytesPerSecond;
    let queue = Promise.resolve();
    let queuedBytes = 0;
    const later = (bytes, action) => {
      const dueAt = Math.max(Date.now(), readyAt) + (link.roundTripMs ?? 0) / 2;
      queue = queue.then(async () => {
        while ((link.isStalled || Date.now() < dueAt) && !to.destroyed) {
          await sleep(link.isStalled ? 20 : dueAt - Date.now());
        }
        if (link.bytesPerSecond && !to.destroyed) {
          await sleep((bytes * 1000) / link.bytesPerSecond);
        }
        if (isShared() && !to.destroyed) {
          await shareLink(link, bytes);
        }
        action();
      });
    };
    const pass = chunk => {
      queuedBytes += chunk.length;
      if (queuedBytes > MAX_QUEUED_BYTES) {
        from.pause();
      }
      later(chunk.length, () => {
        const taken = () => {
          queuedBytes -= chunk.length;
          if (queuedBytes <= MAX_QUEUED_BYTES) {
            from.resume();
          }
        };
        to.write(chunk, taken);
      });
    };
    from.on('data', chunk =>
      (isShared() ? inPackets(chunk) : [chunk]).forEach(pass),
    );
    from.on('error', () => from.destroy());
    from.on('close', () => {
      sockets.delete(from);
      later(0, () => to.destroySoon());
    });
    sockets.add(from);
  };

  const server = createServer({noDelay: true}, phone => {
    if (link.isDown) {
      phone.resetAndDestroy();
      return;
    }
    const recorder = connect({
      port: targetPort,
      host: '127.0.0.1',
      noDelay: true,
    });
    // The TCP handshake costs a round trip before any byte can leave.
    carry(phone, recorder, {readyAt: Date.now() + (link.roundTripMs ?? 0)});
    carry(recorder, phone, {isUplink: true});
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const cut = () => sockets.forEach(socket => socket.destroy());
  return {
    port: server.address().port,
    cut,
    close: () => {
      server.close();
      cut();
    },
  };
};

/** Both of a simulator's ports behind one `link`; gives the ports to save in the device. */
export const proxySimulator = async ({port, streamPort}, link) => {
  const proxies = await Promise.all(
    [port, streamPort].filter(Boolean).map(p => startFaultProxy(p, link)),
  );
  return {
    port: proxies[0].port,
    streamPort: proxies[1]?.port,
    cut: () => proxies.forEach(proxy => proxy.cut()),
    close: () => proxies.forEach(proxy => proxy.close()),
  };
};
