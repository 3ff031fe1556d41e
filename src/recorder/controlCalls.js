// RecorderClient's calls that steer cameras and switch alarm outputs.
import {isDeclined} from '../core/failures.js';

/** `inUse` wraps a call that needs the recorder. */
export const createControlCalls = ({session, ptz, inUse}) => {
  const countOutputs = async () =>
    (await session.connection()).facts.require('alarmOutputCount');

  return {
    // Not in use: the stop of a button that is let go in the background must not wake the client.
    ptz: ptz.send,

    presets: inUse(channel =>
      session.call('presets', {channel}).catch(error => {
        if (!isDeclined(error)) {
          throw error;
        }
        return [];
      }),
    ),

    goToPreset: inUse(async (channel, id) => {
      // A stop that came after it would halt the camera on its way.
      await ptz.send(channel, 'stop');
      await session.call('goToPreset', {channel, id});
    }),

    readAlarms: inUse(async () =>
      (await countOutputs()) > 0 ? session.call('readAlarms') : [],
    ),

    setAlarm: inUse(async (index, on) => {
      const count = await countOutputs();
      await session.call('setAlarm', index, on);
      // The switch went through, even if the states cannot be read back.
      return session.call('readAlarms').catch(() => Array(count).fill(null));
    }),
  };
};
