// The web port of a family that logs in by Digest and words its own refusals.
import pLimit from 'p-limit';
import {unlessAborted} from '../../core/waiting.js';
import {createHttpClient} from '../../net/http/httpClient.js';
import {
  exchangeOf,
  expectJpeg,
  stillStarting,
  unrecognised,
} from '../../net/http/httpFailures.js';

// Their web servers are small: a dozen calls at once can wedge one.
const MAX_IN_FLIGHT = 4;
const JPEG_FIRST_BYTE = 0xff;

/** More signs of a start than other families give. */
const isNotReady = ({status, signed, text}) =>
  status === 500 || (status === 200 && signed && text.trim() === '');

const withExchange = (failure, reply) => {
  Object.assign(failure.details, exchangeOf(reply));
  return failure;
};

/** `readFailure(status, text)` gives the error that a reply stands for, or null. */
export const createWebApi = (context, readFailure) => {
  const http = createHttpClient(context, {
    maxInFlight: MAX_IN_FLIGHT,
    openAhead: MAX_IN_FLIGHT,
    // A lock-out, or a 401 that names a missing right, says nothing against the password.
    inspect: reply => {
      const {status} = reply;
      const failure = status !== 200 && readFailure(status, reply.text);
      if (
        failure?.code === 'lockedOut' ||
        (status === 401 && failure?.code === 'forbidden')
      ) {
        throw failure;
      }
    },
  });
  // A still can stall for many seconds, so stills never take the last place.
  const stillTurns = pLimit(MAX_IN_FLIGHT - 1);

  const accepted = reply => {
    const failure = readFailure(reply.status, reply.text);
    if (failure) {
      throw withExchange(failure, reply);
    }
    return reply;
  };

  const whyUnidentified = reply => {
    const failure = readFailure(reply.status, reply.text);
    if (isNotReady(reply) || failure?.code === 'busy') {
      return stillStarting(reply);
    }
    return reply.signed && failure?.code === 'forbidden'
      ? failure
      : unrecognised(reply);
  };

  const askWhatItIs = async (paths, mark, signal) => {
    const reply = await http.request({path: paths[0], signal});
    if (reply.status === 200 && mark.test(reply.text)) {
      return reply.text;
    }
    const failure = withExchange(whyUnidentified(reply), reply);
    if (paths.length === 1 || failure.code === 'forbidden') {
      throw failure;
    }
    return askWhatItIs(paths.slice(1), mark, signal);
  };

  return {
    close: http.close,

    text: async (path, options) =>
      accepted(await http.request({path, ...options})).text,

    /**
     * The text of the first of `paths` whose reply matches `mark`. Null for an account that may
     * not ask, if it may ask for `otherPath`: a 403 alone could be a refused login.
     */
    identify: (paths, mark, signal, otherPath) =>
      askWhatItIs(paths, mark, signal).catch(async error => {
        if (error.code !== 'forbidden' || !otherPath) {
          throw error;
        }
        const {status, text} = await http.request({path: otherPath, signal});
        if (readFailure(status, text)?.code === 'forbidden') {
          throw error;
        }
        return null;
      }),

    jpeg: async (path, signal) => {
      const reply = await unlessAborted(
        stillTurns(http.request, {path, signal}),
        signal,
      );
      // A refusal can come under HTTP 200, and a picture is not worth reading as text.
      return expectJpeg(
        reply.body[0] === JPEG_FIRST_BYTE ? reply : accepted(reply),
      );
    },

    stream: async (path, options) => {
      const reply = await http.stream({path, ...options});
      return reply.read ? reply : accepted(reply);
    },
  };
};
