// Xiongmai (XMEye) recorders and cameras, over DVRIP.
import {createAlarms} from './alarms.js';
import {createIdentity} from './identity.js';
import {createLiveOpener} from './live.js';
import {SPEEDS, createPlaybackOpener} from './playback.js';
import {createPtz} from './ptz.js';
import {createCalendar, searchSegments} from './recordings.js';
import {createSession} from './session.js';
import {createStills} from './still.js';

export const createXiongmaiDriver = context => {
  const session = createSession(context);
  const recorder = {dial: context.dial, timers: context.timers, session};
  const {connect, describe, facts} = createIdentity(session, context);
  const alarms = createAlarms(session, context.memory);
  const openPlayback = createPlaybackOpener(recorder);

  return {
    searchesOneDay: true,
    playback: {speeds: SPEEDS, reverseSpeeds: [], crossesFiles: false},

    connect,
    describe,
    openLive: createLiveOpener(recorder),
    still: createStills(recorder),
    days: createCalendar(session),
    segments: search => searchSegments(session, facts().clock.zone, search),
    openPlayback: (request, sink) =>
      openPlayback(facts().clock.zone, request, sink),
    ...createPtz(session, context.memory),
    readAlarms: () => alarms.read(facts().alarmOutputCount),
    setAlarm: alarms.set,
    close: session.close,
  };
};
