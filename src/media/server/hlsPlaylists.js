// The text of HLS playlists (RFC 8216).

export const MAIN_PLAYLIST = 'index.m3u8';
export const MEDIA_PLAYLIST = 'media.m3u8';
export const INIT_FILE = 'init.mp4';

// There is one variant, so nothing is chosen by this. AVPlayer logs an error
// for a segment that exceeds it, hence a figure above any camera's.
const PEAK_BITS_PER_SECOND = 50_000_000;

export const segmentName = ({number}) => `${number}.m4s`;

const playlist = lines =>
  ['#EXTM3U', '#EXT-X-VERSION:7', ...lines, ''].join('\n');

export const mainPlaylist = ({codecs, video: {width, height}}) =>
  playlist([
    `#EXT-X-STREAM-INF:BANDWIDTH=${PEAK_BITS_PER_SECOND},CODECS="${codecs}",RESOLUTION=${width}x${height}`,
    MEDIA_PLAYLIST,
  ]);

/** `originMs` is the date at which the stream's time is zero. */
export const mediaPlaylist = ({segments, targetSeconds, originMs, isOver}) =>
  playlist([
    `#EXT-X-TARGETDURATION:${targetSeconds}`,
    `#EXT-X-MEDIA-SEQUENCE:${segments[0].number}`,
    `#EXT-X-MAP:URI="${INIT_FILE}"`,
    `#EXT-X-PROGRAM-DATE-TIME:${new Date(originMs + segments[0].startMs).toISOString()}`,
    ...segments.flatMap(segment => [
      `#EXTINF:${(segment.durationMs / 1000).toFixed(5)},`,
      segmentName(segment),
    ]),
    ...(isOver ? ['#EXT-X-ENDLIST'] : []),
  ]);
