// The address-book server's calls. This axios instance serves nothing else, and
// holds no token: each call is handed the one for its server.
import axios from 'axios';
import {parseServer} from './accountRules.js';
import {AddressBookError, REFUSALS} from './AddressBookError.js';
import {MAX_BOOK_BYTES} from './entries.js';

export const TIMEOUT_MS = 15_000;
const MAX_MESSAGE_LENGTH = 300;
// The server fills in fields that an upload left out, so a book can grow a little.
const MAX_REPLY_BYTES = 2 * MAX_BOOK_BYTES;

const http = axios.create({
  headers: {Accept: 'application/json'},
  maxRedirects: 0,
  validateStatus: null,
});

const isText = value => typeof value === 'string' && value !== '';
const isDate = value => isText(value) && !Number.isNaN(Date.parse(value));

// A proxy that compresses a reply marks its ETag as weak.
const strong = etag => etag.replace(/^W\//, '');

const refusalOf = ({status, data, headers}, hadToken) => {
  if (status === 401 && hadToken) {
    return new AddressBookError('signedOut');
  }
  // A proxy may give these, with a page of its own for a body.
  if (status >= 500) {
    return new AddressBookError(
      status === 500 ? 'serverFailed' : 'unreachable',
    );
  }
  if (status === 413) {
    return new AddressBookError('tooLarge');
  }
  if (status === 404 || !isText(data?.message)) {
    return new AddressBookError('notAddressBook');
  }
  return new AddressBookError(
    Object.keys(REFUSALS).includes(data.code) ? data.code : 'refused',
    data.message.slice(0, MAX_MESSAGE_LENGTH),
    {secondsLeft: Number(headers['retry-after'])},
  );
};

// As Node, OkHttp and iOS put it; iOS in the app's language.
const CERTIFICATE_FAULT = /certificat|CertPath|not verified|인증서|証明書/i;

// axios's error is dropped: it holds the request, password and all.
const outageOf = ({code, message, request}, server) => {
  // React Native leaves the system's reason where the reply would be.
  const reason = request?.responseText;
  if (CERTIFICATE_FAULT.test(`${message} ${reason}`)) {
    return new AddressBookError('untrustedCertificate');
  }
  // A browser gives none, so there a certificate cannot be ruled out.
  const mayBeCertificate =
    code === 'ERR_NETWORK' && reason === '' && server.startsWith('https:');
  return new AddressBookError('unreachable', undefined, {
    ...(mayBeCertificate && {reason: 'mayBeCertificate'}),
  });
};

const send = async (server, {token, headers, ...request}) => {
  if (parseServer(server) !== server) {
    throw new AddressBookError('notAddressBook');
  }
  // axios's own timeout and size limit differ by host; an abort is the same in all.
  const limit = new AbortController();
  const timer = setTimeout(() => limit.abort(), TIMEOUT_MS);
  const reply = await http
    .request({
      ...request,
      baseURL: server,
      headers: {...headers, ...(token && {Authorization: `Bearer ${token}`})},
      signal: limit.signal,
      onDownloadProgress: ({loaded}) =>
        loaded > MAX_REPLY_BYTES && limit.abort(),
    })
    .catch(error => {
      throw outageOf(error, server);
    })
    .finally(() => clearTimeout(timer));
  if (reply.status >= 300) {
    throw refusalOf(reply, Boolean(token));
  }
  return reply;
};

// A Wi-Fi login page answers 200 too, and must never pass for an empty book.
const expect = isAsPromised => {
  if (!isAsPromised) {
    throw new AddressBookError('notAddressBook');
  }
};

const enterBy =
  url =>
  async (server, {email, password}) => {
    const {data} = await send(server, {
      method: 'POST',
      url,
      data: {email, password},
    });
    expect(isText(data?.token) && isText(data.uid));
    return {token: data.token, uid: data.uid};
  };

/** `server` is as `parseServer` spells it. Every call rejects with an AddressBookError. */
export const addressBookClient = {
  signUp: enterBy('/auth/signup'),
  signIn: enterBy('/auth/signin'),

  signOut: async (server, token) => {
    await send(server, {method: 'POST', url: '/auth/signout', token});
  },

  deleteAccount: async (server, token, password) => {
    const {status} = await send(server, {
      method: 'DELETE',
      url: '/auth/account',
      token,
      data: {password},
    });
    expect(status === 204);
  },

  /** `{entries, groups?, uploadedAt, etag}`. Entries and groups are not yet checked. */
  download: async (server, token) => {
    const {data, headers} = await send(server, {url: '/addressbook', token});
    expect(
      Array.isArray(data?.entries) &&
        (data.uploadedAt === null || isDate(data.uploadedAt)) &&
        isText(headers.etag),
    );
    return {
      entries: data.entries,
      ...(Array.isArray(data.groups) && {groups: data.groups}),
      uploadedAt: data.uploadedAt,
      etag: strong(headers.etag),
    };
  },

  /** Gives `{uploadedAt, etag}`, or rejects `bookChanged` if `etag` is stale. */
  upload: async (server, token, contents, etag) => {
    const {data, headers} = await send(server, {
      method: 'PUT',
      url: '/addressbook',
      token,
      headers: {'If-Match': etag},
      data: contents,
    });
    expect(isDate(data?.uploadedAt) && isText(headers.etag));
    return {uploadedAt: data.uploadedAt, etag: strong(headers.etag)};
  },
};
