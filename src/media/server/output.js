// One tile's video: takes frames, and keeps a URL that plays them. A player is
// set up for one picture format, so a change of format makes a new URL.
import {describeAudio} from '../codecs/audioTrack.js';
import {describeVideo} from '../codecs/videoTrack.js';
import {createEndlessMp4} from './endlessMp4.js';
import {createHlsStream} from './hlsStream.js';

const STREAM_FORMATS = {mp4: createEndlessMp4, hls: createHlsStream};

export const createOutput = (slot, settings, {audio, onReady, onFailure}) => {
  const {format} = settings;
  const audioTrack = describeAudio(audio);
  let video = null;
  let stream = null;

  const stop = () => {
    stream?.close();
    stream = null;
  };

  const start = keyFrame => {
    stop();
    video = describeVideo(keyFrame);
    const codecs = [video.codecs, audioTrack?.codecs].filter(Boolean).join(',');
    const tracks = {video, audio: audioTrack, codecs};
    const started = STREAM_FORMATS[format](tracks, keyFrame, settings);
    const {width, height} = video;
    const facts = {format, codecs, hasAudio: !!audioTrack, width, height};
    stream = started;
    slot.publish(started.serve).then(
      address =>
        stream === started && onReady({...started.describe(address), ...facts}),
      error => stream === started && onFailure(error),
    );
  };

  return {
    write(frame) {
      const isRunning = stream !== null && !stream.isOver();
      if (frame.key && !(isRunning && video.fits(frame))) {
        try {
          start(frame);
        } catch (error) {
          onFailure(error);
          return;
        }
      } else if (!isRunning) {
        return;
      }
      stream.write(frame);
    },
    recordedAt: seconds => stream?.recordedAt(seconds * 1000) ?? null,
    stop,
  };
};
