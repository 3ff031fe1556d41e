// Alarm outputs. Their mode is a stored setting, so switching one off hands it
// back to the owner's own alarm rules instead of forcing it off.
import pLimit from 'p-limit';
import {RecorderError} from '../../core/RecorderError.js';
import {MESSAGE} from './packets.js';

const CONFIG = 'Alarm.AlarmOut';
const FORCED_ON = {AlarmOutType: 'MANUAL', AlarmOutStatus: 'OPEN'};
const AUTOMATIC = {AlarmOutType: 'AUTO', AlarmOutStatus: 'OPEN'};

const isForcedOn = output =>
  output?.AlarmOutType === FORCED_ON.AlarmOutType &&
  output.AlarmOutStatus === FORCED_ON.AlarmOutStatus;

/** `WorkState` may not follow a manual switch, so the setting counts too. */
export const readAlarmStates = (count, outputs, workState) => {
  const mask = Number(workState?.AlarmState?.AlarmOut);
  return Array.from({length: count}, (_, index) => {
    if (isForcedOn(outputs?.[index])) {
      return true;
    }
    return Number.isNaN(mask) ? null : ((mask >>> index) & 1) === 1;
  });
};

export const createAlarms = session => {
  const inTurn = pLimit(1);
  const ownersSettings = new Map();
  const readOutputs = () => session.ask({id: MESSAGE.readConfig, name: CONFIG});

  const unlessRefused = error => {
    if (!error.details?.ret) {
      throw error;
    }
  };

  const read = async count => {
    if (count === 0) {
      return [];
    }
    const outputs = await readOutputs().catch(unlessRefused);
    const workState = await session
      .ask({id: MESSAGE.systemInfo, name: 'WorkState'})
      .catch(unlessRefused);
    return readAlarmStates(count, outputs, workState);
  };

  const set = async (index, on) => {
    const outputs = await readOutputs();
    if (!Array.isArray(outputs) || !outputs[index]) {
      throw new RecorderError('unsupported', 'There is no such alarm output.');
    }
    if (isForcedOn(outputs[index]) === on) {
      return;
    }
    if (on) {
      ownersSettings.set(index, outputs[index]);
    }
    const setting = on ? FORCED_ON : (ownersSettings.get(index) ?? AUTOMATIC);
    await session.request({
      id: MESSAGE.writeConfig,
      name: CONFIG,
      value: outputs.map((output, at) =>
        at === index ? {...output, ...setting} : output,
      ),
    });
  };

  // The whole list is written back, so two switches must not interleave.
  return {read, set: (index, on) => inTurn(set, index, on)};
};
