// Live view.
import {RecorderError} from '../../core/RecorderError.js';
import {fixedZone, fromLocalTime} from '../../core/zone.js';
import {orUnknown} from '../shared/facts.js';
import {MESSAGE} from './packets.js';
import {ILLEGAL_REQUEST} from './results.js';
import {openStream} from './stream.js';

// Live stamps only pace the frames, so their zone does not matter.
const ANY_ZONE = fixedZone(0);
const ENCODERS = {id: MESSAGE.readConfig, name: 'Simplify.Encode'};

const noSubStream = details =>
  new RecorderError('unsupported', 'This channel has no sub stream.', details);

export const createLiveOpener = recorder => {
  // Devices call the sub stream Extra1; the vendor's old document says Extra.
  let subStreamNames = ['Extra1', 'Extra'];

  const explainSilence = async ({channel, stream, signal}) => {
    const encoders =
      stream === 'sub' &&
      (await recorder.session.askSetting(ENCODERS, signal).catch(orUnknown));
    if (encoders?.[channel - 1]?.ExtraFormat?.VideoEnable === false) {
      throw noSubStream({asked: ENCODERS.name, got: 'VideoEnable false'});
    }
  };

  const open = (streamType, request, sink) => {
    const plan = {
      name: 'OPMonitor',
      claimId: MESSAGE.liveClaim,
      controlId: MESSAGE.live,
      isPlayback: false,
      value: action => ({
        Action: action,
        Parameter: {
          Channel: request.channel - 1,
          CombinMode: 'NONE',
          StreamType: streamType,
          TransMode: 'TCP',
        },
      }),
      placeKey: stamp => fromLocalTime(ANY_ZONE, stamp),
      explainSilence: () => explainSilence(request),
    };
    return openStream(recorder, plan, request, sink).opened;
  };

  const openSub = async ([name, ...otherNames], request, sink) => {
    try {
      const source = await open(name, request, sink);
      subStreamNames = [name];
      return source;
    } catch (error) {
      if (error.details?.fault !== ILLEGAL_REQUEST) {
        throw error;
      }
      if (otherNames.length === 0) {
        throw noSubStream(error.details);
      }
      return openSub(otherNames, request, sink);
    }
  };

  return (request, sink) =>
    request.stream === 'main'
      ? open('Main', request, sink)
      : openSub(subStreamNames, request, sink);
};
