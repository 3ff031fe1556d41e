// Shows the one frame that the engine names. A step forward decodes one frame
// more; a step back starts again from the key frame. The newest request wins.
import {createDecoder} from './decoder.js';

// A decoder that rests this long is holding the picture back.
const HELD_AFTER_MS = 40;
const LOST_AFTER_MS = 1000;

export const playPausedVideo = ({feed, timers, draw, fail}) => {
  let gop = [];
  // Each is `{gop, count}`. The decoder can go on from `decoded`.
  let wanted = null;
  let working = null;
  let decoded = null;
  let cancelFlush = null;

  const decoder = createDecoder({
    // The system may take back a decoder that has nothing to do.
    onError(isRefused) {
      decoded = null;
      if (working) {
        fail(isRefused ? 'unsupportedCodec' : 'decoderFailed');
      }
    },
    onPicture(picture, frame) {
      cancelFlush();
      const done = working;
      working = null;
      if (wanted !== done) {
        work();
      }
      draw(picture, frame);
    },
  });

  const flush = async () => {
    const flushed = working;
    decoded = null;
    await decoder.flush();
    // The picture before must not stay under this one's time.
    if (working === flushed) {
      cancelFlush = timers.after(LOST_AFTER_MS, () => fail('decoderFailed'));
    }
  };

  const flushOnceHeld = () => {
    cancelFlush = timers.after(decoder.hasBFrames() ? 0 : HELD_AFTER_MS, () =>
      decoder.hasBFrames() || decoder.hasRested() ? flush() : flushOnceHeld(),
    );
  };

  const work = () => {
    const {gop: frames, count} = wanted;
    const goesOn = decoded?.gop === frames && decoded.count < count;
    for (let at = goesOn ? decoded.count : 0; at < count; at++) {
      decoder.decode({...frames[at], isHidden: at < count - 1});
    }
    [working, decoded] = [wanted, wanted];
    flushOnceHeld();
  };

  return {
    take(record) {
      if (record.kind === 'video') {
        gop = record.key ? [] : gop;
        gop.push({...record, codec: feed.codec});
        return;
      }
      wanted = {gop, count: record.count};
      if (!working) {
        work();
      }
    },
    stop() {
      cancelFlush?.();
      working = null;
      decoder.close();
    },
  };
};
