// Turns frames into fragments, one each, on a timeline that starts at zero.
import {createAudioTimeline} from './audioTimeline.js';
import {createFootageIndex} from './footageIndex.js';
import {audioFragment, videoFragment} from './fragments.js';
import {VIDEO_TICKS_PER_MS} from './initSegment.js';
import {createVideoTimeline} from './videoTimeline.js';

/**
 * `tracks` is `{video, audio}`, as described in ../codecs. Start on a key frame.
 * Frames further apart than `longestStepMs` follow straight on.
 */
export const createMuxer = (
  {video, audio},
  onFragment,
  {longestStepMs} = {},
) => {
  const timeline = createVideoTimeline(longestStepMs);
  const footage = createFootageIndex();
  let sequence = 0;
  let parametersChanged = false;

  const sound =
    audio &&
    createAudioTimeline(audio, (decodeTime, data) =>
      onFragment(
        audioFragment(++sequence, decodeTime, audio.samplesPerFrame, data),
      ),
    );

  // `avc1` and `hvc1` keep parameter sets in the init segment alone. Once the
  // encoder departs from those, the decoder needs every set that follows.
  const keyFrameNals = nals => {
    parametersChanged ||= !nals
      .filter(video.isParameterSet)
      .every(video.isDeclared);
    return parametersChanged
      ? nals
      : nals.filter(nal => !video.isParameterSet(nal));
  };

  const writeVideo = (frame, durationMs) => {
    const {key, recordedAt} = frame;
    const timing = timeline.place(frame.timeMs, key, durationMs);
    const nals = key ? keyFrameNals(frame.nals) : frame.nals;
    if (recordedAt !== undefined) {
      footage.add(timing.showTime / VIDEO_TICKS_PER_MS, recordedAt);
    }
    onFragment(videoFragment(++sequence, timing, key, nals));
    sound?.keepUpWith(timing.showTime / VIDEO_TICKS_PER_MS);
  };

  const levelTracks = () => sound?.fillTo(timeline.endMs());

  return {
    write(frame) {
      if (frame.kind === 'video') {
        writeVideo(frame, frame.durationMs);
      } else if (sound && frame.data.length > 0) {
        const startMs = timeline.toOutputMs(frame.timeMs);
        sound.write(frame.data, startMs, timeline.endMs());
      }
    },

    /** Shows a key frame, in silence, for that long. */
    hold(keyFrame, durationMs) {
      timeline.skip();
      writeVideo(keyFrame, durationMs);
      levelTracks();
    },

    levelTracks,
    skip: timeline.skip,
    endMs: timeline.endMs,
    recordedAt: footage.recordedAt,
  };
};
