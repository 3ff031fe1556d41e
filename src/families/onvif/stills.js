// JPEG stills. They can have another realm, and on some makes another list of users.
import pLimit from 'p-limit';
import {createHttpClient} from '../../net/http/httpClient.js';
import {expectJpeg} from '../../net/http/httpFailures.js';
import {notPermitted} from '../../net/login/loginGuard.js';
import {RecorderError} from '../../core/RecorderError.js';
import {throwIfAborted, unlessAborted} from '../../core/waiting.js';
import {orInstead} from './faults.js';

const STILLS_AT_ONCE = 2;

const noStills = got =>
  new RecorderError('unsupported', 'The device’s stills cannot be had', {got});

/** Gives `take(tokens, signal)`. The `pool` has connections open already. */
export const createStills = (context, {media, pool}) => {
  const {memory} = context;
  const http = createHttpClient(context, {maxInFlight: STILLS_AT_ONCE, pool});
  // One at a time until the login is known to work here, since each refusal counts against it.
  const inTurn = pLimit(1);

  const download = async ({path, isRtsp}, signal) => {
    throwIfAborted(signal);
    if (isRtsp) {
      throw noStills('the address of a stream');
    }
    if (memory.refusesStills) {
      throw notPermitted();
    }
    const reply = await http.request({path, signal}).catch(error => {
      memory.refusesStills =
        error.code === 'forbidden' && inTurn.concurrency === 1;
      // Stills may want a weaker login than video, or be on another port. Neither may stop the video.
      throw error.code === 'consentNeeded' || error.code === 'wrongType'
        ? noStills(error.message)
        : error;
    });
    const jpeg = expectJpeg(reply);
    inTurn.concurrency = STILLS_AT_ONCE;
    return jpeg;
  };

  const takeOf = (token, signal) =>
    media.withAddress({name: 'GetSnapshotUri', token, signal}, address =>
      download(address, signal),
    );

  /** Many devices take stills for only one of a channel's profiles. */
  const takeEither = ([wanted, other], signal) =>
    takeOf(wanted, signal).catch(
      orInstead(error =>
        other === wanted || error.code === 'forbidden'
          ? Promise.reject(error)
          : takeOf(other, signal),
      ),
    );

  return (tokens, signal) =>
    unlessAborted(inTurn(takeEither, tokens, signal), signal);
};
