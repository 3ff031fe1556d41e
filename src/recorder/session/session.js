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
import {openConnection} from './connection.js';

/** What the user agrees to is the thing they were shown, and no later change. */
const trustAfter = (accepted, trust, refusal) => {
  if (accepted === 'consentNeeded') {
    return {...trust, allowBasic: true, usedDigest: false};
  }
  if (accepted === 'identityChanged') {
    const {serialNumber, peerKey = trust.peerKey} = refusal?.details ?? {};
    return {...trust, serialNumber, peerKey: refusal ? peerKey : undefined};
  }
  return trust;
};

export const createSession = ({
  device,
  family,
  readPassword,
  openRoute,
  memory = {},
  timers,
  emit,
}) => {
  const closing = new AbortController();
  const {signal} = closing;
  let awake = new AbortController();
  let trust = {...device.trust};
  let password;
  let refusal = null;
  let isWanted = false;
  let attempt = null;
  let current = null;
  let lastClosed = Promise.resolve();

  const publish = connection => emit({type: 'info', info: connection.info()});

  const findRoute = async request => {
    throwIfAborted(signal);
    const finding = Promise.resolve(openRoute({...request, signal}));
    return unlessAborted(finding, signal).catch(error => {
      finding.then(route => route.close()).catch(ignore);
      throw error;
    });
  };

  const logIn = async (userRequest, dropped, waitingSearch) => {
    // A login still in flight must end first: it may be about to be refused.
    await lastClosed;
    throwIfAborted(signal);
    if (refusal && !userRequest) {
      throw refusal;
    }
    trust = trustAfter(userRequest?.accept, trust, refusal);
    refusal = null;
    try {
      password =
        userRequest?.password ??
        password ??
        (await unlessAborted(readPassword(), signal));
      const userAsked = Boolean(userRequest);
      const request = {...userRequest, password, trust, userAsked};
      const route = await findRoute(request);
      const login = {device, family, route, password, trust, timers, signal};
      // The user waits for the answer to their own login, whatever else happens.
      return await openConnection({
        ...login,
        memory,
        waitingSearch,
        needless: userAsked ? null : dropped,
      });
    } catch (error) {
      if (needsUser(error)) {
        refusal = error;
        if (!userRequest) {
          emit({type: 'failure', failure: toFailure(error)});
        }
      }
      throw error;
    }
  };

  const adopt = connection => {
    current = connection;
    publish(connection);
    connection.lost?.then(() => dropIfCurrent(connection));
    connection.described.then(
      () => current === connection && publish(connection),
    );
  };

  const begin = userRequest => {
    const dropping = new AbortController();
    const begun = {dropping, search: null};
    begun.opened = logIn(userRequest, dropping.signal, () => begun.search);
    attempt = begun;
    begun.opened.then(
      connection => attempt === begun && adopt(connection),
      () => {
        attempt = attempt === begun ? null : attempt;
      },
    );
    return begun;
  };

  /** Logs out once `lastWords` are said. The next call logs in again, if the gate lets it. */
  const drop = lastWords => {
    const dropped = attempt;
    attempt = null;
    current = null;
    dropped?.dropping.abort();
    lastClosed = Promise.all([lastClosed, lastWords])
      .then(() => dropped?.opened)
      .then(connection => connection?.close())
      .catch(ignore);
    return lastClosed;
  };

  const connection = async () => {
    const wanted = awake.signal;
    while (isWanted && !wanted.aborted) {
      // A login on its way may be the user's, which lifts the refusal.
      if (refusal && (current || !attempt)) {
        throw refusal;
      }
      const {opened, dropping} = attempt ?? begin(null);
      await opened.catch(ignore);
      if (!dropping.signal.aborted) {
        return opened;
      }
    }
    throw cancelled();
  };

  /** Logs out, and cancels the calls that wait for a login, which would cause another. */
  const rest = () => {
    awake.abort();
    awake = new AbortController();
    return drop();
  };

  const refuse = error => {
    if (needsUser(error) && !refusal) {
      refusal = error;
      emit({type: 'failure', failure: toFailure(error)});
    }
  };

  const dropIfCurrent = used => used === current && drop();

  return {
    connection,
    drop,
    dropIfCurrent,
    refuse,
    rest,

    connect: async userRequest => {
      isWanted = true;
      drop();
      const opened = await begin(userRequest).opened;
      await unlessAborted(opened.described, signal);
      return opened.info();
    },

    /** Has `search(connection)` follow the login under way, if any, ahead of the recorder's slower facts. */
    searchOnLogin: search => {
      const begun = attempt;
      if (begun && !current) {
        // After a login that was dropped, a search would cause another.
        begun.search = begun.opened
          .then(opened => attempt === begun && search(opened))
          .catch(ignore);
      }
    },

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
        return await used.driver[method](...args);
      } catch (error) {
        refuse(error);
        throw error;
      }
    },

    close: () => {
      isWanted = false;
      closing.abort();
      return drop();
    },
  };
};
