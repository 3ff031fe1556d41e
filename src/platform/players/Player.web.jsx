// One feed in a browser: the frame player, on a canvas of the tile's own.
import {useEffect, useRef} from 'react';
import {playFeed} from '../../player/framePlayer';
import {notePlayer} from './playerLog';
import {useFramePlayer} from './useFramePlayer';

const CanvasPlayer = ({frame: {width, height}, zoom = 1, ...props}) => {
  const canvas = useRef(null);
  const note = outcome => notePlayer('framePlayer', props.feed, {outcome});
  const play = (feed, events) => playFeed(canvas.current, feed, events);
  const player = useFramePlayer(play, {
    ...props,
    onPicture() {
      note('played');
      props.onPicture?.();
    },
    onFailure(reason, hasPicture) {
      // A paused picture needs nothing more of its feed.
      if (!(props.paused && hasPicture && reason === 'stalled')) {
        note(reason);
        props.onFailure(reason);
      }
    },
  });

  useEffect(
    () => player.current.resize(width * zoom, height * zoom),
    [player, width, height, zoom],
  );
  return <canvas ref={canvas} style={canvasStyle} />;
};

export const Player = props => <CanvasPlayer key={props.feed.url} {...props} />;

const canvasStyle = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
};
