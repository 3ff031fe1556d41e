// The address book's failures, shared by the server, the client and the stand-in.

/** What the server can refuse with: the HTTP status, and the message for people. */
export const REFUSALS = {
  badRequest: [400, 'The request is not valid'],
  badEmail: [400, 'Enter an e-mail address'],
  badPassword: [400, 'Use 8 to 256 characters'],
  badEntry: [400, 'An entry is not valid'],
  wrongLogin: [401, 'Wrong e-mail or password'],
  signedOut: [401, 'Sign in again'],
  wrongPassword: [403, 'Wrong password'],
  signUpClosed: [403, 'This server takes no new accounts'],
  notFound: [404, 'No such call'],
  emailTaken: [409, 'That e-mail already has an account'],
  bookChanged: [412, 'The address book has changed since it was read'],
  tooLarge: [413, 'An address book holds up to 2,000 entries and 4 MB'],
  tooManyTries: [429, 'Too many tries. Wait, then try again'],
  serverFailed: [500, 'The server failed. Try again later'],
};

/** The client adds `unreachable`, `untrustedCertificate`, `notAddressBook` and `refused`. */
export class AddressBookError extends Error {
  constructor(code, message = REFUSALS[code]?.[1] ?? code, details = {}) {
    super(message);
    this.name = 'AddressBookError';
    this.code = code;
    this.details = details;
  }
}
