// Dahua's alarm outputs, which are switched by a stored mode.
import {chooseAlarmMode} from '../shared/alarmModes.js';
import {orElse, orUnknown} from '../shared/facts.js';
import {readResult} from './replies.js';

const MODES = {automatic: '0', forcedOn: '1'};

export const createAlarms = ({memory}, {cgi, device}) => ({
  readAlarms: async () => {
    const length = await device.alarmOutputCount();
    const mask =
      length > 0 && readResult(await cgi('alarm', {action: 'getOutState'}));
    return Array.from(
      {length},
      (_, index) => Math.floor(mask / 2 ** index) % 2 === 1,
    );
  },

  setAlarm: async (index, on) => {
    const key = `AlarmOut[${index}].Mode`;
    // A siren is silenced even if its mode cannot be read; it is not sounded at the cost of that mode.
    const modes = await cgi('configManager', {
      action: 'getConfig',
      name: 'AlarmOut',
    }).catch(on ? orElse(null) : orUnknown);
    const present = modes?.get(`table.${key}`) ?? MODES.forcedOn;
    const mode = chooseAlarmMode(memory, {index, on, present}, MODES);
    await cgi('configManager', {action: 'setConfig', [key]: mode});
  },
});
