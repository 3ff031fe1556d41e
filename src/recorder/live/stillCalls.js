// RecorderClient's calls for a saved still of live video. Times are by the
// recorder's clock, or by this host's while that is unknown.
import {RecorderError} from '../../core/RecorderError.js';
import {toText} from '../../net/bytes.js';

/** `liveOf(id)` gives a tile's live stream. */
export const createStillCalls = ({session, timers, inUse, liveOf}) => {
  const byRecorder = async hostTime =>
    hostTime + ((await session.connection()).info().skewMs ?? 0);

  return {
    /** `{stream, time}` of the frame at `timeMs` of the feed at `feedUrl`. */
    describeLivePicture: inUse(async (id, frame) => {
      const picture = liveOf(id)?.describePicture(frame);
      if (!picture) {
        throw new RecorderError('noSignal', 'That video has ended');
      }
      return {stream: picture.stream, time: await byRecorder(picture.takenAt)};
    }),

    /** The recorder's own largest JPEG. */
    still: inUse(async channel => {
      // It is taken when asked for, however long it takes to arrive.
      const time = await byRecorder(timers.now());
      const jpeg = await session.call('still', {channel, small: false});
      return {jpegBase64: toText(jpeg, 'base64'), time};
    }),
  };
};
