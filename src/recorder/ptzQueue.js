// Sends PTZ commands one at a time: a stop that overtook its move would leave
// the camera turning.
import {ignore} from '../net/waiting.js';

const STOP = {pan: 0, tilt: 0, zoom: 0};

export const createPtzQueue = session => {
  const moving = new Set();
  let last = Promise.resolve();

  const send = (channel, move) => {
    const isStop = move === 'stop';
    const command = () =>
      session.call('ptz', {channel, ...STOP, ...(isStop ? {} : move)});
    moving[isStop ? 'delete' : 'add'](channel);
    const sent = last.then(() =>
      isStop ? command().catch(command) : command(),
    );
    last = sent.catch(ignore);
    return sent;
  };

  const stopAll = () => {
    [...moving].forEach(channel => send(channel, 'stop').catch(ignore));
    return last;
  };

  return {send, stopAll};
};
