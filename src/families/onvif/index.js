// ONVIF devices: Profile S or T for live video, and Profile G for recordings.
import {RecorderError} from '../../core/RecorderError.js';
import {createRtspClient} from '../../net/rtsp/rtspClient.js';
import {ignore} from '../../core/waiting.js';
import {datesWithFootage} from '../../core/segments.js';
import {monthBounds} from '../../core/zone.js';
import {isTrue} from '../shared/keyValues.js';
import {readCapabilities, readIdentity, readServices} from './deviceFacts.js';
import {ifDeclined} from './envelope.js';
import {createFootage} from './footage.js';
import {createMedia} from './media.js';
import {createPtz} from './ptz.js';
import {createRelays} from './relays.js';
import {createSoapClient} from './soapClient.js';

const findServices = async (soap, signal) => {
  const listed = await soap
    .call('tds:GetServices', {'tds:IncludeCapability': true}, {signal})
    .then(readServices, ifDeclined(ignore));
  return listed?.paths.tr2 || listed?.paths.trt
    ? listed
    : readCapabilities(
        await soap.call(
          'tds:GetCapabilities',
          {'tds:Category': 'All'},
          {signal},
        ),
      );
};

export const createOnvifDriver = context => {
  const soap = createSoapClient(context);
  const rtsp = createRtspClient(context);
  let channels = [];
  let facts;
  const media = createMedia(context, {soap, rtsp});
  const footage = createFootage(context, {
    soap,
    rtsp,
    channels: () => channels,
  });
  const ptz = createPtz(soap);
  const relays = createRelays(soap);

  const channelOf = number => {
    const channel = channels.find(each => each.number === number);
    if (!channel) {
      throw new RecorderError('badInput', `There is no channel ${number}`);
    }
    return channel;
  };

  const listChannels = () =>
    channels.map(({number, ptz: head}) => ({
      number,
      name: null,
      ptz: Boolean(head) && soap.has('tptz'),
    }));

  const connect = async ({signal, isSearchWaiting}) => {
    const [clock, services] = await Promise.all([
      soap.syncClock(signal),
      findServices(soap, signal),
    ]);
    soap.addServices(services.paths);
    const supportsPlayback = soap.has('tse') && soap.has('trp');
    // Until the password is accepted, a call that this user may not make would look like a wrong one.
    const prepareSearch = () => {
      if (supportsPlayback && isSearchWaiting?.() && soap.isLoggedIn()) {
        footage.prepare();
      }
    };
    const asking = Promise.all([
      soap
        .call('tds:GetDeviceInformation', null, {signal})
        .catch(ifDeclined(() => ({})))
        .finally(prepareSearch),
      media.loadChannels(signal),
    ]);
    prepareSearch();
    const [identity, loaded] = await asking;
    channels = loaded;
    facts = {
      ...readIdentity(identity),
      channels: listChannels(),
      clock,
      alarmOutputCount: services.relayCount,
      supportsPlayback,
      supportsReverse: supportsPlayback && services.supportsReverse,
    };
    return facts;
  };

  /** What the list of services may have left out. */
  const describe = async ({signal}) => {
    const asksReverse = facts.supportsPlayback && !facts.supportsReverse;
    const [completed, relayTokens, replay] = await Promise.all(
      [
        ptz.completeAxes(channels, signal),
        facts.alarmOutputCount === 0 && relays.list(signal),
        asksReverse && soap.call('trp:GetServiceCapabilities', null, {signal}),
      ].map(asked => Promise.resolve(asked).catch(ignore)),
    );
    channels = completed ?? channels;
    return {
      channels: listChannels(),
      alarmOutputCount: relayTokens?.length ?? facts.alarmOutputCount,
      supportsReverse:
        facts.supportsReverse ||
        isTrue(replay?.Capabilities?.['@ReversePlayback']),
    };
  };

  /** A recorder lists a sub profile even for a camera that has none. */
  const openLive = async (request, sink) => {
    const {main, [request.stream]: wanted} = channelOf(request.channel);
    return media.openLive(wanted, request, sink).catch(error => {
      if (wanted === main || !error.details?.fault) {
        throw error;
      }
      return media.openLive(main, request, sink);
    });
  };

  return {
    connect,
    describe,
    openLive,
    still: async ({channel, signal}) =>
      media.still(channelOf(channel).sub, signal),
    requestKeyFrame: async ({channel, stream}) =>
      media.requestKeyFrame(channelOf(channel)[stream]),

    // There is no calendar call: a month is one search, without the motion.
    days: async ({channel, month, signal}) => {
      const {zone} = facts.clock;
      const bounds = monthBounds(zone, month);
      const found = await footage.segments({channel, ...bounds, signal}, false);
      return datesWithFootage(found, zone, bounds);
    },
    segments: request => footage.segments(request, true),
    playback: footage.playback,
    openPlayback: footage.openPlayback,

    ptz: async ({channel, ...velocity}) => {
      const head = channelOf(channel).ptz;
      if (!head) {
        throw new RecorderError('unsupported', 'This channel has no PTZ');
      }
      await ptz.move(head, velocity);
    },
    readAlarms: relays.read,
    setAlarm: relays.set,

    close: async () => {
      media.close();
      await Promise.all([rtsp.close(), footage.close()]);
      soap.close();
    },
  };
};
