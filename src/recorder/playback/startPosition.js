// Where a playback's clock starts, given what its tiles have. Any start but a key
// frame has to wait for the frames before it, and to decode them.
import {APART_MS} from './movingTile.js';

const NEAR_MS = 1000;

/** @param {'keyFrame' | 'near' | 'exact'} start How close to `asked` it has to be. */
export const startPosition = (members, asked, start) => {
  const least = read => Math.min(...members.map(({reel}) => read(reel.buffer)));
  const keyAt = position =>
    least(buffer => buffer.keyAt(position)?.position ?? Infinity);
  const atHand = Math.min(
    asked,
    least(buffer => buffer.horizon),
  );

  const near = () => {
    const key = keyAt(asked + NEAR_MS);
    return Math.abs(key - asked) <= NEAR_MS
      ? key
      : Math.max(asked - APART_MS, atHand);
  };
  const wanted = {keyFrame: -Infinity, near: near(), exact: asked}[start];
  // A key frame shown alone is the same picture, wherever in its GOP the clock starts.
  const isAnyTime = members.every(({presenter}) => presenter.keyFramesOnly());
  return Math.max(isAnyTime ? Math.min(wanted, atHand) : wanted, keyAt(asked));
};
