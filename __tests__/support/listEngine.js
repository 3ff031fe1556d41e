// The engine for tests of the list and its screens: the real password store on
// the phone's keystore, and scripted recorders that note each login they get.
import {createPasswordStore} from '../../src/credentials/passwordStore';
import * as sealedBox from '../../src/credentials/sealedBox';
import {RecorderError} from '../../src/core/RecorderError';
import {phoneKeystore} from '../../src/platform/engine/keystore';
import {createFakeClient, fakeInfo} from './fakeClient';

export const passwordStore = createPasswordStore(
  phoneKeystore,
  () => sealedBox,
);

export const recorders = {
  reset: () =>
    Object.assign(recorders, {
      /** 'user:password@host:port', for each login that left the phone */
      logins: [],
      password: 'right',
      /** A failure that stops the login until the user has accepted its code. */
      question: null,
      info: fakeInfo({channelCount: 4}),
      /** Awaited before each answer. */
      beforeAnswer: async () => {},
      clients: [],
      nearby: [],
    }),
};
recorders.reset();

const createClient = device => {
  const client = createFakeClient({info: recorders.info});
  const announce = client.connect;
  let password;
  let trust = device.trust;
  recorders.clients.push(client);
  client.connect = async request => {
    password =
      request.password ?? password ?? (await passwordStore.read(device));
    const {code, ...details} = recorders.question ?? {};
    if (code && request.accept === code) {
      trust = {...trust, [code]: true};
    } else if (code && !trust[code]) {
      throw new RecorderError(code, 'Asks first', details);
    }
    recorders.logins.push(
      `${device.userId}:${password}@${device.host}:${device.port}`,
    );
    await recorders.beforeAnswer();
    if (password !== recorders.password) {
      throw new RecorderError('authFailed', 'Refused');
    }
    client.script.info = {...recorders.info, trust};
    return announce();
  };
  return client;
};

export const engine = {
  passwords: passwordStore.forScreens,
  demoDevices: async () => [],
  demoAddressBook: async () => null,
  createClient,
  createFinder: () => ({
    subscribe: () => {},
    discover: async () => recorders.nearby,
    detect: async ({port}) => ({type: 'onvif', port, tls: false}),
    close: async () => {},
  }),
};
