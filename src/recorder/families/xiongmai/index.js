// Xiongmai (XMEye) recorders and cameras, over DVRIP.
import {createAlarms} from './alarms.js';
import {askIfSupported, identify, readCameraPtz} from './identity.js';
import {createLiveOpener} from './live.js';
import {MESSAGE} from './packets.js';
import {SPEEDS, createPlaybackOpener} from './playback.js';
import {createPtz} from './ptz.js';
import {searchDays, searchSegments} from './recordings.js';
import {createSession} from './session.js';
import {takeStill} from './still.js';

export const createXiongmaiDriver = context => {
  const session = createSession(context);
  const recorder = {dial: context.dial, session};
  const alarms = createAlarms(session);
  const openPlayback = createPlaybackOpener(recorder);
  let facts = null;

  return {
    searchesOneDay: true,
    playback: {speeds: SPEEDS, reverseSpeeds: [], crossesFiles: false},

    async connect({signal} = {}) {
      facts = await identify(session, context.now, signal);
      return facts;
    },

    async describe({signal} = {}) {
      if (facts.channels.every(({ptz}) => ptz)) {
        return {};
      }
      const ptz = readCameraPtz(
        await askIfSupported(
          session,
          MESSAGE.abilities,
          'SystemFunction',
          signal,
        ),
      );
      return {channels: facts.channels.map(channel => ({...channel, ptz}))};
    },

    openLive: createLiveOpener(recorder),
    still: wish => takeStill(session, wish),
    days: search => searchDays(session, search),
    segments: search => searchSegments(session, facts.clock.zone, search),
    openPlayback: (wish, sink) => openPlayback(facts.clock.zone, wish, sink),
    ptz: createPtz(session),
    readAlarms: () => alarms.read(facts.alarmOutputCount),
    setAlarm: alarms.set,
    close: session.close,
  };
};
