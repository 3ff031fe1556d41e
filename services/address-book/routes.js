// The HTTP API; docs/address-book.md describes it.
import {
  AddressBookError,
  REFUSALS,
} from '../../src/addressBook/AddressBookError.js';
import {MAX_BOOK_BYTES} from '../../src/addressBook/entries.js';

const TEXT = {type: 'string'};

const bodyOf = (required, optional) => ({
  body: {
    type: 'object',
    properties: {...required, ...optional},
    required: Object.keys(required),
    additionalProperties: false,
  },
});

const LOGIN = bodyOf({email: TEXT, password: TEXT});
// What makes an entry valid is not repeated here: the app's own rules check each.
const BOOK = bodyOf(
  {entries: {type: 'array', items: {type: 'object'}}},
  {groups: {type: 'array', items: TEXT}},
);

/** The versions that an If-Match header allows; undefined for any. */
const versionsIn = header =>
  header === undefined || header.trim() === '*'
    ? undefined
    : header.split(',').map(tag => tag.trim().replace(/^(W\/)?"|"$/g, ''));

const refusalFor = (error, log) => {
  if (error instanceof AddressBookError) {
    return error;
  }
  if (error.statusCode === 413) {
    return new AddressBookError('tooLarge');
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new AddressBookError('badRequest', error.message);
  }
  // The message alone: a database's error also carries the row.
  log.error(error.message);
  return new AddressBookError('serverFailed');
};

const sendError = (error, request, reply) => {
  const {code, message, details} = refusalFor(error, request.log);
  const [status] = REFUSALS[code];
  if (details.secondsLeft) {
    reply.header('Retry-After', details.secondsLeft);
  }
  if (status === 401) {
    reply.header('WWW-Authenticate', 'Bearer');
  }
  reply.code(status).send({code, message});
};

export const addRoutes = (app, {accounts, books, isClosed}) => {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new AddressBookError('notFound');
  });
  app.addHook('onRequest', async ({headers}, reply) => {
    reply.header('Cache-Control', 'no-store');
    // Many clients name a type for a body that they do not send.
    if (!Number(headers['content-length']) && !headers['transfer-encoding']) {
      delete headers['content-type'];
    }
  });

  // Before the body is read, so that a stranger's upload costs nothing.
  app.decorateRequest('token', '').decorateRequest('uid', '');
  const onRequest = async request => {
    request.token =
      /^Bearer +(\S+)$/i.exec(request.headers.authorization)?.[1] ?? '';
    request.uid = await accounts.uidOf(request.token);
  };

  app.post('/auth/signup', {schema: LOGIN}, async ({body, ip}, reply) => {
    if (isClosed) {
      throw new AddressBookError('signUpClosed');
    }
    return reply.code(201).send(await accounts.signUp(body, ip));
  });

  app.post('/auth/signin', {schema: LOGIN}, ({body, ip}) =>
    accounts.signIn(body, ip),
  );

  app.post('/auth/signout', {onRequest}, async ({token}, reply) => {
    await accounts.signOut(token);
    return reply.code(204).send();
  });

  app.delete(
    '/auth/account',
    {onRequest, schema: bodyOf({password: TEXT})},
    async ({uid, body, ip}, reply) => {
      await accounts.remove(uid, body.password, ip);
      return reply.code(204).send();
    },
  );

  app.get('/addressbook', {onRequest}, async ({uid}, reply) => {
    const {version, json} = await books.read(uid);
    return reply
      .header('ETag', `"${version}"`)
      .type('application/json')
      .send(json);
  });

  app.put(
    '/addressbook',
    {onRequest, schema: BOOK, bodyLimit: MAX_BOOK_BYTES},
    async ({uid, body, headers}, reply) => {
      const {version, uploadedAt} = await books.write(
        uid,
        body,
        versionsIn(headers['if-match']),
      );
      return reply.header('ETag', `"${version}"`).send({uploadedAt});
    },
  );
};
