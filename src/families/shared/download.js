// Video fetched over the web port, as a Source.
import {RecorderError} from '../../core/RecorderError.js';
import {
  createContainerReader,
  unknownContainer,
} from '../../media/containers/index.js';
import {connectionLost} from '../../net/messages.js';
import {createPushedSource} from './pushedSource.js';

// Recordings are listed in whole seconds, at both ends.
const LISTING_ERROR_MS = 2000;

const noFootage = () =>
  new RecorderError('noRecording', 'The recorder sent no footage.');

/** Any other body ends when its connection does, as it would if the link were cut. */
const marksItsEnd = ({headers}) =>
  'content-length' in headers || 'transfer-encoding' in headers;

/**
 * `originOf(firstKeyFrame, containerName)` gives the instant at which that frame
 * was recorded; live video has none. `refusalIn(bytes)` may name the failure
 * that a body holds in place of video.
 */
export const openDownload = (
  reply,
  {timers, originOf, refusalIn},
  request,
  sink,
) => {
  if (!reply.read) {
    throw noFootage();
  }
  const output = createPushedSource(timers, request, sink, reply);
  let offsetMs = null;
  let lastMs = null;
  let spacingMs = 0;

  const timed = frame =>
    originOf ? {...frame, recordedAt: offsetMs + frame.timeMs} : frame;

  const reader = createContainerReader({
    video: frame => {
      if (lastMs === null && !frame.key) {
        output.heardVideo();
        return;
      }
      offsetMs ??= originOf && originOf(frame, reader.name()) - frame.timeMs;
      spacingMs = frame.timeMs - (lastMs ?? frame.timeMs);
      lastMs = frame.timeMs;
      output.video(timed(frame));
    },
    audio: (track, frame) => output.audio(track, timed(frame)),
  });

  const isCutShort = () =>
    !marksItsEnd(reply) &&
    offsetMs + lastMs + spacingMs + LISTING_ERROR_MS < request.untilMs;

  const whyEmpty = () => {
    const opening = reader.opening();
    return reader.name() || opening.length === 0
      ? noFootage()
      : (refusalIn?.(opening) ?? unknownContainer(opening));
  };

  /** The failure, if any, of a body that HTTP takes for whole. */
  const finish = () => {
    try {
      // The last picture of a cut download may be half of one.
      if (lastMs !== null && isCutShort()) {
        return connectionLost();
      }
      reader.flush();
      return lastMs === null ? whyEmpty() : undefined;
    } catch (error) {
      return error;
    }
  };

  reply.read({data: reader.push, end: error => output.end(error ?? finish())});
  return output.opened;
};
