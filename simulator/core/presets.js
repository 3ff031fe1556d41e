// The places that a PTZ camera has stored.

export const PRESETS = [
  {id: 1, name: 'Gate'},
  {id: 2, name: 'Door'},
  {id: 5, name: 'Yard'},
];

/** Adds to `recorder.presetLog`. False if the channel has no such preset. */
export const goToPreset = (recorder, channel, id) => {
  const exists =
    recorder.channel(channel)?.ptz && PRESETS.some(each => each.id === id);
  if (exists) {
    (recorder.presetLog ??= []).push({channel, id});
  }
  return exists;
};
