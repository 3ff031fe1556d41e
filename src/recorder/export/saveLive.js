// Fills a clip with live video, and reconnects when the stream is lost.
import {isOffline} from '../../core/failures.js';
import {RecorderError} from '../../core/RecorderError.js';
import {ignore, unlessAborted} from '../../core/waiting.js';
import {createLiveOpener} from '../live/liveOpener.js';
import {FIRST_PATIENCE_MS, PATIENCE_MS, persist} from './persistence.js';

// A camera that is refused from the start is seldom there a moment later.
const REFUSAL_PATIENCE_MS = 1500;

/** `onBreak({start, end, error})` hears of each time that the stream was away. */
export const saveLive = async (services, {request, clip, signal, onBreak}) => {
  const {session, sources, timers} = services;
  const {channel, stream} = request;
  const {info} = await unlessAborted(session.connection(), signal);
  const skewMs = info().skewMs ?? 0;
  const openLive = createLiveOpener(timers);
  let pictureAt = null;
  let lostBy = null;

  const record = onProgress => {
    let hasKeyFrame = false;
    return sources.read({
      signal,
      open: (driver, sink, openSignal) =>
        openLive(
          driver,
          {channel, stream, audio: true, signal: openSignal},
          sink,
        ),
      // If this is refused, the next key frame comes by itself.
      onOpen: (driver, hasVideo) =>
        hasVideo || driver.requestKeyFrame?.({channel, stream}).catch(ignore),
      onFrame: (frame, reading) => {
        hasKeyFrame ||= frame.key;
        if (hasKeyFrame && frame.kind === 'video') {
          const now = timers.now() + skewMs;
          if (lostBy) {
            onBreak({start: pictureAt, end: now, error: lostBy.code});
          }
          [pictureAt, lostBy] = [now, null];
          onProgress();
        }
        if (hasKeyFrame) {
          clip.write(frame, reading, pictureAt);
        }
      },
    });
  };

  const patienceMs = error => {
    const firstMs = isOffline(error) ? FIRST_PATIENCE_MS : REFUSAL_PATIENCE_MS;
    return clip.hasPicture() ? PATIENCE_MS : firstMs;
  };
  await persist({timers, signal, patienceMs}, async onProgress => {
    const error = await record(onProgress).then(
      () => new RecorderError('noSignal', 'The recorder ended the stream'),
      caught => caught,
    );
    lostBy ??= clip.hasPicture() ? error : null;
    clip.skip();
    throw error;
  });
};
