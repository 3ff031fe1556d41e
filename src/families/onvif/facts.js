// What an ONVIF device says about itself: a driver's `connect` and `describe`.
import {askTwice} from '../shared/askTwice.js';
import {orElse, orUnknown} from '../shared/facts.js';
import {onceEach} from '../shared/onceEach.js';
import {readCapabilities, readIdentity, readServices} from './deviceReplies.js';
import {orInstead} from './faults.js';

export const createFacts = ({loginGuard}, {soap, media, ptz, relays}) => {
  let channels = [];
  let services;
  // The older call can leave the recording services out.
  let isListWhole = false;

  const adopt = found => {
    soap.addServices(found.paths);
    services = {...services, ...found};
  };

  const listServices = onceEach(async () => {
    await soap
      .call('tds:GetServices', {'tds:IncludeCapability': true})
      .then(response => adopt(readServices(response)), orElse(null));
    isListWhole = true;
  });

  const findServices = async signal => {
    await listServices().catch(orInstead(() => null));
    if (!soap.has('tr2') && !soap.has('trt')) {
      const all = {'tds:Category': 'All'};
      adopt(
        readCapabilities(await soap.call('tds:GetCapabilities', all, {signal})),
      );
    }
  };

  const hasRecordings = () => soap.has('tse') && soap.has('trp');

  const soFar = () => {
    const supportsPlayback = hasRecordings() || !isListWhole;
    return {
      channels: channels.map(({number, ptz: head}) => ({
        number,
        name: null,
        ptz: ptz.canMove(head),
      })),
      clock: soap.clock.current(),
      alarmOutputCount: relays.count() ?? (services.relayCount || null),
      supportsPlayback,
      supportsReverse: supportsPlayback,
      isIncomplete: !isListWhole,
    };
  };

  // Some cameras' replies to this one call are not XML.
  const askIdentity = signal =>
    askTwice(() => soap.call('tds:GetDeviceInformation', null, {signal}))
      .catch(orInstead(() => ({})))
      .then(readIdentity);

  /** `onLoggedIn()` is called as soon as other calls may go. */
  const connect = async (signal, onLoggedIn) => {
    await Promise.all([soap.readClock(signal), findServices(signal)]);
    const loading = media.loadChannels(signal);
    // Every viewer may list the profiles. Until that has proven the password,
    // a call that this user may not make would look like a wrong one.
    await (loginGuard.isProven() || loading);
    const asking = Promise.all([askIdentity(signal), loading]);
    onLoggedIn();
    const [identity, loaded] = await asking;
    channels = loaded;
    return {...identity, ...soFar()};
  };

  const describe = async ({signal}) => {
    const {clock, alarmOutputCount} = soFar();
    await Promise.all([
      listServices().catch(orUnknown),
      clock ?? soap.readClock(signal),
      alarmOutputCount ?? relays.list().catch(orUnknown),
      ptz.completeAxes(channels, signal).then(completed => {
        channels = completed;
      }, orUnknown),
    ]);
    return soFar();
  };

  return {
    connect,
    describe,
    listServices,
    hasRecordings,
    channels: () => channels,
    services: () => services,
  };
};
