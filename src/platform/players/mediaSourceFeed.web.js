// Pours an endless MP4 into a video element's MediaSource.

// Removal runs on to the next key frame, so this must exceed the longest GOP.
const KEPT_SECONDS = 20;
const EVICTION_STEP_SECONDS = 5;

const nextEvent = (target, name) =>
  new Promise(resolve => target.addEventListener(name, resolve, {once: true}));

/** Resolves when the stream ends, and rejects if it breaks or is aborted. */
export const feedMediaSource = async (video, {url, type, signal, onAppend}) => {
  const mediaSource = new MediaSource();
  const objectUrl = URL.createObjectURL(mediaSource);
  signal.addEventListener('abort', () => URL.revokeObjectURL(objectUrl));
  video.src = objectUrl;
  const [response] = await Promise.all([
    fetch(url, {signal}),
    nextEvent(mediaSource, 'sourceopen'),
  ]);
  if (!response.ok) {
    return;
  }
  const buffer = mediaSource.addSourceBuffer(type);
  const reader = response.body.getReader();
  let keptFrom = 0;

  const evict = async () => {
    if (video.currentTime - keptFrom > KEPT_SECONDS + EVICTION_STEP_SECONDS) {
      keptFrom = video.currentTime - KEPT_SECONDS;
      buffer.remove(0, keptFrom);
      await nextEvent(buffer, 'updateend');
    }
  };

  for (;;) {
    const {done, value} = await reader.read();
    if (done) {
      return;
    }
    buffer.appendBuffer(value);
    await nextEvent(buffer, 'updateend');
    onAppend();
    await evict();
  }
};
