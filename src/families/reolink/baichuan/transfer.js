// One stream of frames, live or recorded, on a connection of its own.
import {
  cancelled,
  throwIfAborted,
  unlessAborted,
} from '../../../core/waiting.js';
import {createMediaReader, isEncryptedSound} from './media.js';
import {MESSAGE, failureOf, isSuccess} from './messages.js';

// The answer waits behind any video that is already on its way.
const STOP_MS = 500;
// A recorder's playback comes in bursts, and between them waits to hear from the client.
const NUDGE_MS = 1000;

const STREAMS = [
  {main: ['mainStream', 0], sub: ['subStream', 1]},
  {main: ['externStream', 4], sub: ['mobileStream', 2]},
];

/** A camera's stream as Baichuan names and numbers it. */
export const streamOf = ({lens}, stream) => {
  const [streamType, streamNumber] = STREAMS[lens][stream];
  return {streamType, streamNumber};
};

const isFailure = ({status}) => status >= 400 && status < 600;

/**
 * Sends the plan's requests: `seek` if there is one, `start`, and `stop` on closing.
 * The plan also says whether `audio` is wanted, and whether the stream `isRecorded`.
 * `listener` is the media reader's, with `end(error?)`. Gives `{pause, resume, close}`.
 */
export const startTransfer = ({session, timers}, plan, listener) => {
  const closing = new AbortController();
  const {signal} = closing;
  let connection = null;
  let state = 'waiting';
  let isQuiet = false;
  let isPaused = false;
  let stops = [];

  const whileOpen =
    name =>
    (...args) =>
      signal.aborted || listener[name](...args);
  const end = error => {
    stops.forEach(stop => stop());
    whileOpen('end')(error);
  };
  const read = createMediaReader({
    video: whileOpen('video'),
    audio: whileOpen('audio'),
    heardVideo: whileOpen('heardVideo'),
  });

  const onAnswer = reply => {
    const hasVideo = !reply.isEmpty && !reply.isDocument();
    state = hasVideo || isSuccess(reply) ? 'flowing' : 'refused';
    if (hasVideo) {
      read(reply.bytes());
    } else if (state === 'refused') {
      end(failureOf(reply));
    }
  };

  const onReply = reply => {
    isQuiet = false;
    if (state === 'asked') {
      onAnswer(reply);
    } else if (isFailure(reply) && (reply.isEmpty || reply.isDocument())) {
      end(failureOf(reply));
    } else if (reply.isEmpty && plan.isRecorded && isSuccess(reply)) {
      end();
    } else if (plan.audio || !isEncryptedSound(reply)) {
      read(reply.bytes());
    }
  };

  const nudge = () => {
    if (plan.isRecorded && isQuiet && !isPaused) {
      connection.post({id: MESSAGE.heartbeat});
    }
    isQuiet = true;
  };

  const begin = async () => {
    connection = await session.borrow(signal);
    // If the seek is refused the file plays from its start, under its true times.
    await (plan.seek && unlessAborted(connection.ask(plan.seek), signal));
    throwIfAborted(signal);
    stops = [
      connection.exchange(plan.start, {reply: onReply, end}),
      timers.every(NUDGE_MS, nudge),
    ];
    state = 'asked';
  };
  const begun = begin().catch(end);

  const release = async () => {
    closing.abort();
    await begun;
    stops.forEach(stop => stop());
    if (!connection?.isOpen()) {
      return;
    }
    connection.resume();
    const stopping =
      (state === 'asked' || state === 'flowing') && connection.call(plan.stop);
    // Hanging up frees the recorder's slot too.
    await timers
      .withDeadline(Promise.resolve(stopping), STOP_MS, cancelled)
      .then(
        () => session.giveBack(connection),
        () => connection.destroy(),
      );
  };

  const setPaused = wanted => {
    isPaused = wanted;
    if (!signal.aborted) {
      connection?.[wanted ? 'pause' : 'resume']();
    }
  };

  let released = null;
  return {
    pause: () => setPaused(true),
    resume: () => setPaused(false),
    close: () => (released ??= release()),
  };
};
