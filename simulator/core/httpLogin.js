// Digest and Basic login, for HTTP and RTSP alike (RFC 7616, RFC 7617).
import {createHash, randomBytes} from 'node:crypto';

const HASHES = {MD5: 'md5', 'SHA-256': 'sha256'};

const readFields = text =>
  Object.fromEntries(
    Array.from(
      text.matchAll(/(\w+)=(?:"((?:[^"\\]|\\.)*)"|([^\s,]*))/g),
      ([, name, quoted, bare]) => [
        name,
        quoted?.replace(/\\(.)/g, '$1') ?? bare,
      ],
    ),
  );

export const createHttpLogin = (
  recorder,
  {realm = 'Recorder', qop = true, algorithms = ['MD5']} = {},
) => {
  const nonce = randomBytes(16).toString('hex');

  const checkBasic = encoded => {
    const [name, ...rest] = Buffer.from(encoded, 'base64')
      .toString()
      .split(':');
    return recorder.login(name, password => password === rest.join(':'));
  };

  const checkDigest = ({method, target}, fields) => {
    if (fields.nonce !== nonce) {
      return 'stale';
    }
    const algorithm = fields.algorithm?.toUpperCase() ?? 'MD5';
    const hash = (...parts) =>
      createHash(HASHES[algorithm]).update(parts.join(':')).digest('hex');
    const counters = qop ? [fields.nc, fields.cnonce, 'auth'] : [];
    return recorder.login(
      fields.username,
      password =>
        algorithms.includes(algorithm) &&
        fields.uri === target &&
        fields.response ===
          hash(
            hash(fields.username, realm, password),
            nonce,
            ...counters,
            hash(method, target),
          ),
    );
  };

  return {
    /** 'ok', 'missing', 'stale', 'refused' or 'locked'. */
    check(request) {
      const [, scheme, rest] =
        /^(\w+) +(.*)/.exec(request.headers.authorization) ?? [];
      if (scheme !== (recorder.quirks.basicOnly ? 'Basic' : 'Digest')) {
        return 'missing';
      }
      return scheme === 'Basic'
        ? checkBasic(rest)
        : checkDigest(request, readFields(rest));
    },

    /** The WWW-Authenticate values for a verdict other than 'ok'. */
    challenges: verdict =>
      recorder.quirks.basicOnly
        ? [`Basic realm="${realm}"`]
        : algorithms.map(algorithm =>
            [
              `Digest realm="${realm}"`,
              `nonce="${nonce}"`,
              qop && 'qop="auth"',
              algorithms.join() !== 'MD5' && `algorithm=${algorithm}`,
              verdict === 'stale' && 'stale=true',
            ]
              .filter(Boolean)
              .join(', '),
          ),
  };
};
