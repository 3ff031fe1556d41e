// A phone without its screens: one keystore, one saved device, and a new client
// each time that Live is opened.
import {createMemoryKeystore} from '../../desktop/keyring.js';
import {createNodeEngine} from '../../desktop/nodeEngine.js';

export const createPhone = async (t, fields, {password, ...engineOptions}) => {
  const keystore = createMemoryKeystore();
  const startApp = () => createNodeEngine({keystore, ...engineOptions});
  let engine = startApp();
  const passwordRef = await engine.passwords.save('phone', fields, password);
  const phone = {
    device: {...fields, passwordRef, trust: {}},
    restartApp: () => {
      engine = startApp();
    },
    /** As Save does in the device's form. */
    savePassword: async typed => {
      const {device} = phone;
      phone.device = {
        ...device,
        passwordRef: await engine.passwords.save('phone', device, typed),
      };
    },
    openClient: () => {
      const client = engine.createClient(phone.device);
      const events = [];
      client.subscribe(event => {
        events.push(event);
        phone.device = {
          ...phone.device,
          ...(event.info && {trust: event.info.trust}),
        };
      });
      t.after(client.close);
      return {...client, events};
    },
    /** Gives the recorder's facts, or the failure's code and details. */
    connect: request => outcomeOf(phone.openClient(), request),
  };
  return phone;
};

export const outcomeOf = (client, request) =>
  client
    .connect(request)
    .catch(({code, details: {asked, got, ...details} = {}}) => ({
      code,
      ...details,
    }));
