// The SEI message in every simulated frame, by which a test can prove which
// footage was shown.

// Stands where the message's 16-byte UUID goes. The whole stamp is text, so it
// needs no emulation prevention and reads the same in any container.
const MARK = 'dvr-sim-stamp-v1';
const STAMP = new RegExp(
  `${MARK}(\\d+),(main|sub),(live|playback),(key|delta),(\\d+);`,
  'g',
);
const SEI_HEADERS = {h264: '\x06', h265: '\x4e\x01'};
const USER_DATA_UNREGISTERED = '\x05';
const STOP_BIT = '\x80';

export const writeStamp = (codec, {channel, stream, live, key, timeMs}) => {
  const origin = live ? 'live' : 'playback';
  const text = `${MARK}${channel},${stream},${origin},${key ? 'key' : 'delta'},${Math.round(timeMs)};`;
  const size = String.fromCharCode(text.length);
  return Buffer.from(
    SEI_HEADERS[codec] + USER_DATA_UNREGISTERED + size + text + STOP_BIT,
    'latin1',
  );
};

/**
 * Every `{channel, stream, live, key, timeMs}` in MP4, Annex B or one NAL unit,
 * in order. `timeMs` is epoch milliseconds by the recorder's clock.
 */
export const readStamps = bytes =>
  Array.from(
    Buffer.from(bytes).toString('latin1').matchAll(STAMP),
    ([, channel, stream, origin, kind, timeMs]) => ({
      channel: Number(channel),
      stream,
      live: origin === 'live',
      key: kind === 'key',
      timeMs: Number(timeMs),
    }),
  );
