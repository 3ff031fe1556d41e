// Xiongmai (XMEye) recorders and cameras, over DVRIP.
import {createAlarms} from './alarms.js';
import {createIdentity} from './identity.js';
import {createLiveOpener} from './live.js';
import {SPEEDS, createPlaybackOpener} from './playback.js';
import {createPtz} from './ptz.js';
import {searchDays, searchSegments} from './recordings.js';
import {createSession} from './session.js';
import {takeStill} from './still.js';

export const createXiongmaiDriver = context => {
  const session = createSession(context);
  const recorder = {dial: context.dial, timers: context.timers, session};
  const identity = createIdentity(session, context);
  const alarms = createAlarms(session);
  const openPlayback = createPlaybackOpener(recorder);
  let facts = null;

  return {
    searchesOneDay: true,
    playback: {speeds: SPEEDS, reverseSpeeds: [], crossesFiles: false},

    async connect(options) {
      facts = await identity.connect(options);
      return facts;
    },
    describe: identity.describe,

    openLive: createLiveOpener(recorder),
    still: request => takeStill(session, request),
    days: search => searchDays(session, search),
    segments: search => searchSegments(session, facts.clock.zone, search),
    openPlayback: (request, sink) =>
      openPlayback(facts.clock.zone, request, sink),
    ptz: createPtz(session),
    readAlarms: () => alarms.read(facts.alarmOutputCount),
    setAlarm: alarms.set,
    close: session.close,
  };
};
