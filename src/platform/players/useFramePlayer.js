// Keeps a frame player open for as long as its component lives, which is for one feed.
import {useEffect, useEffectEvent, useImperativeHandle, useRef} from 'react';

/** `play(feed, events)` gives the player. `onFailure` also learns whether it had a picture. */
export const useFramePlayer = (play, {ref, feed, muted = true, ...reports}) => {
  const player = useRef(null);
  const open = useEffectEvent(events => play(feed, events));
  const report = useEffectEvent((name, ...args) => reports[name]?.(...args));

  useEffect(() => {
    let hasPicture = false;
    player.current = open({
      onPicture() {
        hasPicture = true;
        report('onPicture');
      },
      onPosition: position => report('onPosition', position),
      onFailure: reason => report('onFailure', reason, hasPicture),
    });
    return player.current.close;
  }, []);

  useEffect(() => player.current.setMuted(muted), [muted]);
  useImperativeHandle(ref, () => ({
    takePicture: () => player.current.takePicture(),
  }));
  return player;
};
