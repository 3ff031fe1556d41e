// Has the web view's frame player draw one feed at `frame`. It renders nothing itself.
import {useEffect} from 'react';
import {useFramePlayer} from './useFramePlayer';

/** `onGiveUp(reason)` is for the failures that another player may not share. */
export const PagePlayer = ({page, frame, onGiveUp, ...props}) => {
  const player = useFramePlayer(page.play, {
    ...props,
    onFailure(reason, hasPicture) {
      if (reason !== 'stalled' || !hasPicture) {
        onGiveUp(reason);
      } else if (!props.paused) {
        props.onFailure(reason);
      }
    },
  });
  useEffect(() => player.current.place(frame), [player, frame]);
  return null;
};
