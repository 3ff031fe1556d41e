// A recording fetched over the web port, as a Source.
import {RecorderError} from '../../core/RecorderError.js';
import {createPushedSource} from './pushedSource.js';

/**
 * `createReader({video, audio})` gives `{push(bytes)}`, and may add `flush()` and
 * `whyEmpty(error)`, the failure of a download that ended with no picture.
 * `originOf(firstKeyFrame)` gives the instant at which that frame was recorded.
 */
export const openDownload = (
  reply,
  {timers, createReader, originOf},
  request,
  sink,
) => {
  const noFootage = () =>
    new RecorderError('noRecording', 'The recorder sent no footage.');
  if (!reply.read) {
    throw noFootage();
  }
  const output = createPushedSource(timers, request, sink, reply);
  let offsetMs = null;
  const timed = frame => ({...frame, recordedAt: offsetMs + frame.timeMs});
  const reader = createReader({
    video: frame => {
      if (frame.key) {
        offsetMs ??= originOf(frame) - frame.timeMs;
      }
      if (offsetMs !== null) {
        output.video(timed(frame));
      }
    },
    audio: (track, frame) => output.audio(track, timed(frame)),
  });
  reply.read({
    data: reader.push,
    end: error => {
      reader.flush?.();
      output.end(
        output.hasPicture()
          ? error
          : (reader.whyEmpty?.(error) ?? error ?? noFootage()),
      );
    },
  });
  return output.opened;
};
