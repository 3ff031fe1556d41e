// The HTTP sockets open to one recorder, of which the idle ones are used again.
import {cancelled, ignore, unlessAborted} from '../../core/waiting.js';
import {HttpConnection} from './HttpConnection.js';

// Recorders have few connections to give, and streams need them too.
const IDLE_MS = 5000;

export const createConnectionPool = ({dial, timers}) => {
  const connections = new Set();
  const idleTimers = new Map();
  const sparesOnTheirWay = new Set();
  let closed = false;

  const wake = connection => {
    idleTimers.get(connection)?.();
    idleTimers.delete(connection);
  };

  const open = async signal => {
    const socket = await dial('control', {signal});
    if (closed || signal?.aborted) {
      socket.destroy();
      throw cancelled();
    }
    const connection = new HttpConnection(socket, () => {
      connections.delete(connection);
      wake(connection);
    });
    connections.add(connection);
    return connection;
  };

  const giveBack = connection => {
    if (!connection.closed) {
      const expire = () => connection.destroy();
      idleTimers.set(connection, timers.after(IDLE_MS, expire));
    }
  };

  /** A connection that nothing is using, or undefined. */
  const takeIdle = async signal => {
    const [spare] = sparesOnTheirWay;
    if (spare && idleTimers.size === 0) {
      sparesOnTheirWay.delete(spare);
      await unlessAborted(spare, signal);
    }
    const connection = [...idleTimers.keys()].pop();
    wake(connection);
    return connection;
  };

  /** Opens connections that nothing needs yet, until there are `count` in all. */
  const growTo = count => {
    while (!closed && connections.size + sparesOnTheirWay.size < count) {
      const spare = open()
        .then(giveBack, ignore)
        .then(() => sparesOnTheirWay.delete(spare));
      sparesOnTheirWay.add(spare);
    }
  };

  return {
    open,
    takeIdle,
    giveBack,
    growTo,
    isClosed: () => closed,
    close: () => {
      closed = true;
      connections.forEach(connection => connection.destroy(cancelled()));
    },
  };
};
