// Which picture a live tile shows: the stream that is wanted, else the other one,
// else stills. Each stream that is ruled out keeps the error that ruled it out.
import {gaveNoVideo, isUnplayable} from '../../core/failures.js';
import {NO_VIDEO_TRACK} from '../../net/rtsp/rtspFailures.js';
import {isSlowLink} from './slowLink.js';

/** Switched off at the recorder, which says so with any status, or by describing no video. */
const isAbsent = error => {
  const {status, got, reason} = error.details ?? {};
  return (
    error.code === 'unsupported' ||
    status === 403 ||
    (gaveNoVideo(error) &&
      Boolean(status || reason === 'path' || got === NO_VIDEO_TRACK))
  );
};

/** The main stream is no answer to a lack of decoders, or of bandwidth. */
const mainMayDoBetter = subError =>
  isAbsent(subError) || subError.code === 'unsupportedCodec';

export const createLadder = wanted => {
  let ruledOut = {};

  const choose = ({main, sub}) => {
    const suitsMain = wanted === 'main' || (sub && mainMayDoBetter(sub));
    if (suitsMain && !main) {
      return 'main';
    }
    return sub ? null : 'sub';
  };

  const ruledOutBy = isCause =>
    ['sub', 'main'].filter(name => ruledOut[name] && isCause(ruledOut[name]));
  const tooHeavy = () => ruledOutBy(isSlowLink)[0];

  const allow = stream => {
    ruledOut = {...ruledOut, [stream]: null};
  };

  return {
    /** 'main', 'sub', or null for stills. */
    stream: () => choose(ruledOut),
    /** The lightest stream that only the link keeps from playing. */
    tooHeavy,
    allow,

    /** Why there is no video, where it is not the link. */
    failure: () => ruledOut[ruledOutBy(isUnplayable)[0]],

    /** False if another stream, or stills, would be no answer to `error`. */
    ruleOut: (stream, error) => {
      const isOwnFault =
        isSlowLink(error) ||
        isUnplayable(error) ||
        (stream === 'sub' && isAbsent(error));
      ruledOut = isOwnFault ? {...ruledOut, [stream]: error} : ruledOut;
      return isOwnFault;
    },

    hasVideoBelow: stream => stream === 'main' && !ruledOut.sub,

    /** A dead camera has no sub stream either, and has one again when it returns. */
    forgetAbsence: () => ruledOutBy(isAbsent).forEach(allow),
    forgetLink: () => ruledOutBy(isSlowLink).forEach(allow),

    /** What to tell the user of the choice, if anything. */
    notice: () => {
      const stream = choose(ruledOut);
      if (tooHeavy()) {
        return stream ? 'slowLinkSub' : 'slowLinkStills';
      }
      const names = {main: 'subUnusable', sub: 'mainUnplayable'};
      return stream === wanted ? undefined : names[stream];
    },
  };
};
