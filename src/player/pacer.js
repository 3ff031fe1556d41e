// Keeps frames until they are due, and hands them to the decoder. They wait
// undecoded, since a decoder has few pictures to lend.

const LONGEST_SWAP_MS = 1000;
// Of frames this far behind the newest that is due, only a few are drawn.
const HURRY_BEHIND_MS = 200;
const HURRIED_DRAW_MS = 100;
// From this far behind, decoding goes on at the latest key frame that is due.
const SKIP_BEHIND_MS = 1000;

/** `decoder` is `{decode(frame), isBusy()}`; call `release` when it has room again. */
export const createPacer = ({timers, clock, decoder}) => {
  const queue = [];
  let cancelWait = null;
  let drawnAt = -Infinity;

  // A decoder gives a picture for each frame, in the order of their times. So with
  // B-frames the turns are sorted, and the frames stay in the order they came.
  const sortLastTurn = () => {
    for (let at = queue.length - 1; at > 0; at--) {
      const [before, after] = [queue[at - 1], queue[at]];
      const aheadMs = before.turnMs - after.turnMs;
      if (before.frame.isHidden || aheadMs <= 0 || aheadMs > LONGEST_SWAP_MS) {
        return;
      }
      [before.turnMs, after.turnMs] = [after.turnMs, before.turnMs];
    }
  };

  const dueAt = ({frame, turnMs, cameAt}) =>
    frame.isHidden ? cameAt : Math.max(cameAt, clock.dueAt(turnMs, cameAt));

  const decodeDue = (due, now) => {
    const behindMs = ({turnMs}) => due.at(-1).turnMs - turnMs;
    const isFarBehind = due.length > 0 && behindMs(due[0]) > SKIP_BEHIND_MS;
    const start = isFarBehind ? due.findLastIndex(({frame}) => frame.key) : 0;
    let left = due.length - queue.splice(0, start).length;
    for (; left > 0 && !decoder.isBusy(); left--) {
      const item = queue.shift();
      const isHurried =
        behindMs(item) > HURRY_BEHIND_MS && now - drawnAt < HURRIED_DRAW_MS;
      const isHidden = item.frame.isHidden || isHurried;
      drawnAt = isHidden ? drawnAt : now;
      decoder.decode({...item.frame, isHidden, dueAt: dueAt(item)});
    }
  };

  const release = () => {
    cancelWait?.();
    const now = timers.steadyNow();
    const next = queue.findIndex(item => dueAt(item) > now);
    cancelWait =
      next < 0
        ? null
        : timers.after(Math.ceil(dueAt(queue[next]) - now), release);
    decodeDue(queue.slice(0, next < 0 ? queue.length : next), now);
  };

  return {
    release,
    add(frame) {
      queue.push({frame, turnMs: frame.timeMs, cameAt: timers.steadyNow()});
      if (!frame.isHidden) {
        clock.frameArrived(frame.timeMs);
        sortLastTurn();
      }
      release();
    },
    stop() {
      cancelWait?.();
      queue.length = 0;
    },
  };
};
