// Switches an alarm output. `Mode` is a stored setting, and "off" there would
// disable the owner's own alarm rules. So switching off goes back to the mode that the owner had.

const ALARM_MODES = {automatic: '0', on: '1'};

export const createAlarmSwitch = (cgi, config) => {
  const restingModes = new Map();

  return async (index, on) => {
    const key = `AlarmOut[${index}].Mode`;
    const mode = (await config('AlarmOut')).get(`table.${key}`);
    if (mode !== ALARM_MODES.on) {
      restingModes.set(index, mode);
    }
    const wanted = on
      ? ALARM_MODES.on
      : (restingModes.get(index) ?? ALARM_MODES.automatic);
    await cgi(
      'configManager',
      {action: 'setConfig', [key]: wanted},
      {mayBeForbidden: true},
    );
  };
};
