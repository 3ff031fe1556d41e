// Sends each camera the latest of its PTZ commands, and sees that every move is
// followed by a stop that the recorder has confirmed.
import {isOffline} from '../core/failures.js';
import {keepTrying} from '../core/retry.js';
import {cancelled, ignore, unlessAborted} from '../core/waiting.js';
import {noAnswer} from '../net/messages.js';

const STOP = {pan: 0, tilt: 0, zoom: 0};
// The briefest tap still moves the camera, unless it had to wait for a login.
const TAP_MS = 200;
// A move whose answer is lost is still turning the camera.
const MOVE_ANSWER_MS = 1000;
const STOP_ANSWER_MS = 3000;
const STOP_RETRY_MS = 400;
const STOPS_TURNED_DOWN = 20;

const createCamera = ({session, timers}, channel) => {
  const unanswered = new Set();
  let newest = new AbortController();
  let lastMove = null;
  let stopped = Promise.resolve();
  let moveCount = 0;
  let stoppedCount = 0;

  const send = async (direction, isOutOfDate) => {
    await session.connection();
    if (isOutOfDate()) {
      throw cancelled();
    }
    await session.call('ptz', {channel, ...STOP, ...direction});
  };

  /** The sender hears of a failure; this is only for those who wait their turn. */
  const awaitAnswer = sent => {
    const answer = sent.catch(ignore).then(() => unanswered.delete(answer));
    unanswered.add(answer);
    return answer;
  };

  const sendMove = async (signal, direction) => {
    if (unanswered.size > 0) {
      await unlessAborted(Promise.all(unanswered), signal);
    }
    const dueBy = timers.steadyNow() + TAP_MS;
    const isOutOfDate = () => signal.aborted && timers.steadyNow() > dueBy;
    const sent = send(direction, isOutOfDate);
    moveCount += 1;
    lastMove = awaitAnswer(sent);
    await sent;
  };

  const sendStop = async signal => {
    while (stoppedCount < moveCount) {
      const count = moveCount;
      const isOvertaking = unanswered.has(lastMove);
      const sent = send(STOP, () => signal.aborted).then(() => {
        stoppedCount = Math.max(stoppedCount, isOvertaking ? 0 : count);
      });
      const answered = timers.withDeadline(sent, STOP_ANSWER_MS, noAnswer);
      awaitAnswer(answered);
      await answered;
      // A stop that may have arrived before its move is sent again after it.
      await unlessAborted(lastMove, signal);
    }
  };

  const keepStopping = async (signal, tell) => {
    let turnedDown = 0;
    const onFailure = error => {
      tell(error);
      if (!isOffline(error) && ++turnedDown >= STOPS_TURNED_DOWN) {
        throw error;
      }
    };
    await timers.settledWithin(Promise.all(unanswered), MOVE_ANSWER_MS);
    await keepTrying(
      {timers, signal, onFailure, longestDelayMs: STOP_RETRY_MS},
      () => sendStop(signal),
    );
  };

  /** A command that a newer one replaces has not failed. */
  const replaceWith = async command => {
    newest.abort();
    newest = new AbortController();
    const {signal} = newest;
    await command(signal).catch(error => {
      if (!signal.aborted || error.code !== 'cancelled') {
        throw error;
      }
    });
  };

  return {
    move: direction => replaceWith(signal => sendMove(signal, direction)),

    /** Rejects at its first failure, and goes on trying. */
    stop: () =>
      new Promise((resolve, reject) => {
        const stopping = replaceWith(signal => keepStopping(signal, reject));
        stopped = stopping.then(resolve, reject);
      }),

    whenStopped: () => stopped,
    close: () => newest.abort(),
  };
};

export const createPtzQueue = services => {
  const cameras = new Map();

  const cameraOf = channel => {
    if (!cameras.has(channel)) {
      cameras.set(channel, createCamera(services, channel));
    }
    return cameras.get(channel);
  };

  return {
    send: (channel, move) =>
      move === 'stop' ? cameraOf(channel).stop() : cameraOf(channel).move(move),

    /** Resolves once every camera is still, or cannot be stopped. */
    stopAll: () =>
      Promise.all(
        [...cameras.values()].map(({stop, whenStopped}) =>
          stop().catch(whenStopped),
        ),
      ),

    close: () => cameras.forEach(camera => camera.close()),
  };
};
