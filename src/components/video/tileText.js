// The words on a tile.
import {needsUser} from '../../core/failures.js';

export const channelCaption = (t, {number, name}) =>
  name ? `${number} · ${name}` : t('video.channelShort', {number});

/** The spec's five states, with stills, questions and missing footage told apart. */
export const stateText = (t, {state, stillUrl, failure}) => {
  if (stillUrl) {
    return t('video.stills');
  }
  if (failure?.code === 'noRecording') {
    return t('video.noRecording');
  }
  if (failure?.code === 'unreadable') {
    return t('video.unreadable');
  }
  if (state === 'offline' && failure && needsUser(failure)) {
    return t('video.notConnected');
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
