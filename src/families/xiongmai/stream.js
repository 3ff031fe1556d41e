// A media stream in the vendor's form: a second socket claims it with the
// control socket's session, so a grid of tiles costs one login.
import {RecorderError} from '../../core/RecorderError.js';
import {ignore} from '../../core/waiting.js';
import {createPushedSource} from '../shared/pushedSource.js';
import {createConnection} from './connection.js';
import {createMediaReader} from './media.js';
import {END_OF_FILE_ID} from './packets.js';
import {SESSION_LOST} from './results.js';

const CLAIM_TIMEOUT_MS = 5000;
const CONTROL_PATIENCE_MS = 800;
const OWN_CAUSES = ['forbidden', 'noSignal', 'noRecording', 'cancelled'];

// No number is documented for "too many". A recorder that has just taken our
// login and now turns a stream away, without naming a cause, is full.
const asRefusal = error => {
  const {ret, reason} = error.details ?? {};
  const isFull = ret
    ? !OWN_CAUSES.includes(error.code) && !SESSION_LOST.includes(ret)
    : reason === 'closed' || reason === 'refused';
  return isFull
    ? new RecorderError('busy', 'The recorder has no stream free.', {ret})
    : error;
};

const endsFile = ({id, endsMedia, length}) =>
  id === END_OF_FILE_ID || endsMedia || length === 0;

/**
 * `plan` is `{name, claimId, controlId, value(action, options), isPlayback,
 * placeKey(stamp, control)}`, where `control(action, options)` steers the stream.
 */
export const openStream = async (
  {dial, timers, session},
  plan,
  request,
  sink,
) => {
  const link = await session.current();
  let socket = null;
  let connection = null;
  let started = false;
  let closed = false;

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
      closed = true;
      // Without a Start of ours, a Stop would end another stream of this channel.
      const stopped = started ? control('Stop').catch(ignore) : null;
      connection?.close();
      return stopped;
    },
  });

  const readMedia = createMediaReader(
    {
      isPlayback: plan.isPlayback,
      placeKey: stamp => plan.placeKey(stamp, control),
    },
    output,
  );

  const onMedia = packet => {
    if (packet.id !== END_OF_FILE_ID) {
      readMedia(packet.payload);
    }
    if (plan.isPlayback && endsFile(packet)) {
      output.end();
    }
  };

  const start = async () => {
    socket = await dial('control', {signal: request.signal});
    if (closed) {
      socket.destroy();
      return;
    }
    connection = createConnection(socket, {
      timers,
      onMedia,
      onClose: error => started && output.end(error),
    });
    const claim = link.message(plan.claimId, plan.name, plan.value('Claim'));
    link.read(await connection.request(claim, {timeoutMs: CLAIM_TIMEOUT_MS}));
    if (!closed) {
      started = true;
      await control('Start');
    }
  };

  start().catch(error => output.end(link.isOpen() ? asRefusal(error) : error));
  return output.opened;
};
