// A driver against a server whose every answer the test writes, for exchanges
// that have to go one exact way.
import {once} from 'node:events';
import {FAMILIES} from '../../src/families/index.js';
import {loopbackContext} from './openDriver.js';

/** `server` is any `net.Server`, and `context` holds fields to change in the driver's. */
export const driverAgainst = async (t, type, server, context) => {
  const sockets = new Set();
  server.on('connection', socket => {
    sockets.add(socket.on('error', () => socket.destroy()));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const {port} = server.address();
  const driver = FAMILIES[type].createDriver(loopbackContext({port}, context));
  t.after(async () => {
    await driver.close();
    server.close();
    sockets.forEach(socket => socket.destroy());
  });
  return driver;
};

export const collectingSink = () => {
  const frames = [];
  const ends = [];
  return {
    frames,
    ends,
    frame: frame => frames.push(frame),
    end: error => ends.push(error),
  };
};
