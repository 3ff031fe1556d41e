// The login gate. Everything that a client asks of its recorder shares one
// login, and after a refusal only the user can cause another.
import {RecorderError, toFailure} from '../../net/RecorderError.js';
import {cancelled, ignore} from '../../net/waiting.js';
import {openConnection} from './connection.js';
import {needsUser} from './retry.js';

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
  emit,
}) => {
  let trust = {...device.trust};
  let password;
  let refusal = null;
  let isWanted = false;
  let opening = null;
  let current = null;
  let lastClosed = Promise.resolve();

  const publish = connection => emit({type: 'info', info: connection.info()});

  const logIn = async userRequest => {
    // A login still in flight must end first: it may be about to be refused.
    await lastClosed;
    if (refusal && !userRequest) {
      throw refusal;
    }
    const accept = userRequest?.accept;
    trust = trustAfter(accept, trust, refusal);
    refusal = null;
    try {
      password = userRequest?.password ?? password ?? (await readPassword());
      const userAsked = Boolean(userRequest);
      const wishes = {...userRequest, password, trust, userAsked};
      const route = await openRoute(wishes);
      return await openConnection({device, family, route, password, trust});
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

  const begin = userRequest => {
    const attempt = logIn(userRequest);
    opening = attempt;
    attempt.then(
      connection => {
        if (opening === attempt) {
          current = connection;
          publish(connection);
          connection.lost?.then(() => dropIfCurrent(connection));
          connection.described.then(
            () => current === connection && publish(connection),
          );
        }
      },
      () => {
        if (opening === attempt) {
          opening = null;
        }
      },
    );
    return attempt;
  };

  /** Logs out once `lastWords` are said. The next call logs in again, if the gate lets it. */
  const drop = lastWords => {
    const dropped = opening;
    opening = null;
    current = null;
    lastClosed = Promise.all([lastClosed, lastWords])
      .then(() => dropped)
      .then(connection => connection?.close())
      .catch(ignore);
    return lastClosed;
  };

  const connection = async () => {
    if (!isWanted) {
      throw cancelled();
    }
    if (refusal) {
      throw refusal;
    }
    const attempt = opening ?? begin(null);
    const opened = await attempt;
    return attempt === opening ? opened : connection();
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

    connect: async userRequest => {
      isWanted = true;
      drop();
      const opened = await begin(userRequest);
      await opened.described;
      return opened.info();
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
      return drop();
    },
  };
};
