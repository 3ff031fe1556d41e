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
    status = {state, feed: null, stillUrl: null, failure: null, ...fields};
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
    status: () => status,

    /** With a still, if there is one to show meanwhile. */
    showConnecting: (stillUrl = null) => show('connecting', {stillUrl}),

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
        onReady: feed => {
          if (output === opened) {
            show('playing', {feed});
            onReady?.(feed);
          }
        },
      });
      output = opened;
      return opened;
    },

    /** Without a `cause`, a notice says why there is no video. */
    showStill: (stillUrl, cause) => {
      show('playing', {stillUrl, failure: cause ? toFailure(cause) : null});
      closeOutput();
    },

    /** The last picture goes too: a frozen one must never pass for video. */
    showFailure: error => {
      show(policyOf(error).tileState, {failure: toFailure(error)});
      closeOutput();
    },
  };
};
