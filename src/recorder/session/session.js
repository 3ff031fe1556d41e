// The login gate. Everything that a client asks of its recorder shares one
// login, and after a refusal only the user can cause another.
import {needsUser} from '../../core/failures.js';
import {RecorderError, toFailure} from '../../core/RecorderError.js';
import {
  cancelled,
  ignore,
  throwIfAborted,
  unlessAborted,
} from '../../core/waiting.js';
import {createLogins} from './logins.js';
import {waitOutOutage} from './outage.js';

/**
 * @typedef {object} Login
 * @property {Promise} opened Gives the connection.
 * @property {AbortController} dropping
 * @property {boolean} isUsers The user asked for it.
 * @property {{kind: 'search' | 'live', done: Promise}} [task] What the screen waits to do.
 *
 * @typedef {object} SessionState
 * @property {'unused' | 'loggedOut' | 'loggingIn' | 'connected' | 'refused' | 'closed'} name
 * @property {Login} [login] Under way, or still to be logged out.
 * @property {object} [connection] While 'connected'.
 * @property {RecorderError} [refusal] While 'refused'.
 */

export const createSession = ({emit, ...settings}) => {
  const {timers} = settings;
  const closing = new AbortController();
  const logins = createLogins({...settings, signal: closing.signal});
  /** @type {SessionState} */
  let state = {name: 'unused'};
  let awake = new AbortController();
  let outage = null;
  let lastClosed = Promise.resolve();

  const report = error => emit({type: 'failure', failure: toFailure(error)});

  /** A login of the user's that is on its way outranks whatever came before it. */
  const refuse = (error, login) => {
    const isOutranked =
      state.name === 'loggingIn' &&
      state.login.isUsers &&
      state.login !== login;
    const isOver = ['refused', 'closed'].includes(state.name);
    if (needsUser(error) && !isOutranked && !isOver) {
      state = {name: 'refused', refusal: error, login: state.login};
      // The user's own login answers with its refusal.
      if (!login?.isUsers) {
        report(error);
      }
    }
  };

  /** What a closed connection still has to say may be about a password since replaced. */
  const noteFailure = (used, error) => used.isClosed() || refuse(error);

  /** Logs out once `lastWords` are said. The next call logs in again, if the gate lets it. */
  const drop = lastWords => {
    const {name, login, refusal} = state;
    state.connection?.loginGuard.expectBurst();
    const isIn = name === 'loggingIn' || name === 'connected';
    state = isIn ? {name: 'loggedOut'} : {name, refusal};
    login?.dropping.abort();
    lastClosed = Promise.all([lastClosed, lastWords])
      .then(() => login?.opened)
      .then(connection => connection?.close())
      // A login that failed has nothing to log out of.
      .catch(ignore);
    return lastClosed;
  };

  const dropIfCurrent = used => used === state.connection && drop();

  const adopt = (login, connection) => {
    const publish = () =>
      connection === state.connection &&
      emit({type: 'info', info: connection.info()});
    state = {name: 'connected', login, connection};
    connection.lost?.then(() => dropIfCurrent(connection));
    connection.refused.then(error => noteFailure(connection, error));
    connection.facts.onChange(publish);
    publish();
  };

  const logIn = async (login, userRequest) => {
    // A login still in flight must end first: it may be about to be refused.
    await lastClosed;
    throwIfAborted(closing.signal);
    if (state.name === 'refused') {
      if (!userRequest) {
        throw state.refusal;
      }
      state = {name: 'loggedOut'};
    }
    if (!userRequest) {
      throwIfAborted(login.dropping.signal);
    }
    return logins.open(userRequest, {
      waitingTask: () => login.task,
      // The user waits for the answer to their own login, whatever else happens.
      needless: userRequest ? null : login.dropping.signal,
    });
  };

  const begin = userRequest => {
    const login = {dropping: new AbortController(), isUsers: !!userRequest};
    state = {name: 'loggingIn', login};
    login.opened = logIn(login, userRequest);
    const isAwaited = () => state.name === 'loggingIn' && state.login === login;
    login.opened.then(
      connection => isAwaited() && adopt(login, connection),
      error => {
        refuse(error, login);
        state = isAwaited() ? {name: 'loggedOut'} : state;
      },
    );
    return login;
  };

  const connection = async () => {
    const {signal} = awake;
    while (!['unused', 'closed'].includes(state.name) && !signal.aborted) {
      if (state.name === 'refused') {
        throw state.refusal;
      }
      const {opened, dropping} = state.login ?? begin(null);
      await opened.catch(ignore);
      if (!dropping.signal.aborted) {
        return opened;
      }
    }
    throw cancelled();
  };

  /** Has `run(connection)` follow the login under way, if any, ahead of the recorder's slower facts. */
  const putFirst = (kind, run) => {
    const {name, login} = state;
    if (name === 'loggingIn') {
      // After a login that was dropped, it would cause another.
      const done = login.opened
        .then(opened => state.login === login && run(opened))
        // The screen's own calls follow, and report any failure.
        .catch(ignore);
      login.task = {kind, done};
    }
  };

  return {
    connection,
    drop,
    dropIfCurrent,
    noteFailure,

    /** If the recorder is away, this rejects, and an `info` event tells of its return. */
    connect: async userRequest => {
      const {refusal} = state;
      outage?.abort();
      outage = new AbortController();
      const {signal} = outage;
      drop();
      const opened = await begin({...userRequest, refusal}).opened.catch(
        error => {
          waitOutOutage({timers, signal, report}, error, connection);
          throw error;
        },
      );
      await unlessAborted(opened.described, closing.signal);
      return opened.info();
    },

    searchOnLogin: search => putFirst('search', search),
    liveOnLogin: showPicture => putFirst('live', showPicture),

    /** Many requests are about to set out, and the password may have changed. */
    expectBurst: () => state.connection?.loginGuard.expectBurst(),

    /** `{zone, skewMs}`. An unknown clock is asked for again, and rejects if it stays so. */
    clock: signal =>
      unlessAborted(
        connection().then(({facts}) => facts.require('clock')),
        signal,
      ),

    /** Runs one of the driver's optional calls. */
    call: async (method, ...args) => {
      const used = await connection();
      if (!used.driver[method]) {
        throw new RecorderError(
          'unsupported',
          `This type of recorder has no ${method}`,
        );
      }
      try {
        const answer = await used.driver[method](...args);
        used.noteWorking();
        return answer;
      } catch (error) {
        noteFailure(used, error);
        throw used.explain(error);
      }
    },

    /** Logs out, and cancels the calls that wait for a login, which would cause another. */
    rest: () => {
      outage?.abort();
      awake.abort();
      awake = new AbortController();
      return drop();
    },

    close: () => {
      const closed = drop();
      state = {name: 'closed'};
      outage?.abort();
      closing.abort();
      return closed;
    },
  };
};
