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

export const noFootage = () =>
  new RecorderError('noRecording', 'The recorder sent no footage.');

/** As with silence, the reader asks again to see whether the file really ends here. */
const stoppedNearEnd = () =>
  new RecorderError('noSignal', 'The download stopped just short of its end.', {
    isSilence: true,
  });

/** Any other body ends when its connection does, as it would if the link were cut. */
const marksItsEnd = ({headers}) =>
  'content-length' in headers || 'transfer-encoding' in headers;

/**
 * `originOf(firstKeyFrame, containerName, skippedMs)` gives the instant at which that
 * frame was recorded, `skippedMs` into the download; live video has none.
 * `refusalIn(bytes)` may name the failure that a body holds in place of video.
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
  let firstMs = null;
  let lastMs = null;
  let spacingMs = 0;

  const timed = frame =>
    originOf ? {...frame, recordedAt: offsetMs + frame.timeMs} : frame;

  const reader = createContainerReader({
    video: frame => {
      firstMs ??= frame.timeMs;
      if (lastMs === null && !frame.key) {
        output.heardVideo();
        return;
      }
      offsetMs ??=
        originOf &&
        originOf(frame, reader.name(), frame.timeMs - firstMs) - frame.timeMs;
      spacingMs = frame.timeMs - (lastMs ?? frame.timeMs);
      lastMs = frame.timeMs;
      output.video(timed(frame));
    },
    audio: (track, frame) => output.audio(track, timed(frame)),
  });

  // A reader may still hold the last picture, so two are allowed for.
  const shortByMs = () =>
    marksItsEnd(reply) || lastMs === null
      ? 0
      : request.untilMs - (offsetMs + lastMs + 2 * spacingMs);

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
      if (shortByMs() >= 1) {
        return shortByMs() > LISTING_ERROR_MS
          ? connectionLost()
          : stoppedNearEnd();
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
