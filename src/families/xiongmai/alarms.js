// Alarm outputs, whose mode is a stored setting.
import pLimit from 'p-limit';
import {RecorderError} from '../../core/RecorderError.js';
import {chooseAlarmMode} from '../shared/alarmModes.js';
import {orElse, orUnknown} from '../shared/facts.js';
import {MESSAGE} from './packets.js';

const OUTPUTS = {id: MESSAGE.readConfig, name: 'Alarm.AlarmOut'};
const WORK_STATE = {id: MESSAGE.systemInfo, name: 'WorkState'};
const MODES = {forcedOn: 'MANUAL OPEN', automatic: 'AUTO OPEN'};
const SWITCH_PATIENCE_MS = 5000;

const modeOf = output => `${output?.AlarmOutType} ${output?.AlarmOutStatus}`;

/** `WorkState` may not follow a manual switch, so the setting counts too. It is null if unknown. */
export const readAlarmStates = (count, outputs, workState) => {
  const mask = Number(workState?.AlarmState?.AlarmOut);
  const isKnown = !Number.isNaN(mask) && outputs !== null;
  return Array.from({length: count}, (_, index) => {
    const isOn =
      modeOf(outputs?.[index]) === MODES.forcedOn || ((mask >>> index) & 1) > 0;
    return isOn || isKnown ? isOn : null;
  });
};

export const createAlarms = (session, memory) => {
  const inTurn = pLimit(1);

  const read = async count => {
    if (count === 0) {
      return [];
    }
    await session.current();
    const ask = setting =>
      session.askSetting(setting).catch(orElse(undefined)).catch(orUnknown);
    return readAlarmStates(count, await ask(OUTPUTS), await ask(WORK_STATE));
  };

  const set = async (index, on) => {
    const outputs = await session.askSetting(OUTPUTS);
    if (!Array.isArray(outputs) || !outputs[index]) {
      throw new RecorderError('unsupported', 'There is no such alarm output.');
    }
    const present = modeOf(outputs[index]);
    const mode = chooseAlarmMode(memory, {index, on, present}, MODES);
    if (mode === present) {
      return;
    }
    const [AlarmOutType, AlarmOutStatus] = mode.split(' ');
    await session.request({
      id: MESSAGE.writeConfig,
      name: OUTPUTS.name,
      value: outputs.map((output, at) =>
        at === index ? {...output, AlarmOutType, AlarmOutStatus} : output,
      ),
      patienceMs: SWITCH_PATIENCE_MS,
    });
  };

  // The whole list is written back, so two switches must not interleave.
  return {read, set: (index, on) => inTurn(set, index, on)};
};
