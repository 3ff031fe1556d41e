// The number by which a stream, a still or another call names a camera. Each kind
// can count in its own way: a Lorex LHV2008 counts stills from 0 and streams from 1.
import {isDeclined} from '../../core/failures.js';
import {cancelled} from '../../core/waiting.js';
import {ifKnownSoon} from '../shared/facts.js';
import {createFallback, isTurnedAway} from '../shared/fallback.js';
import {onceEach} from '../shared/onceEach.js';

// A number that does not exist is refused at once. It is a dead camera that stalls.
const PROBE_WAIT_MS = 3000;

const namesNoCamera = error =>
  isTurnedAway(error) && !/ 50[0234]$/.test(error.details.got);

/**
 * Whether `sample(number)` takes the number before the first camera's, and refuses
 * the last's. The former alone proves nothing: some firmware takes 0 for 1. Nor does
 * the refusal of a camera that is offline, unless such counting `isExpected`.
 */
export const countsFromZero = async (device, sample, isExpected) => {
  const numbers = device.channels().map(({number}) => number);
  const last = Math.max(...numbers);
  const refusalOf = number =>
    sample(number).then(
      () => null,
      error =>
        isTurnedAway(error) || isDeclined(error)
          ? error
          : Promise.reject(error),
    );
  if (await refusalOf(numbers[0] - 1)) {
    return false;
  }
  const refusal = await refusalOf(last);
  return (
    refusal !== null &&
    namesNoCamera(refusal) &&
    (isExpected || !(await device.hasLostVideo(last)))
  );
};

/** Each of these gives `withNumber(channel, call)`. `sample(number)` is a harmless call of the `kind`. */
export const createCallNumbers = ({memory, timers}, {device, numbering}) => {
  const fromZero = (memory.countsFromZero ??= {});

  /** With one camera, no number can lead to the wrong one. */
  const unlessAlone = withNumber => {
    const withFirst = createFallback([1, 0]);
    return (channel, call) =>
      device.channels().length === 1
        ? withFirst(first => call(channel - 1 + first))
        : withNumber(channel, call);
  };

  const createProbe = (kind, sample) => {
    const probe = onceEach(async () => {
      fromZero[kind] ??= await countsFromZero(
        device,
        sample,
        numbering.isFromZero(),
      );
      return fromZero[kind];
    });
    return () => ifKnownSoon(timers, probe(), PROBE_WAIT_MS);
  };

  const counting = isFromZero =>
    unlessAlone(async (channel, call) =>
      call((await isFromZero()) ? channel - 1 : channel),
    );

  return {
    probed: (kind, sample) => counting(createProbe(kind, sample)),

    /** For calls that are known to count from 0 only where searches do. */
    likeSearches: (kind, sample) => {
      const probe = createProbe(kind, sample);
      return counting(() => numbering.isFromZero() && probe());
    },

    /**
     * The probe goes beside the stream's handshake, and so costs no round trip.
     * `open(number, {beforePlay, notices})` starts no video until the former resolves.
     */
    forStreams: (kind, sample) => {
      const probe = createProbe(kind, sample);
      const openFromZero = (channel, open) =>
        open(channel - 1, {
          notices: numbering.isFromZero() ? [] : ['cameraAssumed'],
        });

      return unlessAlone(async (channel, open) => {
        if (fromZero[kind]) {
          return openFromZero(channel, open);
        }
        const beforePlay = async () =>
          (await probing) && Promise.reject(cancelled());
        const opening = open(channel, {beforePlay});
        // Whatever fails the probe for good fails the stream too.
        const probing = probe().catch(() => null);
        return opening.catch(async error =>
          (await probing) ? openFromZero(channel, open) : Promise.reject(error),
        );
      });
    },
  };
};
