// What one client asked of its recorder and what came back, for a report that
// an owner can send. It stays in memory, and is masked only when it is asked for.
import {fromFailure} from '../../core/RecorderError.js';
import {sendsPasswordInPath} from '../../credentials/target.js';
import {toBytes, toText} from '../../net/bytes.js';
import {encodePath} from '../../net/messages.js';
import {escapeXml} from '../../net/xml.js';
import {failureFields, watchDriver} from './driverCalls.js';
import {createLog} from './log.js';
import {createMask} from './mask.js';
import {writeReport} from './report.js';

const DEVICE_FIELDS = [
  'type',
  'port',
  'streamPort',
  'tls',
  'streamType',
  'channelCount',
];

const spellingsOf = ({userId, password}) => [
  password,
  escapeXml(password),
  encodePath(password),
  ...[password, `${userId}:${password}`].map(text =>
    toText(toBytes(text), 'base64').replace(/[=]+$/, ''),
  ),
];

export const createTrace = timers => {
  const log = createLog(timers);
  const secrets = new Set();
  const identifiers = new Set();
  let hidesPaths = false;
  let socketCount = 0;

  const noteFailure = (title, error) => {
    identifiers.add(error.details?.host);
    log.add({title, fields: failureFields(error)});
  };

  const dial = async (route, service, options) => {
    const name = `#${++socketCount}`;
    const fields = {reportedPort: options.reportedPort};
    log.add({title: `${name} dial ${service} (${route.kind})`, fields});
    try {
      const socket = await route.dial(service, options);
      log.add({title: `${name} open${socket.encrypted ? ', encrypted' : ''}`});
      socket.once('close', () => log.add({title: `${name} closed`}));
      socket.trace = (title, message) =>
        log.add({...message, title: `${name} ${title}`});
      return socket;
    } catch (error) {
      noteFailure(`${name} failed`, error);
      throw error;
    }
  };

  const createDriver = (family, context) => {
    const {device, login, trust} = context;
    spellingsOf(login).forEach(spelling => secrets.add(spelling));
    identifiers
      .add(trust.serialNumber)
      .add(device.host)
      .add(device.serialNumber);
    hidesPaths ||= sendsPasswordInPath(device);
    const fields = Object.fromEntries(
      DEVICE_FIELDS.map(name => [name, device[name]]),
    );
    log.add({title: `device (${device.connectionMethod})`, fields});
    return watchDriver(family.createDriver(context), log);
  };

  const watchRoute = route =>
    Object.assign(Object.create(route), {
      dial: (service, options) => dial(route, service, options),
    });

  return {
    watchRoute,
    watchFamily: family => ({
      ...family,
      createDriver: context => createDriver(family, context),
    }),

    /** For the `openRoute` of `device`. */
    watchRouter: (device, openRoute) => async request => {
      identifiers.add(device.host).add(device.serialNumber);
      try {
        return watchRoute(await openRoute(request));
      } catch (error) {
        noteFailure(`no route to a ${device.type}`, error);
        throw error;
      }
    },

    /** Hears a client's events, for the failures that the user was shown. */
    noteEvent: ({channel, failure}) =>
      failure &&
      noteFailure(
        channel ? `shown on channel ${Number(channel)}` : 'shown',
        fromFailure(failure),
      ),

    report: () =>
      writeReport(
        log.entries(),
        createMask({
          secrets: [...secrets],
          identifiers: [...identifiers],
          hidesPaths,
        }),
      ),
  };
};
