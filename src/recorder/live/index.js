// Live view for one client: what its tiles share, and the way to start one.
import {createLiveOpener} from './liveOpener.js';
import {startLiveStream} from './liveStream.js';
import {createSlowLink} from './slowLink.js';
import {createStillTurns} from './stillTurns.js';

export const createLive = services => {
  const {timers} = services;
  const shared = {
    ...services,
    link: createSlowLink(timers),
    openLive: createLiveOpener(timers),
    stillTurns: createStillTurns(timers),
  };
  return request => startLiveStream(shared, request);
};
