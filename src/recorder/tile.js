// What one tile shows: its state, and the URL that its player or image loads.
import {policyOf} from '../core/failures.js';
import {toFailure} from '../core/RecorderError.js';

export const createTile = ({id, channel, media, emit}) => {
  let output = null;
  let status = null;
  let notices = [];
  let published = '';

  const publish = () => {
    const event = {type: 'stream', id, channel, ...status, notices};
    const text = JSON.stringify(event);
    if (text !== published) {
      published = text;
      emit(event);
    }
  };

  const show = (state, fields) => {
    status = {state, source: null, stillUrl: null, failure: null, ...fields};
    publish();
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

    /** What the user should know of the picture. They stay until they are set again. */
    setNotices: names => {
      notices = names;
      publish();
    },

    /** Starts a new video; frames go to the result's `write`. */
    openOutput: ({onReady, ...options}) => {
      closeOutput();
      const opened = media.openOutput({
        ...options,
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
