// A redirect is followed within the saved host only. The same path on another
// host is another camera, and the password is not for it.
import {RecorderError} from '../../core/RecorderError.js';
import {splitUrl} from '../messages.js';

const MAX_REDIRECTS = 5;
const SCHEME_AND_HOST = /^([a-z]+):\/\/(?:[^/?@]*@)?(\[[^\]]*\]|[^/?:]*)/i;

/** `location` is kept out of the details, since it can hold a password. */
export const redirected = (method, {status, headers}) =>
  Object.assign(
    new RecorderError(
      'unsupported',
      'The stream is redirected to another address',
      {
        reason: 'redirect',
        asked: `RTSP ${method}`,
        got: `RTSP ${status}`,
      },
    ),
    {location: headers.location},
  );

/** `{path, port}`, or null if it leaves the host or changes the scheme. */
const resolveLocation = (location, {origin, path}) => {
  const [, scheme, host] = SCHEME_AND_HOST.exec(location.toLowerCase()) ?? [];
  if (!scheme) {
    const [file] = path.split('?');
    const folder = file.slice(0, file.lastIndexOf('/') + 1);
    return {path: location.startsWith('/') ? location : folder + location};
  }
  const [, ownScheme, ownHost] = SCHEME_AND_HOST.exec(origin.toLowerCase());
  return scheme === ownScheme && host === ownHost ? splitUrl(location) : null;
};

/**
 * Calls `attempt(options)` again for each redirect. `originOf(options)` is where
 * such options lead, such as `rtsp://host:554`.
 */
export const followRedirects = async (firstOptions, originOf, attempt) => {
  let options = firstOptions;
  for (let count = 0; ; count++) {
    try {
      return await attempt(options);
    } catch (error) {
      const origin = originOf(options);
      const target =
        error.location &&
        resolveLocation(error.location, {origin, path: options.path});
      const changesPort =
        target?.port &&
        target.port !== splitUrl(origin).port &&
        !options.tunnel;
      // Another port is dialled without TLS.
      if (!target || (changesPort && origin.startsWith('rtsps'))) {
        throw error;
      }
      if (count === MAX_REDIRECTS) {
        throw new RecorderError(
          'badReply',
          'The stream is redirected without end',
          {
            ...error.details,
            reason: 'streamRefused',
          },
        );
      }
      options = {
        ...options,
        path: target.path,
        ...(changesPort && {service: 'stream', reportedPort: target.port}),
      };
    }
  }
};
