// Plays a feed's frames at their pace, with their sound, and watches the decoder.
import {createDecoder} from './decoder.js';
import {createPacer} from './pacer.js';
import {createPlayoutClock} from './playoutClock.js';
import {createSpeaker} from './sound/speaker.js';

const LONE_KEY_FRAME_MS = 120;
// No decoder may hold back more.
const MOST_HELD_FRAMES = 16;
const FROZEN_AFTER_MS = 4000;
const LATE_PICTURE_MS = 1000;
const LATE_FOR_MS = 3000;

export const playMovingVideo = ({feed, timers, draw, fail, onLate}) => {
  const clock = createPlayoutClock(timers.steadyNow);
  let speaker = null;
  let hasPicture = false;
  let errorCount = 0;
  let framesSincePicture = 0;
  let lateSince = null;
  let cancelFrozen = null;
  let cancelFlush = null;

  const giveUp = () => fail(errorCount > 0 ? 'decoderFailed' : 'decoderSilent');
  const expectPicture = () => {
    cancelFrozen ??= timers.after(FROZEN_AFTER_MS, giveUp);
  };

  const watchLateness = ({dueAt}) => {
    const now = timers.steadyNow();
    lateSince = now - dueAt > LATE_PICTURE_MS ? (lateSince ?? now) : null;
    if (lateSince !== null && now - lateSince > LATE_FOR_MS) {
      lateSince = null;
      onLate?.();
    }
  };

  const decoder = createDecoder({
    onRoom: () => pacer.release(),
    onPicture(picture, frame) {
      cancelFrozen?.();
      [hasPicture, framesSincePicture, cancelFrozen] = [true, 0, null];
      if (frame.key) {
        cancelFlush?.();
      }
      draw(picture, frame);
      clock.frameDrawn(frame.timeMs);
      watchLateness(frame);
    },
    // A damaged frame is forgiven if the next key frame soon brings a picture.
    onError(isRefused) {
      if (isRefused) {
        fail('unsupportedCodec');
      } else if (++errorCount > 1 && !hasPicture) {
        giveUp();
      } else {
        framesSincePicture = MOST_HELD_FRAMES;
      }
    },
  });

  // Fast and reverse play are key frames alone, with none behind to push them out.
  const decode = frame => {
    cancelFlush?.();
    cancelFlush = frame.key
      ? timers.after(LONE_KEY_FRAME_MS, decoder.flush)
      : null;
    decoder.decode(frame);
  };
  const pacer = createPacer({timers, clock, decoder: {...decoder, decode}});

  const setMuted = isMuted => {
    if (isMuted) {
      speaker?.close();
      speaker = null;
    } else if (feed.audio) {
      speaker ??= createSpeaker(feed.audio, clock, timers);
    }
  };

  return {
    setMuted,
    take(record) {
      if (record.kind === 'audio') {
        speaker?.play(record);
        return;
      }
      if (!record.isHidden && ++framesSincePicture > MOST_HELD_FRAMES) {
        expectPicture();
      }
      pacer.add({...record, codec: feed.codec});
    },
    stop() {
      cancelFrozen?.();
      cancelFlush?.();
      setMuted(true);
      pacer.stop();
      decoder.close();
    },
  };
};
