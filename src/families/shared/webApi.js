// The web port of a family that logs in by Digest and words its own refusals.
import {createHttpClient} from '../../net/http/httpClient.js';
import {expectJpeg, wrongType} from '../../net/http/httpFailures.js';

// Their web servers are small: a dozen calls at once can wedge one.
const MAX_IN_FLIGHT = 4;
const JPEG_FIRST_BYTE = 0xff;
const DECLINED = ['unsupported', 'forbidden', 'badReply'];

export const isDeclined = error => DECLINED.includes(error.code);

/** For `catch`: a call that this model or this user lacks gives `fallback`. */
export const orElse = fallback => error => {
  if (!isDeclined(error)) {
    throw error;
  }
  return fallback;
};

/** `readFailure(status, text)` gives the error that a reply stands for, or null. */
export const createWebApi = (context, readFailure) => {
  const http = createHttpClient(context, {
    maxInFlight: MAX_IN_FLIGHT,
    openAhead: MAX_IN_FLIGHT,
    inspect: ({status, text}) => {
      const failure = status !== 200 && readFailure(status, text);
      if (failure?.code === 'lockedOut') {
        throw failure;
      }
    },
  });

  const accepted = reply => {
    const failure = readFailure(reply.status, reply.text);
    if (failure) {
      throw failure;
    }
    return reply;
  };

  return {
    close: http.close,

    text: async (path, options) =>
      accepted(await http.request({path, ...options})).text,

    /** The text of the first of `paths` whose reply matches `mark`; else this is another kind of device. */
    identify: async (paths, mark, signal) => {
      let reply;
      for (const path of paths) {
        reply = await http.request({path, signal});
        if (reply.status === 200 && mark.test(reply.text)) {
          return reply.text;
        }
      }
      const failure = readFailure(reply.status, reply.text);
      throw failure?.code === 'busy' ? failure : wrongType(reply);
    },

    jpeg: async (path, signal) => {
      const reply = await http.request({path, signal});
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
