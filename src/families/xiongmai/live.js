// Live view.
import {fixedZone, fromLocalTime} from '../../core/zone.js';
import {MESSAGE} from './packets.js';
import {ILLEGAL_REQUEST} from './results.js';
import {openStream} from './stream.js';

// Live stamps only pace the frames, so their zone does not matter.
const ANY_ZONE = fixedZone(0);

const livePlan = (channel, streamType) => ({
  name: 'OPMonitor',
  claimId: MESSAGE.liveClaim,
  controlId: MESSAGE.live,
  isPlayback: false,
  placeKey: stamp => fromLocalTime(ANY_ZONE, stamp),
  value: action => ({
    Action: action,
    Parameter: {
      Channel: channel - 1,
      CombinMode: 'NONE',
      StreamType: streamType,
      TransMode: 'TCP',
    },
  }),
});

export const createLiveOpener = recorder => {
  // Devices call the sub stream Extra1; the vendor's old document says Extra.
  let subStreamName = null;

  return async (request, sink) => {
    const open = streamType =>
      openStream(
        recorder,
        livePlan(request.channel, streamType),
        request,
        sink,
      );
    const openSub = async name => {
      const source = await open(name);
      subStreamName = name;
      return source;
    };
    if (request.stream === 'main') {
      return open('Main');
    }
    try {
      return await openSub(subStreamName ?? 'Extra1');
    } catch (error) {
      if (subStreamName || error.details?.ret !== ILLEGAL_REQUEST) {
        throw error;
      }
      return openSub('Extra');
    }
  };
};
