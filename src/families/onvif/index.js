// ONVIF devices: Profile S or T for live video, and Profile G for recordings.
import {RecorderError} from '../../core/RecorderError.js';
import {createRtspClient} from '../../net/rtsp/rtspClient.js';
import {datesWithFootage} from '../../core/segments.js';
import {monthBounds} from '../../core/zone.js';
import {createFacts} from './facts.js';
import {createFootage} from './footage.js';
import {createMedia} from './media.js';
import {createPtz} from './ptz.js';
import {createRelays} from './relays.js';
import {createSoapClient} from './soapClient.js';
import {createStills} from './stills.js';

/** A recorder lists a sub profile even for a camera that has none. */
const asNoSubStream = error =>
  error.details?.fault && error.code !== 'busy'
    ? new RecorderError('unsupported', error.message, error.details)
    : error;

export const createOnvifDriver = context => {
  const soap = createSoapClient(context);
  const rtsp = createRtspClient(context);
  const media = createMedia({soap, rtsp});
  const takeStill = createStills(context, {media, pool: soap.pool});
  const ptz = createPtz(soap);
  const relays = createRelays(soap);
  const facts = createFacts(context, {soap, media, ptz, relays});
  const footage = createFootage(context, {soap, rtsp, facts});

  const channelOf = number => {
    const channel = facts.channels().find(each => each.number === number);
    if (!channel) {
      throw new RecorderError('badInput', `There is no channel ${number}`);
    }
    return channel;
  };

  const headOf = channel => {
    const head = channelOf(channel).ptz;
    if (!head) {
      throw new RecorderError('unsupported', 'This channel has no PTZ');
    }
    return head;
  };

  const liveBy = open => async (request, sink) => {
    const {main, [request.stream]: wanted} = channelOf(request.channel);
    return open(wanted, request, sink).catch(error => {
      throw wanted === main ? error : asNoSubStream(error);
    });
  };

  return {
    connect: ({signal, isSearchWaiting}) =>
      facts.connect(signal, () => {
        if (facts.hasRecordings() && isSearchWaiting?.()) {
          footage.prepare();
        }
      }),
    describe: facts.describe,

    openLive: liveBy(media.openLive),
    openLiveOnWebPort: liveBy((...args) =>
      media.openOnWebPort(facts.services().webSocketPath, ...args),
    ),
    still: async ({channel, small, signal}) => {
      const {main, sub} = channelOf(channel);
      return takeStill(small ? [sub, main] : [main, sub], signal);
    },
    requestKeyFrame: async ({channel, stream}) =>
      media.requestKeyFrame(channelOf(channel)[stream]),

    // There is no calendar call: a month is one search, without the motion.
    days: async ({channel, month, signal}) => {
      const {zone} = soap.clock.current();
      const bounds = monthBounds(zone, month);
      const found = await footage.segments({channel, ...bounds, signal}, false);
      return datesWithFootage(found, zone, bounds);
    },
    segments: request => footage.segments(request, true),
    playback: footage.playback,
    openPlayback: footage.openPlayback,

    ptz: async ({channel, ...velocity}) => ptz.move(headOf(channel), velocity),
    presets: async ({channel, signal}) => ptz.presets(headOf(channel), signal),
    goToPreset: async ({channel, id}) => ptz.goToPreset(headOf(channel), id),
    readAlarms: relays.read,
    setAlarm: relays.set,

    close: async () => {
      await Promise.all([rtsp.close(), footage.close(), relays.close()]);
      soap.close();
    },
  };
};
