// Where an alarm output is switched by a stored mode, "off" there would disable
// the owner's own alarm rules. So switching off goes back to the mode that the owner had.

/** The mode to store for an output whose mode is now `present`. `memory` outlives the driver. */
export const chooseAlarmMode = (
  memory,
  {index, on, present},
  {forcedOn, automatic},
) => {
  memory.alarmModes ??= {};
  if (present !== forcedOn) {
    memory.alarmModes[index] = present;
  }
  return on ? forcedOn : (memory.alarmModes[index] ?? automatic);
};
