// Reolink's own protocol, on port 9000, which is open when all else is switched off.
import {asList} from '../../../net/xml.js';
import {factsOf, findCamera, sirenAt, sirenIds} from '../cameras.js';
import {ptzMove, readPresets} from '../ptz.js';
import {createEventSearch} from './events.js';
import {createIdentity} from './identity.js';
import {createLive} from './live.js';
import {MESSAGE} from './messages.js';
import {createPlayback} from './playback.js';
import {createRecordings} from './recordings.js';
import {createSession} from './session.js';
import {createSirens} from './sirens.js';

// Footage comes as fast as the disk gives it. Where that is too slow, the client steps.
const PLAYBACK = {speeds: [1, 2, 4, 8], reverseSpeeds: [], crossesFiles: false};

export const createBaichuanDriver = context => {
  const {timers} = context;
  const session = createSession(context);
  const identity = createIdentity(session, timers);
  const cameraOf = channel => findCamera(identity, channel);
  const link = {session, timers, identity, cameraOf};
  const recordings = createRecordings(link);
  const sirens = createSirens(link);

  const describe = async ({signal} = {}) => {
    await identity.learn(signal);
    return factsOf(identity, true);
  };

  const callMotor = (id, channel, bodyFor, signal) => {
    const channelId = cameraOf(channel).motorId;
    return session.call({id, channelId, body: bodyFor?.(channelId)}, signal);
  };

  return {
    ...createLive(link),
    ...recordings,
    playback: PLAYBACK,
    sirens,
    recognise: session.recognise,
    /** Beside the web port, both must place footage by one clock. */
    shareClock: clock => {
      identity.clock = clock;
    },
    connect: describe,
    describe,
    eventPeriods: createEventSearch(link),
    openPlayback: createPlayback(link, recordings.segments),

    async ptz(move) {
      const {op: command, speed} = ptzMove(
        move,
        cameraOf(move.channel).ability,
      );
      await callMotor(MESSAGE.move, move.channel, channelId => ({
        PtzControl: {channelId, command, speed},
      }));
    },

    async presets({channel, signal}) {
      const reply = await callMotor(MESSAGE.presets, channel, null, signal);
      const presets = asList(reply.PtzPreset?.presetList?.preset);
      return readPresets(
        presets.filter(({name, enable}) => (enable ? enable === '1' : name)),
      );
    },

    async goToPreset({channel, id}) {
      await callMotor(MESSAGE.goToPreset, channel, channelId => ({
        PtzPreset: {channelId, presetList: {preset: {id, command: 'toPos'}}},
      }));
    },

    readAlarms: () => sirens.read(sirenIds(identity)),
    setAlarm: async (index, on) => sirens.set(sirenAt(identity, index), on),
    close: session.close,
  };
};
