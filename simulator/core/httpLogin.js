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

const newNonce = () => randomBytes(16).toString('hex');

/** With the quirk `nonces`, each challenge is good for one request. */
const createNonces = (quirks, isWebPort) => {
  const lasting = newNonce();
  let unused = [];
  return {
    issue: () => {
      const isNew = quirks.nonces && quirks.nonces !== 'rechallenged';
      const nonce = isNew ? newNonce() : lasting;
      const keepsOthers =
        quirks.nonces && !(isWebPort() && quirks.nonces === 'latestOnly');
      unused = [...(keepsOthers ? unused : []), nonce];
      return nonce;
    },
    take: nonce =>
      quirks.nonces
        ? unused.includes(nonce) && unused.splice(unused.indexOf(nonce), 1)
        : nonce === lasting,
  };
};

export const createHttpLogin = (
  recorder,
  {realm = 'Recorder', qop = true, algorithms = ['MD5']} = {},
) => {
  let speaksRtsp = false;
  const nonces = createNonces(recorder.quirks, () => !speaksRtsp);

  const checkBasic = encoded => {
    const [name, ...rest] = Buffer.from(encoded, 'base64')
      .toString()
      .split(':');
    return recorder.login(name, password => password === rest.join(':'));
  };

  const checkDigest = ({method, target}, fields) => {
    const {nonce} = fields;
    if (!nonces.take(nonce)) {
      recorder.refusedNonces++;
      return recorder.quirks.nonces && !recorder.quirks.usedNoncesAreStale
        ? 'missing'
        : 'stale';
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
      speaksRtsp ||= request.method === 'DESCRIBE';
      const [, scheme, rest] =
        /^(\w+) +(.*)/.exec(request.headers.authorization) ?? [];
      if (scheme !== (recorder.quirks.basicOnly ? 'Basic' : 'Digest')) {
        return 'missing';
      }
      const verdict =
        scheme === 'Basic'
          ? checkBasic(rest)
          : checkDigest(request, readFields(rest));
      const isWithheld = recorder.quirks.unauthorised?.test(request.target);
      return verdict === 'ok' && isWithheld ? 'missing' : verdict;
    },

    /** The WWW-Authenticate values for a verdict other than 'ok'. */
    challenges: verdict => {
      const nonce = nonces.issue();
      return recorder.quirks.basicOnly
        ? [`Basic realm="${realm}"`]
        : algorithms.map(algorithm =>
            [
              `Digest realm="${realm}"`,
              `nonce="${nonce}"`,
              qop && 'qop="auth"',
              algorithms.join() !== 'MD5' && `algorithm=${algorithm}`,
              (verdict === 'stale' || recorder.quirks.alwaysStale) &&
                'stale=true',
            ]
              .filter(Boolean)
              .join(', '),
          );
    },
  };
};
