// A device's logged-in connections: one for commands, and one for each stream,
// so that a paused playback holds nothing else back.
import EventEmitter from 'eventemitter3';
import {ignore, unlessAborted} from '../../../core/waiting.js';
import {orUnknown} from '../../shared/facts.js';
import {createConnection} from './connection.js';
import {greet, ifHungUp, logIn} from './login.js';
import {MESSAGE} from './messages.js';

const HEARTBEAT_MS = 10000;
// Long enough for the next seek or page, which then needs no login.
const SPARE_MS = 3000;
const LOGOUT_MS = 500;
const LOGOUT = {id: MESSAGE.logout, body: {LoginUser: {userVer: 1}}};

/** One that cannot be read says nothing, and is no reason to hang up. */
const readPush = reply => {
  try {
    return reply.document();
  } catch (error) {
    return orUnknown(error) ?? {};
  }
};

/**
 * Emits each document that the command connection is sent unasked, under its
 * message's id, and `lost` when that connection closes.
 */
export const createSession = context => {
  const {dial, timers, loginGuard} = context;
  const events = new EventEmitter();
  const closing = new AbortController();
  const loggedIn = new Map();
  const spares = new Map();
  const open = new Set();
  let recognised = null;
  let commands = null;

  const connect = async listener => {
    const {signal} = closing;
    const socket = await dial('control', {signal});
    const connection = createConnection(socket, timers, {
      onPush: listener?.onPush,
      onClose: () => {
        [loggedIn, spares].forEach(stopTimers => {
          stopTimers.get(connection)?.();
          stopTimers.delete(connection);
        });
        open.delete(connection);
        listener?.onClose();
      },
    });
    open.add(connection);
    return {connection, greeting: await greet(connection, signal)};
  };

  const enter = async ({connection, greeting}) => {
    try {
      const readDeviceInfo = await logIn(connection, greeting, context);
      const beat = () => connection.post({id: MESSAGE.heartbeat});
      if (connection.isOpen()) {
        loggedIn.set(connection, timers.every(HEARTBEAT_MS, beat));
      }
      return Object.assign(connection, {readDeviceInfo});
    } catch (error) {
      connection.destroy();
      throw error;
    }
  };

  const forCommands = {
    onPush: reply =>
      events.listenerCount(reply.id) > 0 &&
      events.emit(reply.id, readPush(reply)),
    onClose: () => {
      commands = null;
      events.emit('lost');
    },
  };

  const commandConnection = async () => {
    loginGuard.throwIfRefused();
    if (!commands) {
      const opening = (recognised ?? connect(forCommands)).then(enter);
      recognised = null;
      commands = opening;
      opening.catch(() => {
        commands = commands === opening ? null : commands;
      });
    }
    return commands;
  };

  const logOut = async connection => {
    spares.get(connection)?.();
    spares.delete(connection);
    await timers.settledWithin(connection.ask(LOGOUT), LOGOUT_MS);
    connection.destroy();
  };

  const giveBack = connection => {
    if (connection.isOpen()) {
      const expire = () => logOut(connection);
      spares.set(connection, timers.after(SPARE_MS, expire));
    }
  };

  return Object.assign(events, {
    commandConnection,
    giveBack,

    /** Rejects unless the port speaks Baichuan. Its connection then serves for commands. */
    recognise: async () => {
      recognised = connect(forCommands).catch(ifHungUp);
      await recognised;
    },

    call: (request, signal) =>
      unlessAborted(
        commandConnection().then(connection => connection.call(request)),
        signal,
      ),

    /** A connection for one stream, to be given back or destroyed. */
    borrow: async signal => {
      loginGuard.throwIfRefused();
      const [spare] = spares.keys();
      if (spare) {
        spares.get(spare)();
        spares.delete(spare);
        return spare;
      }
      // A login is never abandoned, since its answer may be a refusal.
      const opening = connect().then(enter);
      return unlessAborted(opening, signal).catch(error => {
        opening.then(giveBack, ignore);
        throw error;
      });
    },

    close: async () => {
      closing.abort();
      await Promise.all([...loggedIn.keys()].map(logOut));
      open.forEach(connection => connection.destroy());
    },
  });
};
