// The words on a tile.

export const channelCaption = (t, {number, name}) =>
  name ? `${number} · ${name}` : t('video.channelShort', {number});

/** The spec's five states, with stills and gaps in the footage told apart. */
export const stateText = (t, {state, stillUrl, failure}) => {
  if (stillUrl) {
    return t('video.stills');
  }
  if (failure?.code === 'noRecording') {
    return t('video.noRecording');
  }
  return {
    idle: t('video.stopped'),
    connecting: t('video.connecting'),
    playing: t('video.playing'),
    noSignal: t('video.noSignal'),
    authFailed: t('video.authFailed'),
    offline: t('video.offline'),
  }[state];
};
