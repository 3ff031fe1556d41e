// Puts a new stand-in in the place of the address-book client, under Jest.
import {createStandIn} from './addressBookStandIn';
import {wipePhone} from './savedPhone';

export const SERVER = 'https://book.example';
export const LOGIN = {email: 'owner@example.com', password: 'account secret'};

/** Fills `client` with a new stand-in's calls, each a spy, and wipes the phone. */
export const startAfresh = async client => {
  const {switches, ...calls} = createStandIn();
  for (const [name, call] of Object.entries(calls)) {
    client[name] = jest.fn(call);
  }
  await wipePhone();

  // Another phone on the same account, whose calls the spies do not see.
  const {token} = await calls.signUp(SERVER, LOGIN);
  const read = () => calls.download(SERVER, token);
  return {
    switches,
    bookNames: async () => (await read()).entries.map(({name}) => name),
    uploadElsewhere: async entries =>
      calls.upload(SERVER, token, {entries}, (await read()).etag),
  };
};
