// The files of an HLS stream (RFC 8216).
import {concatBytes} from '../../net/bytes.js';
import {initSegment} from '../mp4/initSegment.js';

export const MAIN_PLAYLIST = 'index.m3u8';
export const MEDIA_PLAYLIST = 'media.m3u8';
const INIT_FILE = 'init.mp4';
const PLAYLIST_TYPE = 'application/vnd.apple.mpegurl';
const LISTED_SEGMENTS = 12;

// There is one variant, so nothing is chosen by this. AVPlayer logs an error
// for a segment that exceeds it, hence a figure above any camera's.
const PEAK_BITS_PER_SECOND = 50_000_000;

export const listedOf = segments => segments.slice(-LISTED_SEGMENTS);

const segmentName = ({number}) => `${number}.m4s`;

const playlist = lines =>
  ['#EXTM3U', '#EXT-X-VERSION:7', ...lines, ''].join('\n');

const mainPlaylist = ({codecs, video: {width, height}}) =>
  playlist([
    `#EXT-X-STREAM-INF:BANDWIDTH=${PEAK_BITS_PER_SECOND},CODECS="${codecs}",RESOLUTION=${width}x${height}`,
    MEDIA_PLAYLIST,
  ]);

/** `originMs` is the date at which the stream's time is zero. */
const mediaPlaylist = ({segments, targetSeconds, originMs, isOver}) =>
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

/** Says whether the stream has a file of that name. */
export const serveHlsFile = (name, reply, {tracks, segments, ...state}) => {
  const segment = segments.find(kept => segmentName(kept) === name);
  if (segment) {
    reply.send('video/mp4', concatBytes(segment.fragments));
  } else if (name === INIT_FILE) {
    reply.send('video/mp4', initSegment(tracks));
  } else if (name === MAIN_PLAYLIST) {
    reply.sendText(PLAYLIST_TYPE, mainPlaylist(tracks));
  } else if (name === MEDIA_PLAYLIST) {
    const text = mediaPlaylist({...state, segments: listedOf(segments)});
    reply.sendText(PLAYLIST_TYPE, text);
  } else {
    return false;
  }
  return true;
};
