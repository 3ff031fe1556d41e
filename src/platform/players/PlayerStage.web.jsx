// In a browser each tile has its own canvas, and the players share only their line.
import {useEffect} from 'react';
import {ignore} from '../../core/waiting';
import {warmUp} from '../../player/framePlayer';

export const PlayerStage = ({findPage, children}) => {
  useEffect(() => {
    // It only saves time: each feed names the page too.
    const warming = findPage?.().then(warmUp, ignore);
    return () => {
      warming?.then(coolDown => coolDown?.());
    };
  }, [findPage]);
  return children;
};
