// What one tile shows: its state, and the URL that its player or image loads.
import {policyOf} from '../core/failures.js';
import {toFailure} from '../core/RecorderError.js';

export const createTile = ({id, channel, media, emit}) => {
  let output = null;
  let shown = '';

  const show = (state, fields) => {
    const blank = {source: null, stillUrl: null, failure: null};
    const event = {type: 'stream', id, channel, state, ...blank, ...fields};
    const text = JSON.stringify(event);
    if (text !== shown) {
      shown = text;
      emit(event);
    }
  };

  const closeOutput = () => {
    output?.close();
    output = null;
  };

  show('connecting');

  return {
    channel,
    closeOutput,
    recordedAt: seconds => output?.recordedAt(seconds) ?? null,
    showConnecting: () => show('connecting'),

    /** Starts a new video; frames go to the result's `write`. */
    openOutput: ({audio, onReady, onFailure}) => {
      closeOutput();
      const opened = media.openOutput({
        audio,
        onFailure,
        onReady: source => {
          if (output === opened) {
            show('playing', {source});
            onReady?.(source);
          }
        },
      });
      output = opened;
      return opened;
    },

    showStill: (stillUrl, cause) =>
      show('playing', {stillUrl, failure: toFailure(cause)}),

    /** The last picture goes too: a frozen one must never pass for video. */
    showFailure: error => {
      show(policyOf(error).tileState, {failure: toFailure(error)});
      closeOutput();
    },
  };
};
