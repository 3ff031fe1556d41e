// A media stream in the vendor's form: a second socket claims it with the
// control socket's session, so a grid of tiles costs one login.
import {RecorderError} from '../../core/RecorderError.js';
import {REPLY_TIMEOUT_MS} from '../../core/limits.js';
import {ignore} from '../../core/waiting.js';
import {createPushedSource} from '../shared/pushedSource.js';
import {createConnection} from './connection.js';
import {createMediaReader} from './media.js';
import {END_OF_FILE_ID, MEDIA_IDS, parsePayload} from './packets.js';
import {namesNoCause} from './results.js';

const CONTROL_PATIENCE_MS = 800;
const UNUSUAL_SILENCE_MS = 3000;

/**
 * @typedef {object} StreamPlan What differs between live view and playback.
 * @property {string} name
 * @property {number} claimId
 * @property {number} controlId
 * @property {boolean} isPlayback
 * @property {(action: string, options?: object) => object} value A request's body.
 * @property {Function} placeKey See `createMediaReader`, as for `onRateMeasured`.
 * @property {Function} [onRateMeasured]
 * @property {(link: object) => Promise} explainSilence For a stream that was agreed
 *   to and sends nothing: rejects if it finds the cause.
 */

// No number is documented for "too many". A recorder that turns a stream away
// without naming a cause is full, if it still knows our login.
const explainRefusal = async (error, link) => {
  const {reason, ...details} = error.details ?? {};
  const mayBeFull =
    namesNoCause(error) || reason === 'closed' || reason === 'refused';
  if (!mayBeFull) {
    return error;
  }
  await link.keepAlive();
  return new RecorderError('busy', 'The recorder has no stream free.', details);
};

/**
 * Gives `{opened, control(action, options), fail(error)}`, the first being the Source's promise.
 * @param {StreamPlan} plan
 */
export const openStream = ({dial, timers, session}, plan, request, sink) => {
  let link, socket, connection, stopSilenceTimer;
  let isStarted = false;
  let isClosed = false;
  let isSilent = true;

  const control = (action, options) =>
    link.command({
      id: plan.controlId,
      name: plan.name,
      value: plan.value(action, options),
      patienceMs: CONTROL_PATIENCE_MS,
    });

  const output = createPushedSource(timers, request, sink, {
    pause: () => socket.pause(),
    resume: () => socket.resume(),
    close() {
      isClosed = true;
      stopSilenceTimer?.();
      // Without a Start of ours, a Stop would end another stream of this channel.
      // One that fails is made good by the closing socket.
      const stopped = isStarted ? control('Stop').catch(ignore) : null;
      connection?.close();
      return stopped;
    },
  });
  const readMedia = createMediaReader(plan, output);

  const onMedia = ({payload, endsMedia, length}) => {
    isSilent = false;
    readMedia(payload);
    // On a slow link one key frame takes many seconds. Any audio is known only after it.
    if (!request.audio) {
      output.heardVideo();
    }
    if (plan.isPlayback && (endsMedia || length === 0)) {
      output.end();
    }
  };

  const onUnasked = packet => {
    if (MEDIA_IDS.includes(packet.id)) {
      onMedia(packet);
      return;
    }
    // A file that cannot be read to its end is reported here.
    if (parsePayload(packet.payload)?.Ret) {
      link.read(packet.payload, plan.name);
    }
    if (plan.isPlayback && packet.id === END_OF_FILE_ID) {
      output.end();
    }
  };

  const start = async () => {
    socket = await dial('control', {signal: request.signal});
    if (isClosed) {
      socket.destroy();
      return;
    }
    connection = createConnection(socket, {
      timers,
      onUnasked,
      onClose: error => isStarted && output.end(error),
    });
    const claim = link.message(plan.claimId, plan.name, plan.value('Claim'));
    link.read(
      await connection.requestOrClose(claim, REPLY_TIMEOUT_MS),
      plan.name,
    );
    if (!isClosed) {
      isStarted = true;
      stopSilenceTimer = timers.after(UNUSUAL_SILENCE_MS, () => {
        if (isSilent) {
          plan
            .explainSilence(link)
            .catch(error => isSilent && output.end(error));
        }
      });
      await control('Start');
    }
  };

  session
    .current()
    .then(current => {
      link = current;
      return start().catch(async error => {
        throw await explainRefusal(error, link);
      });
    })
    .catch(output.end);
  return {opened: output.opened, control, fail: output.end};
};
