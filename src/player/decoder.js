// WebCodecs' VideoDecoder, taking the engine's frames and giving each picture back
// with the frame that it came from.
/* global VideoDecoder, EncodedVideoChunk */
import {ignore} from '../core/waiting.js';
import {describeVideo} from '../media/codecs/videoTrack.js';
import {joinNals} from '../media/server/frameRecords.js';
import {isBFrame, withTrueReordering} from './reordering.js';

const BOX_HEADER_BYTES = 8;
const BUSY_AT_FRAMES = 8;
const MAX_AWAITED_PICTURES = 64;
const MAX_REPLAYED_FRAMES = 300;
const BETWEEN_GOPS_US = 1e6;

/**
 * `onPicture(picture, frame)` must close the picture. After `onError(isRefused)`
 * a new decoder starts at the next key frame. `onRoom` follows a true `isBusy()`.
 */
export const createDecoder = ({onPicture, onError, onRoom}) => {
  const awaited = new Map();
  let decoder = null;
  let config = null;
  let track = null;
  let hasBFrames = false;
  // The GOP so far, and whether the decoder can go on from its end.
  let gop = [];
  let isPrimed = false;
  let hasGivenPicture = false;
  let originUs = 0;
  let latestUs = 0;

  const close = () => {
    if (decoder && decoder.state !== 'closed') {
      decoder.close();
    }
    awaited.clear();
    [decoder, track, gop, isPrimed] = [null, null, [], false];
  };

  const fail = () => {
    close();
    VideoDecoder.isConfigSupported(config).then(
      ({supported}) => onError(!supported),
      () => onError(true),
    );
  };

  const output = picture => {
    hasGivenPicture = true;
    const frame = awaited.get(picture.timestamp);
    if (awaited.delete(picture.timestamp)) {
      onPicture(picture, frame);
    } else {
      picture.close();
    }
  };

  const configureFor = keyFrame => {
    track = describeVideo(keyFrame);
    const {codecs, configBox, width, height} = describeVideo(
      withTrueReordering(keyFrame, hasBFrames),
    );
    config = {
      codec: codecs,
      description: configBox.subarray(BOX_HEADER_BYTES),
      codedWidth: width,
      codedHeight: height,
      optimizeForLatency: true,
    };
    decoder ??= new VideoDecoder({output, error: fail});
    decoder.configure(config);
  };

  // WebKit sorts pictures by timestamp, so these rise from GOP to GOP even in reverse.
  const stamp = ({key, recordedAt, timeMs}) => {
    const timeUs = Math.round((recordedAt ?? timeMs) * 1000);
    // The added microsecond tells apart frames that a camera stamped alike.
    originUs = key ? latestUs + BETWEEN_GOPS_US - timeUs : originUs + 1;
    latestUs = Math.max(latestUs, originUs + timeUs);
    return Math.max(originUs + timeUs, 0);
  };

  const submit = frame => {
    const isKnown = nal => !track.isParameterSet(nal) || track.isDeclared(nal);
    if (frame.key && !(track && frame.nals.every(isKnown))) {
      configureFor(frame);
    }
    const timestamp = stamp(frame);
    if (!frame.isHidden) {
      awaited.set(timestamp, frame);
    }
    if (awaited.size > MAX_AWAITED_PICTURES) {
      awaited.delete(awaited.keys().next().value);
    }
    const type = frame.key ? 'key' : 'delta';
    const isInConfig = nal => frame.key && track.isParameterSet(nal);
    const data = joinNals(frame.nals.filter(nal => !isInConfig(nal)));
    decoder.decode(new EncodedVideoChunk({type, timestamp, data}));
    isPrimed = true;
  };

  const decode = frame => {
    if (!hasBFrames && isBFrame(frame)) {
      [hasBFrames, track, isPrimed] = [true, null, false];
    }
    if (frame.key) {
      gop = [];
    } else if (!isPrimed) {
      gop.forEach(earlier => submit({...earlier, isHidden: true}));
    }
    if (frame.key || isPrimed) {
      submit(frame);
    }
    if (
      (frame.key || gop.length > 0) &&
      gop.push(frame) > MAX_REPLAYED_FRAMES
    ) {
      gop = [];
    }
  };

  return {
    close,
    hasBFrames: () => hasBFrames,

    decode(frame) {
      hasGivenPicture = false;
      try {
        decode(frame);
      } catch {
        fail();
      }
    },

    /** Brings out the pictures that are held back. A failure comes to `onError`. */
    async flush() {
      isPrimed = false;
      await decoder?.flush().catch(ignore);
    },

    /** Whether it has had nothing to do since this was last asked. */
    hasRested() {
      const hasWorked = hasGivenPicture || decoder?.decodeQueueSize > 0;
      hasGivenPicture = false;
      return !hasWorked;
    },

    isBusy() {
      const isBusy = decoder?.decodeQueueSize >= BUSY_AT_FRAMES;
      if (isBusy) {
        decoder.addEventListener('dequeue', onRoom, {once: true});
      }
      return isBusy;
    },
  };
};
