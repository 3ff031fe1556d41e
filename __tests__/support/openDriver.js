// One family's driver against a simulator, with no RecorderClient in between.
import {nodeSockets} from '../../node/sockets.js';
import {startSimulator} from '../../simulator/index.js';
import {systemTimers} from '../../src/core/timers.js';
import {FAMILIES} from '../../src/families/index.js';
import {createLoginGuard} from '../../src/net/login/loginGuard.js';

export const PASSWORD = 'correct horse';

/** What a driver, or an HTTP or RTSP client, needs to reach these loopback ports. */
export const loopbackContext = (device, changes) => ({
  device,
  hostName: '127.0.0.1',
  authority: `127.0.0.1:${device.port}`,
  dial: (service, {signal} = {}) =>
    nodeSockets.connect({
      host: '127.0.0.1',
      port: (service === 'stream' && device.streamPort) || device.port,
      signal,
    }),
  login: {userId: 'admin', password: PASSWORD},
  loginGuard: createLoginGuard(changes?.timers ?? systemTimers),
  memory: {},
  trust: {},
  timers: systemTimers,
  ...changes,
});

/** `options` are the simulator's, plus `device` and `context` (fields to change) and `connect: false`. */
export const openDriver = async (t, settings) => {
  const {device, context, connect = true, ...options} = settings;
  const simulator = await startSimulator({
    channels: 4,
    password: PASSWORD,
    ...options,
  });
  const {port, streamPort, recorder} = simulator;
  const driver = FAMILIES[options.type].createDriver(
    loopbackContext({port, streamPort, ...device}, context),
  );
  t.after(() => driver.close().then(simulator.close));
  return {driver, recorder, facts: connect && (await driver.connect({}))};
};
