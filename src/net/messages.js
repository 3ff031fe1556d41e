// What HTTP and RTSP share: the request's bytes, reply headers, and addresses.
import {concatBytes, toBytes, toText} from './bytes.js';
import {RecorderError} from '../core/RecorderError.js';

const USER_AGENT = 'DVR Remote Viewer';
const NAMING_PARAMETER = /^(action|channel|cmd|msubmenu|name)=/i;
// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTER = /[\x00-\x08\x0a-\x1f\x7f]/;

/** Every message is written here, so no value from a user or a reply can add a line. */
export const formatMessage = (firstLine, headers, body = new Uint8Array(0)) => {
  const lines = [
    firstLine,
    ...Object.entries({...headers, 'User-Agent': USER_AGENT})
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => `${name}: ${value}`),
  ];
  if (lines.some(line => CONTROL_CHARACTER.test(line))) {
    throw new RecorderError('badInput', 'A header holds a control character');
  }
  return concatBytes([toBytes(`${lines.join('\r\n')}\r\n\r\n`), body]);
};

/** Lower-case names; a repeated header is joined with commas. */
export const collectHeaders = pairs => {
  const headers = Object.create(null);
  for (const [name, value] of pairs) {
    const key = name.trim().toLowerCase();
    headers[key] = (key in headers ? `${headers[key]}, ` : '') + value.trim();
  }
  return headers;
};

/** Escapes what cannot stand in a request line, and leaves existing escapes alone. */
export const encodePath = path =>
  path.replace(/[^\x21-\x7e]+/g, text =>
    toText(toBytes(text), 'hex').toUpperCase().replace(/../g, '%$&'),
  );

/**
 * The parts of a reported address that may be used: `{path, port}`, the query
 * being part of the path. Its host is the recorder's inside one, and is dropped.
 * Cameras leave the scheme out, or write it twice.
 */
export const splitUrl = url => {
  const [, authority, rest] = /^(?:[a-z]+:\/\/)*([^/?]*)([^]*)$/i.exec(
    url.trim(),
  );
  const port = Number(/:(\d+)$/.exec(authority)?.[1]);
  return {
    path: rest.startsWith('/') ? rest : `/${rest}`,
    port: port >= 1 && port <= 65535 ? port : undefined,
  };
};

/** An HTTP request for an error's `asked`. Other parameters can hold a token or a password. */
export const nameRequest = (method, uri) => {
  const [path, ...parameters] = uri.split(/[?&;]/);
  const query = parameters.filter(pair => NAMING_PARAMETER.test(pair));
  return `${method} ${path.replace(/[=].*/, '=')}${query.length > 0 ? '?' : ''}${query.join('&')}`;
};

/** A copy of a named error that says what was asked: one error can fail many requests. */
export const whenAsked = (asked, error) =>
  error instanceof RecorderError
    ? new RecorderError(error.code, error.message, {
        ...error.details,
        asked: error.details.asked ?? asked,
      })
    : error;

export const noAnswer = asked =>
  new RecorderError('unreachable', 'The recorder did not answer in time', {
    reason: 'timeout',
    connected: true,
    asked,
    got: 'no answer',
  });

export const connectionLost = () =>
  new RecorderError('unreachable', 'The recorder closed the connection', {
    reason: 'closed',
    got: 'a closed connection',
  });

export const otherProtocol = protocol =>
  new RecorderError('wrongType', `This port does not speak ${protocol}`, {
    reason: 'otherProtocol',
    got: `no ${protocol} reply`,
  });
